import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/device/device';
import { reindex } from './indexes/reindex';
import { foldStaleStock } from './indexes/stock';
import { startingPosition } from './outbox';
import { TableReader } from './reader';
import {
  type BooksState,
  emptyState,
  LEDGER_TABLES,
  loadTables,
  PRODUCT_TABLES,
  stateAfter,
} from './state';
import { DamagedStore, skipDamaged } from './storage/damage';
import { RowStore } from './storage/row-store';
import { POSITION_KEY, type SyncPosition } from './tables';
import { Transaction } from './transaction';
import { format1Prefix, Format1Store } from './upgrade/format-1';
import { upgrade } from './upgrade/upgrade';

const FORMAT_VERSION = 2;

const noRows = (): Promise<never[]> => Promise.resolve([]);
const NO_ROWS = { getMany: noRows, scan: noRows, salvage: noRows };

export interface RebuildProgress {
  reason: 'upgrade' | 'repair';
  fraction: number;
}

interface OpenOptions {
  storage: KeyValueStore;
  userId: string;
  newDeviceId: () => string;
  /** For a failure in background work, which no caller is waiting on. */
  onError: (error: unknown) => void;
  /** Follows an upgrade or a repair. Called with nothing when it is done. */
  onRebuild?: (progress?: RebuildProgress) => void;
}

function prefixOf(userId: string): string {
  return `books/${FORMAT_VERSION}/${userId}/`;
}

/** One user's books on this phone. */
export class Books {
  private readonly inTurn = pLimit(1);
  private readonly inBackground = pLimit(1);

  readonly read: TableReader;

  private constructor(
    private readonly store: RowStore,
    readonly state: StoreApi<BooksState>,
    private readonly onError: OpenOptions['onError'],
  ) {
    this.read = new TableReader(store, this.fail);
  }

  /** Damaged books open too, with `isDamaged` set, so that they can be rebuilt. */
  static async open(options: OpenOptions): Promise<Books> {
    const { storage, userId, newDeviceId, onError } = options;
    const fresh = startingPosition(newDeviceId());
    const state = createStore(() => emptyState(fresh));
    const store = await RowStore.open(storage, prefixOf(userId), (error) => {
      noteDamage(state, error);
      onError(error);
    });
    const books = new Books(store, state, onError);
    if (store.isWhole) await books.loadLedger(fresh, options).catch(skipDamaged);
    else state.setState({ isDamaged: true });
    return books;
  }

  static async erase(storage: KeyValueStore, userId: string): Promise<void> {
    await removeFormat1(storage, userId);
    const prefix = prefixOf(userId);
    const keys = (await storage.keys()).filter((key) => key.startsWith(prefix));
    // Delete the journal and root first, so pages left by an interrupted erase are never read.
    for (const part of ['journal/', 'root', 'page/']) {
      const some = keys.filter((key) => key.startsWith(prefix + part));
      if (some.length > 0) await storage.removeMany(some);
    }
  }

  /** Brings products and stock into memory. Every transaction waits for this too. */
  loadProducts(): Promise<void> {
    return this.inTurn(() => this.loadProductsOnce());
  }

  /** Runs after earlier transactions. Memory changes only once storage has taken the whole of it. */
  transact<Result>(
    work: (transaction: Transaction, state: BooksState) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.inTurn(async () => {
      await this.loadProductsOnce();
      const state = this.state.getState();
      const transaction = new Transaction(this.read);
      const result = await work(transaction, state);
      await reindex(transaction, state);

      const rows = transaction.toRows();
      if (rows.size > 0) {
        await this.store.commit(rows).catch(this.fail);
        this.state.setState(stateAfter(state, transaction));
        this.startCatchingUp();
      }
      return result;
    });
  }

  /** Replaces the books with what `work` writes into empty tables, as one commit. */
  rebuild(work: (transaction: Transaction, damaged: TableReader) => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      const { position, historyRevision } = this.state.getState();
      const empty = { ...emptyState(position), historyRevision, areProductsLoaded: true };
      const transaction = new Transaction(new TableReader(NO_ROWS, this.fail));
      await work(transaction, this.read);
      await reindex(transaction, empty);
      await this.store.replaceAll(transaction.toRows());
      this.state.setState(stateAfter(empty, transaction));
    });
  }

  /**
   * Resolves once no product's stock is stale. A change far back in history is folded through the
   * later moves in short transactions, and the screen and other saves have their turn in between.
   */
  catchUp(): Promise<void> {
    return this.inBackground(async () => {
      while (this.state.getState().staleStock.size > 0) {
        await new Promise((resolve) => setTimeout(resolve));
        await this.transact(foldStaleStock);
      }
    });
  }

  /** Resolves when every pending transaction and compaction has been written. */
  async idle(): Promise<void> {
    await this.inTurn(() => undefined);
    await this.catchUp().catch(this.onError);
    await this.inTurn(() => this.store.idle());
  }

  private startCatchingUp(): void {
    const isStale = this.state.getState().staleStock.size > 0;
    if (isStale && this.inBackground.pendingCount === 0) this.catchUp().catch(this.onError);
  }

  private readonly fail = (error: unknown): never => {
    noteDamage(this.state, error);
    throw error;
  };

  private async loadLedger(fresh: SyncPosition, options: OpenOptions): Promise<void> {
    const { storage, userId, onRebuild } = options;
    const stored = await this.read.get('position', POSITION_KEY);
    const old = stored ? undefined : await Format1Store.open(storage, userId);
    const upgraded =
      old &&
      (await upgrade(old, this.store, (fraction) => onRebuild?.({ reason: 'upgrade', fraction })));
    const position = stored ?? upgraded ?? fresh;
    this.state.setState({ ...(await loadTables(this.read, LEDGER_TABLES)), position });
    if (!stored)
      await this.transact((transaction) => transaction.set('position', POSITION_KEY, position));
    if (!old) return;
    this.state.setState({ isDamaged: !old.isWhole || old.damagedTables.size > 0 });
    await removeFormat1(storage, userId);
    onRebuild?.();
  }

  private async loadProductsOnce(): Promise<void> {
    if (this.state.getState().areProductsLoaded) return;
    this.state.setState({
      ...(await loadTables(this.read, PRODUCT_TABLES)),
      areProductsLoaded: true,
    });
    this.startCatchingUp();
  }
}

function noteDamage(state: StoreApi<BooksState>, error: unknown): void {
  if (error instanceof DamagedStore) state.setState({ isDamaged: true });
}

async function removeFormat1(storage: KeyValueStore, userId: string): Promise<void> {
  const keys = (await storage.keys()).filter((key) => key.startsWith(format1Prefix(userId)));
  if (keys.length > 0) await storage.removeMany(keys);
}
