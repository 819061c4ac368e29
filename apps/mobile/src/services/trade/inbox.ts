import type { BookDocument, PartyDocument } from '@jorakhata/domain/documents/document';
import { sharedBill } from '@jorakhata/domain/trade/acceptance-problem';
import type { CorrectedDocument } from '@jorakhata/domain/trade/corrections';
import { isOpen, needsMyAnswer } from '@jorakhata/domain/trade/lifecycle';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { Books } from '@/database/books';
import { correctionsOf } from '@/database/history';
import type { BooksState } from '@/database/state';
import { idAfterDay } from '@/database/tables';
import { isAsked, notedDuplicates } from './duplicate-questions';
import { isMineToAnswer, standingInvitations } from './invitations';
import { findRepeatedChange } from './repeated-changes';
import { readTwin } from './twins';
import { pendingIds, type PendingProposals, proposalsAsShown, queuedIds } from './waiting';

export interface ProposalWithDocuments {
  proposal: Proposal;
  /** The user's own document for it, which a receiver has only after accepting. */
  own?: BookDocument;
  corrected?: CorrectedDocument;
  /** The user's own record that may make the same change in another way. */
  repeats?: PartyDocument;
}

export async function readProposalWithDocuments(
  books: Books,
  id: string,
): Promise<ProposalWithDocuments | null> {
  const [proposal] = await proposalsAsShown(books, [id]);
  if (!proposal) return null;
  const own = await books.read.get('document', id);
  const corrected = await readCorrected(books, proposal, own !== undefined);
  const repeats = await findRepeatedChange(books, proposal, corrected);
  return { proposal, own, corrected, repeats };
}

async function readCorrected(
  books: Books,
  { role, terms, contactId }: Proposal,
  isPosted: boolean,
): Promise<CorrectedDocument | undefined> {
  const originalId = 'correctsId' in terms ? terms.correctsId : undefined;
  if (!originalId) return undefined;
  const original = await books.read.get('document', originalId);
  const corrected = { original, corrections: await correctionsOf(books, originalId) };
  const mayHaveTwin = role === 'receiver' && !isPosted && !sharedBill(corrected, contactId);
  return (mayHaveTwin ? await readTwin(books, terms, contactId) : undefined) ?? corrected;
}

/** What waits for the user's answer, newest first. An answer that is only queued counts as given. */
export function awaitingMe({ openProposals, requests }: PendingProposals): Proposal[] {
  return newestFirst(
    [...openProposals.values()].filter(
      (proposal) => isMyTurn(proposal, openProposals) && !queuedIds(requests).has(proposal.id),
    ),
  );
}

/** A proposal that the user has called the same as an open one of theirs waits for the partner. */
export function isMyTurn(proposal: Proposal, open: PendingProposals['openProposals']): boolean {
  const isClaimed = proposal.duplicates?.some(
    ({ state, otherId }) => state === 'claimed' && open.has(otherId),
  );
  return needsMyAnswer(proposal) && !(isClaimed && proposal.role === 'receiver');
}

/** The proposals that ask "same or separate?", though they wait for no other answer of the user's. */
export async function questionedProposals(books: Books, state: BooksState): Promise<Proposal[]> {
  const asked = (await notedDuplicates(books, state))
    .filter(isAsked)
    .filter(({ saidSame, proposal }) => saidSame !== 'me' && !needsMyAnswer(proposal));
  return [...new Set(asked.map(({ proposal }) => proposal))];
}

export function inboxCount(state: BooksState): number {
  const invitations = standingInvitations(state).filter(
    (link) => isMineToAnswer(link) && !queuedIds(state.requests).has(link.id),
  );
  return awaitingMe(state).length + invitations.length;
}

/** What waits for a partner, or for a connection. */
export async function awaitingOthers(books: Books, pending: PendingProposals): Promise<Proposal[]> {
  const ids = pendingIds(pending);
  for (const { id } of awaitingMe(pending)) ids.delete(id);
  return newestFirst((await proposalsAsShown(books, [...ids])).filter(isOpen));
}

export async function closedProposals(books: Books, limit: number): Promise<Proposal[]> {
  const rows = await books.read.range('closedProposals', { reverse: true, limit });
  const closed = await books.read.getMany(
    'proposal',
    rows.map(([key]) => idAfterDay(key)),
  );
  return closed.filter((proposal) => proposal !== undefined);
}

export function newestFirst(proposals: Proposal[]): Proposal[] {
  return proposals.sort((a, b) => b.updatedAt - a.updatedAt);
}
