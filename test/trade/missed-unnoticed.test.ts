import { expect, test } from 'vitest';
import { requestChange } from '@/services/trade/edit-requests';
import { unlink } from '@/services/trade/invitations';
import {
  fetchMissedRecord,
  takeInMissedRecord,
  takeInRestOf,
} from '@/services/trade/missed-records';
import { compareEarlierEntries, proposeStartingBalance } from '@/services/trade/starting-balance';
import { stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { cash, enter, taka } from '../support/phones';
import { agree, proposalOn, waiting } from '../support/proposals';
import { record } from './bills';
import { MATCHED, partners, saySame } from './pair';

const market = openMarket();

test('payments in two unlinked books that add up alike by chance all count', async () => {
  const { shop, supplier, supplierId, shopId, sync, ...pair } = await partners(market);
  await unlink(shop, pair.linkId).then(sync);
  const missed = [
    [supplier, await enter(shop, supplierId, 'gave', 2500, { mode: 'cash' })],
    [shop, await enter(supplier, shopId, 'got', 1000, { mode: 'cash' })],
    [shop, await enter(supplier, shopId, 'got', 1500, { mode: 'cash' })],
  ];
  await sync();
  const linkId = await pair.link();
  for (const [phone, id] of missed)
    await takeInMissedRecord(phone, linkId, await fetchMissedRecord(phone, linkId, id)).then(sync);
  expect([pair.debts(), cash(shop), cash(supplier)]).toEqual([[-5000, -5000], -5000, 5000]);
  expect(await pair.badges()).toEqual(MATCHED);
});

test.for([false, true])(
  'a missed bill takes the place of entries that still wait (figure agreed: %s)',
  async (isAgreed) => {
    const { shop, supplier, shopId, sacks, sync, ...pair } = await partners(market);
    const id = await record(shop, pair.purchase(2000));
    await sync();
    await unlink(shop, pair.linkId).then(sync);
    const linkId = await pair.link();
    if (isAgreed)
      await agree(supplier, shop, await proposeStartingBalance(supplier, linkId, taka(4800)));
    const sameIds = [
      await enter(supplier, shopId, 'gave', 6800, { mode: 'none' }),
      await enter(supplier, shopId, 'got', 2000, { mode: 'cash' }),
    ];
    await sync();
    await takeInRestOf(supplier, linkId, await fetchMissedRecord(supplier, linkId, id), {
      sameIds,
    });
    await sync();
    expect([pair.debts(), cash(supplier), stockOf(supplier, sacks)]).toEqual([
      [4800, 4800],
      2000,
      28,
    ]);
    expect([waiting(shop), await pair.badges()]).toEqual([[], MATCHED]);
  },
);

test('a missed ৳3,000 is shown beside a waiting ৳6,000 that the partner says is ৳3,000', async () => {
  const { shop, supplier, supplierId, shopId, sync, ...pair } = await partners(market);
  await unlink(shop, pair.linkId).then(sync);
  const paid = await enter(shop, supplierId, 'gave', 3000, { mode: 'cash' });
  const linkId = await pair.link();
  const slip = await enter(supplier, shopId, 'got', 6000, { mode: 'cash' });
  await sync();
  const shown = async () => (await fetchMissedRecord(supplier, linkId, paid)).lookalikeIds;
  expect(await shown()).toEqual([]);
  await requestChange(shop, await proposalOn(shop, slip), { items: [], amountPaisa: taka(3000) });
  await sync();
  expect(await shown()).toEqual([slip]);
});

test('a payment taken in from a bill is still one with the partner’s after that bill is merged', async () => {
  const { shop, supplier, shopId, sync, ...pair } = await partners(market);
  const gave = await enter(supplier, shopId, 'gave', 6800, { mode: 'none' });
  await agree(supplier, shop, gave);
  const id = await record(shop, pair.purchase(2000));
  await sync();
  await unlink(shop, pair.linkId).then(sync);
  const linkId = await pair.link();
  const missed = await fetchMissedRecord(supplier, linkId, id);
  await takeInRestOf(supplier, linkId, missed, { sameIds: [gave] }).then(sync);
  await agree(supplier, shop, await proposeStartingBalance(supplier, linkId, taka(4800)));
  await saySame(shop, gave).then(sync);
  await saySame(supplier, id).then(sync);
  expect([pair.debts(), cash(shop), cash(supplier)]).toEqual([[4800, 4800], -2000, 2000]);
  const { theirs, equalPayments } = await compareEarlierEntries(supplier, linkId);
  expect([theirs.withoutTwin, equalPayments, await pair.badges()]).toEqual([
    [],
    undefined,
    MATCHED,
  ]);
});
