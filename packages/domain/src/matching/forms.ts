import { z } from 'zod';
import { note, paisa } from '../fields/stored';
import { orBlank, typedAmount, typedText } from '../fields/typed';
import { DIRECTIONS } from '../ledger/direction';
import { FIGURE_PARTS } from './amount-correction';

export const reversalFormSchema = z.object({ note: orBlank(typedText(note)) });

export const correctionFormSchema = reversalFormSchema.extend({
  part: z.enum(FIGURE_PARTS),
  rightPaisa: typedAmount(paisa),
  paidBy: z.enum(['cash', 'mobile']),
});

export const startingBalanceFormSchema = reversalFormSchema.extend({
  amountPaisa: typedAmount(paisa),
  direction: z.enum(DIRECTIONS),
});
