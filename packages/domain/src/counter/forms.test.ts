import { expect, test } from 'vitest';
import { discountFormSchema, lineFormSchema } from './forms';

const LINE = {
  name: 'Oil',
  qty: '২.৫',
  unitPricePaisa: '৳ 185',
  totalPaisa: '462.50',
  freeQty: '',
};
const problemOf = (result: { error?: { issues: { message: string }[] } }) =>
  result.error?.issues[0].message;

test('a line is typed in either script', () => {
  expect(lineFormSchema.parse(LINE)).toMatchObject({ qty: 2500, unitPricePaisa: 18_500 });
});

test.each(['8941100500392', '12104758', '00123457', '০০১২৩৪৫৭'])(
  'the barcode %s, scanned into a quantity field, is refused',
  (code) => {
    expect(problemOf(lineFormSchema.safeParse({ ...LINE, qty: code }))).toBe('quantityTooLarge');
    expect(problemOf(lineFormSchema.safeParse({ ...LINE, freeQty: code }))).toBe(
      'quantityTooLarge',
    );
  },
);

test('a line may be free, but cannot have a total without a price', () => {
  const free = { ...LINE, unitPricePaisa: '0' };
  expect(lineFormSchema.safeParse({ ...free, totalPaisa: '0' }).success).toBe(true);
  expect(problemOf(lineFormSchema.safeParse(free))).toBe('notPositive');
});

test('a discount must leave something to pay', () => {
  const schema = discountFormSchema(10_000);
  expect(schema.parse({ discountPaisa: '99.99' })).toEqual({ discountPaisa: 9999 });
  expect(problemOf(schema.safeParse({ discountPaisa: '100' }))).toBe('discountTooLarge');
});
