import { MAX_PAGE_VERSIONS } from '@jorakhata/domain/sync/page-size';
import {
  MAX_WAIT_SECONDS,
  type PullReply,
  serverTimeSchema,
} from '@jorakhata/domain/sync/protocol';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { unsentCount } from '@/database/outbox';
import { DamagedStore } from '@/database/storage/damage';
import type { Unsubscribe } from '@/device/device';
import { type Api, parseReply, Unreachable } from '../api';
import { backOffMs, pause } from './back-off';
import { BatchSize, startStopwatch } from './batch-size';
import { checkClock } from './check-clock';
import type { SyncContext } from './context';
import { rebuildDamagedBooks } from './damaged-books';
import { resendLostHistory } from './lost-history';
import { hasUnsentChanges, PhotoUploads } from './photo-uploads';
import { pullChanges, type PulledBatch, type PullOptions } from './receive';
import { isRefusal, retryAfterMs } from './refusals';
import { Sender } from './send';

export interface SyncStatus {
  /** What the last request showed. */
  connection: 'online' | 'offline' | 'signedOut';
  /** Set while the phone is offline because the server no longer speaks this app's format. */
  needsUpdate?: boolean;
  /** How much of the server's books the phone has fetched, from 0 to 1. */
  progress: number;
}

/** A long queue is settled in parts, so that no single commit grows with it. */
const ITEMS_PER_SETTLEMENT = 2000;
/** On a slow link the parts are smaller, so that partners' news arrives meanwhile. */
const MS_PER_SETTLEMENT = 30_000;

/** Sends the outbox and pulls, strictly in turns, so that a reply never races another. */
export class Sync {
  readonly status = createStore<SyncStatus>(() => ({ connection: 'online', progress: 0 }));
  private readonly inTurn = pLimit(1);
  private readonly listeners = new Set<(arrival: PulledBatch) => void>();
  /** Aborted to end a long poll early. */
  private waiting = new AbortController();
  /** Aborted to cancel the current attempt, or the pause after a failed one. */
  private attempt = new AbortController();

  private readonly pageSize: BatchSize;
  private readonly context: SyncContext;
  /** Made at the first send, so that opening the books builds none of the protocol's schemas. */
  private sender?: Sender;
  private readonly photos: PhotoUploads;

  constructor(context: SyncContext) {
    const api: Api = (call) =>
      context.api({ checkpoint: context.books.state.getState().position.mark, ...call });
    this.context = { ...context, api };
    this.pageSize = new BatchSize(context.device, MAX_PAGE_VERSIONS);
    this.photos = new PhotoUploads(this.context, () => this.waiting.abort());
  }

  /** Sends all that is queued and fetches all that is new. Rejects if the server cannot be reached. */
  async once(): Promise<void> {
    this.waiting.abort();
    this.photos.retryNow();
    await this.inTurn(() => this.exchangeWithRecovery(false));
    if (unsentCount(this.context.books.state.getState().position) === 0) return;
    await this.photos.latest;
    return this.once();
  }

  /** Keeps the books in step until the returned function is called. */
  start(): () => Promise<void> {
    const stopped = new AbortController();
    const unsubscribes = [
      this.context.device.connectivity.onChange(() => this.retryNow()),
      this.context.books.state.subscribe(
        (state) => (state.isDamaged || hasUnsentChanges(state)) && this.waiting.abort(),
      ),
    ];
    const running = this.run(stopped.signal);
    return () => {
      for (const unsubscribe of unsubscribes) unsubscribe();
      stopped.abort();
      this.retryNow();
      return running.then(() => this.inTurn(() => this.photos.stop()));
    };
  }

  retryNow(): void {
    this.waiting.abort();
    this.attempt.abort();
    this.photos.retryNow();
  }

  /** Calls back with each batch of pulled records, once it is stored. */
  onArrival(listener: (arrival: PulledBatch) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async run(stopped: AbortSignal): Promise<void> {
    let failures = 0;
    // After a start or a failure the first pull does not wait, so that the banner is right at once.
    let isInStep = false;
    while (!stopped.aborted) {
      const attempt = (this.attempt = new AbortController());
      const before = this.context.books.state.getState().position;
      try {
        await this.inTurn(() => this.exchangeWithRecovery(isInStep, attempt.signal));
        isInStep = !attempt.signal.aborted;
        failures = 0;
      } catch (error) {
        if (this.status.getState().connection === 'signedOut') return;
        if (!isTemporary(error) && !isRefusal(error, 'updateNeeded'))
          this.context.device.crashes.report(error);
        isInStep = false;
        // A link that keeps dropping is worth trying again soon, as long as it gets somewhere.
        const { answeredSeq, cursor } = this.context.books.state.getState().position;
        if (answeredSeq > before.answeredSeq || cursor > before.cursor) failures = 0;
        await pause(Math.max(backOffMs(++failures), retryAfterMs(error)), attempt.signal);
        if (attempt.signal.aborted) failures = 0;
      }
    }
  }

  private async exchangeWithRecovery(isInStep: boolean, signal?: AbortSignal): Promise<void> {
    try {
      await this.exchange(isInStep, signal).catch(async (error: unknown) => {
        await this.recover(error, signal);
        await this.exchange(false, signal);
      });
    } catch (error) {
      const needsUpdate = isRefusal(error, 'updateNeeded');
      if (isRefusal(error, 'signedOut')) this.status.setState({ connection: 'signedOut' });
      else if (!signal?.aborted) this.status.setState({ connection: 'offline', needsUpdate });
      throw error;
    }
  }

  /** Recovers from a damaged store or a server that has lost history. Rethrows any other error. */
  private async recover(error: unknown, signal?: AbortSignal): Promise<void> {
    const { context } = this;
    if (context.books.state.getState().isDamaged) {
      // Rebuilding empties the books, so first check that the server will refill them.
      const call = { method: 'GET', path: '/sync/time', checkpoint: undefined, signal } as const;
      parseReply(serverTimeSchema, await context.api(call));
      return rebuildDamagedBooks(context);
    }
    if (!isRefusal(error, 'cursorAhead')) throw error;
    return resendLostHistory(context, error.details.sharedVersion ?? 0);
  }

  /** A phone is in step if its last exchange went well, and so left little or nothing to pull. */
  private async exchange(isInStep: boolean, signal?: AbortSignal): Promise<void> {
    const { state } = this.context.books;
    if (state.getState().isDamaged) throw new DamagedStore('The books must be rebuilt first');
    this.waiting = new AbortController();
    do {
      await this.photos.recordOutcomes();
      const { answeredSeq, settledSeq } = state.getState().position;
      const mayWait = isInStep && answeredSeq === settledSeq && this.inTurn.pendingCount === 0;
      if (hasUnsentChanges(state.getState()))
        await this.receive({ signal, firstPage: await this.sendPart(isInStep, signal) });
      else if (mayWait) await this.waitForNews(signal);
      else await this.receive({ signal });
    } while (hasUnsentChanges(state.getState()));
    await this.photos.startNext();
  }

  /** Sends one part of the outbox. A phone that is in step pulls within the push, saving a call. */
  private async sendPart(isInStep: boolean, signal?: AbortSignal): Promise<PullReply | undefined> {
    const { state } = this.context.books;
    const { cursor, answeredSeq } = state.getState().position;
    const sender = (this.sender ??= new Sender(this.context));
    const elapsedMs = startStopwatch(this.context.device);
    const hasRoom = (): boolean =>
      state.getState().position.answeredSeq - answeredSeq < ITEMS_PER_SETTLEMENT &&
      elapsedMs() < MS_PER_SETTLEMENT;
    try {
      const pull = isInStep ? { since: cursor, limit: this.pageSize.current } : undefined;
      const page = await sender.sendNext({ pull, signal });
      while (!page && hasUnsentChanges(state.getState()) && hasRoom())
        await sender.sendNext({ signal });
      return page;
    } catch (error) {
      // A pull may get through where a push does not. The phone still counts as offline.
      if (isTemporary(error) && !signal?.aborted)
        await this.receive({ signal, onProgress: undefined });
      throw error;
    }
  }

  private async waitForNews(signal?: AbortSignal): Promise<void> {
    const interrupt = this.waiting.signal;
    if (signal?.aborted) return;
    try {
      await checkClock(this.context, interrupt);
      await this.receive({ signal, interrupt, waitSeconds: MAX_WAIT_SECONDS });
    } catch (error) {
      if (!interrupt.aborted || !(error instanceof Unreachable)) throw error;
      // The save that ended the wait is shown before it is sent.
      await this.context.device.whenIdle();
    }
  }

  private receive(options: Partial<PullOptions>): Promise<void> {
    return pullChanges(this.context, {
      pageSize: this.pageSize,
      onProgress: (progress) =>
        this.status.setState({ connection: 'online', needsUpdate: undefined, progress }),
      onArrival: (arrival) => this.listeners.forEach((listener) => listener(arrival)),
      ...options,
    });
  }
}

/** Trouble with the link or a busy server, which passes by itself. */
function isTemporary(error: unknown): boolean {
  return error instanceof Unreachable || isRefusal(error, 'tooManyRequests');
}
