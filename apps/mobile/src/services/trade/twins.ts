import { shiftDay } from '@jorakhata/domain/calendar';
import type { PartyDocument } from '@jorakhata/domain/documents/document';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { Terms } from '@jorakhata/domain/trade/terms';
import { likeliestTwin, TWIN_WINDOW_DAYS } from '@jorakhata/domain/trade/twins';
import type { Books } from '@/database/books';
import { activeLinkOf, queuedActionOn } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { idAfterDay } from '@/database/tables';
import type { DocumentInput } from '../action';
import type { ShopSession } from '../shop-session';

/** How many ledger rows to search for an equal reference, which marks a duplicate at any date. */
const REFERENCE_REACH_ROWS = 200;

type Recorded = Pick<Proposal, 'id' | 'linkId' | 'contactId' | 'role' | 'terms'>;

/** For each proposal that this user may accept, the record of their own that it resembles. */
export async function twinsToAnswer(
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
export async function twinOfInput(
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
  return likeliestTwin(record, others);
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
  const from = shiftDay(terms.date, -TWIN_WINDOW_DAYS);
  const before = shiftDay(terms.date, TWIN_WINDOW_DAYS + 1);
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
