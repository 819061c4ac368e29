import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import type { ReorderLine } from '@/services/stock/reorder';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { StockPill } from './StockPill';

export function ReorderRow({
  line,
  onChange,
}: {
  line: ReorderLine;
  onChange: (qty: Quantity) => void;
}): ReactNode {
  const { product, orderedQty, qty, unit } = line;
  const { stockQty } = line.level;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      title={product.name}
      subtitle={
        stockQty > 0
          ? t('stock.reorder.left', { qty: format.quantity(stockQty, product.unit) })
          : undefined
      }
      trailing={
        <View className="items-center">
          <Stepper name={product.name} qty={qty} onChange={onChange} />
          <Text size="caption" ink="quiet" numberOfLines={1}>
            {format.unit(unit, qty)}
          </Text>
        </View>
      }
    >
      {stockQty <= 0 && <StockPill status="out" />}
      {orderedQty > 0 && (
        <Pill
          icon="time-outline"
          label={t('stock.reorder.ordered', { qty: format.quantity(orderedQty, product.unit) })}
        />
      )}
    </Row>
  );
}
