import { baseQtyOf } from '@jorakhata/domain/documents/bill';
import type { Contact } from '@jorakhata/domain/ledger/contact';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { lastCostOf } from '@jorakhata/domain/stock/level';
import { COVER_DAYS } from '@jorakhata/domain/stock/reorder';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { StepperRow } from '@/components/counter/StepperRow';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { PartySheet } from '@/components/ledger/PartySheet';
import { ReorderQtySheet } from '@/components/stock/ReorderQtySheet';
import { StockPill } from '@/components/stock/StockPill';
import { OpenOrdersCard } from '@/components/trade/deliveries/OpenOrdersCard';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Placeholder } from '@/components/ui/Placeholder';
import { FigureRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { activeLinkOf, ownName } from '@/database/selectors';
import { toast } from '@/hooks/toast';
import { useAttempt } from '@/hooks/useAttempt';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { useDevice, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { type ReorderGroup, reorderGroupsOf, type ReorderLine } from '@/services/stock/reorder';
import { orderFromReorder } from '@/services/trade/deliveries/orders';
import { orderMessage } from '@/services/trade/deliveries/wording';

export function ReorderScreen(): ReactNode {
  const { t } = useTranslation();
  const { groups, setQty } = useReorderList();
  const shareWith = useShareOrder();
  const [unaddressed, setUnaddressed] = useState<readonly ReorderLine[]>();
  const [attempt] = useAttempt();
  const [typing, setTyping] = useState<ReorderLine>();
  const wanted = groups?.flatMap(({ lines }) => lines).filter(({ qty }) => qty > 0) ?? [];

  /** A list that is all from one supplier is an order with them. For any other, it asks. */
  async function share(lines: readonly ReorderLine[]): Promise<void> {
    const { supplier } =
      groups?.find((group) => lines.every((line) => group.lines.includes(line))) ?? {};
    if (supplier) await shareWith(lines, supplier);
    else setUnaddressed(lines);
  }

  return (
    <Screen
      title={t('stock.reorder.title')}
      subtitle={t('stock.reorder.subtitle', { days: COVER_DAYS })}
      actions={
        wanted.length > 0 && (
          <IconButton
            look="header"
            icon="share-social-outline"
            label={t('stock.reorder.shareAll')}
            onPress={() => share(wanted)}
          />
        )
      }
    >
      <CardList<ReorderLine | ReorderGroup>
        sections={groups?.map((group) => ({
          title: group.supplier?.name ?? t('stock.reorder.noSupplier'),
          items: [...group.lines, group],
        }))}
        keyOf={(item) => ('product' in item ? item.product.id : (item.supplier?.id ?? 'none'))}
        renderItem={(item) =>
          'product' in item ? (
            <ReorderRow
              line={item}
              onChange={(qty) => setQty(item, qty)}
              onPress={() => setTyping(item)}
            />
          ) : (
            <ReorderActions group={item} onShare={share} />
          )
        }
        header={<OpenOrdersCard kinds={['purchaseOrder']} />}
        empty={
          <Placeholder
            icon="checkmark-done-outline"
            title={t('stock.reorder.empty')}
            body={t('stock.reorder.emptyBody')}
          />
        }
      />
      {typing && (
        <ReorderQtySheet
          line={typing}
          onDone={(qty) => setQty(typing, qty)}
          onClose={() => setTyping(undefined)}
        />
      )}
      {unaddressed && (
        <PartySheet
          type="supplier"
          title={t('trade.orders.share.who')}
          nobody={{
            title: t('trade.orders.share.listOnly'),
            subtitle: t('trade.orders.share.listOnlyHint'),
            icon: 'share-social-outline',
          }}
          onPick={(supplier) => attempt(() => shareWith(unaddressed, supplier))}
          onClear={() => attempt(() => shareWith(unaddressed))}
          onClose={() => setUnaddressed(undefined)}
        />
      )}
    </Screen>
  );
}

interface ReorderList {
  groups: ReorderGroup[] | undefined;
  setQty: (line: ReorderLine, qty: Quantity) => void;
}

/**
 * Includes `orderedQty`, so that a chosen quantity resets after ordering and is not ordered twice.
 */
function keyOf({ product, orderedQty }: ReorderLine): string {
  return `${product.id} ${orderedQty}`;
}

function useReorderList(): ReorderList {
  const today = useToday();
  const products = useBooks((state) => state.product);
  const [chosen, setChosen] = useState<Record<string, Quantity>>({});

  const suggested = useHistory(
    useCallback((books) => reorderGroupsOf(books, products, today), [products, today]),
  );
  const groups = useMemo(
    () =>
      suggested?.map(({ supplier, lines }) => ({
        supplier,
        lines: lines.map((line) => ({ ...line, qty: chosen[keyOf(line)] ?? line.qty })),
      })),
    [suggested, chosen],
  );

  return {
    groups,
    setQty: (line, qty) => setChosen({ ...chosen, [keyOf(line)]: qty }),
  };
}

interface ReorderRowProps {
  line: ReorderLine;
  onChange: (qty: Quantity) => void;
  onPress: () => void;
}

function ReorderRow({ line, onChange, onPress }: ReorderRowProps): ReactNode {
  const { product, goodQty, orderedQty, promisedQty, qty, unit } = line;
  const expiredQty = line.level.stockQty - goodQty;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <StepperRow name={product.name} qty={qty} onStep={onChange} onPress={onPress}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
        <Text size="small" bold ink="primary">
          {format.quantity(qty, unit)}
        </Text>
        {goodQty > 0 ? (
          <Text size="small" ink="quiet">
            {t('stock.reorder.left', { qty: format.quantity(goodQty, product.unit) })}
          </Text>
        ) : (
          <StockPill status="out" />
        )}
        {expiredQty > 0 && (
          <Pill
            tone="away"
            label={t('stock.expiry.expiredQty', { qty: format.quantity(expiredQty, product.unit) })}
          />
        )}
        {promisedQty > 0 && (
          <Pill
            tone="waiting"
            label={t('trade.orders.promised', { qty: format.quantity(promisedQty, product.unit) })}
          />
        )}
        {orderedQty > 0 && (
          <Pill
            icon="time-outline"
            label={t('stock.reorder.ordered', { qty: format.quantity(orderedQty, product.unit) })}
          />
        )}
      </View>
    </StepperRow>
  );
}

interface ReorderActionsProps {
  group: ReorderGroup;
  onShare: (lines: readonly ReorderLine[]) => Promise<void>;
}

/** The end of one supplier's list: its estimated cost, and buttons to share or order it. */
function ReorderActions({ group, onShare }: ReorderActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const contactId = group.supplier?.id;
  const hasCatalog = useBooks((state) => activeLinkOf(state, contactId)?.partnerHasCatalog);
  const lines = group.lines.filter(({ qty }) => qty > 0);
  const costs = lines.map((line) => lastCostOf(line.level, baseQtyOf(line)));
  const isPriced = costs.length > 0 && !costs.includes(undefined);
  const estimatePaisa = sumOf(costs, (costPaisa) => costPaisa ?? 0);

  function buy(): void {
    const wanted = group.lines.map((line) => ({
      productId: line.product.id,
      baseQty: baseQtyOf(line),
    }));
    if (contactId && hasCatalog) navigation.navigate('Catalog', { contactId, wanted });
    else navigation.navigate('BillForm', { kind: 'purchase', contactId, wanted });
  }

  return (
    <View>
      {isPriced && (
        <FigureRow label={t('stock.reorder.estimate')} value={format.money(estimatePaisa)} />
      )}
      <View className={`flex-row gap-2 px-3.5 pb-3.5 ${isPriced ? '' : 'pt-3.5'}`}>
        <Button
          look="tinted"
          shape="compact"
          icon="share-social-outline"
          label={t('stock.reorder.share')}
          disabled={lines.length === 0}
          onPress={() => onShare(lines)}
        />
        <Button
          shape="compact"
          className="flex-1"
          icon={hasCatalog ? 'paper-plane-outline' : undefined}
          label={t(hasCatalog ? 'stock.reorder.order' : 'stock.reorder.buy')}
          disabled={lines.length === 0}
          onPress={buy}
        />
      </View>
    </View>
  );
}

/** Shares a list from Reorder. With a supplier, it is first saved as an order with them. */
function useShareOrder(): (lines: readonly ReorderLine[], supplier?: Contact) => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const { sharer } = useDevice();
  return async (lines, supplier) => {
    if (supplier) {
      await orderFromReorder(shop, supplier.id, lines);
      toast.done(t('trade.orders.share.saved', { name: supplier.name }));
    }
    const goods = lines.map((line) => ({ ...line, name: line.product.name }));
    const text = orderMessage(t, format, ownName(shop.books.state.getState()), goods);
    await sharer.shareText(text);
  };
}
