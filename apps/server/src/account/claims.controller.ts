import {
  type Approval,
  type ApprovalReply,
  approvalReplySchema,
  approvalSchema,
  type ClaimToken,
  claimTokenSchema,
  type NameAnswer,
  nameAnswerSchema,
} from '@jorakhata/domain/account/claim';
import { type Session, sessionSchema } from '@jorakhata/domain/account/session';
import { Body, Controller } from '@nestjs/common';
import { Caller, Public } from '../http/access';
import { Command } from '../http/routing';
import { Claims } from './claims';

@Controller('auth/claim')
export class ClaimsController {
  constructor(private readonly claims: Claims) {}

  @Public()
  @Command('answer', 'Sign in by giving the owner’s or the shop’s name', sessionSchema)
  answer(@Body({ schema: nameAnswerSchema }) body: NameAnswer): Promise<Session> {
    return this.claims.answer(body);
  }

  @Command('approve', 'Let in the new phone that shows this pin')
  approve(
    @Caller() userId: string,
    @Body({ schema: approvalSchema }) body: Approval,
  ): Promise<void> {
    return this.claims.approve(userId, body.pin);
  }

  @Public()
  @Command('check', 'Sign in, if a signed-in phone has approved', approvalReplySchema)
  async check(@Body({ schema: claimTokenSchema }) body: ClaimToken): Promise<ApprovalReply> {
    return { session: await this.claims.sessionIfApproved(body.claimToken) };
  }

  @Public()
  @Command('start-empty', 'Take the number for new books. The old ones stay whole.', sessionSchema)
  startEmpty(@Body({ schema: claimTokenSchema }) body: ClaimToken): Promise<Session> {
    return this.claims.startEmpty(body.claimToken);
  }
}
