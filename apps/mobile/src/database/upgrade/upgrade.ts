import { RECORD_TYPES } from '@jorakhata/domain/sync/records';
import type { KeyValueStore } from '@/device/device';
import { copyTables, type TableSource } from '../copy-tables';
import { positionRows, queueRequest } from '../outbox';
import { TableReader } from '../reader';
import { withUnsentLost } from '../repair';
import { separateRequestOf } from '../separate-request';
import { skipDamaged } from '../storage/damage';
import type { RowStore } from '../storage/row-store';
import { isPhoneOnly, PHONE_ONLY_TABLES } from '../table-kinds';
import { POSITION_KEY, type SyncPosition } from '../tables';
import { Transaction } from '../transaction';
import { rowConversions } from './conversions';
import { type Format1Store, removeFormat1 } from './format-1';

/**
 * Copies books of format 1 into today's store. It stores their position last, so a store that has
 * none is still to be upgraded, and a stopped upgrade carries on at the next opening.
 */
export async function upgrade(
  old: Format1Store,
  store: RowStore,
  fresh: SyncPosition,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const [readPosition] = await old.pagesOf('position');
  const stored = (await readPosition?.())?.[0]?.[1];
  let position: SyncPosition = { ...(stored ?? fresh), hasOldStore: true };

  const tables = [...RECORD_TYPES, ...PHONE_ONLY_TABLES.filter((table) => table !== 'position')];
  const copy = (): Promise<void> =>
    copyTables(tables, converted(old, position.deviceId), store, onProgress);
  const startAgain = (): Promise<void> =>
    store.rearrange({ nameOf: () => undefined }, new Map()).then(copy);
  if (store.isWhole) await copy().catch((error: unknown) => skipDamaged(error) ?? startAgain());
  else await startAgain();

  if (!stored || !old.isWhole || [...old.damagedTables].some(isPhoneOnly))
    position = await withUnsentLost(new TableReader(store), position);
  else if (old.damagedTables.size > 0)
    position = { ...position, isRestored: false, lost: 'records', damageNotice: 'repaired' };

  const transaction = new Transaction(new TableReader(store));
  transaction.set('position', POSITION_KEY, position);
  await queueSeparateAnswers(old, transaction);
  await store.commit(await transaction.toRows());
}

/** Format 1 kept each "separate" on the phone that answered. The server now remembers them. */
async function queueSeparateAnswers(old: Format1Store, transaction: Transaction): Promise<void> {
  for (const readPage of await old.pagesOf('separateFrom'))
    for (const [proposalId, ownIds] of await readPage())
      for (const ownId of ownIds)
        await queueRequest(transaction, separateRequestOf(proposalId, ownId), []);
}

/** The last step of an upgrade. */
export async function removeOldStore(
  storage: KeyValueStore,
  userId: string,
  store: RowStore,
  position: SyncPosition,
): Promise<void> {
  await removeFormat1(storage, userId);
  await store.commit(positionRows({ ...position, hasOldStore: undefined }));
}

function converted(old: TableSource, deviceId: string): TableSource {
  const conversions = rowConversions(deviceId);
  return {
    async pagesOf(table) {
      const convert = conversions[table];
      const pages = await old.pagesOf(table);
      if (!convert) return pages;
      return pages.map(
        (read) => async () => (await read()).map(([key, row]) => [key, convert(row)]),
      );
    },
  };
}
