import type { Day, Instant } from '@jorakhata/domain/calendar';
import { baseQtyOf, type BillItem } from '@jorakhata/domain/documents/bill';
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
import type { BillTerms } from '@jorakhata/domain/trade/terms';
import type { Books } from '@/database/books';
import type { Action } from '../action';
import { linkForSave } from '../trade/proposal-call';
import { levelBefore } from './stock-history';

type Goods = Pick<BillItem, 'productId'> & LineExpiry;

/** A new purchase takes its products' shelf lives. A sale to a partner tells the dates of what leaves. */
export async function withLineDates(
  { shop, state }: Action,
  document: BookDocument,
  previous: BookDocument | undefined,
): Promise<BookDocument> {
  if (document.kind === 'purchase' && !previous)
    return { ...document, items: withShelfLives(state, document.items) };
  if (document.kind !== 'sale' || !linkForSave(state, document.contactId, previous))
    return document;
  return {
    ...document,
    items: await withDatesLeaving(shop.books, document.items, baseQtyOf, document),
  };
}

/** The same for the side that accepts a trade. An order's goods leave now, after those reserved. */
export async function withMatchDates(
  { shop: { books, clock }, state }: Action,
  terms: BillTerms,
  matches: readonly LineMatch[],
  reserved: ReservedStock,
): Promise<LineMatch[]> {
  if (terms.kind === 'sale') return withShelfLives(state, matches);
  const { date, occurredAt } =
    terms.kind === 'order' ? { date: clock.today(), occurredAt: Infinity } : terms;
  const qtyOf = (match: LineMatch): Quantity =>
    baseQtyOf({ qty: 0, ...terms.items[match.itemIndex], ...ratioIn(match) });
  return withDatesLeaving(books, matches, qtyOf, { date, occurredAt, reserved });
}

function withShelfLives<Line extends Goods>(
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
  { date, occurredAt, reserved }: { date: Day; occurredAt: Instant; reserved?: ReservedStock },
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
