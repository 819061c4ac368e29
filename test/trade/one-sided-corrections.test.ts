import { describe, expect, test } from 'vitest';
import { canRestore, restoreReviewItem, reviewItems } from '@/services/sync/review';
import { rejectProposal } from '@/services/trade/answers';
import { unlink } from '@/services/trade/invitations';
import { proposeStartingBalance } from '@/services/trade/starting-balance';
import { stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { cash, enter, refusalCodes, stateOf, syncAll, taka } from '../support/phones';
import { agree, documentOn, proposalOn } from '../support/proposals';
import { correct, correctLines, record } from './bills';
import { MATCHED, partners, strangers } from './pair';

const market = openMarket();

test('a payment from before the link moves the difference in both cashboxes, and keeps its note private', async () => {
  const { shop, supplier, supplierId, shopId, link, debts, badges } = await strangers(market);
  const payment = await enter(shop, supplierId, 'gave', 5000, { mode: 'cash', note: 'Grudgingly' });
  await enter(supplier, shopId, 'got', 5000, { mode: 'cash' });
  await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(5000)));

  const id = await agree(shop, supplier, await correct(shop, payment, { amountPaisa: taka(500) }));
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[-500, -500], -500, 500]);
  expect(JSON.stringify(await proposalOn(supplier, id))).not.toContain('Grudgingly');
  expect((await documentOn(shop, payment)).note).toBe('Grudgingly');
  expect(await badges()).toEqual(MATCHED);
});

test.for(['waiting', 'queued', 'written later'])(
  'a correction that is %s at an unlink goes into its author’s book alone',
  async (when) => {
    const { shop, supplier, kilos, sacks, linkId, purchase, sync, debts } = await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const putRight = () => correctLines(shop, bill, [[kilos, 1, 3400, 50]]);
    const figures = () => [debts(), stockOf(shop, kilos), stockOf(supplier, sacks)];

    if (when !== 'written later') await putRight();
    if (when === 'waiting') await sync();
    await unlink(supplier, linkId);
    await syncAll(supplier, shop);
    if (when === 'written later') await putRight();
    expect(figures()).toEqual([[3400, 6800], 70, 28]);
    await sync();
    expect([figures(), refusalCodes(shop)]).toEqual([[[3400, 6800], 70, 28], []]);
  },
);

describe('a bare difference, as the first release sends it', () => {
  async function overpaid() {
    const pair = await partners(market);
    const { shop, supplier, supplierId, shopId } = pair;
    const payment = await agree(
      shop,
      supplier,
      await enter(shop, supplierId, 'gave', 5000, { mode: 'cash' }),
    );
    const difference = await enter(supplier, shopId, 'gave', 4500, {
      mode: 'cash',
      correctsId: payment,
    });
    return {
      ...pair,
      payment,
      difference,
      figures: () => [pair.debts(), cash(shop), cash(supplier)],
    };
  }

  test('counts until a right version replaces it', async () => {
    const { shop, supplier, payment, difference, figures, badges } = await overpaid();
    await agree(supplier, shop, difference);
    expect(figures()).toEqual([[-500, -500], -500, 500]);
    await agree(shop, supplier, await correct(shop, payment, { amountPaisa: taka(550) }));
    expect(figures()).toEqual([[-550, -550], -550, 550]);
    expect(await badges()).toEqual(MATCHED);
  });

  test('is refused after a right version', async () => {
    const { shop, supplier, payment, difference, figures } = await overpaid();
    await agree(shop, supplier, await correct(shop, payment, { amountPaisa: taka(550) }));
    await agree(supplier, shop, difference);
    expect(refusalCodes(shop)).toEqual(['alreadyCorrected']);
    await rejectProposal(shop, await proposalOn(shop, difference));
    await syncAll(shop, supplier);
    expect(figures()).toEqual([[-550, -550], -550, 550]);
  });
});

test('of two phones’ edits of a waiting payment, the loser can be restored while it waits', async () => {
  const { shop, supplier, supplierId, debts } = await partners(market);
  const id = await enter(shop, supplierId, 'gave', 1000, { mode: 'cash' });
  await shop.sync.once();
  const second = await market.phoneOf(shop);
  await record(shop, { ...(await documentOn(shop, id)), amountPaisa: taka(1100) });
  await record(second, { ...(await documentOn(second, id)), amountPaisa: taka(1200) });
  await syncAll(shop, second);

  const [lost] = reviewItems(stateOf(second));
  expect(canRestore(lost)).toBe(true);
  await restoreReviewItem(second, lost);
  await agree(second, supplier, id);
  await shop.sync.once();
  expect([debts(), cash(shop), refusalCodes(second)]).toEqual([[-1200, -1200], -1200, []]);
});
