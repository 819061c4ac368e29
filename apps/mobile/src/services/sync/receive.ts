import { accountNewsSchema } from '@jorakhata/domain/account/access';
import { MAX_PAGE_VERSIONS } from '@jorakhata/domain/sync/page-size';
import type { PullQuery, PullReply } from '@jorakhata/domain/sync/protocol';
import { RECORD_TYPES, type VersionedChange } from '@jorakhata/domain/sync/records';
import { z } from 'zod';
import { storePulled } from '@/database/local-records';
import { keepLostWritesForReview, settleAnswered, updateSyncPosition } from '@/database/outbox';
import type { SyncPosition } from '@/database/tables';
import { parseReply, Unreachable } from '../api';
import { skipPulledReceipts } from '../counter/receipt-serial';
import { type BatchSize, startStopwatch } from './batch-size';
import { learnTime } from './check-clock';
import type { SyncContext } from './context';
import { dropOutdatedRefusals } from './outdated-refusals';
import { ReadAhead } from './read-ahead';

/** A restore stores several pages at a time, since each commit rewrites a part of every index. */
const VERSIONS_PER_COMMIT = 20_000;
/** On a slow link it stores sooner, so that closing the app wastes little of the download. */
const MS_PER_COMMIT = 30_000;
/** A slower reply does not tell the server's time closely enough to set the clock by. */
const TIMELY_REPLY_MS = 5000;
/** A link that brings a full page this soon has room for several at once. */
const QUICK_PAGE_MS = 2000;

const changeSchema = z.object({
  type: z.enum(RECORD_TYPES),
  version: z.int(),
  record: z.object({ id: z.string() }),
});

/** The server checked each record on the way in and on the way out, so only the envelope is checked here. */
export const pullEnvelopeSchema: z.ZodType<PullReply> = z.object({
  changes: z.array(z.custom<VersionedChange>((change) => changeSchema.safeParse(change).success)),
  cursor: z.int(),
  head: z.int(),
  mark: z.string().optional(),
  account: accountNewsSchema.optional(),
  serverTime: z.int(),
});

export interface PulledBatch {
  changes: readonly VersionedChange[];
  /** True while a phone is fetching its books for the first time, when nothing in them is news. */
  isRestore: boolean;
}

export interface PullOptions {
  /** How many versions to ask for at a time. */
  pageSize: BatchSize;
  /** The first page, if a push has brought it. */
  firstPage?: PullReply;
  waitSeconds?: number;
  /** Ends the long poll. It does not cancel a pull of later pages. */
  interrupt?: AbortSignal;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
  onArrival(arrival: PulledBatch): void;
}

/** Pulls until the phone has all that the server has, and then settles what was answered. */
export async function pullChanges(context: SyncContext, options: PullOptions): Promise<void> {
  const { books, clock } = context;
  let { cursor } = books.state.getState().position;
  let { firstPage, waitSeconds = 0 } = options;
  let sinceCommitMs = startStopwatch(context.device);
  const pages: PullReply[] = [];
  const storePages = async (): Promise<void> => {
    await store(context, pages.splice(0), options);
    sinceCommitMs = startStopwatch(context.device);
  };
  const keepProgress = async (error: unknown): Promise<never> => {
    // Store the pages so far, so that a network that keeps dropping still makes progress.
    if (error instanceof Unreachable) await storePages();
    throw error;
  };

  const ahead = new ReadAhead((since) =>
    getPage(context, { since, limit: MAX_PAGE_VERSIONS, wait: 0 }, options.signal),
  );

  for (let isAtHead = false; !isAtHead; firstPage = undefined, waitSeconds = 0) {
    const asked = clock.read();
    const waitedMs = startStopwatch(context.device);
    const early = firstPage ? Promise.resolve(firstPage) : ahead.take(cursor);
    const coming = early ?? fetchPage(context, cursor, { ...options, waitSeconds });
    const reply = await coming.catch(keepProgress);
    if (reply.cursor - cursor === MAX_PAGE_VERSIONS && waitedMs() <= QUICK_PAGE_MS)
      ahead.askBeyond(reply);
    if (asked.gaps.length > 0 && !early && clock.now() - asked.time <= TIMELY_REPLY_MS)
      await learnTime(context, asked, reply.serverTime);
    pages.push(reply);
    cursor = reply.cursor;
    isAtHead = cursor >= reply.head;

    const { position } = books.state.getState();
    const hasMoved = cursor !== position.cursor || isRestoring(position);
    const isDue = isAtHead
      ? hasMoved || position.answeredSeq > position.settledSeq
      : cursor - position.cursor >= VERSIONS_PER_COMMIT || sinceCommitMs() >= MS_PER_COMMIT;
    if (isDue) await storePages();
    options.onProgress?.(isAtHead ? 1 : cursor / reply.head);
  }
}

function fetchPage(
  context: SyncContext,
  since: number,
  { pageSize, waitSeconds: wait = 0, interrupt, signal }: PullOptions,
): Promise<PullReply> {
  const query = { since, limit: pageSize.current, wait };
  // The time that a long poll takes says nothing about the link.
  if (wait > 0) return getPage(context, query, interrupt);
  return pageSize.measure(query.limit, () => getPage(context, query, signal));
}

async function getPage(
  { api }: SyncContext,
  { since, limit, wait }: PullQuery,
  signal: AbortSignal | undefined,
): Promise<PullReply> {
  const path = `/sync/pull?since=${since}&limit=${limit}&wait=${wait}`;
  return parseReply(
    pullEnvelopeSchema,
    await api({ method: 'GET', path, waitSeconds: wait, signal }),
  );
}

async function store(
  context: SyncContext,
  pages: readonly PullReply[],
  options: PullOptions,
): Promise<void> {
  const { books, clock } = context;
  const last = pages.at(-1);
  if (!last) return;
  const isAtHead = last.cursor >= last.head;
  const changes = pages.flatMap((page) => page.changes);
  const { position } = books.state.getState();
  await books.transact(async (transaction, { refused }) => {
    await storePulled(transaction, changes);
    await skipPulledReceipts(context, transaction, changes, isAtHead);
    const settled = isAtHead ? await settleAnswered(transaction, position) : [];
    dropOutdatedRefusals(transaction, refused, { settled, changes });
    await keepLostWritesForReview(transaction, settled, clock.now());
    await updateSyncPosition(transaction, () => ({
      cursor: last.cursor,
      mark: last.mark,
      account: pages.findLast((page) => page.account)?.account ?? position.account,
      isRefetching: isAtHead ? undefined : position.isRefetching,
    }));
  });
  if (isAtHead && !position.isRestored) {
    // Documents do not arrive in the order that they happened, so some stock may still be stale.
    await books.catchUp();
    await books.transact((transaction) =>
      updateSyncPosition(transaction, () => ({ isRestored: true })),
    );
  }
  options.onArrival({ changes, isRestore: isRestoring(position) });
}

function isRestoring({ isRestored, isRefetching }: SyncPosition): boolean {
  return !isRestored || isRefetching === true;
}
