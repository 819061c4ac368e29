import { Refusal } from '@jorakhata/domain/sync/refusal';
import { compareText } from '@jorakhata/domain/text/order';
import { type Catalog, catalogSchema } from '@jorakhata/domain/trade/catalog';
import { activeLinkOf } from '@/database/selectors';
import { act } from '../action';
import type { Khata } from '../khata';

/** No stored value may be large, and a change of one price then rewrites only its part. */
const ITEMS_PER_PART = 50;

const dateKey = (contactId: string): string => `catalog-date/${contactId}`;
const partsPrefix = (contactId: string): string => `catalog/${contactId}/`;

/** A supplier's catalogue as this phone last saw it. */
export async function cachedCatalog(khata: Khata, contactId: string): Promise<Catalog | undefined> {
  const { read } = khata.books;
  const fetchedAt = await read.get('local', dateKey(contactId));
  if (fetchedAt === undefined) return undefined;
  const parts = await read.range('local', { prefix: partsPrefix(contactId) });
  return catalogSchema.parse({ fetchedAt, items: parts.flatMap(([, items]) => items) });
}

/** Fetches a linked supplier's catalogue, and keeps it for browsing offline. */
export async function fetchCatalog(khata: Khata, contactId: string): Promise<Catalog> {
  const link = activeLinkOf(khata.books.state.getState(), contactId);
  if (!link) throw new Refusal('notLinked', 'The contact is not linked');
  const catalog = catalogSchema.parse(
    await khata.api({ method: 'GET', path: `/links/${link.id}/catalog` }),
  );
  catalog.items.sort((a, b) => compareText(a.productId, b.productId));

  await act(khata, async (action) => {
    const prefix = partsPrefix(contactId);
    const held = new Map(await action.draft.committed.range('local', { prefix }));
    for (let start = 0; start < catalog.items.length; start += ITEMS_PER_PART) {
      const key = String(start).padStart(6, '0');
      const part = catalog.items.slice(start, start + ITEMS_PER_PART);
      if (JSON.stringify(part) !== JSON.stringify(held.get(key))) {
        action.keepLocally(prefix + key, part);
      }
      held.delete(key);
    }
    for (const key of held.keys()) action.keepLocally(prefix + key, undefined);
    action.keepLocally(dateKey(contactId), catalog.fetchedAt);
  });
  return catalog;
}
