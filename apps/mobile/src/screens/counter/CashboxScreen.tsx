import type { CashDay } from '@jorakhata/domain/counter/cashbox';
import { cashOf, mobileOf } from '@jorakhata/domain/documents/totals';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OpeningCashCard } from '@/components/counter/OpeningCashCard';
import { CardList } from '@/components/layout/CardList';
import { MastheadFigures } from '@/components/layout/Masthead';
import { Screen } from '@/components/layout/Screen';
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
import { cashDaysOf } from '@/services/counter/cashbox';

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
      title={t('counter.shop.cashbox')}
      header={
        <MastheadFigures
          figures={[
            { label: t('counter.shop.cashInHand'), value: format.money(cashOf(allTime)) },
            { label: t('counter.shop.mobileNet'), value: format.money(mobileOf(allTime)) },
          ]}
        />
      }
      floating={
        <Button
          shape="floating"
          icon="swap-vertical"
          label={t('counter.shop.adjust')}
          onPress={() => navigation.navigate('CashAdjustment')}
        />
      }
    >
      <CardList
        header={<OpeningCashCard today={today} />}
        sections={items && [{ title: t('counter.shop.byDay'), items }]}
        keyOf={({ day }) => day}
        renderItem={({ day, totals: { cashInPaisa, cashOutPaisa }, closingPaisa }) => (
          <Row
            title={format.day(day, today)}
            value={format.money(closingPaisa)}
            caption={t(day === today ? 'counter.shop.cashInHand' : 'counter.shop.dayEnd')}
            onPress={() => navigation.navigate('CashDay', { day })}
          >
            {cashInPaisa > 0 && (
              <Text size="small" ink="toward">
                {t('counter.shop.in', { amount: format.money(cashInPaisa) })}
              </Text>
            )}
            {cashOutPaisa > 0 && (
              <Text size="small" ink="away">
                {t('counter.shop.out', { amount: format.money(cashOutPaisa) })}
              </Text>
            )}
          </Row>
        )}
        onEndReached={loadMore}
        empty={
          <Placeholder
            icon="wallet-outline"
            title={t('counter.shop.noCash')}
            body={t('counter.shop.noCashBody')}
          />
        }
      />
    </Screen>
  );
}
