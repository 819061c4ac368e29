import { shiftDay } from '@jorakhata/domain/calendar';
import { OPENING_CASH_ID } from '@jorakhata/domain/counter/cashbox';
import { expect, test } from 'vitest';
import { cashDaysOf, cashLinesOn } from '@/services/counter/cashbox';
import { saveDocument, voidDocument } from '@/services/documents';
import { openMarket } from '../support/market';
import {
  addCustomer,
  cash,
  enter,
  offlinePhone,
  type Phone,
  restart,
  syncAll,
  taka,
} from '../support/phones';
import { sellAmount, spend } from './day-book';

const market = openMarket();

async function closings(phone: Phone) {
  const days = await cashDaysOf(phone.books, { limit: 10 });
  return days.map(({ closingPaisa }) => closingPaisa / 100);
}

test('a back-dated expense moves every later day, and deleting it moves them back', async () => {
  const phone = await offlinePhone();
  await sellAmount(phone, 1000, { daysAgo: 3 });
  await sellAmount(phone, 200);
  const rent = await spend(phone, 300, 'rent', { daysAgo: 2 });
  expect(await closings(phone)).toEqual([900, 700, 1000]);
  await voidDocument(phone, rent);
  expect(await closings(phone)).toEqual([1200, 1000]);
});

test('a day older than those in memory has its own balances after a restart', async () => {
  const phone = await offlinePhone();
  for (let daysAgo = 0; daysAgo < 60; daysAgo++) await sellAmount(phone, 10, { daysAgo });
  const from = shiftDay(phone.clock.today(), -55);
  const days = await cashDaysOf((await restart(phone)).books, { from });
  expect(days.at(-1)).toMatchObject({ day: from, openingPaisa: taka(40), closingPaisa: taka(50) });
});

test('a day lists all that moved money, newest first, and nothing else', async () => {
  const phone = await offlinePhone();
  const karim = await addCustomer(phone);
  await sellAmount(phone, 999, { daysAgo: 1 });
  await sellAmount(phone, 200);
  await enter(phone, karim, 'gave', 500);
  await enter(phone, karim, 'got', 150, { mode: 'cash' });
  await spend(phone, 30, 'phone', { mode: 'mobile' });
  expect(await cashLinesOn(phone.books, phone.clock.today())).toMatchObject([
    { kind: 'expense', mode: 'mobile', amountPaisa: taka(-30) },
    { kind: 'due', mode: 'cash', amountPaisa: taka(150) },
    { kind: 'sale', mode: 'cash', amountPaisa: taka(200) },
  ]);
});

test('an opening balance set on two offline phones counts once', async () => {
  const first = await market.shop();
  const phones = [first, await market.phoneOf(first)];
  for (const phone of phones) {
    await saveDocument(phone, {
      id: OPENING_CASH_ID,
      kind: 'cashAdjustment',
      source: 'opening',
      date: phone.clock.today(),
      amountPaisa: taka(5000),
    });
  }
  await syncAll(...phones);
  expect(phones.map(cash)).toEqual([5000, 5000]);
});
