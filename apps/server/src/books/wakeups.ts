import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { EventEmitter } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { Client } from 'pg';
import { Database } from '../database/database';
import { type Param, prepared } from '../database/prepared';
import { ServerEnvironment } from '../environment';
import { loggable } from '../loggable';

const CHANNEL = 'news';
const RECONNECT_MS = 500;
const GATHER_MS = 10;

const notify = prepared((queries, param: Param<{ userIds: string[] }>) =>
  queries
    .select({ told: sql`pg_notify(${CHANNEL}, id)` })
    .from(sql`unnest(${param('userIds')}::text[]) as id`),
);

/** Tells waiting pulls, on every copy of the server, that a user's books changed. */
@Injectable()
export class Wakeups implements OnModuleInit, OnModuleDestroy {
  private readonly waiting = new EventEmitter().setMaxListeners(0);
  private readonly pending = new Set<string>();
  private listener?: Client;
  private reconnection?: NodeJS.Timeout;
  private isSending = false;
  private isClosed = false;

  constructor(
    private readonly database: Database,
    private readonly environment: ServerEnvironment,
  ) {}

  /** Calls back whenever the user's books change, until the returned function is called. */
  subscribe(userId: string, onChange: () => void): () => void {
    if (this.isClosed) onChange();
    this.waiting.on(userId, onChange);
    return () => this.waiting.off(userId, onChange);
  }

  subscriberCount(userId: string): number {
    return this.waiting.listenerCount(userId);
  }

  /**
   * Call it after the commit, because a NOTIFY inside a transaction makes all such commits queue
   * for one lock. If a wake-up is lost, the pull still finds the change when its wait ends.
   */
  announce(userIds: readonly string[]): void {
    for (const userId of userIds) this.pending.add(userId);
    if (!this.isSending) void this.sendPending();
  }

  onModuleInit(): Promise<void> {
    return this.listen();
  }

  /** Ends every waiting pull, so that the server can stop. */
  async onModuleDestroy(): Promise<void> {
    this.isClosed = true;
    this.wakeAll();
    clearTimeout(this.reconnection);
    await this.listener?.end();
  }

  /** Sends at once, and then pauses. Users announced meanwhile are gathered into the next query. */
  private async sendPending(): Promise<void> {
    this.isSending = true;
    while (this.pending.size > 0 && !this.isClosed) {
      const userIds = [...this.pending];
      this.pending.clear();
      await notify(this.database.queries, { userIds }).catch((error: unknown) => this.warn(error));
      await pause(GATHER_MS);
    }
    this.isSending = false;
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
      // Notifications may have been missed while the listener was disconnected.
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
