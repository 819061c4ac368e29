import { type Change, changeOf, RECORD_TYPES } from '@jorakhata/domain/sync/records';
import {
  changesOf,
  type QueuedItem,
  readOutbox,
  showQueued,
  updateSyncPosition,
} from '@/database/outbox';
import type { TableReader } from '@/database/reader';
import { type OutboxItem, type SyncPosition, toSortableKey } from '@/database/tables';
import type { Transaction } from '@/database/transaction';
import type { SyncContext } from './context';
import { refillOutbox } from './refill-outbox';

/** Cuts books that have lost records down to what only this phone has. The next pull fetches the rest. */
export async function rebuildDamagedBooks(context: SyncContext): Promise<void> {
  const { books } = context;
  // This waits for the repair, which may leave nothing to fetch.
  await books.loadProducts();
  if (!books.state.getState().isDamaged) return;
  await books.startOver(async (transaction, position) => {
    const queued = await readOutbox(transaction.committed, 0, Infinity);
    await updateSyncPosition(transaction, () => ({
      cursor: 0,
      mark: undefined,
      isRestored: false,
      lost: undefined,
    }));
    if (position.lost === 'unsent') await requeue(context, transaction, queued, position);
    else await showQueued(transaction, queued);
  });
}

export async function dismissDamageNotice({ books }: SyncContext): Promise<void> {
  await books.transact((transaction) =>
    updateSyncPosition(transaction, () => ({ damageNotice: undefined })),
  );
}

/** Replaces an outbox that may have gaps. An unsent write is also on its record, and either copy is enough. */
async function requeue(
  context: SyncContext,
  transaction: Transaction,
  queued: readonly QueuedItem[],
  { queuedSeq, cursor }: SyncPosition,
): Promise<void> {
  const { books, clock, device } = context;
  for (const { seq } of queued) transaction.set('outbox', toSortableKey(seq), undefined);
  for (const [key] of await books.read.range('requests'))
    transaction.set('requests', key, undefined);
  // Refused items are kept under their numbers, which may now be given out again.
  for (const [key, refused] of await books.read.range('refused')) {
    transaction.set('refused', key, undefined);
    transaction.set('refused', clock.newId(), refused);
  }
  // With a new device id, a resent write is judged as another phone's, and cannot undo a later one.
  const deviceId = device.randomUuid();
  await updateSyncPosition(transaction, () => ({
    deviceId,
    answeredSeq: queuedSeq,
    settledSeq: queuedSeq,
  }));

  const outbox = queued.map(({ item }) => item);
  const missing = await unsentMissingFromOutbox(books.read, outbox);
  await refillOutbox(context, transaction, { missing, outbox, seenVersion: cursor });
}

async function unsentMissingFromOutbox(
  reader: TableReader,
  outbox: readonly OutboxItem[],
): Promise<Change[]> {
  const identityOf = ({ type, record }: Change): string =>
    `${type} ${record.id} ${record.updatedAt}`;
  const queued = new Set(outbox.flatMap(changesOf).map(identityOf));
  const unsent: Change[] = [];
  for (const type of RECORD_TYPES) {
    for (const readPage of await reader.pagesOf(type))
      for (const [, local] of await readPage())
        if (local.unsent) unsent.push(changeOf(type, local));
  }
  return unsent.filter((change) => !queued.has(identityOf(change)));
}
