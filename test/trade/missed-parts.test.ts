import { describe, expect, test } from 'vitest';
import { duplicatesOf } from '@/services/trade/duplicate-questions';
import { answerDuplicate } from '@/services/trade/duplicates';
import { unlink } from '@/services/trade/invitations';
import {
  fetchMissedRecord,
  takeInMissedRecord,
  takeInRestOf,
} from '@/services/trade/missed-records';
import { proposeStartingBalance } from '@/services/trade/starting-balance';
import { profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { cash, enter, loseReply, refusalCodes, taka } from '../support/phones';
import { agree, documentOn } from '../support/proposals';
import { correct, record, sendBack } from './bills';
import { MATCHED, mobileMoney, partners, saySame } from './pair';

const market = openMarket();

async function linked() {
  const pair = await partners(market);
  const { shop, supplier, supplierId, shopId, sync } = pair;
  let { linkId } = pair;
  return {
    ...pair,
    pay: (amount) => enter(shop, supplierId, 'gave', amount, { mode: 'cash' }),
    collect: (amount, mode = 'cash') => enter(supplier, shopId, 'got', amount, { mode }),
    part: () =>
      sync()
        .then(() => unlink(shop, linkId))
        .then(sync),
    relink: async () => (linkId = await pair.link()),
    agreeOn: async (debt) =>
      agree(supplier, shop, await proposeStartingBalance(supplier, linkId, taka(debt))),
    async takeIn(phone, id, sameIds) {
      const missed = await fetchMissedRecord(phone, linkId, id);
      await (sameIds
        ? takeInRestOf(phone, linkId, missed, { sameIds })
        : takeInMissedRecord(phone, linkId, missed));
      await sync();
    },
    money: () => [pair.debts(), cash(shop), cash(supplier)],
  };
}

describe('a ৳6,800 purchase with ৳2,000 paid waited at an unlink, and the supplier wrote', () => {
  const gave = (amount) => (pair) =>
    enter(pair.supplier, pair.shopId, 'gave', amount, { mode: 'none' });
  const got = (pair) => pair.collect(2000);
  const unpaidSale = (pair) => record(pair.supplier, pair.sale());

  test.for([
    ['the payment', [got]],
    ['the unpaid part', [gave(4800)]],
    ['the total, and the payment', [gave(6800), got]],
    ['the goods', [unpaidSale]],
    ['the goods, and the payment', [unpaidSale, got]],
  ])('%s: "same" adds what is lacking', async ([, writings]) => {
    const pair = await linked();
    const { shop, supplier, sacks } = pair;
    const id = await record(shop, pair.purchase(2000));
    await pair.part();
    const sameIds = [];
    for (const write of writings) sameIds.push(await write(pair));
    await pair.relink();
    await pair.agreeOn(4800);
    await pair.takeIn(supplier, id, sameIds);
    expect(pair.money()).toEqual([[4800, 4800], -2000, 2000]);
    expect([stockOf(supplier, sacks), profit(supplier), await pair.badges()]).toEqual([
      28,
      300,
      MATCHED,
    ]);
  });

  test('the payment, by mobile: it stays mobile', async () => {
    const { shop, supplier, purchase, part, collect, relink, takeIn, money } = await linked();
    const id = await record(shop, purchase(2000));
    await part();
    const own = await collect(2000, 'mobile');
    await relink();
    await takeIn(supplier, id, [own]);
    expect([money(), mobileMoney(supplier)]).toEqual([[[4800, 4800], -2000, 0], 2000]);
  });
});

test('two separate payments of one amount that waited at an unlink do not cancel out', async () => {
  const { shop, supplier, pay, collect, part, relink, takeIn, money, badges } = await linked();
  const [paid, collected] = [await pay(5000), await collect(5000)];
  await part();
  await relink();
  await takeIn(supplier, paid);
  await takeIn(shop, collected);
  expect([money(), await badges()]).toEqual([[[-10_000, -10_000], -10_000, 10_000], MATCHED]);
});

test('a payment that was taken in and then written again counts once', async () => {
  const { shop, supplier, pay, collect, part, relink, takeIn, sync, money } = await linked();
  await part();
  const paid = await pay(1000);
  await relink();
  await takeIn(supplier, paid);
  const again = await collect(1000);
  await sync();
  await saySame(shop, again);
  await sync();
  expect(money()).toEqual([[-1000, -1000], -1000, 1000]);
});

test.for([false, true])(
  'an accepted payment that is written again while unlinked is asked about (figure agreed: %s)',
  async (isAgreed) => {
    const { shop, supplier, pay, collect, part, relink, agreeOn, sync, money, badges } =
      await linked();
    const paid = await agree(shop, supplier, await pay(1000));
    await part();
    const again = await collect(1000);
    await relink();
    if (isAgreed) await agreeOn(-1000);
    await saySame(supplier, paid);
    await sync();
    if (isAgreed) await saySame(shop, again).then(sync);
    expect([money(), await badges()]).toEqual([[[-1000, -1000], -1000, 1000], MATCHED]);
  },
);

test('a double that shows only after corrections made while unlinked is asked about', async () => {
  const { shop, supplier, pay, collect, part, relink, sync, money } = await linked();
  const paid = await agree(shop, supplier, await pay(10_000));
  const collected = await agree(supplier, shop, await collect(1000));
  await part();
  for (const phone of [shop, supplier]) await correct(phone, paid, { amountPaisa: taka(1000) });
  await relink();
  await saySame(supplier, paid);
  await sync();
  await saySame(shop, collected);
  await sync();
  expect(money()).toEqual([[-1000, -1000], -1000, 1000]);
});

test('a bill that was taken in without its goods, and then written with them, moves the stock', async () => {
  const { shop, supplier, sacks, purchase, sale, part, relink, takeIn, sync, debts } =
    await linked();
  await part();
  const bought = await record(shop, purchase());
  await relink();
  await takeIn(supplier, bought);
  const sold = await record(supplier, sale());
  await sync();
  await saySame(shop, sold).then(sync);
  expect([debts(), stockOf(supplier, sacks)]).toEqual([[6800, 6800], 28]);
});

test('a return that was refunded while unlinked is asked about before the partner’s is accepted', async () => {
  const { shop, supplier, sacks, purchase, part, relink, sync, money } = await linked();
  const bill = await agree(shop, supplier, await record(shop, purchase(6800)));
  async function refund(phone, qty) {
    const id = await sendBack(phone, bill, 0, qty);
    return record(phone, { ...(await documentOn(phone, id)), mode: 'cash', paidPaisa: taka(6800) });
  }
  await part();
  await refund(shop, 100);
  await relink();
  const refunded = await refund(supplier, 2);
  await sync();
  await saySame(shop, refunded).then(sync);
  expect([money(), stockOf(supplier, sacks)]).toEqual([[[0, 0], 0, 0], 30]);
});

test('a bill that replaces an entry accepted under an earlier link leaves the agreed debt alone', async () => {
  const { shop, supplier, shopId, purchase, part, relink, agreeOn, sync, money } = await linked();
  const gave = await agree(
    supplier,
    shop,
    await enter(supplier, shopId, 'gave', 4800, { mode: 'none' }),
  );
  await part();
  const bought = await record(shop, purchase(2000));
  await relink();
  await agreeOn(4800);
  await saySame(shop, gave).then(sync);
  await saySame(supplier, bought).then(sync);
  expect(money()).toEqual([[4800, 4800], -2000, 2000]);
});

test('a record that froze under an earlier link is shown beside the partner’s', async () => {
  const { shop, pay, collect, part, relink, agreeOn } = await linked();
  await part();
  const paid = await pay(1000);
  await relink();
  await agreeOn(-1000);
  const collected = await collect(1000);
  await part();
  expect((await fetchMissedRecord(shop, await relink(), collected)).lookalikeIds).toEqual([paid]);
});

test('a "same" that an unlink cut short is asked again', async () => {
  const { shop, supplier, supplierId, sale, part, relink, sync, debts } = await linked();
  const got = await agree(
    shop,
    supplier,
    await enter(shop, supplierId, 'got', 6800, { mode: 'none' }),
  );
  const sold = await record(supplier, sale());
  await sync();
  const [question] = await duplicatesOf(supplier.books, sold);
  await answerDuplicate(supplier, question, 'same');
  await part();
  await relink();
  await saySame(supplier, got).then(sync);
  await saySame(shop, sold).then(sync);
  expect(debts()).toEqual([6800, 6800]);
});

test('a "same" about a record that waited at an unlink can be sent twice', async () => {
  const { shop, supplier, pay, collect, part, relink, agreeOn, sync, money } = await linked();
  const paid = await agree(shop, supplier, await pay(1000));
  const again = await collect(1000);
  await part();
  await relink();
  await agreeOn(-1000);
  await saySame(supplier, paid).then(sync);
  await saySame(shop, again);
  await loseReply(shop).then(sync);
  expect([money(), refusalCodes(shop)]).toEqual([[[-1000, -1000], -1000, 1000], []]);
});

test('a missed correction that puts a payment on a bill is asked about beside that payment', async () => {
  const { shop, supplier, sale, pay, part, relink, takeIn, sync, money } = await linked();
  const bill = await agree(supplier, shop, await record(supplier, sale()));
  await part();
  await pay(2000);
  const correction = await correct(supplier, bill, { paidPaisa: taka(2000), mode: 'cash' });
  await relink();
  await takeIn(shop, correction);
  await saySame(shop, bill).then(sync);
  expect(money()).toEqual([[4800, 4800], -2000, 2000]);
});

test('a payment that both a figure and a later record hold counts once, also a link later', async () => {
  const { shop, supplier, pay, collect, part, relink, agreeOn, sync, money } = await linked();
  await part();
  const paid = await pay(1000);
  await relink();
  await agreeOn(-1000);
  const collected = await agree(supplier, shop, await collect(1000));
  await part();
  await relink();
  await saySame(shop, collected).then(sync);
  await saySame(supplier, paid).then(sync);
  expect(money()).toEqual([[-1000, -1000], -1000, 1000]);
});
