import { isInEffect } from '../documents/base';
import type { Correction, EntryOrBill } from '../documents/correction';
import { isReturn, type PartyDocument } from '../documents/document';
import type { GoodsReturn } from '../documents/goods-return';
import { oppositeDirection } from '../ledger/direction';
import { allocate } from '../money/arithmetic';
import type { LineMatch } from './answers';
import { type CorrectedDocument, isCorrectable, isReversible } from './corrections';
import { mirrorBill, mirrorEntry, receiverFieldsOf, type ReceiverPlacement } from './mirror';
import { mirrorVersion } from './mirror-version';
import { isCountedRight, replaceDifferences, type Rewrite, rewritesFor } from './right-version';
import type { CorrectionTerms } from './terms';

/** The receiver's side of a correction. It has no rewrites if their returns do not allow it. */
export interface ReceivedCorrection {
  correction: Correction;
  rewrites?: Rewrite[];
}

/**
 * The receiver's copy of the version that is corrected. They have none of a record from before the
 * link, or of one that either side corrected alone while they were unlinked.
 */
export function sharedVersion(
  terms: CorrectionTerms,
  { original }: CorrectedDocument,
  contactId: string,
): EntryOrBill | undefined {
  if (terms.reason === 'authorsBookOnly') return undefined;
  if (!original || !isCorrectable(original) || !isReversible(original)) return undefined;
  const isSame = original.contactId === contactId && original.correctedById === terms.followsId;
  return isSame ? original : undefined;
}

export function receiveCorrection(
  terms: CorrectionTerms,
  corrected: CorrectedDocument,
  matches: readonly LineMatch[],
  placement: ReceiverPlacement,
): ReceivedCorrection {
  const { kind, amountPaisa, correctsId, reason } = terms;
  const direction = oppositeDirection(terms.direction);
  const fields = {
    ...receiverFieldsOf(terms, placement),
    kind,
    direction,
    amountPaisa,
    correctsId,
  };
  const followers = corrected.corrections.filter(
    (each) => each.contactId === placement.contactId && !isCountedRight(each, reason),
  );

  const before = sharedVersion(terms, corrected, placement.contactId);
  const after = before && mirrorVersion(terms, before, matches);
  if (before && after) {
    const correction = { ...fields, before, after };
    return { correction, rewrites: rewritesFor(correction, followers) };
  }

  const copyOf = (version: CorrectionTerms['after']): EntryOrBill =>
    version.kind === 'entry' ? mirrorEntry(version, placement) : mirrorBill(version, [], placement);
  const versions = { before: copyOf(terms.before), after: copyOf(terms.after) };
  const returns = followers.filter(isInEffect).filter(isReturn);
  return {
    correction: { ...fields, ...versions, ...(reason ? { reason } : { lacksOriginal: true }) },
    rewrites: [
      ...returns.map((from) => ({ from, to: from })),
      ...replaceDifferences(placement.id, followers),
    ],
  };
}

/** Gives the receiver's returns the author's totals, so that the two sides cannot round apart. */
export function withAuthorsTotals(
  rewrites: readonly Rewrite[],
  authors: readonly Rewrite[],
): Rewrite[] {
  const byId = new Map<string, PartyDocument>(authors.map(({ to }) => [to.id, to]));
  return rewrites.map(({ from, to }) => {
    const agreed = byId.get(to.id);
    return { from, to: agreed && isReturn(agreed) && isReturn(to) ? withTotalOf(agreed, to) : to };
  });
}

/** A return's own lines, sharing the total of the first. */
export function withTotalOf({ totalPaisa }: GoodsReturn, own: GoodsReturn): GoodsReturn {
  const weights = own.items.map((item) => (own.totalPaisa === 0 ? 1 : item.totalPaisa));
  const totals = allocate(totalPaisa, weights);
  const items = own.items.map((item, index) => ({ ...item, totalPaisa: totals[index] ?? 0 }));
  return { ...own, items, totalPaisa };
}
