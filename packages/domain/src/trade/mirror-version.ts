import { baseQtyOf, type Bill, type BillItem, netTotals } from '../documents/bill';
import type { EntryOrBill } from '../documents/correction';
import type { Entry } from '../documents/entry';
import { withSellersDate } from '../documents/expiry';
import { entryPaidAs, paidLike, type Payment, paymentIn, paymentOf } from '../documents/payment';
import { oppositeDirection } from '../ledger/direction';
import type { Paisa } from '../money/amount';
import { allocate, scale } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import { ratioIn, scaleRatio } from '../stock/unit-ratio';
import type { LineMatch } from './answers';
import { linePlaces, pairByTotal } from './line-places';
import { parseItemKey } from './mapping';
import { mirrorBill, mirrorItem } from './mirror';
import type { BillTerms, CorrectionTerms, TradeLine } from './terms';

/** The author's bill before and after a correction. */
interface BillChange extends Pick<CorrectionTerms, 'hasOwnLines'> {
  before: BillTerms;
  after: BillTerms;
}

/**
 * The receiver's own record with the author's changes. What the author left alone stays as the
 * receiver has it. Undefined when a delivery is said to have been no delivery at all.
 */
export function mirrorVersion(
  terms: CorrectionTerms,
  original: EntryOrBill,
  matches: readonly LineMatch[],
): EntryOrBill | undefined {
  const { before, after } = terms;
  const own = {
    ...original,
    ...(after.date !== before.date && { date: after.date, occurredAt: after.occurredAt }),
    ...(after.reference !== before.reference && { reference: after.reference }),
  };
  if (before.kind !== 'entry' && after.kind !== 'entry') {
    if (own.kind === 'entry') return entryForBill(own, after);
    const payment = followPayment(own, before, after);
    return { ...withLinesOf(own, { ...terms, before, after }, matches), ...payment };
  }

  if (before.kind !== 'entry' || after.kind !== 'entry') return undefined;
  const { amountPaisa } = after;
  if (own.kind === 'entry') {
    const payment = followPayment(paymentIn(own), paymentIn(before), paymentIn(after));
    const entry = { ...own, amountPaisa, direction: oppositeDirection(after.direction) };
    return own.mode === 'none' && before.mode === after.mode ? entry : entryPaidAs(entry, payment);
  }
  const isStillDelivery = after.mode === 'none' && after.direction === before.direction;
  return isStillDelivery ? scaledTo(own, amountPaisa) : undefined;
}

const isSameWay = (a: Payment, b: Payment): boolean =>
  a.mode === b.mode && a.mobilePaisa === b.mobilePaisa;

/** The receiver keeps their own way of paying, unless that is what the author changed. */
function followPayment(own: Payment, before: Payment, after: Payment): Payment {
  if (isSameWay(own, before) || !isSameWay(before, after)) return paymentOf(after);
  return before.paidPaisa === after.paidPaisa ? paymentOf(own) : paidLike(own, after.paidPaisa);
}

/** The positions of the right version's lines that the receiver has yet to match to a product. */
export function linesToMatch(terms: CorrectionTerms, own: Bill): number[] {
  const { before, after } = terms;
  if (before.kind === 'entry' || after.kind === 'entry') return [];
  const followed = followedLines(own, { ...terms, before, after }) ?? [];
  return followed.flatMap((item, index) => (item ? [] : index));
}

/** A delivery that was written down as a bare amount becomes a bill once something is paid on it. */
function entryForBill(own: Entry, after: BillTerms): EntryOrBill {
  if (after.paidPaisa === 0) return { ...own, amountPaisa: after.totalPaisa };
  const { id, contactId, linkId = '', updatedAt } = own;
  const bill = mirrorBill(after, [], { id, contactId, linkId, updatedAt });
  return { ...bill, note: own.note, items: bill.items.map(({ partnerItem, ...item }) => item) };
}

function withLinesOf(own: Bill, change: BillChange, matches: readonly LineMatch[]): Bill {
  const { items: lines, discountPaisa, totalPaisa } = change.after;
  const followed = followedLines(own, change);
  if (!followed) return scaledTo(own, totalPaisa);
  const byLine = new Map(matches.map((match) => [match.itemIndex, match]));
  const items = lines.map((line, index) => followed[index] ?? mirrorItem(line, byLine.get(index)));
  return { ...own, items, discountPaisa, totalPaisa, hasOwnLines: undefined };
}

const goodsOf = ({ itemKey, name }: TradeLine): string =>
  itemKey ? parseItemKey(itemKey).productId : name;

/** In its author's base unit. */
export const amountOfGoods = (line: TradeLine): Quantity =>
  baseQtyOf({ ...line, ...ratioIn(line) });

/**
 * For each line of the right version, the receiver's own line brought up to date, if they had one.
 * Undefined when each side wrote its own lines and the change says nothing of the receiver's goods.
 */
function followedLines(
  own: Bill,
  { before, after, hasOwnLines = own.hasOwnLines }: BillChange,
): (BillItem | undefined)[] | undefined {
  const places = linePlaces(before.items, after.items, goodsOf);
  const ownPlaces = hasOwnLines ? pairByTotal(before, own) : [...before.items.keys()];
  const followed = after.items.map((): BillItem | undefined => undefined);
  let isPaired = own.items.length === before.items.length;
  let hasSameGoods = after.items.length === before.items.length;

  for (const [index, line] of before.items.entries()) {
    const place = places[index] ?? -1;
    const [item, right] = [own.items[ownPlaces[index] ?? -1], after.items[place]];
    isPaired &&= item !== undefined;
    hasSameGoods &&= right !== undefined && amountOfGoods(right) === amountOfGoods(line);
    if (item && right)
      followed[place] = withSellersDate(followLine(item, line, right), right, line);
  }
  const namesGoods = after.items.some((line) => line.itemKey);
  return hasOwnLines && (!namesGoods || (hasSameGoods && !isPaired)) ? undefined : followed;
}

/** A copy of the author's line changes with it. One in other units changes in proportion. */
function followLine(item: BillItem, before: TradeLine, after: TradeLine): BillItem {
  const { unit, qty, freeQty, freeUnit, freePerUnit, unitPricePaisa, totalPaisa } = after;
  if (item.unit === before.unit && item.qty === before.qty && item.freeQty === before.freeQty) {
    const ratio = ratioIn(scaleRatio(item, ratioIn(after), ratioIn(before)));
    const free = { freeQty, freeUnit, freePerUnit };
    return { ...item, unit, ...ratio, qty, ...free, unitPricePaisa, totalPaisa };
  }
  const resized = (own: Quantity): Quantity =>
    Math.max(1, scale(own, amountOfGoods(after), amountOfGoods(before) || 1));
  const goods = { qty: resized(item.qty), freeQty: item.freeQty && resized(item.freeQty) };
  return pricedAt({ ...item, ...goods }, totalPaisa);
}

/** The receiver's own lines, sharing another total. */
export function scaledTo(own: Bill, totalPaisa: Paisa): Bill {
  if (totalPaisa === own.totalPaisa) return { ...own, hasOwnLines: true };
  const totals = allocate(totalPaisa, netTotals(own));
  const items = own.items.map((item, index) => pricedAt(item, totals[index] ?? 0));
  return { ...own, items, discountPaisa: 0, totalPaisa, hasOwnLines: true };
}

export function pricedAt(item: BillItem, totalPaisa: Paisa): BillItem {
  return { ...item, totalPaisa, unitPricePaisa: scale(totalPaisa, ONE, item.qty) };
}
