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

/** An error without its message, which for a failed query quotes the values that were bound. */
export function loggable(error: unknown): object {
  if (!(error instanceof Error)) return { error: typeof error };
  const cause = error.cause instanceof Error ? error.cause : error;
  return {
    error: cause.constructor.name,
    code: 'code' in cause ? cause.code : undefined,
    stack: error.stack?.replace(error.message, ''),
  };
}
