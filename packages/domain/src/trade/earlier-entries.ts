import { z } from 'zod';
import { groupBy } from '../collections';
import { day, id, paisa } from '../fields/stored';
import { sumOf } from '../money/arithmetic';
import { compareText } from '../text/order';
import { areDaysNear } from './duplicates';

/** All that the comparison tells a partner of an entry from before the link. */
const earlierEntrySchema = z.object({
  date: day,
  changePaisa: z.int(),
  /** Set on an entry of the partner's that the user can add to their own books. */
  missed: z.object({ id, totalPaisa: paisa, wasSent: z.boolean() }).optional(),
});

const sideSchema = z.object({ balancePaisa: z.int(), withoutTwin: z.array(earlierEntrySchema) });

/** Both books from before the link. Every sign is as the caller's own ledger would show it. */
export const comparisonSchema = z.object({
  mine: sideSchema,
  theirs: sideSchema,
  /** The partner's payments that only look like one of the caller's, latest first. */
  equalPayments: z.array(earlierEntrySchema).optional(),
});

export type EarlierEntry = z.infer<typeof earlierEntrySchema>;
export type LedgerComparison = z.infer<typeof comparisonSchema>;

/** An entry in its owner's books, with the earlier link that covered it, if one did. */
export interface OwnEarlierEntry extends EarlierEntry {
  id?: string;
  linkId?: string | null;
  /** What a bill that was paid in full is paired by. */
  totalPaisa?: number;
  kind?: string;
  mode?: string | null;
  /** Whether it was written during or after an earlier link between the two. */
  isSinceLinked?: boolean;
  wasSent?: boolean;
}

export function compareLedgers(
  own: readonly OwnEarlierEntry[],
  partners: readonly OwnEarlierEntry[],
): LedgerComparison {
  const { mine, theirs, equalPayments } = unpairedEntries(own, partners);
  const listed = (entries: OwnEarlierEntry[]): EarlierEntry[] =>
    entries
      .filter(({ changePaisa, missed }) => changePaisa !== 0 || missed)
      .map(({ date, changePaisa, missed }) => ({ date, changePaisa, ...(missed && { missed }) }));
  return {
    mine: { balancePaisa: sumOf(own, (entry) => entry.changePaisa), withoutTwin: listed(mine) },
    theirs: {
      balancePaisa: 0 - sumOf(partners, (entry) => entry.changePaisa),
      withoutTwin: listed(theirs),
    },
    ...(equalPayments.length > 0 && { equalPayments: listed(equalPayments).reverse() }),
  };
}

/**
 * What is left, in the caller's signs, once entries of one amount are paired off: copies of one
 * record first, then those of the same day, then those within days of each other. Once the two
 * have been linked, a pair must also be written alike, or it could hide missed goods or money.
 * Two separate payments can still look like one, so the partner's are given as `equalPayments`.
 */
export function unpairedEntries(
  own: readonly OwnEarlierEntry[],
  partners: readonly OwnEarlierEntry[],
): Record<keyof LedgerComparison, OwnEarlierEntry[]> {
  const mine = inOrder(own, 1);
  const theirs = inOrder(partners, -1);
  const paired = agreedBefore(mine, theirs);

  const theirsById = new Map(theirs.map((entry) => [entry.id, entry]));
  for (const entry of mine) {
    const copy = entry.id === undefined ? undefined : theirsById.get(entry.id);
    if (copy?.changePaisa === entry.changePaisa) paired.add(entry).add(copy);
  }

  const isUnpaired = (entry: OwnEarlierEntry): boolean => !paired.has(entry);
  const payments = theirs.filter((entry) => isUnpaired(entry) && entry.missed && isPayment(entry));

  function pairOff(likenessOf: KeyOf, isFree: (entry: OwnEarlierEntry) => boolean): void {
    const withDay: KeyOf = (entry) => `${likenessOf(entry)} ${entry.date}`;
    for (const keyOf of [withDay, likenessOf]) {
      const latestFirst = groupBy(theirs.filter(isFree).reverse(), keyOf);
      for (const entry of mine.filter(isFree)) {
        const counterpart = takeEarliestNear(latestFirst.get(keyOf(entry)) ?? [], entry);
        if (counterpart) paired.add(entry).add(counterpart);
      }
    }
  }
  // Entries still waiting at an unlink stay unpaired here: they are few, and equal payments may
  // be separate.
  pairOff(formOf, (entry) => isUnpaired(entry) && !entry.wasSent);
  pairOff(amountOf, (entry) => isUnpaired(entry) && !entry.isSinceLinked);

  return {
    mine: mine.filter(isUnpaired),
    theirs: theirs.filter(isUnpaired),
    equalPayments: payments.filter((entry) => paired.has(entry)),
  };
}

/**
 * Whether the user may lack goods or money that the partner wrote, so that equal balances prove
 * nothing. A bare Gave or Got that was never sent is no sign of that: it is how a khata is opened.
 */
export function mayLackRecords(
  own: readonly OwnEarlierEntry[],
  partners: readonly OwnEarlierEntry[],
): boolean {
  const { theirs, equalPayments } = unpairedEntries(own, partners);
  return [...theirs, ...equalPayments].some(
    ({ missed, mode }) => missed && (missed.wasSent || mode !== 'none'),
  );
}

/** A Gave or Got that moved money. */
export function isPayment({ kind, mode }: Pick<OwnEarlierEntry, 'kind' | 'mode'>): boolean {
  return kind === 'entry' && mode !== 'none';
}

type KeyOf = (entry: OwnEarlierEntry) => string;

function formOf({ changePaisa, totalPaisa, kind, mode }: OwnEarlierEntry): string {
  return [changePaisa, totalPaisa, kind === 'entry', mode].join();
}

function amountOf({ changePaisa, totalPaisa }: OwnEarlierEntry): string {
  return changePaisa === 0 ? `paid ${totalPaisa}` : `${changePaisa}`;
}

function inOrder(entries: readonly OwnEarlierEntry[], sign: 1 | -1): OwnEarlierEntry[] {
  return entries
    .map((entry) => ({ ...entry, changePaisa: sign * entry.changePaisa || 0 }))
    .sort((a, b) => compareText(a.date, b.date));
}

/**
 * Entries under an earlier link between the two. They are equal in sum, so need no pairing. That
 * says nothing of a bill that was paid in full.
 */
function agreedBefore(mine: OwnEarlierEntry[], theirs: OwnEarlierEntry[]): Set<EarlierEntry> {
  const all = [...mine, ...theirs];
  const sumUnder = (entries: OwnEarlierEntry[], linkId: string): number =>
    sumOf(entries, (entry) => (entry.linkId === linkId ? entry.changePaisa : 0));
  const settled = [...new Set(all.map((entry) => entry.linkId))].filter(
    (linkId) => linkId && sumUnder(mine, linkId) === sumUnder(theirs, linkId),
  );
  return new Set(all.filter((entry) => settled.includes(entry.linkId) && entry.changePaisa !== 0));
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
