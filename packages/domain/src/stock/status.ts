import type { Day } from '../calendar';
import type { Quantity } from '../money/quantity';
import { goodQtyOf } from './batches';
import type { StockLevel } from './level';
import type { Product } from './product';

export type StockStatus = 'uncounted' | 'enough' | 'low' | 'expired' | 'out' | 'negative';

export type AlertSetting = Pick<Product, 'lowStockAt' | 'lowStockOff'>;

export type OnHand = Pick<StockLevel, 'stockQty' | 'batches' | 'isTracked' | 'autoLowAt'>;

export function isAlertOff({ lowStockAt, lowStockOff = false }: AlertSetting): boolean {
  return lowStockOff && lowStockAt === undefined;
}

/** The typed level, else the automatic one. Undefined when the alert is turned off. */
export function lowStockLevelOf(
  product: AlertSetting,
  { autoLowAt = 0 }: Omit<OnHand, 'isTracked'>,
): Quantity | undefined {
  return isAlertOff(product) ? undefined : (product.lowStockAt ?? autoLowAt);
}

export function stockStatusOf(product: AlertSetting, level: OnHand, today: Day): StockStatus {
  if (!level.isTracked) return 'uncounted';
  if (level.stockQty < 0) return 'negative';
  if (level.stockQty === 0) return 'out';
  if (goodQtyOf(level, today) === 0) return 'expired';
  return needsRestocking(product, level, today) ? 'low' : 'enough';
}

export function needsRestocking(product: AlertSetting, level: OnHand, today: Day): boolean {
  return alertStateOf(product, level, today) === 'tripped';
}

/**
 * An alert is due when `armed` turns to `tripped`. With no known stock it is `off`. Expired goods
 * do not count, since they cannot be sold.
 */
export function alertStateOf(
  product: AlertSetting,
  level: OnHand,
  today: Day,
): 'off' | 'armed' | 'tripped' {
  const lowAt = lowStockLevelOf(product, level);
  if (lowAt === undefined || !level.isTracked) return 'off';
  return goodQtyOf(level, today) <= lowAt ? 'tripped' : 'armed';
}
