import type { Totals } from '../documents/totals';
import type { Paisa } from '../money/amount';
import { costAt } from './level';
import type { ValuedMove } from './move';

export type Earnings = Pick<Totals, 'marginPaisa' | 'uncostedPaisa' | 'gainPaisa' | 'lossPaisa'>;

/** What the goods of a sale or a customer's return cost, if that is known. */
export function costOfMove({ change, costMilliPaisa }: ValuedMove): Paisa | undefined {
  if (costMilliPaisa === undefined) return undefined;
  const damagedQty = change.kind === 'saleReturn' ? change.damagedQty : undefined;
  return costAt(costMilliPaisa, damagedQty ?? Math.abs(change.qty ?? 0));
}

/** What a move adds to its day. */
export function earningsOf(move: ValuedMove): Earnings {
  const { change, gainPaisa = 0 } = move;
  const earnings = {
    marginPaisa: 0,
    uncostedPaisa: 0,
    gainPaisa: Math.max(gainPaisa, 0),
    lossPaisa: Math.max(-gainPaisa, 0),
  };
  if (change.kind !== 'sale' && change.kind !== 'saleReturn') return earnings;

  const sign = change.kind === 'sale' ? 1 : -1;
  const costPaisa = costOfMove(move);
  if (costPaisa === undefined) earnings.uncostedPaisa += sign * change.totalPaisa;
  else earnings.marginPaisa += sign * (change.totalPaisa - costPaisa);
  return earnings;
}
