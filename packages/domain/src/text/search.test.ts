import fc from 'fast-check';
import { expect, test } from 'vitest';
import { keyFinder, matchKey } from './search';

const text = fc.string({ unit: fc.constantFrom('a', 'b', 'ক', ' ', '\n'), maxLength: 4 });

test('the finder gives each key that holds a part once, and none that only two keys spell', () =>
  fc.assert(
    fc.property(fc.array(text), text.map(matchKey), (names, part) => {
      expect(keyFinder(names, matchKey)(part)).toEqual(
        names.filter((name) => matchKey(name).includes(part)),
      );
    }),
    { seed: 1, numRuns: 300 },
  ));

test('any two Bangla signs get the key that they would after an invisible mark', () => {
  const signs = Array.from({ length: 128 }, (_, index) => String.fromCharCode(0x980 + index));
  const pairs = signs.flatMap((first) => signs.map((second) => first + second));
  expect(pairs.filter((pair) => matchKey(pair) !== matchKey(`\u200b${pair}`))).toEqual([]);
});
