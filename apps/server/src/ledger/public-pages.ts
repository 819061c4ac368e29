import { type Content, pageOf } from '@jorakhata/domain/ledger/pages/frame';
import { receiptContent } from '@jorakhata/domain/ledger/pages/receipt-page';
import { statementContent } from '@jorakhata/domain/ledger/pages/statement-page';
import { WORDING, type Wording } from '@jorakhata/domain/ledger/pages/wording';
import { receiptOf } from '@jorakhata/domain/ledger/receipt';
import { linkAddress, linkToken } from '@jorakhata/domain/ledger/statement-link';
import { Injectable } from '@nestjs/common';
import { findPartyDocument } from '../books/party-documents';
import { stores } from '../books/stores';
import { Database, type Queries } from '../database/database';
import { ServerEnvironment } from '../environment';
import { findWithCorrections } from '../trade/corrections';
import { dueAt, statementOf } from './statement';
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
      const profile = await stores.profile.find(queries, link.ownerId, link.ownerId);
      const wording = WORDING[profile?.language ?? 'bn'];
      const content = await this.contentOf(queries, link, wording, page);
      return content && pageOf(wording, link.letterhead ?? profile ?? { name: '' }, [content]);
    });
  }

  private async contentOf(
    queries: Queries,
    { ownerId: userId, contactId, documentId, token, showsDue }: StatementLinkRow,
    wording: Wording,
    page: number,
  ): Promise<Content | undefined> {
    const side = contactId ? { userId, contactId } : undefined;
    const contact = side && (await stores.contact.find(queries, userId, side.contactId));
    if (!documentId) {
      const statement = side && (await statementOf(queries, side, page));
      const address = linkAddress(this.environment.publicUrl, token);
      return statement && statementContent(wording, contact?.name, statement, address);
    }

    const document = await findPartyDocument(queries, userId, documentId);
    if (!document || document.deleted) return undefined;
    // Hide a sale that has been moved to another contact since the link was shared.
    if (contactId && contactId !== document.contactId) return undefined;
    const originalId = document.kind === 'reversal' ? document.correctsId : documentId;
    const related = await findWithCorrections(queries, userId, originalId);
    return receiptContent(wording, receiptOf(document, related), {
      contactName: contact?.name,
      due: side && showsDue ? await dueAt(queries, side, document, related.corrections) : undefined,
    });
  }
}
