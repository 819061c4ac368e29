import { expect, test } from 'vitest';
import { voidDocument } from '@/services/documents';
import { acceptProposal, rejectProposal } from '@/services/trade/answers';
import { reverseDocument } from '@/services/trade/corrections';
import { duplicatesToAnswer, openDuplicates } from '@/services/trade/duplicate-questions';
import { saveAskingIfDuplicate } from '@/services/trade/duplicates';
import { awaitingMe } from '@/services/trade/inbox';
import { proposeStartingBalance } from '@/services/trade/starting-balance';
import { loss, profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { cash, enter, type Phone, stateOf, taka } from '../support/phones';
import { agree, proposalOn } from '../support/proposals';
import { billOf, correct, correctLines, record, sendBack } from './bills';
import { MATCHED, mobileMoney, partners, say, saySame, strangers } from './pair';

const market = openMarket();
const CASH = { mode: 'cash' } as const;
const asked = async ({ books }: Phone) => (await duplicatesToAnswer(books)).length;

test('each side keeps its own way of paying, also through a correction and a reversal', async () => {
  const { shop, supplier, supplierId, shopId, sync, debts } = await partners(market);
  const money = () => [shop, supplier].flatMap((phone) => [cash(phone), mobileMoney(phone)]);
  const gave = await enter(shop, supplierId, 'gave', 700, { mode: 'mobile' });
  await enter(supplier, shopId, 'got', 700, CASH);
  await sync();
  await saySame(supplier, gave).then(sync);
  expect(money()).toEqual([0, -700, 700, 0]);
  await agree(shop, supplier, await correct(shop, gave, { amountPaisa: taka(750) }));
  expect(money()).toEqual([0, -750, 750, 0]);
  await agree(shop, supplier, await reverseDocument(shop, gave));
  expect([...money(), ...debts()]).toEqual([0, 0, 0, 0, 0, 0]);
});

test('a merged bill is corrected and returned as if one side had written it', async () => {
  const { shop, supplier, kilos, sacks, purchase, sale, sync, debts } = await partners(market);
  const bill = await record(shop, { ...purchase(2000), mode: 'mobile' });
  await record(supplier, sale(2000));
  await sync();
  await saySame(supplier, bill).then(sync);
  await agree(shop, supplier, await correct(shop, bill, { paidPaisa: taka(2500) }));
  await agree(shop, supplier, await correctLines(shop, bill, [[kilos, 2, 3300, 50]]));
  await agree(shop, supplier, await sendBack(shop, bill, 0, 50));
  expect([debts(), mobileMoney(shop), cash(supplier)]).toEqual([[800, 800], -2500, 2500]);
  expect([stockOf(shop, kilos), stockOf(supplier, sacks), profit(supplier)]).toEqual([70, 29, 50]);
});

test('a correction is never the double of a payment, but the record that it puts right can be', async () => {
  const { shop, supplier, supplierId, shopId, sync, debts } = await partners(market);
  const gave = await agree(shop, supplier, await enter(shop, supplierId, 'gave', 1000, CASH));
  const correction = await correct(shop, gave, { amountPaisa: taka(1500) });
  await enter(supplier, shopId, 'got', 500, CASH);
  await enter(supplier, shopId, 'got', 1500, CASH);
  await sync();
  expect([await asked(shop), await asked(supplier)]).toEqual([0, 0]);

  await agree(shop, supplier, correction);
  await saySame(supplier, gave).then(sync);
  expect([debts(), cash(supplier)]).toEqual([[-1500, -1500], 2000]);
});

test.for(['shop', 'supplier'])(
  'goods that the seller calls damaged stay a loss, when the %s says "same"',
  async (who) => {
    const { shop, supplier, kilos, sacks, purchase, sync, debts } = await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const returned = await sendBack(shop, bill, 0, 50, 'returned');
    const damaged = await sendBack(supplier, bill, 0, 1, 'damaged');
    await sync();
    await (who === 'shop' ? saySame(shop, damaged) : saySame(supplier, returned)).then(sync);
    expect([debts(), stockOf(shop, kilos)]).toEqual([[3400, 3400], 70]);
    expect([stockOf(supplier, sacks), loss(supplier)]).toEqual([28, 3250]);
  },
);

test('a part that was merged is not asked about again', async () => {
  const { shop, supplier, shopId, purchase, sync } = await partners(market);
  const bill = await record(shop, purchase(2000));
  await enter(supplier, shopId, 'got', 2000, CASH);
  await sync();
  await saySame(supplier, bill).then(sync);
  const second = await enter(supplier, shopId, 'got', 2000, CASH);
  await sync();
  expect(await asked(shop)).toBe(0);
  await agree(supplier, shop, second);
  expect(stateOf(shop).questionedProposals.size).toBe(0);
});

test('an accept made before the double had synced leads to the question', async () => {
  const { shop, supplier, supplierId, shopId, sync, debts } = await partners(market);
  const gave = await enter(shop, supplierId, 'gave', 900, CASH);
  await sync();
  await acceptProposal(supplier, await proposalOn(supplier, gave));
  const second = await market.phoneOf(supplier);
  const got = await agree(second, shop, await enter(second, shopId, 'got', 900, CASH));
  await sync();

  await saySame(supplier, gave).then(sync);
  expect(debts()).toEqual([-1800, -1800]);
  await saySame(shop, got).then(sync);
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[-900, -900], -900, 900]);
});

test('one side alone cannot take an accepted delivery off its debt', async () => {
  const { shop, supplier, purchase, sale, sync, debts } = await partners(market);
  const bought = await agree(shop, supplier, await record(shop, purchase()));
  const sold = await agree(supplier, shop, await record(supplier, sale()));
  await saySame(shop, sold).then(sync);
  await say(supplier, bought, 'separate').then(sync);
  expect(debts()).toEqual([13_600, 13_600]);
  for (const { books } of [shop, supplier]) expect(await openDuplicates(books)).toEqual([]);
});

test('a payment can be accepted after all, if the bill that it was called part of is rejected', async () => {
  const { shop, supplier, shopId, purchase, sync } = await partners(market);
  const bill = await record(shop, purchase(2000));
  const got = await enter(supplier, shopId, 'got', 2000, CASH);
  await sync();
  await saySame(shop, got).then(sync);
  expect(awaitingMe(stateOf(shop))).toEqual([]);
  await rejectProposal(supplier, await proposalOn(supplier, bill)).then(sync);
  expect(awaitingMe(stateOf(shop))).toMatchObject([{ id: got }]);
  expect([await openDuplicates(shop.books), cash(supplier)]).toEqual([[], 2000]);
});

test('a new bill gives up a payment that is accepted already, and its split stays', async () => {
  const { shop, supplier, shopId, purchase, debts } = await partners(market);
  await agree(supplier, shop, await enter(supplier, shopId, 'got', 2000, CASH));
  const split = { ...purchase(2000), mode: 'mobile', mobilePaisa: taka(500) };
  const bill = await saveAskingIfDuplicate(shop, split, () => Promise.resolve('same'));
  expect(cash(shop) + mobileMoney(shop)).toBe(-2000);
  await agree(shop, supplier, bill);
  expect([debts(), cash(shop), mobileMoney(shop)]).toEqual([[4800, 4800], -1500, -500]);
  expect([cash(supplier), await asked(supplier)]).toEqual([2000, 0]);
});

test.for(['waiting', 'accepted'])(
  'a return that is %s moves from a wrong bill to the right one, at its price',
  async (state) => {
    const { shop, supplier, supplierId, kilos, sacks, sale, sync, debts, badges } =
      await partners(market);
    const wrong = await record(shop, billOf(shop, 'purchase', supplierId, [[kilos, 2, 3375, 50]]));
    await agree(shop, supplier, wrong);
    const sentBack = await sendBack(shop, wrong, 0, 50);
    if (state === 'accepted') await agree(shop, supplier, sentBack);
    const right = await record(supplier, sale());
    await sync();
    await saySame(shop, right).then(sync);
    await say(supplier, wrong, 'sameAsMine').then(sync);
    if (state === 'waiting') await agree(shop, supplier, sentBack);

    expect([debts(), stockOf(shop, kilos), await badges()]).toEqual([[3400, 3400], 70, MATCHED]);
    expect([stockOf(supplier, sacks), profit(supplier)]).toEqual([29, 150]);
  },
);

test.for([
  ['held', 1000],
  ['left out', 0],
])('a payment that the starting balance %s counts once', async ([, figure]) => {
  const { shop, supplier, supplierId, shopId, link, sync, debts, badges } = await strangers(market);
  await enter(shop, supplierId, 'gave', 1000, { ...CASH, note: 'Gopon' });
  await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(figure)));
  const got = await enter(supplier, shopId, 'got', 1000, CASH);
  await sync();
  await saySame(shop, got).then(sync);
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[-1000, -1000], -1000, 1000]);
  expect(await badges()).toEqual(MATCHED);
  expect((await market.call(supplier, 'GET', '/sync/pull')).text).not.toContain('Gopon');
});

test('a private bill that is deleted after "same" is no longer asked about', async () => {
  const { shop, supplier, shopId, purchase, link, sync, debts } = await strangers(market);
  const bill = await record(shop, purchase());
  await link();
  const gave = await enter(supplier, shopId, 'gave', 6800);
  await sync();
  await saySame(shop, gave).then(sync);
  await voidDocument(shop, bill).then(sync);
  await saySame(supplier, bill).then(sync);
  expect([await asked(shop), await asked(supplier), debts()]).toEqual([0, 0, [0, 0]]);
  expect(awaitingMe(stateOf(shop))).toMatchObject([{ id: gave }]);
});
