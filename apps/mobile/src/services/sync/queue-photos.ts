import type { Action } from '../action';
import { uploadOf } from './upload-call';

/** Marks, with the day, a photo on this phone that no saved record shows. */
export const SPARE_PHOTO = 'sparePhoto/';

function photoOf(record: { id: string; photoId?: string } | undefined): string | undefined {
  return record?.photoId;
}

/**
 * Follows an action's records with the photos that they gained and lost. The figures so travel
 * first, and a photo from an abandoned form never leaves the phone.
 */
export async function queuePhotos(action: Action): Promise<void> {
  for (const table of ['product', 'document'] as const) {
    const saved = action.transaction.changes(table);
    if (saved.size === 0) continue;
    const before = await action.transaction.before(table, [...saved.keys()]);
    for (const [id, record] of saved) {
      const [lost, gained] = [photoOf(before.get(id)), photoOf(record)];
      if (gained && gained !== lost) await upload(action, gained);
      if (lost && lost !== gained) await release(action, lost);
    }
  }
}

async function upload(action: Action, photoId: string): Promise<void> {
  const request = await uploadOf(action.shop, photoId);
  if (!request) return;
  action.keepLocally(SPARE_PHOTO + photoId, undefined);
  await action.request(request);
}

function release(action: Action, photoId: string): Promise<void> {
  action.keepLocally(SPARE_PHOTO + photoId, action.shop.clock.today());
  const path = `/photos/${photoId}/release`;
  return action.request({ action: 'releasePhoto', subjectId: photoId, path });
}
