import type { Day } from '../calendar';
import type { Paisa } from '../money/amount';
import { scale } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import type { PurchaseMove } from './move';

/** Goods that share an expiry date. They are good through that day. */
export interface Batch {
  expiresOn: Day;
  qty: Quantity;
  supplierId?: string;
}

/** What the stock fold carries from one move to the next. */
export interface StockLevel {
  stockQty: Quantity;
  /** The moving average cost of one base unit. Absent while unknown, which is not zero. */
  costMilliPaisa?: number;
  /** What one base unit cost in the last purchase that was not free, or as last typed. */
  lastCostMilliPaisa?: number;
  /** The first cost that was known. The moves before it take it too. */
  firstCostMilliPaisa?: number;
  /** What was charged for a base unit of the stock below zero, once the average has moved on. */
  oversoldMilliPaisa?: number;
  /** Whether the product was ever counted or bought. Until then its stock means nothing. */
  isTracked: boolean;
  isCounted?: true;
  saleCount: number;
  /** All that was ever sold, less returns. Subtracting two levels gives the sales between them. */
  soldQty: Quantity;
  /** The day of its last sale, or the later one on which it came back into stock. */
  idleSince?: Day;
  /** The last few contacts that it was bought from, the latest first. */
  supplierIds?: string[];
  /** What is left of each date, the earliest first. The rest of the stock is undated. */
  batches?: Batch[];
  /** The automatic low-stock level, unless it is zero. No move changes it: it is set once a day. */
  autoLowAt?: Quantity;
}

export const NO_STOCK: StockLevel = { stockQty: 0, isTracked: false, saleCount: 0, soldQty: 0 };

/** The fold copies a level for each move, and a spread of objects of many shapes is far slower. */
export function copyOf(level: StockLevel): StockLevel {
  return {
    stockQty: level.stockQty,
    costMilliPaisa: level.costMilliPaisa,
    lastCostMilliPaisa: level.lastCostMilliPaisa,
    firstCostMilliPaisa: level.firstCostMilliPaisa,
    oversoldMilliPaisa: level.oversoldMilliPaisa,
    isTracked: level.isTracked,
    isCounted: level.isCounted,
    saleCount: level.saleCount,
    soldQty: level.soldQty,
    idleSince: level.idleSince,
    supplierIds: level.supplierIds,
    batches: level.batches,
    autoLowAt: level.autoLowAt,
  } satisfies Record<keyof StockLevel, unknown>;
}

export const MILLI = 1000;

export function costAt(costMilliPaisa: number, baseQty: Quantity): Paisa {
  return scale(costMilliPaisa, baseQty, MILLI * ONE);
}

/** What so many base units cost at the average. One unit gives the product's cost price. */
export function costOf(level: StockLevel, baseQty: Quantity = ONE): Paisa | undefined {
  if (level.costMilliPaisa === undefined) return undefined;
  return costAt(level.costMilliPaisa, baseQty);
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

export function isSoldWithoutCost({ saleCount, costMilliPaisa }: StockLevel): boolean {
  return saleCount > 0 && costMilliPaisa === undefined;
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

/**
 * How a count differs from the books. A product's first count finds what the shop had all along,
 * so it differs only if goods that were bought are missing.
 */
export function countDifferenceOf(
  before: StockLevel,
  countedQty: Quantity,
): CountDifference | undefined {
  const { costMilliPaisa, oversoldMilliPaisa } = before;
  const qty = countedQty - before.stockQty;
  if (!before.isTracked || (!before.isCounted && qty > 0)) return undefined;
  if (costMilliPaisa === undefined || oversoldMilliPaisa === undefined) {
    return { qty, valuePaisa: costOf(before, qty) };
  }
  const oversoldQty = oversoldPart(before, qty);
  const valuePaisa =
    costAt(oversoldMilliPaisa, oversoldQty) + costAt(costMilliPaisa, qty - oversoldQty);
  return { qty, valuePaisa };
}

/** How much of some incoming goods only brings the stock back up to zero. */
export function oversoldPart({ stockQty }: StockLevel, incomingQty: Quantity): Quantity {
  return Math.max(0, Math.min(-stockQty, incomingQty));
}
