import { amountLine } from '@jorakhata/domain/counter/line';
import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { unsentCount } from '@/database/outbox';
import { runAction } from '@/services/action';
import { Unreachable } from '@/services/api';
import { fetchPhoto, keepPhoto } from '@/services/sync/photos';
import { sellThree } from '../../bench/store/selling';
import { contactId, contactsAndProducts, entries, pushAll, sales } from '../../bench/workloads';
import { ringUp } from '../../dev/acting/counter';
import { nodeDevice } from '../../dev/stand-ins/node-device';
import { openNodePhone } from '../../dev/stand-ins/node-phone';
import { openMarket } from '../support/market';
import { addCustomer, cash, due, enter, refusalCodes, stateOf } from '../support/phones';
import { onSlowLink } from './slow-link';

const market = openMarket();
const MINUTE = 60_000;

async function stockedShop() {
  const shop = await market.shop();
  await pushAll(shop, contactsAndProducts(50));
  await shop.sync.once();
  return shop;
}

const saveAll = (shop, changes) =>
  runAction(shop, async (action) => {
    for (const { record } of changes) await action.saveDocument(record);
  });

const figuresOf = (phone) => ({
  cash: cash(phone),
  balances: [...stateOf(phone).contact.keys()].sort().map((id) => due(phone, id)),
  refused: refusalCodes(phone),
});

const emptyPhoneOf = async ({ phone }) =>
  openNodePhone(nodeDevice(market.server.url), await market.server.sessionFor(phone));

async function syncSlowly(phone, options?) {
  const link = onSlowLink(phone, options);
  const sync = () =>
    phone.sync
      .once()
      .catch((error) =>
        error instanceof Unreachable && link.now < 30 * MINUTE ? sync() : Promise.reject(error),
      );
  await link.run(sync());
  return link;
}

test.each([
  ['400 entries', (shop) => saveAll(shop, entries(400))],
  [
    '150 sales',
    async (shop) => {
      for (let index = 0; index < 150; index++) await sellThree(shop, index);
    },
  ],
  [
    'a bill’s 1,000 lines',
    (shop) =>
      ringUp(
        shop,
        'sale',
        Array.from({ length: 1000 }, (_, index) => amountLine(randomUUID(), 100 + index)),
      ),
  ],
])('%s arrive within a minute', async (_, save) => {
  const shop = await stockedShop();
  await save(shop);
  const saved = figuresOf(shop);
  const link = await syncSlowly(shop);
  expect(link.timeouts).toBe(0);
  expect(link.now).toBeLessThan(MINUTE);
  expect(figuresOf(await market.phoneOf(shop))).toEqual(saved);
});

test('a month offline arrives with pulls along the way, and a new phone restores it', async () => {
  const shop = await stockedShop();
  await saveAll(shop, [...sales(4500, 50), ...entries(500)]);
  const saved = figuresOf(shop);
  const sending = await syncSlowly(shop);
  expect(sending.timeouts).toBe(0);
  expect(sending.now).toBeLessThan(10 * MINUTE);
  const whileSending = sending.calls.slice(0, sending.calls.lastIndexOf('/sync/push'));
  expect(whileSending.filter((path) => path === '/sync/pull').length).toBeGreaterThan(2);

  const other = await emptyPhoneOf(shop);
  const restoring = await syncSlowly(other);
  expect(restoring.now).toBeLessThan(5 * MINUTE);
  expect(figuresOf(other)).toEqual(saved);
});

test('pushes, photos and pages shrink to fit a link that drops every call after four seconds', async () => {
  const shop = await stockedShop();
  await saveAll(shop, entries(400));
  const jpeg = `/9j/${randomBytes(30_001).toString('base64')}`;
  const photoId = await keepPhoto(shop, jpeg);
  await enter(shop, contactId(0), 'gave', 100, { photoId });
  const other = await emptyPhoneOf(shop);
  for (const phone of [shop, other]) {
    const link = await syncSlowly(phone, { cutAfterMs: 4000 });
    expect(link.timeouts).toBeGreaterThan(0);
    expect(link.now).toBeLessThan(5 * MINUTE);
  }
  expect(figuresOf(other)).toEqual(figuresOf(shop));
  expect((await market.call(shop, 'GET', `/photos/${photoId}`)).body).toEqual({ jpeg });
});

test('entries go ahead of a 100 KB photo, which then arrives too', async () => {
  const shop = await market.shop();
  const karim = await addCustomer(shop);
  const jpeg = `/9j/${randomBytes(100_000).toString('base64')}`;
  const photoId = await keepPhoto(shop, jpeg);
  await enter(shop, karim, 'gave', 100, { photoId });
  for (let count = 0; count < 5; count++) await enter(shop, karim, 'gave', 10);

  const link = onSlowLink(shop);
  const arrival = () => new Promise((resolve) => shop.sync.onArrival(resolve));
  const syncing = shop.sync.once();
  await link.run(arrival());
  expect(link.now).toBeLessThan(10_000);
  const other = await market.phoneOf(shop);
  expect([due(other, karim), unsentCount(stateOf(shop).position)]).toEqual([150, 1]);

  // One more entry, while a piece of the photo is on its way.
  const savedAt = link.now;
  await enter(shop, karim, 'gave', 1);
  const syncingAgain = shop.sync.once();
  await link.run(arrival());
  expect(link.now - savedAt).toBeLessThan(20_000);
  await other.sync.once();
  expect(due(other, karim)).toBe(151);
  await expect(fetchPhoto(other, photoId)).rejects.toMatchObject({ code: 'notFound' });

  await link.run(Promise.all([syncing, syncingAgain]));
  expect([link.timeouts, unsentCount(stateOf(shop).position)]).toEqual([0, 0]);
  expect(await onSlowLink(other).run(fetchPhoto(other, photoId))).toContain(jpeg);
});
