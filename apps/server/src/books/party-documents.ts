import {
  isPartyDocument,
  type PartyDocument,
  partyDocumentSchema,
} from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { and, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queries } from '../database/database';
import { invalidInput } from '../http/invalid';
import { BooksTransaction } from './books-transaction';
import { documents } from './documents.table';
import { stores } from './stores';

const composedSchema = z.compile(partyDocumentSchema);

/** A user, and one of the contacts in their books. */
export interface UserContact {
  userId: string;
  contactId: string;
}

export function isInLedgerOf({ userId, contactId }: UserContact): SQL | undefined {
  return and(eq(documents.ownerId, userId), eq(documents.contactId, contactId));
}

export async function findPartyDocument(
  queries: Queries,
  ownerId: string,
  id: string,
): Promise<PartyDocument | undefined> {
  const document = await stores.document.find(queries, ownerId, id);
  return document && isPartyDocument(document) ? document : undefined;
}

export async function requirePartyDocument(
  queries: Queries,
  ownerId: string,
  id: string,
): Promise<PartyDocument> {
  const document = await findPartyDocument(queries, ownerId, id);
  if (!document) throw new Refusal('notFound', 'No such document');
  return document;
}

/** Validates first, so that a document built by the server has the same limits as a phone's. */
export async function savePartyDocument(
  transaction: BooksTransaction,
  ownerId: string,
  document: PartyDocument,
  how: 'save' | 'add' = 'save',
): Promise<void> {
  const { data, error } = composedSchema.safeParse({ ...document, updatedAt: transaction.now });
  if (error) throw invalidInput(error.issues);
  await stores.document[how](transaction, ownerId, [data]);
}
