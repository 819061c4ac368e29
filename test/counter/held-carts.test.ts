import { shiftDay } from '@jorakhata/domain/calendar';
import { expect, test } from 'vitest';
import { saveDocument } from '@/services/documents';
import { unfinishedDrafts } from '@/services/drafts';
import { changeContact } from '@/services/ledger/contacts';
import { changeProduct } from '@/services/stock/products';
import { addCustomer, cash, offlinePhone, restart, taka } from '../support/phones';
import { newProduct, openForm, sell } from './counter';

async function counterWithSoap() {
  const phone = await offlinePhone();
  const soap = await newProduct(phone, 'Soap', { price: 60 });
  const form = await openForm(phone, { kind: 'sale' });
  form.add(soap);
  return { phone, soap, form };
}

test('a held cart survives a restart, follows its products, and is asked about at sign-out', async () => {
  const { phone, soap, form } = await counterWithSoap();
  form.till.set({ discountPaisa: taka(6), discountPercent: 10 });
  await form.till.hold();
  expect(form.cart()).toMatchObject({ items: [], discountPaisa: 0 });
  expect(await unfinishedDrafts(phone.books)).toEqual(['cart']);
  await changeProduct(phone, soap.id, { salePricePaisa: taka(70) });

  const restarted = await restart(phone);
  const { till, save } = await openForm(restarted, { kind: 'sale' });
  await till.hold(till.held.getState()[0].key);
  await save();
  expect(cash(restarted)).toBe(63);
  await expect.poll(() => unfinishedDrafts(restarted.books)).toEqual([]);
});

test('taking up a held cart holds the present one, and a double tap holds once', async () => {
  const { soap, form } = await counterWithSoap();
  const { till } = form;
  await Promise.all([till.hold(), till.hold()]);
  form.add(soap, { qty: 3 });
  await till.hold(till.held.getState()[0].key);
  expect(form.cart().items).toMatchObject([{ totalPaisa: taka(60) }]);
  expect(till.held.getState()).toMatchObject([{ cart: { items: [{ totalPaisa: taka(180) }] } }]);
});

test('a cart emptied with minus forgets its customer, payment and discount', async () => {
  const { phone, soap, form } = await counterWithSoap();
  const contactId = await addCustomer(phone);
  form.till.set({ contactId, mode: 'credit', mobilePaisa: taka(10), discountPaisa: taka(24.5) });
  form.setQty(0, 0);
  form.add(soap);
  const { contactId: party, ...sale } = await form.save();
  expect([party, sale.totalPaisa, cash(phone)]).toEqual([undefined, taka(60), 60]);
});

test('a line put back on an emptied cart drops the forgotten buyer’s price', async () => {
  const { phone, soap, form } = await counterWithSoap();
  const contactId = await addCustomer(phone);
  await changeContact(phone, contactId, { priceList: 'wholesale' });
  await changeProduct(phone, soap.id, { wholesalePricePaisa: taka(52) });
  form.till.set({ contactId });
  const [line] = form.cart().items;
  form.setQty(0, 0);
  form.till.put(line);
  await form.save();
  expect([line.totalPaisa, cash(phone)]).toEqual([taka(52), 60]);
});

test.for(['copyOfId', 'documentId'])(
  'a bill opened by %s keeps its day, party and payment when its only line is swapped',
  async (how) => {
    const phone = await offlinePhone();
    const date = shiftDay(phone.clock.today(), -1);
    const details = { date, contactId: await addCustomer(phone), mode: 'credit' };
    const wrong = await sell(phone, await newProduct(phone, 'Soap', { price: 60 }), {}, details);
    const form = await openForm(phone, { kind: 'sale', [how]: wrong.id });
    form.setQty(0, 0);
    form.add(await newProduct(phone, 'Salt', { price: 42 }));
    expect(await form.save()).toMatchObject(details);
  },
);

test('goods scanned while a sale is being saved go on the next one', async () => {
  const { phone, soap, form } = await counterWithSoap();
  const saving = form.till.checkOut((bill) => saveDocument(phone, bill).then(() => bill.id));
  form.till.whenReady(() => form.add(soap, { qty: 2 }));
  await saving;
  expect(cash(phone)).toBe(60);
  expect(form.cart().items).toMatchObject([{ totalPaisa: taka(120) }]);
});
