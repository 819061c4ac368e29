import { isLinked } from '@jorakhata/domain/documents/document';
import { saveDocument } from '@/services/documents';
import { changeContact } from '@/services/ledger/contacts';
import type { ShopSession } from '@/services/shop-session';
import { addProduct, changeProduct } from '@/services/stock/products';
import { lineOf, ringUp } from '../../acting/counter';
import { attempt } from '../attempt';
import { isPrivate } from './correcting';
import { type Actions, anyIn, anyOf, NothingToDo, recentDocument, type Turn } from './turn';

/** Does something on another of the user's phones. Each phone may then hear of it, or not. */
async function meanwhile(turn: Turn, work: (other: ShopSession) => Promise<void>): Promise<void> {
  const { trader, phone } = turn;
  const other = anyOf(
    turn,
    trader.phones.filter((each) => each !== phone && each.isUsable),
  );
  await other.answerDateQuestion();
  await work(other.shop);
  for (const { shop } of [other, phone]) await attempt(() => shop.sync.once());
}

/** The other phone edits or deletes the document. Both saves must stand, or be up for review. */
async function leaveDocumentOpen(turn: Turn): Promise<void> {
  const { dice, saves } = turn;
  const { id } = await recentDocument(turn, isPrivate);
  async function openForm(shop: ShopSession): Promise<(deleted: boolean) => Promise<void>> {
    const opened = await shop.books.read.get('document', id);
    if (!opened || opened.deleted || isLinked(opened)) throw new NothingToDo();
    return (deleted) =>
      saves.record((note) => saveDocument(shop, { ...opened, note, deleted, opened }), {
        replaces: opened,
        isVoid: deleted,
      });
  }
  const save = await openForm(turn.shop);
  await meanwhile(turn, async (other) => (await openForm(other))(dice.percent(30)));
  await save(false);
}

/** The form changes another field than the other phone did, so that phone's tag must stand. */
async function leaveProductOpen(turn: Turn): Promise<void> {
  const { shop, state, dice, saves } = turn;
  const opened = anyIn(turn, state.product);
  await meanwhile(turn, (other) => {
    const replaces = other.books.state.getState().product.get(opened.id);
    return saves.record((sku) => changeProduct(other, opened.id, { sku }, {}, replaces), {
      replaces,
    });
  });
  await changeProduct(shop, opened.id, { salePricePaisa: dice.int(1, 20_000) }, {}, opened);
}

async function leaveContactOpen(turn: Turn): Promise<void> {
  const { shop, state, dice, saves } = turn;
  const opened = anyIn(turn, state.contact);
  await meanwhile(turn, (other) => {
    const replaces = other.books.state.getState().contact.get(opened.id);
    return saves.record((name) => changeContact(other, opened.id, { name }, replaces), {
      replaces,
    });
  });
  await changeContact(shop, opened.id, { type: dice.pick(['customer', 'supplier']) }, opened);
}

/** One phone changes a new product's unit, while the other sells some in the old one. */
async function changeUnit(turn: Turn): Promise<void> {
  const { shop, dice, saves } = turn;
  const { id } = await addProduct(shop, { name: 'Lentils', unit: 'kg', salePricePaisa: 13_500 });
  await shop.sync.once();
  await meanwhile(turn, async (other) => {
    await other.sync.once();
    await changeProduct(shop, id, { unit: 'gram', salePricePaisa: 14 });
    if (dice.percent(50)) await changeProduct(shop, id, {}, { qty: 900_000 });
    if (dice.percent(50)) await attempt(() => shop.sync.once());

    const product = other.books.state.getState().product.get(id);
    if (!product) throw new NothingToDo();
    const line = lineOf(other, product, { qty: 2000 });
    await saves.record((note) => ringUp(other, 'sale', [line], { note }));
  });
}

export const twoPhones: Actions = {
  leaveDocumentOpen: [6, leaveDocumentOpen],
  leaveProductOpen: [3, leaveProductOpen],
  leaveContactOpen: [2, leaveContactOpen],
  changeUnit: [5, changeUnit],
};
