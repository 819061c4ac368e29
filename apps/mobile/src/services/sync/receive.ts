import { accountNewsSchema } from '@jorakhata/domain/account/access';
import { isObject } from '@jorakhata/domain/collections';
import { MAX_PAGE_VERSIONS } from '@jorakhata/domain/sync/page-size';
import type { PullQuery, PullReply } from '@jorakhata/domain/sync/protocol';
import { RECORD_TYPES, type VersionedChange } from '@jorakhata/domain/sync/records';
import { z } from 'zod';
import { storePulled } from '@/database/local-records';
import { keepLostWritesForReview, settleAnswered, updateSyncPosition } from '@/database/outbox';
import type { BooksState } from '@/database/state';
import type { SyncPosition } from '@/database/tables';
import type { Transaction } from '@/database/transaction';
import { parseReply } from '../api';
import { skipPulledReceipts } from '../counter/receipt-serial';
import { type BatchSize, startStopwatch } from './batch-size';
import { learnTime } from './check-clock';
import type { SyncContext } from './context';
import { dropOutdatedRefusals } from './outdated-refusals';
import { ReadAhead } from './read-ahead';

/** Open books keep a long pull's pages whole until they store them, so this bounds their memory. */
const MAX_GATHERED_VERSIONS = 20_000;
/** A long pull commits this often at least, so that closing the app wastes little of the download. */
const MS_PER_COMMIT = 30_000;
/** Drawing progress for every page would add a tenth to a quick restore. */
const MS_PER_PROGRESS = 500;
/** A slower reply does not tell the server's time closely enough to set the clock by. */
const TIMELY_REPLY_MS = 5000;
/** A link that brings a full page this soon has room for several at once. */
const QUICK_PAGE_MS = 2000;

const TYPES = new Set<unknown>(RECORD_TYPES);

function isChange(change: unknown): boolean {
  if (!isObject(change) || !isObject(change.record)) return false;
  const { type, version, record } = change;
  return TYPES.has(type) && Number.isInteger(version) && typeof record.id === 'string';
}

/** The server checked each record on the way in and on the way out, so only the envelope is checked here. */
export const pullEnvelopeSchema: z.ZodType<PullReply> = z.object({
  changes: z.custom<VersionedChange[]>((list) => Array.isArray(list) && list.every(isChange)),
  cursor: z.int(),
  head: z.int(),
  mark: z.string().optional(),
  account: accountNewsSchema.optional(),
  serverTime: z.int(),
});

/** Undefined at the head, after a failure, and when it is time to commit. */
type NextPage = () => Promise<PullReply | undefined>;

export interface PulledBatch {
  /** Empty while the books are closed. */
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
  const { books, clock, device } = context;
  const ahead = new ReadAhead((since) =>
    getPage(context, { since, limit: MAX_PAGE_VERSIONS, wait: 0 }, options.signal),
  );
  async function pageAfter(since: number, waitSeconds = 0): Promise<PullReply> {
    const waitedMs = startStopwatch(device);
    const page = await (ahead.take(since) ??
      fetchPage(context, since, { ...options, waitSeconds }));
    if (page.cursor - since === MAX_PAGE_VERSIONS && waitedMs() <= QUICK_PAGE_MS)
      ahead.askBeyond(page);
    return page;
  }

  const { firstPage, waitSeconds } = options;
  const asked = clock.read();
  const page = firstPage ?? (await pageAfter(books.state.getState().position.cursor, waitSeconds));
  if (asked.gaps.length > 0 && !firstPage && clock.now() - asked.time <= TIMELY_REPLY_MS)
    await learnTime(context, asked, page.serverTime);

  const { position } = books.state.getState();
  const hasMoved = page.cursor !== position.cursor || isRestoring(position);
  if (hasMoved || position.answeredSeq > position.settledSeq) {
    let last = await storeFrom(context, page, pageAfter, options);
    while (!isAtHead(last))
      last = await storeFrom(context, await pageAfter(last.cursor), pageAfter, options);
  }
  options.onProgress?.(1);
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

/** Makes one commit of this page and some that follow it, and gives the last of them. */
async function storeFrom(
  context: SyncContext,
  first: PullReply,
  pageAfter: (since: number) => Promise<PullReply>,
  options: PullOptions,
): Promise<PullReply> {
  const { books } = context;
  const { position } = books.state.getState();
  const elapsedMs = startStopwatch(context.device);
  const fetched: { last: PullReply; failed?: Promise<PullReply> } = { last: first };
  let nextProgressMs = 0;

  const nextPage: NextPage = async () => {
    const { last } = fetched;
    if (isAtHead(last)) return undefined;
    if (elapsedMs() >= nextProgressMs) {
      options.onProgress?.(last.cursor / last.head);
      nextProgressMs = elapsedMs() + MS_PER_PROGRESS;
    }
    if (elapsedMs() >= MS_PER_COMMIT) return undefined;
    const coming = pageAfter(last.cursor);
    // The pages so far are committed, so that a network that keeps dropping still makes progress.
    const page = await coming.catch(() => undefined);
    if (page) fetched.last = page;
    else fetched.failed = coming;
    return page;
  };

  let changes: VersionedChange[] = [];
  if (position.isRestored) changes = await gatherThenStore(context, first, nextPage);
  else await storeAsTheyCome(context, first, nextPage);
  if (isAtHead(fetched.last) && !position.isRestored) {
    // Documents do not arrive in the order that they happened, so some stock may still be stale.
    await books.catchUp();
    await books.transact((transaction) =>
      updateSyncPosition(transaction, () => ({ isRestored: true })),
    );
  }
  options.onArrival({ changes, isRestore: isRestoring(position) });
  return fetched.failed ?? fetched.last;
}

/** For open books: no save waits for the network, and no alert goes by the figures between pages. */
async function gatherThenStore(
  context: SyncContext,
  first: PullReply,
  nextPage: NextPage,
): Promise<VersionedChange[]> {
  const pages: PullReply[] = [];
  for (let page: PullReply | undefined = first; page; page = await nextPage()) {
    pages.push(page);
    if (page.cursor - first.cursor >= MAX_GATHERED_VERSIONS) break;
  }
  await context.books.transact(async (transaction, state) => {
    for (const page of pages) await storePage(context, transaction, state, page);
  });
  return pages.flatMap(({ changes }) => changes);
}

/** Closed books hold up no save, so their transaction stays open while the next page is fetched. */
function storeAsTheyCome(
  context: SyncContext,
  first: PullReply,
  nextPage: NextPage,
): Promise<void> {
  return context.books.transact(async (transaction, state, indexer) => {
    for (let page: PullReply | undefined = first; page; page = await nextPage()) {
      await storePage(context, transaction, state, page);
      await indexer.takeDocuments();
      if (indexer.isFull()) break;
    }
  });
}

async function storePage(
  context: SyncContext,
  transaction: Transaction,
  { position, refused }: BooksState,
  page: PullReply,
): Promise<void> {
  const { changes, cursor, mark } = page;
  await storePulled(transaction, changes);
  await skipPulledReceipts(context, transaction, changes, isAtHead(page));
  const settled = isAtHead(page) ? await settleAnswered(transaction, position) : [];
  dropOutdatedRefusals(transaction, refused, { settled, changes });
  await keepLostWritesForReview(transaction, settled, context.clock.now());
  await updateSyncPosition(transaction, ({ account, isRefetching }) => ({
    cursor,
    mark,
    account: page.account ?? account,
    isRefetching: isAtHead(page) ? undefined : isRefetching,
  }));
}

function isAtHead({ cursor, head }: PullReply): boolean {
  return cursor >= head;
}

function isRestoring({ isRestored, isRefetching }: SyncPosition): boolean {
  return !isRestored || isRefetching === true;
}
