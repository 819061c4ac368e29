import type { Paisa } from '../money/amount';
import type { Quantity } from '../money/quantity';
import { costOf, type StockLevel } from './level';

export interface Difference {
  /** Below zero when the shelf has less than the books. */
  qty: Quantity;
  /** At the average cost, if that is known. */
  valuePaisa?: Paisa;
}

/** How a count differs from the books. A product's first count has nothing to differ from. */
export function differenceOf(before: StockLevel, countedQty: Quantity): Difference | undefined {
  if (!before.isTracked) return undefined;
  const qty = countedQty - before.stockQty;
  return { qty, valuePaisa: costOf(before, qty) };
}
