import type { Bill } from '../documents/bill';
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
import { isReturnTerms, type Terms } from './terms';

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

  const bill = sharedBill(corrected, contactId);
  if (!bill || !isReturnTerms(terms)) return undefined;
  const linesMayDiffer = bill.hasOwnLines ?? terms.billed?.hasOwnLines;
  const left = linesMayDiffer ? [] : leftToReturn(corrected);
  const isWithinCap =
    terms.totalPaisa <= valueLeftToReturn(corrected) &&
    terms.items.every((item) => item.totalPaisa <= (left[item.itemIndex]?.totalPaisa ?? Infinity));
  return isWithinCap ? undefined : 'overReturned';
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
  return own && isPartyDocument(own) ? correctionProblem(own, corrected) : undefined;
}
