import { expect, test } from 'vitest';
import { wordsOf } from '../../text/words';
import { spokenAmount } from './spoken-amount';

test.each([
  ['250', 250],
  ['২৫০ টাকা', 250],
  ['৳1,25,000.50', 125_000.5],
  ['২৫০টাকা।', 250],
  ['two hundred and fifty', 250],
  ['a thousand', 1000],
  ['twenty-five hundred', 2500],
  ['two hundred fifty thousand', 250_000],
  ['one and a half lakh', 150_000],
  ['.50 taka', 0.5],
  ['Tk.50', 50],
  ['1.5 lakh', 150_000],
  ['120 taka 50 paisa', 120.5],
  ['পাঁচশো', 500],
  ['পাচশ', 500],
  ['৫শ', 500],
  ['দুশো পঁচিশ', 225],
  ['একশত নিরানব্বই', 199],
  ['বারোশো', 1200],
  ['দেড়শো', 150],
  ['দেড় হাজার', 1500],
  ['আড়াই লাখ', 250_000],
  ['সাড়ে তিনশো', 350],
  ['সাড়ে ৩ হাজার', 3500],
  ['দুই হাজার সাড়ে সাতশো', 2750],
  ['পৌনে দুই হাজার', 1750],
  ['সোয়া লাখ', 125_000],
  ['2 হাজার 500', 2500],
  ['তিন কোটি ছেষট্টি লাখ ঊনআশি হাজার আটচল্লিশ', 36_679_048],
  ['2 kg rice 150', 150],
  ['3 soaps 90 taka', 90],
  ['99999999', 99_999_999],
])('"%s" is ৳%d', (said, taka) => {
  expect(spokenAmount(wordsOf(said))).toBe(taka * 100);
});

test.each([
  'some taka',
  '0 taka',
  '100000000',
  'দশ কোটি',
  '12,50',
  '12.345',
  '200 or 300',
  '200 300 taka',
  'two fifty taka',
  'twelve point five',
  'a thousand and a half',
  'দুইশো তিনশো',
  'সাড়ে',
  '5 taka 50',
  '20 and 5 soaps',
  'হাজার দুই',
  'এক হাজার পাঁশশো টাকা',
  'সাড়ে ৩০০ টাকা',
])('"%s" is left for the user to type', (said) => {
  expect(spokenAmount(wordsOf(said))).toBeUndefined();
});
