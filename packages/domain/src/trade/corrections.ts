import { awaitsPartner, isUndone } from '../documents/base';
import {
  type BookDocument,
  isBill,
  isPartyDocument,
  isReturn,
  type PartyDocument,
} from '../documents/document';
import { type GoodsReturn, type Portion, returnable } from '../documents/goods-return';
import { balanceChangeOf } from '../effects/ledger-entry';
import type { Paisa } from '../money/amount';
import { sumOf } from '../money/arithmetic';
import type { RefusalCode } from '../sync/refusal';

/** A document in one side's books, with every other document there that corrects it. */
export interface Corrected {
  original: BookDocument | undefined;
  corrections: readonly PartyDocument[];
}

export const NOT_HELD: Corrected = { original: undefined, corrections: [] };

export function correctedId(document: PartyDocument): string | undefined {
  return isBill(document) ? undefined : document.correctsId;
}

/** Whether a document counts in the ledger: not voided, reversed or still waiting. */
export function stands(document: PartyDocument): boolean {
  return !isUndone(document) && !awaitsPartner(document);
}

/** What is left to return of each line. Empty unless the original is a bill that is in effect. */
export function leftToReturn({ original, corrections }: Corrected): Portion[] {
  if (!original || !isBill(original) || !stands(original)) return [];
  return returnable(original, corrections.filter(stands).filter(isReturn));
}

/** Why a counter-entry cannot be made. It is asked on sending, and again on accepting. */
export function correctionProblem(
  correction: PartyDocument,
  corrected: Corrected,
): RefusalCode | undefined {
  const { original, corrections } = corrected;
  if (!original || !isPartyDocument(original) || original.contactId !== correction.contactId) {
    return 'notFound';
  }
  if (original.linkState === 'waiting' && !original.deleted) return 'notAccepted';
  if (!stands(original)) return 'alreadyCorrected';

  if (isReturn(correction)) {
    if (correction.kind !== `${original.kind}Return`) return 'invalid';
    const isWithinCap =
      fits(correction, leftToReturn(corrected)) && correction.totalPaisa <= valueLeft(corrected);
    return isWithinCap ? undefined : 'overReturned';
  }
  if (correction.kind === 'reversal') {
    if (corrections.some(stands)) return 'alreadyCorrected';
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
  return stands(original) && isReversible(original) && corrections.every(isUndone);
}

/** Only a document that is the same in both books can be reversed. A starting adjustment is not. */
export function isReversible(document: PartyDocument): boolean {
  const isAdjustment = document.kind === 'entry' && document.source === 'link';
  return document.linkState === 'accepted' && document.kind !== 'reversal' && !isAdjustment;
}

/** The bill's total less its returns, including a partner's that match none of its lines. */
export function valueLeft({ original, corrections }: Corrected): Paisa {
  if (!original || !isBill(original)) return 0;
  const returns = corrections.filter(stands).filter(isReturn);
  return original.totalPaisa - sumOf(returns, (each) => each.totalPaisa);
}

function fits(goodsReturn: GoodsReturn, left: Portion[]): boolean {
  return goodsReturn.items.every(({ itemIndex, qty, totalPaisa }) => {
    const line = left[itemIndex];
    if (!line || qty === 0) return false;
    line.qty -= qty;
    line.totalPaisa -= totalPaisa;
    return line.qty >= 0 && line.totalPaisa >= 0;
  });
}
