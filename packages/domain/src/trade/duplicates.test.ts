import { expect, test } from 'vitest';
import { byLikelihood, looksLikeDuplicate, partsToMerge } from './duplicates';

const date = '2027-01-10';
const gave = { date, kind: 'entry', direction: 'gave', amountPaisa: 2000, mode: 'cash' };
const got = { ...gave, direction: 'got' };
const bare = (amountPaisa) => ({ ...got, mode: 'none', amountPaisa });

const kilos = { productId: 'rice', name: 'Rice', unit: 'kg', factor: 1000, qty: 100_000 };
const sacks = { ...kilos, unit: 'sack', factor: 50_000, qty: 2000 };
const unmatched = { ...sacks, productId: undefined, factor: 1000 };
const amountOnly = { name: 'Goods', unit: 'piece', factor: 1000, qty: 1000 };
const bill = (line, totalPaisa = 6800) => ({
  ...{ date, kind: 'purchase', totalPaisa, paidPaisa: 2000, mode: 'cash' },
  items: [{ ...line, totalPaisa }],
});
const purchase = bill(kilos);
const sentBack = { date, kind: 'purchaseReturn', totalPaisa: 2000, paidPaisa: 0, correctsId: 'a' };

test.for([
  ['one payment', gave, gave, true],
  ['one payment, made in two ways', gave, { ...gave, mode: 'mobile' }, true],
  ['payments three days apart', gave, { ...gave, date: '2027-01-13' }, true],
  ['payments four days apart', gave, { ...gave, date: '2027-01-06' }, false],
  ['payments a paisa apart', gave, { ...gave, amountPaisa: 2001 }, false],
  ['payments in opposite directions', gave, got, false],
  [
    'one reference, however it is typed',
    { ...gave, reference: '#TX- ১২' },
    { ...gave, reference: 'tx12', amountPaisa: 9, date: '2026-01-01' },
    true,
  ],
  ['a payment and a correction', gave, { ...gave, correctsId: 'a' }, false],
  ['one delivery', purchase, purchase, true],
  [
    'a bill and one whose reference is its receipt number',
    { ...purchase, receiptNo: 'A-1' },
    { ...purchase, reference: 'a1', date: '2026-01-01' },
    true,
  ],
  ['a purchase and a sale', purchase, { ...purchase, kind: 'sale' }, false],
  ['a bill and what it shows as paid', purchase, gave, true],
  ['a bill and a cash loan', purchase, { ...got, amountPaisa: 6800 }, false],
  [
    'a bill and a later payment, with one memo number',
    { ...purchase, reference: '7' },
    { ...gave, amountPaisa: 4800, reference: '7' },
    false,
  ],
  ['a bill and its total', purchase, bare(6800), true],
  ['a bill and its unpaid part', purchase, bare(4800), true],
  ['a bill and another amount', purchase, bare(2000), false],
  ['the same goods at another price', purchase, bill(sacks, 675), true],
  ['the same name and unit, unmatched', bill(sacks), bill(unmatched, 675), true],
  ['the same name in an unknown unit, near in price', purchase, bill(unmatched, 6750), true],
  ['the same name in an unknown unit, far in price', purchase, bill(unmatched, 3400), false],
  ['another quantity', purchase, bill({ ...kilos, qty: 99_000 }, 6750), false],
  ['other goods', purchase, bill({ ...kilos, productId: 'dal', name: 'Dal' }, 6750), false],
  ['two bills of an amount alone', bill(amountOnly), bill(amountOnly, 6750), false],
  ['a return on each side’s own bill', sentBack, { ...sentBack, correctsId: 'b' }, true],
  ['a return and a Gave with no money moved', sentBack, { ...gave, mode: 'none' }, true],
  ['a return and a cash payment', sentBack, gave, false],
  ['a return and its refund', { ...sentBack, paidPaisa: 2000, mode: 'cash' }, got, true],
])('%s', ([, own, theirs, isDuplicate]) => {
  expect(looksLikeDuplicate({ own, theirs })).toBe(isDuplicate);
  expect(looksLikeDuplicate({ own: theirs, theirs: own })).toBe(isDuplicate);
});

test('each part of a bill is merged once', () => {
  const own = { ...purchase, id: 'bill' };
  const merged = [{ ids: ['bill', 'payment'], parts: ['money'] }];
  expect(partsToMerge({ own, theirs: gave }, merged)).toEqual([]);
  expect(partsToMerge({ own, theirs: bare(6800) }, merged)).toEqual(['goods']);
});

test('the likeliest duplicate has the reference, or else the nearest date', () => {
  const referenced = { ...gave, date: '2027-01-08', reference: 'A' };
  const likeliest = (own) =>
    [gave, referenced].map((theirs) => ({ own, theirs })).sort(byLikelihood)[0].theirs;
  expect(likeliest({ ...gave, reference: 'A' })).toBe(referenced);
  expect(likeliest(gave)).toBe(gave);
});
