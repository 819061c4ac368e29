// Both sides may have written an event before they linked. Their two records are twins: neither is
// shared, but a return from one takes its goods off the other, and a correction of one puts both right.

import type { Day } from '../calendar';
import type { Bill } from '../documents/bill';
import type { EntryOrBill } from '../documents/correction';
import { type BookDocument, isBill } from '../documents/document';
import type { LinePortion } from '../documents/goods-return';
import { paymentReceivedIn } from '../effects/ledger-entry';
import { scale } from '../money/arithmetic';
import type { Quantity } from '../money/quantity';
import { matchKey } from '../text/search';
import {
  type CorrectedDocument,
  isCorrectable,
  leftToReturn,
  valueLeftToReturn,
} from './corrections';
import { daysApart } from './duplicates';
import { hasFiguresOf } from './received-correction';
import { isFromBeforeLink, isMergeable } from './record-parts';
import { PRICE_TOLERANCE } from './same-goods';
import { type CorrectionTerms, isReturnTerms, type ReturnTerms, type Terms } from './terms';

type ReturnedLine = ReturnTerms['items'][number];

const RECEIVERS_BILL = {
  sale: 'purchase',
  saleReturn: 'purchase',
  order: 'sale',
  purchase: 'sale',
  purchaseReturn: 'sale',
} as const;

interface ReceiversBooks {
  /** Their records within `DUPLICATE_WINDOW_DAYS` of a day, or at least those of this kind. */
  recordsNear: (day: Day, kind: EntryOrBill['kind']) => Promise<readonly BookDocument[]>;
  withCorrections: (id: string) => Promise<CorrectedDocument>;
}

/** The receiver's twin of the record that a partner's return or correction names. */
export async function findTwin(
  terms: Terms,
  contactId: string,
  books: ReceiversBooks,
): Promise<CorrectedDocument | undefined> {
  if (terms.kind === 'correction') return twinToCorrect(terms, contactId, books);
  return isReturnTerms(terms) ? twinToReturnFrom(terms, contactId, books) : undefined;
}

/**
 * The nearest with the wrong figures, and of those one that was paid alike. There is none if their book
 * is right already: a record with the right figures is as near, or another payment makes up the difference.
 */
async function twinToCorrect(
  terms: CorrectionTerms,
  contactId: string,
  books: ReceiversBooks,
): Promise<CorrectedDocument | undefined> {
  const { correctsId, before, after } = terms;
  const named = await books.withCorrections(correctsId);
  if (named.original) return undefined;
  const kind = before.kind === 'entry' ? 'entry' : RECEIVERS_BILL[before.kind];
  const isRight = (own: EntryOrBill): boolean => hasFiguresOf(terms, 'after', own);
  const distance = ({ date }: EntryOrBill): number => daysApart(date, before.date);
  const likeness = (own: EntryOrBill): number =>
    isRight(own) ? 2 : Number(own.mode === before.mode);
  const [nearest] = (await earlierNear(books, contactId, before.date, kind))
    .filter((own) => isRight(own) || hasFiguresOf(terms, 'before', own))
    .sort((a, b) => distance(a) - distance(b) || likeness(b) - likeness(a));
  if (!nearest || isRight(nearest)) return undefined;

  const gapPaisa = paymentReceivedIn(before) - paymentReceivedIn(after);
  const fillsGap = (own: EntryOrBill): boolean =>
    own.id !== nearest.id && own.mode !== 'none' && paymentReceivedIn(own) === gapPaisa;
  if ((await earlierNear(books, contactId, before.date, 'entry')).some(fillsGap)) return undefined;
  const { corrections } = await books.withCorrections(nearest.id);
  return { original: nearest, corrections: [...corrections, ...named.corrections] };
}

/** The nearest with that total that still has such goods. */
async function twinToReturnFrom(
  terms: ReturnTerms,
  contactId: string,
  books: ReceiversBooks,
): Promise<CorrectedDocument | undefined> {
  if (!terms.privateBill) return undefined;
  const { date, occurredAt, totalPaisa } = terms.privateBill;
  const kind = RECEIVERS_BILL[terms.kind];
  const distance = (bill: Bill): number => Math.abs(bill.occurredAt - occurredAt);
  const bills = (await earlierNear(books, contactId, date, kind))
    .filter(isBill)
    .filter((bill) => bill.totalPaisa === totalPaisa)
    .sort((a, b) => distance(a) - distance(b));

  for (const bill of bills) {
    const twin = await books.withCorrections(bill.id);
    const left = leftToReturn(twin);
    const hasGoods = terms.items.some((item) => placeOnTwin(item, bill, left) !== undefined);
    if (hasGoods && terms.totalPaisa <= valueLeftToReturn(twin)) return twin;
  }
  return undefined;
}

async function earlierNear(
  books: ReceiversBooks,
  contactId: string,
  day: Day,
  kind: EntryOrBill['kind'],
): Promise<EntryOrBill[]> {
  return (await books.recordsNear(day, kind))
    .filter(isCorrectable)
    .filter((own) => own.kind === kind && own.contactId === contactId)
    .filter((own) => isFromBeforeLink(own) && isMergeable(own));
}

/** The twin's line of that name, or its only line, if enough is left of it. Free goods have no value to go by. */
export function placeOnTwin(
  { name, totalPaisa }: ReturnedLine,
  { items }: Bill,
  left: readonly LinePortion[],
): number | undefined {
  const place = items.findIndex(
    (line, index) =>
      line.productId !== undefined &&
      (items.length === 1 || matchKey(line.name) === matchKey(name)) &&
      totalPaisa <= (left[index]?.totalPaisa ?? 0) * (1 + PRICE_TOLERANCE),
  );
  return totalPaisa > 0 && place >= 0 ? place : undefined;
}

/** The quantity crosses by its value, unless the two sides plainly count in one unit. */
export function qtyOnTwin(item: ReturnedLine, left: LinePortion, unit: string): Quantity {
  const byValue = scale(left.qty, item.totalPaisa, left.totalPaisa);
  const isOneUnit =
    unit === item.unit && Math.abs(byValue - item.qty) <= item.qty * PRICE_TOLERANCE;
  return Math.min(left.qty, isOneUnit ? item.qty : byValue);
}
