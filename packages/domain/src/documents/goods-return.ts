import { z } from 'zod';
import { id, instant, label, name, paisa, quantity } from '../fields/stored';
import type { Paisa } from '../money/amount';
import { scale, sumOf } from '../money/arithmetic';
import type { Quantity } from '../money/quantity';
import { isUndone, MAX_ITEMS, partyDocumentBase } from './base';
import { baseQtyOf, type Bill, netTotals } from './bill';
import { checkPayment, paymentFields } from './payment';

export const RETURN_REASONS = ['returned', 'short', 'damaged'] as const;

export const returnItemSchema = z.object({
  /** The position of the line in the original bill. Without a bill, its own position. */
  itemIndex: z.int().min(0).max(MAX_ITEMS),
  productId: id.optional(),
  name,
  /** The product's base unit, which `qty` is in. */
  unit: label,
  qty: quantity,
  totalPaisa: paisa,
  reason: z.enum(RETURN_REASONS),
});

export const goodsReturnSchema = partyDocumentBase
  .extend({
    kind: z.enum(['saleReturn', 'purchaseReturn']),
    /** Absent, with `deliveredAt`, when goods are returned without their bill. */
    correctsId: id.optional(),
    /** The original's event time, which goods that never came are taken off at. */
    deliveredAt: instant.optional(),
    items: z.array(returnItemSchema).min(1).max(MAX_ITEMS),
    totalPaisa: paisa,
    ...paymentFields,
  })
  .superRefine(checkPayment)
  .refine(({ items, totalPaisa }) => totalPaisa === sumOf(items, (item) => item.totalPaisa), {
    path: ['totalPaisa'],
    error: 'Not the sum of the lines',
  });

export type ReturnItem = z.infer<typeof returnItemSchema>;
export type GoodsReturn = z.infer<typeof goodsReturnSchema>;

/** Some base units of a bill's line, with their share of its price. */
export interface LinePortion {
  qty: Quantity;
  totalPaisa: Paisa;
}

/** For each line of the bill, what the given returns have not taken yet. */
export function returnablePortions(bill: Bill, returns: readonly GoodsReturn[]): LinePortion[] {
  const taken = returns.filter((each) => !isUndone(each)).flatMap((each) => each.items);
  const nets = netTotals(bill);

  return bill.items.map((item, index) => {
    const own = taken.filter((line) => line.itemIndex === index);
    return {
      qty: baseQtyOf(item) - sumOf(own, (line) => line.qty),
      totalPaisa: (nets[index] ?? 0) - sumOf(own, (line) => line.totalPaisa),
    };
  });
}

/** Prices `qty` as a share of what is left, so that the last return takes any rounding remainder. */
export function portionOf(left: LinePortion, qty: Quantity): LinePortion {
  return { qty, totalPaisa: scale(left.totalPaisa, qty, left.qty) };
}
