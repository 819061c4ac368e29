import type { Paisa } from '../money/amount';
import { lineTotal, quantityWorth, scale } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import { isSoldLoose, isUsualUnit } from '../stock/units';
import { lineFormSchema } from './forms';

/** A figure is absent while its field does not hold a valid one. */
export interface LineFigures {
  qty?: Quantity;
  unitPricePaisa?: Paisa;
  totalPaisa?: Paisa;
}

export function parseLineFigures(typed: Partial<Record<keyof LineFigures, string>>): LineFigures {
  const { qty, unitPricePaisa, totalPaisa } = lineFormSchema.shape;
  return {
    qty: qty.safeParse(typed.qty).data,
    unitPricePaisa: unitPricePaisa.safeParse(typed.unitPricePaisa).data,
    totalPaisa: totalPaisa.safeParse(typed.totalPaisa).data,
  };
}

/**
 * The figure that follows from the one just typed. A customer's "৳20 of lentils" sets the quantity,
 * while a memo's "50 kg for ৳3,425" sets the price.
 */
export function derivedFigure(
  typed: keyof LineFigures,
  { qty, unitPricePaisa, totalPaisa }: LineFigures,
  totalSets: 'qty' | 'unitPricePaisa',
): { name: keyof LineFigures; value: number } | undefined {
  if (typed !== 'totalPaisa') {
    if (qty === undefined || unitPricePaisa === undefined) return undefined;
    return { name: 'totalPaisa', value: lineTotal(qty, unitPricePaisa) };
  }
  if (totalPaisa === undefined) return undefined;
  if (totalSets === 'qty' && unitPricePaisa) {
    return { name: totalSets, value: quantityWorth(totalPaisa, unitPricePaisa) };
  }
  if (totalSets === 'unitPricePaisa' && qty) {
    return { name: totalSets, value: scale(totalPaisa, ONE, qty) };
  }
  return undefined;
}

/** What the user has settled about a line, which typing another figure must not undo. */
export interface LineEntry {
  kind: 'sale' | 'purchase';
  /** The product's base unit, while the line is in it and not in a pack. */
  looseUnit?: string;
  isQtyChosen: boolean;
  /** A purchase's total is from its memo, so the price gives way to it. */
  isTotalKept: boolean;
}

export function figureFollowing(
  typed: keyof LineFigures,
  figures: LineFigures,
  entry: LineEntry,
): ReturnType<typeof derivedFigure> {
  const leading = typed === 'qty' && entry.isTotalKept ? 'totalPaisa' : typed;
  const setsQty = canSellByAmount(entry) && buysSensibleQty(figures, entry.looseUnit);
  return derivedFigure(leading, figures, setsQty ? 'qty' : 'unitPricePaisa');
}

/** Whether a typed total means "৳20 worth". With a chosen quantity or a pack, it sets the price. */
export function canSellByAmount({ kind, looseUnit, isQtyChosen }: LineEntry): boolean {
  return kind === 'sale' && looseUnit !== undefined && !isQtyChosen;
}

/** Pieces are not split, so ৳35 for a ৳40 soap sets the price. */
function buysSensibleQty({ unitPricePaisa, totalPaisa = 0 }: LineFigures, unit = ''): boolean {
  if (!unitPricePaisa) return false;
  if (isSoldLoose(unit) || !isUsualUnit(unit)) return true;
  return totalPaisa % unitPricePaisa === 0;
}

export function quickQuantities(unit: string): Quantity[] {
  const counts = isSoldLoose(unit) ? [0.25, 0.5, 1, 2, 5] : [1, 2, 3, 5, 10, 12];
  return (unit === 'gram' ? [50, 100, 200, 250, 500] : counts).map((count) => count * ONE);
}
