import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier, type QueryResult } from 'pg';

const DEFAULT_URL = 'postgres://postgres@127.0.0.1:5432/postgres';
const serverUrl = process.env.DATABASE_URL ?? DEFAULT_URL;

export interface ThrowAwayDatabase {
  name: string;
  url: string;
  drop(): Promise<unknown>;
}

async function ask(query: string, values?: string[]): Promise<QueryResult> {
  const client = new Client({ connectionString: serverUrl, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
  } catch (error) {
    const cause = error instanceof Error ? error.message : '';
    throw new Error(
      `PostgreSQL did not answer (${cause}): start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres for a user who may create databases.`,
    );
  }
  return client.query(query, values).finally(() => client.end());
}

export async function checkPostgres(): Promise<void> {
  await ask('select 1');
}

/** The address of a database beside the one in `DATABASE_URL`. */
function urlOf(name: string): string {
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

export async function throwAwayDatabase(): Promise<ThrowAwayDatabase> {
  const name = `jorakhata_test_${randomBytes(6).toString('hex')}`;
  await ask(`create database ${name} encoding 'UTF8' template template0`);
  return { name, url: urlOf(name), drop: () => ask(`drop database ${name} with (force)`) };
}

/** The URL of a persistent database. A new one gets its name only once `fill` has finished. */
export async function persistentDatabase(
  name: string,
  fill: (url: string) => Promise<void>,
): Promise<string> {
  const { rowCount } = await ask('select from pg_database where datname = $1', [name]);
  if (!rowCount) {
    const draft = await throwAwayDatabase();
    await fill(draft.url);
    await ask(`alter database ${draft.name} rename to ${escapeIdentifier(name)}`);
  }
  return urlOf(name);
}
