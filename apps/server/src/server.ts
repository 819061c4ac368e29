import 'reflect-metadata';
import compress from '@fastify/compress';
import { MAX_BODY_BYTES } from '@jorakhata/domain/sync/protocol';
import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { fileURLToPath } from 'node:url';
import { AppModule } from './app.module';
import { migrateUnderLock } from './database/migrate';
import type { ServerEnvironment } from './environment';
import { drainOnClose } from './http/draining';
import { invalid } from './http/invalid';
import { RefusalFilter } from './http/refusal.filter';
import { logReply } from './http/request-log';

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
  server.useGlobalPipes(new StandardSchemaValidationPipe({ exceptionFactory: invalid }));
  server.useGlobalFilters(new RefusalFilter(environment.log));
  adapter.getInstance().addHook('onResponse', logReply(environment.log));
  drainOnClose(adapter.getInstance());
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  return server;
}
