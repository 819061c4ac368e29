import type { Bill } from '@jorakhata/domain/documents/bill';
import { isOrder } from '@jorakhata/domain/documents/document';
import { type Change, changeOf } from '@jorakhata/domain/sync/records';
import {
  type Acceptance,
  answerSchema,
  type CarriedAcceptance,
  type LineMatch,
} from '@jorakhata/domain/trade/answers';
import { orderDeliveredBy } from '@jorakhata/domain/trade/deliveries/finding';
import { type ReservedStock, reserveStock } from '@jorakhata/domain/trade/inspection';
import { matchesFor, withProductUnits } from '@jorakhata/domain/trade/matches';
import type { Proposal, ProposalEvent } from '@jorakhata/domain/trade/proposal';
import { isBillTerms } from '@jorakhata/domain/trade/terms';
import { type Action, runAction } from '../action';
import { receiptNoForAccepting } from '../counter/receipt-numbers';
import type { ShopSession } from '../shop-session';
import { withMatchDates, withShelfLives } from '../stock/line-dates';
import { followRematch, unarchiveProducts } from './mappings';
import { stockReservedInQueue } from './waiting';

const ROUTES = {
  accept: 'accept',
  reject: 'reject',
  requestChange: 'request-change',
  withdrawRequest: 'withdraw-request',
  promise: 'promise',
  reschedule: 'reschedule',
  close: 'close',
  cancel: 'cancel',
  rematch: 'rematch',
};

export function queueAnswer(
  action: Action,
  answer: keyof typeof ROUTES,
  id: string,
  body?: object,
  expected?: Change[],
): Promise<void> {
  const path = `/links/orders/${id}/${ROUTES[answer]}`;
  const datedAt = answer === 'accept' ? action.shop.clock.now() : undefined;
  return action.request({ action: answer, subjectId: id, path, body, datedAt }, expected);
}

/** The proposal as the user's move will leave it, to show until the server has answered. */
export function shownAfter(
  { shop }: Action,
  proposal: Proposal,
  status: Proposal['status'],
  event: Omit<ProposalEvent, 'by' | 'at'>,
): Change {
  const at = shop.clock.now();
  const history = [...proposal.history, { ...event, by: proposal.role, at }];
  return changeOf('proposal', { ...proposal, status, history, updatedAt: at });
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

/** Moves lines of an accepted trade to other products of the user's, or to none. No amount changes. */
export function rematch(
  shop: ShopSession,
  { id }: Pick<Bill, 'id'>,
  matches: readonly LineMatch[],
  cleared: readonly number[] = [],
): Promise<void> {
  return runAction(shop, async (action) => {
    await followRematch(action, id, matches);
    await queueAnswer(action, 'rematch', id, {
      matches: withShelfLives(action.state, withProductUnits(action.state, matches)),
      cleared,
    });
  });
}

async function accept(
  action: Action,
  proposal: Proposal,
  chosen: readonly LineMatch[],
  reserved: ReservedStock,
): Promise<void> {
  const body: Acceptance = {
    revision: proposal.revision,
    date: action.shop.clock.today(),
    ...(await prepareAcceptance(action, proposal, chosen, reserved)),
  };
  return queueAnswer(action, 'accept', proposal.id, body);
}

/** The user's own side of accepting a proposal's terms. Goods that they buy again are unarchived. */
export async function prepareAcceptance(
  action: Action,
  proposal: Proposal,
  chosen: readonly LineMatch[],
  reserved: ReservedStock,
): Promise<CarriedAcceptance> {
  const { terms } = proposal;
  const matched = matchesFor(action.state, proposal, chosen);
  const matches = await withMatchDates(action, terms, matched, reserved);
  if (!isBillTerms(terms)) return { matches };
  if (terms.kind === 'sale') await unarchiveProducts(action, matches);
  return {
    matches,
    receiptNo: await receiptNoForAccepting(action, terms),
    orderId: orderDeliveredBy(action.state, proposal, matches)?.order.id,
  };
}

/** Takes back the user's own open proposal, and whatever it did while it waited. */
export function cancelProposal(shop: ShopSession, { id }: Pick<Proposal, 'id'>): Promise<void> {
  return runAction(shop, async (action) => {
    const own = await action.transaction.get('document', id);
    // A starting balance has no document yet, and an order may just have been promised.
    if (!own || isOrder(own))
      return queueAnswer(action, 'cancel', id, { revision: action.revisionOf(id) });
    return action.saveDocument({ ...own, deleted: true });
  });
}
