import { packDocuments } from './packing';
import type { TableReader } from './reader';
import type { Rows, TableRows } from './storage/journal';
import type { TableName, Tables } from './tables';

/** Values by key. `undefined` is a row that is not there. */
export type TableValues<Table extends TableName> = Map<string, Tables[Table] | undefined>;
type ValuesByTable<Some extends TableName = TableName> = { [Table in Some]?: TableValues<Table> };

function valuesOf<Table extends TableName>(
  all: ValuesByTable<Table>,
  table: Table,
): TableValues<Table> {
  let values: TableValues<Table> | undefined = all[table];
  if (!values) all[table] = values = new Map<string, Tables[Table]>();
  return values;
}

/** The writes of one transaction. Only its own reads see them until they are committed. */
export class Transaction {
  /** Work outside the books that follows a commit. Its failure does not undo the commit. */
  readonly afterCommit: (() => Promise<void>)[] = [];
  private readonly written: ValuesByTable = {};
  private readonly read: ValuesByTable = {};

  constructor(
    readonly committed: TableReader,
    /** Stamped on each write that this transaction queues. */
    readonly runId?: string,
  ) {}

  async get<Table extends TableName>(
    table: Table,
    key: string,
  ): Promise<Tables[Table] | undefined> {
    const written: TableValues<Table> | undefined = this.written[table];
    if (written?.has(key)) return written.get(key);
    const read = valuesOf(this.read, table);
    if (!read.has(key)) read.set(key, (await this.committed.getMany(table, [key]))[0]);
    return read.get(key);
  }

  async getMany<Table extends TableName>(
    table: Table,
    keys: readonly string[],
  ): Promise<(Tables[Table] | undefined)[]> {
    const before = await this.before(table, keys);
    const written = this.changes(table);
    return keys.map((key) => (written.has(key) ? written : before).get(key));
  }

  /** Reads rows as they were before this transaction, and caches them for later reads. */
  async before<Table extends TableName>(
    table: Table,
    keys: readonly string[],
  ): Promise<TableValues<Table>> {
    const read = valuesOf(this.read, table);
    const unread = keys.filter((key) => !read.has(key));
    if (unread.length > 0) {
      const found = await this.committed.getMany(table, unread);
      unread.forEach((key, index) => read.set(key, found[index]));
    }
    return read;
  }

  set<Table extends TableName>(table: Table, key: string, value: Tables[Table] | undefined): void {
    this.changes(table).set(key, value);
  }

  changes<Table extends TableName>(table: Table): TableValues<Table> {
    return valuesOf(this.written, table);
  }

  hasChanged(table: TableName): boolean {
    return (this.written[table]?.size ?? 0) > 0;
  }

  /** A row becomes JSON only as it is written, so a large commit's text is never all in memory. */
  async toRows(): Promise<Rows> {
    const documents = await packDocuments(this);
    const rows = new Map<string, TableRows>();
    for (const [table, written] of Object.entries<Map<string, unknown>>(this.written)) {
      const values = table === 'document' ? documents : written;
      if (values.size === 0) continue;
      rows.set(table, {
        keys: () => values.keys(),
        get: (key) => JSON.stringify(values.get(key)) ?? (values.has(key) ? '' : undefined),
      });
    }
    return rows;
  }
}
