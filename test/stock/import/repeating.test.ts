import { allStarters, starterListing } from '@jorakhata/domain/stock/import/starters';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unsentCount } from '@/database/outbox';
import { importProducts } from '@/services/stock/import/import-products';
import { addProduct, changeProduct } from '@/services/stock/products';
import { openMarket } from '../../support/market';
import { offlinePhone, refusalCodes, restart, stateOf } from '../../support/phones';
import { importFile, productsOn } from './files';

const market = openMarket();

test('any rows become as many products, and importing them again writes nothing', async () => {
  const row = fc.tuple(
    fc.constantFrom('', '', 'A', 'B'),
    fc.constantFrom('Soap', 'soap', 'Rice'),
    fc.constantFrom('', '12104758', '8941100500392', '8941100500392|12104758', '8.9411E+12'),
    fc.integer({ min: 1, max: 99 }),
    fc.nat(9),
  );
  const repeats = fc.asyncProperty(fc.array(row, { minLength: 1 }), async (rows) => {
    const phone = await offlinePhone();
    const file = ['SKU,Name,Barcode,Price,Stock', ...rows].join('\n');
    await importFile(phone, file);
    const queued = unsentCount(stateOf(phone).position);
    expect(await importFile(phone, file, true)).toEqual(rows.map(() => 'unchanged'));
    expect(productsOn(phone)).toHaveLength(rows.length);
    expect(unsentCount(stateOf(phone).position)).toBe(queued);
  });
  await fc.assert(repeats, { seed: 3, numRuns: 150 });
});

test.each([
  ['its SKU, under a new name', 'A,Soap,', 'A,Bath soap,', 'updated'],
  ['its name in another Unicode form', ',স\u09dfাবিন,', ',সয\u09bcাবিন,', 'updated'],
  ['its name, gaining a barcode', ',Soap,', ',SOAP,12104758', 'updated'],
  ['its barcode in another form', ',Soda,035017009029', ',Cola,0035017009029', 'updated'],
  ['its name, with a barcode corrected', ',Oil,8941100500393', ',Oil,8941100500392', 'updated'],
  ['its name, with the zeros gone from its SKU', '007,Soap,', '7,Soap,', 'updated'],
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

test('a full phone imports nothing, and takes the file whole once there is room', async () => {
  const phone = await offlinePhone();
  const { storage } = phone.device;
  const { setMany } = storage;
  const file = `Name,Price,Stock\n${'Rice,75,1\n'.repeat(1200)}`;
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
