import { parseStored, unlessDamaged } from './storage/damage';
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

const AFTER_EVERY_KEY = '\uffff';

/** Typed reads of what is committed. */
export class TableReader {
  constructor(
    private readonly store: Pick<RowStore, 'getMany' | 'scan' | 'salvage'>,
    /** Called with the error of each failed read, and rethrows it. */
    private readonly onFailure?: (error: unknown) => never,
  ) {}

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
    return this.store
      .getMany(table, keys)
      .then((found) =>
        found.map((json) => (json === undefined ? undefined : parseStored<Tables[Table]>(json))),
      )
      .catch(this.onFailure);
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
    return this.store
      .scan(table, {
        from: prefix + from,
        before: prefix + before,
        reverse,
        limit,
      })
      .then((lines) => lines.map((line) => parseLine<Table>(line.slice(prefix.length))))
      .catch(this.onFailure);
  }

  /** The rows that can still be read from damaged books, or those of them that have a field. */
  async salvage<Table extends TableName>(
    table: Table,
    field?: string,
  ): Promise<[string, Tables[Table]][]> {
    const lines = await this.store.salvage(table, (line) => !field || line.includes(`"${field}":`));
    return lines.flatMap((line) => unlessDamaged(() => [parseLine<Table>(line)]) ?? []);
  }
}

function parseLine<Table extends TableName>(line: string): [string, Tables[Table]] {
  return [keyOf(line), parseStored(jsonOf(line))];
}
