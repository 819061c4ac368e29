import type { FoldStep } from './fold';
import type { StockLevel } from './level';
import type { StockChange } from './move';

/** What is kept of some consecutive moves of one product, so that they seldom have to be read. */
export interface RunSummary {
  after: StockLevel;
  /** Set if any of the moves may be a stock count. */
  mayCount?: true;
  /** Set when all of them are sales of undated goods: how many, of how much, and at what cost. */
  sales?: Pick<StockLevel, 'saleCount' | 'soldQty' | 'costMilliPaisa'>;
}

export function countsStock(change: StockChange): boolean {
  return change.kind === 'count' && change.qty !== undefined;
}

export function summaryOf(before: StockLevel, steps: readonly FoldStep[]): RunSummary {
  const after = steps.at(-1)?.after ?? before;
  if (steps.some(({ move }) => countsStock(move.change))) return { after, mayCount: true };
  if (before.batches ?? steps.some(({ move }) => move.change.kind !== 'sale')) return { after };
  const sales = {
    saleCount: steps.length,
    soldQty: after.soldQty - before.soldQty,
    costMilliPaisa: steps[0]?.move.costMilliPaisa,
  };
  return { after, sales };
}

/** The run's summary when it starts from another level, if that leaves its moves' values alone. */
export function summaryFrom(
  before: StockLevel,
  { sales, after: { idleSince } }: RunSummary,
  firstCostMilliPaisa: number | undefined,
): RunSummary | undefined {
  if (!sales || before.batches || before.oversoldMilliPaisa !== undefined) return undefined;
  if (sales.costMilliPaisa !== (before.costMilliPaisa ?? firstCostMilliPaisa)) return undefined;
  const after = {
    ...before,
    stockQty: before.stockQty - sales.soldQty,
    saleCount: before.saleCount + sales.saleCount,
    soldQty: before.soldQty + sales.soldQty,
    idleSince,
  };
  return { after, sales };
}
