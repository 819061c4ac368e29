import { dayOf, daysBetween } from '@jorakhata/domain/calendar';
import { expiredQtySold } from '@jorakhata/domain/counter/stock-warning';
import { UNDATED } from '@jorakhata/domain/documents/expiry';
import { nextNotifyDay } from '@jorakhata/domain/ledger/reminder';
import { isIdle } from '@jorakhata/domain/stock/attention';
import { expect, test } from 'vitest';
import { levelOf } from '@/database/selectors';
import { saveDocument, voidDocument } from '@/services/documents';
import { alertsRaised } from '@/services/pending-alerts';
import { changeExpiryDate, countProduct, writeOff } from '@/services/stock/counts';
import { expiringGoodsOf } from '@/services/stock/expiring-goods';
import { watchExpiry } from '@/services/stock/expiry-alerts';
import { changeProduct } from '@/services/stock/products';
import { reorderGroupsOf } from '@/services/stock/reorder';
import { loss, newProduct, profit, returnGoods, sell, stockOf } from '../counter/counter';
import { cash, offlinePhone, restart, stateOf, units } from '../support/phones';
import { documentOn } from '../support/proposals';
import { buyDated, datesLeft, inDays, returnUnbilled } from './dated-goods';

async function bakery(details = {}) {
  const phone = await offlinePhone();
  const bread = await newProduct(phone, 'Bread', { price: 60, ...details });
  return {
    phone,
    bread,
    buy: (line) => buyDated(phone, bread, line),
    sellOn: (day: number, qty: number) => sell(phone, bread, { qty }, { date: inDays(phone, day) }),
    left: () => datesLeft(phone, bread),
    level: () => levelOf(stateOf(phone), bread.id),
    expiring: () => expiringGoodsOf(phone.books, stateOf(phone).product, phone.clock.today()),
  };
}

test('a sale passes over expired goods, and a return to the supplier takes them first', async () => {
  const { phone, bread, buy, sellOn, left, expiring } = await bakery();
  await buy({ qty: 10, expires: -1, on: -5 });
  await buy({ qty: 20, expires: 7, on: -5 });
  await sellOn(-3, 6);
  expect(left()).toEqual([
    [-1, 4],
    [7, 20],
  ]);
  await sellOn(0, 5);
  expect(left()).toEqual([
    [-1, 4],
    [7, 15],
  ]);
  expect(await expiring()).toMatchObject([{ qty: units(4), next: { qty: units(15) } }]);

  await returnUnbilled(phone, 'purchaseReturn', bread, { qty: 4 });
  expect(datesLeft(await restart(phone), bread)).toEqual([[7, 15]]);
  expect([stockOf(phone, bread), profit(phone), loss(phone), cash(phone)]).toEqual([
    15, 110, 0, -640,
  ]);
});

test('undated goods sell first, goods are good through their date, and expired ones sell last', async () => {
  const { buy, sellOn, left, level, phone } = await bakery();
  await buy({ qty: 3, expires: -1, on: -4 });
  await buy({ qty: 4, expires: 0, on: -4 });
  await buy({ qty: 5, on: -3 });
  const warnedOf = (qty: number) => expiredQtySold(level(), units(qty), phone.clock.today()) / 1000;
  expect([9, 10, 20].map(warnedOf)).toEqual([0, 1, 3]);
  await sellOn(0, 6);
  expect(left()).toEqual([
    [-1, 3],
    [0, 3],
  ]);
  await sellOn(0, 5);
  expect(left()).toEqual([[-1, 1]]);
});

test('a write-off and a lower count take the earliest date, and a dated count dates everything', async () => {
  const { phone, bread, buy, left } = await bakery({ stock: 5 });
  await buy({ qty: 4, expires: -1 });
  await buy({ qty: 10, expires: 9 });
  await writeOff(phone, bread.id, units(1), 'damaged');
  await countProduct(phone, bread.id, units(14));
  expect(left()).toEqual([[9, 9]]);
  await countProduct(phone, bread.id, units(20));
  expect(left()).toEqual([[9, 9]]);
  await countProduct(phone, bread.id, units(18), inDays(phone, 3));
  expect(left()).toEqual([[3, 18]]);
  await changeProduct(phone, bread.id, {}, { expiresOn: inDays(phone, 4) });
  expect(left()).toEqual([[4, 18]]);
});

test('a shelf life counts from the day of the purchase, and gives way to a typed date', async () => {
  const { phone, bread, buy, left } = await bakery({ shelfLifeDays: 5 });
  const id = await buy({ qty: 6, on: -1 });
  await buy({ qty: 2, expires: 9 });
  await changeProduct(phone, bread.id, { shelfLifeDays: 30 });
  expect(left()).toEqual([
    [4, 6],
    [9, 2],
  ]);
  await saveDocument(phone, { ...(await documentOn(phone, id)), date: inDays(phone, -3) });
  expect(left()).toEqual([
    [2, 6],
    [9, 2],
  ]);
});

test('a corrected date reaches later sales and their returns, through a long history', async () => {
  const { phone, buy, sellOn, left } = await bakery();
  const id = await buy({ qty: 100, expires: 365, on: -9 });
  await buy({ qty: 100, expires: 20, on: -8 });
  const first = await sellOn(-7, 2);
  for (let sale = 0; sale < 118; sale++) await sellOn(0, 1);
  await returnGoods(phone, first.id, { qty: 2 });
  expect(left()).toEqual([
    [20, 2],
    [365, 80],
  ]);

  const purchase = await documentOn(phone, id);
  await saveDocument(phone, {
    ...purchase,
    items: [{ ...purchase.items[0], expiresOn: inDays(phone, 3) }],
  });
  expect(left()).toEqual([
    [3, 2],
    [20, 80],
  ]);
  await voidDocument(phone, id);
  expect(left()).toEqual([]);
});

test('one date is put right, or given to undated goods, and the others stay', async () => {
  const { phone, bread, buy, sellOn, left } = await bakery({ stock: 7 });
  await buy({ qty: 10, expires: -30 });
  await buy({ qty: 20, expires: 9 });
  const change = (replacesDate: string, days: number) =>
    changeExpiryDate(phone, { productId: bread.id, replacesDate, expiresOn: inDays(phone, days) });
  await change(inDays(phone, -30), 1);
  await change(UNDATED, 9);
  await sellOn(0, 4);
  expect(left()).toEqual([
    [1, 6],
    [9, 27],
  ]);
  expect([stockOf(phone, bread), loss(phone)]).toEqual([33, 0]);
});

test('Reorder does not count expired goods as stock', async () => {
  const { phone, buy } = await bakery({ lowStockAt: units(5) });
  await buy({ qty: 20, expires: -1 });
  await buy({ qty: 3, expires: 0 });
  expect(
    await reorderGroupsOf(phone.books, stateOf(phone).product, phone.clock.today()),
  ).toMatchObject([{ lines: [{ goodQty: units(3), qty: units(7) }] }]);
});

test('goods sold before their purchase was written are not left to expire', async () => {
  const { buy, sellOn, left } = await bakery({ stock: 0 });
  await sellOn(0, 4);
  await buy({ qty: 10, expires: 2 });
  expect(left()).toEqual([[2, 6]]);
});

test('goods are listed when their sales will not clear them in time', async () => {
  const { buy, sellOn, expiring } = await bakery();
  await buy({ qty: 40, expires: 10, on: -9 });
  await sellOn(-5, 10);
  expect(await expiring()).toMatchObject([{ qty: units(30), unsoldQty: units(20) }]);
  await sellOn(0, 10);
  expect(await expiring()).toEqual([]);
});

test('new goods with a month to go are not listed for having no sales yet', async () => {
  const { buy, expiring } = await bakery();
  await buy({ qty: 40, expires: 30 });
  expect(await expiring()).toEqual([]);
});

test('goods are idle after 30 days in stock without a sale', async () => {
  const { phone, buy, sellOn, level } = await bakery();
  const isIdleIn = (days: number) => isIdle(level(), inDays(phone, days));
  await buy({ qty: 5, on: -60 });
  await sellOn(-29, 1);
  await buy({ qty: 5, on: -2 });
  expect([0, 1].map(isIdleIn)).toEqual([false, true]);
  await sellOn(-29, 4);
  expect([1, 28].map(isIdleIn)).toEqual([false, true]);
});

test('one morning notification covers all expiring goods, and goes when they do', async () => {
  const { phone, bread, buy } = await bakery();
  const { notifier } = phone.device;
  watchExpiry(phone);
  await buy({ qty: 5 });
  await alertsRaised();
  expect([notifier.scheduled, notifier.timesAsked]).toEqual([[], 0]);

  const bun = await newProduct(phone, 'Bun', { price: 25 });
  await buy({ qty: 4, expires: -1 });
  await buyDated(phone, bun, { qty: 3, expires: 2 });
  await alertsRaised();
  expect(notifier.shown).toEqual([]);
  expect(notifier.scheduled).toMatchObject([
    { title: 'Expiry: 2 products need a look', body: 'Bread, Bun' },
  ]);
  expect(dayOf(notifier.scheduled[0].at)).toBe(nextNotifyDay(Date.now()));

  await writeOff(phone, bread.id, units(4), 'expired');
  await countProduct(phone, bun.id, units(3), inDays(phone, 11));
  await alertsRaised();
  expect(notifier.scheduled.map(({ at }) => daysBetween(phone.clock.today(), dayOf(at)))).toEqual([
    4,
  ]);
  await sell(phone, bun, { qty: 3 });
  await alertsRaised();
  expect([notifier.scheduled, phone.device.reported]).toEqual([[], []]);
});

test('a customer’s return without its bill comes back at the average cost, unless damaged', async () => {
  const { phone, bread } = await bakery({ stock: 10, cost: 50 });
  await returnUnbilled(phone, 'saleReturn', bread, { qty: 2 });
  await returnUnbilled(phone, 'saleReturn', bread, { qty: 1, reason: 'damaged' });
  expect([stockOf(phone, bread), profit(phone), loss(phone), cash(phone)]).toEqual([
    12, -30, 50, -180,
  ]);
});

test('a shop without dates stores nothing of them', async () => {
  const { phone, buy, sellOn } = await bakery({ stock: 3 });
  await buy({ qty: 5 });
  await sellOn(0, 2);
  const rows = ['product', 'document', 'moves', 'stock', 'deliveries'].map((table) =>
    phone.books.read.range(table),
  );
  expect(JSON.stringify(await Promise.all(rows))).not.toMatch(/expir|shelf|batch/i);
});
