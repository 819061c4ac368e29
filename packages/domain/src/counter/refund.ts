import type { Bill } from '../documents/bill';
import { NOTHING_PAID, paidByMode, type Payment, type PaymentMode } from '../documents/payment';
import type { Paisa } from '../money/amount';

/** What a bill's buyer owes its seller, given the contact's balance. */
export function owedByBuyer({ kind }: Pick<Bill, 'kind'>, balancePaisa: Paisa): Paisa {
  return Math.max(kind === 'sale' ? balancePaisa : -balancePaisa, 0);
}

/** A return comes off the dues if they cover it. Otherwise money goes back, the way most of it came. */
export function usualRefundMode(bill: Payment, totalPaisa: Paisa, owedPaisa: Paisa): PaymentMode {
  if (owedPaisa > 0 && owedPaisa >= totalPaisa) return 'credit';
  const { cash, mobile } = paidByMode(bill);
  return mobile > cash ? 'mobile' : 'cash';
}

/** The money that goes back for a return, once `offDuesPaisa` of it has come off the dues. */
export function refundOf(totalPaisa: Paisa, mode: PaymentMode, offDuesPaisa: Paisa = 0): Payment {
  if (mode === 'credit') return NOTHING_PAID;
  return { paidPaisa: totalPaisa - offDuesPaisa, mode };
}
