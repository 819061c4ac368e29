import { expect, test } from 'vitest';
import { amountLine, withQty } from './line';
import { returnableLines, returnOfAmount } from './returning';

const SALE = { kind: 'sale', items: [amountLine('Other', 7000)], discountPaisa: 0, mode: 'mobile' };
const leftAfter = (...items) => returnableLines(SALE, [{ items }], new Map());

test.each([1, 3000, 6999])(
  'an amount-only line refunds exactly %i paisa, then the rest',
  (paisa) => {
    const part = returnOfAmount(leftAfter()[0], paisa);
    const [rest] = leftAfter(part);
    expect([part.totalPaisa, rest.left.totalPaisa]).toEqual([paisa, 7000 - paisa]);
    expect(leftAfter(part, returnOfAmount(rest, 7000 - paisa))).toEqual([]);
  },
);

test.each([{ deleted: true }, { linkState: 'waiting' }, { reversedById: 'reversal' }])(
  'nothing goes back from a bill with %o',
  (state) => {
    expect(returnableLines({ ...SALE, ...state }, [], new Map())).toEqual([]);
  },
);

test('a return that still waits at ৳600 a kg leaves the rest of a bill at its corrected ৳60', () => {
  const rice = withQty({ ...amountLine('Rice', 6000), productId: 'rice', unit: 'kg' }, 4000);
  const corrected = { ...SALE, items: [rice], correctedById: 'correction' };
  const items = [{ itemIndex: 0, productId: 'rice', qty: 1000, totalPaisa: 60_000 }];
  const [{ left }] = returnableLines(corrected, [{ items, linkState: 'waiting' }], new Map());
  expect(left).toEqual({ qty: 3000, totalPaisa: 18_000 });
});
