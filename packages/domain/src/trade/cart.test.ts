import { expect, test } from 'vitest';
import { coverNeeds, EMPTY_ORDER_CART, withQuantities } from './cart';

const targets = new Map([
  ['kg', { productId: 'rice', factor: 1000 }],
  ['sack', { productId: 'rice', factor: 50_000 }],
]);

test.each([
  [120_000, '', { sack: 3000 }],
  [12_500, '', { kg: 13_000 }],
  [12_500, 'sack', { sack: 1000 }],
  [120_000, 'kg', { kg: 120_000 }],
])('a need of %i, having bought by the "%s", takes %o', (baseQty, bought, quantities) => {
  const wanted = ['rice', 'tea'].map((productId) => ({ productId, baseQty }));
  expect(coverNeeds(wanted, targets, (key) => key === bought)).toEqual({
    quantities: { kg: 0, sack: 0, ...quantities },
    missing: ['tea'],
  });
});

test('a quantity of zero takes its line out and leaves the rest', () => {
  const cart = withQuantities(EMPTY_ORDER_CART, { kg: 1000, sack: 2000 });
  expect(withQuantities(cart, { kg: 0 }).quantities).toEqual({ sack: 2000 });
});
