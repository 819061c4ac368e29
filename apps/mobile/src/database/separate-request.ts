import type { QueuedRequest } from './tables';

/** The call that says "separate". Its subject is the pair, so each record can still be answered. */
export function separateRequestOf(proposalId: string, otherId: string): QueuedRequest {
  return {
    action: 'separate',
    subjectId: `${proposalId}/${otherId}`,
    pair: { ids: [proposalId, otherId], parts: [] },
    path: `/links/orders/${proposalId}/separate`,
    body: { otherId },
  };
}
