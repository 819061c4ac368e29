import { scale } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import type { Product } from '../stock/product';
import type { Cart, CartLine } from './cart';
import { freeGoodsInBaseUnit } from './free-goods';
import { type Measure, measuresOf, productLine, type ProductWithStock, withQty } from './line';
import { quickQuantities } from './line-figures';

/** An amount of goods as a customer asks for it: half a kilo, or a hali. */
export interface Portion {
  measure: Measure;
  qty: Quantity;
}

const SMALL_SALES = new Map([
  ['kg', [100, 250, 500, ONE]],
  ['litre', [250, 500, ONE]],
]);

/** What one tap can make of a line that was added in `unit`, the likeliest first. */
export function usualPortions(kind: Cart['kind'], product: Product, unit: string): Portion[] {
  const measures = measuresOf(product);
  const measure = measures.find(({ name }) => name === unit);
  const others = measures
    .filter((other) => other !== measure)
    .map((other) => ({ measure: other, qty: ONE }));
  if (!measure) return others;

  const small = kind === 'sale' ? (SMALL_SALES.get(unit) ?? []) : [];
  const large = quickQuantities(unit).filter((qty) => qty >= ONE && !small.includes(qty));
  const portion = (qty: Quantity): Portion => ({ measure, qty });
  if (unit !== product.unit) return [...small, ...large].map(portion).concat(others);
  return [...small.map(portion), ...others, ...large.map(portion)];
}

/**
 * In its own unit a line keeps its price. In another it takes that unit's usual one, except that a
 * purchase with a price of its own keeps its memo's total.
 */
export function withPortion(
  kind: Cart['kind'],
  line: CartLine,
  stocked: ProductWithStock,
  { measure, qty }: Portion,
): CartLine {
  const chosen: CartLine = { ...line, isQtyChosen: true };
  if (measure.name === line.unit) return qty === line.qty ? chosen : withQty(chosen, qty);
  const { needsPrice, usualPaisa, factorPer, ...kept } = chosen;
  const measured = productLine(kind, stocked, measure);
  const free = freeGoodsInBaseUnit(line, measured, stocked.product.unit);
  const usual = withQty({ ...kept, ...measured, ...free }, qty);
  if (kind === 'sale' || needsPrice || line.unitPricePaisa === usualPaisa) return usual;
  const { totalPaisa } = line;
  return { ...usual, needsPrice, totalPaisa, unitPricePaisa: scale(totalPaisa, ONE, qty) };
}
