import { Module } from '@nestjs/common';
import { Catalogs } from './catalogs';
import { Invitations } from './invitations';
import { LinksController } from './links.controller';
import { MatchChecks } from './match-checks';
import { MatchingController } from './matching.controller';
import { Merges } from './merges';
import { MissedRecords } from './missed-records';
import { MissedRecordsController } from './missed-records.controller';
import { Proposals } from './proposals';
import { ProposalsController } from './proposals.controller';
import { Rematching } from './rematching';
import { StartingBalances } from './starting-balances';
import { Unlinking } from './unlinking';

@Module({
  controllers: [LinksController, ProposalsController, MatchingController, MissedRecordsController],
  providers: [
    Invitations,
    Unlinking,
    Catalogs,
    Proposals,
    Rematching,
    Merges,
    StartingBalances,
    MissedRecords,
    MatchChecks,
  ],
})
export class TradeModule {}
