import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { paidByMode } from '@jorakhata/domain/documents/payment';
import { MONEY_MODES } from '@jorakhata/domain/money/amount';
import { type DuplicateNote, withoutNote } from '@jorakhata/domain/trade/duplicate-notes';
import { isMergeable } from '@jorakhata/domain/trade/record-parts';
import type { BooksTransaction } from '../books/books-transaction';
import { findPartyDocument } from '../books/party-documents';
import type { Queries } from '../database/database';
import { findProposal, saveProposal, type StoredProposal } from './proposal.store';

/** Whether a bill or a return now shows more paid, in cash or by mobile, than it did. */
export function showsMorePaid(before: PartyDocument, after: PartyDocument): boolean {
  if (!('paidPaisa' in before && 'paidPaisa' in after)) return false;
  return MONEY_MODES.some((mode) => paidByMode(after)[mode] > paidByMode(before)[mode]);
}

/**
 * A merge may leave a bill's payment to an entry. Once money is written onto that bill again, the
 * two must be compared afresh. Gives the bill's proposal without those merges, for the caller to save.
 */
export async function reopenPaymentMerges(
  transaction: BooksTransaction,
  ownerId: string,
  proposal: StoredProposal,
): Promise<StoredProposal> {
  const { queries } = transaction;
  let reopened = proposal;
  for (const { otherId, parts } of await mergesWithStanding(queries, ownerId, proposal)) {
    if (parts.includes('goods')) continue;
    const other = await findProposal(queries, otherId);
    if (other) await saveProposal(transaction, withoutNote(other, proposal.id), {}, []);
    reopened = withoutNote(reopened, otherId);
  }
  return reopened;
}

/** A payment that outlives the bill or return it was merged with can be the double of another. */
export async function freeMergedPayments(
  transaction: BooksTransaction,
  ownerId: string,
  reversedId: string,
): Promise<void> {
  const { queries } = transaction;
  const reversed = await findProposal(queries, reversedId);
  for (const { otherId } of await mergesWithStanding(queries, ownerId, reversed)) {
    const payment = await findProposal(queries, otherId);
    if (payment?.kind === 'entry')
      await saveProposal(transaction, withoutNote(payment, reversedId), {}, []);
  }
}

/** A proposal's merges with records that still stand in the owner's books. */
async function mergesWithStanding(
  queries: Queries,
  ownerId: string,
  proposal: StoredProposal | undefined,
): Promise<DuplicateNote[]> {
  const merges: DuplicateNote[] = [];
  for (const note of proposal?.duplicates?.filter(({ state }) => state === 'merged') ?? [])
    if (isMergeable(await findPartyDocument(queries, ownerId, note.otherId))) merges.push(note);
  return merges;
}
