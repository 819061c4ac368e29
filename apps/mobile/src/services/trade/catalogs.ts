import { Refusal } from '@jorakhata/domain/sync/refusal';
import {
  type Catalog,
  type CatalogItem,
  catalogReplySchema,
  catalogSchema,
} from '@jorakhata/domain/trade/catalog';
import { activeLinkOf } from '@/database/selectors';
import { act, type Action } from '../action';
import type { Khata } from '../khata';
import { readLocal } from '../local-values';

/** No stored value may be large, and a change of one price then rewrites only its part. */
const ITEMS_PER_PART = 50;

const coverKey = (contactId: string): string => `catalog-cover/${contactId}`;
const partsPrefix = (contactId: string): string => `catalog/${contactId}/`;

/** A supplier's catalogue as this phone last saw it. */
export async function cachedCatalog(khata: Khata, contactId: string): Promise<Catalog | undefined> {
  const cover = await readLocal(khata, coverKey(contactId), catalogReplySchema);
  if (!cover) return undefined;
  const parts = await khata.books.read.range('local', { prefix: partsPrefix(contactId) });
  return catalogSchema.parse({ ...cover, items: parts.flatMap(([, items]) => items) });
}

/** Fetches a linked supplier's catalogue, unless it is still the `held` one, and keeps it. */
export async function fetchCatalog(
  khata: Khata,
  contactId: string,
  held?: Catalog,
): Promise<Catalog> {
  const link = activeLinkOf(khata.books.state.getState(), contactId);
  if (!link) throw new Refusal('notLinked', 'The contact is not linked');
  const query = held ? `?edition=${encodeURIComponent(held.edition)}` : '';
  const { items, ...cover } = catalogReplySchema.parse(
    await khata.api({ method: 'GET', path: `/links/${link.id}/catalog${query}` }),
  );
  const catalog = { ...cover, items: items ?? held?.items ?? [] };

  await act(khata, async (action) => {
    const kept = await readLocal(khata, coverKey(contactId), catalogReplySchema);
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
  const kept = new Map(await action.draft.committed.range('local', { prefix }));
  for (let start = 0; start < items.length; start += ITEMS_PER_PART) {
    const key = String(start).padStart(6, '0');
    const part = items.slice(start, start + ITEMS_PER_PART);
    if (JSON.stringify(part) !== JSON.stringify(kept.get(key)))
      action.keepLocally(prefix + key, part);
    kept.delete(key);
  }
  for (const key of kept.keys()) action.keepLocally(prefix + key, undefined);
}
