// Both sides may have written a delivery before they linked. Their two bills are twins: neither is
// shared, but a return from one takes its goods off the other.

import type { Day } from '../calendar';
import type { Bill } from '../documents/bill';
import { type BookDocument, isBill } from '../documents/document';
import type { LinePortion } from '../documents/goods-return';
import { scale } from '../money/arithmetic';
import type { Quantity } from '../money/quantity';
import { matchKey } from '../text/search';
import { type CorrectedDocument, leftToReturn, valueLeftToReturn } from './corrections';
import { isFromBeforeLink, isMergeable } from './record-parts';
import { PRICE_TOLERANCE } from './same-goods';
import { isReturnTerms, type ReturnTerms, type Terms } from './terms';

type ReturnedLine = ReturnTerms['items'][number];

interface ReceiversBooks {
  /** Their records within `DUPLICATE_WINDOW_DAYS` of a day, or at least the bills of this kind. */
  billsNear: (day: Day, kind: Bill['kind']) => Promise<readonly BookDocument[]>;
  withCorrections: (bill: Bill) => Promise<CorrectedDocument>;
}

/** The receiver's twin of the bill that a return is from: the nearest that still has such goods. */
export async function findTwinBill(
  terms: Terms,
  contactId: string,
  books: ReceiversBooks,
): Promise<CorrectedDocument | undefined> {
  if (!isReturnTerms(terms) || !terms.privateBill) return undefined;
  const { date, occurredAt, totalPaisa } = terms.privateBill;
  const kind = terms.kind === 'saleReturn' ? 'purchase' : 'sale';
  const distance = (bill: Bill): number => Math.abs(bill.occurredAt - occurredAt);
  const bills = (await books.billsNear(date, kind))
    .filter(isBill)
    .filter((bill) => bill.kind === kind && bill.contactId === contactId)
    .filter((bill) => bill.totalPaisa === totalPaisa && isFromBeforeLink(bill) && isMergeable(bill))
    .sort((a, b) => distance(a) - distance(b));

  for (const bill of bills) {
    const twin = await books.withCorrections(bill);
    const left = leftToReturn(twin);
    const hasGoods = terms.items.some((item) => placeOnTwin(item, bill, left) !== undefined);
    if (hasGoods && terms.totalPaisa <= valueLeftToReturn(twin)) return twin;
  }
  return undefined;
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
