import { type BookDocument, isBill, isOrder, isReturn } from '@jorakhata/domain/documents/document';
import {
  type Delivery,
  isOutstanding,
  progressOf,
} from '@jorakhata/domain/trade/deliveries/progress';
import type { Transaction } from '../transaction';
import type { DocumentIndex } from './document-index';

/** Keeps each order's deliveries, and what is left of the open ones. */
export function ordersIndex(transaction: Transaction): DocumentIndex {
  const orderIds = new Set<string>();
  const returnedIds: string[] = [];
  return {
    apply(document, _, sign) {
      if (isOrder(document)) orderIds.add(document.id);
      if (isReturn(document) && document.correctsId) returnedIds.push(document.correctsId);
      if (!isBill(document) || !document.orderId) return;
      orderIds.add(document.orderId);
      transaction.set('orderBills', `${document.orderId}/${document.id}`, sign > 0 || undefined);
    },

    async finish() {
      if (returnedIds.length > 0) {
        for (const bill of await transaction.getMany('document', returnedIds))
          if (bill && isBill(bill) && bill.orderId) orderIds.add(bill.orderId);
      }
      for (const id of orderIds) {
        const order = await transaction.get('document', id);
        const progress =
          order && isOrder(order) && progressOf(order, await deliveriesOf(transaction, id));
        transaction.set(
          'openOrders',
          id,
          progress && isOutstanding(progress) ? progress : undefined,
        );
      }
    },
  };
}

/** The bills that name an order, oldest first, with the voided ones. */
export async function deliveriesOf(transaction: Transaction, orderId: string): Promise<Delivery[]> {
  const bills = (await listedUnder(transaction, 'orderBills', orderId)).filter(isBill);
  return Promise.all(
    bills.map(async (bill) => ({
      bill,
      returns: (await listedUnder(transaction, 'corrections', bill.id)).filter(isReturn),
    })),
  );
}

/** The documents that an index lists under an id, as the transaction has left it so far. */
async function listedUnder(
  transaction: Transaction,
  table: 'orderBills' | 'corrections',
  id: string,
): Promise<BookDocument[]> {
  const prefix = `${id}/`;
  const ids = new Set((await transaction.committed.range(table, { prefix })).map(([key]) => key));
  for (const [key, isListed] of transaction.changes(table))
    if (key.startsWith(prefix)) ids[isListed ? 'add' : 'delete'](key.slice(prefix.length));
  return (await transaction.getMany('document', [...ids])).filter((each) => each !== undefined);
}
