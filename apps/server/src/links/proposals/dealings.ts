import { type Dealing, dealingSchema, isDealing } from '@jorakhata/domain/documents/document';
import type { Product } from '@jorakhata/domain/stock/product';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { z } from 'zod';
import { recordsById } from '../../books/owned-store';
import { stores } from '../../books/stores';
import type { Writing } from '../../books/writing';
import type { Queries } from '../../database/database';
import { invalid } from '../../http/invalid';

const composedSchema = z.compile(dealingSchema);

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

/** The owner's products that these lines name, every one of which must exist. */
export async function requireProducts(
  queries: Queries,
  ownerId: string,
  lines: readonly { productId?: string }[],
): Promise<Map<string, Product>> {
  const ids = [...new Set(lines.flatMap((line) => line.productId ?? []))];
  const products = recordsById(await stores.product.byIds(queries, ownerId, ids));
  if (products.size < ids.length)
    throw new Refusal('missingProduct', 'A line names no product of yours');
  return products;
}
