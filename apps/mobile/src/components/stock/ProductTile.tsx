import type { Product } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { Thumbnail } from '../forms/Thumbnail';
import { IconTile } from '../ui/Icon';
import { productIcon } from './product-icon';

/** A product's photo, or else, where there is room, an icon for its kind of goods. */
export function ProductTile({
  product,
}: {
  product: Pick<Product, 'name' | 'category' | 'photoId'>;
}): ReactNode {
  const icon = useIsNarrow() ? null : <IconTile name={productIcon(product)} />;
  return <Thumbnail photoId={product.photoId} fallback={icon} />;
}
