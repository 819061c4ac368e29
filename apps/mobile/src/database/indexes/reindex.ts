import { effectsOf } from '@jorakhata/domain/effects/effects';
import { isOpen } from '@jorakhata/domain/trade/lifecycle';
import type { Draft } from '../draft';
import type { BooksState } from '../state';
import { indexDays } from './days';
import { indexGroups } from './groups';
import { indexLedger } from './ledger';
import type { Replacement } from './replacement';
import { indexStock } from './stock';

/** Brings every index and summary in line with the records that a transaction changed. */
export async function reindex(draft: Draft, state: BooksState): Promise<void> {
  draft.changes('proposal').forEach((proposal, id) => {
    if (proposal && isOpen(proposal)) draft.set('openProposals', id, proposal);
    else if (state.openProposals.has(id)) draft.set('openProposals', id, undefined);
  });

  if (draft.hasChanged('groupExpense')) await indexGroups(draft, state);

  const changed = draft.changes('document');
  if (changed.size === 0) return;
  const before = await draft.before('document', [...changed.keys()]);
  const replacement: Replacement = { leaving: [], entering: [] };
  changed.forEach((document, id) => {
    const old = before.get(id);
    if (old) replacement.leaving.push({ document: old, effects: effectsOf(old) });
    if (document) replacement.entering.push({ document, effects: effectsOf(document) });
  });

  await indexLedger(draft, state, replacement);
  await indexStock(draft, state, replacement);
  await indexDays(draft, replacement);
}
