import { expect, test } from 'vitest';
import type { BookDocument } from '../documents/document';
import { addToTotals, cashOf, mobileOf, NO_TOTALS, profitOf } from '../documents/totals';
import { earningsOf } from '../stock/earnings';
import { foldMoves } from '../stock/fold';
import { NO_STOCK } from '../stock/level';
import { effectsOf } from './effects';

const TEN_AT_70 = { ...NO_STOCK, stockQty: 10_000, costMilliPaisa: 7_000_000 };

function dayWith(...documents: object[]) {
  const totals = { ...NO_TOTALS };
  const effects = documents.map((document) => effectsOf(document as BookDocument));
  for (const each of effects) addToTotals(totals, each.totals);
  const moves = effects.flatMap(({ stockMoves }) => stockMoves);
  for (const { move } of foldMoves(TEN_AT_70, moves)) addToTotals(totals, earningsOf(move));
  return totals;
}

const line = { productId: 'tea', qty: 2000, factor: 1000, totalPaisa: 20_000 };
const paid = (totalPaisa: number) => ({ totalPaisa, paidPaisa: totalPaisa, mode: 'cash' });
const sale = { kind: 'sale', items: [line], discountPaisa: 0, ...paid(20_000) };
const expense = { kind: 'expense', amountPaisa: 2000, mode: 'cash' };

test('profit is the margin less expenses, whatever is bought or taken from the box', () => {
  const takenHome = { kind: 'cashAdjustment', amountPaisa: -500 };
  const totals = dayWith(sale, expense, { ...sale, kind: 'purchase' }, takenHome);
  expect([profitOf(totals), cashOf(totals)]).toEqual([4000, -2500]);
});

test('a line of unknown cost stays out of profit, with its share of the discount', () => {
  const items = [line, { ...line, productId: undefined }];
  const totals = dayWith({ ...sale, items, discountPaisa: 4000, ...paid(36_000) });
  expect([profitOf(totals), totals.uncostedPaisa]).toEqual([4000, 18_000]);
});

test('only cash moves the cashbox, and mobile money is totalled beside it', () => {
  const totals = dayWith({ ...sale, mode: 'mobile' }, { ...sale, mode: 'credit', paidPaisa: 0 });
  expect([cashOf(totals), mobileOf(totals), profitOf(totals)]).toEqual([0, 20_000, 12_000]);
});

test('stock losses stand beside profit, not in it', () => {
  const damaged = { ...line, itemIndex: 0, qty: 1000, totalPaisa: 10_000, reason: 'damaged' };
  const totals = dayWith(
    sale,
    { kind: 'saleReturn', items: [damaged], ...paid(10_000) },
    { kind: 'writeOff', items: [{ productId: 'tea', qty: 500 }] },
  );
  expect([profitOf(totals), totals.lossPaisa, cashOf(totals)]).toEqual([3000, 10_500, 10_000]);
});
