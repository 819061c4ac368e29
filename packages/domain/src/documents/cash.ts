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

/** Money put in or taken out, or found to be over or short by a count. The note holds the reason. */
export const cashAdjustmentSchema = documentBase
  .extend({
    kind: z.literal('cashAdjustment'),
    amountPaisa: signedPaisa,
    /** Cash when absent. */
    mode: z.enum(MONEY_MODES).optional(),
    source: z.enum(['manual', 'opening', 'count']),
  })
  .refine(({ amountPaisa, source }) => amountPaisa !== 0 || source === 'opening', {
    path: ['amountPaisa'],
    ...problem('notPositive'),
  });

/** A move between cash and mobile money. The amount arrives whole, and the fee leaves on top. */
export const transferSchema = documentBase.extend({
  kind: z.literal('transfer'),
  /** Where the amount and the fee leave from. */
  mode: z.enum(MONEY_MODES),
  amountPaisa: positivePaisa,
  feePaisa: positivePaisa.optional(),
});

export type Expense = z.infer<typeof expenseSchema>;
export type CashAdjustment = z.infer<typeof cashAdjustmentSchema>;
export type Transfer = z.infer<typeof transferSchema>;
