import { groupBy } from '@jorakhata/domain/collections';
import type { Order } from '@jorakhata/domain/documents/order';
import { valueLeft } from '@jorakhata/domain/trade/deliveries/left';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { profileOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';

/** Leads to the orders that are open. A supplier with a catalogue always has To deliver. */
export function OpenOrdersCard({
  kinds = ['saleOrder', 'purchaseOrder'],
}: {
  kinds?: Order['kind'][];
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const open = useBooks((state) => state.openOrders);
  const isSupplier = useBooks((state) => profileOf(state)?.catalogPublished ?? false);
  const byKind = groupBy(open.values(), ({ order }) => order.kind);
  const shown = kinds.filter((kind) => byKind.has(kind) || (kind === 'saleOrder' && isSupplier));
  if (shown.length === 0) return null;
  return (
    <Card>
      {shown.map((kind) => {
        const orders = byKind.get(kind);
        return (
          <Row
            key={kind}
            leading={<IconTile name={kind === 'saleOrder' ? 'bus-outline' : 'time-outline'} />}
            title={t(`trade.orders.${kind}.list`)}
            subtitle={
              orders
                ? t('trade.orders.count', { count: orders.length })
                : t(`trade.orders.${kind}.empty`)
            }
            value={orders && format.money(valueLeft(orders))}
            onPress={() => navigation.navigate('Orders', { kind })}
          />
        );
      })}
    </Card>
  );
}
