import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { ColumnForEachField, FieldOf } from './columns';

type Fields = Record<string, SQLWrapper>;

/** Selects the fields as one JSON object, omitting nulls as records do. */
export function jsonObject<Value>(fields: Fields): SQL<Value> {
  return sql`(select json_strip_nulls(to_json(one)) from (select ${named(fields)}) as one)`;
}

/** Selects a row's child rows as a JSON array, so that they need no query of their own. */
export function jsonList<Value>(
  table: PgTable & { position: PgColumn },
  fields: ColumnForEachField<FieldOf<Value>>,
  isChild: SQL | undefined,
): SQL<Value[]> {
  const children = sql`select ${named(fields)} from ${table} where ${isChild} order by ${table.position}`;
  return sql`(select coalesce(json_strip_nulls(json_agg(child)), '[]') from (${children}) as child)`;
}

/** A select list that gives each field its own name. */
export function named(fields: Fields): SQL {
  const each = Object.entries(fields).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  return sql.join(each, sql`, `);
}
