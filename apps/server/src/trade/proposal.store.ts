import { Refusal } from '@jorakhata/domain/sync/refusal';
import { notesSeenBy } from '@jorakhata/domain/trade/duplicate-notes';
import {
  OPEN_STATUSES,
  type ProposalSide,
  type ProposalState,
} from '@jorakhata/domain/trade/lifecycle';
import type { Proposal, ProposalEvent } from '@jorakhata/domain/trade/proposal';
import { rightTermsOf, type Terms, termsTotal } from '@jorakhata/domain/trade/terms';
import { and, eq, getTableColumns, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import {
  type ChangeReader,
  isInRange,
  rangeParams,
  type VersionRange,
} from '../books/change-reader';
import { bulkUpsert } from '../database/bulk-upsert';
import type { Queries } from '../database/database';
import { jsonList, named } from '../database/json-rows';
import { inOneStatement, readPart } from '../database/one-statement';
import { type Param, prepared } from '../database/prepared';
import type { Pairing } from './link.store';
import { proposalEvents, proposals } from './proposals.table';

export type StoredProposal = typeof proposals.$inferSelect & { history: ProposalEvent[] };
export type NewProposalEvent = Omit<ProposalEvent, 'at'>;

/** Every change sends the whole history to both sides again, so it must stay small. */
const MAX_REPEATS = 30;
const MAX_HISTORY_CHARS = 1_000_000;

const { proposalId, position, ...eventFields } = getTableColumns(proposalEvents);
const withHistory = {
  ...getTableColumns(proposals),
  history: jsonList<ProposalEvent>(proposalEvents, eventFields, eq(proposalId, proposals.id)),
};

const withId = readPart<{ id: string }, StoredProposal>(
  (_, param) =>
    sql`select ${named(withHistory)} from ${proposals} where ${eq(proposals.id, param('id'))}`,
);

const changedInRange = prepared((queries, param: Param<VersionRange & { userId: string }>) => {
  const range = rangeParams(param);
  const isNewTo = (role: ProposalSide): SQL | undefined =>
    and(eq(proposals[`${role}Id`], param('userId')), isInRange(proposals[`${role}Version`], range));
  return queries
    .select(withHistory)
    .from(proposals)
    .where(or(isNewTo('author'), isNewTo('receiver')));
});

const upsertProposals = bulkUpsert(proposals, ['id']);
const upsertEvents = bulkUpsert(proposalEvents, ['proposalId', 'position']);

export async function findProposal(
  queries: Queries,
  id: string,
): Promise<StoredProposal | undefined> {
  return (await withId(queries, { id }))[0];
}

export function openProposalsOf(queries: Queries, linkId: string): Promise<StoredProposal[]> {
  return queries
    .select(withHistory)
    .from(proposals)
    .where(and(eq(proposals.linkId, linkId), inArray(proposals.status, OPEN_STATUSES)));
}

/** A proposal from `me` that has not been stored yet. */
export function newProposal(
  { link, me, partner }: Pairing,
  id: string,
  terms: Terms,
): StoredProposal {
  return {
    id,
    linkId: link.id,
    kind: terms.kind,
    status: 'sent',
    revision: 1,
    totalPaisa: termsTotal(terms),
    terms,
    duplicates: null,
    acceptance: null,
    authorId: me.userId,
    authorContactId: me.contactId,
    authorVersion: 0,
    receiverId: partner.userId,
    receiverContactId: partner.contactId,
    receiverVersion: 0,
    updatedAt: 0,
    history: [],
  };
}

/** Stores a proposal's next state, with what happened, under a new version for both sides. */
export async function saveProposal(
  transaction: BooksTransaction,
  proposal: StoredProposal,
  next: Partial<ProposalState> & { terms?: Terms },
  happened: readonly NewProposalEvent[],
): Promise<StoredProposal> {
  const { history, ...before } = proposal;
  const { id, authorId, receiverId } = before;
  const { queries } = transaction;
  if (!happened.every((event) => hasRoomFor(history, event)))
    throw new Refusal('tooManyEdits', 'It has been changed too often: settle it, or cancel it');
  const terms = next.terms ?? proposal.terms;
  const right = rightTermsOf(terms);
  const lineCount = 'items' in right ? right.items.length : 0;
  const events = happened.map((event) => ({ ...event, at: transaction.now }));
  const row = {
    ...before,
    ...next,
    terms,
    totalPaisa: termsTotal(terms),
    authorVersion: authorId ? transaction.nextVersion(authorId, lineCount) : 0,
    receiverVersion: receiverId ? transaction.nextVersion(receiverId, lineCount) : 0,
    updatedAt: transaction.now,
  };
  const eventRows = events.map((event, index) => ({
    proposalId: id,
    position: history.length + index,
    ...event,
  }));
  await inOneStatement(queries, () => [
    upsertProposals(queries, [row]),
    upsertEvents(queries, eventRows),
  ]);
  return { ...row, history: [...history, ...events] };
}

/** Accepting, rejecting and cancelling happen once and keep no terms, so they always have room. */
function hasRoomFor(history: ProposalEvent[], { action, terms }: NewProposalEvent): boolean {
  if (history.filter((event) => event.action === action).length >= MAX_REPEATS) return false;
  return !terms || JSON.stringify(history).length < MAX_HISTORY_CHARS;
}

/** Cancels a proposal as a consequence of something else that a user did. */
export function closeProposal(
  transaction: BooksTransaction,
  proposal: StoredProposal,
  action: 'merge' | 'supersede' | 'outdate' | 'unlink',
  userId: string,
): Promise<StoredProposal> {
  return saveProposal(transaction, proposal, { status: 'cancelled' }, [
    { action, by: proposalSideOf(proposal, userId) },
  ]);
}

export function proposalSideOf(proposal: StoredProposal, userId: string): ProposalSide {
  return proposal.authorId === userId ? 'author' : 'receiver';
}

/** A proposal as it is sent to one of its two users. */
export function proposalSeenBy(proposal: StoredProposal, userId: string): Proposal {
  const { id, linkId, status, revision, terms, history, updatedAt } = proposal;
  const role = proposalSideOf(proposal, userId);
  return {
    id,
    linkId,
    contactId: proposal[`${role}ContactId`],
    role,
    status,
    revision,
    terms,
    history,
    duplicates: notesSeenBy(proposal, role),
    updatedAt,
  };
}

export const readProposalChanges: ChangeReader<'proposal'> = async (queries, userId, range) => {
  const found = await changedInRange(queries, { userId, ...range });
  return found.map((proposal) => {
    const record = proposalSeenBy(proposal, userId);
    return { type: 'proposal', record, version: proposal[`${record.role}Version`] };
  });
};
