import type { Instant } from '@jorakhata/domain/calendar/day';
import type { OwnChange } from '@jorakhata/domain/sync/own-records';
import type { Change } from '@jorakhata/domain/sync/records';
import type { Draft } from './draft';
import { holdUnsent, releaseUnsent } from './held-records';
import type { Reader } from './reader';
import { DamagedStore } from './storage/damage';
import {
  fromSortable,
  type OutboxItem,
  POSITION,
  type QueuedRequest,
  type Refused,
  sortable,
  type SyncPosition,
} from './tables';

export interface Queued {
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

export function unsentCount({ queuedSeq, answeredSeq }: SyncPosition): number {
  return queuedSeq - answeredSeq;
}

export function changesOf(item: OutboxItem): Change[] {
  return 'write' in item ? [item.write] : item.expected;
}

/** The user's own record that an item carries, if it has one. */
export function ownChangeOf(item: OutboxItem): OwnChange | undefined {
  return 'write' in item ? item.write : item.expected.find((each) => each.type === 'document');
}

export async function movePosition(
  draft: Draft,
  move: (position: SyncPosition) => Partial<SyncPosition>,
): Promise<SyncPosition> {
  const position = await draft.get('position', POSITION);
  if (!position) throw new DamagedStore('The sync position is missing');
  const moved = { ...position, ...move(position) };
  draft.set('position', POSITION, moved);
  return moved;
}

async function nextSeq(draft: Draft): Promise<number> {
  return (await movePosition(draft, ({ queuedSeq }) => ({ queuedSeq: queuedSeq + 1 }))).queuedSeq;
}

/** A write is based on the copy that the phone holds, unless it names another version. */
export async function queueWrite(
  draft: Draft,
  write: OwnChange,
  baseVersion?: number,
): Promise<void> {
  const seq = await nextSeq(draft);
  const heldVersion = await holdUnsent(draft, write, seq);
  draft.set('outbox', sortable(seq), { write, baseVersion: baseVersion ?? heldVersion });
}

export async function queueRequest(
  draft: Draft,
  request: QueuedRequest,
  expected: Change[],
): Promise<void> {
  const seq = await nextSeq(draft);
  for (const change of expected) await holdUnsent(draft, change, seq);
  draft.set('outbox', sortable(seq), { request, expected });
  const { action, subjectId, revision } = request;
  draft.set('requests', sortable(seq), { action, subjectId, revision });
}

export async function readOutbox(
  reader: Reader,
  afterSeq: number,
  limit: number,
): Promise<Queued[]> {
  const rows = await reader.range('outbox', { from: sortable(afterSeq + 1), limit });
  return rows.map(([key, item]) => ({ seq: fromSortable(key), item }));
}

/** Notes that the server has answered up to `seq`, and keeps what it refused for review. */
export async function markAnswered(
  draft: Draft,
  seq: number,
  refusals: readonly (Refused & { seq: number })[],
): Promise<void> {
  await movePosition(draft, () => ({ answeredSeq: seq }));
  for (const { seq: place, ...refused } of refusals) draft.set('refused', sortable(place), refused);
}

/**
 * Call it only with a pull that began after the answers and reached the server's head. Whatever
 * became of a write (taken, clamped, beaten, refused or made a proposal), the phone then shows that.
 */
export async function settleAnswered(
  draft: Draft,
  { settledSeq, answeredSeq }: SyncPosition,
): Promise<Queued[]> {
  if (answeredSeq === settledSeq) return [];
  const answered = await readOutbox(draft.committed, settledSeq, answeredSeq - settledSeq);
  await releaseUnsent(
    draft,
    answered.flatMap(({ item }) => changesOf(item)),
    answeredSeq,
  );
  for (const { seq, item } of answered) {
    draft.set('outbox', sortable(seq), undefined);
    if ('request' in item) draft.set('requests', sortable(seq), undefined);
  }
  await movePosition(draft, () => ({ settledSeq: answeredSeq }));
  return answered;
}

/** A server that was restored between a push and the next pull has no trace of what it took. */
export async function keepForgotten(
  draft: Draft,
  settled: readonly Queued[],
  at: Instant,
): Promise<void> {
  for (const { seq, item } of settled) {
    const change = ownChangeOf(item);
    if (!change) continue;
    const held = await draft.get(change.type, change.record.id);
    const wasStored = held && held.version > ('write' in item ? item.baseVersion : 0);
    if (wasStored || held?.unsent || (await draft.get('refused', sortable(seq)))) continue;
    draft.set('refused', sortable(seq), { item, code: 'cursorAhead', at });
  }
}
