import type { Product } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { Thumbnail } from '../photos/Thumbnail';
import { IconTile } from '../ui/Icon';
import { productIcon } from './product-icon';

/** A product's photo, or else an icon for its kind of goods. */
export function ProductTile({
  product,
}: {
  product: Pick<Product, 'name' | 'category' | 'photoId'>;
}): ReactNode {
  return (
    <Thumbnail photoId={product.photoId} fallback={<IconTile name={productIcon(product)} />} />
  );
}
