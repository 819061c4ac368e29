import { describe, expect, test } from 'vitest';
import { duplicatesOf, duplicatesToAnswer } from '@/services/trade/duplicate-questions';
import { answerDuplicate, type DuplicateAnswer } from '@/services/trade/duplicates';
import { fetchMissedRecord, takeInMissedRecord } from '@/services/trade/missed-records';
import { proposeStartingBalance } from '@/services/trade/starting-balance';
import { openMarket } from '../support/market';
import { cash, enter, type Phone, taka } from '../support/phones';
import { agree } from '../support/proposals';
import { MATCHED, partners, say, saySame, strangers } from './pair';

const market = openMarket();
const CASH = { mode: 'cash' } as const;
const IN_DOUBT = ['maybeDoubled', 'maybeDoubled'];

/** Each side wrote one ৳900 payment, and accepted the other's. */
async function acceptedTwice() {
  const pair = await partners(market);
  const { shop, supplier, supplierId, shopId, sync } = pair;
  return {
    ...pair,
    gave: await agree(shop, supplier, await enter(shop, supplierId, 'gave', 900, CASH)),
    got: await agree(supplier, shop, await enter(supplier, shopId, 'got', 900, CASH)),
    async answerFrom(phone: Phone, recordId: string, answer: DuplicateAnswer) {
      const [question] = await duplicatesOf(phone.books, recordId);
      await answerDuplicate(phone, question, answer).then(sync);
    },
  };
}

test.for(['gave', 'got'])('a mistaken "separate" is taken back from the %s', async (which) => {
  const pair = await acceptedTwice();
  const { shop, supplier, gave, got, answerFrom, sync, debts, badges } = pair;
  expect(await badges()).toEqual(IN_DOUBT);
  await say(shop, got, 'separate').then(sync);
  expect(await badges()).toEqual(MATCHED);

  await answerFrom(shop, pair[which], 'same');
  expect(await badges()).toEqual(IN_DOUBT);
  await saySame(supplier, gave).then(sync);
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[-900, -900], -900, 900]);
  expect(await badges()).toEqual(MATCHED);
});

test('an unsent "separate" hides no other question, and can be taken back offline', async () => {
  const { shop, supplier, supplierId, shopId, sync, debts } = await partners(market);
  for (const note of ['Morning', 'Evening'])
    await enter(shop, supplierId, 'gave', 330, { ...CASH, note });
  const got = await enter(supplier, shopId, 'got', 330, CASH);
  await sync();
  await say(shop, got, 'separate');
  expect(await duplicatesToAnswer(shop.books)).toHaveLength(1);

  const answered = (await duplicatesOf(shop.books, got)).find(({ keptApart }) => keptApart);
  await answerDuplicate(shop, answered, 'same').then(sync);
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[-330, -330], -660, 330]);
});

test('books are not called matched while one side says "same" and the other "separate"', async () => {
  const { shop, supplier, gave, got, answerFrom, sync, debts, badges } = await acceptedTwice();
  await saySame(shop, got).then(sync);
  await say(supplier, gave, 'separate').then(sync);
  expect(await badges()).toEqual(IN_DOUBT);
  await answerFrom(shop, got, 'separate');
  expect([debts(), await badges()]).toEqual([[-1800, -1800], MATCHED]);
});

test('one side’s "separate" serves both, and the other can still call the two the same', async () => {
  const { shop, supplier, supplierId, shopId, sync, debts } = await partners(market);
  const gave = await enter(shop, supplierId, 'gave', 900, CASH);
  const got = await enter(supplier, shopId, 'got', 900, CASH);
  await sync();
  await say(shop, got, 'separate').then(sync);
  expect(await duplicatesToAnswer(supplier.books)).toEqual([]);

  await answerDuplicate(supplier, (await duplicatesOf(supplier.books, gave))[0], 'same').then(sync);
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[-900, -900], -900, 900]);
});

describe('each wrote a ৳1,000 payment before linking, and the supplier then writes the shop’s', () => {
  test.for([
    ['waits', 'same', 1000],
    ['waits', 'separate', 2000],
    ['was accepted', 'same', 1000],
    ['was accepted after the starting balance', 'same', 1000],
    ['was accepted after the starting balance', 'separate', 2000],
  ] as const)('it %s, and they call their earlier one %s', async ([state, answer, paid]) => {
    const { shop, supplier, supplierId, shopId, link, sync, debts } = await strangers(market);
    const gave = await enter(shop, supplierId, 'gave', 1000, CASH);
    const got = await enter(supplier, shopId, 'got', 1000, CASH);
    const isFrozen = state.endsWith('balance');
    // The figure also holds ৳300 of old dues, so neither side's adjustment equals a payment.
    const oldDues = isFrozen ? 300 : 0;
    const linkId = await link();
    if (isFrozen)
      await agree(shop, supplier, await proposeStartingBalance(shop, linkId, taka(paid - oldDues)));
    const again = await enter(supplier, shopId, 'got', 1000, CASH);
    await (state === 'waits' ? sync() : agree(supplier, shop, again));

    await saySame(shop, again).then(sync);
    if (isFrozen) await saySame(supplier, gave).then(sync);
    await say(supplier, again, answer).then(sync);
    if (isFrozen && answer === 'same') await saySame(shop, got).then(sync);
    if (answer === 'separate')
      await takeInMissedRecord(shop, linkId, await fetchMissedRecord(shop, linkId, got)).then(sync);
    const debt = oldDues - paid;
    expect([debts(), cash(shop), cash(supplier)]).toEqual([[debt, debt], -paid, paid]);
  });
});
