import type { KeyValueStore } from '@/device/device';
import { DamagedStore, parseStored, unlessDamaged } from './damage';
import {
  changesIn,
  emptyLayer,
  journalKey,
  journalText,
  latestIn,
  replayCommit,
  type Rows,
} from './journal';
import { mergeLines } from './lines';
import { Pages, valueIdsOf } from './pages';
import { type KeyRange, lookUpInTree, salvageTree, scanTree, type Tree, updateTree } from './tree';

/** Stored values that the books no longer need. */
interface Garbage {
  pageIds: number[];
  /** Journal values after this number are garbage, up to the last one compacted. */
  journalAfter: number;
  /** Every value up to this number belonged to books that were replaced. */
  allUpTo?: number;
}

/** The stored value that lists each table's tree. Writing it commits a compaction. */
interface Root {
  trees: Record<string, Tree | undefined>;
  /** The last journal value that has been compacted into the trees. */
  foldedSeq: number;
  nextPageId: number;
  /** Garbage is listed here in case the app stops before deleting it. */
  litter: Garbage;
}

const EMPTY_ROOT: Root = {
  trees: {},
  foldedSeq: 0,
  nextPageId: 1,
  litter: { pageIds: [], journalAfter: 0 },
};
/** About fifteen sales at the till, which also keeps the cart after each change. */
const COMPACT_AFTER_COMMITS = 96;
const COMPACT_AFTER_CHARS = 200_000;
const MAX_LISTED_GARBAGE_PAGES = 10_000;

export class StorageFailure extends Error {}

/**
 * Ordered tables with atomic commits, on a key-value store that has neither. A commit is one
 * journal value. The journal is compacted into the trees in the background, and a commit too large
 * for one value goes straight into them.
 */
export class RowStore {
  /** False when the root or a journal value could not be read, so that commits are missing. */
  isWhole = true;
  private readonly pages: Pages;
  private lastLayer = emptyLayer();
  /** Journal rows not yet compacted, oldest first. New commits join the last layer. */
  private layers = [this.lastLayer];
  private seq: number;
  private backlog = { commits: 0, chars: 0 };
  private compaction = Promise.resolve();
  private readonly reads = new Set<Promise<unknown>>();

  private constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
    private root: Root,
    private readonly onCompactionError: (error: unknown) => void,
  ) {
    this.pages = new Pages(storage, prefix, root.nextPageId);
    this.seq = root.foldedSeq;
  }

  static async open(
    storage: KeyValueStore,
    prefix: string,
    onCompactionError: (error: unknown) => void,
  ): Promise<RowStore> {
    const [text] = await storage.getMany([`${prefix}root`]);
    const root = text === undefined ? EMPTY_ROOT : unlessDamaged(() => parseStored<Root>(text));
    const store = new RowStore(storage, prefix, root ?? EMPTY_ROOT, onCompactionError);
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
        ? await this.trackRead(lookUpInTree(this.pages, tree, unknown))
        : undefined;
    return keys.map((key, index) => (known[index] ?? found?.get(key)) || undefined);
  }

  async scan(table: string, range: KeyRange): Promise<string[]> {
    const changes = changesIn(this.layers, table, (key) => key >= range.from && key < range.before);
    const tree = this.root.trees[table];
    const wider = { ...range, limit: range.limit + changes.keys.length };
    const lines = tree ? await this.trackRead(scanTree(this.pages, tree, wider)) : [];
    if (changes.keys.length === 0) return lines;
    const merged = range.reverse
      ? mergeLines(lines.reverse(), changes).reverse()
      : mergeLines(lines, changes);
    return merged.slice(0, range.limit);
  }

  /** All of the rows are stored once this resolves, and none if it rejects. One commit at a time. */
  async commit(rows: Rows): Promise<void> {
    const text = journalText(rows);
    if (text === undefined) return this.enqueueCompaction(rows);

    await this.write(this.storage.setMany([[journalKey(this.prefix, this.seq + 1), text]]));
    this.applyJournalValue(text);
    if (
      this.backlog.commits >= COMPACT_AFTER_COMMITS ||
      this.backlog.chars >= COMPACT_AFTER_CHARS
    ) {
      this.enqueueCompaction(new Map()).catch(this.onCompactionError);
    }
  }

  /** The wanted lines of a table, leaving out any that are on a damaged page. */
  async salvage(table: string, isWanted: (line: string) => boolean): Promise<string[]> {
    await this.compaction;
    const tree = this.root.trees[table];
    const lines = tree ? await salvageTree(this.pages, tree, isWanted) : [];
    return mergeLines(lines, changesIn(this.layers, table)).filter(isWanted);
  }

  /** Commits these rows in place of all that the store holds. */
  async replaceAll(rows: Rows): Promise<void> {
    await this.compaction;
    // Number new values above every stored key, so the old books survive until the root is written.
    const last = (await numberedKeys(this.storage, this.prefix)).reduce(
      (most, { number }) => Math.max(most, number),
      Math.max(this.seq, this.pages.nextId),
    );
    this.pages.nextId = last + 1;
    const litter = { pageIds: [], journalAfter: last, allUpTo: last };
    await this.writeRoot({ trees: {}, foldedSeq: last, nextPageId: last + 1, litter }, [rows]);
    this.lastLayer = emptyLayer();
    [this.layers, this.seq, this.isWhole] = [[this.lastLayer], last, true];
    await this.collectGarbage().catch(this.onCompactionError);
  }

  /** Resolves when no compaction is running. */
  idle(): Promise<void> {
    return this.compaction;
  }

  private async replayJournal(): Promise<void> {
    const keys = Array.from({ length: COMPACT_AFTER_COMMITS }, (_, index) =>
      journalKey(this.prefix, this.seq + 1 + index),
    );
    for (const text of await this.storage.getMany(keys)) {
      if (text === undefined) return;
      this.applyJournalValue(text);
    }
    return this.replayJournal();
  }

  private applyJournalValue(text: string): void {
    if (!unlessDamaged(() => replayCommit(text, this.lastLayer))) this.isWhole = false;
    this.seq++;
    this.backlog = { commits: this.backlog.commits + 1, chars: this.backlog.chars + text.length };
  }

  private enqueueCompaction(extra: Rows): Promise<void> {
    this.backlog = { commits: 0, chars: 0 };
    const committed = this.compaction.then(() => this.compact(extra));
    this.compaction = committed.then(
      () => this.collectGarbage().catch(this.onCompactionError),
      () => undefined,
    );
    return committed;
  }

  private async compact(extra: Rows): Promise<void> {
    const compacted = this.layers;
    this.lastLayer = emptyLayer();
    this.layers = [...compacted, this.lastLayer];
    await this.writeRoot({ ...this.root, foldedSeq: this.seq }, [...compacted, extra]);
    this.layers = [this.lastLayer];
  }

  /** Writes the layers into the base's trees, and then the root. */
  private async writeRoot(base: Root, layers: readonly Rows[]): Promise<void> {
    const { pages } = this;
    const firstNewPageId = pages.nextId;
    const trees = { ...base.trees };
    const abandonedPageIds = valueIdsOf([base.nextPageId, firstNewPageId - base.nextPageId, 0]);
    const pageIds = [...base.litter.pageIds, ...abandonedPageIds];
    try {
      for (const table of new Set(layers.flatMap((rows) => [...rows.keys()]))) {
        trees[table] = await this.write(
          updateTree(pages, trees[table], changesIn(layers, table), pageIds),
        );
      }
      await this.write(pages.flush());
    } catch (error) {
      await pages.abandonFrom(firstNewPageId).catch(this.onCompactionError);
      throw error;
    }

    const root = { ...base, trees, nextPageId: pages.nextId, litter: { ...base.litter, pageIds } };
    const litter = { ...root.litter, pageIds: pageIds.slice(-MAX_LISTED_GARBAGE_PAGES) };
    const text = JSON.stringify({ ...root, litter });
    await this.write(this.storage.setMany([[`${this.prefix}root`, text]]));
    this.root = root;
  }

  private async collectGarbage(): Promise<void> {
    await Promise.allSettled(this.reads);
    const { foldedSeq, litter } = this.root;
    const keys = await garbageKeys(this.storage, this.prefix, litter, foldedSeq);
    if (keys.length > 0) await this.storage.removeMany(keys);
    await this.pages.remove(litter.pageIds);
    this.root = { ...this.root, litter: { pageIds: [], journalAfter: foldedSeq } };
  }

  /** Registers a running read, so that garbage collection waits before deleting its pages. */
  private async trackRead<Result>(read: Promise<Result>): Promise<Result> {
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

/** Every page and journal value in storage. */
async function numberedKeys(
  storage: KeyValueStore,
  prefix: string,
): Promise<{ key: string; number: number }[]> {
  return (await storage.keys())
    .filter((key) => key.startsWith(prefix) && /\/\d+$/.test(key))
    .map((key) => ({ key, number: Number(key.split('/').at(-1)) }));
}

/** The storage keys of all garbage except `pageIds`. */
async function garbageKeys(
  storage: KeyValueStore,
  prefix: string,
  { journalAfter, allUpTo }: Garbage,
  compactedSeq: number,
): Promise<string[]> {
  const journal = Array.from({ length: compactedSeq - journalAfter }, (_, index) =>
    journalKey(prefix, compactedSeq - index),
  );
  if (allUpTo === undefined) return journal;
  const replaced = (await numberedKeys(storage, prefix)).filter(({ number }) => number <= allUpTo);
  return [...journal, ...replaced.map(({ key }) => key)];
}
