import type { StockLevel } from './level';
import type { Product } from './product';

export type StockStatus = 'uncounted' | 'enough' | 'low' | 'out' | 'negative';

type Threshold = Pick<Product, 'lowStockAt'>;
type OnHand = Pick<StockLevel, 'stockQty' | 'isTracked'>;

export function stockStatusOf({ lowStockAt = 0 }: Threshold, level: OnHand): StockStatus {
  if (!level.isTracked) return 'uncounted';
  if (level.stockQty < 0) return 'negative';
  if (level.stockQty === 0) return 'out';
  return level.stockQty <= lowStockAt ? 'low' : 'enough';
}

export function needsRestocking(product: Threshold, level: OnHand): boolean {
  return level.isTracked && stockStatusOf(product, level) !== 'enough';
}

/** An alert is due when `armed` turns to `tripped`. With no threshold or no known stock it is `off`. */
export function alertStateOf(product: Threshold, level: OnHand): 'off' | 'armed' | 'tripped' {
  if (product.lowStockAt === undefined || !level.isTracked) return 'off';
  return needsRestocking(product, level) ? 'tripped' : 'armed';
}
