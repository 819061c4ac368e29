import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { Product } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { levelOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { ProductTile } from './ProductTile';

interface TallyRowProps {
  product: Product;
  countedQty: Quantity | undefined;
  onPress: () => void;
}

export function TallyRow({ product, countedQty, onPress }: TallyRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { stockQty, isTracked } = useBooks((state) => levelOf(state, product.id));
  return (
    <Row
      leading={<ProductTile product={product} />}
      title={product.name}
      subtitle={
        isTracked
          ? t('stock.count.inBooks', { qty: format.quantity(stockQty, product.unit) })
          : undefined
      }
      trailing={
        countedQty === undefined ? (
          <Icon name="ellipse-outline" size={22} />
        ) : (
          <Pill icon="checkmark" label={format.quantity(countedQty, product.unit)} />
        )
      }
      onPress={onPress}
    />
  );
}
