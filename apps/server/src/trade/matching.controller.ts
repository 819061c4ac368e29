import {
  type PullQuery,
  pullQuerySchema,
  type PullReply,
  pullReplySchema,
} from '@jorakhata/domain/sync/protocol';
import {
  type MergeRequest,
  mergeSchema,
  type Separation,
  separationSchema,
  type StartingBalance,
  startingBalanceSchema,
} from '@jorakhata/domain/trade/answers';
import { comparisonSchema, type LedgerComparison } from '@jorakhata/domain/trade/earlier-entries';
import {
  type CheckReply,
  checkReplySchema,
  type CheckRequest,
  checkRequestSchema,
} from '@jorakhata/domain/trade/match-check';
import { type Proposal, proposalSchema } from '@jorakhata/domain/trade/proposal';
import { Body, Controller, Query } from '@nestjs/common';
import { Caller } from '../http/access';
import { Command, IdParam, Read } from '../http/routing';
import { MatchChecks } from './match-checks';
import { Merges } from './merges';
import { StartingBalances } from './starting-balances';

@Controller('links')
export class MatchingController {
  constructor(
    private readonly checks: MatchChecks,
    private readonly startingBalances: StartingBalances,
    private readonly merges: Merges,
  ) {}

  @Command('checks', 'Compare both books of each of these links', checkReplySchema)
  check(
    @Caller() userId: string,
    @Body({ schema: checkRequestSchema }) body: CheckRequest,
  ): Promise<CheckReply> {
    return this.checks.run(userId, body.linkIds);
  }

  @Read(':id/records', 'Give the user’s side of one link, as a pull does', pullReplySchema)
  records(
    @Caller() userId: string,
    @IdParam() id: string,
    @Query({ schema: pullQuerySchema }) query: PullQuery,
  ): Promise<PullReply> {
    return this.checks.records(userId, id, query.since);
  }

  @Read(
    ':id/starting-balance',
    'Compare both sides’ entries from before the link',
    comparisonSchema,
  )
  compare(@Caller() userId: string, @IdParam() id: string): Promise<LedgerComparison> {
    return this.startingBalances.compare(userId, id);
  }

  @Command(':id/starting-balance', 'Propose a starting balance', proposalSchema)
  proposeFigure(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: startingBalanceSchema }) body: StartingBalance,
  ): Promise<Proposal> {
    return this.startingBalances.propose(userId, id, body);
  }

  @Command(
    'orders/:id/same',
    'Merge two records of one event, so that it posts once',
    proposalSchema,
  )
  merge(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: mergeSchema }) body: MergeRequest,
  ): Promise<Proposal> {
    return this.merges.merge(userId, id, body);
  }

  @Command('orders/:id/separate', 'Say that two records are of separate events', proposalSchema)
  separate(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: separationSchema }) body: Separation,
  ): Promise<Proposal> {
    return this.merges.separate(userId, id, body.otherId);
  }
}
