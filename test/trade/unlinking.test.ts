import { describe, expect, test } from 'vitest';
import { voidDocument } from '@/services/documents';
import { changeContact } from '@/services/ledger/contacts';
import { canRestore, restoreReviewItem, reviewItems } from '@/services/sync/review';
import { acceptProposal } from '@/services/trade/answers';
import { reverseDocument } from '@/services/trade/corrections';
import { unlink } from '@/services/trade/invitations';
import { compareEarlierEntries, proposeStartingBalance } from '@/services/trade/starting-balance';
import { stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import {
  cash,
  due,
  enter,
  link as linkThrough,
  refusalCodes,
  stateOf,
  syncAll,
  taka,
} from '../support/phones';
import { agree, documentOn, proposalOn, waiting } from '../support/proposals';
import { record, sendBack } from './bills';
import { badgeOn, MATCHED, partners, strangers } from './pair';
import { openWeek } from './week';

const market = openMarket();

describe('unlinking', () => {
  test('keeps what was accepted read-only, and makes what waited its author’s own', async () => {
    const { shop, supplier, supplierId, linkId, purchase, sync, debts } = await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const paid = await enter(shop, supplierId, 'gave', 800, { mode: 'cash' });
    const reversal = await reverseDocument(shop, bill);
    await unlink(supplier, linkId);
    await sync();

    expect([debts(), cash(shop), waiting(shop), waiting(supplier)]).toEqual([
      [6000, 6800],
      -800,
      [],
      [],
    ]);
    expect((await documentOn(shop, reversal)).deleted).toBe(true);
    await expect(voidDocument(supplier, bill)).rejects.toMatchObject({ code: 'linkedRecord' });
    await voidDocument(shop, paid);
    await sync();
    expect([debts(), refusalCodes(shop)]).toEqual([[6800, 6800], []]);
  });

  test('cancels an open order', async () => {
    const [shop, supplier] = [await market.shop(), await market.shop()];
    const { mine, supplierId, linkId, order } = await openWeek(shop, supplier);
    const ordered = await order();
    await unlink(shop, linkId);
    await syncAll(shop, supplier);
    expect((await proposalOn(supplier, ordered)).status).toBe('cancelled');
    expect([due(shop, supplierId), stockOf(shop, mine.rice)]).toEqual([-17_500, 20]);
  });
});

describe('linking again', () => {
  test('matches at once if nothing happened between, and old records can be reversed', async () => {
    const { shop, supplier, linkId, purchase, link, sync, debts, badges } = await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    await unlink(shop, linkId);
    await sync();
    await link();
    expect([debts(), await badges()]).toEqual([[6800, 6800], MATCHED]);

    await agree(shop, supplier, await reverseDocument(shop, bill));
    expect([debts(), await badges()]).toEqual([[0, 0], MATCHED]);
  });

  test('questions only what was written since, and not what the first link settled', async () => {
    const { shop, supplier, supplierId, shopId, link, sync, debts, badges } =
      await strangers(market);
    await enter(shop, supplierId, 'got', 1000);
    await enter(supplier, shopId, 'gave', 1200);
    const first = await link();
    await agree(shop, supplier, await proposeStartingBalance(shop, first, taka(-1050)));
    await unlink(shop, first);
    await enter(shop, supplierId, 'gave', 400);
    await sync();

    const second = await link();
    expect(await compareEarlierEntries(shop, second)).toMatchObject({
      mine: { balancePaisa: taka(-650), withoutTwin: [{ changePaisa: taka(400) }] },
      theirs: { balancePaisa: taka(-1050), withoutTwin: [] },
    });
    await agree(shop, supplier, await proposeStartingBalance(shop, second, taka(-650)));
    expect([debts(), await badges()]).toEqual([[650, 650], MATCHED]);
  });

  test('does not return again what one side took back while they were apart', async () => {
    const { shop, supplier, linkId, sacks, purchase, link, sync } = await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    await unlink(shop, linkId);
    await sync();
    await sendBack(supplier, bill, 0, 2);
    await link();
    await agree(shop, supplier, await sendBack(shop, bill, 0, 100));
    expect([refusalCodes(supplier), stockOf(supplier, sacks)]).toEqual([['overReturned'], 30]);
  });

  test('through another contact starts from that contact’s ledger, and leaves the old one alone', async () => {
    const { shop, supplier, supplierId, shopId, linkId, purchase, sync, badges } =
      await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    await unlink(shop, linkId);
    await sync();
    const again = await linkThrough(shop, supplier, { shopId });
    expect(await badges()).toEqual(['notAgreed', 'notAgreed']);

    await agree(shop, supplier, await proposeStartingBalance(shop, again.linkId, taka(-6000)));
    const dues = () => [due(shop, supplierId), due(shop, again.supplierId), due(supplier, shopId)];
    expect([dues(), await badges()]).toEqual([[-6800, -6000, 6000], MATCHED]);

    // The shop's copy is in the old contact's ledger, which the new link does not cover.
    await agree(supplier, shop, await reverseDocument(supplier, bill));
    expect([refusalCodes(shop), dues()]).toEqual([['notFound'], [-6800, -6000, 6000]]);
  });

  test('with another user shows them only dates and amounts, and leaves the first partner whole', async () => {
    const { shop, supplier, supplierId, shopId, linkId, purchase, sync } = await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    await unlink(shop, linkId);
    const heir = await market.shop();
    await changeContact(shop, supplierId, { phone: heir.phone });
    const again = await linkThrough(shop, heir, { supplierId });
    expect((await compareEarlierEntries(heir, again.linkId)).theirs.withoutTwin).toEqual([
      {
        date: shop.clock.today(),
        changePaisa: taka(6800),
        missed: { id: bill, totalPaisa: taka(6800), wasSent: false },
      },
    ]);

    await agree(shop, heir, await proposeStartingBalance(shop, again.linkId, taka(-6800)));
    await agree(shop, heir, await sendBack(shop, bill, 0, 50));
    await sync();
    expect([due(shop, supplierId), due(heir, again.shopId)]).toEqual([-3400, 3400]);
    expect([await badgeOn(shop), await badgeOn(heir)]).toEqual(MATCHED);
    expect(due(supplier, shopId)).toBe(6800);
  });
});

describe('a phone that had not heard of the link', () => {
  test('has its new entry proposed, without the note that was meant to be private', async () => {
    const { shop, supplier, supplierId, link, debts } = await strangers(market);
    const unaware = await market.phoneOf(shop);
    await link();
    const id = await enter(unaware, supplierId, 'gave', 500, { mode: 'cash', note: 'Slow to pay' });
    await syncAll(unaware, supplier);
    expect([due(unaware, supplierId), cash(unaware)]).toEqual([0, -500]);

    await agree(shop, supplier, id);
    expect(debts()).toEqual([-500, -500]);
    expect(
      JSON.stringify([await proposalOn(supplier, id), await documentOn(supplier, id)]),
    ).not.toContain('Slow');
    expect((await documentOn(shop, id)).note).toBe('Slow to pay');
  });

  test('has its edit of a frozen entry put up for review', async () => {
    const { shop, supplier, supplierId, shopId, link, badges } = await strangers(market);
    const id = await enter(shop, supplierId, 'got', 1000);
    await enter(supplier, shopId, 'gave', 1000);
    await shop.sync.once();
    const unaware = await market.phoneOf(shop);
    await link();
    await enter(unaware, supplierId, 'got', 100, { id });
    await syncAll(unaware, shop, supplier);

    expect(reviewItems(stateOf(unaware))).toMatchObject([
      { cause: 'linkedRecord', change: { record: { amountPaisa: taka(100) } } },
    ]);
    expect([due(unaware, supplierId), await badges()]).toEqual([-1000, MATCHED]);
  });

  test('can send its return again once the purchase before it has been accepted', async () => {
    const { shop, supplier, kilos, purchase, link, debts } = await strangers(market);
    const unaware = await market.phoneOf(shop);
    await link();
    const bill = await record(unaware, purchase());
    const sentBack = await sendBack(unaware, bill, 0, 50);
    await agree(unaware, supplier, bill);

    const [refused] = reviewItems(stateOf(unaware));
    expect([refused.cause, canRestore(refused)]).toEqual(['notAccepted', true]);
    await restoreReviewItem(unaware, refused);
    await agree(unaware, supplier, sentBack);
    await shop.sync.once();
    expect([debts(), stockOf(shop, kilos)]).toEqual([[3400, 3400], 70]);
  });

  test('keeps its entry private if the link has ended too', async () => {
    const { shop, supplier, supplierId, link, debts } = await strangers(market);
    const unaware = await market.phoneOf(shop);
    await unlink(supplier, await link());
    await enter(unaware, supplierId, 'got', 500);
    await syncAll(supplier, unaware, shop);
    expect([debts(), refusalCodes(unaware)]).toEqual([[500, 0], []]);
  });
});

describe('a phone that had not heard of the unlink', () => {
  test('keeps its new purchase as a private one', async () => {
    const { shop, supplier, linkId, kilos, purchase, debts } = await partners(market);
    await unlink(supplier, linkId);
    const id = await record(shop, purchase(800));
    await syncAll(supplier, shop);
    expect([debts(), stockOf(shop, kilos), cash(shop)]).toEqual([[6000, 0], 120, -800]);
    expect(await documentOn(shop, id)).not.toHaveProperty('linkState');
  });

  test('is told that its accept and its cancel came too late', async () => {
    const { shop, supplier, supplierId, linkId, sale, sync, debts } = await partners(market);
    const sold = await record(supplier, sale());
    const paid = await enter(shop, supplierId, 'gave', 500);
    await sync();
    await acceptProposal(shop, await proposalOn(shop, sold));
    await voidDocument(shop, paid);
    await unlink(supplier, linkId);
    await syncAll(supplier, shop);
    expect([debts(), refusalCodes(shop)]).toEqual([
      [-500, 6800],
      ['stale', 'stale'],
    ]);
  });

  test('has its entry proposed under the next link, if there is one', async () => {
    const { shop, supplier, supplierId, linkId, link, sync, debts, badges } =
      await partners(market);
    const unaware = await market.phoneOf(shop);
    await unlink(shop, linkId);
    await sync();
    await link();
    await agree(unaware, supplier, await enter(unaware, supplierId, 'got', 500));
    await sync();
    expect([debts(), await badges()]).toEqual([[500, 500], MATCHED]);
  });
});
