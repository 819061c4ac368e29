import { forecastOf, foresee } from '@jorakhata/domain/trade/forecast';
import { expect, test } from 'vitest';
import { correctionsOf } from '@/database/history';
import { saveDocument } from '@/services/documents';
import { addProduct } from '@/services/stock/products';
import { acceptProposal, matchesFor } from '@/services/trade/answers';
import { inspectBatch } from '@/services/trade/batch';
import { awaitingMe } from '@/services/trade/inbox';
import { checkLines, concernIn, promisedInQueue } from '@/services/trade/inspection';
import { openMarket } from '../support/market';
import { cash, enter, type Phone, stateOf, syncAll, taka, units } from '../support/phones';
import { linkedPair, order, proposalOn, recordBill, stockOf } from './bazar';

const market = openMarket();

test('what is shown before accepting is what then happens', async () => {
  const { shop, supplier, supplierId, oil } = await linkedPair(market.shop);
  const byWeight = await addProduct(shop, {
    name: 'Loose oil',
    unit: 'kg',
    salePricePaisa: taka(200),
  });
  const base = () => ({ id: shop.clock.newId(), contactId: supplierId, date: shop.clock.today() });
  const send = async (document) => saveDocument(shop, document).then(() => document.id);

  async function accept(id: string, expected: [cash: number, bottles: number]) {
    await syncAll(shop, supplier);
    const proposal = await proposalOn(supplier, id);
    const { correctsId = '' } = proposal.terms;
    const corrected = {
      original: await supplier.books.read.get('document', correctsId),
      corrections: await correctionsOf(supplier.books, correctsId),
    };
    const matches = matchesFor(stateOf(supplier), proposal, [
      { itemIndex: 0, productId: oil.id, factor: units(1.25) },
    ]);
    const shown = forecastOf(
      foresee(proposal.terms, { matches, corrected, products: stateOf(supplier).product }),
    );
    expect([shown.cashPaisa / 100, (shown.stock.get(oil.id) ?? 0) / 1000]).toEqual(expected);

    const [cashBefore, stockBefore] = [cash(supplier), stockOf(supplier, oil)];
    await acceptProposal(supplier, proposal, matches);
    await syncAll(supplier, shop);
    expect([cash(supplier) - cashBefore, stockOf(supplier, oil) - stockBefore]).toEqual(expected);
    return id;
  }

  const buy = async () =>
    accept(
      await recordBill(shop, 'purchase', supplierId, [byWeight, 'kg', 16], 200, 700),
      [700, -20],
    );
  await accept(await enter(shop, supplierId, 'gave', 50, { mode: 'cash' }), [50, 0]);
  const reversal = {
    kind: 'reversal',
    correctsId: await buy(),
    direction: 'gave',
    amountPaisa: taka(2500),
  };
  await accept(await send({ ...base(), ...reversal }), [-700, 20]);

  const correctsId = await buy();
  const line = {
    itemIndex: 0,
    productId: byWeight.id,
    name: 'Oil',
    unit: 'kg',
    qty: units(4),
    totalPaisa: taka(800),
  };
  const refund = {
    kind: 'purchaseReturn',
    correctsId,
    totalPaisa: taka(800),
    paidPaisa: taka(100),
    mode: 'cash',
  };
  for (const [reason, bottles] of [
    ['returned', 5],
    ['damaged', 0],
  ] as const) {
    const goods = { items: [{ ...line, reason }], deliveredAt: shop.clock.now() };
    await accept(await send({ ...base(), ...refund, ...goods }), [-100, bottles]);
  }
});

test('a shortage is counted over all the lines of a product, and a price against one’s own', async () => {
  const { shop, supplier, supplierId, rice, ownOil, ownRice } = await linkedPair(market.shop);
  async function concern(phone: Phone, id: string) {
    await syncAll(shop, supplier);
    const proposal = await proposalOn(phone, id);
    return concernIn(
      checkLines(stateOf(phone), proposal.terms, matchesFor(stateOf(phone), proposal)),
    );
  }
  const sent = [
    await order(shop, supplierId, [[rice, 'sack', 30]]),
    await order(shop, supplierId, [
      [rice, 'sack', 30],
      [rice, 'kg', 1],
    ]),
    await recordBill(shop, 'purchase', supplierId, [ownOil, 'bottle', 1], 172),
    await recordBill(shop, 'purchase', supplierId, [ownOil, 'bottle', 1], 171.99),
    await recordBill(shop, 'purchase', supplierId, [ownRice, 'kg', 1], 72),
  ];
  const concerns = [];
  for (const id of sent) concerns.push(await concern(supplier, id));
  expect(concerns).toEqual([undefined, 'short', undefined, 'price', 'unmatched']);
});

test('accepted together, orders share the stock in turn, and no claim of money passes unread', async () => {
  const { shop, supplier, supplierId, rice, ownOil } = await linkedPair(market.shop);
  for (const sacks of [20, 20, 10, 1]) await order(shop, supplierId, [[rice, 'sack', sacks]]);
  await enter(shop, supplierId, 'gave', 50_000, { mode: 'cash' });
  await recordBill(shop, 'purchase', supplierId, [ownOil, 'bottle', 1], 172, 172);
  await recordBill(shop, 'purchase', supplierId, [ownOil, 'bottle', 1], 172);
  await syncAll(shop, supplier);
  function concerns() {
    const state = stateOf(supplier);
    const inspected = inspectBatch(state, awaitingMe(state), promisedInQueue(state, state));
    return inspected.map(({ concern }) => concern ?? 'ready').join(' ');
  }
  expect(concerns()).toBe('ready short ready short money money ready');

  // An acceptance that has not reached the server has its twenty sacks all the same.
  await acceptProposal(supplier, awaitingMe(stateOf(supplier)).at(-2));
  expect(concerns()).toBe('short ready short money money ready');
});
