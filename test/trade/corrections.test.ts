import { acceptanceProblem } from '@jorakhata/domain/trade/acceptance-problem';
import { termsTotal } from '@jorakhata/domain/trade/terms';
import { describe, expect, test } from 'vitest';
import { correctionsOf, ledgerOf } from '@/database/history';
import { rejectProposal } from '@/services/trade/answers';
import { reverseDocument } from '@/services/trade/corrections';
import { costPrice, profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { cash, enter, type Phone, refusalCodes, taka } from '../support/phones';
import { agree, correctedOn, documentOn, proposalOn, waiting } from '../support/proposals';
import { correct, record, sendBack } from './bills';
import { MATCHED, partners } from './pair';

const market = openMarket();

const twice = (code: string) => [code, code];

/** What each phone's own books say stands in the way of a correction. */
const obstaclesOn = (phones: Phone[], id: string, originalId: string) =>
  Promise.all(
    phones.map(async (phone) =>
      acceptanceProblem({
        proposal: await proposalOn(phone, id),
        own: await documentOn(phone, id),
        corrected: await correctedOn(phone, originalId),
      }),
    ),
  );

test('a correction points to its original in both books, and corrects both cashboxes', async () => {
  const { shop, supplier, supplierId, debts, badges } = await partners(market);
  const paid = await agree(
    shop,
    supplier,
    await enter(shop, supplierId, 'gave', 5000, { mode: 'cash' }),
  );
  const id = await correct(supplier, paid, { amountPaisa: taka(500) });
  await agree(supplier, shop, id);

  expect([debts(), cash(shop), cash(supplier)]).toEqual([[-500, -500], -500, 500]);
  expect(await correctionsOf(shop.books, paid)).toMatchObject([{ id, recordedBy: 'partner' }]);
  expect(await correctionsOf(supplier.books, paid)).toMatchObject([{ id, recordedBy: 'me' }]);
  expect(await badges()).toEqual(MATCHED);
});

describe('the cap on returns', () => {
  test('is checked again at accept, when two returns each fitted on their own', async () => {
    const { shop, supplier, kilos, sacks, purchase, sync, debts, badges } = await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const [first, second] = [await sendBack(shop, bill, 0, 75), await sendBack(shop, bill, 0, 50)];
    await sync();
    expect(await obstaclesOn([shop, supplier], second, bill)).toEqual([undefined, undefined]);
    await agree(shop, supplier, first);
    expect(await obstaclesOn([shop, supplier], second, bill)).toEqual(twice('overReturned'));
    await agree(shop, supplier, second);
    expect(refusalCodes(supplier)).toEqual(['overReturned']);
    expect([debts(), stockOf(supplier, sacks)]).toEqual([[1700, 1700], 29.5]);

    await rejectProposal(supplier, await proposalOn(supplier, second));
    await sync();
    expect(stockOf(shop, kilos)).toBe(45);
    expect(await badges()).toEqual(MATCHED);
  });

  test('counts what the other side returned, in its own units', async () => {
    const { shop, supplier, purchase, debts } = await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const shops = await sendBack(shop, bill, 0, 51);
    await agree(supplier, shop, await sendBack(supplier, bill, 0, 1));
    await agree(shop, supplier, shops);
    expect([refusalCodes(supplier), debts()]).toEqual([['overReturned'], [3400, 3400]]);
  });

  test('is free again once a return is reversed', async () => {
    const { shop, supplier, kilos, sacks, purchase, debts } = await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const mistaken = await agree(shop, supplier, await sendBack(shop, bill, 0, 100));
    await agree(supplier, shop, await reverseDocument(supplier, mistaken));
    await agree(shop, supplier, await sendBack(shop, bill, 0, 50));
    expect([debts(), stockOf(shop, kilos), stockOf(supplier, sacks)]).toEqual([
      [3400, 3400],
      70,
      29,
    ]);
  });
});

describe('a reversal', () => {
  test.for([0, 2000, 6800])('undoes every effect of a purchase with ৳%i paid', async (paid) => {
    const { shop, supplier, shopId, kilos, sacks, purchase, sync, debts, badges } =
      await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase(paid)));
    const id = await reverseDocument(supplier, bill);
    await sync();
    expect([stockOf(shop, kilos), costPrice(shop, kilos), profit(supplier)]).toEqual([
      120, 67.67, 300,
    ]);
    expect(termsTotal((await proposalOn(shop, id)).terms)).toBe(taka(6800));

    await agree(supplier, shop, id);
    expect([debts(), cash(shop), cash(supplier), profit(supplier)]).toEqual([[0, 0], 0, 0, 0]);
    expect([stockOf(shop, kilos), costPrice(shop, kilos), stockOf(supplier, sacks)]).toEqual([
      20, 66, 30,
    ]);
    expect(await ledgerOf(supplier.books, shopId)).toMatchObject([
      { id, correctsId: bill },
      { id: bill, reversedById: id },
    ]);
    expect(await badges()).toEqual(MATCHED);
  });

  test('posts once when both sides send one', async () => {
    const { shop, supplier, purchase, debts } = await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const [shops, suppliers] = [
      await reverseDocument(shop, bill),
      await reverseDocument(supplier, bill),
    ];
    await agree(shop, supplier, shops);
    await agree(supplier, shop, suppliers);
    expect([waiting(shop), debts()]).toEqual([[], [0, 0]]);
  });

  test('is refused once goods have gone back, at accept and at entry', async () => {
    const { shop, supplier, purchase, debts } = await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const reversal = await reverseDocument(supplier, bill);
    await agree(shop, supplier, await sendBack(shop, bill, 0, 50));
    expect(await obstaclesOn([shop, supplier], reversal, bill)).toEqual(twice('alreadyCorrected'));
    await agree(supplier, shop, reversal);
    expect([refusalCodes(shop), debts()]).toEqual([['alreadyCorrected'], [3400, 3400]]);
    await expect(reverseDocument(shop, bill)).rejects.toMatchObject({ code: 'alreadyCorrected' });
  });

  test('closes a correction that was waiting', async () => {
    const { shop, supplier, purchase, debts } = await partners(market);
    const bill = await agree(shop, supplier, await record(shop, purchase()));
    const discount = await correct(shop, bill, { discountPaisa: 100, totalPaisa: taka(6799) });
    await agree(supplier, shop, await reverseDocument(supplier, bill));
    expect((await proposalOn(shop, discount)).history.at(-1).action).toBe('outdate');
    await agree(shop, supplier, discount);
    expect([waiting(shop), debts()]).toEqual([[], [0, 0]]);
  });
});
