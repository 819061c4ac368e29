import { expect, test } from 'vitest';
import { ledgerOf } from '@/database/history';
import { allWaiting } from '@/services/trade/waiting';
import { openMarket } from '../support/market';
import { cash, due, enter, refusalCodes, stateOf, syncAll, taka } from '../support/phones';
import { agree } from '../support/proposals';

const market = openMarket();

test('a payment to a linked contact moves cash at once, and both ledgers on acceptance', async () => {
  const { shop, supplier, supplierId, shopId } = await market.linkedShops();
  const books = () => [due(shop, supplierId), cash(shop), due(supplier, shopId), cash(supplier)];
  const id = await enter(shop, supplierId, 'gave', 5000, { mode: 'cash' });
  await syncAll(shop, supplier);
  expect(books()).toEqual([0, -5000, 0, 0]);

  await agree(shop, supplier, id);
  expect(books()).toEqual([5000, -5000, -5000, 5000]);
});

test('a payment reaches the other book with its mode and reference', async () => {
  const { shop, supplier, supplierId, shopId } = await market.linkedShops();
  const id = await enter(shop, supplierId, 'gave', 800, { mode: 'mobile', reference: '8N7A6D5' });
  await agree(shop, supplier, id);
  expect(await ledgerOf(supplier.books, shopId)).toMatchObject([
    { changePaisa: taka(-800), mode: 'mobile', reference: '8N7A6D5', recordedBy: 'partner' },
  ]);
});

async function waitingPayment() {
  const { shop, supplier, supplierId } = await market.linkedShops();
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
