import type { Product } from '@jorakhata/domain/stock/product';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useKhata } from '@/providers/contexts';
import {
  listProducts,
  type ProductFilter,
  type ProductOrder,
  type ShelfSummary,
  summaryOf,
} from '@/services/stock/product-list';

/** `products` is undefined until they are loaded. */
export function useProductList(
  query: string,
  filter: ProductFilter,
  order: ProductOrder,
): { products: Product[] | undefined; summary: ShelfSummary } {
  const { state } = useKhata().books;
  const [{ product, stock, isShelfLoaded }, show] = useState(() => state.getState());

  // The tab stays mounted behind the counter, where no sale should pay for a list that nobody sees.
  useFocusEffect(
    useCallback(() => {
      show(state.getState());
      return state.subscribe((latest) => show(latest));
    }, [state]),
  );

  const summary = useMemo(() => summaryOf({ product, stock }), [product, stock]);
  const products = useMemo(
    () => listProducts({ product, stock }, query, filter, order),
    [product, stock, query, filter, order],
  );
  return { products: isShelfLoaded ? products : undefined, summary };
}
