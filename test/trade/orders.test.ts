import { historyStepsOf } from '@jorakhata/domain/trade/changes';
import { expect, test } from 'vitest';
import { saveDocument } from '@/services/documents';
import { changeProduct } from '@/services/stock/products';
import { acceptProposal, cancelProposal, rejectProposal } from '@/services/trade/answers';
import { cachedCatalog, fetchCatalog, publishProducts } from '@/services/trade/catalogs';
import { requestChange, takeRequestedEdits } from '@/services/trade/edit-requests';
import { awaitingMe, awaitingOthers } from '@/services/trade/inbox';
import { unlink } from '@/services/trade/invitations';
import { profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import {
  cash,
  due,
  enter,
  loseReply,
  noNetwork,
  type Phone,
  refusalCodes,
  restart,
  stateOf,
  syncAll,
  taka,
  units,
} from '../support/phones';
import { proposalOn } from '../support/proposals';
import { linkedPair, order, recordBill, repriceSack } from './bazar';

const market = openMarket();
const edit = (itemIndex: number, qty: number, price: number) => ({
  itemIndex,
  qty: units(qty),
  unitPricePaisa: taka(price),
});

async function sentOrder() {
  const pair = await linkedPair(market.shop);
  const { shop, supplier, supplierId, rice, oil, biscuit } = pair;
  const id = await order(shop, supplierId, [
    [rice, 'sack', 4],
    [oil, 'carton', 2],
    [biscuit, 'carton', 1],
  ]);
  await syncAll(shop, supplier);
  async function move(phone: Phone, service, ...more) {
    await service(phone, await proposalOn(phone, id), ...more);
    await syncAll(shop, supplier);
  }
  return { ...pair, id, move };
}

test('an order changes nothing until accepted, and then posts at the prices it was sent at', async () => {
  const { shop, supplier, supplierId, shopId, rice, ownOil, move } = await sentOrder();
  const books = () => [
    due(shop, supplierId),
    due(supplier, shopId),
    stockOf(shop, ownOil),
    stockOf(supplier, rice),
  ];
  expect(books()).toEqual([0, 0, 0, 1500]);
  await repriceSack(supplier, rice, 3550);
  await move(supplier, acceptProposal);
  expect(books()).toEqual([-18_680, 18_680, 24, 1300]);
  expect(profit(supplier)).toBe(928);
});

test('requested edits are taken whole, and the supplier’s own quote counts as their price', async () => {
  const { shop, supplier, shopId, id, move } = await sentOrder();
  await move(supplier, requestChange, {
    items: [edit(0, 3, 3350), edit(1, 0, 2040)],
    note: 'No oil',
    isAccepting: false,
  });
  await move(shop, takeRequestedEdits);
  await move(supplier, requestChange, { note: 'Is Friday fine?' });
  await move(shop, takeRequestedEdits);
  await move(supplier, acceptProposal);

  expect(due(supplier, shopId)).toBe(11_050);
  const [, asked, revised] = historyStepsOf(await proposalOn(shop, id));
  expect(asked.changes).toMatchObject([
    { part: 'qty', name: 'Miniket rice', from: 4000, to: 3000 },
    { part: 'price', name: 'Miniket rice', from: taka(3400), to: taka(3350) },
    { part: 'qty', name: 'Soybean oil 1 L', to: 0 },
    { part: 'total', to: taka(11_050) },
  ]);
  expect(revised.changes).toEqual(asked.changes);
});

test('an order queued across a change of catalogue returns to its buyer with the difference', async () => {
  const { shop, supplier, supplierId, rice, oil } = await linkedPair(market.shop);
  const id = await order(shop, supplierId, [
    [rice, 'sack', 2],
    [oil, 'carton', 1],
  ]);
  expect(await awaitingOthers(shop.books, stateOf(shop))).toMatchObject([
    { id, terms: { kind: 'order' } },
  ]);
  await publishProducts(supplier, [oil.id], false);
  await repriceSack(supplier, rice, 3550);
  await syncAll(shop, supplier);
  expect([awaitingMe(stateOf(shop)).length, awaitingMe(stateOf(supplier)).length]).toEqual([1, 0]);

  await takeRequestedEdits(shop, await proposalOn(shop, id));
  await syncAll(shop, supplier);
  expect(awaitingMe(stateOf(supplier))).toMatchObject([
    { revision: 2, terms: { totalPaisa: taka(7100) } },
  ]);
});

test('a buyer’s phone cannot set a price or a discount', async () => {
  const { shop, id } = await sentOrder();
  const sent = await shop.books.read.get('document', id);
  await saveDocument(shop, { ...sent, discountPaisa: 100, totalPaisa: sent.totalPaisa - 100 });
  await shop.sync.once();
  expect(refusalCodes(shop)).toEqual(['invalid']);

  await saveDocument(shop, {
    ...sent,
    items: [{ ...sent.items[2], unitPricePaisa: 1, totalPaisa: 1 }],
    totalPaisa: 1,
  });
  await shop.sync.once();
  expect((await proposalOn(shop, id)).history.at(-1)).toMatchObject({
    action: 'reprice',
    terms: { totalPaisa: taka(1000) },
  });
});

test('an edit request that would leave nothing is refused', async () => {
  const { supplier, id, move } = await sentOrder();
  await move(supplier, requestChange, { items: [0, 1, 2].map((index) => edit(index, 0, 1)) });
  expect([refusalCodes(supplier), (await proposalOn(supplier, id)).status]).toEqual([
    ['invalid'],
    'sent',
  ]);
});

test('a repeated edit request or revision is taken once, and a rival one is refused', async () => {
  const { shop, supplier, shopId, id } = await sentOrder();
  const second = await market.phoneOf(supplier);
  await requestChange(supplier, await proposalOn(supplier, id), { items: [edit(0, 3, 3400)] });
  await requestChange(second, await proposalOn(second, id), { items: [edit(0, 1, 3400)] });
  await loseReply(supplier);
  await syncAll(second, shop);
  await takeRequestedEdits(shop, await proposalOn(shop, id));
  await loseReply(shop);
  await supplier.sync.once();
  await syncAll(supplier, shop);
  expect([shop, supplier, second].map(refusalCodes)).toEqual([[], [], ['stale']]);
  expect(due(supplier, shopId)).toBe(15_280);
});

test('an order is sent, changed twice and cancelled while offline', async () => {
  const { shop, supplierId, rice } = await linkedPair(market.shop);
  const id = await order(shop, supplierId, [[rice, 'sack', 1]]);
  for (const qty of [2, 3]) await order(shop, supplierId, [[rice, 'sack', qty]], id);
  await cancelProposal(shop, { id });
  await shop.sync.once();
  expect(await proposalOn(shop, id)).toMatchObject({ status: 'cancelled', revision: 3 });
  expect(refusalCodes(shop)).toEqual([]);
});

test('a recorded purchase moves its author’s stock and cash at once, and a rejection takes them back', async () => {
  const { shop, supplier, supplierId, oil, ownOil } = await linkedPair(market.shop);
  const books = () => [
    stockOf(shop, ownOil),
    cash(shop),
    due(shop, supplierId),
    stockOf(supplier, oil),
    cash(supplier),
  ];
  for (const [answer, after] of [
    [rejectProposal, [0, 0, 0, 240, 0]],
    [acceptProposal, [10, -700, -1000, 230, 700]],
  ] as const) {
    const id = await recordBill(shop, 'purchase', supplierId, [ownOil, 'bottle', 10], 170, 700);
    await syncAll(shop, supplier);
    expect(books()).toEqual([10, -700, 0, 240, 0]);
    await answer(supplier, await proposalOn(supplier, id));
    await syncAll(supplier, shop);
    expect(books()).toEqual(after);
  }
});

test('a cancellation that arrives after an unlink is not passed off as done', async () => {
  const { shop, supplier, supplierId, linkId } = await linkedPair(market.shop);
  const id = await enter(shop, supplierId, 'gave', 500);
  await shop.sync.once();
  await cancelProposal(shop, { id });
  await unlink(supplier, linkId);
  await syncAll(supplier, shop);
  expect([due(shop, supplierId), refusalCodes(shop)]).toEqual([500, ['stale']]);
});

test('the catalogue is kept with its date, and follows the supplier’s changes', async () => {
  const { shop, supplier, supplierId, rice, oil } = await linkedPair(market.shop);
  await changeProduct(supplier, oil.id, { archived: true });
  await repriceSack(supplier, rice, 3550);
  const fetched = await fetchCatalog(shop, supplierId);
  expect(fetched.items.map(({ offers }) => offers.at(-1).pricePaisa)).toEqual([
    taka(3550),
    taka(1000),
  ]);
  shop.network = noNetwork;
  expect(await cachedCatalog(await restart(shop), supplierId)).toEqual(fetched);
});

test('a catalogue that has not changed is not sent again, though a sale has moved its stock', async () => {
  const { shop, supplier, supplierId, shopId, linkId, rice } = await linkedPair(market.shop);
  const cached = await cachedCatalog(shop, supplierId);
  await recordBill(supplier, 'sale', shopId, [rice, 'sack', 1], 3400);
  await supplier.sync.once();
  const { body } = await market.call(
    shop,
    'GET',
    `/links/${linkId}/catalog?edition=${cached.edition}`,
  );
  expect(body).toEqual({ edition: cached.edition, fetchedAt: expect.any(Number) });
  expect((await fetchCatalog(shop, supplierId, cached)).items).toBe(cached.items);

  await repriceSack(supplier, rice, 3550);
  expect((await fetchCatalog(shop, supplierId, cached)).items[0].offers[1].pricePaisa).toBe(
    taka(3550),
  );
});
