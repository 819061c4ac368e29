import type { Product } from '@jorakhata/domain/stock/product';
import { useDeferredValue, useMemo } from 'react';
import {
  listProducts,
  type ProductFilter,
  type ProductOrder,
  type ShelfSummary,
  summaryOf,
} from '@/services/stock/product-list';
import { useBooks } from '../useBooks';

/** `products` is undefined until they are loaded. Neither a keystroke nor a sale waits for the list. */
export function useProductList(
  typed: string,
  filter: ProductFilter,
  order: ProductOrder,
): { products: Product[] | undefined; summary: ShelfSummary } {
  const query = useDeferredValue(typed);
  const isLoaded = useDeferredValue(useBooks((state) => state.isShelfLoaded));
  const product = useDeferredValue(useBooks((state) => state.product));
  const stock = useDeferredValue(useBooks((state) => state.stock));

  const summary = useMemo(() => summaryOf({ product, stock }), [product, stock]);
  const products = useMemo(
    () => listProducts({ product, stock }, query, filter, order),
    [product, stock, query, filter, order],
  );
  return { products: isLoaded ? products : undefined, summary };
}
