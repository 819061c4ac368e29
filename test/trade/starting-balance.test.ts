import { describe, expect, test } from 'vitest';
import { ledgerOf } from '@/database/history';
import { voidDocument } from '@/services/documents';
import { acceptProposal } from '@/services/trade/answers';
import { proposeStartingBalance } from '@/services/trade/starting-balance';
import { stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { enter, refusalCodes, taka } from '../support/phones';
import { agree, documentOn, proposalOn, waiting } from '../support/proposals';
import { correct, record, sendBack } from './bills';
import { MATCHED, strangers } from './pair';

const market = openMarket();

/** The shop's old ledger says that it owes ৳1,000. */
async function linkedOwing(bySuppliersBook: number) {
  const pair = await strangers(market);
  const old = await enter(pair.shop, pair.supplierId, 'got', 1000, { note: 'He overcharges' });
  await enter(pair.supplier, pair.shopId, 'gave', bySuppliersBook);
  return { ...pair, old, linkId: await pair.link() };
}

describe('rival figures', () => {
  test('accepted on both phones at once leave one figure in both books', async () => {
    const { shop, supplier, linkId, sync, debts, badges } = await linkedOwing(1200);
    const low = await proposeStartingBalance(shop, linkId, taka(-1050));
    const high = await proposeStartingBalance(supplier, linkId, taka(1150));
    await sync();
    await acceptProposal(shop, await proposalOn(shop, high));
    await acceptProposal(supplier, await proposalOn(supplier, low));
    await Promise.all([shop.sync.once(), supplier.sync.once()]);
    await sync();

    const hasLowWon = (await proposalOn(shop, low)).status === 'accepted';
    expect(debts()).toEqual(hasLowWon ? [1050, 1050] : [1150, 1150]);
    expect((await proposalOn(shop, hasLowWon ? high : low)).history.at(-1)?.action).toBe(
      'supersede',
    );
    expect([...refusalCodes(shop), ...refusalCodes(supplier)]).toEqual(['stale']);
    expect(await badges()).toEqual(MATCHED);
  });

  test('from one side replace each other, and one that comes too late is refused', async () => {
    const { shop, supplier, linkId, sync } = await linkedOwing(1200);
    const late = await market.phoneOf(shop);
    await proposeStartingBalance(shop, linkId, taka(-11_000));
    const meant = await proposeStartingBalance(shop, linkId, taka(-1100));
    await sync();
    expect(waiting(supplier).map(({ id }) => id)).toEqual([meant]);

    await agree(shop, supplier, meant);
    await proposeStartingBalance(late, linkId, 0);
    await late.sync.once();
    expect([refusalCodes(late), waiting(late)]).toEqual([['alreadyAgreed'], []]);
  });
});

test('the adjustment is worked out at accept, and leaves trade since the link alone', async () => {
  const { shop, supplier, supplierId, shopId, linkId, old, debts } = await linkedOwing(1200);
  const start = await proposeStartingBalance(supplier, linkId, taka(1200));
  await agree(shop, supplier, await enter(shop, supplierId, 'gave', 300));
  await enter(shop, supplierId, 'got', 900, { id: old });
  await agree(supplier, shop, start);

  expect(debts()).toEqual([900, 900]);
  expect(await documentOn(shop, start)).toMatchObject({ direction: 'got', amountPaisa: taka(300) });
  expect(await ledgerOf(supplier.books, shopId)).toHaveLength(2);
});

test('the comparison gives a partner dates and amounts only, and a stranger nothing', async () => {
  const { shop, supplier, linkId, old } = await linkedOwing(1200);
  const missed = { id: old, totalPaisa: taka(1000), wasSent: false };
  const path = `/links/${linkId}/starting-balance`;
  const { theirs } = (await market.call(supplier, 'GET', path)).body;
  expect(theirs.withoutTwin).toEqual([
    { date: shop.clock.today(), changePaisa: taka(1000), missed },
  ]);
  expect((await market.call(await market.shop(), 'GET', path)).status).toBe(404);
});

describe('earlier entries freeze', () => {
  test('on linking, when they already cancel out', async () => {
    const { shop, old, badges } = await linkedOwing(1000);
    expect(await badges()).toEqual(MATCHED);
    await expect(voidDocument(shop, old)).rejects.toMatchObject({ code: 'linkedRecord' });
  });

  test('as soon as an edit makes them cancel out, which closes a waiting figure', async () => {
    const { shop, supplier, supplierId, linkId, old, sync, badges } = await linkedOwing(1200);
    await proposeStartingBalance(supplier, linkId, taka(1100));
    await sync();
    await enter(shop, supplierId, 'got', 1200, { id: old });
    await sync();
    expect((await documentOn(shop, old)).linkState).toBe('frozen');
    expect(await badges()).toEqual(MATCHED);
  });

  test('with their bills, which are then corrected only by agreement', async () => {
    const { shop, supplier, shopId, kilos, purchase, link, debts, badges } =
      await strangers(market);
    const bill = await record(shop, purchase());
    await enter(supplier, shopId, 'gave', 6800);
    await link();
    await expect(voidDocument(shop, bill)).rejects.toMatchObject({ code: 'linkedRecord' });

    await agree(shop, supplier, await sendBack(shop, bill, 0, 50));
    const discount = { discountPaisa: taka(800), totalPaisa: taka(6000) };
    await agree(shop, supplier, await correct(shop, bill, discount));
    expect([debts(), stockOf(shop, kilos)]).toEqual([[3000, 3000], 70]);
    expect(await badges()).toEqual(MATCHED);
  });
});
