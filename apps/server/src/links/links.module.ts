import { Module } from '@nestjs/common';
import { Catalogs } from './catalogs';
import { Invitations } from './invitations';
import { LinksController } from './links.controller';
import { MatchChecks } from './matching/match-checks';
import { MatchingController } from './matching/matching.controller';
import { Merges } from './matching/merges';
import { StartingBalances } from './matching/starting-balances';
import { Proposals } from './proposals/proposals';
import { ProposalsController } from './proposals/proposals.controller';
import { Rematching } from './proposals/rematching';
import { Unlinking } from './unlinking';

@Module({
  controllers: [LinksController, ProposalsController, MatchingController],
  providers: [
    Invitations,
    Unlinking,
    Catalogs,
    Proposals,
    Rematching,
    Merges,
    StartingBalances,
    MatchChecks,
  ],
})
export class LinksModule {}
