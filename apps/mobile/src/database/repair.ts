import { RECORD_TYPES } from '@jorakhata/domain/sync/records';
import { copyTables } from './copy-tables';
import { positionRows, readOutbox, showQueued } from './outbox';
import { TableReader } from './reader';
import { skipDamaged } from './storage/damage';
import type { Damage } from './storage/find-damage';
import type { RowStore } from './storage/row-store';
import { isPhoneOnly, kindOf } from './table-kinds';
import { fromSortableKey, POSITION_KEY, type SyncPosition } from './tables';
import { Transaction } from './transaction';

/** Starts the names under which the records wait while they are indexed again. */
const ASIDE = 'aside/';

/**
 * Checks the whole store, and makes it readable again with no server. Lost indexes are rebuilt from
 * the records. Any other loss is noted in the position, and sync then fetches the books again.
 */
export async function repairStore(
  store: RowStore,
  fresh: SyncPosition,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const reader = new TableReader(store);
  const damage = await store.findDamage((fraction) => onProgress(fraction / 4));
  const kinds = new Set([...damage.keys()].map(kindOf));
  const stored = await reader.get('position', POSITION_KEY).catch(skipDamaged);
  const position: SyncPosition = { damageNotice: 'repaired', ...(stored ?? fresh) };
  const lacksIndexes = kinds.has('derived') || position.isReindexing === true;

  if (!stored || !store.isWhole || kinds.has('phoneOnly')) {
    await closeUntilFetched(store, damage, await withUnsentLost(reader, position));
  } else if (position.lost ?? kinds.has('record')) {
    const leaveOut = lacksIndexes ? closeUntilFetched : leaveOutRecords;
    await leaveOut(store, damage, { lost: 'records', ...position });
  } else if (lacksIndexes) {
    if (kinds.has('derived')) await setRecordsAside(store, position);
    const aside = new TableReader(store, { nameOf: (table) => ASIDE + table });
    await copyTables(RECORD_TYPES, aside, store, (fraction) => onProgress((1 + 3 * fraction) / 4));
    await store.rearrange(
      { nameOf: (table) => (table.startsWith(ASIDE) ? undefined : table) },
      positionRows({ ...position, isReindexing: undefined }),
    );
  }
}

/** The position of books that may have lost unsent saves. It can be older than their outbox. */
export async function withUnsentLost(
  reader: TableReader,
  position: SyncPosition,
): Promise<SyncPosition> {
  const [[lastKey] = ['0']] = await reader.range('outbox', { reverse: true, limit: 1 });
  const queuedSeq = Math.max(position.queuedSeq, fromSortableKey(lastKey));
  return { ...position, queuedSeq, isRestored: false, lost: 'unsent', damageNotice: 'unsentLost' };
}

/** For books whose sums cannot be worked out. They stay closed rather than show wrong ones. */
function closeUntilFetched(store: RowStore, damage: Damage, position: SyncPosition): Promise<void> {
  return store.rearrange(
    { damage, nameOf: (table) => (kindOf(table) === 'derived' ? undefined : table) },
    positionRows({ ...position, isRestored: false, isReindexing: undefined }),
  );
}

/** The indexes still count the lost records, so the sums stay right and the shop can carry on. */
async function leaveOutRecords(
  store: RowStore,
  damage: Damage,
  position: SyncPosition,
): Promise<void> {
  await store.rearrange({ damage, nameOf: (table) => table }, positionRows(position));
  const transaction = new Transaction(new TableReader(store));
  await showQueued(transaction, await readOutbox(transaction.committed, 0, Infinity));
  await store.commit(await transaction.toRows());
}

/** Drops every index, and empties the record tables so that they can be filled and indexed again. */
function setRecordsAside(store: RowStore, position: SyncPosition): Promise<void> {
  function nameOf(table: string): string | undefined {
    if (isPhoneOnly(table) || table.startsWith(ASIDE)) return table;
    return kindOf(table) === 'record' && !position.isReindexing ? ASIDE + table : undefined;
  }
  return store.rearrange({ nameOf }, positionRows({ ...position, isReindexing: true }));
}
