import { describe, expect, test } from 'vitest';
import { amountAsTyped } from '../money/amount';
import { name, note, positivePaisa, positiveQuantity } from './stored';
import { orBlank, singleAmount, typedAmount, typedPhone, typedQuantity, typedText } from './typed';

const read = (field, text) => {
  const { data, error } = field.safeParse(text);
  return error ? error.issues[0].message : data;
};

describe('a typed amount', () => {
  const amount = typedAmount(positivePaisa);

  test.each([
    ['১২৫.৫০', 12_550],
    ['১,২৫,০০০', 12_500_000],
    ['1২0', 12_000],
    ['৳ 1,250', 125_000],
    ['Tk 50', 5000],
    ['500/-', 50_000],
    ['৫০ টাকা', 5000],
    ['125,000', 12_500_000],
    ['.5', 50],
    ['19.99', 1999],
    ['\u200e 12.500\u00a0', 1250],
    ['9,99,99,999', 9_999_999_900],
    ['99999999', 9_999_999_900],
    ['10000000', 1_000_000_000],
    ['12104758.00', 1_210_475_800],
    ['20+35+12', 6700],
    ['২০ + ৳1,250.50 +', 127_050],
  ])('%s is %i paisa', (text, paisa) => expect(read(amount, text)).toBe(paisa));

  test.each([
    ['', 'required'],
    ['0', 'notPositive'],
    ['-5', 'negative'],
    ['12,50', 'commaAsPoint'],
    ['1.005', 'tooManyDecimals'],
    ['12104758', 'likeBarcode'],
    ['1e3', 'notANumber'],
    ['20++35', 'notANumber'],
    ['20+-5', 'negative'],
    ['20+12,50', 'commaAsPoint'],
    ['20+12104758', 'likeBarcode'],
    ['99999999+1', 'amountTooLarge'],
    ['1.2.3', 'notANumber'],
    ['99999999.01', 'amountTooLarge'],
    ['9'.repeat(60), 'amountTooLarge'],
    ['9'.repeat(100_000), 'tooLong'],
  ])('refusal %# names its cause', (text, cause) => expect(read(amount, text)).toBe(cause));

  test.each(['en', 'bn'])('what the app fills in is never taken for a barcode (%s)', (language) =>
    expect(read(amount, amountAsTyped(1_700_000_000, language))).toBe(1_700_000_000),
  );
});

test('a file’s cell is not added up', () => {
  expect(read(singleAmount(positivePaisa), '10+1')).toBe('notANumber');
});

test('a quantity takes three decimals, and a barcode is not one', () => {
  const quantity = typedQuantity(positiveQuantity);
  expect(read(quantity, '০.১৪৫')).toBe(145);
  expect(read(quantity, '0.1455')).toBe('tooManyDecimals');
  expect(read(quantity, '12104758')).toBe('quantityTooLarge');
});

test.each(['০১৭০০-০০০০০১', '+880 1700 000001', '8801700000001', '\u202a01700 000001\u202c'])(
  '%s is one phone number',
  (text) => expect(read(typedPhone, text)).toBe('+8801700000001'),
);

test.each(['0170000000', 'call 01700000001', '01200000001'])('%s is no mobile number', (text) =>
  expect(read(typedPhone, text)).toBe('badPhone'),
);

test('text is trimmed, and both spellings of য় are stored alike', () => {
  expect(read(typedText(name), ' স\u09dfাবিন ')).toBe(read(typedText(name), 'স\u09af\u09bcাবিন'));
});

test('what PostgreSQL cannot store is refused at the field', () => {
  expect(read(typedText(note), 'a\0b')).toBe('badCharacter');
  expect(read(typedText(note), 'a\ud83d')).toBe('badCharacter');
});

test('an optional field left blank stores nothing', () => {
  expect(read(orBlank(typedPhone), '  ')).toBeUndefined();
});
