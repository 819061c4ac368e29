import type { Day } from '../calendar';
import { baseQtyOf, type BillItem } from '../documents/bill';
import type { Quantity } from '../money/quantity';
import { batchesSold, expiredIn, qtyIn } from '../stock/batches';
import type { StockLevel } from '../stock/level';
import { needsRestocking } from '../stock/status';
import type { ProductWithStock } from './line';

/** The base units of each product that saving would move, beyond what the saved bill moved already. */
export function netQtyByProduct(
  items: readonly BillItem[],
  saved: readonly BillItem[] = [],
): Map<string, Quantity> {
  const moved = new Map<string, Quantity>();
  const add = (item: BillItem, sign: number): void => {
    const { productId } = item;
    if (productId) moved.set(productId, (moved.get(productId) ?? 0) + sign * baseQtyOf(item));
  };
  for (const item of items) add(item, 1);
  for (const item of saved) add(item, -1);
  return moved;
}

export interface StockWarning {
  kind: 'short' | 'last' | 'low';
  leftQty: Quantity;
}

/** Only a warning, never a refusal: the customer has the goods, whatever the books say. */
export function stockWarning(
  { product, level }: ProductWithStock,
  soldQty: Quantity,
): StockWarning | undefined {
  const leftQty = level.stockQty - soldQty;
  if (!level.isTracked) return undefined;
  if (leftQty > 0) {
    const isLow = needsRestocking(product, { ...level, stockQty: leftQty });
    return isLow ? { kind: 'low', leftQty } : undefined;
  }
  return { kind: leftQty < 0 ? 'short' : 'last', leftQty };
}

/** How much of a sale the books can cover only with expired goods. */
export function expiredQtySold(level: StockLevel, soldQty: Quantity, day: Day): Quantity {
  return qtyIn(expiredIn(batchesSold(level, soldQty, day), day));
}
