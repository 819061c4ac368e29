import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

/** The lock lets several copies of the server start at once. It ends with the connection. */
export async function migrateUnderLock(
  databaseUrl: string,
  migrationsFolder: string,
): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('jorakhata migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
