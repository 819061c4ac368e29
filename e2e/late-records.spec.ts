import { dateOf, shiftDay } from '@jorakhata/domain/calendar';
import { countMoney } from '@/services/counter/cashbox';
import { saveDocument } from '@/services/documents';
import { countProduct } from '@/services/stock/counts';
import { loss, newProduct, profit, sell, stockOf } from '../test/counter/counter';
import { cash, taka, units } from '../test/support/phones';
import { counterOf } from './support/counter';
import { starting } from './support/handset';
import { expectSynced, LOOKS, newShop, test } from './support/test';

for (const look of LOOKS) {
  test(`what is written after a count that saw it is in the books once (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    const soap = await newProduct(shop, 'Soap', { price: 40 });
    const yesterday = shiftDay(shop.clock.today(), -1);
    const opening = { kind: 'count', id: shop.clock.newId(), date: shiftDay(yesterday, -1) };
    const items = [{ productId: soap.id, qty: units(42), unitCostPaisa: taka(30) }];
    await saveDocument(shop, { ...opening, items });
    const sale = await sell(shop, soap, { qty: 5 }, { date: yesterday });
    await countProduct(shop, soap.id, units(27));
    await countMoney(shop, { mode: 'cash', countedPaisa: taka(450) });
    await shop.sync.once();
    const app = await open(shop, { ...look, path: '/bill/sale' });
    const { t, format } = app;
    const counter = counterOf(app);
    const books = () =>
      expectSynced(shop, () => [stockOf(shop, soap), cash(shop), loss(shop), profit(shop)]);
    const explainCash = () => app.tap(t('counter.late.money.before'));

    await counter.add('Soap');
    await app.choose(format.quantity(units(5), 'piece'));
    await counter.payCash();
    await app.sees(t('counter.late.stock.title'));
    await app.shot('late-stock');
    await app.tap(t('counter.late.stock.before'));
    await app.sees(new RegExp(app.money(250)));
    await app.shot('late-money');
    await explainCash();
    await books().toEqual([27, 450, 150, 100]);

    await counter.add('Soap');
    await counter.showLines();
    await app.tap(t('counter.details'));
    await app.pickDay(t('kit.date'), yesterday);
    await app.choose(format.time(dateOf(yesterday).setHours(7)));
    await app.shot('late-hour');
    await app.tap(t('kit.done'));
    await app.shot('late-lines');
    await counter.payCash();
    await explainCash();
    await books().toEqual([27, 450, 120, 110]);

    await app.page.goto(`/return/${sale.id}`);
    await app.tap(t('kit.more', { name: 'Soap' }));
    await app.pickDay(t('kit.date'), yesterday);
    await app.shot('late-return');
    await app.tap(t('counter.returnSave'));
    await explainCash();
    await books().toEqual([27, 450, 150, 100]);

    await app.page.goto(`/product/${soap.id}`);
    await app.tap(t('stock.adjust.action'));
    await app.fill(t('stock.adjust.howMuch'), '3');
    await app.pickDay(t('kit.date'), yesterday);
    await app.shot('late-write-off');
    await app.tap(t('stock.adjust.save'));
    await app.misses(t('stock.adjust.save'));

    await app.page.goto(`/stock-record/${opening.id}`);
    await app.tap(starting('Soap'));
    await app.fill(t('stock.record.rightQty'), '40');
    await app.shot('miscount');
    await app.tap(t('kit.save'));
    await books().toEqual([27, 450, 90, 100]);
  });
}
