import { type Day, dayOf } from '@jorakhata/domain/calendar';
import { goodQtyOf } from '@jorakhata/domain/stock/batches';
import {
  costOf,
  hasMoved,
  pricePaidFor,
  type StockLevel,
  stockValueOf,
} from '@jorakhata/domain/stock/level';
import { inPacks } from '@jorakhata/domain/stock/packs';
import type { Product } from '@jorakhata/domain/stock/product';
import { PACE_DAYS } from '@jorakhata/domain/stock/reorder';
import { needsRestocking } from '@jorakhata/domain/stock/status';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { promisedStock } from '@jorakhata/domain/trade/deliveries/left';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/layout/CardList';
import { MastheadFigures } from '@/components/layout/Masthead';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Screen } from '@/components/layout/Screen';
import { ExpiryDatesCard } from '@/components/stock/ExpiryDatesCard';
import { LowStockRow } from '@/components/stock/LowStockRow';
import { MoveRow } from '@/components/stock/MoveRow';
import { ProductActions } from '@/components/stock/ProductActions';
import { ProductTile } from '@/components/stock/ProductTile';
import { StockButtons } from '@/components/stock/StockButtons';
import { packedText, packText, stockText } from '@/components/stock/wording';
import { Card } from '@/components/ui/Card';
import { DayLineChart } from '@/components/ui/DayLineChart';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { FigureRow, Row } from '@/components/ui/Row';
import { levelOf } from '@/database/selectors';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useSalesPace } from '@/hooks/stock/useSalesPace';
import { useAttempt } from '@/hooks/useAttempt';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useHistory, usePagedHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { changeProduct } from '@/services/stock/products';
import {
  closingStocksOf,
  movesWithDocumentsOf,
  purchaseMovesOf,
} from '@/services/stock/stock-history';

export function ProductScreen({ route }: StaticScreenProps<{ productId: string }>): ReactNode {
  const { productId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const product = useBooks((state) => state.product.get(productId));
  const level = useBooks((state) => levelOf(state, productId));
  const { items, loadMore } = usePagedHistory(
    useCallback((books, limit) => movesWithDocumentsOf(books, productId, limit), [productId]),
  );

  if (!product) return <MissingRecord title={t('kit.tabs.products')} />;
  const valuePaisa = level.isTracked ? stockValueOf(level) : undefined;
  const figures = [
    {
      label: t('stock.page.inStock'),
      value: level.isTracked
        ? format.quantity(level.stockQty, product.unit)
        : t('stock.status.uncounted'),
    },
    {
      label: t('stock.page.value'),
      value: valuePaisa === undefined ? t('stock.page.unknown') : format.money(valuePaisa),
    },
  ];

  return (
    <Screen
      title={product.name}
      subtitle={packedText(format, product, level.stockQty) ?? product.category}
      actions={<ProductActions product={product} level={level} />}
      header={<MastheadFigures figures={figures} />}
      footer={<StockButtons product={product} />}
    >
      <CardList
        sections={items && [{ title: t('stock.page.moves'), items }]}
        keyOf={(move) => move.id}
        renderItem={(move) => <MoveRow move={move} unit={product.unit} today={today} />}
        header={
          <>
            <StockWarning product={product} level={level} />
            <PromisedNotice product={product} level={level} />
            <ExpiryDatesCard product={product} level={level} today={today} />
            <ProductPrices product={product} level={level} />
            {hasMoved(level) && <StockCourse product={product} today={today} />}
          </>
        }
        empty={
          <Placeholder
            icon="swap-vertical"
            title={t('stock.page.noMoves')}
            body={t('stock.page.noMovesBody')}
          />
        }
        onEndReached={loadMore}
      />
    </Screen>
  );
}

/** A notice for an archived, low or negative product, with the action that fixes it. */
function StockWarning({ product, level }: { product: Product; level: StockLevel }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const [attempt] = useAttempt();
  const today = useToday();

  if (product.archived) {
    const restore = (): void => attempt(() => changeProduct(shop, product.id, { archived: false }));
    return (
      <Notice
        tone="primary"
        icon="archive-outline"
        text={t('stock.page.archived')}
        action={{ label: t('stock.page.restore'), onPress: restore }}
      />
    );
  }
  if (!level.isTracked) return null;
  const hasAny = goodQtyOf(level, today) > 0;
  return (
    <>
      {needsRestocking(product, level, today) && (
        <Notice
          tone={hasAny ? 'waiting' : 'away'}
          text={t(
            hasAny ? 'stock.status.low' : `stock.status.${level.stockQty > 0 ? 'expired' : 'out'}`,
          )}
          action={{
            label: t('stock.reorder.title'),
            onPress: () => navigation.navigate('Reorder'),
          }}
        />
      )}
      {level.stockQty < 0 && <Notice icon="help-circle-outline" text={t('stock.page.negative')} />}
    </>
  );
}

function ProductPrices({ product, level }: { product: Product; level: StockLevel }): ReactNode {
  const { unit, packs, salePricePaisa, wholesalePricePaisa } = product;
  const { t } = useTranslation();
  const format = useFormat();
  const costPaisa = costOf(level);
  return (
    <Card>
      <Row
        leading={<ProductTile product={product} />}
        title={product.name}
        subtitle={joinWithDots(...product.barcodes) || t('stock.barcode.none')}
      />
      <FigureRow label={t('stock.form.price')} value={format.rate(salePricePaisa, unit)} />
      {packs.map((pack) => (
        <FigureRow
          key={pack.name}
          label={packText(t, format, pack, unit)}
          value={format.money(pack.pricePaisa)}
        />
      ))}
      {wholesalePricePaisa !== undefined && (
        <FigureRow
          label={t('stock.form.wholesale')}
          value={format.rate(wholesalePricePaisa, unit)}
        />
      )}
      <FigureRow
        label={t('stock.page.averageCost')}
        value={costPaisa === undefined ? t('stock.page.unknown') : format.rate(costPaisa, unit)}
        ink={costPaisa === undefined ? 'waiting' : 'ink'}
      />
      {level.isTracked && <LowStockRow product={product} level={level} />}
    </Card>
  );
}

/** A product's recent stock as a chart, how long it will last, and its last purchase. */
function StockCourse({ product, today }: { product: Product; today: Day }): ReactNode {
  const { id, unit } = product;
  const { t } = useTranslation();
  const format = useFormat();
  const { pace, daysLeftText } = useSalesPace(id, today);
  const points = useHistory(useCallback((books) => closingStocksOf(books, id, today), [id, today]));
  const hadStockBefore = points?.slice(0, -1).some(({ value }) => value > 0);
  const purchases = useHistory(useCallback((books) => purchaseMovesOf(books, id, 1), [id]));
  const purchase = purchases?.[0];
  const supplier = useContactName(purchase?.supplierId);
  const pack = purchase && inPacks(product, purchase.qty)?.pack;

  return (
    <Card>
      {points && hadStockBefore && (
        <View className="px-3.5 py-3">
          <DayLineChart
            label={t('stock.page.chart', { days: PACE_DAYS })}
            points={points}
            formatValue={(qty) => format.quantity(qty, unit)}
          />
        </View>
      )}
      {pace && (
        <FigureRow
          label={t('stock.page.sold', { days: PACE_DAYS })}
          value={format.quantity(pace.soldQty, unit)}
        />
      )}
      {daysLeftText !== undefined && (
        <FigureRow label={t('stock.page.atThisRate')} value={daysLeftText} />
      )}
      {purchase && (
        <Row
          title={t('stock.page.lastBought')}
          subtitle={joinWithDots(supplier, format.day(dayOf(purchase.occurredAt), today))}
          value={format.rate(pricePaidFor(purchase), unit)}
          caption={pack && format.rate(pricePaidFor(purchase, pack.factor), pack.name)}
        />
      )}
    </Card>
  );
}

/** How much of a product buyers have been promised. */
function PromisedNotice({ product, level }: { product: Product; level: StockLevel }): ReactNode {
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
