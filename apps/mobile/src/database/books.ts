import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Indexer } from './indexes/indexer';
import { foldStaleStock } from './indexes/stock';
import { positionRows, startingPosition, updateSyncPosition } from './outbox';
import { TableReader } from './reader';
import { repairStore } from './repair';
import {
  type BooksState,
  emptyState,
  LEDGER_TABLES,
  loadTables,
  PRODUCT_TABLES,
  stateChanges,
} from './state';
import { DamagedStore, skipDamaged } from './storage/damage';
import type { RowStore } from './storage/row-store';
import { openRowStore, type Stores } from './stored-books';
import { isPhoneOnly } from './table-kinds';
import { POSITION_KEY, type SyncPosition } from './tables';
import { Transaction } from './transaction';
import { Format1Store } from './upgrade/format-1';
import { removeOldStore, upgrade } from './upgrade/upgrade';

export interface RebuildProgress {
  reason: 'upgrade' | 'repair';
  fraction: number;
}

interface OpenOptions {
  stores: Stores;
  userId: string;
  newId: () => string;
  /** For a failure in background work, which no caller is waiting on. */
  onError: (error: unknown) => void;
  /** Reports the progress of an upgrade or a repair. Called with nothing when it ends. */
  onRebuild?: (progress?: RebuildProgress) => void;
}

/** One user's books on this phone. */
export class Books {
  readonly read: TableReader;
  readonly state: StoreApi<BooksState>;
  private readonly inTurn = pLimit(1);
  private readonly inBackground = pLimit(1);
  private readonly inSnapshot = pLimit(1);
  /** New at each opening, so that a copy of these books never numbers a write as they do. */
  private runId: string;
  private needsRepair = false;
  private repairing?: Promise<void>;

  private constructor(
    private readonly store: RowStore,
    private readonly options: OpenOptions,
  ) {
    this.read = new TableReader(store, { onFailure: this.fail, waitFor: () => this.repairing });
    this.state = createStore(() => emptyState(startingPosition(options.newId())));
    this.runId = options.newId();
  }

  /** Upgrades books of an older format, and repairs damaged ones. Neither needs the server. */
  static async open(options: OpenOptions): Promise<Books> {
    const opened: { books?: Books; hasRecovered?: boolean } = {};
    const store = await openRowStore(options.stores, options.userId, {
      onError: (error) => {
        opened.books?.noteFailure(error);
        options.onError(error);
      },
      onRecovered: () => {
        opened.hasRecovered = true;
        void opened.books?.noteRecovery();
      },
    });
    const books = new Books(store, options);
    await books.inTurn(() => books.start());
    opened.books = books;
    if (opened.hasRecovered) await books.noteRecovery();
    return books;
  }

  /** Brings products and stock into memory, after any repair. Every transaction waits for this too. */
  loadProducts(): Promise<void> {
    return this.inTurn(() => this.getReady()).then(() => this.startCatchingUp());
  }

  /** Runs after earlier transactions. Memory changes only once storage has taken the whole of it. */
  transact<Result>(
    work: (
      transaction: Transaction,
      state: BooksState,
      indexer: Indexer,
    ) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.inTurn(async () => {
      if (!this.isReady()) await this.getReady();
      const state = this.state.getState();
      const transaction = new Transaction(this.read, this.runId);
      const indexer = new Indexer(transaction, state);
      const result = await work(transaction, state, indexer);
      await indexer.finish();

      const rows = await transaction.toRows();
      if (rows.size > 0) {
        await this.store.commit(rows).catch(this.fail);
        this.state.setState(stateChanges(state, transaction));
        this.startCatchingUp();
      }
      for (const followUp of transaction.afterCommit) await followUp().catch(this.options.onError);
      return result;
    });
  }

  /** A transaction that first drops every record and index. `read` sees them until it commits. */
  startOver(
    work: (transaction: Transaction, position: SyncPosition) => Promise<void>,
  ): Promise<void> {
    const nameOf = (table: string): string | undefined => (isPhoneOnly(table) ? table : undefined);
    return this.inTurn(async () => {
      const { position } = this.state.getState();
      const kept = new TableReader(this.store, {
        nameOf: (table) => nameOf(table) ?? '',
        onFailure: this.fail,
      });
      const transaction = new Transaction(kept, this.runId);
      await work(transaction, position);
      await new Indexer(transaction, emptyState(position)).finish();
      await this.store.rearrange({ nameOf }, await transaction.toRows()).catch(this.fail);
      await this.load(true);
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

  /** Lets `work` read the books as they stand now, with no stale stock, while saves and pulls go on. */
  withSnapshot(work: (read: TableReader, state: BooksState) => Promise<void>): Promise<void> {
    const begin = async (): Promise<{ reading: Promise<void> } | undefined> => {
      await this.getReady();
      const state = this.state.getState();
      if (state.staleStock.size > 0) return undefined;
      const onFailure = this.fail;
      return {
        reading: this.store.withSnapshot((rows) =>
          work(new TableReader(rows, { onFailure }), state),
        ),
      };
    };
    return this.inSnapshot(async () => {
      let begun;
      while (!(begun = await this.inTurn(begin))) await this.catchUp();
      return begun.reading;
    });
  }

  /** Resolves when no snapshot is being read, and every transaction and compaction is written. */
  async idle(): Promise<void> {
    await this.inSnapshot(() => undefined);
    await this.inTurn(() => undefined);
    await this.catchUp().catch(this.options.onError);
    await this.inTurn(() => this.store.idle());
  }

  private startCatchingUp(): void {
    const isStale = this.state.getState().staleStock.size > 0;
    if (isStale && this.inBackground.pendingCount === 0) this.catchUp().catch(this.options.onError);
  }

  private async start(): Promise<void> {
    const { store } = this;
    const { stores, userId } = this.options;
    const { position: fresh } = this.state.getState();
    const readPosition = (): Promise<SyncPosition | undefined> =>
      this.read.get('position', POSITION_KEY).catch(skipDamaged);

    if (!(await readPosition()) && !this.needsRepair) {
      const old = await Format1Store.open(stores.storage, userId);
      if (old) await this.withProgress('upgrade', (report) => upgrade(old, store, fresh, report));
      else if (store.isWhole) await store.commit(positionRows(fresh));
    }
    const position = await readPosition();
    if (position?.hasOldStore) await removeOldStore(stores.storage, userId, store, position);
    if (!store.isWhole || position?.isReindexing) this.needsRepair = true;
    if (!this.needsRepair) await this.load(false).catch(skipDamaged);
    if (this.needsRepair) await this.repair();
  }

  private isReady(): boolean {
    return !this.needsRepair && this.state.getState().areProductsLoaded;
  }

  private async getReady(): Promise<void> {
    if (!this.needsRepair && !this.state.getState().areProductsLoaded) {
      const tables = await loadTables(this.read, PRODUCT_TABLES).catch(skipDamaged);
      if (tables) this.state.setState({ ...tables, areProductsLoaded: true });
    }
    if (this.needsRepair) await this.repair();
  }

  private async load(areProductsLoaded: boolean): Promise<void> {
    const [position, tables] = await Promise.all([
      this.read.get('position', POSITION_KEY),
      loadTables(this.read, [...LEDGER_TABLES, ...(areProductsLoaded ? PRODUCT_TABLES : [])]),
    ]);
    if (!position) return this.fail(new DamagedStore('The sync position is missing'));
    const isDamaged = position.lost !== undefined;
    const historyRevision = this.state.getState().historyRevision + 1;
    this.state.setState({ ...tables, position, isDamaged, areProductsLoaded, historyRevision });
  }

  /** Reads wait meanwhile. After a repair that stopped halfway they fail, until the next one. */
  private async repair(): Promise<void> {
    const { newId } = this.options;
    // A repair may rewind the outbox's counter. A new run keeps reused numbers from clashing.
    this.runId = newId();
    this.repairing = this.withProgress('repair', (report) =>
      repairStore(this.store, startingPosition(newId()), report),
    );
    await this.repairing;
    [this.repairing, this.needsRepair] = [undefined, false];
    await this.load(true);
  }

  private async withProgress(
    reason: RebuildProgress['reason'],
    work: (report: (fraction: number) => void) => Promise<void>,
  ): Promise<void> {
    const { onRebuild } = this.options;
    let reported = 0;
    onRebuild?.({ reason, fraction: 0 });
    await work((fraction) => {
      if (Math.abs(fraction - reported) < 0.01) return;
      reported = fraction;
      onRebuild?.({ reason, fraction });
    }).finally(() => onRebuild?.());
  }

  private readonly fail = (error: unknown): never => {
    this.noteFailure(error);
    throw error;
  };

  private noteFailure(error: unknown): void {
    if (!(error instanceof DamagedStore) || this.needsRepair) return;
    this.needsRepair = true;
    this.state.setState({ isDamaged: true });
    this.loadProducts().catch(this.options.onError);
  }

  /** Tells the user that a lost value came back from its copy. */
  private async noteRecovery(): Promise<void> {
    const noted = this.transact(async (transaction, { position }) => {
      if (!position.damageNotice)
        await updateSyncPosition(transaction, () => ({ damageNotice: 'repaired' }));
    });
    await noted.catch(this.options.onError);
  }
}
