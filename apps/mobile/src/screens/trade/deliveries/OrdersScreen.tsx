import { groupBy } from '@jorakhata/domain/collections';
import type { Order } from '@jorakhata/domain/documents/order';
import { isOverCreditLimit } from '@jorakhata/domain/ledger/credit';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { waitingCredit } from '@jorakhata/domain/trade/credit-check';
import { inDueOrder } from '@jorakhata/domain/trade/deliveries/finding';
import { linesLeft, valueLeft } from '@jorakhata/domain/trade/deliveries/left';
import { loadFor, type LoadLine } from '@jorakhata/domain/trade/deliveries/load';
import type { OrderProgress } from '@jorakhata/domain/trade/deliveries/progress';
import { editableLines } from '@jorakhata/domain/trade/forms';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { termsTotal } from '@jorakhata/domain/trade/terms';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { stockText } from '@/components/stock/wording';
import { ReviewNotice } from '@/components/sync/ReviewNotice';
import { PrintLoadButton } from '@/components/trade/deliveries/PrintLoadButton';
import { SendDeliveriesSheet } from '@/components/trade/deliveries/SendDeliveriesSheet';
import { ProposalStatusPill } from '@/components/trade/ProposalStatusPill';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/Chips';
import { Pill } from '@/components/ui/Pill';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { activeLinkOf, balanceOf } from '@/database/selectors';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useInventory } from '@/hooks/trade/useInventory';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { deliveriesOnTheWay } from '@/services/trade/deliveries/delivering';
import { goodsText } from '@/services/trade/deliveries/wording';

const ON_THE_WAY = 'onTheWay';

/** Open orders by the day that they are due. Those that are late count as today's. */
export function OrdersScreen({ route }: StaticScreenProps<{ kind: Order['kind'] }>): ReactNode {
  const kind = route.params.kind === 'purchaseOrder' ? 'purchaseOrder' : 'saleOrder';
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const inventory = useInventory();
  const open = inDueOrder(useBooks((state) => state.openOrders)).filter(
    ({ order }) => order.kind === kind,
  );
  const onTheWay = useHistory(useCallback((books) => deliveriesOnTheWay(books, kind), [kind]));
  const [chosen, setChosen] = useState(today);
  const [isSending, setSending] = useState(false);

  const byDay = groupBy(open, ({ order }) => (order.dueOn < today ? today : order.dueOn));
  const options = [...byDay].map(([value, { length }]) => ({
    value,
    label: `${format.day(value, today)} · ${format.count(length)}`,
  }));
  if (onTheWay?.length)
    options.push({
      value: ON_THE_WAY,
      label: `${t('trade.orders.onTheWay')} · ${format.count(onTheWay.length)}`,
    });
  const shown = (options.find(({ value }) => value === chosen) ?? options[0])?.value ?? today;
  const orders = byDay.get(shown) ?? [];
  const earlier = [...byDay].flatMap(([day, due]) => (day < shown ? due : []));
  const maySend = kind === 'saleOrder' && orders.length > 0;
  const load = maySend ? loadFor(inventory, orders, earlier) : [];

  return (
    <Screen
      title={t(`trade.orders.${kind}.list`)}
      subtitle={
        orders.length > 0
          ? joinWithDots(
              t('trade.orders.count', { count: orders.length }),
              format.money(valueLeft(orders)),
            )
          : undefined
      }
      actions={maySend && <PrintLoadButton day={shown} orderCount={orders.length} lines={load} />}
      footer={
        <View className="flex-row gap-3">
          <Button
            look={maySend ? 'outline' : 'primary'}
            icon="add"
            className={maySend ? undefined : 'flex-1'}
            label={t(maySend ? 'trade.orders.add' : `trade.orders.${kind}.new`)}
            onPress={() =>
              navigation.navigate('OrderForm', {
                kind,
                dueOn: byDay.has(shown) ? shown : undefined,
              })
            }
          />
          {maySend && (
            <Button
              icon="bus-outline"
              className="flex-1"
              label={t('trade.orders.load.withMemos', { count: orders.length })}
              onPress={() => setSending(true)}
            />
          )}
        </View>
      }
    >
      <CardList<OrderProgress | LoadLine | Proposal>
        sections={
          onTheWay && [
            { items: shown === ON_THE_WAY ? onTheWay : orders },
            { title: t('trade.orders.load.title'), items: load },
          ]
        }
        keyOf={(item) => {
          if ('order' in item) return item.order.id;
          return 'product' in item ? item.product.id : item.id;
        }}
        renderItem={(item) => {
          if ('order' in item) return <DueRow progress={item} isLate={item.order.dueOn < today} />;
          return 'product' in item ? <LoadRow line={item} /> : <OnTheWayRow delivery={item} />;
        }}
        header={
          <>
            {options.length > 0 && (
              <FilterChips options={options} value={shown} onChange={setChosen} />
            )}
            <ReviewNotice />
          </>
        }
        footer={
          load.some(({ shortQty }) => shortQty > 0) && (
            <Button
              look="tinted"
              label={t('stock.reorder.title')}
              onPress={() => navigation.navigate('Reorder')}
            />
          )
        }
        empty={
          <Placeholder
            icon="bus-outline"
            title={t(`trade.orders.${kind}.empty`)}
            body={t(`trade.orders.${kind}.emptyBody`)}
          />
        }
      />
      {isSending && <SendDeliveriesSheet orders={orders} onClose={() => setSending(false)} />}
    </Screen>
  );
}

function DueRow({ progress, isLate }: { progress: OrderProgress; isLate: boolean }): ReactNode {
  const { id: orderId, contactId, kind } = progress.order;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const products = useBooks((state) => state.product);
  const contact = useBooks((state) => state.contact.get(contactId));
  const duePaisa = useBooks(
    (state) =>
      balanceOf(state, contactId) + waitingCredit(state, state.openProposals.values(), contactId),
  );
  const isLinked = useBooks((state) => activeLinkOf(state, contactId) !== undefined);
  const valuePaisa = valueLeft([progress]);
  return (
    <Row
      title={contact?.name ?? ''}
      subtitle={goodsText(t, format, linesLeft(progress, products))}
      value={format.money(valuePaisa)}
      caption={kind === 'saleOrder' && !isLinked ? t('trade.orders.byPhone') : undefined}
      trailing={isLinked && <Pill tone="toward" label={t('trade.orders.linked')} />}
      onPress={() => navigation.navigate('Order', { orderId })}
    >
      {isLate && <Pill tone="away" label={t('trade.orders.state.late')} />}
      {kind === 'saleOrder' && isOverCreditLimit(contact, duePaisa, valuePaisa) && (
        <Pill tone="waiting" label={t('trade.concern.credit')} />
      )}
    </Row>
  );
}

function LoadRow({ line: { product, level, qty, shortQty } }: { line: LoadLine }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const inStock = t('trade.orders.load.inStock', {
    qty: stockText(format, product, level.stockQty),
  });
  return (
    <Row
      title={product.name}
      subtitle={level.isTracked && shortQty === 0 ? inStock : undefined}
      value={stockText(format, product, qty)}
    >
      {shortQty > 0 && (
        <Pill
          tone="away"
          label={t('trade.orders.load.short', { qty: stockText(format, product, shortQty) })}
        />
      )}
    </Row>
  );
}

function OnTheWayRow({ delivery }: { delivery: Proposal }): ReactNode {
  const { id: proposalId, contactId, terms } = delivery;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Row
      title={useContactName(contactId) ?? ''}
      subtitle={goodsText(t, format, editableLines(terms))}
      value={format.money(termsTotal(terms))}
      trailing={<ProposalStatusPill proposal={delivery} />}
      onPress={() => navigation.navigate('Proposal', { proposalId })}
    />
  );
}
