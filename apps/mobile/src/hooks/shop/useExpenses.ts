import type { Day } from '@jorakhata/domain/calendar/day';
import type { Expense } from '@jorakhata/domain/documents/cash';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { useMemo } from 'react';
import type { Books } from '@/database/books';
import { daybookOf } from '@/database/history';
import { useBooks } from '../useBooks';
import { usePagedHistory } from '../useHistory';

interface ExpenseDay {
  day: Day;
  items: Expense[];
}

function readExpenses(books: Books, limit: number): Promise<BookDocument[]> {
  return daybookOf(books, 'expenses', { limit });
}

function byDay(documents: readonly BookDocument[]): ExpenseDay[] {
  const days: ExpenseDay[] = [];
  for (const expense of documents.filter((document) => document.kind === 'expense')) {
    const last = days.at(-1);
    if (last?.day === expense.date) last.items.push(expense);
    else days.push({ day: expense.date, items: [expense] });
  }
  return days;
}

export function useExpenses(): { days: ExpenseDay[] | undefined; loadMore: () => void } {
  const { items, loadMore } = usePagedHistory(readExpenses);
  return { days: useMemo(() => items && byDay(items), [items]), loadMore };
}

/** More than a month of days is always in memory. */
export function useSpentThisMonth(today: Day): Paisa {
  const month = today.slice(0, 'YYYY-MM'.length);
  return useBooks((state) =>
    sumOf(state.totals, ([day, totals]) => (day.startsWith(month) ? totals.expensesPaisa : 0)),
  );
}
