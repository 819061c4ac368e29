import type { Paisa } from '../money/amount';
import type { GroupExpense } from './records';

export interface MemberTotals {
  paidPaisa: Paisa;
  sharePaisa: Paisa;
  /** Settlements given, less those received. */
  settledPaisa: Paisa;
}

/** A group's totals by member id. A member whose totals are all zero is left out. */
export type GroupTally = Record<string, MemberTotals>;

export const NO_MEMBER_TOTALS: MemberTotals = { paidPaisa: 0, sharePaisa: 0, settledPaisa: 0 };

/** Positive for a member whom the group owes. */
export function memberNetOf({ paidPaisa, sharePaisa, settledPaisa }: MemberTotals): Paisa {
  return paidPaisa - sharePaisa + settledPaisa;
}

/** Counts an expense into a tally, or with a sign of −1 takes it out again. */
export function addToTally(tally: GroupTally, expense: GroupExpense, sign: 1 | -1 = 1): void {
  if (expense.deleted || expense.lostCopyOf) return;

  function add(memberId: string, figure: keyof MemberTotals, amountPaisa: Paisa): void {
    const totals = { ...NO_MEMBER_TOTALS, ...tally[memberId] };
    totals[figure] += sign * amountPaisa;
    if (Object.values(totals).some((each) => each !== 0)) tally[memberId] = totals;
    else delete tally[memberId];
  }

  const isSettlement = expense.kind === 'settlement';
  add(expense.payerMemberId, isSettlement ? 'settledPaisa' : 'paidPaisa', expense.amountPaisa);
  for (const { memberId, amountPaisa } of expense.shares) {
    if (isSettlement) add(memberId, 'settledPaisa', -amountPaisa);
    else add(memberId, 'sharePaisa', amountPaisa);
  }
}
