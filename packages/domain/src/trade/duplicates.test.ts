import { expect, test } from 'vitest';
import { likeliestDuplicate, looksLikeDuplicate, type ProposalView } from './duplicates';

const date = '2027-01-10';
const mine = (terms: object) => ({ role: 'author', terms: { date, ...terms } }) as ProposalView;
const theirs = (terms: object) => ({ ...mine(terms), role: 'receiver' }) as ProposalView;

const gave = { kind: 'entry', direction: 'gave', amountPaisa: 500, mode: 'cash' };
const got = { ...gave, direction: 'got' };
const sale = { kind: 'sale', totalPaisa: 500 };
const purchase = { ...sale, kind: 'purchase' };
const sentBack = { kind: 'purchaseReturn', totalPaisa: 500, correctsId: 'a' };
const takenBack = { ...sentBack, kind: 'saleReturn' };

test.for([
  ['one payment', gave, got, true],
  ['payments three days apart', gave, { ...got, date: '2027-01-13' }, true],
  ['payments four days apart', gave, { ...got, date: '2027-01-06' }, false],
  ['payments a paisa apart', gave, { ...got, amountPaisa: 501 }, false],
  ['payments in opposite directions', gave, gave, false],
  [
    'one reference, however it is typed',
    { ...gave, reference: 'TX১২' },
    { ...got, reference: 'tx12', amountPaisa: 9, date: '2026-01-01' },
    true,
  ],
  ['one delivery', purchase, sale, true],
  ['an order and a sale', { ...purchase, kind: 'order' }, sale, true],
  ['two sales', sale, sale, false],
  ['a purchase and a Gave with no money moved', purchase, { ...gave, mode: 'none' }, true],
  ['a purchase and a cash loan', purchase, gave, false],
  [
    'a sale and its payment, with one memo number',
    { ...sale, reference: '7' },
    { ...gave, reference: '7' },
    false,
  ],
  ['one return', sentBack, takenBack, true],
  ['a return on each side’s own bill', sentBack, { ...takenBack, correctsId: 'b' }, true],
  ['a return and a Got with no money moved', sentBack, { ...got, mode: 'none' }, true],
  ['a return and a cash payment', sentBack, got, false],
  ['a return and a purchase', sentBack, purchase, false],
  ['a reversal and a payment', { ...got, kind: 'reversal' }, gave, false],
] as const)('%s', ([, own, other, isDuplicate]) => {
  expect(looksLikeDuplicate(mine(own), theirs(other))).toBe(isDuplicate);
  expect(looksLikeDuplicate(theirs(other), mine(own))).toBe(isDuplicate);
});

test('two records from one side are never duplicates', () => {
  expect(looksLikeDuplicate(mine(gave), mine(gave))).toBe(false);
  expect(looksLikeDuplicate(mine(gave), mine(got))).toBe(false);
});

test('the likeliest duplicate has the reference, or else the nearest date', () => {
  const referenced = theirs({ ...got, date: '2027-01-08', reference: 'A' });
  const near = theirs(got);
  expect(likeliestDuplicate(mine({ ...gave, reference: 'A' }), [near, referenced])).toBe(
    referenced,
  );
  expect(likeliestDuplicate(mine(gave), [referenced, near])).toBe(near);
});
