import type { Instant } from '@jorakhata/domain/calendar';
import {
  CLOCK_TOLERANCE_MS,
  type ClockLog,
  correctClock,
  type Shift,
  shifted,
} from '@jorakhata/domain/sync/clock-log';
import { serverTimeSchema } from '@jorakhata/domain/sync/protocol';
import { retime } from '@jorakhata/domain/sync/retime';
import { storeUnsent } from '@/database/local-records';
import { changesOf, readOutbox, unsentCount, updateSyncPosition } from '@/database/outbox';
import { type SyncPosition, toSortableKey } from '@/database/tables';
import type { Transaction } from '@/database/transaction';
import { parseReply } from '../api';
import { DRAFT_PREFIXES } from '../drafts';
import type { SyncContext } from './context';

/**
 * Asks the server for the time, if the phone's clock may have changed since it last did. Call it
 * before sending: a write that may have reached the server must not be changed any more.
 */
export async function checkClock(context: SyncContext, signal?: AbortSignal): Promise<void> {
  const { api, clock } = context;
  for (let asked = clock.read(); asked.gaps.length > 0; asked = clock.read()) {
    const reply = await api({ method: 'GET', path: '/sync/time', signal });
    await learnTime(context, asked, parseReply(serverTimeSchema, reply).serverTime);
  }
}

/** Takes the time from the reply to a call that was made at the reading `asked`. */
export function learnTime(
  context: SyncContext,
  asked: ClockLog,
  serverTime: Instant,
): Promise<void> {
  const { time, offsetMs } = context.clock.read();
  const marginMs = CLOCK_TOLERANCE_MS + (time - asked.time) / 2;
  const measuredMs = Math.round(serverTime - (asked.time + time) / 2);
  // The phone's own clock, or else the books', is more exact than a reply that it agrees with.
  const errorMs = [-offsetMs, 0].find((ms) => Math.abs(ms - measuredMs) <= marginMs) ?? measuredMs;
  return putClockRight(context, asked, errorMs, (log) => ({ checkedAt: log.time, gaps: [] }));
}

/** Takes the user's word for the time, until the server can be asked. */
export function tellTime(context: SyncContext, time: Instant): Promise<void> {
  const reading = context.clock.read();
  const errorMs = time - reading.time;
  return putClockRight(context, reading, errorMs, ({ checkedAt }) => ({
    checkedAt: Math.min(checkedAt, time),
    guess: { end: time, ms: Math.max(0, errorMs) },
  }));
}

/** Corrects the clock and all that it has dated wrongly, together or not at all. */
function putClockRight(
  { books, clock }: SyncContext,
  measuredAt: ClockLog,
  errorMs: number,
  finish: (log: ClockLog) => Partial<ClockLog>,
): Promise<void> {
  let replaced: ClockLog | undefined;
  return books
    .transact(async (transaction, { position }) => {
      const corrected = (log: ClockLog): ReturnType<typeof correctClock> =>
        correctClock(log, log.time + errorMs);
      await retimeUnsent(transaction, position, corrected(measuredAt).shifts);

      const reading = clock.read();
      if (reading.gaps !== measuredAt.gaps) throw new ClockMoved();
      const { log } = corrected((replaced = reading));
      // Set before the commit, so that the very next action has the right time.
      clock.set({ ...log, ...finish(log) });
      await updateSyncPosition(transaction, () => clock.toStored());
    })
    .catch((error: unknown) => {
      if (replaced) clock.set(replaced);
      if (!(error instanceof ClockMoved)) throw error;
    });
}

/** The phone slept or its clock jumped after the error was measured, so it must be measured again. */
class ClockMoved extends Error {}

async function retimeUnsent(
  transaction: Transaction,
  position: SyncPosition,
  shifts: readonly Shift[],
): Promise<void> {
  if (shifts.length === 0) return;
  const { committed } = transaction;
  const unsent = await readOutbox(committed, position.answeredSeq, unsentCount(position));
  for (const { seq, item } of unsent) {
    const written = JSON.stringify(item);
    const request = 'request' in item ? item.request : undefined;
    retime(item, shifts, request?.datedAt);
    if (request?.datedAt) request.datedAt = shifted(request.datedAt, shifts);
    if (JSON.stringify(item) === written) continue;

    transaction.set('outbox', toSortableKey(seq), item);
    for (const change of changesOf(item)) {
      const shown = await transaction.get(change.type, change.record.id);
      if (shown?.unsent?.seq === seq) await storeUnsent(transaction, change, seq);
    }
  }

  const prefix = DRAFT_PREFIXES.stockTake;
  for (const [productId, tally] of await committed.range('local', { prefix })) {
    retime(tally, shifts);
    transaction.set('local', prefix + productId, tally);
  }
}
