import { doneSchema } from '@jorakhata/domain/sync/wire';
import {
  type AcceptMany,
  type AcceptManyReply,
  acceptManyReplySchema,
  acceptManySchema,
} from '@jorakhata/domain/trade/accept-many';
import {
  type Acceptance,
  acceptanceSchema,
  answerSchema,
  type ChangeRequest,
  changeRequestSchema,
  type OrderPromise,
  promiseSchema,
  type ProposalAnswer,
  type ProposalRequest,
  proposalRequestSchema,
  type RematchRequest,
  rematchSchema,
  type RequestNumber,
  requestNumberSchema,
  type Rescheduling,
  reschedulingSchema,
  type RevisionRequest,
  revisionSchema,
} from '@jorakhata/domain/trade/answers';
import { type Proposal, proposalSchema } from '@jorakhata/domain/trade/proposal';
import { Body, Controller } from '@nestjs/common';
import { z } from 'zod';
import { Caller } from '../http/access';
import { Command, IdParam } from '../http/routing';
import { Proposals } from './proposals';
import { Rematching } from './rematching';

@Controller('links/orders')
export class ProposalsController {
  constructor(
    private readonly proposals: Proposals,
    private readonly rematching: Rematching,
  ) {}

  @Command(
    '',
    'Propose a document. With no link it is kept privately, and the reply is only `done`.',
    proposalSchema.or(doneSchema),
  )
  async send(
    @Caller() userId: string,
    @Body({ schema: proposalRequestSchema }) body: ProposalRequest,
  ): Promise<Proposal | { done: true }> {
    return (await this.proposals.send(userId, body)) ?? { done: true };
  }

  @Command(':id/accept', 'Post a proposal into both books', proposalSchema)
  accept(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: z.compile(acceptanceSchema) }) body: Acceptance,
  ): Promise<Proposal> {
    return this.proposals.accept(userId, id, body);
  }

  @Command('accept', 'Accept several proposals, each with its own result', acceptManyReplySchema)
  acceptMany(
    @Caller() userId: string,
    @Body({ schema: acceptManySchema }) body: AcceptMany,
  ): Promise<AcceptManyReply> {
    return this.proposals.acceptMany(userId, body);
  }

  @Command(':id/promise', 'Take an order for a later day, and post nothing', proposalSchema)
  promise(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: promiseSchema }) body: OrderPromise,
  ): Promise<Proposal> {
    return this.proposals.promise(userId, id, body);
  }

  @Command(':id/reschedule', 'Move a promised order to another day', proposalSchema)
  reschedule(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: reschedulingSchema }) body: Rescheduling,
  ): Promise<Proposal> {
    return this.proposals.reschedule(userId, id, body);
  }

  @Command(':id/close', 'Give up what is left of a promised order', proposalSchema)
  closePromised(@Caller() userId: string, @IdParam() id: string): Promise<Proposal> {
    return this.proposals.closePromised(userId, id);
  }

  @Command(':id/reject', 'Reject a proposal', proposalSchema)
  reject(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: answerSchema }) body: ProposalAnswer,
  ): Promise<Proposal> {
    return this.proposals.close(userId, id, 'reject', body);
  }

  @Command(':id/request-change', 'Ask a proposal’s author to change it', proposalSchema)
  requestChange(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: changeRequestSchema }) body: ChangeRequest,
  ): Promise<Proposal> {
    return this.proposals.requestChange(userId, id, body);
  }

  @Command(':id/withdraw-request', 'Take back an edit request', proposalSchema)
  withdrawRequest(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: requestNumberSchema }) body: RequestNumber,
  ): Promise<Proposal> {
    return this.proposals.withdrawRequest(userId, id, body);
  }

  @Command(':id/revise', 'Replace an open proposal’s document', proposalSchema)
  revise(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: revisionSchema }) body: RevisionRequest,
  ): Promise<Proposal> {
    return this.proposals.revise(userId, id, body);
  }

  @Command(':id/cancel', 'Take back an open proposal', proposalSchema)
  cancel(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: answerSchema }) body: ProposalAnswer,
  ): Promise<Proposal> {
    return this.proposals.close(userId, id, 'cancel', body);
  }

  @Command(':id/rematch', 'Move an accepted trade’s lines to other products')
  rematch(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: rematchSchema }) body: RematchRequest,
  ): Promise<void> {
    return this.rematching.rematch(userId, id, body);
  }
}
