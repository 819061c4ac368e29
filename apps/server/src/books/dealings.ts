import { type Dealing, dealingSchema, isDealing } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { and, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queries } from '../database/database';
import { invalid } from '../http/invalid';
import { documents } from './documents.table';
import { stores } from './stores';
import { Writing } from './writing';

const composedSchema = z.compile(dealingSchema);

/** A user, and one of the contacts in their books. */
export interface Side {
  userId: string;
  contactId: string;
}

export function isInLedgerOf({ userId, contactId }: Side): SQL | undefined {
  return and(eq(documents.ownerId, userId), eq(documents.contactId, contactId));
}

export async function findDealing(
  queries: Queries,
  ownerId: string,
  id: string,
): Promise<Dealing | undefined> {
  const document = await stores.document.find(queries, ownerId, id);
  return document && isDealing(document) ? document : undefined;
}

export async function requireDealing(
  queries: Queries,
  ownerId: string,
  id: string,
): Promise<Dealing> {
  const dealing = await findDealing(queries, ownerId, id);
  if (!dealing) throw new Refusal('notFound', 'No such document');
  return dealing;
}

/** What the server composes is held to the same limits as what a phone sends. */
export async function saveDealing(
  writing: Writing,
  ownerId: string,
  dealing: Dealing,
): Promise<void> {
  const { data, error } = composedSchema.safeParse({ ...dealing, updatedAt: writing.now });
  if (error) throw invalid(error.issues);
  await stores.document.save(writing, ownerId, [data]);
}
