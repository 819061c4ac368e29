import { expect, test } from 'vitest';
import { amountIn, looksLikeCode } from './search-text';

test.each([
  ['20', false, 2000],
  ['৳ ১,২৫০', false, 125_000],
  ['Tk1500', false, 150_000],
  ['1500/-', false, 150_000],
  ['1,25,000', false, 12_500_000],
  ['20+35+12', false, 6700],
  ['10234', true, 1_023_400],
  ['168901', true, 16_890_100],
  ['12104758', true, undefined],
  ['৮৯৪১১০০৫০০৩৯২', true, undefined],
  ['AB-1024', true, undefined],
  ['sugar 500', false, undefined],
  ['7up', false, undefined],
])('%s: a code is %s, and the amount is %s', (text, isCode, amountPaisa) => {
  expect([looksLikeCode(text), amountIn(text)]).toEqual([isCode, amountPaisa]);
});
