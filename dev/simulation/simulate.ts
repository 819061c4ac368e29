import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { Client } from 'pg';
import { pino } from 'pino';
import { Dice } from '../acting/dice';
import { startDevServer } from '../server/dev-server';
import { throwAwayDatabase } from '../server/postgres';
import type { Mode } from './modes';
import { runPairs } from './pairs/run';
import { runFaults } from './run';
import { runTruth } from './truth/run';

export type Tally = Record<string, number>;

interface Outcome {
  seed: number;
  /** How often each thing happened. */
  tally: Tally;
  /** A hash of all the books at the end. One seed always gives the same hash. */
  digest?: string;
  fault?: unknown;
}

const EMPTY_EVERY_TABLE = `do $$ begin
  execute (select 'truncate ' || string_agg(quote_ident(tablename), ',') from pg_tables where schemaname = 'public');
end $$`;

const DIGEST = `select
  md5(string_agg((to_jsonb(documents) - 'version')::text, '' order by owner_id, id)) as digest from documents`;

/** Runs each seed on the real server, from an empty throw-away database. */
export async function* simulate(
  mode: Mode,
  seeds: readonly number[],
  length: number,
): AsyncGenerator<Outcome> {
  const run = { truth: runTruth, pairs: runPairs, faults: runFaults, live: runFaults }[mode];
  const isLive = mode === 'live';
  const clock = { now: 0 };
  const throwAway = await throwAwayDatabase();
  const database = new Client(throwAway.url);
  await database.connect();
  await database.query(`alter database ${throwAway.name} set synchronous_commit = off`);
  const serverErrors: string[] = [];
  const log = pino({ level: 'error' }, { write: (line) => serverErrors.push(line) });
  const server = await startDevServer({ databaseUrl: throwAway.url, log, now: () => clock.now });
  try {
    for (const seed of seeds) {
      const tally: Tally = {};
      const count = (event: string): void => void (tally[event] = (tally[event] ?? 0) + 1);
      const around = { server, database, clock, count, isLive, dice: new Dice(seed), late: [] };
      await database.query(EMPTY_EVERY_TABLE);
      serverErrors.length = 0;
      yield await withSeededIds(seed, () => run(around, length))
        .then(() => assert.deepEqual(serverErrors, [], 'The server failed a request'))
        .then(
          async () => ({
            seed,
            tally,
            ...(await database.query<{ digest: string }>(DIGEST)).rows[0],
          }),
          (fault: unknown) => ({ seed, tally, fault }),
        );
    }
  } finally {
    await database.end();
    await server.app.close();
    await throwAway.drop();
  }
}

/** Seeds the server's random ids. They break ties and order lists, so a run repeats only with them. */
async function withSeededIds<Result>(seed: number, work: () => Promise<Result>): Promise<Result> {
  const { randomUUID } = crypto;
  const dice = new Dice(`ids ${seed}`);
  drawWith(() => dice.uuid());
  return work().finally(() => drawWith(randomUUID));
}

function drawWith(randomUUID: () => string): void {
  Object.assign(crypto, { randomUUID });
  syncBuiltinESMExports();
}
