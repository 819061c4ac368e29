import { expect, test } from 'vitest';
import { NO_STOCK } from '../stock/level';
import { costChangeOf, priceKeepingMargin } from './cost-change';
import { amountLine, withQty } from './line';

const LEVEL = { ...NO_STOCK, costMilliPaisa: 6_400_000, lastCostMilliPaisa: 6_600_000 };
const sack = (pricePaisa: number) => ({ ...amountLine('Rice', pricePaisa), factor: 50_000 });

test('a changed cost is reported per base unit', () => {
  expect(costChangeOf(sack(355_000), LEVEL)).toEqual({ fromPaisa: 6600, toPaisa: 7100 });
});

test('the usual cost, however it rounds, and a first cost are no change', () => {
  expect(costChangeOf(withQty(amountLine('Rice', 6600), 7), LEVEL)).toBeUndefined();
  expect(costChangeOf(sack(355_000), NO_STOCK)).toBeUndefined();
});

test('the offered price keeps the margin, in whole taka if the old one was', () => {
  const change = { fromPaisa: 6600, toPaisa: 7100 };
  expect([7500, 750].map((price) => priceKeepingMargin(price, change))).toEqual([8100, 807]);
});
