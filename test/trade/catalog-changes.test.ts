import { expect, test } from 'vitest';
import { addProduct, changeProduct } from '@/services/stock/products';
import { cachedCatalog, fetchCatalog, publishCatalog } from '@/services/trade/catalogs';
import { openMarket } from '../support/market';
import { linkedPair } from './bazar';

const market = openMarket();

test('a held catalogue is brought up to date by a part of it, and then equals a fresh one', async () => {
  const { shop, supplier, supplierId, rice, oil } = await linkedPair(market.shop);
  const add = (name: string) =>
    addProduct(supplier, { name, salePricePaisa: 500, published: true });
  for (let count = 0; count < 200; count++) await add(`Soap ${count}`);
  const fresh = await market.phoneOf(shop);
  let sent;
  shop.network = async (call, deliver) => (sent = await deliver(call));

  async function itemsSent(change = {}) {
    await supplier.sync.once();
    await fetchCatalog(shop, supplierId, { ...(await cachedCatalog(shop, supplierId)), ...change });
    const { items } = await fetchCatalog(fresh, supplierId);
    expect((await cachedCatalog(shop, supplierId)).items).toEqual(items);
    return sent.items?.length ?? 0;
  }
  expect([await itemsSent(), await itemsSent()]).toEqual([203, 0]);

  for (const change of [
    () => changeProduct(supplier, rice.id, { salePricePaisa: 7400 }),
    () => changeProduct(supplier, oil.id, { published: false }),
    () => add('Salt'),
  ]) {
    await change();
    expect(await itemsSent()).toBeLessThan(70);
  }

  const firstReleaseEdition = 'x'.repeat(43);
  expect(await itemsSent({ edition: firstReleaseEdition })).toBe(203);
  await publishCatalog(supplier, false);
  expect(await itemsSent()).toBe(0);
});
