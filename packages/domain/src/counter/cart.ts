import { z } from 'zod';
import { MAX_ITEMS } from '../documents/base';
import { type Bill, billTotal } from '../documents/bill';
import { PAYMENT_MODES, paymentFields, paymentOf } from '../documents/payment';
import { problem } from '../fields/problem';
import { day, id, instant, label, note, paisa } from '../fields/stored';
import type { Paisa } from '../money/amount';
import { lineTotal, scale } from '../money/arithmetic';
import { MAX_QUANTITY } from '../money/quantity';
import { type Line, lineSchema, withQty } from './line';

export const SURPLUS_USES = ['change', 'dues'] as const;

/** A sale or a purchase while it is being written. */
export const cartSchema = z.object({
  kind: z.enum(['sale', 'purchase']),
  items: z.array(lineSchema.extend({ key: z.int() })),
  discountPaisa: paisa,
  /** When present, the discount follows the lines. */
  discountPercent: z.int().optional(),
  contactId: id.optional(),
  mode: z.enum(PAYMENT_MODES),
  /** What was handed over. When absent, exactly the total, or on credit nothing. */
  tenderedPaisa: paisa.optional(),
  /** The part of that which came by mobile, where the mode does not say it. */
  mobilePaisa: paisa.optional(),
  /** On an edit, the payment and the total that it was made for. It does not follow the lines. */
  fixedPayment: z.object({ ...paymentFields, totalPaisa: z.int() }).optional(),
  surplusUse: z.enum(SURPLUS_USES),
  /** When absent, the bill takes the day on which it is saved. */
  date: day.optional(),
  /** The hour of `date` that was chosen for a bill written late. */
  timedAt: instant.optional(),
  note: note.optional(),
  reference: label.optional(),
  /** Set on the first attempt to save, so that a retry cannot make a second bill. */
  identity: z.object({ id }).optional(),
});

export type Cart = z.infer<typeof cartSchema>;
export type CartLine = Cart['items'][number];

const lineCount = z.int().max(MAX_ITEMS, problem('tooManyItems'));

export function emptyCart(kind: Cart['kind']): Cart {
  return { kind, items: [], discountPaisa: 0, mode: 'cash', surplusUse: 'change' };
}

export function cartOf(bill: Bill): Cart {
  const { kind, discountPaisa, contactId, mode, paidPaisa, mobilePaisa, totalPaisa, date } = bill;
  return {
    kind,
    items: bill.items.map((item, key) => ({ ...item, key })),
    discountPaisa,
    contactId,
    mode,
    tenderedPaisa: paidPaisa === totalPaisa || mode === 'credit' ? undefined : paidPaisa,
    mobilePaisa,
    surplusUse: paidPaisa > totalPaisa ? 'dues' : 'change',
    date,
    note: bill.note,
    reference: bill.reference,
  };
}

/** Money that has changed hands stays as it was, whatever the edit does to the goods. */
export function cartForEditing(bill: Bill): Cart {
  return { ...cartOf(bill), fixedPayment: { ...paymentOf(bill), totalPaisa: bill.totalPaisa } };
}

export function subtotalOf({ items }: Pick<Bill, 'items'>): Paisa {
  return billTotal({ items, discountPaisa: 0 });
}

export function percentOff(cart: Pick<Cart, 'items'>, percent: number): Paisa {
  return scale(subtotalOf(cart), percent, 100);
}

/** Every change to a cart's lines goes through here, so that a percentage discount follows it. */
export function withItems(cart: Cart, items: CartLine[]): Cart {
  const { discountPercent } = cart;
  if (discountPercent === undefined) return { ...cart, items };
  return { ...cart, items, discountPaisa: percentOff({ items }, discountPercent) };
}

/**
 * More of a product in the same unit joins its line, at the price bargained for that line. A line
 * whose total was typed, as in "৳20 worth", stays apart, as does one with another date, or from
 * before a change of price.
 */
export function addLine(cart: Cart, added: Line): { cart: Cart; line: CartLine } {
  const existing = cart.items.findLast(
    ({
      productId,
      unit,
      factor,
      qty,
      unitPricePaisa,
      totalPaisa,
      usualPaisa,
      isWorth,
      expiresOn,
    }) =>
      productId !== undefined &&
      productId === added.productId &&
      unit === added.unit &&
      factor === added.factor &&
      expiresOn === added.expiresOn &&
      (usualPaisa === added.usualPaisa || unitPricePaisa === added.unitPricePaisa) &&
      !isWorth &&
      totalPaisa === lineTotal(qty, unitPricePaisa),
  );
  if (existing && !added.isWorth) {
    const line = withQty(existing, Math.min(existing.qty + added.qty, MAX_QUANTITY));
    return { cart: putLine(cart, line), line };
  }
  lineCount.parse(cart.items.length + 1);
  const line = { ...added, key: (cart.items.at(-1)?.key ?? 0) + 1 };
  return { cart: withItems(cart, [...cart.items, line]), line };
}

/** Puts a line in the place that its key gives it. A quantity of zero takes it out. */
export function putLine(cart: Cart, line: CartLine): Cart {
  const others = cart.items.filter(({ key }) => key !== line.key);
  return withItems(cart, line.qty > 0 ? [...others, line].sort((a, b) => a.key - b.key) : others);
}
