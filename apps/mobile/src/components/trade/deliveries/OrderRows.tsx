import { inDueOrder } from '@jorakhata/domain/trade/deliveries/finding';
import { linesLeft } from '@jorakhata/domain/trade/deliveries/left';
import { isOutstanding, type OrderProgress } from '@jorakhata/domain/trade/deliveries/progress';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOrder } from '@/hooks/trade/deliveries/useOrder';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { goodsText, orderDayText } from '@/services/trade/deliveries/wording';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Pill } from '../../ui/Pill';
import { Row } from '../../ui/Row';

/** When an order is due, or how it ended. */
export function OrderStatePill({ progress }: { progress: OrderProgress }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { dueOn, isClosed } = progress.order;
  if (isClosed) return <Pill tone="quiet" label={t('trade.orders.state.closed')} />;
  if (!isOutstanding(progress)) return <Pill tone="toward" label={t('trade.orders.state.done')} />;
  return (
    <Pill
      tone={dueOn < today ? 'away' : 'primary'}
      icon={dueOn < today ? 'alert-circle-outline' : 'calendar-outline'}
      label={t('trade.orders.dueOn', { day: format.day(dueOn, today) })}
    />
  );
}

function OrderRow({ progress }: { progress: OrderProgress }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const products = useBooks((state) => state.product);
  const { order } = progress;
  const left = `${t(`trade.orders.${order.kind}.left`)}: ${goodsText(t, format, linesLeft(progress, products))}`;
  return (
    <Row
      title={t('trade.orders.of', { day: orderDayText(format, order) })}
      subtitle={isOutstanding(progress) ? left : undefined}
      trailing={<Icon name="chevron-forward" />}
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
    >
      <OrderStatePill progress={progress} />
    </Row>
  );
}

/** Leads to an order, if the user's books have it. */
export function OrderCard({ orderId }: { orderId: string | undefined }): ReactNode {
  const progress = useOrder(orderId);
  return (
    progress && (
      <Card>
        <OrderRow progress={progress} />
      </Card>
    )
  );
}

export function ContactOrders({ contactId }: { contactId: string }): ReactNode {
  const open = useBooks((state) => state.openOrders);
  const orders = inDueOrder(open).filter(({ order }) => order.contactId === contactId);
  if (orders.length === 0) return null;
  return (
    <Card>
      {orders.map((progress) => (
        <OrderRow key={progress.order.id} progress={progress} />
      ))}
    </Card>
  );
}
