import { allStarters, starterListing } from '@jorakhata/domain/stock/import/starters';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unsentCount } from '@/database/outbox';
import { exportProducts } from '@/services/account/export/exports';
import { newInStoreCode } from '@/services/stock/barcode/assign-code';
import { importProducts } from '@/services/stock/import/import-products';
import { addProduct, changeProduct } from '@/services/stock/products';
import { buy, newProduct, packOf, sell } from '../../counter/counter';
import { openMarket } from '../../support/market';
import { offlinePhone, refusalCodes, restart, stateOf } from '../../support/phones';
import {
  bytesOf,
  importFile,
  importWith,
  numberedRows,
  productsOn,
  sheetsIn,
  workbook,
} from './files';

const market = openMarket();

test('different rows become as many products, and importing them again writes nothing', async () => {
  const row = fc.tuple(
    fc.constantFrom('', '', 'A', 'B'),
    fc.constantFrom('Soap', 'soap', 'Rice'),
    fc.constantFrom('', '12104758', '8941100500392', '8941100500392|12104758', '8.9411E+12'),
    fc.integer({ min: 1, max: 99 }),
    fc.nat(9),
  );
  const repeats = fc.asyncProperty(
    fc.uniqueArray(row, { minLength: 1, selector: (cells) => cells[3] }),
    async (rows) => {
      const phone = await offlinePhone();
      const file = ['SKU,Name,Barcode,Price,Stock', ...rows].join('\n');
      await importFile(phone, file);
      const queued = unsentCount(stateOf(phone).position);
      expect(await importFile(phone, file, true)).toEqual(rows.map(() => 'unchanged'));
      expect(productsOn(phone)).toHaveLength(rows.length);
      expect(unsentCount(stateOf(phone).position)).toBe(queued);
    },
  );
  await fc.assert(repeats, { seed: 3, numRuns: 150 });
});

test.each([
  ['its SKU, under a new name', 'A,Soap,', 'A,Bath soap,', 'updated'],
  ['its name in another Unicode form', ',স\u09dfাবিন,', ',সয\u09bcাবিন,', 'updated'],
  ['its name, gaining a barcode', ',Soap,', ',SOAP,12104758', 'updated'],
  ['its barcode in another form', ',Soda,035017009029', ',Cola,0035017009029', 'updated'],
  ['its name, with a barcode corrected', ',Oil,8941100500393', ',Oil,8941100500392', 'updated'],
  ['its name, with the zeros gone from its SKU', '007,Soap,', '7,Soap,', 'updated'],
  ['its row number, and a spelling put right', '3,Suger,', '3,Sugar,', 'updated'],
  ['its SKU, and nothing else alike', 'SG-50,Chini,', 'SG-50,Sugar,', 'updated'],
  ['its name, under a new SKU', 'A,Soap,', 'B,Soap,', 'updated'],
  ['a shared row number and another name', '1,Miniket rice,', '1,Atash rice,', 'added'],
  ['a shared row number and another size', '1,Soybean oil 1 L,', '1,Soybean oil 5 L,', 'added'],
  ['a shared name and another barcode', ',Soap,12104758', ',Soap,8941100500392', 'added'],
  ['a shared barcode and another SKU', 'A,Pen,12104758', 'B,Red pen,12104758', 'added'],
  ['a shared SKU and nothing else alike', '1,Pen,12104758', '1,Oil,8941100500392', 'added'],
  ['a shared stand-in for no barcode', ',Oil,0', ',Tea,0', 'added'],
  ['a shared short code and nothing else alike', ',Oil,loose', ',Tea,loose', 'added'],
  ['a shared rounded code', '8.9411E+12,Oil,8.9411E+12', '8.9411E+12,Tea,8.9411E+12', 'added'],
])('a later row with %s', async (_, first, second, result) => {
  const phone = await offlinePhone();
  await importFile(phone, `SKU,Name,Barcode,Price\n${first},10`);
  expect(await importFile(phone, `SKU,Name,Barcode,Price\n${second},20`)).toEqual([result]);
  const prices = productsOn(phone).map(({ salePricePaisa }) => salePricePaisa);
  expect(prices).toEqual(result === 'added' ? [1000, 2000] : [2000]);
});

test('existing stock and cost change only when asked, and missing ones are filled in', async () => {
  const phone = await offlinePhone();
  await importFile(phone, 'Name,Price,Cost,Stock\nRice,75,66,20\nSalt,40,,');
  const later = 'Name,Price,Cost,Stock\nRice,78,70,50\nSalt,40,35,5';
  await importFile(phone, later);
  expect(productsOn(phone)).toMatchObject([
    { salePricePaisa: 7800, costPaisa: 6600, qty: 20000 },
    { costPaisa: 3500, qty: 5000 },
  ]);
  expect(await importFile(phone, later, true)).toEqual(['updated', 'unchanged']);
  expect(productsOn(phone)[0]).toMatchObject({ costPaisa: 7000, qty: 50000 });
});

test('an empty, zero or bad cell takes nothing away from a product', async () => {
  const phone = await offlinePhone();
  const details = {
    name: 'Oil',
    salePricePaisa: 18500,
    category: 'Oils',
    barcodes: ['12104758', 'A-1'],
  };
  await addProduct(phone, details, { qty: 4000, unitCostPaisa: 17000 });
  await importFile(phone, 'Name,Price,Cost,Stock,Category,Barcode\nOil,?,0,,,12104758', true);
  await importFile(phone, 'Name,Price,Barcode\nOil,0.00,0');
  expect(productsOn(phone)).toMatchObject([{ ...details, qty: 4000, costPaisa: 17000 }]);
});

test('a new price reaches the packs that sell for what they hold, typed or imported', async () => {
  const phone = await offlinePhone();
  const packs = [
    { name: 'hali', factor: 4000, pricePaisa: 5200, barcodes: [] },
    { name: 'dozen', factor: 12000, pricePaisa: 15000, barcodes: [] },
  ];
  const packPrices = () => productsOn(phone)[0].packs.map(({ pricePaisa }) => pricePaisa);
  const egg = await addProduct(phone, { name: 'Egg', salePricePaisa: 1300, packs });
  await importFile(phone, 'Name,Price\nEgg,14');
  expect(packPrices()).toEqual([5600, 15000]);
  await changeProduct(phone, egg.id, { salePricePaisa: 1500 });
  expect(packPrices()).toEqual([6000, 15000]);
});

test('a row in another unit leaves a stocked product alone', async () => {
  const phone = await offlinePhone();
  await importFile(phone, 'Name,Price,Stock,Unit\nRice,75,20,kg');
  expect(await importFile(phone, 'Name,Price,Stock,Unit\nRice,3400,2,sack', true)).toEqual([]);
  expect(productsOn(phone)).toMatchObject([{ unit: 'kg', salePricePaisa: 7500, qty: 20000 }]);
});

const causesOf = ({ problems }) => problems.map(({ cause, outcome }) => `${cause} ${outcome}`);

test.each(['', 'P-100'])(
  'a row put in, and codes %s1 to 5 given afresh, add one product',
  async (prefix) => {
    const phone = await offlinePhone();
    const fileOf = (rows: string[]) =>
      ['Code,Name,Price,Cost,Stock', ...rows.map((row, at) => `${prefix}${at + 1},${row}`)].join(
        '\n',
      );
    const rows = ['Rice,75,66,20', 'Soap,30,25,5', 'Soap,60,50,8', 'Salt,40,35,9'];
    await importFile(phone, fileOf(rows));
    const before = productsOn(phone).map(({ sku, ...product }) => product);
    await importFile(phone, fileOf(rows.toSpliced(1, 0, 'Tea,120,100,3')));
    expect(productsOn(phone)).toMatchObject([...before, { name: 'Tea', qty: 3000 }]);
  },
);

test("makers' barcodes join the codes of printed labels", async () => {
  const phone = await offlinePhone();
  await importFile(phone, 'Name,Price,Stock\nSoap,30,5');
  const [{ id }] = productsOn(phone);
  const label = await newInStoreCode(phone);
  await changeProduct(phone, id, { barcodes: [label] });
  await importFile(phone, 'Name,Price,Stock,Barcode\nSoap,30,5,12104758');
  expect(productsOn(phone)).toMatchObject([{ qty: 5000, barcodes: [label, '12104758'] }]);
  await importFile(phone, `Name,Price,Barcode,Jorakhata ID\nSoap,30,8941100500392,${id}`);
  expect(productsOn(phone)).toMatchObject([{ barcodes: ['8941100500392', label] }]);
});

test('a product renamed in the app is recognised, and keeps its new name', async () => {
  const phone = await offlinePhone();
  const file = 'Name,Price,Stock\nSoap,30,5\nSoap,60,8';
  await importFile(phone, file);
  for (const name of ['Lux', 'Lux soap'])
    await changeProduct(phone, productsOn(phone)[0].id, { name });
  expect(await importFile(phone, file)).toEqual(['unchanged', 'unchanged']);
  await importFile(phone, 'Name,Price\nSoap,65');
  expect(productsOn(phone)).toMatchObject([
    { name: 'Lux soap', salePricePaisa: 3000 },
    { name: 'Soap', salePricePaisa: 6500 },
  ]);
});

test('a row pasted twice is left out, and other possible doubles are named', async () => {
  const phone = await offlinePhone();
  const plan = await importWith(
    phone,
    'Name,Price,Barcode\nSoap,30,\nsoap,30,\nSoap,60,\nTea,9,12104758',
  );
  expect(causesOf(plan)).toEqual(['repeatedRow rowLeftOut', 'repeatedName kept']);
  expect(productsOn(phone)).toHaveLength(3);
  const later = await importWith(phone, 'Name,Price,Barcode\nTea,9,8941100500392');
  expect(causesOf(later)).toEqual(['mayBeDouble addedAsNew']);
});

test('the hali follows an egg that is repriced in an export, however often that is imported', async () => {
  const phone = await offlinePhone();
  const packs = [packOf('hali', 4, 50), packOf('dozen', 12, 145)];
  await newProduct(phone, 'Egg', { price: 12.5, packs });
  const [egg] = sheetsIn(await bytesOf(exportProducts(phone))).Products;
  const file = workbook({
    Products: [Object.keys(egg), Object.values({ ...egg, 'Sale price': 15 })],
  });
  expect(await importFile(phone, file)).toEqual(['updated']);
  expect(await importFile(phone, file)).toEqual(['unchanged']);
  expect(productsOn(phone)[0].packs).toMatchObject([{ pricePaisa: 6000 }, { pricePaisa: 14500 }]);

  const typed = await importWith(
    phone,
    'Name,Price,Pack,Units in pack,Pack price\nEgg,16,hali,4,60',
  );
  expect(causesOf(typed)).toEqual(['oldPackPrice kept']);
  const emptied = { ...egg, 'Sale price': 16, 'Pack price 1': '' };
  await importFile(phone, workbook({ Products: [Object.keys(emptied), Object.values(emptied)] }));
  expect(productsOn(phone)[0].packs[0].pricePaisa).toBe(6400);
});

test.each(['en', 'bn'])(
  'an export in %s carries shelf lives and alerts that are off',
  async (language) => {
    const [phone, fresh] = [await offlinePhone(), await offlinePhone()];
    phone.preferences.setState({ language });
    await newProduct(phone, 'Bread', { price: 60, hasExpiry: true, shelfLifeDays: 5 });
    await newProduct(phone, 'Milk', { price: 90, hasExpiry: true, lowStockAt: 2000 });
    await newProduct(phone, 'Umbrella', { price: 300, hasExpiry: false, lowStockOff: true });
    const file = await bytesOf(exportProducts(phone));
    expect(await importFile(phone, file)).toEqual(Array(3).fill('unchanged'));
    expect(causesOf(await importWith(fresh, file))).toEqual([]);
    expect(
      productsOn(fresh).map((each) => [each.hasExpiry, each.shelfLifeDays, each.lowStockOff]),
    ).toEqual([
      [true, 5, undefined],
      [true, undefined, undefined],
      [undefined, undefined, true],
    ]);
  },
);

test('stock and cost are replaced apart', async () => {
  const phone = await offlinePhone();
  await sell(phone, await newProduct(phone, 'Soap', { price: 30, cost: 25, stock: 24 }), {
    qty: 4,
  });
  const plan = await importWith(phone, 'Name,Cost,Stock\nSoap,27,24', { cost: true });
  expect(plan.steps[0].known).toEqual({ qty: 20000, unitCostPaisa: 2500 });
  expect(productsOn(phone)).toMatchObject([{ qty: 20000, costPaisa: 2700 }]);
  await importWith(phone, 'Name,Cost,Stock\nSoap,28,24', { stock: true });
  expect(productsOn(phone)).toMatchObject([{ qty: 24000, costPaisa: 2700 }]);
});

test('units are put right on both phones, until the product is sold or bought', async () => {
  const phone = await market.shop();
  const rows = ['Rice,75,66,20', 'Salt,40,35,9', 'Dal,90,80,5'];
  await importFile(phone, ['Name,Price,Cost,Stock', ...rows].join('\n'));
  await sell(phone, productsOn(phone)[1]);
  await buy(phone, productsOn(phone)[2]);
  await phone.sync.once();
  const plan = await importWith(
    phone,
    ['Name,Price,Cost,Stock,Unit', ...rows.map((row) => `${row},kg`)].join('\n'),
  );
  expect(causesOf(plan)).toEqual(['unitFixed rowLeftOut', 'unitFixed rowLeftOut']);
  await phone.sync.once();
  expect(refusalCodes(phone)).toEqual([]);
  expect(productsOn(await market.phoneOf(phone))).toMatchObject([
    { unit: 'kg', qty: 20000, costPaisa: 6600 },
    { unit: 'piece' },
    { unit: 'piece' },
  ]);
});

test('stock is filled in for what was sold uncounted, and an archived product is named', async () => {
  const phone = await offlinePhone();
  await sell(phone, await newProduct(phone, 'Soap', { price: 30 }), { qty: 4 });
  await newProduct(phone, 'Tea', { price: 9, archived: true });
  const plan = await importWith(phone, 'Name,Price,Stock\nSoap,30,24\nTea,9,');
  expect(productsOn(phone)).toMatchObject([{ qty: 24000 }, { archived: true }]);
  expect(causesOf(plan)).toEqual(['archived kept']);
});

test('a full phone imports nothing, and takes the file whole once there is room', async () => {
  const phone = await offlinePhone();
  const { storage } = phone.device;
  const { setMany } = storage;
  const file = `Name,Price,Stock\n${numberedRows(1200, '75,1')}`;
  storage.setMany = () => Promise.reject(new Error('disk is full'));
  await expect(importFile(phone, file)).rejects.toThrow();
  expect(productsOn(phone)).toEqual([]);
  storage.setMany = setMany;
  await importFile(phone, file);
  expect(productsOn(await restart(phone))).toHaveLength(1200);
});

test("an import of more than one count's worth reaches the owner's other phone", async () => {
  const phone = await market.shop();
  const rows = Array.from({ length: 1100 }, (_, index) => `Item ${index},10,7,${index}`);
  await importFile(phone, ['Name,Price,Cost,Stock', ...rows].join('\n'));
  await phone.sync.once();
  const products = productsOn(await market.phoneOf(phone));
  expect(refusalCodes(phone)).toEqual([]);
  expect(products).toEqual(productsOn(phone));
  expect(products[1099]).toMatchObject({ name: 'Item 1099', qty: 1099000, costPaisa: 700 });
});

test.each(['en', 'bn'] as const)(
  'every starter becomes its own product in %s',
  async (language) => {
    const phone = await offlinePhone();
    const figures = { salePricePaisa: 1300, costPaisa: undefined, stockQty: undefined };
    const listings = allStarters().map((starter) => starterListing(starter, figures, language));
    await importProducts(phone, { listings, problems: [] });
    expect(new Set(productsOn(phone).map(({ name }) => name)).size).toBe(listings.length);
    expect(productsOn(phone)[0].packs).toMatchObject([
      { name: 'sack', factor: 50000, pricePaisa: 65000 },
    ]);
  },
);
