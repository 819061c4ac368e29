import type { Paisa } from '../money/amount';
import { compareText } from '../text/order';
import { type GroupTally, memberNetOf } from './tally';

export interface SuggestedPayment {
  fromMemberId: string;
  toMemberId: string;
  amountPaisa: Paisa;
}

/** The largest debtor pays the largest creditor, until all nets are zero. Ties go to the lower id. */
export function settleUp(tally: GroupTally): SuggestedPayment[] {
  const nets = Object.entries(tally)
    .map(([memberId, totals]) => ({ memberId, paisa: memberNetOf(totals) }))
    .sort((a, b) => compareText(a.memberId, b.memberId));
  const payments: SuggestedPayment[] = [];

  while (nets.some(({ paisa }) => paisa < 0) && nets.some(({ paisa }) => paisa > 0)) {
    const debtor = nets.reduce((lowest, net) => (net.paisa < lowest.paisa ? net : lowest));
    const creditor = nets.reduce((highest, net) => (net.paisa > highest.paisa ? net : highest));
    const amountPaisa = Math.min(-debtor.paisa, creditor.paisa);
    debtor.paisa += amountPaisa;
    creditor.paisa -= amountPaisa;
    payments.push({ fromMemberId: debtor.memberId, toMemberId: creditor.memberId, amountPaisa });
  }
  return payments;
}
