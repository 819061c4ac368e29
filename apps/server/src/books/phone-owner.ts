import type { Instant } from '@jorakhata/domain/calendar';
import { eq, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { users } from './users.table';

/** Locks a number, so that an invitation to it and its first sign-in cannot miss each other. */
export async function lockPhoneNumber(queries: Queries, phone: string): Promise<void> {
  await queries.execute(sql`select pg_advisory_xact_lock(hashtextextended(${phone}, 0))`);
}

/** Who has this phone number, if anyone. The answer holds to the end of the transaction. */
export async function userWithPhone(queries: Queries, phone: string): Promise<string | undefined> {
  await lockPhoneNumber(queries, phone);
  const [user] = await queries.select({ id: users.id }).from(users).where(eq(users.phone, phone));
  return user?.id;
}

export async function phoneOfUser(queries: Queries, userId: string): Promise<string | null> {
  const [user] = await queries.select().from(users).where(eq(users.id, userId));
  return user?.phone ?? null;
}

/** Picks the invitations that reached a user through a number, from a time on. */
export interface Addressed {
  userId: string;
  phone: string;
  since: Instant;
}
