import { shiftDay } from '@jorakhata/domain/calendar';
import { acceptanceProblem } from '@jorakhata/domain/trade/acceptance-problem';
import { changesBetween } from '@jorakhata/domain/trade/changes';
import { describe, expect, test } from 'vitest';
import { ledgerOf } from '@/database/history';
import { allTimeTotals } from '@/database/selectors';
import { acceptProposal } from '@/services/trade/answers';
import { correctDocument, reverseDocument } from '@/services/trade/corrections';
import { readProposalWithDocuments } from '@/services/trade/inbox';
import { costPrice, newProduct, profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { cash, enter, refusalCodes, stateOf, taka } from '../support/phones';
import { agree, documentOn, proposalOn, waiting } from '../support/proposals';
import { billOf, correct, correctLines, record, sendBack } from './bills';
import { MATCHED, partners, saySame, strangers } from './pair';

const market = openMarket();

const sales = (phone) => allTimeTotals(stateOf(phone)).salesPaisa / 100;
const ledgerLines = async (phone, contactId) =>
  (await ledgerOf(phone.books, contactId))
    .map((line) => line.changePaisa / 100)
    .sort((a, b) => a - b);

/** The shop wrote two sacks for ৳6,800, which cost the supplier ৳6,500. */
async function delivered(paid = 0) {
  const pair = await strangers(market);
  const { shop, supplier, purchase } = pair;
  const oil = await newProduct(supplier, 'Oil', {
    unit: 'bottle',
    stock: 50,
    cost: 160,
    price: 170,
  });
  await pair.link();
  return { ...pair, oil, bill: await agree(shop, supplier, await record(shop, purchase(paid))) };
}

describe('a bill', () => {
  test.for(['shop', 'supplier'])(
    'of ৳6,800 that the %s corrects to ৳6,600 leaves no debt once returned',
    async (who) => {
      const { shop, supplier, shopId, kilos, sacks, bill, sync, debts, badges } = await delivered();
      const [author, receiver, line] =
        who === 'shop'
          ? [shop, supplier, [kilos, 2, 3300, 50]]
          : [supplier, shop, [sacks, 2, 3300]];
      const id = await correctLines(author, bill, [line]);
      await sync();
      expect([debts(), sales(supplier)]).toEqual([[6800, 6800], 6800]);
      const { before, after } = (await proposalOn(receiver, id)).terms;
      expect(changesBetween(before, after)).toMatchObject([
        { part: 'price', from: taka(3400), to: taka(3300) },
        { part: 'total', from: taka(6800), to: taka(6600) },
      ]);

      await agree(author, receiver, id);
      expect([debts(), sales(supplier), profit(supplier)]).toEqual([[6600, 6600], 6600, 100]);
      expect([stockOf(shop, kilos), costPrice(shop, kilos)]).toEqual([120, 66]);
      expect(await ledgerLines(supplier, shopId)).toEqual([-200, 6800]);

      await agree(shop, supplier, await sendBack(shop, bill, 0, 100));
      expect([debts(), sales(supplier), stockOf(supplier, sacks)]).toEqual([[0, 0], 0, 30]);
      expect(await badges()).toEqual(MATCHED);
    },
  );

  test('gains, changes and loses lines in each side’s own products and units', async () => {
    const { shop, supplier, kilos, sacks, oil, bill, debts, badges } = await delivered();
    await agree(
      supplier,
      shop,
      await correctLines(supplier, bill, [
        [oil, 10, 170],
        [sacks, 3, 3400],
      ]),
    );
    const ownOil = [...stateOf(shop).product.values()].find(({ name }) => name === 'Oil');
    const stocks = () => [
      stockOf(shop, kilos),
      stockOf(shop, ownOil),
      stockOf(supplier, sacks),
      stockOf(supplier, oil),
    ];
    expect([debts(), stocks(), profit(supplier)]).toEqual([
      [11_900, 11_900],
      [170, 10, 27, 40],
      550,
    ]);

    await agree(shop, supplier, await correctLines(shop, bill, [[ownOil, 12, 170]]));
    await agree(shop, supplier, await sendBack(shop, bill, 0, 2));
    expect([debts(), stocks(), profit(supplier)]).toEqual([[1700, 1700], [20, 10, 30, 40], 100]);
    expect(await badges()).toEqual(MATCHED);
  });

  test('written in the wrong unit moves the right stock in both books', async () => {
    const { shop, supplier, kilos, sacks, bill } = await delivered();
    await agree(shop, supplier, await correctLines(shop, bill, [[kilos, 25, 68]]));
    expect([stockOf(shop, kilos), stockOf(supplier, sacks)]).toEqual([45, 29.5]);
  });

  test('takes another discount, payment, way of paying and day, and can then be reversed', async () => {
    const { shop, supplier, shopId, kilos, bill, debts, badges } = await delivered(2000);
    const date = shiftDay(shop.clock.today(), -2);
    const right = {
      discountPaisa: taka(100),
      totalPaisa: taka(6700),
      paidPaisa: taka(3000),
      mode: 'mobile',
      date,
    };
    await agree(shop, supplier, await correct(shop, bill, right));
    expect([debts(), cash(shop), cash(supplier)]).toEqual([[3700, 3700], 0, 0]);
    expect(stateOf(supplier).totals.get(date)).toMatchObject({
      salesPaisa: taka(6700),
      mobileInPaisa: taka(3000),
    });

    await agree(supplier, shop, await reverseDocument(supplier, bill));
    expect([debts(), sales(supplier), stockOf(shop, kilos)]).toEqual([[0, 0], 0, 20]);
    expect(await ledgerLines(supplier, shopId)).toEqual([-3700, -1100, 4800]);
    expect(await badges()).toEqual(MATCHED);
  });
});

describe('a return', () => {
  test('made earlier takes the right price and line, and can still be reversed', async () => {
    const { shop, supplier, shopId, kilos, sacks, oil, bill, debts, badges } = await delivered();
    const back = await agree(shop, supplier, await sendBack(shop, bill, 0, 50));
    await agree(
      supplier,
      shop,
      await correctLines(supplier, bill, [
        [oil, 1, 100],
        [sacks, 2, 3300],
      ]),
    );
    expect([debts(), sales(supplier), profit(supplier)]).toEqual([[3400, 3400], 3400, -10]);
    expect(await ledgerLines(supplier, shopId)).toEqual([-3400, 0, 6800]);
    expect((await documentOn(shop, back)).items).toMatchObject([
      { itemIndex: 1, totalPaisa: taka(3300) },
    ]);

    await agree(shop, supplier, await sendBack(shop, bill, 1, 50));
    expect([debts(), stockOf(shop, kilos)]).toEqual([[100, 100], 20]);
    await agree(shop, supplier, await reverseDocument(shop, back));
    expect([debts(), stockOf(supplier, sacks)]).toEqual([[3400, 3400], 29]);
    expect(await badges()).toEqual(MATCHED);
  });

  test('cannot be left larger than its bill', async () => {
    const { shop, supplier, sacks, bill } = await delivered();
    await agree(shop, supplier, await sendBack(shop, bill, 0, 75));
    await expect(correctLines(supplier, bill, [[sacks, 1, 3400]])).rejects.toMatchObject({
      code: 'belowReturns',
    });
  });

  test('at the old price is refused once the bill is corrected', async () => {
    const { shop, supplier, sacks, bill, debts } = await delivered();
    const back = await sendBack(shop, bill, 0, 50);
    await agree(supplier, shop, await correctLines(supplier, bill, [[sacks, 2, 3300]]));
    for (const { books } of [shop, supplier]) {
      expect(acceptanceProblem(await readProposalWithDocuments(books, back))).toBe('billChanged');
    }
    await agree(shop, supplier, back);
    expect([refusalCodes(supplier), debts()]).toEqual([['billChanged'], [6600, 6600]]);
  });

  test('accepted while a correction waits makes its author send the new difference', async () => {
    const { shop, supplier, sacks, bill, debts } = await delivered();
    const id = await correctLines(supplier, bill, [[sacks, 2, 3300]]);
    await agree(shop, supplier, await sendBack(shop, bill, 0, 50));
    await agree(supplier, shop, id);
    expect([refusalCodes(shop), debts()]).toEqual([['alreadyCorrected'], [3400, 3400]]);

    expect(await correctLines(supplier, bill, [[sacks, 2, 3300]])).toBe(id);
    await agree(supplier, shop, id);
    expect(debts()).toEqual([3300, 3300]);
  });
});

describe('a delivery that both wrote down', () => {
  test('is corrected in each side’s own lines', async () => {
    const { shop, supplier, supplierId, kilos, sacks, sale, sync, debts } = await partners(market);
    await record(shop, billOf(shop, 'purchase', supplierId, [[kilos, 100, 68]]));
    const bill = await record(supplier, sale());
    await sync();
    await sync();
    await saySame(shop, bill);
    await sync();

    await agree(supplier, shop, await correctLines(supplier, bill, [[sacks, 3, 3300]]));
    expect((await documentOn(shop, bill)).items).toMatchObject([
      { unit: 'kg', unitPricePaisa: taka(66) },
    ]);
    await agree(shop, supplier, await sendBack(shop, bill, 0, 50));
    expect([debts(), stockOf(shop, kilos), stockOf(supplier, sacks)]).toEqual([
      [6600, 6600],
      120,
      28,
    ]);
  });

  test('as a bill and a bare amount is corrected from either', async () => {
    const { shop, supplier, shopId, kilos, sacks, purchase, sync, debts, badges } =
      await partners(market);
    const id = await record(shop, purchase());
    await enter(supplier, shopId, 'gave', 6800);
    await sync();
    await saySame(supplier, id).then(sync);

    await agree(supplier, shop, await correctLines(supplier, id, [[sacks, 2, 3300]]));
    expect([debts(), stockOf(shop, kilos), costPrice(shop, kilos)]).toEqual([
      [6600, 6600],
      120,
      66,
    ]);
    await agree(shop, supplier, await correct(shop, id, { paidPaisa: taka(600), mode: 'cash' }));
    expect([debts(), cash(shop), cash(supplier)]).toEqual([[6000, 6000], -600, 600]);
    expect(await badges()).toEqual(MATCHED);
  });
});

describe('a ৳5,000 payment', () => {
  async function paid() {
    const pair = await partners(market);
    const { shop, supplier, supplierId } = pair;
    const id = await enter(shop, supplierId, 'gave', 5000, { mode: 'cash' });
    return { ...pair, payment: await agree(shop, supplier, id) };
  }

  test('that both correct and both accept at once takes one correction', async () => {
    const { shop, supplier, payment, sync, debts, badges } = await paid();
    const shops = await correct(shop, payment, { amountPaisa: taka(500) });
    const suppliers = await correct(supplier, payment, { amountPaisa: taka(550) });
    await sync();
    await sync();
    await acceptProposal(shop, await proposalOn(shop, suppliers));
    await acceptProposal(supplier, await proposalOn(supplier, shops));
    await Promise.all([shop.sync.once(), supplier.sync.once()]);
    await sync();

    const amount = (await proposalOn(shop, shops)).status === 'accepted' ? 500 : 550;
    expect([debts(), cash(shop), cash(supplier)]).toEqual([[-amount, -amount], -amount, amount]);
    expect([...refusalCodes(shop), ...refusalCodes(supplier), ...waiting(shop)]).toEqual(['stale']);
    expect(await badges()).toEqual(MATCHED);
  });

  test('refuses a correction of a version that is gone, from an open form or an offline phone', async () => {
    const { shop, supplier, payment, debts } = await paid();
    const offline = await market.phoneOf(shop);
    const opened = await documentOn(shop, payment);
    await correct(offline, payment, { amountPaisa: taka(500) });
    await agree(supplier, shop, await correct(supplier, payment, { mode: 'mobile' }));

    await offline.sync.once();
    expect([refusalCodes(offline), debts(), cash(shop)]).toEqual([
      ['alreadyCorrected'],
      [-5000, -5000],
      0,
    ]);
    await expect(correctDocument(shop, { ...opened, amountPaisa: 1 })).rejects.toMatchObject({
      code: 'alreadyCorrected',
    });
  });

  test('can change direction, but must change something', async () => {
    const { shop, supplier, payment, debts } = await paid();
    expect(await correct(shop, payment, { note: 'Only a reason' })).toBeUndefined();
    await agree(shop, supplier, await correct(shop, payment, { direction: 'got' }));
    expect([debts(), cash(shop), cash(supplier)]).toEqual([[5000, 5000], 5000, -5000]);
  });
});
