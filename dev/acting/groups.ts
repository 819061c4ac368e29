import { equalShares } from '@jorakhata/domain/groups/shares';
import type { Paisa } from '@jorakhata/domain/money/amount';
import assert from 'node:assert/strict';
import type { GroupExpenseInput } from '@/services/groups/expenses';
import { joinedGroups } from '@/services/groups/read-groups';
import type { ShopSession } from '@/services/shop-session';
import { newIdAndDate } from './id-and-date';

/** Shared equally by everyone. It is paid today by the phone's user, unless told otherwise. */
export function sharedExpense(
  shop: ShopSession,
  groupId: string,
  amountPaisa: Paisa,
  more: Partial<GroupExpenseInput> = {},
): GroupExpenseInput {
  const joined = joinedGroups(shop.books.state.getState()).find(
    ({ group }) => group.id === groupId,
  );
  assert.ok(joined, 'The user is not in the group');
  const { payerMemberId = joined.membership.memberId } = more;
  const shares = equalShares(amountPaisa, payerMemberId, joined.group.memberIds);
  const paid = { groupId, payerMemberId, amountPaisa, shares };
  return {
    ...newIdAndDate(shop),
    ...paid,
    kind: 'expense',
    split: 'equal',
    deleted: false,
    ...more,
  };
}
