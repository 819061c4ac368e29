import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_URL = 'postgres://postgres@127.0.0.1:5432/postgres';
const serverUrl = process.env.DATABASE_URL ?? DEFAULT_URL;

export interface ThrowAwayDatabase {
  url: string;
  drop(): Promise<void>;
}

export class NoPostgres extends Error {}

async function withServer(work: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({ connectionString: serverUrl, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
  } catch (error) {
    const cause = error instanceof Error ? error.message : '';
    throw new NoPostgres(
      `PostgreSQL did not answer (${cause}): start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres for a user who may create databases.`,
    );
  }
  await work(client).finally(() => client.end());
}

export function checkPostgres(): Promise<void> {
  return withServer((client) => client.query('select 1'));
}

/** Creates a database beside the one in `DATABASE_URL`, unless it is there, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await withServer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (!rowCount)
      await client.query(
        `create database ${escapeIdentifier(name)} encoding 'UTF8' template template0`,
      );
  });
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

export async function throwAwayDatabase(): Promise<ThrowAwayDatabase> {
  const name = `jorakhata_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    drop: () => withServer((client) => client.query(`drop database ${name} with (force)`)),
  };
}
