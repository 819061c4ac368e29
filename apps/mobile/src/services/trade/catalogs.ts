import { Refusal } from '@jorakhata/domain/sync/refusal';
import {
  type Catalog,
  type CatalogItem,
  catalogReplySchema,
  catalogSchema,
} from '@jorakhata/domain/trade/catalog';
import { updatedCatalog } from '@jorakhata/domain/trade/catalog-edition';
import { z } from 'zod';
import { activeLinkOf } from '@/database/selectors';
import { saveProfile } from '../account/profile';
import { type Action, runAction } from '../action';
import { parseReply } from '../api';
import { readLocal } from '../local-values';
import type { ShopSession } from '../shop-session';

/** Items are stored in parts, to keep values small and so that a new price rewrites only one. */
const ITEMS_PER_PART = 50;

const replySchema = z.compile(catalogReplySchema);
const storedSchema = z.compile(catalogSchema);

const headerKey = (contactId: string): string => `catalog-cover/${contactId}`;
const partsPrefix = (contactId: string): string => `catalog/${contactId}/`;

/** A supplier's catalogue as this phone last saw it. */
export async function cachedCatalog(
  shop: ShopSession,
  contactId: string,
): Promise<Catalog | undefined> {
  const header = await readLocal(shop, headerKey(contactId), catalogReplySchema);
  if (!header) return undefined;
  const parts = await shop.books.read.range('local', { prefix: partsPrefix(contactId) });
  return storedSchema.parse({ ...header, items: parts.flatMap(([, items]) => items) });
}

/** Fetches, shows and then stores a supplier's catalogue. Only what differs from `cached` is sent. */
export async function fetchCatalog(
  shop: ShopSession,
  contactId: string,
  cached?: Catalog,
  show?: (catalog: Catalog) => void,
): Promise<Catalog> {
  const link = activeLinkOf(shop.books.state.getState(), contactId);
  if (!link) throw new Refusal('notLinked', 'The contact is not linked');
  const query = cached ? `?edition=${encodeURIComponent(cached.edition)}` : '';
  const reply = parseReply(
    replySchema,
    await shop.api({ method: 'GET', path: `/links/${link.id}/catalog${query}` }),
  );
  const catalog = updatedCatalog(cached, reply);
  const { items, ...header } = catalog;
  show?.(catalog);

  await shop.device.whenIdle();
  await runAction(shop, async (action) => {
    const kept = await readLocal(shop, headerKey(contactId), catalogReplySchema);
    if (kept?.edition !== header.edition) await keepItems(action, contactId, items);
    action.keepLocally(headerKey(contactId), header);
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

/** Opens the catalogue to linked buyers, or closes it. The choice of products is kept either way. */
export function publishCatalog(shop: ShopSession, catalogPublished: boolean): Promise<void> {
  return saveProfile(shop, { catalogPublished });
}

/** Puts products into the catalogue, or takes them out. */
export function publishProducts(
  shop: ShopSession,
  productIds: readonly string[],
  published: boolean,
): Promise<void> {
  return runAction(shop, async (action) => {
    for (const product of await action.transaction.getMany('product', productIds)) {
      if (product && product.published !== published) {
        await action.save('product', { ...product, published });
      }
    }
  });
}
