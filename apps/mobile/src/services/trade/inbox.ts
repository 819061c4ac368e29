import { type BookDocument, isBill, isDealing } from '@jorakhata/domain/documents/document';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import { isOpen } from '@jorakhata/domain/trade/lifecycle';
import { oncePerMap } from '@jorakhata/domain/trade/once-per-map';
import { orderTermsOf } from '@jorakhata/domain/trade/order-pricing';
import { needsMyAnswer, type Proposal } from '@jorakhata/domain/trade/proposal';
import type { Books } from '@/database/books';
import type { BooksState } from '@/database/state';
import type { Held } from '@/database/tables';
import { openInvitations } from './invitations';

type Trays = Pick<BooksState, 'openProposals' | 'requests'>;

const queuedIds = oncePerMap(
  (requests: Trays['requests']) =>
    new Set([...requests.values()].map(({ subjectId }) => subjectId)),
);

/** What waits for the user's answer, newest first. An answer that is only queued counts as given. */
export function awaitingMe({ openProposals, requests }: Trays): Proposal[] {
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
export async function awaitingOthers(books: Books, trays: Trays): Promise<Proposal[]> {
  const ids = new Set([...trays.openProposals.keys(), ...queuedIds(trays.requests)]);
  for (const { id } of awaitingMe(trays)) ids.delete(id);
  return newestFirst((await proposalsAsShown(books, [...ids])).filter(isOpen));
}

export async function closedProposals(books: Books, limit: number): Promise<Proposal[]> {
  const openCount = books.state.getState().openProposals.size;
  const rows = await books.read.range('proposal', { reverse: true, limit: limit + openCount });
  return newestFirst(rows.flatMap(([, proposal]) => (isOpen(proposal) ? [] : proposal)));
}

/** Proposals with what this phone has sent or revised and the server has not confirmed yet. */
export async function proposalsAsShown(books: Books, ids: readonly string[]): Promise<Proposal[]> {
  const [held, documents] = await Promise.all([
    books.read.getMany('proposal', ids),
    books.read.getMany('document', ids),
  ]);
  return held.flatMap((proposal, index) => withUnsent(proposal, documents[index]) ?? []);
}

function withUnsent(held: Proposal | undefined, own?: Held<BookDocument>): Proposal | undefined {
  if (!own?.unsent || !isDealing(own) || (held && !isOpen(held))) return held;
  const { id, linkId, contactId, updatedAt, linkState } = own;
  if (!linkId || !contactId) return held;

  return {
    id,
    linkId,
    contactId,
    updatedAt,
    role: 'author',
    status: 'sent',
    revision: held?.revision ?? 1,
    history: held?.history ?? [],
    terms: linkState === 'ordered' && isBill(own) ? orderTermsOf(own) : termsOf(own, new Map()),
  };
}

function newestFirst(proposals: Proposal[]): Proposal[] {
  return proposals.sort((a, b) => b.updatedAt - a.updatedAt);
}
