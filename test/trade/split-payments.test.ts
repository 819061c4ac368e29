import { paymentFrom } from '@jorakhata/domain/documents/payment';
import { mobileOf } from '@jorakhata/domain/documents/totals';
import { historyStepsOf } from '@jorakhata/domain/trade/changes';
import { expect, test } from 'vitest';
import { allTimeTotals } from '@/database/selectors';
import { duplicatesToAnswer } from '@/services/trade/duplicate-questions';
import { answerDuplicate } from '@/services/trade/duplicates';
import { awaitingMe } from '@/services/trade/inbox';
import { stockOf } from '../counter/counter';
import { publish, sell, visit } from '../ledger/sharing';
import { openMarket } from '../support/market';
import { cash, enter, type Phone, stateOf, taka, units } from '../support/phones';
import { agree, proposalOn } from '../support/proposals';
import { correct, record } from './bills';
import { MATCHED, partners, saySame, strangers } from './pair';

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

test.for([
  ['all three wait', 'waiting', 'waiting'],
  ['the bill is accepted', 'accepted', 'waiting'],
  ['the payments are accepted', 'waiting', 'accepted'],
  ['all three are accepted', 'accepted', 'accepted'],
  ['the bill is from before the link', 'private', 'waiting'],
])('a split payment that the partner wrote as two counts once, when %s', async ([, bill, gots]) => {
  const { shop, supplier, shopId, purchase, link, sync, debts } = await strangers(market);
  if (bill !== 'private') await link();
  const id = await record(shop, { ...purchase(), ...paymentFrom(taka(3000), taka(2000)) });
  if (bill === 'private') await link();
  if (bill === 'accepted') await agree(shop, supplier, id);
  for (const [mode, amount] of Object.entries({ mobile: 2000, cash: 1000 })) {
    const got = await enter(supplier, shopId, 'got', amount, { mode });
    if (gots === 'accepted') await agree(supplier, shop, got);
  }

  await sync();
  for (const phone of [shop, supplier, shop, supplier, shop]) {
    const [question] = await duplicatesToAnswer(phone.books);
    if (question) await answerDuplicate(phone, question, 'same').then(sync);
  }
  for (const open of awaitingMe(stateOf(supplier))) await agree(shop, supplier, open.id);
  expect([...money(shop), ...money(supplier)]).toEqual([-1000, -2000, 1000, 2000]);
  expect(debts()).toEqual([3800, bill === 'private' ? -3000 : 3800]);
});

test('a payment corrected to less than the partner’s mobile part leaves them no cash', async () => {
  const { shop, supplier, purchase, sale, sync } = await partners(market);
  await record(shop, { ...purchase(), ...paymentFrom(taka(3000), taka(2000)) });
  const id = await record(supplier, sale(3000));
  await sync();
  await saySame(shop, id).then(sync);
  await agree(supplier, shop, await correct(supplier, id, { paidPaisa: taka(2500) }));
  expect([...money(shop), ...money(supplier)]).toEqual([-500, -2000, 2500, 0]);
  await agree(supplier, shop, await correct(supplier, id, { paidPaisa: taka(1500) }));
  expect([...money(shop), ...money(supplier)]).toEqual([0, -1500, 1500, 0]);
});

test('a split payment that a merge took off its bill is corrected in both books', async () => {
  const { shop, supplier, purchase, sale, sync } = await partners(market);
  await record(shop, { ...purchase(), ...paymentFrom(taka(3000), taka(2000)) });
  const bill = await record(supplier, sale());
  await sync();
  await saySame(shop, bill).then(sync);
  const id = await agree(shop, supplier, awaitingMe(stateOf(supplier))[0].id);
  await agree(shop, supplier, await correct(shop, id, { mobilePaisa: taka(1200) }));
  expect([...money(shop), ...money(supplier)]).toEqual([-1800, -1200, 1800, 1200]);
  await agree(supplier, shop, await correct(supplier, id, { mobilePaisa: undefined }));
  expect([...money(shop), ...money(supplier)]).toEqual([0, -3000, 0, 3000]);
});

test.each([
  [90, 'Paid ৳190.00 By mobile ৳90.00 In cash ৳100.00'],
  [500, 'Paid ৳190.00 By mobile ৳500.00 Change in cash ৳310.00'],
])('a public receipt shows ৳%i paid by mobile, and the cash', async (byMobile, words) => {
  const shop = await market.shop();
  const { id } = await sell(shop, paymentFrom(taka(190), taka(byMobile)));
  expect((await visit(await publish(shop, { documentId: id }))).words).toContain(words);
});
