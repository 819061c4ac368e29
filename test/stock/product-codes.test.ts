import { MAX_BARCODES, type Product } from '@jorakhata/domain/stock/product';
import { expect, test } from 'vitest';
import { formatFor } from '@/language/format';
import { assignCode, newInStoreCode, unarchiveProduct } from '@/services/stock/barcode/assign-code';
import { prepareLabels } from '@/services/stock/barcode/labels';
import {
  archivedWithCode,
  productsWithCode,
  sizesOf,
} from '@/services/stock/barcode/product-codes';
import { addProduct, changeProduct } from '@/services/stock/products';
import { nodeDevice } from '../../dev/stand-ins/node-device';
import { openNodePhone } from '../../dev/stand-ins/node-phone';
import { copyOf } from '../../dev/stand-ins/store-mishaps';
import { openMarket } from '../support/market';
import { offlinePhone, type Phone, restart, stateOf, syncAll } from '../support/phones';

const market = openMarket();
const CODE = '8301100201024';
const carton = { name: 'carton', factor: 12_000, pricePaisa: 204_000, barcodes: [] };

const add = (phone: Phone, name: string, more: Partial<Product> = {}) =>
  addProduct(phone, { name, salePricePaisa: 5000, ...more });
const scan = (phone: Phone, code: string) =>
  productsWithCode(stateOf(phone).product, code).map(({ product, pack }) =>
    [product.name, pack?.name].join(' ').trim(),
  );

test('a code that two offline phones give to different products offers both', async () => {
  const first = await market.shop();
  const second = await market.phoneOf(first);
  await add(first, 'Soap', { barcodes: [CODE] });
  await add(second, 'Salt', { barcodes: [CODE] });
  await syncAll(first, second);
  for (const phone of [first, second]) expect(scan(phone, CODE).sort()).toEqual(['Salt', 'Soap']);
});

test('in-store codes differ between offline phones, and after a restart', async () => {
  const first = await market.shop();
  const second = await market.phoneOf(first);
  const make = (phone: Phone) =>
    Promise.all(Array.from({ length: 90 }, () => newInStoreCode(phone)));
  const codes = [await make(first), await make(second), await make(await restart(first))];
  expect(new Set(codes.flat()).size).toBe(270);
});

test('a phone that lost its storage does not give a saved code again', async () => {
  const phone = await market.shop();
  const randomBytes = (count) => new Uint8Array(count);
  phone.device.randomBytes = randomBytes;
  const code = await newInStoreCode(phone);
  await add(phone, 'Muri', { barcodes: [code] });
  await phone.sync.once();
  const emptied = await openNodePhone(
    { ...nodeDevice(market.server.url), randomBytes },
    phone.session,
  );
  await emptied.sync.once();
  expect(await newInStoreCode(emptied)).not.toBe(code);
});

test('a phone restored from a backup, still offline, gives none of the codes printed since', async () => {
  const phone = await offlinePhone();
  phone.device.randomBytes = () => Uint8Array.of(200, 1, 2);
  await newInStoreCode(phone);
  const backup = { ...(await copyOf(phone.device)), randomBytes: () => Uint8Array.of(3, 4, 5) };
  const printed = [await newInStoreCode(phone), await newInStoreCode(phone)];
  expect(printed).not.toContain(await newInStoreCode(await openNodePhone(backup, phone.session)));
});

test('a code added to a pack scans as that pack, and keeps an edit made meanwhile', async () => {
  const phone = await offlinePhone();
  const product = await add(phone, 'Oil', { packs: [carton] });
  expect(scan(phone, CODE)).toEqual([]);
  await changeProduct(phone, product.id, { name: 'Soybean oil' });
  await assignCode(phone, { product, pack: carton }, CODE);
  expect(scan(phone, CODE)).toEqual(['Soybean oil carton']);
});

test('a code past a product’s limit is refused', async () => {
  const phone = await offlinePhone();
  const barcodes = Array.from({ length: MAX_BARCODES }, (_, index) => `A${index}`);
  const product = await add(phone, 'Oil', { barcodes });
  await expect(assignCode(phone, { product }, CODE)).rejects.toMatchObject({
    code: 'limitReached',
  });
});

test('an archived product scans only once it is brought back', async () => {
  const phone = await offlinePhone();
  await add(phone, 'Tea', { barcodes: [CODE], archived: true });
  expect(scan(phone, CODE)).toEqual([]);
  await unarchiveProduct(phone, archivedWithCode(stateOf(phone).product, CODE)[0]);
  expect(scan(phone, CODE)).toEqual(['Tea']);
});

test('labels give a code, once, to each size that has none that can be printed', async () => {
  const phone = await offlinePhone();
  const { id } = await add(phone, 'Muri', { barcodes: ['মুড়ি'], packs: [carton] });
  const muri = () => stateOf(phone).product.get(id)!;
  const print = () => prepareLabels(phone, sizesOf(muri()), { copies: 2, format: formatFor('en') });

  const sheet = await print();
  const printed = [...sheet.matchAll(/<p>(\d{13})<\/p>/g)].flatMap(([, code]) => scan(phone, code));
  expect(printed).toEqual(['Muri', 'Muri', 'Muri carton', 'Muri carton']);
  expect(await print()).toBe(sheet);
});
