import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { Corrected } from '@jorakhata/domain/trade/corrections';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { Books } from '@/database/books';
import { correctionsOf } from '@/database/history';
import { proposalsAsShown } from './waiting';

export interface ProposalFile {
  proposal: Proposal;
  /** The user's own document for it, which a receiver has only after accepting. */
  own?: BookDocument;
  corrected?: Corrected;
}

export async function readProposalFile(books: Books, id: string): Promise<ProposalFile | null> {
  const [proposal] = await proposalsAsShown(books, [id]);
  if (!proposal) return null;
  const own = await books.read.get('document', id);
  const originalId = 'correctsId' in proposal.terms ? proposal.terms.correctsId : undefined;
  if (!originalId) return { proposal, own };
  const original = await books.read.get('document', originalId);
  return {
    proposal,
    own,
    corrected: { original, corrections: await correctionsOf(books, originalId) },
  };
}
