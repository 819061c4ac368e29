import type { GroupExpense, GroupMember, GroupMembership } from '@jorakhata/domain/groups/records';
import {
  type GroupTally,
  memberNetOf,
  type MemberTotals,
  NO_MEMBER_TOTALS,
} from '@jorakhata/domain/groups/tally';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { withDistinctNames } from '@jorakhata/domain/text/namesakes';
import { compareText } from '@jorakhata/domain/text/order';
import type { Books } from '@/database/books';
import type { BooksState } from '@/database/state';
import { idAfterDay, type LocalRecord, type Tables } from '@/database/tables';

export interface ListedMember extends GroupMember {
  totals: MemberTotals;
  netPaisa: Paisa;
  isRemoved: boolean;
}

export interface JoinedGroup {
  group: Tables['group'];
  membership: GroupMembership;
  /** Everyone who is or ever was in the group, in the order that they were added. */
  everyone: ListedMember[];
  /** Current members, and any removed one who still owes or is owed. */
  members: ListedMember[];
  tally: GroupTally;
  ownNetPaisa: Paisa;
}

type GroupTables = Pick<BooksState, 'group' | 'groupMember' | 'groupMembership' | 'groupTallies'>;

export function joinedGroups(tables: GroupTables): JoinedGroup[] {
  const allMembers = [...tables.groupMember.values()].sort((a, b) => compareText(a.id, b.id));

  return [...tables.groupMembership.values()].flatMap((membership) => {
    const group = tables.group.get(membership.groupId);
    if (!group || membership.status !== 'joined') return [];
    const tally = tables.groupTallies.get(group.id) ?? {};
    const stored = allMembers
      .filter(({ groupId }) => groupId === group.id)
      .map((member) => {
        const totals = tally[member.id] ?? NO_MEMBER_TOTALS;
        const isRemoved = !group.memberIds.includes(member.id);
        return { ...member, totals, isRemoved, netPaisa: memberNetOf(totals) };
      });
    // The forms refuse a name that is taken, but two offline phones can each add it.
    const members = withDistinctNames(
      stored.filter(({ isRemoved, netPaisa }) => !isRemoved || netPaisa !== 0),
    );
    const everyone = stored.map((member) => members.find(({ id }) => id === member.id) ?? member);
    const ownNetPaisa = memberNetOf(tally[membership.memberId] ?? NO_MEMBER_TOTALS);
    return { group, membership, everyone, members, tally, ownNetPaisa };
  });
}

export function memberName({ everyone }: JoinedGroup, memberId: string | undefined): string {
  return everyone.find(({ id }) => id === memberId)?.name ?? '';
}

/** A group's undeleted expenses: copies that lost a conflict first, then the rest, newest first. */
export async function readGroupExpenses(
  books: Books,
  groupId: string,
  limit = Infinity,
): Promise<LocalRecord<GroupExpense>[]> {
  const rows = await books.read.range('groupBook', { prefix: `${groupId}/`, reverse: true, limit });
  const ids = rows.map(([key]) => idAfterDay(key));
  return (await books.read.getMany('groupExpense', ids)).filter((expense) => expense !== undefined);
}

/** The members to offer in a form: those listed, and any removed one named in the saved expense. */
export function selectableMembers(
  { everyone, members }: JoinedGroup,
  saved?: GroupExpense,
): ListedMember[] {
  const namedIds = [saved?.payerMemberId, ...(saved?.shares ?? []).map(({ memberId }) => memberId)];
  return everyone.filter((member) => members.includes(member) || namedIds.includes(member.id));
}
