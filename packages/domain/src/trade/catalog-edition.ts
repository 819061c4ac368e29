import { groupBy } from '../collections';
import { compareText } from '../text/order';
import type { Catalog, CatalogItem, CatalogReply } from './catalog';

// Items are dealt into buckets by id, and an edition is a short hash of each bucket in turn. Two
// editions thus show which buckets differ, and the server keeps no record of what a phone holds.

const HASH_LENGTH = 6;
const ITEMS_PER_BUCKET = 32;
const MAX_BUCKETS = 128;

export const MAX_EDITION_LENGTH = MAX_BUCKETS * HASH_LENGTH;

const bucketOf = ({ productId }: CatalogItem, count: number): number =>
  parseInt(productId.slice(-2), 16) % count;

export function inIdOrder(items: CatalogItem[]): CatalogItem[] {
  return items.sort((a, b) => compareText(a.productId, b.productId));
}

/** `items` are in id order. */
export function editionOf(items: readonly CatalogItem[], hash: (text: string) => string): string {
  let count = 1;
  while (count < MAX_BUCKETS && count * ITEMS_PER_BUCKET < items.length) count *= 2;
  const buckets = groupBy(items, (item) => bucketOf(item, count));
  return Array.from({ length: count }, (_, bucket) =>
    hash(JSON.stringify(buckets.get(bucket) ?? [])).slice(0, HASH_LENGTH),
  ).join('');
}

/** Whether an item's bucket differs between two editions. */
export function isChanged(item: CatalogItem, edition: string, held: string | undefined): boolean {
  if (edition.length !== held?.length) return true;
  const start = bucketOf(item, edition.length / HASH_LENGTH) * HASH_LENGTH;
  return !held.startsWith(edition.slice(start, start + HASH_LENGTH), start);
}

/** A held catalogue with the buckets that a reply brought. */
export function updatedCatalog(
  held: Catalog | undefined,
  { items = [], ...header }: CatalogReply,
): Catalog {
  const kept = held?.items.filter((item) => !isChanged(item, header.edition, held.edition)) ?? [];
  return {
    ...header,
    items: held?.edition === header.edition ? held.items : inIdOrder([...kept, ...items]),
  };
}
