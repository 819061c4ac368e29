import { beforeAll, expect, test } from 'vitest';
import {
  listProducts,
  type ProductFilter,
  type ProductOrder,
  productSummaryOf,
} from '@/services/stock/product-list';
import { doubleOf, onlyProductFor, searchProducts } from '@/services/stock/product-search';
import { changeProduct } from '@/services/stock/products';
import { newProduct } from '../counter/counter';
import { offlinePhone, type Phone, stateOf, taka, units } from '../support/phones';

const SOYBEAN = 'স\u09dfাবিন তেল';
const namesOf = (products: { name: string }[]) => products.map(({ name }) => name);
const search = (phone: Phone, query: string) =>
  namesOf(searchProducts(stateOf(phone).product, query));

let shop: Phone;
beforeAll(async () => {
  shop = await offlinePhone();
  const carton = { name: 'carton', factor: units(12), pricePaisa: 0, barcodes: ['5030159003930'] };
  await newProduct(shop, SOYBEAN, {
    price: 185,
    cost: 170,
    stock: 4,
    lowStockAt: units(5),
    packs: [carton],
  });
  await newProduct(shop, 'Sugar 500 g', { price: 70, cost: 60, stock: -1, sku: 'SG-0071' });
  await newProduct(shop, 'Miniket rice', {
    price: 75,
    cost: 66,
    stock: 170,
    category: 'Rice',
    barcodes: ['035017009029'],
  });
  await newProduct(shop, 'chinigura rice', {
    price: 150,
    category: 'rice',
    barcodes: ['8941100500392'],
  });
  await newProduct(shop, 'আলু বোখারা', { price: 90, stock: 9, barcodes: ['041244000098'] });
  await newProduct(shop, 'Old rice', {
    price: 50,
    cost: 40,
    stock: 3,
    category: 'Rice',
    archived: true,
  });
});

test.each([
  ['স\u09dfাবিন', [SOYBEAN]],
  ['স\u09af\u09bcাবিন', [SOYBEAN]],
  ['তেল  স\u200cয', [SOYBEAN]],
  ['অ\u09beলু ব\u09c7\u09beখারা', ['আলু বোখারা']],
  ['RICE', ['chinigura rice', 'Miniket rice']],
  ['rice mini', ['Miniket rice']],
  ['৫০০', ['Sugar 500 g']],
  ['sg-0071', ['Sugar 500 g']],
  ['0392', ['chinigura rice']],
  ['5030159003930', [SOYBEAN]],
  ['0035017009029', ['Miniket rice']],
  ['04124498', ['আলু বোখারা']],
  ['01089411005003921728063010AB12', ['chinigura rice']],
  ['.*', []],
  ['soybean', [SOYBEAN]],
  ['soyabin tel', [SOYBEAN]],
  ['মিনিকেট', ['Miniket rice']],
  ['চিনি ৫০০', ['Sugar 500 g']],
  ['চিনি ২৫০', []],
])('searching for %s', (query, names) => {
  expect(search(shop, query)).toEqual(names);
});

test('the search follows a rename and an archiving, and never shows another user’s products', async () => {
  const other = await offlinePhone();
  const tea = await newProduct(other, 'Tea', { price: 120 });
  const salt = await newProduct(other, 'Salt', { price: 40 });
  expect(search(other, '')).toEqual(['Salt', 'Tea']);
  await changeProduct(other, tea.id, { name: 'Black tea' });
  expect(search(other, '')).toEqual(['Black tea', 'Salt']);
  await changeProduct(other, salt.id, { archived: true });
  expect([search(other, ''), search(shop, 'tea')]).toEqual([['Black tea'], []]);
});

test('a match by sound comes after exact ones in any order, and never settles which is meant', async () => {
  const other = await offlinePhone();
  const rice = await newProduct(other, 'মোটা চাল', { price: 50, cost: 40, stock: 100 });
  await newProduct(other, 'Chalk', { price: 5, cost: 4, stock: 1 });
  expect(namesOf(listProducts(stateOf(other), 'chal', 'all', 'value'))).toEqual([
    'Chalk',
    'মোটা চাল',
  ]);
  expect(onlyProductFor(stateOf(other).product, 'mota')).toBeUndefined();
  expect(onlyProductFor(stateOf(other).product, 'মোটা').id).toBe(rice.id);

  await changeProduct(other, rice.id, { name: 'আতপ চাল' });
  expect([search(other, 'mota'), search(other, 'atop chal')]).toEqual([[], ['আতপ চাল']]);
});

test.each([
  ['Soybean oil', SOYBEAN],
  ['চাল মিনিকেট', 'Miniket rice'],
  ['চিনি ০.৫ কেজি', 'Sugar 500 g'],
  ['old  RICE', 'Old rice'],
  ['চিনি ১ কেজি', undefined],
  ['চাল', undefined],
  ['', undefined],
])('a new product "%s" may be a double of %s', (name, double) => {
  expect(doubleOf(stateOf(shop).product, name)?.name).toBe(double);
});

test('the summary counts each chip, and values only what is in stock', () => {
  const { counts, categories, valuePaisa } = productSummaryOf(stateOf(shop));
  expect(Object.fromEntries(counts)).toEqual({ all: 5, low: 1, out: 1, noCost: 2, archived: 1 });
  expect(categories).toMatchObject([{ key: 'rice', count: 2 }]);
  expect(valuePaisa).toBe(taka(4 * 170 + 170 * 66));
});

test.each<[string, ProductFilter, ProductOrder, string[]]>([
  ['', 'low', 'name', [SOYBEAN]],
  ['', 'category:rice', 'value', ['Miniket rice', 'chinigura rice']],
  ['old', 'all', 'name', ['Old rice']],
  ['', 'all', 'least', ['Sugar 500 g', SOYBEAN, 'আলু বোখারা', 'Miniket rice', 'chinigura rice']],
])('the list for "%s" in %s by %s', (query, filter, order, names) => {
  expect(namesOf(listProducts(stateOf(shop), query, filter, order))).toEqual(names);
});
