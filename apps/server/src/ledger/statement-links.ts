import type { LinkRequest } from '@jorakhata/domain/ledger/statement-link';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { BooksWriter } from '../books/books-writer';
import { requirePartyDocument } from '../books/party-documents';
import { requireContact } from '../books/references';
import { linkWithToken, statementLinkStore } from './statement-link.store';
import { statementLinks } from './statement-links.table';

@Injectable()
export class StatementLinks {
  constructor(private readonly writer: BooksWriter) {}

  /** A repeat changes nothing, so it cannot bring a revoked link back. */
  create(userId: string, request: LinkRequest): Promise<void> {
    return this.writer.write([userId], async (transaction) => {
      const { queries, now } = transaction;
      const holder = await linkWithToken(queries, request.token);
      if (holder?.ownerId === userId && holder.id === request.id) return;
      if (holder || (await statementLinkStore.find(queries, userId, request.id))) {
        throw new Refusal('inUse', 'The id or the token is taken');
      }
      if (request.contactId) await requireContact(queries, userId, request.contactId);
      if (request.documentId) await requirePartyDocument(queries, userId, request.documentId);
      await statementLinkStore.save(transaction, userId, [
        { ...request, createdAt: now, updatedAt: now, revoked: false },
      ]);
    });
  }

  revoke(userId: string, token: string): Promise<void> {
    return this.writer.write([userId], async (transaction) => {
      const [stored] = await statementLinkStore.where(
        transaction.queries,
        userId,
        eq(statementLinks.token, token),
      );
      if (!stored) throw new Refusal('notFound', 'No such link');
      if (stored.record.revoked) return;
      await statementLinkStore.save(transaction, userId, [
        { ...stored.record, revoked: true, updatedAt: transaction.now },
      ]);
    });
  }
}
