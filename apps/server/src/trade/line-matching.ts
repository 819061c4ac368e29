import type { Bill, BillItem } from '@jorakhata/domain/documents/bill';
import { codeKey } from '@jorakhata/domain/stock/barcode/code';
import type { Product } from '@jorakhata/domain/stock/product';
import { ratioIn } from '@jorakhata/domain/stock/unit-ratio';
import {
  type Mapping,
  mapsTo,
  type MatchTarget,
  parseItemKey,
  targetIn,
} from '@jorakhata/domain/trade/mapping';
import { landingOf, productFromLine } from '@jorakhata/domain/trade/matches';
import { recogniseGoods } from '@jorakhata/domain/trade/recognition';
import type { BillTerms, TradeLine } from '@jorakhata/domain/trade/terms';
import { eq, sql } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { productPacks, products as productTable } from '../books/records.table';
import { requireProducts } from '../books/references';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { mappingsOf } from './mapping.store';

/**
 * Matches each line that names a partner's goods to one of the owner's products: the match that
 * came with it, else the remembered one, else for a buyer a new product. Saves matches as mappings.
 * `prefer` is `remembered` for an order, as its buyer may correct a mapping while it waits.
 */
export async function matchBillLines(
  transaction: BooksTransaction,
  ownerId: string,
  bill: Bill,
  terms: BillTerms,
  prefer: 'given' | 'remembered' = 'given',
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

  const known = await mappingsOf(transaction.queries, { userId: ownerId, contactId }, partnerItems);
  const unmapped = partnerItems.filter((item) => !known.has(item) || known.get(item)?.cleared);
  const products = await mappedProducts(transaction.queries, ownerId, known, unmapped);
  const learned = new Map<string, Mapping>();
  const made = new Map<string, Product>();

  const newTarget = (line: TradeLine, partnerItem: string): MatchTarget => {
    const theirId = parseItemKey(partnerItem).productId;
    const product =
      made.get(theirId) ?? productFromLine(line, transaction.newId(), transaction.now);
    made.set(theirId, product);
    return { productId: product.id, ...ratioIn(line) };
  };

  const items = bill.items.map((item): BillItem => {
    const { partnerItem } = item;
    const line = lines.get(partnerItem);
    if (!partnerItem || !line) return item;

    const mapping = known.get(partnerItem);
    const own = { products, mappings: known };
    const matched =
      prefer === 'given'
        ? (targetIn(item) ?? recogniseGoods(line, own))
        : landingOf(item, line, own);
    const target = matched ?? (bill.kind === 'purchase' ? newTarget(line, partnerItem) : undefined);
    if (!target) return item;

    if (!mapsTo(mapping, target)) {
      const theirs = { contactId, partnerItem, partnerName: line.name, partnerUnit: line.unit };
      learned.set(partnerItem, {
        id: mapping?.id ?? transaction.newId(),
        updatedAt: transaction.now,
        ...theirs,
        ...target,
      });
    }
    return { ...item, ...target };
  });

  await stores.product.save(
    transaction,
    ownerId,
    await withFreeCodes(transaction.queries, ownerId, [...made.values()]),
  );
  await stores.mapping.save(transaction, ownerId, [...learned.values()]);
  return { ...bill, items };
}

/** The new products, without any barcode that another product or pack of the owner's has. */
async function withFreeCodes(
  queries: Queries,
  ownerId: string,
  made: Product[],
): Promise<Product[]> {
  if (made.every(({ barcodes }) => barcodes.length === 0)) return made;
  const used = new Set<string>();
  for (const table of [productTable, productPacks]) {
    const rows = await queries
      .select({ code: sql<string>`unnest(${table.barcodes})` })
      .from(table)
      .where(eq(table.ownerId, ownerId));
    for (const { code } of rows) used.add(codeKey(code));
  }
  return made.map((product) => {
    const barcodes = product.barcodes.filter((code) => !used.has(codeKey(code)));
    for (const code of barcodes) used.add(codeKey(code));
    return { ...product, barcodes };
  });
}

/** A line ordered from a supplier's catalogue names the supplier's own product. */
function fromOwnCatalog({ partnerItem, ...item }: BillItem, line: TradeLine | undefined): BillItem {
  if (item.productId || !partnerItem) return item;
  return { ...item, productId: parseItemKey(partnerItem).productId, ...ratioIn(line) };
}

/** The owner's products that any unit of these goods of the partner's is mapped to. */
function mappedProducts(
  queries: Queries,
  ownerId: string,
  known: Map<string, Mapping>,
  partnerItems: string[],
): Promise<Map<string, Product>> {
  const theirIds = new Set(partnerItems.map((item) => parseItemKey(item).productId));
  const related = [...known.values()].filter(({ partnerItem }) =>
    theirIds.has(parseItemKey(partnerItem).productId),
  );
  return requireProducts(queries, ownerId, related);
}
