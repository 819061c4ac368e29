import type { Instant } from '@jorakhata/domain/calendar/day';
import type { BillItem } from '@jorakhata/domain/documents/bill';
import type { StockStep } from '@jorakhata/domain/stock/steps';
import type { Books } from '@/database/books';
import { sortable } from '@/database/tables';

/** A count replaces all that came before it, so an earlier bill leaves these goods' stock alone. */
export async function countedSince(
  books: Books,
  items: readonly BillItem[],
  since: Instant,
): Promise<string[]> {
  const { stock } = books.state.getState();
  const counted: string[] = [];
  for (const [productId, name] of new Map(items.map((item) => [item.productId, item.name]))) {
    if (productId === undefined || (stock.get(productId)?.lastMovedAt ?? 0) <= since) continue;
    const steps = await stepsFrom(books, `${productId}/`, sortable(since + 1));
    if (steps.some((step) => step.kind === 'count' && step.qty !== undefined)) counted.push(name);
  }
  return counted;
}

/** Whole runs give their few steps, so only the moves at the two ends are read. */
async function stepsFrom({ read }: Books, prefix: string, from: string): Promise<StockStep[]> {
  const runs = await read.range('moveRuns', { prefix, from });
  const ends = runs.map(([lastKey]) => `${lastKey} `);
  const moves = [
    ...(await read.range('moves', { prefix, from, before: ends[0] ?? from })),
    ...(await read.range('moves', { prefix, from: ends.at(-1) ?? from })),
  ];
  return [...moves.map(([, change]) => change), ...runs.slice(1).flatMap(([, run]) => run.steps)];
}
