import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { writeOff } from '@/services/stock/counts';
import { startWatchers } from '@/services/watchers';
import { openNodePhone } from '../../dev/stand-ins/node-phone';
import { newProduct } from '../counter/counter';
import { offlinePhone, stateOf, units } from '../support/phones';

test.each([
  ['see the first save, and do not take loading for a change', false, ['Low stock: Soap']],
  ['stay off if they were stopped meanwhile', true, []],
])('watchers started before the products load %s', async (_, isStopped, titles) => {
  const first = await offlinePhone();
  const soap = await newProduct(first, 'Soap', { price: 40, stock: 4, lowStockAt: units(3) });
  await newProduct(first, 'Salt', { price: 40, stock: 1, lowStockAt: units(3) });
  await first.books.transact((transaction, { position }) =>
    transaction.set('position', 'position', { ...position, isRestored: true }),
  );
  const phone = await openNodePhone(first.device, first.session);
  expect(stateOf(phone).areProductsLoaded).toBe(false);

  const stop = startWatchers(phone);
  if (isStopped) stop();
  await writeOff(phone, soap.id, units(1), 'expired');
  await setImmediate();
  expect(phone.device.notifier.shown.map(({ title }) => title)).toEqual(titles);
  stop();
});
