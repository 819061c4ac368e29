import { Refusal } from '@jorakhata/domain/sync/refusal';
import { API_FORMAT, FORMAT_HEADER } from '@jorakhata/domain/sync/wire';
import { RouteConfig } from '@nestjs/platform-fastify';
import type { preParsingHookHandler } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    needsNoFormat?: boolean;
  }
}

/** For a route that browsers and monitors open, rather than the app. */
export function NeedsNoFormat(): MethodDecorator {
  return RouteConfig({ needsNoFormat: true });
}

/**
 * Refuses a call in another format. It comes before the route, body or session is looked at: an
 * older app takes those refusals as final, and would drop the call from its outbox.
 */
export const checkFormat: preParsingHookHandler = (request, reply, _, done) => {
  if (request.headers[FORMAT_HEADER] !== API_FORMAT) {
    if (request.routeOptions.config.needsNoFormat) return done();
    const advice = `Update the app, or use that format and send the header "${FORMAT_HEADER}: ${API_FORMAT}".`;
    return done(new Refusal('updateNeeded', `This server speaks format ${API_FORMAT}. ${advice}`));
  }
  // So far the reply has only the security headers for pages. No browser loads a page with the
  // format header, and they would more than double what an idle phone pays for.
  for (const name of reply.raw.getHeaderNames()) reply.raw.removeHeader(name);
  done();
};
