import type { Instant } from '@jorakhata/domain/calendar';
import {
  type BookDocument,
  isAgreed,
  isBill,
  isLinked,
  isPartyDocument,
  isReturn,
  wasMerged,
} from '@jorakhata/domain/documents/document';
import type { Entry } from '@jorakhata/domain/documents/entry';
import { pickFields } from '@jorakhata/domain/sync/field-edits';
import type { OwnChange } from '@jorakhata/domain/sync/own-records';
import { changeOf } from '@jorakhata/domain/sync/records';
import { referencesOf } from '@jorakhata/domain/sync/references';
import type { RefusalCode } from '@jorakhata/domain/sync/refusal';
import type { Link } from '@jorakhata/domain/trade/link';
import type { Books } from '@/database/books';
import { ownChangeOf } from '@/database/outbox';
import type { BooksState } from '@/database/state';
import type { QueuedCall } from '@/database/tables';
import { type Action, runAction } from '../action';
import type { ShopSession } from '../shop-session';

/** A change that is not in the books: it lost to another phone's, or the server refused it. */
export interface ReviewItem {
  key: string;
  cause: RefusalCode | 'conflict';
  at: Instant;
  /** The user's own copy, where the change had one. */
  change?: OwnChange;
  /** The fields that were left out, where the record's others may have changed since. */
  fields?: string[];
  /** The call that was refused, where it was not a plain write. */
  refusedCall?: QueuedCall;
  /** An edit of a proposal that another phone edited first, and that still waits. */
  isOvertaken?: boolean;
}

export function reviewItems({
  conflict,
  refused,
  openProposals,
  requests,
}: Pick<BooksState, 'conflict' | 'refused' | 'openProposals' | 'requests'>): ReviewItem[] {
  const conflicts = [...conflict.values()]
    .filter(({ resolved }) => !resolved)
    .map(({ id, lost, lostFields, cause }): ReviewItem => ({
      key: id,
      cause: cause ?? 'conflict',
      at: lost.record.updatedAt,
      change: lost,
      fields: lostFields,
    }));
  // Until a pull has settled a refused call, its record is still in the books and cannot be restored.
  const settled = [...refused].filter(([key]) => !requests.has(key));
  const refusals = settled.map(([key, { item, code, at }]): ReviewItem => ({
    key,
    cause: code,
    at,
    change: ownChangeOf(item),
    ...('write' in item && item.was && { fields: Object.keys(item.was) }),
    ...('request' in item && {
      refusedCall: item,
      isOvertaken:
        code === 'stale' &&
        item.request.action === 'revise' &&
        openProposals.has(item.request.subjectId),
    }),
  }));
  return [...conflicts, ...refusals];
}

/** The current copy of the item's record, or null if the books have none. */
export async function copyInBooks(books: Books, { change }: ReviewItem): Promise<OwnChange | null> {
  const record = change && (await books.read.get(change.type, change.record.id));
  return record ? changeOf(change.type, record) : null;
}

/** Why no kept copy can replace this one: it has been agreed with a partner, or its proposal closed. */
export function lockOn(inBooks: OwnChange | null): 'linkedRecord' | 'stale' | undefined {
  if (inBooks?.type !== 'document' || !isPartyDocument(inBooks.record)) return undefined;
  if (isAgreed(inBooks.record) || wasMerged(inBooks.record)) return 'linkedRecord';
  return isLinked(inBooks.record) && inBooks.record.deleted ? 'stale' : undefined;
}

/** Whom a refused call concerns, as far as the call or the books can tell. */
export async function partyOf(
  books: Books,
  { request, expected }: QueuedCall,
): Promise<Pick<Link, 'contactId' | 'partnerName' | 'partnerPhone'>> {
  const { link } = books.state.getState();
  const [, , linkId = ''] = request.path.split('/');
  const carried = expected.flatMap(({ record }) => ('contactId' in record ? record : []));
  return (
    carried[0] ?? link.get(linkId) ?? (await books.read.get('proposal', request.subjectId)) ?? {}
  );
}

/** Causes that a retry cannot fix: the same change would be refused again. */
const FINAL_CAUSES: readonly ReviewItem['cause'][] = [
  'stale',
  'forbidden',
  'linkedRecord',
  'alreadyAgreed',
  'alreadyCorrected',
  'overReturned',
  'belowReturns',
  'billChanged',
  'notSameEvent',
  'unitInUse',
];

export function canRestore({ cause, isOvertaken = false }: ReviewItem): boolean {
  return isOvertaken || !FINAL_CAUSES.includes(cause);
}

/** The item as an entry that its form can correct and save. */
export function keptEntryOf(item: ReviewItem): Entry | undefined {
  const kept = item.change?.type === 'document' ? item.change.record : undefined;
  return kept?.kind === 'entry' && !kept.deleted && canRestore(item) ? kept : undefined;
}

/** The bill that the item would have changed, or returned goods from. */
export function billIdOf({ change }: ReviewItem): string | undefined {
  if (change?.type !== 'document') return undefined;
  const record = change.record.kind === 'correction' ? change.record.after : change.record;
  if (isReturn(record)) return record.correctsId;
  return isBill(record) ? record.id : undefined;
}

export function dropReviewItem(shop: ShopSession, item: ReviewItem): Promise<void> {
  return runAction(shop, (action) => takeOffList(action, item));
}

/** Saves the kept copy as a new edit or repeats the request, then retries items that needed it. */
export function restoreReviewItem(shop: ShopSession, item: ReviewItem): Promise<void> {
  return runAction(shop, async (action) => {
    await restore(action, item);
    await restoreDependants(action, item);
  });
}

/** For an item that the user has corrected and saved through its form. */
export function markFixed(shop: ShopSession, item: ReviewItem): Promise<void> {
  return runAction(shop, async (action) => {
    await takeOffList(action, item);
    await restoreDependants(action, item);
  });
}

async function restore(action: Action, item: ReviewItem): Promise<void> {
  const { change, fields, refusedCall } = item;
  if (change?.type === 'document') await action.saveDocument(asWrittenNow(change.record));
  else if (change) {
    const current = await action.transaction.get(change.type, change.record.id);
    const record =
      current && fields ? { ...current, ...pickFields(change.record, fields) } : change.record;
    await action.save(change.type, record);
  } else if (refusedCall) await action.request(refusedCall.request, refusedCall.expected);
  await takeOffList(action, item);
}

/** Whoever keeps a refused delivery has seen the order's others. */
function asWrittenNow(document: BookDocument): BookDocument {
  return isBill(document) ? { ...document, knownDeliveryIds: undefined } : document;
}

async function restoreDependants(action: Action, { change }: ReviewItem): Promise<void> {
  for (const other of reviewItems(action.state)) {
    const wasBlocked = other.cause === 'missingContact' || other.cause === 'missingProduct';
    const needsIt =
      other.change && referencesOf(other.change).some(({ id }) => id === change?.record.id);
    if (wasBlocked && needsIt) await restore(action, other);
  }
}

async function takeOffList(action: Action, { key }: ReviewItem): Promise<void> {
  const conflict = action.state.conflict.get(key);
  if (!conflict) return action.transaction.set('refused', key, undefined);
  const request = { action: 'resolve', subjectId: key, path: `/sync/conflicts/${key}/resolve` };
  await action.request(request, [changeOf('conflict', { ...conflict, resolved: true })]);
}
