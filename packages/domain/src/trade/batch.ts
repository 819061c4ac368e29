import { compareText } from '../text/order';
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

export interface InspectedProposal {
  proposal: Proposal;
  concern?: TradeConcern | 'money';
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

/** Checks proposals oldest first, reserving stock, so that all without a concern can be filled. */
export function inspectBatch(
  inventory: Inventory,
  proposals: readonly Proposal[],
  queued: ReservedStock,
): InspectedProposal[] {
  const reserved = new Map(queued);
  const inTurn = [...proposals].sort(
    (a, b) => queuedAt(a) - queuedAt(b) || compareText(a.id, b.id),
  );
  return inTurn.map((proposal): InspectedProposal => {
    const { terms } = proposal;
    const matches = matchesFor(inventory, proposal);
    const previewed = previewDocuments(terms, { matches, products: inventory.product });
    const concern = concernIn(checkLines(inventory, terms, matches, reserved));
    if (concern || claimsMoney(terms)) return { proposal, previewed, concern: concern ?? 'money' };

    reserveStock(reserved, inventory, proposal);
    return { proposal, previewed };
  });
}

/** The books can vouch for a price and for stock, but only a person knows that money changed hands. */
function claimsMoney(terms: Terms): boolean {
  return !isBillTerms(terms) || terms.paidPaisa > 0;
}
