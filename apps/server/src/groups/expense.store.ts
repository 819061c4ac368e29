import { type GroupExpense, groupExpenseSchema } from '@jorakhata/domain/groups/records';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { isAnyOf, withoutNulls } from '../database/columns';
import type { Queries } from '../database/database';
import { groupExpenses, groupShares } from './groups.table';

export interface StoredExpense {
  expense: GroupExpense;
  /** The phone that wrote this copy. */
  deviceId: string;
}

export async function readExpenses(
  queries: Queries,
  ids: readonly string[],
): Promise<StoredExpense[]> {
  const { memberId, amountPaisa } = groupShares;
  const share = sql`json_build_object('memberId', ${memberId}, 'amountPaisa', ${amountPaisa})`;
  const rows = await queries
    .select({
      ...getTableColumns(groupExpenses),
      shares: sql`json_agg(${share} order by ${memberId})`,
    })
    .from(groupExpenses)
    .innerJoin(groupShares, eq(groupShares.expenseId, groupExpenses.id))
    .where(isAnyOf(groupExpenses.id, ids))
    .groupBy(groupExpenses.id);
  return rows.map((row) => ({
    expense: groupExpenseSchema.parse(withoutNulls(row)),
    deviceId: row.deviceId,
  }));
}

export async function writeExpense(
  queries: Queries,
  { expense, deviceId }: StoredExpense,
): Promise<void> {
  const { shares, note = null, lostCopyOf = null, isLostDeletion = null, ...rest } = expense;
  const row = { ...rest, note, lostCopyOf, isLostDeletion, deviceId };
  const { rowCount } = await queries
    .insert(groupExpenses)
    .values(row)
    .onConflictDoUpdate({
      target: groupExpenses.id,
      set: row,
      setWhere: eq(groupExpenses.groupId, row.groupId),
    });
  if (!rowCount) throw new Refusal('inUse', 'The id is taken');
  await queries.delete(groupShares).where(eq(groupShares.expenseId, row.id));
  await queries.insert(groupShares).values(shares.map((each) => ({ ...each, expenseId: row.id })));
}
