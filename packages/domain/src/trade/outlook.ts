import { balanceChangeOf } from '../effects/ledger-entry';
import type { Paisa } from '../money/amount';
import { sumOf } from '../money/arithmetic';
import type { LinkFigures } from './match-check';
import type { ProposalView } from './twins';

/** What accepting a proposal adds to the user's agreed balance. A starting balance adds all of it. */
export function agreedChangeOf({ terms, role }: ProposalView): Paisa {
  const authors = terms.kind === 'startingBalance' ? terms.balancePaisa : balanceChangeOf(terms);
  return role === 'author' ? authors : 0 - authors;
}

/** The balance if every waiting proposal is accepted. Only the first starting balance counts. */
export function balanceIfAccepted(
  { balancePaisa, agreedPaisa }: Pick<LinkFigures, 'balancePaisa' | 'agreedPaisa'>,
  waiting: readonly ProposalView[],
): Paisa {
  const isStart = ({ terms }: ProposalView): boolean => terms.kind === 'startingBalance';
  const start = waiting.find(isStart);
  const basePaisa = start ? agreedPaisa + agreedChangeOf(start) : balancePaisa;
  return basePaisa + sumOf(waiting, (each) => (isStart(each) ? 0 : agreedChangeOf(each)));
}
