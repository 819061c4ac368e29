import { type Change, changeOf, RECORD_TYPES } from '@jorakhata/domain/sync/records';
import { changesOf, startingPosition } from '@/database/outbox';
import type { Reader } from '@/database/reader';
import { type OutboxItem, POSITION } from '@/database/tables';
import type { SyncContext } from './context';
import { queueAfresh } from './resending';

/**
 * Starts the books again from what only this phone has, so that the next pull fetches the rest.
 * An unsent write stands both in the outbox and on its record, and either copy is enough.
 */
export function rebuildDamagedBooks(line: SyncContext): Promise<void> {
  return line.books.rebuild(async (transaction, remains) => {
    const old = new Map(await remains.salvage('position')).get(POSITION);
    // The places in the old outbox are in doubt, so the new one is numbered as another phone's.
    transaction.set('position', POSITION, startingPosition(line.device.randomUuid()));
    for (const [key, value] of await remains.salvage('local')) transaction.set('local', key, value);
    for (const [, kept] of await remains.salvage('refused'))
      transaction.set('refused', line.clock.newId(), kept);

    const outbox = (await remains.salvage('outbox')).map(([, item]) => item);
    const strays = await unsentBeyond(remains, outbox);
    await queueAfresh(line, transaction, { strays, outbox, seenVersion: old?.cursor ?? 0 });
  });
}

async function unsentBeyond(remains: Reader, outbox: readonly OutboxItem[]): Promise<Change[]> {
  const stampOf = ({ type, record }: Change): string => `${type} ${record.id} ${record.updatedAt}`;
  const queued = new Set(outbox.flatMap(changesOf).map(stampOf));
  const unsent: Change[] = [];
  for (const type of RECORD_TYPES) {
    for (const [, held] of await remains.salvage(type, 'unsent')) unsent.push(changeOf(type, held));
  }
  return unsent.filter((change) => !queued.has(stampOf(change)));
}
