import {
  type LinkRequest,
  linkRequestSchema,
  linkToken,
} from '@jorakhata/domain/ledger/statement-link';
import { Body, Controller, Param } from '@nestjs/common';
import { Caller } from '../http/access';
import { Command } from '../http/routing';
import { StatementLinks } from './statement-links';

@Controller('statements')
export class StatementsController {
  constructor(private readonly links: StatementLinks) {}

  @Command('', 'Share a statement or a receipt by a link')
  create(
    @Caller() userId: string,
    @Body({ schema: linkRequestSchema }) body: LinkRequest,
  ): Promise<void> {
    return this.links.create(userId, body);
  }

  @Command(':token/revoke', 'Stop a shared link from working')
  revoke(
    @Caller() userId: string,
    @Param('token', { schema: linkToken }) token: string,
  ): Promise<void> {
    return this.links.revoke(userId, token);
  }
}
