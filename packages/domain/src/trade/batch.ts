import { foresee, type Foreseen } from './forecast';
import {
  checkLines,
  type Concern,
  concernIn,
  promise,
  type Promised,
  type Shelves,
} from './inspection';
import { matchesFor } from './matches';
import type { Proposal } from './proposal';
import { isBillTerms, type Terms } from './terms';

export interface Inspected {
  proposal: Proposal;
  concern?: Concern | 'money';
  foreseen: Foreseen[];
}

/** The proposals that can be accepted together: no correction, starting balance or duplicate. */
export function batchable(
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
  inventory: Shelves,
  newestFirst: readonly Proposal[],
  queued: Promised,
): Inspected[] {
  const reserved = new Map(queued);
  return [...newestFirst].reverse().map((proposal): Inspected => {
    const { terms } = proposal;
    const matches = matchesFor(inventory, proposal);
    const previewed = foresee(terms, { matches, products: inventory.product });
    const concern = concernIn(checkLines(inventory, terms, matches, reserved));
    if (concern || claimsMoney(terms))
      return { proposal, foreseen: previewed, concern: concern ?? 'money' };

    promise(reserved, inventory, proposal);
    return { proposal, foreseen: previewed };
  });
}

/** The books can vouch for a price and for stock, but only a person knows that money changed hands. */
function claimsMoney(terms: Terms): boolean {
  return !isBillTerms(terms) || terms.paidPaisa > 0;
}
