import type { Session } from '@jorakhata/domain/account/sign-in';
import type { Instant } from '@jorakhata/domain/calendar';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { BooksTransaction } from '../books/books-transaction';
import { holdPhone } from '../books/phone-owner';
import { users } from '../books/users.table';
import type { Queries } from '../database/database';
import { deliverWaitingGroupInvitations } from '../groups/membership.store';
import { deliverWaitingInvitations } from '../trade/link.store';

/** The user with this phone, who is created on a first sign-in, and their next seat. */
export async function enrol(
  queries: Queries,
  phone: string,
  now: Instant,
): Promise<Pick<Session, 'userId' | 'seat'>> {
  const [user] = await queries
    .insert(users)
    .values({ id: randomUUID(), phone, lastSeat: 1, createdAt: now })
    .onConflictDoUpdate({ target: users.phone, set: { lastSeat: sql`${users.lastSeat} + 1` } })
    .returning({ userId: users.id, seat: users.lastSeat });
  if (!user) throw new Error('An upsert returned no row');

  if (user.seat === 1) {
    await holdPhone(queries, phone);
    const transaction = await BooksTransaction.begin(queries, [user.userId], now);
    await deliverWaitingInvitations(transaction, user.userId, phone);
    await deliverWaitingGroupInvitations(transaction, user.userId, phone);
    await transaction.finish();
  }
  return user;
}
