import { type Bill, itemCost } from '@jorakhata/domain/documents/bill';
import { isBill, isReturn } from '@jorakhata/domain/documents/document';
import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { contactCell, statusCell } from './dealing-cells';
import { type Column, sheetOf, type Snapshot } from './snapshot';
import { amountCell, dayCell, quantityCell, type Worksheet } from './workbook';

interface Line {
  trade: Bill | GoodsReturn;
  name: string;
  unit: string;
  qty: Quantity;
  freeQty?: Quantity;
  unitPricePaisa?: Paisa;
  totalPaisa: Paisa;
  costPaisa?: Paisa;
}

function linesOf({ trade }: Pick<Line, 'trade'>): Line[] {
  if (isReturn(trade)) return trade.items.map((item) => ({ ...item, trade }));
  return trade.items.map((item) => ({ ...item, costPaisa: itemCost(item), trade }));
}

/** One sheet of sales, purchases and returns, and one of their lines. A return has its bill's number. */
export function tradeSheets(books: Snapshot): Worksheet[] {
  const { documents, terms, format } = books;
  const receiptNos = new Map(documents.filter(isBill).map((bill) => [bill.id, bill.receiptNo]));
  const trades = documents.flatMap((trade) => (isBill(trade) || isReturn(trade) ? { trade } : []));
  const naming: Column<Pick<Line, 'trade'>>[] = [
    ['date', ({ trade }) => dayCell(trade.date)],
    ['type', ({ trade }) => terms[trade.kind]],
    ['receiptNo', ({ trade }) => receiptNos.get(isReturn(trade) ? trade.correctsId : trade.id)],
    ['contact', ({ trade }) => contactCell(books, trade)],
    ['status', ({ trade }) => statusCell(books, trade)],
  ];

  return [
    sheetOf(books, 'bills', trades, [
      ...naming,
      ['discount', ({ trade }) => (isBill(trade) ? amountCell(trade.discountPaisa) : undefined)],
      ['total', ({ trade }) => amountCell(trade.totalPaisa)],
      ['paid', ({ trade }) => amountCell(trade.paidPaisa)],
      ['mode', ({ trade }) => terms[trade.mode]],
      ['reference', ({ trade }) => trade.reference],
      ['note', ({ trade }) => trade.note],
    ]),
    sheetOf(books, 'lines', trades.flatMap(linesOf), [
      ...naming,
      ['product', ({ name }) => name],
      ['quantity', ({ qty }) => quantityCell(qty)],
      ['free', ({ freeQty }) => quantityCell(freeQty)],
      ['unit', ({ unit }) => format.unit(unit)],
      ['rate', ({ unitPricePaisa }) => amountCell(unitPricePaisa)],
      ['total', ({ totalPaisa }) => amountCell(totalPaisa)],
      ['cost', ({ costPaisa }) => amountCell(costPaisa)],
    ]),
  ];
}
