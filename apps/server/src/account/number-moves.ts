import { DORMANT_AFTER_MS } from '@jorakhata/domain/account/sign-in';
import { eq, or } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { userWithPhone } from '../books/phone-owner';
import { users } from '../books/users.table';
import { reissueGroupInvitations, showNumberInGroups } from '../groups/member-numbers';
import { claimGroupInvitations } from '../groups/membership.store';
import { reissueInvitations, showNumberToPartners } from '../trade/link-numbers';
import { deliverWaitingInvitations } from '../trade/link.store';
import { announceAccount } from './account-news';
import { claims } from './auth.table';

/** Makes a number that was just proven this user's. Whoever else had it is left with none. */
export async function giveNumber(
  transaction: BooksTransaction,
  userId: string,
  phone: string,
): Promise<void> {
  const { queries, now } = transaction;
  if ((await userWithPhone(queries, phone)) !== userId) {
    await releaseNumber(transaction, phone);
    await queries.update(users).set({ phone, formerPhone: null }).where(eq(users.id, userId));
    await showNumber(transaction, userId, phone);
    await deliverInvitations(transaction, userId, phone);
  }
  await queries.update(users).set({ provenAt: now }).where(eq(users.id, userId));
  await queries.delete(claims).where(or(eq(claims.userId, userId), eq(claims.phone, phone)));
}

/** Takes a number from the user who has it, if anyone. Their books, links and sessions stay. */
export async function releaseNumber(transaction: BooksTransaction, phone: string): Promise<void> {
  const { queries, now } = transaction;
  transaction.requireLocks([await userWithPhone(queries, phone)]);
  const [holder] = await queries
    .update(users)
    .set({ phone: null, formerPhone: phone })
    .where(eq(users.phone, phone))
    .returning();
  if (!holder) return;

  // Invitations go with the number, except those from before it may have been resold.
  const dormantFrom = holder.provenAt + DORMANT_AFTER_MS;
  const addressed = { userId: holder.id, phone, since: dormantFrom <= now ? dormantFrom : 0 };
  await reissueInvitations(transaction, addressed);
  await reissueGroupInvitations(transaction, addressed);
  await showNumber(transaction, holder.id, null);
}

/** Hands a number's new holder the invitations that wait for it. */
export async function deliverInvitations(
  transaction: BooksTransaction,
  userId: string,
  phone: string,
): Promise<void> {
  await deliverWaitingInvitations(transaction, userId, phone);
  await claimGroupInvitations(transaction, userId, phone);
}

async function showNumber(
  transaction: BooksTransaction,
  userId: string,
  phone: string | null,
): Promise<void> {
  await showNumberToPartners(transaction, userId);
  await showNumberInGroups(transaction, userId, phone);
  await announceAccount(transaction, [userId]);
}
