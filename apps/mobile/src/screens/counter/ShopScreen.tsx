import { cashOf, profitOf } from '@jorakhata/domain/documents/totals';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OpeningCashNotice } from '@/components/counter/OpeningCashNotice';
import { ShopNotices } from '@/components/counter/ShopNotices';
import { Tile } from '@/components/counter/Tile';
import { TodayCard } from '@/components/counter/TodayCard';
import { WeekCard } from '@/components/counter/WeekCard';
import { MastheadFigures } from '@/components/layout/Masthead';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { allTimeTotals, totalsOn } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

export function ShopScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const totals = useBooks((state) => totalsOn(state, today));
  const inHandPaisa = cashOf(useBooks(allTimeTotals));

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
        <TodayCard totals={totals} />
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
        </View>
        <WeekCard today={today} />
      </Body>
    </Screen>
  );
}
