import { DAY_MS } from '@jorakhata/domain/calendar';
import { MAX_PHOTO_BYTES, MAX_PHOTOS } from '@jorakhata/server/sync/photos';
import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addProduct, changeProduct } from '@/services/stock/products';
import { erasePhotos, photoKey } from '@/services/sync/photo-files';
import { fetchPhoto, keepPhoto } from '@/services/sync/photos';
import { openNodePhone, perfectNetwork } from '../../dev/stand-ins/node-phone';
import { query } from '../support/database';
import { openMarket } from '../support/market';
import {
  enter,
  lostReplies,
  noNetwork,
  type Phone,
  refusalCodes,
  restart,
  syncAll,
} from '../support/phones';

const market = openMarket();
const statusOf = async (user: Phone | undefined, id: string) =>
  (await market.call(user, 'GET', `/photos/${id}`)).status;
const upload = (user: Phone, jpeg: string, id: string = randomUUID()) =>
  market.call(user, 'POST', `/photos/${id}`, { jpeg });

function jpegOf(bytes = 2000) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(bytes - 3)]).toString(
    'base64',
  );
}

async function photographedProduct(phone: Phone) {
  const jpeg = jpegOf();
  const photoId = await keepPhoto(phone, jpeg);
  const { id } = await addProduct(phone, { name: 'Rice', salePricePaisa: 7500, photoId });
  return { productId: id, photoId, jpeg };
}

test("a photo taken offline survives a restart, and reaches the owner's other phone for good", async () => {
  const offline = await market.shop();
  offline.network = noNetwork;
  const { photoId, jpeg } = await photographedProduct(offline);
  const phone = await restart(offline);
  expect(await fetchPhoto(phone, photoId)).toContain(jpeg);

  phone.network = (call, deliver) =>
    (call.path.startsWith('/photos') ? lostReplies : perfectNetwork)(call, deliver);
  await expect(phone.sync.once()).rejects.toThrow();
  phone.network = perfectNetwork;
  await phone.sync.once();
  expect(refusalCodes(phone)).toEqual([]);

  const other = await market.phoneOf(phone);
  expect(await fetchPhoto(other, photoId)).toContain(jpeg);
  other.network = noNetwork;
  expect(await fetchPhoto(other, photoId)).toContain(jpeg);
});

test("nobody else can see, replace or delete an entry's photo, not even the linked partner", async () => {
  const { shop, supplier, supplierId } = await market.linkedShops();
  const jpeg = jpegOf();
  const photoId = await keepPhoto(shop, jpeg);
  const entryId = await enter(shop, supplierId, 'gave', 500, { photoId });
  await syncAll(shop, supplier);

  const pulled = (await market.call(supplier, 'GET', '/sync/pull')).text;
  expect(pulled).toContain(entryId);
  expect(pulled).not.toContain(photoId);
  expect(await statusOf(supplier, photoId)).toBe(404);
  expect(await statusOf(undefined, photoId)).toBe(401);
  await upload(supplier, jpegOf(), photoId);
  await market.call(supplier, 'POST', `/photos/${photoId}/release`, {});
  expect(await fetchPhoto(await market.phoneOf(shop), photoId)).toContain(jpeg);
});

test("accounts on one phone neither see nor erase each other's photos", async () => {
  const owner = await market.shop();
  const guest = await openNodePhone(owner.device, (await market.shop()).session);
  const { photoId } = await photographedProduct(owner);
  await photographedProduct(guest);
  await expect(fetchPhoto(guest, photoId)).rejects.toMatchObject({ code: 'notFound' });
  await erasePhotos(guest.device.photos, guest.userId);
  expect(await owner.device.photos.ids()).toEqual([photoKey(owner.userId, photoId)]);
});

test('a photo leaves the server with the last record that shows it', async () => {
  const phone = await market.shop();
  const { productId, photoId } = await photographedProduct(phone);
  const duplicate = await addProduct(phone, { name: 'Atap rice', salePricePaisa: 6000, photoId });
  await changeProduct(phone, productId, { photoId: undefined });
  await phone.sync.once();
  expect(await statusOf(phone, photoId)).toBe(200);
  await changeProduct(phone, duplicate.id, { photoId: undefined });
  await phone.sync.once();
  expect(await statusOf(phone, photoId)).toBe(404);
  expect(refusalCodes(phone)).toEqual([]);
});

test('a photo from an abandoned form is never sent, and is cleared away in time', async () => {
  const phone = await market.shop();
  const { photoId: saved } = await photographedProduct(phone);
  const abandoned = await keepPhoto(phone, jpegOf());
  await phone.sync.once();
  expect(await statusOf(phone, abandoned)).toBe(404);

  phone.device.now = () => Date.now() + 3 * DAY_MS;
  const recent = await keepPhoto(phone, jpegOf());
  expect(await phone.device.photos.ids()).toEqual(
    [saved, recent].map((id) => photoKey(phone.userId, id)),
  );
});

test('only a JPEG of up to 1 MB is taken', async () => {
  const phone = await market.shop();
  expect((await upload(phone, jpegOf(MAX_PHOTO_BYTES))).status).toBe(200);
  expect((await upload(phone, jpegOf(MAX_PHOTO_BYTES + 1))).body.code).toBe('tooLarge');
  expect((await upload(phone, jpegOf(2.9e6))).body.code).toBe('tooLarge');
  expect((await upload(phone, btoa('<svg/>'))).body.message).toContain('Not a JPEG');
  expect((await upload(phone, '/9j/not base64')).body.code).toBe('invalid');
});

test('a full account takes no new photo, and still answers a repeat of its last', async () => {
  const phone = await market.shop();
  const filling = `insert into photos select $1, gen_random_uuid(), '' from generate_series(2, $2)`;
  await query(market.database.url, filling, [phone.userId, MAX_PHOTOS]);
  const last = randomUUID();
  expect((await upload(phone, jpegOf(), last)).status).toBe(200);
  expect((await upload(phone, jpegOf(), last)).status).toBe(200);
  expect((await upload(phone, jpegOf())).body.code).toBe('limitReached');
});

test('deleting an account deletes its photos', async () => {
  const [leaver, stayer, id] = [await market.shop(), await market.shop(), randomUUID()];
  for (const user of [leaver, stayer]) expect((await upload(user, jpegOf(), id)).status).toBe(200);
  await market.call(leaver, 'POST', '/account/delete');
  const { rows } = await query(market.database.url, 'select owner_id from photos where id = $1', [
    id,
  ]);
  expect(rows).toEqual([{ owner_id: stayer.userId }]);
});
