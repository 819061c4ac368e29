import { countProduct, writeOff } from '@/services/stock/counts';
import { buy, newProduct, returnGoods, sell } from '../test/counter/counter';
import { units } from '../test/support/phones';
import { starting } from './support/handset';
import { expect, LOOKS, newShop, test } from './support/test';

for (const look of LOOKS) {
  test(`a cost that was wrong puts past profit right, and one that changed does not (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    const soap = await newProduct(shop, 'Soap', { price: 60, cost: 520, stock: 10 });
    await sell(shop, soap, { qty: 3 });
    await shop.sync.once();
    const app = await open(shop, look);
    const { t, money } = app;

    async function typeCost(cost: string) {
      await app.tap(t('stock.form.edit'));
      await app.fill(t('stock.form.cost'), cost);
      await app.tap(t('kit.save'));
      await app.sees(t('stock.costChange.title'));
    }

    await app.tab(t('kit.tabs.products'));
    await app.tap(starting('Soap'));
    await typeCost('52');
    await app.shot('cost-question');
    await app.tap(t('kit.close'));
    await expect(app.find('textbox', t('stock.form.cost'))).toHaveValue('52');
    await app.tap(t('kit.save'));
    await app.tap(starting(t('stock.costChange.wrong', { old: money(520) })));
    await expect(app.page).toHaveURL(/\/product\//);

    await typeCost('55');
    await app.tap(starting(t('stock.costChange.changed')));
    await app.sees(money(7 * 55));
    await app.back();

    await app.tab(t('kit.tabs.shop'));
    await app.seesFigure(`${t('ledger.todaysProfit')} ${money(24)}`);
    await app.misses(t('counter.shop.gains'));
    await app.tap(starting(t('counter.sale.list')));
    await app.tap(/Soap/);
    await app.sees(t('counter.shop.onlyYou'));
    await app.sees(money(24));
    await app.shot('receipt-profit');
  });

  test(`gains and losses show on Shop and lead to their records (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    const rice = await newProduct(shop, 'Rice', { unit: 'kg', price: 75, cost: 66, stock: 300 });
    const oil = await newProduct(shop, 'Oil', { price: 90, cost: 50, stock: 20 });
    await countProduct(shop, rice.id, units(95));
    await writeOff(shop, rice.id, units(1), 'damaged');
    await returnGoods(shop, (await buy(shop, oil, { qty: 20, price: 80 })).id, { qty: 10 });
    await returnGoods(shop, (await sell(shop, oil, { qty: 2 })).id, { reason: 'damaged' });
    await shop.sync.once();
    const app = await open(shop, { ...look, path: '/shop' });
    const { t, money } = app;

    await app.sees(money(13_661));
    await app.sees(t('counter.shop.stockGain'));
    await app.text(t('counter.shop.week')).scrollIntoViewIfNeeded();
    await app.shot('shop-gains');
    await app.tap(t('counter.shop.gains'));
    await app.seesFigure(`${t('counter.shop.lostThisMonth')} ${money(13_661)}`);
    await app.seesFigure(`${t('counter.shop.gainedThisMonth')} ${money(150)}`);
    await app.sees(money(13_530));
    await app.shot('gains');

    await app.tap(starting(t('ledger.kind.purchaseReturn')));
    await app.sees(t('counter.shop.gainCause.purchaseReturn'));
    await app.shot('return-gain');
    await app.back();

    await app.tap(starting(t('ledger.kind.count')));
    await app.seesFigure(`${t('stock.take.short')} ${money(13_530)}`);
    await app.tap(t('stock.record.delete'));
    await app.tap(t('kit.delete'));
    await app.seesFigure(`${t('counter.shop.lostThisMonth')} ${money(131)}`);
    await app.back();

    await app.tap(starting(t('counter.shop.stockGain')));
    await expect(app.page).toHaveURL(/\/gains/);
    await app.back();
    await app.tab(t('kit.tabs.products'));
    await app.tap(starting('Oil'));
    await app.text(t('stock.reason.damaged')).scrollIntoViewIfNeeded();
    await app.shot('damaged-return-move');
  });
}
