import { Client } from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createApi, Unreachable } from '@/services/api';
import { acceptSeveral } from '@/services/trade/answers';
import { newPhoneAt, newShopAt } from '../../dev/acting/new-shop';
import { throwAwayDatabase } from '../../dev/server/postgres';
import { startApi } from '../../dev/test-servers';
import {
  addCustomer,
  due,
  enter,
  freshNumber,
  link,
  refusalCodes,
  stateOf,
} from '../support/phones';

let database, admin, first, second;
beforeAll(async () => {
  database = await throwAwayDatabase();
  [first, second] = await Promise.all([startApi(database.url), startApi(database.url)]);
  admin = new Client(database.url);
  await admin.connect();
});
afterAll(async () => {
  await Promise.all([first.stop(), second.stop(), admin.end()]);
  await database.drop();
});

const outcomeOf = ({ url }, path, body) =>
  createApi(url)({ method: 'POST', path, body }).then(
    () => 'done',
    ({ code }) => code,
  );
const onBoth = (count, path, body) =>
  Promise.all(
    Array.from({ length: count }, (_, index) => outcomeOf([first, second][index % 2], path, body)),
  );

test('two processes count codes and wrong guesses as one', async () => {
  const phone = freshNumber();
  const sent = await onBoth(10, '/auth/request-code', { phone });
  expect(sent.filter((outcome) => outcome === 'done')).toHaveLength(5);
  await admin.query(`update sign_in_codes set code_hash = 'unguessable'`);
  const guessed = await onBoth(10, '/auth/verify', { phone, code: '000000' });
  expect(guessed.filter((outcome) => outcome === 'wrongCode')).toHaveLength(4);
});

/** Sends each call to the next server in turn, and tries again when it is not answered. */
function balanced(phone, servers, onCall) {
  let turn = 0;
  phone.network = async (call) => {
    const reply = createApi(servers[turn++ % servers.length].url, phone.session.token)(call);
    onCall();
    return reply.catch((error) =>
      error instanceof Unreachable ? phone.network(call) : Promise.reject(error),
    );
  };
}

/** Three pairs pay and accept at once, while `injectFault` runs on every 25th call. */
async function tradeThrough(servers, injectFault) {
  let calls = 0;
  const trading = [1, 2, 3].map(async () => {
    const [shop, supplier] = [await newShopAt(first.url), await newShopAt(first.url)];
    return { shop, supplier, ...(await link(shop, supplier)) };
  });
  const pairs = await Promise.all(trading);
  const faults = [];
  await Promise.all(
    pairs.map(async ({ shop, supplier, supplierId }) => {
      for (const phone of [shop, supplier])
        balanced(phone, servers, () => ++calls % 25 === 0 && faults.push(injectFault()));
      for (let paid = 0; paid < 10; paid++) {
        await enter(shop, supplierId, 'gave', 100);
        await shop.sync.once();
        await supplier.sync.once();
        await acceptSeveral(supplier, [...stateOf(supplier).openProposals.values()]);
        await supplier.sync.once();
      }
    }),
  );
  expect((await Promise.all(faults)).length).toBeGreaterThan(4);

  for (const { shop, supplier, supplierId, shopId } of pairs) {
    expect([shop, supplier].flatMap(refusalCodes)).toEqual([]);
    await expect
      .poll(async () => due(await newPhoneAt(first.url, shop.phone), supplierId))
      .toBe(1000);
    expect(due(await newPhoneAt(first.url, supplier.phone), shopId)).toBe(-1000);
  }
}

test('killing one server under load loses nothing and unmatches nothing', async () => {
  const doomed = await startApi(database.url);
  await tradeThrough([first, doomed], () => doomed.process.kill('SIGKILL'));
  expect(doomed.process.signalCode).toBe('SIGKILL');
});

test('repeatedly cutting every database connection loses and unmatches nothing', async () => {
  await tradeThrough([first, second], () =>
    admin.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    ),
  );
});

test('afterwards, a write through one server still wakes a phone that waits at the other', async () => {
  const shop = await newShopAt(first.url);
  const waiting = await newPhoneAt(second.url, shop.phone);
  const isWaiting = new Promise((resolve) => {
    waiting.network = (call, deliver) => (call.waitSeconds > 0 && resolve(true), deliver(call));
  });
  onTestFinished(waiting.sync.start());
  await isWaiting;

  const karim = await addCustomer(shop);
  await shop.sync.once();
  // Without a wake-up, the pull would wait for 50 seconds.
  await expect.poll(() => stateOf(waiting).contact.has(karim), { timeout: 15_000 }).toBe(true);
});
