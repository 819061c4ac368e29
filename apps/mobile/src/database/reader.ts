import { type StoredDocument, unpackDocuments } from './packing';
import { type Template, Unpacker } from './packing-templates';
import { parseStored } from './storage/damage';
import type { RisingRows } from './storage/gathered-rows';
import type { RowSource } from './storage/row-view';
import type { TableName, Tables } from './tables';

export interface RangeQuery {
  /** Only keys that start with this. `from` and `before` are relative to it. */
  prefix?: string;
  from?: string;
  before?: string;
  reverse?: boolean;
  limit?: number;
}

/** Reads some consecutive rows of a table. */
export type ReadPage<Table extends TableName> = () => Promise<[key: string, row: Tables[Table]][]>;

interface ReaderOptions {
  /** The name that a table is stored under. */
  nameOf: (table: TableName) => string;
  /** Called with the error of each failed read, and rethrows it. */
  onFailure: (error: unknown) => never;
  /** What each read has to wait for, if anything. */
  waitFor?: () => Promise<void> | undefined;
  /** A transaction's own rows, which reads by key then see. */
  uncommitted?: ReadonlyMap<TableName, RisingRows>;
}

const AFTER_EVERY_KEY = '\uffff';

/** Typed reads of what is committed. */
export class TableReader {
  private readonly options: ReaderOptions;
  private readonly unpacker = new Unpacker((keys) =>
    this.lookUp('templates', 'templates', keys).then(parseEach<Template>),
  );

  constructor(
    private readonly store: RowSource,
    options: Partial<ReaderOptions> = {},
  ) {
    this.options = { nameOf: (table) => table, onFailure: rethrow, ...options };
  }

  withUncommitted(uncommitted: ReaderOptions['uncommitted']): TableReader {
    return new TableReader(this.store, { ...this.options, uncommitted });
  }

  /** Rows as the JSON that is stored. */
  jsonsOf(table: TableName, keys: readonly string[]): Promise<(string | undefined)[]> {
    const reading = this.whenReady(table, (name) => this.lookUp(table, name, keys));
    return reading.catch(this.options.onFailure);
  }

  /**
   * The rows at once, if none has to be fetched or unpacked. That is so for nearly all that a save
   * reads, and each promise that it saves is slow on a phone.
   */
  atHand<Table extends TableName>(
    table: Table,
    keys: readonly string[],
  ): (Tables[Table] | undefined)[] | undefined {
    const { nameOf, onFailure, waitFor, uncommitted } = this.options;
    if (uncommitted ?? waitFor?.()) return undefined;
    const rows: (Tables[Table] | undefined)[] = [];
    try {
      for (const key of keys) {
        const json = this.store.peek(nameOf(table), key);
        if (json === undefined || (json && table === 'document')) return undefined;
        rows.push(json ? parseStored(json) : undefined);
      }
    } catch (error) {
      onFailure(error);
    }
    return rows;
  }

  async get<Table extends TableName>(
    table: Table,
    key: string,
  ): Promise<Tables[Table] | undefined> {
    return (await this.getMany(table, [key]))[0];
  }

  async getMany<Table extends TableName>(
    table: Table,
    keys: readonly string[],
  ): Promise<(Tables[Table] | undefined)[]> {
    try {
      const texts = await this.whenReady(table, (name) => this.lookUp(table, name, keys));
      const rows = parseEach<Tables[Table]>(texts);
      return table === 'document' ? await this.unpacked(keys, rows) : rows;
    } catch (error) {
      return this.options.onFailure(error);
    }
  }

  /** Rows in key order. Keys come back without the prefix. */
  async range<Table extends TableName>(
    table: Table,
    range: RangeQuery = {},
  ): Promise<[string, Tables[Table]][]> {
    const {
      prefix = '',
      from = '',
      before = AFTER_EVERY_KEY,
      reverse = false,
      limit = Infinity,
    } = range;
    try {
      const span = { from: prefix + from, before: prefix + before, reverse, limit };
      const { keys, jsons } = await this.whenReady(table, (name) => this.store.scan(name, span));
      const stored = parseStored<Tables[Table][]>(`[${jsons.join()}]`);
      const found: [string, Tables[Table]][] = [];
      (table === 'document' ? await this.unpacked(keys, stored) : stored).forEach((row, index) => {
        if (row !== undefined) found.push([keys[index]?.slice(prefix.length) ?? '', row]);
      });
      return reverse ? found.reverse() : found;
    } catch (error) {
      return this.options.onFailure(error);
    }
  }

  /** A whole table that is small enough to keep in memory. */
  load<Table extends Exclude<TableName, 'document'>>(
    table: Table,
  ): Promise<Map<string, Tables[Table]>> {
    const rows = this.whenReady(table, (name) => this.store.load(name));
    return rows.catch(this.options.onFailure) as Promise<Map<string, Tables[Table]>>;
  }

  /** A whole table in key order, to be read a page at a time. */
  async pagesOf<Table extends TableName>(table: Table): Promise<ReadPage<Table>[]> {
    const starts = await this.whenReady(table, (name) => this.store.pageStarts(name)).catch(
      this.options.onFailure,
    );
    return starts.map(
      (from, index) => () => this.range(table, { from, before: starts[index + 1] }),
    );
  }

  private lookUp(
    table: TableName,
    name: string,
    keys: readonly string[],
  ): Promise<(string | undefined)[]> {
    const committed = this.store.getMany(name, keys);
    const own = this.options.uncommitted?.get(table);
    if (!own) return committed;
    return committed.then((jsons) =>
      keys.map((key, at) => (own.get(key) ?? jsons[at]) || undefined),
    );
  }

  private unpacked<Row>(keys: readonly string[], rows: Row[]): Promise<(Row | undefined)[]> {
    const documents = unpackDocuments(this.unpacker, keys, rows as StoredDocument[]);
    return documents as Promise<(Row | undefined)[]>;
  }

  private whenReady<Result>(
    table: TableName,
    read: (name: string) => Promise<Result>,
  ): Promise<Result> {
    const name = this.options.nameOf(table);
    return this.options.waitFor?.()?.then(() => read(name)) ?? read(name);
  }
}

function rethrow(error: unknown): never {
  throw error;
}

function parseEach<Value>(texts: readonly (string | undefined)[]): (Value | undefined)[] {
  return texts.map((json) => (json === undefined ? undefined : parseStored<Value>(json)));
}
