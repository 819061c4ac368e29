import { expect, test } from 'vitest';
import { nodeDevice } from '../../dev/stand-ins/node-device';
import { openNodePhone } from '../../dev/stand-ins/node-phone';
import { offlinePhone } from '../support/phones';
import { MID_DAY } from './mid-day';

test('a "separate" that only the phone remembered is queued for the server', async () => {
  const { userId, store } = MID_DAY;
  const journal = `books/1/${userId}/journal/`;
  const [key, commit] = store.findLast(([name]) => name.startsWith(journal));
  const device = nodeDevice('');
  await device.storage.setMany([...store, [key, `separateFrom\ttheirs\t["own"]\n${commit}`]]);

  const phone = await openNodePhone(device, { ...(await offlinePhone()).session, userId });
  const [[, last]] = await phone.books.read.range('outbox', { reverse: true, limit: 1 });
  expect(last.request).toMatchObject({
    path: '/links/orders/theirs/separate',
    body: { otherId: 'own' },
  });
});
