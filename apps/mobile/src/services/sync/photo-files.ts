import type { PhotoStore } from '@/device/device';

/** Accounts that share a phone share its photo store, so a key starts with its owner. */
export function photoKey(userId: string, photoId: string): string {
  return `${userId}_${photoId}`;
}

export async function erasePhotos(photos: PhotoStore, userId: string): Promise<void> {
  const prefix = photoKey(userId, '');
  for (const key of await photos.ids()) if (key.startsWith(prefix)) await photos.remove(key);
}
