import { isInEffect } from '@jorakhata/domain/documents/base';
import { billTotal } from '@jorakhata/domain/documents/bill';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { linesLeft, partOfLine } from '@jorakhata/domain/trade/deliveries/left';
import { isOutstanding, type OrderProgress } from '@jorakhata/domain/trade/deliveries/progress';
import { isBillTerms } from '@jorakhata/domain/trade/terms';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { qtyTimesPriceText } from '@/components/counter/wording';
import { MastheadTotal } from '@/components/layout/Masthead';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { DueDaySheet } from '@/components/trade/deliveries/DueDayField';
import { OrderStatePill } from '@/components/trade/deliveries/OrderRows';
import { QueuedNotice, RejectedRequestNotices } from '@/components/trade/RequestNotices';
import { Quote } from '@/components/trade/TermsCard';
import { WaitingRow } from '@/components/trade/WaitingRow';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { LongCard } from '@/components/ui/LongCard';
import { Menu } from '@/components/ui/Menu';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { ownName } from '@/database/selectors';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useOrder } from '@/hooks/trade/deliveries/useOrder';
import { useWaitingProposals } from '@/hooks/trade/useProposals';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useToday } from '@/hooks/useToday';
import { useConfirm, useDevice, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import {
  closeOrder,
  isShared,
  type OrderWithDeliveries,
  rescheduleOrder,
} from '@/services/trade/deliveries/orders';
import { goodsText, orderDayText, orderMessage } from '@/services/trade/deliveries/wording';

export function OrderScreen({ route }: StaticScreenProps<{ orderId: string }>): ReactNode {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const openDocument = useOpenDocument();
  const file = useOrder(orderId);
  const name = useContactName(file?.order.contactId) ?? '';
  const waiting = (useWaitingProposals(file?.order.contactId) ?? []).filter(
    ({ terms }) => isBillTerms(terms) && terms.orderId === orderId,
  );
  if (!file) return <MissingRecord title={t('trade.orders.add')} isLoading={file === undefined} />;

  const { order, deliveries } = file;
  const posted = deliveries.flatMap(({ bill }) => (isInEffect(bill) ? bill : []));
  const partners = waiting.find(({ role, status }) => role === 'receiver' && status === 'sent');

  // A delivery that the partner has written is answered, so that it is not written again.
  function deliver(): void {
    if (partners) navigation.navigate('Proposal', { proposalId: partners.id });
    else navigation.navigate('Delivery', { orderId });
  }

  return (
    <Screen
      title={name}
      subtitle={t('trade.orders.of', { day: orderDayText(format, order) })}
      actions={isOutstanding(file) && <OrderMenu progress={file} name={name} />}
      header={
        <MastheadTotal value={format.money(billTotal({ ...order, discountPaisa: 0 }))}>
          <OrderStatePill progress={file} />
        </MastheadTotal>
      }
      footer={
        isOutstanding(file) && (
          <Button label={t(`trade.orders.${order.kind}.deliver`)} onPress={deliver} />
        )
      }
    >
      <Body>
        <RejectedRequestNotices subjectId={orderId} />
        <QueuedNotice subjectId={orderId} />
        <OrderedLines progress={file} />
        {waiting.length + posted.length > 0 && (
          <Section title={t('trade.orders.deliveries')}>
            <Card>
              {posted.map((bill) => (
                <Row
                  key={bill.id}
                  title={joinWithDots(
                    t('trade.orders.memo', { number: bill.receiptNo }),
                    format.day(bill.date, today),
                  )}
                  subtitle={goodsText(t, format, bill.items)}
                  value={format.money(bill.totalPaisa)}
                  onPress={() => openDocument(bill)}
                />
              ))}
              {waiting.map((proposal) => (
                <WaitingRow key={proposal.id} proposal={proposal} />
              ))}
            </Card>
          </Section>
        )}
      </Body>
    </Screen>
  );
}

function OrderedLines({ progress: { order, leftQtys } }: { progress: OrderProgress }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const products = useBooks((state) => state.product);
  return (
    <LongCard
      items={order.items}
      renderItem={(item, index) => {
        const left = partOfLine(item, leftQtys[index] ?? 0, products);
        const qty = format.quantity(left.qty, left.unit);
        const isPriced = item.unitPricePaisa > 0;
        return (
          <Row
            key={index}
            title={item.name}
            subtitle={
              isPriced ? qtyTimesPriceText(format, item) : format.quantity(item.qty, item.unit)
            }
            value={isPriced ? format.money(item.totalPaisa) : undefined}
          >
            {left.qty === 0 && (
              <Pill tone="toward" icon="checkmark" label={t('trade.orders.state.done')} />
            )}
            {left.qty > 0 && (left.qty !== item.qty || left.unit !== item.unit) && (
              <Pill
                tone={order.isClosed ? 'quiet' : 'waiting'}
                label={t('trade.orders.line.left', { qty })}
              />
            )}
          </Row>
        );
      }}
    >
      {order.note ? <Quote text={order.note} /> : null}
    </LongCard>
  );
}

function OrderMenu({ progress, name }: { progress: OrderWithDeliveries; name: string }): ReactNode {
  const { order } = progress;
  const { id: orderId, kind } = order;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const shop = useShop();
  const { sharer } = useDevice();
  const confirm = useConfirm();
  const isPrivate = useBooks((state) => !isShared(state, progress));
  const [isMoving, setMoving] = useState(false);

  function share(): Promise<void> {
    const state = shop.books.state.getState();
    const text = orderMessage(t, format, ownName(state), linesLeft(progress, state.product));
    return sharer.shareText(text);
  }

  async function close(): Promise<void> {
    const isSure = await confirm({
      title: t('trade.orders.closeTitle'),
      body: t('trade.orders.closeBody'),
      yes: t('trade.orders.close'),
      no: t('kit.keep'),
      isDestructive: true,
    });
    if (isSure) await closeOrder(shop, orderId);
  }

  return (
    <>
      <Menu
        title={name}
        choices={[
          isPrivate && {
            icon: 'create-outline',
            label: t('trade.orders.edit'),
            onPress: () => navigation.navigate('OrderForm', { kind, orderId }),
          },
          (isPrivate || kind === 'saleOrder') && {
            icon: 'calendar-outline',
            label: t('trade.orders.changeDay'),
            onPress: () => setMoving(true),
          },
          isPrivate &&
            kind === 'purchaseOrder' && {
              icon: 'share-social-outline',
              label: t('stock.reorder.share'),
              onPress: share,
            },
          {
            icon: 'ban-outline',
            label: t('trade.orders.close'),
            isDestructive: true,
            onPress: close,
          },
        ]}
      />
      {isMoving && (
        <DueDaySheet
          title={t('trade.orders.changeDay')}
          saveLabel={t('kit.save')}
          onSave={(day) => rescheduleOrder(shop, orderId, day)}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}
