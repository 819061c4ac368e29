import { expect, onTestFinished, test, vi } from 'vitest';
import { unsentCount } from '@/database/outbox';
import { Unreachable } from '@/services/api';
import { addProduct, changeProduct } from '@/services/stock/products';
import { keepPhoto } from '@/services/sync/photos';
import { restoreReviewItem, reviewItems } from '@/services/sync/review';
import { perfectNetwork } from '../../dev/stand-ins/node-phone';
import { openMarket } from '../support/market';
import {
  addCustomer,
  due,
  enter,
  noNetwork,
  refusalCodes,
  restart,
  stateOf,
} from '../support/phones';

const market = openMarket();
const onUploads = (network) => (call, deliver) =>
  (call.body?.jpeg ? network : perfectNetwork)(call, deliver);

async function shopWithPhoto() {
  const shop = await market.shop();
  const karim = await addCustomer(shop);
  const photoId = await keepPhoto(shop, '/9j/2Q==');
  const rice = await addProduct(shop, { name: 'Rice', salePricePaisa: 7500, photoId });
  const dueOnServer = async () => due(await market.phoneOf(shop), karim);
  const isOnServer = async () =>
    (await market.call(shop, 'GET', `/photos/${photoId}`)).status === 200;
  return { shop, karim, rice, dueOnServer, isOnServer };
}

test('an open app sends and pulls while a photo is on its way, and sends the photo once', async () => {
  const { shop, karim, dueOnServer, isOnServer } = await shopWithPhoto();
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  const upload = vi.fn((call, deliver) => held.then(() => deliver(call)));
  shop.network = onUploads(upload);
  onTestFinished(shop.sync.start());
  await expect.poll(() => upload).toHaveBeenCalled();

  for (let count = 0; count < 5; count++) await enter(shop, karim, 'gave', 10);
  await expect.poll(dueOnServer).toBe(50);
  const other = await market.phoneOf(shop);
  await enter(other, karim, 'gave', 7);
  await other.sync.once();
  await expect.poll(() => due(shop, karim)).toBe(57);

  letThrough();
  await expect.poll(() => unsentCount(stateOf(shop).position)).toBe(0);
  expect([await isOnServer(), upload.mock.calls.length]).toEqual([true, 1]);
});

test('a photo that keeps failing holds up nothing, and is still queued after a restart', async () => {
  const { shop, karim, dueOnServer, isOnServer } = await shopWithPhoto();
  shop.network = onUploads(noNetwork);
  for (const owed of [10, 20]) {
    await enter(shop, karim, 'gave', 10);
    await expect(shop.sync.once()).rejects.toThrow(Unreachable);
    expect(await dueOnServer()).toBe(owed);
  }
  shop.network = perfectNetwork;
  await (await restart(shop)).sync.once();
  expect(await isOnServer()).toBe(true);
});

test.each([
  ['cannot be read', () => Promise.reject(new Error('I/O error'))],
  ['is gone', () => Promise.resolve(undefined)],
])('a photo that %s goes to review alone, and can be tried again', async (_, read) => {
  const { shop, karim, dueOnServer, isOnServer } = await shopWithPhoto();
  vi.spyOn(shop.device.photos, 'read').mockImplementationOnce(read);
  for (let count = 0; count < 5; count++) await enter(shop, karim, 'gave', 10);
  await shop.sync.once();
  expect([await dueOnServer(), refusalCodes(shop)]).toEqual([50, ['notFound']]);

  await restoreReviewItem(shop, reviewItems(stateOf(shop))[0]);
  await shop.sync.once();
  expect([await isOnServer(), refusalCodes(shop)]).toEqual([true, []]);
});

test('a photo that was removed before its upload does not stay on the server', async () => {
  const { shop, rice, isOnServer } = await shopWithPhoto();
  await changeProduct(shop, rice.id, { photoId: undefined });
  await shop.sync.once();
  expect([await isOnServer(), refusalCodes(shop)]).toEqual([false, []]);
});
