import { z } from 'zod';
import { groupBy } from '../collections';
import { day } from '../fields/stored';
import { sumOf } from '../money/arithmetic';
import { compareText } from '../text/order';
import { areDaysNear } from './duplicates';

/** Date, direction and amount: all that a partner learns of an entry from before the link. */
const earlierEntrySchema = z.object({ date: day, changePaisa: z.int() });

const sideSchema = z.object({ balancePaisa: z.int(), withoutTwin: z.array(earlierEntrySchema) });

/** Both books from before the link. Every sign is as the caller's own ledger would show it. */
export const comparisonSchema = z.object({ mine: sideSchema, theirs: sideSchema });

export type EarlierEntry = z.infer<typeof earlierEntrySchema>;
export type LedgerComparison = z.infer<typeof comparisonSchema>;

/** An entry in its owner's books, with the earlier link that covered it, if one did. */
export interface OwnEarlierEntry extends EarlierEntry {
  linkId?: string | null;
}

/** Pairs off entries of one amount made within days of each other, the same day first. */
export function compareLedgers(
  own: readonly OwnEarlierEntry[],
  partners: readonly OwnEarlierEntry[],
): LedgerComparison {
  const mine = inOrder(own, 1);
  const theirs = inOrder(partners, -1);
  const paired = agreedBefore(mine, theirs);

  function pairOff(keyOf: (entry: EarlierEntry) => string): void {
    const latestFirst = groupBy(theirs.filter((each) => !paired.has(each)).reverse(), keyOf);
    for (const entry of mine.filter((each) => !paired.has(each))) {
      const counterpart = takeEarliestNear(latestFirst.get(keyOf(entry)) ?? [], entry);
      if (counterpart) paired.add(entry).add(counterpart);
    }
  }
  pairOff(({ changePaisa, date }) => `${changePaisa} ${date}`);
  pairOff(({ changePaisa }) => `${changePaisa}`);

  const side = (entries: EarlierEntry[]): LedgerComparison['mine'] => ({
    balancePaisa: sumOf(entries, (entry) => entry.changePaisa),
    withoutTwin: entries
      .filter((entry) => !paired.has(entry))
      .map(({ date, changePaisa }) => ({ date, changePaisa })),
  });
  return { mine: side(mine), theirs: side(theirs) };
}

function inOrder(entries: readonly OwnEarlierEntry[], sign: 1 | -1): OwnEarlierEntry[] {
  return entries
    .map((entry) => ({ ...entry, changePaisa: sign * entry.changePaisa }))
    .sort((a, b) => compareText(a.date, b.date));
}

/** Entries under an earlier link between the two. They are equal in sum, so need no pairing. */
function agreedBefore(mine: OwnEarlierEntry[], theirs: OwnEarlierEntry[]): Set<EarlierEntry> {
  const all = [...mine, ...theirs];
  const sumUnder = (entries: OwnEarlierEntry[], linkId: string): number =>
    sumOf(entries, (entry) => (entry.linkId === linkId ? entry.changePaisa : 0));
  const settled = [...new Set(all.map((entry) => entry.linkId))].filter(
    (linkId) => linkId && sumUnder(mine, linkId) === sumUnder(theirs, linkId),
  );
  return new Set(all.filter((entry) => settled.includes(entry.linkId)));
}

/** Pops the earliest entry near the date. Calls come in date order, so older entries are dropped. */
function takeEarliestNear(
  latestFirst: EarlierEntry[],
  { date }: EarlierEntry,
): EarlierEntry | undefined {
  for (let earliest = latestFirst.at(-1); earliest; earliest = latestFirst.at(-1)) {
    if (areDaysNear(earliest.date, date)) return latestFirst.pop();
    if (earliest.date > date) break;
    latestFirst.pop();
  }
  return undefined;
}
