import { shiftDay } from '@jorakhata/domain/calendar';
import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { noteAbout, withNote } from '@jorakhata/domain/trade/duplicate-notes';
import {
  DUPLICATE_WINDOW_DAYS,
  looksLikeDuplicate,
  mergedPartsOf,
  partsToMerge,
} from '@jorakhata/domain/trade/duplicates';
import { isMergeable } from '@jorakhata/domain/trade/record-parts';
import { and, between, eq, sql } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { documents } from '../books/documents.table';
import { findPartyDocument, type UserContact } from '../books/party-documents';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { findProposal, saveProposal, type StoredProposal } from './proposal.store';

const REFERENCE_REACH_DAYS = 31;

/** A key is a contact, a first day and a last day, joined by slashes. */
const withContactBetween = stores.document.byKeys((key) =>
  and(
    eq(documents.contactId, sql`split_part(${key}, '/', 1)::uuid`),
    between(
      documents.date,
      sql`split_part(${key}, '/', 2)::date`,
      sql`split_part(${key}, '/', 3)::date`,
    ),
  ),
);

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
  const days = theirs.reference ? REFERENCE_REACH_DAYS : DUPLICATE_WINDOW_DAYS;
  const span = [receiver.contactId, shiftDay(theirs.date, -days), shiftDay(theirs.date, days)];
  const near = await withContactBetween(queries, receiver.userId, [span.join('/')]);

  let noted = proposal;
  for (const { record: own } of near) {
    if (!isMergeable(own) || own.recordedBy === 'partner' || noteAbout(proposal, own.id)) continue;
    if (!looksLikeDuplicate({ own, theirs })) continue;
    const merged = mergedPartsOf([proposal, await findProposal(queries, own.id)]);
    const parts = partsToMerge({ own, theirs }, merged);
    if (parts.length > 0) noted = withNote(noted, { otherId: own.id, state: 'suspected', parts });
  }
  return noted;
}

/** A record that was written wrongly may resemble its double only once it is corrected. */
export async function noteSuspectsOfCorrected(
  transaction: BooksTransaction,
  id: string,
): Promise<void> {
  const { queries } = transaction;
  const proposal = await findProposal(queries, id);
  if (proposal?.status !== 'accepted' || !proposal.receiverId) return;
  const receiver = { userId: proposal.receiverId, contactId: proposal.receiverContactId };
  const corrected = await findPartyDocument(queries, receiver.userId, id);
  const noted = await withSuspects(queries, receiver, proposal, corrected);
  if (noted !== proposal) await saveProposal(transaction, noted, {}, []);
}
