import {
  type CatalogQuery,
  catalogQuerySchema,
  type CatalogReply,
  catalogReplySchema,
} from '@jorakhata/domain/trade/catalog';
import {
  type Invitation,
  invitationSchema,
  type LinkAcceptance,
  linkAcceptanceSchema,
} from '@jorakhata/domain/trade/link';
import { Body, Controller, Query } from '@nestjs/common';
import { Caller } from '../http/access';
import { Command, IdParam, Read } from '../http/routing';
import { Catalogs } from './catalogs';
import { Invitations } from './invitations';
import { Unlinking } from './unlinking';

@Controller('links')
export class LinksController {
  constructor(
    private readonly invitations: Invitations,
    private readonly unlinking: Unlinking,
    private readonly catalogs: Catalogs,
  ) {}

  @Command('', 'Invite a contact to link books')
  invite(
    @Caller() userId: string,
    @Body({ schema: invitationSchema }) body: Invitation,
  ): Promise<void> {
    return this.invitations.invite(userId, body);
  }

  @Command(':id/accept', 'Accept an invitation to link')
  accept(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: linkAcceptanceSchema }) body: LinkAcceptance,
  ): Promise<void> {
    return this.invitations.accept(userId, id, body.contactId);
  }

  @Command(':id/confirm', 'Link with whoever answered, which shows them the earlier entries')
  confirm(@Caller() userId: string, @IdParam() id: string): Promise<void> {
    return this.invitations.confirm(userId, id);
  }

  @Command(':id/decline', 'Decline an invitation, without its sender being told')
  decline(@Caller() userId: string, @IdParam() id: string): Promise<void> {
    return this.invitations.decline(userId, id);
  }

  @Command(':id/withdraw', 'Withdraw an invitation')
  withdraw(@Caller() userId: string, @IdParam() id: string): Promise<void> {
    return this.invitations.withdraw(userId, id);
  }

  @Command(':id/unlink', 'End a link. What was accepted stays in both books.')
  unlink(@Caller() userId: string, @IdParam() id: string): Promise<void> {
    return this.unlinking.unlink(userId, id);
  }

  @Read(':id/catalog', 'Give the partner’s published catalogue', catalogReplySchema)
  catalog(
    @Caller() userId: string,
    @IdParam() id: string,
    @Query({ schema: catalogQuerySchema }) query: CatalogQuery,
  ): Promise<CatalogReply> {
    return this.catalogs.ofPartner(userId, id, query);
  }
}
