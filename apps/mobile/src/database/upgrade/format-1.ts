import { compareText } from '@jorakhata/domain/text/order';
import type { KeyValueStore } from '@/device/device';
import type { TableSource } from '../copy-tables';
import { parseJoined, removeWhere } from '../storage/copied-values';
import { parseStored } from '../storage/damage';
import type { Tables } from '../tables';

interface Format1Tables extends Tables {
  /** By proposal: the user's records that they said it is no duplicate of. */
  separateFrom: string[];
}

type PageRef = [firstId: number, valueCount: number, length: number];
type Row = [key: string, json: string];

interface Root {
  trees: Partial<Record<string, { root: PageRef; height: number }>>;
  foldedSeq: number;
}

/** A leaf page and the least key that belongs on it. A table with no tree has one, with no page. */
interface Leaf {
  from: string;
  ref?: PageRef;
}

/** A page that fills a value goes on in the next. */
const FULL_VALUE_CHARS = 79_999;

/** A page does not name its table, but these tables' rows can be told by how they begin. */
const PHONE_ONLY_ROWS: [table: keyof Tables, shape: RegExp][] = [
  ['outbox', /^\w+\t\{"(write|request)":/],
  ['refused', /^[\w-]+\t\{"item":/],
  ['local', /^(cart|order-cart|stockTake)\/[^\t]*\t\{/],
];

function format1Prefix(userId: string): string {
  return `books/1/${userId}/`;
}

export function removeFormat1(storage: KeyValueStore, userId: string): Promise<void> {
  return removeWhere(storage, (key) => key.startsWith(format1Prefix(userId)));
}

/**
 * Reads the store of release 1.0.0, and changes nothing. It knows that layout by itself, so that
 * today's store is free to change.
 */
export class Format1Store implements TableSource {
  /** False when the root or a journal value could not be read. */
  isWhole = true;
  /** The tables in which a page has turned out to be unreadable. */
  readonly damagedTables = new Set<string>();
  private root: Root = { trees: {}, foldedSeq: 0 };
  private readonly journal = new Map<string, Map<string, string>>();

  private constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
  ) {}

  /** Undefined if the user has no such store on this phone. */
  static async open(storage: KeyValueStore, userId: string): Promise<Format1Store | undefined> {
    const prefix = format1Prefix(userId);
    const keys = (await storage.keys()).filter((key) => key.startsWith(prefix));
    if (keys.length === 0) return undefined;
    const store = new Format1Store(storage, prefix);
    await store.load(keys.map((key) => key.slice(prefix.length)));
    return store;
  }

  async pagesOf<Table extends keyof Format1Tables>(
    table: Table,
  ): Promise<(() => Promise<[string, Format1Tables[Table]][]>)[]> {
    const tree = this.root.trees[table];
    const [first, ...others] = tree ? await this.leaves(table, '', tree.root, tree.height) : [];
    const leaves = [{ ...first, from: '' }, ...others];
    return leaves.map((leaf, index) => () => this.rowsOf(table, leaf, others[index]?.from));
  }

  private async load(names: readonly string[]): Promise<void> {
    const root = await this.read(['root'], (text) => parseStored<Root>(text));
    if (root) this.root = root;
    // Young books have no root, but then their journal is complete.
    else if (names.includes('root') || !names.includes('journal/1')) await this.salvage(names);

    const lastSeq = numbersUnder('journal/', names).at(-1) ?? 0;
    for (let seq = this.root.foldedSeq + 1; seq <= lastSeq; seq++) {
      const name = `journal/${seq}`;
      const lines = names.includes(name) ? await this.read([name], commitLines) : undefined;
      if (!lines) this.isWhole = false;
      for (const [table = '', key = '', json = ''] of lines ?? []) this.setRow(table, [key, json]);
    }
  }

  /** With the root lost, looks through every page for what the server does not have. */
  private async salvage(names: readonly string[]): Promise<void> {
    this.isWhole = false;
    let text = '';
    for (const id of numbersUnder('page/', names)) {
      const value = (await this.read([`page/${id}`], (read) => read)) ?? '';
      text += value;
      if (value.length >= FULL_VALUE_CHARS) continue;
      for (const row of pageRows(text)) {
        const [table] = PHONE_ONLY_ROWS.find(([, shape]) => shape.test(row.join('\t'))) ?? [];
        if (table && parseJoined([row[1]], parseStored)) this.setRow(table, row);
      }
      text = '';
    }
  }

  private setRow(table: string, [key, json]: Row): void {
    this.journal.set(table, (this.journal.get(table) ?? new Map<string, string>()).set(key, json));
  }

  private async leaves(table: string, from: string, ref: PageRef, height: number): Promise<Leaf[]> {
    if (height === 0) return [{ from, ref }];
    const leaves: Leaf[] = [];
    for (const [key, child] of await this.readPage<PageRef>(table, ref))
      leaves.push(...(await this.leaves(table, key, child, height - 1)));
    return leaves;
  }

  /** A leaf's rows, with the journal's changes to them. */
  private async rowsOf<Table extends keyof Format1Tables>(
    table: Table,
    { from, ref }: Leaf,
    before = '\uffff',
  ): Promise<[string, Format1Tables[Table]][]> {
    const rows = new Map(ref && (await this.readPage<Format1Tables[Table]>(table, ref)));
    for (const [key, json] of this.journal.get(table) ?? []) {
      if (key < from || key >= before) continue;
      if (json) rows.set(key, parseStored(json));
      else rows.delete(key);
    }
    return [...rows].sort(([a], [b]) => compareText(a, b));
  }

  private async readPage<Value>(
    table: string,
    [firstId, valueCount, length]: PageRef,
  ): Promise<[string, Value][]> {
    const names = Array.from({ length: valueCount }, (_, index) => `page/${firstId + index}`);
    const rows = await this.read(names, (text) =>
      text.length === length
        ? pageRows(text).map(([key, json]): [string, Value] => [key, parseStored(json)])
        : undefined,
    );
    if (!rows) this.damagedTables.add(table);
    return rows ?? [];
  }

  /** Joins and parses values. It tries twice, because a phone can read a value as empty once. */
  private async read<Value>(
    names: readonly string[],
    parse: (text: string) => Value | undefined,
  ): Promise<Value | undefined> {
    const keys = names.map((name) => this.prefix + name);
    const attempt = async (): Promise<Value | undefined> =>
      parseJoined(await this.storage.getMany(keys), parse);
    return (await attempt()) ?? attempt();
  }
}

/** In rising order, which is the order that they were written in. */
function numbersUnder(folder: string, names: readonly string[]): number[] {
  return names
    .filter((name) => name.startsWith(folder))
    .map((name) => Number(name.slice(folder.length)))
    .sort((a, b) => a - b);
}

function commitLines(text: string): string[][] | undefined {
  const lines = text.split('\n');
  return lines.pop() === 'end' ? lines.map((line) => line.split('\t')) : undefined;
}

function pageRows(text: string): Row[] {
  return text.split('\n').map((line) => {
    const [key = '', json = ''] = line.split('\t');
    return [key, json];
  });
}
