import { type BookDocument, isBill } from '@jorakhata/domain/documents/document';
import { deliveriesOf } from '@/database/indexes/orders';
import type { Transaction } from '@/database/transaction';

/**
 * Notes on a new delivery which of its order's others this phone has, so that the server can tell
 * one that was written twice. A bill that moves to another contact leaves its order.
 */
export async function withKnownDeliveries(
  transaction: Transaction,
  document: BookDocument,
  saved: BookDocument | undefined,
): Promise<BookDocument> {
  if (!isBill(document) || !document.orderId) return document;
  if (saved) {
    const { orderId, knownDeliveryIds, ...apart } = document;
    return isBill(saved) && saved.contactId === document.contactId ? document : apart;
  }

  // A copy of a rejected delivery knows no more of the shop's own than its original did.
  const { orderId, knownDeliveryIds: known } = document;
  const ids = (await deliveriesOf(transaction, orderId))
    .filter(({ bill }) => !known || known.includes(bill.id) || bill.recordedBy === 'partner')
    .map(({ bill }) => bill.id);
  const ordered = await transaction.get('document', orderId);
  return { ...document, knownDeliveryIds: ordered && isBill(ordered) ? [orderId, ...ids] : ids };
}
