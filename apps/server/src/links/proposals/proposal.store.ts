import type { Role, Standing } from '@jorakhata/domain/trade/lifecycle';
import type { Proposal, ProposalEvent } from '@jorakhata/domain/trade/proposal';
import { type Terms, termsTotal } from '@jorakhata/domain/trade/terms';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import { type Feed, isWithin } from '../../books/feed';
import type { Writing } from '../../books/writing';
import { bulkUpsert } from '../../database/bulk-upsert';
import { isAnyOf } from '../../database/columns';
import type { Queries } from '../../database/database';
import type { Pairing } from '../link.store';
import { proposalEvents, proposals } from './proposals.table';

export type StoredProposal = typeof proposals.$inferSelect & { history: ProposalEvent[] };
export type NewEvent = Omit<ProposalEvent, 'at'>;

const upsertProposals = bulkUpsert(proposals, ['id']);
const upsertEvents = bulkUpsert(proposalEvents, ['proposalId', 'position']);

async function proposalsWhere(
  queries: Queries,
  filter: SQL | undefined,
): Promise<StoredProposal[]> {
  const rows = await queries.select().from(proposals).where(filter);
  if (rows.length === 0) return [];

  const found = new Map<string, StoredProposal>(
    rows.map((row) => [row.id, { ...row, history: [] }]),
  );
  const events = await queries
    .select()
    .from(proposalEvents)
    .where(isAnyOf(proposalEvents.proposalId, [...found.keys()]))
    .orderBy(proposalEvents.position);
  for (const { proposalId, action, by, at, note, terms } of events) {
    found
      .get(proposalId)
      ?.history.push({ action, by, at, note: note ?? undefined, terms: terms ?? undefined });
  }
  return [...found.values()];
}

export async function findProposal(
  queries: Queries,
  id: string,
): Promise<StoredProposal | undefined> {
  return (await proposalsWhere(queries, eq(proposals.id, id)))[0];
}

export function openProposalsOf(queries: Queries, linkId: string): Promise<StoredProposal[]> {
  return proposalsWhere(
    queries,
    and(eq(proposals.linkId, linkId), inArray(proposals.status, ['sent', 'changeRequested'])),
  );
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
  next: Partial<Standing> & { terms?: Terms },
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
  await upsertProposals(writing.queries, [{ ...saved, history: undefined }]);
  await upsertEvents(
    writing.queries,
    events.map((event, index) => ({ ...event, proposalId: id, position: history.length + index })),
  );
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
  const found = await proposalsWhere(
    queries,
    or(
      and(eq(proposals.authorId, userId), isWithin(proposals.authorVersion, span)),
      and(eq(proposals.receiverId, userId), isWithin(proposals.receiverVersion, span)),
    ),
  );
  return found.map((proposal) => {
    const record = viewOf(proposal, userId);
    return { type: 'proposal', record, version: proposal[`${record.role}Version`] };
  });
};
