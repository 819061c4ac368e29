import { expect, test } from 'vitest';
import { allWaiting } from '@/services/trade/waiting';
import { openMarket } from '../support/market';
import { enter, link, refusalCodes, stateOf, syncAll, taka } from '../support/phones';

const market = openMarket();

async function waitingPayment() {
  const [shop, supplier] = [await market.shop(), await market.shop('Haji Traders')];
  const { supplierId } = await link(shop, supplier);
  const id = await enter(shop, supplierId, 'gave', 500);
  await shop.sync.once();
  return {
    shop,
    supplier,
    revise: (phone, amount) => enter(phone, supplierId, 'gave', amount, { id }),
    offered: () => stateOf(supplier).openProposals.get(id).terms.amountPaisa,
  };
}

test('two revisions made offline both go through', async () => {
  const { shop, supplier, revise, offered } = await waitingPayment();
  await revise(shop, 510);
  await revise(shop, 520);
  await syncAll(shop, supplier);
  expect([offered(), refusalCodes(shop)]).toEqual([taka(520), []]);
});

test('the ledger shows a revision before it has been sent', async () => {
  const { shop, revise } = await waitingPayment();
  await revise(shop, 510);
  expect(await allWaiting(shop.books)).toMatchObject([{ terms: { amountPaisa: taka(510) } }]);
});

test('a revision of a refused revision does not replace the one that it never saw', async () => {
  const { shop, supplier, revise, offered } = await waitingPayment();
  const other = await market.phoneOf(shop);
  await revise(shop, 510);
  await revise(shop, 520);
  await revise(other, 900);
  await syncAll(other, shop, supplier);
  expect([offered(), refusalCodes(shop)]).toEqual([taka(900), ['stale', 'stale']]);
});
