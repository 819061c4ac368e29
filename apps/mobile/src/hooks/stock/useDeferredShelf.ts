import { useDeferredValue } from 'react';
import type { BooksState } from '@/database/state';
import { useSlices } from '../useBooks';

type Shelf = Pick<BooksState, 'product' | 'stock' | 'isShelfLoaded'>;

const LOADING: Shelf = { product: new Map(), stock: new Map(), isShelfLoaded: false };

/** For a screen that goes through every product. It is painted first, and given them just after. */
export function useDeferredShelf(): Shelf {
  const shelf = useSlices(({ product, stock, isShelfLoaded }) => ({
    product,
    stock,
    isShelfLoaded,
  }));
  return useDeferredValue(shelf, LOADING);
}
