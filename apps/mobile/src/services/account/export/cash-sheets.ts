import { spendingIn } from '@jorakhata/domain/counter/expense';
import { addToTotals, cashOf, mobileOf, NO_TOTALS } from '@jorakhata/domain/documents/totals';
import { effectsOf } from '@jorakhata/domain/effects/effects';
import type { MoneyMode, Paisa } from '@jorakhata/domain/money/amount';
import { categoryName } from '@/language/expense-category';
import { contactCell, positiveCell } from './document-cells';
import { byDate, sheetOf, type Snapshot } from './snapshot';
import { amountCell, dayCell, type Worksheet } from './worksheet';

export function expenseSheet(books: Snapshot): Worksheet {
  const expenses = byDate(books, (day) => day.flatMap(spendingIn));
  return sheetOf(books, 'expenses', expenses, [
    ['date', ({ date }) => dayCell(date)],
    ['type', ({ category }) => categoryName(books.t, category)],
    ['amount', ({ amountPaisa }) => amountCell(amountPaisa)],
    ['mode', ({ mode }) => books.terms[mode]],
    ['note', ({ note }) => note],
  ]);
}

/** Mobile money is listed beside cash, with a balance of its own. */
export function cashSheet(books: Snapshot): Worksheet {
  let opened: Promise<Record<MoneyMode, Paisa>> | undefined;
  const moves = byDate(books, async (day) => {
    const balances = await (opened ??= openingMoney(books));
    return day.flatMap((document) =>
      effectsOf(document).cashMoves.map(({ kind, mode, amountPaisa }) => {
        balances[mode] += amountPaisa;
        return { kind, mode, amountPaisa, document, after: { ...balances } };
      }),
    );
  });

  return sheetOf(books, 'cash', moves, [
    ['date', ({ document }) => dayCell(document.date)],
    ['type', ({ kind, document }) => books.terms[kind === 'expense' ? kind : document.kind]],
    ['contact', ({ document }) => contactCell(books, document)],
    ['mode', ({ mode }) => books.terms[mode]],
    ['in', ({ amountPaisa }) => positiveCell(amountPaisa)],
    ['out', ({ amountPaisa }) => positiveCell(-amountPaisa)],
    ['balance', ({ after }) => amountCell(after.cash)],
    ['note', ({ document }) => document.note],
    [
      'mobileBalance',
      ({ mode, after }) => (mode === 'mobile' ? amountCell(after.mobile) : undefined),
    ],
  ]);
}

async function openingMoney({ read, range }: Snapshot): Promise<Record<MoneyMode, Paisa>> {
  const totals = { ...NO_TOTALS };
  const earlier = range ? await read.range('totals', { before: range.from }) : [];
  for (const [, day] of earlier) addToTotals(totals, day);
  return { cash: cashOf(totals), mobile: mobileOf(totals) };
}
