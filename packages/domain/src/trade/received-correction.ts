import { isInEffect, isUndone } from '../documents/base';
import type { Correction, EntryOrBill } from '../documents/correction';
import { isAgreed, isBill, isReturn, type PartyDocument } from '../documents/document';
import type { GoodsReturn } from '../documents/goods-return';
import { balanceChangeOf, paymentReceivedIn } from '../effects/ledger-entry';
import { oppositeDirection } from '../ledger/direction';
import { allocate } from '../money/arithmetic';
import type { LineMatch } from './answers';
import { type CorrectedDocument, isCorrectable } from './corrections';
import { mirrorBill, mirrorEntry, receiverFieldsOf, type ReceiverPlacement } from './mirror';
import { mirrorVersion } from './mirror-version';
import { replaceDifferences, type Rewrite, rewritesFor } from './right-version';
import type { CorrectionTerms } from './terms';

/** The receiver's side of a correction. It has no rewrites if their returns do not allow it. */
export interface ReceivedCorrection {
  correction: Correction;
  rewrites?: Rewrite[];
}

/**
 * The receiver's record, if it holds the mistake: it is the version that both accepted, or one of
 * their own with the wrong figures. Otherwise only their balance moves.
 */
export function mistakenVersion(
  terms: CorrectionTerms,
  { original }: CorrectedDocument,
  contactId: string,
): EntryOrBill | undefined {
  if (!original || !isCorrectable(original) || original.contactId !== contactId) return undefined;
  if (original.linkState === 'accepted' && original.correctedById === terms.followsId)
    return original;
  if (!isAgreed(original) || isUndone(original) || !hasFiguresOf(terms, 'before', original))
    return undefined;
  return isBill(original) ? { ...original, hasOwnLines: true } : original;
}

export function receiveCorrection(
  terms: CorrectionTerms,
  corrected: CorrectedDocument,
  matches: readonly LineMatch[],
  placement: ReceiverPlacement,
): ReceivedCorrection {
  const { kind, amountPaisa, correctsId, countedIds } = terms;
  const direction = oppositeDirection(terms.direction);
  const fields = {
    ...receiverFieldsOf(terms, placement),
    kind,
    direction,
    amountPaisa,
    countedIds,
  };
  const followers = corrected.corrections.filter((each) => each.contactId === placement.contactId);

  const before = mistakenVersion(terms, corrected, placement.contactId);
  const after = before && mirrorVersion(terms, before, matches);
  if (before && after) {
    const correction = { ...fields, correctsId: before.id, before, after };
    return { correction, rewrites: rewritesFor(correction, followers) };
  }

  const copyOf = (version: CorrectionTerms['after']): EntryOrBill =>
    version.kind === 'entry' ? mirrorEntry(version, placement) : mirrorBill(version, [], placement);
  const returns = followers.filter(isInEffect).filter(isReturn);
  return {
    correction: { ...fields, correctsId, before: copyOf(terms.before), after: copyOf(terms.after) },
    rewrites: [
      ...returns.map((from) => ({ from, to: from })),
      ...replaceDifferences(placement.id, followers),
    ],
  };
}

/**
 * Whether a record of the receiver's shows a version's amount and payment, from the other side. Of two
 * bills from one day, only one need show a payment that the correction leaves alone.
 */
export function hasFiguresOf(
  terms: CorrectionTerms,
  which: 'before' | 'after',
  own: EntryOrBill,
): boolean {
  const version = terms[which];
  if (own.kind === 'entry' || version.kind === 'entry')
    return own.kind === version.kind && balanceChangeOf(own) + balanceChangeOf(version) === 0;
  const keepsPayment = paymentReceivedIn(terms.before) === paymentReceivedIn(terms.after);
  const isPaidApart =
    keepsPayment && own.date === version.date && (own.paidPaisa === 0 || version.paidPaisa === 0);
  return (
    own.totalPaisa === version.totalPaisa && (isPaidApart || own.paidPaisa === version.paidPaisa)
  );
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
