import { dateOf, type Day } from '@jorakhata/domain/calendar';
import { OPENING_CASH_ID } from '@jorakhata/domain/counter/cashbox';
import { cashOf, profitOf, type Totals } from '@jorakhata/domain/documents/totals';
import { isSoldWithoutCost, NO_STOCK } from '@jorakhata/domain/stock/level';
import { needsRestocking } from '@jorakhata/domain/stock/status';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { WeekCard } from '@/components/counter/WeekCard';
import { MastheadFigures } from '@/components/layout/Masthead';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { ExpiryNotice } from '@/components/stock/ExpiryNotice';
import { OpenOrdersCard } from '@/components/trade/deliveries/OpenOrdersCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName, IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { allTimeTotals, totalsOn } from '@/database/selectors';
import { useOpeningCash } from '@/hooks/counter/useOpeningCash';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { customerCreditIn } from '@/services/counter/month';

export function ShopScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const totals = useBooks((state) => totalsOn(state, today));
  const allTime = useBooks(allTimeTotals);
  const inHandPaisa = cashOf(allTime);

  return (
    <Screen
      tabIcon="storefront-outline"
      title={t('kit.tabs.shop')}
      subtitle={format.date(today, 'EEEE, d MMMM')}
      header={
        <MastheadFigures
          figures={[
            { label: t('ledger.todaysProfit'), value: format.money(profitOf(totals)) },
            { label: t('counter.shop.cashInHand'), value: format.money(inHandPaisa) },
          ]}
        />
      }
      floating={
        <>
          <IconButton
            look="floating"
            icon="barcode-outline"
            label={t('counter.shop.scanSale')}
            onPress={() => navigation.navigate('BillForm', { kind: 'sale', scan: true })}
          />
          <Button
            shape="floating"
            icon="add"
            label={t('counter.sale.new')}
            onPress={() => navigation.navigate('BillForm', { kind: 'sale' })}
          />
        </>
      }
    >
      <Body underFloating>
        {inHandPaisa <= 0 && <OpeningCashNotice />}
        <ShopNotices today={today} totals={totals} />
        <TodayCard today={today} totals={totals} />
        <OpenOrdersCard />
        <View className="flex-row flex-wrap gap-2.5">
          <Tile
            icon="wallet-outline"
            label={t('counter.shop.cashbox')}
            onPress={() => navigation.navigate('Cashbox')}
          />
          <Tile
            icon="cube-outline"
            label={t('kit.tabs.products')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Products' })}
          />
          <Tile
            icon="calendar-outline"
            label={t('counter.shop.month.title')}
            onPress={() => navigation.navigate('Month')}
          />
          {allTime.gainPaisa + allTime.lossPaisa > 0 && (
            <Tile
              icon="swap-vertical"
              label={t('counter.shop.gains')}
              onPress={() => navigation.navigate('Gains')}
            />
          )}
        </View>
        <WeekCard today={today} />
      </Body>
    </Screen>
  );
}

/** Without an opening balance, a new shop's first purchase takes its cash below zero. */
function OpeningCashNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useOpeningCash() !== null) return null;
  return (
    <Notice
      tone="primary"
      icon="wallet-outline"
      text={t('counter.shop.askOpening')}
      action={{
        label: t('counter.shop.setOpening'),
        onPress: () => navigation.navigate('CashAdjustment', { documentId: OPENING_CASH_ID }),
      }}
    />
  );
}

/** What today's profit leaves out, and what is running low. */
function ShopNotices({ today, totals }: { today: Day; totals: Totals }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const lowCount = useRestockCount(today);
  const hasCostsToAdd = useHasCostsToAdd(today);
  const addCosts = {
    label: t('counter.shop.addCosts'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Products', params: { show: 'noCost' } }),
  };
  return (
    <>
      {totals.uncostedPaisa > 0 && (
        <Notice
          tone="primary"
          icon="pricetag-outline"
          text={t('counter.shop.uncosted', { amount: format.money(totals.uncostedPaisa) })}
          action={hasCostsToAdd ? addCosts : undefined}
        />
      )}
      {lowCount > 0 && (
        <Notice
          text={t('stock.needRestocking', { count: lowCount })}
          action={{
            label: t('stock.reorder.title'),
            onPress: () => navigation.navigate('Reorder'),
          }}
        />
      )}
      <ExpiryNotice />
    </>
  );
}

function useRestockCount(today: Day): number {
  const products = useBooks((state) => state.product);
  const stock = useBooks((state) => state.stock);
  return useMemo(
    () =>
      [...products.values()].filter(
        (product) =>
          !product.archived && needsRestocking(product, stock.get(product.id) ?? NO_STOCK, today),
      ).length,
    [products, stock, today],
  );
}

/** Whether a product sold today has no cost. Amount-only lines have no product, so do not count. */
function useHasCostsToAdd(today: Day): boolean {
  const stock = useBooks((state) => totalsOn(state, today).uncostedPaisa > 0 && state.stock);
  return useMemo(() => {
    const midnight = dateOf(today).getTime();
    const levels = stock ? [...stock.values()] : [];
    return levels.some((level) => level.lastMovedAt >= midnight && isSoldWithoutCost(level));
  }, [stock, today]);
}

function TodayCard({ today, totals }: { today: Day; totals: Totals }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const unbilledPaisa = useHistory(
    useCallback((books) => customerCreditIn(books, today, 'unbilled'), [today]),
  );
  const howMany = (count: number): string =>
    count === 0 ? t('counter.shop.noneToday') : t('counter.shop.countToday', { count });
  return (
    <Card>
      <Row
        leading={<IconTile name="cart-outline" tone="toward" />}
        title={t('counter.sale.list')}
        subtitle={howMany(totals.saleCount)}
        value={format.money(totals.salesPaisa)}
        onPress={() => navigation.navigate('Bills', { kind: 'sale' })}
      />
      <Row
        leading={<IconTile name="bag-handle-outline" />}
        title={t('counter.purchase.list')}
        subtitle={howMany(totals.purchaseCount)}
        value={format.money(totals.purchasesPaisa)}
        onPress={() => navigation.navigate('Bills', { kind: 'purchase' })}
      />
      <Row
        leading={<IconTile name="receipt-outline" tone="away" />}
        title={t('counter.shop.expenses')}
        subtitle={howMany(totals.expenseCount)}
        value={format.money(totals.expensesPaisa)}
        onPress={() => navigation.navigate('Expenses')}
      />
      {unbilledPaisa !== undefined && unbilledPaisa > 0 && (
        <Row
          leading={<IconTile name="book-outline" tone="waiting" />}
          title={t('counter.shop.unbilled')}
          subtitle={t('counter.shop.notInSales')}
          value={format.money(unbilledPaisa)}
          onPress={() => navigation.navigate('Month')}
        />
      )}
      {totals.lossPaisa > 0 && (
        <Row
          leading={<IconTile name="trending-down" tone="away" />}
          title={t('counter.shop.stockLoss')}
          subtitle={t('counter.shop.notInProfit')}
          value={format.money(totals.lossPaisa)}
          onPress={() => navigation.navigate('Gains')}
        />
      )}
      {totals.gainPaisa > 0 && (
        <Row
          leading={<IconTile name="trending-up" tone="toward" />}
          title={t('counter.shop.stockGain')}
          subtitle={t('counter.shop.notInProfit')}
          value={format.money(totals.gainPaisa)}
          onPress={() => navigation.navigate('Gains')}
        />
      )}
    </Card>
  );
}

interface TileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A link to another screen. Tiles share a row as long as their labels fit. */
function Tile({ icon, label, onPress }: TileProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="min-h-14 min-w-[47%] grow flex-row items-center gap-2.5 rounded-2xl bg-card px-3.5 py-2.5 active:bg-line"
    >
      {isNarrow ? <Icon name={icon} ink="primary" /> : <IconTile name={icon} />}
      <Text bold>{label}</Text>
    </Tappable>
  );
}
