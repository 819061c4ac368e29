import type { StoreApi } from 'zustand/vanilla';
import { Books } from '@/database/books';
import type { Preferences } from './account/preferences';
import { Clock } from './clock';
import type { SyncContext } from './sync/context';
import { rebuildDamagedBooks } from './sync/damaged-books';
import { Sync } from './sync/sync';

/** A signed-in user's books, with all that an action on them needs. Services take it first. */
export interface ShopSession extends SyncContext {
  preferences: StoreApi<Preferences>;
  sync: Sync;
}

export async function openShopSession(
  session: Omit<ShopSession, 'books' | 'clock' | 'sync'>,
): Promise<ShopSession> {
  const { userId, device } = session;
  const books = await Books.open({
    storage: device.storage,
    userId,
    newDeviceId: () => device.randomUuid(),
    onError: (error) => device.crashes.report(error),
  });
  const clock = new Clock(device, books.state.getState().position);
  const context = { ...session, books, clock };
  if (books.state.getState().isDamaged) await rebuildDamagedBooks(context);
  return { ...context, sync: new Sync(context) };
}
