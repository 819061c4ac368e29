import { OPENING_IDS } from '@jorakhata/domain/counter/cashbox';
import {
  moneyCountDoubts,
  packDoubts,
  productDoubts,
  quantityDoubts,
} from '@jorakhata/domain/doubts';
import { expect, test } from 'vitest';
import { saveDocument } from '@/services/documents';
import { doubtsAbout } from '@/services/doubts';
import { newIdAndDate } from '../../dev/acting/id-and-date';
import { offlinePhone, taka, units } from '../support/phones';
import { buy, newProduct, openForm, packOf, sell } from './counter';

const CARTON = packOf('carton', 12, 2160);
const topics = (doubts) => doubts.map(({ about }) => about);

async function shopWithOil() {
  const phone = await offlinePhone();
  const details = { unit: 'bottle', price: 185, cost: 170, stock: 30, packs: [CARTON] };
  const doubtsOn = async ({ till }) => {
    let doubts;
    await till.checkOut(async (bill) => void (doubts = await doubtsAbout(phone.books, bill)));
    return topics(doubts);
  };
  return { phone, oil: await newProduct(phone, 'Oil', details), doubtsOn };
}

test.each([
  ['sale', {}, []],
  ['sale', { price: 170 }, []],
  ['sale', { price: 18 }, ['underCost']],
  ['sale', { price: 1850 }, ['farPrice']],
  ['sale', { qty: 0.5 }, ['fraction']],
  ['sale', { pack: CARTON, qty: 0.5 }, []],
  ['purchase', { price: 175 }, []],
  ['purchase', { price: 1650 }, ['farPrice']],
  ['purchase', { price: 2040 }, ['farPrice']],
  ['purchase', { pack: CARTON, price: 170 }, ['farPrice']],
] as const)('a %s of ৳185 oil that cost ৳170, with %j, raises %j', async (kind, line, expected) => {
  const { phone, oil, doubtsOn } = await shopWithOil();
  const form = await openForm(phone, { kind });
  form.add(oil, line);
  expect(await doubtsOn(form)).toEqual(expected);
});

test('an edit is asked about what it changes, and not again about what was saved', async () => {
  const { phone, oil, doubtsOn } = await shopWithOil();
  const { id } = await sell(phone, oil, { qty: 0.5 });
  const form = await openForm(phone, { kind: 'sale', documentId: id });
  expect(await doubtsOn(form)).toEqual([]);
  form.till.set({ discountPaisa: taka(50) });
  expect(await doubtsOn(form)).toEqual(['underCost']);
});

test('putting a mistyped purchase right is not questioned', async () => {
  const { phone, oil, doubtsOn } = await shopWithOil();
  const { id, items } = await buy(phone, oil, { price: 2040 });
  const form = await openForm(phone, { kind: 'purchase', documentId: id });
  form.till.set({ items: [{ ...items[0], key: 0, unit: 'carton', factor: CARTON.factor }] });
  expect(await doubtsOn(form)).toEqual([]);
});

test('more cash than there is cannot leave unasked, and an edit counts its own share', async () => {
  const phone = await offlinePhone();
  const adjustment = (amount) => ({
    ...newIdAndDate(phone),
    kind: 'cashAdjustment',
    source: 'manual',
    amountPaisa: taka(amount),
  });
  await saveDocument(phone, { ...adjustment(3960), id: OPENING_IDS.cash, source: 'opening' });
  expect(await doubtsAbout(phone.books, adjustment(-99_999))).toEqual([
    { about: 'overdrawn', mode: 'cash', amountPaisa: taka(99_999), heldPaisa: taka(3960) },
  ]);
  const taken = adjustment(-3000);
  await saveDocument(phone, taken);
  expect(await doubtsAbout(phone.books, { ...taken, amountPaisa: taka(-3960) })).toEqual([]);
  const gave = { ...adjustment(1000), kind: 'entry', direction: 'gave', mode: 'cash' };
  expect(topics(await doubtsAbout(phone.books, gave))).toEqual(['overdrawn']);
});

test('62.5 eggs are questioned, and 62.5 kg are not', () => {
  const counted = (unit) => topics(quantityDoubts({ name: 'Goods', unit, qty: units(62.5) }));
  expect([counted('piece'), counted('kg')]).toEqual([['fraction'], []]);
});

test('a product’s form is asked about a price under its cost, once', () => {
  const oil = { name: 'Oil', unit: 'bottle', salePricePaisa: taka(18), unitCostPaisa: taka(170) };
  expect(topics(productDoubts(oil))).toEqual(['underCost']);
  expect(productDoubts({ ...oil, name: 'Soybean oil' }, oil)).toEqual([]);
});

test('a first purchase is held against the sale price', async () => {
  const { phone, doubtsOn } = await shopWithOil();
  const form = await openForm(phone, { kind: 'purchase' });
  form.add(await newProduct(phone, 'Rice', { unit: 'kg', price: 75 }), { qty: 2, total: 7200 });
  expect(await doubtsOn(form)).toEqual(['farPrice']);
});

test('wholesale prices and a count of the drawer are questioned too', () => {
  const oil = { name: 'Oil', unit: 'bottle', salePricePaisa: taka(185), unitCostPaisa: taka(170) };
  expect(topics(productDoubts({ ...oil, wholesalePricePaisa: taka(18) }))).toEqual(['underCost']);
  const carton = { ...CARTON, wholesalePricePaisa: taka(21_000) };
  expect(topics(packDoubts(carton, CARTON, { ...oil, pricePaisa: taka(185) }))).toEqual([
    'farPrice',
  ]);
  expect(topics(moneyCountDoubts(taka(77_000), taka(7785)))).toEqual(['farCount']);
  expect(moneyCountDoubts(taka(7700), taka(7785))).toEqual([]);
});
