import { MAX_PAISA } from '@jorakhata/domain/money/amount';
import { itemKeyOf } from '@jorakhata/domain/trade/mapping';
import { expect, test } from 'vitest';
import { changeProduct } from '@/services/stock/products';
import { acceptSeveral, rematch } from '@/services/trade/answers';
import { fetchCatalog } from '@/services/trade/catalogs';
import { awaitingMe } from '@/services/trade/inbox';
import { saveMapping } from '@/services/trade/mappings';
import { costPrice, newProduct, packOf, profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { due, stateOf, syncAll, taka, units } from '../support/phones';
import { agree } from '../support/proposals';
import { linkedPair, order, productsNamed, recordBill } from './bazar';

const market = openMarket();

async function partners() {
  const pair = await linkedPair(market.shop);
  const { shop, supplier, supplierId, rice, ownRice } = pair;
  const sack = {
    itemKey: itemKeyOf(rice.id, 'sack', units(50)),
    name: rice.name,
    unit: 'sack',
    factor: units(50),
  };
  return {
    ...pair,
    mapSack: (kg: number) =>
      saveMapping(shop, supplierId, sack, { productId: ownRice.id, factor: units(kg) }),
    async acceptAll() {
      await syncAll(shop, supplier);
      for (const phone of [shop, supplier]) await acceptSeveral(phone, awaitingMe(stateOf(phone)));
      await syncAll(shop, supplier);
    },
  };
}

test('a mapping is asked once, and lands orders and sales in the buyer’s own units', async () => {
  const { shop, supplier, supplierId, shopId, rice, ownRice, mapSack, acceptAll } =
    await partners();
  await mapSack(50);
  await order(shop, supplierId, [[rice, 'sack', 4]]);
  await acceptAll();
  expect([stockOf(shop, ownRice), costPrice(shop, ownRice)]).toEqual([220, 67.82]);

  await recordBill(supplier, 'sale', shopId, [rice, 'sack', 1], 3400);
  await recordBill(supplier, 'sale', shopId, [rice, 'kg', 5], 72);
  await acceptAll();
  expect([stockOf(shop, ownRice), productsNamed(shop, rice.name)]).toEqual([275, []]);
});

test('the buyer’s mapping spares the supplier from matching a recorded purchase', async () => {
  const { shop, supplier, supplierId, rice, ownRice, mapSack, acceptAll } = await partners();
  await mapSack(50);
  await recordBill(
    shop,
    'purchase',
    supplierId,
    [{ ...ownRice, packs: rice.packs }, 'sack', 2],
    3550,
  );
  await recordBill(shop, 'purchase', supplierId, [ownRice, 'kg', 10], 70);
  await acceptAll();
  expect([stockOf(supplier, rice), profit(supplier)]).toEqual([1390, 650]);
});

test('goods that are new to a buyer become one product, in whatever units they are ordered', async () => {
  const { shop, supplierId, biscuit, acceptAll } = await partners();
  await order(shop, supplierId, [[biscuit, 'carton', 1]]);
  await order(shop, supplierId, [[biscuit, 'packet', 5]]);
  await acceptAll();
  expect(productsNamed(shop, biscuit.name).map((product) => stockOf(shop, product))).toEqual([53]);
});

test('a pack whose size was mistyped makes a product that the buyer can still pull', async () => {
  const { shop, supplier, supplierId, shopId, acceptAll } = await partners();
  const packs = [packOf('drum', 0.001, 120_000)];
  const ghee = await newProduct(supplier, 'Ghee', { unit: 'kg', price: 1200, packs });
  await recordBill(supplier, 'sale', shopId, [ghee, 'drum', 1], 120_000);
  await acceptAll();
  expect(due(shop, supplierId)).toBe(-120_000);
  expect(productsNamed(shop, 'Ghee')).toMatchObject([{ salePricePaisa: MAX_PAISA }]);
});

test('a mapping that is corrected while an order waits is the one that counts', async () => {
  const { shop, supplierId, rice, ownRice, mapSack, acceptAll } = await partners();
  await mapSack(5);
  await order(shop, supplierId, [[rice, 'sack', 1]]);
  await mapSack(49);
  await acceptAll();
  expect(stockOf(shop, ownRice)).toBe(69);
});

test('a mapping follows the supplier’s pack when its size changes', async () => {
  const { shop, supplier, supplierId, rice, ownRice, mapSack, acceptAll } = await partners();
  await mapSack(50);
  await changeProduct(supplier, rice.id, {
    packs: [{ ...rice.packs[0], factor: units(25), pricePaisa: taka(1700) }],
  });
  await supplier.sync.once();
  await fetchCatalog(shop, supplierId);
  for (const expected of [70, 120]) {
    await order(shop, supplierId, [[rice, 'sack', 2]]);
    await acceptAll();
    expect(stockOf(shop, ownRice)).toBe(expected);
  }
});

test('an unmatched line moves no stock for a supplier until it is matched, and is then remembered', async () => {
  const { shop, supplier, supplierId, shopId, rice, ownRice, acceptAll } = await partners();
  const id = await recordBill(shop, 'purchase', supplierId, [ownRice, 'kg', 100], 70);
  await acceptAll();
  expect([stockOf(supplier, rice), due(supplier, shopId)]).toEqual([1500, 7000]);

  await rematch(supplier, { id }, [{ itemIndex: 0, productId: rice.id, factor: units(1) }]);
  await recordBill(shop, 'purchase', supplierId, [ownRice, 'kg', 10], 70);
  await acceptAll();
  expect([stockOf(supplier, rice), profit(supplier)]).toEqual([1390, 550]);
});

test('a match that is chosen on accepting beats the barcode', async () => {
  const { shop, supplier, shopId, oil, ownOil, ownRice } = await partners();
  const id = await recordBill(supplier, 'sale', shopId, [oil, 'carton', 1], 2040);
  await agree(supplier, shop, id, [{ itemIndex: 0, productId: ownRice.id, factor: units(11) }]);
  expect([stockOf(shop, ownOil), stockOf(shop, ownRice)]).toEqual([0, 31]);
});

test('a product made for an unmatched line is archived when the line is matched after all', async () => {
  const { shop, supplierId, rice, ownRice, acceptAll } = await partners();
  const id = await order(shop, supplierId, [[rice, 'sack', 1]]);
  await acceptAll();
  await order(shop, supplierId, [[rice, 'kg', 5]]);
  await rematch(shop, { id }, [{ itemIndex: 0, productId: ownRice.id, factor: units(50) }]);
  await acceptAll();
  const [made] = productsNamed(shop, rice.name);
  expect([stockOf(shop, ownRice), stockOf(shop, made), made.archived]).toEqual([75, 0, true]);
});

test.for(['priced', 'bought again'])('a made product that was %s stays', async (what) => {
  const { shop, supplierId, rice, ownRice, acceptAll } = await partners();
  const id = await order(shop, supplierId, [[rice, 'sack', 1]]);
  await acceptAll();
  const [made] = productsNamed(shop, rice.name);
  if (what === 'priced') await changeProduct(shop, made.id, { salePricePaisa: taka(75) });
  else await order(shop, supplierId, [[rice, 'sack', 1]]);
  await acceptAll();
  await rematch(shop, { id }, [{ itemIndex: 0, productId: ownRice.id, factor: units(50) }]);
  await shop.sync.once();
  expect(productsNamed(shop, rice.name)).toMatchObject([{ archived: false }]);
});

test.for(['order', 'sale'])(
  'an archived product comes back when its goods are bought by %s',
  async (kind) => {
    const { shop, supplier, supplierId, shopId, rice, ownRice, mapSack, acceptAll } =
      await partners();
    await mapSack(50);
    await changeProduct(shop, ownRice.id, { archived: true });
    if (kind === 'order') await order(shop, supplierId, [[rice, 'sack', 1]]);
    else await recordBill(supplier, 'sale', shopId, [rice, 'sack', 1], 3400);
    await acceptAll();
    expect([stockOf(shop, ownRice), stateOf(shop).product.get(ownRice.id).archived]).toEqual([
      70,
      false,
    ]);
  },
);
