import { expect, test } from 'vitest';
import { inPacks } from './packs';
import { daysLeftOf, suggestOrder } from './reorder';

const pack = (name: string, units: number) => ({
  name,
  factor: units * 1000,
  pricePaisa: 0,
  barcodes: [],
});
const rice = {
  unit: 'kg',
  lowStockAt: 20_000,
  packs: [pack('poa', 0.25), pack('sack', 50), pack('bag', 5)],
};
const perDay = (units: number) => ({ soldQty: units * 30_000, days: 30 });

test('stock shows in the largest pack that it fills, and never in one under a unit', () => {
  expect(inPacks(rice, 170_000)).toMatchObject({
    pack: { name: 'sack' },
    packQty: 3000,
    looseQty: 20_000,
  });
  expect(inPacks(rice, 12_500)).toMatchObject({
    pack: { name: 'bag' },
    packQty: 2000,
    looseQty: 2500,
  });
  expect([inPacks(rice, 4000), inPacks(rice, -60_000)]).toEqual([undefined, undefined]);
});

test('days left need both stock and sales', () => {
  expect(daysLeftOf(18_250, perDay(2))).toBe(9);
  expect(daysLeftOf(100, perDay(2))).toBe(1);
  expect([daysLeftOf(0, perDay(2)), daysLeftOf(5000, perDay(0))]).toEqual([undefined, undefined]);
});

test.each([
  ['two weeks of sales above the threshold', 15, 0, 10, 3],
  ['one pack when nothing has sold', 15, 0, 0, 1],
  ['no more for stock below zero', -500, 0, 10, 4],
  ['less what is on order', 15, 100, 10, 1],
  ['nothing when enough is on order', 15, 150, 10, 0],
])('a reorder is %s', (_, stock, ordered, daily, sacks) => {
  const onHand = { stockQty: stock * 1000, orderedQty: ordered * 1000 };
  expect(suggestOrder(rice, onHand, perDay(daily))).toEqual({
    qty: sacks * 1000,
    unit: 'sack',
    factor: 50_000,
  });
});

test('loose goods are reordered in whole units', () => {
  const onHand = { stockQty: 0, orderedQty: 0 };
  expect(suggestOrder({ unit: 'kg', packs: [] }, onHand, perDay(0.3))).toMatchObject({
    qty: 5000,
    unit: 'kg',
  });
});

test('the first days of sales count as a week: 8 soaps on the first day ask for 16, not 112', () => {
  const soap = { unit: 'piece', packs: [] };
  const onHand = { stockQty: 0, orderedQty: 0 };
  expect(suggestOrder(soap, onHand, { soldQty: 8000, days: 1 }).qty).toBe(16_000);
});

test('a reorder lasts no longer than the goods keep, on top of the automatic level', () => {
  const bread = { unit: 'packet', packs: [], shelfLifeDays: 4 };
  const onHand = { stockQty: 6000, orderedQty: 0, autoLowAt: 6000 };
  expect(suggestOrder(bread, onHand, perDay(2)).qty).toBe(8000);
});
