// SCAFFOLD
import type { Product } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';

export function ProductTile(_: {
  product: Pick<Product, 'name' | 'category' | 'photoId'>;
}): ReactNode {
  return null;
}
