import { saveGroupExpense } from '@/services/groups/expenses';
import { createGroup } from '@/services/groups/groups';
import { revokeLinks } from '@/services/ledger/statement-links';
import { sharedExpense } from '../../acting/groups';
import { shareLink } from '../../acting/sharing';
import { type Actions, anyIn, anyOf, type Turn } from './turn';

function shareCost(turn: Turn): Promise<unknown> {
  const { shop, state, dice, saves } = turn;
  if (state.group.size === 0) return createGroup(shop, 'Mess', ['Karim', 'Salma']);
  const { id: groupId, memberIds } = anyIn(turn, state.group);
  const [payerMemberId, amountPaisa] = [anyOf(turn, memberIds), dice.int(1, 90_000)];
  return saves.record((note) =>
    saveGroupExpense(shop, sharedExpense(shop, groupId, amountPaisa, { payerMemberId, note })),
  );
}

function shareOrRevokeStatement(turn: Turn): Promise<unknown> {
  const { shop, state, dice } = turn;
  return (dice.percent(50) ? shareLink : revokeLinks)(shop, {
    contactId: anyIn(turn, state.contact).id,
  });
}

export const sharing: Actions = {
  shareCost: [3, shareCost],
  shareOrRevokeStatement: [2, shareOrRevokeStatement],
};
