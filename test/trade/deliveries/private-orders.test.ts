import { read, utils } from '@e965/xlsx';
import { WORDING } from '@jorakhata/domain/ledger/pages/wording';
import { inspectBatch } from '@jorakhata/domain/trade/batch';
import { describe, expect, test } from 'vitest';
import { exportBooks } from '@/services/account/export/exports';
import { saveDocument, voidDocument } from '@/services/documents';
import { addContact, changeContact } from '@/services/ledger/contacts';
import { memoOf } from '@/services/ledger/printing';
import { reorderGroupsOf } from '@/services/stock/reorder';
import { restoreReviewItem, reviewItems } from '@/services/sync/review';
import { acceptProposal } from '@/services/trade/answers';
import { doubtsAboutSending, sendDeliveries } from '@/services/trade/deliveries/delivering';
import { closeOrder, orderFromReorder, promiseOrder } from '@/services/trade/deliveries/orders';
import { stockSpokenFor } from '@/services/trade/waiting';
import { stockOf } from '../../counter/counter';
import { bytesOf } from '../../stock/import/files';
import { openMarket } from '../../support/market';
import {
  addCustomer,
  due,
  offlinePhone,
  type Phone,
  refusalCodes,
  stateOf,
  syncAll,
  taka,
} from '../../support/phones';
import { agree, documentOn, proposalOn, waiting } from '../../support/proposals';
import { linkedPair, order, recordBill, stockShop, stockWarehouse } from '../bazar';
import { deliver, leftOf, promised, promisedOrder, sentOrder, writeOrder } from './round';

const market = openMarket();

async function reorderLines(phone: Phone) {
  const groups = await reorderGroupsOf(phone.books, stateOf(phone).product, phone.clock.today());
  return groups.flatMap(({ lines }) => lines);
}

test('a list shared from Reorder is on order until it arrives or is closed', async () => {
  const shop = await offlinePhone();
  const { ownRice } = await stockShop(shop);
  const salesman = await addContact(shop, { name: 'Salesman', type: 'supplier' });
  const rice = async () =>
    (await reorderLines(shop)).find(({ product }) => product.id === ownRice.id);
  expect(await rice()).toMatchObject({ qty: 80_000, orderedQty: 0 });

  const id = await orderFromReorder(shop, salesman, [await rice()]);
  expect(await rice()).toMatchObject({ qty: 0, orderedQty: 80_000 });
  expect([stockOf(shop, ownRice), due(shop, salesman)]).toEqual([20, 0]);

  await deliver(shop, id, [20], 320);
  expect([stockOf(shop, ownRice), due(shop, salesman), leftOf(shop, id)]).toEqual([
    40,
    -1000,
    ['60 kg'],
  ]);
  await closeOrder(shop, id);
  expect(await rice()).toMatchObject({ qty: 60_000, orderedQty: 0 });
});

test('a bill that is voided, or moved to another customer, leaves its order', async () => {
  const supplier = await market.shop();
  const { rice } = await stockWarehouse(supplier, false);
  const [karim, salma] = [await addCustomer(supplier), await addCustomer(supplier, 'Salma')];
  const id = await writeOrder(supplier, 'saleOrder', karim, [[rice, 3]]);
  const [first, second] = [await deliver(supplier, id, [1]), await deliver(supplier, id, [2])];
  expect([leftOf(supplier, id), due(supplier, karim)]).toEqual([[], 10_200]);

  await voidDocument(supplier, first);
  expect(leftOf(supplier, id)).toEqual(['1 sack']);
  await saveDocument(supplier, { ...(await documentOn(supplier, second)), contactId: salma });
  expect(promised(supplier, rice)).toBe(150);
});

test('a linked supplier’s sale counts against an order that only the buyer wrote down', async () => {
  const { shop, supplier, supplierId, shopId, oil, ownOil } = await linkedPair(market.shop);
  const id = await writeOrder(shop, 'purchaseOrder', supplierId, [[ownOil, 30, 170]]);
  await agree(supplier, shop, await recordBill(supplier, 'sale', shopId, [oil, 'carton', 2], 2040));
  expect([leftOf(shop, id), await documentOn(supplier, id)]).toEqual([['6 bottle'], undefined]);
});

test('promised stock counts in Accept several and in Reorder', async () => {
  const { shop, supplier, supplierId, rice, sync } = await promisedOrder(market.shop);
  await order(shop, supplierId, [[rice, 'sack', 27]]);
  await sync();
  const state = stateOf(supplier);
  const reserved = stockSpokenFor(state, state, state.openOrders);
  expect(inspectBatch(state, waiting(supplier), reserved)).toMatchObject([{ concern: 'short' }]);

  expect(await reorderLines(supplier)).toEqual([]);
  await writeOrder(supplier, 'saleOrder', await addCustomer(supplier), [[rice, 31]]);
  // Five sacks are lacking for what was promised, and one more keeps some in stock.
  expect(await reorderLines(supplier)).toMatchObject([
    { unit: 'sack', qty: 6000, promisedQty: 1_750_000 },
  ]);
});

test('sending several holds a buyer’s orders and unsent deliveries together against their limit', async () => {
  const { supplier, shopId, id, rice } = await promisedOrder(market.shop);
  await changeContact(supplier, shopId, { creditLimitPaisa: taka(20_000) });
  await deliver(supplier, id, [3, 2]);
  const doubts = () =>
    doubtsAboutSending(supplier.books, [...stateOf(supplier).openOrders.values()]);
  expect(await doubts()).toEqual([]);
  await writeOrder(supplier, 'saleOrder', shopId, [[rice, 1]]);
  expect(await doubts()).toMatchObject([{ waitingPaisa: taka(14_280), addedPaisa: taka(6800) }]);
});

test('an order with only free goods left does not stop the others from going', async () => {
  const supplier = await market.shop();
  const { rice, oil } = await stockWarehouse(supplier, false);
  const karim = await addCustomer(supplier);
  const free = await writeOrder(supplier, 'saleOrder', karim, [[oil, 1, 0]]);
  await sendDeliveries(supplier, [
    free,
    await writeOrder(supplier, 'saleOrder', karim, [[rice, 2]]),
  ]);
  expect([due(supplier, karim), leftOf(supplier, free)]).toEqual([6800, ['1 carton']]);
});

describe.for(['linked', 'private'])('two offline phones, with a %s order', (which) => {
  async function twoPhones() {
    const pair = await promisedOrder(market.shop);
    const { supplier, rice, oil } = pair;
    const id =
      which === 'linked'
        ? pair.id
        : await writeOrder(supplier, 'saleOrder', await addCustomer(supplier), [
            [rice, 4],
            [oil, 2],
          ]);
    await supplier.sync.once();
    return { ...pair, id, second: await market.phoneOf(supplier) };
  }

  test('that both send one part count it once, unless the second is kept in review', async () => {
    const { supplier, second, id, rice } = await twoPhones();
    for (const phone of [supplier, second]) await deliver(phone, id, [2, 0]);
    await syncAll(supplier, second);
    expect(refusalCodes(second)).toEqual(['alreadyDelivered']);
    for (const phone of [supplier, second])
      expect([stockOf(phone, rice), leftOf(phone, id)]).toEqual([1400, ['2 sack', '2 carton']]);

    await restoreReviewItem(second, reviewItems(stateOf(second))[0]);
    await syncAll(second, supplier);
    expect([stockOf(supplier, rice), leftOf(supplier, id), refusalCodes(second)]).toEqual([
      1300,
      ['2 carton'],
      [],
    ]);
  });

  test('that send different goods both count', async () => {
    const { supplier, second, id } = await twoPhones();
    await deliver(supplier, id, [4, 0]);
    await deliver(second, id, [0, 2]);
    await syncAll(supplier, second);
    expect([leftOf(supplier, id), refusalCodes(second)]).toEqual([[], []]);
  });
});

test('an order that one phone accepted whole is not delivered again by another', async () => {
  const { supplier, id, rice } = await sentOrder(market.shop);
  const second = await market.phoneOf(supplier);
  await acceptProposal(supplier, await proposalOn(supplier, id));
  await promiseOrder(second, await proposalOn(second, id), second.clock.today());
  await sendDeliveries(second, [id]);
  await syncAll(supplier, second);
  expect(refusalCodes(second)).toEqual(['stale', 'alreadyDelivered']);
  expect([stockOf(second, rice), leftOf(second, id)]).toEqual([1300, []]);
});

test('the export lists each ordered line with what was not delivered', async () => {
  const supplier = await market.shop();
  const { rice, oil } = await stockWarehouse(supplier, false);
  const id = await writeOrder(supplier, 'saleOrder', await addCustomer(supplier), [
    [rice, 4],
    [oil, 2],
  ]);
  const { receiptNo } = await documentOn(supplier, await deliver(supplier, id, [3, 2]));
  await closeOrder(supplier, id);

  const { Sheets } = read(await bytesOf(exportBooks(supplier, () => {})));
  const shared = { Contact: 'Karim', Status: 'Closed', 'Receipt no.': receiptNo };
  expect(utils.sheet_to_json(Sheets.Orders)).toMatchObject([
    { ...shared, Product: 'Miniket rice', Quantity: 4, 'Not delivered': 1, Total: 13_600 },
    { ...shared, Product: 'Soybean oil 1 L', Quantity: 2, 'Not delivered': 0, Total: 4080 },
  ]);
});

test('a delivery’s memo names what was still to come after it', async () => {
  const supplier = await market.shop();
  const { rice } = await stockWarehouse(supplier, false);
  const id = await writeOrder(supplier, 'saleOrder', await addCustomer(supplier), [[rice, 7]]);
  const ids = [await deliver(supplier, id, [3]), await deliver(supplier, id, [4])];
  const memos = [];
  for (const bill of ids)
    memos.push(
      (await memoOf(supplier.books, await documentOn(supplier, bill), WORDING.en)).main.source,
    );
  expect(memos[0]).toMatch(/Still to come.*Miniket rice 4 sacks/);
  expect(memos[1]).not.toContain('Still to come');
});
