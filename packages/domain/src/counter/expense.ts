import { z } from 'zod';
import { type Expense, expenseSchema } from '../documents/cash';
import type { BookDocument } from '../documents/document';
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

/** The category of what it cost to move money between cash and mobile. */
export const FEE_CATEGORY = 'transferFee';

export type Spending = Omit<Expense, 'kind'> & { kind: 'expense' | 'transfer' };

/** What a document adds to the expenses: itself, or a transfer's fee. */
export function spendingIn(document: BookDocument): Spending[] {
  if (document.kind === 'expense') return [document];
  if (document.kind !== 'transfer' || !document.feePaisa) return [];
  return [{ ...document, category: FEE_CATEGORY, amountPaisa: document.feePaisa }];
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
