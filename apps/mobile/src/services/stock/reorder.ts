import type { Day } from '@jorakhata/domain/calendar';
import { netQtyByProduct } from '@jorakhata/domain/counter/stock-warning';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { goodQtyOf } from '@jorakhata/domain/stock/batches';
import { NO_STOCK, type StockLevel } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import { type OrderSuggestion, suggestOrder } from '@jorakhata/domain/stock/reorder';
import { needsRestocking } from '@jorakhata/domain/stock/status';
import { matchedLinesLeft, promisedStock } from '@jorakhata/domain/trade/deliveries/left';
import type { Books } from '@/database/books';
import { documentsById } from '@/database/history';
import { levelOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { pendingIds } from '../trade/waiting';
import { bySupplier, type SupplierGroup } from './by-supplier';
import { searchProducts } from './product-search';
import { paceOf } from './stock-history';

export interface ReorderLine extends OrderSuggestion {
  product: Product;
  level: StockLevel;
  goodQty: Quantity;
  orderedQty: Quantity;
  promisedQty: Quantity;
}

export type ReorderGroup = SupplierGroup<ReorderLine>;

/** Products that are low, or will be once what was promised has gone, by last supplier. */
export async function reorderGroupsOf(
  books: Books,
  products: ReadonlyMap<string, Product>,
  today: Day,
): Promise<ReorderGroup[]> {
  const state = books.state.getState();
  const ordered = await orderedQuantities(books);
  const lines = await Promise.all(
    searchProducts(products, '')
      .filter((product) => needsRestocking(product, freeStockOf(state, product.id), today))
      .map((product) => lineFor(books, product, ordered.get(product.id) ?? 0, today)),
  );
  return bySupplier(state.contact, lines, ({ level }) => level.supplierIds);
}

async function lineFor(
  books: Books,
  product: Product,
  orderedQty: Quantity,
  today: Day,
): Promise<ReorderLine> {
  const state = books.state.getState();
  const level = levelOf(state, product.id);
  const promisedQty = promisedStock(state.openOrders).get(product.id) ?? 0;
  const goodQty = goodQtyOf(level, today);
  const onHand = { ...level, stockQty: goodQty, orderedQty: orderedQty - promisedQty };
  const suggestion = suggestOrder(product, onHand, await paceOf(books, product.id, today));
  return {
    ...suggestion,
    product,
    level,
    goodQty,
    orderedQty,
    promisedQty,
  };
}

function freeStockOf(
  { stock, openOrders }: Pick<BooksState, 'stock' | 'openOrders'>,
  productId: string,
): StockLevel {
  const level = stock.get(productId) ?? NO_STOCK;
  const promisedQty = promisedStock(openOrders).get(productId);
  return promisedQty ? { ...level, stockQty: level.stockQty - promisedQty } : level;
}

/** The quantity of each product in orders that are unsent, unanswered or still to come. */
async function orderedQuantities(books: Books): Promise<Map<string, Quantity>> {
  const state = books.state.getState();
  const unanswered = (await documentsById(books, [...pendingIds(state)])).flatMap((order) =>
    order.kind === 'purchase' && order.linkState === 'ordered' && !order.deleted ? order.items : [],
  );
  const toCome = [...state.openOrders.values()].flatMap((open) =>
    open.order.kind === 'purchaseOrder' ? matchedLinesLeft(open, state) : [],
  );
  return netQtyByProduct([...unanswered, ...toCome]);
}
