import { Refusal } from '@jorakhata/domain/sync/refusal';
import { DamagedStore } from '@/database/storage/damage';
import { StorageFailure } from '@/database/storage/row-store';
import { Unreachable } from '@/services/api';

const SHOWN_TO_USERS = [Refusal, Unreachable, StorageFailure, DamagedStore];

/** Gives whether the work succeeded. A failure that the app has no message for is thrown. */
export async function attempt(work: () => unknown): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    if (!SHOWN_TO_USERS.some((kind) => error instanceof kind)) throw error;
    return false;
  }
}
