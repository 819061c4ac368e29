import { Refusal } from '@jorakhata/domain/sync/refusal';
import { eq } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { users } from './users.table';

/** The newest version in a user's books. */
export async function headOf(queries: Queries, userId: string): Promise<number> {
  const [user] = await queries
    .select({ version: users.version })
    .from(users)
    .where(eq(users.id, userId));
  if (!user) throw new Refusal('signedOut', 'The account no longer exists');
  return user.version;
}
