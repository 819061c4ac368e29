import type { VersionedChange } from '@jorakhata/domain/sync/records';
import { ownChangeOf, type QueuedItem } from '@/database/outbox';
import type { BooksState } from '@/database/state';
import { fromSortableKey, toSortableKey } from '@/database/tables';
import type { Transaction } from '@/database/transaction';

/**
 * Takes a refused answer off the review list once a later answer about the same thing has gone
 * through, or another phone has done what it asked. One that holds the user's writing stays.
 */
export function dropOutdatedRefusals(
  transaction: Transaction,
  refused: BooksState['refused'],
  { settled, changes }: { settled: readonly QueuedItem[]; changes: readonly VersionedChange[] },
): void {
  for (const [key, { item }] of refused) {
    if (!('request' in item) || !item.request.path.startsWith('/links')) continue;
    const { action, subjectId } = item.request;
    if (ownChangeOf(item) && action !== 'cancel') continue;

    const isAnsweredAgain = settled.some(
      ({ seq, item: later }) =>
        seq > fromSortableKey(key) &&
        !refused.has(toSortableKey(seq)) &&
        'request' in later &&
        later.request.subjectId === subjectId,
    );
    const isDone = changes.some(
      (change) => change.record.id === subjectId && showsDone(change, action),
    );
    if (isAnsweredAgain || isDone) transaction.set('refused', key, undefined);
  }
}

function showsDone({ type, record }: VersionedChange, action: string): boolean {
  if (type === 'document') return action === 'takeIn' && !record.deleted;
  // Another phone's edit request may have asked for something else.
  return (
    type === 'proposal' && action !== 'requestChange' && record.history.at(-1)?.action === action
  );
}
