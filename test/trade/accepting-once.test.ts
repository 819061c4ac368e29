import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { stockOf } from '../counter/counter';
import { backUp, query } from '../support/database';
import { openMarket } from '../support/market';
import { due, type Phone, syncAll } from '../support/phones';
import { proposalOn } from '../support/proposals';
import { linkedPair, order, productsNamed, stockWarehouse } from './bazar';

const market = openMarket({ log: pino({ level: 'silent' }) });
const answer = (user: Phone | undefined, id: string, route: string, body = {}) =>
  market.call(user, 'POST', `/links/orders/${id}/${route}`, { revision: 1, ...body });

async function sentOrder() {
  const pair = await linkedPair(market.shop);
  const id = await order(pair.shop, pair.supplierId, [[pair.biscuit, 'carton', 1]]);
  await pair.shop.sync.once();
  return { ...pair, id };
}

test('fifty accepts at once post once, and all get the first result', async () => {
  const { shop, supplier, supplierId, shopId, biscuit, id } = await sentOrder();
  const phones = [supplier, await market.phoneOf(supplier)];
  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, index) => answer(phones[index % 2], id, 'accept')),
  );
  for (const { status, body } of replies) expect([status, body]).toEqual([200, replies[0].body]);

  await syncAll(shop, supplier);
  expect((await proposalOn(shop, id)).history.map(({ action }) => action)).toEqual([
    'send',
    'accept',
  ]);
  expect([due(shop, supplierId), due(supplier, shopId), stockOf(supplier, biscuit)]).toEqual([
    -1000, 1000, 432,
  ]);
  expect(productsNamed(shop, biscuit.name).map((product) => stockOf(shop, product))).toEqual([48]);
});

test.each(['cancel', 'revise'])('an accept racing a %s has one winner', async (rival) => {
  const { shop, supplier, supplierId, shopId, biscuit } = await linkedPair(market.shop);
  let acceptedCount = 0;
  for (let round = 0; round < 12; round++) {
    const id = await order(shop, supplierId, [[biscuit, 'carton', 1]]);
    await shop.sync.once();
    const sent = await shop.books.read.get('document', id);
    const items = [{ ...sent.items[0], qty: 2000, totalPaisa: 200_000 }];
    const moves = [
      () => answer(supplier, id, 'accept'),
      () => answer(shop, id, rival, { document: { ...sent, items, totalPaisa: 200_000 } }),
    ];
    const replies = await Promise.all((round % 2 ? moves : moves.reverse()).map((move) => move()));

    const [winner, loser] = replies.sort((a, b) => a.status - b.status);
    expect([winner.status, loser.status]).toEqual([200, 409]);
    const { status, revision, history } = winner.body;
    expect(loser.body.current).toMatchObject({ status, revision, history });
    if (status === 'accepted') acceptedCount++;
  }
  await syncAll(shop, supplier);
  expect(due(supplier, shopId)).toBe(1000 * acceptedCount);
  expect(due(shop, supplierId) + due(supplier, shopId)).toBe(0);
  expect(stockOf(supplier, biscuit)).toBe(480 - 48 * acceptedCount);
});

test('two shops accepting each other’s orders do not deadlock', async () => {
  const { shop, supplier, supplierId, shopId, biscuit } = await linkedPair(market.shop);
  const { oil } = await stockWarehouse(shop);
  await shop.sync.once();
  const waiting: [Phone, string][] = [];
  for (let round = 0; round < 15; round++) {
    waiting.push([supplier, await order(shop, supplierId, [[biscuit, 'carton', 1]])]);
    waiting.push([shop, await order(supplier, shopId, [[oil, 'carton', 1]])]);
  }
  await syncAll(shop, supplier);

  const replies = await Promise.all(waiting.map(([user, id]) => answer(user, id, 'accept')));
  expect(replies.map(({ status }) => status)).toEqual(waiting.map(() => 200));
  await syncAll(shop, supplier);
  expect([due(shop, supplierId), due(supplier, shopId)]).toEqual([15 * 1040, -15 * 1040]);
});

test('only the receiver answers, and to a stranger the order does not exist', async () => {
  const { shop, supplier, linkId, id } = await sentOrder();
  const stranger = await market.shop('Stranger');
  for (const route of ['accept', 'reject', 'request-change']) {
    const replies = await Promise.all(
      [shop, stranger, undefined].map((user) => answer(user, id, route)),
    );
    expect(replies.map(({ status }) => status)).toEqual([403, 404, 401]);
  }
  expect((await answer(supplier, id, 'cancel')).status).toBe(403);
  expect((await market.call(stranger, 'GET', `/links/${linkId}/catalog`)).status).toBe(404);
  await syncAll(shop, supplier);
  expect(await proposalOn(supplier, id)).toMatchObject({
    status: 'sent',
    history: [{ action: 'send' }],
  });
});

test('a failure after any write of an accept leaves nothing behind', async () => {
  const { shop, supplier, supplierId, id } = await sentOrder();
  const { url } = market.database;
  const before = await backUp(url);

  // A sequence is not rolled back, so it counts the writes of a transaction that fails.
  await query(
    url,
    `
    create schema fault;
    create sequence fault.writes;
    create table fault.plan as select 0 as failing;
    create function fault.strike() returns trigger language plpgsql as $$ begin
      if nextval('fault.writes') = (select failing from fault.plan) then raise 'injected'; end if;
      return null;
    end $$`,
  );
  onTestFinished(() => query(url, 'drop schema fault cascade'));
  for (const name of Object.keys(before)) {
    await query(
      url,
      `create trigger fault after insert or update or delete on "${name}" execute function fault.strike()`,
    );
  }

  let failing = 0;
  for (;;) {
    await query(
      url,
      `alter sequence fault.writes restart; update fault.plan set failing = ${++failing}`,
    );
    const { status } = await answer(supplier, id, 'accept');
    if (status === 200) break;
    expect(status).toBe(500);
    expect(await backUp(url)).toEqual(before);
  }
  // A product and its packs, a mapping, two bills and their lines, the order, its event, the versions.
  expect(failing).toBeGreaterThan(10);
  await shop.sync.once();
  expect(due(shop, supplierId)).toBe(-1000);
});
