import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { accountOf } from '@/services/account/account';
import { addProduct } from '@/services/stock/products';
import { syncInBackground } from '@/services/sync/background';
import { lineOf, ringUp } from '../../dev/acting/counter';
import { nodeDevice } from '../../dev/stand-ins/node-device';
import { openMarket } from '../support/market';
import { addCustomer, due, enter, syncAll } from '../support/phones';

const market = openMarket();

async function closeApp({ books, device, session }) {
  await books.idle();
  await device.tokens.write(JSON.stringify(session));
  onTestFinished(() => accountOf(device).close());
  return device;
}

test('a closed app uploads its saves, and has raised its alerts by the end of the task', async () => {
  const { shop, supplier, shopId } = await market.linkedShops();
  const karim = await addCustomer(shop);
  const oil = await addProduct(
    shop,
    { name: 'Oil', salePricePaisa: 19_000, lowStockAt: 3000 },
    { qty: 5000 },
  );
  await shop.sync.once();
  await enter(shop, karim, 'gave', 250);
  const device = await closeApp(shop);

  const other = await market.phoneOf(shop);
  await ringUp(other, 'sale', [lineOf(other, oil, { qty: 3000 })]);
  const proposalId = await enter(supplier, shopId, 'gave', 700);
  await syncAll(other, supplier);

  device.notifier.requestPermission = () => setTimeout(300, true);
  await syncInBackground(device);
  expect(device.notifier.shown.map(({ path }) => path).sort()).toEqual([
    `order/${proposalId}`,
    `product/${oil.id}`,
  ]);
  await other.sync.once();
  expect(due(other, karim)).toBe(250);

  await syncInBackground(device);
  expect([device.notifier.shown.length, device.reported]).toEqual([2, []]);
});

test('an app that is opened during the task writes into the same books', async () => {
  const shop = await market.shop();
  const karim = await addCustomer(shop, 'Karim', 100);
  const device = await closeApp(shop);

  const task = syncInBackground(device);
  await accountOf(device).open();
  const opened = accountOf(device).state.getState().shop;
  await enter(opened, karim, 'gave', 20);
  await task;
  await opened.sync.once();
  expect([due(opened, karim), due(await market.phoneOf(shop), karim)]).toEqual([120, 120]);
  expect(device.reported).toEqual([]);
});

test('with nobody signed in, the task ends quietly', async () => {
  const device = nodeDevice(market.server.url);
  await syncInBackground(device);
  expect([device.notifier.shown, device.reported]).toEqual([[], []]);
});
