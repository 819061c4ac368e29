import { expect, test } from 'vitest';
import { correctDocument, mayBeOwnMistake } from '@/services/trade/corrections';
import { unlink } from '@/services/trade/invitations';
import { proposeStartingBalance } from '@/services/trade/starting-balance';
import { profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { cash, enter, type Phone, refusalCodes, taka } from '../support/phones';
import { agree, documentOn } from '../support/proposals';
import { billOf, correct, record, sendBack } from './bills';
import { MATCHED, partners, strangers } from './pair';

const market = openMarket();

const version = async (phone: Phone, id: string, right: object) => ({
  ...(await documentOn(phone, id)),
  ...right,
});

const correctOwn = async (phone: Phone, id: string, right: object) =>
  correctDocument(phone, await version(phone, id, right), 'authorsBookOnly');

test('a frozen payment that only the shop wrote wrongly moves only the shop’s cash', async () => {
  const { shop, supplier, supplierId, shopId, link, sync, debts, badges } = await strangers(market);
  const payment = await enter(shop, supplierId, 'gave', 10_000, { mode: 'cash' });
  await enter(supplier, shopId, 'got', 1000, { mode: 'cash' });
  await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(1000)));
  const figures = () => [debts(), cash(shop), cash(supplier)];
  const asks = async (right) => mayBeOwnMistake(shop.books, await version(shop, payment, right));
  const right = { amountPaisa: taka(1000) };
  expect(await Promise.all([right, { mode: 'mobile' }, { reference: '7' }].map(asks))).toEqual([
    true,
    true,
    false,
  ]);

  // The first answer is changed while it waits.
  await correct(shop, payment, right);
  await sync();
  await agree(shop, supplier, await correctOwn(shop, payment, right));
  expect(figures()).toEqual([[-1000, -1000], -1000, 1000]);
  expect(await badges()).toEqual(MATCHED);

  // So is this one, though either answer leaves the debt alone.
  await correctOwn(shop, payment, { mode: 'mobile' });
  await sync();
  await agree(shop, supplier, await correct(shop, payment, { mode: 'mobile' }));
  expect(figures()).toEqual([[-1000, -1000], 0, 0]);
  expect(await badges()).toEqual(MATCHED);
});

test('a frozen bill that only the supplier wrote wrongly moves only their cash, stock and profit', async () => {
  const { shop, supplier, shopId, kilos, sacks, purchase, sale, link, debts, badges } =
    await strangers(market);
  await record(shop, purchase(1000));
  const bill = await record(
    supplier,
    billOf(supplier, 'sale', shopId, [[sacks, 20, 3400]], 10_000),
  );
  await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(-5800)));

  await agree(supplier, shop, await correctOwn(supplier, bill, { ...sale(1000), id: bill }));
  expect([cash(supplier), stockOf(supplier, sacks), profit(supplier)]).toEqual([1000, 28, 300]);
  expect([debts(), cash(shop), stockOf(shop, kilos)]).toEqual([[5800, 5800], -1000, 120]);
  expect(await badges()).toEqual(MATCHED);
});

test('a return agreed since at the wrong price still takes the right one in both books', async () => {
  const { shop, supplier, supplierId, kilos, purchase, sale, link, debts, badges } =
    await strangers(market);
  const bill = await record(shop, billOf(shop, 'purchase', supplierId, [[kilos, 2, 4300, 50]]));
  await record(supplier, sale());
  await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(-6800)));
  await agree(shop, supplier, await sendBack(shop, bill, 0, 50));
  expect(debts()).toEqual([2500, 2500]);

  await agree(shop, supplier, await correctOwn(shop, bill, { ...purchase(), id: bill }));
  expect(debts()).toEqual([3400, 3400]);
  expect(await badges()).toEqual(MATCHED);
});

test('a record that both books share cannot be corrected in one alone', async () => {
  const { shop, supplier, supplierId, sync } = await partners(market);
  const payment = await agree(
    shop,
    supplier,
    await enter(shop, supplierId, 'gave', 10_000, { mode: 'cash' }),
  );
  const right = { amountPaisa: taka(1000) };
  expect(await mayBeOwnMistake(shop.books, await version(shop, payment, right))).toBe(false);
  await correctOwn(shop, payment, right);
  await sync();
  expect([refusalCodes(shop), cash(shop)]).toEqual([['invalid'], -10_000]);
});

test.for(['before', 'after'])('the answer holds when it is given %s an unlink', async (when) => {
  const { shop, supplier, supplierId, shopId, link, sync, debts } = await strangers(market);
  const payment = await enter(shop, supplierId, 'gave', 10_000, { mode: 'cash' });
  await enter(supplier, shopId, 'got', 1000, { mode: 'cash' });
  const linkId = await link();
  await agree(shop, supplier, await proposeStartingBalance(shop, linkId, taka(1000)));

  const steps = [
    () => correctOwn(shop, payment, { amountPaisa: taka(1000) }),
    () => unlink(shop, linkId),
  ];
  for (const step of when === 'before' ? steps : steps.reverse()) {
    await step();
    await sync();
  }
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[-1000, -1000], -1000, 1000]);
  expect(refusalCodes(shop)).toEqual([]);
});
