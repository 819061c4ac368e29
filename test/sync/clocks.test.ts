import { DAY_MS, dayOf, HOUR_MS, MINUTE_MS, shiftDay } from '@jorakhata/domain/calendar';
import { beforeEach, describe, expect, test } from 'vitest';
import { ledgerOf } from '@/database/history';
import { totalsOn } from '@/database/selectors';
import { readGroupExpenses } from '@/services/groups/read-groups';
import { countProduct } from '@/services/stock/counts';
import { noteTally, saveStockTake } from '@/services/stock/stock-take';
import { tellTime } from '@/services/sync/check-clock';
import { perfectNetwork } from '../../dev/stand-ins/node-phone';
import { newProduct, sell, stockOf } from '../counter/counter';
import { messOf, spend } from '../groups/mess';
import { openMarket } from '../support/market';
import {
  addCustomer,
  due,
  enter,
  loseReply,
  type Phone,
  restart,
  stateOf,
  syncAll,
  units,
} from '../support/phones';

const IN_2001 = Date.parse('2001-01-01T06:00Z');

let elapsedMs = 0;
let today: string;
const now = () => Date.now() + elapsedMs;
const pass = (ms: number) => (elapsedMs += ms);
const market = openMarket({ now });

beforeEach(() => {
  today = shiftDay(dayOf(now()), 1);
  pass(Date.parse(`${today}T10:00+06:00`) - now());
});

const setClock = (phone: Phone, errorMs = 0) => (phone.device.now = () => now() + errorMs);
const asksForDate = (phone: Phone) => phone.clock.read().isDateUnknown === true;
const salesOn = (phone: Phone, day: string) => totalsOn(stateOf(phone), day).salesPaisa / 100;

async function twoPhones() {
  const a = await market.shop();
  const b = await market.phoneOf(a);
  for (const phone of [a, b]) setClock(phone);
  await syncAll(a, b);
  const rice = await newProduct(a, 'Rice', { price: 10, stock: 100 });
  const karim = await addCustomer(a);
  await syncAll(a, b);
  pass(MINUTE_MS);
  return { a, b, rice, karim };
}

describe.each([
  ['while the app runs', (phone: Phone) => Promise.resolve(phone)],
  ['while the app is closed', restart],
])('a clock that changes %s', (_, reopen) => {
  test('synced in 1970 and then put right, it dates an offline sale today', async () => {
    const { a: before, rice } = await twoPhones();
    setClock(before, HOUR_MS - now());
    await before.sync.once();
    expect(before.clock.today()).toBe(today);

    pass(2 * HOUR_MS);
    setClock(before);
    const a = await reopen(before);
    expect([(await sell(a, rice)).date, asksForDate(a)]).toEqual([today, false]);
  });

  test('reset to 2001 two days later, it leaves each sale on its own day after a sync', async () => {
    const { a: before, b, rice } = await twoPhones();
    await sell(before, rice, { qty: 1 });
    pass(2 * DAY_MS);
    setClock(before, IN_2001 - now());
    let a = await reopen(before);
    expect(asksForDate(a)).toBe(true);
    await sell(a, rice, { qty: 2 });
    pass(DAY_MS);
    a = await reopen(a);
    await sell(a, rice, { qty: 3 });

    await syncAll(a, b);
    for (const phone of [a, b, await restart(a)])
      expect([0, 1, 2, 3].map((days) => salesOn(phone, shiftDay(today, days)))).toEqual([
        10, 0, 20, 30,
      ]);
    expect(asksForDate(a)).toBe(false);
  });

  test.each([1, -1, 72, 24 * 365])(
    '%i hours off, it keeps sales on both sides of a count',
    async (hours) => {
      const { a: before, b, rice } = await twoPhones();
      setClock(before, hours * HOUR_MS);
      let a = await reopen(before);
      await sell(a, rice, { qty: 10 });
      pass(5 * MINUTE_MS);
      await countProduct(b, rice.id, units(90));
      pass(5 * MINUTE_MS);
      await sell(a, rice, { qty: 5 });

      a = await reopen(a);
      await syncAll(b, a);
      expect([stockOf(a, rice), stockOf(b, rice), salesOn(b, today)]).toEqual([85, 85, 150]);
    },
  );

  test.each([
    [1, false],
    [-1, false],
    [1, true],
    [-1, true],
  ])(
    '%i hours off, a sale after a tally comes off it (synced between: %s)',
    async (hours, syncs) => {
      const { a: before, b, rice } = await twoPhones();
      setClock(before, hours * HOUR_MS);
      await noteTally(before, rice.id, units(50));
      const a = await reopen(before);
      pass(MINUTE_MS);
      if (syncs) await a.sync.once();
      await sell(a, rice, { qty: 3 });
      await saveStockTake(a);
      await syncAll(a, b);
      expect([stockOf(a, rice), stockOf(b, rice)]).toEqual([47, 47]);
    },
  );
});

test('only the default dates written since the jump move', async () => {
  const { a, b, karim } = await twoPhones();
  const ids = [await enter(a, karim, 'gave', 1)];
  setClock(a, 3 * DAY_MS);
  ids.push(await enter(a, karim, 'gave', 2));
  ids.push(await enter(a, karim, 'gave', 3, { date: shiftDay(today, -5) }));
  ids.push(await enter(a, karim, 'gave', 4, { date: today }));
  pass(DAY_MS);
  await syncAll(a, b);
  const dates = (await b.books.read.getMany('document', ids)).map(({ date }) => date);
  expect(dates).toEqual([today, today, shiftDay(today, -5), today]);
});

test('a write whose reply was lost is repeated unchanged after the clock jumps', async () => {
  const { a, b, karim } = await twoPhones();
  const id = await enter(a, karim, 'gave', 100);
  await loseReply(a);
  await b.sync.once();
  const { version, ...arrived } = await b.books.read.get('document', id);

  setClock(a, 3 * DAY_MS);
  await enter(a, karim, 'gave', 20);
  const sent = [];
  a.network = (call, deliver) => (
    sent.push(...(call.body?.writes ?? [])),
    perfectNetwork(call, deliver)
  );
  await syncAll(a, b);
  expect(sent[0].record).toEqual(arrived);
  expect([sent[1].record.date, due(b, karim)]).toEqual([today, 120]);
});

test('a linked payment and a group expense get the right day too', async () => {
  const { shop, supplier, supplierId } = await market.linkedShops();
  const mess = await messOf(market);
  for (const phone of [shop, mess.a]) {
    setClock(phone);
    await phone.sync.once();
    setClock(phone, 3 * DAY_MS);
  }
  const id = await enter(shop, supplierId, 'gave', 500);
  await spend(mess.a, mess.groupId, 300);
  await syncAll(shop, supplier, mess.a, mess.b);
  expect(stateOf(supplier).openProposals.get(id).terms.date).toBe(today);
  expect(await readGroupExpenses(mess.b.books, mess.groupId)).toMatchObject([{ date: today }]);
});

test('the date that the user gives is asked for once, and runs on through a restart', async () => {
  const { a: before, b, rice } = await twoPhones();
  pass(2 * DAY_MS);
  setClock(before, IN_2001 - now());
  let a = await restart(before);
  await tellTime(a, now() + 3 * HOUR_MS);
  await sell(a, rice, { qty: 10 });
  pass(HOUR_MS);
  await countProduct(b, rice.id, units(90));

  pass(DAY_MS);
  a = await restart(a);
  expect([a.clock.today(), asksForDate(a)]).toEqual([shiftDay(today, 3), false]);
  await syncAll(a, b);
  expect([salesOn(b, shiftDay(today, 2)), stockOf(b, rice)]).toEqual([100, 90]);
});

test.each([
  ['a week away', 0, 7 * DAY_MS, 0, false],
  ['an hour put back', 0, MINUTE_MS, -HOUR_MS, false],
  ['a night with a clock known to be a day fast', DAY_MS, 12 * HOUR_MS, DAY_MS, false],
  ['a night with a clock known to be a year slow', -365 * DAY_MS, DAY_MS, -365 * DAY_MS, false],
  ['three slow days put right at once', -3 * DAY_MS, MINUTE_MS, 0, false],
  ['three slow days put right, or four days away', -3 * DAY_MS, DAY_MS, 0, true],
  ['two days put back', 0, MINUTE_MS, -2 * DAY_MS, true],
  ['a year put forward', 0, MINUTE_MS, 365 * DAY_MS, true],
])('whether the date is asked for after %s', async (_, syncedErrorMs, awayMs, errorMs, asks) => {
  const phone = await market.shop();
  setClock(phone, syncedErrorMs);
  await phone.sync.once();
  pass(awayMs);
  setClock(phone, errorMs);
  expect(asksForDate(await restart(phone))).toBe(asks);
});

test('today’s cash stays after a restart, with 40 future days in the books', async () => {
  const { a, karim } = await twoPhones();
  for (let days = 0; days <= 40; days++)
    await enter(a, karim, 'got', 20, { mode: 'cash', date: shiftDay(today, days) });
  expect(totalsOn(stateOf(await restart(a)), today).cashInPaisa).toBe(2000);
});

test('in Dhaka, 18:30 UTC counts on the next day', async () => {
  const { a, b, karim } = await twoPhones();
  pass(Date.parse(`${today}T18:30Z`) - now());
  await enter(a, karim, 'got', 20, { mode: 'cash' });
  await syncAll(a, b);
  expect(await ledgerOf(b.books, karim)).toMatchObject([{ date: shiftDay(today, 1) }]);
});
