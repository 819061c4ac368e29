import type { PullReply } from '@jorakhata/domain/sync/protocol';
import type { VersionedChange } from '@jorakhata/domain/sync/records';
import { z } from 'zod';
import { holdPulled } from '@/database/held-records';
import { keepForgotten, movePosition, settleAnswered } from '@/database/outbox';
import type { Line } from './line';

/** A restore stores several pages at a time, since each commit rewrites a part of every index. */
const VERSIONS_PER_COMMIT = 20_000;

/** The server checked each record on the way in and on the way out, so only the envelope is checked here. */
export const pullReplySchema: z.ZodType<PullReply> = z.object({
  changes: z.custom<VersionedChange[]>(Array.isArray),
  cursor: z.int(),
  head: z.int(),
  mark: z.string().optional(),
  serverTime: z.int(),
});

export interface Arrival {
  changes: readonly VersionedChange[];
  /** True while a phone is fetching its books for the first time, when nothing in them is news. */
  isRestore: boolean;
}

interface Receiving {
  waitSeconds: number;
  /** Ends the wait for news. Pages that are already flowing are not cut short by it. */
  interrupt?: AbortSignal;
  signal?: AbortSignal;
  onProgress(fraction: number): void;
  onArrival(arrival: Arrival): void;
}

/** Pulls until the phone has all that the server has, and then settles what was answered. */
export async function receive({ api, books, clock }: Line, receiving: Receiving): Promise<void> {
  let { cursor } = books.state.getState().position;
  let wait = receiving.waitSeconds;
  let pages: VersionedChange[][] = [];

  for (let isAtHead = false; !isAtHead; wait = 0) {
    const signal = wait > 0 ? receiving.interrupt : receiving.signal;
    const reply = pullReplySchema.parse(
      await api({ method: 'GET', path: `/sync/pull?since=${cursor}&wait=${wait}`, signal }),
    );
    clock.correct(reply.serverTime);
    pages.push(reply.changes);
    cursor = reply.cursor;
    isAtHead = cursor >= reply.head;

    const { position } = books.state.getState();
    const isRestore = !position.isRestored || position.isRefetching === true;
    const moved = {
      cursor,
      mark: reply.mark,
      isRefetching: isAtHead ? undefined : position.isRefetching,
      isRestored: position.isRestored || isAtHead,
      clockOffsetMs: clock.offsetMs,
    };
    const hasMoved =
      cursor !== position.cursor || isRestore || clock.offsetMs !== position.clockOffsetMs;
    const isDue = isAtHead
      ? hasMoved || position.answeredSeq > position.settledSeq
      : cursor - position.cursor >= VERSIONS_PER_COMMIT;
    if (isDue) {
      const changes = pages.flat();
      await books.transact(async (draft) => {
        await holdPulled(draft, changes);
        const settled = cursor >= reply.head ? await settleAnswered(draft, position) : [];
        await keepForgotten(draft, settled, clock.now());
        await movePosition(draft, () => moved);
      });
      pages = [];
      receiving.onArrival({ changes, isRestore });
    }
    receiving.onProgress(isAtHead ? 1 : cursor / reply.head);
  }
}
