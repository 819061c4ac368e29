import { useEffect } from 'react';
import { useShop } from '@/providers/contexts';
import { productsWithCode } from '@/services/stock/barcode/product-codes';
import { searchProducts } from '@/services/stock/product-search';
import { useBooks } from '../useBooks';

/** The first search and the first scan each build an index. This does it while nobody is waiting. */
export function useEarlyIndexes(): void {
  const { state } = useShop().books;
  const areLoaded = useBooks(({ areProductsLoaded }) => areProductsLoaded);
  useEffect(() => {
    if (!areLoaded) return undefined;
    const waiting = [searchProducts, productsWithCode].map((lookUp) =>
      requestIdleCallback(() => lookUp(state.getState().product, '')),
    );
    return () => waiting.forEach((each) => cancelIdleCallback(each));
  }, [areLoaded, state]);
}
