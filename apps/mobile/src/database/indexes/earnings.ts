import { earningsOf } from '@jorakhata/domain/stock/earnings';
import { sourceOf, type ValuedMove } from '@jorakhata/domain/stock/move';
import type { MoveChanges } from '../stock/edited-runs';
import type { Transaction } from '../transaction';
import { DayTotals } from './day-totals';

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
    addTo(margins, `${date.slice(0, 'YYYY-MM'.length)}/${productId}`, sign * earnings.marginPaisa);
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

function addTo(sums: Map<string, number>, key: string, amount: number): void {
  sums.set(key, (sums.get(key) ?? 0) + amount);
}

async function addToTable(
  transaction: Transaction,
  table: 'productMargins' | 'gains',
  differences: ReadonlyMap<string, number>,
): Promise<void> {
  const changed = [...differences].filter(([, difference]) => difference !== 0);
  const before = await transaction.getMany(
    table,
    changed.map(([key]) => key),
  );
  changed.forEach(([key, difference], index) => {
    transaction.set(table, key, (before[index] ?? 0) + difference || undefined);
  });
}
