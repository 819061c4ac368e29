import { areNear } from '../trade/twins';
import type { GroupExpense } from './records';

/**
 * The settlements that look like an earlier one, as when payer and receiver each record it. Every
 * phone names the same one of a pair, so two members who both remove it still leave the other.
 */
export function doubledSettlements<LocalRecord extends GroupExpense>(
  expenses: readonly LocalRecord[],
): LocalRecord[] {
  const counted = expenses.filter(({ kind, lostCopyOf }) => kind === 'settlement' && !lostCopyOf);
  return counted.filter((later) =>
    counted.some(
      (earlier) =>
        earlier.id < later.id &&
        earlier.amountPaisa === later.amountPaisa &&
        earlier.payerMemberId === later.payerMemberId &&
        earlier.shares[0]?.memberId === later.shares[0]?.memberId &&
        areNear(earlier.date, later.date),
    ),
  );
}
