import { type Day, shiftDay } from '@jorakhata/domain/calendar';
import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { noteAbout, withNote } from '@jorakhata/domain/trade/duplicate-notes';
import {
  DUPLICATE_WINDOW_DAYS,
  looksLikeDuplicate,
  mergedPartsOf,
  partsToMerge,
} from '@jorakhata/domain/trade/duplicates';
import { termsAt } from '@jorakhata/domain/trade/proposal';
import {
  commonParts,
  isFromBeforeLink,
  isMergeable,
  type MergeableDocument,
} from '@jorakhata/domain/trade/record-parts';
import { and, between, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { documents } from '../books/documents.table';
import { findPartyDocument, isInLedgerOf, type UserContact } from '../books/party-documents';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import type { Pairing } from './link.store';
import { findProposal, saveProposal, type StoredProposal } from './proposal.store';

const REFERENCE_REACH_DAYS = 31;

/** A key is a contact, a first day and a last day, joined by slashes. */
function isInSpan(key: SQLWrapper): SQL | undefined {
  return and(
    eq(documents.contactId, sql`split_part(${key}, '/', 1)::uuid`),
    between(
      documents.date,
      sql`split_part(${key}, '/', 2)::date`,
      sql`split_part(${key}, '/', 3)::date`,
    ),
  );
}

const recordsInSpanBy = {
  anyone: stores.document.byKeys(isInSpan),
  owner: stores.document.byKeys((key) =>
    and(isInSpan(key), sql`${documents.recordedBy} is distinct from 'partner'`),
  ),
};

/**
 * The proposal with a note for each of its receiver's own records that it resembles, and that they
 * were not asked about. The phone that accepted it may not have held that record yet.
 */
export async function withSuspects(
  queries: Queries,
  receiver: UserContact,
  proposal: StoredProposal,
  theirs: PartyDocument | undefined,
): Promise<StoredProposal> {
  if (!isMergeable(theirs)) return proposal;
  let noted = proposal;
  // The partner's own records matter only to a payment, which one of their bills may also show.
  const author = theirs.kind === 'entry' ? 'anyone' : 'owner';
  for (const own of await recordsNear(queries, receiver, theirs, author)) {
    if (isNoted(proposal, own) || !looksLikeDuplicate({ own, theirs })) continue;
    const ofOwn = await findProposal(queries, own.id);
    const isPartners = own.recordedBy === 'partner';
    if (isPartners && !(isPaymentOn(own, theirs) && ofOwn && hasLaterPayment(own, ofOwn))) continue;
    const parts = partsToMerge({ own, theirs }, mergedPartsOf([proposal, ofOwn]));
    const isShared = (own.linkState === 'accepted' && !isPartners) || undefined;
    if (parts.length > 0)
      noted = withNote(noted, { otherId: own.id, state: 'suspected', parts, isShared });
  }
  return noted;
}

/**
 * A payment that came onto a bill by an edit request or a correction counts as its receiver's
 * writing, so it is held against the payments that the bill's author wrote. A private one has
 * no proposal, so its note goes on the bill's, which is returned unsaved.
 */
export async function noteAuthorsPayments(
  transaction: BooksTransaction,
  receiver: UserContact,
  proposal: StoredProposal,
  received: PartyDocument | undefined,
): Promise<StoredProposal> {
  if (!isMergeable(received) || !hasLaterPayment(received, proposal)) return proposal;
  for (const near of await recordsNear(transaction.queries, receiver, received))
    if (near.recordedBy === 'partner' && isPaymentOn(received, near))
      await noteSuspectsOf(transaction, near.id, [proposal.authorId]);
  return withPrivatePayments(transaction.queries, proposal);
}

async function withPrivatePayments(
  queries: Queries,
  proposal: StoredProposal,
): Promise<StoredProposal> {
  const { id, authorId: userId, authorContactId: contactId } = proposal;
  if (!userId) return proposal;
  const bill = await findPartyDocument(queries, userId, id);
  if (!isMergeable(bill)) return proposal;
  let noted = proposal;
  for (const own of await recordsNear(queries, { userId, contactId }, bill)) {
    if (!isFromBeforeLink(own) || noteAbout(proposal, own.id)) continue;
    const pair = { own, theirs: bill };
    const parts = partsToMerge(pair, mergedPartsOf([proposal]));
    if (parts.length > 0 && isPaymentOn(bill, own) && looksLikeDuplicate(pair))
      noted = withNote(noted, { otherId: own.id, state: 'suspected', parts, isAuthors: true });
  }
  return noted;
}

/** A "same" about a record that an unlink then made private shows the partner nothing to confirm. */
function isNoted(proposal: StoredProposal, own: MergeableDocument): boolean {
  const note = noteAbout(proposal, own.id);
  return note !== undefined && !(note.state === 'claimed' && !note.terms && isFromBeforeLink(own));
}

function hasLaterPayment(document: MergeableDocument, proposal: StoredProposal): boolean {
  const first = termsAt(proposal, 1);
  return (
    'paidPaisa' in first && document.kind !== 'entry' && document.paidPaisa !== first.paidPaisa
  );
}

function isPaymentOn(goods: MergeableDocument, entry: MergeableDocument): boolean {
  return entry.kind === 'entry' && commonParts(goods, entry).some((part) => part !== 'goods');
}

export async function recordsNear(
  queries: Queries,
  { userId, contactId }: UserContact,
  { id, date, reference }: { id?: string; date: Day; reference?: string },
  author: keyof typeof recordsInSpanBy = 'anyone',
): Promise<MergeableDocument[]> {
  const days = reference ? REFERENCE_REACH_DAYS : DUPLICATE_WINDOW_DAYS;
  const span = [contactId, shiftDay(date, -days), shiftDay(date, days)];
  const near = await recordsInSpanBy[author](queries, userId, [span.join('/')]);
  return near.flatMap(({ record }) => (isMergeable(record) && record.id !== id ? record : []));
}

/** A payment that outlives the bill or return it was merged with can be the double of another. */
export async function freeMergedPayments(
  transaction: BooksTransaction,
  userId: string,
  reversedId: string,
): Promise<void> {
  const { queries } = transaction;
  const notes = (await findProposal(queries, reversedId))?.duplicates ?? [];
  for (const { otherId } of notes.filter(({ state }) => state === 'merged')) {
    const payment = await findProposal(queries, otherId);
    if (payment?.kind !== 'entry') continue;
    if (!isMergeable(await findPartyDocument(queries, userId, otherId))) continue;
    const duplicates = payment.duplicates?.filter((note) => note.otherId !== reversedId) ?? [];
    await saveProposal(transaction, { ...payment, duplicates }, {}, []);
  }
}

/** Nobody is asked while the two are unlinked, so what they wrote or corrected alone is looked at now. */
export async function noteSuspectsOnLinking(
  transaction: BooksTransaction,
  { me, partner }: Pairing,
): Promise<void> {
  for (const [side, other] of [
    [me, partner],
    [partner, me],
  ] as const) {
    const rows = await stores.document.where(transaction.queries, side.userId, isInLedgerOf(side));
    const records = rows.map(({ record }) => record).filter(isMergeable);
    const received = records.filter(({ recordedBy }) => recordedBy === 'partner');
    const written = records.filter(({ recordedBy }) => recordedBy !== 'partner');
    const changed = written.filter(({ linkState, correctedById }) => correctedById ?? !linkState);
    for (const theirs of received) {
      if (theirs.correctedById ?? changed.some((own) => looksLikeDuplicate({ own, theirs })))
        await noteSuspectsOf(transaction, theirs.id, [other.userId]);
    }
    const unsent = changed.filter(isFromBeforeLink);
    for (const bill of written.filter(
      ({ kind, linkState }) => kind !== 'entry' && linkState === 'accepted',
    )) {
      if (
        unsent.some((own) => isPaymentOn(bill, own) && looksLikeDuplicate({ own, theirs: bill })) &&
        (await findProposal(transaction.queries, bill.id))?.receiverId === other.userId
      )
        await noteSuspectsOf(transaction, bill.id, [side.userId]);
    }
  }
}

/** Looks again for an accepted record's doubles, if one of these users wrote it. */
export async function noteSuspectsOf(
  transaction: BooksTransaction,
  id: string,
  authorIds: readonly (string | null)[],
): Promise<void> {
  const { queries } = transaction;
  const proposal = await findProposal(queries, id);
  if (proposal?.status !== 'accepted' || !proposal.receiverId) return;
  // Its contact may have been linked to someone else at the time.
  if (!authorIds.includes(proposal.authorId)) return;
  const receiver = { userId: proposal.receiverId, contactId: proposal.receiverContactId };
  const received = await findPartyDocument(queries, receiver.userId, id);
  const suspected = await withSuspects(queries, receiver, proposal, received);
  const noted = await noteAuthorsPayments(transaction, receiver, suspected, received);
  if (noted !== proposal) await saveProposal(transaction, noted, {}, []);
}
