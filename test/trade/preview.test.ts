import { inspectBatch } from '@jorakhata/domain/trade/batch';
import { checkLines, concernIn } from '@jorakhata/domain/trade/inspection';
import { matchesFor } from '@jorakhata/domain/trade/matches';
import { previewDocuments, previewEffects } from '@jorakhata/domain/trade/preview';
import { expect, test } from 'vitest';
import { saveDocument } from '@/services/documents';
import { acceptProposal } from '@/services/trade/answers';
import { reverseDocument } from '@/services/trade/corrections';
import { awaitingMe } from '@/services/trade/inbox';
import { stockReservedInQueue } from '@/services/trade/waiting';
import { newProduct, returnGoods, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { cash, enter, type Phone, stateOf, syncAll, taka, units } from '../support/phones';
import { correctedOn, proposalOn } from '../support/proposals';
import { linkedPair, order, recordBill } from './bazar';

const market = openMarket();

test('what is shown before accepting is what then happens', async () => {
  const { shop, supplier, supplierId, oil } = await linkedPair(market.shop);
  const byWeight = await newProduct(shop, 'Loose oil', { unit: 'kg', price: 200 });

  async function accept(id: string, expected: [cash: number, bottles: number]) {
    await syncAll(shop, supplier);
    const proposal = await proposalOn(supplier, id);
    const corrected = await correctedOn(supplier, proposal.terms.correctsId ?? '');
    const matches = matchesFor(stateOf(supplier), proposal, [
      { itemIndex: 0, productId: oil.id, factor: units(1.25) },
    ]);
    const shown = previewEffects(
      previewDocuments(proposal.terms, { matches, corrected, products: stateOf(supplier).product }),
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
  await accept(await reverseDocument(shop, await buy()), [-700, 20]);

  const bill = await buy();
  for (const [reason, bottles] of [
    ['returned', 5],
    ['damaged', 0],
  ] as const) {
    const returned = await returnGoods(shop, bill, { qty: 4, reason });
    await saveDocument(shop, { ...returned, paidPaisa: taka(100) });
    await accept(returned.id, [-100, bottles]);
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

test('accepted together, orders share the stock in turn, and every claim of money is flagged', async () => {
  const { shop, supplier, supplierId, rice, ownOil } = await linkedPair(market.shop);
  for (const sacks of [20, 20, 10, 1]) await order(shop, supplierId, [[rice, 'sack', sacks]]);
  await enter(shop, supplierId, 'gave', 50_000, { mode: 'cash' });
  await recordBill(shop, 'purchase', supplierId, [ownOil, 'bottle', 1], 172, 172);
  await recordBill(shop, 'purchase', supplierId, [ownOil, 'bottle', 1], 172);
  await syncAll(shop, supplier);
  function concerns() {
    const state = stateOf(supplier);
    const inspected = inspectBatch(state, awaitingMe(state), stockReservedInQueue(state, state));
    return inspected.map(({ concern }) => concern ?? 'ready').join(' ');
  }
  expect(concerns()).toBe('ready short ready short money money ready');

  // A queued acceptance already reserves its twenty sacks.
  await acceptProposal(supplier, awaitingMe(stateOf(supplier)).at(-2));
  expect(concerns()).toBe('short ready short money money ready');
});
