import { amountLine } from '@jorakhata/domain/counter/line';
import {
  returnableLines,
  returnContentOf,
  returnOfAmount,
} from '@jorakhata/domain/counter/returning';
import type { Bill } from '@jorakhata/domain/documents/bill';
import { isBill, type PartyDocument } from '@jorakhata/domain/documents/document';
import { compareText } from '@jorakhata/domain/text/order';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { authorGives, isBillTerms, termsTotal } from '@jorakhata/domain/trade/terms';
import type { DocumentInput } from '@/services/action';
import { returnsOf } from '@/services/counter/corrections';
import { saveDocument } from '@/services/documents';
import { duplicatesToAnswer } from '@/services/trade/duplicate-questions';
import { answerDuplicate } from '@/services/trade/duplicates';
import { lineOf, ringUp } from '../../acting/counter';
import { newIdAndDate } from '../../acting/id-and-date';
import {
  type Actions,
  anyIn,
  anyOf,
  NothingToDo,
  openProposal,
  recentDocument,
  saveAsFormDoes,
  type Turn,
} from './turn';

type Save = (input: DocumentInput<PartyDocument>) => Promise<void>;

function asEntry({ shop, dice }: Turn, { terms, contactId }: Proposal, save: Save): Promise<void> {
  const { reference } = terms;
  return save({
    ...newIdAndDate(shop),
    kind: 'entry',
    source: 'manual',
    contactId,
    reference,
    direction: authorGives(terms) ? 'got' : 'gave',
    amountPaisa: termsTotal(terms) + (reference ? dice.int(0, 500) : 0),
    mode: terms.kind === 'entry' ? terms.mode : 'none',
  });
}

async function asBill(turn: Turn, { terms, contactId }: Proposal, save: Save): Promise<void> {
  const { shop, state, dice } = turn;
  const pricePaisa = termsTotal(terms);
  const line = dice.percent(80)
    ? lineOf(shop, anyIn(turn, state.product), { qty: 1000, pricePaisa })
    : amountLine('Goods', pricePaisa);
  const details = { contactId, mode: dice.pick(['cash', 'credit']) };
  await ringUp(shop, authorGives(terms) ? 'purchase' : 'sale', [line], details, save);
}

async function asReturn(turn: Turn, { terms, contactId }: Proposal, save: Save): Promise<void> {
  const { shop, state, dice } = turn;
  const kind = authorGives(terms) ? 'sale' : 'purchase';
  const bill = await recentDocument(
    turn,
    (each): each is Bill => isBill(each) && each.kind === kind && each.contactId === contactId,
  );
  const lines = returnableLines(bill, await returnsOf(shop.books, bill.id), state.product);
  const line = anyOf(
    turn,
    lines.filter(({ left }) => left.totalPaisa >= termsTotal(terms)),
  );
  const items = [returnOfAmount(line, termsTotal(terms))];
  const mode = dice.pick(['cash', 'credit']);
  await save({ ...newIdAndDate(shop), ...returnContentOf(bill, lines, { items, mode }) });
}

/** Writes down, as one's own, what the partner has sent already. Half the time, as if unaware of it. */
function recordDuplicate(turn: Turn): Promise<void> {
  const { shop, dice, saves } = turn;
  const proposal = openProposal(turn, 'receiver');
  const { terms } = proposal;
  if (!('mode' in terms) || termsTotal(terms) === 0) throw new NothingToDo();
  const withGoods = isBillTerms(terms) ? asBill : asReturn;
  const write = dice.pick(
    terms.kind === 'entry' ? [asEntry, asEntry, asBill, asReturn] : [withGoods, withGoods, asEntry],
  );
  return write(turn, proposal, (input) =>
    saves.record((note) =>
      dice.percent(50)
        ? saveAsFormDoes(turn, { ...input, note })
        : saveDocument(shop, { ...input, note }),
    ),
  );
}

async function answerQuestion(turn: Turn): Promise<void> {
  const questions = await duplicatesToAnswer(turn.shop.books);
  questions.sort((a, b) => compareText(a.ids.join(), b.ids.join()));
  const answer = turn.dice.pick(['same', 'same', 'same', 'sameAsMine', 'separate']);
  await answerDuplicate(turn.shop, anyOf(turn, questions), answer);
}

export const duplicating: Actions = {
  recordDuplicate: [32, recordDuplicate],
  answerQuestion: [250, answerQuestion],
};
