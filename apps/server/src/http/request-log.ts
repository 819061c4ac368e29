import type { onResponseHookHandler } from 'fastify';
import type { Logger } from 'pino';

/** Logs a route's pattern and never its address, which can hold a token. */
export function logReply(log: Logger): onResponseHookHandler {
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
