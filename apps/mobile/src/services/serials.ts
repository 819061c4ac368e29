import { z } from 'zod';
import { booksPrefix } from '@/database/stored-books';
import type { Transaction } from '@/database/transaction';
import type { SyncContext } from './sync/context';

// The last serial that this phone gave a receipt or a barcode. Books restored from a backup have an
// old one, so it is also kept in the phone's cache, which no backup includes.

type SerialKey = 'receiptSerial' | 'inStoreSerial';

interface LastSerial {
  serial: number;
  /** False if the cache was emptied, which is also what a restore looks like. */
  isConfirmed: boolean;
}

const serialSchema = z.int().default(0);

/** What each transaction will put in the cache, so that giving many serials writes it once. */
const toCache = new WeakMap<Transaction, Map<string, string>>();

export async function lastSerial(
  { userId, device }: SyncContext,
  transaction: Transaction,
  key: SerialKey,
): Promise<LastSerial> {
  const cacheKey = booksPrefix(userId) + key;
  const cached =
    toCache.get(transaction)?.get(cacheKey) ?? (await device.cache.getMany([cacheKey]))[0];
  const stored = serialSchema.parse(await transaction.get('local', key));
  return { serial: Math.max(stored, Number(cached) || 0), isConfirmed: Boolean(cached) };
}

export function setLastSerial(
  { userId, device }: SyncContext,
  transaction: Transaction,
  key: SerialKey,
  { serial, isConfirmed }: LastSerial,
): void {
  transaction.set('local', key, serial);
  if (!isConfirmed) return;
  const values = toCache.get(transaction) ?? new Map<string, string>();
  if (values.size === 0) {
    transaction.afterCommit.push(async () => {
      // Writing over a file can make the file system wait for the disk, and a new file does not.
      await device.cache.removeMany([...values.keys()]);
      await device.cache.setMany([...values]);
    });
  }
  toCache.set(transaction, values.set(booksPrefix(userId) + key, String(serial)));
}
