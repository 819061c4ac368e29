import { shiftDay } from '@jorakhata/domain/calendar';
import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { type Change, changeOf } from '@jorakhata/domain/sync/records';
import type { MergeRequest } from '@jorakhata/domain/trade/answers';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import { DUPLICATE_WINDOW_DAYS, likeliestDuplicate } from '@jorakhata/domain/trade/duplicates';
import { matchesFor } from '@jorakhata/domain/trade/matches';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { Terms } from '@jorakhata/domain/trade/terms';
import type { Books } from '@/database/books';
import { activeLinkOf, queuedActionOn } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { idAfterDay } from '@/database/tables';
import { Action, type DocumentInput, runAction } from '../action';
import { saveDocument } from '../documents';
import type { ShopSession } from '../shop-session';

export type DuplicateAnswer = 'same' | 'separate';

/** Gives no answer when the question is dismissed. */
export type AskAboutDuplicate = (
  own: Terms,
  theirs: Proposal,
) => Promise<DuplicateAnswer | undefined>;

/**
 * Saves a document, first asking "same or separate?" if a linked partner seems to have recorded it
 * too. Returns the id of the record that is kept, or nothing if the user backed out.
 */
export async function saveAskingIfDuplicate(
  shop: ShopSession,
  input: DocumentInput<PartyDocument>,
  ask: AskAboutDuplicate,
): Promise<string | undefined> {
  const duplicate = await duplicateOfInput(shop, input);
  if (duplicate) {
    const answer = await ask(termsOfInput(input), duplicate);
    if (!answer) return undefined;
    if (answer === 'same') return saveAsSame(shop, input, duplicate).then(() => duplicate.id);
    await answerSeparate(shop, duplicate.id, input.id);
  }
  await saveDocument(shop, input);
  return input.id;
}

/** Answers "same" while saving. The record is sent too, in case the partner withdraws theirs. */
export function saveAsSame(
  shop: ShopSession,
  input: DocumentInput<PartyDocument>,
  duplicate: Proposal,
): Promise<void> {
  return runAction(shop, async (action) => {
    await action.saveDocument(input);
    const own = { id: input.id, revision: 1 };
    if (duplicate.status !== 'accepted') return merge(action, duplicate.id, own, duplicate);
    // The accepted record has moved cash and stock already, so show the new one as voided.
    const saved = await action.transaction.get('document', own.id);
    const expected = saved && [changeOf('document', { ...saved, deleted: true })];
    return merge(action, own.id, own, duplicate, expected);
  });
}

/** Answers "same" to a partner's proposal. One's own record survives only if it was accepted. */
export function answerSame(
  shop: ShopSession,
  proposal: Proposal,
  duplicate: Proposal,
): Promise<void> {
  return runAction(shop, (action) =>
    duplicate.status === 'accepted'
      ? merge(action, proposal.id, proposal, duplicate)
      : merge(action, proposal.id, duplicate, proposal),
  );
}

/** Stops this phone asking about the pair again, for as long as the partner's proposal is open. */
export function answerSeparate(
  shop: ShopSession,
  proposalId: string,
  ownId: string,
): Promise<void> {
  return runAction(shop, ({ transaction, state: { separateFrom, openProposals } }) => {
    for (const id of separateFrom.keys()) {
      if (!openProposals.has(id)) transaction.set('separateFrom', id, undefined);
    }
    transaction.set('separateFrom', proposalId, [...(separateFrom.get(proposalId) ?? []), ownId]);
  });
}

function merge(
  action: Action,
  subjectId: string,
  { id, revision }: Pick<Proposal, 'id' | 'revision'>,
  survivor: Proposal,
  expected?: Change[],
): Promise<void> {
  const body: MergeRequest = {
    revision,
    survivorId: survivor.id,
    survivorRevision: survivor.revision,
    matches: survivor.status === 'accepted' ? [] : matchesFor(action.state, survivor),
  };
  const request = { action: 'same', subjectId, path: `/links/orders/${id}/same`, body };
  return action.request(request, expected);
}

/** How many ledger rows to search for an equal reference, which marks a duplicate at any date. */
const REFERENCE_REACH_ROWS = 200;

type Recorded = Pick<Proposal, 'id' | 'linkId' | 'contactId' | 'role' | 'terms'>;

/** For each proposal that this user may accept, the record of their own that it resembles. */
export async function duplicatesToAnswer(
  books: Books,
  state = books.state.getState(),
): Promise<Map<string, Proposal>> {
  const duplicates = new Map<string, Proposal>();
  for (const proposal of state.openProposals.values()) {
    const { id, role, status } = proposal;
    if (role === 'author' || status !== 'sent' || queuedActionOn(state, id)) continue;
    const duplicate = await findDuplicate(books, state, proposal);
    if (duplicate) duplicates.set(id, duplicate);
  }
  return duplicates;
}

/** The partner's record of what the user is about to write down as new, if there seems to be one. */
export async function duplicateOfInput(
  { books }: ShopSession,
  input: DocumentInput<PartyDocument>,
): Promise<Proposal | undefined> {
  const { id, contactId, linkState } = input;
  const state = books.state.getState();
  const link = activeLinkOf(state, contactId);
  if (!link || !contactId || linkState === 'ordered') return undefined;
  if (await books.read.get('document', id)) return undefined;
  const terms = termsOfInput(input);
  return findDuplicate(books, state, { id, linkId: link.id, contactId, role: 'author', terms });
}

/** What the partner would be told of a form's record, as far as comparing it needs. */
export function termsOfInput(input: DocumentInput<PartyDocument>): Terms {
  return termsOf({ ...input, occurredAt: 0, updatedAt: 0, deleted: false }, new Map());
}

async function findDuplicate(
  books: Books,
  state: BooksState,
  record: Recorded,
): Promise<Proposal | undefined> {
  const separate = state.separateFrom.get(record.id) ?? [];
  const others = [...state.openProposals.values(), ...(await acceptedAround(books, record))].filter(
    (other) =>
      other.linkId === record.linkId && !separate.includes(other.id) && canMerge(state, other),
  );
  return likeliestDuplicate(record, others);
}

function canMerge(state: BooksState, { id, role, status }: Proposal): boolean {
  const queued = queuedActionOn(state, id);
  const isSentBack = role === 'receiver' && status === 'changeRequested';
  return !isSentBack && (queued === undefined || queued === 'accept');
}

/** The other side's accepted proposals near the record's date, without reading the whole ledger. */
async function acceptedAround(
  { read }: Books,
  { contactId, role, terms }: Recorded,
): Promise<Proposal[]> {
  const prefix = `${contactId}/`;
  const from = shiftDay(terms.date, -DUPLICATE_WINDOW_DAYS);
  const before = shiftDay(terms.date, DUPLICATE_WINDOW_DAYS + 1);
  const near = await read.range('ledger', { prefix, from, before });
  const latest = terms.reference
    ? await read.range('ledger', { prefix, reverse: true, limit: REFERENCE_REACH_ROWS })
    : [];

  const otherSide = role === 'author' ? 'partner' : 'me';
  const ids = [...near, ...latest.filter(([, row]) => row.reference)]
    .filter(([, row]) => row.recordedBy === otherSide && !row.reversedById)
    .map(([key]) => idAfterDay(key));
  return (await read.getMany('proposal', ids)).filter((proposal) => proposal !== undefined);
}
