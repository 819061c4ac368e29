import { oncePerObject } from '@jorakhata/domain/collections';
import { useCallback } from 'react';
import type { BooksState } from '@/database/state';
import { type ExpiringGoods, expiringGoodsOf } from '@/services/stock/expiring-goods';
import { useBooks } from '../useBooks';
import { useHistory } from '../useHistory';
import { useToday } from '../useToday';

const asksForDates = oncePerObject((products: BooksState['product']) =>
  [...products.values()].some(({ hasExpiry }) => hasExpiry),
);
const holdsDates = oncePerObject((stock: BooksState['stock']) =>
  [...stock.values()].some(({ batches }) => batches),
);

/** Until a shop marks a product or receives dated goods, no form asks it for an expiry date. */
export function useHasExpiryDates(): boolean {
  return useBooks(({ product, stock }) => asksForDates(product) || holdsDates(stock));
}

export function useExpiringGoods(): ExpiringGoods[] | undefined {
  const today = useToday();
  const products = useBooks((state) => state.product);
  return useHistory(
    useCallback((books) => expiringGoodsOf(books, products, today), [products, today]),
  );
}
