import { isUndone } from '@jorakhata/domain/documents/base';
import type { BillItem } from '@jorakhata/domain/documents/bill';
import { type BookDocument, isOrder } from '@jorakhata/domain/documents/document';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { partOfLine } from '@jorakhata/domain/trade/deliveries/left';
import { isOutstanding } from '@jorakhata/domain/trade/deliveries/progress';
import { type OrderWithDeliveries, readOrder } from '../../trade/deliveries/orders';
import { positiveCell } from './document-cells';
import { byDate, sheetOf, type Snapshot } from './snapshot';
import { type Cell, dayCell, quantityCell, type Worksheet } from './worksheet';

interface OrderLine extends OrderWithDeliveries {
  item: BillItem;
  /** In the line's own unit. */
  leftQty: Quantity;
}

async function linesAmong(books: Snapshot, documents: BookDocument[]): Promise<OrderLine[]> {
  const files = await Promise.all(documents.filter(isOrder).map(({ id }) => readOrder(books, id)));
  return files
    .filter((file) => file !== null)
    .flatMap((file) =>
      file.order.items.map((item, index) => {
        const { qty: leftQty } = partOfLine(item, file.leftQtys[index] ?? 0, new Map());
        return { ...file, item, leftQty };
      }),
    );
}

function stateCell({ t }: Snapshot, line: OrderLine): Cell {
  if (line.order.isClosed) return t('trade.orders.state.closed');
  return isOutstanding(line) ? undefined : t('trade.orders.state.done');
}

function receiptsCell({ deliveries }: OrderLine): Cell {
  return (
    deliveries.flatMap(({ bill }) => (isUndone(bill) ? [] : bill.receiptNo)).join(', ') || undefined
  );
}

/** Each line of each order, with what is left of it. */
export function orderSheet(books: Snapshot): Worksheet {
  const lines = byDate(books, (documents) => linesAmong(books, documents));
  return sheetOf(books, 'orders', lines, [
    ['date', ({ order }) => dayCell(order.date)],
    ['type', ({ order }) => books.terms[order.kind]],
    ['contact', ({ order }) => books.state.contact.get(order.contactId)?.name],
    ['dueOn', ({ order }) => dayCell(order.dueOn)],
    ['status', (line) => stateCell(books, line)],
    ['product', ({ item }) => item.name],
    ['quantity', ({ item }) => quantityCell(item.qty)],
    ['undelivered', ({ leftQty }) => quantityCell(leftQty)],
    ['unit', ({ item }) => books.format.unit(item.unit)],
    ['rate', ({ item }) => positiveCell(item.unitPricePaisa)],
    ['total', ({ item }) => positiveCell(item.totalPaisa)],
    ['receiptNo', receiptsCell],
    ['note', ({ order }) => order.note],
  ]);
}
