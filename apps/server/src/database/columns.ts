import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { bigint, type PgBigInt53BuilderInitial, type PgColumn } from 'drizzle-orm/pg-core';

/** Paisa, thousandths, versions and instants. All stay below 2^53, so they travel as numbers. */
export function whole(): PgBigInt53BuilderInitial<''> {
  return bigint({ mode: 'number' });
}

/** A check that a text column holds one of the domain's own constants. */
export function isDeclaredValue(column: PgColumn, declared: readonly string[]): SQL {
  const values = declared.map((value) => `'${value}'`).join(', ');
  return sql`${column} in (${sql.raw(values)})`;
}

/** Like `inArray`, with one parameter however many ids there are. */
export function isAnyOf(column: PgColumn, ids: readonly string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** Records leave out what they lack, where rows hold a null. */
export function withoutNulls(row: object): Record<string, unknown> {
  const present: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(row)) if (value !== null) present[key] = value;
  return present;
}
