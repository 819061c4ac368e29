import type { LinkRequest } from '@jorakhata/domain/statements/statement-link';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { requireDealing } from '../books/dealings';
import { requireContact } from '../books/references';
import { Scribe } from '../books/scribe';
import { linkWithToken, statementLinkStore } from './statement-link.store';
import { statementLinks } from './statement-links.table';

@Injectable()
export class StatementLinks {
  constructor(private readonly scribe: Scribe) {}

  /** A repeat changes nothing, so it cannot bring a revoked link back. */
  create(userId: string, request: LinkRequest): Promise<void> {
    return this.scribe.write([userId], async (writing) => {
      const { queries, now } = writing;
      const holder = await linkWithToken(queries, request.token);
      if (holder?.ownerId === userId && holder.id === request.id) return;
      if (holder || (await statementLinkStore.find(queries, userId, request.id))) {
        throw new Refusal('inUse', 'The id or the token is taken');
      }
      if (request.contactId) await requireContact(queries, userId, request.contactId);
      if (request.documentId) await requireDealing(queries, userId, request.documentId);
      await statementLinkStore.save(writing, userId, [
        { ...request, createdAt: now, updatedAt: now, revoked: false },
      ]);
    });
  }

  revoke(userId: string, token: string): Promise<void> {
    return this.scribe.write([userId], async (writing) => {
      const [stored] = await statementLinkStore.where(
        writing.queries,
        userId,
        eq(statementLinks.token, token),
      );
      if (!stored) throw new Refusal('notFound', 'No such link');
      if (stored.record.revoked) return;
      await statementLinkStore.save(writing, userId, [
        { ...stored.record, revoked: true, updatedAt: writing.now },
      ]);
    });
  }
}
