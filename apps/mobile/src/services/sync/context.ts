import type { Session } from '@jorakhata/domain/account/session';
import type { Books } from '@/database/books';
import type { CoreDevice } from '@/device/device';
import type { Api } from '../api';
import type { Clock } from '../clock';

/** What sync needs: the local books, the server, and who is signed in (`seat` is the device number). */
export interface SyncContext extends Pick<Session, 'userId' | 'phone' | 'seat'> {
  books: Books;
  api: Api;
  clock: Clock;
  device: CoreDevice;
}
