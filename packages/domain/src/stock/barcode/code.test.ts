import bwip from 'bwip-js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { positiveQuantity } from '../../fields/stored';
import { typedQuantity } from '../../fields/typed';
import { cleanCode, codeKey, hasBadCheckDigit, scannedCode, typedBarcode } from './code';
import { checkDigitOf, expandUpcE } from './gtin';
import { indexByCode } from './lookup';

const finds = (saved: string, code: string | undefined) =>
  indexByCode([{ barcodes: [saved], packs: [] }])(code!).length === 1;

describe('one number is one code', () => {
  test.each([
    ['035017009029', '0035017009029'],
    ['035017009029', '00035017009029'],
    ['035017009029', '35017009029'],
    ['041244000098', '04124498'],
    ['12104758', '00000012104758'],
    ['8941100500392', '৮৯৪১১০০৫০০৩৯২'],
    ['8941100500392', ' 8 941100 500392\r\n'],
    ['8941100500392', '\u200e8941100500392'],
    ['8941100500392', ']E08941100500392'],
    ['RICE-25', 'rice-25'],
  ])('%s and %j, either way round', (one, other) => {
    expect([finds(one, other), finds(other, one)]).toEqual([true, true]);
  });

  test('a UPC-E scan finds the full number, and the short one', () => {
    const code = scannedCode({ type: 'upc_e', data: '04124498' });
    expect([finds('041244000098', code), finds('04124498', code)]).toEqual([true, true]);
  });

  test.each([
    ['01234505', '012000003455'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
  ])('UPC-E %s is short for %s', (short, full) => {
    expect(expandUpcE(short)).toBe(full);
    expect(bwip.raw('upce', short, {})[0].sbs).toEqual(bwip.raw('upce', full, {})[0].sbs);
  });

  test('an EAN-8 that is also a valid UPC-E is not expanded', () => {
    const code = scannedCode({ type: 'ean8', data: '12104758' });
    expect([finds('12104758', code), finds(expandUpcE('12104758')!, code)]).toEqual([true, false]);
  });

  test('a carton’s number is not that of the goods in it, and short codes keep their zeros', () => {
    expect(finds('8941100500392', '18941100500399')).toBe(false);
    expect(finds('0042', '42')).toBe(false);
  });

  test('saving a code never changes what it matches', () => {
    const typed = fc.stringMatching(/^[\d০-৯ a-cA-C()\]-]{0,20}$/);
    fc.assert(
      fc.property(typed, (text) => codeKey(cleanCode(text)) === codeKey(text)),
      { seed: 4, numRuns: 500 },
    );
  });
});

describe('a GS1 code gives its product number', () => {
  test.each([
    '01089411005003921728063010AB12',
    '\x1d01089411005003921728063010AB12',
    ']d201089411005003921728063010AB12',
    '(01)08941100500392(17)280630(10)AB12',
    '0108941100500392',
    '172806300108941100500392',
    '10AB12\x1d0108941100500392',
    'https://maker.example/01/08941100500392/10/AB12',
  ])('%j', (data) => {
    expect(scannedCode({ type: 'datamatrix', data })).toBe('8941100500392');
  });

  test('a long number that only starts like one stays whole', () => {
    expect(cleanCode('01089411005003931728')).toBe('01089411005003931728');
  });
});

describe('a typed code', () => {
  test('with a bad check digit is warned of, and still taken', () => {
    expect(hasBadCheckDigit('8941100500393')).toBe(true);
    expect(typedBarcode.parse('8941100500393')).toBe('8941100500393');
  });

  test.each(['8941100500392', '04124498', '12104758', '18941100500399', '168901', 'RICE-25', ''])(
    '%j raises no warning',
    (code) => expect(hasBadCheckDigit(code)).toBe(false),
  );

  test('with any one digit wrong is noticed', () => {
    const typo = [fc.nat(12), fc.integer({ min: 1, max: 9 })] as const;
    fc.assert(
      fc.property(fc.stringMatching(/^\d{12}$/), ...typo, (body, place, error) => {
        const digits = [...(body + checkDigitOf(body))];
        digits[place] = String((Number(digits[place]) + error) % 10);
        return hasBadCheckDigit(digits.join(''));
      }),
      { seed: 4 },
    );
  });

  test('that is empty or too long names the cause', () => {
    const problemOf = (text: string) => typedBarcode.safeParse(text).error?.issues[0].message;
    expect([problemOf('  '), problemOf('7'.repeat(49))]).toEqual(['required', 'tooLong']);
    expect(scannedCode({ type: 'datamatrix', data: 'x'.repeat(200) })).toBeUndefined();
  });

  test.each(['8941100500392', '12104758', '04124498'])('%s is refused as a quantity', (code) => {
    const { error } = typedQuantity(positiveQuantity).safeParse(code);
    expect(error?.issues[0].message).toBe('quantityTooLarge');
  });
});
