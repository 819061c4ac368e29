import { type Checks, type ChecksQuery, checksQuerySchema } from '@jorakhata/domain/matching/check';
import type { Comparison } from '@jorakhata/domain/matching/earlier-entries';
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

  @Get('checks')
  check(
    @Caller() userId: string,
    @Query({ schema: checksQuerySchema }) query: ChecksQuery,
  ): Promise<Checks> {
    return this.checks.run(userId, query.since);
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
