import { useDeferredValue, useMemo } from 'react';
import type { BooksState } from '@/database/state';
import { useBooks } from '../useBooks';

type Shelf = Pick<BooksState, 'product' | 'stock' | 'isShelfLoaded'>;

const LOADING: Shelf = { product: new Map(), stock: new Map(), isShelfLoaded: false };

/** For a screen that goes through every product. It is painted first, and given them just after. */
export function useShelf(): Shelf {
  const product = useBooks((state) => state.product);
  const stock = useBooks((state) => state.stock);
  const isShelfLoaded = useBooks((state) => state.isShelfLoaded);
  return useDeferredValue(
    useMemo(() => ({ product, stock, isShelfLoaded }), [product, stock, isShelfLoaded]),
    LOADING,
  );
}
