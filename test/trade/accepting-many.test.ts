import { inspectBatch, recheckBatch } from '@jorakhata/domain/trade/batch';
import { expect, test } from 'vitest';
import { Unreachable } from '@/services/api';
import { changeProduct } from '@/services/stock/products';
import { acceptSeveral, cancelProposal } from '@/services/trade/answers';
import { awaitingMe, closedProposals } from '@/services/trade/inbox';
import { openMarket } from '../support/market';
import { due, enter, link, refusalCodes, stateOf, syncAll } from '../support/phones';
import { documentOn } from '../support/proposals';
import { linkedPair, order, recordBill } from './bazar';

const market = openMarket();

test('acceptances go a hundred to a request, each with its own result, and a lost reply posts none twice', async () => {
  const { shop, supplier, supplierId, shopId } = await linkedPair(market.shop);
  const ids = [];
  for (let amount = 1; amount <= 110; amount++)
    ids.push(await enter(shop, supplierId, 'got', amount));
  await syncAll(shop, supplier);
  await acceptSeveral(supplier, awaitingMe(stateOf(supplier)));
  await cancelProposal(shop, { id: ids[49] });
  await shop.sync.once();

  const sizes = [];
  supplier.network = async (call, deliver) => {
    const reply = await deliver(call);
    if (call.path.endsWith('/accept') && sizes.push(call.body.acceptances.length) === 2)
      throw new Unreachable('The reply was lost');
    return reply;
  };
  await expect(supplier.sync.once()).rejects.toThrow(Unreachable);
  await syncAll(supplier, shop);

  expect(sizes.slice(0, 2)).toEqual([100, 10]);
  expect(refusalCodes(supplier)).toEqual(['stale']);
  expect([due(supplier, shopId), due(shop, supplierId)]).toEqual([6055, -6055]);
});

test('17 orders from five buyers, accepted offline on two phones, get 17 of the supplier’s own numbers', async () => {
  const { shop, supplier, supplierId, rice } = await linkedPair(market.shop);
  const buyers = [{ shop, supplierId }];
  while (buyers.length < 5) {
    const buyer = await market.shop();
    buyers.push({ shop: buyer, ...(await link(buyer, supplier)) });
  }
  const ids = [await recordBill(supplier, 'sale', undefined, [rice, 'kg', 1], 72, 72)];
  for (let count = 0; count < 17; count++) {
    const buyer = buyers[count % 5];
    ids.push(await order(buyer.shop, buyer.supplierId, [[rice, 'kg', count + 1]]));
  }
  await syncAll(...buyers.map((buyer) => buyer.shop), supplier);
  const second = await market.phoneOf(supplier);
  const accept = (phone, some) =>
    acceptSeveral(
      phone,
      some.map((id) => stateOf(phone).openProposals.get(id)),
    );

  // Both phones accept the twelfth order.
  await accept(supplier, ids.slice(1, 13));
  await accept(second, ids.slice(12));
  ids.push(await recordBill(supplier, 'sale', undefined, [rice, 'kg', 1], 72, 72));
  await syncAll(supplier, second, supplier);

  const numbers = await Promise.all(
    ids.map(async (id) => (await documentOn(supplier, id)).receiptNo),
  );
  expect(numbers.join(' ')).toBe(
    'A-1 A-2 A-3 A-4 A-5 A-6 A-7 A-8 A-9 A-10 A-11 A-12 A-13 B-2 B-3 B-4 B-5 B-6 A-14',
  );
});

async function inbox(shop, supplier) {
  await syncAll(shop, supplier);
  const state = stateOf(supplier);
  const inspected = inspectBatch(state, awaitingMe(state), new Map());
  const whenChosen = (...ids) => [
    ...recheckBatch(state, inspected, new Map(), ({ id }) => ids.includes(id)).values(),
  ];
  return { concerns: inspected.map(({ concern }) => concern ?? 'ready'), whenChosen };
}

test.for(['before', 'after'])(
  'a part-paid purchase sent %s the orders has taken its goods',
  async (when) => {
    const { shop, supplier, supplierId, oil, ownOil } = await linkedPair(market.shop);
    const buy = () => recordBill(shop, 'purchase', supplierId, [ownOil, 'bottle', 230], 172, 5000);
    if (when === 'before') await buy();
    for (const qty of [12, 13]) await order(shop, supplierId, [[oil, 'bottle', qty]]);
    if (when === 'after') await buy();
    expect((await inbox(shop, supplier)).concerns.sort()).toEqual(['money', 'short', 'short']);
  },
);

test('a shortage names its goods, and clears when another order is unticked', async () => {
  const { shop, supplier, supplierId, rice, oil } = await linkedPair(market.shop);
  const first = await order(shop, supplierId, [[rice, 'sack', 20]]);
  const second = await order(shop, supplierId, [
    [oil, 'carton', 1],
    [rice, 'sack', 15],
  ]);
  const { whenChosen } = await inbox(shop, supplier);
  expect(whenChosen(first, second)).toEqual([{ concern: 'short', shortOf: ['Miniket rice'] }]);
  expect(whenChosen(second)).toEqual([{ shortOf: [] }]);
});

test('an order for a product that has since been archived is flagged', async () => {
  const { shop, supplier, supplierId, rice } = await linkedPair(market.shop);
  await order(shop, supplierId, [[rice, 'sack', 1]]);
  await shop.sync.once();
  await changeProduct(supplier, rice.id, { archived: true });
  expect((await inbox(shop, supplier)).concerns).toEqual(['archived']);
});

test('an old proposal that is answered after 70 newer ones is at the top of Done', async () => {
  const { shop, supplier, supplierId } = await linkedPair(market.shop);
  const oldId = await enter(shop, supplierId, 'got', 500);
  for (let amount = 1; amount <= 70; amount++) await enter(shop, supplierId, 'got', amount);
  await syncAll(shop, supplier);
  for (const isOld of [false, true]) {
    await acceptSeveral(
      supplier,
      awaitingMe(stateOf(supplier)).filter(({ id }) => (id === oldId) === isOld),
    );
    await supplier.sync.once();
  }
  const done = await closedProposals(supplier.books, 60);
  expect([done.length, done[0].id]).toEqual([60, oldId]);
});
