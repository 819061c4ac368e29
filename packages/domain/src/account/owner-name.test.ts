import { expect, test } from 'vitest';
import { isEasyToGuess, soundsLikeName } from './owner-name';

const isEnough = (answer, name) => soundsLikeName(answer, name) && !isEasyToGuess(answer);

test.each([
  ['রহিম স্টোর', 'Rahim Store'],
  ['rohim  stores', 'Rahim Store'],
  ['Rohim Uddin', 'মোঃ রহিম উদ্দিন'],
  ['হাজী ট্রেডার্স', 'Haji Traders'],
  ['Shapla', 'শাপলা স্টোর'],
])('%s is enough for %s', (answer, name) => {
  expect(isEnough(answer, name)).toBe(true);
});

test.each([
  ['Rahim', 'Rahim Store'],
  ['রহিম', 'Rahim'],
  ['Md Rahim Mia', 'Md Rahim Mia'],
  ['Rahim Traders', 'Rahim Store'],
  ['Rahim Store', 'Rahim'],
  ['Rahim Store Traders Enterprise', 'Rahim Store'],
  ['Store', 'Store'],
  ['Haji', 'Haji Traders'],
  ['হোসেন', 'হোসেন স্টোর'],
  ['মা', 'মা ফার্মেসি'],
  ['Rahim Karim Uddin', 'Rahim Uddin'],
  ['...', '...'],
])('%s is not enough for %s', (answer, name) => {
  expect(isEnough(answer, name)).toBe(false);
});
