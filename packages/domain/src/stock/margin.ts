import type { Paisa } from '../money/amount';
import { scale } from '../money/arithmetic';

interface Margin {
  /** Below zero when the price is under the cost. */
  profitPaisa: Paisa;
  /** Of the price, to one decimal. */
  percent: number;
}

export function marginOf(pricePaisa?: Paisa, costPaisa?: Paisa): Margin | undefined {
  if (!pricePaisa || costPaisa === undefined) return undefined;
  const profitPaisa = pricePaisa - costPaisa;
  return { profitPaisa, percent: scale(profitPaisa, 1000, pricePaisa) / 10 };
}
