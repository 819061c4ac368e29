import { type GroupExpense, groupExpenseSchema } from '@jorakhata/domain/groups/records';
import type { ShopSession } from '../shop-session';
import { editGroup, type GroupEditing } from './edit-group';

export interface ExpenseInput extends Omit<GroupExpense, 'updatedAt'> {
  /** The version that the user was looking at, if a newer one may have arrived since. */
  version?: number;
}

/** Adds, edits or deletes an expense or a settlement. */
export function saveGroupExpense(shop: ShopSession, input: ExpenseInput): Promise<void> {
  return editGroup(shop, input.groupId, (editing) => save(editing, input));
}

/** Puts the losing copy of an expense in place of the one that won. */
export function restoreLostCopy(shop: ShopSession, copy: GroupExpense): Promise<void> {
  const { lostCopyOf, ...expense } = copy;
  return editGroup(shop, copy.groupId, async (editing) => {
    if (!lostCopyOf) return;
    await save(editing, { ...expense, id: lostCopyOf, version: undefined });
    await save(editing, { ...copy, deleted: true });
  });
}

async function save({ action, queue }: GroupEditing, input: ExpenseInput): Promise<void> {
  const held = await action.transaction.get('groupExpense', input.id);
  const expense = groupExpenseSchema.parse({ ...input, updatedAt: action.editTime(held) });
  const { deviceId } = action.state.position;
  const baseVersion = input.version ?? held?.version ?? 0;
  await queue(
    'save-expense',
    { expense, deviceId, baseVersion },
    { type: 'groupExpense', record: expense },
  );
}
