import { inspectBatch } from '@jorakhata/domain/trade/batch';
import { expect, test } from 'vitest';
import { saveDocument } from '@/services/documents';
import { acceptProposal, rejectProposal } from '@/services/trade/answers';
import {
  paymentAskedAgain,
  requestChange,
  takeRequestedEdits,
  withdrawRequest,
} from '@/services/trade/edit-requests';
import { stockSpokenFor } from '@/services/trade/waiting';
import { newProduct, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import {
  cash,
  enter,
  loseReply,
  type Phone,
  refusalCodes,
  stateOf,
  syncAll,
  taka,
  units,
} from '../support/phones';
import { documentOn, proposalOn, waiting } from '../support/proposals';
import { order, productsNamed, recordBill } from './bazar';
import { onBoth, packLine, sentOrder, tomorrow } from './deliveries/round';
import { mobileMoney } from './pair';

const market = openMarket();
const qtyOf = (itemIndex: number, qty: number) => ({ items: [{ itemIndex, qty: units(qty) }] });

async function trading() {
  const pair = await sentOrder(market.shop);
  async function move(phone: Phone, id: string, act, ...rest) {
    await pair.sync();
    await act(phone, await proposalOn(phone, id), ...rest);
    await pair.sync();
    return (await proposalOn(phone, id)).status;
  }
  return { ...pair, move };
}

test('taking an edit request as it stands posts both books, though the reply is lost', async () => {
  const { shop, supplier, id, rice, move, sync, debts } = await trading();
  await move(supplier, id, requestChange, qtyOf(0, 3));
  await takeRequestedEdits(shop, await proposalOn(shop, id));
  await loseReply(shop);
  await sync();
  expect([debts(), stockOf(supplier, rice), refusalCodes(shop)]).toEqual([
    onBoth(14_280),
    1350,
    [],
  ]);
});

test('an edit request can promise an order instead, and swap in goods that are not published', async () => {
  const { shop, supplier, id, move, left, debts } = await trading();
  const salt = await newProduct(supplier, 'Salt', { unit: 'bag', price: 900, stock: 12 });
  const added = [packLine(supplier, salt, 2)];
  await move(supplier, id, requestChange, { ...qtyOf(0, 0), added, dueOn: tomorrow(supplier) });
  expect(await move(shop, id, takeRequestedEdits)).toBe('promised');
  expect([left(), debts()]).toEqual([onBoth(['2 carton', '2 bag']), onBoth(0)]);
});

test('a buyer swaps a line of a sale and says what they paid, and each side’s own goods move', async () => {
  const { shop, supplier, shopId, rice, oil, ownOil, move, debts } = await trading();
  const id = await recordBill(supplier, 'sale', shopId, [rice, 'sack', 1], 3400, 500);
  await move(shop, id, requestChange, {
    ...qtyOf(0, 0),
    added: [packLine(shop, ownOil, 10, 170)],
    payment: { paidPaisa: taka(700), mobilePaisa: taka(700) },
  });
  expect(await move(supplier, id, takeRequestedEdits)).toBe('accepted');
  expect([stockOf(supplier, rice), stockOf(supplier, oil), stockOf(shop, ownOil)]).toEqual([
    1500, 230, 10,
  ]);
  expect([debts(), cash(supplier), mobileMoney(supplier), mobileMoney(shop)]).toEqual([
    onBoth(1000),
    0,
    700,
    -700,
  ]);
});

test('goods that a supplier adds to a purchase become a product of the buyer’s', async () => {
  const { shop, supplier, supplierId, biscuit, ownOil, move, debts } = await trading();
  const id = await recordBill(shop, 'purchase', supplierId, [ownOil, 'bottle', 10], 172);
  await move(supplier, id, requestChange, { added: [packLine(supplier, biscuit, 1)] });
  expect(await move(shop, id, takeRequestedEdits)).toBe('accepted');
  const made = productsNamed(shop, 'Toast biscuit').map((each) => stockOf(shop, each));
  expect([made, stockOf(supplier, biscuit), debts()]).toEqual([[48], 432, onBoth(2720)]);
});

test.for([
  { amountPaisa: taka(460) },
  { mode: 'cash' },
  { direction: 'got' },
  { date: '2020-01-01' },
])('a revision that differs from the request by %o waits for an answer', async (other) => {
  const { shop, supplier, supplierId, move, sync, debts } = await trading();
  const id = await enter(shop, supplierId, 'gave', 500);
  await move(supplier, id, requestChange, { amountPaisa: taka(450) });
  await saveDocument(shop, { ...(await documentOn(shop, id)), amountPaisa: taka(450), ...other });
  await sync();
  expect([(await proposalOn(supplier, id)).status, debts()]).toEqual(['sent', onBoth(0)]);
});

test('a request that is withdrawn first settles nothing, even if it is repeated late', async () => {
  const { shop, supplier, id, move, debts } = await trading();
  await move(supplier, id, requestChange, qtyOf(0, 3));
  await takeRequestedEdits(shop, await proposalOn(shop, id));
  await withdrawRequest(supplier, await proposalOn(supplier, id));
  await supplier.sync.once();
  const repeat = { revision: 1, ...qtyOf(0, 3), acceptance: {} };
  const { body } = await market.call(
    supplier,
    'POST',
    `/links/orders/${id}/request-change`,
    repeat,
  );
  expect(body.status).toBe('sent');

  await syncAll(shop, supplier);
  expect([debts(), refusalCodes(shop)]).toEqual([onBoth(0), []]);
  expect(await move(supplier, id, acceptProposal)).toBe('accepted');
});

test('a withdrawal that comes after the agreement is refused', async () => {
  const { shop, supplier, id, move, sync, debts } = await trading();
  await move(supplier, id, requestChange, qtyOf(0, 3));
  await withdrawRequest(supplier, await proposalOn(supplier, id));
  await takeRequestedEdits(shop, await proposalOn(shop, id));
  await sync();
  expect([debts(), refusalCodes(supplier)]).toEqual([onBoth(14_280), ['stale']]);
});

test('with no signal, a request is made, withdrawn and made again, and then rejected', async () => {
  const { shop, supplier, id, move, sync } = await trading();
  await requestChange(supplier, await proposalOn(supplier, id), qtyOf(0, 3));
  await withdrawRequest(supplier, await proposalOn(supplier, id));
  await requestChange(supplier, await proposalOn(supplier, id), qtyOf(0, 3));
  await sync();
  expect([(await proposalOn(shop, id)).status, refusalCodes(supplier)]).toEqual([
    'changeRequested',
    [],
  ]);
  expect(await move(supplier, id, rejectProposal)).toBe('rejected');
});

test('a buyer who takes an edit keeps their place for stock', async () => {
  const { shop, supplier, supplierId, id, rice, move } = await trading();
  const later = await order(shop, supplierId, [[rice, 'sack', 28]]);
  function concerns() {
    const state = stateOf(supplier);
    const toAnswer = waiting(supplier).filter(({ status }) => status === 'sent');
    const inspected = inspectBatch(state, toAnswer, stockSpokenFor(state, state, state.openOrders));
    return inspected.map(({ proposal, concern }) => [proposal.id, concern]);
  }

  await move(supplier, id, requestChange, qtyOf(0, 3));
  expect(concerns()).toEqual([[later, 'short']]);

  await move(supplier, id, withdrawRequest);
  await move(supplier, id, requestChange, { ...qtyOf(0, 3), isAccepting: false });
  await move(shop, id, takeRequestedEdits);
  expect(concerns()).toEqual([
    [id, undefined],
    [later, 'short'],
  ]);
});

test('an author is shown their own payment that a request would put on the bill too', async () => {
  const { shop, supplier, shopId, rice, move } = await trading();
  const id = await recordBill(supplier, 'sale', shopId, [rice, 'sack', 1], 3400);
  await move(shop, id, requestChange, { payment: { paidPaisa: taka(500), mobilePaisa: 0 } });
  const found = async () => paymentAskedAgain(supplier.books, await proposalOn(supplier, id));
  await enter(supplier, shopId, 'got', 400, { mode: 'cash' });
  expect(await found()).toBeUndefined();
  const paid = await enter(supplier, shopId, 'got', 500, { mode: 'cash' });
  expect(await found()).toMatchObject({ id: paid });
});
