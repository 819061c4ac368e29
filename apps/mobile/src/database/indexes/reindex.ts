import { effectsOf } from '@jorakhata/domain/effects/effects';
import { unansweredNotes } from '@jorakhata/domain/trade/duplicate-notes';
import { isOpen, isStanding } from '@jorakhata/domain/trade/lifecycle';
import type { BooksState } from '../state';
import type { Transaction } from '../transaction';
import { indexClosedProposals } from './closed-proposals';
import { indexCredit } from './credit';
import { indexDays } from './days';
import type { DocumentChanges } from './document-changes';
import { indexGroups } from './groups';
import { indexLedger } from './ledger';
import { indexOrders } from './orders';
import { indexStock } from './stock';

/** Brings every index and summary in line with the records that a transaction changed. */
export async function reindex(transaction: Transaction, state: BooksState): Promise<void> {
  transaction.changes('proposal').forEach((proposal, id) => {
    if (proposal && isOpen(proposal)) transaction.set('openProposals', id, proposal);
    else if (state.openProposals.has(id)) transaction.set('openProposals', id, undefined);

    if (proposal && isStanding(proposal) && unansweredNotes(proposal).length > 0)
      transaction.set('questionedProposals', id, proposal);
    else if (state.questionedProposals.has(id))
      transaction.set('questionedProposals', id, undefined);
  });

  if (transaction.hasChanged('proposal')) await indexClosedProposals(transaction);
  if (transaction.hasChanged('groupExpense')) await indexGroups(transaction, state);

  const changed = transaction.changes('document');
  if (changed.size === 0) return;
  const before = await transaction.before('document', [...changed.keys()]);
  const replacement: DocumentChanges = { leaving: [], entering: [] };
  changed.forEach((document, id) => {
    const old = before.get(id);
    if (old) replacement.leaving.push({ document: old, effects: effectsOf(old) });
    if (document) replacement.entering.push({ document, effects: effectsOf(document) });
  });

  await indexLedger(transaction, state, replacement);
  await indexCredit(transaction, replacement);
  await indexStock(transaction, state, replacement);
  await indexDays(transaction, replacement);
  await indexOrders(transaction, replacement);
}
