import { readFile } from 'node:fs/promises';
import { addProduct } from '@/services/stock/products';
import { newProduct, packOf, sell } from '../test/counter/counter';
import { numberedRows, productsOn, workbook } from '../test/stock/import/files';
import type { Phone } from '../test/support/phones';
import { type Handset, starting } from './support/handset';
import { expect, expectSynced, LOOKS, newShop, test } from './support/test';

async function chooseFile(app: Handset, button: string, name: string, content: string | Buffer) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap(button);
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await choosing).setFiles(file);
}

const syncedProducts = (shop: Phone) => expectSynced(shop, () => productsOn(shop));

const PRICE_LIST = `Rahim Store price list

পণ্যের নাম;দাম;কেনা দাম;স্টক;বারকোড;Taak
Miniket rice;78;70;50 kg;;Rice
চিনি, ৫০০ গ্রাম;৭০;৬২;২৪ প্যাকেট;12104758;Sugar
Soybean oil 5 L, fortified with vitamin A, family bottle;1,25,000;0;12;8.9411E+12;Oil
Gift wrap;variable;;;;Other
Drinks;;;;;`;

for (const look of LOOKS) {
  test(`a price list is previewed, corrected and imported (${look.language})`, async ({ open }) => {
    const shop = await newShop();
    await newProduct(shop, 'Miniket rice', { unit: 'kg', price: 75, stock: 20 });
    await shop.sync.once();
    const app = await open(shop, { ...look, path: '/products' });
    const { t, format } = app;
    await app.tap(t('kit.menu'));
    await app.tap(starting(t('stock.menu.import')));
    await app.sees(t('stock.import.intro.title'));
    await app.shot('import-intro');

    await chooseFile(app, t('stock.import.choose'), 'huge.csv', `Name\n${'Rice\n'.repeat(20_001)}`);
    await app.sees(t('stock.import.refusal.tooManyRows'));
    await app.shot('import-refused');

    const barMoved = app.page.waitForFunction(() =>
      document.querySelector('[aria-valuenow]:not([aria-valuenow="0"])'),
    );
    await chooseFile(
      app,
      t('stock.import.chooseAnother'),
      'long.csv',
      `Name,Price\n${numberedRows(20_000, '75')}`,
    );
    await barMoved;
    await app.shot('import-reading');
    await app.sees(t('stock.import.start', { count: 20_000 }));

    await chooseFile(app, t('stock.import.chooseAnother'), 'price list.csv', PRICE_LIST);
    await app.sees('চিনি, ৫০০ গ্রাম');
    await app.shot('import-preview');
    await app.tap(new RegExp(t('stock.import.toCheck', { count: 3 })));
    await app.sees(`${t('stock.import.row', { row: 7 })} · Gift wrap`);
    await app.text(/Drinks/).scrollIntoViewIfNeeded();
    await app.shot('import-problems');

    await app.tap(starting(t('stock.import.columns.title')));
    await app.tap(/^Taak/);
    await app.find('radio', t('stock.import.columns.unused')).scrollIntoViewIfNeeded();
    await app.shot('import-columns');
    await app.choose(t('stock.import.column.category'));
    await app.tap(t('kit.done'));

    await app.find('checkbox', new RegExp(t('stock.import.replace.stock'))).click();
    await app.choose(`${t('stock.import.show.updated')} ${format.digits(1)}`);
    await app.sees(t('stock.import.was', { before: format.money(7500) }));
    await app.shot('import-changed');
    await app.tap(t('stock.import.start', { count: 4 }));
    await app.sees(t('stock.import.done', { count: 4 }));
    await app.sees('Gift wrap');
    await syncedProducts(shop).toMatchObject([
      { name: 'Miniket rice', salePricePaisa: 7800, qty: 50000, category: 'Rice' },
      { name: 'চিনি, ৫০০ গ্রাম', unit: 'packet', costPaisa: 6200, barcodes: ['12104758'] },
      { salePricePaisa: 12500000, barcodes: [] },
      { name: 'Gift wrap', salePricePaisa: 0 },
    ]);
  });

  test(`sizes are asked about, old values are shown, and an import is undone (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    const egg = await newProduct(shop, 'Egg', {
      price: 12.5,
      cost: 11,
      stock: 24,
      packs: [packOf('hali', 4, 50)],
    });
    await sell(shop, egg, { qty: 4 });
    await newProduct(shop, 'Tea', { price: 9, archived: true });
    await shop.sync.once();
    const app = await open(shop, { ...look, path: '/products' });
    const { t, format } = app;
    const openImport = async () => {
      await app.tap(t('kit.menu'));
      await app.tap(starting(t('stock.menu.import')));
    };
    await openImport();
    const file =
      'নাম,পরিমাণ,Variant price,Cost,Available stock quantity,Kena\nEgg,,15,13,24,1\nআটা,২ কেজি,130,118,6,4\nTea,,10,,,7';
    await chooseFile(app, t('stock.import.choose'), 'list.csv', file);
    await app.sees(t('stock.import.stockOrSize.ask', { column: 'পরিমাণ' }));
    await app.shot('import-question');
    await app.tap(starting(t('stock.import.stockOrSize.option')));
    await app.sees(t('stock.import.columns.unusedFigures', { columns: '“Kena”' }));
    await app.find('checkbox', starting(t('stock.import.replace.cost'))).click();
    await app.shot('import-choices');
    await app.choose(`${t('stock.import.show.updated')} ${format.digits(2)}`);
    await app.text(t('stock.import.column.archived')).scrollIntoViewIfNeeded();
    await app.sees(
      `${t('stock.import.column.cost')}: ${format.money(1300)} (${t('stock.import.was', { before: format.money(1100) })})`,
    );
    await app.shot('import-old-values');
    await app.tap(t('stock.import.start', { count: 3 }));
    await syncedProducts(shop).toMatchObject([
      { qty: 20000, costPaisa: 1300, packs: [{ pricePaisa: 6000 }] },
      { archived: true },
      { name: 'আটা (২ কেজি)', unit: 'piece', qty: 6000 },
    ]);

    await openImport();
    await app.sees(t('stock.import.undo.title'));
    await app.tap(starting(t('stock.import.undo.title')));
    await app.sees(t('stock.import.undo.ask'));
    await app.shot('import-undo');
    await app.tap(t('stock.import.undo.yes'));
    await app.sees(t('stock.import.undo.done'));
    await syncedProducts(shop).toMatchObject([
      { qty: 20000, costPaisa: 1100, packs: [{ pricePaisa: 5000 }] },
      { salePricePaisa: 900 },
      { removed: true, qty: 0 },
    ]);
  });

  test(`starter products are ticked and priced (${look.language})`, async ({ open }) => {
    const shop = await newShop();
    await addProduct(shop, { name: 'Atash rice', salePricePaisa: 6000 });
    await shop.sync.once();
    const app = await open(shop, { ...look, path: '/starter-products' });
    const { t } = app;
    const [rice, egg] =
      look.language === 'bn' ? ['মিনিকেট চাল', 'হাঁসের ডিম'] : ['Miniket rice', 'Duck egg'];
    const tick = (name: string) => app.find('checkbox', starting(name)).click();

    await app.sees(t('stock.import.starter.owned'));
    await tick(rice);
    await expect(app.find('textbox', `${rice} · ${t('stock.import.starter.price')}`)).toBeFocused();
    await app.page.keyboard.type('75.50');
    await app.fill(`${rice} · ${t('stock.import.starter.stock')}`, '১৭০');
    await app.shot('starter-list');
    await app.fill(t('stock.import.starter.search'), 'ডিম');
    await tick(egg);
    await app.tap(t('stock.import.addStarters', { count: 2 }));
    await app.sees(t('problems.field.required'));
    await app.shot('starter-unpriced');
    await app.fill(`${egg} · ${t('stock.import.starter.price')}`, '20');
    await app.tap(t('stock.import.addStarters', { count: 2 }));
    await app.sees(t('stock.import.startersAdded', { count: 2 }));
    await syncedProducts(shop).toMatchObject([
      { name: 'Atash rice' },
      { name: rice, unit: 'kg', salePricePaisa: 7550, qty: 170000 },
      { name: egg, packs: [{ name: 'hali', pricePaisa: 8000 }, { name: 'dozen' }] },
    ]);
  });
}

test('an export changes nothing when imported, and unheaded columns can be named', async ({
  open,
}) => {
  const shop = await newShop();
  await addProduct(shop, { name: '=1+1', salePricePaisa: 200 }, { qty: 5000, unitCostPaisa: 150 });
  await shop.sync.once();
  const app = await open(shop, { path: '/import' });
  const downloading = app.page.waitForEvent('download');
  await app.tap(/^Get a sheet to fill in/);
  const download = await downloading;
  await chooseFile(
    app,
    'Choose a file',
    download.suggestedFilename(),
    await readFile(await download.path()),
  );
  await app.sees('=1+1');
  await expect(app.find('button', 'Nothing to change')).toBeDisabled();

  const unheaded = workbook({ January: [['Salt', 38]], February: [['Salt', 40]] });
  await chooseFile(app, 'Choose another file', 'list.xlsx', unheaded);
  await app.choose('February');
  await app.shot('import-unheaded');
  await app.tap('Choose columns');
  await app.tap(/^Column 1/);
  await app.choose('Name');
  await app.tap(/^Column 2/);
  await app.choose('Sale price');
  await app.tap('Done');

  await app.setSwitches({ isStorageFull: true });
  await app.tap('Import 1 product');
  await app.sees(app.t('problems.storage'));
  await app.setSwitches({ isStorageFull: false });
  await app.tap('Import 1 product');
  await syncedProducts(shop).toMatchObject([
    { name: '=1+1' },
    { name: 'Salt', salePricePaisa: 4000 },
  ]);
});

test('the preview stays after a column is changed and changed back', async ({ open }) => {
  const app = await open(await newShop(), { path: '/products' });
  const { t } = app;
  await app.tap(t('kit.menu'));
  await app.tap(starting(t('stock.menu.import')));
  await chooseFile(app, t('stock.import.choose'), 'list.csv', 'Name,Price,Taak\nRice,75,Top');
  await app.sees(t('stock.import.start', { count: 1 }));

  await app.tap(starting(t('stock.import.columns.title')));
  for (const role of [t('stock.import.column.category'), t('stock.import.columns.unused')]) {
    await app.tap(/^Taak/);
    await app.choose(role);
  }
  await app.tap(t('kit.done'));
  await app.tap(t('stock.import.start', { count: 1 }));
  await app.sees(t('stock.import.done', { count: 1 }));
});
