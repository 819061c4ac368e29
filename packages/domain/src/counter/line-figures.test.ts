import { expect, test } from 'vitest';
import { figureFollowing } from './line-figures';

const SALE = { kind: 'sale', isQtyChosen: false, isTotalKept: false };
const qty = (value) => ({ name: 'qty', value });
const price = (value) => ({ name: 'unitPricePaisa', value });

test.each([
  ['৳20 of lentils at ৳135 a kg', 1000, 13_500, 2000, { looseUnit: 'kg' }, qty(148)],
  ['৳60 of cloth by a unit of the shop’s own', 1000, 12_000, 6000, { looseUnit: 'গজ' }, qty(500)],
  ['৳20 of sweets at ৳2 each', 1000, 200, 2000, { looseUnit: 'piece' }, qty(10_000)],
  ['৳35 for a ৳40 soap', 1000, 4000, 3500, { looseUnit: 'piece' }, price(3500)],
  [
    '৳120 for 12 eggs at ৳12',
    12_000,
    1200,
    12_000,
    { looseUnit: 'piece', isQtyChosen: true },
    price(1000),
  ],
  ['৳140 for 2 kg at ৳75', 2000, 7500, 14_000, { looseUnit: 'kg', isQtyChosen: true }, price(7000)],
  ['৳3,500 for a ৳3,600 sack', 1000, 360_000, 350_000, {}, price(350_000)],
  ['goods that have no price yet', 1000, undefined, 3500, { looseUnit: 'kg' }, price(3500)],
  ['a purchase', 1000, 6800, 7000, { kind: 'purchase', looseUnit: 'kg' }, price(7000)],
])('a typed total: %s', (_, quantity, unitPricePaisa, totalPaisa, entry, following) => {
  const figures = { qty: quantity, unitPricePaisa, totalPaisa };
  expect(figureFollowing('totalPaisa', figures, { ...SALE, ...entry })).toEqual(following);
});

test('a quantity typed after a purchase’s total sets the price', () => {
  const figures = { qty: 2000, unitPricePaisa: 7200, totalPaisa: 720_000 };
  const entry = { ...SALE, kind: 'purchase', isTotalKept: true };
  expect(figureFollowing('qty', figures, entry)).toEqual(price(360_000));
});
