import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { withOwnPayment } from '@jorakhata/domain/trade/merge';
import { entriesReplacedBy, type TakeIn, termsToAdd } from '@jorakhata/domain/trade/missed-record';
import {
  commonParts,
  isMergeable,
  type MergeableDocument,
} from '@jorakhata/domain/trade/record-parts';
import type { BooksTransaction } from '../books/books-transaction';
import { findPartyDocument, savePartyDocument } from '../books/party-documents';
import type { Pairing } from './link.store';
import { type FoundRecord, postMissedRecord } from './missed-posting';
import { requireProposal } from './proposal-moves';
import { closeProposal } from './proposal.store';
import { findEarlier, replaceEarlier } from './withdrawing-earlier';
import { fromOtherEnd } from './written-pair';

/** Writes a missed record into the caller's books, without what they say that they have already. */
export async function postMissedParts(
  transaction: BooksTransaction,
  pairing: Pairing,
  found: FoundRecord,
  seen: TakeIn,
): Promise<void> {
  const { record } = found;
  const { userId } = pairing.me;
  const same: MergeableDocument[] = [];
  for (const id of new Set(seen.sameIds)) {
    const own = await findPartyDocument(transaction.queries, userId, id);
    if (!record.lookalikeIds.includes(id) || !isMergeable(own))
      throw new Refusal('stale', 'Your own record has changed since it was shown');
    same.push(own);
    await withdrawTakenInCopy(transaction, fromOtherEnd(pairing), id, found.partners);
  }

  const terms = termsToAdd(record, same);
  if (!terms) return;
  // A part differs from the partner's record, so the two cannot be one shared record.
  const sent = terms === record.terms ? found.sent : undefined;
  await postMissedRecord(
    transaction,
    pairing,
    { ...found, record: { ...record, terms }, sent },
    seen,
  );
  for (const entry of entriesReplacedBy(record, same))
    await replaceEntry(transaction, userId, entry, record.id);
}

/** A partner who took in the user's payment, and then wrote it too, holds it twice. */
async function withdrawTakenInCopy(
  transaction: BooksTransaction,
  pairing: Pairing,
  id: string,
  written: PartyDocument,
): Promise<void> {
  const copy = await findEarlier(transaction.queries, pairing.me, id);
  if (copy?.kind !== 'entry' || copy.source !== 'missed') return;
  if (isMergeable(written) && commonParts(copy, written).length > 0)
    await replaceEarlier(transaction, pairing, copy, { survivorId: written.id });
}

async function replaceEntry(
  transaction: BooksTransaction,
  userId: string,
  entry: MergeableDocument,
  addedId: string,
): Promise<void> {
  await savePartyDocument(transaction, userId, { ...entry, deleted: true, mergedIntoId: addedId });
  if (entry.linkState === 'waiting') {
    const proposal = await requireProposal(transaction.queries, userId, entry.id);
    await closeProposal(transaction, proposal, 'merge', userId);
  }
  const added = await findPartyDocument(transaction.queries, userId, addedId);
  if (!isMergeable(added)) return;
  const note = entry.note ?? added.note;
  await savePartyDocument(transaction, userId, { ...withOwnPayment(added, entry), note });
}
