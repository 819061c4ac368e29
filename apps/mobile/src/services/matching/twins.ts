import { shiftDay } from '@jorakhata/domain/calendar/day';
import { type Dealing, dealingSchema } from '@jorakhata/domain/documents/document';
import { likeliestTwin, TWIN_WINDOW_DAYS } from '@jorakhata/domain/matching/twins';
import type { Change } from '@jorakhata/domain/sync/records';
import type { Merge } from '@jorakhata/domain/trade/answers';
import { termsOf } from '@jorakhata/domain/trade/disclosure';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import type { Terms } from '@jorakhata/domain/trade/terms';
import type { Books } from '@/database/books';
import { activeLinkOf, queuedActionOn } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { idAfterDay } from '@/database/tables';
import { act, type Action, type DocumentInput } from '../action';
import { saveDocument } from '../documents';
import type { Khata } from '../khata';
import { acceptedMatches } from '../trade/answers';

/** A reference is a twin's mark whatever its date, and is looked for this far back in the ledger. */
const REFERENCE_REACH_ROWS = 200;

export type TwinAnswer = 'same' | 'separate';
/** Gives no answer when the question is dismissed. */
export type AskAboutTwin = (own: Terms, theirs: Proposal) => Promise<TwinAnswer | undefined>;

type Recorded = Pick<Proposal, 'id' | 'linkId' | 'contactId' | 'role' | 'terms'>;

/** For each proposal that this user may accept, the record of their own that it resembles. */
export async function twinsToAnswer(
  books: Books,
  state = books.state.getState(),
): Promise<Map<string, Proposal>> {
  const twins = new Map<string, Proposal>();
  for (const proposal of state.openProposals.values()) {
    const { id, role, status } = proposal;
    if (role === 'author' || status !== 'sent' || queuedActionOn(state, id)) continue;
    const twin = await twinOf(books, state, proposal);
    if (twin) twins.set(id, twin);
  }
  return twins;
}

/** The partner's record of what the user is about to write down as new, if there seems to be one. */
export async function twinOfInput(
  { books }: Khata,
  input: DocumentInput<Dealing>,
): Promise<Proposal | undefined> {
  const { id, contactId, linkState } = input;
  const state = books.state.getState();
  const link = activeLinkOf(state, contactId);
  if (!link || !contactId || linkState === 'ordered') return undefined;
  if (await books.read.get('document', id)) return undefined;
  const terms = termsOfInput(input);
  return twinOf(books, state, { id, linkId: link.id, contactId, role: 'author', terms });
}

/** What the partner would be told of a form's record, as far as comparing it needs. */
function termsOfInput(input: DocumentInput<Dealing>): Terms {
  return termsOf({ ...input, occurredAt: 0, updatedAt: 0, deleted: false }, new Map());
}

/**
 * Saves a dealing, first asking "same or separate?" if a linked partner seems to have recorded it
 * too. Gives the id of the record that stands for it, or nothing if the user backed out.
 */
export async function saveAskingAboutTwin(
  khata: Khata,
  input: DocumentInput<Dealing>,
  ask: AskAboutTwin,
): Promise<string | undefined> {
  const twin = await twinOfInput(khata, input);
  if (twin) {
    const answer = await ask(termsOfInput(input), twin);
    if (!answer) return undefined;
    if (answer === 'same') return saveAsSame(khata, input, twin).then(() => twin.id);
    await answerSeparate(khata, twin.id, input.id);
  }
  await saveDocument(khata, input);
  return input.id;
}

/** Answers "same" at entry. The record is sent too, so that it stands if the other is withdrawn. */
export function saveAsSame(
  khata: Khata,
  input: DocumentInput<Dealing>,
  twin: Proposal,
): Promise<void> {
  return act(khata, async (action) => {
    await action.saveDocument(input);
    const own = { id: input.id, revision: 1 };
    if (twin.status !== 'accepted') return merge(action, twin.id, own, twin);
    // The accepted record is in this phone's drawer and stock already.
    const saved = await action.draft.get('document', own.id);
    const record = dealingSchema.parse({ ...saved, deleted: true });
    return merge(action, own.id, own, twin, [{ type: 'document', record }]);
  });
}

/** Answers "same" to a partner's proposal. One's own record survives only if it was accepted. */
export function answerSame(khata: Khata, proposal: Proposal, twin: Proposal): Promise<void> {
  return act(khata, (action) =>
    twin.status === 'accepted'
      ? merge(action, proposal.id, proposal, twin)
      : merge(action, proposal.id, twin, proposal),
  );
}

/** Stops this phone asking about the pair again, for as long as the partner's proposal is open. */
export function answerSeparate(khata: Khata, proposalId: string, ownId: string): Promise<void> {
  return act(khata, ({ draft, state: { separateFrom, openProposals } }) => {
    for (const id of separateFrom.keys()) {
      if (!openProposals.has(id)) draft.set('separateFrom', id, undefined);
    }
    draft.set('separateFrom', proposalId, [...(separateFrom.get(proposalId) ?? []), ownId]);
  });
}

function merge(
  action: Action,
  subjectId: string,
  { id, revision }: Pick<Proposal, 'id' | 'revision'>,
  survivor: Proposal,
  expected?: Change[],
): Promise<void> {
  const body: Merge = {
    revision,
    survivorId: survivor.id,
    survivorRevision: survivor.revision,
    matches: survivor.status === 'accepted' ? [] : acceptedMatches(action.state, survivor),
  };
  const request = { action: 'same', subjectId, path: `/links/orders/${id}/same`, body };
  return action.request(request, expected);
}

async function twinOf(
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

/** What the other side recorded near the record's date and had accepted. Never the whole ledger. */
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
