import { z } from 'zod';
import { day } from '../fields/stored';
import { sumOf } from '../money/arithmetic';
import { compareText } from '../text/order';
import { daysApart, TWIN_WINDOW_DAYS } from './twins';

/** Date, direction and amount: all that a partner learns of an entry from before the link. */
const earlierEntrySchema = z.object({ date: day, changePaisa: z.int() });
const sideSchema = z.object({ balancePaisa: z.int(), withoutTwin: z.array(earlierEntrySchema) });

/** Both books from before the link. Every sign is as the caller's own ledger would show it. */
export const comparisonSchema = z.object({ mine: sideSchema, theirs: sideSchema });

export type EarlierEntry = z.infer<typeof earlierEntrySchema>;
export type Comparison = z.infer<typeof comparisonSchema>;

/** Pairs off entries of one amount made within days of each other, the same day first. */
export function compareEarlier(
  own: readonly EarlierEntry[],
  partners: readonly EarlierEntry[],
): Comparison {
  const mine = inOrder(own, 1);
  const theirs = inOrder(partners, -1);
  const paired = new Set<EarlierEntry>();
  const byAmount = new Map<number, EarlierEntry[]>();
  for (const entry of theirs) {
    byAmount.set(entry.changePaisa, [...(byAmount.get(entry.changePaisa) ?? []), entry]);
  }

  const isSameDay = (a: string, b: string): boolean => a === b;
  const isNear = (a: string, b: string): boolean => daysApart(a, b) <= TWIN_WINDOW_DAYS;
  for (const agree of [isSameDay, isNear]) {
    for (const entry of mine.filter((each) => !paired.has(each))) {
      const twin = byAmount
        .get(entry.changePaisa)
        ?.find((other) => !paired.has(other) && agree(entry.date, other.date));
      if (twin) paired.add(entry).add(twin);
    }
  }

  const side = (entries: EarlierEntry[]): Comparison['mine'] => ({
    balancePaisa: sumOf(entries, (entry) => entry.changePaisa),
    withoutTwin: entries.filter((entry) => !paired.has(entry)),
  });
  return { mine: side(mine), theirs: side(theirs) };
}

function inOrder(entries: readonly EarlierEntry[], sign: 1 | -1): EarlierEntry[] {
  return entries
    .map(({ date, changePaisa }) => ({ date, changePaisa: sign * changePaisa }))
    .sort((a, b) => compareText(a.date, b.date));
}
