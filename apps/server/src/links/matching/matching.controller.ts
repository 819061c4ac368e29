import {
  type CheckRequest,
  checkRequestSchema,
  type Checks,
} from '@jorakhata/domain/matching/check';
import type { Comparison } from '@jorakhata/domain/matching/earlier-entries';
import { type PullQuery, pullQuerySchema, type PullReply } from '@jorakhata/domain/sync/protocol';
import {
  type Merge,
  mergeSchema,
  type StartingBalance,
  startingBalanceSchema,
} from '@jorakhata/domain/trade/answers';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { Body, Controller, Get, Query } from '@nestjs/common';
import { Caller } from '../../http/access';
import { Command, IdParam } from '../../http/routing';
import { MatchChecks } from './match-checks';
import { Merges } from './merges';
import { StartingBalances } from './starting-balance';

@Controller('links')
export class MatchingController {
  constructor(
    private readonly checks: MatchChecks,
    private readonly startingBalances: StartingBalances,
    private readonly merges: Merges,
  ) {}

  @Command('checks')
  check(
    @Caller() userId: string,
    @Body({ schema: checkRequestSchema }) body: CheckRequest,
  ): Promise<Checks> {
    return this.checks.run(userId, body.linkIds);
  }

  @Get(':id/records')
  records(
    @Caller() userId: string,
    @IdParam() id: string,
    @Query({ schema: pullQuerySchema }) query: PullQuery,
  ): Promise<PullReply> {
    return this.checks.records(userId, id, query.since);
  }

  @Get(':id/starting-balance')
  compare(@Caller() userId: string, @IdParam() id: string): Promise<Comparison> {
    return this.startingBalances.compare(userId, id);
  }

  @Command(':id/starting-balance')
  proposeFigure(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: startingBalanceSchema }) body: StartingBalance,
  ): Promise<Proposal> {
    return this.startingBalances.propose(userId, id, body);
  }

  @Command('orders/:id/same')
  merge(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: mergeSchema }) body: Merge,
  ): Promise<Proposal> {
    return this.merges.merge(userId, id, body);
  }
}
