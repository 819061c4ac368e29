import { shiftDay } from '@jorakhata/domain/calendar';
import { NOTHING_PAID } from '@jorakhata/domain/documents/payment';
import { ordersAwaiting } from '@jorakhata/domain/trade/deliveries/finding';
import { itemKeyOf } from '@jorakhata/domain/trade/mapping';
import { describe, expect, test } from 'vitest';
import { updateSyncPosition } from '@/database/outbox';
import { saveDocument } from '@/services/documents';
import { changeContact } from '@/services/ledger/contacts';
import { cancelProposal, rejectProposal } from '@/services/trade/answers';
import { fetchCatalog } from '@/services/trade/catalogs';
import { reverseDocument } from '@/services/trade/corrections';
import { prepareDelivery, sendDeliveries } from '@/services/trade/deliveries/delivering';
import {
  closeOrder,
  promiseOrder,
  readOrder,
  rescheduleOrder,
} from '@/services/trade/deliveries/orders';
import { takeRequestedEdits } from '@/services/trade/edit-requests';
import { unlink } from '@/services/trade/invitations';
import { stockOf } from '../../counter/counter';
import { openMarket } from '../../support/market';
import {
  cash,
  due,
  enter,
  loseReply,
  noNetwork,
  refusalCodes,
  restart,
  stateOf,
  syncAll,
  taka,
  units,
} from '../../support/phones';
import { agree, documentOn, proposalOn } from '../../support/proposals';
import { linkedPair, order, productsNamed, recordBill, repriceSack } from '../bazar';
import { billOf, correctLines, record, sendBack } from '../bills';
import { badgeOn, MATCHED, saySame } from '../pair';
import {
  deliver,
  leftOf,
  onBoth,
  packLine,
  promised,
  promisedOrder,
  receive,
  sentOrder,
  tomorrow,
} from './round';

const market = openMarket();
const WHOLE = ['4 sack', '2 carton'];

test('the worked example: an order is promised, delivered in parts and closed', async () => {
  const { shop, supplier, supplierId, shopId, rice, oil, ownOil } = await linkedPair(market.shop);
  await agree(supplier, shop, await enter(supplier, shopId, 'gave', 10_000));
  const sack = itemKeyOf(rice.id, 'sack', units(50));
  await changeContact(supplier, shopId, { ownPrices: [{ itemKey: sack, pricePaisa: taka(3350) }] });
  await supplier.sync.once();
  await fetchCatalog(shop, supplierId);

  /** The debt, the supplier's sacks, and how many of them are promised. */
  async function books() {
    await syncAll(shop, supplier);
    expect(due(shop, supplierId)).toBe(-due(supplier, shopId));
    return [due(supplier, shopId), stockOf(supplier, rice) / 50, promised(supplier, rice) / 50];
  }

  const id = await order(shop, supplierId, [
    [rice, 'sack', 4],
    [oil, 'carton', 2],
  ]);
  expect(await books()).toEqual([10_000, 30, 0]);

  await promiseOrder(supplier, await proposalOn(supplier, id), tomorrow(supplier));
  expect(await books()).toEqual([10_000, 30, 4]);

  const first = await deliver(supplier, id, [3, 2]);
  expect(await books()).toEqual([10_000, 27, 1]);
  expect((await proposalOn(shop, first)).terms.totalPaisa).toBe(taka(14_130));
  expect(stockOf(shop, ownOil)).toBe(0);

  await receive(shop, first, [3, 1], 5000);
  expect(await books()).toEqual([10_000, 27, 1]);
  await takeRequestedEdits(supplier, await proposalOn(supplier, first));
  expect(await books()).toEqual([17_090, 27, 1]);
  expect([cash(shop), cash(supplier)]).toEqual([-5000, 5000]);
  expect([stockOf(shop, ownOil), stockOf(supplier, oil)]).toEqual([12, 228]);
  expect([leftOf(shop, id), leftOf(supplier, id)]).toEqual(onBoth(['1 sack', '1 carton']));

  await repriceSack(supplier, rice, 3500);
  await changeContact(supplier, shopId, { ownPrices: [] });
  const second = await deliver(supplier, id, [1, 0]);
  await syncAll(supplier, shop);
  await receive(shop, second, [1]);
  expect(await books()).toEqual([20_440, 26, 0]);

  await closeOrder(shop, id);
  expect(await books()).toEqual([20_440, 26, 0]);
  expect([leftOf(shop, id), leftOf(supplier, id), promised(supplier, oil)]).toEqual([[], [], 0]);
  expect([await badgeOn(shop), await badgeOn(supplier)]).toEqual(MATCHED);
});

test('an order is promised, moved and sent with no signal, across a restart and a lost reply', async () => {
  const { shop, supplier: before, id, rice } = await sentOrder(market.shop);
  before.network = noNetwork;
  await promiseOrder(before, await proposalOn(before, id), before.clock.today());
  await deliver(before, id, [3, 2]);
  await rescheduleOrder(before, id, tomorrow(before));
  const supplier = await restart(before);
  expect([leftOf(supplier, id), stockOf(supplier, rice)]).toEqual([['1 sack'], 1350]);

  await loseReply(supplier);
  await syncAll(supplier, shop);
  expect([leftOf(supplier, id), refusalCodes(supplier)]).toEqual([['1 sack'], []]);
  expect(await documentOn(shop, id)).toMatchObject({
    kind: 'purchaseOrder',
    dueOn: tomorrow(shop),
  });
  expect(leftOf(await market.phoneOf(supplier), id)).toEqual(['1 sack']);
});

test('what is left is the same after the indexes are rebuilt', async () => {
  const { shop, supplier, id } = await promisedOrder(market.shop);
  const bill = await agree(supplier, shop, await deliver(supplier, id, [3, 2]));
  await agree(shop, supplier, await sendBack(shop, bill, 1, 12, 'short'));
  await shop.books.transact((transaction) =>
    updateSyncPosition(transaction, () => ({ isReindexing: true })),
  );
  expect(leftOf(await restart(shop), id)).toEqual(['1 sack', '1 carton']);
});

test('a promise that meets a cancelled order leaves nothing to deliver', async () => {
  const { shop, supplier, id, sync, left } = await sentOrder(market.shop);
  await promiseOrder(supplier, await proposalOn(supplier, id), tomorrow(supplier));
  await cancelProposal(shop, { id });
  await sync();
  expect([left(), refusalCodes(supplier)]).toEqual([onBoth([]), ['stale']]);
});

test('an order that has just been promised is not edited or cancelled from a screen left open', async () => {
  const { shop, supplierId, id, rice, sync, left } = await promisedOrder(market.shop);
  await expect(order(shop, supplierId, [[rice, 'sack', 1]], id)).rejects.toMatchObject({
    code: 'stale',
  });
  await cancelProposal(shop, { id });
  await sync();
  expect([left(), refusalCodes(shop)]).toEqual([onBoth(WHOLE), ['stale']]);
});

test('goods that were matched on their first delivery can be bought loose against the order', async () => {
  const { shop, supplier, supplierId, id, left } = await promisedOrder(market.shop);
  await agree(supplier, shop, await deliver(supplier, id, [3, 2]));
  const [made] = productsNamed(shop, 'Miniket rice');
  const loose = billOf(shop, 'purchase', supplierId, [[made, 20, 70]]);
  expect(ordersAwaiting(stateOf(shop), loose)).toMatchObject([{ order: { id } }]);
  await agree(shop, supplier, await record(shop, { ...loose, orderId: id }));
  expect(left()).toEqual(onBoth(['0.6 sack']));
});

test('only the supplier names the day, and a late repeat does not undo a newer one', async () => {
  const { shop, supplier, id, sync } = await promisedOrder(market.shop);
  const [from, dueOn, later] = [0, 1, 2].map((days) => shiftDay(shop.clock.today(), days));
  const move = (user) =>
    market.call(user, 'POST', `/links/orders/${id}/reschedule`, { from, dueOn });
  expect([(await move(shop)).status, (await move(supplier)).status]).toEqual([403, 200]);
  await sync();
  await rescheduleOrder(supplier, id, later);
  await sync();
  expect([(await move(supplier)).status, (await documentOn(shop, id)).dueOn]).toEqual([409, later]);
});

describe('what is left follows a delivery', () => {
  test('that is edited, rejected or cancelled', async () => {
    const { shop, supplier, id, rice, sync, left } = await promisedOrder(market.shop);
    const [sent] = await sendDeliveries(supplier, [id]);
    expect(await sendDeliveries(supplier, [id])).toEqual([]);

    const items = [packLine(supplier, rice, 1)];
    await saveDocument(supplier, {
      ...(await documentOn(supplier, sent)),
      items,
      totalPaisa: taka(3400),
    });
    await sync();
    expect(left()).toEqual([WHOLE, ['3 sack', '2 carton']]);

    await rejectProposal(shop, await proposalOn(shop, sent));
    await sync();
    expect(left()).toEqual(onBoth(WHOLE));

    await cancelProposal(supplier, { id: await deliver(supplier, id, [4, 2]) });
    await sync();
    expect([left(), refusalCodes(supplier)]).toEqual([onBoth(WHOLE), []]);
  });

  test('that is corrected, and then reversed', async () => {
    const { shop, supplier, id, rice, left } = await promisedOrder(market.shop);
    const bill = await agree(supplier, shop, await deliver(supplier, id, [4, 2]));
    expect(left()).toEqual(onBoth([]));
    await agree(supplier, shop, await correctLines(supplier, bill, [[rice, 3, 3400, 50]]));
    expect(left()).toEqual(onBoth(['1 sack', '2 carton']));
    await agree(shop, supplier, await reverseDocument(shop, bill));
    expect(left()).toEqual(onBoth(WHOLE));
  });

  test('whose goods are reported short, and not one whose goods are sent back', async () => {
    const { shop, supplier, id, left, debts } = await promisedOrder(market.shop);
    const bill = await agree(supplier, shop, await deliver(supplier, id, [4, 2]));
    await agree(shop, supplier, await sendBack(shop, bill, 0, 50));
    await agree(shop, supplier, await sendBack(shop, bill, 1, 8, 'short'));
    expect(left()).toEqual(onBoth(['8 bottle']));

    await agree(supplier, shop, (await sendDeliveries(supplier, [id]))[0]);
    expect([left(), debts()]).toEqual([onBoth([]), onBoth(14_280)]);
  });

  test.for(['shop', 'supplier'])(
    'that the %s calls the same as the shop’s own purchase',
    async (who) => {
      const { shop, supplier, supplierId, id, ownRice, sync, left, debts } = await promisedOrder(
        market.shop,
      );
      const bought = await recordBill(shop, 'purchase', supplierId, [ownRice, 'kg', 150], 68);
      const sent = await deliver(supplier, id, [3, 0]);
      await sync();
      await (who === 'shop' ? saySame(shop, sent) : saySame(supplier, bought));
      await sync();
      expect([left(), debts()]).toEqual([onBoth(['1 sack', '2 carton']), onBoth(10_200)]);
    },
  );

  test('that the shop also wrote as a bare amount, whose goods then reach its stock', async () => {
    const { shop, supplier, supplierId, id, ownOil, sync, left, debts } = await promisedOrder(
      market.shop,
    );
    const bought = await record(
      shop,
      billOf(shop, 'purchase', supplierId, [[{ name: 'Goods', unit: 'piece' }, 1, 14_280]]),
    );
    await deliver(supplier, id, [3, 2]);
    await sync();
    await saySame(supplier, bought);
    await sync();
    expect([left(), debts(), stockOf(shop, ownOil)]).toEqual([
      onBoth(['1 sack']),
      onBoth(14_280),
      24,
    ]);

    await agree(shop, supplier, await sendBack(shop, bought, 1, 12, 'short'));
    expect([left(), debts()]).toEqual([onBoth(['1 sack', '1 carton']), onBoth(12_240)]);
  });

  test('and not other goods that came with it at the price of a sack', async () => {
    const { shop, supplier, supplierId, id, left } = await promisedOrder(market.shop);
    const file = await readOrder(shop.books, id);
    const sugar = billOf(shop, 'purchase', supplierId, [
      [{ name: 'Sugar', unit: 'sack' }, 1, 3400],
    ]);
    const items = [file.order.items[1], ...sugar.items];
    await agree(
      shop,
      supplier,
      await record(shop, await prepareDelivery(shop, file, { items, payment: NOTHING_PAID })),
    );
    expect(left()).toEqual(onBoth(['4 sack']));
  });

  test('that both sides wrote from the order, with different counts', async () => {
    const { shop, supplier, id, oil, sync, left, debts } = await promisedOrder(market.shop);
    await deliver(supplier, id, [3, 2]);
    const bought = await deliver(shop, id, [3, 1]);
    await sync();
    await saySame(supplier, bought);
    await sync();
    expect([left(), debts()]).toEqual([onBoth(['1 sack', '1 carton']), onBoth(12_240)]);
    const [made] = productsNamed(shop, 'Miniket rice');
    expect([stockOf(shop, made), stockOf(supplier, oil)]).toEqual([150, 228]);
  });

  test('across an unlink, after which each side’s order is its own', async () => {
    const { shop, supplier, linkId, id, sync, left, debts } = await promisedOrder(market.shop);
    await deliver(supplier, id, [3, 2]);
    await sync();
    await unlink(shop, linkId);
    await shop.sync.once();
    await rescheduleOrder(supplier, id, tomorrow(supplier));
    await sync();
    expect(left()).toEqual([WHOLE, ['1 sack']]);
    expect((await documentOn(shop, id)).dueOn).toBe(shop.clock.today());

    await deliver(shop, id, [3, 2]);
    await closeOrder(supplier, id);
    await sync();
    expect([left(), debts()]).toEqual([[['1 sack'], []], onBoth(14_280)]);
    expect([shop, supplier].map(refusalCodes)).toEqual(onBoth([]));
  });
});
