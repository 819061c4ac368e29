import { expect, test } from 'vitest';
import { exportBooks } from '@/services/account/export/exports';
import { reverseDocument } from '@/services/trade/corrections';
import { bytesOf, sheetsIn } from '../stock/import/files';
import { openMarket } from '../support/market';
import { agree } from '../support/proposals';
import { correctLines, record, sendBack } from '../trade/bills';
import { partners } from '../trade/pair';
import { publish, visit } from './sharing';

const market = openMarket();

const wordsOf = async (phone, subject) =>
  (await visit(await publish(phone, subject))).words.replace(/\d+ \w{3,4} \d{4}/g, 'DAY');

test('a receipt shows the right version and its returns, and a statement the difference', async () => {
  const { shop, supplier, shopId, sacks, purchase } = await partners(market);
  const bill = await agree(shop, supplier, await record(shop, purchase()));
  await agree(supplier, shop, await correctLines(supplier, bill, [[sacks, 2, 3300]]));
  await agree(supplier, shop, await sendBack(supplier, bill, 0, 0.5));
  await sendBack(supplier, bill, 0, 1);

  const receipt = await wordsOf(supplier, { documentId: bill, contactId: shopId });
  expect(receipt).toContain('You bought ৳6,600.00 This was corrected later.');
  expect(receipt).toMatch(/You returned goods DAY Rice 0.5 sacks? ৳1,650.00/);
  expect(receipt).toContain('DAY · Not yet accepted by both sides. Rice 1 sack ৳3,300.00');
  expect(receipt).toContain('Total after returns ৳4,950.00');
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
