import { expect, test } from 'vitest';
import { NO_STOCK } from '../stock/level';
import { amountLine } from './line';
import { netQtyByProduct, stockWarning } from './stock-warning';

const TODAY = '2027-01-13';
const EGG = { ...amountLine('Egg', 1300), productId: 'egg' };
const HALI = { ...EGG, unit: 'hali', factor: 4000 };

test('all lines of a product count together, less what the bill had moved before an edit', () => {
  expect(netQtyByProduct([EGG, { ...HALI, freeQty: 1000 }]).get('egg')).toBe(9000);
  expect(netQtyByProduct([EGG], [HALI]).get('egg')).toBe(-3000);
});

test('a sale warns at the threshold, at zero and below zero, but not if never counted', () => {
  const product = { lowStockAt: 3000 };
  const level = { ...NO_STOCK, stockQty: 5000, isTracked: true };
  const kinds = [1000, 2000, 5000, 5001].map(
    (qty) => stockWarning({ product, level }, qty, TODAY)?.kind,
  );
  expect(kinds).toEqual([undefined, 'low', 'last', 'short']);
  expect(stockWarning({ product, level: NO_STOCK }, 1000, TODAY)).toBeUndefined();
});

test('expired goods are not among what a sale leaves', () => {
  const batches = [{ expiresOn: '2027-01-12', qty: 4000 }];
  const level = { ...NO_STOCK, stockQty: 9000, isTracked: true, batches };
  const warnings = [2000, 5000, 6000, 10_000].map((qty) =>
    stockWarning({ product: { lowStockAt: 3000 }, level }, qty, TODAY),
  );
  expect(warnings).toEqual([
    { kind: 'low', leftQty: 3000 },
    { kind: 'last', leftQty: 0 },
    undefined,
    { kind: 'short', leftQty: -1000 },
  ]);
});
