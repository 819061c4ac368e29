import {
  type Change,
  changeOf,
  RECORD_TYPES,
  type RecordType,
} from '@jorakhata/domain/sync/records';
import { settleAnswered, updateSyncPosition } from '@/database/outbox';
import type { Transaction } from '@/database/transaction';
import type { SyncContext } from './context';
import { refillOutbox } from './refill-outbox';

const ROWS_PER_READ = 2000;

/**
 * For a server that was restored from a backup: queues again all that this phone got from it
 * after the last version they still share, and then pulls from the start.
 */
export function resendLostHistory(context: SyncContext, sharedVersion: number): Promise<void> {
  return context.books.transact(async (transaction, { position }) => {
    const outbox = await settleAnswered(transaction, {
      ...position,
      answeredSeq: position.queuedSeq,
    });
    await updateSyncPosition(transaction, () => ({
      answeredSeq: position.queuedSeq,
      cursor: 0,
      mark: undefined,
      account: undefined,
      isRefetching: true,
    }));

    const missing: Change[][] = [];
    for (const type of RECORD_TYPES)
      missing.push(await takeOutNewer(transaction, type, sharedVersion));
    await refillOutbox(context, transaction, {
      missing: missing.flat(),
      outbox: outbox.map(({ item }) => item),
      seenVersion: Math.min(sharedVersion, position.cursor),
    });
  });
}

async function takeOutNewer(
  transaction: Transaction,
  type: RecordType,
  version: number,
): Promise<Change[]> {
  const newer: Change[] = [];
  let before: string | undefined;
  do {
    const rows = await transaction.committed.range(type, {
      before,
      reverse: true,
      limit: ROWS_PER_READ,
    });
    for (const [id, local] of rows) {
      const serverCopy = local.unsent ? local.unsent.server : local;
      if (!serverCopy || serverCopy.version <= version) continue;
      newer.push(changeOf(type, serverCopy));
      transaction.set(type, id, undefined);
    }
    before = rows[ROWS_PER_READ - 1]?.[0];
  } while (before !== undefined);
  return newer.reverse();
}
