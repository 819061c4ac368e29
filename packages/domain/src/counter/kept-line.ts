import { baseQtyOf } from '../documents/bill';
import { quantityWorth, scale } from '../money/arithmetic';
import { MAX_QUANTITY, ONE } from '../money/quantity';
import { isSameRatio, ratioIn } from '../stock/unit-ratio';
import type { Cart, CartLine } from './cart';
import { freeGoodsInBaseUnit, freeGoodsOf, freeMeasuresOf } from './free-goods';
import { measuresOf, type ProductWithStock, usualPrice, withQty } from './line';

/** An unsaved line with its product's name, unit and buyer's price of now. A bargained price stays. */
export function followProduct(
  kind: Cart['kind'],
  kept: CartLine,
  stocked: ProductWithStock,
): CartLine {
  const { product } = stocked;
  const measures = measuresOf(product);
  const measure =
    measures.find(({ name }) => name === kept.unit) ??
    measures.find((each) => isSameRatio(each, kept));
  if (!measure) return { ...inBaseUnits(kept, product.unit), name: product.name };

  const line = { ...kept, name: product.name, unit: measure.name, ...ratioIn(measure) };
  if (kept.freeUnit !== undefined) {
    const free = freeMeasuresOf(line, product).find(({ name }) => name === kept.freeUnit);
    Object.assign(
      line,
      freeGoodsOf(line, kept.freeQty, free ?? { name: product.unit, factor: ONE }),
    );
  }

  const usualPaisa = usualPrice(kind, stocked, measure);
  const isUntouched = kept.needsPrice ?? kept.unitPricePaisa === kept.usualPaisa;
  if (kind !== 'sale' || !isUntouched || !usualPaisa || usualPaisa === kept.usualPaisa) return line;
  const repriced = { ...line, usualPaisa, unitPricePaisa: usualPaisa, needsPrice: undefined };
  if (!kept.isWorth) return withQty(repriced, kept.qty);
  return { ...repriced, qty: Math.max(quantityWorth(kept.totalPaisa, usualPaisa), 1) };
}

/** The same goods for the same total, once the line's pack is gone. */
function inBaseUnits(line: CartLine, unit: string): CartLine {
  const base = { unit, factor: ONE, factorPer: undefined };
  const qty = Math.min(Math.max(baseQtyOf({ ...line, freeQty: 0 }), 1), MAX_QUANTITY);
  const free = freeGoodsInBaseUnit(line, base, unit);
  const unitPricePaisa = scale(line.totalPaisa, ONE, qty);
  return { ...line, ...base, ...free, qty, unitPricePaisa, usualPaisa: undefined };
}
