import { daysBetween, shiftDay } from '@jorakhata/domain/calendar';
import { expect, test, vi } from 'vitest';
import { voidDocument } from '@/services/documents';
import { oldestDueDates } from '@/services/ledger/oldest-dues';
import { newProduct, returnGoods, sell } from '../counter/counter';
import { addCustomer, enter, offlinePhone } from '../support/phones';

async function ledger() {
  const phone = await offlinePhone();
  const id = await addCustomer(phone);
  const today = phone.clock.today();
  return {
    phone,
    id,
    write: (direction, amount, daysAgo) =>
      enter(phone, id, direction, amount, { date: shiftDay(today, -daysAgo) }),
    age: async () => {
      const since = (await oldestDueDates(phone.books)).get(id);
      return since && daysBetween(since, today);
    },
  };
}

test('payments settle the oldest dues first', async () => {
  const { phone, write, age } = await ledger();
  await write('gave', 500, 60);
  await write('gave', 300, 20);
  await write('got', 499, 5);
  expect(await age()).toBe(60);
  const lastTaka = await write('got', 1, 4);
  expect(await age()).toBe(20);
  await voidDocument(phone, lastTaka);
  expect(await age()).toBe(60);
  await write('got', 301, 3);
  expect(await age()).toBeUndefined();
  await write('got', 40, 2);
  expect(await age()).toBe(2);
});

test('returning today’s goods pays off no old due', async () => {
  const { phone, id, write, age } = await ledger();
  await write('gave', 50, 60);
  const soap = await newProduct(phone, 'Soap', { price: 60 });
  const bill = await sell(phone, soap, { qty: 2 }, { contactId: id, mode: 'credit' });
  await returnGoods(phone, bill.id, { mode: 'credit' });
  expect(await age()).toBe(60);
});

test('paid history is not read, and nor is a ledger that has not changed', async () => {
  const { phone, write, age } = await ledger();
  for (let daysAgo = 300; daysAgo > 0; daysAgo--) await write('gave', 10, daysAgo);
  await write('got', 2700, 0);
  const range = vi.spyOn(phone.books.read, 'range');
  expect([await age(), await age()]).toEqual([30, 30]);
  expect(range.mock.calls.map(([, { limit }]) => limit)).toEqual([16, 128]);
});
