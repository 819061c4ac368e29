import { expect, test } from 'vitest';
import { checkDigitOf } from './gtin';
import { isInStoreCode } from './in-store';
import { patternLike, patternsFitting, readScaleLabel } from './scale-label';

const label = (spaced: string) => {
  const digits = spaced.replaceAll(' ', '');
  return digits + checkDigitOf(digits);
};
const SAMPLE = { itemNumber: 120, grams: 750, totalPaisa: 9700 };

test.each([
  ['21 00120 00750', '2100120WW.WWW', '21 00120 12005', { grams: 12_005 }],
  ['2 000120 09700', '2000120PPP.PP', '2 000120 06550', { totalPaisa: 6550 }],
  ['22 0120 009700', '220120PPPP.PP', '22 0120 106500', { totalPaisa: 106_500 }],
  ['20 000120 0097', '20000120PPPP', '20 000120 1250', { totalPaisa: 125_000 }],
  ['2 00120 7 9700', '200120XPP.PP', '0 2 00120 3 0450', { totalPaisa: 450 }],
])('the sample %s teaches %s', (sample, pattern, next, reading) => {
  expect(patternsFitting(label(sample), SAMPLE)).toEqual([pattern]);
  expect(readScaleLabel(pattern, label(next), 'kg')).toEqual(reading);
  expect(isInStoreCode(pattern)).toBe(true);
});

test('a sample that was mistyped, or reads two ways, settles nothing', () => {
  const code = label('21 00120 00750');
  expect(patternsFitting(code, { ...SAMPLE, grams: 570 })).toEqual([]);
  expect(patternsFitting(code, { ...SAMPLE, totalPaisa: 75_000 })).toHaveLength(2);
});

test('another item, a wrong check digit, and a weight of counted goods are not read', () => {
  const pattern = '2100120WW.WWW';
  expect(readScaleLabel(pattern, label('21 00121 00750'), 'kg')).toBeUndefined();
  expect(readScaleLabel(pattern, '2100120007501', 'kg')).toBeUndefined();
  expect(readScaleLabel(pattern, label('21 00120 00750'), 'piece')).toBeUndefined();
});

test('a layout serves the scale’s other items, and no other prefix', () => {
  expect(patternLike(['2100120WW.WWW'], label('21 00007 00250'))).toBe('2100007WW.WWW');
  expect(patternLike(['2100120WW.WWW'], label('22 00007 00250'))).toBeUndefined();
});
