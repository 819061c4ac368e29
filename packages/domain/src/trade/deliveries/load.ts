import type { Quantity } from '../../money/quantity';
import { NO_STOCK, type StockLevel } from '../../stock/level';
import type { Product } from '../../stock/product';
import { compareText } from '../../text/order';
import { leftByProduct } from './left';
import type { OrderProgress } from './progress';

/** One product's total over some orders, in base units. */
export interface LoadLine {
  product: Product;
  level: StockLevel;
  qty: Quantity;
  shortQty: Quantity;
}

interface Goods {
  product: ReadonlyMap<string, Product>;
  stock: ReadonlyMap<string, StockLevel>;
}

/** What to load for these orders, and what will be short once the `earlier` ones have gone. */
export function loadFor(
  goods: Goods,
  orders: readonly OrderProgress[],
  earlier: readonly OrderProgress[] = [],
): LoadLine[] {
  const taken = leftByProduct(earlier);
  return [...leftByProduct(orders)]
    .flatMap(([id, qty]) => {
      const [product, level = NO_STOCK] = [goods.product.get(id), goods.stock.get(id)];
      const freeQty = Math.max(0, level.stockQty - (taken.get(id) ?? 0));
      const shortQty = level.isTracked ? Math.max(0, qty - freeQty) : 0;
      return product ? { product, level, qty, shortQty } : [];
    })
    .sort((a, b) => compareText(a.product.name, b.product.name));
}
