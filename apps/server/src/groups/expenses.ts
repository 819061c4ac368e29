import type { ExpenseEdit } from '@jorakhata/domain/groups/commands';
import type { GroupExpense } from '@jorakhata/domain/groups/records';
import { resolveConflict } from '@jorakhata/domain/sync/conflict';
import { hasSameContent } from '@jorakhata/domain/sync/field-edits';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { compareText } from '@jorakhata/domain/text/order';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isAnyOf } from '../database/columns';
import { readExpenses, type StoredExpense, writeExpense } from './expense.store';
import { Groups } from './groups';
import { groupMembers, groupRecordVersions } from './groups.table';
import type { LockedGroup } from './locked-group';

@Injectable()
export class Expenses {
  constructor(private readonly groups: Groups) {}

  /** Adds, edits or deletes an expense. In a conflict the later edit wins, and the other is kept. */
  save(userId: string, groupId: string, edit: ExpenseEdit): Promise<void> {
    const { editId, deviceId, baseVersion, expense } = edit;
    return this.groups.edit(userId, groupId, editId, async (group) => {
      await requireOwnMembers(group, expense);
      const { queries, now } = group.transaction;
      const [stored] = await readExpenses(queries, [expense.id]);
      const updatedAt = Math.min(expense.updatedAt, now);
      const { lostCopyOf, isLostDeletion } = stored?.expense ?? {};
      const incoming = { deviceId, expense: { ...expense, updatedAt, lostCopyOf, isLostDeletion } };
      if (!stored) return store(group, incoming);
      if (stored.expense.groupId !== groupId) throw new Refusal('inUse', 'The id is taken');

      const outcome = resolveConflict(
        {
          version: await versionForUser(group, userId, expense.id),
          deviceId: stored.deviceId,
          updatedAt: stored.expense.updatedAt,
        },
        { version: baseVersion, deviceId, updatedAt },
      );
      if (outcome !== 'loses') await store(group, incoming);
      if (outcome === 'follows' || isSameEdit(incoming.expense, stored.expense)) return;
      await keepLostCopy(group, outcome === 'wins' ? stored : incoming);
    });
  }
}

function isSameEdit(a: GroupExpense, b: GroupExpense): boolean {
  const inOrder = (expense: GroupExpense): GroupExpense => ({
    ...expense,
    shares: [...expense.shares].sort((one, other) => compareText(one.memberId, other.memberId)),
  });
  return (a.deleted && b.deleted) || hasSameContent(inOrder(a), inOrder(b));
}

async function store(group: LockedGroup, stored: StoredExpense): Promise<void> {
  const { id, shares } = stored.expense;
  await writeExpense(group.transaction.queries, stored);
  await group.syncToUsers('groupExpense', [{ id, shareCount: shares.length }]);
}

/** Keeps a conflict's loser for review. */
async function keepLostCopy(
  group: LockedGroup,
  { expense, deviceId }: StoredExpense,
): Promise<void> {
  if (expense.lostCopyOf) return;
  const isLostDeletion = expense.deleted || undefined;
  const copy = {
    ...expense,
    id: randomUUID(),
    lostCopyOf: expense.id,
    deleted: false,
    isLostDeletion,
  };
  await store(group, { deviceId, expense: copy });
}

async function requireOwnMembers(
  { transaction, row }: LockedGroup,
  expense: GroupExpense,
): Promise<void> {
  const ids = new Set([expense.payerMemberId, ...expense.shares.map(({ memberId }) => memberId)]);
  const known = await transaction.queries.$count(
    groupMembers,
    and(eq(groupMembers.groupId, row.id), isAnyOf(groupMembers.id, [...ids])),
  );
  if (expense.groupId !== row.id || known < ids.size)
    throw new Refusal('invalid', 'The expense names another group, or someone outside this one');
}

async function versionForUser(
  { transaction, row }: LockedGroup,
  userId: string,
  expenseId: string,
): Promise<number> {
  const [found] = await transaction.queries
    .select({ version: groupRecordVersions.version })
    .from(groupRecordVersions)
    .where(
      and(
        eq(groupRecordVersions.groupId, row.id),
        eq(groupRecordVersions.userId, userId),
        eq(groupRecordVersions.type, 'groupExpense'),
        eq(groupRecordVersions.recordId, expenseId),
      ),
    );
  return found?.version ?? 0;
}
