import { z } from 'zod';
import { paisa } from '../fields/stored';
import { noteFormSchema, typedAmount } from '../fields/typed';
import { DIRECTIONS } from '../ledger/direction';
import { MONEY_MODES } from '../money/modes';
import { FIGURE_PARTS } from './amount-correction';

export const correctionFormSchema = noteFormSchema.extend({
  part: z.enum(FIGURE_PARTS),
  rightPaisa: typedAmount(paisa),
  paidBy: z.enum(MONEY_MODES),
});

export const startingBalanceFormSchema = noteFormSchema.extend({
  amountPaisa: typedAmount(paisa),
  direction: z.enum(DIRECTIONS),
});
