import { and, eq, gte, inArray } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import type { Addressed } from '../books/phone-owner';
import { endMemberAccess } from './group-departure';
import { groupMembers, groupMemberships } from './groups.table';
import { LockedGroup } from './locked-group';
import { changeMembership, membershipsOf } from './membership.store';

export async function showNumberInGroups(
  transaction: BooksTransaction,
  userId: string,
  phone: string | null,
): Promise<void> {
  const isJoined = eq(groupMemberships.status, 'joined');
  for (const { groupId, memberId } of await membershipsOf(transaction.queries, userId, isJoined)) {
    const group = await LockedGroup.lock(transaction, groupId);
    // An invitation to the new number would make the user two members of one group.
    const double = (await group.members()).find(
      (member) => phone && member.phone === phone && member.id !== memberId,
    );
    if (double?.status === 'joined') await group.changeMember(double.id, { phone: null });
    else if (double) await endMemberAccess(group, double.id);
    await group.changeMember(memberId, { phone });
  }
}

/** Replaces a user's unanswered invitations with ones that wait for the number's next holder. */
export async function reissueGroupInvitations(
  transaction: BooksTransaction,
  { userId, phone, since }: Addressed,
): Promise<void> {
  const { queries } = transaction;
  const withPhone = queries
    .select({ id: groupMembers.id })
    .from(groupMembers)
    .where(and(eq(groupMembers.phone, phone), eq(groupMembers.status, 'invited')));
  const unanswered = await membershipsOf(
    queries,
    userId,
    eq(groupMemberships.status, 'invited'),
    gte(groupMemberships.updatedAt, since),
    inArray(groupMemberships.memberId, withPhone),
  );
  for (const membership of unanswered) {
    await changeMembership(transaction, membership, 'ended');
    await queries
      .insert(groupMemberships)
      .values({ ...membership, id: transaction.newId(), userId: null, version: 0 });
  }
}
