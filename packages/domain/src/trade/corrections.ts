import { isAmountOnly } from '../counter/line';
import { isInEffect, isUndone } from '../documents/base';
import type { Bill } from '../documents/bill';
import type { Correction, EntryOrBill } from '../documents/correction';
import {
  type BookDocument,
  isAgreed,
  isBill,
  isPartyDocument,
  isReturn,
  type PartyDocument,
} from '../documents/document';
import {
  type GoodsReturn,
  type LinePortion,
  portionOf,
  returnablePortions,
} from '../documents/goods-return';
import { balanceChangeOf } from '../effects/ledger-entry';
import type { Paisa } from '../money/amount';
import { sumOf } from '../money/arithmetic';
import type { RefusalCode } from '../sync/refusal';
import { differenceOf, rewritesFor } from './right-version';

/** A document in one side's books, with every other document there that corrects it. */
export interface CorrectedDocument {
  original: BookDocument | undefined;
  corrections: readonly PartyDocument[];
}

export const NO_ORIGINAL: CorrectedDocument = { original: undefined, corrections: [] };

export function correctedId(document: PartyDocument): string | undefined {
  return isBill(document) ? undefined : document.correctsId;
}

/** Whether it can take a right version. A Gave or Got that itself corrects a record cannot. */
export function isCorrectable(document: BookDocument): document is EntryOrBill {
  return isBill(document) || (document.kind === 'entry' && document.correctsId === undefined);
}

/** Whether a starting balance covers a record. Agreeing one moves all earlier records to its link. */
export function isInStartingBalance(
  document: PartyDocument,
  sent: { linkId: string } | undefined,
): boolean {
  return isAgreed(document) && document.linkId !== sent?.linkId;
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
    if (isBill(original) && original.correctedById && !isAsBilled(correction, original))
      return 'billChanged';
    const isWithinCap =
      fits(correction, leftToReturn(corrected)) &&
      correction.totalPaisa <= valueLeftToReturn(corrected);
    return isWithinCap ? undefined : 'overReturned';
  }
  if (correction.kind === 'reversal') {
    if (!isReversible(original)) return 'invalid';
    if (corrections.filter(outlivesOriginal).some(isInEffect)) return 'alreadyCorrected';
    if (balanceChangeOf(correction) + balanceChangeOf(original) === 0) return undefined;
    return original.postedPaisa === undefined ? 'invalid' : 'alreadyCorrected';
  }
  if (correction.kind === 'correction') return versionProblem(correction, original, corrections);
  return original.correctedById ? 'alreadyCorrected' : undefined;
}

function versionProblem(
  correction: Correction,
  original: PartyDocument,
  followers: readonly PartyDocument[],
): RefusalCode | undefined {
  const { before, after, countedIds } = correction;
  if (!isAgreed(original) || !isCorrectable(original) || !isCorrectable(after)) return 'invalid';
  if (before.correctedById !== original.correctedById) return 'alreadyCorrected';
  if (after.kind !== original.kind) return 'invalid';
  const rewrites = rewritesFor({ ...correction, before: original }, followers);
  if (!rewrites) return 'belowReturns';
  // A return accepted since then can change the difference that both sides were shown.
  return differenceOf(rewrites, countedIds) === balanceChangeOf(correction)
    ? undefined
    : 'alreadyCorrected';
}

/** A right version is part of its original, so reversing that undoes both. */
const outlivesOriginal = ({ kind }: PartyDocument): boolean => kind !== 'correction';

/** A record is reversed only once its returns are, and while nothing of one's own waits on it. */
export function canReverse(
  original: PartyDocument,
  corrections: readonly PartyDocument[],
): boolean {
  const obstacles = corrections.filter((each) => outlivesOriginal(each) || !isInEffect(each));
  return isInEffect(original) && isReversible(original) && obstacles.every(isUndone);
}

/** Only a document that is the same in both books can be reversed. A starting adjustment is not. */
export function isReversible(document: PartyDocument): boolean {
  const isAdjustment = document.kind === 'entry' && document.source === 'link';
  const isCounterEntry = document.kind === 'reversal' || document.kind === 'correction';
  return document.linkState === 'accepted' && !isCounterEntry && !isAdjustment;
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

/** Each return shares out what the earlier ones left, so its price drifts by their rounding. */
const ROUNDING_PAISA = 25;

/** Whether a return still names the goods and the prices on its bill. */
export function isAsBilled({ items }: GoodsReturn, bill: Bill): boolean {
  const wholeLines = returnablePortions(bill, []);
  return items.every(({ itemIndex, productId, name, qty, totalPaisa }) => {
    const [item, whole] = [bill.items[itemIndex], wholeLines[itemIndex]];
    if (!item || !whole?.qty || item.productId !== productId) return false;
    if (productId === undefined && item.name !== name) return false;
    // An amount-only line is returned by amount, so it has no unit price to compare.
    return (
      isAmountOnly(item) ||
      Math.abs(portionOf(whole, qty).totalPaisa - totalPaisa) <= ROUNDING_PAISA
    );
  });
}
