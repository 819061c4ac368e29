import { expect, test } from 'vitest';
import { NO_TOTALS } from '../documents/totals';
import { adjustmentFormSchema, cashDays } from './cashbox';
import { expenseFormSchema } from './expense';

const date = '2027-01-07';

test('each day opens with what the day before closed on', () => {
  const days = cashDays(700, [
    ['2027-01-07', { ...NO_TOTALS, cashInPaisa: 500, cashOutPaisa: 100, mobileInPaisa: 900 }],
    ['2027-01-04', { ...NO_TOTALS, cashOutPaisa: 50 }],
  ]);
  expect(days).toMatchObject([
    { openingPaisa: 300, closingPaisa: 700 },
    { openingPaisa: 350, closingPaisa: 300 },
  ]);
});

test('cash taken out is negative, and needs a reason', () => {
  const typed = { amountPaisa: '১,২৫০', way: 'out', mode: 'cash', date };
  expect(adjustmentFormSchema.parse({ ...typed, note: 'Bank' }).amountPaisa).toBe(-125_000);
  expect(adjustmentFormSchema.safeParse({ ...typed, note: ' ' }).error?.issues).toMatchObject([
    { path: ['note'], message: 'required' },
  ]);
});

test.each([
  ['other', 'Market levy', 'Market levy'],
  ['other', ' ', 'other'],
  ['rent', 'Market levy', 'rent'],
])('an expense for %s, named %j, is saved as %j', (category, ownCategory, saved) => {
  const typed = { amountPaisa: '20', category, ownCategory, mode: 'cash', date, note: '' };
  expect(expenseFormSchema.parse(typed).category).toBe(saved);
});
