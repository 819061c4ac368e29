import type { Bill } from '@jorakhata/domain/documents/bill';
import { type BookDocument, isBill, isReturn } from '@jorakhata/domain/documents/document';
import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import { paidByMode } from '@jorakhata/domain/documents/payment';
import { effectsOf } from '@jorakhata/domain/effects/effects';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Quantity } from '@jorakhata/domain/money/quantity';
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
  name: string;
  unit: string;
  qty: Quantity;
  freeQty?: Quantity;
  freeUnit?: string;
  unitPricePaisa?: Paisa;
  totalPaisa: Paisa;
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
  for (const numbered of await tradesAmong(
    books,
    documents.filter(({ date }) => date === day),
  )) {
    const costs = new Map<number, Paisa | undefined>();
    for (const move of effectsOf(numbered.trade).stockMoves) {
      // A move's event time can be on another day than its document's date.
      const valued = folded.get(move.id) ?? (await withStoredValue(books.read, move));
      costs.set(sourceOf(move).lineIndex, costOfMove(valued));
    }
    numbered.trade.items.forEach((item, index) => {
      lines.push({ ...numbered, ...item, costPaisa: costs.get(index) });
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
      ['product', ({ name }) => name],
      ['quantity', ({ qty }) => quantityCell(qty)],
      ['free', ({ freeQty }) => quantityCell(freeQty)],
      ['unit', ({ unit }) => format.unit(unit)],
      ['rate', ({ unitPricePaisa }) => amountCell(unitPricePaisa)],
      ['total', ({ totalPaisa }) => amountCell(totalPaisa)],
      ['cost', ({ costPaisa }) => amountCell(costPaisa)],
      [
        'freeUnit',
        ({ freeQty, unit, freeUnit = unit }) => (freeQty ? format.unit(freeUnit) : undefined),
      ],
    ]),
  ];
}
