import { addContact } from '@/services/ledger/contacts';
import { countProduct } from '@/services/stock/counts';
import { loss, newProduct, sell, stockOf } from '../test/counter/counter';
import { buyDated, datesLeft, inDays } from '../test/stock/dated-goods';
import { cash, due, stateOf, units } from '../test/support/phones';
import { agree, waiting } from '../test/support/proposals';
import { linkedPair, recordBill } from '../test/trade/bazar';
import { counterOf } from './support/counter';
import { type Handset, starting } from './support/handset';
import { expect, expectSynced, LOOKS, newShop, test } from './support/test';

const NAMES = {
  en: {
    bread: 'Bread 400 g',
    bun: 'Butter bun',
    milk: 'Milk powder 500 g',
    madina: 'Madina Bakery',
    haji: 'Haji Traders',
  },
  bn: {
    bread: 'পাউরুটি ৪০০ গ্রাম',
    bun: 'বাটার বন',
    milk: 'গুঁড়া দুধ ৫০০ গ্রাম',
    madina: 'মদিনা বেকারি',
    haji: 'হাজী ট্রেডার্স',
  },
};

async function addDate(app: Handset, day: string) {
  await app.tap(new RegExp(`${app.t('stock.expiry.add')}$`));
  await app.screen.locator('input[type=date]').fill(day);
}

/** Four breads expired yesterday, 12 buns have two days left, and the milk has not sold for 40 days. */
async function grocery(names) {
  const shop = await newShop();
  const madina = await addContact(shop, { name: names.madina, type: 'supplier' });
  const haji = await addContact(shop, { name: names.haji, type: 'supplier' });
  const bread = await newProduct(shop, names.bread, { unit: 'packet', price: 60 });
  const bun = await newProduct(shop, names.bun, { price: 25, lowStockAt: units(15) });
  const milk = await newProduct(shop, names.milk, { unit: 'packet', price: 440 });
  await buyDated(shop, bread, { qty: 10, expires: -1, on: -5, contactId: madina });
  await buyDated(shop, bread, { qty: 20, expires: 12, on: -5, contactId: madina });
  await sell(shop, bread, { qty: 6 }, { date: inDays(shop, -3) });
  await sell(shop, bread, { qty: 5 });
  await buyDated(shop, bun, { qty: 22, expires: 2, on: -2, price: 20, contactId: madina });
  await sell(shop, bun, { qty: 10 });
  await buyDated(shop, milk, { qty: 6, expires: 21, on: -40, price: 402, contactId: haji });
  await shop.sync.once();
  return { shop, bread, bun, madina };
}

for (const look of LOOKS) {
  const names = NAMES[look.language];

  test(`expiring goods are sent back or written off (${look.language})`, async ({ open }) => {
    const { shop, bread, bun, madina } = await grocery(names);
    const app = await open(shop, { ...look, path: '/products' });
    const { t, format, money } = app;
    const chip = (name: string, count: number) =>
      `${t(`stock.attention.filter.${name}`)} ${format.count(count)}`;
    await app.sees(t('stock.attention.expiring', { count: 3 }));
    await app.shot('products-expiring');
    await expect
      .poll(app.scheduled)
      .toMatchObject([{ title: t('stock.expiry.alert', { count: 2 }) }]);
    await app.page.evaluate(() =>
      window.standIns.notifier.tap(window.standIns.notifier.scheduled[0]),
    );

    await app.sees(new RegExp(`^${names.madina}.*${money(440)}`));
    await app.sees(t('stock.expiry.expiredYesterday'));
    await app.sees(t('stock.expiry.unsold', { qty: format.quantity(units(5), 'piece') }));
    await app.shot('needs-a-look');
    await app.choose(chip('idle', 1));
    await app.sees(t('stock.attention.tiedUp', { days: 30, amount: money(2412) }));
    await app.shot('needs-a-look-idle');
    await app.choose(chip('low', 1));
    await app.sees(names.bun);
    await app.choose(chip('expiring', 3));
    await app.tap(starting(names.bread));
    await app.sees(t('stock.expiry.daysLeft', { count: 12 }));
    await app.shot('product-dates');
    await app.back();

    await app.tap(t('stock.expiry.sendBack'));
    await app.sees(t('counter.returnSave'));
    await app.shot('return-without-bill');
    await app.tap(new RegExp(`^${names.bun}.*${money(100)}`));
    await app.tap(t('counter.remove'));
    await app.tap(t('counter.returnSave'));
    await app.sees(t('counter.offDues'));
    await expectSynced(shop, () => [due(shop, madina), datesLeft(shop, bread)]).toEqual([
      -1740,
      [[12, 15]],
    ]);
    await app.back();

    await app.sees(new RegExp(`^${names.madina}.*${money(240)}`));
    await app.tap(t('stock.expiry.writeOff'));
    await app.tap(t('kit.more', { name: names.bun }));
    await app.shot('expiry-write-off');
    await app.tap(t('stock.adjust.save'));
    await expectSynced(shop, () => [stockOf(shop, bun), loss(shop)]).toEqual([11, 20]);
  });

  test(`a shop sees no dates until it marks a product (${look.language})`, async ({ open }) => {
    const shop = await newShop();
    const bread = await newProduct(shop, names.bread, { price: 60, cost: 50, stock: 9 });
    await shop.sync.once();
    const app = await open(shop, { ...look, path: `/product/${bread.id}` });
    const { t, format } = app;
    await app.tap(t('stock.count.action'));
    await app.sees(t('stock.count.inStock'));
    await app.misses(t('stock.expiry.add'));
    await app.tap(t('kit.close'));

    await app.tap(t('stock.form.edit'));
    await app.find('switch', starting(t('stock.expiry.has'))).click();
    await app.fill(t('stock.expiry.shelfLife'), format.digits(5));
    await addDate(app, inDays(shop, 2));
    await app.text(t('stock.expiry.countHint')).scrollIntoViewIfNeeded();
    await app.shot('product-shelf-life');
    await app.tap(t('kit.save'));
    await app.sees(t('stock.expiry.daysLeft', { count: 2 }));

    await app.tap(t('stock.count.action'));
    await app.fill(t('stock.count.inStock'), '8');
    await addDate(app, inDays(shop, 3));
    await app.shot('count-with-date');
    await app.tap(t('kit.save'));
    await expectSynced(shop, () => datesLeft(shop, bread)).toEqual([[3, 8]]);
    expect(stateOf(shop).product.get(bread.id).shelfLifeDays).toBe(5);

    const qty = format.quantity(units(8), 'piece');
    await app.tap(starting(qty));
    await app.pickDay(t('stock.expiry.dateOf', { qty }), inDays(shop, 13));
    await app.tap(t('kit.save'));
    await app.sees(t('stock.expiry.daysLeft', { count: 13 }));
  });

  test(`a purchase is dated by shelf life, typing or a GS1 code, and a sale warns (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    const contactId = await addContact(shop, { name: names.madina, type: 'supplier' });
    await sell(shop, await newProduct(shop, names.bun, { price: 25 }));
    const bread = await newProduct(shop, names.bread, {
      price: 60,
      hasExpiry: true,
      shelfLifeDays: 5,
    });
    const milk = await newProduct(shop, names.milk, {
      price: 440,
      cost: 402,
      barcodes: ['8941100500392'],
    });
    await buyDated(shop, bread, { qty: 2, on: -6, contactId });
    await shop.sync.once();

    const app = await open(shop, { ...look, path: '/products' });
    const { t, format } = app;
    const counter = counterOf(app);
    const until = (days: number) =>
      t('stock.expiry.until', { day: format.date(inDays(shop, days), 'd MMM y') });
    await app.sees(names.bread);
    await app.page.goto('/bill/sale');
    await counter.add(names.bread);
    await app.sees(t('stock.expiry.selling', { qty: format.quantity(units(1), 'piece') }));
    await app.shot('sale-of-expired');

    await app.page.goto(`/bill/purchase?contactId=${contactId}`);
    // The bun sells most, but the bread is this supplier's.
    await expect(
      app.find('button', new RegExp(`^(${names.bread}|${names.bun})`)).first(),
    ).toContainText(names.bread);
    await counter.add(names.bread);
    await app.sees(until(5));
    await counter.openLine(names.bread);
    await app.pickDay(t('stock.expiry.date'), inDays(shop, 3));
    await app.shot('purchase-line-date');
    await app.tap(t('kit.done'));
    await app.sees(until(3));
    await counter.add(names.bread);
    await counter.scan(`010894110050039217${inDays(shop, 60).replaceAll('-', '').slice(2)}10B7`);
    await app.sees(until(60));
    await counter.payOnCredit();
    await expectSynced(shop, () => [datesLeft(shop, bread), datesLeft(shop, milk)]).toEqual([
      [
        [-1, 2],
        [3, 1],
        [5, 1],
      ],
      [[60, 1]],
    ]);
  });

  test(`a linked supplier accepts expired goods back without a bill (${look.language})`, async ({
    open,
  }) => {
    const { shop, supplier, shopId, supplierId, oil, ownOil } = await linkedPair(newShop);
    await countProduct(supplier, oil.id, units(240), inDays(supplier, -1));
    await agree(
      supplier,
      shop,
      await recordBill(supplier, 'sale', shopId, [oil, 'carton', 1], 2040),
    );

    const app = await open(shop, { ...look, path: '/needs-a-look?show=expiring' });
    const { t, format } = app;
    await app.tap(t('stock.expiry.sendBack'));
    await app.tap(new RegExp(`^${ownOil.name}.*${app.money(2040)}`));
    await app.fill(t('kit.quantity'), '10');
    await app.shot('returned-goods');
    await app.tap(t('kit.done'));
    await app.tap(t('ledger.entry.send'));
    await expectSynced(supplier, () => waiting(supplier)).toHaveLength(1);

    const theirs = await open(supplier, { ...look, path: `/order/${waiting(supplier)[0].id}` });
    await theirs.sees(
      t('trade.line.yours', { qty: format.quantity(units(10), 'bottle'), name: oil.name }),
    );
    await theirs.shot('return-without-bill-proposal');
    await theirs.tap(t('trade.accept'));
    await expectSynced(shop, () => [due(shop, supplierId), stockOf(shop, ownOil)]).toEqual([
      -340, 2,
    ]);
  });
}

test('a customer returns goods without a bill, and the return is edited', async ({ open }) => {
  const shop = await newShop();
  const soap = await newProduct(shop, 'Soap', { price: 60, cost: 50, stock: 9 });
  await shop.sync.once();
  const app = await open(shop, { path: '/bills/sale' });
  await app.tap('More actions');
  await app.tap(/^Return without a bill/);
  await app.tap(/Add goods/);
  await app.tap(/^Soap/);
  await app.tap(app.t('kit.more', { name: 'Soap' }));
  await app.tap('Save return');
  await expectSynced(shop, () => [stockOf(shop, soap), cash(shop)]).toEqual([11, -120]);

  await app.tap('Edit');
  await app.tap(/^Soap.*৳120/);
  await app.fill('Returned for', '110');
  await app.tap('Done');
  await app.tap('Save return');
  await expectSynced(shop, () => [stockOf(shop, soap), cash(shop)]).toEqual([11, -110]);
});
