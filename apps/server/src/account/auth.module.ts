import { CHECKPOINT_HEADER, cursorAhead, parseCheckpoint } from '@jorakhata/domain/sync/checkpoint';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { type CanActivate, type ExecutionContext, Injectable, Module } from '@nestjs/common';
import { APP_GUARD, Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { IS_PUBLIC } from '../http/access';
import { AuthController } from './auth.controller';
import { Claims } from './claims';
import { ClaimsController } from './claims.controller';
import { NameCheck } from './name-check';
import { OwnNumber } from './own-number';
import { OwnNumberController } from './own-number.controller';
import { Sessions } from './sessions';
import { SignIn } from './sign-in';
import { SignInCodes } from './sign-in-codes';

@Injectable()
class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: Sessions,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.getAllAndOverride(IS_PUBLIC, [context.getHandler(), context.getClass()])) {
      return true;
    }
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const seen = parseCheckpoint(request.headers[CHECKPOINT_HEADER]);
    const session = token === undefined ? undefined : await this.sessions.find(token, seen);
    if (!session) throw new Refusal('signedOut', 'Sign in first');
    if (session.sharedVersion < seen.version) throw cursorAhead(session.sharedVersion);
    request.session = session;
    return true;
  }
}

@Module({
  controllers: [AuthController, ClaimsController, OwnNumberController],
  providers: [
    SignIn,
    SignInCodes,
    Claims,
    NameCheck,
    OwnNumber,
    Sessions,
    { provide: APP_GUARD, useClass: SessionGuard },
  ],
})
export class AuthModule {}
