import { and, eq, gte, sql } from 'drizzle-orm';
import { bulkUpsert } from '../database/bulk-upsert';
import type { Queries } from '../database/database';
import { inOneStatement, writePart } from '../database/one-statement';
import type { Param } from '../database/prepared';
import type { BooksTransaction } from './books-transaction';
import type { ListLayout, RecordLayout } from './layout';

/** Writes whole records under new versions. Their ids must be distinct. */
export type RecordWriter<Value> = (
  transaction: BooksTransaction,
  ownerId: string,
  records: readonly Value[],
  deviceId?: string,
) => Promise<void>;

export function recordWriter<Value extends { id: string }>(
  layout: RecordLayout<Value>,
  { areNew = false } = {},
): RecordWriter<Value> {
  const { table, list } = layout;
  const upsert = bulkUpsert(table, areNew ? [] : ['ownerId', 'id'], ['ownerId', 'deviceId']);
  const writeLines = list && lineWriter(list, areNew);
  const withoutList = list && { [list.field]: undefined };

  return async (transaction, ownerId, records, deviceId) => {
    if (records.length === 0) return;
    const { queries } = transaction;
    const rows: object[] = records.map((record) => {
      const version = transaction.nextVersion(ownerId, list?.of(record)?.length);
      // A literal that begins with a spread is many times slower to add fields to.
      const row = Object.assign({}, record, withoutList, layout.derive?.(record));
      return Object.assign(row, { version });
    });
    await inOneStatement(queries, () => [
      upsert(queries, rows, { ownerId, deviceId }),
      writeLines?.(queries, ownerId, records),
    ]);
  };
}

/** Writes lines over the earlier ones, and deletes those left at the end of a list that has shrunk. */
function lineWriter<Value extends { id: string }>(
  list: ListLayout<Value>,
  areNew: boolean,
): (queries: Queries, ownerId: string, records: readonly Value[]) => Promise<unknown> {
  const { table } = list;
  const upsert = bulkUpsert(table, areNew ? [] : ['ownerId', 'parentId', 'position'], ['ownerId']);
  const trim = writePart((queries, param: Param<{ ends: string }>) => {
    const ends = sql`json_to_recordset(${param('ends')}) as list("ownerId" uuid, id uuid, length integer)`;
    const isLeftOver = and(
      eq(table.ownerId, sql`list."ownerId"`),
      eq(table.parentId, sql`list.id`),
      gte(table.position, sql`list.length`),
    );
    // In a small table the join reads every row. This looks each list up, and mostly spares it.
    const hasShrunk = sql`exists (select from ${ends} where ${queries.$count(table, isLeftOver)} > 0)`;
    return sql`delete from ${table} using ${ends} where ${hasShrunk} and ${isLeftOver}`;
  });

  return (queries, ownerId, records) => {
    const rows: object[] = [];
    const ends: object[] = [];
    for (const record of records) {
      const lines = list.of(record);
      if (!lines) continue;
      ends.push({ ownerId, id: record.id, length: lines.length });
      for (const [position, line] of lines.entries())
        rows.push(Object.assign({}, line, { parentId: record.id, position }));
    }
    return inOneStatement(queries, () => [
      upsert(queries, rows, { ownerId }),
      !areNew && ends.length > 0 && trim(queries, { ends: JSON.stringify(ends) }),
    ]);
  };
}
