import { type Day, daysBetween } from '../calendar';
import { scale } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import { expiredIn, qtyIn } from './batches';
import type { Batch, StockLevel } from './level';
import { LEAST_PACE_DAYS, type SalesPace } from './reorder';

export const IDLE_DAYS = 30;

/** Sales say too little about a date that is further off. */
export const EXPIRY_HORIZON_DAYS = 90;

/** In stock for `IDLE_DAYS` without a sale. */
export function isIdle({ isTracked, stockQty, idleSince }: StockLevel, today: Day): boolean {
  return isTracked && stockQty > 0 && daysBetween(idleSince ?? today, today) >= IDLE_DAYS;
}

/** Goods that have expired, or that will before they are all sold. */
export interface ExpiryRisk extends Batch {
  /** What will be left at the present pace, to the nearest unit. */
  unsoldQty: Quantity;
  /** The goods with the next date. */
  next?: Batch;
}

/** All of a product's expired goods, or else its first date that sales will not clear in time. */
export function expiryRiskOf(
  level: StockLevel,
  pace: SalesPace,
  today: Day,
): ExpiryRisk | undefined {
  const { stockQty, batches = [] } = level;
  const expired = expiredIn(batches, today);
  const latest = expired.at(-1);
  if (latest) {
    const qty = qtyIn(expired);
    return { ...latest, qty, unsoldQty: qty, next: batches[expired.length] };
  }

  const horizon = pace.days < LEAST_PACE_DAYS ? LEAST_PACE_DAYS : EXPIRY_HORIZON_DAYS;
  // Undated goods are sold first.
  let queuedQty = stockQty - qtyIn(batches);
  for (const [index, batch] of batches.entries()) {
    const daysLeft = daysBetween(today, batch.expiresOn);
    if (daysLeft > horizon) return undefined;
    queuedQty += batch.qty;
    const leftQty = queuedQty - scale(pace.soldQty, daysLeft, pace.days);
    const unsoldQty = Math.min(batch.qty, Math.round(leftQty / ONE) * ONE);
    if (unsoldQty > 0) return { ...batch, unsoldQty, next: batches[index + 1] };
  }
  return undefined;
}
