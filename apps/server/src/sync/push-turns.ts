import { MINUTE_MS } from '@jorakhata/domain/calendar';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { ServerEnvironment } from '../environment';

const MAX_PUSHES_A_MINUTE = 1200;
/** Generous, since each phone sends one push at a time. */
const MAX_PUSHES_AT_ONCE = 50;

interface Queue {
  length: number;
  last: Promise<unknown>;
}

/**
 * Limits each user's pushes on this copy of the server. They take turns here, because each would
 * otherwise hold a pooled connection while it waits for the user's lock.
 */
@Injectable()
export class PushTurns {
  private readonly queues = new Map<string, Queue>();
  private readonly countsThisMinute = new Map<string, number>();
  private minute = 0;

  constructor(private readonly environment: ServerEnvironment) {}

  async run<Result>(userId: string, push: () => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(userId) ?? { length: 0, last: Promise.resolve() };
    if (queue.length >= MAX_PUSHES_AT_ONCE || this.count(userId) > MAX_PUSHES_A_MINUTE)
      throw new Refusal('tooManyRequests', 'Too many pushes', { retryAfterSeconds: 10 });

    const turn = queue.last.then(push, push);
    queue.last = turn;
    queue.length++;
    this.queues.set(userId, queue);
    try {
      return await turn;
    } finally {
      if (--queue.length === 0) this.queues.delete(userId);
    }
  }

  private count(userId: string): number {
    const minute = Math.floor(this.environment.now() / MINUTE_MS);
    if (minute !== this.minute) this.countsThisMinute.clear();
    this.minute = minute;
    const count = (this.countsThisMinute.get(userId) ?? 0) + 1;
    this.countsThisMinute.set(userId, count);
    return count;
  }
}
