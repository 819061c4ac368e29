import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queries } from './database';
import { writePart } from './one-statement';
import type { Param } from './prepared';

/** A row with a field that the table lacks is a type error, as the write would drop that field. */
type Upsert<Table> = <Row extends Record<Exclude<keyof Row, keyof Table>, 'a field with a column'>>(
  queries: Queries,
  rows: readonly Row[],
) => Promise<void>;

const quoted = (field: string): string => `"${toSnakeCase(field)}"`;
const listed = (parts: readonly string[]): SQL => sql.raw(parts.join());

/**
 * Writes any number of rows, which travel as one JSON parameter. A `values` list would meet
 * PostgreSQL's limit on parameters, and would be another statement for each number of rows.
 */
export function bulkUpsert<Table extends PgTable>(
  table: Table,
  keyFields: readonly string[],
): Upsert<Table> {
  const columns = Object.entries(getTableColumns(table));
  const fields = columns.map(([field]) => field);
  const shape = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  const updates = fields
    .filter((field) => !keyFields.includes(field))
    .map((field) => `${quoted(field)} = excluded.${quoted(field)}`);
  const upsert = writePart(
    (_, param: Param<{ rows: string }>) => sql`
      insert into ${table} (${listed(fields.map(quoted))})
      select * from json_to_recordset(${param('rows')}) as given(${listed(shape)})
      on conflict (${listed(keyFields.map(quoted))}) do update set ${listed(updates)}`,
  );
  return async (queries, rows) => {
    if (rows.length > 0) await upsert(queries, { rows: JSON.stringify(rows) });
  };
}
