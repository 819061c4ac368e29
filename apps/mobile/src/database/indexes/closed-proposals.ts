import { isOpen } from '@jorakhata/domain/trade/lifecycle';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { toSortableKey } from '../tables';
import type { Transaction } from '../transaction';

const keyOf = ({ id, updatedAt }: Proposal): string => `${toSortableKey(updatedAt)}/${id}`;

export async function indexClosedProposals(transaction: Transaction): Promise<void> {
  const changed = transaction.changes('proposal');
  const before = await transaction.before('proposal', [...changed.keys()]);
  changed.forEach((proposal, id) => {
    const old = before.get(id);
    if (old && !isOpen(old)) transaction.set('closedProposals', keyOf(old), undefined);
    if (proposal && !isOpen(proposal)) transaction.set('closedProposals', keyOf(proposal), true);
  });
}
