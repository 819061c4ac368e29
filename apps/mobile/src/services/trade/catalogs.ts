import { Refusal } from '@jorakhata/domain/sync/refusal';
import {
  type Catalog,
  type CatalogItem,
  catalogReplySchema,
  catalogSchema,
} from '@jorakhata/domain/trade/catalog';
import { activeLinkOf } from '@/database/selectors';
import { type Action, runAction } from '../action';
import { readLocal } from '../local-values';
import type { ShopSession } from '../shop-session';

/** No stored value may be large, and a change of one price then rewrites only its part. */
const ITEMS_PER_PART = 50;

const coverKey = (contactId: string): string => `catalog-cover/${contactId}`;
const partsPrefix = (contactId: string): string => `catalog/${contactId}/`;

/** A supplier's catalogue as this phone last saw it. */
export async function cachedCatalog(
  shop: ShopSession,
  contactId: string,
): Promise<Catalog | undefined> {
  const cover = await readLocal(shop, coverKey(contactId), catalogReplySchema);
  if (!cover) return undefined;
  const parts = await shop.books.read.range('local', { prefix: partsPrefix(contactId) });
  return catalogSchema.parse({ ...cover, items: parts.flatMap(([, items]) => items) });
}

/** Fetches a linked supplier's catalogue, unless it is still the `held` one, and keeps it. */
export async function fetchCatalog(
  shop: ShopSession,
  contactId: string,
  held?: Catalog,
): Promise<Catalog> {
  const link = activeLinkOf(shop.books.state.getState(), contactId);
  if (!link) throw new Refusal('notLinked', 'The contact is not linked');
  const query = held ? `?edition=${encodeURIComponent(held.edition)}` : '';
  const { items, ...cover } = catalogReplySchema.parse(
    await shop.api({ method: 'GET', path: `/links/${link.id}/catalog${query}` }),
  );
  const catalog = { ...cover, items: items ?? held?.items ?? [] };

  await runAction(shop, async (action) => {
    const kept = await readLocal(shop, coverKey(contactId), catalogReplySchema);
    if (kept?.edition !== cover.edition) await keepItems(action, contactId, catalog.items);
    action.keepLocally(coverKey(contactId), cover);
  });
  return catalog;
}

async function keepItems(
  action: Action,
  contactId: string,
  items: readonly CatalogItem[],
): Promise<void> {
  const prefix = partsPrefix(contactId);
  const kept = new Map(await action.transaction.committed.range('local', { prefix }));
  for (let start = 0; start < items.length; start += ITEMS_PER_PART) {
    const key = String(start).padStart(6, '0');
    const part = items.slice(start, start + ITEMS_PER_PART);
    if (JSON.stringify(part) !== JSON.stringify(kept.get(key)))
      action.keepLocally(prefix + key, part);
    kept.delete(key);
  }
  for (const key of kept.keys()) action.keepLocally(prefix + key, undefined);
}
