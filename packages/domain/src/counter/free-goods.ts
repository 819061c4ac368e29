import { baseQtyOf } from '../documents/bill';
import { scale } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import type { Product } from '../stock/product';
import { type Line, type Measure, measuresOf } from './line';

type Measured = Pick<Line, 'unit' | 'factor' | 'factorPer'>;
export type FreeMeasure = Pick<Measure, 'name' | 'factor'>;

/** What a line's free goods can be counted in: any unit that fills the line's exactly, base first. */
export function freeMeasuresOf(
  { unit, factor, factorPer }: Measured,
  product: Product,
): FreeMeasure[] {
  const others = measuresOf(product).filter(
    (measure) => measure.name !== unit && (measure.factor === ONE || factor % measure.factor === 0),
  );
  const own = { name: unit, factor };
  if (factorPer) return [own];
  return factor === ONE ? [own, ...others] : [...others, own];
}

export function freeGoodsOf(
  { unit, factor }: Measured,
  freeQty: Quantity | undefined,
  measure: FreeMeasure,
): Pick<Line, 'freeQty' | 'freeUnit' | 'freePerUnit'> {
  if (freeQty && measure.name !== unit) {
    return { freeQty, freeUnit: measure.name, freePerUnit: scale(factor, ONE, measure.factor) };
  }
  return { freeQty: freeQty || undefined, freeUnit: undefined, freePerUnit: undefined };
}

/** The same free goods, for a line that is about to be counted in another unit. */
export function freeGoodsInBaseUnit(
  line: Line,
  measured: Measured,
  baseUnit: string,
): ReturnType<typeof freeGoodsOf> {
  return freeGoodsOf(measured, baseQtyOf({ ...line, qty: 0 }), { name: baseUnit, factor: ONE });
}
