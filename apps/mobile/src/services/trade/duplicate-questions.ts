import { shiftDay } from '@jorakhata/domain/calendar';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import {
  type DuplicateNote,
  jointRecordId,
  noteAbout,
  sideAskedBy,
  unansweredNotes,
} from '@jorakhata/domain/trade/duplicate-notes';
import {
  byLikelihood,
  DUPLICATE_WINDOW_DAYS,
  looksLikeDuplicate,
  mergedPartsOf,
  type PairedParts,
  partsToMerge,
  type RecordPair,
} from '@jorakhata/domain/trade/duplicates';
import { isStanding } from '@jorakhata/domain/trade/lifecycle';
import { matchesFor } from '@jorakhata/domain/trade/matches';
import { asReceived } from '@jorakhata/domain/trade/merge';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { isMergeable, type MergeableDocument } from '@jorakhata/domain/trade/record-parts';
import { isReturnTerms, type Terms } from '@jorakhata/domain/trade/terms';
import type { Books } from '@/database/books';
import { correctionsOf, documentsById } from '@/database/history';
import { activeLinkOf, queuedActionOn } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { idAfterDay } from '@/database/tables';
import { queuedIds } from './waiting';

/** "Same or separate?" about one record of the user's and one of the partner's. */
export interface DuplicateQuestion extends RecordPair, PairedParts {
  /** Where it is asked: the partner's proposal, or the user's if theirs is from before the link. */
  proposal: Proposal;
  /** The user's products for the partner's lines. */
  matches: LineMatch[];
  /** Who has said "same", and waits for the other to say it too. */
  saidSame?: 'me' | 'partner';
  /** Set once both records stay: the user said "separate", or the two sides' answers differ. */
  keptApart?: 'separate' | 'disputed';
}

type Answers = Pick<DuplicateQuestion, 'saidSame' | 'keptApart'>;
type Candidate = [ownId: string, theirId: string];

interface Records {
  documents: Map<string, BookDocument>;
  proposals: Map<string, Proposal>;
}

/** How many ledger rows to search for an equal reference, which marks a duplicate at any date. */
const REFERENCE_REACH_ROWS = 200;

/** Every question that waits for the user's answer, the likeliest first. */
export async function duplicatesToAnswer(books: Books): Promise<DuplicateQuestion[]> {
  return (await openDuplicates(books)).filter(({ saidSame }) => saidSame !== 'me');
}

/** Every question that waits for either side, those that wait for the partner last. */
export async function openDuplicates(
  books: Books,
  state = books.state.getState(),
  onlyContactId?: string,
): Promise<DuplicateQuestion[]> {
  const candidates = notedCandidates(state);
  const idsByDay = new Map<string, string[]>();
  for (const { id, role, status, contactId, terms } of state.openProposals.values()) {
    if (role === 'author' || status !== 'sent') continue;
    if (onlyContactId !== undefined && contactId !== onlyContactId) continue;
    // A partner's proposals of one day all have the same records around them.
    const day = `${contactId}/${terms.date}/${Boolean(terms.reference)}`;
    const around =
      idsByDay.get(day) ?? (await idsAround(books, state, { contactId, role: 'author' }, terms));
    idsByDay.set(day, around);
    const ownIds = [...around];
    // A private return that was refunded in full has no ledger row to be found by.
    if (isReturnTerms(terms) && terms.correctsId)
      ownIds.push(...(await correctionsOf(books, terms.correctsId)).map((own) => own.id));
    for (const ownId of [...ownIds, ...queuedIds(state.requests)]) candidates.push([ownId, id]);
  }
  return questionsAmong(state, await readRecords(books, candidates), candidates).filter(isAsked);
}

/** The unsettled questions that the server has noted, which are all that can concern accepted records. */
export async function notedDuplicates(
  books: Books,
  state = books.state.getState(),
): Promise<DuplicateQuestion[]> {
  const candidates = notedCandidates(state);
  return questionsAmong(state, await readRecords(books, candidates), candidates);
}

/** What may be counted twice as the books stand. An answer that is still queued settles nothing. */
export function possibleDoubles(books: Books): Promise<DuplicateQuestion[]> {
  return notedDuplicates(books, { ...books.state.getState(), requests: new Map() });
}

/** The questions about one record, whatever was answered, so that a user can change their mind. */
export async function duplicatesOf(
  books: Books,
  id: string,
  state = books.state.getState(),
): Promise<DuplicateQuestion[]> {
  const { documents, proposals } = await readRecords(books, [[id, id]]);
  const [document, proposal] = [documents.get(id), proposals.get(id)];
  const record = isMergeable(document) ? document : proposal && { ...proposal, ...proposal.terms };
  if (!record?.contactId) return [];

  const isOwn = proposal?.role !== 'receiver';
  const otherSide = { contactId: record.contactId, role: isOwn ? 'receiver' : 'author' } as const;
  const noted = proposal?.duplicates?.map((note) => candidateIn(proposal, note)) ?? [];
  const around = (await idsAround(books, state, otherSide, record)).map((otherId): Candidate =>
    isOwn ? [id, otherId] : [otherId, id],
  );
  const candidates = [...noted, ...around];
  return questionsAmong(state, await readRecords(books, candidates), candidates);
}

/** The questions that a new record would raise. */
export async function duplicatesOfNew(
  books: Books,
  own: MergeableDocument,
): Promise<DuplicateQuestion[]> {
  const state = books.state.getState();
  const { contactId = '' } = own;
  const theirIds = await idsAround(books, state, { contactId, role: 'receiver' }, own);
  const candidates = theirIds.map((theirId): Candidate => [own.id, theirId]);
  const records = await readRecords(books, candidates);
  records.documents.set(own.id, own);
  return questionsAmong(state, records, candidates).filter(isAsked);
}

export function isAsked({ keptApart }: DuplicateQuestion): boolean {
  return keptApart === undefined;
}

function notedCandidates({ questionedProposals }: BooksState): Candidate[] {
  return [...questionedProposals.values()].flatMap((proposal) =>
    unansweredNotes(proposal).map((note) => candidateIn(proposal, note)),
  );
}

function candidateIn({ id, role }: Proposal, note: DuplicateNote): Candidate {
  return role === sideAskedBy(note) ? [note.otherId, id] : [id, note.otherId];
}

/** One side's open proposals, and its records near a date, without reading the whole ledger. */
async function idsAround(
  { read }: Books,
  { openProposals }: BooksState,
  { contactId, role }: Pick<Proposal, 'contactId' | 'role'>,
  { date, reference }: Pick<Terms, 'date' | 'reference'>,
): Promise<string[]> {
  const prefix = `${contactId}/`;
  const from = shiftDay(date, -DUPLICATE_WINDOW_DAYS);
  const before = shiftDay(date, DUPLICATE_WINDOW_DAYS + 1);
  const near = await read.range('ledger', { prefix, from, before });
  const latest = reference
    ? await read.range('ledger', { prefix, reverse: true, limit: REFERENCE_REACH_ROWS })
    : [];

  const listed = [...near, ...latest]
    .filter(([, row]) => (row.recordedBy === 'partner') === (role === 'receiver'))
    .map(([key]) => idAfterDay(key));
  const open = [...openProposals.values()].filter(
    (each) => each.contactId === contactId && each.role === role,
  );
  return [...listed, ...open.map(({ id }) => id)];
}

async function readRecords(books: Books, candidates: readonly Candidate[]): Promise<Records> {
  const ids = [...new Set(candidates.flat())];
  const [documents, proposals] = await Promise.all([
    documentsById(books, ids),
    books.read.getMany('proposal', ids),
  ]);
  const standing = proposals.filter((each) => each !== undefined).filter(isStanding);
  return {
    documents: new Map(documents.map((each) => [each.id, each])),
    proposals: new Map(standing.map((each) => [each.id, each])),
  };
}

const TURN_ORDER = ['partner', undefined, 'me'];

function questionsAmong(
  state: BooksState,
  records: Records,
  candidates: readonly Candidate[],
): DuplicateQuestion[] {
  const queued = [...state.requests.values()].flatMap(({ pair }) => pair ?? []);
  const distinct = new Map(candidates.map((ids) => [ids.join(), ids]));
  const questions = [...distinct.values()].flatMap(
    (ids) => questionAbout(state, records, ids, queued) ?? [],
  );

  const claims = questions.filter(({ saidSame }) => saidSame);
  const turnOf = ({ saidSame }: DuplicateQuestion): number => TURN_ORDER.indexOf(saidSame);
  return questions
    .filter((each) => each.saidSame ?? partsToMerge(each, claims).length > 0)
    .sort((a, b) => turnOf(a) - turnOf(b) || byLikelihood(a, b));
}

function questionAbout(
  state: BooksState,
  { documents, proposals }: Records,
  ids: Candidate,
  queued: readonly PairedParts[],
): DuplicateQuestion | undefined {
  const [ownId, theirId] = ids;
  const own = documents.get(ownId);
  const [sent, received] = [proposals.get(ownId), proposals.get(theirId)];
  const proposal = received ?? sent;
  if (!isMergeable(own)) return undefined;
  const jointId = jointRecordId([ownId, sent], [theirId, received]);
  if (own.recordedBy === 'partner' && ownId !== jointId) return undefined;
  if (!proposal || own.contactId !== proposal.contactId) return undefined;
  if (!activeLinkOf(state, own.contactId) || queuedActionOn(state, theirId) === 'reject')
    return undefined;

  const partners = noteAbout(sent, theirId);
  const unsent = queued.findLast((answered) => ids.every((id) => answered.ids.includes(id)));
  if (unsent?.parts.length) return undefined;
  const answers: Answers = unsent
    ? { keptApart: 'separate' }
    : answersIn(noteAbout(received, ownId), partners);

  const terms = received?.terms ?? partners?.terms;
  if (!terms) return undefined;
  const isAccepted = received?.status === 'accepted';
  const matches = isAccepted ? [] : matchesFor(state, { ...proposal, terms });
  const theirs = isAccepted
    ? documents.get(theirId)
    : asReceived(terms, matches, { id: theirId, linkState: received ? 'waiting' : 'frozen' });
  if (!isMergeable(theirs) || !(answers.saidSame ?? looksLikeDuplicate({ own, theirs })))
    return undefined;

  const saidSame = queued.filter((answered) => answered.parts.length > 0);
  const merged = mergedPartsOf([sent, received], jointId !== undefined);
  const parts = partsToMerge({ own, theirs }, [...merged, ...saidSame]);
  return parts.length > 0 ? { own, theirs, ids, parts, proposal, matches, ...answers } : undefined;
}

/** Each side's answer is noted on the proposal that it received. One "separate" serves both. */
function answersIn(mine?: DuplicateNote, partners?: DuplicateNote): Answers {
  if (partners?.state === 'claimed') return { saidSame: 'partner' };
  if (mine?.state === 'claimed') return { saidSame: 'me' };
  const states = [mine?.state, partners?.state];
  if (states.includes('disputed')) return { keptApart: 'disputed' };
  return states.includes('separate') ? { keptApart: 'separate' } : {};
}
