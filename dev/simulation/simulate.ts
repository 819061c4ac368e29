import { Client } from 'pg';
import { startDevServer } from '../server/dev-server';
import { throwAwayDatabase } from '../server/postgres';
import { run } from './run';

/** Runs each seed on the real server and a throw-away database. Gives how often each thing happened. */
export async function simulate(
  seeds: readonly number[],
  actionCount: number,
): Promise<Record<string, number>> {
  const tally: Record<string, number> = {};
  const count = (event: string): void => void (tally[event] = (tally[event] ?? 0) + 1);
  const clock = { now: 0 };
  const throwAway = await throwAwayDatabase();
  const server = await startDevServer({ databaseUrl: throwAway.url, now: () => clock.now });
  const database = new Client(throwAway.url);
  try {
    await database.connect();
    for (const seed of seeds) {
      await run({ server, database, clock, count }, seed, actionCount).catch((cause: unknown) => {
        throw new Error(`Seed ${seed} failed. Repeat it with --seed ${seed} --runs 1`, { cause });
      });
    }
    const { rows } = await database.query<{ kind: string; status: string }>(
      'select kind, status from proposals',
    );
    for (const { kind, status } of rows) count(`${kind} ${status}`);
    return tally;
  } finally {
    await database.end();
    await server.app.close();
    await throwAway.drop();
  }
}
