import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Queries } from './database';

export type AnyValues = Record<string, unknown>;

/** Gives the placeholder for one of the values that a prepared statement is run with. */
export type Param<Values> = (name: keyof Values & string) => Placeholder;

export type PreparedStatement<Values, Result> = (
  queries: Queries,
  values: Values,
) => Promise<Result>;

interface Runnable<Result> {
  execute(values: AnyValues): Promise<Result>;
}

let statementCount = 0;

/**
 * A statement that each connection builds and plans only once, as that costs more than running it.
 * The one plan serves small and large books alike, so write the query to fit one index only.
 */
export function prepared<Values extends AnyValues, Result>(
  build: (queries: Queries, param: Param<Values>) => { prepare(name: string): Runnable<Result> },
): PreparedStatement<Values, Result> {
  const name = `statement ${++statementCount}`;
  const built = new WeakMap<Queries, Runnable<Result>>();
  return (queries, values) => {
    const statement = built.get(queries) ?? build(queries, sql.placeholder).prepare(name);
    built.set(queries, statement);
    return statement.execute(values);
  };
}

/** An array parameter as rows. The inner select hides its length, which would force a new plan. */
export function unnested(list: Placeholder, type: 'uuid' | 'text'): SQL {
  return sql`unnest((select ${list}::${sql.raw(type)}[]))`;
}
