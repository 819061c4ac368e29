import { NO_STOCK } from '@jorakhata/domain/stock/level';
import { needsRestocking } from '@jorakhata/domain/stock/status';
import { useMemo } from 'react';
import { useBooks } from '../useBooks';

export function useRestockCount(): number {
  const products = useBooks((state) => state.product);
  const stock = useBooks((state) => state.stock);
  return useMemo(
    () =>
      [...products.values()].filter(
        (product) =>
          !product.archived && needsRestocking(product, stock.get(product.id) ?? NO_STOCK),
      ).length,
    [products, stock],
  );
}
