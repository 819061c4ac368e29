import { expect, onTestFinished, test, vi } from 'vitest';
import { Indexer } from '@/database/indexes/indexer';
import { Unreachable } from '@/services/api';
import { contactsAndProducts, entries, openingStock, pushAll, sales } from '../../bench/workloads';
import { sessionAt } from '../../dev/acting/new-shop';
import { nodeDevice } from '../../dev/stand-ins/node-device';
import { openNodePhone } from '../../dev/stand-ins/node-phone';
import { phoneWith, serving } from '../database/filled-phone';
import { openMarket } from '../support/market';
import { offlinePhone, restart, stateOf } from '../support/phones';

const market = openMarket();
const sinceOf = ({ path }) => Number(/since=(\d+)/.exec(path)?.[1]);

test.each([
  ['a quick', 100, 4],
  ['a slow', 5000, 1],
])('on %s link, pages of %i ms are fetched %i at a time', async (_, pageMs, atOnce) => {
  const server = serving(contactsAndProducts(0), entries(12_000));
  const phone = await offlinePhone();
  const [asked, counts] = [[], { now: 0, most: 0, ms: 0 }];
  phone.device.awakeMs = () => counts.ms;
  phone.network = async (call) => {
    asked.push(sinceOf(call));
    counts.most = Math.max(counts.most, ++counts.now);
    await new Promise((resolve) => setTimeout(resolve));
    counts.now--;
    counts.ms += pageMs;
    return server(call);
  };
  await phone.sync.once();
  expect(counts.most).toBe(atOnce);
  expect(asked).toEqual([0, 2000, 4000, 6000, 8000, 10_000, 12_000]);
});

test('a page that fails keeps those before it, and none after it is stored in its place', async () => {
  const server = serving(contactsAndProducts(0), entries(10_000));
  const phone = await offlinePhone();
  phone.network = (call) =>
    [4000, 8000].includes(sinceOf(call)) ? Promise.reject(new Unreachable()) : server(call);
  await expect(phone.sync.once()).rejects.toThrow(Unreachable);
  expect(stateOf(phone).position.cursor).toBe(4000);

  phone.network = server;
  await phone.sync.once();
  expect(await phone.books.read.range('document')).toHaveLength(10_000);
});

test('an entry that is edited just before its page is read still arrives', async () => {
  const shop = await market.shop();
  const written = [...entries(6000)];
  await pushAll(shop, contactsAndProducts(0), written);
  const record = { ...written[2500].record, amountPaisa: 7, updatedAt: Date.now() };

  const { apiUrl } = shop.device;
  const phone = await openNodePhone(nodeDevice(apiUrl), await sessionAt(apiUrl, shop.phone));
  const others = [];
  phone.network = async (call, deliver) => {
    if (sinceOf(call) !== 2000) return others[others.push(deliver(call)) - 1];
    await new Promise((resolve) => setTimeout(resolve));
    await Promise.all(others);
    await pushAll(shop, [{ type: 'document', record }]);
    return deliver(call);
  };
  await phone.sync.once();
  expect(await phone.books.read.get('document', record.id)).toMatchObject({ amountPaisa: 7 });
});

test('documents that come again within one restore count once, as they came last', async () => {
  const [stock, first, others] = [openingStock(20), sales(2500, 20), sales(2500, 20)].map(
    (list) => [...list],
  );
  const last = first.map(({ type, record }, index) => {
    const edits = [{}, { deleted: true }, { items: others[index].record.items }];
    return { type, record: { ...record, ...edits[index % 3] } };
  });
  const booksOf = async (...lists) => {
    const { books } = await phoneWith(contactsAndProducts(20), ...structuredClone(lists));
    const tables = ['ledger', 'balances', 'credit', 'daybook', 'totals', 'stock', 'moves'];
    return Promise.all(tables.map((table) => books.read.range(table)));
  };
  expect(await booksOf(stock, first, last)).toEqual(await booksOf(stock, last));
});

test('books too large for one commit are restored and repaired to the same figures', async () => {
  const records = [...contactsAndProducts(20), ...sales(2500, 20), ...openingStock(20)];
  const tables = ['ledger', 'balances', 'credit', 'daybook', 'totals', 'productMargins'];
  const figuresOf = async ({ books }) => [
    await Promise.all(tables.map((table) => books.read.range(table))),
    (await books.read.range('stock')).map(([, stock]) => [stock.stockQty, stock.costMilliPaisa]),
  ];
  const inOneCommit = await figuresOf(await phoneWith(structuredClone(records)));

  let calls = 0;
  const isFull = vi.spyOn(Indexer.prototype, 'isFull').mockImplementation(() => calls++ % 8 === 0);
  onTestFinished(() => isFull.mockRestore());
  const phone = await phoneWith(records);
  expect(await figuresOf(phone)).toEqual(inOneCommit);

  await phone.books.idle();
  const [{ values }, prefix] = [phone.device.storage, `books/2/${phone.userId}/`];
  values.delete(`${prefix}page/${JSON.parse(values.get(`${prefix}root`)).trees.stock.root[0]}`);
  const repaired = await restart(phone);
  expect(stateOf(repaired).position).toMatchObject({ damageNotice: 'repaired', isRestored: true });
  expect(await figuresOf(repaired)).toEqual(inOneCommit);
});

test.each(
  [
    null,
    {},
    [null],
    [{ type: 'advert', version: 1, record: { id: '' } }],
    [{ type: 'contact', version: 1, record: {} }],
  ].map((changes) => [changes]),
)('a reply whose changes are %j is no page', async (changes) => {
  const phone = await offlinePhone();
  phone.network = async () => ({ changes, cursor: 1, head: 1, serverTime: Date.now() });
  await expect(phone.sync.once()).rejects.toThrow(Unreachable);
  expect(stateOf(phone).position.cursor).toBe(0);
});
