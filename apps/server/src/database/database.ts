import { MINUTE_MS } from '@jorakhata/domain/calendar';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import { ServerEnvironment } from '../environment';
import { loggable } from '../loggable';

/** The pool, or one transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

type Work<Result> = (queries: Queries) => Promise<Result>;

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;
/** A new connection must prepare every statement again, so one is kept through a lull. */
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
/** A server that loses power in a transaction would otherwise hold its users' locks for hours. */
const END_IF_ABANDONED = "set local idle_in_transaction_session_timeout = '1min'";

const queriesOn = (client: Pool | PoolClient): Queries => drizzle(client, { casing: 'snake_case' });

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly queries: Queries;
  private readonly pool: Pool;
  private readonly connections = new WeakMap<PoolClient, Queries>();

  constructor(environment: ServerEnvironment) {
    this.pool = new Pool({
      connectionString: environment.databaseUrl,
      max: POOL_SIZE,
      keepAlive: true,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      idleTimeoutMillis: IDLE_TIMEOUT_MS,
    });
    // A cut connection emits an error, idle or in use, which would otherwise end the process.
    const onLost = (error: Error): void =>
      environment.log.warn(loggable(error), 'database connection lost');
    this.pool.on('error', onLost).on('connect', (client) => client.on('error', onLost));
    this.queries = queriesOn(this.pool);
  }

  transaction<Result>(work: Work<Result>): Promise<Result> {
    return this.inTransaction('begin', work);
  }

  /** Runs several reads against one moment of the database. */
  snapshot<Result>(read: Work<Result>): Promise<Result> {
    return this.inTransaction('begin isolation level repeatable read read only', read);
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }

  /**
   * Drizzle's own transaction is a new object each time, which could keep no prepared statement,
   * and never gives a pooled connection back if it was cut before `begin`.
   */
  private async inTransaction<Result>(begin: string, work: Work<Result>): Promise<Result> {
    const client = await this.pool.connect();
    const queries = this.connections.get(client) ?? queriesOn(client);
    this.connections.set(client, queries);
    try {
      await client.query(`${begin}; ${END_IF_ABANDONED}`);
      const result = await work(queries);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback');
      throw error;
    } finally {
      client.release();
    }
  }
}
