import { queueRequest } from '@/database/outbox';
import type { QueuedRequest } from '@/database/tables';
import type { Transaction } from '@/database/transaction';
import type { SyncContext } from './context';
import { photoKey } from './photo-files';

/** Prefix of the local keys that hold the day since which a photo is unused by any record. */
export const SPARE_PHOTO = 'sparePhoto/';

export const UPLOAD_PHOTO = 'uploadPhoto';

function photoOf(record: { id: string; photoId?: string } | undefined): string | undefined {
  return record?.photoId;
}

/**
 * Queues an upload for each photo that the transaction's records gained, and a release for each
 * they lost. So records are sent before photos, and an abandoned form's photo is never uploaded.
 */
export async function queuePhotos(context: SyncContext, transaction: Transaction): Promise<void> {
  for (const table of ['product', 'document'] as const) {
    const saved = transaction.changes(table);
    if (saved.size === 0) continue;
    const before = await transaction.before(table, [...saved.keys()]);
    for (const [id, record] of saved) {
      const [lost, gained] = [photoOf(before.get(id)), photoOf(record)];
      if (gained && gained !== lost) await queueUpload(context, transaction, gained);
      if (lost && lost !== gained) await queueRelease(context, transaction, lost);
    }
  }
}

async function queueUpload(
  context: SyncContext,
  transaction: Transaction,
  photoId: string,
): Promise<void> {
  const request = await photoUploadRequest(context, photoId);
  if (!request) return;
  transaction.set('local', SPARE_PHOTO + photoId, undefined);
  await queueRequest(transaction, request, []);
}

function queueRelease(
  context: SyncContext,
  transaction: Transaction,
  photoId: string,
): Promise<void> {
  transaction.set('local', SPARE_PHOTO + photoId, context.clock.today());
  const path = `/photos/${photoId}/release`;
  return queueRequest(transaction, { action: 'releasePhoto', subjectId: photoId, path }, []);
}

/** Releases an unused photo again after its upload, as the first release may have come too early. */
export async function releaseIfSpare(
  context: SyncContext,
  transaction: Transaction,
  photoId: string,
): Promise<void> {
  if (await transaction.get('local', SPARE_PHOTO + photoId))
    await queueRelease(context, transaction, photoId);
}

/** The request that uploads a photo. Undefined if the photo is not on this phone. */
export async function photoUploadRequest(
  { device, userId }: SyncContext,
  photoId: string,
): Promise<QueuedRequest | undefined> {
  const key = photoKey(userId, photoId);
  if ((await device.photos.uriOf(key)) === undefined) return undefined;
  return { action: UPLOAD_PHOTO, subjectId: photoId, path: `/photos/${photoId}`, photoKey: key };
}
