import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountAsTyped, formatAmount, MAX_PAISA, parseAmount } from './amount';
import { allocate, lineTotal, quantityWorth, sumOf } from './arithmetic';
import { formatQuantity, MAX_QUANTITY, parseQuantity } from './quantity';

const SEEDED = { seed: 1, numRuns: 500 };
const language = fc.constantFrom('en', 'bn');

test('amounts show with two decimals and lakh grouping', () => {
  expect(formatAmount(12_500_000, 'en')).toBe('৳1,25,000.00');
  expect(formatAmount(12_500_000, 'bn')).toBe('৳১,২৫,০০০.০০');
  expect(formatAmount(-5, 'en')).toBe('−৳0.05');
});

test('an amount or a quantity that the app wrote reads back unchanged', () => {
  fc.assert(
    fc.property(fc.integer({ min: -MAX_PAISA, max: MAX_PAISA }), language, (paisa, shown) => {
      expect(parseAmount(formatAmount(paisa, shown))).toBe(paisa);
      expect(parseAmount(amountAsTyped(paisa, shown))).toBe(paisa);
    }),
    SEEDED,
  );
  fc.assert(
    fc.property(fc.integer({ min: -MAX_QUANTITY, max: MAX_QUANTITY }), language, (qty, shown) => {
      expect(parseQuantity(formatQuantity(qty, shown))).toBe(qty);
    }),
    SEEDED,
  );
});

test('any text reads as whole paisa or as a named problem', () => {
  const nearMiss = fc.string({ unit: fc.constantFrom(...'0159০৫,.- ৳e/') });
  fc.assert(
    fc.property(fc.oneof(nearMiss, fc.string({ unit: 'binary' })), (text) => {
      expect(String(parseAmount(text))).toMatch(
        /^(-?\d+|notANumber|commaAsPoint|tooManyDecimals)$/,
      );
    }),
    SEEDED,
  );
});

test('a line rounds half up, once', () => {
  expect(lineTotal(145, 5700)).toBe(827);
  expect(quantityWorth(2000, 13_500)).toBe(148);
});

test('a line stays exact where floating point would not', () => {
  expect(lineTotal(999_999, 9_999_999_501)).toBe(9_999_989_501_000);
});

test('shares add up to the amount, and each is within a paisa of its proportion', () => {
  const weights = fc.array(fc.integer({ min: 1, max: MAX_PAISA }), { minLength: 1 });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_PAISA }), weights, (paisa, given) => {
      const shares = allocate(paisa, given);
      const whole = sumOf(given, Number);
      expect(sumOf(shares, Number)).toBe(paisa);
      shares.forEach((share, index) =>
        expect(Math.abs(share - (paisa * given[index]) / whole)).toBeLessThanOrEqual(1),
      );
    }),
    SEEDED,
  );
});
