import type { Paisa } from '../money/amount';
import { lineTotal, quantityWorth, scale } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import { lineFormSchema } from './forms';

/** A figure is absent while its field does not hold a valid one. */
export interface Figures {
  qty?: Quantity;
  unitPricePaisa?: Paisa;
  totalPaisa?: Paisa;
}

export function figuresIn(typed: Partial<Record<keyof Figures, string>>): Figures {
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
export function figureAfter(
  typed: keyof Figures,
  { qty, unitPricePaisa, totalPaisa }: Figures,
  totalSets: 'qty' | 'unitPricePaisa',
): { name: keyof Figures; value: number } | undefined {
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

const SOLD_LOOSE = ['kg', 'litre', 'metre'];

export function quickQuantities(unit: string): Quantity[] {
  const counts = unit === 'gram' ? [50, 100, 200, 250, 500] : [1, 2, 3, 5, 10, 12];
  return (SOLD_LOOSE.includes(unit) ? [0.25, 0.5, 1, 2, 5] : counts).map((count) => count * ONE);
}
