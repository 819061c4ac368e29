import { areDaysNear } from '../trade/duplicates';
import type { GroupExpense } from './records';

/**
 * The settlements that look like an earlier one, as when payer and receiver each record it. Every
 * phone picks the later id of a pair, so if two members both delete the duplicate, the original
 * stays.
 */
export function duplicateSettlements<Expense extends GroupExpense>(
  expenses: readonly Expense[],
): Expense[] {
  const counted = expenses.filter(({ kind, lostCopyOf }) => kind === 'settlement' && !lostCopyOf);
  return counted.filter((later) =>
    counted.some(
      (earlier) =>
        earlier.id < later.id &&
        earlier.amountPaisa === later.amountPaisa &&
        earlier.payerMemberId === later.payerMemberId &&
        earlier.shares[0]?.memberId === later.shares[0]?.memberId &&
        areDaysNear(earlier.date, later.date),
    ),
  );
}
