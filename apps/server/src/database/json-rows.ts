import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

type Fields = Record<string, SQLWrapper>;

/** These fields as one object that leaves out what is null, as records do. */
export function jsonObject<Value>(fields: Fields): SQL<Value> {
  return sql`(select json_strip_nulls(to_json(one)) from (select ${named(fields)}) as one)`;
}

/** A row's children as a list of such objects, so that they take no query of their own. */
export function jsonList<Value>(
  table: PgTable & { position: PgColumn },
  fields: Fields,
  isChild: SQL | undefined,
): SQL<Value[]> {
  const children = sql`select ${named(fields)} from ${table} where ${isChild} order by ${table.position}`;
  return sql`(select coalesce(json_strip_nulls(json_agg(child)), '[]') from (${children}) as child)`;
}

function named(fields: Fields): SQL {
  const each = Object.entries(fields).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  return sql.join(each, sql`, `);
}
