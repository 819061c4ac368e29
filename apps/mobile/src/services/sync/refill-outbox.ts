import {
  asPrivate,
  type BookDocument,
  isPartyDocument,
} from '@jorakhata/domain/documents/document';
import type { OwnChange } from '@jorakhata/domain/sync/own-records';
import type { Change } from '@jorakhata/domain/sync/records';
import { changesOf, queueRequest, queueWrite } from '@/database/outbox';
import type { OutboxItem } from '@/database/tables';
import type { Transaction } from '@/database/transaction';
import { callsToResendGroups } from '../groups/calls';
import { callsToResendLink } from '../ledger/statement-link-requests';
import { proposalCallOf } from '../trade/proposal-call';
import type { SyncContext } from './context';
import { photoUploadRequest } from './queue-photos';

interface ResendOptions {
  /** Records that the server may lack, and that no item of the outbox would bring it. */
  missing: readonly Change[];
  outbox: readonly OutboxItem[];
  /** The latest version of the server's that this phone is known to have seen. */
  seenVersion: number;
}

/** Fills an empty outbox: first the missing records, then the old items, which may need them. */
export async function refillOutbox(
  context: SyncContext,
  transaction: Transaction,
  { missing, outbox, seenVersion }: ResendOptions,
): Promise<void> {
  const write = (change: OwnChange): OutboxItem => ({ write: change, baseVersion: seenVersion });

  function keepAside(key: string, change: OwnChange): [] {
    transaction.set('refused', key, {
      item: write(change),
      code: 'cursorAhead',
      at: context.clock.now(),
    });
    return [];
  }

  /** Only its author can offer a linked document again. The partner's copy goes to review. */
  function itemsForDocument(record: BookDocument): OutboxItem[] {
    if (!isPartyDocument(record) || !record.linkId) return [write({ type: 'document', record })];
    if (record.deleted) return [];
    const own: OwnChange = { type: 'document', record: asPrivate(record) };
    if (record.linkState === 'frozen') return [write(own)];
    const isAdjustment = record.kind === 'entry' && record.source === 'link';
    return record.recordedBy === 'me' && !isAdjustment
      ? [proposalCallOf(record, record.linkId)]
      : keepAside(record.id, own);
  }

  function itemsFor(change: Change): OutboxItem[] {
    switch (change.type) {
      case 'profile':
      case 'contact':
      case 'product':
      case 'mapping':
        return [write(change)];
      case 'document':
        return itemsForDocument(change.record);
      case 'conflict':
        return change.record.resolved ? [] : keepAside(change.record.id, change.record.lost);
      case 'statementLink':
        return callsToResendLink(change.record);
      default:
        return [];
    }
  }

  const items = [
    ...missing.flatMap(itemsFor),
    ...callsToResendGroups(context, missing, seenVersion),
  ];
  for (const { record } of items.flatMap(changesOf)) {
    const request =
      'photoId' in record && record.photoId && (await photoUploadRequest(context, record.photoId));
    if (request) items.push({ request, expected: [] });
  }
  for (const item of [...items, ...outbox]) {
    if ('request' in item) await queueRequest(transaction, item.request, item.expected);
    else {
      const { write: change, ...basis } = item;
      // An edit of a copy that the server has lost must bring the whole record.
      const isBaseLost = basis.baseVersion > seenVersion;
      await queueWrite(transaction, change, isBaseLost ? { baseVersion: seenVersion } : basis);
    }
  }
}
