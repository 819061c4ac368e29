import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Account, deleteAccount } from '@/services/account/account';
import { signOut } from '@/services/account/sign-out';
import { keepPhoto } from '@/services/sync/photos';
import { openMarket } from '../support/market';
import { launch } from './signed-in';

const market = openMarket();
const SOON = { timeout: 10_000 };

const storedOn = async ({ storage, files, cache, photos }) =>
  [
    ...(await storage.keys()),
    ...(await files.keys()),
    ...(await cache.keys()),
    ...(await photos.ids()),
  ].filter((key) => key !== 'preferences/1');

test('a deleted account’s other phone erases its books and photos', async () => {
  const shop = await market.shop();
  const other = await market.phoneOf(shop);
  await keepPhoto(other, '/9j/AAAA');
  const { account } = await launch(other);

  await deleteAccount(shop);
  await expect.poll(() => storedOn(other.device), SOON).toEqual([]);
  await expect.poll(account.state.getState, SOON).toEqual({});
});

test('a signed-out phone erases a deleted account’s books when it next starts', async () => {
  const shop = await market.shop();
  const other = await market.phoneOf(shop);
  await signOut((await launch(other)).account, 'keep');

  await deleteAccount(shop);
  expect(await storedOn(other.device)).not.toEqual([]);
  await new Account(other.device).open();
  await expect.poll(() => storedOn(other.device), SOON).toEqual([]);
});

test('books stay when only the session has ended, or the server has lost the account', async () => {
  const { device, session, phone } = await market.shop();
  for (const userId of [session.userId, randomUUID()]) {
    const { account } = await launch({ device, session: { ...session, userId } });
    await account.leave('keep', phone);
    expect(await storedOn(device)).toContainEqual(expect.stringContaining(userId));
  }
});
