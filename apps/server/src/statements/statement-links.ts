import { isDealing } from '@jorakhata/domain/documents/document';
import type { LinkRequest, LinkSubject } from '@jorakhata/domain/statements/statement-link';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Scribe } from '../books/scribe';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { statementLinkStore } from './statement-link.feed';
import { type StatementLinkRow, statementLinks } from './statement-links.table';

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
      await requireSubject(queries, userId, request);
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

export async function linkWithToken(
  queries: Queries,
  token: string,
): Promise<StatementLinkRow | undefined> {
  const [link] = await queries.select().from(statementLinks).where(eq(statementLinks.token, token));
  return link;
}

async function requireSubject(
  queries: Queries,
  userId: string,
  { contactId, documentId }: LinkSubject,
): Promise<void> {
  if (contactId && !(await stores.contact.find(queries, userId, contactId))) {
    throw new Refusal('missingContact', 'No such contact');
  }
  if (!documentId) return;
  const document = await stores.document.find(queries, userId, documentId);
  if (!document || !isDealing(document)) throw new Refusal('notFound', 'No such receipt');
}
