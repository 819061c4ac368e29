import { parseStored } from './storage/damage';
import { jsonOf, keyOf } from './storage/lines';
import type { RowStore } from './storage/row-store';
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

  constructor(
    private readonly store: RowStore,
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
      (await this.store.getMany(name, keys)).map((json) =>
        json === undefined ? undefined : parseStored<Tables[Table]>(json),
      ),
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
      const keys = { from: prefix + from, before: prefix + before, reverse, limit };
      const lines = await this.store.scan(name, keys);
      return lines.map((line) => parseLine<Table>(line.slice(prefix.length)));
    });
  }

  /** A whole table in key order, to be read a page at a time. */
  async pagesOf<Table extends TableName>(table: Table): Promise<ReadPage<Table>[]> {
    const starts = await this.reading(table, (name) => this.store.pageStarts(name));
    return starts.map(
      (from, index) => () => this.range(table, { from, before: starts[index + 1] }),
    );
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

function parseLine<Table extends TableName>(line: string): [string, Tables[Table]] {
  return [keyOf(line), parseStored(jsonOf(line))];
}
