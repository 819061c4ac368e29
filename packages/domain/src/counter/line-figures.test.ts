import { expect, test } from 'vitest';
import { canTotalSetQty } from './line-figures';

test.each([
  ['৳20 of lentils at ৳135 a kg', 13_500, 2000, 1000, 'kg', true],
  ['৳1,000 out of a sack', 340_000, 100_000, 50_000, 'kg', true],
  ['৳50 of cloth by a unit of the shop’s own', 12_000, 5000, 1000, 'গজ', true],
  ['৳20 of sweets at ৳2 each', 200, 2000, 1000, 'piece', true],
  ['half a hali', 5000, 2500, 4000, 'piece', true],
  ['৳35 of eggs at ৳13 each', 1300, 3500, 1000, 'piece', false],
  ['goods that have no price yet', undefined, 3500, 1000, 'kg', false],
])(
  'whether the total sets the quantity: %s',
  (_, unitPricePaisa, totalPaisa, factor, unit, can) => {
    expect(canTotalSetQty({ unitPricePaisa, totalPaisa }, factor, unit)).toBe(can);
  },
);
