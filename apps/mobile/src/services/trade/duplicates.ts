import { isPartyDocument, type PartyDocument } from '@jorakhata/domain/documents/document';
import { type Change, changeOf } from '@jorakhata/domain/sync/records';
import type { MergeRequest } from '@jorakhata/domain/trade/answers';
import type { PairSide } from '@jorakhata/domain/trade/duplicates';
import { isOpen } from '@jorakhata/domain/trade/lifecycle';
import { otherSide, planMerge } from '@jorakhata/domain/trade/merge';
import { amountOf, isMergeable, splitRecord } from '@jorakhata/domain/trade/record-parts';
import { activeLinkOf } from '@/database/selectors';
import { separateRequestOf } from '@/database/separate-request';
import { type Action, type DocumentInput, runAction } from '../action';
import { receiptNoForAccepting } from '../counter/receipt-numbers';
import type { ShopSession } from '../shop-session';
import { type DuplicateQuestion, duplicatesOfNew } from './duplicate-questions';

/** Where the amounts differ, `same` takes the partner's, and `sameAsMine` holds to the user's. */
export type DuplicateAnswer = 'same' | 'sameAsMine' | 'separate';

/** Gives no answer when the question is dismissed. */
export type AskAboutDuplicate = (
  question: DuplicateQuestion,
) => Promise<DuplicateAnswer | undefined>;

export function answerDuplicate(
  shop: ShopSession,
  question: DuplicateQuestion,
  answer: DuplicateAnswer,
): Promise<void> {
  return runAction(shop, (action) => queueDuplicateAnswer(action, question, answer));
}

/**
 * Saves a document, first asking "same or separate?" if a linked partner seems to have recorded it
 * too. It is sent whatever the answer, in case the partner withdraws theirs. Returns the id of the
 * record that will stand for it, or nothing if the user backed out. `save` may write more with it.
 */
export async function saveAskingIfDuplicate(
  shop: ShopSession,
  input: DocumentInput<PartyDocument>,
  ask: AskAboutDuplicate,
  save = (action: Action): Promise<void> => action.saveDocument(input),
): Promise<string | undefined> {
  const answers = new Map<DuplicateQuestion, DuplicateAnswer>();
  let standingId = input.id;
  for (const question of await duplicatesOfInput(shop, input)) {
    const answer = await ask(question);
    if (!answer) return undefined;
    answers.set(question, answer);
    if (answer === 'separate') continue;
    if (isReplaced(question, answer)) standingId = question.theirs.id;
    // A second double is asked about once the server has dealt with the first.
    break;
  }
  await runAction(shop, async (action) => {
    await save(action);
    for (const [question, answer] of answers) await queueDuplicateAnswer(action, question, answer);
  });
  return standingId;
}

/** The questions about what the user is about to write down as new to a contact's ledger. */
export async function duplicatesOfInput(
  { books }: ShopSession,
  input: DocumentInput<PartyDocument>,
): Promise<DuplicateQuestion[]> {
  const { id, contactId, linkState } = input;
  if (!activeLinkOf(books.state.getState(), contactId) || linkState === 'ordered') return [];
  const stored = await books.read.get('document', id);
  if (stored && isPartyDocument(stored) && stored.contactId === contactId) return [];
  const unsaved = { occurredAt: 0, updatedAt: 0, deleted: false, linkState: 'waiting' } as const;
  const own = { ...input, ...unsaved, recordedBy: 'me' as const };
  return isMergeable(own) ? duplicatesOfNew(books, own) : [];
}

const rightSideIn = (answer: DuplicateAnswer): PairSide =>
  answer === 'sameAsMine' ? 'own' : 'theirs';

/** Whether the partner's record takes the place of the user's. A payment never replaces a bill. */
function isReplaced(question: DuplicateQuestion, answer: DuplicateAnswer): boolean {
  const { own, theirs } = question;
  const { kept } = planMerge(question, rightSideIn(answer));
  return kept === 'theirs' && (own.kind === 'entry' || theirs.kind !== 'entry');
}

async function queueDuplicateAnswer(
  action: Action,
  question: DuplicateQuestion,
  answer: DuplicateAnswer,
): Promise<void> {
  const { own, theirs, proposal, ids, parts, matches } = question;
  if (answer === 'separate')
    return action.request(
      separateRequestOf(proposal.id, proposal.id === own.id ? theirs.id : own.id),
    );

  const right = rightSideIn(answer);
  const revisions = { own: action.revisionOf(own.id), theirs: proposal.revision };
  // A sale that the user wrote keeps its number, and one that they accepted has its own already.
  const makesBill = own.kind === 'entry' && theirs.id === proposal.id && isOpen(proposal);
  const body: MergeRequest = {
    revision: revisions[otherSide(right)],
    survivorId: question[right].id,
    survivorRevision: revisions[right],
    amountPaisa: amountOf(question[right]),
    matches,
    receiptNo: makesBill ? await receiptNoForAccepting(action, proposal.terms) : undefined,
  };
  const path = `/links/orders/${question[otherSide(right)].id}/same`;
  const request = { action: 'same', subjectId: proposal.id, pair: { ids, parts }, path, body };
  return action.request(request, await expectedOf(action, question, right));
}

/** An accepted record has moved cash and stock already, so its waiting double stops doing so at once. */
async function expectedOf(
  { transaction }: Action,
  question: DuplicateQuestion,
  right: PairSide,
): Promise<Change[]> {
  const { theirs } = question;
  const own = await transaction.get('document', question.own.id);
  const givesWay = theirs.linkState === 'accepted' && planMerge(question, right).kept === 'theirs';
  if (!givesWay || !isMergeable(own) || own.linkState !== 'waiting') return [];
  const { rest } = splitRecord(own, theirs);
  return [changeOf('document', rest && rest.kind !== 'entry' ? rest : { ...own, deleted: true })];
}
