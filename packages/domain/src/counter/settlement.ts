import { billTotal } from '../documents/bill';
import type { PaymentMode } from '../documents/payment';
import type { Paisa } from '../money/amount';
import type { Cart } from './cart';

export interface Settlement {
  totalPaisa: Paisa;
  /** What stays in the drawer, once change is given. */
  paidPaisa: Paisa;
  changePaisa: Paisa;
  mode: PaymentMode;
}

export function settlementOf(cart: Cart): Settlement {
  const totalPaisa = billTotal(cart);
  const tenderedPaisa = cart.mode === 'credit' ? 0 : (cart.tenderedPaisa ?? totalPaisa);
  const paidPaisa =
    cart.surplusUse === 'dues' ? tenderedPaisa : Math.min(tenderedPaisa, totalPaisa);
  return { totalPaisa, paidPaisa, changePaisa: tenderedPaisa - paidPaisa, mode: cart.mode };
}

/** Tendering zero means credit. The exact total is not stored, so it follows later changes. */
export function withTender(
  cart: Cart,
  { tenderedPaisa, surplusUse }: Required<Pick<Cart, 'tenderedPaisa' | 'surplusUse'>>,
): Cart {
  if (tenderedPaisa === 0) return withMode(cart, 'credit');
  return {
    ...cart,
    surplusUse,
    mode: cart.mode === 'credit' ? 'cash' : cart.mode,
    tenderedPaisa: tenderedPaisa === billTotal(cart) ? undefined : tenderedPaisa,
  };
}

export function withMode(cart: Cart, mode: PaymentMode): Cart {
  return { ...cart, mode, tenderedPaisa: mode === 'credit' ? undefined : cart.tenderedPaisa };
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
