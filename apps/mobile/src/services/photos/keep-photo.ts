import { shiftDay } from '@jorakhata/domain/calendar/day';
import { day } from '@jorakhata/domain/fields/stored';
import { unsentCount } from '@/database/outbox';
import { act, type Action } from '../action';
import type { Khata } from '../khata';
import { photoKey } from './photo-files';
import { SPARE_PHOTO } from './queue-photos';

/** Stores a photo on the phone and gives its id. Saving a record with that id uploads it. */
export function keepPhoto(khata: Khata, jpeg: string): Promise<string> {
  return act(khata, async (action) => {
    await dropSparePhotos(action);
    const photoId = khata.clock.newId();
    await khata.device.photos.write(photoKey(khata.userId, photoId), jpeg);
    action.keepLocally(SPARE_PHOTO + photoId, khata.clock.today());
    return photoId;
  });
}

/** A recent one may be in an open form, and any may be needed by an upload that has yet to succeed. */
async function dropSparePhotos(action: Action): Promise<void> {
  const { khata, state } = action;
  if (unsentCount(state.position) > 0 || state.refused.size > 0) return;
  const yesterday = shiftDay(khata.clock.today(), -1);
  for (const [photoId, since] of await khata.books.read.range('local', { prefix: SPARE_PHOTO })) {
    if (day.parse(since) >= yesterday) continue;
    await khata.device.photos.remove(photoKey(khata.userId, photoId));
    action.keepLocally(SPARE_PHOTO + photoId, undefined);
  }
}
