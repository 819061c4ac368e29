import type { LineMatch } from '@jorakhata/domain/trade/answers';
import type { EarlierEntry } from '@jorakhata/domain/trade/earlier-entries';
import { matchesFor } from '@jorakhata/domain/trade/matches';
import {
  amountsOf,
  type MissedRecord,
  missedRecordSchema,
  type TakeIn,
} from '@jorakhata/domain/trade/missed-record';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { Books } from '@/database/books';
import { runAction } from '../action';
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
export function asReceived({ id, terms }: MissedRecord, linkId: string, contactId = ''): Proposal {
  return { ...expectedProposal({ id, linkId, contactId, updatedAt: 0 }, terms), role: 'receiver' };
}

/** Adds the record to the user's books, as separate from any lookalikes that it came with. */
export function takeInMissedRecord(
  shop: ShopSession,
  linkId: string,
  record: MissedRecord,
  chosen: readonly LineMatch[] = [],
): Promise<void> {
  const { id, terms, lookalikeIds } = record;
  return runAction(shop, async (action) => {
    const received = asReceived(record, linkId, action.state.link.get(linkId)?.contactId);
    const matches = matchesFor(action.state, received, chosen);
    if (terms.kind === 'sale') await unarchiveProducts(action, matches);
    const receiptNo = await receiptNoForAccepting(action, terms);
    const body: TakeIn = { ...amountsOf(terms), lookalikeIds, matches, receiptNo };
    await action.request({ action: 'takeIn', subjectId: id, path: pathOf(linkId, id), body });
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
