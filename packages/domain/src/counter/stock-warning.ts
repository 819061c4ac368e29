import { baseQtyOf, type BillItem } from '../documents/bill';
import type { Quantity } from '../money/quantity';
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
  if (!needsRestocking(product, { ...level, stockQty: leftQty })) return undefined;
  if (leftQty > 0) return { kind: 'low', leftQty };
  return { kind: leftQty < 0 ? 'short' : 'last', leftQty };
}
