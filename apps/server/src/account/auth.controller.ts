import {
  type CodeRequest,
  codeRequestSchema,
  type Session,
  sessionSchema,
  type Verification,
  verificationSchema,
} from '@jorakhata/domain/account/sign-in';
import { Body, Controller, Ip } from '@nestjs/common';
import { type CallerSession, CurrentSession, Public } from '../http/access';
import { Command } from '../http/routing';
import { Sessions } from './sessions';
import { SignIn } from './sign-in';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIn: SignIn,
    private readonly sessions: Sessions,
  ) {}

  @Public()
  @Command('request-code', 'Send a sign-in code by SMS')
  requestCode(
    @Body({ schema: codeRequestSchema }) body: CodeRequest,
    @Ip() address: string,
  ): Promise<void> {
    return this.signIn.sendCode(body.phone, address);
  }

  @Public()
  @Command('verify', 'Spend a code on a session, making the account if it is new', sessionSchema)
  verify(@Body({ schema: verificationSchema }) body: Verification): Promise<Session> {
    return this.signIn.verify(body);
  }

  @Command('sign-out', 'End this session')
  signOut(@CurrentSession() session: CallerSession): Promise<void> {
    return this.sessions.end(session);
  }

  @Command('sign-out-others', 'End the user’s other sessions')
  signOutOthers(@CurrentSession() session: CallerSession): Promise<void> {
    return this.sessions.endOthers(session);
  }
}
