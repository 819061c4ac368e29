import { divideRounded } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import { copyOf, costAt, countDifferenceOf, MILLI, oversoldPart, type StockLevel } from './level';
import type { CountMove, MoveValue, PurchaseMove, SaleReturnMove, StockChange } from './move';

export interface Outcome extends MoveValue {
  after: StockLevel;
}

/**
 * What one move does to a product's stock and cost, and what it gains or loses. `costMilliPaisa` is
 * what its goods are valued at: the average, the first cost, or what returned goods left at.
 */
export function applyChange(
  level: StockLevel,
  change: StockChange,
  costMilliPaisa: number | undefined,
): Outcome {
  switch (change.kind) {
    case 'count':
      return count(level, change, costMilliPaisa);
    case 'purchase':
      return purchase(level, change, costMilliPaisa);
    case 'saleReturn':
      return saleReturn(level, change, costMilliPaisa);
    case 'sale': {
      const after = movedBy(level, change.qty);
      after.saleCount += 1;
      after.soldQty -= change.qty;
      return { after, costMilliPaisa };
    }
    case 'purchaseReturn':
      return atCost(level, change.qty, change.totalPaisa, costMilliPaisa);
    case 'writeOff':
      return atCost(level, change.qty, 0, costMilliPaisa);
  }
}

/** Goods move and leave the average alone. What money does not make up for is a gain or a loss. */
function atCost(level: StockLevel, qty: Quantity, gotPaisa: number, costMilliPaisa = 0): Outcome {
  return { after: movedBy(level, qty), gainPaisa: gotPaisa + costAt(costMilliPaisa, qty) };
}

function count(level: StockLevel, change: CountMove, costMilliPaisa?: number): Outcome {
  const { qty, unitCostPaisa } = change;
  const outcome: Outcome = { after: level };
  if (qty !== undefined) {
    outcome.after = movedBy(level, qty - level.stockQty);
    outcome.after.isTracked = outcome.after.isCounted = true;
    outcome.gainPaisa = countDifferenceOf({ ...level, costMilliPaisa }, qty)?.valuePaisa;
  }
  if (unitCostPaisa !== undefined) {
    const typed = unitCostPaisa * MILLI;
    outcome.after = withAverage(outcome.after, typed);
    outcome.after.lastCostMilliPaisa = typed;
  }
  return outcome;
}

function purchase(level: StockLevel, change: PurchaseMove, costMilliPaisa?: number): Outcome {
  const { qty, totalPaisa } = change;
  // All of it was reported short.
  if (qty <= 0) return atCost(level, qty, -totalPaisa, costMilliPaisa);

  const tracked = { ...level, isTracked: true };
  // Free goods must not give a cost of zero to other goods, held or sold, whose cost is unknown.
  const hasUncosted =
    level.costMilliPaisa === undefined && (level.stockQty !== 0 || level.saleCount > 0);
  if (totalPaisa === 0 && hasUncosted) return atCost(tracked, qty, 0, costMilliPaisa);

  const worth = BigInt(totalPaisa) * BigInt(MILLI * ONE);
  if (totalPaisa > 0) tracked.lastCostMilliPaisa = divideRounded(worth, BigInt(qty));
  return averagedIn(tracked, qty, worth);
}

function saleReturn(level: StockLevel, change: SaleReturnMove, costMilliPaisa?: number): Outcome {
  const { qty, damagedQty } = change;
  if (damagedQty !== undefined) {
    return { after: level, costMilliPaisa, gainPaisa: costAt(costMilliPaisa ?? 0, -damagedQty) };
  }
  const unsold = { ...level, soldQty: level.soldQty - qty };
  const unaveraged = movedBy(unsold, qty);
  if (level.costMilliPaisa === undefined || costMilliPaisa === undefined) {
    return { after: unaveraged, costMilliPaisa };
  }
  const { after, gainPaisa } = averagedIn(unsold, qty, worthOf(qty, costMilliPaisa));
  // An old cost says nothing of the next sale unless some of these goods are there to be sold.
  return { after: after.stockQty > 0 ? after : unaveraged, costMilliPaisa, gainPaisa };
}

/** Goods come in at a cost of their own. First they stand in for any that were sold below zero. */
function averagedIn(level: StockLevel, qty: Quantity, worth: bigint): Outcome {
  const { stockQty, costMilliPaisa, oversoldMilliPaisa = costMilliPaisa } = level;
  const heldQty = costMilliPaisa === undefined ? 0 : Math.max(stockQty, 0);
  const average = divideRounded(worthOf(heldQty, costMilliPaisa) + worth, BigInt(heldQty + qty));
  return {
    after: withAverage(movedBy(level, qty), average),
    gainPaisa: costAt((oversoldMilliPaisa ?? average) - average, oversoldPart(level, qty)),
  };
}

function movedBy(level: StockLevel, qty: Quantity): StockLevel {
  const { stockQty, costMilliPaisa, oversoldMilliPaisa } = level;
  const after = copyOf(level);
  after.stockQty += qty;
  if (oversoldMilliPaisa === undefined) return after;
  if (after.stockQty >= 0) after.oversoldMilliPaisa = undefined;
  else if (qty < 0) {
    const charged = worthOf(-stockQty, oversoldMilliPaisa) + worthOf(-qty, costMilliPaisa);
    after.oversoldMilliPaisa = divideRounded(charged, BigInt(-after.stockQty));
  }
  return after;
}

/** Stock below zero keeps the cost that was charged for it. */
function withAverage(level: StockLevel, costMilliPaisa: number): StockLevel {
  const after = { ...level, costMilliPaisa };
  after.firstCostMilliPaisa ??= costMilliPaisa;
  if (level.stockQty < 0) after.oversoldMilliPaisa ??= level.costMilliPaisa;
  return after;
}

/** Exact, in millionths of a paisa. */
function worthOf(qty: Quantity, costMilliPaisa = 0): bigint {
  return BigInt(qty) * BigInt(costMilliPaisa);
}
