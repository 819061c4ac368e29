import { type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Queries } from './database';
import { type AnyValues, type Param, prepared, type PreparedStatement } from './prepared';

type Build<Values> = (queries: Queries, param: Param<Values>) => SQLWrapper;
type Results<Steps> = { -readonly [Step in keyof Steps]: Awaited<Steps[Step]> };

/** A read or a write that can share a statement with others. */
interface Part {
  id: number;
  isWrite: boolean;
  build: (queries: Queries, param: (name: string) => Placeholder) => SQLWrapper;
}

interface Call {
  part: Part;
  values: object;
  resolve(rows: unknown): void;
}

const statements = new Map<string, PreparedStatement<AnyValues, { rows: unknown[] }[]>>();
const gathering = new Map<Queries, Call[]>();
let partCount = 0;

/** A select. Its rows travel as JSON, with the names that it gives its columns. */
export function readPart<Values extends object, Row>(
  build: Build<Values>,
): PreparedStatement<Values, Row[]> {
  return callable({ id: ++partCount, isWrite: false, build });
}

export function writePart<Values extends object>(
  build: Build<Values>,
): PreparedStatement<Values, unknown> {
  return callable({ id: ++partCount, isWrite: true, build });
}

/**
 * Starts independent steps, and sends the parts that they begin with as one statement, because a
 * round trip costs more than most parts do. The reads see none of those writes, and no row may be
 * written twice. A failure is thrown once every step has ended, so that none outlives a rollback.
 */
export async function inOneStatement<const Steps extends readonly unknown[]>(
  queries: Queries,
  start: () => Steps,
): Promise<Results<Steps>> {
  const steps = gather(queries, start);
  await Promise.allSettled(steps);
  return Promise.all(steps);
}

function callable<Result>(part: Part): PreparedStatement<object, Result> {
  return (queries, values) =>
    gather(queries, (calls) => new Promise((resolve) => calls.push({ part, values, resolve })));
}

function gather<Started>(queries: Queries, start: (calls: Call[]) => Started): Started {
  const outer = gathering.get(queries);
  if (outer) return start(outer);

  const calls: Call[] = [];
  gathering.set(queries, calls);
  try {
    const started = start(calls);
    if (calls.length > 0) send(queries, calls);
    return started;
  } finally {
    gathering.delete(queries);
  }
}

function send(queries: Queries, calls: readonly Call[]): void {
  const parts = calls.map(({ part }) => part);
  const key = parts.map(({ id }) => id).join();
  const statement = statements.get(key) ?? statementOf(parts);
  statements.set(key, statement);

  const values: AnyValues = {};
  for (const [place, call] of calls.entries())
    for (const [name, value] of Object.entries(call.values)) values[`${name} ${place}`] = value;
  const reply = statement(queries, values);
  for (const [place, call] of calls.entries())
    call.resolve(reply.then(([only]) => only?.rows[place] ?? []));
}

function statementOf(parts: readonly Part[]): PreparedStatement<AnyValues, { rows: unknown[] }[]> {
  return prepared((queries, param: Param<AnyValues>) => {
    const queryOf = ({ build }: Part, place: number): SQL =>
      build(queries, (name) => param(`${name} ${place}`)).getSQL();
    const writes = parts.flatMap((part, place) =>
      part.isWrite ? queries.$with(`write${place}`, {}).as(queryOf(part, place)) : [],
    );
    const reads = parts.map((part, place) =>
      part.isWrite
        ? sql`null`
        : sql`(select json_agg(part) from (${queryOf(part, place)}) as part)`,
    );
    return queries
      .with(...writes)
      .select({ rows: sql<unknown[]>`json_build_array(${sql.join(reads, sql`, `)})` })
      .from(sql`(select) as nothing`);
  });
}
