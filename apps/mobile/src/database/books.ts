import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/device/device';
import { Draft } from './draft';
import { reindex } from './indexes/reindex';
import { Reader } from './reader';
import {
  type BooksState,
  emptyState,
  LEDGER_TABLES,
  loadTables,
  SHELF_TABLES,
  stateAfter,
} from './state';
import { RowStore } from './storage/row-store';
import { POSITION, type SyncPosition } from './tables';

const FORMAT_VERSION = 1;

interface Opening {
  storage: KeyValueStore;
  userId: string;
  newDeviceId: () => string;
  /** For a failure in background work, which no caller is waiting on. */
  onError: (error: unknown) => void;
}

function prefixOf(userId: string): string {
  return `books/${FORMAT_VERSION}/${userId}/`;
}

/** One user's books on this phone. */
export class Books {
  private readonly inTurn = pLimit(1);

  private constructor(
    private readonly store: RowStore,
    readonly read: Reader,
    readonly state: StoreApi<BooksState>,
  ) {}

  static async open({ storage, userId, newDeviceId, onError }: Opening): Promise<Books> {
    const store = await RowStore.open(storage, prefixOf(userId), onError);
    const read = new Reader(store);
    const [held, tables] = await Promise.all([
      read.get('position', POSITION),
      loadTables(read, LEDGER_TABLES),
    ]);
    const position = held ?? startingPosition(newDeviceId());

    const books = new Books(
      store,
      read,
      createStore(() => ({ ...emptyState(position), ...tables })),
    );
    if (!held) await books.transact((draft) => draft.set('position', POSITION, position));
    return books;
  }

  static async erase(storage: KeyValueStore, userId: string): Promise<void> {
    const prefix = prefixOf(userId);
    const keys = (await storage.keys()).filter((key) => key.startsWith(prefix));
    // With the journal and then the root gone, whatever a stop leaves behind is never read.
    for (const part of ['journal/', 'root', 'page/']) {
      const some = keys.filter((key) => key.startsWith(prefix + part));
      if (some.length > 0) await storage.removeMany(some);
    }
  }

  /** Brings products and stock into memory. Every transaction waits for this too. */
  loadShelf(): Promise<void> {
    return this.inTurn(() => this.loadShelfOnce());
  }

  /** Runs after earlier transactions. Memory changes only once storage has taken the whole of it. */
  transact<Result>(
    work: (draft: Draft, state: BooksState) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.inTurn(async () => {
      await this.loadShelfOnce();
      const state = this.state.getState();
      const draft = new Draft(this.read);
      const result = await work(draft, state);
      await reindex(draft, state);

      const rows = draft.toRows();
      if (rows.size > 0) {
        await this.store.commit(rows);
        this.state.setState(stateAfter(state, draft));
      }
      return result;
    });
  }

  /** Resolves when all that was started has been written. */
  idle(): Promise<void> {
    return this.inTurn(() => this.store.idle());
  }

  private async loadShelfOnce(): Promise<void> {
    if (this.state.getState().isShelfLoaded) return;
    this.state.setState({ ...(await loadTables(this.read, SHELF_TABLES)), isShelfLoaded: true });
  }
}

function startingPosition(deviceId: string): SyncPosition {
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
