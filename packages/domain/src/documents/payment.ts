import { z } from 'zod';
import { problem } from '../fields/problem';
import { paisa } from '../fields/stored';
import { MONEY_MODES, type Paisa } from '../money/amount';

export const PAYMENT_MODES = [...MONEY_MODES, 'credit'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];

/** The mode describes the part paid now. What is paid over the total goes against old dues. */
export const paymentFields = { paidPaisa: paisa, mode: z.enum(PAYMENT_MODES) };

interface Payable {
  contactId?: string;
  totalPaisa: Paisa;
  paidPaisa: Paisa;
  mode: PaymentMode;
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
}
