import { isOpen } from '@jorakhata/domain/trade/lifecycle';
import { needsMyAnswer, type Proposal } from '@jorakhata/domain/trade/proposal';
import type { Books } from '@/database/books';
import type { BooksState } from '@/database/state';
import { openInvitations } from './invitations';
import { type Pending, pendingIds, proposalsAsShown, queuedIds } from './waiting';

/** What waits for the user's answer, newest first. An answer that is only queued counts as given. */
export function awaitingMe({ openProposals, requests }: Pending): Proposal[] {
  return newestFirst(
    [...openProposals.values()].filter(
      (proposal) => needsMyAnswer(proposal) && !queuedIds(requests).has(proposal.id),
    ),
  );
}

export function inboxCount(state: BooksState): number {
  const invitations = openInvitations(state, 'invitee').filter(
    ({ id }) => !queuedIds(state.requests).has(id),
  );
  return awaitingMe(state).length + invitations.length;
}

/** What waits for a partner, or for a connection. */
export async function awaitingOthers(books: Books, pending: Pending): Promise<Proposal[]> {
  const ids = pendingIds(pending);
  for (const { id } of awaitingMe(pending)) ids.delete(id);
  return newestFirst((await proposalsAsShown(books, [...ids])).filter(isOpen));
}

export async function closedProposals(books: Books, limit: number): Promise<Proposal[]> {
  const openCount = books.state.getState().openProposals.size;
  const rows = await books.read.range('proposal', { reverse: true, limit: limit + openCount });
  return newestFirst(rows.flatMap(([, proposal]) => (isOpen(proposal) ? [] : proposal)));
}

function newestFirst(proposals: Proposal[]): Proposal[] {
  return proposals.sort((a, b) => b.updatedAt - a.updatedAt);
}
