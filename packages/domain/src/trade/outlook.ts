import type { Paisa } from '../money/amount';
import { sumOf } from '../money/arithmetic';
import type { LinkFigures } from './match-check';
import { authorBalanceChange } from './terms';
import type { ProposalView } from './twins';

/** What a proposal adds to the asker's agreed balance. A starting figure adds the whole of itself. */
export function agreedChangeOf({ terms, role }: ProposalView): Paisa {
  const authors =
    terms.kind === 'startingBalance' ? terms.balancePaisa : authorBalanceChange(terms);
  return role === 'author' ? authors : 0 - authors;
}

/** The balance once all that waits is accepted. Of rival starting figures, the first listed counts. */
export function balanceIfAccepted(
  { balancePaisa, agreedPaisa }: Pick<LinkFigures, 'balancePaisa' | 'agreedPaisa'>,
  waiting: readonly ProposalView[],
): Paisa {
  const isStart = ({ terms }: ProposalView): boolean => terms.kind === 'startingBalance';
  const start = waiting.find(isStart);
  const basePaisa = start ? agreedPaisa + agreedChangeOf(start) : balancePaisa;
  return basePaisa + sumOf(waiting, (each) => (isStart(each) ? 0 : agreedChangeOf(each)));
}
