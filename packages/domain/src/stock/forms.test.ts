import { expect, test } from 'vitest';
import { positiveQuantity, quantity } from '../fields/stored';
import {
  nameOrBarcode,
  packedQuantityFormSchema,
  packFormSchema,
  productEditSchemaFor,
  productEditsOf,
  productFormSchema,
} from './forms';
import { marginOf } from './product';

const typed = {
  name: ' চিনি ',
  salePricePaisa: '৳ ১২৫.৫০',
  unit: 'kg',
  unitCostPaisa: '',
  qty: '',
  shelfLifeDays: '',
  expiresOn: '',
  lowStockAt: '',
  barcodes: [''],
  packs: [],
  category: '',
  photoId: '',
  wholesalePricePaisa: '',
  published: false,
};
const sack = {
  name: 'sack',
  factor: '50',
  pricePaisa: '',
  wholesalePricePaisa: '',
  barcodes: [''],
};
const problemsOf = (schema, input) =>
  schema.safeParse(input).error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`);

test('a name and a price are enough', () => {
  expect(productFormSchema.parse(typed)).toEqual({
    name: 'চিনি',
    salePricePaisa: 12_550,
    unit: 'kg',
    barcodes: [],
    packs: [],
    published: false,
  });
});

test('two spellings of one barcode are saved once', () => {
  const barcodes = ['035017009029', ' ', '0035017009029', '১২১০৪৭৫৮'];
  expect(productFormSchema.parse({ ...typed, barcodes }).barcodes).toEqual([
    '035017009029',
    '12104758',
  ]);
});

test('an edit holds only what was changed, a cleared field included', () => {
  const opened = { ...typed, qty: '10', unitCostPaisa: '67.82', lowStockAt: '3' };
  const edited = { ...opened, name: 'Sugar', lowStockAt: '' };
  expect(productEditsOf(opened, edited, productFormSchema.parse(edited))).toStrictEqual({
    name: 'Sugar',
    lowStockAt: undefined,
  });
});

test('a stock or cost that the books know cannot be emptied', () => {
  const opened = { ...typed, qty: '10', unitCostPaisa: '66' };
  expect(problemsOf(productEditSchemaFor(opened), typed)).toEqual([
    'unitCostPaisa required',
    'qty required',
  ]);
  expect(problemsOf(productEditSchemaFor(typed), typed)).toBeUndefined();
});

test('a pack with no price sells for what its units do', () => {
  expect(packFormSchema([], 7500).parse(sack).pricePaisa).toBe(375_000);
  expect(problemsOf(packFormSchema([], undefined), sack)).toEqual(['pricePaisa required']);
});

test('a unit and its packs all have different names', () => {
  expect(problemsOf(packFormSchema(['Sack'], 7500), sack)).toEqual(['name repeated']);
  const packs = [packFormSchema([], 7500).parse(sack)];
  expect(problemsOf(productFormSchema, { ...typed, unit: 'sack', packs })).toEqual([
    'unit repeated',
  ]);
});

test('stock is counted in packs and loose units, and empty boxes are not a count of zero', () => {
  const counting = packedQuantityFormSchema(50_000, quantity);
  expect(counting.parse({ packQty: '৩', qty: '20.5' })).toEqual({ qty: 170_500 });
  expect(counting.parse({ packQty: '', qty: '0' })).toEqual({ qty: 0 });
  expect(problemsOf(counting, { packQty: '', qty: '' })).toEqual(['qty required']);
  expect(problemsOf(counting, { packQty: '8941100500392', qty: '' })).toEqual([
    'packQty quantityTooLarge',
  ]);
  expect(
    problemsOf(packedQuantityFormSchema(1000, positiveQuantity), { packQty: '', qty: '0' }),
  ).toEqual(['qty notPositive']);
});

test('the margin is a share of the price, and unknown without a cost', () => {
  expect(marginOf(7500, 6850)).toEqual({ profitPaisa: 650, percent: 8.7 });
  expect([marginOf(7500, undefined), marginOf(0, 100)]).toEqual([undefined, undefined]);
});

test('a failed search starts a product with its name or its barcode', () => {
  expect(['7 Up ', '৮৯৪১১০০৫০০৩৯২'].map(nameOrBarcode)).toEqual([
    { name: '7 Up' },
    { barcode: '8941100500392' },
  ]);
});
