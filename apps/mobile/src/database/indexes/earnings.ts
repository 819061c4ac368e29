import { monthOf } from '@jorakhata/domain/calendar';
import { earningsOf } from '@jorakhata/domain/stock/earnings';
import { sourceOf, type ValuedMove } from '@jorakhata/domain/stock/move';
import type { MoveChanges } from '../stock/edited-runs';
import type { Transaction } from '../transaction';
import { DayTotals } from './day-totals';
import { addTo, addToTable } from './sums';

/** Keeps the sums of moves' values: by day, by month and product, and by document. */
export async function indexEarnings(
  transaction: Transaction,
  changes: readonly MoveChanges[],
): Promise<void> {
  const days = new DayTotals();
  const margins = new Map<string, number>();
  const gains = new Map<string, number>();

  function applyMove(move: ValuedMove, sign: 1 | -1): void {
    const { date, productId, gainPaisa } = move;
    const earnings = earningsOf(move);
    days.add(date, earnings, sign);
    addTo(margins, `${monthOf(date)}/${productId}`, sign * earnings.marginPaisa);
    if (gainPaisa === undefined) return;
    const side = gainPaisa > 0 ? 'gain' : 'loss';
    addTo(gains, `${date}/${sourceOf(move).documentId}/${side}`, sign * gainPaisa);
  }

  for (const { leaving, entering } of changes) {
    for (const move of leaving) applyMove(move, -1);
    for (const move of entering) applyMove(move, 1);
  }
  await days.write(transaction);
  await addToTable(transaction, 'productMargins', margins);
  await addToTable(transaction, 'gains', gains);
}
