import { Refusal } from '@jorakhata/domain/sync/refusal';
import {
  advanceProposal,
  type ProposalMove,
  type ProposalState,
} from '@jorakhata/domain/trade/lifecycle';
import type { Queries } from '../database/database';
import {
  findProposal,
  proposalSeenBy,
  proposalSideOf,
  type StoredProposal,
} from './proposal.store';

export async function requireProposal(
  queries: Queries,
  userId: string,
  id: string,
): Promise<StoredProposal> {
  const proposal = await findProposal(queries, id);
  if (proposal?.authorId !== userId && proposal?.receiverId !== userId) {
    throw new Refusal('notFound', 'No such order');
  }
  return proposal;
}

/** Where a user's move leaves a proposal. One that is not theirs to make, or too late, is refused. */
export function stateAfterMove(
  proposal: StoredProposal,
  userId: string,
  move: ProposalMove,
  revision: number,
): ProposalState | 'repeat' {
  const outcome = advanceProposal(proposal, proposalSideOf(proposal, userId), move, revision);
  if (outcome === 'forbidden') throw new Refusal('forbidden', 'That is for the other side to do');
  if (outcome === 'stale') throw staleRefusal(proposal, userId);
  return outcome;
}

export function staleRefusal(proposal: StoredProposal, userId: string): Refusal {
  const message = `It is now ${proposal.status}, at revision ${proposal.revision}`;
  return new Refusal('stale', message, { current: proposalSeenBy(proposal, userId) });
}
