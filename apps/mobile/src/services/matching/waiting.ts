import { isDealing } from '@jorakhata/domain/documents/document';
import { compareText } from '@jorakhata/domain/text/order';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { Terms } from '@jorakhata/domain/trade/terms';
import type { Books } from '@/database/books';
import { documentsById } from '@/database/history';

/** A proposal of one's own as the server will hold it, once it has been sent. */
export function expectedProposal(
  { id, linkId, contactId, updatedAt }: Pick<Proposal, 'id' | 'linkId' | 'contactId' | 'updatedAt'>,
  terms: Terms,
): Proposal {
  const sent = { role: 'author', status: 'sent', revision: 1 } as const;
  return { id, linkId, contactId, updatedAt, ...sent, terms, history: [] };
}

/** All that waits on either side of any link, newest first, with what has not left this phone yet. */
export async function allWaiting(books: Books): Promise<Proposal[]> {
  const { openProposals, requests, product } = books.state.getState();
  const unsentIds = [...requests.values()]
    .filter(({ action, subjectId }) => action === 'send' && !openProposals.has(subjectId))
    .map(({ subjectId }) => subjectId);

  const unsent = (await documentsById(books, unsentIds)).flatMap((held) => {
    if (!isDealing(held) || held.deleted || !held.linkId || !held.contactId) return [];
    const terms = termsOf(held, product);
    const isOrder = held.linkState === 'ordered' && terms.kind === 'purchase';
    const placed = { ...held, linkId: held.linkId, contactId: held.contactId };
    return expectedProposal(placed, isOrder ? { ...terms, kind: 'order' } : terms);
  });
  return [...openProposals.values(), ...unsent].sort((a, b) => compareText(b.id, a.id));
}
