import { type Day, shiftDay } from '@jorakhata/domain/calendar';
import { isUndone } from '@jorakhata/domain/documents/base';
import type { BillItem } from '@jorakhata/domain/documents/bill';
import { isPartyDocument } from '@jorakhata/domain/documents/document';
import type { Entry } from '@jorakhata/domain/documents/entry';
import { directionOf } from '@jorakhata/domain/effects/ledger-entry';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { changeRequestSchema, type RequestNumber } from '@jorakhata/domain/trade/answers';
import { tradeLinesOf } from '@jorakhata/domain/trade/disclosure';
import { DUPLICATE_WINDOW_DAYS } from '@jorakhata/domain/trade/duplicates';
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
import { isBillTerms } from '@jorakhata/domain/trade/terms';
import type { Books } from '@/database/books';
import { documentsById } from '@/database/history';
import { idAfterDay } from '@/database/tables';
import { runAction } from '../action';
import type { ShopSession } from '../shop-session';
import { prepareAcceptance, queueAnswer, shownAfter } from './answers';
import { ownItemsFor } from './own-items';
import { pendingIds, stockReservedInQueue } from './waiting';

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

/**
 * A payment of the user's own writing that an edit request would put on their bill too. "Same or
 * separate?" comes only once both have been accepted.
 */
export async function paymentAskedAgain(
  books: Books,
  proposal: Proposal,
): Promise<Entry | undefined> {
  const [{ terms, contactId }, asked] = [proposal, requestedTerms(proposal)];
  if (!asked || !isBillTerms(asked) || !isBillTerms(terms) || asked.paidPaisa <= terms.paidPaisa)
    return undefined;

  const from = shiftDay(terms.date, -DUPLICATE_WINDOW_DAYS);
  const posted = await books.read.range('ledger', { prefix: `${contactId}/`, from });
  const ids = [...posted.map(([key]) => idAfterDay(key)), ...pendingIds(books.state.getState())];
  const amounts = [asked.paidPaisa, asked.paidPaisa - terms.paidPaisa];
  return (await documentsById(books, ids))
    .filter((each) => each.kind === 'entry')
    .filter((each) => each.contactId === contactId && each.recordedBy === 'me' && !isUndone(each))
    .find(
      ({ direction, amountPaisa }) =>
        direction !== directionOf(asked) && amounts.includes(amountPaisa),
    );
}
