import type { Day } from '@jorakhata/domain/calendar';
import type { BillItem } from '@jorakhata/domain/documents/bill';
import { isPartyDocument } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { changeRequestSchema, type RequestNumber } from '@jorakhata/domain/trade/answers';
import { tradeLinesOf } from '@jorakhata/domain/trade/disclosure';
import { withdrawnCountAt } from '@jorakhata/domain/trade/edit-requests';
import {
  addedLines,
  type Edits,
  requestedTerms,
  takeEdits,
  termsAskedFor,
} from '@jorakhata/domain/trade/edits';
import { editableLines } from '@jorakhata/domain/trade/forms';
import { ownGoodsOf } from '@jorakhata/domain/trade/matches';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { runAction } from '../action';
import type { ShopSession } from '../shop-session';
import { prepareAcceptance, queueAnswer, shownAfter } from './answers';
import { ownItemsFor } from './own-items';
import { stockReservedInQueue } from './waiting';

export interface EditRequest extends Partial<Omit<Edits, 'added'>> {
  /** Further lines, of the user's own products. */
  added?: readonly BillItem[];
  /** Whether exactly these figures settle it, with no further turn. They do unless this is false. */
  isAccepting?: boolean;
  /** Settles an order by promising it for this day. */
  dueOn?: Day;
}

/** Sends a proposal back to its author, asking for other lines, another payment or another amount. */
export function requestChange(
  shop: ShopSession,
  proposal: Proposal,
  { added = [], isAccepting = true, dueOn, ...edits }: EditRequest,
): Promise<void> {
  return runAction(shop, async (action) => {
    const { state } = action;
    const { products, mappings } = ownGoodsOf(state, proposal.contactId);
    const body = changeRequestSchema.parse({
      ...edits,
      ...requestNumberOf(proposal),
      added: tradeLinesOf(added, products, mappings.values()),
    });

    const terms = termsAskedFor(proposal.terms, body);
    if (terms && isAccepting) {
      const sentCount = editableLines(proposal.terms).length;
      const chosen = added.flatMap(({ productId, factor }, index) =>
        productId ? { itemIndex: sentCount + index, productId, factor } : [],
      );
      const reserved = stockReservedInQueue(state, state);
      body.acceptance = dueOn
        ? { dueOn, matches: [] }
        : await prepareAcceptance(action, { ...proposal, terms }, chosen, reserved);
    }

    const asked = { terms, note: body.note, isAccepting: body.acceptance && true, dueOn };
    await queueAnswer(action, 'requestChange', proposal.id, body, [
      shownAfter(action, proposal, 'changeRequested', { action: 'requestChange', ...asked }),
    ]);
  });
}

/** Takes back the user's edit request, with any acceptance that it carried. */
export function withdrawRequest(shop: ShopSession, proposal: Proposal): Promise<void> {
  return runAction(shop, (action) =>
    queueAnswer(action, 'withdrawRequest', proposal.id, requestNumberOf(proposal), [
      shownAfter(action, proposal, 'sent', { action: 'withdrawRequest' }),
    ]),
  );
}

function requestNumberOf(proposal: Proposal): RequestNumber {
  const { revision } = proposal;
  return { revision, withdrawnCount: withdrawnCountAt(proposal, revision) };
}

/** Resends the user's proposal with all that was asked of it, or as it is if only a note came. */
export function takeRequestedEdits(shop: ShopSession, proposal: Proposal): Promise<void> {
  const { id, revision, contactId, terms } = proposal;
  return runAction(shop, async (action) => {
    const own = await action.transaction.get('document', id);
    if (!own || !isPartyDocument(own)) throw new Refusal('notFound', 'No such document');
    // The edits name lines by position, so they fit only the revision that they were asked of.
    if (action.revisionOf(id) !== revision) throw new Refusal('stale', 'It has been revised since');

    const added = await ownItemsFor(action, contactId, addedLines(proposal), {
      makesProducts: terms.kind === 'purchase',
    });
    const revised = takeEdits(own, requestedTerms(proposal) ?? terms, added);
    const date = terms.kind === 'order' ? shop.clock.today() : own.date;
    await action.saveDocument({ ...revised, date });
  });
}
