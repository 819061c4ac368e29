import { shiftDay } from '@jorakhata/domain/calendar';
import { WRITE_OFF_REASONS } from '@jorakhata/domain/documents/stock';
import { DIRECTIONS, ENTRY_MODES } from '@jorakhata/domain/ledger/direction';
import { saveDocument } from '@/services/documents';
import { changeContact } from '@/services/ledger/contacts';
import { addProduct, changeProduct } from '@/services/stock/products';
import { lineOf, ringUp } from '../../acting/counter';
import { newIdAndDate } from '../../acting/id-and-date';
import { type Actions, anyIn, inOrder, saveAsFormDoes, type Turn } from './turn';

const STOCK_TAKE_MS = 12 * 3_600_000;

/** One document in five is written down a day or two late. */
function dated({ shop, dice }: Turn): ReturnType<typeof newIdAndDate> {
  const { id, date } = newIdAndDate(shop);
  return { id, date: dice.percent(20) ? shiftDay(date, -dice.int(1, 2)) : date };
}

function enter(turn: Turn): Promise<void> {
  const { state, dice, saves } = turn;
  return saves.record((note) =>
    saveAsFormDoes(turn, {
      ...dated(turn),
      kind: 'entry',
      source: 'manual',
      contactId: anyIn(turn, state.contact).id,
      direction: dice.pick(DIRECTIONS),
      amountPaisa: dice.int(1, 900_000),
      mode: dice.pick(ENTRY_MODES),
      reference: dice.percent(30) ? `TX${dice.int(1, 99)}` : undefined,
      note,
    }),
  );
}

function bill(turn: Turn, kind: 'sale' | 'purchase'): Promise<void> {
  const { shop, state, dice, saves } = turn;
  const lines = dice.some(inOrder(state.product), 3).map((product) => ({
    ...lineOf(shop, product, {
      qty: dice.percent(50) ? dice.int(1, 5) * 1000 : dice.int(100, 9999),
      pack: dice.pick([undefined, ...product.packs]),
      pricePaisa: dice.int(1000, 400_000),
    }),
    ...(dice.percent(15) &&
      dice.pick([{ freeQty: 1000 }, { freeQty: 4000, freeUnit: 'packet', freePerUnit: 24_000 }])),
  }));
  const contactId = dice.percent(85) ? anyIn(turn, state.contact).id : undefined;
  return saves.record((note) =>
    ringUp(shop, kind, lines, {
      note,
      contactId,
      date: dated(turn).date,
      discountPaisa: dice.percent(30) ? dice.int(1, 99) : 0,
      mode: dice.pick(contactId ? ['cash', 'mobile', 'credit'] : ['cash', 'mobile']),
      tenderedPaisa: contactId && dice.percent(50) ? dice.int(1, 500_000) : undefined,
      mobilePaisa: dice.percent(20) ? dice.int(1, 500_000) : undefined,
      surplusUse: dice.pick(contactId ? ['change', 'dues'] : ['change']),
    }),
  );
}

function spend(turn: Turn): Promise<void> {
  const { shop, dice, saves } = turn;
  const expense = {
    category: 'Tea',
    mode: dice.pick(['cash', 'mobile']),
    amountPaisa: dice.int(1, 50_000),
  };
  return saves.record((note) =>
    saveDocument(shop, { ...dated(turn), ...expense, kind: 'expense', note }),
  );
}

function adjustCash(turn: Turn): Promise<void> {
  const { shop, dice, saves } = turn;
  const amountPaisa = dice.pick([1, -1]) * dice.int(1, 50_000);
  return saves.record((note) =>
    saveDocument(shop, {
      ...dated(turn),
      ...dice.pick([
        { kind: 'cashAdjustment', source: 'manual', amountPaisa },
        { kind: 'transfer', amountPaisa: Math.abs(amountPaisa), feePaisa: dice.int(1, 900) },
      ]),
      mode: dice.pick(['cash', 'mobile']),
      note,
    }),
  );
}

function countOrWriteOff(turn: Turn): Promise<void> {
  const { shop, state, dice, saves } = turn;
  const items = dice.some(inOrder(state.product), 2).map(({ id }) => ({
    productId: id,
    qty: dice.int(1, 200_000),
    countedAt: dice.percent(50) ? shop.clock.now() - dice.int(0, STOCK_TAKE_MS) : undefined,
  }));
  const what = dice.pick([
    { kind: 'count' },
    { kind: 'writeOff', reason: dice.pick(WRITE_OFF_REASONS) },
  ]);
  return saves.record((note) => saveDocument(shop, { ...dated(turn), ...what, items, note }));
}

function stockNewProduct({ shop, dice, saves }: Turn): Promise<void> {
  const details = {
    name: `Soap ${dice.int(1, 9)}`,
    salePricePaisa: dice.int(1, 9000),
    published: true,
  };
  return saves.record((sku) =>
    addProduct(shop, { ...details, sku }, { qty: dice.int(0, 50) * 1000 }),
  );
}

function reprice(turn: Turn): Promise<void> {
  const { shop, dice, saves } = turn;
  const product = anyIn(turn, turn.state.product);
  const change = { salePricePaisa: dice.int(1, 20_000), published: dice.percent(90) };
  return saves.record((sku) => changeProduct(shop, product.id, { ...change, sku }, {}, product), {
    replaces: product,
  });
}

function renameContact(turn: Turn): Promise<void> {
  const contact = anyIn(turn, turn.state.contact);
  return turn.saves.record((name) => changeContact(turn.shop, contact.id, { name }, contact), {
    replaces: contact,
  });
}

export const keepingBooks: Actions = {
  enter: [24, enter],
  sell: [18, (turn) => bill(turn, 'sale')],
  buy: [18, (turn) => bill(turn, 'purchase')],
  spend: [3, spend],
  adjustCash: [3, adjustCash],
  countOrWriteOff: [6, countOrWriteOff],
  stockNewProduct: [3, stockNewProduct],
  reprice: [6, reprice],
  renameContact: [3, renameContact],
};
