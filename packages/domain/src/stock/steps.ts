import { applyChange, NO_STOCK, type StockChange, type StockLevel } from './level';

/** The sum of a run of moves that can be added up in any order. */
interface Flow extends Pick<StockLevel, 'stockQty' | 'saleCount' | 'soldQty'> {
  kind: 'flow';
}

export type StockStep = StockChange | Flow;

/** A count replaces the level and a purchase's average cost depends on it, so their order matters. */
const IS_SUMMABLE: Record<StockChange['kind'], boolean> = {
  count: false,
  purchase: false,
  sale: true,
  saleReturn: true,
  purchaseReturn: true,
  writeOff: true,
};

/** The fewest steps that have the same effect on any level as these changes. */
export function condenseChanges(changes: readonly StockChange[]): StockStep[] {
  const steps: StockStep[] = [];
  let flow = NO_STOCK;

  function endFlow(): void {
    const { stockQty, saleCount, soldQty } = flow;
    if (flow !== NO_STOCK) steps.push({ kind: 'flow', stockQty, saleCount, soldQty });
    flow = NO_STOCK;
  }

  for (const change of changes) {
    if (!IS_SUMMABLE[change.kind]) {
      endFlow();
      steps.push(change);
    } else flow = applyChange(flow, change);
  }
  endFlow();
  return steps;
}

export function applyStep(level: StockLevel, step: StockStep): StockLevel {
  if (step.kind !== 'flow') return applyChange(level, step);
  return {
    ...level,
    stockQty: level.stockQty + step.stockQty,
    saleCount: level.saleCount + step.saleCount,
    soldQty: level.soldQty + step.soldQty,
  };
}
