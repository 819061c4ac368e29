import { isUndone } from '../documents/base';
import { isAgreed, type PartyDocument } from '../documents/document';
import type { Entry } from '../documents/entry';
import { canReverse } from '../trade/corrections';

/**
 * How an entry leaves the wrong contact's ledger.
 * - `edit`: it is private, and simply changes its contact.
 * - `cancel`: it still waits for a partner.
 * - `reverse`: a partner accepted it, and must accept its reversal.
 * - `offset`: it is agreed but cannot be reversed, being from before a link or from an ended one.
 */
type EntryRemoval = 'edit' | 'cancel' | 'reverse' | 'offset';

/** Undefined if it cannot move: a partner wrote it, or it is a correction or has one in the way. */
export function entryRemovalOf(
  entry: Entry,
  corrections: readonly PartyDocument[],
  isContactLinked: boolean,
): EntryRemoval | undefined {
  const { recordedBy, source, correctsId, linkState } = entry;
  if (isUndone(entry) || recordedBy === 'partner' || source === 'link' || correctsId)
    return undefined;
  if (isContactLinked && canReverse(entry, corrections)) return 'reverse';
  if (!corrections.every(isUndone)) return undefined;
  if (isAgreed(entry)) return 'offset';
  return linkState ? 'cancel' : 'edit';
}

const TAIL_DIGITS = 12;

/** An id that two others decide: the first, with the last group of the second added to its own. */
export function idFollowing(id: string, stepId: string): string {
  const tailOf = (uuid: string): number => Number.parseInt(uuid.slice(-TAIL_DIGITS), 16);
  const tail = (tailOf(id) + tailOf(stepId)) % 16 ** TAIL_DIGITS;
  return id.slice(0, -TAIL_DIGITS) + tail.toString(16).padStart(TAIL_DIGITS, '0');
}
