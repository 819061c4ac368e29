import { linkAddress, newLinkToken } from '@jorakhata/domain/ledger/statement-link';
import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { revokeLinks, sharedLinks } from '@/services/ledger/statement-links';
import { shareLink } from '../../dev/acting/sharing';
import { openMarket } from '../support/market';
import { addCustomer, refusalCodes, restart, syncAll } from '../support/phones';
import { publish, sell, visit } from './sharing';

const market = openMarket();
const freshLink = () => ({ id: randomUUID(), token: newLinkToken(randomBytes) });
const pageOf = (token: string) => visit(linkAddress(market.server.url, token));

async function shopWithKarim() {
  const shop = await market.shop();
  const contactId = await addCustomer(shop);
  await shop.sync.once();
  return { shop, contactId };
}

test('a link made offline survives a restart, is reused, and opens once it has synced', async () => {
  const shop = await market.shop();
  const subject = { documentId: (await sell(shop)).id };
  const { token } = await shareLink(shop, subject);
  expect((await pageOf(token)).status).toBe(404);

  const restarted = await restart(shop);
  expect((await shareLink(restarted, subject)).token).toBe(token);
  await restarted.sync.once();
  expect((await pageOf(token)).words).toContain('Miniket rice');
  expect(await sharedLinks(restarted.books, 10)).toMatchObject([
    { link: { token }, receipt: { receiptNo: 'A-17' } },
  ]);
});

test('revoking closes the links of both phones, and sharing again makes a new one', async () => {
  const { shop, contactId } = await shopWithKarim();
  const second = await market.phoneOf(shop);
  const receipt = await publish(shop, {
    contactId,
    documentId: (await sell(shop, { contactId })).id,
  });
  const addresses = [await publish(shop, { contactId }), await publish(second, { contactId })];
  for (const address of addresses) expect((await visit(address)).status).toBe(200);

  await revokeLinks(second, { contactId });
  await syncAll(second, shop);
  expect((await visit(await publish(shop, { contactId }))).status).toBe(200);
  expect((await visit(receipt)).status).toBe(200);
  for (const address of addresses) {
    const { words } = await visit(address);
    expect(words).toContain('This link is no longer active');
    expect(words).not.toMatch(/Karim|Rahim/);
  }
  expect([...refusalCodes(shop), ...refusalCodes(second)]).toEqual([]);
});

test('repeated calls succeed, and do not bring a revoked link back', async () => {
  const { shop, contactId } = await shopWithKarim();
  const body = { ...freshLink(), contactId };
  const revoke = `/statements/${body.token}/revoke`;
  for (const path of ['/statements', revoke, revoke, '/statements']) {
    expect((await market.call(shop, 'POST', path, body)).status).toBe(200);
  }
  expect((await pageOf(body.token)).status).toBe(404);
});

test('nobody else can share a user’s books, or take or revoke their link', async () => {
  const { shop, contactId } = await shopWithKarim();
  const other = await shopWithKarim();
  const documentId = (await sell(shop)).id;
  const { token } = await shareLink(shop, { contactId });
  await shop.sync.once();

  const attempts = [
    ['/statements', { ...freshLink(), contactId }, 422],
    ['/statements', { ...freshLink(), documentId }, 404],
    ['/statements', { id: randomUUID(), token, contactId: other.contactId }, 409],
    [`/statements/${token}/revoke`, {}, 404],
  ] as const;
  for (const [path, body, status] of attempts) {
    expect((await market.call(other.shop, 'POST', path, body)).status).toBe(status);
    expect((await market.call(undefined, 'POST', path, body)).status).toBe(401);
  }
  expect((await pageOf(token)).status).toBe(200);
  await other.shop.sync.once();
  expect(await sharedLinks(other.shop.books, 10)).toEqual([]);
});

test('bad input is refused, and a cut-off link reads as inactive', async () => {
  const { shop, contactId } = await shopWithKarim();
  const good = { ...freshLink(), contactId };
  const bodies = [
    {},
    [],
    freshLink(),
    { ...good, token: 'short' },
    { ...good, token: 'ক'.repeat(22) },
    { ...good, contactId: 'Karim' },
  ];
  for (const body of bodies)
    expect((await market.call(shop, 'POST', '/statements', body)).status).toBe(422);
  expect((await market.call(shop, 'POST', '/statements', '{')).status).toBe(400);
  expect((await market.call(shop, 'POST', '/statements/short/revoke', {})).status).toBe(422);
  for (const token of ['short', '%00']) {
    expect(await pageOf(token)).toMatchObject({
      status: 404,
      words: expect.stringContaining('no longer active'),
    });
  }
});
