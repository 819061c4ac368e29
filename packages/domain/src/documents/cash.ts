import { z } from 'zod';
import { problem } from '../fields/problem';
import { label, positivePaisa, signedPaisa } from '../fields/stored';
import { MONEY_MODES } from '../money/amount';
import { documentBase } from './base';

export const expenseSchema = documentBase.extend({
  kind: z.literal('expense'),
  category: label,
  amountPaisa: positivePaisa,
  mode: z.enum(MONEY_MODES),
});

/** Cash put into the box or taken out of it. The note holds the reason. */
export const cashAdjustmentSchema = documentBase.extend({
  kind: z.literal('cashAdjustment'),
  amountPaisa: signedPaisa.refine((amount) => amount !== 0, problem('notPositive')),
  source: z.enum(['manual', 'opening']),
});

export type Expense = z.infer<typeof expenseSchema>;
export type CashAdjustment = z.infer<typeof cashAdjustmentSchema>;
