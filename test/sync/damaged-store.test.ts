import { expect, test } from 'vitest';
import { ledgerOf } from '@/database/history';
import { DamagedStore } from '@/database/storage/damage';
import { Unreachable } from '@/services/api';
import { writeLocal } from '@/services/local-values';
import { reviewItems } from '@/services/sync/review';
import { perfectNetwork } from '../../dev/stand-ins/node-phone';
import { openMarket } from '../support/market';
import { addCustomer, due, enter, noNetwork, restart, stateOf } from '../support/phones';

const market = openMarket();

/** 150 synced entries of ৳10, and 60 unsent ones of ৳1: some compacted, some in the journal. */
async function busyPhone() {
  const phone = await market.shop();
  const karim = await addCustomer(phone);
  for (let count = 0; count < 150; count++)
    await enter(phone, karim, 'gave', 10, { note: 'synced' });
  await writeLocal(phone, 'cart', 'half full');
  await phone.sync.once();
  phone.network = noNetwork;
  for (let count = 0; count < 60; count++)
    await enter(phone, karim, 'gave', 1, { note: 'offline' });
  await phone.books.idle();
  return { phone, karim };
}

function damage({ device: { storage } }, keyPart, content, harm) {
  const [key, value] = [...storage.values].find(
    ([name, text]) => name.includes(keyPart) && content.test(text),
  );
  if (harm === 'missing') storage.values.delete(key);
  else storage.values.set(key, value.slice(0, value.length / 2));
}

test.each([
  ['the balances', '/page/', /lastEntryDate/, 'cut'],
  ['the position', '/page/', /queuedSeq/, 'missing'],
  ['the outbox', '/page/', /baseVersion/, 'missing'],
  ['unsent documents', '/page/', /"unsent":/, 'cut'],
  ['the ledger', '/page/', /changePaisa/, 'cut'],
])('with a page of %s damaged, the books come back with every unsent write', async (_, ...harm) => {
  const { phone: before, karim } = await busyPhone();
  damage(before, ...harm);

  const phone = await restart(before);
  await ledgerOf(phone.books, karim).catch(() => undefined);
  phone.network = perfectNetwork;
  await phone.sync.once();

  for (const each of [phone, await restart(phone), await market.phoneOf(phone)]) {
    expect(due(each, karim)).toBe(1560);
    expect(await ledgerOf(each.books, karim)).toHaveLength(210);
    expect(reviewItems(stateOf(each))).toEqual([]);
  }
  expect(await phone.books.read.get('local', 'cart')).toBe('half full');
});

test('a damaged journal value costs only the one save that it held', async () => {
  const { phone: before, karim } = await busyPhone();
  damage(before, '/journal/', /offline/, 'cut');
  const phone = await restart(before);
  phone.network = perfectNetwork;
  await phone.sync.once();
  expect(due(phone, karim)).toBe(1559);
});

test('offline, books with a damaged page of history still show balances and take saves', async () => {
  const { phone: before, karim } = await busyPhone();
  damage(before, '/page/', /changePaisa/, 'missing');
  const phone = await restart(before);

  await expect(ledgerOf(phone.books, karim)).rejects.toThrow(DamagedStore);
  await expect(phone.sync.once()).rejects.toThrow(Unreachable);
  await enter(phone, karim, 'got', 60);
  expect(due(phone, karim)).toBe(1500);

  phone.network = perfectNetwork;
  await phone.sync.once();
  expect(await ledgerOf(phone.books, karim)).toHaveLength(211);
});
