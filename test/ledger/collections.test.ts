import { shiftDay } from '@jorakhata/domain/calendar';
import { notifyTimeOn } from '@jorakhata/domain/ledger/reminder';
import { expect, onTestFinished, test } from 'vitest';
import { savePreferences } from '@/services/account/preferences';
import { voidDocument } from '@/services/documents';
import { changeContact } from '@/services/ledger/contacts';
import { reviewPaidUpDates } from '@/services/ledger/paid-up-dates';
import { watchCollections } from '@/services/ledger/watch-collections';
import { reverseDocument } from '@/services/trade/corrections';
import { openMarket } from '../support/market';
import {
  addCustomer,
  enter,
  offlinePhone,
  type Phone,
  restart,
  stateOf,
  syncAll,
} from '../support/phones';
import { agree } from '../support/proposals';
import { correct } from '../trade/bills';
import { partners } from '../trade/pair';

const market = openMarket();
const scheduled = (phone: Phone) => expect.poll(() => phone.device.notifier.scheduled);
const dateOn = (phone: Phone, id: string) =>
  expect.poll(() => stateOf(phone).contact.get(id).collectionDate);

function watched(phone: Phone) {
  onTestFinished(watchCollections(phone));
  return phone;
}

async function debtor(phone: Phone, inDays = 1) {
  const id = await addCustomer(phone, 'Karim', 500);
  const day = shiftDay(phone.clock.today(), inDays);
  await changeContact(phone, id, { collectionDate: day });
  return { id, day };
}

test('one notification follows the date, the amount and the language', async () => {
  const phone = watched(await offlinePhone());
  const { id, day } = await debtor(phone);
  await scheduled(phone).toMatchObject([
    {
      at: Date.parse(`${day}T09:00+06:00`),
      title: 'Collect from Karim today',
      path: `contact/${id}`,
    },
  ]);

  await enter(phone, id, 'got', 200);
  await changeContact(phone, id, { collectionDate: shiftDay(day, 3) });
  await savePreferences(phone, { language: 'bn' });
  await scheduled(phone).toMatchObject([
    { at: notifyTimeOn(shiftDay(day, 3)), body: 'পাবেন ৳৩০০.০০।' },
  ]);

  await changeContact(phone, id, { collectionDate: undefined });
  await scheduled(phone).toEqual([]);
});

test.for([500, 600])(
  'a payment of ৳%i cancels the notification, and a later due does not revive it',
  async (paid) => {
    const phone = watched(await market.shop());
    const { id } = await debtor(phone);
    await scheduled(phone).toHaveLength(1);
    await enter(phone, id, 'got', paid);
    await scheduled(phone).toEqual([]);
    await enter(phone, id, 'gave', 900);
    await reviewPaidUpDates(phone);
    await dateOn(phone, id).toBeUndefined();
  },
);

test.for(['edited', 'deleted'])(
  'a mistyped full payment gives the date back once it is %s, also after a restart and a new due',
  async (how) => {
    const before = await market.shop();
    const { id, day } = await debtor(before);
    const paymentId = await enter(before, id, 'got', 500);
    await reviewPaidUpDates(before);
    await enter(before, id, 'gave', 80);
    await before.sync.once();

    const phone = watched(await restart(before));
    await reviewPaidUpDates(phone);
    await dateOn(phone, id).toBeUndefined();
    if (how === 'edited') await enter(phone, id, 'got', 50, { id: paymentId });
    else await voidDocument(phone, paymentId);
    await scheduled(phone).toMatchObject([{ at: notifyTimeOn(day) }]);
    await phone.sync.once();
    await dateOn(await market.phoneOf(phone), id).toBe(day);
  },
);

test('the date comes back on a phone that never saw it, and stays away once the user removes it', async () => {
  const first = await market.shop();
  const { id, day } = await debtor(first);
  const paymentId = await enter(first, id, 'got', 500);
  await reviewPaidUpDates(first);
  await first.sync.once();

  const second = watched(await market.phoneOf(first));
  await enter(second, id, 'got', 50, { id: paymentId });
  await dateOn(second, id).toBe(day);
  await changeContact(second, id, { collectionDate: undefined });
  await syncAll(second, first);
  await reviewPaidUpDates(first);
  await dateOn(first, id).toBeUndefined();
  expect(stateOf(first).conflict.size).toBe(0);
});

test.for(['corrected', 'reversed'])(
  'a partner’s mistaken full payment gives the date back once it is %s',
  async (how) => {
    const { shop, supplier, supplierId, shopId } = await partners(market);
    await agree(supplier, shop, await enter(supplier, shopId, 'gave', 900));
    const day = shiftDay(supplier.clock.today(), 3);
    await changeContact(watched(supplier), shopId, { collectionDate: day });
    const id = await agree(
      shop,
      supplier,
      await enter(shop, supplierId, 'gave', 900, { mode: 'cash' }),
    );
    await dateOn(supplier, shopId).toBeUndefined();

    const putRight =
      how === 'corrected' ? correct(shop, id, { amountPaisa: 9000 }) : reverseDocument(shop, id);
    await agree(shop, supplier, await putRight);
    await dateOn(supplier, shopId).toBe(day);
  },
);

test('a second phone schedules the notification too, and a payment there cancels both with no conflict', async () => {
  const first = watched(await market.shop());
  const second = await market.phoneOf(first);
  const { id } = await debtor(second);
  await syncAll(second, first);
  await scheduled(first).toHaveLength(1);

  await enter(second, id, 'got', 500);
  await syncAll(second, first);
  await scheduled(first).toEqual([]);
  await dateOn(watched(second), id).toBeUndefined();
  await syncAll(first, second);
  expect(stateOf(first).conflict.size).toBe(0);
});

test('a restart reschedules lost notifications, and cancels stale ones', async () => {
  const phone = await offlinePhone();
  const { id } = await debtor(phone);
  await phone.device.notifier.schedule('collection/someone-else', 1, 'Old', '');
  await scheduled(watched(await restart(phone))).toMatchObject([{ path: `contact/${id}` }]);
});

test('after 09:00 nothing is scheduled for today, and an alarm that is running late is left', async () => {
  const phone = watched(await offlinePhone());
  const late = await debtor(phone);
  await scheduled(phone).toHaveLength(1);

  phone.device.now = () => notifyTimeOn(late.day) + 60_000;
  await debtor(phone, 0);
  const next = await debtor(phone, 1);
  await scheduled(phone).toMatchObject([late, next].map(({ id }) => ({ path: `contact/${id}` })));
});

test('only the nearest sixty notifications are scheduled', async () => {
  const phone = await offlinePhone();
  for (let inDays = 70; inDays > 0; inDays--) await debtor(phone, inDays);
  await scheduled(watched(phone)).toHaveLength(60);
  expect(phone.device.notifier.scheduled.at(-1).at).toBe(
    notifyTimeOn(shiftDay(phone.clock.today(), 60)),
  );
});

test('with the lock on, a notification gives no name or amount', async () => {
  const phone = watched(await offlinePhone());
  await debtor(phone);
  await savePreferences(phone, { lockEnabled: true });
  await scheduled(phone).toMatchObject([
    { title: 'You have a collection today', body: 'Open Jorakhata to see it.' },
  ]);
});
