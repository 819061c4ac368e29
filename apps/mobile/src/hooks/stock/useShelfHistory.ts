import { useCallback } from 'react';
import type { Books } from '@/database/books';
import { useHistory } from '../useHistory';

/** `useHistory` for reads that also need products and stock, which load just after the start. */
export function useShelfHistory<Value>(read: (books: Books) => Promise<Value>): Value | undefined {
  return useHistory(useCallback((books) => books.loadProducts().then(() => read(books)), [read]));
}
