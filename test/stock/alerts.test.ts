import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { savePreferences } from '@/services/account/preferences';
import { saveDocument, voidDocument } from '@/services/documents';
import { countProduct, writeOff } from '@/services/stock/counts';
import { watchLowStock } from '@/services/stock/low-stock-alerts';
import { changeProduct } from '@/services/stock/products';
import { contactsAndProducts, entries, pushAll } from '../../bench/workloads';
import { nodeDevice } from '../../dev/stand-ins/node-device';
import { openNodePhone } from '../../dev/stand-ins/node-phone';
import { buy, newProduct, openForm, sell, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { type Phone, restart, syncAll, units } from '../support/phones';

const market = openMarket();
const FIVE_OVER_THREE = { price: 40, cost: 30, stock: 5, lowStockAt: units(3) };

function watched(phone: Phone) {
  watchLowStock(phone);
  return phone;
}

async function alertsOn(phone: Phone) {
  await phone.books.idle();
  await setImmediate();
  expect(phone.device.reported).toEqual([]);
  return phone.device.notifier.shown;
}

async function shopWithSoap(details = {}) {
  const shop = watched(await market.shop());
  return { shop, soap: await newProduct(shop, 'Soap', { ...FIVE_OVER_THREE, ...details }) };
}

test('low stock alerts once, even over a restart, until it has been above the threshold again', async () => {
  const { shop, soap } = await shopWithSoap();
  await sell(shop, soap);
  expect([await alertsOn(shop), shop.device.notifier.timesAsked]).toEqual([[], 0]);
  await sell(shop, soap);
  await sell(shop, soap);
  await shop.sync.once();
  expect(await alertsOn(shop)).toEqual([
    { title: 'Low stock: Soap', body: 'Only 3 pieces left.', path: `product/${soap.id}` },
  ]);

  const restarted = watched(await restart(shop));
  await sell(restarted, soap);
  await buy(restarted, soap, { qty: 2 });
  await sell(restarted, soap);
  expect(await alertsOn(restarted)).toHaveLength(1);

  await savePreferences(restarted, { language: 'bn' });
  await buy(restarted, soap, { qty: 2 });
  await sell(restarted, soap, { qty: 9 });
  expect((await alertsOn(restarted)).slice(1)).toMatchObject([
    { title: 'স্টক কম: Soap', body: 'আর একটুও নেই।' },
  ]);
});

test.each([
  ['a count', (shop, { id }) => countProduct(shop, id, units(1))],
  ['a write-off', (shop, { id }) => writeOff(shop, id, units(2), 'expired')],
  ['a raised threshold', (shop, { id }) => changeProduct(shop, id, { lowStockAt: units(5) })],
  [
    'a voided purchase',
    async (shop, soap) => {
      const purchase = await buy(shop, soap, { qty: 10 });
      await sell(shop, soap, { qty: 4 });
      await voidDocument(shop, purchase.id);
    },
  ],
])('%s also raises an alert', async (_, cause) => {
  const { shop, soap } = await shopWithSoap();
  await cause(shop, soap);
  expect(await alertsOn(shop)).toHaveLength(1);
});

test.each([
  ['has its alert turned off', { lowStockAt: undefined, lowStockOff: true }],
  ['was never counted or bought', { stock: undefined }],
  ['was low from the start', { stock: 2 }],
  ['is archived', { archived: true }],
])('a product that %s raises no alert', async (_, details) => {
  const { shop, soap } = await shopWithSoap(details);
  await sell(shop, soap, { qty: 6 });
  expect(await alertsOn(shop)).toEqual([]);
});

test('products that run low in one sale or pull share an alert, and a first sync raises none', async () => {
  const { shop, soap } = await shopWithSoap();
  const salt = await newProduct(shop, 'Salt', FIVE_OVER_THREE);
  await shop.sync.once();
  const second = watched(await market.phoneOf(shop));

  const sale = await openForm(shop, { kind: 'sale' });
  for (const product of [soap, salt]) sale.add(product, { qty: 3 });
  await sale.save();
  const fresh = watched(
    await openNodePhone(nodeDevice(market.server.url), await market.server.sessionFor(shop.phone)),
  );
  await syncAll(shop, second, fresh);

  const shared = [{ title: 'Low stock: 2 products', body: 'Soap, Salt', path: 'reorder' }];
  expect(await Promise.all([shop, second, fresh].map(alertsOn))).toEqual([shared, shared, []]);
  expect(stockOf(fresh, soap)).toBe(2);
});

test('a pull that brings both a restocking and its selling out raises an alert', async () => {
  const { shop, soap } = await shopWithSoap({ stock: 2 });
  await shop.sync.once();
  const second = watched(await market.phoneOf(shop));
  await buy(shop, soap, { qty: 10 });
  await sell(shop, soap, { qty: 10 });
  await syncAll(shop, second);
  expect(await alertsOn(second)).toHaveLength(1);
});

test('with the app lock on, an alert names no product or figure but still opens the product', async () => {
  const { shop, soap } = await shopWithSoap();
  await savePreferences(shop, { lockEnabled: true });
  await sell(shop, soap, { qty: 3 });
  expect(await alertsOn(shop)).toEqual([
    { title: 'Low stock', body: 'Open Jorakhata to see it.', path: `product/${soap.id}` },
  ]);
});

test('a refused permission stops no sale', async () => {
  const { shop, soap } = await shopWithSoap();
  shop.device.notifier.isAllowed = false;
  await sell(shop, soap, { qty: 7 });
  expect([await alertsOn(shop), shop.device.notifier.timesAsked, stockOf(shop, soap)]).toEqual([
    [],
    1,
    -2,
  ]);
});

test('a phone that catches up over several pages raises no alert for the stock between them', async () => {
  const { shop, soap } = await shopWithSoap();
  const second = watched(await market.phoneOf(shop));
  const purchase = await buy(shop, soap, { qty: 10 });
  await sell(shop, soap, { qty: 4 });
  await shop.sync.once();
  await pushAll(shop, contactsAndProducts(0), entries(2000));
  // The edit moves the purchase to the last page.
  await saveDocument(shop, { ...purchase, note: 'By van' });
  await syncAll(shop, second);
  expect(await alertsOn(second)).toEqual([]);
  expect(stockOf(second, soap)).toBe(11);
});
