import { type Change, changeOf, RECORD_TYPES } from '@jorakhata/domain/sync/records';
import { changesOf, startingPosition } from '@/database/outbox';
import type { TableReader } from '@/database/reader';
import { type OutboxItem, POSITION_KEY } from '@/database/tables';
import type { SyncContext } from './context';
import { refillOutbox } from './refill-outbox';

/**
 * Rebuilds the books from what only this phone has. The next pull fetches the rest. An unsent write
 * is stored both in the outbox and on its record, and either copy is enough.
 */
export function rebuildDamagedBooks(context: SyncContext): Promise<void> {
  return context.books.rebuild(async (transaction, damaged) => {
    const old = new Map(await damaged.salvage('position')).get(POSITION_KEY);
    // The old sequence numbers cannot be trusted, so start again under a new device id.
    transaction.set('position', POSITION_KEY, startingPosition(context.device.randomUuid()));
    for (const [key, value] of await damaged.salvage('local')) transaction.set('local', key, value);
    for (const [, kept] of await damaged.salvage('refused'))
      transaction.set('refused', context.clock.newId(), kept);

    const outbox = (await damaged.salvage('outbox')).map(([, item]) => item);
    const missing = await unsentMissingFromOutbox(damaged, outbox);
    await refillOutbox(context, transaction, { missing, outbox, seenVersion: old?.cursor ?? 0 });
  });
}

async function unsentMissingFromOutbox(
  damaged: TableReader,
  outbox: readonly OutboxItem[],
): Promise<Change[]> {
  const identityOf = ({ type, record }: Change): string =>
    `${type} ${record.id} ${record.updatedAt}`;
  const queued = new Set(outbox.flatMap(changesOf).map(identityOf));
  const unsent: Change[] = [];
  for (const type of RECORD_TYPES) {
    for (const [, local] of await damaged.salvage(type, 'unsent'))
      unsent.push(changeOf(type, local));
  }
  return unsent.filter((change) => !queued.has(identityOf(change)));
}
