import type { StoreApi } from 'zustand/vanilla';
import { Books, type RebuildProgress } from '@/database/books';
import { updateSyncPosition } from '@/database/outbox';
import type { Preferences } from './account/preferences';
import { Clock } from './clock';
import { confirmReceiptSerial } from './counter/receipt-serial';
import type { SyncContext } from './sync/context';
import { Sync } from './sync/sync';

/** A signed-in user's books, with all that an action on them needs. Services take it first. */
export interface ShopSession extends SyncContext {
  preferences: StoreApi<Preferences>;
  sync: Sync;
}

export async function openShopSession(
  session: Omit<ShopSession, 'books' | 'clock' | 'sync'>,
  onRebuild?: (progress?: RebuildProgress) => void,
): Promise<ShopSession> {
  const { userId, device, seat } = session;
  const onError = (error: unknown): void => device.crashes.report(error);
  const newId = (): string => device.randomUuid();
  const books = await Books.open({ stores: device, userId, newId, onError, onRebuild });
  const { position } = books.state.getState();
  const context = { ...session, books, clock: new Clock(device, position) };
  if (position.seat !== seat) await adoptBooks(context).catch(onError);
  return { ...context, sync: new Sync(context) };
}

/** Books of an earlier sign-in may be a copy of another phone's, so they stop sharing its id. */
async function adoptBooks(context: SyncContext): Promise<void> {
  const { books, device, seat } = context;
  await books.transact(async (transaction, { position }) => {
    const deviceId = position.seat === undefined ? position.deviceId : device.randomUuid();
    await updateSyncPosition(transaction, () => ({ seat, deviceId }));
    await confirmReceiptSerial(context, transaction);
  });
}
