import { WORDING } from '@jorakhata/domain/ledger/pages/wording';
import { expect, test } from 'vitest';
import { exportBooks } from '@/services/account/export/exports';
import { memoOf } from '@/services/ledger/printing';
import { reverseDocument } from '@/services/trade/corrections';
import { returnGoods } from '../counter/counter';
import { bytesOf, sheetsIn } from '../stock/import/files';
import { openMarket } from '../support/market';
import { addCustomer } from '../support/phones';
import { agree, documentOn } from '../support/proposals';
import { correctLines, record, sendBack } from '../trade/bills';
import { partners } from '../trade/pair';
import { publish, sell, visit, wordsIn } from './sharing';

const market = openMarket();

const undated = (words: string) => words.replace(/\d+ [A-Z]\w{2,3} \d{4}/g, 'DAY');
const wordsOf = async (phone, subject) =>
  undated((await visit(await publish(phone, subject))).words);

test('a refund is added back to the due that its goods came off', async () => {
  const shop = await market.shop();
  const contactId = await addCustomer(shop, 'Karim', 100);
  const sale = await sell(shop, { contactId });
  await returnGoods(shop, sale.id, { mode: 'cash' });
  expect(await wordsOf(shop, { documentId: sale.id, contactId })).toContain(
    'This bill ৳190.00 Goods returned −৳76.00 Refunded ৳76.00 Previous due ৳100.00 Paid −৳150.00 Total due ৳140.00',
  );
});

test('the previous due follows a later correction or reversal of what came before', async () => {
  const { shop, supplier, shopId, sacks, sale } = await partners(market);
  const agreed = async (sending) => agree(supplier, shop, await sending);
  const bill = await agreed(record(supplier, sale(2000)));
  await agreed(reverseDocument(supplier, await agreed(sendBack(supplier, bill, 0, 0.5))));
  const documentId = await agreed(sendBack(supplier, bill, 0, 1));
  await agreed(correctLines(supplier, bill, [[sacks, 2, 3300]]));

  const sums =
    'Goods returned −৳3,300.00 Previous due ৳4,600.00 Refunded ৳0.00 Total due ৳1,300.00';
  expect(await wordsOf(supplier, { documentId, contactId: shopId })).toContain(sums);
  const memo = await memoOf(supplier.books, await documentOn(supplier, documentId), WORDING.en);
  expect(wordsIn(memo.main.source)).toContain(sums);
});

test('a receipt shows the right version and its returns, and a statement the difference', async () => {
  const { shop, supplier, shopId, sacks, purchase } = await partners(market);
  const bill = await agree(shop, supplier, await record(shop, purchase()));
  await agree(supplier, shop, await correctLines(supplier, bill, [[sacks, 2, 3300]]));
  await agree(supplier, shop, await sendBack(supplier, bill, 0, 0.5));
  await sendBack(supplier, bill, 0, 1);

  const receipt = await wordsOf(supplier, { documentId: bill, contactId: shopId });
  const sums =
    'You returned goods DAY Rice 0.5 sacks ৳1,650.00 ' +
    'This bill ৳6,600.00 Goods returned −৳1,650.00 Previous due ৳0.00 Paid ৳0.00 Total due ৳4,950.00 ' +
    'Not yet accepted, so not taken off the total. You returned goods DAY Rice 1 sack ৳3,300.00 ' +
    'Waiting to be accepted, and not counted yet: returned goods ৳3,300.00. If accepted, your due is ৳1,650.00.';
  expect(receipt).toContain('Total after returns ৳4,950.00 This was corrected later.');
  expect(receipt).toContain(sums);
  const memo = await memoOf(supplier.books, await documentOn(supplier, bill), WORDING.en);
  expect(undated(wordsIn(memo.main.source))).toContain(sums);
  expect(await wordsOf(supplier, { contactId: shopId })).toContain(
    'Correction DAY ৳200.00 Your due ৳6,600.00 ' +
      'You bought DAY · A-1 Corrected later to ৳6,600.00 ৳6,800.00 Your due ৳6,800.00',
  );
});

test('a paid bill’s reversal shows the bill’s total', async () => {
  const { shop, supplier, shopId, purchase } = await partners(market);
  const bill = await agree(shop, supplier, await record(shop, purchase(6800)));
  const documentId = await agree(shop, supplier, await reverseDocument(shop, bill));

  const statement = await wordsOf(supplier, { contactId: shopId });
  expect(statement).toContain('Taken back in full DAY · A-1 Total ৳6,800.00 Paid ৳6,800.00');
  expect(statement).not.toMatch(/Taken back.*৳0\.00/);
  expect(await wordsOf(supplier, { documentId, contactId: shopId })).toContain(
    'Taken back in full ৳6,800.00',
  );
});

test('the export lists the first line and the difference, and sells at the right price', async () => {
  const { shop, supplier, sacks, purchase } = await partners(market);
  const bill = await agree(shop, supplier, await record(shop, purchase()));
  await agree(supplier, shop, await correctLines(supplier, bill, [[sacks, 2, 3300]]));

  const sheets = sheetsIn(await bytesOf(exportBooks(supplier, () => {})));
  expect(sheets.Ledger).toMatchObject([
    { Type: 'Sale', Gave: '6,800.00' },
    { Type: 'Correction', Got: '200.00', Balance: '6,600.00' },
  ]);
  expect(sheets['Sales and purchases']).toMatchObject([{ Total: '6,600.00' }]);
});
