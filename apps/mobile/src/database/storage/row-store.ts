import type { CopiedValues } from './copied-values';
import { DamagedStore } from './damage';
import { type Damage, findDamage } from './find-damage';
import { removeGarbage } from './garbage';
import {
  addCommit,
  commitOf,
  emptyLayer,
  journalChanges,
  type JournalLayer,
  journalText,
  parseCommit,
  type Rows,
} from './journal';
import { readJournal, searchJournal, writeCommit } from './journal-values';
import { type PageRef, Pages } from './pages';
import { EMPTY_ROOT, readRoot, type Root, writeRoot } from './root';
import { type RowSource, RowView } from './row-view';
import { noRows, overlayRows, type SortedRows } from './sorted-rows';
import { type KeyRange, type PageWriter, treeOfLeaves, updateTree } from './tree';

/** About fifteen sales at the till, which also keeps the cart after each change. */
const COMPACT_AFTER_COMMITS = 96;
const COMPACT_AFTER_CHARS = 200_000;

interface RowStoreOptions {
  values: CopiedValues;
  prefix: string;
  /** Whether a table's pages get a second copy. The root and the journal always do. */
  isCopied: (table: string) => boolean;
  onCompactionError: (error: unknown) => void;
}

interface Rearrangement {
  /** A table's new name, or undefined to drop it. */
  nameOf: (table: string) => string | undefined;
  /** Unreadable pages to leave out, from tables that keep their names. */
  damage?: Damage;
}

export class StorageFailure extends Error {}

/**
 * Ordered tables with atomic commits, on a key-value store that has neither. A commit is one
 * journal value. The journal is compacted into the trees in the background, and a commit too large
 * for one value goes straight into them.
 */
export class RowStore implements RowSource {
  /** False when the root or a journal value is lost with its copy, so that commits are missing. */
  isWhole = true;
  private readonly pages: Pages;
  private lastLayer = emptyLayer();
  /** Journal rows not yet compacted, oldest first. New commits join the last layer. */
  private layers = [this.lastLayer];
  private seq: number;
  private backlog = { commits: 0, chars: 0 };
  private compaction = Promise.resolve();
  private readonly reads = new Set<Promise<unknown>>();
  private snapshotCount = 0;

  private constructor(
    private readonly options: RowStoreOptions,
    private root: Root,
  ) {
    this.pages = new Pages(options.values, options.prefix, root.nextPageId);
    this.seq = root.compactedSeq;
  }

  static async open(options: RowStoreOptions): Promise<RowStore> {
    const { values, prefix } = options;
    const root = await readRoot(values, prefix);
    const store = new RowStore(options, root ?? EMPTY_ROOT);
    const commits = await readJournal(values, prefix, store.seq);
    if (commits && (root ?? commits.length > 0)) commits.forEach((text) => store.applyCommit(text));
    else await store.searchForCommits();
    return store;
  }

  peek(table: string, key: string): string | undefined {
    return this.view().peek(table, key);
  }

  getMany(table: string, keys: readonly string[]): Promise<(string | undefined)[]> {
    return this.view().getMany(table, keys);
  }

  scan(table: string, range: KeyRange): Promise<SortedRows> {
    return this.view().scan(table, range);
  }

  load(table: string): Promise<Map<string, unknown>> {
    return this.view().load(table);
  }

  pageStarts(table: string): Promise<string[]> {
    return this.view().pageStarts(table);
  }

  /** Lets `work` read the rows as they are now, while commits go on. No page is deleted meanwhile. */
  async withSnapshot<Result>(work: (rows: RowSource) => Promise<Result>): Promise<Result> {
    const layers = this.layers.map(
      (layer) => new Map([...layer].map(([table, rows]) => [table, new Map(rows)])),
    );
    this.snapshotCount++;
    try {
      return await work(new RowView(this.pages, this.root.trees, layers));
    } finally {
      this.snapshotCount--;
    }
  }

  /** All of the rows are stored once this resolves, and none if it rejects. One commit at a time. */
  async commit(rows: Rows): Promise<void> {
    const { values, prefix, onCompactionError } = this.options;
    if (rows.size === 0) return;
    const commit = commitOf(rows);
    if (!commit) return this.enqueueCompaction(rows);

    const text = journalText(commit);
    await asWrite(writeCommit(values, prefix, this.seq + 1, text));
    this.applyCommit(text, commit);
    const { commits, chars } = this.backlog;
    if (commits >= COMPACT_AFTER_COMMITS || chars >= COMPACT_AFTER_CHARS)
      this.enqueueCompaction(new Map()).catch(onCompactionError);
  }

  /** Reads every row, and finds the tables in which some are unreadable. */
  async findDamage(onProgress: (fraction: number) => void): Promise<Damage> {
    await this.compaction;
    return findDamage(this.pages, this.root.trees, this.layers, onProgress);
  }

  /** Renames and drops tables, and then adds the rows, as one commit. */
  async rearrange(rearrangement: Rearrangement, rows: Rows): Promise<void> {
    await this.enqueueCompaction(rows, rearrangement);
    this.isWhole = true;
  }

  /** Resolves when no compaction is running. */
  idle(): Promise<void> {
    return this.compaction;
  }

  /** For a store that is new or damaged. It lists every key, which is too slow for each start. */
  private async searchForCommits(): Promise<void> {
    const { values, prefix } = this.options;
    for (const [seq, text] of await searchJournal(values, prefix, this.seq)) {
      if (text === undefined || seq > this.seq + 1) this.isWhole = false;
      this.seq = seq - 1;
      if (text === undefined) this.applyCommit('', []);
      else this.applyCommit(text);
    }
    const seemsNew = this.root === EMPTY_ROOT && this.seq === 0;
    if (seemsNew && (await values.keys(prefix)).length > 0) this.isWhole = false;
  }

  private applyCommit(text: string, commit = parseCommit(text)): void {
    addCommit(this.lastLayer, commit);
    this.seq++;
    this.backlog.commits++;
    this.backlog.chars += text.length;
  }

  private enqueueCompaction(extra: Rows, rearrangement?: Rearrangement): Promise<void> {
    this.backlog = { commits: 0, chars: 0 };
    const committed = this.compaction.then(() => asWrite(this.compact(extra, rearrangement)));
    this.compaction = committed.then(
      () => this.collectGarbage().catch(this.options.onCompactionError),
      () => undefined,
    );
    return committed;
  }

  private async compact(extra: Rows, rearrangement?: Rearrangement): Promise<void> {
    const { values, prefix, onCompactionError } = this.options;
    let base: Root = { ...this.root, compactedSeq: this.seq };
    let compacted = this.layers;
    this.lastLayer = emptyLayer();
    this.layers = [...compacted, this.lastLayer];
    if (rearrangement) {
      const trees = Object.fromEntries(renamed(Object.entries(base.trees), rearrangement));
      base = { ...base, trees, garbage: 'unlisted' };
      compacted = compacted.map((layer) => new Map(renamed([...layer], rearrangement)));
    }

    const firstNewPageId = this.pages.nextId;
    const root = await this.writePages(base, compacted, extra, rearrangement?.damage).catch(
      async (error: unknown) => {
        await this.pages.abandonFrom(firstNewPageId).catch(onCompactionError);
        throw error;
      },
    );
    await writeRoot(values, prefix, root);
    [this.root, this.layers] = [root, [this.lastLayer]];
  }

  /** Writes layers and extra rows into the base's trees, and gives the root that would commit them. */
  private async writePages(
    base: Root,
    layers: readonly JournalLayer[],
    extra: Rows,
    damage?: Damage,
  ): Promise<Root> {
    const { pages } = this;
    const trees = { ...base.trees };
    // Any pages numbered since the last root are those of compactions that failed.
    const retired: PageRef[] = [[base.nextPageId, pages.nextId - base.nextPageId, 0, true]];
    const writerFor = (table: string): PageWriter => ({
      add: (lines) => pages.add(lines, this.options.isCopied(table)),
      readAndRetire: (refs) => {
        retired.push(...refs);
        return pages.peek(refs);
      },
    });

    for (const [table, readable] of damage ?? [])
      if (trees[table]) trees[table] = await treeOfLeaves(writerFor(table), readable);
    await pages.flush();
    for (const table of new Set([...layers, extra].flatMap((rows) => [...rows.keys()]))) {
      const changes = overlayRows(journalChanges(layers, table), extra.get(table) ?? noRows());
      trees[table] = await updateTree(writerFor(table), trees[table], changes);
    }
    await pages.flush();

    const garbage =
      base.garbage === 'unlisted'
        ? base.garbage
        : { ...base.garbage, pages: [...base.garbage.pages, ...retired] };
    return { ...base, revision: base.revision + 1, trees, nextPageId: pages.nextId, garbage };
  }

  private async collectGarbage(): Promise<void> {
    // The root goes on listing its garbage, so a later compaction deletes it.
    if (this.snapshotCount > 0) return;
    await Promise.allSettled(this.reads);
    await removeGarbage(this.options.values, this.options.prefix, this.pages, this.root);
    this.root = { ...this.root, garbage: { pages: [], journalAfter: this.root.compactedSeq } };
  }

  private view(): RowView {
    return new RowView(this.pages, this.root.trees, this.layers, this.trackRead);
  }

  /** Registers a running read, so that garbage collection waits before deleting its pages. */
  private readonly trackRead = <Result>(read: Promise<Result>): Promise<Result> => {
    this.reads.add(read);
    const forget = (): boolean => this.reads.delete(read);
    read.then(forget, forget);
    return read;
  };
}

async function asWrite(work: Promise<void>): Promise<void> {
  try {
    await work;
  } catch (cause) {
    throw cause instanceof DamagedStore
      ? cause
      : new StorageFailure('The phone refused a write', { cause });
  }
}

function renamed<Value>(
  byTable: readonly [string, Value][],
  { nameOf }: Rearrangement,
): [string, Value][] {
  return byTable.flatMap(([table, value]) => {
    const name = nameOf(table);
    return name === undefined ? [] : [[name, value]];
  });
}
