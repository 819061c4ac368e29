import type { GroupExpense } from '@jorakhata/domain/groups/records';
import { addToTally, type GroupTally } from '@jorakhata/domain/groups/tally';
import type { BooksState } from '../state';
import type { Transaction } from '../transaction';

/** Used as the date of a copy that lost a conflict. It sorts last, so those are listed first. */
const LOST = 'lost';

/** Keeps each group's list of expenses and its members' standings. */
export async function indexGroups(transaction: Transaction, state: BooksState): Promise<void> {
  const changed = transaction.changes('groupExpense');
  const before = await transaction.before('groupExpense', [...changed.keys()]);
  const tallies = new Map<string, GroupTally>();

  function applyExpense(expense: GroupExpense | undefined, sign: 1 | -1): void {
    if (!expense || expense.deleted) return;
    const { groupId, id, date, lostCopyOf } = expense;
    transaction.set(
      'groupBook',
      `${groupId}/${lostCopyOf ? LOST : date}/${id}`,
      sign > 0 || undefined,
    );
    const tally = tallies.get(groupId) ?? { ...state.groupTallies.get(groupId) };
    addToTally(tally, expense, sign);
    tallies.set(groupId, tally);
  }

  changed.forEach((expense, id) => {
    applyExpense(before.get(id), -1);
    applyExpense(expense, 1);
  });
  tallies.forEach((tally, groupId) =>
    transaction.set('groupTallies', groupId, Object.keys(tally).length > 0 ? tally : undefined),
  );
}
