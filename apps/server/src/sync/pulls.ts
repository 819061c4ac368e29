import { cursorAhead, formatCheckpoint } from '@jorakhata/domain/sync/checkpoint';
import type { PullQuery, PullReply } from '@jorakhata/domain/sync/protocol';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { readAccountNews } from '../account/account-news';
import { latestCheckpoint, latestVersion } from '../books/latest-checkpoint';
import { Wakeups } from '../books/wakeups';
import { Database } from '../database/database';
import { ServerEnvironment } from '../environment';
import { changesIn } from './change-sources';

/** For one user, on one copy of the server. An open app holds one. */
const MAX_WAITING_PULLS = 50;

@Injectable()
export class Pulls {
  constructor(
    private readonly database: Database,
    private readonly wakeups: Wakeups,
    private readonly environment: ServerEnvironment,
  ) {}

  async page(
    userId: string,
    { since, limit, wait }: PullQuery,
    hangUp?: Promise<void>,
  ): Promise<PullReply> {
    const isWanted = wait === 0 || (await this.waitForChange(userId, since, wait, hangUp));
    if (!isWanted)
      return { changes: [], cursor: since, head: since, serverTime: this.environment.now() };

    return this.database.snapshot(async (queries) => {
      const checkpoint = await latestCheckpoint(queries, userId);
      const head = checkpoint.version;
      if (since > head) throw cursorAhead(head);

      const until = Math.min(head, since + limit);
      const changes = await changesIn(queries, userId, { since, until });
      const isAccountNews = checkpoint.accountVersion > since && checkpoint.accountVersion <= until;
      return {
        changes,
        account: isAccountNews ? await readAccountNews(queries, userId) : undefined,
        cursor: until,
        head,
        mark: formatCheckpoint(checkpoint),
        serverTime: this.environment.now(),
      };
    });
  }

  /** Holds no database connection while it waits. False when the phone hung up meanwhile. */
  private async waitForChange(
    userId: string,
    since: number,
    seconds: number,
    hangUp?: Promise<void>,
  ): Promise<boolean> {
    if (this.wakeups.subscriberCount(userId) >= MAX_WAITING_PULLS)
      throw new Refusal('tooManyRequests', 'Too many waiting pulls', { retryAfterSeconds: 5 });

    let stopWaiting = (): void => undefined;
    // Subscribe before reading the version, so that a change between the two is not missed.
    const woken = new Promise<boolean>((resolve) => {
      const timer = setTimeout(resolve, seconds * 1000, true);
      const unsubscribe = this.wakeups.subscribe(userId, () => resolve(true));
      void hangUp?.then(() => resolve(false));
      stopWaiting = () => {
        clearTimeout(timer);
        unsubscribe();
      };
    });
    try {
      return (await latestVersion(this.database.queries, userId)) !== since || (await woken);
    } finally {
      stopWaiting();
    }
  }
}
