import { DAY_MS } from '@jorakhata/domain/calendar';
import type { MemberInvitation } from '@jorakhata/domain/groups/commands';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { and, count, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { BooksTransaction } from '../books/books-transaction';
import { BooksWriter } from '../books/books-writer';
import { userWithPhone } from '../books/phone-owner';
import { type RateLimit, RateLimits } from '../http/rate-limits';
import { leaveGroup } from './group-departure';
import { Groups } from './groups';
import {
  groupExpenses,
  groupMembers,
  groupMemberships,
  groupShares,
  type MembershipRow,
} from './groups.table';
import { LockedGroup } from './locked-group';
import { changeMembership, endMemberships, membershipsOf } from './membership.store';

const INVITATIONS: RateLimit = { name: 'group invitations', limit: 200, windowMs: DAY_MS };

/** Until an invitation is accepted, a group sees the same whether or not the number has an account. */
@Injectable()
export class Memberships {
  constructor(
    private readonly writer: BooksWriter,
    private readonly groups: Groups,
    private readonly limits: RateLimits,
  ) {}

  invite(userId: string, groupId: string, invitation: MemberInvitation): Promise<void> {
    const { editId, memberId, phone } = invitation;
    return this.groups.edit(userId, groupId, editId, async (group) => {
      const { transaction } = group;
      const member = await group.member(memberId);
      const isRepeat = member.phone === phone;
      if (isRepeat && member.status === 'joined') return;
      if (member.status === 'joined') throw new Refusal('stale', 'The member has joined');
      if (!isRepeat && (await group.members()).some((other) => other.phone === phone))
        throw new Refusal('alreadyLinked', 'Another member has that number');
      await this.limits.consume(INVITATIONS, userId, transaction.queries);

      // An invitation that still waits is left as it is: its phone may have accepted it offline.
      const waits = and(
        eq(groupMemberships.memberId, memberId),
        eq(groupMemberships.status, 'invited'),
      );
      if (isRepeat && (await transaction.queries.$count(groupMemberships, waits)) > 0) return;

      const inviteeId = await userWithPhone(transaction.queries, phone);
      await endMemberships(transaction, eq(groupMemberships.memberId, memberId));
      await transaction.queries.insert(groupMemberships).values({
        id: randomUUID(),
        groupId,
        groupName: group.row.name,
        memberId,
        status: 'invited',
        inviterId: userId,
        userId: inviteeId,
        version: inviteeId ? transaction.nextVersion(inviteeId) : 0,
        updatedAt: transaction.now,
      });
      if (!isRepeat) await group.changeMember(memberId, { status: 'invited', phone });
    });
  }

  accept(userId: string, id: string): Promise<void> {
    return this.answer(userId, id, async (transaction, membership) => {
      if (membership.status === 'joined') return;
      if (membership.status === 'ended') throw new Refusal('stale', 'The invitation has ended');
      await changeMembership(transaction, membership, 'joined');
      const group = await LockedGroup.lock(transaction, membership.groupId);
      await group.changeMember(membership.memberId, { status: 'joined' });
      await sendWholeGroup(group, userId);
    });
  }

  decline(userId: string, id: string): Promise<void> {
    return this.answer(userId, id, async (transaction, membership) => {
      if (membership.status === 'joined') throw new Refusal('stale', 'The invitation was accepted');
      await changeMembership(transaction, membership, 'ended');
    });
  }

  leave(userId: string, id: string): Promise<void> {
    return this.answer(userId, id, async (transaction, membership) => {
      if (membership.status === 'invited') throw new Refusal('stale', 'You have not joined');
      if (membership.status === 'joined') await leaveGroup(transaction, membership);
    });
  }

  private answer(
    userId: string,
    id: string,
    work: (transaction: BooksTransaction, membership: MembershipRow) => Promise<void>,
  ): Promise<void> {
    return this.writer.write([userId], async (transaction) => {
      const [own] = await membershipsOf(transaction.queries, userId, eq(groupMemberships.id, id));
      if (!own) throw new Refusal('notFound', 'No such membership');
      await work(transaction, own);
    });
  }
}

async function sendWholeGroup(group: LockedGroup, userId: string): Promise<void> {
  const { transaction, row } = group;
  const members = await transaction.queries
    .select({ id: groupMembers.id })
    .from(groupMembers)
    .where(eq(groupMembers.groupId, row.id));
  const expenses = await transaction.queries
    .select({ id: groupExpenses.id, shareCount: count() })
    .from(groupExpenses)
    .innerJoin(groupShares, eq(groupShares.expenseId, groupExpenses.id))
    .where(eq(groupExpenses.groupId, row.id))
    .groupBy(groupExpenses.id);
  await group.syncToUsers('groupMember', members, [userId]);
  await group.syncToUsers('groupExpense', expenses, [userId]);
  // The group comes last, so that a phone shows no nets until it holds every expense.
  await group.syncToUsers('group', [row], [userId]);
}
