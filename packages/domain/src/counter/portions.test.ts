import { expect, test } from 'vitest';
import { baseQtyOf } from '../documents/bill';
import { NO_STOCK } from '../stock/level';
import { productLine } from './line';
import { usualPortions, withPortion } from './portions';

const SACK = { name: 'sack', factor: 50_000, pricePaisa: 360_000, barcodes: [] };
const product = { id: 'rice', name: 'Rice', unit: 'kg', salePricePaisa: 7500, packs: [SACK] };
const rice = { product, level: NO_STOCK };
const firstOf = (kind) =>
  usualPortions(kind, product, 'kg')
    .slice(0, 5)
    .map(({ measure, qty }) => `${qty / 1000} ${measure.name}`);

test('a sale offers small weights first, and a purchase its packs', () => {
  expect(firstOf('sale')).toEqual(['0.1 kg', '0.25 kg', '0.5 kg', '1 kg', '1 sack']);
  expect(firstOf('purchase')).toEqual(['1 sack', '1 kg', '2 kg', '5 kg']);
});

test('a weight keeps a bargained price, and a pack takes its own and keeps the free goods', () => {
  const line = { ...productLine('sale', rice), key: 1, unitPricePaisa: 7000, freeQty: 1000 };
  const [, , half, , sack] = usualPortions('sale', product, 'kg');
  expect(withPortion('sale', line, rice, half).totalPaisa).toBe(3500);
  const packed = withPortion('sale', line, rice, sack);
  expect([packed.totalPaisa, baseQtyOf(packed)]).toEqual([360_000, 51_000]);
});

test('a purchase of “2 kg” for ৳7,200 keeps its total as 2 sacks', () => {
  const { needsPrice, ...line } = productLine('purchase', rice);
  const memo = { ...line, key: 1, qty: 2000, unitPricePaisa: 360_000, totalPaisa: 720_000 };
  const mistaken = { product, level: { ...NO_STOCK, lastCostMilliPaisa: 360_000_000 } };
  expect(withPortion('purchase', memo, mistaken, { measure: SACK, qty: 2000 })).toMatchObject({
    unit: 'sack',
    unitPricePaisa: 360_000,
    totalPaisa: 720_000,
  });
});
