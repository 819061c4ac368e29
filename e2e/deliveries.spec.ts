import { itemKeyOf } from '@jorakhata/domain/trade/mapping';
import { addContact, changeContact } from '@/services/ledger/contacts';
import { fetchCatalog } from '@/services/trade/catalogs';
import { stockOf } from '../test/counter/counter';
import { addCustomer, cash, due, enter, syncAll, taka, units } from '../test/support/phones';
import { agree } from '../test/support/proposals';
import { linkedPair, OIL_CODE, order, recordBill, stockShop } from '../test/trade/bazar';
import { deliver, leftOf, promisedOrder } from '../test/trade/deliveries/round';
import { counterOf } from './support/counter';
import { type Handset, starting } from './support/handset';
import { BANGLA, expect, expectSynced, LOOKS, newShop, test } from './support/test';

const [RICE, OIL] = ['Miniket rice', 'Soybean oil 1 L'];

const some = ({ format }: Handset, count: number, unit: string) =>
  format.quantity(units(count), unit);

async function addGoods(app: Handset, name: string, qty: number, price?: number) {
  const { t, format } = app;
  await app.tap(t('trade.orders.line.add'));
  await expect(app.find('heading', t('trade.orders.line.add'))).toBeVisible();
  await app.tap(starting(name));
  await expect(app.find('heading', name)).toBeVisible();
  await app.fill(t('kit.quantity'), format.digits(qty));
  if (price) await app.fill(t('trade.edit.price'), format.digits(price));
  await app.shot('order-line');
  await app.tap(t('kit.done'));
}

async function pay(app: Handset, label: string, amount: number) {
  await app.tap(starting(label));
  await app.fill(app.t('kit.amount'), app.format.digits(amount));
  await app.shot('order-paid');
  await app.tap(app.t('kit.done'));
}

for (const look of LOOKS) {
  test(`a morning’s round, to a linked buyer and to one who phoned (${look.language})`, async ({
    open,
  }) => {
    test.slow();
    const { shop, supplier, supplierId, shopId, rice, oil, ownOil } = await linkedPair(newShop);
    await agree(supplier, shop, await enter(supplier, shopId, 'gave', 10_000));
    const ownPrices = [{ itemKey: itemKeyOf(rice.id, 'sack', units(50)), pricePaisa: taka(3350) }];
    await changeContact(supplier, shopId, { ownPrices });
    const caller = await addCustomer(supplier, 'Bhai Bhai Store');
    await changeContact(supplier, caller, { creditLimitPaisa: taka(40_000) });
    await supplier.sync.once();
    await fetchCatalog(shop, supplierId);
    const id = await order(shop, supplierId, [
      [rice, 'sack', 4],
      [oil, 'carton', 2],
    ]);
    await shop.sync.once();
    const [seller, buyer] = await Promise.all([
      open(supplier, { ...look, path: `/order/${id}` }),
      open(shop, { ...look, path: '/inbox' }),
    ]);
    const { t, money } = seller;

    await seller.sees(t('trade.ifAccepted.sale'));
    await seller.shot('order-to-answer');
    await seller.tap(t('trade.orders.deliverLater'));
    await seller.choose(t('kit.today'));
    await seller.shot('order-promise');
    await seller.tap(t('trade.orders.promise'));
    await seller.sees(t('trade.status.promised'));
    await seller.back();
    await seller.tab(t('kit.tabs.products'));
    await seller.tap(starting(RICE));
    await seller.sees(t('trade.orders.promised', { qty: some(seller, 4, 'sack') }));
    await seller.shot('product-promised');
    await seller.back();
    await seller.tab(t('kit.tabs.shop'));
    await seller.sees(t('trade.orders.count', { count: 1 }));
    await seller.shot('shop-orders');
    await seller.tap(starting(t('trade.orders.saleOrder.list')));

    // The second order leaves the oil one carton short.
    await seller.setOffline(true);
    await seller.tap(t('trade.orders.add'));
    await seller.tap(/Bhai Bhai Store/);
    await addGoods(seller, RICE, 3);
    await addGoods(seller, OIL, 19);
    await seller.seesFigure(`${t('trade.part.total')} ${money(48_960)}`);
    await seller.shot('order-form');
    await seller.tap(t('kit.save'));
    await seller.tap(t('kit.doubts.yes'));
    await seller.sees(t('trade.orders.load.short', { qty: some(seller, 1, 'carton') }));
    await seller.sees(t('trade.concern.credit'));
    await seller.shot('to-deliver');
    await seller.tap(t('trade.orders.load.print'));
    await seller.tap(t('ledger.sharing.print.print'));
    expect((await seller.handovers())[0].text).toContain(some(seller, 7, 'sack'));

    await seller.tap(/^Bhai Bhai Store/);
    await seller.tap(t('kit.menu'));
    await seller.tap(t('trade.orders.edit'));
    await seller.tap(t('kit.less', { name: OIL }));
    await seller.tap(t('kit.save'));
    await seller.tap(t('kit.doubts.yes'));
    await seller.seesFigure(money(46_920));
    await seller.back();

    await seller.tap(/^Rahim Store/);
    await seller.tap(t('trade.orders.saleOrder.deliver'));
    await seller.tap(t('kit.less', { name: RICE }));
    await seller.sees(money(14_130));
    await seller.shot('what-is-going');
    await seller.tap(t('trade.orders.saleOrder.save'));
    await seller.sees(`${t('trade.orders.saleOrder.left')}: ${some(seller, 1, 'sack')} ${RICE}`);
    await seller.shot('delivery-receipt');
    await seller.back();
    await seller.sees(t('trade.orders.line.left', { qty: some(seller, 1, 'sack') }));
    await seller.back();

    await seller.tap(t('trade.orders.load.withMemos', { count: 2 }));
    await seller.find('checkbox', /^Rahim Store/).click();
    await seller.shot('send-several');
    await seller.tap(t('trade.orders.load.send', { count: 1 }));
    await seller.sees(new RegExp(money(40_000)));
    await seller.tap(t('kit.doubts.yes'));
    await seller.sees(t('trade.orders.load.sent', { count: 1 }));
    await seller.tap(t('ledger.sharing.print.print'));
    expect((await seller.handovers(2))[1].text).toContain(money(46_920));
    await seller.setOffline(false);
    await seller.choose(starting(t('trade.orders.onTheWay')));

    await buyer.tap(starting(`Haji Traders ${t('trade.orders.sent.receiver')}`));
    await buyer.sees(t('trade.orders.purchaseOrder.check'));
    await buyer.setOffline(true);
    await buyer.tap(t('stock.scanner.title'));
    await buyer.fill(t('stock.scanner.code'), OIL_CODE);
    await buyer.tap(t('stock.scanner.useCode'));
    await buyer.sees(t('trade.orders.line.sent', { qty: some(buyer, 2, 'carton') }));
    await buyer.tap(t('stock.scanner.title'));
    await pay(buyer, t('trade.orders.door.paid'), 5000);
    await buyer.sees(money(12_090));
    await buyer.sees(money(17_090));
    await buyer.shot('what-arrived');
    await buyer.tap(t('trade.orders.purchaseOrder.save'));
    await buyer.sees(t('trade.byMe.requestChange'));
    await buyer.shot('arrival-queued');
    await buyer.setOffline(false);

    await seller.sees(t('trade.status.editAsked'));
    await seller.shot('on-the-way');
    await seller.tap(/^Rahim Store/);
    await seller.sees(money(12_090));
    await seller.shot('arrival-to-agree');
    await seller.tap(t('trade.agree'));
    await buyer.sees(t('trade.status.accepted'));

    await buyer.tap(new RegExp(t('trade.orders.purchaseOrder.left')));
    await buyer.sees(t('trade.orders.line.left', { qty: some(buyer, 1, 'carton') }));
    await buyer.shot('order-part-delivered');
    await buyer.tap(t('kit.menu'));
    await buyer.tap(t('trade.orders.close'));
    await buyer.sees(t('trade.orders.closeBody'));
    await buyer.tap(t('trade.orders.close'));
    await seller.sees(t('trade.orders.state.closed'));

    await syncAll(shop, supplier);
    expect([due(shop, supplierId), due(supplier, shopId), due(supplier, caller)]).toEqual([
      -17_090, 17_090, 46_920,
    ]);
    expect([stockOf(supplier, rice), stockOf(supplier, oil), stockOf(shop, ownOil)]).toEqual([
      1200, 12, 12,
    ]);
    expect(cash(supplier)).toBe(5000);
  });

  test(`a salesman’s delivery is checked against the list that was shared (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    const { ownRice, ownOil } = await stockShop(shop);
    const salesman = await addContact(shop, { name: 'City Group', type: 'supplier' });
    await shop.sync.once();
    const app = await open(shop, { ...look, path: '/reorder' });
    const { t, format, money } = app;

    await app.tap(t('stock.reorder.share'));
    await app.sees(t('trade.orders.share.listOnly'));
    await app.shot('share-with-whom');
    await app.tap(/City Group/);
    expect((await app.handovers())[0].text).toContain(some(app, 80, 'kg'));
    await app.sees(t('stock.reorder.ordered', { qty: some(app, 12, 'bottle') }));
    await app.shot('reorder-on-order');

    await app.page.goto(`/contact/${salesman}`);
    await app.sees(t('trade.orders.dueOn', { day: t('kit.tomorrow') }));
    await app.shot('contact-orders');
    await app.tap(new RegExp(t('trade.orders.purchaseOrder.left')));
    await app.tap(t('trade.orders.purchaseOrder.deliver'));
    await app.tap(t('trade.orders.purchaseOrder.save'));
    await app.sees(t('trade.orders.line.needsPrice', { name: 'Teer oil' }));
    for (const [name, qty, price] of [
      ['Teer oil', 12, 170],
      ['Rice, loose', 50, 68],
    ] as const) {
      await app.tap(starting(`${name} [\\d০-৯]`));
      await app.fill(t('kit.quantity'), format.digits(qty));
      await app.fill(t('trade.edit.price'), format.digits(price));
      await app.tap(t('kit.done'));
    }
    await app.sees(t('trade.orders.line.orderedAt', { price: money(66) }));
    await app.shot('salesman-arrived');
    await app.tap(t('trade.orders.purchaseOrder.save'));
    await app.sees(`${t('trade.orders.purchaseOrder.left')}: ${some(app, 30, 'kg')} Rice, loose`);

    // More of it is then written in the usual form.
    await app.page.goto(`/bill/purchase?contactId=${salesman}`);
    await counterOf(app).add('Rice, loose');
    await counterOf(app).payOnCredit();
    await app.sees(t('trade.orders.ask.no'));
    await app.shot('from-the-order');
    await app.tap(t('trade.orders.ask.yes'));
    await expectSynced(shop, () => [
      stockOf(shop, ownRice),
      stockOf(shop, ownOil),
      due(shop, salesman),
    ]).toEqual([71, 12, -5508]);
    await app.page.goto('/orders/purchaseOrder');
    await app.sees(`${some(app, 29, 'kg')} Rice, loose`);
    await app.shot('on-order');
  });

  test(`an edit request is withdrawn, and another swaps a line and is agreed in one tap (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, shopId, rice, oil, ownOil } = await linkedPair(newShop);
    const id = await recordBill(supplier, 'sale', shopId, [rice, 'sack', 1], 3400);
    await supplier.sync.once();
    const [buyer, seller] = await Promise.all(
      [shop, supplier].map((user) => open(user, { ...look, path: `/order/${id}` })),
    );
    const { t, money } = buyer;

    await buyer.tap(t('trade.requestEdit'));
    await buyer.fill(t('kit.quantity'), '2');
    await buyer.tap(t('trade.edit.send'));
    await buyer.tap(t('trade.withdrawRequest'));
    await buyer.sees(t('trade.withdrawTitle'));
    await buyer.tap(t('trade.withdrawRequest'));
    await seller.sees(t('trade.byThem.withdrawRequest', { name: 'Rahim Store' }));

    await buyer.tap(t('trade.requestEdit'));
    await buyer.fill(t('kit.quantity'), '0');
    await addGoods(buyer, 'Teer oil', 10, 172);
    await pay(buyer, t('trade.part.paid'), 700);
    await buyer.seesFigure(`${t('trade.part.total')} ${money(1720)}`);
    await buyer.shot('edit-swap');
    await buyer.tap(t('trade.edit.send'));
    await seller.sees(t('trade.line.yours', { qty: some(seller, 10, 'bottle'), name: OIL }));
    await seller.shot('edit-swap-asked');
    await seller.tap(t('trade.agree'));
    await buyer.sees(t('trade.byThem.agree', { name: 'Haji Traders' }));

    await syncAll(shop, supplier);
    expect([due(supplier, shopId), cash(supplier), cash(shop)]).toEqual([1020, 700, -700]);
    expect([stockOf(supplier, rice), stockOf(supplier, oil), stockOf(shop, ownOil)]).toEqual([
      1500, 230, 10,
    ]);
  });
}

test('a delivery that a second phone sends again goes to review, and one that never came is undone', async ({
  open,
}) => {
  const { shop, supplier, id, rice } = await promisedOrder(newShop);
  const app = await open(supplier, { ...BANGLA, path: '/orders/saleOrder' });
  const { t } = app;
  await app.sees('Rahim Store');
  await app.setOffline(true);
  await app.tap(t('trade.orders.load.withMemos', { count: 1 }));
  await app.tap(t('trade.orders.load.send', { count: 1 }));
  await app.sees(t('trade.orders.load.sent', { count: 1 }));
  await app.tap(t('kit.close'));
  const sent = await deliver(supplier, id, [4, 2]);
  await supplier.sync.once();

  await app.setOffline(false);
  await app.tap(starting(t('sync.notice', { count: 1 })));
  await app.sees(t('problems.refusal.alreadyDelivered'));
  await app.shot('delivered-twice');
  await expectSynced(supplier, () => stockOf(supplier, rice)).toBe(1300);

  const buyer = await open(shop, { ...BANGLA, path: `/order/${sent}` });
  await buyer.tap(t('trade.orders.door.nothingCame'));
  await buyer.sees(t('trade.orders.door.nothingTitle'));
  await buyer.tap(t('trade.orders.door.nothingCame'));
  await expectSynced(supplier, () => leftOf(supplier, id)).toEqual(['4 sack', '2 carton']);
});

test('a count at the door is kept over a restart', async ({ open }) => {
  const { shop, supplier, id } = await promisedOrder(newShop);
  const sent = await deliver(supplier, id, [4, 2]);
  await supplier.sync.once();
  const app = await open(shop, { ...BANGLA, path: `/order/${sent}` });
  const { t, money } = app;
  await app.tap(t('kit.less', { name: RICE }));
  await pay(app, t('trade.orders.door.paid'), 6000);
  await app.sees(money(8280));
  await app.shot('counted-at-door');

  await app.page.reload();
  await app.sees(money(14_280));
  await app.sees(money(8280));
});
