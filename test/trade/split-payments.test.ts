import { paymentFrom } from '@jorakhata/domain/documents/payment';
import { mobileOf } from '@jorakhata/domain/documents/totals';
import { historyStepsOf } from '@jorakhata/domain/trade/changes';
import { expect, test } from 'vitest';
import { allTimeTotals } from '@/database/selectors';
import { stockOf } from '../counter/counter';
import { publish, sell, visit } from '../ledger/sharing';
import { openMarket } from '../support/market';
import { cash, type Phone, stateOf, taka, units } from '../support/phones';
import { agree, proposalOn } from '../support/proposals';
import { record } from './bills';
import { MATCHED, partners } from './pair';

const market = openMarket();
const money = (phone: Phone) => [cash(phone), mobileOf(allTimeTotals(stateOf(phone))) / 100];

test('a split payment, and 5 kg free with two sacks, reach both books', async () => {
  const { shop, supplier, kilos, sacks, ...pair } = await partners(market);
  const purchase = { ...pair.purchase(), ...paymentFrom(taka(3000), taka(2000)) };
  Object.assign(purchase.items[0], { freeQty: units(5), freeUnit: 'kg', freePerUnit: units(50) });
  await agree(shop, supplier, await record(shop, purchase));

  expect([money(shop), money(supplier)]).toEqual([
    [-1000, -2000],
    [1000, 2000],
  ]);
  expect([stockOf(shop, kilos), stockOf(supplier, sacks)]).toEqual([125, 27.9]);
  expect(pair.debts()).toEqual([3800, 3800]);
  expect(await pair.badges()).toEqual(MATCHED);
});

test('a revision that only moves money from cash to mobile shows that', async () => {
  const { shop, supplier, ...pair } = await partners(market);
  const purchase = pair.purchase();
  for (const byMobile of [1000, 2000]) {
    await record(shop, { ...purchase, ...paymentFrom(taka(3000), taka(byMobile)) });
    await pair.sync();
  }
  expect(historyStepsOf(await proposalOn(supplier, purchase.id)).at(-1).changes).toEqual([
    { part: 'byMobile', from: taka(1000), to: taka(2000) },
  ]);
});

test.each([
  [90, 'Paid ৳190.00 By mobile ৳90.00 In cash ৳100.00'],
  [500, 'Paid ৳190.00 By mobile ৳500.00 Change in cash ৳310.00'],
])('a public receipt shows ৳%i paid by mobile, and the cash', async (byMobile, words) => {
  const shop = await market.shop();
  const { id } = await sell(shop, paymentFrom(taka(190), taka(byMobile)));
  expect((await visit(await publish(shop, { documentId: id }))).words).toContain(words);
});
