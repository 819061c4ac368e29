import type { Mark } from '@jorakhata/domain/sync/mark';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { and, eq, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { type Param, prepared } from '../database/prepared';
import { marks } from './marks.table';
import { users } from './users.table';

const checkpointOfUser = prepared((queries, param: Param<{ userId: string }>) => {
  const reachedAt = queries
    .select({ at: marks.at })
    .from(marks)
    .where(and(eq(marks.ownerId, users.id), eq(marks.version, users.version)));
  return queries
    .select({ version: users.version, at: sql`coalesce(${reachedAt}, 0)`.mapWith(Number) })
    .from(users)
    .where(eq(users.id, param('userId')));
});

export async function latestMark(queries: Queries, userId: string): Promise<Mark> {
  const [checkpoint] = await checkpointOfUser(queries, { userId });
  if (!checkpoint) throw new Refusal('signedOut', 'The account no longer exists');
  return checkpoint;
}

/** The newest version in a user's books. */
export async function headOf(queries: Queries, userId: string): Promise<number> {
  return (await latestMark(queries, userId)).version;
}
