import { photoSchema } from '@jorakhata/domain/sync/photo';
import pLimit from 'p-limit';
import type { ShopSession } from '../shop-session';
import { photoKey } from './photo-files';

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
  await device.photos.write(key, photoSchema.parse(reply).jpeg);
  return device.photos.uriOf(key);
}
