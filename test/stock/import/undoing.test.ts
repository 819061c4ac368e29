import { expect, test } from 'vitest';
import { countProduct } from '@/services/stock/counts';
import { readLastImport } from '@/services/stock/import/last-import';
import { undoLastImport, watchRemovedProducts } from '@/services/stock/import/undo-import';
import { listProducts } from '@/services/stock/product-list';
import { changeProduct } from '@/services/stock/products';
import { newProduct, packOf, profit, sell } from '../../counter/counter';
import { openMarket } from '../../support/market';
import { cash, offlinePhone, refusalCodes, restart, stateOf, syncAll } from '../../support/phones';
import { importFile, numberedRows, productsOn } from './files';

const market = openMarket();
const undo = async (phone) => (await undoLastImport(phone)).map(({ result }) => result);
const listed = (phone, filter = 'all') =>
  listProducts(stateOf(phone), '', filter, 'name').map(({ name }) => name);

test('an undo puts back what was there, also after a restart, and only once', async () => {
  const first = await offlinePhone();
  await newProduct(first, 'Egg', {
    price: 12.5,
    cost: 11,
    stock: 24,
    packs: [packOf('hali', 4, 50)],
  });
  await newProduct(first, 'Dal', { price: 90, stock: 5 });
  const before = productsOn(first);
  const file = `Name,Price,Cost,Stock,Category,Barcode,Unit\nEGG,15,13,96,Fresh,12104758,\nDal,90,,,,,kg\n${numberedRows(120, '75,66,1')}`;
  await importFile(first, file, true);
  await importFile(first, file, true);

  const phone = await restart(first);
  expect(await undo(phone)).toEqual(['restored', 'restored', ...Array(120).fill('removed')]);
  expect(productsOn(phone).slice(0, 2)).toEqual(before);
  expect([listed(phone), listed(phone, 'archived')]).toEqual([['Dal', 'Egg'], []]);
  expect(await readLastImport(phone.books)).toMatchObject({ isUndone: true });
  expect(await undo(phone)).toEqual([]);
  expect(await importFile(phone, 'Name,Price\nRice 1,80')).toEqual(['added']);
});

test("later sales, counts and edits stand, the other phone's too", async () => {
  const phone = await market.shop();
  const egg = await newProduct(phone, 'Egg', { price: 12, cost: 11, stock: 20 });
  const dal = await newProduct(phone, 'Dal', { price: 90, stock: 5 });
  const rows = [
    'Egg,15,11,50,12104758',
    'Dal,95,,9,',
    'Tea,120,100,6,',
    'Salt,40,,3,',
    'Oil,185,170,4,',
  ];
  await importFile(phone, ['Name,Price,Cost,Stock,Barcode', ...rows].join('\n'), true);
  await phone.sync.once();

  const other = await market.phoneOf(phone);
  const [, , tea, salt] = productsOn(other);
  await sell(other, egg, { qty: 4 });
  await sell(other, tea);
  await changeProduct(other, egg.id, { barcodes: ['12104758', 'A-1'] });
  await changeProduct(other, dal.id, { salePricePaisa: 9900 });
  await countProduct(other, dal.id, 7000);
  await changeProduct(phone, salt.id, { category: 'Spices' });
  await syncAll(other, phone);

  expect(await undo(phone)).toEqual(['restored', 'restored', 'kept', 'kept', 'removed']);
  await syncAll(phone, other);
  expect(refusalCodes(phone)).toEqual([]);
  expect(productsOn(other)).toMatchObject([
    { salePricePaisa: 1200, qty: 16000, barcodes: ['A-1'] },
    { salePricePaisa: 9900, qty: 7000 },
    { qty: 5000, costPaisa: 10000 },
    { qty: 3000, category: 'Spices' },
    { removed: true, qty: 0 },
  ]);
  expect([cash(other), profit(other)]).toEqual([180, 36]);
});

test('a removed product that an offline phone had sold comes back whole', async () => {
  const phone = await market.shop();
  watchRemovedProducts(phone);
  await importFile(phone, 'Name,Price,Cost,Stock,Barcode\nTea,120,100,6,12104758\nOil,185,170,4,');
  await phone.sync.once();
  const other = await market.phoneOf(phone);
  await sell(other, productsOn(other)[0]);
  await undo(phone);
  await syncAll(phone, other, phone);
  await expect.poll(() => listed(phone)).toEqual(['Tea']);
  await syncAll(phone, other);
  expect([refusalCodes(phone), refusalCodes(other), listed(other, 'archived')]).toEqual([
    [],
    [],
    [],
  ]);
  expect(productsOn(other)[0]).toMatchObject({
    qty: 5000,
    barcodes: ['12104758'],
    archived: false,
  });
  expect([cash(other), profit(other)]).toEqual([120, 20]);
});
