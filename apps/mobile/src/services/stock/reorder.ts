import type { Day } from '@jorakhata/domain/calendar';
import { netQtyByProduct } from '@jorakhata/domain/counter/stock-warning';
import type { Contact } from '@jorakhata/domain/ledger/contact';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { StockLevel } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import { type OrderSuggestion, suggestOrder } from '@jorakhata/domain/stock/reorder';
import { needsRestocking } from '@jorakhata/domain/stock/status';
import type { Books } from '@/database/books';
import { documentsById } from '@/database/history';
import { levelOf } from '@/database/selectors';
import { pendingIds } from '../trade/waiting';
import { searchProducts } from './product-search';
import { paceOf, purchaseMovesOf } from './stock-history';

/** How many recent purchases to search for a supplier, since cash purchases often name none. */
const PURCHASES_SEARCHED = 10;

export interface ReorderLine extends OrderSuggestion {
  product: Product;
  level: StockLevel;
  orderedQty: Quantity;
  supplier?: Contact;
}

export interface ReorderGroup {
  supplier?: Contact;
  lines: ReorderLine[];
}

/** Low and sold-out products by last supplier: longest list first, those with no supplier last. */
export async function reorderGroupsOf(
  books: Books,
  products: ReadonlyMap<string, Product>,
  today: Day,
): Promise<ReorderGroup[]> {
  const state = books.state.getState();
  const ordered = await orderedQuantities(books);
  const lines = await Promise.all(
    searchProducts(products, '')
      .filter((product) => needsRestocking(product, levelOf(state, product.id)))
      .map((product) => lineFor(books, product, ordered.get(product.id) ?? 0, today)),
  );

  const groups = new Map<string | undefined, ReorderGroup>();
  for (const line of lines) {
    const group = groups.get(line.supplier?.id) ?? { supplier: line.supplier, lines: [] };
    group.lines.push(line);
    groups.set(line.supplier?.id, group);
  }
  const rank = (group: ReorderGroup): number => (group.supplier ? group.lines.length : 0);
  return [...groups.values()].sort((a, b) => rank(b) - rank(a));
}

async function lineFor(
  books: Books,
  product: Product,
  orderedQty: Quantity,
  today: Day,
): Promise<ReorderLine> {
  const state = books.state.getState();
  const level = levelOf(state, product.id);
  const onHand = { stockQty: level.stockQty, orderedQty };
  const purchases = await purchaseMovesOf(books, product.id, PURCHASES_SEARCHED);
  const supplier = purchases
    .map(({ supplierId = '' }) => state.contact.get(supplierId))
    .find((contact) => contact && !contact.archived);
  const suggestion = suggestOrder(product, onHand, await paceOf(books, product.id, today));
  return { ...suggestion, product, level, orderedQty, supplier };
}

/** The quantity of each product in orders that are unsent or unanswered. */
async function orderedQuantities(books: Books): Promise<Map<string, Quantity>> {
  const open = await documentsById(books, [...pendingIds(books.state.getState())]);

  return netQtyByProduct(
    open.flatMap((order) =>
      order.kind === 'purchase' && order.linkState === 'ordered' && !order.deleted
        ? order.items
        : [],
    ),
  );
}
