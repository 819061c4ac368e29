import { expect, test } from 'vitest';
import { correctionsOf } from '@/database/history';
import { reverseDocument } from '@/services/trade/corrections';
import { unlink } from '@/services/trade/invitations';
import { proposeStartingBalance } from '@/services/trade/starting-balance';
import { profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { enter, refusalCodes, taka, units } from '../support/phones';
import { agree, documentOn } from '../support/proposals';
import { billOf, record, sendBack } from './bills';
import { MATCHED, partners, saySame, strangers } from './pair';

const market = openMarket();

test('a return that both recorded counts once', async () => {
  const { shop, supplier, kilos, sacks, purchase, sync, debts, badges } = await partners(market);
  const bill = await agree(shop, supplier, await record(shop, purchase()));
  const returned = await sendBack(shop, bill, 0, 50);
  await sendBack(supplier, bill, 0, 1);
  await sync();
  await saySame(supplier, returned);
  await sync();
  expect([debts(), stockOf(shop, kilos), stockOf(supplier, sacks)]).toEqual([[3400, 3400], 70, 29]);
  expect(await badges()).toEqual(MATCHED);
});

test('a return that the two priced a paisa apart counts once', async () => {
  const { shop, supplier, shopId, kilos, sacks, sync, debts, badges } = await partners(market);
  const sale = billOf(supplier, 'sale', shopId, [[sacks, 3, 3400]]);
  const bargain = { ...sale, discountPaisa: taka(200), totalPaisa: taka(10_000) };
  const bill = await agree(supplier, shop, await record(supplier, bargain), [
    { itemIndex: 0, productId: kilos.id, factor: units(50) },
  ]);
  const second = await sendBack(shop, bill, 0, 50);
  await agree(shop, supplier, await sendBack(shop, bill, 0, 50));
  const again = await sendBack(supplier, bill, 0, 1);
  await sync();
  const written = [await documentOn(shop, second), await documentOn(supplier, again)];
  expect(written).toMatchObject([{ totalPaisa: 333_333 }, { totalPaisa: 333_334 }]);

  await saySame(supplier, second).then(sync);
  expect([debts(), stockOf(shop, kilos), stockOf(supplier, sacks)]).toEqual([
    [3333.34, 3333.34],
    70,
    29,
  ]);
  expect(await badges()).toEqual(MATCHED);
});

test.for(['waiting', 'accepted'])(
  'goods from before the link go back on each side’s own bill, when one return is %s',
  async (state) => {
    const { shop, supplier, kilos, sacks, purchase, sale, link, sync, debts, badges } =
      await strangers(market);
    const [bought, sold] = [await record(shop, purchase()), await record(supplier, sale())];
    await link();
    const sentBack = await sendBack(shop, bought, 0, 50);
    const takenBack = await sendBack(supplier, sold, 0, 1);
    await (state === 'accepted' ? agree(shop, supplier, sentBack) : sync());
    await saySame(shop, takenBack);
    await sync();

    expect([debts(), stockOf(shop, kilos), stockOf(supplier, sacks)]).toEqual([
      [3400, 3400],
      70,
      29,
    ]);
    expect(profit(supplier)).toBe(150);
    expect(await correctionsOf(shop.books, bought)).toHaveLength(1);
    expect(await correctionsOf(supplier.books, sold)).toHaveLength(1);
    expect(await badges()).toEqual(MATCHED);
  },
);

test.for(['shop', 'supplier'])(
  'a return and a bare Got are one, when the %s says so first',
  async (who) => {
    const { shop, supplier, shopId, kilos, purchase, sync, debts, badges } = await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const sentBack = await sendBack(shop, bill, 0, 50, 'damaged');
    const got = await enter(supplier, shopId, 'got', 3400);
    await sync();
    if (who === 'shop') await saySame(shop, got).then(sync);
    await saySame(supplier, sentBack);
    await sync();
    expect([debts(), stockOf(shop, kilos), await badges()]).toEqual([[3400, 3400], 70, MATCHED]);

    await agree(supplier, shop, await reverseDocument(supplier, sentBack));
    expect([debts(), stockOf(shop, kilos), await badges()]).toEqual([[6800, 6800], 120, MATCHED]);
  },
);

test('"same" cannot take back goods that another return has taken meanwhile', async () => {
  const { shop, supplier, shopId, purchase, sync, debts } = await partners(market);
  const bill = await agree(shop, supplier, await record(shop, purchase()));
  const sentBack = await sendBack(shop, bill, 0, 50);
  await enter(supplier, shopId, 'got', 3400);
  await agree(supplier, shop, await sendBack(supplier, bill, 0, 2));
  await saySame(supplier, sentBack);
  await sync();
  expect([refusalCodes(supplier), debts()]).toEqual([['overReturned'], [0, 0]]);
});

test('an accepted return stands when its frozen double is called the same two links later', async () => {
  const pair = await partners(market);
  const { shop, supplier, kilos, sacks, link, sync } = pair;
  const bill = await agree(shop, supplier, await record(shop, pair.purchase()));
  const accepted = await agree(supplier, shop, await sendBack(supplier, bill, 0, 1));
  await unlink(shop, pair.linkId).then(sync);
  const double = await sendBack(shop, bill, 0, 50);
  const linkId = await sync().then(link);
  await agree(supplier, shop, await proposeStartingBalance(supplier, linkId, taka(3400)));
  await unlink(shop, linkId).then(sync);
  await enter(supplier, pair.shopId, 'got', 500, { mode: 'cash' });
  await sync().then(link).then(sync);

  await saySame(shop, accepted).then(sync);
  await saySame(supplier, double).then(sync);
  expect([stockOf(shop, kilos), stockOf(supplier, sacks)]).toEqual([70, 29]);
  expect(await correctionsOf(shop.books, bill)).toMatchObject([{ id: accepted }]);
});
