import { serialOfReceipt } from '@jorakhata/domain/counter/checkout';
import { isBill } from '@jorakhata/domain/documents/document';
import type { Change } from '@jorakhata/domain/sync/records';
import { booksPrefix } from '@/database/stored-books';
import type { Transaction } from '@/database/transaction';
import { lastSerial } from '../serials';
import type { SyncContext } from '../sync/context';

// The serial of this phone's last receipt. Books restored from a backup have an old one, so it is
// also kept in the phone's cache, which no backup includes, and raised by the receipts in each pull.

const KEY = 'receiptSerial';

const cacheKey = ({ userId }: SyncContext): string => booksPrefix(userId) + KEY;

/** What each transaction will put in the cache, so that numbering many receipts writes it once. */
const toCache = new WeakMap<Transaction, number>();

/** `isConfirmed` is false if the cache was emptied, which is also what a restore looks like. */
export async function lastReceiptSerial(
  context: SyncContext,
  transaction: Transaction,
): Promise<{ serial: number; isConfirmed: boolean }> {
  const pending = toCache.get(transaction);
  if (pending !== undefined) return { serial: pending, isConfirmed: true };
  const [cached] = await context.device.cache.getMany([cacheKey(context)]);
  const serial = Math.max(await lastSerial(transaction, KEY), Number(cached) || 0);
  return { serial, isConfirmed: Boolean(cached) };
}

export function setReceiptSerial(
  context: SyncContext,
  transaction: Transaction,
  { serial, isConfirmed }: { serial: number; isConfirmed: boolean },
): void {
  transaction.set('local', KEY, serial);
  if (!isConfirmed) return;
  if (!toCache.has(transaction))
    transaction.afterCommit.push(() =>
      context.device.cache.setMany([[cacheKey(context), String(toCache.get(transaction))]]),
    );
  toCache.set(transaction, serial);
}

/** For a new sign-in, whose letter no receipt has yet. */
export async function confirmReceiptSerial(
  context: SyncContext,
  transaction: Transaction,
): Promise<void> {
  const { serial } = await lastReceiptSerial(context, transaction);
  setReceiptSerial(context, transaction, { serial, isConfirmed: true });
}

export async function skipPulledReceipts(
  context: SyncContext,
  transaction: Transaction,
  changes: readonly Change[],
  isAtHead: boolean,
): Promise<void> {
  const last = await lastReceiptSerial(context, transaction);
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
    setReceiptSerial(context, transaction, { serial, isConfirmed });
}
