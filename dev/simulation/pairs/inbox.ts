import { awaitsPartner } from '@jorakhata/domain/documents/base';
import { type BookDocument, isBill, isReturn } from '@jorakhata/domain/documents/document';
import { needsMyAnswer } from '@jorakhata/domain/trade/lifecycle';
import { isOwnRejectedOrCancelled } from '@jorakhata/domain/trade/proposal';
import { isMergeable } from '@jorakhata/domain/trade/record-parts';
import assert from 'node:assert/strict';
import { correctionsOf } from '@/database/history';
import { queuedActionOn } from '@/database/selectors';
import {
  dropReviewItem,
  restoreReviewItem,
  type ReviewItem,
  reviewItems,
} from '@/services/sync/review';
import { duplicatesToAnswer, openDuplicates } from '@/services/trade/duplicate-questions';
import { answerDuplicate } from '@/services/trade/duplicates';
import { inOrder } from '../actions/turn';
import { type Dealing, otherRole, ROLES } from '../truth/model/dealings';
import { answer } from './answering';
import { areTheSame, countQuestion, isTrue, rightVersionOf, trueAnswer } from './judging';
import { meaningOf, type Pair, recordsOn, type Sitting } from './pair';
import { putRight, write } from './writing';

/** Something to do about one record. */
type Task = [id: string, perform: () => Promise<unknown>];

const MOST_ROUNDS = 30;

/** Does all that one phone shows to be done, or only what concerns one dealing. Gives how much. */
export async function attend(sitting: Sitting, only?: Dealing): Promise<number> {
  const doneIds = new Set<string>();
  for (;;) {
    const task = await nextTask(sitting, doneIds, only);
    if (!task) return doneIds.size;
    const [id, perform] = task;
    doneIds.add(id);
    await perform();
  }
}

/** Both sides take turns on a good signal, until neither has anything left to do. */
export async function settle(pair: Pair, only?: Dealing): Promise<void> {
  let role = pair.around.dice.pick(ROLES);
  for (let round = 0, idleCount = 0; idleCount < ROLES.length; round++, role = otherRole(role)) {
    assert.ok(round < MOST_ROUNDS, 'The two never came to an end');
    idleCount = (await attend(await pair.sitSynced(role), only)) > 0 ? 0 : idleCount + 1;
  }
}

async function nextTask(
  sitting: Sitting,
  doneIds: ReadonlySet<string>,
  only?: Dealing,
): Promise<Task | undefined> {
  for (const tasksOf of [refusals, questions, proposals, undoneRecords, wrongRecords]) {
    for await (const [id, perform] of tasksOf(sitting)) {
      if (doneIds.has(id) || (only && (await meaningOf(sitting, id)).dealing !== only)) continue;
      return [id, perform];
    }
  }
  return undefined;
}

/** What a shop can do with no word from its partner. */
export async function tidyOwnBook(sitting: Sitting): Promise<void> {
  const lists = sitting.pair.linkId
    ? [refusals, undoneRecords]
    : [refusals, undoneRecords, wrongRecords];
  for (const tasksOf of lists) for await (const [, perform] of tasksOf(sitting)) await perform();
}

/** A delivery that may have been written twice is a question. Any other refusal lost a race. */
async function* refusals(sitting: Sitting): AsyncGenerator<Task> {
  for (const item of reviewItems(sitting.phone.state)) {
    const { change, cause } = item;
    if (change?.type === 'document' && cause === 'alreadyDelivered')
      yield [change.record.id, () => review(sitting, item, change.record)];
    else await dropReviewItem(sitting.phone.shop, item);
  }
}

async function review(sitting: Sitting, item: ReviewItem, refused: BookDocument): Promise<void> {
  const { pair, phone } = sitting;
  // The question is whether the other phone sent it too. That bill may have been merged since.
  let isSame = false;
  for (const bill of (await recordsOn(sitting)).filter(isBill))
    isSame ||=
      bill.id !== refused.id &&
      !pair.dealtWithIds.has(bill.id) &&
      bill.recordedBy !== 'partner' &&
      (await areTheSame(sitting, bill, refused));
  countQuestion(pair, isSame);
  if (isSame) pair.around.count('deliveries caught as sent by two phones');
  return (isSame ? dropReviewItem : restoreReviewItem)(phone.shop, item);
}

async function* questions(sitting: Sitting): AsyncGenerator<Task> {
  const { shop } = sitting.phone;
  for (const question of await duplicatesToAnswer(shop.books)) {
    for (const id of question.ids)
      yield [id, async () => answerDuplicate(shop, question, await trueAnswer(sitting, question))];
  }
}

/** The question takes the place of Accept, also while it waits for the partner's answer. */
async function* proposals(sitting: Sitting): AsyncGenerator<Task> {
  const { state, shop } = sitting.phone;
  const questionedIds = (await openDuplicates(shop.books)).map(({ theirs }) => theirs.id);
  for (const proposal of inOrder(state.openProposals).filter(needsMyAnswer)) {
    const { id } = proposal;
    if (!queuedActionOn(state, id) && !questionedIds.includes(id))
      yield [id, () => answer(sitting, proposal)];
  }
}

/** A record that was rejected, or reversed as wrong, is written again. */
async function* undoneRecords(sitting: Sitting): AsyncGenerator<Task> {
  const { pair, phone } = sitting;
  const all = new Map(await phone.shop.books.read.range('proposal'));
  for (const proposal of all.values()) {
    const { terms, history } = proposal;
    const isReversal = terms.kind === 'reversal';
    const isUndone = isReversal
      ? history.at(-1)?.action === 'accept' && all.get(terms.correctsId)?.role === 'author'
      : 'mode' in terms && isOwnRejectedOrCancelled(proposal);
    const id = isReversal ? terms.correctsId : proposal.id;
    if (isUndone && !pair.dealtWithIds.has(id)) yield [id, () => writeAgain(sitting, id)];
  }
}

async function writeAgain(sitting: Sitting, id: string): Promise<unknown> {
  const { pair, phone } = sitting;
  const record = await phone.shop.books.read.get('document', id);
  assert.ok(record && (isBill(record) || isReturn(record) || record.kind === 'entry'));
  pair.dealtWithIds.add(id);
  pair.around.count('records written again');
  const right = await rightVersionOf(sitting, id, record);
  return right && write(sitting, await meaningOf(sitting, id), right, id);
}

async function* wrongRecords(sitting: Sitting): AsyncGenerator<Task> {
  const { phone } = sitting;
  for (const record of (await recordsOn(sitting)).filter(isMergeable)) {
    const { id } = record;
    if (queuedActionOn(phone.state, id) || (await isTrue(sitting, record))) continue;
    const followers = await correctionsOf(phone.shop.books, id);
    if (followers.some((each) => awaitsPartner(each) && !isReturn(each))) continue;
    yield [id, () => putRight(sitting, record)];
  }
}
