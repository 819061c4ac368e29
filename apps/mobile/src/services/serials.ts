import { oncePerObject } from '@jorakhata/domain/collections';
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

/** What each transaction will put in the cache, so that giving many serials writes it once. */
const toCacheAfter = oncePerObject(() => new Map<SerialKey, number>());
/** What each opening of the books has put there, and so need not read again. */
const cachedBy = oncePerObject(() => new Map<SerialKey, number>());

export async function lastSerial(
  context: SyncContext,
  transaction: Transaction,
  key: SerialKey,
): Promise<LastSerial> {
  const cached =
    toCacheAfter(transaction).get(key) ??
    cachedBy(context.books).get(key) ??
    (await readCache(context, key));
  const stored = Number((await transaction.get('local', key)) ?? 0);
  return { serial: Math.max(stored, cached ?? 0), isConfirmed: cached !== undefined };
}

export function setLastSerial(
  context: SyncContext,
  transaction: Transaction,
  key: SerialKey,
  { serial, isConfirmed }: LastSerial,
): void {
  transaction.set('local', key, serial);
  if (!isConfirmed) return;
  const serials = toCacheAfter(transaction);
  if (!serials.has(key))
    transaction.afterCommit.push(() => writeCache(context, key, serials.get(key) ?? serial));
  serials.set(key, serial);
}

async function readCache(
  { userId, device }: SyncContext,
  key: SerialKey,
): Promise<number | undefined> {
  const [text] = await device.cache.getMany([booksPrefix(userId) + key]);
  // The last one may have been cut short.
  return text?.match(/\d+/g)?.reduce((highest, serial) => Math.max(highest, Number(serial)), 0);
}

/** Each opening starts the file afresh and then adds to it, since writing over one waits for the disk. */
async function writeCache(
  { userId, device, books }: SyncContext,
  key: SerialKey,
  serial: number,
): Promise<void> {
  const file = booksPrefix(userId) + key;
  if (!cachedBy(books).has(key)) await device.cache.removeMany([file]);
  await device.cache.append(file, ` ${serial}`);
  cachedBy(books).set(key, serial);
}
