import { expect, onTestFinished, test, vi } from 'vitest';
import { Account } from '@/services/account/account';
import { nodeDevice } from '../../dev/stand-ins/node-device';
import { openMarket } from '../support/market';
import { addCustomer, due, enter, freshNumber, stateOf } from '../support/phones';

const market = openMarket();

async function signIn(account: Account, phone: string) {
  await account.requestCode(phone);
  await account.verify(phone, market.server.sentSms.at(-1).text.match(/\d{6}/)[0]);
  const { shop } = account.state.getState();
  await shop.sync.once();
  return shop;
}

test('a 401 leads to sign-in, and unsent writes wait for their own user', async () => {
  const elsewhere = await market.shop();
  const karim = await addCustomer(elsewhere);
  await elsewhere.sync.once();

  const device = nodeDevice(market.server.url);
  const before = new Account(device);
  await before.open();
  const shop = await signIn(before, elsewhere.phone);
  await before.close();
  await enter(shop, karim, 'gave', 500);
  await market.call(elsewhere, 'POST', '/auth/sign-out-others', {});

  const account = new Account(device);
  await account.open();
  account.startWork();
  onTestFinished(() => account.close());
  await vi.waitFor(
    () => expect(account.state.getState().expiredPhone).toBe(elsewhere.phone),
    20_000,
  );
  expect(account.state.getState().shop).toBeUndefined();

  const stranger = await signIn(account, freshNumber());
  expect(stateOf(stranger).balances.size + stateOf(stranger).refused.size).toBe(0);
  await account.leave('erase');

  await signIn(account, elsewhere.phone);
  await elsewhere.sync.once();
  expect(due(elsewhere, karim)).toBe(500);
});
