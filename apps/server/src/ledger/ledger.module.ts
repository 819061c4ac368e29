import { Module } from '@nestjs/common';
import { PublicPages } from './public-pages';
import { PublicPagesController } from './public-pages.controller';
import { StatementLinks } from './statement-links';
import { StatementsController } from './statements.controller';

@Module({
  controllers: [StatementsController, PublicPagesController],
  providers: [StatementLinks, PublicPages],
})
export class LedgerModule {}
