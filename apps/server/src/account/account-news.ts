import type { AccountNews } from '@jorakhata/domain/account/access';
import { and, eq, max, not } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { users } from '../books/users.table';
import type { Queries } from '../database/database';
import { claims } from './auth.table';

/** Puts each user's number and waiting claims into their next pull. */
export async function announceAccount(
  transaction: BooksTransaction,
  userIds: readonly string[],
): Promise<void> {
  transaction.requireLocks(userIds);
  for (const userId of userIds) {
    await transaction.queries
      .update(users)
      .set({ accountVersion: transaction.nextVersion(userId) })
      .where(eq(users.id, userId));
  }
}

export async function readAccountNews(
  queries: Queries,
  userId: string,
): Promise<AccountNews | undefined> {
  const [news] = await queries
    .select({ phone: users.phone, claimEndsAt: max(claims.expiresAt) })
    .from(users)
    .leftJoin(claims, and(eq(claims.userId, users.id), not(claims.isApproved)))
    .where(eq(users.id, userId))
    .groupBy(users.id);
  return news;
}
