import { tradingName } from '@jorakhata/domain/account/profile';
import { receiptOf } from '@jorakhata/domain/ledger/receipt';
import { linkAddress, linkToken } from '@jorakhata/domain/ledger/statement-link';
import { Injectable } from '@nestjs/common';
import { findPartyDocument } from '../books/party-documents';
import { stores } from '../books/stores';
import { Database, type Queries } from '../database/database';
import { ServerEnvironment } from '../environment';
import { findWithCorrections } from '../trade/corrections';
import type { Letterhead } from './pages/frame';
import { receiptPage } from './pages/receipt-page';
import { statementPage } from './pages/statement-page';
import { WORDING } from './pages/wording';
import { statementOf } from './statement';
import { linkWithToken } from './statement-link.store';
import type { StatementLinkRow } from './statement-links.table';

@Injectable()
export class PublicPages {
  constructor(
    private readonly database: Database,
    private readonly environment: ServerEnvironment,
  ) {}

  /** The HTML that a token opens, if it opens any. */
  async find(token: string, page: number): Promise<string | undefined> {
    if (!linkToken.safeParse(token).success) return undefined;
    return this.database.snapshot(async (queries) => {
      const link = await linkWithToken(queries, token);
      if (!link || link.revoked) return undefined;
      if (link.documentId) return receiptFor(queries, link, link.documentId);
      if (!link.contactId) return undefined;
      return statementPage(
        await letterheadOf(queries, link),
        await statementOf(queries, { userId: link.ownerId, contactId: link.contactId }, page),
        linkAddress(this.environment.publicUrl, token),
      );
    });
  }
}

async function receiptFor(
  queries: Queries,
  link: StatementLinkRow,
  documentId: string,
): Promise<string | undefined> {
  const document = await findPartyDocument(queries, link.ownerId, documentId);
  if (!document || document.deleted) return undefined;
  // Hide a sale that has been moved to another contact since the link was shared.
  if (link.contactId && link.contactId !== document.contactId) return undefined;
  const originalId = document.kind === 'reversal' ? document.correctsId : documentId;
  const related = await findWithCorrections(queries, link.ownerId, originalId);
  return receiptPage(await letterheadOf(queries, link), receiptOf(document, related));
}

async function letterheadOf(
  queries: Queries,
  { ownerId, contactId }: StatementLinkRow,
): Promise<Letterhead> {
  const profile = await stores.profile.find(queries, ownerId, ownerId);
  const contact = contactId ? await stores.contact.find(queries, ownerId, contactId) : undefined;
  return {
    shopName: profile ? tradingName(profile) : '',
    contactName: contact?.name,
    wording: WORDING[profile?.language ?? 'bn'],
  };
}
