import { whatWaits } from '@jorakhata/domain/ledger/what-waits';
import { expect, test } from 'vitest';
import { readProposalWithDocuments } from '@/services/trade/inbox';
import { localLinkFigures } from '@/services/trade/match-checks';
import { changeOnce, repeatingIds } from '@/services/trade/repeated-changes';
import { profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { cash, enter, type Phone, stateOf, taka } from '../support/phones';
import { agree, waiting } from '../support/proposals';
import { billOf, correct, correctLines, record, sendBack } from './bills';
import { MATCHED, partners, strangers } from './pair';

const market = openMarket();

async function saySame(phone: Phone, id: string) {
  const { proposal, repeats } = await readProposalWithDocuments(phone.books, id);
  await changeOnce(phone, proposal, repeats, { matches: [], note: 'Written twice' });
}

async function acceptTheRest({ shop, supplier, sync }) {
  await sync();
  for (const { id, role } of waiting(shop))
    await (role === 'author' ? agree(shop, supplier, id) : agree(supplier, shop, id));
}

test.for(['both wait', 'the report is accepted', 'the correction is accepted'])(
  'a sack that is reported short and also corrected off its bill comes off once, when %s',
  async (when) => {
    const pair = await partners(market);
    const { shop, supplier, kilos, sacks, purchase, sync } = pair;
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const corrected = await correctLines(supplier, bill, [[sacks, 1, 3400]]);
    if (when === 'the correction is accepted') await agree(supplier, shop, corrected);
    const short = await sendBack(shop, bill, 0, 50, 'short');
    await sync();
    if (when === 'the report is accepted') {
      await agree(shop, supplier, short);
      await saySame(shop, corrected);
    } else await saySame(supplier, short);

    await acceptTheRest(pair);
    expect([pair.debts(), stockOf(shop, kilos), stockOf(supplier, sacks)]).toEqual([
      [3400, 3400],
      70,
      29,
    ]);
    expect(await pair.badges()).toEqual(MATCHED);
  },
);

test.for(['waits', 'is accepted'])(
  'a discount counts once, as the correction, when its bare entry %s',
  async (when) => {
    const pair = await partners(market);
    const { shop, supplier, supplierId, sacks, purchase, sync } = pair;
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const gave = await enter(shop, supplierId, 'gave', 200);
    if (when === 'is accepted') await agree(shop, supplier, gave);
    const corrected = await correctLines(supplier, bill, [[sacks, 2, 3300]]);
    const paid = await enter(shop, supplierId, 'gave', 200, { mode: 'cash' });
    await sync();
    expect((await readProposalWithDocuments(supplier.books, paid)).repeats).toBeUndefined();
    expect([...(await repeatingIds(supplier.books, waiting(supplier)))]).toEqual(
      when === 'waits' ? [gave] : [],
    );

    await saySame(shop, corrected);
    await acceptTheRest(pair);
    expect([pair.debts(), profit(supplier)]).toEqual([[6400, 6400], 100]);
  },
);

test('a sack that one adds to the bill and the other bills apart counts once', async () => {
  const pair = await partners(market);
  const { shop, supplier, shopId, kilos, sacks, purchase, sync } = pair;
  const bill = await agree(shop, supplier, await record(shop, purchase()));
  await correctLines(shop, bill, [[kilos, 3, 3400, 50]]);
  const third = await record(supplier, billOf(supplier, 'sale', shopId, [[sacks, 1, 3400]]));
  await sync();
  await saySame(shop, third);
  await acceptTheRest(pair);
  expect([pair.debts(), stockOf(shop, kilos), profit(supplier)]).toEqual([
    [10_200, 10_200],
    170,
    450,
  ]);
});

test('a payment’s typo that one corrects and the other offsets with a bare entry is undone once', async () => {
  const pair = await partners(market);
  const { shop, supplier, supplierId, shopId, sync } = pair;
  const paid = await enter(shop, supplierId, 'gave', 5000, { mode: 'cash' });
  await agree(shop, supplier, paid);
  const corrected = await correct(shop, paid, { amountPaisa: taka(500) });
  await enter(supplier, shopId, 'gave', 4500).then(sync);
  await saySame(supplier, corrected);
  await acceptTheRest(pair);
  expect([pair.debts(), cash(shop), cash(supplier)]).toEqual([[-500, -500], -500, 500]);
});

test.for(['one', 'both'])(
  'a frozen sale and the shop’s bare Got are each corrected, and the debt moves once, when %s said "same"',
  async (who) => {
    const pair = await strangers(market);
    const { shop, supplier, supplierId, sacks, sale, link, sync } = pair;
    const [sold, got] = [
      await record(supplier, sale()),
      await enter(shop, supplierId, 'got', 6800),
    ];
    await sync().then(link);
    const suppliers = await correctLines(supplier, sold, [[sacks, 2, 3300]]);
    const shops = await correct(shop, got, { amountPaisa: taka(6600) });
    await sync();
    await saySame(shop, suppliers);
    if (who === 'both') await saySame(supplier, shops);
    await acceptTheRest(pair);
    expect([pair.debts(), profit(supplier)]).toEqual([[6600, 6600], 100]);
  },
);

test('of two rival corrections only one is promised, and writing the first figure again cancels one’s own', async () => {
  const { shop, supplier, supplierId, linkId, sync } = await partners(market);
  const paid = await agree(
    shop,
    supplier,
    await enter(shop, supplierId, 'gave', 5000, { mode: 'cash' }),
  );
  await correct(shop, paid, { amountPaisa: taka(500) });
  const suppliers = await correct(supplier, paid, { amountPaisa: taka(550) });
  await sync();
  expect(whatWaits('en', localLinkFigures(stateOf(shop), linkId), waiting(shop))).toMatch(
    /If accepted, your due is ৳5[05]0\.00/,
  );

  await correct(shop, paid, { amountPaisa: taka(5000) }).then(sync);
  expect(waiting(supplier)).toMatchObject([{ id: suppliers }]);
});
