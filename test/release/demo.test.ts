import { expect, test } from 'vitest';
import { expiringGoodsOf } from '@/services/stock/expiring-goods';
import { TEST_LOGINS } from '../../dev/demo/logins';
import { seedDemo } from '../../dev/demo/seed';
import { openMarket } from '../support/market';
import { cash, due, stateOf } from '../support/phones';

const market = openMarket();

test('the demo shops have a month of matched books, and something to answer', async () => {
  await seedDemo(market.database.url);
  const shops = [
    await market.phoneOf(TEST_LOGINS.grocery),
    await market.phoneOf(TEST_LOGINS.wholesaler),
  ];
  const [owed, owing] = shops.map((shop) =>
    due(shop, [...stateOf(shop).link.values()][0].contactId),
  );
  expect(owed).toBeLessThan(0);
  expect(owing).toBe(-owed);
  expect(stateOf(shops[0]).group.size).toBe(1);
  expect(shops.map((shop) => stateOf(shop).openOrders.size)).toEqual([1, 2]);
  const [{ books, clock }] = shops;
  expect(await expiringGoodsOf(books, books.state.getState().product, clock.today())).toMatchObject(
    [
      { qty: 4000, next: { qty: 8000 } },
      { qty: 12_000, unsoldQty: 5000 },
    ],
  );

  for (const shop of shops) {
    const { totals, openProposals, stock } = stateOf(shop);
    expect(totals.size).toBeGreaterThan(30);
    expect([...stock.values()].filter(({ stockQty }) => stockQty < 0)).toEqual([]);
    expect(cash(shop)).toBeGreaterThan(0);
    expect([...openProposals.values()].map(({ role }) => role)).toContain('receiver');
  }
});
