import { parseStored } from './damage';
import { journalChanges, type JournalLayer, latestIn } from './journal';
import type { Page } from './page-text';
import type { Pages } from './pages';
import type { Root } from './root';
import { mergeRows, noRows, sliceRows, type SortedRows } from './sorted-rows';
import { type KeyRange, lookUpInTree, outlineOf, peekInTree, scanTree, type Tree } from './tree';

export interface RowSource {
  /** The JSON under a key, or empty text. Undefined if only a read of storage can tell. */
  peek(table: string, key: string): string | undefined;
  /** The JSON under each key. */
  getMany(table: string, keys: readonly string[]): Promise<(string | undefined)[]>;
  scan(table: string, range: KeyRange): Promise<SortedRows>;
  /** A whole table, parsed. Rows that only the journal has come last. */
  load(table: string): Promise<Map<string, unknown>>;
  /** The key that each of a table's pages starts from, in order. */
  pageStarts(table: string): Promise<string[]>;
}

/** Reads one root's trees, with journal layers over them. */
export class RowView implements RowSource {
  constructor(
    private readonly pages: Pages,
    private readonly trees: Root['trees'],
    private readonly layers: readonly JournalLayer[],
    /** Wraps each read that needs pages, so that the store can keep them until it ends. */
    private readonly track = <Result>(read: Promise<Result>): Promise<Result> => read,
  ) {}

  peek(table: string, key: string): string | undefined {
    const tree = this.trees[table];
    return latestIn(this.layers, table, key) ?? (tree ? peekInTree(this.pages, tree, key) : '');
  }

  async getMany(table: string, keys: readonly string[]): Promise<(string | undefined)[]> {
    const known = keys.map((key) => latestIn(this.layers, table, key));
    const tree = this.trees[table];
    if (!tree || !known.includes(undefined)) return known.map((json) => json || undefined);
    const unknown = keys.filter((_, index) => known[index] === undefined);
    const found = await this.track(lookUpInTree(this.pages, tree, unknown.sort()));
    return keys.map((key, index) => (known[index] ?? found.get(key)) || undefined);
  }

  async scan(table: string, range: KeyRange): Promise<SortedRows> {
    const isWanted = (key: string): boolean => key >= range.from && key < range.before;
    const changes = journalChanges(this.layers, table, isWanted);
    const tree = this.trees[table];
    const wider = { ...range, limit: range.limit + changes.keys.length };
    const stored = tree ? await this.track(scanTree(this.pages, tree, wider)) : noRows();
    const rows = changes.keys.length > 0 ? mergeRows(stored, changes) : stored;
    const excess = rows.keys.length - range.limit;
    if (excess <= 0) return rows;
    return range.reverse ? sliceRows(rows, excess) : sliceRows(rows, 0, range.limit);
  }

  async load(table: string): Promise<Map<string, unknown>> {
    const changes = journalChanges(this.layers, table);
    const tree = this.trees[table];
    const rows = new Map<string, unknown>();
    for (const page of tree ? await this.track(this.leavesOf(tree)) : [])
      page.values().forEach((value, index) => rows.set(page.keys[index] ?? '', value));
    changes.keys.forEach((key, index) => {
      const json = changes.jsons[index];
      if (json) rows.set(key, parseStored(json));
      else rows.delete(key);
    });
    return rows;
  }

  async pageStarts(table: string): Promise<string[]> {
    const { leaves } = await this.track(outlineOf(this.pages, this.trees[table]));
    return ['', ...leaves.slice(1).map(({ from }) => from)];
  }

  private async leavesOf(tree: Tree): Promise<Page[]> {
    const { leaves } = await outlineOf(this.pages, tree);
    return this.pages.peek(leaves.map(({ ref }) => ref));
  }
}
