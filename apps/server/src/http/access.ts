import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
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
export function Public(): ClassDecorator & MethodDecorator {
  return applyDecorators(SetMetadata(IS_PUBLIC, true), ApiSecurity({}));
}

/** The signed-in user's id. */
export const Caller = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<FastifyRequest>().session?.userId,
);

export const CurrentSession = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<FastifyRequest>().session,
);
