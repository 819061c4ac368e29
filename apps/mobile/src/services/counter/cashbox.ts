import type { Day } from '@jorakhata/domain/calendar';
import { type CashDay, cashDays, moneyHeld } from '@jorakhata/domain/counter/cashbox';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import { cashOf } from '@jorakhata/domain/documents/totals';
import type { CashMove } from '@jorakhata/domain/effects/cash-move';
import { effectsOf } from '@jorakhata/domain/effects/effects';
import type { MoneyMode, Paisa } from '@jorakhata/domain/money/amount';
import { compareText } from '@jorakhata/domain/text/order';
import type { Books } from '@/database/books';
import { daybookOf } from '@/database/history';
import { DAYBOOK_LISTS } from '@/database/indexes/days';
import { allTimeTotals } from '@/database/selectors';
import { ALL_TIME } from '@/database/tables';
import { runAction } from '../action';
import type { ShopSession } from '../shop-session';

export interface CashLine extends CashMove {
  document: BookDocument;
}

/** The days that had any trade, newest first. */
export async function cashDaysOf(
  books: Books,
  span: { from: Day } | { limit: number },
): Promise<CashDay[]> {
  const days = await books.read.range('totals', { ...span, before: ALL_TIME, reverse: true });
  return cashDays(cashOf(allTimeTotals(books.state.getState())), days);
}

export async function firstTradingDayOf(books: Books): Promise<{ firstDay?: Day }> {
  const [first] = await books.read.range('totals', { before: ALL_TIME, limit: 1 });
  return { firstDay: first?.[0] };
}

/** All the cash and mobile money that moved on a day, newest first. */
export async function cashLinesOn(books: Books, day: Day): Promise<CashLine[]> {
  const lists = await Promise.all(DAYBOOK_LISTS.map((list) => daybookOf(books, list, { day })));
  return lists
    .flat()
    .sort((a, b) => compareText(b.id, a.id))
    .flatMap((document) => effectsOf(document).cashMoves.map((move) => ({ ...move, document })));
}

/** Saves the difference between a count and the books as an adjustment, and gives it. */
export function countMoney(
  shop: ShopSession,
  { mode, countedPaisa, note }: { mode: MoneyMode; countedPaisa: Paisa; note?: string },
): Promise<Paisa> {
  return runAction(shop, async (action) => {
    const amountPaisa = countedPaisa - moneyHeld(allTimeTotals(action.state), mode);
    if (amountPaisa === 0) return 0;
    await action.saveDocument({
      kind: 'cashAdjustment',
      source: 'count',
      id: shop.clock.newId(),
      date: shop.clock.today(),
      mode,
      amountPaisa,
      note,
    });
    return amountPaisa;
  });
}
