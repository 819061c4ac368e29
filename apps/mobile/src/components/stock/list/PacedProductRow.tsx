import type { Day } from '@jorakhata/domain/calendar/day';
import type { Product } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { usePace } from '@/hooks/stock/usePace';
import { ProductRow } from '../ProductRow';

interface PacedProductRowProps {
  product: Product;
  today: Day;
  onPress: () => void;
}

/** Only rows in view read their product's pace. */
export function PacedProductRow({ product, today, onPress }: PacedProductRowProps): ReactNode {
  return (
    <ProductRow product={product} remark={usePace(product.id, today).outlook} onPress={onPress} />
  );
}
