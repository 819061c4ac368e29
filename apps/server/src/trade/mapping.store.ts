import { type Mapping, mappingsByContact, parseItemKey } from '@jorakhata/domain/trade/mapping';
import { eq, sql } from 'drizzle-orm';
import { recordsById } from '../books/owned-store';
import type { UserContact } from '../books/party-documents';
import { mappings, productInItemKey } from '../books/records.table';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';

const byTheirProduct = stores.mapping.byKeys((id) =>
  eq(productInItemKey(mappings.partnerItem), id),
);
const byOwnProduct = stores.mapping.byKeys((id) => eq(mappings.productId, sql`${id}::uuid`));

/** One side's mappings of these goods of the partner's, in any unit, by the partner's item. */
export async function mappingsOf(
  queries: Queries,
  { userId, contactId }: UserContact,
  partnerItems: readonly string[],
): Promise<Map<string, Mapping>> {
  const theirIds = partnerItems.map((item) => parseItemKey(item).productId);
  const stored = await byTheirProduct(queries, userId, theirIds);
  return mappingsByContact(recordsById(stored).values()).get(contactId) ?? new Map();
}

/** The side's current mappings of the partner's goods that were mapped to these own products. */
export async function mappingsTo(
  queries: Queries,
  side: UserContact,
  productIds: readonly string[],
): Promise<Map<string, Mapping>> {
  const stored = await byOwnProduct(queries, side.userId, productIds);
  const ofPartner = stored.filter(({ record }) => record.contactId === side.contactId);
  return mappingsOf(
    queries,
    side,
    ofPartner.map(({ record }) => record.partnerItem),
  );
}
