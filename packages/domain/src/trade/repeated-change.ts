// A sack that never came can be put right in two ways: one partner reports it short, or writes a bare
// Gave or Got, while the other corrects the bill. Each is true, and together they count it twice.

import { isUndone } from '../documents/base';
import type { PartyDocument } from '../documents/document';
import { paymentIn } from '../documents/payment';
import { balanceChangeOf } from '../effects/ledger-entry';
import { termsOf } from './disclosure';
import { areDaysNear } from './duplicates';
import { type CorrectionTerms, isReturnTerms, type Terms } from './terms';

/**
 * Whether a partner's proposal may make the same change as a record that the user wrote.
 * `correctedId` is the record of the user's that the proposal goes onto.
 */
export function repeatsChange(theirs: Terms, own: PartyDocument, correctedId?: string): boolean {
  if (own.recordedBy !== 'me' || isUndone(own) || own.id === correctedId) return false;
  if (balanceChangeOf(own) === 0 || theirs.kind === 'startingBalance') return false;
  if (balanceChangeOf(own) + balanceChangeOf(theirs) !== 0) return false;
  const mine = termsOf(own, new Map());
  if (theirs.kind !== 'correction')
    return mine.kind === 'correction' && isAnotherWayTo(mine, theirs);
  // Each may have corrected their own record of one event. Two corrections of one record are rivals.
  if (own.kind === 'correction') {
    const { id, linkState, date } = own.before;
    return id !== correctedId && linkState === 'frozen' && areDaysNear(date, theirs.before.date);
  }
  return !(own.kind === 'entry' && own.source === 'link') && isAnotherWayTo(theirs, mine);
}

/** A record that moved money is never the double of a correction. */
function isAnotherWayTo(
  { correctsId, date, before, after }: CorrectionTerms,
  other: Terms,
): boolean {
  const isNear = areDaysNear(other.date, date);
  if (other.kind === 'entry') return other.mode === 'none' && isNear;
  if (!('items' in other) || other.kind === 'order' || other.paidPaisa > 0) return false;
  if (paymentIn(before).paidPaisa !== paymentIn(after).paidPaisa) return false;
  return isNear || (isReturnTerms(other) && other.correctsId === correctsId);
}
