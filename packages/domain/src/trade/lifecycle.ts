export const PROPOSAL_STATUSES = [
  'sent',
  'changeRequested',
  'accepted',
  /** An order that was taken for a later day. Its deliveries post it. */
  'promised',
  'rejected',
  'cancelled',
] as const;

type ProposalStatus = (typeof PROPOSAL_STATUSES)[number];
export type ProposalSide = 'author' | 'receiver';
export type ProposalMove =
  'accept' | 'promise' | 'reject' | 'requestChange' | 'withdrawRequest' | 'revise' | 'cancel';

export interface ProposalState {
  status: ProposalStatus;
  revision: number;
}

export const OPEN_STATUSES: readonly ProposalStatus[] = ['sent', 'changeRequested'];

const MOVES: Record<
  ProposalMove,
  { by: ProposalSide; from: readonly ProposalStatus[]; to: ProposalStatus }
> = {
  accept: { by: 'receiver', from: ['sent'], to: 'accepted' },
  promise: { by: 'receiver', from: ['sent'], to: 'promised' },
  reject: { by: 'receiver', from: OPEN_STATUSES, to: 'rejected' },
  requestChange: { by: 'receiver', from: ['sent'], to: 'changeRequested' },
  withdrawRequest: { by: 'receiver', from: ['changeRequested'], to: 'sent' },
  revise: { by: 'author', from: OPEN_STATUSES, to: 'sent' },
  cancel: { by: 'author', from: OPEN_STATUSES, to: 'cancelled' },
};

export function isOpen({ status }: Pick<ProposalState, 'status'>): boolean {
  return OPEN_STATUSES.includes(status);
}

/** Open or accepted. */
export function isStanding(proposal: Pick<ProposalState, 'status'>): boolean {
  return proposal.status === 'accepted' || isOpen(proposal);
}

export function needsMyAnswer(proposal: { status: ProposalStatus; role: ProposalSide }): boolean {
  return proposal.status === (proposal.role === 'receiver' ? 'sent' : 'changeRequested');
}

/**
 * Where a move by one side, made on the revision that they saw, leaves a proposal. A `repeat` is
 * an answer that has already been taken; a `stale` one lost to something that happened meanwhile.
 */
export function advanceProposal(
  current: ProposalState,
  role: ProposalSide,
  move: ProposalMove,
  seenRevision: number,
): ProposalState | 'repeat' | 'stale' | 'forbidden' {
  const { by, from, to } = MOVES[move];
  if (role !== by) return 'forbidden';
  if (seenRevision !== current.revision) return 'stale';
  if (!from.includes(current.status)) return current.status === to ? 'repeat' : 'stale';
  return { status: to, revision: current.revision + (move === 'revise' ? 1 : 0) };
}
