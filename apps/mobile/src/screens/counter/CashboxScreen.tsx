import type { Day } from '@jorakhata/domain/calendar';
import { type CashDay, OPENING_IDS } from '@jorakhata/domain/counter/cashbox';
import { cashOf, mobileOf } from '@jorakhata/domain/documents/totals';
import type { MoneyMode } from '@jorakhata/domain/money/amount';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { openingTexts } from '@/components/counter/cash-wording';
import { CardList } from '@/components/layout/CardList';
import { MastheadFigures, MastheadTotal } from '@/components/layout/Masthead';
import { Screen } from '@/components/layout/Screen';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Books } from '@/database/books';
import { allTimeTotals } from '@/database/selectors';
import { useHasMobileMoney } from '@/hooks/counter/useHasMobileMoney';
import { useOpeningCash } from '@/hooks/counter/useOpeningCash';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { usePagedHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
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
  const hasMobileMoney = useHasMobileMoney();
  const cash = { label: t('counter.shop.cashInHand'), value: format.money(cashOf(allTime)) };
  const mobile = { label: t('counter.shop.mobileNet'), value: format.money(mobileOf(allTime)) };

  return (
    <Screen
      title={t('counter.shop.cashbox')}
      header={
        hasMobileMoney ? <MastheadFigures figures={[cash, mobile]} /> : <MastheadTotal {...cash} />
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
        header={
          <Card>
            <ActionRow
              icon="calculator-outline"
              label={t('counter.money.count.title')}
              onPress={() => navigation.navigate('CashCount')}
            />
            {hasMobileMoney && (
              <ActionRow
                icon="swap-horizontal-outline"
                label={t('counter.money.transfer.title')}
                onPress={() => navigation.navigate('Transfer')}
              />
            )}
            <OpeningRow mode="cash" today={today} />
            {hasMobileMoney && <OpeningRow mode="mobile" today={today} />}
          </Card>
        }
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

function OpeningRow({ mode, today }: { mode: MoneyMode; today: Day }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const opening = useOpeningCash(mode);
  const { title, hint } = openingTexts(t, mode);
  if (opening === undefined) return null;
  return (
    <Row
      title={title}
      subtitle={opening ? format.day(opening.date, today) : hint}
      value={opening ? format.money(opening.amountPaisa) : t('counter.shop.setOpening')}
      valueInk={opening ? 'ink' : 'primary'}
      onPress={() => navigation.navigate('CashAdjustment', { documentId: OPENING_IDS[mode] })}
    />
  );
}
