import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Queries } from './database';

export type AnyValues = Record<string, unknown>;

/** Stands, while a statement is built, for one of the values that it will be run with. */
export type Param<Values> = (name: keyof Values & string) => Placeholder;

export type Statement<Values, Result> = (queries: Queries, values: Values) => Promise<Result>;

interface Runnable<Result> {
  execute(values: AnyValues): Promise<Result>;
}

let statementCount = 0;

/**
 * A statement that each connection builds, parses and plans once, which costs more than running it.
 * That one plan serves the smallest books and the largest, so write it to fit one index only.
 */
export function prepared<Values extends AnyValues, Result>(
  build: (queries: Queries, given: Param<Values>) => { prepare(name: string): Runnable<Result> },
): Statement<Values, Result> {
  const name = `statement ${++statementCount}`;
  const built = new WeakMap<Queries, Runnable<Result>>();
  return (queries, values) => {
    const statement = built.get(queries) ?? build(queries, sql.placeholder).prepare(name);
    built.set(queries, statement);
    return statement.execute(values);
  };
}

/** A given list as rows. The inner select hides its length, or PostgreSQL would plan for each anew. */
export function eachOf(list: Placeholder, type: 'uuid' | 'text'): SQL {
  return sql`unnest((select ${list}::${sql.raw(type)}[]))`;
}
