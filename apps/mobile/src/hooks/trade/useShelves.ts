import { useMemo } from 'react';
import type { Shelves } from '@/services/trade/inspection';
import { useBooks } from '../useBooks';

/** The user's products, their stock, and how partners' goods map to them. */
export function useShelves(): Shelves {
  const product = useBooks((state) => state.product);
  const stock = useBooks((state) => state.stock);
  const mapping = useBooks((state) => state.mapping);
  return useMemo(() => ({ product, stock, mapping }), [product, stock, mapping]);
}
