import type { Day } from '@jorakhata/domain/calendar';
import { netQtyByProduct } from '@jorakhata/domain/counter/stock-warning';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { StockLevel } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import { type OrderSuggestion, suggestOrder } from '@jorakhata/domain/stock/reorder';
import { needsRestocking } from '@jorakhata/domain/stock/status';
import type { Books } from '@/database/books';
import { documentsById } from '@/database/history';
import { levelOf } from '@/database/selectors';
import { pendingIds } from '../trade/waiting';
import { bySupplier, type SupplierGroup } from './by-supplier';
import { searchProducts } from './product-search';
import { paceOf } from './stock-history';

export interface ReorderLine extends OrderSuggestion {
  product: Product;
  level: StockLevel;
  orderedQty: Quantity;
}

export type ReorderGroup = SupplierGroup<ReorderLine>;

/** Low and sold-out products by last supplier. */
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
  return bySupplier(state.contact, lines, ({ level }) => level.supplierIds);
}

async function lineFor(
  books: Books,
  product: Product,
  orderedQty: Quantity,
  today: Day,
): Promise<ReorderLine> {
  const level = levelOf(books.state.getState(), product.id);
  const onHand = { ...level, orderedQty };
  const suggestion = suggestOrder(product, onHand, await paceOf(books, product.id, today));
  return { ...suggestion, product, level, orderedQty };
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
