import { beforeAll, describe, expect, test } from 'vitest';
import { ledgerOf } from '@/database/history';
import { unsentCount } from '@/database/outbox';
import { skipDamaged } from '@/database/storage/damage';
import { kindOf } from '@/database/table-kinds';
import { Account } from '@/services/account/account';
import { savePreferences } from '@/services/account/preferences';
import { noteTally } from '@/services/stock/stock-take';
import { dismissDamageNotice } from '@/services/sync/damaged-books';
import { reviewItems } from '@/services/sync/review';
import { openNodePhone, perfectNetwork } from '../../dev/stand-ins/node-phone';
import { copyOf, HARMS } from '../../dev/stand-ins/store-mishaps';
import { launch } from '../account/signed-in';
import { buy, profit, sell, newProduct, stockOf } from '../counter/counter';
import { backUp, restoreBackup } from '../support/database';
import { openMarket } from '../support/market';
import {
  addCustomer,
  cash,
  due,
  enter,
  noNetwork,
  type Phone,
  restart,
  stateOf,
} from '../support/phones';
import { stopAfter } from '../support/stop-after';

const market = openMarket();

/** ৳1,500 in synced entries, and ৳130 in unsent ones: some compacted, some in the journal. */
const TRUTH = {
  due: 1630,
  entries: 280,
  cash: -375,
  rice: 107,
  profit: 45,
  review: ['missingContact'],
};
let original: Phone, karim, rice, rows, serverBackup;

beforeAll(async () => {
  original = await market.shop();
  karim = await addCustomer(original);
  rice = await newProduct(original, 'Rice', { price: 75, cost: 60, stock: 100 });
  await buy(original, rice, { qty: 10, price: 60 }, { mode: 'cash' });
  await enter(original, original.clock.newId(), 'gave', 40);
  for (let count = 0; count < 150; count++) await enter(original, karim, 'gave', 10);
  await original.sync.once();
  await sell(original, rice, { qty: 3 });
  await noteTally(original, rice.id, 50_000);
  for (let count = 0; count < 130; count++)
    await enter(original, karim, 'gave', 1, { note: 'offline' });
  await original.books.idle();
  rows = await rowsOf(original);
  serverBackup = await backUp(market.database.url);
});

const keyWith = (part, content = /./) =>
  [...original.device.storage.values].find(
    ([key, text]) => key.includes(part) && content.test(text),
  )[0];

async function rowsOf({ books }: Phone) {
  const tables = Object.keys(
    JSON.parse(original.device.storage.values.get(keyWith('/root'))).trees,
  );
  return new Map(
    await Promise.all(tables.map(async (table) => [table, await books.read.range(table)])),
  );
}

const figuresOf = async (phone: Phone) => ({
  due: due(phone, karim),
  entries: (await ledgerOf(phone.books, karim)).length,
  cash: cash(phone),
  rice: stockOf(phone, rice),
  profit: profit(phone),
  review: reviewItems(stateOf(phone)).map(({ cause }) => cause),
});

async function openOffline(device) {
  const phone = await openNodePhone(device, original.session);
  phone.network = noNetwork;
  return phone;
}

async function harmedPhone(harm) {
  const device = await copyOf(original.device);
  harm(device);
  return openOffline(device);
}

/** Reads every table, as the screens would in time, and waits for any repair that this starts. */
async function lookEverywhere(phone: Phone) {
  await rowsOf(phone).catch(skipDamaged);
  await phone.books.loadProducts();
}

/** Syncs with a server that has none of the unsent writes yet. */
async function expectAfterSync(phone: Phone, truth) {
  await restoreBackup(market.database.url, serverBackup);
  phone.network = perfectNetwork;
  await phone.sync.once();
  expect(await phone.books.read.range('outbox')).toEqual([]);
  expect(await figuresOf(await restart(phone))).toEqual(truth);
}

const only = (kind, tables) => [...tables].filter(([table]) => kindOf(table) === kind);

describe.each(Object.entries(HARMS))('each value in turn is %s', (name, harm) => {
  const booksKeys = (store) => [...store.values.keys()].filter((key) => key.startsWith('books/'));

  test('in the store: no save is lost, the sums are right offline, and the user is told', async () => {
    const keys = booksKeys(original.device.storage);
    const outcomes = new Set();
    for (const key of keys) {
      const phone = await harmedPhone(({ storage }) => harm(storage, key));
      await lookEverywhere(phone);
      const { position, isDamaged } = stateOf(phone);
      const found = await rowsOf(phone);

      expect(await figuresOf(phone), key).toEqual(TRUTH);
      expect(unsentCount(position), key).toBe(131);
      if (name !== 'empty once') expect(position.damageNotice, key).toBe('repaired');
      found.set('position', rows.get('position'));
      expect(only('phoneOnly', found), key).toEqual(only('phoneOnly', rows));
      if (isDamaged) await expectAfterSync(phone, TRUTH);
      else expect(only('record', found), key).toEqual(only('record', rows));
      outcomes.add(`${key.split('/')[3]} ${isDamaged ? 'fetched' : 'offline'}`);
    }
    const fetched = name === 'empty once' ? [] : ['page fetched'];
    expect(outcomes).toEqual(
      new Set(['root offline', 'journal offline', 'page offline', ...fetched]),
    );
  });

  test('among the second copies: the books are untouched', async () => {
    for (const key of booksKeys(original.device.files)) {
      const phone = await harmedPhone(({ files }) => harm(files, key));
      expect(JSON.stringify([...(await rowsOf(phone))]), key).toBe(JSON.stringify([...rows]));
    }
  });
});

test('with the whole store gone, the user stays signed in, is told, and keeps every unsent write', async () => {
  const device = await copyOf(original.device);
  await device.tokens.write(JSON.stringify(original.session));
  device.storage.values.clear();
  const account = new Account(device);
  await account.open();
  expect(stateOf(account.state.getState().shop).position).toMatchObject({
    isRestored: false,
    damageNotice: 'repaired',
  });
  await account.state.getState().shop.books.idle();

  const phone = await openOffline(device);
  await expectAfterSync(phone, TRUTH);
  expect(await figuresOf(await market.phoneOf(phone))).toEqual({ ...TRUTH, review: [] });
  expect(await phone.books.read.range('local')).toEqual(rows.get('local'));

  await dismissDamageNotice(phone);
  expect(stateOf(await restart(phone)).position.damageNotice).toBeUndefined();
});

test.each([
  ['an index', /changePaisa/],
  ['records', /"unsent":/],
])('offline, a phone that has lost every page of %s still takes saves', async (_, content) => {
  const phone = await harmedPhone(({ storage: { values } }) => {
    for (const [key, text] of values)
      if (key.includes('/page/') && content.test(text)) values.delete(key);
  });
  for (let count = 0; count < 100; count++) await enter(phone, karim, 'got', 1);
  const truth = { ...TRUTH, due: 1530, entries: 380 };
  const restarted = await restart(phone);
  expect(await figuresOf(restarted)).toEqual(truth);
  await expectAfterSync(restarted, truth);
});

test('a repair that is stopped at any write is finished at the next start', async () => {
  for (let writes = 0, wasStopped = true; wasStopped; writes += 3) {
    const device = await copyOf(original.device);
    device.storage.values.delete(keyWith('/page/', /lastEntryKey/));
    wasStopped = await stopAfter(writes, device, async () =>
      (await openOffline(device)).books.idle(),
    );

    const phone = await openOffline(await copyOf(device));
    await phone.books.loadProducts();
    expect(await figuresOf(phone)).toEqual(TRUTH);
    expect(stateOf(phone).isDamaged).toBe(false);
  }
});

test('an app that is closed in the middle of a save reports no damage', async () => {
  const phone = await harmedPhone(() => undefined);
  await new Promise((resolve) => {
    phone.device.storage.setMany = () => new Promise(() => setTimeout(resolve));
    void enter(phone, karim, 'gave', 1);
  });
  const reopened = await openOffline(await copyOf(phone.device));
  expect(stateOf(reopened).position.damageNotice).toBeUndefined();
  expect(due(reopened, karim)).toBe(TRUTH.due);
});

describe('a value that is lost together with its copy', () => {
  const withoutBoth = (key) =>
    harmedPhone(({ storage, files }) =>
      [storage, files].forEach(({ values }) => values.delete(key)),
    );

  test('costs the one save in it, and the user is told, if it is in the journal', async () => {
    const phone = await harmedPhone(({ storage, files: { values } }) => {
      const key = keyWith('/journal/', /offline/);
      for (const [file, text] of values)
        values.set(file, text.replace(storage.values.get(key), ''));
      storage.values.delete(key);
    });
    expect(stateOf(phone).position.damageNotice).toBe('unsentLost');
    await expectAfterSync(phone, { ...TRUTH, due: 1629, entries: 279 });
  });

  test('costs nothing if it is a page of the outbox, whose writes are also on their records', async () => {
    const phone = await withoutBoth(keyWith('/page/', /offline.*baseVersion/));
    await expectAfterSync(phone, TRUTH);
  });

  test('costs nothing if it is a page of templates, which only synced documents need', async () => {
    const phone = await withoutBoth(keyWith('/page/', /"date":null/));
    await lookEverywhere(phone);
    expect(stateOf(phone)).toMatchObject({ isDamaged: true, position: { isRestored: false } });
    await expectAfterSync(phone, TRUTH);
    expect(await (await restart(phone)).books.read.range('document')).toHaveLength(
      rows.get('document').length,
    );
  });
});

describe('the app starts', () => {
  async function signedInDevice() {
    const { device, session } = await market.shop();
    const { account } = await launch({ device, session });
    await savePreferences(account, { language: 'bn', lockEnabled: true });
    await account.close();
    return { device, session, account: new Account(device) };
  }

  test.each(Object.entries(HARMS))('with its preferences %s, and keeps them', async (_, harm) => {
    const { device, session, account } = await signedInDevice();
    harm(device.storage, 'preferences/1');
    await account.open();
    expect(account.preferences.getState()).toMatchObject({ language: 'bn', lockEnabled: true });
    expect(account.state.getState().shop.userId).toBe(session.userId);
  });

  test('signed out if its preferences have no copy either, since the lock may have been on', async () => {
    const { device, account } = await signedInDevice();
    for (const store of [device.storage, device.files]) HARMS['cut short'](store, 'preferences/1');
    await account.open();
    expect(account.state.getState().shop).toBeUndefined();
  });

  test.each([0, 30])(
    'with its session cut to %i characters, and asks to sign in again',
    async (length) => {
      const { device, session, account } = await signedInDevice();
      await device.tokens.write(JSON.stringify(session).slice(0, length));
      await account.open();
      expect(account.state.getState()).toEqual({ expiredPhone: session.phone });
    },
  );
});
