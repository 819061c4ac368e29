import { DAY_MS, MINUTE_MS, shiftDay } from '@jorakhata/domain/calendar';
import { Wakeups } from '@jorakhata/server/books/wakeups';
import { PushTurns } from '@jorakhata/server/sync/push-turns';
import { expect, test } from 'vitest';
import { fetchSignedInPhones, signOutPhone } from '@/services/account/sign-out';
import { saveDocument } from '@/services/documents';
import { acceptProposal } from '@/services/trade/answers';
import { closeOrder, rescheduleOrder } from '@/services/trade/deliveries/orders';
import { requestChange, withdrawRequest } from '@/services/trade/edit-requests';
import { openNodePhone } from '../../dev/stand-ins/node-phone';
import { newProduct } from '../counter/counter';
import { query } from '../support/database';
import { openMarket } from '../support/market';
import {
  addCustomer,
  due,
  enter,
  freshNumber,
  refusalCodes,
  stateOf,
  syncAll,
} from '../support/phones';
import { agree, documentOn, proposalOn } from '../support/proposals';
import { billOf } from '../trade/bills';
import { promisedOrder } from '../trade/deliveries/round';

let now = Date.now();
const market = openMarket({ now: () => now, callingCodes: ['880'], dailySmsLimit: 3 });
const askForCode = async (phone) =>
  (await market.call(undefined, 'POST', '/auth/request-code', { phone })).body.code;

test('codes go only to the set countries, and stop for the day at the limit', async () => {
  expect(await askForCode('+919876543210')).toBe('otherCountry');
  for (let sent = 0; sent < 3; sent++) expect(await askForCode(freshNumber())).toBeUndefined();
  expect(await askForCode(freshNumber())).toBe('smsPaused');
  expect(market.server.sentSms).toHaveLength(3);
  now += DAY_MS;
  expect(await askForCode(freshNumber())).toBeUndefined();
});

test('the 51st session ends the one unused for longest, and any one can be signed out', async () => {
  const shop = await market.shop();
  const idle = await market.phoneOf(shop);
  now += DAY_MS;
  await shop.sync.once();
  for (let count = 2; count < 50; count++) await market.server.sessionFor(shop.phone);
  now += MINUTE_MS;
  const newest = await market.phoneOf(shop);
  await expect(idle.sync.once()).rejects.toMatchObject({ code: 'signedOut' });

  const { phones } = await fetchSignedInPhones(shop);
  expect([phones.length, phones.at(-1).isThisPhone]).toEqual([50, true]);
  await signOutPhone(shop, phones[0].id);
  await expect(newest.sync.once()).rejects.toMatchObject({ code: 'signedOut' });
});

test('a 51st waiting pull is refused, and writes still get through', async () => {
  const shop = await market.shop();
  const path = `/sync/pull?since=${stateOf(shop).position.cursor}&wait=50`;
  const pulls = Array.from({ length: 50 }, () => market.call(shop, 'GET', path));
  await expect.poll(() => market.server.app.get(Wakeups).subscriberCount(shop.userId)).toBe(50);
  expect((await market.call(shop, 'GET', path)).status).toBe(429);

  await addCustomer(shop);
  await shop.sync.once();
  for (const { body } of await Promise.all(pulls)) expect(body.changes).toHaveLength(1);
});

test('past the limits on pushes a write stays queued, and goes later', async () => {
  const [shop, neighbour] = [await market.shop(), await market.shop()];
  const turns = market.server.app.get(PushTurns);
  const karim = await addCustomer(shop, 'Karim', 500);

  let finish;
  const held = new Promise((resolve) => (finish = resolve));
  const pushes = Array.from({ length: 50 }, () => turns.run(shop.userId, () => held));
  await expect(shop.sync.once()).rejects.toMatchObject({ code: 'tooManyRequests' });
  await addCustomer(neighbour);
  await neighbour.sync.once();
  finish();
  await Promise.all(pushes);

  now += MINUTE_MS;
  for (let count = 0; count < 1200; count++) await turns.run(shop.userId, () => held);
  await expect(shop.sync.once()).rejects.toMatchObject({ code: 'tooManyRequests' });
  now += MINUTE_MS;
  await shop.sync.once();
  expect([due(await market.phoneOf(shop), karim), refusalCodes(shop)]).toEqual([500, []]);
});

test('a 31st revision is kept for review, and the 30th can still be accepted', async () => {
  const { shop, supplier, supplierId, shopId } = await market.linkedShops();
  const id = await enter(shop, supplierId, 'got', 100);
  await shop.sync.once();
  for (let taka = 1; taka <= 31; taka++) {
    const record = await shop.books.read.get('document', id);
    await saveDocument(shop, { ...record, amountPaisa: taka * 100 });
    await shop.sync.once();
  }
  expect(refusalCodes(shop)).toEqual(['tooManyEdits']);
  await supplier.sync.once();
  await acceptProposal(supplier, stateOf(supplier).openProposals.get(id));
  await syncAll(supplier, shop);
  expect([due(shop, supplierId), due(supplier, shopId)]).toEqual([-30, 30]);
});

test('a 31st edit request is refused, and the proposal can still be accepted', async () => {
  const { shop, supplier, supplierId, shopId } = await market.linkedShops();
  const id = await enter(shop, supplierId, 'got', 100);
  await syncAll(shop, supplier);
  for (let count = 1; count <= 31; count++) {
    await requestChange(supplier, await proposalOn(supplier, id), { amountPaisa: count * 100 });
    if (count <= 30) await withdrawRequest(supplier, await proposalOn(supplier, id));
    await supplier.sync.once();
  }
  expect(refusalCodes(supplier)).toEqual(['tooManyEdits']);
  await agree(shop, supplier, id);
  expect([due(shop, supplierId), due(supplier, shopId)]).toEqual([-100, 100]);
});

test('a 31st day for an order is refused, and the order can still be closed', async () => {
  const { shop, supplier, id, sync, left } = await promisedOrder(market.shop);
  const inDays = (days) => shiftDay('2030-03-01', days);
  for (let days = 1; days <= 30; days++) await rescheduleOrder(supplier, id, inDays(days));
  await syncAll(supplier, shop);
  expect(refusalCodes(supplier)).toEqual(['tooManyEdits']);
  for (const phone of [shop, supplier])
    expect((await documentOn(phone, id)).dueOn).toBe('2030-03-30');
  await closeOrder(shop, id);
  await sync();
  expect(left()).toEqual([[], []]);
});

test('a long bill stops taking revisions once its history has a million characters', async () => {
  const { shop, supplier, supplierId, shopId } = await market.linkedShops();
  const goods = await newProduct(shop, 'Rice '.repeat(15).trim(), { price: 2 });
  const bill = billOf(shop, 'purchase', supplierId, Array(1000).fill([goods, 1, 1]));
  let takaOff = 0;
  for (; refusalCodes(shop).length === 0 && takaOff < 12; takaOff++) {
    const discounted = { discountPaisa: takaOff * 100, totalPaisa: (1000 - takaOff) * 100 };
    await saveDocument(shop, { ...((await documentOn(shop, bill.id)) ?? bill), ...discounted });
    await shop.sync.once();
  }
  expect(refusalCodes(shop)).toEqual(['tooManyEdits']);
  await agree(shop, supplier, bill.id);
  const { history, revision } = await proposalOn(supplier, bill.id);
  expect(JSON.stringify(history).length).toBeLessThan(1_400_000);
  expect([revision, due(supplier, shopId)]).toEqual([takaOff - 1, 1000 - (revision - 1)]);
});

test('old checkpoints are pruned, and a phone that holds one just carries on', async () => {
  const shop = await market.shop();
  const away = await market.phoneOf(shop);
  const karim = await addCustomer(shop);
  for (const days of [0, 0, 0, 0, 100, 100]) {
    now += days * DAY_MS;
    await enter(shop, karim, 'gave', 1);
    await shop.sync.once();
  }
  const kept = await query(market.database.url, 'select from marks where owner_id = $1', [
    shop.userId,
  ]);
  expect(kept.rowCount).toBe(3);

  const back = await openNodePhone(away.device, await market.server.sessionFor(shop.phone));
  const refusals = [];
  back.network = (call, deliver) =>
    deliver(call).catch((error) => Promise.reject((refusals.push(error.code), error)));
  await back.sync.once();
  expect([due(back, karim), refusals]).toEqual([6, []]);
});
