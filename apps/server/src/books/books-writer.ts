import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { ServerEnvironment } from '../environment';
import { BooksTransaction, MoreUsersNeeded } from './books-transaction';
import { Wakeups } from './wakeups';

/** Writes users' books in one transaction, and then wakes their phones. */
@Injectable()
export class BooksWriter {
  constructor(
    private readonly database: Database,
    private readonly wakeups: Wakeups,
    private readonly environment: ServerEnvironment,
  ) {}

  async write<Result>(
    userIds: readonly string[],
    work: (transaction: BooksTransaction) => Promise<Result>,
  ): Promise<Result> {
    try {
      const { result, touched } = await this.database.transaction(async (queries) => {
        const transaction = await BooksTransaction.begin(queries, userIds, this.environment.now());
        return { result: await work(transaction), touched: await transaction.finish() };
      });
      this.wakeups.announce(touched);
      return result;
    } catch (error) {
      if (error instanceof MoreUsersNeeded) return this.write([...userIds, ...error.userIds], work);
      throw error;
    }
  }
}
