import { baseQtyOf } from '../documents/bill';
import type { Paisa } from '../money/amount';
import { scale } from '../money/arithmetic';
import { ONE } from '../money/quantity';
import { lastCostOf, type StockLevel } from '../stock/level';
import type { Product } from '../stock/product';
import { priceOfUnit } from '../stock/unit-ratio';
import { type Line, measuresOf } from './line';

/** For one base unit: what it cost last time, and what a purchase pays. */
export interface CostChange {
  fromPaisa: Paisa;
  toPaisa: Paisa;
}

export function costChangeOf(line: Line, level: StockLevel): CostChange | undefined {
  const fromPaisa = lastCostOf(level);
  const baseQty = baseQtyOf(line);
  const isUsual =
    !line.freeQty && line.unitPricePaisa === priceOfUnit(line, lastCostOf(level, line.factor));
  if (!fromPaisa || line.needsPrice || isUsual || baseQty === 0) return undefined;
  const toPaisa = scale(line.totalPaisa, ONE, baseQty);
  return toPaisa === fromPaisa || toPaisa === 0 ? undefined : { fromPaisa, toPaisa };
}

const TAKA = 100;

/** The price that keeps the margin. It is rounded up to whole taka if the old price was whole. */
export function priceKeepingMargin(pricePaisa: Paisa, { fromPaisa, toPaisa }: CostChange): Paisa {
  const exact = scale(pricePaisa, toPaisa, fromPaisa);
  return pricePaisa % TAKA === 0 ? Math.ceil(exact / TAKA) * TAKA : exact;
}

export interface SalePrice {
  unit: string;
  isWholesale: boolean;
  pricePaisa: Paisa;
}

/** Every price that a product sells at: the base unit's and then each pack's, retail first. */
export function salePricesOf(product: Product): SalePrice[] {
  return measuresOf(product).flatMap(({ name: unit, pricePaisa, wholesalePricePaisa }) => {
    const retail = { unit, isWholesale: false, pricePaisa };
    if (wholesalePricePaisa === undefined) return retail;
    return [retail, { unit, isWholesale: true, pricePaisa: wholesalePricePaisa }];
  });
}

export function withSalePrices(product: Product, prices: readonly SalePrice[]): Product {
  const priceOf = (unit: string, isWholesale: boolean): Paisa | undefined =>
    prices.find((each) => each.unit === unit && each.isWholesale === isWholesale)?.pricePaisa;
  return {
    ...product,
    salePricePaisa: priceOf(product.unit, false) ?? product.salePricePaisa,
    wholesalePricePaisa: priceOf(product.unit, true) ?? product.wholesalePricePaisa,
    packs: product.packs.map((pack) => ({
      ...pack,
      pricePaisa: priceOf(pack.name, false) ?? pack.pricePaisa,
      wholesalePricePaisa: priceOf(pack.name, true) ?? pack.wholesalePricePaisa,
    })),
  };
}
