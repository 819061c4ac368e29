import { createParamDecorator, type CustomDecorator, SetMetadata } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

export interface CallerSession {
  userId: string;
  tokenHash: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    session?: CallerSession;
  }
}

export const IS_PUBLIC = 'isPublic';

/** Every route needs a session unless it carries this. */
export function Public(): CustomDecorator {
  return SetMetadata(IS_PUBLIC, true);
}

/** The signed-in user's id. */
export const Caller = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<FastifyRequest>().session?.userId,
);

export const CurrentSession = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<FastifyRequest>().session,
);
