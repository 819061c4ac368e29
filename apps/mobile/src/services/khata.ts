import type { Session } from '@jorakhata/domain/account/sign-in';
import type { StoreApi } from 'zustand/vanilla';
import { Books } from '@/database/books';
import type { CoreDevice } from '@/device/device';
import type { Api } from './api';
import { Clock } from './clock';
import type { Preferences } from './preferences';
import { Sync } from './sync/sync';

/** A signed-in user's books, with all that an action on them needs. Services take it first. */
export interface Khata extends Pick<Session, 'userId' | 'phone' | 'seat'> {
  device: CoreDevice;
  preferences: StoreApi<Preferences>;
  api: Api;
  books: Books;
  clock: Clock;
  sync: Sync;
}

export async function openKhata(given: Omit<Khata, 'books' | 'clock' | 'sync'>): Promise<Khata> {
  const { userId, device, api } = given;
  const books = await Books.open({
    storage: device.storage,
    userId,
    newDeviceId: () => device.randomUuid(),
    onError: (error) => device.crashes.report(error),
  });
  const clock = new Clock(device, books.state.getState().position.clockOffsetMs);
  return { ...given, books, clock, sync: new Sync({ books, api, clock, device }) };
}
