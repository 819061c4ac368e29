import { useDeferredValue } from 'react';
import type { BooksState } from '@/database/state';
import { useSlices } from '../useBooks';

type Shelf = Pick<BooksState, 'product' | 'stock' | 'areProductsLoaded'>;

const LOADING: Shelf = { product: new Map(), stock: new Map(), areProductsLoaded: false };

/** For a screen that goes through every product. It is painted first, and given them just after. */
export function useDeferredShelf(): Shelf {
  const shelf = useSlices(({ product, stock, areProductsLoaded }) => ({
    product,
    stock,
    areProductsLoaded,
  }));
  return useDeferredValue(shelf, LOADING);
}
