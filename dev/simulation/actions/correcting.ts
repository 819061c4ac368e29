import { withQty } from '@jorakhata/domain/counter/line';
import { returnableLines, returnContentOf, returnOfQty } from '@jorakhata/domain/counter/returning';
import { awaitsPartner } from '@jorakhata/domain/documents/base';
import { billTotal } from '@jorakhata/domain/documents/bill';
import {
  type BookDocument,
  isAgreed,
  isBill,
  isLinked,
  isPartyDocument,
  type PartyDocument,
} from '@jorakhata/domain/documents/document';
import { RETURN_REASONS } from '@jorakhata/domain/documents/goods-return';
import { DIRECTIONS, ENTRY_MODES } from '@jorakhata/domain/ledger/direction';
import { isCorrectable } from '@jorakhata/domain/trade/corrections';
import { correctionsOf } from '@/database/history';
import { requireEditable, returnsOf } from '@/services/counter/corrections';
import { saveDocument } from '@/services/documents';
import { canRestore, dropReviewItem, restoreReviewItem, reviewItems } from '@/services/sync/review';
import { correctDocument, reverseDocument } from '@/services/trade/corrections';
import { newIdAndDate } from '../../acting/id-and-date';
import { tagOf } from '../save-log';
import {
  type Actions,
  anyIn,
  anyOf,
  NothingToDo,
  recentDocument,
  saveAsFormDoes,
  type Turn,
} from './turn';

export const isPrivate = (document: BookDocument): document is BookDocument =>
  !isLinked(document) && document.kind !== 'correction';
const isOwnToChange = (document: BookDocument): document is BookDocument =>
  !isPartyDocument(document) || (document.linkState ?? 'waiting') === 'waiting';
const isAgreedDocument = (document: BookDocument): document is PartyDocument =>
  isPartyDocument(document) && isAgreed(document);

async function edit(turn: Turn): Promise<void> {
  const { shop, dice, saves } = turn;
  const replaces = await recentDocument(turn, isOwnToChange);
  const edited = { ...replaces };
  if (edited.kind === 'entry' || edited.kind === 'expense')
    edited.amountPaisa = dice.int(1, 900_000);
  if (isBill(edited) && edited.contactId) {
    await requireEditable(shop.books, edited.id);
    edited.items = edited.items.map((item) => withQty(item, dice.int(1, 5) * 1000));
    edited.totalPaisa = billTotal(edited);
  }
  await saves.record((note) => saveDocument(shop, { ...edited, note, opened: replaces }), {
    replaces,
  });
}

async function strikeOut(turn: Turn): Promise<void> {
  const replaces = await recentDocument(turn, isPrivate);
  await turn.saves.record(
    (note) => saveDocument(turn.shop, { ...replaces, deleted: true, note, opened: replaces }),
    {
      replaces,
      isVoid: true,
    },
  );
}

async function sendBack(turn: Turn): Promise<void> {
  const { shop, state, dice, saves } = turn;
  const bill = await recentDocument(turn, isBill);
  if (awaitsPartner(bill)) throw new NothingToDo();
  const lines = returnableLines(bill, await returnsOf(shop.books, bill.id), state.product);
  const line = anyOf(turn, lines);
  const qty = dice.percent(40) ? line.left.qty : dice.int(1, line.left.qty);
  const content = returnContentOf(bill, lines, {
    items: [returnOfQty(line, qty, dice.pick(RETURN_REASONS))],
    mode: bill.contactId ? dice.pick(['cash', 'credit']) : 'cash',
  });
  await saves.record((note) => saveAsFormDoes(turn, { ...newIdAndDate(shop), ...content, note }));
}

async function putRight(turn: Turn): Promise<void> {
  const { shop, dice, saves } = turn;
  const original = await recentDocument(turn, isAgreedDocument);
  if (!isCorrectable(original)) throw new NothingToDo();
  const replaces = (await correctionsOf(shop.books, original.id)).find(
    (each) => each.kind === 'correction' && awaitsPartner(each),
  );
  const right = { ...original };
  if (right.kind === 'entry') {
    right.direction = dice.pick(DIRECTIONS);
    right.amountPaisa = dice.int(1, 900_000);
    right.mode = dice.pick(ENTRY_MODES);
  } else {
    const kept = right.items.slice(dice.int(0, right.items.length - 1));
    right.items = kept.map((item) =>
      withQty({ ...item, unitPricePaisa: dice.int(100, 9000) }, dice.int(1, 5) * 1000),
    );
    right.discountPaisa = dice.int(0, 99);
    right.totalPaisa = billTotal(right);
  }
  await saves.record(
    async (note) => {
      if (!(await correctDocument(shop, { ...right, note }))) throw new NothingToDo();
    },
    { replaces },
  );
}

async function takeBack(turn: Turn): Promise<void> {
  const { id } = await recentDocument(turn, isAgreedDocument);
  await turn.saves.record((note) => reverseDocument(turn.shop, id, note));
}

async function review(turn: Turn): Promise<void> {
  const { shop, state, dice, saves } = turn;
  const item = anyIn(turn, new Map(reviewItems(state).map((each) => [each.key, each])));
  const kept = item.change?.record;
  const current =
    item.change && (await shop.books.read.get(item.change.type, item.change.record.id));
  const isRestored = canRestore(item) && dice.percent(50);
  await (isRestored ? restoreReviewItem : dropReviewItem)(shop, item);
  if (tagOf(kept) !== tagOf(current)) saves.release(isRestored ? current : kept);
  // A refused write still shows until the next pull, and dropping it meanwhile gives it up too.
  else if (!isRestored && current?.unsent) saves.release(kept);
  else if (isRestored && kept && 'deleted' in kept && kept.deleted) saves.release(kept);
}

export const correcting: Actions = {
  edit: [20, edit],
  strikeOut: [4, strikeOut],
  sendBack: [16, sendBack],
  putRight: [10, putRight],
  takeBack: [7, takeBack],
  review: [4, review],
};
