import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import { loggable } from '../http/request-log';
import { World } from '../world';

/** The pool, or one transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;

const queriesOn = (client: Pool | PoolClient): Queries => drizzle(client, { casing: 'snake_case' });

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
    this.queries = queriesOn(this.pool);
  }

  /** Drizzle never gives a pooled connection back if it was cut before `begin`, so this does. */
  async transaction<Result>(
    work: (queries: Queries) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result> {
    const client = await this.pool.connect();
    return queriesOn(client)
      .transaction(work, config)
      .finally(() => client.release());
  }

  /** Runs several reads against one moment of the database. */
  snapshot<Result>(read: (queries: Queries) => Promise<Result>): Promise<Result> {
    return this.transaction(read, {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    });
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}
