import { equalShares } from '@jorakhata/domain/groups/shares';
import type { Paisa } from '@jorakhata/domain/money/amount';
import assert from 'node:assert/strict';
import type { ExpenseInput } from '@/services/groups/expenses';
import { joinedGroups } from '@/services/groups/reading';
import type { ShopSession } from '@/services/shop-session';
import { stamp } from './stamp';

/** Shared equally by everyone. It is paid today by the phone's user, unless told otherwise. */
export function sharedExpense(
  shop: ShopSession,
  groupId: string,
  amountPaisa: Paisa,
  more: Partial<ExpenseInput> = {},
): ExpenseInput {
  const joined = joinedGroups(shop.books.state.getState()).find(
    ({ group }) => group.id === groupId,
  );
  assert.ok(joined, 'The user is not in the group');
  const { payerMemberId = joined.membership.memberId } = more;
  const shares = equalShares(amountPaisa, payerMemberId, joined.group.memberIds);
  const paid = { groupId, payerMemberId, amountPaisa, shares };
  return { ...stamp(shop), ...paid, kind: 'expense', split: 'equal', deleted: false, ...more };
}
