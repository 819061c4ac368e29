import { shiftDay } from '@jorakhata/domain/calendar';
import { previewDocuments, previewEffects } from '@jorakhata/domain/trade/preview';
import { describe, expect, test } from 'vitest';
import { voidDocument } from '@/services/documents';
import { withEarlyFollowers } from '@/services/trade/early-followers';
import { unlink } from '@/services/trade/invitations';
import { fetchMissedRecord, takeInMissedRecord } from '@/services/trade/missed-records';
import { newProduct, profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { cash, enter, loseReply, refusalCodes, syncAll, taka, units } from '../support/phones';
import { agree, documentOn, proposalOn } from '../support/proposals';
import { billOf, correct, correctLines, record, sendBack } from './bills';
import { MATCHED, partners, say } from './pair';
import { missedIds, parted, TRUTH } from './relinked';

const market = openMarket();

describe('what waited at an unlink is taken in', () => {
  test('before a figure is agreed: each moves the debt, until the books match unasked', async () => {
    const { shop, supplier, payment, goodsReturn, sale, link, takeIn, debts, figures, badges } =
      await parted(market);
    const linkId = await link();
    expect(debts()).toEqual([4100, 10_200]);

    await takeIn(supplier, linkId, payment);
    expect([debts(), cash(supplier)]).toEqual([[4100, 9200], 1000]);
    expect([await missedIds(supplier, linkId), await missedIds(shop, linkId)]).toEqual([
      [goodsReturn],
      [sale],
    ]);
    await takeIn(supplier, linkId, goodsReturn);
    await takeIn(shop, linkId, sale);
    expect([figures(), await badges()]).toEqual([TRUTH, MATCHED]);
    expect((await proposalOn(supplier, sale)).status).toBe('accepted');
  });

  test('after the true figure is agreed: the debt stays, and the adjustments go', async () => {
    const pair = await parted(market);
    const { shop, supplier, payment, goodsReturn, sale, takeIn, debts, figures, badges } = pair;
    const linkId = await pair.link();
    const start = await pair.agreeOn(linkId, 7500);

    for (const [phone, id] of [
      [supplier, payment],
      [shop, sale],
      [supplier, goodsReturn],
    ]) {
      await takeIn(phone, linkId, id);
      expect([debts(), await badges()]).toEqual([TRUTH.debts, MATCHED]);
    }
    expect(figures()).toEqual(TRUTH);
    for (const phone of [shop, supplier]) {
      expect([(await documentOn(phone, start)).deleted, await missedIds(phone, linkId)]).toEqual([
        true,
        [],
      ]);
    }

    await agree(shop, supplier, await sendBack(shop, sale, 0, 50));
    expect(figures()).toMatchObject({ debts: [4100, 4100], stock: [95, 28.5], profit: 225 });
  });

  test('once, though it is asked twice, by two phones, and a figure is agreed meanwhile', async () => {
    const { supplier, payment, link, agreeOn, sync, debts, badges } = await parted(market);
    const linkId = await link();
    const [second, third] = [await market.phoneOf(supplier), await market.phoneOf(supplier)];
    const seen = await fetchMissedRecord(supplier, linkId, payment);
    for (const phone of [second, second, third]) await takeInMissedRecord(phone, linkId, seen);
    await agreeOn(linkId, 7500);
    await loseReply(second);
    await Promise.all([second.sync.once(), third.sync.once()]);
    await sync();

    expect([supplier, second, third].map(cash)).toEqual([1000, 1000, 1000]);
    expect([debts(), await badges(), [second, third].flatMap(refusalCodes)]).toEqual([
      TRUTH.debts,
      MATCHED,
      [],
    ]);
  });

  test('though it was paid in full, so that the books matched without it', async () => {
    const { shop, supplier, kilos, linkId, sale, link, sync, debts } = await partners(market);
    const id = await record(supplier, sale(6800));
    await unlink(supplier, linkId);
    await sync();
    const again = await link();
    const matches = [{ itemIndex: 0, productId: kilos.id, factor: 50_000 }];
    await takeInMissedRecord(shop, again, await fetchMissedRecord(shop, again, id), matches);
    await sync();
    expect([debts(), cash(shop), stockOf(shop, kilos)]).toEqual([[0, 0], -6800, 120]);
  });

  test('after its own return and correction were accepted, each of which counts once', async () => {
    const { shop, supplier, kilos, sale, link, agreeOn, takeIn, figures, badges } =
      await parted(market);
    const linkId = await link();
    await agreeOn(linkId, 7500);
    const sentBack = await agree(supplier, shop, await sendBack(supplier, sale, 0, 0.5));
    await say(shop, sentBack, 'separate');
    await agree(
      supplier,
      shop,
      await correct(supplier, sale, { paidPaisa: taka(400), mode: 'cash' }),
    );
    const missed = await fetchMissedRecord(shop, linkId, sale);
    const matches = [{ itemIndex: 0, productId: kilos.id, factor: units(50) }];
    const added = previewDocuments(missed.terms, { matches, products: new Map() });
    const { cashPaisa, stock } = previewEffects(
      await withEarlyFollowers(shop.books, missed, added),
    );
    expect([cash(shop), cashPaisa, stock.get(kilos.id)]).toEqual([-1000, taka(-400), units(25)]);

    await takeIn(shop, linkId, sale);
    expect(figures()).toMatchObject({
      debts: [5400, 5400],
      cash: [-1400, 400],
      stock: [120, 27.5],
    });
    expect(await badges()).toEqual(MATCHED);
  });

  test('as a correction, which gives the bill its right version', async () => {
    const { shop, supplier, kilos, sacks, linkId, purchase, link, sync, debts, badges } =
      await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const id = await correctLines(shop, bill, [[kilos, 1, 3400, 50]]);
    await unlink(shop, linkId);
    await sync();
    const again = await link();
    await takeInMissedRecord(supplier, again, await fetchMissedRecord(supplier, again, id));
    await sync();
    expect([debts(), stockOf(supplier, sacks), profit(supplier)]).toEqual([[3400, 3400], 29, 150]);
    expect(await badges()).toEqual(MATCHED);
  });
});

describe('a payment that the receiver wrote too', () => {
  async function writtenDaysAgo(days: number) {
    const pair = await parted(market);
    const { supplier, shopId } = pair;
    const date = shiftDay(supplier.clock.today(), -days);
    const own = await enter(supplier, shopId, 'got', 1000, { mode: 'cash', date });
    return { ...pair, own, linkId: await pair.link() };
  }

  test('within three days is asked about, and is listed as missed only if it was sent', async () => {
    const { shop, supplier, supplierId, shopId, payment, link } = await parted(market);
    const date = shiftDay(supplier.clock.today(), -2);
    const own = await enter(supplier, shopId, 'got', 1000, { mode: 'cash', date });
    const unsent = await enter(shop, supplierId, 'gave', 700, { mode: 'cash' });
    const equal = await enter(supplier, shopId, 'got', 700, { mode: 'cash', date });
    const linkId = await link();
    expect((await fetchMissedRecord(supplier, linkId, payment)).lookalikeIds).toEqual([own]);
    expect((await fetchMissedRecord(supplier, linkId, unsent)).lookalikeIds).toEqual([equal]);
    expect(await missedIds(supplier, linkId)).not.toContain(unsent);
  });

  test('on a far day is added only by someone who has seen their own', async () => {
    const { supplier, payment, own, linkId, agreeOn, takeIn, sync } = await writtenDaysAgo(10);
    await agreeOn(linkId, 7500);
    const missed = await fetchMissedRecord(supplier, linkId, payment);
    expect(missed.lookalikeIds).toEqual([own]);

    await takeInMissedRecord(supplier, linkId, { ...missed, lookalikeIds: [] });
    await sync();
    expect([cash(supplier), refusalCodes(supplier)]).toEqual([1000, ['stale']]);
    await takeIn(supplier, linkId, payment);
    expect([cash(supplier), refusalCodes(supplier)]).toEqual([2000, []]);
  });

  test('after linking again is pointed out while it waits', async () => {
    const { supplier, shopId, payment, link, sync } = await parted(market);
    const linkId = await link();
    const own = await enter(supplier, shopId, 'got', 1000, { mode: 'cash' });
    await sync();
    expect((await fetchMissedRecord(supplier, linkId, payment)).lookalikeIds).toEqual([own]);
  });
});

test('a record that its author edits or voids after it was shown is not added', async () => {
  const { shop, supplier, supplierId, payment, goodsReturn, link } = await parted(market);
  const linkId = await link();
  for (const id of [payment, goodsReturn])
    await takeInMissedRecord(supplier, linkId, await fetchMissedRecord(supplier, linkId, id));
  await enter(shop, supplierId, 'gave', 9000, { id: payment, mode: 'cash' });
  await voidDocument(shop, goodsReturn);
  await syncAll(shop, supplier);
  expect([cash(supplier), refusalCodes(supplier)]).toEqual([0, ['stale', 'notFound']]);
});

test('notes, references and goods that were never sent do not cross, and the money does', async () => {
  const { shop, supplier, shopId, kilos, sacks, sale, link, agreeOn, takeIn, debts, badges } =
    await parted(market);
  const secret = await newProduct(supplier, 'Gopon oil', { unit: 'bottle', price: 100 });
  const privately = { note: 'Gopon note', reference: 'Gopon 1', receiptNo: 'Gopon 2' };
  const grown = billOf(supplier, 'sale', shopId, [
    [sacks, 1, 3400],
    [secret, 2, 100],
  ]);
  await record(supplier, { ...grown, ...privately, id: sale });
  const unsent = await record(supplier, {
    ...billOf(supplier, 'sale', shopId, [[secret, 9, 100]], 300),
    ...privately,
  });
  const linkId = await link();
  await agreeOn(linkId, 8300);

  const heard = [await market.call(shop, 'GET', `/links/${linkId}/starting-balance`)];
  for (const id of [sale, unsent]) {
    heard.push(await market.call(shop, 'GET', `/links/${linkId}/missed/${id}`));
    await takeIn(shop, linkId, id);
  }
  heard.push(await market.call(shop, 'GET', '/sync/pull?since=0'));
  expect(heard.map(({ text }) => text).join()).not.toMatch(new RegExp(`Gopon|bottle|${secret.id}`));
  expect([debts(), cash(shop), stockOf(shop, kilos)]).toEqual([[8300, 8300], -1300, 145]);
  expect(await badges()).toEqual(MATCHED);
});

test('a partner’s record with someone else cannot be asked for', async () => {
  const { shop, supplier, sacks, link } = await parted(market);
  const other = await record(
    supplier,
    billOf(supplier, 'sale', undefined, [[sacks, 1, 3400]], 3400),
  );
  const linkId = await link();
  await expect(fetchMissedRecord(shop, linkId, other)).rejects.toMatchObject({ code: 'notFound' });
});
