import { shiftDay } from '@jorakhata/domain/calendar';
import { rangeStatementContent } from '@jorakhata/domain/ledger/pages/statement-page';
import { WORDING } from '@jorakhata/domain/ledger/pages/wording';
import { linkAddress } from '@jorakhata/domain/ledger/statement-link';
import { expect, test } from 'vitest';
import { saveProfile } from '@/services/account/profile';
import { saveDocument } from '@/services/documents';
import { memoOf, printedPage, statementBetween } from '@/services/ledger/printing';
import { publishLink, statementLinkFor } from '@/services/ledger/statement-links';
import { openMarket } from '../support/market';
import { addCustomer, enter } from '../support/phones';
import { publish, sell, visit, wordsIn } from './sharing';

const market = openMarket();

async function memo(phone, id, wording = WORDING.en) {
  const content = await memoOf(phone.books, await phone.books.read.get('document', id), wording);
  return wordsIn(printedPage(phone, wording, [content], 'roll'));
}

async function shopOwed(amount) {
  const shop = await market.shop();
  const contactId = await addCustomer(shop, 'Karim');
  await enter(shop, contactId, amount > 0 ? 'gave' : 'got', Math.abs(amount), {
    date: '2026-12-01',
  });
  return { shop, contactId };
}

test('a memo has the shop, the sum of the due and lines to sign, in either language', async () => {
  const { shop, contactId } = await shopOwed(10_000);
  await saveProfile(shop, { address: '12 Old Bazar', shopPhone: '01700-000002' });
  const { id } = await sell(shop, { contactId, date: '2027-01-02', note: 'Slow payer' });

  expect(await memo(shop, id)).toBe(
    'Rahim Store 12 Old Bazar 01700-000002 Memo · A-17 · 2 Jan 2027 Karim ' +
      'Miniket rice 2.5 kg × ৳80.00 ৳200.00 Discount −৳10.00 This bill ৳190.00 ' +
      'Previous due ৳10,000.00 Paid −৳150.00 Total due ৳10,040.00 Received by Seller Kept with Jorakhata',
  );
  expect(await memo(shop, id, WORDING.bn)).toContain(
    'এই বিল ৳১৯০.০০ আগের বাকি ৳১০,০০০.০০ জমা −৳১৫০.০০ মোট বাকি ৳১০,০৪০.০০',
  );
});

test('a reprint and the receipt page keep the due of the bill’s own time', async () => {
  const { shop, contactId } = await shopOwed(10_000);
  // As with an order, the bill takes its id before the payment and happens after it.
  const id = shop.clock.newId();
  await enter(shop, contactId, 'got', 1000);
  await sell(shop, { id, contactId });
  const first = await memo(shop, id);
  await enter(shop, contactId, 'got', 2000);
  await enter(shop, contactId, 'gave', 70, { date: shiftDay(shop.clock.today(), 1) });

  const sums = 'Previous due ৳9,000.00 Paid −৳150.00 Total due ৳9,040.00';
  expect(first).toContain(sums);
  expect(await memo(shop, id)).toBe(first);
  expect((await visit(await publish(shop, { contactId, documentId: id }))).words).toContain(sums);
});

test('a memo adds up for a customer in credit, and for a supplier', async () => {
  const { shop, contactId } = await shopOwed(-500);
  expect(await memo(shop, (await sell(shop, { contactId })).id)).toContain(
    'This bill ৳190.00 Owed to you before −৳500.00 Paid −৳150.00 You will get ৳460.00',
  );
  expect(await memo(shop, (await sell(shop, { contactId, kind: 'purchase' })).id)).toContain(
    'This bill ৳190.00 Owed to you before ৳460.00 Paid −৳150.00 You will get ৳500.00',
  );
});

test('a memo names what waited before it, and counts itself once', async () => {
  const { supplier, shopId: contactId } = await market.linkedShops();
  await enter(supplier, contactId, 'got', 30, { mode: 'cash' });
  const { id } = await sell(supplier, { contactId });
  await enter(supplier, contactId, 'got', 5, { mode: 'cash' });

  const sums = /Total due ৳40.00 Waiting[^:]*: you paid ৳30.00. If accepted, your due is ৳10.00/;
  expect(await memo(supplier, id)).toMatch(sums);
  expect((await visit(await publish(supplier, { contactId, documentId: id }))).words).toMatch(sums);
});

test('a link that was shared without the due never starts to show it', async () => {
  const { shop, contactId } = await shopOwed(777);
  const subject = { contactId, documentId: (await sell(shop, { contactId })).id };
  const { showsDue, ...asFirstReleased } = await statementLinkFor(shop, subject);
  await publishLink(shop, asFirstReleased);
  const sentAgain = await publish(shop, subject);
  expect(sentAgain).toBe(linkAddress(shop.device.apiUrl, asFirstReleased.token));

  const cashSale = await sell(shop);
  const toPasserBy = await publish(shop, { documentId: cashSale.id });
  await saveDocument(shop, { ...cashSale, contactId });
  await shop.sync.once();

  for (const address of [sentAgain, toPasserBy]) {
    const { words } = await visit(address);
    expect(words).toContain('Total ৳190.00');
    expect(words).not.toMatch(/777|817|Previous/);
  }
});

test('a statement of some days runs from its opening balance to its closing one', async () => {
  const { shop, contactId } = await shopOwed(1000);
  await sell(shop, { contactId, date: '2026-12-10', note: 'Slow payer' });
  await enter(shop, contactId, 'got', 300, { date: '2026-12-20', note: 'By his son' });
  await enter(shop, contactId, 'gave', 55, { date: '2026-12-21' });
  async function between(from, to) {
    const statement = await statementBetween(shop.books, contactId, { from, to });
    return wordsIn(rangeStatementContent(WORDING.en, 'Karim', statement).main.source);
  }

  expect(await between('2026-12-10', '2026-12-20')).toBe(
    'Opening balance Your due ৳1,000.00 ' +
      'You bought 10 Dec 2026 · A-17 Total ৳190.00 Paid ৳150.00 ৳40.00 Your due ৳1,040.00 ' +
      'You gave 20 Dec 2026 By his son ৳300.00 Your due ৳740.00 Closing balance Your due ৳740.00',
  );
  expect(await between('2026-12-11', '2026-12-19')).toBe(
    'Opening balance Your due ৳1,040.00 Closing balance Your due ৳1,040.00',
  );
});
