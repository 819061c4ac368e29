import { awaitsPartner, isUndone } from '../documents/base';
import {
  type BookDocument,
  isBill,
  isPartyDocument,
  isReturn,
  type PartyDocument,
} from '../documents/document';
import { type GoodsReturn, type LinePortion, returnablePortions } from '../documents/goods-return';
import { balanceChangeOf } from '../effects/ledger-entry';
import type { Paisa } from '../money/amount';
import { sumOf } from '../money/arithmetic';
import type { RefusalCode } from '../sync/refusal';

/** A document in one side's books, with every other document there that corrects it. */
export interface CorrectedDocument {
  original: BookDocument | undefined;
  corrections: readonly PartyDocument[];
}

export const NO_ORIGINAL: CorrectedDocument = { original: undefined, corrections: [] };

export function correctedId(document: PartyDocument): string | undefined {
  return isBill(document) ? undefined : document.correctsId;
}

/** Whether a document counts in the ledger: not voided, reversed or still waiting. */
export function isInEffect(document: PartyDocument): boolean {
  return !isUndone(document) && !awaitsPartner(document);
}

/** What is left to return of each line. Empty unless the original is a bill that is in effect. */
export function leftToReturn({ original, corrections }: CorrectedDocument): LinePortion[] {
  if (!original || !isBill(original) || !isInEffect(original)) return [];
  return returnablePortions(original, corrections.filter(isInEffect).filter(isReturn));
}

/** Why a counter-entry cannot be made. It is asked on sending, and again on accepting. */
export function correctionProblem(
  correction: PartyDocument,
  corrected: CorrectedDocument,
): RefusalCode | undefined {
  const { original, corrections } = corrected;
  if (!original || !isPartyDocument(original) || original.contactId !== correction.contactId) {
    return 'notFound';
  }
  if (original.linkState === 'waiting' && !original.deleted) return 'notAccepted';
  if (!isInEffect(original)) return 'alreadyCorrected';

  if (isReturn(correction)) {
    if (correction.kind !== `${original.kind}Return`) return 'invalid';
    const isWithinCap =
      fits(correction, leftToReturn(corrected)) &&
      correction.totalPaisa <= valueLeftToReturn(corrected);
    return isWithinCap ? undefined : 'overReturned';
  }
  if (correction.kind === 'reversal') {
    if (corrections.some(isInEffect)) return 'alreadyCorrected';
    const cancels = balanceChangeOf(correction) + balanceChangeOf(original) === 0;
    return cancels && isReversible(original) ? undefined : 'invalid';
  }
  return undefined;
}

/** A record is reversed only once its corrections are, and while none of one's own is waiting. */
export function canReverse(
  original: PartyDocument,
  corrections: readonly PartyDocument[],
): boolean {
  return isInEffect(original) && isReversible(original) && corrections.every(isUndone);
}

/** Only a document that is the same in both books can be reversed. A starting adjustment is not. */
export function isReversible(document: PartyDocument): boolean {
  const isAdjustment = document.kind === 'entry' && document.source === 'link';
  return document.linkState === 'accepted' && document.kind !== 'reversal' && !isAdjustment;
}

/** The bill's total less its returns, including a partner's that match none of its lines. */
export function valueLeftToReturn({ original, corrections }: CorrectedDocument): Paisa {
  if (!original || !isBill(original)) return 0;
  const returns = corrections.filter(isInEffect).filter(isReturn);
  return original.totalPaisa - sumOf(returns, (each) => each.totalPaisa);
}

function fits(goodsReturn: GoodsReturn, left: LinePortion[]): boolean {
  return goodsReturn.items.every(({ itemIndex, qty, totalPaisa }) => {
    const line = left[itemIndex];
    if (!line || qty === 0) return false;
    line.qty -= qty;
    line.totalPaisa -= totalPaisa;
    return line.qty >= 0 && line.totalPaisa >= 0;
  });
}
