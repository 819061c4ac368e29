import type { Bill, BillItem } from '@jorakhata/domain/documents/bill';
import { type BookDocument, isBill, isReturn } from '@jorakhata/domain/documents/document';
import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import { paidByMode } from '@jorakhata/domain/documents/payment';
import { effectsOf } from '@jorakhata/domain/effects/effects';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { costOfMove } from '@jorakhata/domain/stock/earnings';
import { sourceOf } from '@jorakhata/domain/stock/move';
import { withStoredValue } from '@/database/stock/stored-moves';
import { contactCell, positiveCell, statusCell } from './document-cells';
import { type FoldedDay, foldedDays } from './folded-days';
import { byDate, type Column, sheetOf, type Snapshot } from './snapshot';
import { amountCell, dayCell, mapBatches, quantityCell, type Worksheet } from './worksheet';

interface NumberedTrade {
  trade: Bill | GoodsReturn;
  receiptNo?: string;
}

interface TradeLine extends NumberedTrade {
  item: Pick<BillItem, 'name' | 'unit' | 'qty' | 'totalPaisa'> & Partial<BillItem>;
  costPaisa?: Paisa;
}

/** Pairs each bill and return with its receipt number. A return uses that of its bill. */
async function tradesAmong(
  { read }: Snapshot,
  documents: BookDocument[],
): Promise<NumberedTrade[]> {
  const billIds = documents.filter(isReturn).flatMap(({ correctsId }) => correctsId ?? []);
  const bills = await read.getMany('document', billIds);
  return documents
    .filter((document) => isBill(document) || isReturn(document))
    .map((trade) => {
      const bill = isReturn(trade) ? bills[billIds.indexOf(trade.correctsId ?? '')] : trade;
      return { trade, receiptNo: bill && isBill(bill) ? bill.receiptNo : undefined };
    });
}

async function linesOn(
  books: Snapshot,
  { day, documents, steps }: FoldedDay,
): Promise<TradeLine[]> {
  const folded = new Map(steps.map(({ move }) => [move.id, move]));
  const lines: TradeLine[] = [];
  for (const { trade, receiptNo } of await tradesAmong(
    books,
    documents.filter(({ date }) => date === day),
  )) {
    const costs = new Map<number, Paisa | undefined>();
    for (const move of effectsOf(trade).stockMoves) {
      // A move's event time can be on another day than its document's date.
      const valued = folded.get(move.id) ?? (await withStoredValue(books.read, move));
      costs.set(sourceOf(move).lineIndex, costOfMove(valued));
    }
    trade.items.forEach((item, index) => {
      lines.push({ trade, receiptNo, item, costPaisa: costs.get(index) });
    });
  }
  return lines;
}

/** One sheet of sales, purchases and returns, and one of their lines. */
export function tradeSheets(books: Snapshot): Worksheet[] {
  const { terms, format } = books;
  const trades = byDate(books, (day) => tradesAmong(books, day));
  const lines = mapBatches(foldedDays(books, books.days()), (day) => linesOn(books, day));
  const sharedColumns: Column<NumberedTrade>[] = [
    ['date', ({ trade }) => dayCell(trade.date)],
    ['type', ({ trade }) => terms[trade.kind]],
    ['receiptNo', ({ receiptNo }) => receiptNo],
    ['contact', ({ trade }) => contactCell(books, trade)],
    ['status', ({ trade }) => statusCell(books, trade)],
  ];

  return [
    sheetOf(books, 'bills', trades, [
      ...sharedColumns,
      ['discount', ({ trade }) => (isBill(trade) ? amountCell(trade.discountPaisa) : undefined)],
      ['total', ({ trade }) => amountCell(trade.totalPaisa)],
      ['paid', ({ trade }) => amountCell(trade.paidPaisa)],
      [
        'mode',
        ({ trade }) => (trade.mobilePaisa ? books.t('counter.money.both') : terms[trade.mode]),
      ],
      ['reference', ({ trade }) => trade.reference],
      ['note', ({ trade }) => trade.note],
      ['byMobile', ({ trade }) => positiveCell(paidByMode(trade).mobile)],
    ]),
    sheetOf(books, 'lines', lines, [
      ...sharedColumns,
      ['product', ({ item }) => item.name],
      ['quantity', ({ item }) => quantityCell(item.qty)],
      ['free', ({ item }) => quantityCell(item.freeQty)],
      ['unit', ({ item }) => format.unit(item.unit)],
      ['rate', ({ item }) => amountCell(item.unitPricePaisa)],
      ['total', ({ item }) => amountCell(item.totalPaisa)],
      ['cost', ({ costPaisa }) => amountCell(costPaisa)],
      [
        'freeUnit',
        ({ item }) => (item.freeQty ? format.unit(item.freeUnit ?? item.unit) : undefined),
      ],
    ]),
  ];
}
