import { shiftDay } from '@jorakhata/domain/calendar';
import { expect, test, vi } from 'vitest';
import { onlyOnPhoneCount, signOut, signOutOthers } from '@/services/account/sign-out';
import { Unreachable } from '@/services/api';
import { changeContact } from '@/services/ledger/contacts';
import { openMarket } from '../support/market';
import { addCustomer, stateOf } from '../support/phones';
import { launch } from './signed-in';

const market = openMarket();

test('signing out ends the session, and takes the books, export and reminders off the phone', async () => {
  const shop = await market.shop();
  const id = await addCustomer(shop, 'Karim', 1);
  await changeContact(shop, id, { collectionDate: shiftDay(shop.clock.today(), 1) });
  await shop.sync.once();
  const { account } = await launch(shop);
  await expect.poll(() => shop.device.notifier.scheduled).toHaveLength(1);

  const forgetFile = vi.spyOn(shop.device.sharer, 'forgetFile');
  await signOut(account, 'erase');
  expect(forgetFile).toHaveBeenCalledOnce();
  for (const { values } of [shop.device.storage, shop.device.files])
    expect([...values]).toEqual([['preferences/1', '{"keptUserIds":[]}']]);
  expect(await shop.device.cache.keys()).toEqual([]);
  expect(await shop.device.tokens.read()).toBeUndefined();
  expect(shop.device.notifier.scheduled).toEqual([]);
  expect((await market.call(shop, 'GET', '/sync/pull')).status).toBe(401);
  expect(stateOf(await market.phoneOf(shop)).contact.has(id)).toBe(true);
});

test('changes kept at an offline sign-out reach their own account later, and no other', async () => {
  const [shop, neighbour] = [await market.shop(), await market.shop('Neighbour')];
  const { device } = shop;
  const first = await launch(shop);
  await first.account.close();
  first.shop.api = () => Promise.reject(new Unreachable());
  const id = await addCustomer(first.shop);
  expect(onlyOnPhoneCount(stateOf(first.shop))).toBe(1);
  await signOut(first.account, 'keep');

  const second = await launch({ device, session: await market.server.sessionFor(neighbour.phone) });
  await second.shop.sync.once();
  expect(stateOf(second.shop).contact.size).toBe(0);
  await signOut(second.account, 'erase');

  const third = await launch({ device, session: await market.server.sessionFor(shop.phone) });
  await third.shop.sync.once();
  expect(stateOf(await market.phoneOf(shop)).contact.has(id)).toBe(true);
});

test('signing out other phones leaves this one signed in', async () => {
  const shop = await market.shop();
  const lost = await market.phoneOf(shop);
  await signOutOthers(shop);
  await expect(lost.sync.once()).rejects.toMatchObject({ code: 'signedOut' });
  expect((await market.call(shop, 'GET', '/sync/pull')).status).toBe(200);
});

test('deleting the account ends as usual when only its reply is lost', async () => {
  const { account, shop } = await launch(await market.shop());
  await account.close();
  const { api } = shop;
  shop.api = () => Promise.reject(new Unreachable());
  await expect(account.delete()).rejects.toThrow(Unreachable);
  expect(account.state.getState().shop).toBe(shop);

  shop.api = (call) => api(call).then(() => Promise.reject(new Unreachable()));
  await account.delete();
  expect(account.state.getState()).toEqual({});
  expect([...shop.device.storage.values.keys()]).toEqual(['preferences/1']);
});
