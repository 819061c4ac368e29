import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { dateOf, type Day } from '../calendar';
import type { Bill } from '../documents/bill';
import { isBill, isReturn } from '../documents/document';
import { matchKey } from '../text/search';
import type { WithDuplicateNotes } from './duplicate-notes';
import type { ProposalSide } from './lifecycle';
import { amountOf, commonParts, type MergeableDocument, type RecordPart } from './record-parts';
import { haveSameGoods } from './same-goods';
import type { Terms } from './terms';

export const DUPLICATE_WINDOW_DAYS = 3;
/** A return is a rounded share of what its writer saw left of the bill, so two of the same goods can differ. */
const RETURN_ROUNDING_PAISA = 50;

/** A proposal's terms, and whether the user is its author or its receiver. */
export interface ProposalView {
  terms: Terms;
  role: ProposalSide;
}

/** A record by the user and one by the partner, each as the user's books hold it or would. */
export interface RecordPair {
  own: MergeableDocument;
  theirs: MergeableDocument;
}

export type PairSide = keyof RecordPair;

/** Two records that have been called the same, and in which parts. */
export interface PairedParts {
  ids: readonly string[];
  parts: readonly RecordPart[];
}

export function daysApart(a: Day, b: Day): number {
  return a === b ? 0 : Math.abs(differenceInCalendarDays(dateOf(a), dateOf(b)));
}

export function areDaysNear(a: Day, b: Day): boolean {
  return daysApart(a, b) <= DUPLICATE_WINDOW_DAYS;
}

/** Whether the two partners may have recorded the same event. Only a person can confirm it. */
export function looksLikeDuplicate(pair: RecordPair): boolean {
  const { own, theirs } = pair;
  if (commonParts(own, theirs).length === 0) return false;
  if (shareReference(pair)) return true;
  const isAlike =
    own.kind !== theirs.kind ||
    Math.abs(amountOf(own) - amountOf(theirs)) <= (isReturn(own) ? RETURN_ROUNDING_PAISA : 0) ||
    (isBill(own) && isBill(theirs) && (areOfOneOrder(own, theirs) || haveSameGoods(own, theirs)));
  return isAlike && areDaysNear(own.date, theirs.date);
}

function areOfOneOrder(a: Bill, b: Bill): boolean {
  return a.orderId !== undefined && a.orderId === b.orderId;
}

/** The parts that "same" would count once. None if either record is already paired for them. */
export function partsToMerge(
  { own, theirs }: RecordPair,
  paired: readonly PairedParts[],
): RecordPart[] {
  const common = commonParts(own, theirs);
  const isTaken = ({ id, kind }: MergeableDocument): boolean =>
    paired.some(
      ({ ids, parts }) =>
        ids.includes(id) && (kind === 'entry' || parts.some((part) => part === common[0])),
    );
  return isTaken(own) || isTaken(theirs) ? [] : common;
}

/** What these were merged with, of their receivers' records or else of their own authors'. */
export function mergedPartsOf(
  proposals: readonly (WithDuplicateNotes | undefined)[],
  ofAuthors = false,
): PairedParts[] {
  return proposals
    .filter((proposal) => proposal !== undefined)
    .flatMap(({ id, duplicates }) =>
      (duplicates ?? [])
        .filter(({ state, isAuthors = false }) => state === 'merged' && isAuthors === ofAuthors)
        .map(({ otherId, parts }) => ({ ids: [id, otherId], parts })),
    );
}

/** Sorts the likeliest pair first: one with a shared reference, and then the nearest in date. */
export function byLikelihood(a: RecordPair, b: RecordPair): number {
  const distance = (pair: RecordPair): number =>
    shareReference(pair) ? -1 : daysApart(pair.own.date, pair.theirs.date);
  return distance(a) - distance(b);
}

/** A buyer's reference is often the number on the seller's memo. */
function shareReference({ own, theirs }: RecordPair): boolean {
  return names(own, theirs) || names(theirs, own);
}

function names({ reference }: MergeableDocument, other: MergeableDocument): boolean {
  const key = reference && referenceKey(reference);
  const numbers = [other.reference, isBill(other) ? other.receiptNo : undefined];
  return Boolean(key) && numbers.some((number) => number && referenceKey(number) === key);
}

/** Spaces, dashes and signs such as # do not count. */
function referenceKey(reference: string): string {
  return matchKey(reference).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}
