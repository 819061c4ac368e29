import { cashOf, mobileOf } from '@jorakhata/domain/documents/totals';
import type { CashDay } from '@jorakhata/domain/shop/cashbox';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { MastheadFigures } from '@/components/layout/Masthead';
import { Screen } from '@/components/layout/Screen';
import { OpeningCashCard } from '@/components/shop/OpeningCashCard';
import { Button } from '@/components/ui/Button';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Books } from '@/database/books';
import { allTimeTotals } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { usePagedHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { cashDaysOf } from '@/services/shop/cashbox';

function readDays(books: Books, limit: number): Promise<CashDay[]> {
  return cashDaysOf(books, { limit });
}

export function CashboxScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const allTime = useBooks(allTimeTotals);
  const { items, loadMore } = usePagedHistory(readDays);

  return (
    <Screen
      title={t('shop.cashbox')}
      header={
        <MastheadFigures
          figures={[
            { label: t('shop.cashInHand'), value: format.money(cashOf(allTime)) },
            { label: t('shop.mobileNet'), value: format.money(mobileOf(allTime)) },
          ]}
        />
      }
      floating={
        <Button
          shape="floating"
          icon="swap-vertical"
          label={t('shop.adjust')}
          onPress={() => navigation.navigate('CashAdjustment')}
        />
      }
    >
      <CardList
        header={<OpeningCashCard today={today} />}
        sections={items && [{ title: t('shop.byDay'), items }]}
        keyOf={({ day }) => day}
        renderItem={({ day, totals: { cashInPaisa, cashOutPaisa }, closingPaisa }) => (
          <Row
            title={format.day(day, today)}
            value={format.money(closingPaisa)}
            caption={t(day === today ? 'shop.cashInHand' : 'shop.dayEnd')}
            onPress={() => navigation.navigate('CashDay', { day })}
          >
            {cashInPaisa > 0 && (
              <Text size="small" ink="toward">
                {t('shop.in', { amount: format.money(cashInPaisa) })}
              </Text>
            )}
            {cashOutPaisa > 0 && (
              <Text size="small" ink="away">
                {t('shop.out', { amount: format.money(cashOutPaisa) })}
              </Text>
            )}
          </Row>
        )}
        onEndReached={loadMore}
        empty={
          <Placeholder icon="wallet-outline" title={t('shop.noCash')} body={t('shop.noCashBody')} />
        }
      />
    </Screen>
  );
}
