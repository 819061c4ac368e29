import { shiftDay } from '@jorakhata/domain/calendar';
import { OPENING_IDS, openingFormSchema } from '@jorakhata/domain/counter/cashbox';
import { firstMissingDetail } from '@jorakhata/domain/counter/checkout';
import {
  paymentInFull,
  settlementOf,
  withFixedPayment,
  withMode,
  withTender,
} from '@jorakhata/domain/counter/settlement';
import { cashOf, mobileOf } from '@jorakhata/domain/documents/totals';
import { describe, expect, test } from 'vitest';
import { allTimeTotals, totalsOn } from '@/database/selectors';
import { cashLinesOn, countMoney } from '@/services/counter/cashbox';
import { saveDocument, voidDocument } from '@/services/documents';
import { newIdAndDate } from '../../dev/acting/id-and-date';
import { addCustomer, cash, due, offlinePhone, type Phone, stateOf, taka } from '../support/phones';
import { newProduct, openForm, profit, sell } from './counter';

const mobile = (phone: Phone) => mobileOf(allTimeTotals(stateOf(phone))) / 100;
const handing = (inCash: number, byMobile: number) => (cart) =>
  withTender(cart, {
    tenderedPaisa: taka(inCash + byMobile),
    mobilePaisa: taka(byMobile),
    surplusUse: 'change',
  });

async function shopWithOil() {
  const phone = await offlinePhone();
  const contactId = await addCustomer(phone);
  const oil = await newProduct(phone, 'Oil', { price: 185, cost: 170, stock: 10 });
  const books = () => ({ cash: cash(phone), mobile: mobile(phone), due: due(phone, contactId) });
  return { phone, contactId, oil, books };
}

describe('a ৳185 sale', () => {
  test.each([
    [0, 500, { cash: -315, mobile: 500, due: 0 }],
    [100, 85, { cash: 100, mobile: 85, due: 0 }],
    [500, 85, { cash: 100, mobile: 85, due: 0 }],
    [100, 50, { cash: 100, mobile: 50, due: 35 }],
  ])(
    'paid with ৳%i in cash and ৳%i by mobile, and then voided',
    async (inCash, byMobile, expected) => {
      const { phone, contactId, oil, books } = await shopWithOil();
      const form = await openForm(phone, { kind: 'sale', contactId });
      form.add(oil);
      form.till.change(handing(inCash, byMobile));
      const { id, date } = await form.save();
      expect(books()).toEqual(expected);
      expect(await cashLinesOn(phone.books, date)).toMatchObject([
        { mode: 'cash', amountPaisa: taka(expected.cash) },
        { mode: 'mobile', amountPaisa: taka(expected.mobile) },
      ]);

      await voidDocument(phone, id);
      expect(books()).toEqual({ cash: 0, mobile: 0, due: 0 });
      expect(await cashLinesOn(phone.books, date)).toEqual([]);
    },
  );

  test.each([
    [100, 0],
    [0, 100],
    [60, 40],
  ])(
    'keeps ৳%i in cash and ৳%i by mobile when the rest is put on credit',
    async (inCash, byMobile) => {
      const { phone, contactId, oil, books } = await shopWithOil();
      const form = await openForm(phone, { kind: 'sale' });
      form.add(oil);
      form.till.change((cart) => withMode(handing(inCash, byMobile)(cart), 'credit'));
      await form.save({ contactId });
      expect(books()).toEqual({ cash: inCash, mobile: byMobile, due: 85 });
    },
  );
});

describe('editing a paid bill', () => {
  const asWritten = (cart) => withFixedPayment(cart, settlementOf(cart));
  const inFull = (cart) => withFixedPayment(cart, paymentInFull(settlementOf(cart)));

  test.each([
    ['as written', asWritten, { cash: 60, due: 185 }],
    ['in full', inFull, { cash: 245, due: 0 }],
  ])('from ৳60 up to ৳245 asks, and it was paid %s', async (_, answer, expected) => {
    const { phone, contactId, oil, books } = await shopWithOil();
    const soap = await newProduct(phone, 'Soap', { price: 60 });
    const { id } = await sell(phone, soap, {}, { contactId });
    const form = await openForm(phone, { kind: 'sale', documentId: id });
    form.add(oil);
    expect(firstMissingDetail(form.cart())).toEqual({ about: 'editedPayment' });
    form.till.change(answer);
    expect(firstMissingDetail(form.cart())).toBeUndefined();
    await form.save();
    expect(books()).toMatchObject(expected);
  });

  test('down leaves yesterday’s cash alone', async () => {
    const { phone, contactId, oil, books } = await shopWithOil();
    const date = shiftDay(phone.clock.today(), -1);
    const { id } = await sell(phone, oil, { qty: 2 }, { contactId, date });
    const form = await openForm(phone, { kind: 'sale', documentId: id });
    form.setQty(0, 1);
    expect(firstMissingDetail(form.cart())).toEqual({ about: 'editedPayment' });
    await form.save(asWritten(form.cart()));
    expect([cashOf(totalsOn(stateOf(phone), date)), books().due]).toEqual([taka(370), -185]);
  });

  test('keeps a mobile payment and its change, until another way is chosen', async () => {
    const { phone, oil, books } = await shopWithOil();
    const { id } = await sell(phone, oil, {}, { mode: 'mobile', tenderedPaisa: taka(500) });
    const edit = () => openForm(phone, { kind: 'sale', documentId: id });
    await (await edit()).save({ note: 'bKash' });
    expect(books()).toMatchObject({ cash: -315, mobile: 500 });
    const form = await edit();
    await form.save(withMode(form.cart(), 'cash'));
    expect(books()).toMatchObject({ cash: 185, mobile: 0 });
  });
});

function open(phone: Phone, mode, amount: string) {
  const typed = openingFormSchema.parse({ amountPaisa: amount, date: phone.clock.today() });
  return saveDocument(phone, {
    ...typed,
    id: OPENING_IDS[mode],
    kind: 'cashAdjustment',
    source: 'opening',
    mode,
  });
}

test('cashing out ৳5,000 for ৳92.50 is one move, and its fee an expense', async () => {
  const phone = await offlinePhone();
  await open(phone, 'cash', '0');
  await open(phone, 'mobile', '6000');
  const move = { ...newIdAndDate(phone), amountPaisa: taka(5000), feePaisa: taka(92.5) };
  await saveDocument(phone, { ...move, kind: 'transfer', mode: 'mobile' });
  expect([cash(phone), mobile(phone), profit(phone)]).toEqual([5000, 907.5, -92.5]);
  await voidDocument(phone, move.id);
  expect([cash(phone), mobile(phone), profit(phone)]).toEqual([0, 6000, 0]);
});

test('a count of the drawer saves its difference, and nothing when there is none', async () => {
  const phone = await offlinePhone();
  await open(phone, 'cash', '3960');
  const count = { mode: 'cash', countedPaisa: taka(3900) } as const;
  expect([await countMoney(phone, count), await countMoney(phone, count)]).toEqual([taka(-60), 0]);
  expect(cash(phone)).toBe(3900);
  expect(await cashLinesOn(phone.books, phone.clock.today())).toHaveLength(2);
});
