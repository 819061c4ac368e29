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

/** Trades and payments. A correction, a starting balance or a possible double is read on its own. */
export function batchable(
  awaiting: readonly Proposal[],
  twins: ReadonlyMap<string, unknown>,
): Proposal[] {
  return awaiting.filter(({ id, role, terms }) => {
    const isPlain = isBillTerms(terms) || (terms.kind === 'entry' && !terms.correctsId);
    return role === 'receiver' && isPlain && !twins.has(id);
  });
}

/** Oldest first. Stock goes to whoever asked first, so those without a concern can all be filled. */
export function inspectBatch(
  shelves: Shelves,
  newestFirst: readonly Proposal[],
  queued: Promised,
): Inspected[] {
  const promised = new Map(queued);
  return [...newestFirst].reverse().map((proposal): Inspected => {
    const { terms } = proposal;
    const matches = matchesFor(shelves, proposal);
    const foreseen = foresee(terms, { matches, products: shelves.product });
    const concern = concernIn(checkLines(shelves, terms, matches, promised));
    if (concern || claimsMoney(terms)) return { proposal, foreseen, concern: concern ?? 'money' };

    promise(promised, shelves, proposal);
    return { proposal, foreseen };
  });
}

/** The books can vouch for a price and for stock, but only a person knows that money changed hands. */
function claimsMoney(terms: Terms): boolean {
  return !isBillTerms(terms) || terms.paidPaisa > 0;
}
