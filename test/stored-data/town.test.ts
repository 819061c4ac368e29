import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { allTimeTotals } from '@/database/selectors';
import { Account } from '@/services/account/account';
import { startDevServer } from '../../dev/server/dev-server';
import { throwAwayDatabase } from '../../dev/server/postgres';
import { nodeDevice } from '../../dev/stand-ins/node-device';
import { query } from '../support/database';

/**
 * The database and eight phones of four traders, from the simulation of release 1.0.0. They took 272
 * actions online and 160 offline. Each phone has the figures that 1.0.0 gave it: `unsent` at that
 * point, and `sent` once every phone had synced twice, in order.
 */
const town = JSON.parse(
  gunzipSync(readFileSync(new URL('1.0.0-town.json.gz', import.meta.url))).toString(),
);
const now = () => town.now;

let database, server;
beforeAll(async () => {
  database = await throwAwayDatabase();
  await query(database.url, town.database);
  server = await startDevServer({ databaseUrl: database.url, now });
});
afterAll(async () => {
  await server.app.close();
  await database.drop();
});

async function startApp({ store, session }) {
  const device = { ...nodeDevice(server.url), now, awakeMs: () => 0 };
  await device.storage.setMany(store);
  await device.tokens.write(JSON.stringify(session));
  const account = new Account(device);
  await account.open();
  return account.state.getState().shop;
}

/** Costs and profit are left out, since they are now derived by other rules. */
async function expectFigures({ books }, { totals, stock, ...expected }) {
  await books.loadProducts();
  await books.idle();
  const state = books.state.getState();
  const byId = async (table, figureOf) =>
    Object.fromEntries((await books.read.range(table)).map(([id, row]) => [id, figureOf(row)]));
  expect({
    dues: await byId('balances', ({ balancePaisa }) => balancePaisa),
    proposals: await byId('proposal', ({ status, revision }) => [status, revision]),
    groups: await byId('groupTallies', (tally) => tally),
    reviewCount: state.refused.size + state.conflict.size,
  }).toEqual(expected);
  expect(allTimeTotals(state)).toMatchObject(totals);
  // The server gives new products random ids.
  const byName = [...state.stock].map(([id, level]) => [
    state.product.get(id).name,
    level.stockQty,
  ]);
  expect(byName.sort()).toEqual(stock.sort());
}

test('upgraded phones stay signed in, and their queues do what they did in 1.0.0', async () => {
  const shops = await Promise.all(town.phones.map(startApp));
  for (const [index, shop] of shops.entries()) await expectFigures(shop, town.phones[index].unsent);
  const { books } = shops[2];
  const [{ item: refused }] = books.state.getState().refused.values();
  for (const shop of [...shops, ...shops]) await shop.sync.once();

  // The upgrade asks about one accepted bill. Pulling it clears a first acceptance that had been refused.
  expect(refused.request.action).toBe('accept');
  expect(await books.read.get('proposal', refused.request.subjectId)).toMatchObject({
    status: 'accepted',
    duplicates: [{ state: 'suspected' }],
  });
  town.phones[2].sent.reviewCount--;
  for (const [index, shop] of shops.entries()) await expectFigures(shop, town.phones[index].sent);
  expect(shops.flatMap(({ device }) => device.reported)).toEqual([]);
});
