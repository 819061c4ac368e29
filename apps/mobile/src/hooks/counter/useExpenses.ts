import type { Day } from '@jorakhata/domain/calendar';
import type { Expense } from '@jorakhata/domain/documents/cash';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import type { Books } from '@/database/books';
import { daybookOf } from '@/database/history';
import { type Run, runsBy } from '@/services/runs';
import { useBooks } from '../useBooks';
import { usePagedHistory } from '../useHistory';

function readExpenses(books: Books, limit: number): Promise<BookDocument[]> {
  return daybookOf(books, 'expenses', { limit });
}

export function useExpenses(): { days: Run<Day, Expense>[] | undefined; loadMore: () => void } {
  const { items, loadMore } = usePagedHistory(readExpenses);
  const expenses = items?.filter((document) => document.kind === 'expense');
  return { days: expenses && runsBy(expenses, ({ date }) => date), loadMore };
}

/** More than a month of days is always in memory. */
export function useSpentThisMonth(today: Day): Paisa {
  const month = today.slice(0, 'YYYY-MM'.length);
  return useBooks((state) =>
    sumOf(state.totals, ([day, totals]) => (day.startsWith(month) ? totals.expensesPaisa : 0)),
  );
}
