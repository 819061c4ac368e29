import { returnClashes } from '@jorakhata/server/sync/return-clashes';
import { expect, test } from 'vitest';
import { voidDocument } from '@/services/documents';
import { reviewItems } from '@/services/sync/review';
import { openMarket } from '../support/market';
import {
  addCustomer,
  cash,
  offlinePhone,
  type Phone,
  stateOf,
  syncAll,
  taka,
} from '../support/phones';
import { newProduct, openForm, profit, returnGoods, sell, stockOf } from './counter';

const market = openMarket();

type Form = Awaited<ReturnType<typeof openForm>>;

/** Two phones that hold a cash sale of 3 teas at ৳100 and a salt at ৳40. `first` syncs first. */
async function twoPhones() {
  const first = await market.shop();
  const tea = await newProduct(first, 'Tea', { price: 100, cost: 70, stock: 10 });
  const karim = await addCustomer(first);
  const form = await openForm(first, { kind: 'sale' });
  form.add(tea, { qty: 3 });
  form.add(await newProduct(first, 'Salt', { price: 40, cost: 40 }));
  const { id } = await form.save();
  await first.sync.once();
  const second = await market.phoneOf(first);

  async function edit(phone: Phone, change: (form: Form, contactId: string) => void) {
    const editing = await openForm(phone, { kind: 'sale', documentId: id });
    change(editing, karim);
    await editing.save();
  }
  async function syncBoth() {
    await syncAll(first, second);
    const [books, others] = [first, second].map((phone) => ({
      cash: cash(phone),
      tea: stockOf(phone, tea),
      profit: profit(phone),
    }));
    expect(others).toEqual(books);
    expect(reviewItems(stateOf(first))).toEqual([]);
    return { ...books, review: reviewItems(stateOf(second)).map(({ cause }) => cause) };
  }
  return { first, second, id, edit, syncBoth };
}

test('a line that two offline phones both return is refunded once', async () => {
  const { first, second, id, syncBoth } = await twoPhones();
  await returnGoods(first, id, { qty: 2 });
  await returnGoods(second, id, { qty: 2 });
  await returnGoods(second, id, { line: 1 });
  expect(await syncBoth()).toEqual({ cash: 100, tea: 9, profit: 30, review: ['overReturned'] });
});

test('returns from two phones are both kept when together they fit the bill', async () => {
  const { first, second, id, syncBoth } = await twoPhones();
  await returnGoods(first, id, { qty: 2 });
  await returnGoods(second, id, { qty: 1 });
  expect(await syncBoth()).toEqual({ cash: 40, tea: 10, profit: 0, review: [] });
});

test('a return of a bill that another phone voided goes to review', async () => {
  const { first, second, id, syncBoth } = await twoPhones();
  await voidDocument(first, id);
  await returnGoods(second, id, {});
  expect(await syncBoth()).toEqual({ cash: 0, tea: 10, profit: 0, review: ['billChanged'] });
});

test('a void that missed a return goes to review whole, with the returns that it voided', async () => {
  const { first, second, id, syncBoth } = await twoPhones();
  await returnGoods(first, id, {});
  await syncBoth();
  await returnGoods(first, id, {});
  await voidDocument(second, id);
  const review = ['alreadyCorrected', 'alreadyCorrected'];
  expect(await syncBoth()).toEqual({ cash: 140, tea: 9, profit: 30, review });

  await voidDocument(second, id);
  expect(await syncBoth()).toEqual({ cash: 0, tea: 10, profit: 0, review });
});

const EDITS: [string, (form: Form, contactId: string) => void, number][] = [
  ['sells fewer', (form) => form.setQty(0, 1), 140],
  ['drops the line', (form) => form.setQty(0, 0), 40],
  ['gives a discount', (form) => form.till.set({ discountPaisa: taka(34) }), 306],
  ['names a customer', (form, contactId) => form.till.set({ contactId }), 340],
];

test.each(EDITS)('a return loses to an earlier edit that %s', async (_, change, cashAfter) => {
  const { first, second, id, edit, syncBoth } = await twoPhones();
  await edit(first, change);
  await returnGoods(second, id, { qty: 2 });
  expect(await syncBoth()).toMatchObject({ cash: cashAfter, review: { length: 1 } });
});

test.each(EDITS)('an edit that %s loses to an earlier return', async (_, change) => {
  const { first, second, id, edit, syncBoth } = await twoPhones();
  await edit(first, (form) => form.till.set({ note: 'Paid by his son' }));
  await returnGoods(first, id, { qty: 2 });
  await edit(second, change);
  expect(await syncBoth()).toEqual({ cash: 140, tea: 9, profit: 30, review: ['alreadyCorrected'] });
});

test('an edit that leaves the returned line alone is kept along with the return', async () => {
  const { first, second, id, edit, syncBoth } = await twoPhones();
  await returnGoods(first, id, { qty: 2 });
  await edit(second, (form) => form.setQty(1, 2));
  expect(await syncBoth()).toEqual({ cash: 180, tea: 9, profit: 30, review: [] });
});

test('one offline phone may return, void that, edit and return again', async () => {
  const { second, id, edit, syncBoth } = await twoPhones();
  const mistaken = await returnGoods(second, id, { qty: 3 });
  await syncBoth();
  await voidDocument(second, mistaken.id);
  await edit(second, (form) => form.setQty(0, 2));
  await returnGoods(second, id, { qty: 1 });
  expect(await syncBoth()).toEqual({ cash: 140, tea: 9, profit: 30, review: [] });
});

test('a push of new bills alone is checked without a database query', async () => {
  const phone = await offlinePhone();
  const sale = await sell(phone, await newProduct(phone, 'Tea', { price: 100 }));
  expect(await returnClashes(undefined, phone.userId, [sale], new Set())).toEqual(new Map());
});
