import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { dateOf, type Day } from '../calendar';
import { matchKey } from '../text/search';
import type { ProposalSide } from './lifecycle';
import { authorGives, isBillTerms, isReturnTerms, type Terms, termsTotal } from './terms';

export const DUPLICATE_WINDOW_DAYS = 3;

/** A proposal's terms, and whether the user is its author or its receiver. */
export interface ProposalView {
  terms: Terms;
  role: ProposalSide;
}

function daysApart(a: Day, b: Day): number {
  return a === b ? 0 : Math.abs(differenceInCalendarDays(dateOf(a), dateOf(b)));
}

export function areDaysNear(a: Day, b: Day): boolean {
  return daysApart(a, b) <= DUPLICATE_WINDOW_DAYS;
}

/** Whether the two partners may have recorded the same event. Only a person can confirm it. */
export function looksLikeDuplicate(a: ProposalView, b: ProposalView): boolean {
  if (a.role === b.role || authorGives(a.terms) === authorGives(b.terms)) return false;
  if (!areComparableKinds(a.terms, b.terms)) return false;
  if (shareReference(a.terms, b.terms)) return true;
  return termsTotal(a.terms) === termsTotal(b.terms) && areDaysNear(a.terms.date, b.terms.date);
}

/** Of a record's possible duplicates, the one with its reference, or else the nearest in date. */
export function likeliestDuplicate<Other extends ProposalView>(
  record: ProposalView,
  others: readonly Other[],
): Other | undefined {
  const distance = ({ terms }: ProposalView): number =>
    shareReference(record.terms, terms) ? -1 : daysApart(record.terms.date, terms.date);
  return others
    .filter((other) => looksLikeDuplicate(record, other))
    .sort((a, b) => distance(a) - distance(b))[0];
}

function areComparableKinds(a: Terms, b: Terms): boolean {
  if (a.kind === 'entry' && b.kind === 'entry') return true;
  if (mayBeDelivery(a) && mayBeDelivery(b)) return true;
  return mayBeReturn(a) && mayBeReturn(b);
}

/** Someone who keeps no stock writes goods down as a Gave or a Got with no money moved. */
function mayBeDelivery(terms: Terms): boolean {
  if (terms.kind !== 'entry') return isBillTerms(terms);
  return terms.mode === 'none' && terms.correctsId === undefined;
}

/** The bill is not compared: of a delivery from before the link, each side has its own. */
function mayBeReturn(terms: Terms): boolean {
  return terms.kind === 'entry' ? terms.mode === 'none' : isReturnTerms(terms);
}

function shareReference(a: Terms, b: Terms): boolean {
  const reference = matchKey(a.reference ?? '');
  return reference !== '' && reference === matchKey(b.reference ?? '');
}
