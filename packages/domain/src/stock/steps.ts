import { applyChange, NO_STOCK, type StockChange, type StockLevel } from './level';

/** The sum of moves that do the same whatever the level is: all but counts and purchases. */
interface Flow extends Pick<StockLevel, 'stockQty' | 'saleCount' | 'soldQty'> {
  kind: 'flow';
}

export type StockStep = StockChange | Flow;

/** The fewest steps that do to any level what these changes do. */
export function condense(changes: readonly StockChange[]): StockStep[] {
  const steps: StockStep[] = [];
  let flow = NO_STOCK;

  function endFlow(): void {
    const { stockQty, saleCount, soldQty } = flow;
    if (flow !== NO_STOCK) steps.push({ kind: 'flow', stockQty, saleCount, soldQty });
    flow = NO_STOCK;
  }

  for (const change of changes) {
    if (change.kind === 'count' || change.kind === 'purchase') {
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
