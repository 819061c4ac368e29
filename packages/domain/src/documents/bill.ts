import { z } from 'zod';
import { problem } from '../fields/problem';
import {
  id,
  label,
  name,
  paisa,
  positivePaisa,
  positiveQuantity,
  quantity,
} from '../fields/stored';
import type { Paisa } from '../money/amount';
import { allocate, scale, sumOf } from '../money/arithmetic';
import { MAX_QUANTITY, ONE, type Quantity } from '../money/quantity';
import { MAX_ITEMS, partyDocumentBase } from './base';
import { lineExpirySchema } from './expiry';
import { checkPayment, paymentFields } from './payment';

/** The fields of a line that are printed on a memo, and so may be shown to the other party. */
export const memoLineSchema = z.object({
  name,
  /** The base unit or the pack that `qty` and the price are in. */
  unit: label,
  qty: positiveQuantity,
  freeQty: quantity.optional(),
  /** Set together when the free goods are in another unit: its name, and how many one `unit` holds. */
  freeUnit: label.optional(),
  freePerUnit: positiveQuantity.optional(),
  unitPricePaisa: paisa,
  /** Stored, never recomputed: for "৳20 of lentils" the total is exact and the quantity rounded. */
  totalPaisa: paisa,
});

export const billItemSchema = memoLineSchema.extend({
  /** Absent on an amount-only line, which moves no stock. */
  productId: id.optional(),
  /** Base units in one `unit`, or in `factorPer` of them: see `UnitRatio`. */
  factor: positiveQuantity,
  factorPer: positiveQuantity.optional(),
  /** The item key of the linked partner's product on this line. */
  partnerItem: name.optional(),
  ...lineExpirySchema.shape,
});

export type BillItem = z.infer<typeof billItemSchema>;

/** A sale or a purchase. */
export const billSchema = partyDocumentBase
  .extend({
    kind: z.enum(['sale', 'purchase']),
    receiptNo: label,
    items: z.array(billItemSchema).min(1).max(MAX_ITEMS, problem('tooManyItems')),
    discountPaisa: paisa,
    totalPaisa: positivePaisa,
    ...paymentFields,
    /** Set when both partners recorded this trade, so that their lines may differ from these. */
    hasOwnLines: z.boolean().optional(),
    /** The order that this delivers, in whole or in part. */
    orderId: id.optional(),
    /** That order's other deliveries, as the phone that wrote this one knew them. */
    knownDeliveryIds: z.array(id).max(MAX_ITEMS).optional(),
  })
  .superRefine((bill, context) => {
    if (context.issues.length > 0) return;
    checkPayment(bill, context);
    if (bill.totalPaisa !== billTotal(bill)) {
      context.addIssue({
        code: 'custom',
        path: ['totalPaisa'],
        message: 'Not the sum of the lines',
      });
    }
    if (bill.items.some((item) => baseQtyOf(item) > MAX_QUANTITY * ONE)) {
      const message = problem('quantityTooLarge').error;
      context.addIssue({ code: 'custom', path: ['items'], message });
    }
  });

export type Bill = z.infer<typeof billSchema>;

interface Priced {
  items: readonly { totalPaisa: Paisa }[];
  discountPaisa: Paisa;
}

export function billTotal({ items, discountPaisa }: Priced): Paisa {
  return sumOf(items, (item) => item.totalPaisa) - discountPaisa;
}

/** Each line's total less its share of the discount. Profit, cost and returns work from these. */
export function netTotals({ items, discountPaisa }: Priced): Paisa[] {
  const totals = items.map((item) => item.totalPaisa);
  if (discountPaisa === 0) return totals;
  const shares = allocate(discountPaisa, totals);
  return totals.map((total, index) => total - (shares[index] ?? 0));
}

/** The base units that a line moves, free ones included. */
export function baseQtyOf(
  item: Pick<BillItem, 'qty' | 'freeQty' | 'freePerUnit' | 'factor' | 'factorPer'>,
): Quantity {
  const { qty, freeQty = 0, freePerUnit, factor, factorPer = ONE } = item;
  if (freePerUnit === undefined) return scale(qty + freeQty, factor, factorPer);
  return scale(qty, factor, factorPer) + scale(freeQty * ONE, factor, freePerUnit * factorPer);
}
