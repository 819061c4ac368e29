import type { Day } from '../calendar';
import { baseQtyOf, type BillItem } from '../documents/bill';
import type { Quantity } from '../money/quantity';
import { batchesSold, expiredIn, goodQtyOf, qtyIn, stockAfterSale } from '../stock/batches';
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
  day: Day,
): StockWarning | undefined {
  if (!level.isTracked) return undefined;
  const after = { ...level, ...stockAfterSale(level, soldQty, day) };
  const leftQty = goodQtyOf(after, day);
  if (leftQty < 0) return { kind: 'short', leftQty };
  if (leftQty > 0)
    return needsRestocking(product, after, day) ? { kind: 'low', leftQty } : undefined;
  // Reaching expired goods has a warning of its own.
  return expiredQtySold(level, soldQty, day) > 0 ? undefined : { kind: 'last', leftQty };
}

/** How much of a sale the books can cover only with expired goods. */
export function expiredQtySold(level: StockLevel, soldQty: Quantity, day: Day): Quantity {
  return qtyIn(expiredIn(batchesSold(level, soldQty, day), day));
}
