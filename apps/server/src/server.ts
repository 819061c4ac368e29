import 'reflect-metadata';
import compress from '@fastify/compress';
import { MAX_BODY_BYTES } from '@jorakhata/domain/sync/protocol';
import { COMPRESS_FROM_BYTES } from '@jorakhata/domain/sync/wire';
import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { FastifyInstance, onResponseHookHandler } from 'fastify';
import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { fileURLToPath } from 'node:url';
import { Client } from 'pg';
import type { Logger } from 'pino';
import { AppModule } from './app.module';
import type { ServerEnvironment } from './environment';
import { checkFormat } from './http/format-check';
import { acceptGzippedJson } from './http/gzipped-json';
import { invalidInput } from './http/invalid';
import { RefusalFilter } from './http/refusal.filter';
import { tidyPublicUrl } from './ledger/public-pages.controller';

const GRACE_MS = 5000;
/** A shorter reply, such as a full push's, is compressed faster than a stream is set up. */
const STREAM_FROM_BYTES = 32 * 1024;

/** One folder up from both `src/server.ts` and the built `dist/main.js`. */
const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

/** Migrates the database and builds the server. The caller makes it listen. */
export async function createServer(
  environment: ServerEnvironment,
): Promise<NestFastifyApplication> {
  await migrateUnderLock(environment.databaseUrl, MIGRATIONS);

  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: environment.trustProxy ?? false,
    rewriteUrl: ({ url = '/' }) => tidyPublicUrl(url),
    forceCloseConnections: true,
  });
  const server = await NestFactory.create<NestFastifyApplication>(
    AppModule.in(environment),
    adapter,
    {
      logger: false,
      abortOnError: false,
    },
  );
  server.useSecurityHeaders();
  server.useGlobalPipes(new StandardSchemaValidationPipe({ exceptionFactory: invalidInput }));
  server.useGlobalFilters(new RefusalFilter(environment.log));
  const fastify: FastifyInstance = adapter.getInstance();
  fastify.addHook('preParsing', checkFormat).addHook('onResponse', logReply(environment.log));
  acceptGzippedJson(fastify);
  drainOnClose(fastify);
  await server.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESS_FROM_BYTES,
    syncThreshold: STREAM_FROM_BYTES,
    globalDecompression: false,
  });
  return server;
}

/** Lets the requests that have begun finish before a stopping server cuts its connections. */
function drainOnClose(fastify: FastifyInstance): void {
  const unfinished = new Set<ServerResponse>();
  fastify.addHook('onRequest', (_, { raw }, done) => {
    unfinished.add(raw.once('close', () => unfinished.delete(raw)));
    done();
  });
  fastify.addHook('preClose', async () => {
    await Promise.allSettled(
      [...unfinished].map((reply) =>
        once(reply, 'close', { signal: AbortSignal.timeout(GRACE_MS) }),
      ),
    );
  });
}

/** Logs a route's pattern and never its URL, which can contain a token. */
function logReply(log: Logger): onResponseHookHandler {
  return (request, reply, done) => {
    const { method, routeOptions } = request;
    log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  };
}

/** The lock lets several copies of the server start at once. It ends with the connection. */
async function migrateUnderLock(databaseUrl: string, migrationsFolder: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('jorakhata migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
