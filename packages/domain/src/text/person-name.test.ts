import { expect, test } from 'vitest';
import { personNameKey } from './person-name';

test.each([
  ['Karim', 'করিম', true],
  ['Md. Korim', 'করিম ভাই', true],
  ['Rahim Uddin', 'রহিম উদ্দিন', true],
  ['Haji Traders', 'হাজী ট্রেডার্স', true],
  ['Haji Traders', 'Haji Store', false],
  ['Rahim', 'রহিমা', false],
  ['Rahim Uddin', 'Jamal Uddin', false],
  ['Sumon', 'Sumon 2', false],
  ['', '…', false],
])('whether "%s" may be "%s": %s', (a, b, mayBe) => {
  expect(personNameKey(a) === personNameKey(b)).toBe(mayBe);
});
