import { expect, test } from 'vitest';
import { titleSynonyms } from './person-name';
import { matchKey } from './search';
import { SoundIndex } from './sound-search';

const NAMES = [
  'ছোলা',
  'চালতার আচার',
  'মোটা চাল',
  'Soybean oil 2 L',
  'লাক্স সাবান',
  'Igloo cone',
  'Karim',
  'মোঃ সেলিম',
];
const index = new SoundIndex(
  NAMES.map((name) => ({ name, key: matchKey(name) })),
  titleSynonyms,
);

test.each([
  ['chal', ['মোটা চাল', 'চালতার আচার', 'ছোলা']],
  ['mota ch', ['মোটা চাল']],
  ['সয়াবিন', ['Soybean oil 2 L']],
  ['সয়াবিন oil ২', ['Soybean oil 2 L']],
  ['সয়াবিন ৫', []],
  ['Lux', ['লাক্স সাবান']],
  ['করিম', ['Karim']],
  ['korim', ['Karim']],
  ['Mohammad Selim', ['মোঃ সেলিম']],
  ['karim', []],
  ['egg', []],
  ['', []],
])('"%s" finds %j by sound alone', (query, names) => {
  const found = index.soundingLike(query).flat();
  expect(found.map(({ name }) => name)).toEqual(names);
});
