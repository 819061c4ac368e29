import type { Day } from '@jorakhata/domain/calendar';
import { type Spending, spendingIn, usualCategory } from '@jorakhata/domain/counter/expense';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CardList } from '@/components/layout/CardList';
import { MastheadFigures } from '@/components/layout/Masthead';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import type { Books } from '@/database/books';
import { daybookOf } from '@/database/history';
import { sumInMonthOf, totalsOn } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { usePagedHistory } from '@/hooks/useHistory';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useToday } from '@/hooks/useToday';
import { categoryName } from '@/language/expense-category';
import { useTranslation } from '@/providers/LanguageProvider';
import { type ConsecutiveGroup, groupConsecutive } from '@/services/group-consecutive';

const ICONS = {
  transport: 'bicycle-outline',
  food: 'cafe-outline',
  wages: 'people-outline',
  rent: 'storefront-outline',
  electricity: 'flash-outline',
  phone: 'phone-portrait-outline',
  other: 'receipt-outline',
} as const;

export function ExpensesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenDocument();
  const format = useFormat();
  const today = useToday();
  const { days, loadMore } = useExpenses();
  const todayPaisa = useBooks((state) => totalsOn(state, today).expensesPaisa);
  const monthPaisa = useBooks((state) => sumInMonthOf(state, today, 'expensesPaisa'));

  return (
    <Screen
      title={t('counter.shop.expenses')}
      header={
        <MastheadFigures
          figures={[
            { label: t('kit.today'), value: format.money(todayPaisa) },
            { label: t('counter.shop.thisMonth'), value: format.money(monthPaisa) },
          ]}
        />
      }
      floating={
        <Button
          shape="floating"
          icon="add"
          label={t('counter.shop.addExpense')}
          onPress={() => navigation.navigate('ExpenseForm')}
        />
      }
    >
      <CardList
        sections={days?.map(({ key, items }) => ({ title: format.day(key, today), items }))}
        keyOf={({ id }) => id}
        renderItem={({ id, kind, category, note, amountPaisa, mode }) => (
          <Row
            leading={<IconTile name={ICONS[usualCategory(category) ?? 'other']} tone="away" />}
            title={categoryName(t, category)}
            subtitle={note}
            value={format.money(amountPaisa)}
            caption={t(`ledger.mode.${mode}`)}
            onPress={() => open({ id, kind })}
          />
        )}
        onEndReached={loadMore}
        empty={
          <Placeholder
            icon="receipt-outline"
            title={t('counter.shop.noExpenses')}
            body={t('counter.shop.noExpensesBody')}
          />
        }
      />
    </Screen>
  );
}

function readExpenses(books: Books, limit: number): Promise<BookDocument[]> {
  return daybookOf(books, 'expenses', { limit });
}

function useExpenses(): {
  days: ConsecutiveGroup<Day, Spending>[] | undefined;
  loadMore: () => void;
} {
  const { items, loadMore } = usePagedHistory(readExpenses);
  const expenses = items?.flatMap(spendingIn);
  return { days: expenses && groupConsecutive(expenses, ({ date }) => date), loadMore };
}
