import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { World } from '../world';
import { Wakeups } from './wakeups';
import { MoreUsersNeeded, Writing } from './writing';

/** The one way that users' books are written: all or nothing, and their phones are told. */
@Injectable()
export class Scribe {
  constructor(
    private readonly database: Database,
    private readonly wakeups: Wakeups,
    private readonly world: World,
  ) {}

  async write<Result>(
    userIds: readonly string[],
    work: (writing: Writing) => Promise<Result>,
  ): Promise<Result> {
    try {
      const { result, touched } = await this.database.transaction(async (queries) => {
        const writing = await Writing.begin(queries, userIds, this.world.now());
        return { result: await work(writing), touched: await writing.finish() };
      });
      this.wakeups.announce(touched);
      return result;
    } catch (error) {
      if (error instanceof MoreUsersNeeded) return this.write([...userIds, ...error.userIds], work);
      throw error;
    }
  }
}
