import type { Paisa } from '../money/amount';
import type { GroupExpense, Share } from './records';

/** The paisa that do not divide go to the payer, even one who is not sharing. */
export function equalShares(
  amountPaisa: Paisa,
  payerMemberId: string,
  sharerIds: readonly string[],
): Share[] {
  const eachPaisa = Math.floor(amountPaisa / sharerIds.length);
  const remainderPaisa = amountPaisa % sharerIds.length;
  const shares = new Map(sharerIds.map((memberId) => [memberId, eachPaisa]));
  if (remainderPaisa > 0)
    shares.set(payerMemberId, (shares.get(payerMemberId) ?? 0) + remainderPaisa);
  return [...shares].map(([memberId, sharePaisa]) => ({ memberId, amountPaisa: sharePaisa }));
}

/** Who an expense was for. A payer who only carries the remainder is not among them. */
export function sharersOf({
  split,
  shares,
  amountPaisa,
  payerMemberId,
}: Pick<GroupExpense, 'split' | 'shares' | 'amountPaisa' | 'payerMemberId'>): string[] {
  const leastPaisa = split === 'equal' ? Math.floor(amountPaisa / shares.length) : 0;
  return shares
    .filter((share) => share.memberId !== payerMemberId || share.amountPaisa >= leastPaisa)
    .map(({ memberId }) => memberId);
}
