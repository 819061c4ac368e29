import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import { loggable } from '../http/request-log';
import { World } from '../world';

/** The pool, or one transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly queries: Queries;
  private readonly pool: Pool;

  constructor(world: World) {
    this.pool = new Pool({
      connectionString: world.databaseUrl,
      max: POOL_SIZE,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    });
    // A cut connection emits an error, idle or in use, which would otherwise end the process.
    const onLost = (error: Error): void =>
      world.log.warn(loggable(error), 'database connection lost');
    this.pool.on('error', onLost).on('connect', (client) => client.on('error', onLost));
    this.queries = drizzle(this.pool, { casing: 'snake_case' });
  }

  /** Runs several reads against one moment of the database. */
  snapshot<Result>(read: (queries: Queries) => Promise<Result>): Promise<Result> {
    return this.queries.transaction(read, {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    });
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}
