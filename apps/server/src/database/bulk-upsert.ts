import { getTableColumns, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queries } from './database';
import { type AnyValues, type Param, prepared, type PreparedStatement } from './prepared';

/** A row with a field that the table lacks is a type error, as the write would drop that field. */
type Upsert<Table> = <Row extends Record<Exclude<keyof Row, keyof Table>, 'a field with a column'>>(
  queries: Queries,
  rows: readonly Row[],
) => Promise<void>;

/**
 * Writes any number of rows, which travel as one JSON parameter. A `values` list would meet
 * PostgreSQL's limit on parameters, and would be another statement for each number of rows.
 */
export function upsertFromJson(
  table: PgTable,
  keyFields: readonly string[],
  json: Placeholder,
): SQL {
  const fields = Object.entries(getTableColumns(table));
  const quoted = (field: string): string => `"${toSnakeCase(field)}"`;
  const listed = (parts: readonly string[]): SQL => sql.raw(parts.join());
  const columns = fields.map(([field]) => quoted(field));
  const shape = fields.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  const updates = columns.map((column) => `${column} = excluded.${column}`);
  return sql`
    insert into ${table} (${listed(columns)})
    select * from json_to_recordset(${json}) as given(${listed(shape)})
    on conflict (${listed(keyFields.map(quoted))}) do update set ${listed(updates)}`;
}

/** Begins a query that also makes these writes. Its own select sees the rows as they were before. */
export function withWrites(queries: Queries, ...writes: SQL[]): ReturnType<Queries['with']> {
  return queries.with(
    ...writes.map((write, index) => queries.$with(`write${index}`, {}).as(write)),
  );
}

/** Several writes as one statement, and so one round trip. */
export function preparedWrites<Values extends AnyValues>(
  writes: (param: Param<Values>) => SQL[],
): PreparedStatement<Values, unknown> {
  return prepared((queries, param: Param<Values>) =>
    withWrites(queries, ...writes(param))
      .select({})
      .from(sql`(select) as nothing`),
  );
}

export function bulkUpsert<Table extends PgTable>(
  table: Table,
  keyFields: string[],
): Upsert<Table> {
  const upsert = preparedWrites((param: Param<{ rows: string }>) => [
    upsertFromJson(table, keyFields, param('rows')),
  ]);
  return async (queries, rows) => {
    if (rows.length > 0) await upsert(queries, { rows: JSON.stringify(rows) });
  };
}
