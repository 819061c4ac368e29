import { type StoredDocument, unpackDocuments } from './packing';
import { type Template, Unpacker } from './packing-templates';
import { parseStored } from './storage/damage';
import { jsonOf, keyOf } from './storage/lines';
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
  onFailure?: (error: unknown) => never;
  /** What each read has to wait for, if anything. */
  waitFor?: () => Promise<void> | undefined;
}

const AFTER_EVERY_KEY = '\uffff';

/** Typed reads of what is committed. */
export class TableReader {
  private readonly options: ReaderOptions;
  private readonly unpacker = new Unpacker((keys) =>
    this.store.getMany('templates', keys).then(parseEach<Template>),
  );

  constructor(
    private readonly store: RowSource,
    options: Partial<ReaderOptions> = {},
  ) {
    this.options = { nameOf: (table) => table, ...options };
  }

  async get<Table extends TableName>(
    table: Table,
    key: string,
  ): Promise<Tables[Table] | undefined> {
    return (await this.getMany(table, [key]))[0];
  }

  getMany<Table extends TableName>(
    table: Table,
    keys: readonly string[],
  ): Promise<(Tables[Table] | undefined)[]> {
    return this.reading(table, async (name) =>
      this.rowsFrom(table, keys, await this.store.getMany(name, keys)),
    );
  }

  /** Rows in key order. Keys come back without the prefix. */
  range<Table extends TableName>(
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
    return this.reading(table, async (name) => {
      const span = { from: prefix + from, before: prefix + before, reverse, limit };
      const lines = await this.store.scan(name, span);
      const keys = lines.map(keyOf);
      const found: [string, Tables[Table]][] = [];
      (await this.rowsFrom(table, keys, lines.map(jsonOf))).forEach((row, index) => {
        if (row !== undefined) found.push([keys[index]?.slice(prefix.length) ?? '', row]);
      });
      return found;
    });
  }

  /** A whole table in key order, to be read a page at a time. */
  async pagesOf<Table extends TableName>(table: Table): Promise<ReadPage<Table>[]> {
    const starts = await this.reading(table, (name) => this.store.pageStarts(name));
    return starts.map(
      (from, index) => () => this.range(table, { from, before: starts[index + 1] }),
    );
  }

  private async rowsFrom<Table extends TableName>(
    table: Table,
    keys: readonly string[],
    texts: readonly (string | undefined)[],
  ): Promise<(Tables[Table] | undefined)[]> {
    if (table !== 'document') return parseEach(texts);
    const documents = await unpackDocuments(this.unpacker, keys, parseEach<StoredDocument>(texts));
    return documents as (Tables[Table] | undefined)[];
  }

  private reading<Result>(
    table: TableName,
    read: (name: string) => Promise<Result>,
  ): Promise<Result> {
    const { nameOf, onFailure, waitFor } = this.options;
    const start = (): Promise<Result> => read(nameOf(table));
    return (waitFor?.()?.then(start) ?? start()).catch(onFailure);
  }
}

function parseEach<Value>(texts: readonly (string | undefined)[]): (Value | undefined)[] {
  return texts.map((json) => (json === undefined ? undefined : parseStored<Value>(json)));
}
