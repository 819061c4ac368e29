import { compareText } from '../text/order';
import { creditDoubtsOnAccepting } from './credit-check';
import { queuedAt } from './edit-requests';
import {
  checkLines,
  concernIn,
  type Inventory,
  type ReservedStock,
  reserveStock,
  type TradeConcern,
} from './inspection';
import { matchesFor } from './matches';
import { type PreviewDocument, previewDocuments } from './preview';
import type { Proposal } from './proposal';
import { isBillTerms, type Terms } from './terms';

export interface BatchConcern {
  concern?: TradeConcern | 'credit' | 'money';
  /** The names of the products that would run short. */
  shortOf: string[];
}

export interface InspectedProposal extends BatchConcern {
  proposal: Proposal;
  previewed: PreviewDocument[];
}

/** The proposals that can be accepted together: no correction, starting balance or duplicate. */
export function batchableProposals(
  awaiting: readonly Proposal[],
  duplicates: ReadonlyMap<string, unknown>,
): Proposal[] {
  return awaiting.filter(({ id, role, terms }) => {
    const isPlain = isBillTerms(terms) || (terms.kind === 'entry' && !terms.correctsId);
    return role === 'receiver' && isPlain && !duplicates.has(id);
  });
}

/** A buyer's recorded purchase is of goods that have left already, so no order can have them. */
export function hasTakenGoods({ terms }: Proposal): boolean {
  return terms.kind === 'purchase';
}

/** Checks proposals oldest first, reserving stock, so that all without a concern can be filled. */
export function inspectBatch(
  inventory: Inventory,
  proposals: readonly Proposal[],
  queued: ReservedStock,
): InspectedProposal[] {
  const reserved = new Map(queued);
  const ahead: Proposal[] = [];
  const inTurn = [...proposals].sort((a, b) => takenFirst(a, b) || oldestFirst(a, b));
  const inspected = inTurn.map((proposal): InspectedProposal => {
    const matches = matchesFor(inventory, proposal);
    const previewed = previewDocuments(proposal.terms, { matches, products: inventory.product });
    const found = concernAbout(inventory, proposal, reserved, ahead);
    if (!found.concern || hasTakenGoods(proposal)) {
      reserveStock(reserved, inventory, proposal);
      ahead.push(proposal);
    }
    return { proposal, previewed, ...found };
  });
  return inspected.sort((a, b) => oldestFirst(a.proposal, b.proposal));
}

/** By id: what is still wrong with each flagged proposal, once only the chosen orders take stock. */
export function recheckBatch(
  inventory: Inventory,
  inspected: readonly InspectedProposal[],
  queued: ReservedStock,
  isChosen: (proposal: Proposal) => boolean,
): Map<string, BatchConcern> {
  const reserved = new Map(queued);
  const rechecked = new Map<string, BatchConcern>();
  const ahead: Proposal[] = [];
  const inTurn = [...inspected].sort(
    (a, b) =>
      takenFirst(a.proposal, b.proposal) ||
      Number(!b.concern) - Number(!a.concern) ||
      oldestFirst(a.proposal, b.proposal),
  );
  for (const { proposal, concern } of inTurn) {
    if (concern) rechecked.set(proposal.id, concernAbout(inventory, proposal, reserved, ahead));
    if (isChosen(proposal) || hasTakenGoods(proposal)) {
      reserveStock(reserved, inventory, proposal);
      ahead.push(proposal);
    }
  }
  return rechecked;
}

const takenFirst = (a: Proposal, b: Proposal): number =>
  Number(hasTakenGoods(b)) - Number(hasTakenGoods(a));
const oldestFirst = (a: Proposal, b: Proposal): number =>
  queuedAt(a) - queuedAt(b) || compareText(a.id, b.id);

function concernAbout(
  inventory: Inventory,
  proposal: Proposal,
  reserved: ReservedStock,
  ahead: readonly Proposal[],
): BatchConcern {
  const { terms, contactId } = proposal;
  const checks = checkLines(inventory, terms, matchesFor(inventory, proposal), reserved, contactId);
  const credit =
    creditDoubtsOnAccepting(inventory, proposal, ahead).length > 0 ? 'credit' : undefined;
  const short = checks.filter(({ onlyQty }) => onlyQty !== undefined);
  const names = short.flatMap(
    ({ match }) => inventory.product.get(match?.productId ?? '')?.name ?? [],
  );
  return {
    concern: concernIn(checks) ?? credit ?? (claimsMoney(terms) ? 'money' : undefined),
    shortOf: [...new Set(names)],
  };
}

/** The books can vouch for a price and for stock, but only a person knows that money changed hands. */
function claimsMoney(terms: Terms): boolean {
  return !isBillTerms(terms) || terms.paidPaisa > 0;
}
