import { expect, test } from 'vitest';
import { equalShares, sharersOf } from './shares';

test('A pays ৳100 for A, B and C: the odd paisa is A’s', () => {
  expect(equalShares(10_000, 'A', ['A', 'B', 'C'])).toEqual([
    { memberId: 'A', amountPaisa: 3334 },
    { memberId: 'B', amountPaisa: 3333 },
    { memberId: 'C', amountPaisa: 3333 },
  ]);
});

test.each([
  [10_000, 'ABC'],
  [10_000, 'BCD'],
  [9000, 'BCD'],
])('%d paisa paid by A for %s opens again with the same sharers', (amountPaisa, sharers) => {
  const shares = equalShares(amountPaisa, 'A', [...sharers]);
  expect(sharersOf({ split: 'equal', payerMemberId: 'A', amountPaisa, shares })).toEqual([
    ...sharers,
  ]);
});
