import { costOf } from '@jorakhata/domain/stock/level';
import type { Acceptance, Match } from '@jorakhata/domain/trade/answers';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { levelOf } from '@/database/selectors';
import { act } from '../action';
import type { Khata } from '../khata';

/** Accepts the revision that was shown. Where it becomes a sale, each line takes today's cost. */
export function acceptProposal(
  khata: Khata,
  proposal: Proposal,
  matches: readonly Match[] = [],
): Promise<void> {
  const { id, revision, terms } = proposal;
  return act(khata, (action) => {
    const costed = matches.map((match) => ({
      ...match,
      unitCostPaisa:
        terms.kind === 'sale'
          ? undefined
          : costOf(levelOf(action.state, match.productId), match.factor),
    }));
    const body: Acceptance = { revision, date: khata.clock.today(), matches: costed };
    return action.request({
      action: 'accept',
      subjectId: id,
      path: `/links/orders/${id}/accept`,
      body,
    });
  });
}

export function rejectProposal(
  khata: Khata,
  { id, revision }: Proposal,
  note?: string,
): Promise<void> {
  const request = {
    action: 'reject',
    subjectId: id,
    path: `/links/orders/${id}/reject`,
    body: { revision, note },
  };
  return act(khata, (action) => action.request(request));
}
