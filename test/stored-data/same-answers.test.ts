import { expect, test } from 'vitest';
import { query } from '../support/database';
import { openMarket } from '../support/market';
import { cash, enter, syncAll } from '../support/phones';
import { agree } from '../support/proposals';

const market = openMarket();

/** A payment of ৳500 that both sides wrote, and the shop's "same" as release 1.0.0 queued it. */
async function doubledPayment() {
  const { shop, supplier, supplierId, shopId } = await market.linkedShops();
  const paid = { mode: 'cash', reference: 'TX31' };
  const own = await enter(shop, supplierId, 'gave', 500, paid);
  const theirs = await enter(supplier, shopId, 'got', 500, paid);
  await syncAll(shop, supplier);
  const body = { revision: 1, survivorId: theirs, survivorRevision: 1, matches: [] };
  return {
    shop,
    saySame: () => market.call(shop, 'POST', `/links/orders/${own}/same`, body),
    agreeTheirsAt: async (amount) =>
      agree(supplier, shop, await enter(supplier, shopId, 'got', amount, { ...paid, id: theirs })),
  };
}

test('a queued "same" does not apply to a record that has been revised and accepted since', async () => {
  const { shop, saySame, agreeTheirsAt } = await doubledPayment();
  await agreeTheirsAt(800);
  expect((await saySame()).body.code).toBe('stale');
  await shop.sync.once();
  expect(cash(shop)).toBe(-1300);
});

test('a "same" that release 1.0.0 had already carried out is a repeat', async () => {
  const { shop, saySame } = await doubledPayment();
  await saySame();
  await query(market.database.url, 'update proposals set duplicates = null');
  expect((await saySame()).body.status).toBe('accepted');
  await shop.sync.once();
  expect(cash(shop)).toBe(-500);
});
