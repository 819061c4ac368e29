import { hasMoved } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import { stockStatusOf } from '@jorakhata/domain/stock/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { levelOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { ProductTile } from './ProductTile';
import { StockPill } from './StockPill';
import { packedText, rateText } from './wording';

interface ProductRowProps {
  product: Product;
  /** Shown under the stock when there is no warning and it fills no pack. */
  remark?: string;
  onPress: () => void;
}

export function ProductRow({ product, remark, onPress }: ProductRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const level = useBooks((state) => levelOf(state, product.id));
  const status = stockStatusOf(product, level);
  return (
    <Row
      leading={<ProductTile product={product} />}
      title={product.name}
      subtitle={rateText(format, product.salePricePaisa, product.unit)}
      value={hasMoved(level) ? format.quantity(level.stockQty, product.unit) : undefined}
      caption={
        status === 'enough' ? (packedText(format, product, level.stockQty) ?? remark) : undefined
      }
      trailing={
        product.archived ? (
          <Pill tone="quiet" label={t('stock.filter.archived')} />
        ) : (
          <StockPill status={status} />
        )
      }
      onPress={onPress}
    />
  );
}
