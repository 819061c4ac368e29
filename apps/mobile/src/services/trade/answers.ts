import type { Bill } from '@jorakhata/domain/documents/bill';
import { isPartyDocument } from '@jorakhata/domain/documents/document';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import {
  type Acceptance,
  answerSchema,
  type ChangeRequest,
  changeRequestSchema,
  type LineMatch,
} from '@jorakhata/domain/trade/answers';
import { requestedTerms, takeEdits } from '@jorakhata/domain/trade/edits';
import { type ReservedStock, reserveStock } from '@jorakhata/domain/trade/inspection';
import { matchesFor } from '@jorakhata/domain/trade/matches';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { isBillTerms } from '@jorakhata/domain/trade/terms';
import { type Action, runAction } from '../action';
import type { ShopSession } from '../shop-session';
import { withMatchDates } from '../stock/line-dates';
import { archiveReplacedProducts, unarchiveProducts } from './mappings';
import { stockReservedInQueue } from './waiting';

const ROUTES = {
  accept: 'accept',
  reject: 'reject',
  requestChange: 'request-change',
  cancel: 'cancel',
  rematch: 'rematch',
};

export function queueAnswer(
  action: Action,
  answer: keyof typeof ROUTES,
  id: string,
  body: object,
): Promise<void> {
  const path = `/links/orders/${id}/${ROUTES[answer]}`;
  const datedAt = answer === 'accept' ? action.shop.clock.now() : undefined;
  return action.request({ action: answer, subjectId: id, path, body, datedAt });
}

/** Accepts the revision that was shown. */
export function acceptProposal(
  shop: ShopSession,
  proposal: Proposal,
  matches: readonly LineMatch[] = [],
): Promise<void> {
  return runAction(shop, (action) =>
    accept(action, proposal, matches, stockReservedInQueue(action.state, action.state)),
  );
}

/** Queues one acceptance for each proposal, so that a stale one does not block the rest. */
export function acceptSeveral(shop: ShopSession, proposals: readonly Proposal[]): Promise<void> {
  return runAction(shop, async (action) => {
    const reserved = new Map(stockReservedInQueue(action.state, action.state));
    for (const proposal of proposals) {
      await accept(action, proposal, [], reserved);
      reserveStock(reserved, action.state, proposal);
    }
  });
}

export function rejectProposal(
  shop: ShopSession,
  { id, revision }: Proposal,
  note?: string,
): Promise<void> {
  return runAction(shop, (action) =>
    queueAnswer(action, 'reject', id, answerSchema.parse({ revision, note })),
  );
}

/** Sends a proposal back to its author, asking for other lines or another amount. */
export function requestChange(
  shop: ShopSession,
  { id, revision }: Proposal,
  request: Partial<Omit<ChangeRequest, 'revision'>>,
): Promise<void> {
  return runAction(shop, (action) =>
    queueAnswer(action, 'requestChange', id, changeRequestSchema.parse({ ...request, revision })),
  );
}

/** Moves lines of an accepted trade to other products of the user's. No amount changes. */
export function rematch(
  shop: ShopSession,
  { id }: Pick<Bill, 'id'>,
  matches: readonly LineMatch[],
): Promise<void> {
  return runAction(shop, async (action) => {
    await archiveReplacedProducts(action, id, matches);
    await queueAnswer(action, 'rematch', id, { matches });
  });
}

async function accept(
  action: Action,
  proposal: Proposal,
  chosen: readonly LineMatch[],
  reserved: ReservedStock,
): Promise<void> {
  const { id, revision, terms } = proposal;
  const matches = matchesFor(action.state, proposal, chosen);
  const body: Acceptance = {
    revision,
    date: action.shop.clock.today(),
    matches: isBillTerms(terms) ? await withMatchDates(action, terms, matches, reserved) : matches,
  };
  if (terms.kind === 'sale') await unarchiveProducts(action, body.matches);
  return queueAnswer(action, 'accept', id, body);
}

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
