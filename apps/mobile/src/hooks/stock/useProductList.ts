import type { Product } from '@jorakhata/domain/stock/product';
import { useMemo } from 'react';
import {
  listProducts,
  type ProductFilter,
  type ProductOrder,
  type ShelfSummary,
  summaryOf,
} from '@/services/stock/product-list';
import { useDeferredShelf } from './useDeferredShelf';

/** `products` is undefined until they are loaded. */
export function useProductList(
  query: string,
  filter: ProductFilter,
  order: ProductOrder,
): { products: Product[] | undefined; summary: ShelfSummary } {
  const { product, stock, areProductsLoaded } = useDeferredShelf();
  const summary = useMemo(() => summaryOf({ product, stock }), [product, stock]);
  const products = useMemo(
    () => (areProductsLoaded ? listProducts({ product, stock }, query, filter, order) : undefined),
    [areProductsLoaded, product, stock, query, filter, order],
  );
  return { products, summary };
}
