import { firstDayOf, monthOf, shiftMonth } from '@jorakhata/domain/calendar';
import { profitOf } from '@jorakhata/domain/documents/totals';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { Card, SectionTitle } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { categoryName } from '@/language/expense-category';
import { useTranslation } from '@/providers/LanguageProvider';
import { type MonthFigures, readMonth } from '@/services/counter/month';

const BEST_GOODS = 10;

interface Months {
  shown: MonthFigures;
  before: MonthFigures;
}

interface Line {
  label: string;
  amountIn: (figures: MonthFigures) => Paisa;
  /** Shown even when it is zero in both months. */
  isAlwaysShown?: boolean;
}

export function MonthScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = monthOf(useToday());
  const [month, setMonth] = useState(thisMonth);
  const months = useHistory(
    useCallback(
      async (books): Promise<Months> => {
        const [shown, before] = await Promise.all([
          readMonth(books, month),
          readMonth(books, shiftMonth(month, -1)),
        ]);
        return { shown, before };
      },
      [month],
    ),
  );

  return (
    <Screen
      title={t('counter.shop.month.title')}
      header={
        <View className="flex-row items-center gap-3">
          <Text size="lead" bold ink="bright" className="flex-1">
            {format.date(firstDayOf(month), 'MMMM y')}
          </Text>
          <IconButton
            look="header"
            icon="chevron-back"
            label={t('counter.shop.month.earlier')}
            repeats
            onPress={() => setMonth(shiftMonth(month, -1))}
          />
          <IconButton
            look="header"
            icon="chevron-forward"
            label={t('counter.shop.month.later')}
            repeats
            disabled={month >= thisMonth}
            onPress={() => setMonth(shiftMonth(month, 1))}
          />
        </View>
      }
    >
      {months?.shown.month === month ? <MonthTables months={months} /> : <Spinner />}
    </Screen>
  );
}

function MonthTables({ months }: { months: Months }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const products = useBooks((state) => state.product);
  const { shown, before } = months;

  const trade: Line[] = [
    {
      label: t('counter.sale.list'),
      amountIn: ({ totals }) => totals.salesPaisa,
      isAlwaysShown: true,
    },
    { label: t('counter.shop.month.margin'), amountIn: ({ totals }) => totals.marginPaisa },
    { label: t('counter.shop.expenses'), amountIn: ({ totals }) => totals.expensesPaisa },
    {
      label: t('counter.shop.month.profit'),
      amountIn: ({ totals }) => profitOf(totals),
      isAlwaysShown: true,
    },
  ];
  const stock: Line[] = [
    { label: t('counter.purchase.list'), amountIn: ({ totals }) => totals.purchasesPaisa },
    { label: t('counter.shop.stockLoss'), amountIn: ({ totals }) => totals.lossPaisa },
    { label: t('counter.shop.stockGain'), amountIn: ({ totals }) => totals.gainPaisa },
  ];
  const credit: Line[] = [
    { label: t('counter.shop.month.given'), amountIn: ({ givenPaisa }) => givenPaisa },
    { label: t('counter.shop.month.unbilled'), amountIn: ({ unbilledPaisa }) => unbilledPaisa },
    { label: t('counter.shop.month.collected'), amountIn: ({ collectedPaisa }) => collectedPaisa },
  ];
  const expenses = [...new Map([...before.expenses, ...shown.expenses])]
    .map(([key, { category }]): Line => ({
      label: categoryName(t, category),
      amountIn: (figures) => figures.expenses.get(key)?.amountPaisa ?? 0,
    }))
    .sort((a, b) => b.amountIn(shown) - a.amountIn(shown));
  const goods = [...shown.margins]
    .filter(([, marginPaisa]) => marginPaisa > 0)
    .sort(([, a], [, b]) => b - a)
    .slice(0, BEST_GOODS)
    .map(([id]): Line => ({
      label: products.get(id)?.name ?? '',
      amountIn: ({ margins }) => margins.get(id) ?? 0,
    }));

  return (
    <Body>
      <MonthTable title={t('counter.shop.month.trade')} lines={trade} {...months} />
      {shown.totals.uncostedPaisa > 0 && (
        <Notice
          tone="primary"
          icon="pricetag-outline"
          text={t('counter.shop.uncosted', { amount: format.money(shown.totals.uncostedPaisa) })}
        />
      )}
      <MonthTable title={t('counter.shop.month.credit')} lines={credit} {...months} />
      <MonthTable title={t('counter.shop.month.spentOn')} lines={expenses} {...months} />
      <MonthTable title={t('counter.shop.month.stock')} lines={stock} {...months} />
      <MonthTable title={t('counter.shop.month.bestGoods')} lines={goods} {...months} />
    </Body>
  );
}

/** A column is at least this wide, and a crore amount widens it in its own row. */
const COLUMN = 'min-w-[30%] text-right';

function MonthTable({
  title,
  lines,
  shown,
  before,
}: Months & { title: string; lines: readonly Line[] }): ReactNode {
  const format = useFormat();
  const nameOf = ({ month }: MonthFigures): string => format.date(firstDayOf(month), 'MMMM');
  const listed = lines.filter(
    ({ amountIn, isAlwaysShown = false }) =>
      isAlwaysShown || amountIn(shown) !== 0 || amountIn(before) !== 0,
  );
  if (listed.length === 0) return null;
  const monthBefore = nameOf(before);

  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-2 px-3.5">
        <View className="flex-1">
          <SectionTitle>{title}</SectionTitle>
        </View>
        {[shown, before].map((figures) => (
          <Text key={figures.month} size="small" ink="quiet" className={COLUMN}>
            {nameOf(figures)}
          </Text>
        ))}
      </View>
      <Card>
        {listed.map(({ label, amountIn }, index) => {
          const amount = format.money(amountIn(shown));
          const amountBefore = format.money(amountIn(before));
          return (
            <View
              key={index}
              accessible
              role="group"
              aria-label={`${label} ${amount}, ${monthBefore} ${amountBefore}`}
              className="min-h-11 flex-row items-center gap-2 px-3.5 py-2"
            >
              <Text size="small" className="flex-1">
                {label}
              </Text>
              <Text size="small" bold ink={amountIn(shown) < 0 ? 'away' : 'ink'} className={COLUMN}>
                {amount}
              </Text>
              <Text size="small" ink="quiet" className={COLUMN}>
                {amountBefore}
              </Text>
            </View>
          );
        })}
      </Card>
    </View>
  );
}
