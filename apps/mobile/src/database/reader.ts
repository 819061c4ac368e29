import { jsonOf, keyOf } from './storage/lines';
import { parseStored } from './storage/parse-stored';
import type { RowStore } from './storage/row-store';
import type { TableName, Tables } from './tables';

export interface Range {
  /** Only keys that start with this. `from` and `before` continue it. */
  prefix?: string;
  from?: string;
  before?: string;
  reverse?: boolean;
  limit?: number;
}

const AFTER_EVERY_KEY = '\uffff';

/** Typed reads of what is committed. */
export class Reader {
  constructor(private readonly store: RowStore) {}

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
    const found = await this.store.getMany(table, keys);
    return found.map((json) => (json === undefined ? undefined : parseStored<Tables[Table]>(json)));
  }

  /** Rows in key order. Keys come back without the prefix. */
  async range<Table extends TableName>(
    table: Table,
    range: Range = {},
  ): Promise<[string, Tables[Table]][]> {
    const {
      prefix = '',
      from = '',
      before = AFTER_EVERY_KEY,
      reverse = false,
      limit = Infinity,
    } = range;
    const lines = await this.store.scan(table, {
      from: prefix + from,
      before: prefix + before,
      reverse,
      limit,
    });
    return lines.map((line) => [keyOf(line).slice(prefix.length), parseStored(jsonOf(line))]);
  }
}
