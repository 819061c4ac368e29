import { eq, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { users } from './users.table';

/**
 * Who has this phone number, if anyone. The answer holds to the end of the transaction, so that an
 * invitation and a first sign-in cannot miss each other.
 */
export async function userWithPhone(queries: Queries, phone: string): Promise<string | undefined> {
  await queries.execute(sql`select pg_advisory_xact_lock(hashtextextended(${phone}, 0))`);
  const [user] = await queries.select({ id: users.id }).from(users).where(eq(users.phone, phone));
  return user?.id;
}
