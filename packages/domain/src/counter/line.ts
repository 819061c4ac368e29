import { z } from 'zod';
import { billItemSchema } from '../documents/bill';
import type { Paisa } from '../money/amount';
import { lineTotal, scale } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import { lastCostOf, type StockLevel } from '../stock/level';
import { bulkPackOf } from '../stock/packs';
import type { Pack, Product } from '../stock/product';
import { type Buyer, priceFor } from './pricing';

export const lineSchema = billItemSchema.extend({
  /** A total may exceed the limit in the cart. Saving the bill refuses it. */
  totalPaisa: z.number(),
  /** No price has been entered yet, which is not the same as free. */
  needsPrice: z.literal(true).optional(),
  /** The price that the line started at. While the two are equal, nobody has bargained. */
  usualPaisa: z.number().optional(),
  /** The quantity came from a typed total, as in "৳20 worth". */
  isWorth: z.literal(true).optional(),
  /** The quantity was tapped or typed, so that even one unit stays when a total is typed. */
  isQtyChosen: z.literal(true).optional(),
  /** The sale price was already updated for this line's cost, so that is not offered again. */
  isRepriced: z.literal(true).optional(),
  /** The base units that the Reorder list last asked for. */
  wantedQty: z.int().optional(),
});

export type Line = z.infer<typeof lineSchema>;

/** A product's base unit or one of its packs. */
export type Measure = Omit<Pack, 'barcodes'>;

export interface ProductWithStock {
  product: Product;
  level: StockLevel;
  /** Whose prices a sale takes. Absent for a passer-by. */
  buyer?: Buyer;
}

function baseMeasureOf({ unit, salePricePaisa, wholesalePricePaisa, barcodes }: Product): Pack {
  return { name: unit, factor: ONE, pricePaisa: salePricePaisa, wholesalePricePaisa, barcodes };
}

export function measuresOf(product: Product): Pack[] {
  return [baseMeasureOf(product), ...product.packs];
}

/** What a line starts at: the buyer's price, or on a purchase the last cost. */
export function usualPrice(
  kind: 'sale' | 'purchase',
  { product, level, buyer = {} }: ProductWithStock,
  measure: Measure,
): Paisa | undefined {
  return kind === 'sale'
    ? priceFor(buyer, product.id, measure) || undefined
    : lastCostOf(level, measure.factor);
}

export function productLine(
  kind: 'sale' | 'purchase',
  stocked: ProductWithStock,
  measure: Measure = baseMeasureOf(stocked.product),
): Line {
  const { product } = stocked;
  const pricePaisa = usualPrice(kind, stocked, measure);
  return {
    productId: product.id,
    name: product.name,
    unit: measure.name,
    factor: measure.factor,
    qty: ONE,
    unitPricePaisa: pricePaisa ?? 0,
    totalPaisa: pricePaisa ?? 0,
    ...(kind === 'purchase' && product.shelfLifeDays && { shelfLifeDays: product.shelfLifeDays }),
    ...(pricePaisa === undefined ? { needsPrice: true } : { usualPaisa: pricePaisa }),
  };
}

/** A line for `baseQty` base units, in the largest pack that they fill exactly. */
export function lineForBaseQty(
  kind: 'sale' | 'purchase',
  stocked: ProductWithStock,
  baseQty: Quantity,
): Line {
  const packs = stocked.product.packs.filter(({ factor }) => baseQty % factor === 0);
  const line = productLine(kind, stocked, bulkPackOf({ packs }));
  return withQty(line, scale(baseQty, ONE, line.factor));
}

/** Money for goods that are not in the product list. It moves no stock. */
export function amountLine(name: string, totalPaisa: Paisa): Line {
  return { name, unit: 'piece', factor: ONE, qty: ONE, unitPricePaisa: totalPaisa, totalPaisa };
}

export function isAmountOnly(line: Line): boolean {
  const { productId, partnerItem, unit, qty } = line;
  return productId === undefined && partnerItem === undefined && unit === 'piece' && qty === ONE;
}

export function withQty<Some extends Line>(line: Some, qty: Quantity): Some {
  return { ...line, qty, isWorth: undefined, totalPaisa: lineTotal(qty, line.unitPricePaisa) };
}
