import { stockWarning } from '@jorakhata/domain/counter/stock-warning';
import { expect, test } from 'vitest';
import { productWithStockOf } from '@/services/counter/till';
import { addContact } from '@/services/ledger/contacts';
import { cash, due, offlinePhone, stateOf, units } from '../support/phones';
import { buy, costPrice, newProduct, packOf, profit, sell, stockOf } from './counter';

test('0.3, 0.3 and 0.4 of 1 kg leave exactly none, and never warn of too little', async () => {
  const phone = await offlinePhone();
  const sugar = await newProduct(phone, 'Sugar', { unit: 'kg', price: 130, stock: 1 });
  const warnings = [];
  for (const qty of [0.3, 0.3, 0.4]) {
    warnings.push(
      stockWarning(productWithStockOf(stateOf(phone), sugar.id)!, units(qty), phone.clock.today())
        ?.kind,
    );
    await sell(phone, sugar, { qty });
  }
  expect(warnings).toEqual([undefined, undefined, 'last']);
  expect(stockOf(phone, sugar)).toBe(0);
});

test('0.145 kg at ৳57 is ৳8.27', async () => {
  const phone = await offlinePhone();
  await sell(phone, await newProduct(phone, 'Flour', { unit: 'kg', price: 57 }), { qty: 0.145 });
  expect(cash(phone)).toBe(8.27);
});

test('৳20 of lentils at ৳135 a kg is ৳20.00 and 0.148 kg', async () => {
  const phone = await offlinePhone();
  const lentils = await newProduct(phone, 'Lentils', { unit: 'kg', price: 135, stock: 1 });
  await sell(phone, lentils, { total: 20 });
  expect([cash(phone), stockOf(phone, lentils)]).toEqual([20, 0.852]);
});

test('0.5 kg at ৳75, of 50 kg bought for ৳3,425, earns ৳3.25', async () => {
  const phone = await offlinePhone();
  const rice = await newProduct(phone, 'Rice', { unit: 'kg', price: 75 });
  await buy(phone, rice, { qty: 50, total: 3425 });
  await sell(phone, rice, { qty: 0.5 });
  expect(profit(phone)).toBe(3.25);
});

test('a carton of 24 bought for ৳1,000 and sold for ৳1,050 loses no paisa to rounding', async () => {
  const phone = await offlinePhone();
  const contactId = await addContact(phone, { name: 'Haji Traders', type: 'supplier' });
  const pack = packOf('carton', 24, 1050);
  const juice = await newProduct(phone, 'Juice', { price: 50, packs: [pack] });
  await buy(phone, juice, { pack, price: 1000 }, { contactId, mode: 'credit' });
  await sell(phone, juice, { pack });
  expect([due(phone, contactId), profit(phone), stockOf(phone, juice)]).toEqual([-1000, 50, 0]);
});

test('24 for ৳4,080 with 2 free is 26 at ৳156.92', async () => {
  const phone = await offlinePhone();
  const oil = await newProduct(phone, 'Oil', { price: 185 });
  await buy(phone, oil, { qty: 24, total: 4080, free: 2 });
  expect([stockOf(phone, oil), costPrice(phone, oil)]).toEqual([26, 156.92]);
});

test('20 at ৳33 on a stock of −2 of unknown cost is 18 at ৳33.00', async () => {
  const phone = await offlinePhone();
  const soap = await newProduct(phone, 'Soap', { price: 40 });
  await sell(phone, soap, { qty: 2 });
  await buy(phone, soap, { qty: 20, price: 33 });
  expect([stockOf(phone, soap), costPrice(phone, soap)]).toEqual([18, 33]);
});

test('free units given with a sale come out of stock and out of its profit', async () => {
  const phone = await offlinePhone();
  const egg = await newProduct(phone, 'Egg', { price: 13, cost: 11, stock: 30 });
  await sell(phone, egg, { qty: 12, free: 1 });
  expect([stockOf(phone, egg), cash(phone), profit(phone)]).toEqual([17, 156, 13]);
});
