import { noteTally, saveStockTake } from '@/services/stock/stock-take';
import { newProduct, packOf, sell } from '../test/counter/counter';
import { buyDated, inDays } from '../test/stock/dated-goods';
import { stateOf, taka, units } from '../test/support/phones';
import { starting } from './support/handset';
import { expect, expectSynced, LOOKS, newShop, test } from './support/test';

const NAMES = {
  en: { eggs: 'Eggs', rice: 'Miniket rice' },
  bn: { eggs: 'ডিম', rice: 'মিনিকেট চাল' },
};

/** Its eggs fell from 120 to 4 in ten days, and nobody typed a level. */
async function grocery(names = NAMES.en) {
  const shop = await newShop();
  const eggs = await newProduct(shop, names.eggs, { price: 12.5, packs: [packOf('hali', 4, 50)] });
  const rice = await newProduct(shop, names.rice, { unit: 'kg', price: 75, cost: 69, stock: 75 });
  await buyDated(shop, eggs, { qty: 120, on: -10, price: 10 });
  await sell(shop, eggs, { qty: 116 }, { date: inDays(shop, -1) });
  await shop.sync.once();
  return { shop, eggs, rice, stored: ({ id }) => stateOf(shop).product.get(id) };
}

for (const look of LOOKS) {
  const names = NAMES[look.language];

  test(`a product with no typed level warns by itself (${look.language})`, async ({ open }) => {
    const app = await open((await grocery(names)).shop, { ...look, path: '/products' });
    const { t, format } = app;
    await app.sees(t('stock.status.low'));
    expect(await app.notifications()).toEqual([]);

    await app.tap(starting(t('stock.needRestocking', { count: 1 })));
    await app.text(format.quantity(units(45), 'hali')).click();
    await app.fill(t('kit.quantity'), '30');
    await app.tap(t('kit.done'));
    await app.sees(app.money(1200));
    await app.shot('reorder-typed');
    await app.back();

    await app.tap(starting(names.eggs));
    await app.text(format.quantity(units(34), 'piece')).click();
    await app.sees(t('stock.level.automaticHint'));
    await app.shot('low-stock-level');
    await app.choose(t('stock.level.off'));
    await app.tap(t('kit.save'));
    await app.sees(t('stock.page.averageCost'));
    await app.misses(t('stock.status.low'));
    await app.tap(starting(t('stock.form.lowStockAt')));
    await app.choose(t('stock.level.typed'));
    await app.fill(t('stock.form.lowStockAt'), '12');
    await app.tap(t('kit.save'));
    await app.sees(t('stock.status.low'));
  });

  test(`many prices and levels change in one list (${look.language})`, async ({ open }) => {
    const { shop, eggs, rice, stored } = await grocery(names);
    const app = await open(shop, { ...look, path: '/products' });
    const { t, format } = app;
    await app.sees(names.rice);
    await app.tap(t('kit.menu'));
    await app.tap(starting(t('stock.prices.title')));
    await app.fill(t('stock.prices.price', eggs), format.digits(15));
    await app.fill(t('stock.prices.level', rice), '2o');
    await app.shot('prices');
    await app.tap(t('stock.prices.save', { count: 2 }));
    await app.sees(t('stock.prices.wrong', rice));
    await app.fill(t('stock.prices.level', rice), '20');
    await app.fill(t('stock.prices.price', rice), '8');
    await app.tap(t('stock.prices.save', { count: 2 }));
    await app.tap(t('kit.doubts.no'));
    await app.fill(t('stock.prices.price', rice), '80');
    await app.tap(t('stock.prices.save', { count: 2 }));
    await expectSynced(shop, () => [eggs, rice].map(stored)).toMatchObject([
      { salePricePaisa: taka(15), packs: [{ pricePaisa: taka(60) }] },
      { salePricePaisa: taka(80), lowStockAt: units(20) },
    ]);
  });

  test(`archiving stock is questioned, and past stock-takes are listed (${look.language})`, async ({
    open,
  }) => {
    const { shop, eggs, rice } = await grocery(names);
    await noteTally(shop, eggs.id, units(1));
    await saveStockTake(shop);
    await shop.sync.once();
    const app = await open(shop, { ...look, path: `/product/${rice.id}` });
    const { t, money } = app;
    await app.tap(t('kit.menu'));
    await app.tap(starting(t('stock.page.archive')));
    await app.sees(t('stock.page.archiveAsk', rice));
    await app.sees(new RegExp(money(5175)));
    await app.shot('archive-with-stock');
    await app.tap(t('kit.cancel'));
    await app.misses(t('stock.page.archived'));

    await app.page.goto('/stock-take');
    await app.tap(t('stock.take.past'));
    await app.sees(money(-30));
    await app.shot('stock-takes');
    await app.text(money(-30)).click();
    await app.seesFigure(`${t('stock.take.short')} ${money(30)}`);
  });
}

test('a pack’s automatic price follows a corrected unit price and its own size', async ({
  open,
}) => {
  const shop = await newShop();
  const app = await open(shop, { path: '/product-form' });
  await app.fill('Name', 'Rice');
  await app.fill('Sale price', '7');
  await app.tap(/^More details/);
  await app.tap(/^Add a pack/);
  await app.fill('One pack holds', '50');
  await app.tap('Done');
  await app.sees('৳350.00');
  await app.fill('Sale price', '70');
  await app.text('৳3,500.00').click();
  await app.fill('One pack holds', '25');
  await app.tap('Done');
  await app.tap('Save');
  await expectSynced(shop, () => [...stateOf(shop).product.values()]).toMatchObject([
    { packs: [{ pricePaisa: taka(1750) }] },
  ]);
});

test('goods that were never counted show no stock figure', async ({ open }) => {
  const shop = await newShop();
  await sell(shop, await newProduct(shop, 'Sugar', { unit: 'kg', price: 130 }), { total: 20 });
  await shop.sync.once();
  const app = await open(shop, { path: '/products' });
  await app.sees('Not counted');
  await app.misses(/0\.154/);
  await app.tap(/^Sugar/);
  await app.sees('Sale');
  await app.misses(/^Stock .0\.154/);
});
