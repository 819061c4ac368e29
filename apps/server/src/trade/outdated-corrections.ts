import type { BooksTransaction } from '../books/books-transaction';
import { requirePartyDocument, savePartyDocument } from '../books/party-documents';
import { closeProposal, openProposalsOf } from './proposal.store';

/** Closes the waiting corrections and reversals of records that the proposal `id`, or a merge, has changed. */
export async function closeOutdatedCorrections(
  transaction: BooksTransaction,
  userId: string,
  { id, linkId }: { id?: string; linkId: string },
  changedIds: readonly string[],
): Promise<void> {
  for (const open of await openProposalsOf(transaction.queries, linkId)) {
    const { terms, authorId } = open;
    if (terms.kind !== 'correction' && terms.kind !== 'reversal') continue;
    if (!changedIds.includes(terms.correctsId) || open.id === id || !authorId) continue;
    const document = await requirePartyDocument(transaction.queries, authorId, open.id);
    await savePartyDocument(transaction, authorId, { ...document, deleted: true });
    await closeProposal(transaction, open, 'outdate', userId);
  }
}
