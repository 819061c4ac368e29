import { DAY_MS } from '@jorakhata/domain/calendar';
import { lowStockLevelOf, stockStatusOf } from '@jorakhata/domain/stock/status';
import { expect, test } from 'vitest';
import { levelOf } from '@/database/selectors';
import { alertsRaised } from '@/services/pending-alerts';
import { watchAutomaticLevels } from '@/services/stock/automatic-levels';
import { watchLowStock } from '@/services/stock/low-stock-alerts';
import { changeProduct } from '@/services/stock/products';
import { newProduct, sell } from '../counter/counter';
import { openMarket } from '../support/market';
import { type Phone, stateOf, units } from '../support/phones';
import { buyDated, inDays } from './dated-goods';

const market = openMarket();

async function launch(shop: Phone) {
  const stop = watchAutomaticLevels(shop);
  await alertsRaised();
  stop();
}

async function shopWithEggs({ daysAgo, sold }) {
  const shop = await market.shop();
  const eggs = await newProduct(shop, 'Eggs', { price: 60 });
  await buyDated(shop, eggs, { qty: 120, on: -daysAgo });
  await sell(shop, eggs, { qty: sold }, { date: inDays(shop, -1) });
  watchLowStock(shop);
  await launch(shop);
  const standing = () => {
    const now = [stateOf(shop).product.get(eggs.id), levelOf(stateOf(shop), eggs.id)];
    return [lowStockLevelOf(...now), stockStatusOf(...now, shop.clock.today())];
  };
  const alerts = async () => {
    await alertsRaised();
    expect(shop.device.reported).toEqual([]);
    return shop.device.notifier.shown.map(({ body }) => body);
  };
  return { shop, eggs, standing, alerts };
}

test('after a week the level is three days of sales, and it stands for the day', async () => {
  const { shop, eggs, standing, alerts } = await shopWithEggs({ daysAgo: 7, sold: 70 });
  expect(standing()).toEqual([units(30), 'enough']);
  await sell(shop, eggs, { qty: 46 }, { date: inDays(shop, -2) });
  await launch(shop);
  expect(standing()).toEqual([units(30), 'low']);
  expect(await alerts()).toEqual(['Only 4 pieces left.']);
});

test('before a week the level is zero, so running out alerts', async () => {
  const { shop, eggs, standing, alerts } = await shopWithEggs({ daysAgo: 6, sold: 116 });
  expect(standing()).toEqual([0, 'enough']);
  await sell(shop, eggs, { qty: 4 });
  expect(await alerts()).toEqual(['None left.']);
});

test('a phone’s first levels give badges and no notification, and can be typed over or turned off', async () => {
  const { shop, eggs, standing, alerts } = await shopWithEggs({ daysAgo: 10, sold: 116 });
  expect(standing()).toEqual([units(34), 'low']);
  await changeProduct(shop, eggs.id, { lowStockAt: units(2) });
  expect(standing()).toEqual([units(2), 'enough']);
  await changeProduct(shop, eggs.id, { lowStockAt: undefined, lowStockOff: true });
  await sell(shop, eggs, { qty: 4 });
  expect(standing()).toEqual([undefined, 'out']);
  expect(await alerts()).toEqual([]);
});

test('a later day’s higher level alerts for what it makes low', async () => {
  const { shop, standing, alerts } = await shopWithEggs({ daysAgo: 6, sold: 105 });
  shop.device.now = () => Date.now() + DAY_MS;
  await launch(shop);
  expect(standing()).toEqual([units(45), 'low']);
  expect(await alerts()).toEqual(['Only 15 pieces left.']);
});

test('goods that expire overnight and leave too few good ones alert once', async () => {
  const { shop, eggs, standing, alerts } = await shopWithEggs({ daysAgo: 2, sold: 115 });
  await buyDated(shop, eggs, { qty: 30, expires: 0 });
  await changeProduct(shop, eggs.id, { lowStockAt: units(12) });
  expect(await alerts()).toEqual([]);
  shop.device.now = () => Date.now() + DAY_MS;
  await launch(shop);
  await sell(shop, eggs, { qty: 5 });
  expect(standing()).toEqual([units(12), 'expired']);
  expect(await alerts()).toEqual(['Only 5 pieces left.']);
});
