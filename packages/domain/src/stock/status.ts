import type { Quantity } from '../money/quantity';
import type { StockLevel } from './level';
import type { Product } from './product';

export type StockStatus = 'uncounted' | 'enough' | 'low' | 'out' | 'negative';

export type AlertSetting = Pick<Product, 'lowStockAt' | 'lowStockOff'>;

export type OnHand = Pick<StockLevel, 'stockQty' | 'isTracked' | 'autoLowAt'>;

/** The typed level, else the automatic one. Undefined when the alert is turned off. */
export function lowStockLevelOf(
  { lowStockAt, lowStockOff }: AlertSetting,
  { autoLowAt = 0 }: Omit<OnHand, 'isTracked'>,
): Quantity | undefined {
  return lowStockAt ?? (lowStockOff ? undefined : autoLowAt);
}

export function stockStatusOf(product: AlertSetting, level: OnHand): StockStatus {
  if (!level.isTracked) return 'uncounted';
  if (level.stockQty < 0) return 'negative';
  if (level.stockQty === 0) return 'out';
  return needsRestocking(product, level) ? 'low' : 'enough';
}

export function needsRestocking(product: AlertSetting, level: OnHand): boolean {
  return alertStateOf(product, level) === 'tripped';
}

/** An alert is due when `armed` turns to `tripped`. With no known stock it is `off`. */
export function alertStateOf(product: AlertSetting, level: OnHand): 'off' | 'armed' | 'tripped' {
  const lowAt = lowStockLevelOf(product, level);
  if (lowAt === undefined || !level.isTracked) return 'off';
  return level.stockQty <= lowAt ? 'tripped' : 'armed';
}
