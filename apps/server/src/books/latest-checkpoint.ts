import type { Checkpoint } from '@jorakhata/domain/sync/checkpoint';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { and, eq, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { named } from '../database/json-rows';
import { readPart } from '../database/one-statement';
import { checkpoints } from './checkpoints.table';
import { users } from './users.table';

type Latest = Checkpoint & { accountVersion: number };

const checkpointOfUser = readPart<{ userId: string }, Latest>((queries, param) => {
  const reachedAt = queries
    .select({ at: checkpoints.at })
    .from(checkpoints)
    .where(and(eq(checkpoints.ownerId, users.id), eq(checkpoints.version, users.version)));
  const { version, accountVersion } = users;
  const fields = named({ version, accountVersion, at: sql`coalesce(${reachedAt}, 0)` });
  return sql`select ${fields} from ${users} where ${eq(users.id, param('userId'))}`;
});

export async function latestCheckpoint(queries: Queries, userId: string): Promise<Latest> {
  const [checkpoint] = await checkpointOfUser(queries, { userId });
  if (!checkpoint) throw new Refusal('signedOut', 'The account no longer exists');
  return checkpoint;
}

/** The newest version in a user's books. */
export async function latestVersion(queries: Queries, userId: string): Promise<number> {
  return (await latestCheckpoint(queries, userId)).version;
}
