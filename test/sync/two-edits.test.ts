import { shiftDay } from '@jorakhata/domain/calendar';
import { setTimeout } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { profileOf } from '@/database/selectors';
import { formatFor } from '@/language/format';
import { saveProfile } from '@/services/account/profile';
import { saveDocument, voidDocument } from '@/services/documents';
import { restoreLostCopy, saveGroupExpense } from '@/services/groups/expenses';
import { readGroupExpenses } from '@/services/groups/read-groups';
import { changeContact } from '@/services/ledger/contacts';
import { watchCollections } from '@/services/ledger/watch-collections';
import { assignCode } from '@/services/stock/barcode/assign-code';
import { prepareLabels } from '@/services/stock/barcode/labels';
import { countProduct } from '@/services/stock/counts';
import { changeProduct } from '@/services/stock/products';
import { canRestore, restoreReviewItem, reviewItems } from '@/services/sync/review';
import { acceptSeveral } from '@/services/trade/answers';
import { lineOf, ringUp } from '../../dev/acting/counter';
import { newProduct, openForm, packOf, sell, stockOf } from '../counter/counter';
import { messOf, spend } from '../groups/mess';
import { openMarket } from '../support/market';
import {
  addCustomer,
  due,
  enter,
  type Phone,
  stateOf,
  syncAll,
  taka,
  units,
} from '../support/phones';
import { waiting } from '../support/proposals';

const market = openMarket();
const aMomentLater = () => setTimeout(20);
const review = (phone: Phone) => reviewItems(stateOf(phone));

async function twoPhones() {
  const a = await market.shop();
  const karim = await addCustomer(a);
  const rice = await newProduct(a, 'Rice', {
    price: 70,
    unit: 'kg',
    packs: [packOf('sack', 50, 3500)],
  });
  await a.sync.once();
  const riceOn = (phone: Phone) => stateOf(phone).product.get(rice.id);
  return { a, b: await market.phoneOf(a), karim, rice, riceOn };
}

describe.each(['first', 'second'])('two offline phones, of which the %s syncs first', (order) => {
  const sync = (a: Phone, b: Phone) => (order === 'first' ? syncAll(a, b) : syncAll(b, a));

  test('printed codes, a scanned code, a photo and a price all stand', async () => {
    const { a, b, rice, riceOn } = await twoPhones();
    const goods = [{ product: rice }, { product: rice, pack: rice.packs[0] }];
    await prepareLabels(a, goods, { copies: 1, format: formatFor('en') });
    await changeProduct(a, rice.id, { photoId: a.clock.newId() });
    const labelled = riceOn(a);
    await changeProduct(b, rice.id, { salePricePaisa: taka(75) });
    await assignCode(b, { product: rice }, 'MAKER-1');
    await sync(a, b);

    for (const phone of [a, b]) {
      expect(riceOn(phone)).toMatchObject({
        salePricePaisa: taka(75),
        photoId: labelled.photoId,
        packs: [{ pricePaisa: taka(3750), barcodes: [labelled.packs[0].barcodes[0]] }],
      });
      expect(riceOn(phone).barcodes.toSorted()).toEqual([labelled.barcodes[0], 'MAKER-1']);
      expect(review(phone)).toEqual([]);
    }
  });

  test('different fields of a contact and of the profile stand', async () => {
    const { a, b, karim } = await twoPhones();
    await changeContact(a, karim, { phone: '+8801700000042' });
    await saveProfile(a, { businessName: undefined });
    await changeContact(b, karim, { name: 'Karim Mia' });
    await saveProfile(b, { language: 'bn' });
    await sync(a, b);
    for (const state of [a, b].map(stateOf)) {
      expect(state.contact.get(karim)).toMatchObject({
        name: 'Karim Mia',
        phone: '+8801700000042',
      });
      const { businessName, language } = profileOf(state);
      expect([businessName, language, reviewItems(state)]).toEqual([undefined, 'bn', []]);
    }
  });

  test('of two prices the later wins, and restoring the other changes only the price', async () => {
    const { a, b, rice, riceOn } = await twoPhones();
    await changeProduct(a, rice.id, { salePricePaisa: taka(72) });
    await aMomentLater();
    await changeProduct(b, rice.id, { salePricePaisa: taka(75) });
    await aMomentLater();
    await changeProduct(a, rice.id, { category: 'Grain' });
    await sync(a, b);
    expect(riceOn(a)).toMatchObject({ salePricePaisa: taka(75), category: 'Grain' });
    expect(review(b)).toMatchObject([{ change: { record: { salePricePaisa: taka(72) } } }]);

    await changeProduct(b, rice.id, { name: 'Miniket' });
    await restoreReviewItem(b, review(b)[0]);
    await syncAll(b, a);
    expect(riceOn(a)).toMatchObject({
      name: 'Miniket',
      category: 'Grain',
      salePricePaisa: taka(72),
      packs: [{ pricePaisa: taka(3600) }],
    });
    expect(review(a)).toEqual([]);
  });

  test('clearing a paid-up collection date gives way to a date that a person set earlier', async () => {
    const { a, b, karim } = await twoPhones();
    const [soon, later] = [1, 9].map((days) => shiftDay(a.clock.today(), days));
    await enter(a, karim, 'gave', 100);
    await changeContact(a, karim, { collectionDate: soon });
    await syncAll(a, b);

    await enter(a, karim, 'gave', 500);
    await changeContact(a, karim, { collectionDate: later });
    await aMomentLater();
    const stop = watchCollections(b);
    await enter(b, karim, 'got', 100);
    await expect.poll(() => stateOf(b).contact.get(karim).collectionDate).toBeUndefined();
    stop();
    await sync(a, b);
    expect([stateOf(b).contact.get(karim).collectionDate, review(b)]).toEqual([later, []]);
  });

  test('kg is not changed to gram while the other phone counts and sells', async () => {
    const { a, b, rice, riceOn } = await twoPhones();
    await changeProduct(a, rice.id, { unit: 'gram', salePricePaisa: 7, lowStockAt: units(900) });
    await countProduct(b, rice.id, units(100));
    await sell(b, rice, { qty: 2 });
    await sync(a, b);
    for (const phone of [a, b]) {
      const { unit, salePricePaisa, lowStockAt, packs } = riceOn(phone);
      expect([stockOf(phone, rice), unit, salePricePaisa, lowStockAt, packs]).toEqual([
        98,
        'kg',
        taka(70),
        undefined,
        rice.packs,
      ]);
      expect(review(phone).some(canRestore)).toBe(false);
    }
    expect(review(a)).toMatchObject([{ cause: 'unitInUse' }]);
  });

  describe.each(['sends', 'accepts'])('while one %s a linked purchase of 2 kg', (way) => {
    async function raceWith(change) {
      const { shop: a, supplier, supplierId, shopId } = await market.linkedShops();
      const [rice, theirs] = await Promise.all(
        [a, supplier].map((phone) => newProduct(phone, 'Rice', { price: 70, unit: 'kg' })),
      );
      const onCredit = (phone, kind, product, contactId) =>
        ringUp(phone, kind, [lineOf(phone, product, { qty: units(2) })], {
          contactId,
          mode: 'credit',
        });
      if (way === 'accepts') await onCredit(supplier, 'sale', theirs, shopId);
      await syncAll(supplier, a);
      const b = await market.phoneOf(a);

      await change(a, rice);
      if (way === 'accepts') await acceptSeveral(b, waiting(b));
      else await onCredit(b, 'purchase', rice, supplierId);
      await sync(a, b);
      const causes = review(b).map(({ cause }) => cause);
      return [stockOf(b, rice), stateOf(b).product.get(rice.id).unit, causes];
    }

    test('kg is not changed to gram', async () => {
      const [stock, unit] = await raceWith((a, { id }) => changeProduct(a, id, { unit: 'gram' }));
      expect([stock, unit]).toEqual([2, 'kg']);
    });

    test('it is not added to a count in grams', async () => {
      expect(
        await raceWith((a, { id }) => changeProduct(a, id, { unit: 'gram' }, { qty: units(500) })),
      ).toEqual(order === 'first' ? [500, 'gram', ['otherUnit']] : [2, 'kg', []]);
    });
  });

  test('when both count in their own unit, neither count is read in the other’s', async () => {
    const { a, b, rice, riceOn } = await twoPhones();
    await changeProduct(a, rice.id, { unit: 'gram' });
    await countProduct(a, rice.id, units(500));
    await countProduct(b, rice.id, units(100));
    await sync(a, b);
    const [late, stock] = order === 'first' ? [b, [500, 'gram']] : [a, [100, 'kg']];
    for (const phone of [a, b]) expect([stockOf(phone, rice), riceOn(phone).unit]).toEqual(stock);
    expect(review(late).at(-1)).toMatchObject({ cause: 'otherUnit', change: { type: 'document' } });
  });
});

describe('a form that was open while another phone’s change arrived', () => {
  const raise = (phone, entry) => saveDocument(phone, { ...entry, amountPaisa: taka(900) });
  const addNote = (phone, opened) => saveDocument(phone, { ...opened, note: 'Tea', opened });
  const remove = (phone, opened) => voidDocument(phone, opened.id, opened);

  test.each([
    ['a note over ৳900', raise, addNote, 100, { amountPaisa: taka(900) }],
    ['a deletion over ৳900', raise, remove, 0, { amountPaisa: taka(900) }],
  ])('%s puts the other change up for review', async (_, first, second, owed, lost) => {
    const { a, b, karim } = await twoPhones();
    const id = await enter(a, karim, 'gave', 100);
    await syncAll(a, b);
    const opened = await b.books.read.get('document', id);
    await first(a, opened);
    await syncAll(a, b);
    await second(b, opened);
    await syncAll(b, a);
    expect(due(a, karim)).toBe(owed);
    expect(review(a)).toMatchObject([{ cause: 'conflict', change: { record: lost } }]);
  });

  test('a deleted entry stays deleted. If its phone had not heard, the deletion is up for review', async () => {
    const { a, b, karim } = await twoPhones();
    const ids = [await enter(a, karim, 'gave', 100), await enter(a, karim, 'gave', 30)];
    await syncAll(a, b);
    const [heard, unheard] = await b.books.read.getMany('document', ids);
    await remove(a, heard);
    await syncAll(a, b);
    await remove(a, unheard);
    await aMomentLater();
    await expect(addNote(b, heard)).rejects.toMatchObject({ code: 'deleted' });
    await addNote(b, unheard);
    await syncAll(a, b);
    expect(due(a, karim)).toBe(30);
    expect(review(a)).toMatchObject([{ change: { record: { id: unheard.id, deleted: true } } }]);
  });

  test('its own phone’s sync is no conflict', async () => {
    const { a, karim } = await twoPhones();
    const opened = await a.books.read.get('document', await enter(a, karim, 'gave', 100));
    await a.sync.once();
    await addNote(a, opened);
    await a.sync.once();
    expect(review(a)).toEqual([]);
  });

  test('a bill puts the other edit up for review', async () => {
    const { a, b, rice } = await twoPhones();
    const { id: documentId } = await sell(a, rice, { qty: 1 });
    await syncAll(a, b);
    const [onA, onB] = await Promise.all(
      [a, b].map((phone) => openForm(phone, { kind: 'sale', documentId })),
    );
    onA.setQty(0, 9);
    await onA.save({ tenderedPaisa: undefined });
    await syncAll(a, b);
    await onB.save({ note: 'Tea' });
    await b.sync.once();
    expect(review(b)).toMatchObject([{ change: { record: { totalPaisa: taka(630) } } }]);
  });

  test('a waiting proposal keeps what the partner may have seen, and the edit is up for review', async () => {
    const { shop: a, supplierId } = await market.linkedShops();
    const id = await enter(a, supplierId, 'gave', 100);
    await a.sync.once();
    const b = await market.phoneOf(a);
    const opened = await b.books.read.get('document', id);
    await raise(a, { ...opened, opened });
    await syncAll(a, b);
    await addNote(b, opened);
    await b.sync.once();
    expect(await b.books.read.get('document', id)).toMatchObject({ amountPaisa: taka(900) });
    expect(review(b).filter(canRestore)).toMatchObject([{ change: { record: { note: 'Tea' } } }]);
  });

  test('a contact keeps the new number, and only a field that both changed is up for review', async () => {
    const { a, b, karim } = await twoPhones();
    const opened = stateOf(b).contact.get(karim);
    await changeContact(a, karim, { name: 'Karim Bhai', phone: '+8801700000042' });
    await syncAll(a, b);
    await changeContact(b, karim, { name: 'Karim Mia', phone: undefined }, opened);
    const both = { name: 'Karim Mia', phone: '+8801700000042' };
    expect(stateOf(b).contact.get(karim)).toMatchObject(both);
    await syncAll(b, a);
    expect(stateOf(a).contact.get(karim)).toMatchObject(both);
    expect(review(a)).toMatchObject([
      { fields: ['name'], change: { record: { name: 'Karim Bhai' } } },
    ]);
  });

  test('a deleted group expense stays deleted, or else the deletion is up for review', async () => {
    const { a, b, groupId } = await messOf(market);
    const listOn = (phone: Phone) => readGroupExpenses(phone.books, groupId);
    const spent = await spend(a, groupId, 300);
    await syncAll(a, b);
    const [opened] = await listOn(b);
    await saveGroupExpense(a, { ...spent, deleted: true });
    await a.sync.once();
    const edit = (phone: Phone) => saveGroupExpense(phone, { ...opened, note: 'Tea' });
    await expect(edit(a)).rejects.toMatchObject({ code: 'deleted' });
    await edit(b);
    await syncAll(b, a);
    expect(await listOn(a)).toMatchObject([{ isLostDeletion: true }, { note: 'Tea' }]);

    await restoreLostCopy(a, (await listOn(a))[0]);
    await syncAll(a, b);
    expect(await listOn(b)).toEqual([]);
  });
});
