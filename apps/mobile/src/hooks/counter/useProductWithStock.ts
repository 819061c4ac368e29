import type { ProductWithStock } from '@jorakhata/domain/counter/line';
import { productWithStockOf } from '@/services/counter/till';
import { useSlices } from '../useBooks';

export function useProductWithStock(
  productId: string | undefined,
  buyerId?: string,
): ProductWithStock | undefined {
  return useSlices((state) => productWithStockOf(state, productId, buyerId));
}
