import { expect, test } from 'vitest';
import { soundOf, soundsSame } from './sound';
import { wordsOf } from './words';

const soundsIn = (names) => new Set(wordsOf(names).map((word) => soundOf(word).key));

test.each([
  'Karim Korim Kareem করিম',
  'Hossain Hosen হোসেন',
  'Anwar Anowar আনোয়ার',
  'Zakir Jakir জাকির',
  'Faisal Foysal ফয়সাল',
  'Chowdhury Choudhuri চৌধুরী',
  'Swapan Shopon স্বপন',
  'Abdullah আব্দুল্লাহ',
  'Mamun মামুন',
])('%s are one name', (names) => {
  expect(soundsIn(names).size).toBe(1);
});

test.each([
  'Rahim Rahima',
  'Jamal Jamil',
  'Jamal Kamal',
  'Hasan Hossain',
  'Shanto Shanta',
  'Mamun Moon',
])('%s are two names', (names) => {
  expect(soundsIn(names).size).toBe(2);
});

test.each([
  ['Kareem Karim', true],
  ['Korim করিম', true],
  ['করীম করিম', true],
  ['Hossain হোসেন', true],
  ['Rahman রহমান', true],
  ['Anwar আনোয়ার', true],
  ['কামাল কমল', false],
  ['কোমল কমল', false],
  ['আলী অলি', false],
  ['Komol কামাল', false],
  ['Komol Kamal', false],
])('whether %s are surely one name: %s', (names, isSame) => {
  const [a, b] = wordsOf(names).map(soundOf);
  expect(soundsSame(a, b)).toBe(isSame);
});
