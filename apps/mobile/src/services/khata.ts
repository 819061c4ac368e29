import type { StoreApi } from 'zustand/vanilla';
import { Books } from '@/database/books';
import { Clock } from './clock';
import type { Preferences } from './preferences';
import { rebuildDamagedBooks } from './recovery/damaged-books';
import type { SyncLine } from './sync/line';
import { Sync } from './sync/sync';

/** A signed-in user's books, with all that an action on them needs. Services take it first. */
export interface Khata extends SyncLine {
  preferences: StoreApi<Preferences>;
  sync: Sync;
}

export async function openKhata(given: Omit<Khata, 'books' | 'clock' | 'sync'>): Promise<Khata> {
  const { userId, device } = given;
  const books = await Books.open({
    storage: device.storage,
    userId,
    newDeviceId: () => device.randomUuid(),
    onError: (error) => device.crashes.report(error),
  });
  const clock = new Clock(device, books.state.getState().position.clockOffsetMs);
  const line = { ...given, books, clock };
  if (books.state.getState().isDamaged) await rebuildDamagedBooks(line);
  return { ...line, sync: new Sync(line) };
}
