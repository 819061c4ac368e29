import { HOUR_MS } from '@jorakhata/domain/calendar';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { lte, sql } from 'drizzle-orm';
import { Database, type Queries } from '../database/database';
import { ServerEnvironment } from '../environment';
import { loggable } from '../loggable';
import { rateLimits } from './rate-limits.table';

export interface RateLimit {
  name: string;
  limit: number;
  windowMs: number;
}

/** Counts in PostgreSQL, so that a limit holds across every copy of the server. */
@Injectable()
export class RateLimits implements OnModuleInit, OnModuleDestroy {
  private sweeper?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly environment: ServerEnvironment,
  ) {}

  /** Counts one use by the subject. Past the limit, it refuses and says how long to wait. */
  async consume(
    rate: RateLimit,
    subject: string,
    queries: Queries = this.database.queries,
  ): Promise<void> {
    const now = this.environment.now();
    const isOver = lte(rateLimits.resetsAt, now);
    const [window] = await queries
      .insert(rateLimits)
      .values({ key: `${rate.name}:${subject}`, used: 1, resetsAt: now + rate.windowMs })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          used: sql`case when ${isOver} then 1 else ${rateLimits.used} + 1 end`,
          resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateLimits.resetsAt} end`,
        },
      })
      .returning();

    if (window && window.used > rate.limit) {
      const retryAfterSeconds = Math.ceil((window.resetsAt - now) / 1000);
      throw new Refusal('tooManyRequests', `Too many ${rate.name}`, { retryAfterSeconds });
    }
  }

  onModuleInit(): void {
    this.sweeper = setInterval(() => {
      this.database.queries
        .delete(rateLimits)
        .where(lte(rateLimits.resetsAt, this.environment.now()))
        .catch((error: unknown) => this.environment.log.warn(loggable(error), 'sweep failed'));
    }, HOUR_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.sweeper);
  }
}
