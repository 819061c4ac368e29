import { paymentFrom } from '@jorakhata/domain/documents/payment';
import { costPrice, newProduct, packOf, sell, stockOf, buy } from '../test/counter/counter';
import { sellAmount } from '../test/counter/day-book';
import { addCustomer, cash, due, enter, taka, units } from '../test/support/phones';
import { linkedPair } from '../test/trade/bazar';
import { record } from '../test/trade/bills';
import { partners } from '../test/trade/pair';
import { counterOf } from './support/counter';
import { starting } from './support/handset';
import { expect, expectSynced, LOOKS, newShop, test } from './support/test';

async function grocery() {
  const shop = await newShop();
  const karim = await addCustomer(shop);
  const oil = await newProduct(shop, 'Oil', { unit: 'bottle', price: 185, cost: 170, stock: 20 });
  const egg = await newProduct(shop, 'Egg', { price: 12, cost: 9, stock: 96 });
  const packs = [packOf('sack', 50, 3600)];
  const rice = await newProduct(shop, 'Rice', {
    unit: 'kg',
    price: 75,
    cost: 68,
    stock: 100,
    packs,
  });
  await shop.sync.once();
  return { shop, karim, oil, egg, rice };
}

for (const look of LOOKS) {
  test(`cash and mobile money follow the counter, a cash-out and a count (${look.language})`, async ({
    open,
  }) => {
    const { shop } = await grocery();
    await sellAmount(shop, 3960);
    await shop.sync.once();
    const app = await open(shop, { ...look, path: '/cashbox' });
    const { t, money } = app;
    const counter = counterOf(app);
    const save = () => app.tap(t('kit.save'));
    const holds = async (inCash: number, byMobile: number) => {
      await app.seesFigure(`${t('counter.shop.cashInHand')} ${money(inCash)}`);
      await app.seesFigure(`${t('counter.shop.mobileNet')} ${money(byMobile)}`);
    };

    await test.step('the cashbox opens at ৳0, and questions more than it holds', async () => {
      await app.tap(starting(t('counter.shop.opening')));
      await app.fill(t('kit.amount'), '0');
      await save();
      await app.sees(t('counter.money.count.title'));
      await app.misses(t('counter.shop.mobileNet'));
      await app.misses(t('counter.money.transfer.title'));
      await app.shot('cashbox-plain');
      await app.tap(t('counter.shop.adjust'));
      await app.fill(t('kit.amount'), '99999');
      await app.fill(t('counter.shop.reason'), 'Home');
      await save();
      await app.sees(t('kit.doubts.overdrawn.cash', { amount: money(99_999), held: money(3960) }));
      await app.shot('doubt-cash');
      await app.tap(t('kit.doubts.no'));
      await app.fill(t('kit.amount'), '960');
      await save();
      await app.tap(starting(t('counter.shop.opening')));
      await app.tap(t('counter.money.alsoMobile'));
      await app.sees(t('counter.money.mobileOpeningHint'));
      await app.fill(t('kit.amount'), '6000');
      await save();
      await app.sees(t('counter.shop.openingHint'));
      await app.back();
      await holds(3000, 6000);
    });

    await test.step('৳500 by mobile gets change in cash, and a bill is split', async () => {
      await app.page.goto('/bill/sale');
      await counter.add('Oil');
      await counter.payOtherwise();
      await app.choose(t('ledger.mode.mobile'));
      await app.choose(money(500));
      await app.shot('pay-mobile-change');
      await app.tap(t('counter.sale.save'));
      await app.seesFigure(`${t('counter.sale.change')} ${money(315)}`);
      await counter.openReceipt();
      await app.sees(t('counter.money.changeInCash'));
      await app.shot('receipt-mobile-change');

      await app.tap(t('counter.sale.new'));
      await counter.add('Oil');
      await counter.payOtherwise();
      await app.fill(t('counter.sale.tendered'), '100');
      await app.tap(t('counter.money.restBy.mobile'));
      await app.shot('pay-split');
      await app.tap(t('counter.sale.save'));
      await counter.openReceipt();
      await app.sees(money(85));
      await app.sees(t('ledger.paidInFull'));
      await app.page.goto('/cashbox');
      await holds(2785, 6585);
    });

    await app.tap(starting(t('counter.money.transfer.title')));
    await app.fill(t('kit.amount'), '5000');
    await app.fill(t('counter.money.transfer.fee'), '92.50');
    await app.shot('transfer');
    await save();
    await holds(7785, 1492.5);

    await app.tap(starting(t('counter.money.count.title')));
    await app.fill(t('counter.money.count.cash'), '7700');
    await app.sees(t('counter.money.count.short', { amount: money(85) }));
    await app.shot('cash-count');
    await save();
    await holds(7700, 1492.5);
    await app.shot('cashbox-mobile');
    await app.tap(starting(`${t('kit.today')} `));
    await app.sees(t('counter.money.count.wasShort'));
    await app.shot('cash-day-mobile');

    await app.page.goto('/expenses');
    await app.seesFigure(`${t('kit.today')} ${money(92.5)}`);
    await app.tap(starting(t('counter.money.transfer.feeName')));
    await app.sees(t('counter.money.transfer.title'));
  });

  test(`a bargained total, free goods and a change of unit keep what was meant (${look.language})`, async ({
    open,
  }) => {
    const { shop, egg, rice } = await grocery();
    const mistyped = await buy(shop, rice, { qty: 2, total: 7200 });
    await shop.sync.once();
    const app = await open(shop, { ...look, path: `/receipt/${mistyped.id}` });
    const { t, format, money } = app;
    const counter = counterOf(app);
    const done = () => app.tap(t('kit.done'));
    const seesLine = (qty: number, unit: string, price: number) =>
      app.sees(`${format.quantity(units(qty), unit)} × ${money(price)}`);

    await app.tap(t('kit.edit'));
    await counter.openLine('Rice');
    await app.choose(starting(format.unit('sack')));
    await app.fill(t('counter.freeQty'), '4');
    await app.find('radiogroup', t('counter.money.freeUnit')).scrollIntoViewIfNeeded();
    await app.shot('line-free');
    await done();
    await seesLine(2, 'sack', 3600);
    await app.sees(t('counter.free', { qty: format.quantity(units(4), 'kg') }));
    await app.tap(t('counter.purchase.save'));
    await expectSynced(shop, () => [stockOf(shop, rice), costPrice(shop, rice)]).toEqual([
      204, 68.63,
    ]);

    await app.page.goto('/bill/sale');
    await counter.add('Egg');
    await counter.openLine('Egg');
    await app.choose(format.quantity(units(12)));
    await app.fill(t('counter.total'), '120');
    await done();
    await seesLine(12, 'piece', 10);
    await counter.add('Rice');
    await counter.openLine('Rice');
    await app.choose(starting(format.unit('sack')));
    await app.fill(t('counter.total'), '3500');
    await done();
    await seesLine(1, 'sack', 3500);
    await counter.add('Oil');
    await counter.openLine('Oil');
    await app.fill(t('counter.total'), '18');
    await done();
    await counter.payCash();
    const price = format.rate(taka(18), 'bottle');
    await app.sees(t('kit.doubts.underCost', { name: 'Oil', price, usual: money(170) }));
    await app.shot('doubt-price');
    await app.tap(t('kit.doubts.yes'));
    await counter.openReceipt();
    await app.tap(t('counter.void'));
    await app.tap(t('counter.voidYes'));
    await app.sees(t('counter.voided'));
    await app.page.goto('/bills/sale');
    await app.sees(t('counter.money.voided'));
    await app.shot('sales-voided');

    await app.page.goto(`/product/${egg.id}`);
    await app.tap(t('stock.count.action'));
    await app.fill(t('stock.count.inStock'), '62.5');
    await app.tap(t('kit.save'));
    await app.sees(
      t('kit.doubts.fraction', { name: 'Egg', qty: format.quantity(62_500, 'piece') }),
    );
    await app.tap(t('kit.doubts.no'));
    await app.fill(t('stock.count.inStock'), '62');
    await app.tap(t('kit.save'));
    await expectSynced(shop, () => stockOf(shop, egg)).toBe(62);
  });

  test(`money that was paid stays paid, and a paid-off sale is refunded (${look.language})`, async ({
    open,
  }) => {
    const { shop, karim, egg } = await grocery();
    const paid = await sell(shop, egg, { qty: 5 }, { contactId: karim });
    await shop.sync.once();
    const app = await open(shop, { ...look, path: `/receipt/${paid.id}` });
    const { t, money } = app;
    const counter = counterOf(app);
    const books = () => expectSynced(shop, () => [cash(shop), due(shop, karim)]);

    await app.tap(t('kit.edit'));
    await counter.showGoods();
    await counter.add('Oil');
    await app.tap(t('counter.sale.save'));
    await app.sees(t('counter.money.edited.wholeHint'));
    await app.shot('edited-payment');
    await app.tap(starting(t('counter.money.edited.same', { amount: money(60) })));
    await books().toEqual([60, 185]);

    await app.page.goto('/bill/sale');
    await counter.add('Oil');
    await counter.payOtherwise();
    await app.fill(t('counter.sale.tendered'), '100');
    await app.tap(t('counter.sale.save'));
    await app.sees(t('counter.partyNeeded'));
    await app.tap(t('kit.close'));
    await app.sees(t('counter.paidOf', { amount: money(100) }));
    await app.shot('counter-part-paid');
    await counter.payOnCredit();
    await app.tap(/^Karim/);
    await counter.openReceipt();
    await books().toEqual([160, 270]);

    await enter(shop, karim, 'got', 250, { mode: 'cash' });
    await shop.sync.once();
    await app.tap(t('counter.return'));
    await app.tap(t('counter.returnAll'));
    await app.seesFigure(`${t('counter.sale.refund')} ${money(165)}`);
    await app.shot('return-refund');
    await enter(shop, karim, 'got', 20, { mode: 'cash' });
    await shop.sync.once();
    await app.seesFigure(`${t('counter.sale.refund')} ${money(185)}`);
    await expect(app.find('radio', t('ledger.mode.cash'))).toBeChecked();
    await app.tap(t('counter.returnSave'));
    await books().toEqual([245, 0]);
  });
}

test('half a bottle is questioned on an order and on a return', async ({ open }) => {
  const { shop, supplier, supplierId } = await linkedPair(newShop);
  const details = { unit: 'bottle', price: 90, stock: 9, published: true };
  await newProduct(supplier, 'Vinegar', details);
  const sale = await sell(shop, await newProduct(shop, 'Vinegar', details));
  await Promise.all([shop.sync.once(), supplier.sync.once()]);
  const app = await open(shop, { path: `/contact/${supplierId}/catalog` });
  const takeHalf = async () => {
    await app.tap(/^Vinegar/);
    await app.fill(/Quantity|bottle/, '0.5');
    await app.tap('Done');
  };

  await takeHalf();
  await app.tap('Review order');
  await app.tap('Send order');
  await app.sees('Vinegar: 0.5 bottles is not a whole number.');
  await app.page.goto(`/return/${sale.id}`);
  await takeHalf();
  await app.tap('Save return');
  await app.sees('Vinegar: 0.5 bottles is not a whole number.');
});

for (const look of LOOKS) {
  test(`a partner sees both parts of a payment, and the free goods’ unit (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, ...pair } = await partners({ shop: newShop });
    const purchase = { ...pair.purchase(), ...paymentFrom(taka(3000), taka(2000)) };
    Object.assign(purchase.items[0], { freeQty: units(5), freeUnit: 'kg', freePerUnit: units(50) });
    await record(shop, purchase);
    await pair.sync();
    const app = await open(supplier, { ...look, path: `/order/${purchase.id}` });
    await app.sees(app.t('trade.terms.paid.cash'));
    await app.sees(app.t('trade.terms.paid.mobile'));
    await app.sees(new RegExp(app.format.quantity(units(5), 'kg')));
    await app.shot('proposal-split');
  });
}
