import { shiftDay } from '@jorakhata/domain/calendar';
import { amountLine } from '@jorakhata/domain/counter/line';
import { expect, test } from 'vitest';
import { saveProfile } from '@/services/account/profile';
import { saveDocument, voidDocument } from '@/services/documents';
import { profit, returnGoods } from '../counter/counter';
import { openMarket } from '../support/market';
import { addCustomer, enter, taka } from '../support/phones';
import { publish, sell, visit } from './sharing';

const market = openMarket();

async function shopWith(name = 'Karim', businessName?: string) {
  const shop = await market.shop(businessName);
  return { shop, contactId: await addCustomer(shop, name) };
}

test('a statement shows that contact’s live entries and nothing else', async () => {
  const { shop, contactId } = await shopWith();
  const other = await addCustomer(shop, 'Salma');
  await enter(shop, other, 'gave', 777, { note: 'Sari' });
  await enter(shop, contactId, 'got', 200, { date: '2027-01-03' });
  await enter(shop, contactId, 'gave', 500, { date: '2027-01-02', note: 'Rice' });
  await voidDocument(shop, await enter(shop, contactId, 'gave', 888));

  expect((await visit(await publish(shop, { contactId }))).words).toBe(
    'Rahim Store Statement · Karim Your due ৳300.00 ' +
      'You gave 3 Jan 2027 ৳200.00 Your due ৳300.00 ' +
      'You got 2 Jan 2027 Rice ৳500.00 Your due ৳500.00 Kept with Jorakhata',
  );
});

test('a page follows its owner’s language, and never says "Your due" to a creditor', async () => {
  const { shop, contactId } = await shopWith();
  await enter(shop, contactId, 'got', 125_000);
  await saveProfile(shop, { language: 'bn' });
  const { words, source } = await visit(await publish(shop, { contactId }));
  expect(source).toContain('lang="bn"');
  expect(words).toContain('আপনি পাবেন ৳১,২৫,০০০.০০');
  expect(words).not.toMatch(/আপনার বাকি|\d/);
});

test('a receipt and a return show prices, and neither cost nor profit', async () => {
  const { shop, contactId } = await shopWith();
  await enter(shop, contactId, 'gave', 777, { date: '2027-01-01' });
  const date = '2027-01-02';
  const sale = await sell(shop, { contactId, date });
  const receipt = await visit(await publish(shop, { contactId, documentId: sale.id }));
  expect(receipt.words).toBe(
    'Rahim Store Receipt · A-17 · 2 Jan 2027 Karim You bought ৳190.00 ' +
      'Miniket rice 2.5 kg × ৳80.00 ৳200.00 Discount −৳10.00 This bill ৳190.00 ' +
      'Previous due ৳777.00 Paid −৳150.00 Total due ৳817.00 Kept with Jorakhata',
  );

  const { id } = await returnGoods(shop, sale.id, { mode: 'credit' });
  expect(profit(shop)).toBe(21.94);
  const returned = await visit(await publish(shop, { contactId, documentId: id }));
  expect(returned.words).toContain(
    'Miniket rice 1 kg ৳76.00 Goods returned −৳76.00 Previous due ৳817.00 Refunded ৳0.00 Total due ৳741.00',
  );
  expect(receipt.source + returned.source).not.toMatch(/61\.?37/);
});

test('a sale that waits for a partner says so, and is not in the statement', async () => {
  const { supplier, shopId: contactId } = await market.linkedShops();
  const sale = await sell(supplier, { contactId });
  const receipt = await visit(await publish(supplier, { contactId, documentId: sale.id }));
  expect(receipt.words).toContain('Not yet accepted by both sides.');
  expect(receipt.words).not.toContain('Added to your due');
  expect((await visit(await publish(supplier, { contactId }))).words).toContain(
    'Nothing due ৳0.00 Waiting to be accepted, and not counted yet: you bought ৳190.00. ' +
      'If accepted, your due is ৳40.00. No entries yet.',
  );
});

test('a receipt closes when its sale is voided or moved to someone else', async () => {
  const { shop, contactId } = await shopWith();
  const [voided, moved] = [await sell(shop), await sell(shop, { contactId })];
  const addresses = [
    await publish(shop, { documentId: voided.id }),
    await publish(shop, { documentId: moved.id, contactId }),
  ];
  for (const address of addresses) expect((await visit(address)).status).toBe(200);

  await voidDocument(shop, voided.id);
  await saveDocument(shop, {
    ...moved,
    contactId: await addCustomer(shop, 'Salma'),
  });
  await shop.sync.once();
  for (const address of addresses) expect((await visit(address)).status).toBe(404);
});

test('users’ text stays text', async () => {
  const typed = '<b>x</b> & "=1+1"';
  const { shop, contactId } = await shopWith(typed, typed);
  const line = { ...amountLine(typed, taka(200)), unit: typed };
  const sale = await sell(shop, {
    contactId,
    reference: typed,
    receiptNo: typed,
    items: [line],
  });
  await enter(shop, contactId, 'gave', 1, { note: typed });
  for (const [subject, times] of [
    [{ contactId }, 5],
    [{ contactId, documentId: sale.id }, 7],
  ] as const) {
    const { source } = await visit(await publish(shop, subject));
    expect(source).not.toContain('<b>x');
    expect(source.split('&lt;b&gt;x&lt;/b&gt; &amp; &quot;=1+1&quot;')).toHaveLength(times + 1);
  }
});

test('a page is neither cached nor indexed, and loads nothing', async () => {
  const { shop, contactId } = await shopWith();
  const { headers, source } = await visit(await publish(shop, { contactId }));
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'text/html; charset=utf-8',
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringMatching(/^default-src 'none';/),
  });
  expect(source).not.toMatch(/<script|src=|url\(|https?:/);
});

test('a long history is paged, with the running balance carried across pages', async () => {
  const { shop, contactId } = await shopWith();
  for (let count = 0; count < 120; count++) {
    await enter(shop, contactId, 'gave', 1, { date: shiftDay('2026-01-01', count % 7) });
  }
  const address = await publish(shop, { contactId });
  const pages: number[][] = [];
  for (let next: string | undefined = address; next;) {
    const { source, words } = await visit(next);
    pages.push([...words.matchAll(/2026 ৳1\.00 Your due ৳(\d+)/g)].map(([, due]) => Number(due)));
    next = /rel="next" href="([^"]+)"/.exec(source)?.[1];
  }
  expect(pages.map(({ length }) => length)).toEqual([50, 50, 20]);
  expect(pages.flat()).toEqual(Array.from({ length: 120 }, (_, index) => 120 - index));
  expect((await visit(`${address}?page=99`)).words).toContain('Page 3 / 3');
  for (const page of ['0', 'two', '1.5', '1e99'])
    expect((await visit(`${address}?page=${page}`)).words).toContain('Page 1 / 3');
});

test('a link opens with anything after its token, and a broken one gets a page', async () => {
  const { shop, contactId } = await shopWith();
  const address = await publish(shop, { contactId });
  for (const ending of ['/', '/?page=0', '.', '।', '/more/', '%', '?page=1&page=2'])
    expect((await visit(address + ending)).words).toContain('Statement · Karim');
  for (const broken of [address.slice(0, -22), address.slice(0, -23), address + 'a'.repeat(200)])
    expect((await visit(broken)).words).toContain('This link is no longer active');
});
