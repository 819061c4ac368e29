import { shiftDay } from '@jorakhata/domain/calendar';
import { day } from '@jorakhata/domain/fields/stored';
import { photoSchema } from '@jorakhata/domain/sync/photo';
import pLimit from 'p-limit';
import { unsentCount } from '@/database/outbox';
import { type Action, runAction } from '../action';
import { parseReply } from '../api';
import type { ShopSession } from '../shop-session';
import { photoKey } from './photo-files';
import { SPARE_PHOTO } from './queue-photos';

/** Stores a photo on the phone and gives its id. Saving a record with that id uploads it. */
export function keepPhoto(shop: ShopSession, jpeg: string): Promise<string> {
  return runAction(shop, async (action) => {
    await dropSparePhotos(action);
    const photoId = shop.clock.newId();
    await shop.device.photos.write(photoKey(shop.userId, photoId), jpeg);
    action.keepLocally(SPARE_PHOTO + photoId, shop.clock.today());
    return photoId;
  });
}

/** Deletes unused photos, except recent ones (an open form may have them) or while uploads wait. */
async function dropSparePhotos(action: Action): Promise<void> {
  const { shop, state } = action;
  if (unsentCount(state.position) > 0 || state.refused.size > 0) return;
  const yesterday = shiftDay(shop.clock.today(), -1);
  for (const [photoId, since] of await shop.books.read.range('local', { prefix: SPARE_PHOTO })) {
    if (day.parse(since) >= yesterday) continue;
    await shop.device.photos.remove(photoKey(shop.userId, photoId));
    action.keepLocally(SPARE_PHOTO + photoId, undefined);
  }
}

/** A screenful of downloads at once would starve sync on a weak signal. */
const fewAtOnce = pLimit(2);

/** An address to show the photo from. One that another phone took is downloaded once and kept. */
export async function fetchPhoto(
  { api, device, userId }: ShopSession,
  photoId: string,
  signal?: AbortSignal,
): Promise<string | undefined> {
  const key = photoKey(userId, photoId);
  const kept = await device.photos.uriOf(key);
  if (kept) return kept;
  const reply = await fewAtOnce(() => api({ method: 'GET', path: `/photos/${photoId}`, signal }));
  await device.photos.write(key, parseReply(photoSchema, reply).jpeg);
  return device.photos.uriOf(key);
}
