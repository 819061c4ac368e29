import { whatWaits } from '@jorakhata/domain/ledger/what-waits';
import { expect, test } from 'vitest';
import { readProposalWithDocuments } from '@/services/trade/inbox';
import { localLinkFigures } from '@/services/trade/match-checks';
import { changeOnce } from '@/services/trade/repeated-changes';
import { profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { enter, type Phone, stateOf, taka } from '../support/phones';
import { agree, waiting } from '../support/proposals';
import { correct, correctLines, record, sendBack } from './bills';
import { MATCHED, partners } from './pair';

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

    await saySame(shop, corrected);
    await acceptTheRest(pair);
    expect([pair.debts(), profit(supplier)]).toEqual([[6400, 6400], 100]);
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
