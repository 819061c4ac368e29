import type { Day } from '@jorakhata/domain/calendar';
import { day as daySchema } from '@jorakhata/domain/fields/stored';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { CashLineRow } from '@/components/counter/CashLineRow';
import { CardList } from '@/components/layout/CardList';
import { MastheadFigures } from '@/components/layout/Masthead';
import { Missing } from '@/components/layout/Missing';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Placeholder } from '@/components/ui/Placeholder';
import { FigureRow } from '@/components/ui/Row';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { cashDaysOf, cashLinesOn } from '@/services/counter/cashbox';

const FLOWS = [
  ['cashIn', 'toward'],
  ['cashOut', 'away'],
  ['mobileIn', 'quiet'],
  ['mobileOut', 'quiet'],
] as const;

export function CashDayScreen({ route }: StaticScreenProps<{ day: Day }>): ReactNode {
  const { day } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const lines = useHistory(useCallback((books) => cashLinesOn(books, day), [day]));
  const since = useHistory(useCallback((books) => cashDaysOf(books, { from: day }), [day]));
  const summary = since?.findLast((each) => each.day === day);

  if (!daySchema.safeParse(day).success) return <Missing title={t('counter.shop.cashbox')} />;
  return (
    <Screen
      title={t('counter.shop.cashbox')}
      subtitle={format.date(day, 'EEEE, d MMMM y')}
      header={
        summary && (
          <MastheadFigures
            figures={[
              { label: t('counter.shop.dayStart'), value: format.money(summary.openingPaisa) },
              {
                label: t(day === today ? 'counter.shop.cashInHand' : 'counter.shop.dayEnd'),
                value: format.money(summary.closingPaisa),
              },
            ]}
          />
        )
      }
    >
      <CardList
        header={
          summary && (
            <Card>
              {FLOWS.filter(([flow]) => summary.totals[`${flow}Paisa`] > 0).map(([flow, ink]) => (
                <FigureRow
                  key={flow}
                  label={t(`counter.shop.${flow}`)}
                  value={format.money(summary.totals[`${flow}Paisa`])}
                  ink={ink}
                />
              ))}
            </Card>
          )
        }
        sections={lines && [{ items: lines }]}
        keyOf={({ document }) => document.id}
        renderItem={(line) => <CashLineRow line={line} />}
        empty={<Placeholder icon="wallet-outline" title={t('counter.shop.noCash')} />}
      />
    </Screen>
  );
}
