import type { Instant } from '../calendar';
import type { Paisa } from '../money/amount';
import { divideRounded, scale } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';

export interface PurchaseMove {
  kind: 'purchase';
  qty: Quantity;
  totalPaisa: Paisa;
  supplierId?: string;
}

/** What a move does, in the product's base unit. */
export type StockChange =
  | { kind: 'count'; qty?: Quantity; unitCostPaisa?: Paisa }
  | PurchaseMove
  | { kind: 'sale' | 'saleReturn' | 'purchaseReturn' | 'writeOff'; qty: Quantity };

export interface StockMove {
  /** Orders moves that share an event time. */
  id: string;
  productId: string;
  occurredAt: Instant;
  change: StockChange;
}

export interface StockLevel {
  stockQty: Quantity;
  /** The moving average cost of one base unit. Absent while unknown, which is not zero. */
  costMilliPaisa?: number;
  /** What one base unit cost in the last purchase that was not free, or as last typed. */
  lastCostMilliPaisa?: number;
  /** Whether the product was ever counted or bought. Until then its stock means nothing. */
  isTracked: boolean;
  saleCount: number;
  /** All that was ever sold, less returns. Subtracting two levels gives the sales between them. */
  soldQty: Quantity;
}

export const NO_STOCK: StockLevel = { stockQty: 0, isTracked: false, saleCount: 0, soldQty: 0 };

const MILLI = 1000;

/** One step of the fold over a product's moves, taken in order of event time and then id. */
export function applyChange(level: StockLevel, change: StockChange): StockLevel {
  switch (change.kind) {
    case 'count':
      return {
        ...level,
        ...(change.qty !== undefined && { stockQty: change.qty, isTracked: true }),
        ...(change.unitCostPaisa !== undefined && {
          costMilliPaisa: change.unitCostPaisa * MILLI,
          lastCostMilliPaisa: change.unitCostPaisa * MILLI,
        }),
      };
    case 'purchase':
      return {
        ...level,
        stockQty: level.stockQty + change.qty,
        costMilliPaisa: averageCost(level, change.qty, change.totalPaisa),
        ...(change.totalPaisa > 0 && { lastCostMilliPaisa: pricePaidFor(change, MILLI * ONE) }),
        isTracked: true,
      };
    case 'sale':
    case 'saleReturn':
      return {
        ...level,
        stockQty: level.stockQty + change.qty,
        saleCount: level.saleCount + (change.kind === 'sale' ? 1 : 0),
        soldQty: level.soldQty - change.qty,
      };
    case 'purchaseReturn':
    case 'writeOff':
      return { ...level, stockQty: level.stockQty + change.qty };
  }
}

function averageCost(
  level: StockLevel,
  boughtQty: Quantity,
  totalPaisa: Paisa,
): number | undefined {
  // Free goods must not give a cost of zero to existing stock whose cost is unknown.
  if (totalPaisa === 0 && level.costMilliPaisa === undefined && level.stockQty > 0)
    return undefined;
  const oldQty = level.costMilliPaisa === undefined ? 0 : Math.max(level.stockQty, 0);
  const oldValue = BigInt(oldQty) * BigInt(level.costMilliPaisa ?? 0);
  const boughtValue = BigInt(totalPaisa) * BigInt(MILLI * ONE);
  return divideRounded(oldValue + boughtValue, BigInt(oldQty + boughtQty));
}

/** What so many base units cost at the average. One unit gives the product's cost price. */
export function costOf(level: StockLevel, baseQty: Quantity = ONE): Paisa | undefined {
  if (level.costMilliPaisa === undefined) return undefined;
  return scale(level.costMilliPaisa, baseQty, MILLI * ONE);
}

/** What so many base units would cost at the last price. The average lags behind it. */
export function lastCostOf(level: StockLevel, baseQty: Quantity = ONE): Paisa | undefined {
  return costOf({ ...level, costMilliPaisa: level.lastCostMilliPaisa }, baseQty);
}

/** The stock's value at the average cost. Stock below zero is worth nothing. */
export function stockValueOf(level: StockLevel): Paisa | undefined {
  return costOf(level, Math.max(level.stockQty, 0));
}

/** Whether any quantity is on record, which fixes the product's unit. A cost alone does not. */
export function hasMoved({ isTracked, saleCount, stockQty }: StockLevel): boolean {
  return isTracked || saleCount > 0 || stockQty !== 0;
}

/** What so many base units cost in one purchase, after its discount and free units. */
export function pricePaidFor({ totalPaisa, qty }: PurchaseMove, baseQty: Quantity = ONE): Paisa {
  return scale(totalPaisa, baseQty, qty);
}

export interface CountDifference {
  /** Below zero when less was counted than the books have. */
  qty: Quantity;
  /** At the average cost, if that is known. */
  valuePaisa?: Paisa;
}

/** How a count differs from the books. A product's first count has nothing to differ from. */
export function countDifferenceOf(
  before: StockLevel,
  countedQty: Quantity,
): CountDifference | undefined {
  if (!before.isTracked) return undefined;
  const qty = countedQty - before.stockQty;
  return { qty, valuePaisa: costOf(before, qty) };
}
