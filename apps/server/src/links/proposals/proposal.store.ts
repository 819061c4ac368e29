import { OPEN_STATUSES, type Role, type ProposalState } from '@jorakhata/domain/trade/lifecycle';
import type { Proposal, ProposalEvent } from '@jorakhata/domain/trade/proposal';
import { type Terms, termsTotal } from '@jorakhata/domain/trade/terms';
import { and, eq, getTableColumns, inArray, or, type SQL } from 'drizzle-orm';
import { type Feed, givenSpan, isWithin, type Span } from '../../books/feed';
import type { Writing } from '../../books/writing';
import { preparedWrites, upsertFromJson } from '../../database/bulk-upsert';
import type { Queries } from '../../database/database';
import { jsonList } from '../../database/json-rows';
import { type Given, prepared } from '../../database/prepared';
import type { Pairing } from '../link.store';
import { proposalEvents, proposals } from './proposals.table';

export type StoredProposal = typeof proposals.$inferSelect & { history: ProposalEvent[] };
export type NewEvent = Omit<ProposalEvent, 'at'>;

const { proposalId, position, ...eventFields } = getTableColumns(proposalEvents);
const withHistory = {
  ...getTableColumns(proposals),
  history: jsonList<ProposalEvent>(proposalEvents, eventFields, eq(proposalId, proposals.id)),
};

const withId = prepared((queries, given: Given<{ id: string }>) =>
  queries
    .select(withHistory)
    .from(proposals)
    .where(eq(proposals.id, given('id'))),
);

const inSpan = prepared((queries, given: Given<Span & { userId: string }>) => {
  const span = givenSpan(given);
  const isNewTo = (role: Role): SQL | undefined =>
    and(eq(proposals[`${role}Id`], given('userId')), isWithin(proposals[`${role}Version`], span));
  return queries
    .select(withHistory)
    .from(proposals)
    .where(or(isNewTo('author'), isNewTo('receiver')));
});

const upsert = preparedWrites((given: Given<{ proposals: string; events: string }>) => [
  upsertFromJson(proposals, ['id'], given('proposals')),
  upsertFromJson(proposalEvents, ['proposalId', 'position'], given('events')),
]);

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
  writing: Writing,
  proposal: StoredProposal,
  next: Partial<ProposalState> & { terms?: Terms },
  happened: readonly NewEvent[],
): Promise<StoredProposal> {
  const { id, authorId, receiverId, history } = proposal;
  const terms = next.terms ?? proposal.terms;
  const lineCount = 'items' in terms ? terms.items.length : 0;
  const events = happened.map((event) => ({ ...event, at: writing.now }));
  const saved: StoredProposal = {
    ...proposal,
    ...next,
    terms,
    totalPaisa: termsTotal(terms),
    authorVersion: authorId ? writing.nextVersion(authorId, lineCount) : 0,
    receiverVersion: receiverId ? writing.nextVersion(receiverId, lineCount) : 0,
    updatedAt: writing.now,
    history: [...history, ...events],
  };
  await upsert(writing.queries, {
    proposals: JSON.stringify([{ ...saved, history: undefined }]),
    events: JSON.stringify(
      events.map((event, index) => ({
        ...event,
        proposalId: id,
        position: history.length + index,
      })),
    ),
  });
  return saved;
}

/** Cancels a proposal as a consequence of something else that a user did. */
export function closeProposal(
  writing: Writing,
  proposal: StoredProposal,
  action: 'merge' | 'supersede' | 'unlink',
  userId: string,
): Promise<StoredProposal> {
  return saveProposal(writing, proposal, { status: 'cancelled' }, [
    { action, by: roleIn(proposal, userId) },
  ]);
}

export function roleIn(proposal: StoredProposal, userId: string): Role {
  return proposal.authorId === userId ? 'author' : 'receiver';
}

/** All that one side is sent of a proposal. */
export function viewOf(proposal: StoredProposal, userId: string): Proposal {
  const { id, linkId, status, revision, terms, history, updatedAt } = proposal;
  const role = roleIn(proposal, userId);
  return {
    id,
    linkId,
    contactId: proposal[`${role}ContactId`],
    role,
    status,
    revision,
    terms,
    history,
    updatedAt,
  };
}

export const proposalFeed: Feed<'proposal'> = async (queries, userId, span) => {
  const found = await inSpan(queries, { userId, ...span });
  return found.map((proposal) => {
    const record = viewOf(proposal, userId);
    return { type: 'proposal', record, version: proposal[`${record.role}Version`] };
  });
};
