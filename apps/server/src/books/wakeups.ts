import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { EventEmitter } from 'node:events';
import { Client } from 'pg';
import { Database } from '../database/database';
import { loggable } from '../http/request-log';
import { World } from '../world';

const CHANNEL = 'news';
const RECONNECT_MS = 500;

/** Tells waiting pulls, on every copy of the server, that a user's books changed. */
@Injectable()
export class Wakeups implements OnModuleInit, OnModuleDestroy {
  private readonly waiting = new EventEmitter().setMaxListeners(0);
  private listener?: Client;
  private reconnection?: NodeJS.Timeout;
  private isClosed = false;

  constructor(
    private readonly database: Database,
    private readonly world: World,
  ) {}

  /** Calls back on each piece of news for the user, until the returned function is called. */
  subscribe(userId: string, onNews: () => void): () => void {
    this.waiting.on(userId, onNews);
    return () => this.waiting.off(userId, onNews);
  }

  /**
   * Runs after the commit, because a NOTIFY inside a transaction makes all such commits queue for
   * one lock. If it is lost, the pull still finds the news when its wait ends.
   */
  announce(userIds: readonly string[]): void {
    if (userIds.length === 0) return;
    this.database.queries
      .execute(
        sql`select pg_notify(${CHANNEL}, id) from unnest(${sql.param(userIds)}::text[]) as id`,
      )
      .catch((error: unknown) => this.warn(error));
  }

  onModuleInit(): Promise<void> {
    return this.listen();
  }

  async onModuleDestroy(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnection);
    await this.listener?.end();
  }

  private async listen(): Promise<void> {
    const listener = new Client({ connectionString: this.world.databaseUrl, keepAlive: true });
    this.listener = listener;
    listener.on('notification', ({ payload }) => this.waiting.emit(payload ?? ''));
    listener.on('error', (error) => this.warn(error));
    listener.once('end', () => {
      if (!this.isClosed) this.reconnection = setTimeout(() => void this.listen(), RECONNECT_MS);
    });
    try {
      await listener.connect();
      await listener.query(`listen ${CHANNEL}`);
      // Anything may have happened while nobody was listening.
      for (const userId of this.waiting.eventNames()) this.waiting.emit(userId);
    } catch (error) {
      this.warn(error);
      await listener.end();
    }
  }

  private warn(error: unknown): void {
    this.world.log.warn(loggable(error), 'wake-ups interrupted');
  }
}
