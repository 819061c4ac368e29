import type { Instant } from '@jorakhata/domain/calendar';
import type { Checkpoint } from '@jorakhata/domain/sync/checkpoint';
import { and, desc, eq, gt, lt, lte, max, min, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Queries } from '../database/database';
import type { Param } from '../database/prepared';
import { checkpoints } from './checkpoints.table';

/** A phone's last checkpoint, and the time up to which checkpoints may have been pruned. */
export type Seen = Checkpoint & { prunedUntil: Instant };

/** The newest version of a user's books that both a phone and the server have. */
export function sharedVersionOf(
  queries: Queries,
  ownerId: SQLWrapper,
  param: Param<Seen>,
): SQL<number> {
  const ofOwner = eq(checkpoints.ownerId, ownerId);
  const lastShared = (isCandidate: SQL): SQLWrapper =>
    queries
      .select({ version: checkpoints.version })
      .from(checkpoints)
      .where(and(ofOwner, isCandidate, lte(checkpoints.at, param('at'))))
      .orderBy(desc(checkpoints.version))
      .limit(1);
  // Other checkpoints are searched only if the phone's own is missing, as after a restore.
  const exact = lastShared(eq(checkpoints.version, param('version')));
  const earlier = lastShared(lt(checkpoints.version, param('version')));

  // A phone whose checkpoint is too old to have been kept is taken at its word.
  const wasPruned = and(
    gt(checkpoints.version, param('version')),
    lte(checkpoints.at, param('prunedUntil')),
  );
  const pruned = queries
    .select({ version: sql`case when ${wasPruned} then ${param('version')}::bigint end` })
    .from(checkpoints)
    .where(ofOwner)
    .orderBy(checkpoints.version)
    .limit(1);
  return sql`coalesce(${exact}, ${earlier}, ${pruned}, 0)`.mapWith(Number);
}

/** Deletes a user's checkpoints up to a time, except the last, which a phone may have pulled since. */
export async function pruneCheckpoints(
  queries: Queries,
  userId: string,
  until: Instant,
): Promise<void> {
  const ofOwner = eq(checkpoints.ownerId, userId);
  // Found from the old end, as the newer checkpoints are many.
  const firstKept = queries
    .select({ version: min(checkpoints.version) })
    .from(checkpoints)
    .where(and(ofOwner, gt(checkpoints.at, until)));
  const lastOld = queries
    .select({ version: max(checkpoints.version) })
    .from(checkpoints)
    .where(
      and(
        ofOwner,
        lt(checkpoints.version, sql`coalesce(${firstKept}, ${Number.MAX_SAFE_INTEGER})`),
      ),
    );
  await queries.delete(checkpoints).where(and(ofOwner, lt(checkpoints.version, lastOld)));
}
