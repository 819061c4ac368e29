import {
  type Change,
  changeOf,
  RECORD_TYPES,
  type RecordType,
} from '@jorakhata/domain/sync/records';
import type { Draft } from '@/database/draft';
import { movePosition, settleAnswered } from '@/database/outbox';
import type { SyncLine } from '../sync/line';
import { queueAfresh } from './resending';

const ROWS_PER_READ = 2000;

/**
 * For a server that was restored from a backup: queues again all that this phone got from it
 * after the last version they still share, and then pulls from the start.
 */
export function giveBackLostHistory(line: SyncLine, sharedVersion: number): Promise<void> {
  return line.books.transact(async (draft, { position }) => {
    const outbox = await settleAnswered(draft, { ...position, answeredSeq: position.queuedSeq });
    await movePosition(draft, () => ({
      answeredSeq: position.queuedSeq,
      cursor: 0,
      mark: undefined,
      isRefetching: true,
    }));

    const strays: Change[][] = [];
    for (const type of RECORD_TYPES) strays.push(await takeOutNewer(draft, type, sharedVersion));
    await queueAfresh(line, draft, {
      strays: strays.flat(),
      outbox: outbox.map(({ item }) => item),
      seenVersion: Math.min(sharedVersion, position.cursor),
    });
  });
}

async function takeOutNewer(draft: Draft, type: RecordType, version: number): Promise<Change[]> {
  const newer: Change[] = [];
  let before: string | undefined;
  do {
    const rows = await draft.committed.range(type, { before, reverse: true, limit: ROWS_PER_READ });
    for (const [id, held] of rows) {
      const servers = held.unsent ? held.unsent.server : held;
      if (!servers || servers.version <= version) continue;
      newer.push(changeOf(type, servers));
      draft.set(type, id, undefined);
    }
    before = rows[ROWS_PER_READ - 1]?.[0];
  } while (before !== undefined);
  return newer.reverse();
}
