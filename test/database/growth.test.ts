import { lastInstantOf, monthOf, shiftDay } from '@jorakhata/domain/calendar';
import { beforeAll, expect, test } from 'vitest';
import { ledgerOf } from '@/database/history';
import { levelOf } from '@/database/selectors';
import { booksPrefix } from '@/database/stored-books';
import { Unreachable } from '@/services/api';
import { listBillsByDay } from '@/services/counter/bill-days';
import { cashDaysOf, cashLinesOn } from '@/services/counter/cashbox';
import { readMonth } from '@/services/counter/month';
import { saveDocument, voidDocument } from '@/services/documents';
import { countedSince, movesWithDocumentsOf, paceOf } from '@/services/stock/stock-history';
import { sellThree } from '../../bench/store/selling';
import {
  contactId,
  contactsAndProducts,
  openingStock,
  product,
  sales,
} from '../../bench/workloads';
import { enter, noNetwork, offlinePhone, restart, stateOf } from '../support/phones';
import { phoneWith, serving, trafficOf } from './filled-phone';

/** Few products, so that each has a long history. */
const PRODUCTS = 10;
const shopAfter = (saleCount) =>
  phoneWith(contactsAndProducts(PRODUCTS), openingStock(PRODUCTS), sales(saleCount, PRODUCTS));

let shops;
beforeAll(async () => {
  shops = [await shopAfter(3000), await shopAfter(30_000)];
});

/** Each shop is started afresh, so that nothing is in memory. */
async function inBoth(work) {
  shops = await Promise.all(shops.map(restart));
  return Promise.all(shops.map((shop) => trafficOf(shop, () => work(shop))));
}

test('starting reads no more of ten times the history', async () => {
  const [small, large] = await inBoth(restart);
  expect(large.bytesRead).toBeLessThan(small.bytesRead * 1.25);
});

test('an entry is one small value', async () => {
  for (const traffic of await inBoth((shop) => enter(shop, contactId(1), 'gave', 10))) {
    expect(traffic.valuesWritten).toBe(1);
    expect(traffic.bytesWritten).toBeLessThan(2000);
  }
});

test('a day of sales reads and writes no more, compactions included', async () => {
  const saleCounts = [0, 0];
  // Each day ends with its third compaction, or one shop's might fall just after closing time.
  const [small, large] = await inBoth(async (shop) => {
    const revision = () =>
      JSON.parse(shop.device.storage.values.get(`${booksPrefix(shop.userId)}root`)).revision;
    for (const last = revision() + 3; revision() < last; await shop.books.idle())
      await sellThree(shop, saleCounts[shops.indexOf(shop)]++);
  });
  expect(saleCounts[1]).toBeGreaterThan(saleCounts[0] * 0.95);
  expect(large.valuesWritten).toBeLessThan(small.valuesWritten * 1.25);
  // The larger trees are one level taller.
  expect(large.bytesWritten).toBeLessThan(small.bytesWritten * 1.5);
  expect(large.bytesRead).toBeLessThan(small.bytesRead * 1.75);
});

test('voiding the oldest sale leaves the 27,000 later moves of its goods alone', async () => {
  const totalStock = (shop) =>
    Array.from({ length: PRODUCTS }, (_, index) => levelOf(stateOf(shop), product(index).id))
      .map(({ stockQty }) => stockQty)
      .reduce((sum, qty) => sum + qty);

  const [, large] = await inBoth(async (shop) => {
    const before = totalStock(shop);
    const [[key]] = await shop.books.read.range('daybook', { prefix: 'sales/', limit: 1 });
    await voidDocument(shop, key.split('/')[1]);
    expect(totalStock(shop)).toBe(before + 3000);
  });
  // Those moves take 3 MB.
  expect(large.bytesRead).toBeLessThan(1_200_000);
  expect(large.bytesWritten).toBeLessThan(1_200_000);
});

test.each(
  Object.entries({
    'a ledger': ({ books }) => ledgerOf(books, contactId(1), 60),
    'a search that finds no sale': ({ books }) =>
      listBillsByDay(books, { kind: 'sale', query: 'saffron', limit: 60, depth: 1000 }),
    'a product’s history': ({ books }) => movesWithDocumentsOf(books, product(0).id, 60),
    'a product’s pace': ({ books, clock }) => paceOf(books, product(0).id, clock.today()),
    'a month': ({ books, clock }) => readMonth(books, monthOf(clock.today())),
    'the cashbox': ({ books }) => cashDaysOf(books, { limit: 10 }),
    'a day’s cash': ({ books, clock }) => cashLinesOn(books, shiftDay(clock.today(), -2)),
  }),
)('%s reads at most a few pages more', async (_, read) => {
  const [small, large] = await inBoth((shop) => shop.books.loadProducts().then(() => read(shop)));
  expect(large.bytesRead - small.bytesRead).toBeLessThan(100_000);
});

test('an old bill finds a later count without reading the 9,000 moves since', async () => {
  const items = [{ productId: product(0).id, name: 'Rice', qty: 5000 }];
  const ago = ({ clock }, days) => shiftDay(clock.today(), -days);
  const counted = async (shop, days) => {
    await shop.books.loadProducts();
    return countedSince(shop.books, items, lastInstantOf(ago(shop, days)));
  };

  const [small, large] = await inBoth(async (shop) => expect(await counted(shop, 365)).toEqual([]));
  expect(large.bytesRead - small.bytesRead).toBeLessThan(100_000);

  const [shop] = shops;
  await saveDocument(shop, { id: shop.clock.newId(), date: ago(shop, 10), kind: 'count', items });
  for (const days of [365, 11]) expect(await counted(shop, days)).toEqual(['Rice']);
  for (const days of [10, 1]) expect(await counted(shop, days)).toEqual([]);
});

test('a three-line sale takes under 450 bytes, with its indexes', () => {
  const [small, large] = shops.map(({ device }) => device.storage.bytesStored);
  expect((large - small) / 27_000).toBeLessThan(450);
});

test('a first sync that is cut off after every page fetches none twice', async () => {
  const server = serving(contactsAndProducts(PRODUCTS), sales(5000, PRODUCTS));
  let phone = await offlinePhone();
  let calls = 0;
  phone.network = (call, deliver) => (calls++ % 2 ? noNetwork(call, deliver) : server(call));

  for (const cursor of [2000, 4000]) {
    await expect(phone.sync.once()).rejects.toThrow(Unreachable);
    phone = await restart(phone);
    expect(stateOf(phone).position).toMatchObject({ cursor, isRestored: false });
  }
  await phone.sync.once();
  expect(stateOf(phone).totals.get('all').saleCount).toBe(5000);
});
