import { billTotal } from '../documents/bill';
import {
  NOTHING_PAID,
  paidByMode,
  type Payment,
  paymentFrom,
  type PaymentMode,
  paymentOf,
} from '../documents/payment';
import type { MoneyMode, Paisa } from '../money/amount';
import type { Cart } from './cart';

export interface Settlement extends Payment {
  totalPaisa: Paisa;
  /** Change is always given in cash. */
  changePaisa: Paisa;
}

export function settlementOf(cart: Cart): Settlement {
  const totalPaisa = billTotal(cart);
  if (cart.fixedPayment) return { ...cart.fixedPayment, totalPaisa, changePaisa: 0 };

  const typedPaisa = cart.tenderedPaisa ?? (cart.mode === 'credit' ? 0 : totalPaisa);
  const mobilePaisa = cart.mobilePaisa ?? (cart.mode === 'mobile' ? typedPaisa : 0);
  const tenderedPaisa = Math.max(typedPaisa, mobilePaisa);
  const paidPaisa =
    cart.surplusUse === 'dues' ? tenderedPaisa : Math.min(tenderedPaisa, totalPaisa);
  return {
    ...paymentFrom(paidPaisa, mobilePaisa),
    totalPaisa,
    changePaisa: tenderedPaisa - paidPaisa,
  };
}

/** What was handed over each way, before any change. */
export function tenderedByMode(settlement: Settlement): Record<MoneyMode, Paisa> {
  const { cash, mobile } = paidByMode(settlement);
  return { cash: Math.max(cash + settlement.changePaisa, 0), mobile };
}

export type Tender = Required<Pick<Cart, 'tenderedPaisa' | 'surplusUse'>> &
  Pick<Cart, 'mobilePaisa'>;

/** Tendering zero means credit. The exact total is not stored, so it follows later changes. */
export function withTender(
  { fixedPayment, ...cart }: Cart,
  { tenderedPaisa, mobilePaisa = 0, surplusUse }: Tender,
): Cart {
  const { paidPaisa, ...ways } = paymentFrom(tenderedPaisa, mobilePaisa);
  const isImplied = tenderedPaisa === 0 || tenderedPaisa === billTotal(cart);
  const paid = {
    ...cart,
    ...ways,
    surplusUse,
    tenderedPaisa: isImplied ? undefined : tenderedPaisa,
  };
  return fixedPayment ? withFixedPayment(paid, settlementOf(paid)) : paid;
}

/** After a part payment, Credit means the rest: the part stays paid, the way that it was. */
export function withMode(cart: Cart, mode: PaymentMode): Cart {
  const settlement = settlementOf(cart);
  const { paidPaisa, totalPaisa } = settlement;
  const { fixedPayment } = cart;
  if (mode === 'credit') {
    const part = paidPaisa < totalPaisa ? settlement : NOTHING_PAID;
    if (fixedPayment) return withFixedPayment({ ...cart, mode }, part);
    const mobilePaisa = paidByMode(part).mobile || undefined;
    return { ...cart, mode, mobilePaisa, tenderedPaisa: part.paidPaisa || undefined };
  }
  if (!fixedPayment) return { ...cart, mode, mobilePaisa: undefined };

  const allOf = (paisa: Paisa): Payment => paymentFrom(paisa, mode === 'mobile' ? paisa : 0);
  if (paidPaisa === 0) return withFixedPayment({ ...cart, mode }, allOf(totalPaisa));
  return { ...cart, mode, fixedPayment: { ...fixedPayment, ...allOf(paidPaisa) } };
}

/** Says what was paid for an edited bill, as it now stands. */
export function withFixedPayment(cart: Cart, payment: Payment): Cart {
  return { ...cart, fixedPayment: { ...paymentOf(payment), totalPaisa: billTotal(cart) } };
}

/**
 * Whether an edit has moved the total away from a payment in full, or below what was paid. Only the
 * user knows whether the money was written wrongly too.
 */
export function isPaymentInDoubt(cart: Cart): boolean {
  if (!cart.fixedPayment) return false;
  const { paidPaisa, totalPaisa: paidForPaisa } = cart.fixedPayment;
  const totalPaisa = billTotal(cart);
  return totalPaisa !== paidForPaisa && (paidPaisa === paidForPaisa || paidPaisa > totalPaisa);
}

/** The payment brought to the total. Of a split one, the cash gives way first. */
export function paymentInFull(settlement: Settlement): Payment {
  const { totalPaisa } = settlement;
  const { cash, mobile } = paidByMode(settlement);
  if (cash === 0) return paymentFrom(totalPaisa, totalPaisa);
  return paymentFrom(totalPaisa, cash > 0 ? Math.min(mobile, totalPaisa) : mobile);
}

const BANKNOTES_PAISA = [5000, 10_000, 50_000, 100_000];

/** The total, and the round sums above it that a customer is likely to hand over. */
export function likelyTenders(totalPaisa: Paisa): Paisa[] {
  const rounded = BANKNOTES_PAISA.map((note) => Math.ceil(totalPaisa / note) * note);
  return [...new Set([totalPaisa, ...rounded])];
}

const ROUND_SUMS_PAISA = [100, 1000, 10_000];

/** Discounts that leave a round total and give away a tenth at most. */
export function roundingDiscounts(subtotalPaisa: Paisa): Paisa[] {
  const odd = ROUND_SUMS_PAISA.map((round) => subtotalPaisa % round);
  return [...new Set(odd)].filter((paisa) => paisa > 0 && paisa * 10 <= subtotalPaisa);
}
