import type { KeyValueStore } from '@/device/device';
import { DamagedStore, unlessDamaged } from './damage';
import {
  changesIn,
  emptyLayer,
  journalKey,
  journalText,
  latestIn,
  replay,
  type Rows,
} from './journal';
import { merge } from './lines';
import { type Litter, litteredKeys, numberedKeys } from './litter';
import { idsOf, Pages } from './pages';
import { parseStored } from './parse-stored';
import { lookUp, salvage, scan, type Span, type Tree, update } from './tree';

/** The one value that says which pages are the books. Writing it commits a fold. */
interface Root {
  trees: Record<string, Tree | undefined>;
  /** The last journal value that the trees include. */
  foldedSeq: number;
  nextPageId: number;
  /** Named here in case the app stops before it has deleted them. */
  litter: Litter;
}

const EMPTY_ROOT: Root = {
  trees: {},
  foldedSeq: 0,
  nextPageId: 1,
  litter: { pageIds: [], journalAfter: 0 },
};
/** About fifteen sales at the till, which also keeps the cart after each change. */
const FOLD_AFTER_COMMITS = 96;
const FOLD_AFTER_CHARS = 200_000;
const MAX_NAMED_PAGES = 10_000;

export class StorageFailure extends Error {}

/**
 * Ordered tables with atomic commits, on a key-value store that has neither. A commit is one
 * journal value. The journal is folded into the trees in the background, and a commit too large
 * for one value goes straight into them.
 */
export class RowStore {
  /** False when the root or a journal value could not be read, so that commits are missing. */
  isWhole = true;
  private readonly pages: Pages;
  private lastLayer = emptyLayer();
  /** What the journal holds beyond the trees, oldest first. New commits join the last layer. */
  private layers = [this.lastLayer];
  private seq: number;
  private backlog = { commits: 0, chars: 0 };
  private folding = Promise.resolve();
  private readonly reads = new Set<Promise<unknown>>();

  private constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
    private root: Root,
    private readonly onFoldError: (error: unknown) => void,
  ) {
    this.pages = new Pages(storage, prefix, root.nextPageId);
    this.seq = root.foldedSeq;
  }

  static async open(
    storage: KeyValueStore,
    prefix: string,
    onFoldError: (error: unknown) => void,
  ): Promise<RowStore> {
    const [text] = await storage.getMany([`${prefix}root`]);
    const root = text === undefined ? EMPTY_ROOT : unlessDamaged(() => parseStored<Root>(text));
    const store = new RowStore(storage, prefix, root ?? EMPTY_ROOT, onFoldError);
    store.isWhole = root !== undefined;
    await store.replayJournal();
    return store;
  }

  async getMany(table: string, keys: readonly string[]): Promise<(string | undefined)[]> {
    const known = keys.map(latestIn(this.layers, table));
    const unknown = keys.filter((_, index) => known[index] === undefined);
    const tree = this.root.trees[table];
    const found =
      tree && unknown.length > 0
        ? await this.reading(lookUp(this.pages, tree, unknown))
        : undefined;
    return keys.map((key, index) => (known[index] ?? found?.get(key)) || undefined);
  }

  async scan(table: string, span: Span): Promise<string[]> {
    const changes = changesIn(this.layers, table, (key) => key >= span.from && key < span.before);
    const tree = this.root.trees[table];
    const wider = { ...span, limit: span.limit + changes.keys.length };
    const lines = tree ? await this.reading(scan(this.pages, tree, wider)) : [];
    if (changes.keys.length === 0) return lines;
    const merged = span.reverse ? merge(lines.reverse(), changes).reverse() : merge(lines, changes);
    return merged.slice(0, span.limit);
  }

  /** All of the rows are stored once this resolves, and none if it rejects. One commit at a time. */
  async commit(rows: Rows): Promise<void> {
    const text = journalText(rows);
    if (text === undefined) return this.enqueueFold(rows);

    await this.write(this.storage.setMany([[journalKey(this.prefix, this.seq + 1), text]]));
    this.absorb(text);
    if (this.backlog.commits >= FOLD_AFTER_COMMITS || this.backlog.chars >= FOLD_AFTER_CHARS) {
      this.enqueueFold(new Map()).catch(this.onFoldError);
    }
  }

  /** The wanted lines of a table, leaving out any that are on a damaged page. */
  async salvage(table: string, isWanted: (line: string) => boolean): Promise<string[]> {
    await this.folding;
    const tree = this.root.trees[table];
    const lines = tree ? await salvage(this.pages, tree, isWanted) : [];
    return merge(lines, changesIn(this.layers, table)).filter(isWanted);
  }

  /** Commits these rows in place of all that the store holds. */
  async replaceAll(rows: Rows): Promise<void> {
    await this.folding;
    // Numbering on from every stored key keeps the old values whole until the new root is written.
    const last = (await numberedKeys(this.storage, this.prefix)).reduce(
      (most, { number }) => Math.max(most, number),
      Math.max(this.seq, this.pages.nextId),
    );
    this.pages.nextId = last + 1;
    const litter = { pageIds: [], journalAfter: last, allUpTo: last };
    await this.writeRoot({ trees: {}, foldedSeq: last, nextPageId: last + 1, litter }, [rows]);
    this.lastLayer = emptyLayer();
    [this.layers, this.seq, this.isWhole] = [[this.lastLayer], last, true];
    await this.sweep().catch(this.onFoldError);
  }

  /** Resolves when no fold is under way. */
  idle(): Promise<void> {
    return this.folding;
  }

  private async replayJournal(): Promise<void> {
    const keys = Array.from({ length: FOLD_AFTER_COMMITS }, (_, index) =>
      journalKey(this.prefix, this.seq + 1 + index),
    );
    for (const text of await this.storage.getMany(keys)) {
      if (text === undefined) return;
      this.absorb(text);
    }
    return this.replayJournal();
  }

  private absorb(text: string): void {
    if (!unlessDamaged(() => replay(text, this.lastLayer))) this.isWhole = false;
    this.seq++;
    this.backlog = { commits: this.backlog.commits + 1, chars: this.backlog.chars + text.length };
  }

  private enqueueFold(extra: Rows): Promise<void> {
    this.backlog = { commits: 0, chars: 0 };
    const committed = this.folding.then(() => this.fold(extra));
    this.folding = committed.then(
      () => this.sweep().catch(this.onFoldError),
      () => undefined,
    );
    return committed;
  }

  private async fold(extra: Rows): Promise<void> {
    const folded = this.layers;
    this.lastLayer = emptyLayer();
    this.layers = [...folded, this.lastLayer];
    await this.writeRoot({ ...this.root, foldedSeq: this.seq }, [...folded, extra]);
    this.layers = [this.lastLayer];
  }

  /** Writes the layers into the base's trees, and then the root. */
  private async writeRoot(base: Root, layers: readonly Rows[]): Promise<void> {
    const { pages } = this;
    const firstNewPageId = pages.nextId;
    const trees = { ...base.trees };
    const ofFailedFolds = idsOf([base.nextPageId, firstNewPageId - base.nextPageId, 0]);
    const pageIds = [...base.litter.pageIds, ...ofFailedFolds];
    try {
      for (const table of new Set(layers.flatMap((rows) => [...rows.keys()]))) {
        trees[table] = await this.write(
          update(pages, trees[table], changesIn(layers, table), pageIds),
        );
      }
      await this.write(pages.flush());
    } catch (error) {
      await pages.abandonFrom(firstNewPageId).catch(this.onFoldError);
      throw error;
    }

    const root = { ...base, trees, nextPageId: pages.nextId, litter: { ...base.litter, pageIds } };
    const litter = { ...root.litter, pageIds: pageIds.slice(-MAX_NAMED_PAGES) };
    const text = JSON.stringify({ ...root, litter });
    await this.write(this.storage.setMany([[`${this.prefix}root`, text]]));
    this.root = root;
  }

  private async sweep(): Promise<void> {
    await Promise.allSettled(this.reads);
    const { foldedSeq, litter } = this.root;
    const keys = await litteredKeys(this.storage, this.prefix, litter, foldedSeq);
    if (keys.length > 0) await this.storage.removeMany(keys);
    await this.pages.remove(litter.pageIds);
    this.root = { ...this.root, litter: { pageIds: [], journalAfter: foldedSeq } };
  }

  /** Pages that a read may still reach are not deleted under it. */
  private async reading<Result>(read: Promise<Result>): Promise<Result> {
    this.reads.add(read);
    try {
      return await read;
    } finally {
      this.reads.delete(read);
    }
  }

  private async write<Result>(work: Promise<Result>): Promise<Result> {
    try {
      return await work;
    } catch (cause) {
      throw cause instanceof DamagedStore
        ? cause
        : new StorageFailure('The phone refused a write', { cause });
    }
  }
}
