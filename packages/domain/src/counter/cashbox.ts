import { z } from 'zod';
import type { Day } from '../calendar';
import { cashOf, type Totals } from '../documents/totals';
import { problem } from '../fields/problem';
import { day, note, positivePaisa } from '../fields/stored';
import { typedAmount, typedText } from '../fields/typed';
import type { Paisa } from '../money/amount';

/** The same in all books, so that two offline phones that each set it edit one record. */
export const OPENING_CASH_ID = '00000000-0000-4000-8000-000000000001';

export const CASH_WAYS = ['in', 'out'] as const;

export const openingCashFormSchema = z.object({
  amountPaisa: typedAmount(positivePaisa),
  date: day,
});

export const adjustmentFormSchema = openingCashFormSchema
  .extend({ way: z.enum(CASH_WAYS), note: typedText(note.min(1, problem('required'))) })
  .transform(({ way, amountPaisa, ...adjustment }) => ({
    ...adjustment,
    amountPaisa: way === 'in' ? amountPaisa : -amountPaisa,
  }));

export interface CashDay {
  day: Day;
  totals: Totals;
  openingPaisa: Paisa;
  closingPaisa: Paisa;
}

/** Works back from the cash in hand through the latest days, so that no older day has to be read. */
export function cashDays(
  inHandPaisa: Paisa,
  newestFirst: readonly (readonly [Day, Totals])[],
): CashDay[] {
  let openingPaisa = inHandPaisa;
  return newestFirst.map(([day, totals]) => {
    const closingPaisa = openingPaisa;
    openingPaisa -= cashOf(totals);
    return { day, totals, openingPaisa, closingPaisa };
  });
}
