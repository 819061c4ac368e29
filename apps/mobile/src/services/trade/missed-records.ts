import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import type { EarlierEntry } from '@jorakhata/domain/trade/earlier-entries';
import { matchesFor } from '@jorakhata/domain/trade/matches';
import {
  amountsOf,
  type MissedRecord,
  missedRecordSchema,
  type TakeIn,
  termsToAdd,
} from '@jorakhata/domain/trade/missed-record';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { isMergeable } from '@jorakhata/domain/trade/record-parts';
import type { Books } from '@/database/books';
import { documentsById } from '@/database/history';
import { type Action, runAction } from '../action';
import { parseReply } from '../api';
import { receiptNoForAccepting } from '../counter/receipt-numbers';
import type { ShopSession } from '../shop-session';
import { unarchiveProducts } from './mappings';
import { expectedProposal } from './waiting';

const pathOf = (linkId: string, id: string): string => `/links/${linkId}/missed/${id}`;
const leftOutKey = (id: string): string => `leftOut/${id}`;

/** One of the comparison's `missed` entries, in full. It needs a connection. */
export async function fetchMissedRecord(
  shop: ShopSession,
  linkId: string,
  id: string,
): Promise<MissedRecord> {
  return parseReply(
    missedRecordSchema,
    await shop.api({ method: 'GET', path: pathOf(linkId, id) }),
  );
}

/** A missed record is shown, and its goods are matched, as those of a proposal are. */
export function missedAsProposal(
  { id, terms }: MissedRecord,
  linkId: string,
  contactId = '',
): Proposal {
  return { ...expectedProposal({ id, linkId, contactId, updatedAt: 0 }, terms), role: 'receiver' };
}

/** Adds the record to the user's books, as separate from all its lookalikes but `sameIds`. */
export function takeInMissedRecord(
  shop: ShopSession,
  linkId: string,
  record: MissedRecord,
  chosen: readonly LineMatch[] = [],
  sameIds?: string[],
): Promise<void> {
  const { terms } = record;
  return runAction(shop, async (action) => {
    const received = missedAsProposal(record, linkId, action.state.link.get(linkId)?.contactId);
    const matches = matchesFor(action.state, received, chosen);
    if (terms.kind === 'sale') await unarchiveProducts(action, matches);
    const receiptNo = await receiptNoForAccepting(action, terms);
    await queueTakeIn(action, linkId, record, { sameIds, matches, receiptNo });
  });
}

function queueTakeIn(
  action: Action,
  linkId: string,
  { id, terms, lookalikeIds }: MissedRecord,
  answer: Pick<TakeIn, 'sameIds' | 'matches' | 'receiptNo'>,
): Promise<void> {
  const body: TakeIn = { ...amountsOf(terms), lookalikeIds, ...answer };
  return action.request({ action: 'takeIn', subjectId: id, path: pathOf(linkId, id), body });
}

/** Answers "same": adds only what the record has that these of the user's own lack. */
export async function takeInRestOf(
  shop: ShopSession,
  linkId: string,
  record: MissedRecord,
  { sameIds, chosen }: { sameIds: string[]; chosen?: readonly LineMatch[] },
): Promise<void> {
  const own: BookDocument[] = await documentsById(shop.books, sameIds);
  const same = own.filter(isMergeable);
  if (same.length === 0) return leaveOutMissedRecord(shop, record.id);
  if (termsToAdd(record, same)) return takeInMissedRecord(shop, linkId, record, chosen, sameIds);
  // Nothing is added, but the partner may hold it twice, having taken in the user's record too.
  return runAction(shop, (action) => {
    action.keepLocally(leftOutKey(record.id), true);
    return queueTakeIn(action, linkId, record, { sameIds, matches: [] });
  });
}

/** Stops this phone from pointing the record out. The comparison still lists it. */
export function leaveOutMissedRecord(shop: ShopSession, id: string): Promise<void> {
  return runAction(shop, (action) => action.keepLocally(leftOutKey(id), true));
}

/** How many of the partner's entries were once sent to the user, and have not been left out. */
export async function countUnanswered(
  books: Books,
  entries: readonly EarlierEntry[],
): Promise<number> {
  const keys = entries.flatMap(({ missed }) => (missed?.wasSent ? leftOutKey(missed.id) : []));
  return (await books.read.getMany('local', keys)).filter((isLeftOut) => !isLeftOut).length;
}
