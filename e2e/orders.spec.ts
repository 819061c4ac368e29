import { addContact } from '@/services/ledger/contacts';
import { changeProduct } from '@/services/stock/products';
import { stockOf } from '../test/counter/counter';
import { due, syncAll, taka, units } from '../test/support/phones';
import { agree } from '../test/support/proposals';
import {
  linkedPair,
  OIL_CODE,
  order,
  productsNamed,
  repriceSack,
  stockShop,
  stockWarehouse,
} from '../test/trade/bazar';
import { counterOf } from './support/counter';
import { type Handset, starting } from './support/handset';
import { BANGLA, expect, LOOKS, newShop, test } from './support/test';

async function add(app: Handset, name: string, times = 1) {
  for (let count = 0; count < times; count++) await app.tap(app.t('kit.more', { name }));
}

for (const look of LOOKS) {
  test(`from an invitation to an edited order in stock (${look.language})`, async ({ open }) => {
    const [shop, supplier] = await Promise.all([newShop(), newShop('Haji Traders')]);
    const { rice } = await stockWarehouse(supplier, false);
    const { ownRice, ownOil } = await stockShop(shop);
    const supplierId = await addContact(shop, {
      name: 'Haji Traders',
      phone: supplier.phone,
      type: 'supplier',
    });
    await syncAll(shop, supplier);
    const [buyer, seller] = await Promise.all([
      open(shop, { ...look, path: '/inbox' }),
      open(supplier, { ...look, path: '/publish' }),
    ]);
    const { t, format, money } = buyer;

    await seller.find('switch', starting(t('trade.publish.switch'))).click();
    await seller.find('checkbox', /^Miniket rice/).click();
    await seller.sees(t('trade.publish.count', { count: 1 }));
    await seller.shot('publish');
    await seller.tap(t('trade.publish.addAll', { count: 2 }));
    await seller.tap(t('trade.publish.preview'));
    await seller.sees(`${money(172)} / ${format.unit('bottle')}`);
    await seller.shot('publish-preview');
    await seller.back();
    await seller.back();

    await buyer.sees(t('trade.inbox.noLinks'));
    await buyer.shot('inbox-empty');
    await buyer.tap(t('trade.inbox.chooseContact'));
    await buyer.tap(/^Haji Traders/);
    await buyer.sees(t('trade.link.privateBody'));
    await buyer.shot('link-invite');
    await buyer.tap(t('trade.link.invite'));
    await buyer.tap(t('trade.tell'));
    await buyer.tap(t('ledger.sharing.bySms'));
    expect(await buyer.handovers()).toMatchObject([{ via: 'sms', to: supplier.phone }]);
    await buyer.shot('link-waiting');

    await seller.tab(t('kit.tabs.inbox'));
    await seller.tap(t('trade.link.accept'));
    await seller.shot('link-who');
    await seller.tap(starting(t('trade.link.new.customer')));
    await buyer.sees(t('trade.link.linked'));
    await buyer.shot('link-active');

    await buyer.tap(starting(t('trade.catalog.title')));
    await buyer.tap(/^Miniket rice/);
    await buyer.fill(starting(money(3400)), format.digits(5));
    await buyer.shot('catalog-packs');
    await buyer.tap(t('kit.done'));
    await add(buyer, 'Soybean oil 1 L', 2);
    await add(buyer, 'Toast biscuit');
    await buyer.shot('catalog');
    await buyer.tap(t('trade.cart.review'));
    await buyer.tap(starting(`${t('trade.line.match')} Miniket rice`));
    await buyer.find('checkbox', /^Rice, loose/).click();
    await buyer.shot('match');
    await buyer.tap(t('kit.save'));
    await buyer.sees(
      t('trade.line.yours', { qty: format.quantity(units(250), 'kg'), name: 'Rice, loose' }),
    );
    await buyer.shot('order-review');
    await buyer.tap(t('trade.cart.send'));
    await buyer.sees(t('trade.status.theirs'));
    await buyer.shot('order-sent');

    await expect
      .poll(async () => (await seller.notifications()).at(-1))
      .toMatchObject({
        title: 'Rahim Store',
        body: `${t('trade.says.order.receiver')} · ${money(22_080)}`,
      });
    await seller.tapNotification();
    await seller.sees(t('trade.ifAccepted.sale'));
    await seller.shot('order-received');
    await seller.tap(t('trade.requestEdit'));
    await seller.tap(t('trade.edit.send'));
    await seller.sees(t('trade.edit.unchanged'));
    await seller.find('group', 'Miniket rice').getByLabel(t('kit.quantity')).fill('4');
    await seller.seesFigure(`${t('trade.part.total')} ${money(18_680)}`);
    await seller.shot('edit-request');
    await seller.tap(t('trade.edit.send'));

    await buyer.sees(t('trade.byThem.requestChange', { name: 'Haji Traders' }));
    await buyer.shot('edit-asked');
    await buyer.tap(t('trade.agree'));
    await seller.sees(t('trade.byThem.agree', { name: 'Rahim Store' }));
    await buyer.sees(t('trade.status.accepted'));
    await buyer.text(t('trade.byMe.agree')).scrollIntoViewIfNeeded();
    await buyer.shot('order-accepted');

    await syncAll(shop, supplier);
    expect(due(shop, supplierId)).toBe(-18_680);
    const products = [ownRice, ownOil, ...productsNamed(shop, 'Toast biscuit')];
    expect(products.map((product) => stockOf(shop, product))).toEqual([220, 24, 48]);
    expect(stockOf(supplier, rice)).toBe(1300);

    await buyer.back();
    await buyer.tap(starting(t('trade.match.list')));
    await buyer.sees(t('trade.match.future'));
    await buyer.shot('mappings');
  });
}

test('a recorded purchase is accepted in three taps, and a rejected sale is undone', async ({
  open,
}) => {
  const { shop, supplier, supplierId, shopId, oil, biscuit, ownOil } = await linkedPair(newShop);
  await changeProduct(shop, ownOil.id, {}, { unitCostPaisa: taka(172) });
  await shop.sync.once();
  const [buyer, seller] = await Promise.all([
    open(shop, { ...BANGLA, path: `/bill/purchase?contactId=${supplierId}` }),
    open(supplier, { ...BANGLA, path: `/bill/sale?contactId=${shopId}` }),
  ]);
  const { t } = buyer;
  for (const [app, product] of [
    [buyer, 'Teer oil'],
    [seller, 'Toast biscuit'],
  ] as const) {
    const counter = counterOf(app);
    await counter.add(product);
    await counter.payOnCredit();
    await counter.seesSaved();
    await app.back();
  }

  await seller.tab(t('kit.tabs.inbox'));
  await seller.tap(starting(`Rahim Store ${t('trade.says.purchase.receiver')}`));
  await seller.sees(t('trade.accept'));
  await seller.misses(starting(t('trade.line.ownPrice', { price: '' }).trim()));
  await seller.tap(t('trade.accept'));
  await seller.sees(t('trade.status.accepted'));

  await buyer.tab(t('kit.tabs.inbox'));
  await buyer.tap(starting(`Haji Traders ${t('trade.says.sale.receiver')}`));
  await buyer.sees(t('trade.line.newProduct'));
  await buyer.shot('sale-received');
  await buyer.tap(t('trade.reject'));
  await buyer.fill(t('trade.rejecting.reason'), 'It never came');
  await buyer.tap(t('trade.reject'));
  await expect
    .poll(async () => (await seller.notifications()).at(-1)?.body)
    .toContain(t('trade.byThem.reject', { name: 'Rahim Store' }));
  await seller.tapNotification();
  await seller.sees('It never came');
  await seller.shot('sale-rejected');
  await syncAll(shop, supplier);
  expect([stockOf(supplier, oil), stockOf(supplier, biscuit), due(supplier, shopId)]).toEqual([
    239, 480, 172,
  ]);

  await seller.tap(t('trade.sendCopy'));
  await seller.tap(t('ledger.entry.send'));
  await buyer.tap(t('trade.next', { count: 1 }));
  await buyer.tap(t('trade.accept'));
  await buyer.text(t('trade.line.atCost')).scrollIntoViewIfNeeded();
  await buyer.shot('sale-accepted');
  await buyer.tap(new RegExp(t('trade.line.atCost')));
  await expect(buyer.screen.getByRole('textbox').first()).toHaveValue('Toast biscuit');
  await syncAll(shop, supplier);
  expect([due(shop, supplierId), due(supplier, shopId)]).toEqual([-197, 197]);
});

test('a cart survives a restart, and an order queued across a price change comes back', async ({
  open,
}) => {
  const { shop, supplier, supplierId, rice } = await linkedPair(newShop);
  const [buyer, seller] = await Promise.all([
    open(shop, { ...BANGLA, path: `/contact/${supplierId}/catalog` }),
    open(supplier, { ...BANGLA, path: '/inbox' }),
  ]);
  const { t, money } = buyer;
  await add(buyer, 'Miniket rice', 2);
  await buyer.tap(t('stock.scanner.title'));
  await buyer.fill(t('stock.scanner.code'), OIL_CODE);
  await buyer.tap(t('stock.scanner.useCode'));
  await buyer.misses('Miniket rice');
  await buyer.sees('Soybean oil 1 L');
  await buyer.page.goto(`/contact/${supplierId}`);
  await buyer.sees(t('trade.catalog.title'));

  await buyer.setOffline(true);
  await buyer.tap(t('trade.catalog.title'));
  await buyer.seesFigure(`${t('ledger.items', { count: 1 })} ${money(6800)}`);
  await buyer.tap(t('trade.cart.review'));
  await buyer.tap(t('trade.cart.send'));
  await buyer.sees(t('trade.queued', { what: t('trade.step.send') }));
  await buyer.shot('order-queued');
  await repriceSack(supplier, rice, 3550);

  await buyer.setOffline(false);
  await buyer.sees(t('trade.status.repriced'));
  await buyer.sees(money(3550));
  await buyer.shot('order-repriced');
  await seller.sees(t('trade.inbox.clear'));
  await buyer.tap(t('trade.takePrices'));
  await seller.tap(starting(`Rahim Store.*${money(7100)}`));
  await buyer.tap(t('kit.edit'));
  await add(buyer, 'Miniket rice');
  await buyer.tap(t('trade.cart.review'));
  await buyer.tap(t('trade.cart.send'));
  await seller.seesFigure(money(10_650));
  await seller.tap(t('trade.accept'));
  await buyer.sees(t('trade.status.accepted'));
  await buyer.back();
  await buyer.seesFigure(`${t('ledger.youWillGive')} ${money(10_650)}`);
});

test('low stock is a sent order in four taps, and the last order can be repeated', async ({
  open,
}) => {
  const { shop, supplier, supplierId, rice, oil, ownOil } = await linkedPair(newShop);
  const id = await order(shop, supplierId, [
    [oil, 'carton', 1],
    [rice, 'sack', 1],
  ]);
  await agree(shop, supplier, id);
  await repriceSack(supplier, rice, 3460);
  await changeProduct(shop, ownOil.id, {}, { qty: units(2) });
  await shop.sync.once();

  const buyer = await open(shop);
  await buyer.tab('Shop');
  await buyer.tap(/Reorder$/);
  await buyer.tap(/^Order/);
  await buyer.tap('Send order');
  await buyer.sees('Waiting for them');
  await buyer.sees('1 carton × ৳2,040.00');

  await buyer.page.goto(`/contact/${supplierId}/catalog`);
  await buyer.choose('Bought before');
  await buyer.sees('৳60.00 up on last order');
  await buyer.misses('Toast biscuit');
  await buyer.shot('catalog-bought-before');
  await buyer.screen.getByLabel('Search 3 products').fill('teer');
  await buyer.misses('Miniket rice');
  await buyer.sees('Soybean oil 1 L');
  await buyer.tap('Repeat last order');
  await buyer.seesFigure('Total ৳5,500.00');
});
