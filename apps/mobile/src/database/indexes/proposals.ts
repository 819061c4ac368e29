import { unansweredNotes } from '@jorakhata/domain/trade/duplicate-notes';
import { isOpen, isStanding } from '@jorakhata/domain/trade/lifecycle';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { BooksState } from '../state';
import { toSortableKey } from '../tables';
import type { Transaction } from '../transaction';

const keyOf = ({ id, updatedAt }: Proposal): string => `${toSortableKey(updatedAt)}/${id}`;

/** Keeps the lists of open, questioned and closed proposals. */
export async function indexProposals(transaction: Transaction, state: BooksState): Promise<void> {
  const changed = transaction.changes('proposal');
  const before = await transaction.before('proposal', [...changed.keys()]);
  changed.forEach((proposal, id) => {
    if (proposal && isOpen(proposal)) transaction.set('openProposals', id, proposal);
    else if (state.openProposals.has(id)) transaction.set('openProposals', id, undefined);

    if (proposal && isStanding(proposal) && unansweredNotes(proposal).length > 0)
      transaction.set('questionedProposals', id, proposal);
    else if (state.questionedProposals.has(id))
      transaction.set('questionedProposals', id, undefined);

    const old = before.get(id);
    if (old && !isOpen(old)) transaction.set('closedProposals', keyOf(old), undefined);
    if (proposal && !isOpen(proposal)) transaction.set('closedProposals', keyOf(proposal), true);
  });
}
