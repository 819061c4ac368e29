import { orderCartSchema } from '@jorakhata/domain/trade/cart';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { unsentCount } from '@/database/outbox';
import { StorageFailure } from '@/database/storage/row-store';
import { Account } from '@/services/account/account';
import { unfinishedDrafts } from '@/services/drafts';
import { joinedGroups } from '@/services/groups/read-groups';
import { readLocal } from '@/services/local-values';
import { saveStockTake } from '@/services/stock/stock-take';
import { reviewItems } from '@/services/sync/review';
import { acceptSeveral } from '@/services/trade/answers';
import { cachedCatalog } from '@/services/trade/catalogs';
import { orderCartKey } from '@/services/trade/orders';
import { codeSentTo, newPhoneAt } from '../../dev/acting/new-shop';
import { startDevServer } from '../../dev/server/dev-server';
import { throwAwayDatabase } from '../../dev/server/postgres';
import { nodeDevice } from '../../dev/stand-ins/node-device';
import { openNodePhone } from '../../dev/stand-ins/node-phone';
import { copyOf, HARMS } from '../../dev/stand-ins/store-mishaps';
import { openForm, stockOf } from '../counter/counter';
import { backUp, query, restoreBackup } from '../support/database';
import { cash, due, type Phone, stateOf, syncAll } from '../support/phones';
import { waiting } from '../support/proposals';
import { stopAfter } from '../support/stop-after';
import { MID_DAY } from './mid-day';

const UNSENT = {
  করিম: 1500,
  Salma: 250,
  Haji: -3900,
  cash: -3010,
  Rice: 112,
  Oil: 8,
  oilPrice: 190,
  mess: 600,
};
/** The queued accept brings two sacks for ৳6,800. */
const SENT = { ...UNSENT, Haji: -10_700, Rice: 212 };
/** The supplier accepts a payment of ৳600, a correction of ৳200 and an order of one sack for ৳3,400. */
const AGREED = { ...SENT, Haji: -13_300, Rice: 262 };
const REVIEW = ['conflict', 'stale', 'missingContact'];

let database, server, session, backup;
beforeAll(async () => {
  database = await throwAwayDatabase();
  await query(database.url, MID_DAY.database);
  server = await startDevServer({ databaseUrl: database.url });
  session = await server.sessionFor(MID_DAY.shopNumber);
  backup = await backUp(database.url);
});
afterAll(async () => {
  await server.app.close();
  await database.drop();
});

async function oldDevice(apiUrl = '') {
  const device = nodeDevice(apiUrl);
  await device.storage.setMany(MID_DAY.store);
  await device.photos.write(MID_DAY.photoKey, '/9j/AAAA');
  return device;
}

async function open(device) {
  const phone = await openNodePhone(device, session);
  await phone.books.loadProducts();
  await phone.books.idle();
  return phone;
}

const named = (records, name) => [...records.values()].find((record) => record.name === name);
const causes = (phone: Phone) => reviewItems(stateOf(phone)).map(({ cause }) => cause);
const oldValues = ({ storage }) =>
  [...storage.values].filter(([key]) => key.startsWith('books/1/'));

function figuresOf(phone: Phone) {
  const state = stateOf(phone);
  return {
    ...Object.fromEntries(
      [...state.contact.values()].map(({ id, name }) => [name, due(phone, id)]),
    ),
    ...Object.fromEntries(
      [...state.product.values()].map((each) => [each.name, stockOf(phone, each)]),
    ),
    cash: cash(phone),
    oilPrice: named(state.product, 'Oil').salePricePaisa / 100,
    mess: joinedGroups(state)[0].ownNetPaisa / 100,
  };
}

const rowsOf = ({ books }: Phone) =>
  Promise.all(
    [
      'document',
      'ledger',
      'daybook',
      'totals',
      'outbox',
      'requests',
      'refused',
      'local',
      'position',
    ].map((table) => books.read.range(table)),
  );

describe('with no server', () => {
  test('the books open whole, and the old store is gone', async () => {
    const phone = await open(await oldDevice());
    expect(figuresOf(phone)).toEqual(UNSENT);
    expect(causes(phone)).toEqual(REVIEW);
    expect(unsentCount(stateOf(phone).position)).toBe(15);
    expect(oldValues(phone.device)).toEqual([]);
    expect(phone.device.reported).toEqual([]);
  });

  test('an upgrade that is stopped at any write ends the same at the next start', async () => {
    const expected = await rowsOf(await open(await oldDevice()));
    for (let writes = 0, wasStopped = true; wasStopped; writes++) {
      const device = await oldDevice();
      wasStopped = await stopAfter(writes, device, () => open(device));
      const phone = await open(await copyOf(device));
      expect(await rowsOf(phone), `after ${writes} writes`).toEqual(expected);
      expect(figuresOf(phone)).toEqual(UNSENT);
      expect(oldValues(phone.device)).toEqual([]);
    }
  });

  test('a full phone keeps its old store, and upgrades once there is room', async () => {
    const device = await oldDevice();
    const before = oldValues(device);
    device.storage.capacityBytes = device.storage.bytesStored + 20_000;
    await expect(open(device)).rejects.toThrow(StorageFailure);
    expect(oldValues(device)).toEqual(before);

    device.storage.capacityBytes = Infinity;
    expect(figuresOf(await open(device))).toEqual(UNSENT);
  });

  test('an old value that reads empty once costs nothing', async () => {
    const expected = await rowsOf(await open(await oldDevice()));
    for (const [key] of MID_DAY.store) {
      const device = await oldDevice();
      HARMS['empty once'](device.storage, key);
      expect(await rowsOf(await open(device)), key).toEqual(expected);
    }
  });
});

describe('with today’s server', () => {
  async function onlineDevice() {
    await restoreBackup(database.url, backup);
    return oldDevice(server.url);
  }

  test('every queued write and call arrives, and the partner can answer them', async () => {
    const shop = await open(await onlineDevice());
    await shop.sync.once();
    expect(causes(shop)).toEqual(REVIEW);
    const other = await newPhoneAt(server.url, MID_DAY.shopNumber);
    for (const phone of [shop, other]) expect(figuresOf(phone)).toEqual(SENT);
    const [[, link]] = await other.books.read.range('statementLink');
    expect(link.revoked).toBe(true);
    expect((await query(database.url, 'select from photos')).rowCount).toBe(1);

    const supplier = await newPhoneAt(server.url, MID_DAY.supplierNumber);
    expect(waiting(supplier)).toHaveLength(3);
    await acceptSeveral(supplier, waiting(supplier));
    await syncAll(supplier, shop);
    expect(causes(supplier)).toEqual([]);
    expect(figuresOf(shop)).toEqual(AGREED);
    expect(due(supplier, named(stateOf(supplier).contact, 'Rahim').id)).toBe(13_300);

    // A copy of the old phone then sends it all a second time.
    const copy = await open(await oldDevice(server.url));
    await syncAll(copy, shop, supplier);
    for (const phone of [shop, copy]) expect(figuresOf(phone)).toEqual(AGREED);
    expect(waiting(supplier)).toEqual([]);
    expect(causes(copy)).toEqual(REVIEW);
  });

  test('the cart, the order cart and the stock-take can be finished', async () => {
    const shop = await open(await onlineDevice());
    const haji = named(stateOf(shop).contact, 'Haji').id;
    const [{ offers }] = (await cachedCatalog(shop, haji)).items;
    expect(await readLocal(shop, orderCartKey(haji), orderCartSchema)).toMatchObject({
      quantities: { [offers[0].itemKey]: 4000 },
      note: 'Before Friday',
    });

    await (await openForm(shop, { kind: 'sale' })).save();
    await saveStockTake(shop);
    await shop.sync.once();
    expect(figuresOf(shop)).toEqual({ ...SENT, cash: -2785, Rice: 209, Oil: 7 });
  });

  test('a missing page of the old store loses no write, and the user is told', async () => {
    const pages = MID_DAY.store.filter(
      ([key, text]) => key.includes('/page/') && text.includes('"unsent"'),
    );
    expect(pages.length).toBeGreaterThan(2);
    for (const [key] of pages) {
      const device = await onlineDevice();
      HARMS.missing(device.storage, key);
      const shop = await open(device);
      expect(stateOf(shop).position).toMatchObject({ isRestored: false, damageNotice: 'repaired' });
      await shop.sync.once();
      expect(figuresOf(shop)).toEqual(SENT);
    }
  });

  test.each(['missing', 'cut short'])(
    'with the old root %s, unsent work and drafts are found, and the user is told',
    async (harm) => {
      const device = await onlineDevice();
      HARMS[harm](device.storage, `books/1/${MID_DAY.userId}/root`);
      const shop = await open(device);
      expect(stateOf(shop).position).toMatchObject({
        isRestored: false,
        damageNotice: 'unsentLost',
      });
      await shop.sync.once();
      expect(figuresOf(shop)).toEqual(SENT);
      expect(causes(shop)).toEqual(REVIEW);
      expect(await unfinishedDrafts(shop.books)).toEqual(['cart', 'order', 'stockTake']);
    },
  );

  test('books kept at a sign-out are upgraded at the next sign-in, with progress', async () => {
    const account = new Account(await onlineDevice());
    await account.open();
    account.preferences.setState({ keptUserIds: [MID_DAY.userId] });
    const fractions = [];
    account.state.subscribe(({ rebuild }) => rebuild && fractions.push(rebuild.fraction));
    await account.requestCode(MID_DAY.shopNumber);
    await account.verify(MID_DAY.shopNumber, await codeSentTo(server.url, MID_DAY.shopNumber));
    const { shop, rebuild } = account.state.getState();
    await shop.sync.once();
    await account.close();

    expect([fractions[0], fractions.at(-1), rebuild]).toEqual([0, 1, undefined]);
    expect(figuresOf(shop)).toEqual(SENT);
  });
});
