import type { StockLevel } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import { promisedStock } from '@jorakhata/domain/trade/deliveries/left';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { stockText } from '../../stock/wording';
import { Notice } from '../../ui/Notice';

/** How much of a product buyers have been promised. */
export function PromisedNotice({
  product,
  level,
}: {
  product: Product;
  level: StockLevel;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const qty = useBooks((state) => promisedStock(state.openOrders).get(product.id));
  if (!qty) return null;
  return (
    <Notice
      tone={level.isTracked && qty > level.stockQty ? 'away' : 'primary'}
      icon="bus-outline"
      text={t('trade.orders.promised', { qty: stockText(format, product, qty) })}
      action={{
        label: t('trade.orders.saleOrder.list'),
        onPress: () => navigation.navigate('Orders', { kind: 'saleOrder' }),
      }}
    />
  );
}
