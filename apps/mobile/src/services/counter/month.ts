import { type Day, type Month, monthOf } from '@jorakhata/domain/calendar';
import { spendingIn } from '@jorakhata/domain/counter/expense';
import { addToTotals, NO_TOTALS, type Totals } from '@jorakhata/domain/documents/totals';
import type { CreditKind } from '@jorakhata/domain/ledger/credit';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { matchKey } from '@jorakhata/domain/text/search';
import type { Books } from '@/database/books';
import { daybookOf } from '@/database/history';
import { placeOfDay } from '@/database/indexes/credit';
import { placeOfMonth } from '@/database/indexes/earnings';

export interface MonthFigures {
  month: Month;
  totals: Totals;
  /** By the match key of the category, so that "Ice" and "ice" are one. */
  expenses: Map<string, { category: string; amountPaisa: Paisa }>;
  /** By product: what its sales brought in over their cost. */
  margins: Map<string, Paisa>;
  /** All credit given to customers, the unbilled part included. */
  givenPaisa: Paisa;
  unbilledPaisa: Paisa;
  collectedPaisa: Paisa;
}

/** Reads summaries and the month's expenses, and no bill. */
export async function readMonth(books: Books, month: Month): Promise<MonthFigures> {
  const [days, margins, expenses, otherCreditPaisa, unbilledPaisa, collectedPaisa] =
    await Promise.all([
      books.read.range('totals', { prefix: month }),
      marginsByProduct(books, month),
      expensesByCategory(books, month),
      customerCreditIn(books, month, 'given'),
      customerCreditIn(books, month, 'unbilled'),
      customerCreditIn(books, month, 'collected'),
    ]);
  const totals = { ...NO_TOTALS };
  for (const [, day] of days) addToTotals(totals, day);
  return {
    month,
    totals,
    expenses,
    margins,
    givenPaisa: otherCreditPaisa + unbilledPaisa,
    unbilledPaisa,
    collectedPaisa,
  };
}

export async function customerCreditIn(
  books: Books,
  dayOrMonth: Day,
  kind: CreditKind,
): Promise<Paisa> {
  const month = monthOf(dayOrMonth);
  const rows = await books.read.range('credit', { prefix: `${kind}/${month}/` });
  const contacts = books.state.getState().contact;
  return sumOf(rows, ([contactId, days]) => {
    if (contacts.get(contactId)?.type !== 'customer') return 0;
    return month === dayOrMonth ? sumOf(days, Number) : (days[placeOfDay(dayOrMonth)] ?? 0);
  });
}

async function marginsByProduct(books: Books, month: Month): Promise<MonthFigures['margins']> {
  const { prefix, place } = placeOfMonth(month);
  const margins: MonthFigures['margins'] = new Map();
  for (const [productId, months] of await books.read.range('productMargins', { prefix }))
    if (months[place]) margins.set(productId, months[place]);
  return margins;
}

async function expensesByCategory(books: Books, month: Month): Promise<MonthFigures['expenses']> {
  const expenses: MonthFigures['expenses'] = new Map();
  const documents = await daybookOf(books, 'expenses', { day: month });
  for (const { category, amountPaisa } of documents.flatMap(spendingIn)) {
    const key = matchKey(category);
    const sumPaisa = expenses.get(key)?.amountPaisa ?? 0;
    expenses.set(key, { category, amountPaisa: sumPaisa + amountPaisa });
  }
  return expenses;
}
