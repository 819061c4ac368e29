import { z } from 'zod';
import type { Day } from '../calendar';
import { cashOf, mobileOf, type Totals } from '../documents/totals';
import { problem } from '../fields/problem';
import { day, note, paisa, positivePaisa } from '../fields/stored';
import { orBlank, typedAmount, typedNote, typedText } from '../fields/typed';
import { MONEY_MODES, type MoneyMode, type Paisa } from '../money/amount';

/** The same in all books, so that two offline phones that each set one edit one record. */
export const OPENING_CASH_ID = '00000000-0000-4000-8000-000000000001';
export const OPENING_IDS: Record<MoneyMode, string> = {
  cash: OPENING_CASH_ID,
  mobile: '00000000-0000-4000-8000-000000000002',
};

export const CASH_WAYS = ['in', 'out'] as const;

const mode = z.enum(MONEY_MODES);
const moveFormSchema = z.object({ mode, amountPaisa: typedAmount(positivePaisa), date: day });

export const openingFormSchema = z.object({ amountPaisa: typedAmount(paisa), date: day });

export const adjustmentFormSchema = moveFormSchema
  .extend({ way: z.enum(CASH_WAYS), note: typedText(note.min(1, problem('required'))) })
  .transform(({ way, amountPaisa, ...adjustment }) => ({
    ...adjustment,
    amountPaisa: way === 'in' ? amountPaisa : -amountPaisa,
  }));

export const transferFormSchema = moveFormSchema.extend({
  feePaisa: orBlank(typedAmount(paisa)).transform((fee) => fee || undefined),
  note: typedNote,
});

export const cashCountFormSchema = z.object({
  mode,
  countedPaisa: typedAmount(paisa),
  note: typedNote,
});

/** What the books hold as cash or as mobile money, given the totals of all time. */
export function moneyHeld(totals: Totals, held: MoneyMode): Paisa {
  return held === 'cash' ? cashOf(totals) : mobileOf(totals);
}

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
