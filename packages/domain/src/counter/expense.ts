import { z } from 'zod';
import { expenseSchema } from '../documents/cash';
import { day, label, positivePaisa } from '../fields/stored';
import { orBlank, typedAmount, typedNote, typedText } from '../fields/typed';

/** Stored by their English name and shown in the user's language. Users may also type their own. */
export const EXPENSE_CATEGORIES = [
  'transport',
  'food',
  'wages',
  'rent',
  'electricity',
  'phone',
  'other',
] as const;

export function usualCategory(category: string): (typeof EXPENSE_CATEGORIES)[number] | undefined {
  return EXPENSE_CATEGORIES.find((usual) => usual === category);
}

export const expenseFormSchema = z
  .object({
    amountPaisa: typedAmount(positivePaisa),
    category: z.enum(EXPENSE_CATEGORIES),
    ownCategory: orBlank(typedText(label)),
    mode: expenseSchema.shape.mode,
    date: day,
    note: typedNote,
  })
  .transform(({ category, ownCategory = category, ...expense }) => ({
    ...expense,
    category: category === 'other' ? ownCategory : category,
  }));
