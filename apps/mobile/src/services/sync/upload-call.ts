import type { QueuedRequest } from '@/database/tables';
import type { SyncContext } from './context';
import { photoKey } from './photo-files';

/** Nothing if another phone took the photo, as with a restored or copied record. */
export async function uploadOf(
  { device, userId }: SyncContext,
  photoId: string,
): Promise<QueuedRequest | undefined> {
  const key = photoKey(userId, photoId);
  if ((await device.photos.uriOf(key)) === undefined) return undefined;
  return { action: 'uploadPhoto', subjectId: photoId, path: `/photos/${photoId}`, photoKey: key };
}
