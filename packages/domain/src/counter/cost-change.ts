import { baseQtyOf } from '../documents/bill';
import type { Paisa } from '../money/amount';
import { scale } from '../money/arithmetic';
import { ONE } from '../money/quantity';
import { lastCostOf, type StockLevel } from '../stock/level';
import type { Product } from '../stock/product';
import type { Line } from './line';

/** For one base unit: what it cost last time, and what a purchase pays. */
export interface CostChange {
  fromPaisa: Paisa;
  toPaisa: Paisa;
}

export function costChangeOf(line: Line, level: StockLevel): CostChange | undefined {
  const fromPaisa = lastCostOf(level);
  const baseQty = baseQtyOf(line);
  const isUsual = !line.freeQty && line.unitPricePaisa === lastCostOf(level, line.factor);
  if (!fromPaisa || line.needsPrice || isUsual || baseQty === 0) return undefined;
  const toPaisa = scale(line.totalPaisa, ONE, baseQty);
  return toPaisa === fromPaisa || toPaisa === 0 ? undefined : { fromPaisa, toPaisa };
}

const TAKA = 100;

/** The price that keeps the margin. One in whole taka stays so, by rounding up. */
export function priceKeepingMargin(pricePaisa: Paisa, { fromPaisa, toPaisa }: CostChange): Paisa {
  const exact = scale(pricePaisa, toPaisa, fromPaisa);
  return pricePaisa % TAKA === 0 ? Math.ceil(exact / TAKA) * TAKA : exact;
}

/** The prices are the base unit's and then each pack's. */
export function withSalePrices(product: Product, prices: readonly Paisa[]): Product {
  const [salePricePaisa = product.salePricePaisa, ...ofPacks] = prices;
  const packs = product.packs.map((pack, index) => ({
    ...pack,
    pricePaisa: ofPacks[index] ?? pack.pricePaisa,
  }));
  return { ...product, salePricePaisa, packs };
}
