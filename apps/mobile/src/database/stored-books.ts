import type { CoreDevice } from '@/device/device';
import { CopiedValues, type CopyEvents, removeWhere } from './storage/copied-values';
import { RowStore } from './storage/row-store';
import { isPhoneOnly } from './table-kinds';
import { removeFormat1 } from './upgrade/format-1';

const FORMAT_VERSION = 2;

export type Stores = Pick<CoreDevice, 'storage' | 'files' | 'cache'>;

/** What each key of a user's books starts with, in all three stores. */
export function booksPrefix(userId: string): string {
  return `books/${FORMAT_VERSION}/${userId}/`;
}

export function openRowStore(
  stores: Stores,
  userId: string,
  events: CopyEvents,
): Promise<RowStore> {
  return RowStore.open({
    values: new CopiedValues(stores, events),
    prefix: booksPrefix(userId),
    isCopied: isPhoneOnly,
    onCompactionError: events.onError,
  });
}

export async function eraseBooks({ storage, files, cache }: Stores, userId: string): Promise<void> {
  await removeFormat1(storage, userId);
  for (const store of [files, storage, cache])
    await removeWhere(store, (key) => key.startsWith(booksPrefix(userId)));
}
