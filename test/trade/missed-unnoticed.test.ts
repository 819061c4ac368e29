import { expect, test } from 'vitest';
import { unlink } from '@/services/trade/invitations';
import {
  fetchMissedRecord,
  takeInMissedRecord,
  takeInRestOf,
} from '@/services/trade/missed-records';
import { compareEarlierEntries, proposeStartingBalance } from '@/services/trade/starting-balance';
import { stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { cash, enter, taka, units } from '../support/phones';
import { agree, waiting } from '../support/proposals';
import { billOf, record } from './bills';
import { MATCHED, partners, saySame, strangers } from './pair';

const market = openMarket();

test('payments in two unlinked books that add up alike by chance all count', async () => {
  const { shop, supplier, supplierId, shopId, sync, ...pair } = await strangers(market);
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

test('books that cancel out are not agreed unasked while one lacks a paid bill', async () => {
  const { shop, supplier, sync, ...pair } = await strangers(market);
  const sold = await record(supplier, pair.sale());
  let linkId = await pair.link();
  await agree(supplier, shop, await proposeStartingBalance(supplier, linkId, taka(6800)));
  const bought = await record(shop, pair.purchase(6800));
  await unlink(shop, linkId).then(sync);

  linkId = await pair.link();
  expect(pair.debts()).toEqual([6800, 6800]);
  await agree(supplier, shop, await proposeStartingBalance(supplier, linkId, 0));
  const missed = await fetchMissedRecord(supplier, linkId, bought);
  await takeInRestOf(supplier, linkId, missed, { sameIds: [sold] }).then(sync);
  expect([pair.debts(), cash(shop), cash(supplier)]).toEqual([[0, 0], -6800, 6800]);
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

test.for([false, true])(
  '৳3,000 that was taken in beside its mistyped double counts once (figure agreed: %s)',
  async (isAgreed) => {
    const { shop, supplier, supplierId, shopId, sync, ...pair } = await partners(market);
    await unlink(shop, pair.linkId).then(sync);
    const paid = await enter(shop, supplierId, 'gave', 3000, { mode: 'cash' });
    let linkId = await pair.link();
    const slip = await enter(supplier, shopId, 'got', 6000, { mode: 'cash' });
    await sync();
    await takeInMissedRecord(supplier, linkId, await fetchMissedRecord(supplier, linkId, paid));
    await sync();
    await unlink(shop, linkId).then(sync);
    await enter(supplier, shopId, 'got', 3000, { id: slip, mode: 'cash' });

    linkId = await pair.link();
    if (isAgreed)
      await agree(shop, supplier, await proposeStartingBalance(shop, linkId, taka(3000)));
    const missed = await fetchMissedRecord(shop, linkId, slip);
    await takeInRestOf(shop, linkId, missed, { sameIds: [paid] }).then(sync);
    expect([pair.debts(), cash(shop), cash(supplier)]).toEqual([[-3000, -3000], -3000, 3000]);
  },
);

test('a mistaken "same" about a missed payment takes nothing that the partner wrote', async () => {
  const { shop, supplier, shopId, link, sync } = await strangers(market);
  const collect = () => enter(supplier, shopId, 'got', 1000, { mode: 'cash' });
  const [first, second] = [await collect(), await collect()];
  const linkId = await link();
  const fetched = (id) => fetchMissedRecord(shop, linkId, id);
  await takeInMissedRecord(shop, linkId, await fetched(first)).then(sync);
  await takeInRestOf(shop, linkId, await fetched(second), { sameIds: [first] }).then(sync);
  expect([cash(shop), cash(supplier)]).toEqual([-1000, 2000]);
});

test('a payment is not shown as the goods of a missed bill with that total', async () => {
  const { shop, supplier, supplierId, sync, ...pair } = await partners(market);
  const sold = await record(supplier, pair.sale());
  await unlink(supplier, pair.linkId).then(sync);
  await enter(shop, supplierId, 'got', 6800, { mode: 'cash' });
  expect((await fetchMissedRecord(shop, await pair.link(), sold)).lookalikeIds).toEqual([]);
});

test('a missed bill is asked about beside the same goods at another price', async () => {
  const { shop, supplier, supplierId, kilos, sync, ...pair } = await partners(market);
  const sold = await record(supplier, pair.sale());
  await unlink(supplier, pair.linkId).then(sync);
  await record(shop, billOf(shop, 'purchase', supplierId, [[kilos, 2, 3375, 50]]));
  const linkId = await pair.link();
  const matches = [{ itemIndex: 0, productId: kilos.id, factor: units(50) }];
  await takeInMissedRecord(shop, linkId, await fetchMissedRecord(shop, linkId, sold), matches);
  await sync();
  await saySame(shop, sold).then(sync);
  expect([pair.debts(), stockOf(shop, kilos)]).toEqual([[6800, 6800], 120]);
});

test('a private payment that is edited to the partner’s accepted amount is asked about', async () => {
  const { shop, supplier, supplierId, shopId, link, sync, debts } = await strangers(market);
  const slip = await enter(shop, supplierId, 'gave', 9000, { mode: 'cash' });
  await link();
  const got = await agree(
    supplier,
    shop,
    await enter(supplier, shopId, 'got', 900, { mode: 'cash' }),
  );
  await enter(shop, supplierId, 'gave', 900, { id: slip, mode: 'cash' }).then(sync);
  await saySame(shop, got).then(sync);
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[-900, -900], -900, 900]);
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
