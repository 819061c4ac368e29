import type { KeyValueStore } from '@/device/device';
import { DamagedStore, unlessDamaged } from './damage';
import { changedLines, journalRows, journalText, noRows, type Rows } from './journal';
import { merge } from './lines';
import { Pages } from './pages';
import { parseStored } from './parse-stored';
import { lookUp, salvage, scan, type Span, type Tree, update } from './tree';

/** The one value that says which pages are the books. Writing it commits a fold. */
interface Root {
  trees: Record<string, Tree | undefined>;
  /** The last journal value that the trees include. */
  foldedSeq: number;
  nextPageId: number;
  /** Pages to delete, named here in case the app stops before it has. */
  retired: number[];
}

const EMPTY_ROOT: Root = { trees: {}, foldedSeq: 0, nextPageId: 1, retired: [] };
const FOLD_AFTER_COMMITS = 48;
const FOLD_AFTER_CHARS = 200_000;
const MAX_NAMED_RETIRED = 10_000;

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
  /** What the journal holds beyond the trees, oldest first. New commits join the last layer. */
  private layers: Rows[] = [noRows()];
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
    const recent = this.layers.flatMap((layer) => layer.get(table) ?? []);
    const known = keys.map((key) => recent.findLast((rows) => rows.has(key))?.get(key));
    const unknown = keys.filter((_, index) => known[index] === undefined);
    const tree = this.root.trees[table];
    const found =
      tree && unknown.length > 0
        ? await this.reading(lookUp(this.pages, tree, unknown))
        : undefined;
    return keys.map((key, index) => (known[index] ?? found?.get(key)) || undefined);
  }

  async scan(table: string, span: Span): Promise<string[]> {
    const changes = changedLines(
      this.layers,
      table,
      (key) => key >= span.from && key < span.before,
    );
    const tree = this.root.trees[table];
    const wider = { ...span, limit: span.limit + changes.length };
    const lines = tree ? await this.reading(scan(this.pages, tree, wider)) : [];
    if (changes.length === 0) return lines;
    const merged = span.reverse ? merge(lines.reverse(), changes).reverse() : merge(lines, changes);
    return merged.slice(0, span.limit);
  }

  /** All of the rows are stored once this resolves, and none if it rejects. One commit at a time. */
  async commit(rows: Rows): Promise<void> {
    const text = journalText(rows);
    if (text === undefined) return this.enqueueFold(rows);

    await this.write(this.storage.setMany([[this.journalKey(this.seq + 1), text]]));
    this.absorb(rows, text.length);
    if (this.backlog.commits >= FOLD_AFTER_COMMITS || this.backlog.chars >= FOLD_AFTER_CHARS) {
      this.enqueueFold(new Map()).catch(this.onFoldError);
    }
  }

  /** The wanted lines of a table, leaving out any that are on a damaged page. */
  async salvage(table: string, isWanted: (line: string) => boolean): Promise<string[]> {
    await this.folding;
    const tree = this.root.trees[table];
    const lines = tree ? await salvage(this.pages, tree, isWanted) : [];
    return merge(lines, changedLines(this.layers, table)).filter(isWanted);
  }

  /** Commits these rows in place of all that the store holds. */
  async replaceAll(rows: Rows): Promise<void> {
    await this.folding;
    const stale = (await this.storage.keys()).filter(
      (key) => key.startsWith(this.prefix) && /\/\d+$/.test(key),
    );
    // Numbering on from every stored key keeps the old values whole until the new root is written.
    const last = stale.reduce(
      (most, key) => Math.max(most, Number(key.split('/').at(-1))),
      this.seq,
    );
    this.pages.nextId = Math.max(this.pages.nextId, last + 1);
    await this.writeRoot({ ...EMPTY_ROOT, foldedSeq: last }, [rows]);
    [this.layers, this.seq, this.isWhole] = [[noRows()], last, true];
    if (stale.length > 0) await this.storage.removeMany(stale).catch(this.onFoldError);
  }

  /** Resolves when no fold is under way. */
  idle(): Promise<void> {
    return this.folding;
  }

  private async replayJournal(): Promise<void> {
    const keys = Array.from({ length: FOLD_AFTER_COMMITS }, (_, index) =>
      this.journalKey(this.seq + 1 + index),
    );
    for (const text of await this.storage.getMany(keys)) {
      if (text === undefined) return;
      const rows = unlessDamaged(() => journalRows(text));
      this.isWhole &&= rows !== undefined;
      this.absorb(rows ?? [], text.length);
    }
    return this.replayJournal();
  }

  private absorb(rows: Rows | [], chars: number): void {
    const layer = this.layers.at(-1);
    for (const [table, changed] of rows) {
      const held = layer?.get(table) ?? new Map<string, string>();
      for (const [key, json] of changed) held.set(key, json);
      layer?.set(table, held);
    }
    this.seq++;
    this.backlog = { commits: this.backlog.commits + 1, chars: this.backlog.chars + chars };
  }

  private enqueueFold(extra: Rows): Promise<void> {
    this.backlog = { commits: 0, chars: 0 };
    const committed = this.folding.then(() => this.fold(extra));
    this.folding = committed.then(
      (tidy) => tidy().catch(this.onFoldError),
      () => undefined,
    );
    return committed.then(() => undefined);
  }

  /** Commits a fold, and gives the work of deleting what it made obsolete. */
  private async fold(extra: Rows): Promise<() => Promise<void>> {
    const { seq, root: previous, pages } = this;
    const folded = [...this.layers];
    this.layers.push(new Map());

    const retired = await this.writeRoot({ ...previous, foldedSeq: seq }, [...folded, extra]);
    this.layers = this.layers.slice(folded.length);

    return async () => {
      await Promise.allSettled(this.reads);
      const journal = Array.from({ length: seq - previous.foldedSeq }, (_, index) =>
        this.journalKey(seq - index),
      );
      if (journal.length > 0) await this.storage.removeMany(journal);
      await pages.remove(retired);
      this.root = { ...this.root, retired: [] };
    };
  }

  /** Writes the layers into the base's trees, and then the root. Gives the pages that they replaced. */
  private async writeRoot(base: Root, layers: readonly Rows[]): Promise<number[]> {
    const { pages } = this;
    const firstNewPageId = pages.nextId;
    const trees = { ...base.trees };
    const retired = [...base.retired];
    try {
      for (const table of new Set(layers.flatMap((rows) => [...rows.keys()]))) {
        trees[table] = await this.write(
          update(pages, trees[table], changedLines(layers, table), retired),
        );
      }
      await this.write(pages.flush());
    } catch (error) {
      await pages.abandonFrom(firstNewPageId).catch(this.onFoldError);
      throw error;
    }

    const root = {
      trees,
      foldedSeq: base.foldedSeq,
      nextPageId: pages.nextId,
      retired: retired.slice(0, MAX_NAMED_RETIRED),
    };
    await this.write(this.storage.setMany([[`${this.prefix}root`, JSON.stringify(root)]]));
    this.root = root;
    return retired;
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

  private journalKey(seq: number): string {
    return `${this.prefix}journal/${seq}`;
  }
}
