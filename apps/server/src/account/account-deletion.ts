import type { DeletionAnswer } from '@jorakhata/domain/account/deletion';
import { Injectable } from '@nestjs/common';
import { eq, like } from 'drizzle-orm';
import { signInCodes } from '../auth/auth.table';
import { hashOf } from '../auth/sessions';
import { Scribe } from '../books/scribe';
import { users } from '../books/users.table';
import { Wakeups } from '../books/wakeups';
import { Database } from '../database/database';
import { leaveAllGroups } from '../groups/group-departure';
import { rateLimits } from '../limits/rate-limits.table';
import { deletedAccounts } from './deleted-accounts.table';
import { leavePartners } from './leave-partners';

@Injectable()
export class AccountDeletion {
  constructor(
    private readonly database: Database,
    private readonly scribe: Scribe,
    private readonly wakeups: Wakeups,
  ) {}

  async delete(userId: string): Promise<void> {
    await this.scribe.write([userId], async (writing) => {
      const { queries } = writing;
      await leavePartners(writing, userId);
      await leaveAllGroups(writing, userId);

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
