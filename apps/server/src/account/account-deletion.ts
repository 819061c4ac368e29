import type { DeletionAnswer } from '@jorakhata/domain/account/deletion';
import { Injectable } from '@nestjs/common';
import { eq, like } from 'drizzle-orm';
import { BooksWriter } from '../books/books-writer';
import { users } from '../books/users.table';
import { Wakeups } from '../books/wakeups';
import { Database } from '../database/database';
import { leaveAllGroups } from '../groups/group-departure';
import { rateLimits } from '../http/rate-limits.table';
import { signInCodes } from './auth.table';
import { deletedAccounts } from './deleted-accounts.table';
import { leavePartners } from './leave-partners';
import { hashOf } from './sessions';

@Injectable()
export class AccountDeletion {
  constructor(
    private readonly database: Database,
    private readonly writer: BooksWriter,
    private readonly wakeups: Wakeups,
  ) {}

  async delete(userId: string): Promise<void> {
    await this.writer.write([userId], async (transaction) => {
      const { queries } = transaction;
      await leavePartners(transaction, userId);
      await leaveAllGroups(transaction, userId);

      const ofUser = eq(users.id, userId);
      const phone = queries.select({ phone: users.phone }).from(users).where(ofUser);
      await queries.delete(signInCodes).where(eq(signInCodes.phone, phone));
      await queries.delete(rateLimits).where(like(rateLimits.key, `%:${userId}%`));
      // The books, photos, shared links and sessions all cascade from this row.
      await queries.delete(users).where(ofUser);
      await queries
        .insert(deletedAccounts)
        .values({ userIdHash: hashOf(userId) })
        .onConflictDoNothing();
    });
    // The user's other phones stop waiting for news, and find their sessions gone.
    this.wakeups.announce([userId]);
  }

  async confirm(userId: string): Promise<DeletionAnswer> {
    const ofUser = eq(deletedAccounts.userIdHash, hashOf(userId));
    return { isDeleted: (await this.database.queries.$count(deletedAccounts, ofUser)) > 0 };
  }
}
