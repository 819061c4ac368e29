import { newProduct, returnGoods, sell } from '../test/counter/counter';
import { addCustomer, due, enter, syncAll } from '../test/support/phones';
import { anotherPhoneOf, expect, expectSynced, LOOKS, newShop, test } from './support/test';

/** Offline, one phone edits three entries to ৳550 and another, later, to ৳600. */
async function shopWithConflicts() {
  const first = await newShop();
  const karim = await addCustomer(first);
  const ids = [];
  for (let count = 0; count < 3; count++) ids.push(await enter(first, karim, 'gave', 500));
  await first.sync.once();

  const second = await anotherPhoneOf(first);
  for (const id of ids) await enter(first, karim, 'gave', 550, { id });
  for (const id of ids) await enter(second, karim, 'gave', 600, { id });
  await syncAll(first, second);
  return { shop: first, karim };
}

for (const look of LOOKS) {
  test(`a losing copy is restored, fixed or dropped (${look.language})`, async ({ open }) => {
    const { shop, karim } = await shopWithConflicts();
    const app = await open(shop, look);
    const { t, format } = app;
    const leaves = (count) => expect(app.text(t('sync.keptAside'))).toHaveCount(count);

    await app.seesFigure(`${t('ledger.youWillGet')} ${format.money(180_000)}`);
    await app.tap(new RegExp(t('sync.notice', { count: 3 })));
    await app.sees(t('sync.inBooks'));
    await app.shot('review');

    await app.tap(t('sync.use'));
    await leaves(2);

    await app.tap(t('sync.fix'));
    await app.fill(t('kit.amount'), '575');
    await app.tap(t('kit.save'));
    await leaves(1);

    await app.tap(t('sync.drop'));
    await app.sees(t('sync.dropTitle'));
    await app.tap(t('sync.drop'));
    await app.sees(t('sync.emptyTitle'));
    await app.shot('review-empty');

    await expectSynced(shop, () => due(shop, karim)).toBe(550 + 575 + 600);
  });
}

test('a return that another phone made first leads to its bill', async ({ open }) => {
  const shop = await newShop();
  const sale = await sell(shop, await newProduct(shop, 'Tea', { price: 100 }), { qty: 3 });
  await shop.sync.once();
  const app = await open(shop, { path: `/return/${sale.id}` });
  await app.tap('Return everything');
  await app.setOffline(true);
  await app.tap('Save return');
  await app.sees('Send receipt link');
  await returnGoods(shop, sale.id, { qty: 2 });
  await shop.sync.once();
  await app.setOffline(false);

  await app.back();
  await app.tap(/^1 change is not in your books/);
  await app.sees(/^Another phone returned these goods first/);
  await app.shot('review-return');
  await app.tap('Open the bill');
  await app.sees(`Sale ${sale.receiptNo}`);
  await app.sees('−৳200.00');
});
