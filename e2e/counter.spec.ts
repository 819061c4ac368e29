import { shiftDay } from '@jorakhata/domain/calendar';
import { productsWithCode } from '@/services/stock/barcode/product-codes';
import {
  newProduct,
  newProducts,
  openForm,
  packOf,
  profit,
  sell,
  stockOf,
} from '../test/counter/counter';
import { addCustomer, cash, due, enter, link, stateOf, taka, units } from '../test/support/phones';
import { test } from './support/camera';
import { counterOf } from './support/counter';
import { starting } from './support/handset';
import { BANGLA, expect, expectSynced, LOOKS, newShop } from './support/test';

const [OIL, CARTON, UNKNOWN] = ['8941100500392', '5030159003930', '9780201310054'];
const NAMES = {
  en: { oil: 'Soybean oil 1 L', lentils: 'Red lentils', egg: 'Egg', karim: 'Karim' },
  bn: { oil: 'তীর সয়াবিন তেল ১ লিটার', lentils: 'মসুর ডাল', egg: 'ডিম', karim: 'করিম মিয়া' },
};

async function grocery(names = NAMES.en) {
  const shop = await newShop();
  const oil = await newProduct(shop, names.oil, {
    unit: 'bottle',
    price: 185,
    cost: 170,
    stock: 4,
    lowStockAt: units(3),
    barcodes: [OIL],
    packs: [{ ...packOf('carton', 12, 2160), wholesalePricePaisa: taka(2100), barcodes: [CARTON] }],
  });
  const lentils = await newProduct(shop, names.lentils, {
    unit: 'kg',
    price: 135,
    cost: 120,
    stock: 18,
    wholesalePricePaisa: taka(128),
  });
  const egg = await newProduct(shop, names.egg, {
    price: 13,
    cost: 11,
    stock: 96,
    packs: [packOf('hali', 4, 50)],
  });
  await shop.sync.once();
  return { shop, oil, lentils, egg };
}

test('a scanned cash sale is three taps from Home, and an unknown code keeps the cart', async ({
  camera,
  open,
}) => {
  const { shop, oil } = await grocery();
  const app = await open(shop, { browser: camera.browser });
  const counter = counterOf(app);
  await app.tab('Shop');
  await app.tap('Scan to sell');
  await camera.show({ code: OIL });
  await counter.seesTotal(185, 1);
  await camera.show({ code: CARTON });
  await counter.seesTotal(2345, 2);
  await app.shot('sale-scanning');

  await camera.show({ code: UNKNOWN });
  await app.tap('New product');
  await app.fill('Name', 'Exercise book');
  await app.fill('Sale price', '55');
  await app.shot('sale-new-product');
  await app.tap('Save');
  await counter.seesTotal(2400, 3);
  await counter.payCash();
  await app.sees('Receipt B-1');
  await expectSynced(shop, () => [cash(shop), stockOf(shop, oil)]).toEqual([2400, -9]);
  expect(productsWithCode(stateOf(shop).product, UNKNOWN)).toHaveLength(1);
});

test('codes are typed with the camera refused, or come from a hardware scanner', async ({
  open,
}) => {
  const app = await open((await grocery()).shop, { path: '/bill/sale?scan=true' });
  const counter = counterOf(app);
  await app.fill('Barcode number', OIL);
  await app.tap('Use this code');
  await counter.seesTotal(185, 1);
  await app.shot('sale-camera-refused');

  await app.tap('Close the camera');
  const search = app.find('textbox', 'Item or amount');
  await expect(search).toBeFocused();
  await counter.scan(OIL);
  await counter.scan(OIL);
  await counter.seesTotal(555, 1);
  await expect(search).toHaveValue('');

  await counter.openLine('Soybean oil');
  await app.fill('Quantity', '');
  await counter.scan(OIL);
  await app.sees(app.t('problems.field.quantityTooLarge'));
  await app.shot('line-refused');
  await app.tap('Close');
  await app.tap('Leave');
  await expect(search).toBeFocused();
  await counter.seesTotal(555, 1);

  await counter.openLine('Soybean oil');
  await app.find('textbox', 'Total').focus();
  await app.page.waitForFunction(() => getSelection().toString() === '555');
  await app.page.keyboard.type('540\n');
  await app.sees('3 bottles × ৳180.00');
  await counter.showLines();
  await app.sees('= ৳540.00');

  await app.page.reload();
  await counter.seesTotal(540, 1);
});

for (const look of LOOKS) {
  test(`a part-paid sale is made offline, edited, returned and voided (${look.language})`, async ({
    open,
  }) => {
    const names = NAMES[look.language];
    const { shop, oil, lentils, egg } = await grocery(names);
    const app = await open(shop, { ...look, path: '/bills/sale' });
    const { t, format, money } = app;
    const counter = counterOf(app);
    const done = () => app.tap(t('kit.done'));
    const books = async () => {
      await shop.sync.once();
      const [karim = ''] = stateOf(shop).contact.keys();
      const stock = [oil, lentils, egg].map((product) => stockOf(shop, product));
      return { stock, due: due(shop, karim), cash: cash(shop), hasProfit: profit(shop) !== 0 };
    };
    await app.sees(t('counter.sale.emptyTitle'));
    await app.shot('sales-empty');
    await app.tap(t('counter.sale.new'));
    await app.sees(t('counter.startHint'));
    await app.shot('sale-empty');

    await counter.add(names.oil);
    await counter.add(names.oil);
    await counter.add(names.lentils);
    await counter.openLine(names.lentils);
    await app.fill(t('counter.total'), '20');
    await expect(app.find('textbox', t('kit.quantity'))).toHaveValue(format.quantity(148));
    await app.shot('line');
    await done();
    await app.fill(t('counter.search'), names.egg);
    const hali = format.rate(taka(50), 'hali');
    await app.sees(hali);
    await app.shot('sale-search');
    await app.tap(hali);
    await app.fill(t('counter.search'), format.digits('67.5'));
    await app.tap(starting(t('counter.addAmount', { amount: money(67.5) })));

    await counter.showLines();
    await app.tap(t('counter.discount'));
    await app.choose(t('counter.roundTo', { amount: money(500) }));
    await app.shot('discount');
    await done();
    await app.shot('sale');
    await counter.payOtherwise();
    await app.fill(t('counter.sale.tendered'), '100');
    await app.setOffline(true);
    await app.tap(t('counter.sale.save'));
    await app.fill(t('ledger.search'), names.karim);
    await app.tap(t('counter.newParty', { name: names.karim }));
    await app.shot('party-new');
    await app.tap(t('kit.save'));
    await counter.openReceipt();
    await app.seesFigure(`${t('counter.due')} ${money(400)}`);
    await app.shot('receipt');
    await app.setOffline(false);

    await app.tap(t('kit.edit'));
    await app.tap(t('kit.more', { name: names.egg }));
    await app.shot('sale-edit');
    await app.tap(t('counter.sale.save'));
    await app.seesFigure(`${t('counter.due')} ${money(450)}`);

    await app.tap(t('counter.return'));
    await app.tap(starting(names.oil));
    await app.fill(t('kit.quantity'), '3');
    await app.sees(t('counter.returnTooMuch', { most: format.quantity(units(2), 'bottle') }));
    await app.shot('return-line');
    await app.fill(t('kit.quantity'), '1');
    await done();
    await app.shot('return');
    await app.tap(t('counter.returnSave'));
    await app.seesFigure(`${t('counter.total')} ${money(182.51)}`);
    await app.shot('return-receipt');
    await expect
      .poll(books)
      .toEqual({ stock: [3, 17.852, 88], due: 267.49, cash: 100, hasProfit: true });

    await app.back();
    await app.back();
    await counter.seesSaved();
    await app.back();
    await app.sees(starting(`${t('kit.today')} · .*${money(367.49)}`));
    await app.shot('sales');
    await app.fill(t('counter.searchBills'), names.lentils);
    await app.misses(money(-182.51));
    await app.tap(starting(names.karim));
    await app.tap(t('counter.void'));
    await app.tap(t('counter.voidYes'));
    await app.sees(t('counter.voided'));
    await app.shot('receipt-voided');
    await expect.poll(books).toEqual({ stock: [4, 18, 96], due: 0, cash: 0, hasProfit: false });
  });

  test(`a back-dated purchase at a new cost goes to a linked supplier (${look.language})`, async ({
    open,
  }) => {
    const names = NAMES[look.language];
    const { shop, oil } = await grocery(names);
    const supplier = await newShop('Haji Traders');
    await link(shop, supplier);
    const app = await open(shop, { ...look, path: '/bill/purchase' });
    const { t, format } = app;
    const counter = counterOf(app);
    const unit = format.unit('carton');

    await app.tap(t('counter.purchase.party'));
    await app.shot('party');
    await app.tap(/^Haji Traders/);
    await counter.add(names.oil);
    await app.choose(format.quantity(units(1), 'carton'));
    await counter.openLine(names.oil);
    await app.fill(t('counter.price', { unit }), '2160');
    await app.shot('purchase-line');
    await app.tap(t('kit.done'));
    await app.shot('purchase');
    await app.tap(new RegExp(`${t('counter.updatePrice')}$`));
    await app.shot('sale-price');
    await app.tap(t('counter.savePrice'));

    await counter.showLines();
    await app.tap(t('counter.details'));
    await app.pickDay(t('kit.date'), shiftDay(shop.clock.today(), -2));
    await app.shot('bill-details');
    await app.tap(t('kit.done'));
    await app.sees(new RegExp(t('counter.counted', { count: 1, name: names.oil })));
    await app.sees(t('counter.linked', { name: 'Haji Traders' }));
    await app.shot('purchase-back-dated');
    await counter.payCash();
    await app.sees(t('counter.waitingFor', { name: 'Haji Traders' }));
    await app.shot('receipt-waiting');

    await expectSynced(supplier, () => stateOf(supplier).openProposals.size).toBe(1);
    await shop.sync.once();
    expect(stateOf(shop).product.get(oil.id)).toMatchObject({
      salePricePaisa: taka(196),
      packs: [{ pricePaisa: taka(2288), wholesalePricePaisa: taka(2224) }],
    });
  });
}

test('a delivery that the supplier has recorded too is asked about, and counts once', async ({
  open,
}) => {
  const { shop, oil } = await grocery();
  const supplier = await newShop('Haji Traders');
  const { shopId, supplierId } = await link(shop, supplier);
  const theirs = await newProduct(supplier, 'Oil carton', { price: 2040 });
  await sell(supplier, theirs, {}, { contactId: shopId, mode: 'credit' });
  await supplier.sync.once();

  const app = await open(shop, { ...BANGLA, path: `/bill/purchase?contactId=${supplierId}` });
  const { t, format } = app;
  const counter = counterOf(app);
  await counter.add('Soybean oil');
  await app.choose(format.quantity(units(1), 'carton'));
  await counter.payOnCredit();
  await app.sees(t('trade.matching.duplicate.title'));
  await app.shot('purchase-duplicate');
  await app.tap(t('kit.close'));
  await counter.payOnCredit();
  await app.tap(t('trade.matching.duplicate.same'));
  await expectSynced(shop, () => [due(shop, supplierId), stockOf(shop, oil)]).toEqual([-2040, 16]);
  await app.shot('purchase-duplicate-merged');
  await app.page.goto(`/bill/purchase?contactId=${supplierId}`);
  await app.sees(t('counter.startHint'));
  await counter.seesTotal(0);
});

test('money over the total is change, or goes against old dues', async ({ open }) => {
  const shop = await newShop();
  const karim = await addCustomer(shop);
  await enter(shop, karim, 'gave', 900);
  await shop.sync.once();
  const app = await open(shop, { path: `/bill/sale?contactId=${karim}`, width: 320 });
  const counter = counterOf(app);
  const handOver500 = async () => {
    await counter.payOtherwise();
    await app.choose('৳500.00');
  };
  await app.sees('Type a product or an amount');
  await app.shot('sale-no-products');
  await app.fill('Item or amount', 'Tea 400 g');
  await app.tap('New product “Tea 400 g”');
  await app.fill('Sale price', '180');
  await app.tap('Save');
  await handOver500();
  await app.choose('Against old dues');
  await app.shot('payment');
  await app.tap('Save sale');
  await app.sees('You will get · ৳580.00');

  await app.tap('New sale');
  await counter.add('Tea 400 g');
  await handOver500();
  await app.tap('Save sale');
  await app.seesFigure('Change to give ৳320.00');
  await app.shot('counter-change');
});

test('a 600-line invoice from another phone opens, takes one more scan and syncs back', async ({
  open,
}) => {
  const shop = await newShop();
  const form = await openForm(shop, { kind: 'sale' });
  for (const product of await newProducts(shop, 600)) form.add(product);
  await form.save();
  await shop.sync.once();

  const app = await open(shop, { path: '/bills/sale' });
  await app.tap(/^Item 1 and 599 more/);
  await app.tap('Edit');
  await app.seesFigure('Total · 600 items ৳1,82,103.00');
  await counterOf(app).scan('ITEM-100');
  await app.sees('2 pieces × ৳101.00');
  await app.sees('৳202.00');
  await app.shot('sale-long');
  await app.tap('Save sale');
  await app.tap(/^All of ৳1,82,204.00/);
  await app.seesFigure('Total ৳1,82,204.00');
  await expectSynced(shop, () => cash(shop)).toBe(182_204);
});
