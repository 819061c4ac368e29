import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queries } from './database';
import { writePart } from './one-statement';
import type { AnyValues, Param } from './prepared';

/** A row with a field that the table lacks is a type error, as the write would drop that field. */
type Upsert<Table> = <Row extends Record<Exclude<keyof Row, keyof Table>, 'a field with a column'>>(
  queries: Queries,
  rows: readonly Row[],
  common?: AnyValues,
) => Promise<void>;

const quoted = (field: string): string => `"${toSnakeCase(field)}"`;
const listed = (parts: readonly string[]): SQL => sql.raw(parts.join());

/**
 * Writes any number of rows, which travel as one JSON parameter. A `values` list would meet
 * PostgreSQL's limit on parameters, and would be another statement for each number of rows.
 * The `commonFields` are alike in all the rows of a write, and are given only once. With no
 * `keyFields` it only inserts, which costs less.
 */
export function bulkUpsert<Table extends PgTable>(
  table: Table,
  keyFields: readonly string[],
  commonFields: readonly string[] = [],
): Upsert<Table> {
  const columns = Object.entries(getTableColumns(table));
  const ofRow = columns.filter(([field]) => !commonFields.includes(field));
  const shape = ofRow.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  const fields = [...ofRow.map(([field]) => field), ...commonFields];
  const updates = fields
    .filter((field) => !keyFields.includes(field))
    .map((field) => `${quoted(field)} = excluded.${quoted(field)}`);
  const onConflict = sql`on conflict (${listed(keyFields.map(quoted))}) do update set ${listed(updates)}`;
  const upsert = writePart(
    (_, param: Param<AnyValues>) => sql`
      insert into ${table} (${listed(fields.map(quoted))})
      select ${sql.join([sql`*`, ...commonFields.map((field) => param(field))], sql`, `)}
      from json_to_recordset(${param('rows')}) as given(${listed(shape)})
      ${onConflict.if(keyFields.length > 0)}`,
  );
  return async (queries, rows, common) => {
    if (rows.length > 0) await upsert(queries, { rows: JSON.stringify(rows), ...common });
  };
}
