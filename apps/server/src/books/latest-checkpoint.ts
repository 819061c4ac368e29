import type { Checkpoint } from '@jorakhata/domain/sync/checkpoint';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { and, eq, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { type Param, prepared } from '../database/prepared';
import { checkpoints } from './checkpoints.table';
import { users } from './users.table';

const checkpointOfUser = prepared((queries, param: Param<{ userId: string }>) => {
  const reachedAt = queries
    .select({ at: checkpoints.at })
    .from(checkpoints)
    .where(and(eq(checkpoints.ownerId, users.id), eq(checkpoints.version, users.version)));
  return queries
    .select({
      version: users.version,
      accountVersion: users.accountVersion,
      at: sql`coalesce(${reachedAt}, 0)`.mapWith(Number),
    })
    .from(users)
    .where(eq(users.id, param('userId')));
});

export async function latestCheckpoint(
  queries: Queries,
  userId: string,
): Promise<Checkpoint & { accountVersion: number }> {
  const [checkpoint] = await checkpointOfUser(queries, { userId });
  if (!checkpoint) throw new Refusal('signedOut', 'The account no longer exists');
  return checkpoint;
}

/** The newest version in a user's books. */
export async function latestVersion(queries: Queries, userId: string): Promise<number> {
  return (await latestCheckpoint(queries, userId)).version;
}
