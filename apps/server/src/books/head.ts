import type { Mark } from '@jorakhata/domain/sync/mark';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { marks } from './marks.table';
import { users } from './users.table';

export async function latestMark(queries: Queries, userId: string): Promise<Mark> {
  const [user] = await queries
    .select({ version: users.version, at: marks.at })
    .from(users)
    .leftJoin(marks, and(eq(marks.ownerId, users.id), eq(marks.version, users.version)))
    .where(eq(users.id, userId));
  if (!user) throw new Refusal('signedOut', 'The account no longer exists');
  return { version: user.version, at: user.at ?? 0 };
}

/** The newest version in a user's books. */
export async function headOf(queries: Queries, userId: string): Promise<number> {
  return (await latestMark(queries, userId)).version;
}
