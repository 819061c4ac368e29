import { and, eq } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { isAnyOf } from '../database/columns';
import { groupMemberships, groupRecordVersions, groups, type MembershipRow } from './groups.table';
import { LockedGroup } from './locked-group';
import { endMemberships, membershipsOf } from './membership.store';

/** Ends a member's invitation or access. Their expenses and their net stay in the group. */
export async function endMemberAccess(group: LockedGroup, memberId: string): Promise<void> {
  const { transaction, row, userIds } = group;
  const goneIds = await endMemberships(transaction, eq(groupMemberships.memberId, memberId));
  await transaction.queries
    .delete(groupRecordVersions)
    .where(
      and(eq(groupRecordVersions.groupId, row.id), isAnyOf(groupRecordVersions.userId, goneIds)),
    );
  const stayingIds = userIds.filter((userId) => !goneIds.includes(userId));
  await group.changeMember(memberId, { status: 'named', phone: null }, stayingIds);
}

/** When the last joined user leaves, the group is deleted, as nobody could open it again. */
export async function leaveGroup(
  transaction: BooksTransaction,
  { groupId, memberId }: MembershipRow,
): Promise<void> {
  const group = await LockedGroup.lock(transaction, groupId);
  if (group.userIds.length > 1) return endMemberAccess(group, memberId);
  await endMemberships(transaction, eq(groupMemberships.groupId, groupId));
  await transaction.queries.delete(groups).where(eq(groups.id, groupId));
}

/**
 * Call it before the user's row is deleted. Their unanswered invitations go with that row, and
 * the groups that sent them are told nothing.
 */
export async function leaveAllGroups(transaction: BooksTransaction, userId: string): Promise<void> {
  const isJoined = eq(groupMemberships.status, 'joined');
  for (const membership of await membershipsOf(transaction.queries, userId, isJoined)) {
    await leaveGroup(transaction, membership);
  }
}
