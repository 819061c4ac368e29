import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { dateOf, type Day } from '../calendar/day';
import { type Bill, netTotals } from '../documents/bill';
import type { Entry } from '../documents/entry';
import { directed, type DirectedAmount, type EntryMode } from '../ledger/direction';
import type { Paisa } from '../money/amount';
import { spread } from '../money/arithmetic';
import { matchKey } from '../text/search';
import type { Role } from '../trade/lifecycle';
import { type Terms, termsTotal } from '../trade/terms';

export const TWIN_WINDOW_DAYS = 3;

/** A proposal's terms, and which end of it the person asking holds. */
export interface Sighting {
  terms: Terms;
  role: Role;
}

export function daysApart(a: Day, b: Day): number {
  return Math.abs(differenceInCalendarDays(dateOf(a), dateOf(b)));
}

/** Whether two records may be one payment or one delivery. Only a person can say that they are. */
export function looksLikeTwin(a: Sighting, b: Sighting): boolean {
  const flow = flowOf(a);
  if (flow === undefined || flow !== flowOf(b)) return false;

  const reference = matchKey(a.terms.reference ?? '');
  if (reference !== '' && reference === matchKey(b.terms.reference ?? '')) return true;
  const isNear = daysApart(a.terms.date, b.terms.date) <= TWIN_WINDOW_DAYS;
  return isNear && termsTotal(a.terms) === termsTotal(b.terms);
}

function flowOf({ terms, role }: Sighting): `${'goods' | 'money'} ${'in' | 'out'}` | undefined {
  const way = (leavesAuthor: boolean): 'in' | 'out' =>
    leavesAuthor === (role === 'author') ? 'out' : 'in';
  switch (terms.kind) {
    case 'entry':
      return `money ${way(terms.direction === 'gave')}`;
    case 'order':
    case 'purchase':
    case 'sale':
      return `goods ${way(terms.kind === 'sale')}`;
    default:
      return undefined;
  }
}

/** The surviving bill with the stock lines of one's own closed twin, brought to the agreed total. */
export function withOwnLines(survivor: Bill, twin: Bill): Bill {
  const own = { ...survivor, occurredAt: twin.occurredAt, hasOwnLines: true };
  if (twin.totalPaisa === survivor.totalPaisa) {
    return { ...own, items: twin.items, discountPaisa: twin.discountPaisa };
  }
  const totals = spread(survivor.totalPaisa, netTotals(twin));
  const items = twin.items.map((item, index) => ({ ...item, totalPaisa: totals[index] ?? 0 }));
  return { ...own, items, discountPaisa: 0 };
}

/** The payment that a closed twin records beyond the survivor. Both are from one side's books. */
export function paymentGap(
  twin: Bill | Entry,
  survivor: Bill | Entry,
): (DirectedAmount & { mode: EntryMode }) | undefined {
  const gapPaisa = paidOut(twin) - paidOut(survivor);
  if (gapPaisa === 0) return undefined;
  const mode = paidOut(twin) === 0 ? survivor.mode : twin.mode;
  return { ...directed(gapPaisa), mode: mode === 'credit' ? 'none' : mode };
}

function paidOut(document: Bill | Entry): Paisa {
  const isOutward =
    document.kind === 'entry' ? document.direction === 'gave' : document.kind === 'purchase';
  const paidPaisa = document.kind === 'entry' ? document.amountPaisa : document.paidPaisa;
  return isOutward ? paidPaisa : -paidPaisa;
}
