import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queries } from './database';

type Upsert = (queries: Queries, rows: readonly object[]) => Promise<void>;

/**
 * Makes a writer of any number of rows, which travel as one JSON parameter. A `values` list would
 * meet PostgreSQL's limit on parameters, and takes longer to build than to run.
 */
export function bulkUpsert(table: PgTable, keyFields: readonly string[]): Upsert {
  const fields = Object.entries(getTableColumns(table));
  const quoted = (field: string): string => `"${toSnakeCase(field)}"`;
  const columns = fields.map(([field]) => quoted(field));
  const shape = fields.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  const updates = columns.map((column) => `${column} = excluded.${column}`);

  const head = sql.raw(`(${columns.join()}) select * from json_to_recordset`);
  const tail = sql.raw(
    `as given(${shape.join()}) on conflict (${keyFields.map(quoted).join()}) do update set ${updates.join()}`,
  );

  return async (queries, rows) => {
    if (rows.length === 0) return;
    await queries.execute(sql`insert into ${table} ${head}(${JSON.stringify(rows)}) ${tail}`);
  };
}
