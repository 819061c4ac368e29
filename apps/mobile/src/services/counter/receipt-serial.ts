import { serialOfReceipt } from '@jorakhata/domain/counter/checkout';
import { isBill } from '@jorakhata/domain/documents/document';
import type { Change } from '@jorakhata/domain/sync/records';
import type { Transaction } from '@/database/transaction';
import { lastSerial, setLastSerial } from '../serials';
import type { SyncContext } from '../sync/context';

/** Marks the serial as safe to use. A new sign-in has a new letter, so no receipt can clash. */
export async function confirmReceiptSerial(
  context: SyncContext,
  transaction: Transaction,
): Promise<void> {
  const { serial } = await lastSerial(context, transaction, 'receiptSerial');
  setLastSerial(context, transaction, 'receiptSerial', { serial, isConfirmed: true });
}

export async function skipPulledReceipts(
  context: SyncContext,
  transaction: Transaction,
  changes: readonly Change[],
  isAtHead: boolean,
): Promise<void> {
  const last = await lastSerial(context, transaction, 'receiptSerial');
  let { serial } = last;
  for (const { type, record } of changes) {
    if (
      type === 'document' &&
      isBill(record) &&
      (record.kind === 'sale' || record.recordedBy !== 'partner')
    )
      serial = Math.max(serial, serialOfReceipt(context.seat, record.receiptNo));
  }
  const isConfirmed = last.isConfirmed || isAtHead;
  if (serial > last.serial || isConfirmed !== last.isConfirmed)
    setLastSerial(context, transaction, 'receiptSerial', { serial, isConfirmed });
}
