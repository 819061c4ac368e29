import { expect, test } from 'vitest';
import { applyChange } from './costing';
import { costOf, countDifferenceOf, hasMoved, lastCostOf, NO_STOCK, stockValueOf } from './level';
import type { StockChange } from './move';
import { alertStateOf, stockStatusOf } from './status';

const fold = (...changes: StockChange[]) =>
  changes.reduce(
    (level, change) => applyChange(level, change, level.costMilliPaisa).after,
    NO_STOCK,
  );
const count = (units?: number, taka?: number): StockChange => ({
  kind: 'count',
  qty: units && units * 1000,
  unitCostPaisa: taka && taka * 100,
});
const buy = (units: number, taka: number): StockChange => ({
  kind: 'purchase',
  qty: units * 1000,
  totalPaisa: taka * 100,
});
const sell = (units: number): StockChange => ({ kind: 'sale', qty: -units * 1000, totalPaisa: 0 });

test.each<[string, StockChange[], number, number | undefined]>([
  ['a purchase is averaged in', [count(10, 100), buy(10, 1200)], 20_000, 11_000],
  ['a purchase replaces an unknown cost', [count(10), buy(10, 1200)], 20_000, 12_000],
  ['a purchase replaces the cost of stock below zero', [count(-2, 90), buy(20, 660)], 18_000, 3300],
  ['a free sample says nothing of an unknown cost', [count(10), buy(1, 0)], 11_000, undefined],
  ['a count keeps the cost', [buy(10, 1000), count(4)], 4000, 10_000],
  ['a typed cost keeps the stock', [buy(10, 1000), count(undefined, 90)], 10_000, 9000],
  [
    'a return keeps the cost',
    [buy(10, 1000), { kind: 'purchaseReturn', qty: -2000, totalPaisa: 0 }],
    8000,
    10_000,
  ],
  ['an unknown cost is not zero', [count(5), sell(1)], 4000, undefined],
])('%s', (_, changes, stockQty, costPaisa) => {
  const level = fold(...changes);
  expect([level.stockQty, costOf(level)]).toEqual([stockQty, costPaisa]);
});

test('stock is valued from the unrounded average, and never below zero', () => {
  expect(stockValueOf(fold(buy(24, 1000)))).toBe(100_000);
  expect(stockValueOf(fold(buy(24, 1000), sell(30)))).toBe(0);
});

test('the last cost is that of the last paid purchase, or as last typed', () => {
  expect(lastCostOf(fold(count(10, 30), buy(24, 1000), buy(2, 0)), 24_000)).toBe(100_000);
  expect(lastCostOf(fold(buy(24, 1000), count(undefined, 45)))).toBe(4500);
});

test('a cost alone does not fix the unit', () => {
  const levels = [fold(count(undefined, 5)), fold(count(0)), fold(sell(1))];
  expect(levels.map(hasMoved)).toEqual([false, true, true]);
});

test.each([
  [fold(sell(2)), 3000, 'uncounted', 'off'],
  [fold(count(3.001)), 3000, 'enough', 'armed'],
  [fold(count(3)), 3000, 'low', 'tripped'],
  [fold(count(0)), 0, 'out', 'tripped'],
  [fold(count(0)), undefined, 'out', 'tripped'],
  [fold(count(1), sell(2)), 3000, 'negative', 'tripped'],
])('status and alert %#', (level, lowStockAt, status, alert) => {
  expect(stockStatusOf({ lowStockAt }, level, '2027-01-13')).toBe(status);
  expect(alertStateOf({ lowStockAt }, level, '2027-01-13')).toBe(alert);
});

test('a count’s difference is valued at cost, and a first count has none', () => {
  expect(countDifferenceOf(fold(count(230, 69)), 228_000)).toEqual({
    qty: -2000,
    valuePaisa: -13_800,
  });
  expect(countDifferenceOf(fold(sell(2)), 5000)).toBeUndefined();
});
