import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { EventEmitter } from 'node:events';
import { Client } from 'pg';
import { Database } from '../database/database';
import { type Param, prepared } from '../database/prepared';
import { ServerEnvironment } from '../environment';
import { loggable } from '../loggable';

const CHANNEL = 'news';
const RECONNECT_MS = 500;

const notify = prepared((queries, given: Param<{ userIds: string[] }>) =>
  queries
    .select({ told: sql`pg_notify(${CHANNEL}, id)` })
    .from(sql`unnest(${given('userIds')}::text[]) as id`),
);

/** Tells waiting pulls, on every copy of the server, that a user's books changed. */
@Injectable()
export class Wakeups implements OnModuleInit, OnModuleDestroy {
  private readonly waiting = new EventEmitter().setMaxListeners(0);
  private readonly untold = new Set<string>();
  private listener?: Client;
  private reconnection?: NodeJS.Timeout;
  private isTelling = false;
  private isClosed = false;

  constructor(
    private readonly database: Database,
    private readonly environment: ServerEnvironment,
  ) {}

  /** Calls back on each piece of news for the user, until the returned function is called. */
  subscribe(userId: string, onNews: () => void): () => void {
    if (this.isClosed) onNews();
    this.waiting.on(userId, onNews);
    return () => this.waiting.off(userId, onNews);
  }

  /**
   * Runs after the commit, because a NOTIFY inside a transaction makes all such commits queue for
   * one lock. If it is lost, the pull still finds the news when its wait ends.
   */
  announce(userIds: readonly string[]): void {
    for (const userId of userIds) this.untold.add(userId);
    if (!this.isTelling) void this.tell();
  }

  onModuleInit(): Promise<void> {
    return this.listen();
  }

  /** No pull waits at a server that is stopping. */
  async onModuleDestroy(): Promise<void> {
    this.isClosed = true;
    this.wakeAll();
    clearTimeout(this.reconnection);
    await this.listener?.end();
  }

  /** News that comes while some is being told goes out together, in the next query. */
  private async tell(): Promise<void> {
    this.isTelling = true;
    while (this.untold.size > 0) {
      const userIds = [...this.untold];
      this.untold.clear();
      await notify(this.database.queries, { userIds }).catch((error: unknown) => this.warn(error));
    }
    this.isTelling = false;
  }

  private async listen(): Promise<void> {
    const listener = new Client({
      connectionString: this.environment.databaseUrl,
      keepAlive: true,
    });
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
      this.wakeAll();
    } catch (error) {
      this.warn(error);
      await listener.end();
    }
  }

  private wakeAll(): void {
    for (const userId of this.waiting.eventNames()) this.waiting.emit(userId);
  }

  private warn(error: unknown): void {
    this.environment.log.warn(loggable(error), 'wake-ups interrupted');
  }
}
