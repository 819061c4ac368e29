import { letterheadSchema } from '@jorakhata/domain/account/profile';
import { recordSchemas } from '@jorakhata/domain/sync/records';
import { and, eq, isNull } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { ownedStore } from '../books/owned-store';
import type { UserContact } from '../books/party-documents';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { type StatementLinkRow, statementLinks } from './statement-links.table';

export const statementLinkStore = ownedStore({
  type: 'statementLink',
  schema: recordSchemas.statementLink,
  table: statementLinks,
});

export async function linkWithToken(
  queries: Queries,
  token: string,
): Promise<StatementLinkRow | undefined> {
  const [link] = await queries.select().from(statementLinks).where(eq(statementLinks.token, token));
  return link;
}

/** From now on, the pages that a contact already has keep their present name, address and phone. */
export async function fixLetterheads(
  transaction: BooksTransaction,
  { userId, contactId }: UserContact,
): Promise<void> {
  const { queries, now } = transaction;
  const letterhead = letterheadSchema
    .optional()
    .parse(await stores.profile.find(queries, userId, userId));
  const shared = and(eq(statementLinks.contactId, contactId), isNull(statementLinks.letterhead));
  const links = await statementLinkStore.where(queries, userId, shared);
  const fixed = links.map(({ record }) => ({ ...record, letterhead, updatedAt: now }));
  await statementLinkStore.save(transaction, userId, fixed);
}
