import { type Bill, netTotals } from '../documents/bill';
import { type BookDocument, isBill, isPartyDocument } from '../documents/document';
import type { RefusalCode } from '../sync/refusal';
import {
  type CorrectedDocument,
  correctionProblem,
  leftToReturn,
  valueLeftToReturn,
} from './corrections';
import { isOpen } from './lifecycle';
import { PREVIEW_PLACEMENT } from './mirror';
import { mirrorReversal } from './mirror-correction';
import type { Proposal } from './proposal';
import { receiveCorrection } from './received-correction';
import { isReturnTerms, type ReturnTerms, type Terms } from './terms';

/** The receiver's copy of the bill that a return names. A bill from before the link has none. */
export function sharedBill({ original }: CorrectedDocument, contactId: string): Bill | undefined {
  if (!original || !isBill(original)) return undefined;
  return original.linkState === 'accepted' && original.contactId === contactId
    ? original
    : undefined;
}

/** Why the receiver's books do not allow a counter-entry. Units differ by side, so money decides. */
export function receiverProblem(
  terms: Terms,
  contactId: string,
  corrected: CorrectedDocument,
): RefusalCode | undefined {
  if (terms.kind === 'reversal') {
    return correctionProblem(mirrorReversal(terms, { ...PREVIEW_PLACEMENT, contactId }), corrected);
  }
  const { original } = corrected;
  if (original && isPartyDocument(original) && original.reversedById) return 'alreadyCorrected';
  if (terms.kind === 'correction') {
    const received = receiveCorrection(terms, corrected, [], { ...PREVIEW_PLACEMENT, contactId });
    return received.rewrites ? undefined : 'belowReturns';
  }
  if (terms.kind === 'entry') {
    return original && isPartyDocument(original) && original.correctedById
      ? 'alreadyCorrected'
      : undefined;
  }

  const bill = sharedBill(corrected, contactId);
  if (!bill || !isReturnTerms(terms)) return undefined;
  if (wasBilledOtherwise(terms, bill)) return 'billChanged';
  const linesMayDiffer = bill.hasOwnLines ?? terms.billed?.hasOwnLines;
  const left = linesMayDiffer ? [] : leftToReturn(corrected);
  const isWithinCap =
    terms.totalPaisa <= valueLeftToReturn(corrected) &&
    terms.items.every((item) => item.totalPaisa <= (left[item.itemIndex]?.totalPaisa ?? Infinity));
  return isWithinCap ? undefined : 'overReturned';
}

/** Whether the returned lines were corrected after the return was sent. */
function wasBilledOtherwise({ billed, items }: ReturnTerms, bill: Bill): boolean {
  if (!billed || !bill.correctedById) return false;
  if (bill.hasOwnLines ?? billed.hasOwnLines) return false;
  const nets = netTotals(bill);
  return items.some(({ itemIndex }) => billed.items[itemIndex]?.totalPaisa !== nets[itemIndex]);
}

/** Why an open counter-entry would be refused at accept, as either side's own books show it. */
export function acceptanceProblem({
  proposal,
  own,
  corrected,
}: {
  proposal: Proposal;
  own?: BookDocument;
  corrected?: CorrectedDocument;
}): RefusalCode | undefined {
  const { role, terms, contactId } = proposal;
  if (!corrected || !isOpen(proposal)) return undefined;
  if (role === 'receiver') return receiverProblem(terms, contactId, corrected);
  const bill = sharedBill(corrected, contactId);
  if (bill && isReturnTerms(terms) && wasBilledOtherwise(terms, bill)) return 'billChanged';
  return own && isPartyDocument(own) ? correctionProblem(own, corrected) : undefined;
}
