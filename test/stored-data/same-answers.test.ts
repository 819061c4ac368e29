import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { query } from '../support/database';
import { openMarket } from '../support/market';
import { cash, enter, syncAll } from '../support/phones';
import { agree } from '../support/proposals';
import { record } from '../trade/bills';
import { partners, saySame } from '../trade/pair';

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

test('the upgrade asks about a payment that release 1.0.0 let stand beside a paid bill', async () => {
  const { shop, supplier, shopId, purchase, sync, debts } = await partners(market);
  const bill = await agree(shop, supplier, await record(shop, purchase(2000)));
  const got = await agree(
    supplier,
    shop,
    await enter(supplier, shopId, 'got', 2000, { mode: 'cash' }),
  );
  await query(market.database.url, 'update proposals set duplicates = null');
  const phone = await market.phoneOf(supplier);

  const migration = new URL('../../apps/server/migrations/0002_format-2.sql', import.meta.url);
  const [noting] = /WITH "suspects"[^;]+/.exec(readFileSync(migration, 'utf8'));
  await query(market.database.url, noting);
  await phone.sync.once();
  await saySame(phone, bill);
  await syncAll(phone, shop);
  await saySame(shop, got).then(sync);
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[4800, 4800], -2000, 2000]);
});
