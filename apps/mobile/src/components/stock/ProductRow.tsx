import type { Day } from '@jorakhata/domain/calendar';
import type { Product } from '@jorakhata/domain/stock/product';
import { stockStatusOf } from '@jorakhata/domain/stock/status';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { levelOf } from '@/database/selectors';
import { useSalesPace } from '@/hooks/stock/useSalesPace';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ProductTile } from './ProductTile';
import { StockPill } from './StockPill';
import { packedText } from './wording';

interface ProductRowProps {
  product: Product;
  onPress: (product: Product) => void;
}

export const ProductRow = memo(function ProductRow({
  product,
  onPress,
}: ProductRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const level = useBooks((state) => levelOf(state, product.id));
  const today = useToday();
  const status = stockStatusOf(product, level, today);

  function remark(): ReactNode {
    if (product.archived) return <Pill tone="quiet" label={t('stock.filter.archived')} />;
    if (status !== 'enough') return <StockPill status={status} />;
    const packed = packedText(format, product, level.stockQty);
    if (packed) return <Caption text={packed} />;
    return level.soldQty > 0 && <DaysLeft productId={product.id} today={today} />;
  }

  return (
    <Row
      leading={<ProductTile product={product} />}
      title={product.name}
      subtitle={format.rate(product.salePricePaisa, product.unit)}
      trailing={
        <View className="max-w-[124px] items-end gap-0.5">
          {level.isTracked && (
            <Text bold className="text-right">
              {format.quantity(level.stockQty, product.unit)}
            </Text>
          )}
          {remark()}
        </View>
      }
      onPress={() => onPress(product)}
    />
  );
});

/** Reads from storage, so it is mounted only for visible rows whose product has sales. */
function DaysLeft({ productId, today }: { productId: string; today: Day }): ReactNode {
  const { daysLeftText } = useSalesPace(productId, today);
  return daysLeftText !== undefined && <Caption text={daysLeftText} />;
}

function Caption({ text }: { text: string }): ReactNode {
  return (
    <Text size="small" ink="quiet" className="text-right">
      {text}
    </Text>
  );
}
