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

test.each([
  ['8941100500392', 'quantityTooLarge', 'amountTooLarge'],
  ['12104758', 'quantityTooLarge', 'likeBarcode'],
  ['04124498', 'quantityTooLarge', 'likeBarcode'],
  ['00123457', 'likeBarcode', 'likeBarcode'],
  ['০০১২৩৪৫৭', 'likeBarcode', 'likeBarcode'],
])('the barcode %s is refused as any figure of a line', (code, asQuantity, asAmount) => {
  const problems = ['qty', 'freeQty', 'unitPricePaisa', 'totalPaisa'].map((field) =>
    problemOf(lineFormSchema.safeParse({ ...LINE, [field]: code })),
  );
  expect(problems).toEqual([asQuantity, asQuantity, asAmount, asAmount]);
});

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
