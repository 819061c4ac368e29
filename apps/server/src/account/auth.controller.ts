import { type SignedInPhones, signedInPhonesSchema } from '@jorakhata/domain/account/access';
import { type Claim, verificationReplySchema } from '@jorakhata/domain/account/claim';
import type { Session } from '@jorakhata/domain/account/session';
import {
  type CodeRequest,
  codeRequestSchema,
  type Verification,
  verificationSchema,
} from '@jorakhata/domain/account/sign-in';
import { Body, Controller, Header, Ip } from '@nestjs/common';
import { Caller, type CallerSession, CurrentSession, Public } from '../http/access';
import { Command, IdParam, Read } from '../http/routing';
import { Sessions } from './sessions';
import { SignIn } from './sign-in';
import { SignInCodes } from './sign-in-codes';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly codes: SignInCodes,
    private readonly signIn: SignIn,
    private readonly sessions: Sessions,
  ) {}

  @Public()
  @Command('request-code', 'Send a sign-in code by SMS')
  requestCode(
    @Body({ schema: codeRequestSchema }) body: CodeRequest,
    @Ip() address: string,
  ): Promise<void> {
    return this.codes.send(body.phone, address);
  }

  @Public()
  @Command(
    'verify',
    'Spend a code on a session, or on a claim if the number may have been resold',
    verificationReplySchema,
  )
  verify(@Body({ schema: verificationSchema }) body: Verification): Promise<Session | Claim> {
    return this.signIn.verify(body);
  }

  @Read('sessions', 'List the phones that are signed in', signedInPhonesSchema)
  @Header('cache-control', 'no-store')
  async list(@CurrentSession() session: CallerSession): Promise<SignedInPhones> {
    return { phones: await this.sessions.list(session) };
  }

  @Command('sessions/:id/end', 'Sign out one of the user’s phones')
  endOne(@Caller() userId: string, @IdParam() id: string): Promise<void> {
    return this.sessions.endOne(userId, id);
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
