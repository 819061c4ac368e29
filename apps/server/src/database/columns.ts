import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import {
  bigint,
  type PgBigInt53BuilderInitial,
  type PgColumn,
  type PgTable,
} from 'drizzle-orm/pg-core';

/** The field names of a type, or of every member of a union. */
export type FieldOf<Value> = Value extends unknown ? keyof Value & string : never;

/**
 * A table with a column for each field of `Value`, other than those stored or computed `Elsewhere`.
 * A write would silently drop a field that has no column, so this makes it a type error.
 */
export type TableFor<Value, Elsewhere = never> = PgTable &
  ColumnForEachField<Exclude<FieldOf<Value>, Elsewhere>>;

export type ColumnForEachField<Field extends string> = { [Name in Field]: PgColumn };

/** Paisa, thousandths, versions and instants. All stay below 2^53, so they travel as numbers. */
export function wholeNumber(): PgBigInt53BuilderInitial<''> {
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

/** Drops a row's nulls, because a record omits the optional fields that it lacks. */
export function withoutNulls(row: object): Record<string, unknown> {
  const present: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(row)) if (value !== null) present[key] = value;
  return present;
}
