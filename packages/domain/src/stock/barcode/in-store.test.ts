import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isGtin } from './gtin';
import { inStoreCode, isInStoreCode } from './in-store';

test('codes 9 and 90 of any two phones of a shop are four valid EAN-13s in 200–299', () => {
  const devices = fc.uniqueArray(fc.integer({ min: 1, max: 99_999 }), {
    minLength: 2,
    maxLength: 2,
  });
  fc.assert(
    fc.property(fc.uuid(), devices, (userId, pair) => {
      const codes = pair.flatMap((seat) => [9, 90].map((n) => inStoreCode({ userId, seat }, n)));
      expect(new Set(codes).size).toBe(4);
      expect(codes.filter((code) => /^2\d{12}$/.test(code) && isGtin(code))).toEqual(codes);
    }),
    { seed: 4 },
  );
});

test.each([
  ['2000000000015', true],
  ['212345678909', true],
  ['0412345678903', true],
  ['20123451', true],
  ['8941100500392', false],
  ['041244000098', false],
  ['04124498', false],
  ['28941100500396', false],
])('%s is for one shop only: %s', (code, isOwn) => {
  expect(isInStoreCode(code)).toBe(isOwn);
});
