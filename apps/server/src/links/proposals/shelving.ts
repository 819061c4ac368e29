import type { Bill, BillItem } from '@jorakhata/domain/documents/bill';
import { ONE } from '@jorakhata/domain/money/quantity';
import type { Product } from '@jorakhata/domain/stock/product';
import { parseItemKey } from '@jorakhata/domain/trade/item-key';
import type { Mapping } from '@jorakhata/domain/trade/mapping';
import { productFromLine } from '@jorakhata/domain/trade/shelving';
import type { BillTerms, TradeLine } from '@jorakhata/domain/trade/terms';
import { and, eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { mappings } from '../../books/records.table';
import { stores } from '../../books/stores';
import type { Writing } from '../../books/writing';

type Shelf = Pick<Mapping, 'productId' | 'factor'>;

/**
 * Gives each line that names a partner's goods its place on the owner's shelf: the match that came
 * with it, else the remembered one, else for a buyer a new product. Matches are remembered.
 */
export async function shelve(
  writing: Writing,
  ownerId: string,
  bill: Bill,
  terms: BillTerms,
): Promise<Bill> {
  const { contactId } = bill;
  const lines = new Map(terms.items.map((line) => [line.itemKey, line]));
  const partnerItems = bill.items.flatMap((item) => item.partnerItem ?? []);
  if (!contactId || partnerItems.length === 0) return bill;
  if (terms.kind === 'order' && bill.kind === 'sale') {
    return {
      ...bill,
      items: bill.items.map((item) => fromOwnCatalog(item, lines.get(item.partnerItem))),
    };
  }

  const known = await mappingsOf(writing, ownerId, contactId, partnerItems);
  const learned = new Map<string, Mapping>();
  const made = new Map<string, Product>();

  const newShelf = (line: TradeLine, partnerItem: string): Shelf => {
    const theirId = parseItemKey(partnerItem).productId;
    const product = made.get(theirId) ?? productFromLine(line, randomUUID(), writing.now);
    made.set(theirId, product);
    return { productId: product.id, factor: line.factor ?? ONE };
  };

  const items = bill.items.map((item): BillItem => {
    const { partnerItem } = item;
    const line = lines.get(partnerItem);
    if (!partnerItem || !line) return item;

    const mapping = known.get(partnerItem);
    const matched = item.productId ? { productId: item.productId, factor: item.factor } : mapping;
    const shelf = matched ?? (bill.kind === 'purchase' ? newShelf(line, partnerItem) : undefined);
    if (!shelf) return item;

    const { productId, factor } = shelf;
    if (mapping?.productId !== productId || mapping.factor !== factor) {
      const theirs = { contactId, partnerItem, partnerName: line.name, partnerUnit: line.unit };
      learned.set(partnerItem, {
        id: mapping?.id ?? randomUUID(),
        updatedAt: writing.now,
        ...theirs,
        productId,
        factor,
      });
    }
    return { ...item, productId, factor };
  });

  await stores.product.save(writing, ownerId, [...made.values()]);
  await stores.mapping.save(writing, ownerId, [...learned.values()]);
  return { ...bill, items };
}

/** A line ordered from a supplier's catalogue names the supplier's own product. */
function fromOwnCatalog({ partnerItem, ...item }: BillItem, line: TradeLine | undefined): BillItem {
  if (item.productId || !partnerItem) return item;
  return { ...item, productId: parseItemKey(partnerItem).productId, factor: line?.factor ?? ONE };
}

/** Two offline phones can each map one item. The later mapping stands. */
async function mappingsOf(
  { queries }: Writing,
  ownerId: string,
  contactId: string,
  partnerItems: string[],
): Promise<Map<string, Mapping>> {
  const wanted = and(
    eq(mappings.contactId, contactId),
    inArray(mappings.partnerItem, partnerItems),
  );
  const stored = await stores.mapping.where(queries, ownerId, wanted);
  const oldestFirst = stored.map(({ record }) => record).sort((a, b) => a.updatedAt - b.updatedAt);
  return new Map(oldestFirst.map((mapping) => [mapping.partnerItem, mapping]));
}
