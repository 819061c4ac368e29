import type { Product } from '@jorakhata/domain/stock/product';
import { useMemo } from 'react';
import { searchProducts } from '@/services/stock/product-search';
import { useBooks } from '../useBooks';

/** Past this many, typing another letter is quicker than scrolling. */
const MOST_OFFERED = 100;

/** The products to pick from, most sold first. */
export function useOffers(query: string): Product[] {
  const products = useBooks((state) => state.product);
  const stock = useBooks((state) => state.stock);
  return useMemo(
    () =>
      searchProducts(products, query)
        .map((product) => ({ product, sales: stock.get(product.id)?.saleCount ?? 0 }))
        .sort((a, b) => b.sales - a.sales)
        .slice(0, MOST_OFFERED)
        .map(({ product }) => product),
    [products, stock, query],
  );
}
