import fc from 'fast-check';
import { expect, test } from 'vitest';
import { settleUp } from './settle-up';
import { equalShares } from './shares';
import { addToTally, memberNetOf } from './tally';

const bill = (payerMemberId, amountPaisa, sharers) => ({
  kind: 'expense',
  payerMemberId,
  amountPaisa,
  shares: equalShares(amountPaisa, payerMemberId, [...sharers]),
});
const settlement = ({ fromMemberId, toMemberId, amountPaisa }) => ({
  ...bill(fromMemberId, amountPaisa, toMemberId),
  kind: 'settlement',
});

function tallyOf(expenses) {
  const tally = {};
  for (const expense of expenses) addToTally(tally, expense);
  return tally;
}

const transfersAfter = (...bills) =>
  settleUp(tallyOf(bills)).map(
    (each) => `${each.fromMemberId}→${each.toMemberId} ${each.amountPaisa}`,
  );
const netsOnceSettled = (bills) =>
  Object.values(tallyOf([...bills, ...settleUp(tallyOf(bills)).map(settlement)])).map(memberNetOf);

test('A pays ৳100 for B, C and D: each pays A ৳33.33, and all nets reach zero', () => {
  const bills = [bill('A', 10_000, 'BCD')];
  expect(transfersAfter(...bills)).toEqual(['B→A 3333', 'C→A 3333', 'D→A 3333']);
  expect(netsOnceSettled(bills)).toEqual([0, 0, 0, 0]);
});

test('the largest debtor and creditor are chosen afresh after each transfer', () => {
  expect(transfersAfter(bill('A', 60, 'C'), bill('B', 10, 'C'), bill('B', 40, 'D'))).toEqual([
    'C→A 60',
    'D→B 40',
    'C→B 10',
  ]);
});

test('ties break by member id, whatever order the bills came in', () => {
  expect(transfersAfter(bill('B', 50, 'C'), bill('A', 50, 'D'))).toEqual(['C→A 50', 'D→B 50']);
});

test('deleted expenses and losing copies count for nothing', () => {
  const spent = bill('A', 900, 'ABC');
  expect(
    tallyOf([
      { ...spent, deleted: true },
      { ...spent, lostCopyOf: 'another' },
    ]),
  ).toEqual({});
});

test('any bills settle to zero in fewer transfers than members, and removing them empties the tally', () => {
  const members = [...'ABCDEF'];
  const anyBill = fc
    .tuple(
      fc.constantFrom(...members),
      fc.integer({ min: 1, max: 9_999_999_900 }),
      fc.subarray(members, { minLength: 1 }),
    )
    .map((parts) => bill(...parts));
  fc.assert(
    fc.property(fc.array(anyBill), (bills) => {
      expect(netsOnceSettled(bills).filter((net) => net !== 0)).toEqual([]);
      expect(transfersAfter(...bills).length).toBeLessThan(members.length);
      const tally = tallyOf(bills);
      for (const each of bills) addToTally(tally, each, -1);
      expect(tally).toEqual({});
    }),
    { seed: 9 },
  );
});
