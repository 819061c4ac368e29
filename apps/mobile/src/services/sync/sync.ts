import { MAX_WAIT_SECONDS } from '@jorakhata/domain/sync/protocol';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { unsentCount } from '@/database/outbox';
import { DamagedStore } from '@/database/storage/damage';
import type { Unsubscribe } from '@/device/device';
import { type Api, Unreachable } from '../api';
import { backOffMs, pause } from './back-off';
import type { SyncContext } from './context';
import { rebuildDamagedBooks } from './damaged-books';
import { resendLostHistory } from './lost-history';
import { pullChanges, type PulledBatch } from './receive';
import { sendNext } from './send';

export interface SyncStatus {
  /** What the last request showed. */
  connection: 'online' | 'offline' | 'signedOut';
  /** How much of the server's books the phone has fetched, from 0 to 1. */
  progress: number;
}

/** A long queue is settled in parts, so that no single commit grows with it. */
const ITEMS_PER_SETTLEMENT = 2000;

/** Sends the outbox and pulls, strictly in turns, so that a reply never races another. */
export class Sync {
  readonly status = createStore<SyncStatus>(() => ({ connection: 'online', progress: 0 }));
  private readonly inTurn = pLimit(1);
  private readonly listeners = new Set<(arrival: PulledBatch) => void>();
  /** Aborted to end a long poll early. */
  private waiting = new AbortController();
  /** Aborted to cancel the current attempt, or the pause after a failed one. */
  private attempt = new AbortController();

  private readonly context: SyncContext;

  constructor(context: SyncContext) {
    const api: Api = (call) =>
      context.api({ ...call, checkpoint: context.books.state.getState().position.mark });
    this.context = { ...context, api };
  }

  /** Sends all that is queued and fetches all that is new. Rejects if the server cannot be reached. */
  once(): Promise<void> {
    this.waiting.abort();
    return this.inTurn(() => this.exchangeWithRecovery(0));
  }

  /** Keeps the books in step until the returned function is called. */
  start(): () => Promise<void> {
    const stopped = new AbortController();
    const unsubscribes = [
      this.context.device.connectivity.onChange(() => this.retryNow()),
      this.context.books.state.subscribe(
        ({ position, isDamaged }) =>
          (isDamaged || unsentCount(position) > 0) && this.waiting.abort(),
      ),
    ];
    const running = this.run(stopped.signal);
    return () => {
      for (const unsubscribe of unsubscribes) unsubscribe();
      stopped.abort();
      this.retryNow();
      return running;
    };
  }

  retryNow(): void {
    this.waiting.abort();
    this.attempt.abort();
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
      try {
        await this.inTurn(() =>
          this.exchangeWithRecovery(isInStep ? MAX_WAIT_SECONDS : 0, attempt.signal),
        );
        isInStep = !attempt.signal.aborted;
        failures = 0;
      } catch (error) {
        if (this.status.getState().connection === 'signedOut') return;
        if (!(error instanceof Unreachable)) this.context.device.crashes.report(error);
        isInStep = false;
        await pause(backOffMs(++failures), attempt.signal);
        if (attempt.signal.aborted) failures = 0;
      }
    }
  }

  private async exchangeWithRecovery(waitSeconds: number, signal?: AbortSignal): Promise<void> {
    try {
      await this.exchange(waitSeconds, signal).catch(async (error: unknown) => {
        await this.recover(error, signal);
        await this.exchange(0, signal);
      });
    } catch (error) {
      const isSignedOut = error instanceof Refusal && error.code === 'signedOut';
      if (isSignedOut) this.status.setState({ connection: 'signedOut' });
      else if (!signal?.aborted) this.status.setState({ connection: 'offline' });
      throw error;
    }
  }

  /** Recovers from a damaged store or a server that has lost history. Rethrows any other error. */
  private async recover(error: unknown, signal?: AbortSignal): Promise<void> {
    const { context } = this;
    if (context.books.state.getState().isDamaged) {
      // Rebuilding empties the books, so first check that the server is there to refill them.
      await context.api({ method: 'GET', path: '/health', signal });
      return rebuildDamagedBooks(context);
    }
    if (!(error instanceof Refusal) || error.code !== 'cursorAhead') throw error;
    return resendLostHistory(context, error.details.sharedVersion ?? 0);
  }

  private async exchange(waitSeconds: number, signal?: AbortSignal): Promise<void> {
    const { state } = this.context.books;
    if (state.getState().isDamaged) throw new DamagedStore('The books must be rebuilt first');
    const { queuedSeq, settledSeq } = state.getState().position;
    const mayWait = waitSeconds > 0 && queuedSeq === settledSeq && this.inTurn.pendingCount === 0;
    const waiting = (this.waiting = new AbortController());
    try {
      if (mayWait) return await this.receive(waitSeconds, signal);
      do {
        for (
          let sent = 0;
          sent < ITEMS_PER_SETTLEMENT && unsentCount(state.getState().position) > 0;
        ) {
          sent += await sendNext(this.context, signal);
        }
        await this.receive(0, signal);
      } while (unsentCount(state.getState().position) > 0);
    } catch (error) {
      const wasInterrupted = mayWait && waiting.signal.aborted && error instanceof Unreachable;
      if (!wasInterrupted) throw error;
    }
  }

  private receive(waitSeconds: number, signal?: AbortSignal): Promise<void> {
    return pullChanges(this.context, {
      waitSeconds,
      signal,
      interrupt: this.waiting.signal,
      onProgress: (progress) => this.status.setState({ connection: 'online', progress }),
      onArrival: (arrival) => this.listeners.forEach((listener) => listener(arrival)),
    });
  }
}
