// A phone asks "same or separate?" only about the records that it holds, and only while one waits.
// So whenever a record is posted or changed, the server compares it with the rest of its ledger, and
// notes a question for each pair in which one is accepted and the other side wrote the other.

import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { type DuplicateNote, noteAbout, withNote } from '@jorakhata/domain/trade/duplicate-notes';
import {
  looksLikeDuplicate,
  mergedPartsOf,
  partsToMerge,
  type RecordPair,
} from '@jorakhata/domain/trade/duplicates';
import { termsAt } from '@jorakhata/domain/trade/proposal';
import {
  commonParts,
  isFromBeforeLink,
  isMergeable,
  type MergeableDocument,
} from '@jorakhata/domain/trade/record-parts';
import type { BooksTransaction } from '../books/books-transaction';
import { findPartyDocument, isInLedgerOf, type UserContact } from '../books/party-documents';
import { stores } from '../books/stores';
import { recordsToCompare } from './nearby-records';
import { findProposal, saveProposal, type StoredProposal } from './proposal.store';

/** The user whose ledger is looked through, and their partner. */
type Partners = readonly [userId: string, partnerId: string];

/** Looks for the doubles of a user's record, or for a correction those of its original. */
export async function noteSuspects(
  transaction: BooksTransaction,
  partners: Partners,
  changed: PartyDocument | undefined,
): Promise<void> {
  const { queries } = transaction;
  const [userId] = partners;
  const record =
    changed?.kind === 'correction'
      ? await findPartyDocument(queries, userId, changed.correctsId)
      : changed;
  if (!isMergeable(record)) return;
  await noteAmong(transaction, partners, record, await recordsToCompare(queries, userId, record));
}

/** Nobody is asked while the two are unlinked, so what one wrote or corrected alone is looked at now. */
export async function noteSuspectsOnLinking(
  transaction: BooksTransaction,
  side: UserContact,
  partnerId: string,
): Promise<void> {
  const rows = await stores.document.where(transaction.queries, side.userId, isInLedgerOf(side));
  const records = rows.map(({ record }) => record).filter(isMergeable);
  const accepted = records.filter(({ linkState }) => linkState === 'accepted');
  for (const record of records.filter((each) => each.correctedById ?? !each.linkState))
    await noteAmong(transaction, [side.userId, partnerId], record, accepted);
}

async function noteAmong(
  transaction: BooksTransaction,
  [, partnerId]: Partners,
  record: MergeableDocument,
  others: readonly MergeableDocument[],
): Promise<void> {
  for (const other of others) {
    if (other.id === record.id || !looksLikeDuplicate({ own: other, theirs: record })) continue;
    const ofRecord = await findProposal(transaction.queries, record.id);
    const ofOther = await findProposal(transaction.queries, other.id);
    const noted =
      withQuestion({ theirs: record, own: other }, ofRecord, ofOther) ??
      withQuestion({ theirs: other, own: record }, ofOther, ofRecord);
    // The contact may have been linked to someone else at the time.
    if (noted && [noted.authorId, noted.receiverId].includes(partnerId))
      await saveProposal(transaction, noted, {}, []);
  }
}

/** The proposal of `theirs` with a question for whoever wrote `own`, if there is one to ask. */
function withQuestion(
  pair: RecordPair,
  proposal: StoredProposal | undefined,
  ofOwn: StoredProposal | undefined,
): StoredProposal | undefined {
  const { own, theirs } = pair;
  const notes = [noteAbout(proposal, own.id), noteAbout(ofOwn, theirs.id)];
  if (proposal?.status !== 'accepted' || notes.some((note) => note && stillHolds(note, own)))
    return undefined;
  const isAuthors = (own.recordedBy === 'partner') === (theirs.recordedBy === 'partner');
  if (isAuthors && !isReceiversToo(pair, proposal)) return undefined;

  const parts = partsToMerge(pair, mergedPartsOf([proposal, ofOwn], isAuthors));
  if (parts.length === 0) return undefined;
  const isShared = !isFromBeforeLink(own);
  return withNote(proposal, { otherId: own.id, state: 'suspected', parts, isShared, isAuthors });
}

/** A "same" about a record that an unlink then made private shows the partner nothing to confirm. */
function stillHolds({ state, terms }: DuplicateNote, own: MergeableDocument): boolean {
  return state !== 'claimed' || terms !== undefined || !isFromBeforeLink(own);
}

/**
 * Whether the receiver of `theirs` had a hand in it: a payment came onto it by an edit request or a
 * correction, or it took the place of a record from before the link, which both may have written.
 */
function isReceiversToo({ own, theirs }: RecordPair, proposal: StoredProposal): boolean {
  if (isFromBeforeLink(own) && proposal.duplicates?.some(({ isEarlier }) => isEarlier)) return true;
  const first = termsAt(proposal, 1);
  const hasLaterPayment =
    'paidPaisa' in first && 'paidPaisa' in theirs && first.paidPaisa !== theirs.paidPaisa;
  return hasLaterPayment && !commonParts(own, theirs).includes('goods');
}
