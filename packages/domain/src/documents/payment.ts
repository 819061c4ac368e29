import { z } from 'zod';
import { problem } from '../fields/problem';
import { paisa, positivePaisa } from '../fields/stored';
import { MONEY_MODES, type MoneyMode, type Paisa } from '../money/amount';
import type { Entry } from './entry';

export const PAYMENT_MODES = [...MONEY_MODES, 'credit'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];

export const paymentFields = {
  /** Net of change. What is paid over the total goes against old dues. */
  paidPaisa: paisa,
  /** Describes the part paid now. */
  mode: z.enum(PAYMENT_MODES),
  /**
   * Set, with the mode `mobile`, when cash moved too: what went by mobile. The rest of `paidPaisa`
   * is cash, and is below zero when a mobile payment's change was given in cash.
   */
  mobilePaisa: positivePaisa.optional(),
};

export type Payment = z.infer<z.ZodObject<typeof paymentFields>>;

export const NOTHING_PAID: Payment = { paidPaisa: 0, mode: 'credit', mobilePaisa: undefined };

/** The payment alone, for copying from one record to another. */
export function paymentOf({ paidPaisa, mode, mobilePaisa }: Payment): Payment {
  return { paidPaisa, mode, mobilePaisa };
}

/** The payment of a net amount, of which `mobilePaisa` went by mobile. */
export function paymentFrom(paidPaisa: Paisa, mobilePaisa: Paisa): Payment {
  if (mobilePaisa === 0) return { ...NOTHING_PAID, paidPaisa, mode: paidPaisa ? 'cash' : 'credit' };
  const isSplit = mobilePaisa !== paidPaisa;
  return { paidPaisa, mode: 'mobile', mobilePaisa: isSplit ? mobilePaisa : undefined };
}

export type EntryMoney = Pick<Entry, 'amountPaisa' | 'mode' | 'mobilePaisa'>;

/** The money part of a bill, a return or an entry. */
export function paymentIn(document: Payment | EntryMoney): Payment {
  if ('paidPaisa' in document) return paymentOf(document);
  const { amountPaisa, mode, mobilePaisa } = document;
  return mode === 'none' ? NOTHING_PAID : { paidPaisa: amountPaisa, mode, mobilePaisa };
}

/** Another amount, paid in the same way. In a split payment the cash changes first. */
export function paidLike(way: Payment, paidPaisa: Paisa): Payment {
  const { mobile } = paidByMode({ ...way, paidPaisa });
  return paymentFrom(paidPaisa, isPaidBothWays(way) ? Math.min(mobile, paidPaisa) : mobile);
}

/** The entry with its own amount, paid in another way. */
export function entryPaidAs(entry: Entry, way: Payment): Entry {
  const { mode, mobilePaisa } = way.paidPaisa === 0 ? way : paidLike(way, entry.amountPaisa);
  return { ...entry, mode: mode === 'credit' ? 'none' : mode, mobilePaisa };
}

/** False for a mobile payment whose change was given in cash. */
export function isPaidBothWays(payment: Payment): boolean {
  const { cash, mobile } = paidByMode(payment);
  return cash > 0 && mobile > 0;
}

/** What was paid each way. */
export function paidByMode({ paidPaisa, mode, mobilePaisa }: Payment): Record<MoneyMode, Paisa> {
  const mobile = mode === 'mobile' ? (mobilePaisa ?? paidPaisa) : 0;
  return { cash: paidPaisa - mobile, mobile };
}

interface Payable extends Payment {
  contactId?: string;
  totalPaisa: Paisa;
}

export function checkPayment(document: Payable, context: z.RefinementCtx): void {
  if (document.paidPaisa !== document.totalPaisa && document.contactId === undefined) {
    context.addIssue({
      code: 'custom',
      path: ['contactId'],
      message: problem('partyNeeded').error,
    });
  }
  if (document.mode === 'credit' && document.paidPaisa > 0) {
    context.addIssue({ code: 'custom', path: ['mode'], message: 'Nothing is paid on credit' });
  }
  if (document.mode !== 'mobile' && document.mobilePaisa !== undefined) {
    context.addIssue({ code: 'custom', path: ['mode'], message: 'A split payment is mobile' });
  }
}
