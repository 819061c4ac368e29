import type { Day } from '@jorakhata/domain/calendar';
import { baseQtyOf, type Bill, type BillItem } from '@jorakhata/domain/documents/bill';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { LineExpiry } from '@jorakhata/domain/documents/expiry';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import {
  batchesSold,
  type DatedStock,
  qtyIn,
  stockAfterSale,
} from '@jorakhata/domain/stock/batches';
import { ratioIn } from '@jorakhata/domain/stock/unit-ratio';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import type { ReservedStock } from '@jorakhata/domain/trade/inspection';
import { isBillTerms, rightTermsOf, type Terms } from '@jorakhata/domain/trade/terms';
import type { Books } from '@/database/books';
import type { Action } from '../action';
import { linkForSave } from '../trade/proposal-call';
import { levelBefore } from './stock-history';

type Goods = Pick<BillItem, 'productId'> & LineExpiry;
type Timed = Pick<Bill, 'date' | 'occurredAt'>;

/** A new purchase takes its products' shelf lives. A sale to a partner tells the dates of what leaves. */
export async function withLineDates(
  { shop: { books }, state }: Action,
  document: BookDocument,
  previous: BookDocument | undefined,
): Promise<BookDocument> {
  if (document.kind === 'purchase' && !previous)
    return { ...document, items: withShelfLives(state, document.items) };
  if (document.kind === 'correction' && document.after.kind === 'sale')
    return { ...document, after: await datedSale(books, document.after, document.before) };
  if (document.kind === 'sale' && linkForSave(state, document.contactId, previous))
    return datedSale(books, document, previous);
  return document;
}

/** The same for the side that accepts a trade. An order's goods leave now, after those reserved. */
export async function withMatchDates(
  { shop: { books, clock }, state }: Action,
  terms: Terms,
  matches: LineMatch[],
  reserved: ReservedStock,
): Promise<LineMatch[]> {
  const bill = rightTermsOf(terms);
  if (!isBillTerms(bill)) return matches;
  if (bill.kind === 'sale') return withShelfLives(state, matches);
  const qtyOf = (match: LineMatch): Quantity =>
    baseQtyOf({ qty: 0, ...bill.items[match.itemIndex], ...ratioIn(match) });
  if (terms.kind === 'correction')
    return withDatesLeaving(books, matches, qtyOf, timeOf(bill, terms.before));
  const time = bill.kind === 'order' ? { date: clock.today(), occurredAt: Infinity } : timeOf(bill);
  return withDatesLeaving(books, matches, qtyOf, { ...time, reserved });
}

async function datedSale(books: Books, sale: Bill, replaced: Timed | undefined): Promise<Bill> {
  const items = await withDatesLeaving(books, sale.items, baseQtyOf, timeOf(sale, replaced));
  return { ...sale, items };
}

/** The stock is read from before a version that is being replaced, which took the same goods. */
function timeOf({ date, occurredAt }: Timed, replaced?: Timed): Timed {
  return { date, occurredAt: Math.min(occurredAt, replaced?.occurredAt ?? occurredAt) };
}

export function withShelfLives<Line extends Goods>(
  { product }: Action['state'],
  lines: readonly Line[],
): Line[] {
  return lines.map((line) => {
    const shelfLifeDays = product.get(line.productId ?? '')?.shelfLifeDays;
    return shelfLifeDays === line.shelfLifeDays ? line : { ...line, shelfLifeDays };
  });
}

async function withDatesLeaving<Line extends Goods>(
  books: Books,
  lines: readonly Line[],
  qtyOf: (line: Line) => Quantity,
  { date, occurredAt, reserved }: Timed & { reserved?: ReservedStock },
): Promise<Line[]> {
  const left = new Map<string, DatedStock>();
  const dated: Line[] = [];
  for (const line of lines) {
    const { productId = '' } = line;
    const stock =
      left.get(productId) ??
      stockAfterSale(
        await levelBefore(books, productId, occurredAt),
        reserved?.get(productId) ?? 0,
        date,
      );
    const dates = datesSold(stock, qtyOf(line), date);
    left.set(productId, stockAfterSale(stock, qtyOf(line), date));
    dated.push((dates.expiresOn ?? line.expiresOn) ? { ...line, ...dates } : line);
  }
  return dated;
}

function datesSold(stock: DatedStock, soldQty: Quantity, day: Day): LineExpiry {
  const dated = batchesSold(stock, soldQty, day).map(({ expiresOn, qty }) => ({ expiresOn, qty }));
  const shares = [...dated, { qty: soldQty - qtyIn(dated) }].filter(({ qty }) => qty > 0);
  return {
    expiresOn: dated.map(({ expiresOn }) => expiresOn).sort()[0],
    expiryShares: shares.length > 1 ? shares : undefined,
  };
}
