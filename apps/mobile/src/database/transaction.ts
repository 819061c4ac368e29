import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { packDocument, type StoredDocument } from './packing';
import { Packer } from './packing-templates';
import type { TableReader } from './reader';
import { GroupedRows, RisingRows } from './storage/gathered-rows';
import type { Rows } from './storage/journal';
import type { SortedRows } from './storage/sorted-rows';
import type { TableName, Tables } from './tables';

/** Values by key. `undefined` is a row that is not there. */
export type TableValues<Table extends TableName> = Map<string, Tables[Table] | undefined>;
type ValuesByTable<Some extends TableName = TableName> = { [Table in Some]?: TableValues<Table> };

/** Derived tables with many rows. A transaction holds those that it writes only as JSON. */
type IndexName =
  | 'ledger'
  | 'credit'
  | 'daybook'
  | 'moves'
  | 'moveRuns'
  | 'deliveries'
  | 'typedCosts'
  | 'gains'
  | 'productMargins';

/** The other tables, whose rows a transaction can read back. */
export type ValueTable = Exclude<TableName, IndexName>;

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
  private readonly indexRows = new Map<TableName, GroupedRows>();
  /** Packed documents and their templates. */
  private readonly packed = new Map<TableName, RisingRows>();
  private readonly packer = new Packer();
  private packedReader?: TableReader;

  constructor(
    readonly committed: TableReader,
    /** Stamped on each write that this transaction queues. */
    readonly runId?: string,
  ) {}

  async get<Table extends ValueTable>(
    table: Table,
    key: string,
  ): Promise<Tables[Table] | undefined> {
    const written: TableValues<Table> | undefined = this.written[table];
    if (written?.has(key)) return written.get(key);
    const read = valuesOf(this.read, table);
    if (!read.has(key)) {
      const reader = this.reader();
      read.set(key, (reader.atHand(table, [key]) ?? (await reader.getMany(table, [key])))[0]);
    }
    return read.get(key);
  }

  async getMany<Table extends ValueTable>(
    table: Table,
    keys: readonly string[],
  ): Promise<(Tables[Table] | undefined)[]> {
    const before = await this.before(table, keys);
    const written = this.changes(table);
    return keys.map((key) => (written.has(key) ? written : before).get(key));
  }

  /** Reads rows as they were before `changes`, and caches them for later reads. */
  async before<Table extends TableName>(
    table: Table,
    keys: readonly string[],
  ): Promise<TableValues<Table>> {
    const read = valuesOf(this.read, table);
    const unread = keys.filter((key) => !read.has(key));
    if (unread.length > 0) {
      const found = await this.reader().getMany(table, unread);
      unread.forEach((key, index) => read.set(key, found[index]));
    }
    return read;
  }

  set<Table extends ValueTable>(table: Table, key: string, value: Tables[Table] | undefined): void {
    this.changes(table).set(key, value);
  }

  /** The row becomes JSON at once, which takes far less memory. */
  setIndexRow<Table extends IndexName>(table: Table, key: string, value?: Tables[Table]): void {
    this.indexRowsOf(table).set(key, jsonOf(value));
  }

  indexRowsOf(table: IndexName): GroupedRows {
    let rows = this.indexRows.get(table);
    if (!rows) this.indexRows.set(table, (rows = new GroupedRows()));
    return rows;
  }

  /** The rows written with `set`, less the documents that have been packed since. */
  changes<Table extends TableName>(table: Table): TableValues<Table> {
    return valuesOf(this.written, table);
  }

  hasChanged(table: TableName): boolean {
    return (
      (this.written[table]?.size ?? 0) > 0 || this.packed.has(table) || this.indexRows.has(table)
    );
  }

  /** How many rows `changes` holds, in all tables. */
  changeCount(): number {
    return sumOf(
      Object.values<Map<string, unknown> | undefined>(this.written),
      (values) => values?.size ?? 0,
    );
  }

  /** Turns the documents written so far into their stored text, from which reads then take them. */
  async packDocuments(): Promise<void> {
    const documents = this.written.document;
    if (!documents?.size) return;
    this.written.document = this.read.document = undefined;

    const packed: (StoredDocument | undefined)[] = [];
    documents.forEach((document) => packed.push(document && packDocument(this.packer, document)));
    if (this.packer.hasUnplaced) {
      const added = await this.packer.placeTemplates((keys) =>
        this.reader().jsonsOf('templates', keys),
      );
      added.forEach((json, key) => this.packedIn('templates').set(key, json));
    }
    const rows = this.packedIn('document');
    let index = 0;
    documents.forEach((_, id) => rows.set(id, jsonOf(packed[index++])));
  }

  async toRows(): Promise<Rows> {
    await this.packDocuments();
    const rows = new Map<string, SortedRows>();
    let table: TableName;
    for (table in this.written) {
      const values = this.written[table];
      if (values?.size) rows.set(table, rowsOf(values));
    }
    this.packed.forEach((rising, name) => rows.set(name, rising.all()));
    this.indexRows.forEach((grouped, name) => rows.set(name, grouped.all()));
    return rows;
  }

  /** Reads what is packed, and under it what is committed. */
  private reader(): TableReader {
    if (this.packed.size === 0) return this.committed;
    return (this.packedReader ??= this.committed.withUncommitted(this.packed));
  }

  private packedIn(table: 'document' | 'templates'): RisingRows {
    let rows = this.packed.get(table);
    if (!rows) this.packed.set(table, (rows = new RisingRows()));
    return rows;
  }
}

function rowsOf(values: ReadonlyMap<string, unknown>): SortedRows {
  const rows = new RisingRows();
  values.forEach((value, key) => rows.set(key, jsonOf(value)));
  return rows.all();
}

function jsonOf(value: unknown): string {
  return value === undefined ? '' : JSON.stringify(value);
}
