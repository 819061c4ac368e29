import { NO_TOTALS } from '@jorakhata/domain/documents/totals';
import { expect, test } from 'vitest';
import { allTimeTotals } from '@/database/selectors';
import { voidDocument } from '@/services/documents';
import { addCustomer, cash, due, enter, offlinePhone, stateOf, taka } from '../support/phones';
import {
  buy,
  costPrice,
  newProduct,
  openForm,
  packOf,
  profit,
  returnGoods,
  sell,
  stockOf,
} from './counter';

async function shopWithTea(cost = 70) {
  const phone = await offlinePhone();
  const contactId = await addCustomer(phone);
  const tea = await newProduct(phone, 'Tea', { price: 100, cost, stock: 10 });
  const books = () => ({
    stock: stockOf(phone, tea),
    due: due(phone, contactId),
    cash: cash(phone),
    profit: profit(phone),
  });
  return { phone, contactId, tea, books };
}

test('voiding a purchase takes its cost back out of the average', async () => {
  const { phone, tea } = await shopWithTea(100);
  const { id } = await buy(phone, tea, { qty: 10, price: 120 });
  expect(costPrice(phone, tea)).toBe(110);
  await voidDocument(phone, id);
  expect(costPrice(phone, tea)).toBe(100);
});

test('stock, due, cash and profit follow an edit, and then a void', async () => {
  const { phone, contactId, tea, books } = await shopWithTea();
  const sale = await sell(phone, tea, { qty: 3 }, { contactId, tenderedPaisa: taka(100) });
  const form = await openForm(phone, { kind: 'sale', documentId: sale.id });
  form.setQty(0, 2);
  const { id, receiptNo, occurredAt } = sale;
  expect(await form.save()).toMatchObject({ id, receiptNo, occurredAt });
  expect(books()).toEqual({ stock: 8, due: 100, cash: 100, profit: 60 });

  await voidDocument(phone, id);
  expect(books()).toEqual({ stock: 10, due: 0, cash: 0, profit: 0 });
});

test('an edit keeps the cost that the goods were sold at', async () => {
  const { phone, tea } = await shopWithTea();
  const sale = await sell(phone, tea, { qty: 3 });
  await buy(phone, tea, { qty: 7, price: 90 });
  const form = await openForm(phone, { kind: 'sale', documentId: sale.id });
  form.setQty(0, 2);
  await form.save();
  expect(profit(phone)).toBe(60);
});

test('the ৳400 line of a ৳1,000 bill with ৳100 off refunds ৳360', async () => {
  const { phone, tea } = await shopWithTea();
  const form = await openForm(phone, { kind: 'sale' });
  form.add(await newProduct(phone, 'Ghee', { price: 600 }));
  form.add(tea, { qty: 4 });
  const { id } = await form.save({ discountPaisa: taka(100) });
  expect(await returnGoods(phone, id, { line: 1, qty: 4 })).toMatchObject({ paidPaisa: taka(360) });
  expect([cash(phone), stockOf(phone, tea), profit(phone)]).toEqual([540, 10, 0]);
});

test.each([
  ['dues', { due: 580, cash: 500 }],
  ['change', { due: 900, cash: 180 }],
] as const)('owing ৳900, ৳500 handed over for ৳180 goes to %s', async (surplusUse, expected) => {
  const { phone, contactId, tea, books } = await shopWithTea();
  await enter(phone, contactId, 'gave', 900);
  await sell(phone, tea, { price: 180 }, { contactId, tenderedPaisa: taka(500), surplusUse });
  expect(books()).toMatchObject(expected);
});

test('a pack goes back in base units, and the last return takes the remainder', async () => {
  const phone = await offlinePhone();
  const pack = packOf('box', 3, 100);
  const soap = await newProduct(phone, 'Soap', { price: 35, cost: 30, stock: 3, packs: [pack] });
  const { id } = await sell(phone, soap, { pack });
  const refunds = [await returnGoods(phone, id, {}), await returnGoods(phone, id, {})];
  await expect(returnGoods(phone, id, { qty: 2 })).rejects.toMatchObject({ code: 'overReturned' });
  refunds.push(await returnGoods(phone, id, {}));
  expect(refunds.map(({ totalPaisa }) => totalPaisa)).toEqual([3333, 3334, 3333]);
  expect([cash(phone), profit(phone), stockOf(phone, soap)]).toEqual([0, 0, 3]);
});

test('damaged goods come off the due and show as a loss, not as stock', async () => {
  const { phone, contactId, tea, books } = await shopWithTea();
  const { id } = await sell(phone, tea, { qty: 3 }, { contactId, mode: 'credit' });
  await returnGoods(phone, id, { reason: 'damaged', mode: 'credit' });
  expect(books()).toEqual({ stock: 7, due: 200, cash: 0, profit: 60 });
  expect(allTimeTotals(stateOf(phone)).lossPaisa).toBe(taka(70));
});

test('a bill with a return cannot be edited, and voiding it voids the return too', async () => {
  const { phone, tea } = await shopWithTea();
  const { id } = await sell(phone, tea, { qty: 3 });
  const form = await openForm(phone, { kind: 'sale', documentId: id });
  await returnGoods(phone, id, { qty: 2 });
  form.setQty(0, 1);
  await expect(form.save()).rejects.toMatchObject({ code: 'alreadyCorrected' });

  await voidDocument(phone, id);
  expect(stockOf(phone, tea)).toBe(10);
  expect(allTimeTotals(stateOf(phone))).toEqual(NO_TOTALS);
});
