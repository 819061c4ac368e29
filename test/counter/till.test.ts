import { lastInstantOf, shiftDay } from '@jorakhata/domain/calendar';
import { firstMissingDetail } from '@jorakhata/domain/counter/checkout';
import { describe, expect, test } from 'vitest';
import { listBillsByDay } from '@/services/counter/bill-days';
import { saveDocument, voidDocument } from '@/services/documents';
import { addContact } from '@/services/ledger/contacts';
import { changeProduct } from '@/services/stock/products';
import { countedSince } from '@/services/stock/stock-history';
import { cash, offlinePhone, restart, taka, units } from '../support/phones';
import { newProduct, openForm, packOf, returnGoods, sell, stockOf } from './counter';

const SACK = packOf('sack', 50, 3600);

async function shopWithRice() {
  const phone = await offlinePhone();
  const details = { unit: 'kg', price: 75, cost: 66, stock: 20, packs: [SACK] };
  return { phone, rice: await newProduct(phone, 'Miniket rice', details) };
}

describe('the cart', () => {
  test('survives a restart, and is gone once saved', async () => {
    const { phone, rice } = await shopWithRice();
    const before = await openForm(phone, { kind: 'sale' });
    before.add(rice, { qty: 2.5 });
    before.till.set({ discountPaisa: 750, note: 'Will collect at noon' });

    const restarted = await restart(phone);
    const after = await openForm(restarted, { kind: 'sale' });
    expect(after.cart()).toEqual(before.cart());
    await after.save();
    expect((await openForm(await restart(restarted), { kind: 'sale' })).cart().items).toEqual([]);
  });

  test('does not come back when the app stops just after its bill is stored', async () => {
    const { phone, rice } = await shopWithRice();
    const form = await openForm(phone, { kind: 'sale' });
    form.add(rice);
    const stopped = form.till.checkOut(async (bill) => {
      await saveDocument(phone, bill);
      throw new Error('The battery died');
    });
    await expect(stopped).rejects.toThrow('battery');

    const restarted = await restart(phone);
    expect((await openForm(restarted, { kind: 'sale' })).cart().items).toEqual([]);
    expect(cash(restarted)).toBe(75);
  });

  test('saved twice at once is one sale', async () => {
    const { phone, rice } = await shopWithRice();
    const form = await openForm(phone, { kind: 'sale' });
    form.add(rice);
    await Promise.all([form.save(), form.save()]);
    expect(cash(phone)).toBe(75);
  });

  test('from the Reorder list is in whole packs, keeps changes, and asks for an unknown cost', async () => {
    const { phone, rice } = await shopWithRice();
    const salt = await newProduct(phone, 'Salt', { price: 42 });
    const wanted = [
      { productId: rice.id, baseQty: units(100) },
      { productId: salt.id, baseQty: units(12) },
    ];
    (await openForm(phone, { kind: 'purchase', wanted })).setQty(1, 24);
    const cart = (await openForm(phone, { kind: 'purchase', wanted })).cart();
    expect(cart.items).toMatchObject([
      { unit: 'sack', qty: units(2), totalPaisa: taka(6600) },
      { unit: 'piece', qty: units(24) },
    ]);
    expect(firstMissingDetail(cart)).toMatchObject({ about: 'line', line: { name: 'Salt' } });
  });

  test('that was touched still follows quantities changed in the Reorder list', async () => {
    const { phone, rice } = await shopWithRice();
    const salt = await newProduct(phone, 'Salt', { price: 42 });
    const reorder = (kg: number, packets: number) =>
      openForm(phone, {
        kind: 'purchase',
        wanted: [
          { productId: rice.id, baseQty: units(kg) },
          { productId: salt.id, baseQty: units(packets) },
        ],
      });
    (await reorder(100, 12)).setQty(1, 24);
    expect((await reorder(250, 0)).cart().items).toMatchObject([
      { unit: 'sack', qty: units(5), totalPaisa: taka(16_500) },
    ]);
  });

  test('copied from a voided bill is a new bill, whose goods a later count still covers', async () => {
    const { phone, rice } = await shopWithRice();
    const first = await sell(phone, rice, { qty: 5 });
    await changeProduct(phone, rice.id, {}, { qty: units(14) });
    await voidDocument(phone, first.id);
    const copy = await (await openForm(phone, { kind: 'sale', copyOfId: first.id })).save();
    expect(copy.receiptNo).not.toBe(first.receiptNo);
    expect([cash(phone), stockOf(phone, rice)]).toEqual([375, 14]);
  });
});

test('a back-dated sale names the goods counted since, and leaves their stock alone', async () => {
  const { phone, rice } = await shopWithRice();
  const salt = await newProduct(phone, 'Salt', { price: 42, cost: 38 });
  const date = shiftDay(phone.clock.today(), -1);
  const form = await openForm(phone, { kind: 'sale' });
  form.add(rice);
  form.add(salt);
  const { items } = await form.save({ date });
  expect(await countedSince(phone.books, items, lastInstantOf(date))).toEqual(['Miniket rice']);
  expect([stockOf(phone, rice), stockOf(phone, salt)]).toEqual([20, -1]);
});

describe('the Sales list', () => {
  test('is by day, net of returns, and is searched by party, goods, number and total', async () => {
    const { phone, rice } = await shopWithRice();
    const contactId = await addContact(phone, { name: 'করিম', type: 'customer' });
    const old = await sell(
      phone,
      rice,
      { qty: 4 },
      { contactId, date: shiftDay(phone.clock.today(), -60) },
    );
    const fresh = await sell(phone, await newProduct(phone, 'Salt', { price: 42 }), { qty: 2 });
    const returned = await returnGoods(phone, fresh.id, {});
    const list = async (query: string) =>
      (await listBillsByDay(phone.books, { kind: 'sale', query, limit: 60, depth: 1000 })).days;
    const ids = async (query: string) =>
      (await list(query)).flatMap(({ documents }) => documents.map(({ id }) => id));

    expect((await list('')).map(({ totals }) => totals.salesPaisa)).toEqual([4200, 30_000]);
    for (const query of ['করিম', 'RICE', old.receiptNo, '৩০০'])
      expect(await ids(query)).toEqual([old.id]);
    expect(await ids('salt')).toEqual([returned.id, fresh.id]);
  });

  test('says where a search stopped, and goes on when asked', async () => {
    const { phone, rice } = await shopWithRice();
    const sale = await sell(phone, rice, {}, { note: 'Wedding' });
    for (let count = 0; count < 250; count++) {
      await saveDocument(phone, { ...sale, id: phone.clock.newId(), note: undefined });
    }
    const search = (depth: number) =>
      listBillsByDay(phone.books, { kind: 'sale', query: 'wedding', limit: 60, depth });
    expect(await search(250)).toMatchObject({ days: [], searchedBackTo: sale.date });
    expect(await search(500)).toMatchObject({
      days: [{ documents: [{ id: sale.id }] }],
      searchedBackTo: undefined,
    });
  });
});
