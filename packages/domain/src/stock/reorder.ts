import { scale } from '../money/arithmetic';
import { MAX_QUANTITY, ONE, type Quantity } from '../money/quantity';
import { bulkPackOf } from './packs';
import type { Product } from './product';
import { type AlertSetting, lowStockLevelOf, type OnHand } from './status';
import { isSoldLoose } from './units';

/** How far back sales are averaged. */
export const PACE_DAYS = 30;
/** Fewer days of sales than this say little about the next ones. */
export const LEAST_PACE_DAYS = 7;
/** How long a reorder should last. */
export const COVER_DAYS = 14;

/** What was sold, less returns, over the last days. A newer product has fewer than `PACE_DAYS`. */
export interface SalesPace {
  soldQty: Quantity;
  days: number;
}

export function daysLeftOf(stockQty: Quantity, { soldQty, days }: SalesPace): number | undefined {
  if (stockQty <= 0 || soldQty <= 0) return undefined;
  return Math.max(1, scale(stockQty, days, soldQty));
}

const LOW_STOCK_DAYS = 3;

/** Three days of sales, rounded down to a whole unit, or to a tenth for loose goods. */
export function automaticLevelOf(unit: string, { soldQty, days }: SalesPace): Quantity {
  if (days < LEAST_PACE_DAYS) return 0;
  const qty = scale(soldQty, LOW_STOCK_DAYS, days);
  return qty - (qty % (isSoldLoose(unit) ? ONE / 10 : ONE));
}

/** A quantity to order, in a unit or a pack that holds `factor` base units. */
export interface OrderSuggestion {
  qty: Quantity;
  unit: string;
  factor: Quantity;
}

/**
 * Enough to stay above the threshold for `COVER_DAYS`, and at least to reach twice the threshold,
 * less what is in stock or on order, rounded up to whole packs. Goods with a shorter shelf life are
 * ordered for that long.
 */
export function suggestOrder(
  product: Pick<Product, 'unit' | 'packs' | 'shelfLifeDays'> & AlertSetting,
  onHand: Omit<OnHand, 'isTracked'> & { orderedQty: Quantity },
  pace: SalesPace,
): OrderSuggestion {
  const { stockQty, orderedQty } = onHand;
  const lowStockAt = lowStockLevelOf(product, onHand) ?? 0;
  const { name: unit, factor } = bulkPackOf(product) ?? { name: product.unit, factor: ONE };
  const coverDays = Math.min(COVER_DAYS, product.shelfLifeDays ?? COVER_DAYS);
  const salesQty = scale(pace.soldQty, coverDays, Math.max(pace.days, LEAST_PACE_DAYS));
  const coverQty = Math.max(salesQty, lowStockAt, ONE);
  const lackingQty = Math.max(0, lowStockAt + coverQty - Math.max(stockQty, 0) - orderedQty);
  const count = Math.min(Math.ceil(lackingQty / factor), Math.floor(MAX_QUANTITY / factor));
  return { qty: count * ONE, unit, factor };
}
