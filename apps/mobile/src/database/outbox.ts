import type { Instant } from '@jorakhata/domain/calendar';
import { isOrder } from '@jorakhata/domain/documents/document';
import type { OwnChange } from '@jorakhata/domain/sync/own-records';
import type { WriteBasis } from '@jorakhata/domain/sync/protocol';
import type { Change } from '@jorakhata/domain/sync/records';
import { settleUnsent, storeUnsent } from './local-records';
import type { TableReader } from './reader';
import { DamagedStore } from './storage/damage';
import type { Rows } from './storage/journal';
import {
  fromSortableKey,
  type OutboxItem,
  POSITION_KEY,
  type QueuedRequest,
  type RefusedItem,
  type SyncPosition,
  toSortableKey,
} from './tables';
import type { Transaction } from './transaction';

export interface QueuedItem {
  seq: number;
  item: OutboxItem;
}

export function startingPosition(deviceId: string): SyncPosition {
  return {
    deviceId,
    cursor: 0,
    isRestored: false,
    clockOffsetMs: 0,
    queuedSeq: 0,
    answeredSeq: 0,
    settledSeq: 0,
  };
}

export function positionRows(position: SyncPosition): Rows {
  return new Map([['position', { keys: [POSITION_KEY], jsons: [JSON.stringify(position)] }]]);
}

export function unsentCount({ queuedSeq, answeredSeq }: SyncPosition): number {
  return queuedSeq - answeredSeq;
}

export function changesOf(item: OutboxItem): Change[] {
  return 'write' in item ? [item.write] : item.expected;
}

/** The user's own record that an item carries. A call only shows an order, which the server writes. */
export function ownChangeOf(item: OutboxItem): OwnChange | undefined {
  if ('write' in item) return item.write;
  const carried = item.expected.find((each) => each.type === 'document');
  return carried && isOrder(carried.record) ? undefined : carried;
}

export async function updateSyncPosition(
  transaction: Transaction,
  move: (position: SyncPosition) => Partial<SyncPosition>,
): Promise<SyncPosition> {
  const position = await transaction.get('position', POSITION_KEY);
  if (!position) throw new DamagedStore('The sync position is missing');
  const moved = { ...position, ...move(position) };
  transaction.set('position', POSITION_KEY, moved);
  return moved;
}

async function nextSeq(transaction: Transaction): Promise<number> {
  return (await updateSyncPosition(transaction, ({ queuedSeq }) => ({ queuedSeq: queuedSeq + 1 })))
    .queuedSeq;
}

/** Queues a write. Its base version is that of the local copy, unless `baseVersion` is given. */
export async function queueWrite(
  transaction: Transaction,
  write: OwnChange,
  { baseVersion, ...basis }: Partial<WriteBasis> = {},
): Promise<void> {
  const seq = await nextSeq(transaction);
  const localVersion = await storeUnsent(transaction, write, seq);
  transaction.set('outbox', toSortableKey(seq), {
    write,
    ...basis,
    runId: transaction.runId,
    baseVersion: baseVersion ?? localVersion,
  });
}

export async function queueRequest(
  transaction: Transaction,
  request: QueuedRequest,
  expected: Change[],
): Promise<void> {
  const seq = await nextSeq(transaction);
  for (const change of expected) await storeUnsent(transaction, change, seq);
  transaction.set('outbox', toSortableKey(seq), { request, expected });
  const { action, subjectId, revision, pair } = request;
  transaction.set('requests', toSortableKey(seq), { action, subjectId, revision, pair });
}

/** Stores again the records that queued items show, after damage has taken them. */
export async function showQueued(
  transaction: Transaction,
  queued: readonly QueuedItem[],
): Promise<void> {
  for (const { seq, item } of queued)
    for (const change of changesOf(item)) await storeUnsent(transaction, change, seq);
}

export async function readOutbox(
  reader: TableReader,
  afterSeq: number,
  limit: number,
): Promise<QueuedItem[]> {
  const rows = await reader.range('outbox', { from: toSortableKey(afterSeq + 1), limit });
  return rows.map(([key, item]) => ({ seq: fromSortableKey(key), item }));
}

/** Notes that the server has answered up to `seq`, and keeps what it refused for review. */
export async function markAnswered(
  transaction: Transaction,
  seq: number,
  refusals: readonly (RefusedItem & { seq: number })[],
): Promise<void> {
  await updateSyncPosition(transaction, () => ({ answeredSeq: seq }));
  for (const { seq: refusedSeq, ...refused } of refusals)
    transaction.set('refused', toSortableKey(refusedSeq), refused);
}

/**
 * Removes answered items from the outbox, and shows the server's copy of each record instead. Call
 * it only with a pull that began after the answers and reached the server's head.
 */
export async function settleAnswered(
  transaction: Transaction,
  { settledSeq, answeredSeq }: SyncPosition,
): Promise<QueuedItem[]> {
  if (answeredSeq === settledSeq) return [];
  const answered = await readOutbox(transaction.committed, settledSeq, answeredSeq - settledSeq);
  await settleUnsent(
    transaction,
    answered.flatMap(({ item }) => changesOf(item)),
    answeredSeq,
  );
  for (const { seq, item } of answered) {
    transaction.set('outbox', toSortableKey(seq), undefined);
    if ('request' in item) transaction.set('requests', toSortableKey(seq), undefined);
  }
  await updateSyncPosition(transaction, () => ({ settledSeq: answeredSeq }));
  return answered;
}

/**
 * Puts settled writes that the server does not have on the review list. That happens when the
 * server is restored from a backup between a push and the next pull.
 */
export async function keepLostWritesForReview(
  transaction: Transaction,
  settled: readonly QueuedItem[],
  at: Instant,
): Promise<void> {
  for (const { seq, item } of settled) {
    const change = ownChangeOf(item);
    if (!change) continue;
    const local = await transaction.get(change.type, change.record.id);
    const wasStored = local && local.version > ('write' in item ? item.baseVersion : 0);
    if (wasStored || local?.unsent || (await transaction.get('refused', toSortableKey(seq))))
      continue;
    transaction.set('refused', toSortableKey(seq), { item, code: 'cursorAhead', at });
  }
}
