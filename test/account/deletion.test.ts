import { Pushes } from '@jorakhata/server/sync/pushes';
import { expect, test } from 'vitest';
import { ledgerOf } from '@/database/history';
import { deleteAccount } from '@/services/account/account';
import { Unreachable } from '@/services/api';
import { addProduct } from '@/services/stock/products';
import { keepPhoto } from '@/services/sync/photos';
import { messOf, nets, spend } from '../groups/mess';
import { publish, sell, visit } from '../ledger/sharing';
import { backUp } from '../support/database';
import { openMarket } from '../support/market';
import {
  addCustomer,
  due,
  enter,
  freshNumber,
  inviteNumber,
  link,
  refusalCodes,
  stateOf,
  syncAll,
} from '../support/phones';
import { agree } from '../support/proposals';
import { launch } from './signed-in';

const market = openMarket();
const JPEG = '/9j/AAAA';

/** The table and the owner of each row that holds the text. */
async function rowsWith(text: string) {
  return Object.entries(await backUp(market.database.url)).flatMap(([table, rows]) =>
    rows.filter((row) => JSON.stringify(row).includes(text)).map((row) => [table, row.owner_id]),
  );
}

test('no row names a deleted user, and only two hashes are left once their partner goes too', async () => {
  const before = await backUp(market.database.url);
  const { a: shop, b: supplier, groupId } = await messOf(market);
  await spend(shop, groupId, 300);
  const { supplierId: contactId } = await link(shop, supplier);
  await enter(shop, contactId, 'gave', 100, { photoId: await keepPhoto(shop, JPEG) });
  await addProduct(shop, { name: 'Salt', salePricePaisa: 4000 }, { qty: 5000 });
  await inviteNumber(shop, freshNumber());
  const addresses = [
    await publish(shop, { contactId }),
    await publish(shop, { documentId: (await sell(shop)).id }),
  ];
  expect(refusalCodes(shop)).toEqual([]);

  await deleteAccount(shop);
  expect(await rowsWith(shop.userId)).toEqual([]);
  expect(await rowsWith(shop.phone)).toEqual([['contacts', supplier.userId]]);
  for (const address of addresses)
    expect((await visit(address)).words).toContain('This link is no longer active');

  await deleteAccount(supplier);
  expect(await backUp(market.database.url)).toEqual({
    ...before,
    deleted_accounts: Array(2).fill({ user_id_hash: expect.any(String) }),
  });
});

test('a partner keeps every entry, and what was waiting becomes their own', async () => {
  const [supplier, shop] = [await market.shop('Haji Traders'), await market.shop()];
  const { supplierId: shopId } = await link(supplier, shop);
  const sale = await sell(supplier, { contactId: shopId });
  await agree(supplier, shop, sale.id);
  await enter(supplier, shopId, 'gave', 60);
  await syncAll(shop, supplier);
  await market.call(undefined, 'POST', '/auth/request-code', { phone: shop.phone });
  expect(due(supplier, shopId)).toBe(40);

  await deleteAccount(shop);
  await supplier.sync.once();
  for (const phone of [supplier, await market.phoneOf(supplier)]) {
    expect(due(phone, shopId)).toBe(100);
    expect(await ledgerOf(phone.books, shopId, 10)).toMatchObject([
      { kind: 'entry' },
      { id: sale.id, linkState: 'accepted' },
    ]);
    expect([...stateOf(phone).link.values()]).toMatchObject([{ status: 'ended' }]);
  }
  expect(await rowsWith(shop.phone)).toEqual([['contacts', supplier.userId]]);
});

test('a group carries on without its founder', async () => {
  const { a, b, groupId } = await messOf(market);
  await spend(a, groupId, 300);
  await a.sync.once();
  await deleteAccount(a);
  await spend(b, groupId, 30);
  await b.sync.once();
  for (const phone of [b, await market.phoneOf(b)])
    expect(nets(phone, groupId)).toEqual([190, -80, -110]);
});

test('invitations sent are withdrawn, and whoever sent one learns nothing', async () => {
  const [shop, invited, inviter] = [await market.shop(), await market.shop(), await market.shop()];
  await inviteNumber(shop, invited.phone);
  await inviteNumber(inviter, shop.phone);
  await syncAll(shop, inviter);
  const { cursor } = stateOf(inviter).position;

  await deleteAccount(shop);
  await syncAll(invited, inviter);
  expect([...stateOf(invited).link.values()]).toMatchObject([{ status: 'withdrawn' }]);
  expect(stateOf(inviter).position.cursor).toBe(cursor);
});

test('only the caller’s own account can be deleted', async () => {
  const [shop, other] = [await market.shop(), await market.shop()];
  const body = { userId: shop.userId };
  expect((await market.call(undefined, 'POST', '/account/delete', body)).status).toBe(401);
  expect((await market.call(other, 'POST', '/account/delete', body)).status).toBe(200);
  expect((await market.call(shop, 'GET', '/sync/pull')).status).toBe(200);
});

test('the phone is emptied only once the server has answered, and the number can start afresh', async () => {
  const shop = await market.shop();
  await keepPhoto(shop, JPEG);
  const { account, shop: launched } = await launch(shop);
  const { api } = launched;

  launched.api = () => Promise.reject(new Unreachable());
  await expect(account.delete()).rejects.toThrow(Unreachable);
  const contactId = await addCustomer(launched);
  await expect.poll(() => rowsWith(contactId)).toHaveLength(1);

  launched.api = api;
  await account.delete();
  expect(account.state.getState()).toEqual({});
  for (const { values } of [shop.device.storage, shop.device.files])
    expect([...values]).toEqual([['preferences/1', '{"keptUserIds":[]}']]);
  expect(await shop.device.cache.keys()).toEqual([]);
  expect(await shop.device.photos.ids()).toEqual([]);
  expect(stateOf(await market.phoneOf(shop)).contact.size).toBe(0);
});

test('a push that was let in just before the deletion is refused as signed out', async () => {
  const shop = await market.shop();
  const other = await market.phoneOf(shop);
  await enter(shop, await addCustomer(other), 'gave', 100);
  shop.network = async (call, deliver) => {
    if (call.path !== '/sync/push') return deliver(call);
    await deleteAccount(other);
    return market.server.app.get(Pushes).take(shop.userId, call.body);
  };
  await expect(shop.sync.once()).rejects.toMatchObject({ code: 'signedOut' });
});
