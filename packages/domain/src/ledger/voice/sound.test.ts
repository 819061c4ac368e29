import { expect, test } from 'vitest';
import { phoneticKey } from './sound';
import { wordsOf } from './words';

const soundsIn = (names) => new Set(wordsOf(names).map(phoneticKey));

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
