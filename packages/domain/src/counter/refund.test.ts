import { expect, test } from 'vitest';
import { owedByBuyer, refundOf, usualRefundMode } from './refund';

const ON_CREDIT = { mode: 'credit', paidPaisa: 0 };

test.each([
  ['the dues cover it', ON_CREDIT, 18_500, 'credit'],
  ['a credit sale was since paid off', ON_CREDIT, 0, 'cash'],
  ['less is owed than goes back', ON_CREDIT, 2000, 'cash'],
  ['it was paid by mobile', { mode: 'mobile', paidPaisa: 18_500 }, 0, 'mobile'],
  [
    'it was mostly paid in cash',
    { mode: 'mobile', paidPaisa: 18_500, mobilePaisa: 8500 },
    0,
    'cash',
  ],
])('the first offer for a ৳185 return when %s', (_, bill, owedPaisa, mode) => {
  expect(usualRefundMode(bill, 18_500, owedPaisa)).toBe(mode);
});

test('only a debt of the buyer’s counts as owed', () => {
  expect([100, -100].map((balance) => owedByBuyer({ kind: 'sale' }, balance))).toEqual([100, 0]);
  expect([100, -100].map((balance) => owedByBuyer({ kind: 'purchase' }, balance))).toEqual([
    0, 100,
  ]);
});

test('a ৳185 return to a buyer who owes ৳20 refunds ৳165', () => {
  expect(refundOf(18_500, 'cash', 2000)).toEqual({ paidPaisa: 16_500, mode: 'cash' });
});
