// Any signed-in phone can change the number, a lost one too. So the number that books were moved
// from can claim them back for a week, which is long enough to replace a SIM and too short to resell one.

import { DAY_MS, type Instant } from '@jorakhata/domain/calendar';
import { and, eq, gt, gte, lte, type SQL } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { users } from '../books/users.table';
import type { Queries } from '../database/database';
import { claims, leftNumbers } from './auth.table';

const WAY_BACK_MS = 7 * DAY_MS;

function wasJustLeft(phone: string, now: Instant): SQL | undefined {
  return and(eq(leftNumbers.phone, phone), gt(leftNumbers.leftAt, now - WAY_BACK_MS));
}

/** The users who lost this number to other books, or have just left it. */
export function formerHolders(
  queries: Queries,
  phone: string,
  now: Instant,
): Promise<{ id: string }[]> {
  const lost = queries.select({ id: users.id }).from(users).where(eq(users.formerPhone, phone));
  const left = queries
    .select({ id: leftNumbers.userId })
    .from(leftNumbers)
    .where(wasJustLeft(phone, now));
  return lost.union(left);
}

/** Keeps the way back, unless the user is leaving the number because a stranger has it. */
export async function leaveNumber(
  { queries, now }: BooksTransaction,
  userId: string,
  phone: string,
): Promise<void> {
  await queries.delete(leftNumbers).where(lte(leftNumbers.leftAt, now - WAY_BACK_MS));
  const isWaiting = and(
    eq(claims.userId, userId),
    eq(claims.phone, phone),
    gt(claims.expiresAt, now),
  );
  if ((await queries.$count(claims, isWaiting)) === 0)
    await queries.insert(leftNumbers).values({ userId, phone, leftAt: now });
}

/** Whether books are coming back to a number just left. The numbers since then lose their way back. */
export async function undoLeaving(
  { queries, now }: BooksTransaction,
  userId: string,
  phone: string,
): Promise<boolean> {
  const ofUser = eq(leftNumbers.userId, userId);
  const [left] = await queries
    .select()
    .from(leftNumbers)
    .where(and(ofUser, wasJustLeft(phone, now)))
    .orderBy(leftNumbers.leftAt);
  if (!left) return false;
  await queries.delete(leftNumbers).where(and(ofUser, gte(leftNumbers.leftAt, left.leftAt)));
  return true;
}
