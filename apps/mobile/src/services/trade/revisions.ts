import { isPartyDocument } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { requestedTerms, takeEdits } from '@jorakhata/domain/trade/edits';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { runAction } from '../action';
import type { ShopSession } from '../shop-session';
import { queueAnswer } from './answers';

/** Resends the user's proposal with all that was asked of it, or as it is if only a note came. */
export function takeRequestedEdits(shop: ShopSession, proposal: Proposal): Promise<void> {
  return runAction(shop, async (action) => {
    const own = await action.transaction.get('document', proposal.id);
    if (!own || !isPartyDocument(own)) throw new Refusal('notFound', 'No such document');
    // The edits name lines by position, so they fit only the revision that they were asked of.
    if (action.revisionOf(proposal.id) !== proposal.revision) {
      throw new Refusal('stale', 'It has been revised since');
    }
    await action.saveDocument(takeEdits(own, requestedTerms(proposal) ?? proposal.terms));
  });
}

/** Takes back the user's own open proposal, and whatever it did while it waited. */
export function cancelProposal(shop: ShopSession, { id }: Pick<Proposal, 'id'>): Promise<void> {
  return runAction(shop, async (action) => {
    const own = await action.transaction.get('document', id);
    // A starting balance has no document until it is accepted.
    if (!own) return queueAnswer(action, 'cancel', id, { revision: action.revisionOf(id) });
    return action.saveDocument({ ...own, deleted: true });
  });
}
