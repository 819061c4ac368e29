import { describe, expect, test } from 'vitest';
import { MAX_ITEMS } from '../documents/base';
import { addLine, type Cart, emptyCart, putLine } from './cart';
import { firstMissingDetail } from './checkout';
import { amountLine, type Line } from './line';
import { likelyTenders, roundingDiscounts, settlementOf, withMode, withTender } from './settlement';

const LENTILS = { ...amountLine('Lentils', 13_500), productId: 'lentils', unit: 'kg' };
const cartWith = (...lines: Line[]) =>
  lines.reduce((cart, line) => addLine(cart, line).cart, emptyCart('sale'));
const totals = ({ items }: Cart) => items.map(({ totalPaisa }) => totalPaisa);
const handed = (cart: Cart, tenderedPaisa: number) =>
  withTender(cart, { tenderedPaisa, surplusUse: 'change' });

describe('adding', () => {
  test('a product a second time joins its line, at the price agreed for that line', () => {
    const bargained = { ...LENTILS, unitPricePaisa: 13_000, totalPaisa: 13_000 };
    expect(cartWith(bargained, LENTILS).items).toMatchObject([{ qty: 2000, totalPaisa: 26_000 }]);
  });

  test('leaves packs, "৳20 worth" and amounts as lines of their own', () => {
    const worth = { ...LENTILS, qty: 148, totalPaisa: 2000 };
    const bag = { ...LENTILS, unit: 'bag', factor: 5000 };
    const amount = amountLine('Other', 500);
    expect(totals(cartWith(worth, bag, amount, amount, LENTILS))).toEqual([
      2000, 13_500, 500, 500, 13_500,
    ]);
  });

  test('a line past the limit of a bill is refused with tooManyItems', () => {
    const full = cartWith(...Array(MAX_ITEMS).fill(amountLine('Other', 100)));
    expect(() => addLine(full, LENTILS)).toThrow('tooManyItems');
  });
});

test('a quantity of zero takes out that line alone', () => {
  const cart = cartWith(LENTILS, amountLine('Other', 500));
  expect(totals(putLine(cart, { ...cart.items[0], qty: 0 }))).toEqual([500]);
});

describe('paying', () => {
  const cart = cartWith(LENTILS);

  test('the exact total still covers the bill when it grows', () => {
    const grown = addLine(handed(cart, 13_500), LENTILS).cart;
    expect(settlementOf(grown)).toMatchObject({ paidPaisa: 27_000, changePaisa: 0 });
  });

  test('more than the total gives change, and needs no contact', () => {
    expect(settlementOf(handed(cart, 50_000))).toMatchObject({
      paidPaisa: 13_500,
      changePaisa: 36_500,
    });
    expect(firstMissingDetail(handed(cart, 50_000))).toBeUndefined();
  });

  test('less than the total, or extra against old dues, needs a contact', () => {
    const towardDues = withTender(cart, { tenderedPaisa: 50_000, surplusUse: 'dues' });
    for (const each of [handed(cart, 10_000), withMode(cart, 'credit'), towardDues]) {
      expect(firstMissingDetail(each)).toEqual({ about: 'debtor' });
    }
  });

  test('zero makes the bill credit, and any other amount makes it cash', () => {
    expect(handed(cart, 0).mode).toBe('credit');
    expect(handed(withMode(cart, 'credit'), 100).mode).toBe('cash');
  });

  test('is blocked while the discount covers the whole bill', () => {
    expect(firstMissingDetail({ ...cart, discountPaisa: 13_500 })).toEqual({ about: 'discount' });
  });

  test('suggests round amounts and discounts that round the total', () => {
    expect(likelyTenders(60_750)).toEqual([60_750, 65_000, 70_000, 100_000]);
    expect(roundingDiscounts(60_750)).toEqual([50, 750]);
    expect(roundingDiscounts(1900)).toEqual([]);
  });
});
