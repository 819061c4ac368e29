import { expect, test } from 'vitest';
import { stockTakeLines } from '@/services/stock/counted-lines';
import { countProduct } from '@/services/stock/counts';
import { changeProduct } from '@/services/stock/products';
import { noteTally, readTallies, saveStockTake } from '@/services/stock/stock-take';
import { buy, costPrice, newProduct, newProducts, sell, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import {
  type Phone,
  refusalCodes,
  restart,
  stateOf,
  syncAll,
  taka,
  units,
} from '../support/phones';

let elapsedMs = 0;
const now = () => Date.now() + elapsedMs;
const anHourPasses = () => (elapsedMs += 3_600_000);
const market = openMarket({ now });

async function twoPhones(stock: number) {
  const a = await market.shop();
  const b = await market.phoneOf(a);
  for (const phone of [a, b]) phone.device.now = now;
  await syncAll(a, b);
  const rice = await newProduct(a, 'Rice', { price: 120, cost: 100, stock, unit: 'kg' });
  await syncAll(a, b);
  anHourPasses();
  const stocks = (...phones: Phone[]) => phones.map((phone) => stockOf(phone, rice));
  return { a, b, rice, stocks };
}

test('offline sales on two phones both count, and a rename disturbs neither', async () => {
  const { a, b, rice, stocks } = await twoPhones(10);
  await sell(a, rice, { qty: 3 });
  await sell(b, rice, { qty: 2 });
  await changeProduct(b, rice.id, { name: 'Miniket' });
  await syncAll(a, b);
  expect(stocks(a, b)).toEqual([5, 5]);
  expect([a, b].map((phone) => stateOf(phone).product.get(rice.id).name)).toEqual([
    'Miniket',
    'Miniket',
  ]);
});

test('a count already covers an earlier sale that arrives after it', async () => {
  const { a, b, rice, stocks } = await twoPhones(50);
  await sell(b, rice, { qty: 6 });
  anHourPasses();
  await countProduct(a, rice.id, units(44));
  await syncAll(a, b);
  expect(stocks(a, b)).toEqual([44, 44]);
});

test('a sale pushed hours late reaches a phone that pulled meanwhile, and takes its place in the average', async () => {
  const { a, b, rice, stocks } = await twoPhones(10);
  await sell(b, rice, { qty: 5 });
  anHourPasses();
  await buy(a, rice, { qty: 5, price: 120 });
  await a.sync.once();
  anHourPasses();
  await syncAll(b, a);
  expect([...stocks(a, b), costPrice(a, rice), costPrice(b, rice)]).toEqual([10, 10, 110, 110]);
});

test('a count typed into the form does not conflict with the other phone’s rename', async () => {
  const { a, b, rice, stocks } = await twoPhones(10);
  await changeProduct(b, rice.id, { name: 'Miniket' });
  anHourPasses();
  await changeProduct(a, rice.id, {}, { qty: units(8) });
  await syncAll(b, a);
  expect([...stocks(a, b), stateOf(a).product.get(rice.id).name, stateOf(a).conflict.size]).toEqual(
    [8, 8, 'Miniket', 0],
  );
});

test('a stock-take survives a restart, and what is sold during it still comes off', async () => {
  const { a, b, rice, stocks } = await twoPhones(50);
  await noteTally(a, rice.id, units(48));
  anHourPasses();
  await sell(a, rice, { qty: 5 });
  await sell(b, rice, { qty: 1 });
  anHourPasses();

  const restarted = await restart(a);
  expect(stocks(restarted)).toEqual([45]);
  expect(await stockTakeLines(restarted.books)).toMatchObject([
    { qty: units(48), difference: { qty: units(-2), valuePaisa: taka(-200) } },
  ]);
  await saveStockTake(restarted);
  await syncAll(restarted, b);
  expect([...stocks(restarted, b), await readTallies(restarted.books)]).toEqual([42, 42, []]);
});

test('a stock-take of more products than one document holds is saved whole', async () => {
  const { a, b } = await twoPhones(1);
  const products = await newProducts(a, 1001);
  for (const { id } of products) await noteTally(a, id, units(7));
  await saveStockTake(a);
  await syncAll(a, b);
  expect([new Set(products.map((product) => stockOf(b, product))), refusalCodes(a)]).toEqual([
    new Set([7]),
    [],
  ]);
});
