import type { Inventory } from '@jorakhata/domain/trade/inspection';
import { useSlices } from '../useBooks';

/** The user's products, their stock, and how partners' goods map to them. */
export function useInventory(): Inventory {
  return useSlices(({ product, stock, mapping }) => ({ product, stock, mapping }));
}
