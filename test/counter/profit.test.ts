import { shiftDay } from '@jorakhata/domain/calendar';
import { profitOf } from '@jorakhata/domain/documents/totals';
import { expect, test } from 'vitest';
import { movesOf } from '@/database/history';
import { allTimeTotals, totalsOn } from '@/database/selectors';
import { gainsAndLossesOf, totalsOfDocument } from '@/services/counter/earnings';
import { saveDocument, voidDocument } from '@/services/documents';
import { countProduct, writeOff } from '@/services/stock/counts';
import { changeProduct } from '@/services/stock/products';
import { lastTypedCostOf } from '@/services/stock/typed-costs';
import { offlinePhone, stateOf, taka, units } from '../support/phones';
import { buy, costPrice, loss, newProduct, profit, returnGoods, sell, stockOf } from './counter';

async function shopWith(stock?: number, cost?: number, unit = 'kg') {
  const shop = await offlinePhone();
  const rice = await newProduct(shop, 'Rice', { unit, price: 75, stock, cost });
  return {
    shop,
    rice,
    ago: (days: number) => ({ date: shiftDay(shop.clock.today(), -days) }),
    books: () => ({
      stock: stockOf(shop, rice),
      cost: costPrice(shop, rice),
      profit: profit(shop),
      gain: allTimeTotals(stateOf(shop)).gainPaisa / 100,
      loss: loss(shop),
    }),
  };
}

const EVEN = { gain: 0, loss: 0 };

test('a purchase of "2 kg" that is edited to 2 sacks puts the sale after it right', async () => {
  const { shop, rice, books } = await shopWith(100, 68);
  const bill = await buy(shop, rice, { qty: 2, price: 3600 });
  const sale = await sell(shop, rice, { qty: 10 });
  await saveDocument(shop, {
    ...bill,
    items: [{ ...bill.items[0], unit: 'sack', factor: units(50) }],
  });
  expect(books()).toEqual({ stock: 190, cost: 70, profit: 50, ...EVEN });
  expect(profitOf(await totalsOfDocument(shop.books, sale))).toBe(taka(50));
});

test('a voided purchase leaves no trace in profit', async () => {
  const { shop, rice, books } = await shopWith(100, 68);
  const { id } = await buy(shop, rice, { qty: 100, price: 700 });
  await sell(shop, rice, { qty: 10 });
  await voidDocument(shop, id);
  expect(books()).toEqual({ stock: 90, cost: 68, profit: 70, ...EVEN });
});

test('a purchase entered late changes later sales on their own days, and no earlier one', async () => {
  const { shop, rice, ago } = await shopWith();
  await buy(shop, rice, { qty: 20, price: 60 }, ago(5));
  await sell(shop, rice, { qty: 10 }, ago(4));
  await sell(shop, rice, { qty: 5 }, ago(2));
  await buy(shop, rice, { qty: 10, price: 70 }, ago(3));
  const profitOn = (days: number) => profitOf(totalsOn(stateOf(shop), ago(days).date)) / 100;
  expect([4, 3, 2, 0].map(profitOn)).toEqual([150, 0, 50, 0]);
});

test.each([
  { wasCostWrong: true, profit: 24, counts: 1 },
  { wasCostWrong: false, profit: -1380, counts: 2 },
])('৳520 becomes ৳52 after a sale; wrong: $wasCostWrong', async ({ wasCostWrong, ...right }) => {
  const { shop, rice, books } = await shopWith(10, 520);
  expect(await lastTypedCostOf(shop.books, rice.id)).toMatchObject({ isUsed: false });
  await sell(shop, rice, { qty: 3, price: 60 });
  expect(await lastTypedCostOf(shop.books, rice.id)).toMatchObject({ isUsed: true });

  await changeProduct(shop, rice.id, {}, { unitCostPaisa: taka(52), wasCostWrong });
  expect(books()).toEqual({ stock: 7, cost: 52, profit: right.profit, ...EVEN });
  expect(await movesOf(shop.books, rice.id)).toHaveLength(1 + right.counts);
});

test('a wrong first cost is put right for the sales before it too', async () => {
  const { shop, rice } = await shopWith();
  await sell(shop, rice, { qty: 3, price: 60 });
  await changeProduct(shop, rice.id, {}, { unitCostPaisa: taka(520) });
  expect(await lastTypedCostOf(shop.books, rice.id)).toMatchObject({ isUsed: true });
  await changeProduct(shop, rice.id, {}, { unitCostPaisa: taka(52), wasCostWrong: true });
  expect(profit(shop)).toBe(24);
});

test('voiding the purchase that gave the first cost takes earlier sales out of profit again', async () => {
  const { shop, rice } = await shopWith();
  await sell(shop, rice, { qty: 2 });
  await voidDocument(shop, (await buy(shop, rice, { qty: 10, price: 60 })).id);
  expect(allTimeTotals(stateOf(shop))).toMatchObject({ marginPaisa: 0, uncostedPaisa: taka(150) });
});

test('a delivery that is all short never moved the cost', async () => {
  const { shop, rice, books } = await shopWith(20, 50);
  const { id } = await buy(shop, rice, { qty: 20, price: 80 });
  await returnGoods(shop, id, { qty: 20, reason: 'short' });
  await sell(shop, rice, { qty: 1, price: 60 });
  expect(books()).toEqual({ stock: 19, cost: 50, profit: 10, ...EVEN });
});

test('goods reported short after a sale, in two reports, count from the delivery', async () => {
  const { shop, rice, books } = await shopWith(20, 50);
  const { id } = await buy(shop, rice, { qty: 20, price: 80 });
  await sell(shop, rice, { qty: 10 });
  await returnGoods(shop, id, { qty: 4, reason: 'short' });
  await returnGoods(shop, id, { qty: 6, reason: 'short' });
  expect(books()).toEqual({ stock: 20, cost: 60, profit: 150, ...EVEN });
});

test('a cost of part of a paisa is rounded once, on the whole line', async () => {
  const { shop, rice } = await shopWith(undefined, undefined, 'g');
  await buy(shop, rice, { qty: 5000, total: 625 });
  await sell(shop, rice, { qty: 5000, price: 0.14 });
  expect(profit(shop)).toBe(75);
});

test('goods sent back leave at the average, and a larger refund is a gain', async () => {
  const { shop, rice, books } = await shopWith(20, 50);
  await returnGoods(shop, (await buy(shop, rice, { qty: 20, price: 80 })).id, { qty: 10 });
  expect(books()).toEqual({ stock: 30, cost: 65, profit: 0, gain: 150, loss: 0 });
});

test('a customer’s return comes back at the cost that it left at, on the day of the return', async () => {
  const { shop, rice, books, ago } = await shopWith();
  await buy(shop, rice, { qty: 10, price: 50 }, ago(3));
  const sale = await sell(shop, rice, { qty: 10 }, ago(2));
  await buy(shop, rice, { qty: 6, price: 70 }, ago(1));
  await returnGoods(shop, sale.id, { qty: 4 });
  expect(books()).toEqual({ stock: 10, cost: 62, profit: 150, ...EVEN });
  expect(profitOf(totalsOn(stateOf(shop), ago(0).date))).toBe(taka(-100));
});

test('each purchase settles only as much of the stock below zero as it covers', async () => {
  const { shop, rice, books } = await shopWith(0, 60);
  await sell(shop, rice, { qty: 10 });
  await buy(shop, rice, { qty: 4, price: 70 });
  expect(books()).toEqual({ stock: -6, cost: 70, profit: 150, gain: 0, loss: 40 });
  await buy(shop, rice, { qty: 20, price: 55 });
  expect(books()).toEqual({ stock: 14, cost: 55, profit: 150, gain: 30, loss: 40 });
});

test('a first count gains nothing, and loses only what was bought and is missing', async () => {
  for (const [counted, lost] of [
    [55, 0],
    [8, 120],
  ]) {
    const { shop, rice, books } = await shopWith();
    await buy(shop, rice, { qty: 10, price: 60 });
    await countProduct(shop, rice.id, units(counted));
    expect(books()).toMatchObject({ gain: 0, loss: lost });
  }
});

test('counts and write-offs are listed beside profit, until they are deleted', async () => {
  const { shop, rice, books } = await shopWith(300, 66);
  await countProduct(shop, rice.id, units(95));
  await writeOff(shop, rice.id, units(1), 'damaged');
  await countProduct(shop, rice.id, units(96));
  expect(books()).toEqual({ stock: 96, cost: 66, profit: 0, gain: 132, loss: 13_596 });

  const listed = async () =>
    (await gainsAndLossesOf(shop.books, 10)).map((line) => [
      line.document.kind,
      line.gainPaisa / 100,
    ]);
  expect(await listed()).toEqual([
    ['count', 132],
    ['writeOff', -66],
    ['count', -13_530],
  ]);
  await voidDocument(shop, (await gainsAndLossesOf(shop.books, 10))[2].document.id);
  expect(await listed()).toEqual([
    ['count', -13_398],
    ['writeOff', -66],
  ]);
});
