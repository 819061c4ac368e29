import { expect, test } from 'vitest';
import { duplicatesOf, duplicatesToAnswer } from '@/services/trade/duplicate-questions';
import { answerDuplicate, saveAskingIfDuplicate } from '@/services/trade/duplicates';
import { requestChange, takeRequestedEdits } from '@/services/trade/edit-requests';
import { unlink } from '@/services/trade/invitations';
import { activeLinkIds } from '@/services/trade/match-checks';
import { proposeStartingBalance } from '@/services/trade/starting-balance';
import { openMarket } from '../support/market';
import { cash, enter, stateOf, taka } from '../support/phones';
import { agree, documentOn, proposalOn, waiting } from '../support/proposals';
import { correct, record } from './bills';
import { deliver, promisedOrder, receive } from './deliveries/round';
import { MATCHED, partners, say, saySame } from './pair';

const market = openMarket();

const STEPS = {
  async door({ shop, supplier, sync }, bill) {
    await sync();
    await receive(shop, bill, [2], 2000);
    await sync();
    await takeRequestedEdits(supplier, await proposalOn(supplier, bill));
  },
  async correction({ shop, supplier }, bill) {
    await agree(supplier, shop, bill);
    await agree(shop, supplier, await correct(shop, bill, { paidPaisa: taka(2000), mode: 'cash' }));
  },
  got: ({ shop, supplier }, _, got) => agree(supplier, shop, got),
};

test.for([
  ['door', 'got'],
  ['got', 'door'],
  ['correction', 'got'],
  ['got', 'correction'],
])(
  '৳2,000 that the buyer puts on the bill and the supplier writes as Got counts once (%s, %s)',
  async (steps) => {
    const pair = await partners(market);
    const { shop, supplier, shopId, sync } = pair;
    const bill = await record(supplier, pair.sale());
    const got = await enter(supplier, shopId, 'got', 2000, { mode: 'cash' });
    for (const step of steps) await STEPS[step](pair, bill, got).then(sync);

    await saySame(shop, got).then(sync);
    await saySame(supplier, bill).then(sync);
    expect([pair.debts(), cash(shop), cash(supplier)]).toEqual([[4800, 4800], -2000, 2000]);
    expect(await pair.badges()).toEqual(MATCHED);
  },
);

/** The supplier's bill showed the shop's accepted ৳2,000, and gave it up on "same". */
async function paymentLeftToEntry() {
  const pair = await partners(market);
  const { shop, supplier, sync } = pair;
  const gave = await enter(shop, pair.supplierId, 'gave', 2000, { mode: 'cash' });
  await agree(shop, supplier, gave);
  const sale = pair.sale(2000);
  const bill = sale.id;
  await saveAskingIfDuplicate(supplier, sale, async () => 'same').then(sync);
  expect(await documentOn(supplier, bill)).toMatchObject({ paidPaisa: 0 });
  return { ...pair, bill, gave };
}

test('a merged payment that is edited back onto its bill is asked about again', async () => {
  const { shop, supplier, bill, sync, debts, badges } = await paymentLeftToEntry();
  const unpaid = await documentOn(supplier, bill);
  await record(supplier, { ...unpaid, paidPaisa: taka(2000), mode: 'cash' }).then(sync);
  await saySame(shop, bill).then(sync);
  for (const { id } of waiting(shop)) await agree(supplier, shop, id);
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[4800, 4800], -2000, 2000]);
  expect(await badges()).toEqual(MATCHED);
});

test('a merged payment that is corrected back onto its bill is asked about again', async () => {
  const { shop, supplier, bill, gave, sync, debts, badges } = await paymentLeftToEntry();
  await agree(supplier, shop, bill);
  const paid = { paidPaisa: taka(2000), mode: 'cash' };
  await agree(supplier, shop, await correct(supplier, bill, paid));
  await saySame(shop, bill).then(sync);
  await saySame(supplier, gave).then(sync);
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[4800, 4800], -2000, 2000]);
  expect(await badges()).toEqual(MATCHED);
});

test('a bill that was sent as paid is not held against its own author’s payments', async () => {
  const { shop, supplier, shopId, sale } = await partners(market);
  await agree(supplier, shop, await record(supplier, sale(2000)));
  await agree(supplier, shop, await enter(supplier, shopId, 'got', 2000, { mode: 'cash' }));
  expect(await duplicatesToAnswer(shop.books)).toEqual([]);
});

test('a paid delivery from an offline phone keeps its payment beside the buyer’s unpaid one', async () => {
  const { shop, supplier, id, sync, debts } = await promisedOrder(market.shop);
  const van = await market.phoneOf(supplier);
  const sold = await deliver(van, id, [3, 0], 1000);
  await agree(shop, supplier, await deliver(shop, id, [3, 0]));
  await van.sync.once().then(sync);
  await saySame(shop, sold).then(sync);
  await agree(supplier, shop, waiting(shop)[0].id);
  expect([debts(), cash(supplier)]).toEqual([[9200, 9200], 1000]);
});

/** The supplier put ৳2,000 on the shop's bill, and the shop wrote Gave ৳2,000 while unlinked. */
async function paidAndWrittenApart() {
  const pair = await partners(market);
  const { shop, supplier, sync } = pair;
  const bill = await record(shop, pair.purchase());
  await sync();
  const payment = { paidPaisa: taka(2000), mobilePaisa: 0 };
  await requestChange(supplier, await proposalOn(supplier, bill), { items: [], payment }).then(
    sync,
  );
  await takeRequestedEdits(shop, await proposalOn(shop, bill)).then(sync);
  await unlink(shop, pair.linkId).then(sync);
  const gave = await enter(shop, pair.supplierId, 'gave', 2000, { mode: 'cash' });
  await sync().then(pair.link).then(sync);
  return { ...pair, bill, gave };
}

test('a payment that the partner put on a bill counts once with its author’s private Gave', async () => {
  const { shop, supplier, bill, gave, sync, debts, badges } = await paidAndWrittenApart();
  expect((await proposalOn(supplier, bill)).duplicates).toBeUndefined();
  expect(await duplicatesToAnswer(shop.books)).toMatchObject([{ ids: [gave, bill] }]);
  await saySame(shop, bill).then(sync);
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[4800, 4800], -2000, 2000]);
  expect(await badges()).toEqual(MATCHED);
});

test('once that Gave is frozen, "separate" stays private and "same" needs the partner', async () => {
  const { shop, supplier, bill, gave, sync, debts, badges } = await paidAndWrittenApart();
  const [linkId] = activeLinkIds(stateOf(supplier));
  await agree(supplier, shop, await proposeStartingBalance(supplier, linkId, taka(4800)));
  await say(shop, bill, 'separate').then(sync);
  expect(await duplicatesToAnswer(shop.books)).toEqual([]);
  expect((await proposalOn(supplier, bill)).duplicates).toBeUndefined();

  await answerDuplicate(shop, (await duplicatesOf(shop.books, bill))[0], 'same').then(sync);
  expect(cash(shop)).toBe(-4000);
  await saySame(supplier, gave).then(sync);
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[4800, 4800], -2000, 2000]);
  expect(await badges()).toEqual(MATCHED);
});
