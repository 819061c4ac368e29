import type { Session } from '@jorakhata/domain/account/sign-in';
import type { Books } from '@/database/books';
import type { CoreDevice } from '@/device/device';
import type { Api } from '../api';
import type { Clock } from '../clock';

/** The two ends of a sync, and what it needs on the way. */
export interface SyncContext extends Pick<Session, 'userId' | 'phone' | 'seat'> {
  books: Books;
  api: Api;
  clock: Clock;
  device: CoreDevice;
}
