import { type Day, lastInstantOf, shiftDay } from '@jorakhata/domain/calendar';
import {
  cashOf,
  mobileOf,
  NO_TOTALS,
  profitOf,
  type Totals,
} from '@jorakhata/domain/documents/totals';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { costAt, type StockLevel } from '@jorakhata/domain/stock/level';
import type { Books } from '@/database/books';
import { ledgerOf } from '@/database/history';
import { allTimeTotals, balanceOf, levelOf } from '@/database/selectors';
import { ALL_TIME } from '@/database/tables';
import { levelBefore } from '@/services/stock/stock-history';
import { Figures } from './model/figures';

export async function daysInBooks(books: Books): Promise<Day[]> {
  return (await books.read.range('totals', { before: ALL_TIME })).map(([day]) => day);
}

/** What changed on a day, by the history that a phone shows. */
export async function figuresOn(books: Books, day: Day): Promise<Figures> {
  const state = books.state.getState();
  const figures = figuresIn((await books.read.get('totals', day)) ?? NO_TOTALS);
  for (const { id, name } of state.contact.values()) {
    const lines = (await ledgerOf(books, id)).filter(({ date }) => date === day);
    figures.add(
      `due from ${name}`,
      sumOf(lines, ({ changePaisa }) => changePaisa),
    );
  }
  for (const { id, name } of state.product.values()) {
    const closing = (of: Day): Promise<StockLevel> => levelBefore(books, id, lastInstantOf(of) + 1);
    const [before, after] = [await closing(shiftDay(day, -1)), await closing(day)];
    const latest = levelOf(state, id);
    figures.add(`stock of ${name}`, after.stockQty - before.stockQty);
    figures.add(`value of ${name}`, atCost(after, latest) - atCost(before, latest));
  }
  return figures;
}

/** What a phone shows as the present. */
export function figuresNow(books: Books): Figures {
  const state = books.state.getState();
  const figures = figuresIn(allTimeTotals(state));
  for (const { id, name } of state.contact.values())
    figures.add(`due from ${name}`, balanceOf(state, id));
  for (const { id, name } of state.product.values()) {
    const level = levelOf(state, id);
    figures.add(`stock of ${name}`, level.stockQty);
    figures.add(`value of ${name}`, atCost(level, level));
  }
  return figures;
}

function figuresIn(totals: Totals): Figures {
  return new Figures([
    ['cash', cashOf(totals)],
    ['mobile', mobileOf(totals)],
    ['sales', totals.salesPaisa],
    ['purchases', totals.purchasesPaisa],
    ['expenses', totals.expensesPaisa],
    ['sold without a cost', totals.uncostedPaisa],
    ['profit', profitOf(totals)],
    ['gains', totals.gainPaisa],
    ['losses', totals.lossPaisa],
  ]);
}

function atCost(level: StockLevel, { firstCostMilliPaisa = 0 }: StockLevel): number {
  const charged = level.stockQty < 0 ? level.oversoldMilliPaisa : undefined;
  return costAt(charged ?? level.costMilliPaisa ?? firstCostMilliPaisa, level.stockQty);
}
