import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { nodeDevice } from '../../dev/stand-ins/node-device';
import { openNodePhone } from '../../dev/stand-ins/node-phone';
import { profit } from '../counter/counter';

test('books from 1.0.0 lose their stored line costs, and keep their typed costs and profit', async () => {
  const stored = JSON.parse(readFileSync(new URL('1.0.0/phone.json', import.meta.url), 'utf8'));
  const device = nodeDevice('');
  await device.storage.setMany(Object.entries(stored));
  const [, userId] = /books\/1\/([^/]+)/.exec(Object.keys(stored).join());
  const phone = await openNodePhone(device, {
    token: '',
    userId,
    phone: '',
    seat: 1,
    serverTime: 0,
  });

  const documents = (await phone.books.read.range('document')).map(([, document]) => document);
  const costed = documents.filter((document) => /costPaisa/i.test(JSON.stringify(document)));
  expect(costed.map(({ kind }) => kind)).toEqual(['count']);
  // 4 kg that cost ৳66 were sold at ৳75, and ৳50 was spent.
  expect(profit(phone)).toBe(-14);
});
