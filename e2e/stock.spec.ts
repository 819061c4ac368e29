import { shiftDay } from '@jorakhata/domain/calendar';
import { saveDocument } from '@/services/documents';
import { addContact } from '@/services/ledger/contacts';
import { publishCatalog } from '@/services/trade/catalogs';
import { buy, newProduct, openForm, packOf, sell, stockOf } from '../test/counter/counter';
import { link, stateOf, taka, units } from '../test/support/phones';
import { agree } from '../test/support/proposals';
import { counterOf } from './support/counter';
import { type Handset, starting } from './support/handset';
import { expect, expectSynced, LOOKS, newShop, test } from './support/test';

const NAMES = {
  en: {
    rice: 'Miniket rice',
    lentils: 'Red lentils',
    oil: 'Soybean oil 1 L',
    tea: 'Tea 200 g',
    grains: 'Grains',
    haji: 'Haji Traders',
  },
  bn: {
    rice: 'চাল মিনিকেট',
    lentils: 'মসুর ডাল',
    oil: 'রূপচাঁদা সয়াবিন তেল ১ লিটারের বোতল',
    tea: 'সিলেটি চা ২০০ গ্রাম',
    grains: 'চাল-ডাল',
    haji: 'হাজী ট্রেডার্স',
  },
};
const CODE = '8941100500392';
const SACK = packOf('sack', 50, 3600);
const CARTON = packOf('carton', 12, 2160);

async function closeByMistake(app: Handset) {
  await app.tap(app.t('kit.close'));
  await app.tap(app.t('kit.leave.no'));
}

async function grocery(names = NAMES.en) {
  const shop = await newShop();
  const ago = (days: number) => shiftDay(shop.clock.today(), -days);
  const grain = { unit: 'kg', category: names.grains };
  const rice = await newProduct(shop, names.rice, { ...grain, price: 75, packs: [SACK] });
  const lentils = await newProduct(shop, names.lentils, { ...grain, price: 135 });
  const oil = await newProduct(shop, names.oil, {
    unit: 'bottle',
    price: 185,
    lowStockAt: units(6),
    barcodes: [CODE],
    packs: [CARTON],
  });
  await newProduct(shop, names.tea, { unit: 'packet', price: 120, stock: 0 });

  const items = [{ productId: lentils.id, qty: 0 }];
  await saveDocument(shop, { kind: 'count', id: shop.clock.newId(), date: ago(24), items });
  const purchase = await openForm(shop, { kind: 'purchase' });
  purchase.add(rice, { pack: SACK, qty: 6, price: 3400 });
  purchase.add(lentils, { qty: 60, price: 120 });
  purchase.add(oil, { pack: CARTON, qty: 2, price: 2040 });
  await purchase.save({
    date: ago(23),
    contactId: await addContact(shop, { name: names.haji, type: 'supplier' }),
  });
  for (const days of [20, 16, 11, 6, 2]) {
    const sale = await openForm(shop, { kind: 'sale' });
    sale.add(rice, { qty: 26 });
    sale.add(lentils, { qty: 8.35 });
    sale.add(oil, { qty: 4 });
    await sale.save({ date: ago(days) });
  }
  await shop.sync.once();
  return { shop, rice };
}

for (const look of LOOKS) {
  const names = NAMES[look.language];

  test(`a shop is set up product after product (${look.language})`, async ({ open }) => {
    const shop = await newShop();
    const app = await open(shop, { ...look, path: '/products' });
    const { t, format, money } = app;
    await app.sees(t('stock.empty.title'));
    await app.shot('products-empty');
    await app.tap(t('stock.add'));
    await app.tap(t('kit.save'));
    await expect(app.text(t('problems.field.required'))).toHaveCount(2);

    await app.fill(t('stock.form.name'), names.rice);
    await app.choose(format.unit('kg'));
    await app.fill(t('stock.form.price'), format.digits(75));
    await app.fill(t('stock.form.cost'), format.digits(66));
    await app.fill(t('stock.form.stock'), format.digits(170));
    await app.sees(new RegExp(`${format.money(900)}.*${format.digits(12)}%`));
    await app.shot('product-form');
    await app.fill(t('stock.barcode.first'), '8941100500393');
    await app.sees(t('stock.barcode.badCheckDigit'));
    await app.tap(starting(t('stock.form.more')));
    await app.tap(starting(t('stock.pack.add')));
    await app.fill(t('stock.pack.holds'), format.digits(50));
    await app.tap(t('stock.barcode.make'));
    await app.sees(t('stock.barcode.add'));
    await closeByMistake(app);
    await app.shot('product-pack');
    await app.tap(t('kit.done'));
    await app.choose(t('stock.form.newCategory'));
    await app.fill(t('stock.form.ownCategory'), names.grains);
    await app.find('switch', starting(t('stock.form.published'))).click();
    await app.shot('product-form-more');
    await app.tap(t('kit.saveAndAdd'));

    await expect(app.find('textbox', t('stock.form.name'))).toHaveValue('');
    await expect(app.find('textbox', t('stock.form.name'))).toBeFocused();
    await app.fill(t('stock.form.name'), names.lentils);
    await app.fill(t('stock.form.price'), '135');
    await app.tap(t('kit.save'));
    await app.sees(`${format.quantity(3000, 'sack')} + ${format.quantity(20_000, 'kg')}`);
    await app.sees(t('stock.summary', { count: 2, value: money(170 * 66) }));
    const sameKind = { unit: 'kg', category: names.grains, published: true };
    await expectSynced(shop, () => [...stateOf(shop).product.values()]).toMatchObject([
      {
        ...sameKind,
        barcodes: ['8941100500393'],
        packs: [{ pricePaisa: taka(3750), barcodes: [expect.stringMatching(/^2\d{12}$/)] }],
      },
      { ...sameKind, barcodes: [], packs: [] },
    ]);
  });

  test(`a product is counted and adjusted, and a stock-take outlives a restart (${look.language})`, async ({
    open,
  }) => {
    const app = await open((await grocery(names)).shop, { ...look, path: '/products' });
    const { t, format, money } = app;
    const seesStock = (kg: number) =>
      app.seesFigure(`${t('stock.page.inStock')} ${format.quantity(units(kg), 'kg')}`);
    await app.sees(t('stock.needRestocking', { count: 2 }));
    await app.shot('products');
    await app.tap(starting(names.rice));
    await app.sees(starting(names.haji));
    await app.shot('product');

    await app.tap(t('stock.count.action'));
    await app.fill(t('stock.count.packs'), '3');
    await app.fill(t('stock.count.loose'), '18');
    await closeByMistake(app);
    await app.shot('product-count');
    await app.tap(t('kit.save'));
    await seesStock(168);
    await app.tap(t('stock.adjust.action'));
    await app.fill(t('stock.count.loose'), '1.5');
    await app.choose(t('stock.reason.ownUse'));
    await app.shot('product-adjust');
    await app.tap(t('stock.adjust.save'));
    await app.tap(t('counter.late.stock.after'));
    await seesStock(166.5);
    await app.text(t('stock.page.averageCost')).hover();
    await app.page.mouse.wheel(0, 480);
    await expect(app.text(t('stock.move.count'))).toBeInViewport();
    await app.shot('product-moves');
    await app.tap(starting(t('stock.reason.ownUse')));
    await app.sees(money(102));
    await app.shot('stock-record');
    await app.tap(t('stock.record.delete'));
    await app.tap(t('kit.delete'));
    await seesStock(168);
    await app.back();

    await app.tap(t('kit.menu'));
    await app.shot('products-menu');
    await app.tap(starting(t('stock.take.title')));
    await app.tap(starting(names.rice));
    await app.fill(t('stock.count.packs'), '3');
    await app.tap(t('stock.take.next'));
    await expect(app.find('textbox', t('stock.count.inStock'))).toBeFocused();
    await app.page.keyboard.type('19');
    await app.shot('stock-take-count');
    await app.page.keyboard.press('Enter');
    await expect(app.find('heading', names.oil)).toBeVisible();

    await app.page.reload();
    await app.sees(t('stock.take.progress', { count: 2, total: 4 }));
    await app.shot('stock-take');
    await app.tap(t('stock.take.review'));
    await app.seesFigure(`${t('stock.take.short')} ${money(18 * 68)}`);
    await app.seesFigure(`${t('stock.take.over')} ${money(90)}`);
    await app.shot('stock-take-differences');
    await app.tap(t('stock.take.save'));
    await app.sees(format.quantity(units(150), 'kg'));

    await app.tap(starting(t('stock.needRestocking', { count: 2 })));
    await app.sees(money(4080));
    await app.shot('reorder');
    await app.tap(t('stock.reorder.share'));
    const heading = t('stock.reorder.heading', { shop: 'Rahim Store' });
    expect(await app.handovers()).toEqual([
      {
        via: 'share',
        text: `${heading}\n${format.digits(1)}. ${names.oil} — ${format.quantity(2000, 'carton')}`,
      },
    ]);
    await app.sees(t('stock.reorder.ordered', { qty: format.quantity(units(24), 'bottle') }));
    await app.tap(t('kit.more', { name: names.oil }));
    await app.tap(t('stock.reorder.buy'));
    await counterOf(app).seesTotal(2040);
  });

  test(`a new price reaches a pack, and a cost cannot be emptied (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    const packs = [{ ...SACK, pricePaisa: taka(3750) }];
    await newProduct(shop, names.rice, { unit: 'kg', price: 75, cost: 66, packs });
    await shop.sync.once();
    const app = await open(shop, { ...look, path: '/products' });
    const { t, money } = app;
    await app.tap(starting(names.rice));
    await app.tap(t('stock.form.edit'));
    await app.fill(t('stock.form.price'), '80');
    await app.fill(t('stock.form.cost'), '');
    await app.sees(money(4000));
    await app.tap(t('kit.save'));
    await app.sees(t('stock.form.staysKnown'));
    await app.shot('product-cost-emptied');
    await app.fill(t('stock.form.cost'), '70');
    await app.tap(t('kit.save'));
    await app.sees(app.format.rate(taka(70), 'kg'));
    await app.sees(money(4000));

    await app.tap(t('stock.form.edit'));
    await app.fill(t('stock.form.price'), '82');
    await app.text(money(4100)).click();
    await app.fill(t('stock.pack.price'), '4000');
    await app.tap(t('kit.done'));
    await app.tap(t('kit.save'));
    await app.sees(app.format.rate(taka(82), 'kg'));
    await app.sees(money(4000));
  });

  test(`the scanner stays open through a stock-take (${look.language})`, async ({ open }) => {
    const shop = await newShop();
    await newProduct(shop, names.tea, { unit: 'packet', price: 120, stock: 9, barcodes: [CODE] });
    await shop.sync.once();
    const app = await open(shop, { ...look, path: '/stock-take' });
    const { t, format } = app;
    const scan = (code = CODE) =>
      app.fill(t('stock.scanner.code'), code).then(() => app.tap(t('stock.scanner.useCode')));
    await app.tap(t('stock.scanner.title'));
    await scan();
    await app.fill(t('stock.count.inStock'), '5');
    await app.tap(t('kit.done'));
    await app.sees(t('stock.take.progress', { count: 1, total: 1 }));
    await app.shot('stock-take-scanning');
    await scan();
    await app.sees(t('stock.take.again', { qty: format.quantity(units(5), 'packet') }));
    await app.shot('stock-take-again');
    await app.tap(t('kit.close'));

    await scan('12104758');
    await app.tap(t('stock.form.new'));
    await app.fill(t('stock.form.name'), names.lentils);
    await closeByMistake(app);
    await expect(app.find('textbox', t('stock.form.name'))).toHaveValue(names.lentils);
  });
}

test('an edit keeps what another phone sold meanwhile, and an archived product comes back', async ({
  open,
}) => {
  const { shop, rice } = await grocery();
  const app = await open(shop, { path: '/products' });
  await app.choose('Grains 2');
  await app.misses('Tea 200 g');
  await app.fill('Search or scan', 'RICE mini');
  await app.misses('Red lentils');
  await app.tap(/^Miniket rice/);
  await app.tap('Edit product');
  await app.fill('Name', 'Miniket rice, new crop');
  await app.shot('product-edit');
  await sell(shop, rice, { qty: 10 });
  await shop.sync.once();
  await app.tap('Save');
  await app.seesFigure('In stock 160 kg');

  await app.tap('More actions');
  await app.tap(/^Archive/);
  await app.tap('Archive');
  await app.sees('This product is archived.');
  await app.back();
  await app.tap('Clear');
  await app.misses(/^Miniket rice, new crop$/);
  await app.choose('Archived 1');
  await app.tap(/^Miniket rice/);
  await app.tap(/Restore$/);
  await app.misses('This product is archived.');
  await app.back();

  await app.fill('Search or scan', CODE);
  await app.page.keyboard.press('Enter');
  await app.seesFigure('In stock 4 bottles');
  await app.shot('product-low');
  await shop.sync.once();
  expect(stockOf(shop, rice)).toBe(160);
});

test('low stock becomes a sent order in four taps', async ({ open }) => {
  const [shop, supplier] = await Promise.all([newShop(), newShop('Haji Traders')]);
  const { supplierId } = await link(shop, supplier);
  const goods = { unit: 'kg', price: 75, packs: [SACK] };
  await newProduct(supplier, 'Miniket rice', { ...goods, published: true });
  await publishCatalog(supplier, true);
  const rice = await newProduct(shop, 'Miniket rice', { ...goods, lowStockAt: units(60) });
  const { id } = await buy(shop, rice, { pack: SACK, price: 3600 }, { contactId: supplierId });
  await agree(shop, supplier, id);

  const app = await open(shop);
  await app.tab('Products');
  await app.tap(/Reorder$/);
  await app.tap('Order');
  await app.tap(/^Send order/);
  await expectSynced(supplier, () => [...stateOf(supplier).openProposals.values()]).toMatchObject([
    { terms: { totalPaisa: taka(7200) } },
  ]);

  await app.page.goto('/reorder');
  await app.sees('100 kg on order');
  await expect(app.find('button', 'Order')).toBeDisabled();
  await app.shot('reorder-on-order');
});
