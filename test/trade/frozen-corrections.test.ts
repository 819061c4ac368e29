import { shiftDay } from '@jorakhata/domain/calendar';
import { expect, test } from 'vitest';
import { acceptProposal } from '@/services/trade/answers';
import { balanceQuestionFor, correctDocument } from '@/services/trade/corrections';
import { readProposalWithDocuments } from '@/services/trade/inbox';
import { unlink } from '@/services/trade/invitations';
import { fetchMissedRecord, takeInMissedRecord } from '@/services/trade/missed-records';
import { proposeStartingBalance } from '@/services/trade/starting-balance';
import { profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { cash, enter, type Phone, refusalCodes, taka } from '../support/phones';
import { agree, documentOn, proposalOn, waiting } from '../support/proposals';
import { billOf, correct, correctLines, record, sendBack } from './bills';
import { MATCHED, mobileMoney, partners, saySame, strangers } from './pair';

const market = openMarket();

const version = async (phone: Phone, id: string, right: object) => ({
  ...(await documentOn(phone, id)),
  ...right,
});

const correctKeepingDebt = async (phone: Phone, id: string, right: object) =>
  correctDocument(phone, await version(phone, id, right), { isStartRight: true });

const CASH = { mode: 'cash' } as const;
const RIGHT = { amountPaisa: taka(1000) };
const TRUE_FIGURES = [[-1000, -1000], -1000, 1000];

/** The shop paid ৳1,000. Each side wrote an amount before they linked, and they agreed a figure. */
async function paidBeforeLinking(shops: number, suppliers: number, agreed: number) {
  const pair = await strangers(market);
  const { shop, supplier, supplierId, shopId, link, debts } = pair;
  const gave = await enter(shop, supplierId, 'gave', shops, CASH);
  const got = await enter(supplier, shopId, 'got', suppliers, CASH);
  const linkId = await link();
  await agree(shop, supplier, await proposeStartingBalance(shop, linkId, taka(agreed)));
  return { ...pair, gave, got, linkId, figures: () => [debts(), cash(shop), cash(supplier)] };
}

test.for([
  ['the shop’s book', 1000, 1000],
  ['the shop’s book and the agreed figure', 1000, 10_000],
  ['both books', 10_000, 1000],
  ['both books and the agreed figure', 10_000, 10_000],
] as const)('one correction mends a payment that is wrong in %s', async ([, suppliers, agreed]) => {
  const { shop, supplier, gave, figures, badges } = await paidBeforeLinking(
    10_000,
    suppliers,
    agreed,
  );
  await agree(
    shop,
    supplier,
    await (agreed === 1000 ? correctKeepingDebt : correct)(shop, gave, RIGHT),
  );
  expect([figures(), await badges()]).toEqual([TRUE_FIGURES, MATCHED]);
});

test('two different mistakes are each corrected by their author, and the debt moves once', async () => {
  const { shop, supplier, gave, got, figures } = await paidBeforeLinking(10_000, 100, 10_000);
  await agree(shop, supplier, await correct(shop, gave, RIGHT));
  await agree(supplier, shop, await correctKeepingDebt(supplier, got, RIGHT));
  expect(figures()).toEqual(TRUE_FIGURES);
});

test('when both correct their own record of one mistake, only one correction stands', async () => {
  const { shop, supplier, gave, got, sync, figures } = await paidBeforeLinking(5000, 5000, 5000);
  const ids = [await correct(shop, gave, RIGHT), await correct(supplier, got, RIGHT)];
  await sync();
  await acceptProposal(supplier, await proposalOn(supplier, ids[0]));
  await acceptProposal(shop, await proposalOn(shop, ids[1]));
  await sync();
  expect([figures(), waiting(shop)]).toEqual([TRUE_FIGURES, []]);
});

test('a separate payment that equals the typo is left alone', async () => {
  const { shop, supplier, supplierId, shopId, link, debts } = await strangers(market);
  const earlier = { ...CASH, date: shiftDay(shop.clock.today(), -1) };
  await enter(shop, supplierId, 'gave', 10_000, earlier);
  await enter(supplier, shopId, 'got', 10_000, earlier);
  const typo = await enter(shop, supplierId, 'gave', 10_000, CASH);
  await enter(supplier, shopId, 'got', 1000, CASH);
  await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(20_000)));
  await agree(shop, supplier, await correct(shop, typo, RIGHT));
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[-11_000, -11_000], -11_000, 11_000]);
});

test('of two equal payments, the one that was paid alike is corrected', async () => {
  const { shop, supplier, supplierId, shopId, link } = await strangers(market);
  let gave;
  for (const mode of ['cash', 'mobile'] as const) {
    gave = await enter(shop, supplierId, 'gave', 1000, { mode });
    await enter(supplier, shopId, 'got', 1000, { mode });
  }
  await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(2000)));
  await agree(shop, supplier, await correct(shop, gave, { amountPaisa: taka(1500) }));
  expect([cash(supplier), mobileMoney(supplier)]).toEqual([1000, 1500]);
});

test('a cash sale of another day is not taken for a bill on credit', async () => {
  const { shop, supplier, kilos, purchase, sale, link } = await strangers(market);
  await record(supplier, { ...sale(6800), date: shiftDay(shop.clock.today(), -2) });
  const bought = await record(shop, purchase());
  await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(-6800)));
  await agree(shop, supplier, await correctLines(shop, bought, [[kilos, 1, 3400, 50]]));
  expect(profit(supplier)).toBe(300);
});

test('a price is put right on both bills, though only one of them shows the payment', async () => {
  const { shop, supplier, shopId, kilos, purchase, sale, link, debts } = await strangers(market);
  const bought = await record(shop, purchase(2000));
  await record(supplier, sale());
  await enter(supplier, shopId, 'got', 2000, CASH);
  await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(-4800)));
  await agree(shop, supplier, await correctLines(shop, bought, [[kilos, 2, 3300, 50]]));
  expect([debts(), cash(supplier), profit(supplier)]).toEqual([[4600, 4600], 2000, 100]);
});

test.for(['before', 'after'])(
  'a mistake in both books that one corrected while unlinked is taken in %s the new figure',
  async (when) => {
    const { shop, supplier, gave, sync, figures, ...pair } = await paidBeforeLinking(
      5000,
      5000,
      5000,
    );
    await unlink(shop, pair.linkId).then(sync);
    const id = await correct(shop, gave, RIGHT);
    const linkId = await pair.link();
    const steps = [
      async () =>
        takeInMissedRecord(supplier, linkId, await fetchMissedRecord(supplier, linkId, id)),
      async () => agree(shop, supplier, await proposeStartingBalance(shop, linkId, taka(1000))),
    ];
    for (const step of when === 'before' ? steps : steps.reverse()) await step();
    await sync();
    expect(figures()).toEqual(TRUE_FIGURES);
  },
);

test.for([
  [2000, 1000],
  [10_000, 0],
])(
  '৳1,000 that was typed as %i beside a figure of %i, corrected and written again, counts once',
  async ([typed, agreed]) => {
    const { shop, supplier, supplierId, shopId, link, sync, debts } = await strangers(market);
    const gave = await enter(shop, supplierId, 'gave', typed, CASH);
    await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(agreed)));
    await agree(shop, supplier, await correctKeepingDebt(shop, gave, RIGHT));
    const got = await enter(supplier, shopId, 'got', 1000, CASH);
    await sync();
    await saySame(shop, got).then(sync);
    expect([debts(), cash(shop), cash(supplier)]).toEqual(TRUE_FIGURES);
  },
);

test('a payment that the shop left off its bill and the supplier wrote apart moves once', async () => {
  const { shop, supplier, shopId, purchase, sale, link, debts } = await strangers(market);
  const bought = await record(shop, purchase());
  await record(supplier, sale());
  await enter(supplier, shopId, 'got', 2000, CASH);
  await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(-6800)));
  await agree(shop, supplier, await correct(shop, bought, { paidPaisa: taka(2000), ...CASH }));
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[4800, 4800], -2000, 2000]);
});

test('the question comes only when the debt would move, and its answer can change', async () => {
  const { shop, supplier, gave, sync, figures } = await paidBeforeLinking(10_000, 1000, 1000);
  const asks = async (right) => balanceQuestionFor(shop.books, await version(shop, gave, right));
  expect(await asks(RIGHT)).toMatchObject({ ifRightPaisa: 0, ifWrongPaisa: taka(-9000) });
  expect(await asks({ mode: 'mobile', reference: '7' })).toBeUndefined();

  await correct(shop, gave, RIGHT);
  await sync();
  await agree(shop, supplier, await correctKeepingDebt(shop, gave, RIGHT));
  expect(figures()).toEqual(TRUE_FIGURES);
  await agree(shop, supplier, await correct(shop, gave, { mode: 'mobile' }));
  expect(figures()).toEqual([[-1000, -1000], 0, 1000]);
});

test.for([
  ['price', 2, 3300, { debt: 6600, kilos: 120, profit: 100 }],
  ['quantity', 1, 3400, { debt: 3400, kilos: 70, profit: 150 }],
] as const)(
  'a %s that both copied wrongly is put right on both bills',
  async ([, qty, price, truth]) => {
    const { shop, supplier, kilos, sacks, purchase, sale, link, sync, debts } =
      await strangers(market);
    const [bought, sold] = [await record(shop, purchase()), await record(supplier, sale())];
    await enter(shop, purchase().contactId, 'got', 1);
    await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(-6800)));

    const id = await correctLines(supplier, sold, [[sacks, qty, price]]);
    await sync();
    expect((await readProposalWithDocuments(shop.books, id)).corrected.original.id).toBe(bought);
    await agree(supplier, shop, id);
    expect([debts(), stockOf(shop, kilos), profit(supplier)]).toEqual([
      [truth.debt, truth.debt],
      truth.kilos,
      truth.profit,
    ]);
    await agree(shop, supplier, await sendBack(shop, bought, 0, qty * 50));
    expect([debts(), stockOf(shop, kilos), stockOf(supplier, sacks)]).toEqual([[0, 0], 20, 30]);
  },
);

test('a typo from an earlier link that the new figure left out is corrected in both cashboxes', async () => {
  const { shop, supplier, supplierId, linkId, link, sync, debts, badges } = await partners(market);
  const gave = await agree(shop, supplier, await enter(shop, supplierId, 'gave', 10_000, CASH));
  await unlink(shop, linkId);
  await sync();
  await enter(shop, supplierId, 'got', 9000);
  await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(1000)));
  await agree(shop, supplier, await correctKeepingDebt(shop, gave, RIGHT));
  expect([[debts(), cash(shop), cash(supplier)], await badges()]).toEqual([TRUE_FIGURES, MATCHED]);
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

  await agree(
    supplier,
    shop,
    await correctKeepingDebt(supplier, bill, { ...sale(1000), id: bill }),
  );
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

  await agree(shop, supplier, await correctKeepingDebt(shop, bill, { ...purchase(), id: bill }));
  expect(debts()).toEqual([3400, 3400]);
  expect(await badges()).toEqual(MATCHED);
});

test('a record from since the link cannot be said to be in the starting balance', async () => {
  const { shop, supplier, supplierId } = await partners(market);
  const gave = await agree(shop, supplier, await enter(shop, supplierId, 'gave', 10_000, CASH));
  expect(await balanceQuestionFor(shop.books, await version(shop, gave, RIGHT))).toBeUndefined();
  const correction = await documentOn(shop, await correct(shop, gave, RIGHT));
  const document = { ...correction, amountPaisa: 0, countedIds: [gave] };
  expect((await market.call(shop, 'POST', '/links/orders', { document })).body.code).toBe(
    'invalid',
  );
});

test.for(['before', 'after'])('the answer holds when it is given %s an unlink', async (when) => {
  const { shop, gave, linkId, sync, figures } = await paidBeforeLinking(10_000, 1000, 1000);
  const steps = [() => correctKeepingDebt(shop, gave, RIGHT), () => unlink(shop, linkId)];
  for (const step of when === 'before' ? steps : steps.reverse()) {
    await step();
    await sync();
  }
  expect([figures(), refusalCodes(shop)]).toEqual([TRUE_FIGURES, []]);
});
