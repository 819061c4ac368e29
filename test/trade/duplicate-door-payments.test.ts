import { expect, test } from 'vitest';
import { duplicatesToAnswer } from '@/services/trade/duplicate-questions';
import { takeRequestedEdits } from '@/services/trade/edit-requests';
import { openMarket } from '../support/market';
import { cash, enter, taka } from '../support/phones';
import { agree, proposalOn, waiting } from '../support/proposals';
import { correct, record } from './bills';
import { deliver, promisedOrder, receive } from './deliveries/round';
import { MATCHED, partners, saySame } from './pair';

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
