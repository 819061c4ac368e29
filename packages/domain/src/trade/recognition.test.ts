import { expect, test } from 'vitest';
import { recogniseGoods } from './recognition';

const sack = {
  name: 'Miniket rice',
  unit: 'sack',
  baseUnit: 'kg',
  factor: 50_000,
  itemKey: 'theirs/sack',
};

function among(goods: object, ...own: object[]) {
  const blank = { name: 'Chal', unit: 'kg', barcodes: [], packs: [], archived: false };
  const products = new Map(
    own.map((each, index) => [`p${index}`, { ...blank, ...each, id: `p${index}` }]),
  );
  return recogniseGoods({ ...sack, ...goods }, { products, mappings: new Map() });
}

test('a barcode in any spelling comes before a name', () => {
  const found = among(
    { barcode: '0035017009029' },
    { name: 'miniket  RICE' },
    { barcodes: ['035017009029'] },
  );
  expect(found).toEqual({ productId: 'p1', factor: 50_000 });
  expect(among({}, { name: 'miniket  RICE' })).toEqual({ productId: 'p0', factor: 50_000 });
});

test('a partner’s pack keeps its own size, even if the user has a pack of that name', () => {
  const own = { name: sack.name, packs: [{ name: 'sack', factor: 25_000, barcodes: [] }] };
  expect(among({}, own).factor).toBe(50_000);
});

test('one barcode is one thing, whether it is called a bottle or a piece', () => {
  const carton = { unit: 'carton', baseUnit: 'bottle', factor: 12_000, barcode: '8941100500392' };
  expect(among(carton, { unit: 'piece', barcodes: [carton.barcode] })).toEqual({
    productId: 'p0',
    factor: 12_000,
  });
});

test.each([
  ['two products share the name', {}, [{ name: sack.name }, { name: sack.name }]],
  ['the units cannot be related', {}, [{ name: sack.name, unit: 'packet' }]],
  ['the name only sounds the same', {}, [{ name: 'মিনিকেট রাইস' }]],
  ['the product is archived', {}, [{ name: sack.name, archived: true }]],
  ['the code is a shop’s own', { barcode: '2000000000091' }, [{ barcodes: ['2000000000091'] }]],
])('nothing is guessed when %s', (_, goods, own) => {
  expect(among(goods, ...own)).toBeUndefined();
});
