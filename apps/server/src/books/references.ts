import type { Contact } from '@jorakhata/domain/ledger/contact';
import type { Product } from '@jorakhata/domain/stock/product';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Queries } from '../database/database';
import { recordsById } from './owned-store';
import { stores } from './stores';

export async function requireContact(
  queries: Queries,
  ownerId: string,
  id: string,
): Promise<Contact> {
  const contact = await stores.contact.find(queries, ownerId, id);
  if (!contact) throw new Refusal('missingContact', 'No such contact');
  return contact;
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
