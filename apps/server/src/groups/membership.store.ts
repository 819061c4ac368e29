import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import type { Queries } from '../database/database';
import { groupMembers, groupMemberships, type MembershipRow } from './groups.table';

export function membershipsOf(
  queries: Queries,
  userId: string,
  ...filters: SQL[]
): Promise<MembershipRow[]> {
  return queries
    .select()
    .from(groupMemberships)
    .where(and(eq(groupMemberships.userId, userId), ...filters));
}

/** The change is synced only to the membership's own user, and not to the group. */
export async function changeMembership(
  transaction: BooksTransaction,
  { id, userId }: Pick<MembershipRow, 'id' | 'userId'>,
  status?: MembershipRow['status'],
): Promise<void> {
  const version = userId ? transaction.nextVersion(userId) : 0;
  await transaction.queries
    .update(groupMemberships)
    .set({ status, userId, version, updatedAt: transaction.now })
    .where(eq(groupMemberships.id, id));
}

/** Returns the ids of the users whose memberships it ended. */
export async function endMemberships(
  transaction: BooksTransaction,
  filter: SQL,
): Promise<string[]> {
  // The row lock keeps a first sign-in from collecting an invitation while it is being withdrawn.
  const open = await transaction.queries
    .select()
    .from(groupMemberships)
    .where(and(filter, ne(groupMemberships.status, 'ended')))
    .for('update');
  const userIds = open.flatMap(({ userId }) => userId ?? []);
  transaction.requireLocks(userIds);
  for (const membership of open) await changeMembership(transaction, membership, 'ended');
  return userIds;
}

/** Hands a new user the invitations sent to their number. The groups learn nothing of it. */
export async function claimGroupInvitations(
  transaction: BooksTransaction,
  userId: string,
  phone: string,
): Promise<void> {
  const waiting = await transaction.queries
    .select({ id: groupMemberships.id })
    .from(groupMembers)
    .innerJoin(groupMemberships, eq(groupMemberships.memberId, groupMembers.id))
    .where(
      and(
        eq(groupMembers.phone, phone),
        eq(groupMemberships.status, 'invited'),
        isNull(groupMemberships.userId),
      ),
    );
  for (const { id } of waiting) await changeMembership(transaction, { id, userId });
}
