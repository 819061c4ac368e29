import { duplicateSettlements } from '@jorakhata/domain/groups/duplicate-settlements';
import { type GroupExpense, groupExpenseSchema } from '@jorakhata/domain/groups/records';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Books } from '@/database/books';
import type { LocalRecord } from '@/database/tables';
import { writeLocal } from '../local-values';
import type { ShopSession } from '../shop-session';
import { groupRequest } from './calls';
import { editGroup, type GroupEditing } from './edit-group';
import { readGroupExpenses } from './read-groups';

export interface GroupExpenseInput extends Omit<GroupExpense, 'updatedAt'> {
  /** The version that the user was looking at, if a newer one may have arrived since. */
  version?: number;
}

/** Adds, edits or deletes an expense or a settlement. */
export function saveGroupExpense(shop: ShopSession, input: GroupExpenseInput): Promise<void> {
  return editGroup(shop, input.groupId, (editing) => save(editing, input));
}

/** Undoes a conflict's outcome: the copy of the expense that lost replaces the one that won. */
export function restoreLostCopy(shop: ShopSession, copy: GroupExpense): Promise<void> {
  const { lostCopyOf, isLostDeletion = false, ...expense } = copy;
  return editGroup(shop, copy.groupId, async (editing) => {
    if (!lostCopyOf) return;
    await save(editing, {
      ...expense,
      id: lostCopyOf,
      deleted: isLostDeletion,
      version: undefined,
    });
    await save(editing, { ...copy, deleted: true });
  });
}

async function save({ action }: GroupEditing, input: GroupExpenseInput): Promise<void> {
  const stored = await action.transaction.get('groupExpense', input.id);
  if (input.version !== undefined && stored?.deleted && !input.deleted)
    throw new Refusal('deleted', 'It was deleted while the form was open');
  const expense = groupExpenseSchema.parse({ ...input, updatedAt: action.editTime(stored) });
  const { deviceId } = action.state.position;
  const baseVersion = input.version ?? stored?.version ?? 0;
  const body = { expense, deviceId, baseVersion };
  const request = groupRequest(action.shop, expense.groupId, 'save-expense', body);
  // A date that the server already has did not come from this phone's clock just now.
  const synced = stored?.unsent ? stored.unsent.server : stored;
  const datedAt = synced?.date === expense.date ? undefined : expense.updatedAt;
  await action.request({ ...request, datedAt }, [{ type: 'groupExpense', record: expense }]);
}

const RECENT_EXPENSES = 200;

const separateKey = ({ id }: GroupExpense): string => `separateSettlement/${id}`;

/** A group's recent duplicate settlements, except those answered "separate" on this phone. */
export async function readDuplicateSettlements(
  books: Books,
  groupId: string,
): Promise<LocalRecord<GroupExpense>[]> {
  const duplicates = duplicateSettlements(await readGroupExpenses(books, groupId, RECENT_EXPENSES));
  const answers = await books.read.getMany('local', duplicates.map(separateKey));
  return duplicates.filter((_, index) => !answers[index]);
}

export function keepSettlementSeparate(shop: ShopSession, settlement: GroupExpense): Promise<void> {
  return writeLocal(shop, separateKey(settlement), true);
}
