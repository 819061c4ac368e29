import { Refusal } from '@jorakhata/domain/sync/refusal';
import { expect, onTestFinished, test, vi } from 'vitest';
import { unsentCount } from '@/database/outbox';
import { deleteAccount } from '@/services/account/account';
import { signOutOthers } from '@/services/account/sign-out';
import { Unreachable } from '@/services/api';
import { saveGroupExpense } from '@/services/groups/expenses';
import { createGroup } from '@/services/groups/groups';
import { revokeLinks } from '@/services/ledger/statement-links';
import { acceptProposal } from '@/services/trade/answers';
import { sharedExpense } from '../../dev/acting/groups';
import { shareLink } from '../../dev/acting/sharing';
import { perfectNetwork } from '../../dev/stand-ins/node-phone';
import { openMarket } from '../support/market';
import {
  addCustomer,
  due,
  enter,
  offlinePhone,
  refusalCodes,
  stateOf,
  syncAll,
} from '../support/phones';

const market = openMarket();
const refusing = (code, details?) => () => Promise.reject(new Refusal(code, 'No', details));
const onPosts = (network) => (call, deliver) =>
  (call.method === 'POST' ? network : perfectNetwork)(call, deliver);
const unsent = (phone) => unsentCount(stateOf(phone).position);

test.each([
  ['a maintenance page', () => Promise.resolve('<h1>Back soon</h1>')],
  ['an empty 200', () => Promise.resolve('')],
  ['a gateway’s own JSON', () => Promise.resolve({ status: 'maintenance' })],
  ['no results', () => Promise.resolve({ answered: 0, untaken: [] })],
  ['our own 429', refusing('tooManyRequests', { retryAfterSeconds: 30 })],
  ['a demand for an update', refusing('updateNeeded')],
])('every write and queued call that is answered with %s is sent again', async (_, oddly) => {
  const { shop, supplier, supplierId, shopId } = await market.linkedShops();
  const contactId = await addCustomer(shop);
  const link = await shareLink(shop, { contactId });
  const groupId = await createGroup(shop, 'Mess', ['Jamal']);
  await enter(supplier, shopId, 'gave', 700);
  await syncAll(supplier, shop);

  const expense = sharedExpense(shop, groupId, 30_000);
  for (const act of [
    () => enter(shop, contactId, 'gave', 40),
    () => saveGroupExpense(shop, expense),
    () => revokeLinks(shop, { contactId }),
    () => acceptProposal(shop, [...stateOf(shop).openProposals.values()][0]),
  ]) {
    await act();
    shop.network = onPosts(oddly);
    await expect(shop.sync.once()).rejects.toThrow();
    expect([unsent(shop), refusalCodes(shop), due(shop, contactId)]).toEqual([1, [], 40]);
    shop.network = perfectNetwork;
    await shop.sync.once();
  }

  const other = await market.phoneOf(shop);
  expect([due(other, contactId), due(other, supplierId)]).toEqual([40, -700]);
  expect(await other.books.read.get('groupExpense', expense.id)).toBeDefined();
  expect((await market.call(undefined, 'GET', `/s/${link.token}`)).status).toBe(404);
});

test('a maintenance page is not taken for a pull, a deletion or a sign-out', async () => {
  const shop = await market.shop();
  shop.network = () => Promise.resolve('<h1>Back soon</h1>');
  for (const act of [() => shop.sync.once(), deleteAccount, signOutOthers])
    await expect(act(shop)).rejects.toThrow(Unreachable);
});

test('an outdated app does not empty damaged books that it could not fetch again', async () => {
  const shop = await market.shop();
  const karim = await addCustomer(shop, 'Karim', 500);
  await shop.sync.once();
  shop.books.state.setState({ isDamaged: true });
  shop.network = (call, deliver) =>
    call.path === '/health' ? deliver(call) : refusing('updateNeeded')();
  await expect(shop.sync.once()).rejects.toThrow(Refusal);
  expect([due(shop, karim), shop.sync.status.getState().needsUpdate]).toEqual([500, true]);
});

test('partners’ news arrives while pushes keep failing', async () => {
  const { shop, supplier, shopId } = await market.linkedShops();
  await addCustomer(shop);
  await enter(supplier, shopId, 'gave', 700);
  await supplier.sync.once();
  shop.network = onPosts(() => Promise.reject(new Unreachable()));
  await expect(shop.sync.once()).rejects.toThrow(Unreachable);
  expect([stateOf(shop).openProposals.size, unsent(shop)]).toEqual([1, 1]);
  expect(shop.sync.status.getState().connection).toBe('offline');
});

test('one write that gets a whole push refused goes to review alone', async () => {
  const shop = await market.shop();
  const karim = await addCustomer(shop);
  const ids = [];
  for (const amount of [1, 2, 4, 8, 16]) ids.push(await enter(shop, karim, 'gave', amount));
  shop.network = (call, deliver) =>
    JSON.stringify(call).includes(ids[2]) ? refusing('tooLarge')() : deliver(call);
  await shop.sync.once();
  expect([due(shop, karim), refusalCodes(shop)]).toEqual([27, ['tooLarge']]);
});

test('a phone waits as long as a 429 asks, and reports no fault', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const phone = await offlinePhone();
  const network = (phone.network = vi.fn(refusing('tooManyRequests', { retryAfterSeconds: 60 })));
  const stop = phone.sync.start();
  await vi.advanceTimersByTimeAsync(119_000);
  await stop();
  expect([network.mock.calls.length, phone.device.reported]).toEqual([2, []]);
});
