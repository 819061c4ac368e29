import { expect, test } from 'vitest';
import { leftToAssign, settlementFormSchema, sharedExpenseFormSchema } from './forms';

const ids = [1, 2, 3].map((last) => `00000000-0000-0000-0000-00000000000${last}`);
const payment = { amountPaisa: '100', payerMemberId: ids[0], date: '2027-01-07', note: '' };
const custom = (...typed) => ({
  ...payment,
  split: 'custom',
  sharerIds: ids,
  shares: typed.map((amountPaisa, index) => ({ memberId: ids[index], amountPaisa })),
});

test('custom shares of ৳33.33 three times for ৳100 are refused, with ৳0.01 left to assign', () => {
  const form = custom('33.33', '33.33', '33.33');
  expect(sharedExpenseFormSchema.safeParse(form).success).toBe(false);
  expect(leftToAssign(form)).toBe(1);
});

test('a blank share leaves the member out, and either kind of digit is read', () => {
  expect(sharedExpenseFormSchema.parse(custom('৬০.৫০', '', '39.5')).shares).toEqual([
    { memberId: ids[0], amountPaisa: 6050 },
    { memberId: ids[2], amountPaisa: 3950 },
  ]);
});

test('an equal split ignores what was typed for a custom one, and needs a sharer', () => {
  const form = { ...custom('abc'), split: 'equal' };
  expect(sharedExpenseFormSchema.parse(form).shares).toHaveLength(3);
  expect(sharedExpenseFormSchema.safeParse({ ...form, sharerIds: [] }).success).toBe(false);
});

test('nobody settles with themselves', () => {
  expect(settlementFormSchema.safeParse({ ...payment, toMemberId: ids[0] }).success).toBe(false);
  expect(settlementFormSchema.parse({ ...payment, toMemberId: ids[1] }).shares).toEqual([
    { memberId: ids[1], amountPaisa: 10_000 },
  ]);
});
