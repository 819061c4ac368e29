// A sack that never came can be put right in two ways: one partner reports it short, or writes a bare
// Gave or Got, while the other corrects the bill. Each is true, and together they count it twice.

import { isUndone } from '../documents/base';
import type { PartyDocument } from '../documents/document';
import { balanceChangeOf, paymentReceivedIn } from '../effects/ledger-entry';
import { termsOf } from './disclosure';
import { areDaysNear } from './duplicates';
import { type CorrectionTerms, isReturnTerms, type Terms } from './terms';

/** Whether a partner's proposal may make the same change as a record that the user wrote. */
export function repeatsChange(theirs: Terms, document: PartyDocument): boolean {
  if (document.recordedBy !== 'me' || isUndone(document)) return false;
  if (balanceChangeOf(document) === 0 || theirs.kind === 'startingBalance') return false;
  if (balanceChangeOf(document) + balanceChangeOf(theirs) !== 0) return false;
  const own = termsOf(document, new Map());
  if (own.kind === 'correction') return isAnotherWayTo(own, theirs);
  const isAdjustment = document.kind === 'entry' && document.source === 'link';
  if (theirs.kind !== 'correction' || theirs.correctsId === document.id || isAdjustment)
    return false;
  return isAnotherWayTo(theirs, own);
}

/** Only goods are compared. Money that is written twice is a duplicate like any other. */
function isAnotherWayTo(
  { correctsId, date, before, after }: CorrectionTerms,
  other: Terms,
): boolean {
  const keepsMoney =
    before.kind === 'entry'
      ? before.mode === 'none'
      : paymentReceivedIn(before) === paymentReceivedIn(after);
  if (!keepsMoney) return false;
  if (other.kind === 'entry') return other.mode === 'none' && areDaysNear(other.date, date);
  if (!isReturnTerms(other) || other.paidPaisa > 0) return false;
  return other.correctsId === correctsId || areDaysNear(other.date, date);
}
