import type { FastifyInstance } from 'fastify';
import { once } from 'node:events';
import type { ServerResponse } from 'node:http';

const GRACE_MS = 5000;

/** Lets the requests that have begun finish before a stopping server cuts its connections. */
export function drainOnClose(fastify: FastifyInstance): void {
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
