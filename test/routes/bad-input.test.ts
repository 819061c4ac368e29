import { MAX_BODY_BYTES, MAX_PUSH_WRITES } from '@jorakhata/domain/sync/protocol';
import { refusalSchema } from '@jorakhata/domain/sync/refusal';
import { API_FORMAT, FORMAT_HEADER } from '@jorakhata/domain/sync/wire';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { beforeAll, expect, test } from 'vitest';
import { openMarket } from '../support/market';
import { freshNumber } from '../support/phones';
import { accountCalls } from './account-calls';
import { routesOf, tour } from './tour';

const market = openMarket();
const examples = new Map();
let shop;

beforeAll(async () => {
  const users = [await market.shop(), await market.shop()];
  const routes = routesOf(market.server);
  const keep = (call) =>
    examples.set(routes.of(call), [...(examples.get(routes.of(call)) ?? []), call]);
  for (const user of users)
    user.network = (call, deliver) => (keep({ ...call, user }), deliver(call));
  await tour(...users);
  keep({ method: 'POST', path: '/auth/request-code', body: { phone: freshNumber() } });
  keep({ method: 'POST', path: '/auth/verify', body: { phone: freshNumber(), code: '123456' } });
  keep({ method: 'POST', path: '/account/was-deleted', body: { userId: randomUUID() } });
  keep({ method: 'GET', path: `/s/${'a'.repeat(22)}?page=2` });
  shop = users[0];
  for (const call of accountCalls(randomUUID(), freshNumber())) keep({ ...call, user: shop });
  for (const step of ['answer', 'check', 'start-empty'])
    keep({ method: 'POST', path: `/auth/claim/${step}`, body: { claimToken: 'a', name: 'Rahim' } });
});

const text = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\0', '০'.repeat(600)),
);
const oddValue = fc.oneof(
  text,
  fc.jsonValue({ maxDepth: 1 }),
  fc.uuid(),
  fc.constantFrom(
    undefined,
    0,
    -1,
    0.5,
    2 ** 31,
    2 ** 53 - 1,
    '\ud83d',
    '2027-02-30',
    '0000-01-01',
  ),
);

/** A copy of a real body with one of its values, at any depth, replaced. */
function spoiled(body, place, value) {
  const root = { body: structuredClone(body ?? {}) };
  if (root.body.deviceId) root.body.deviceId = randomUUID();
  const slotsOf = (parent) =>
    Object.entries(parent).flatMap(([key, child]) => [
      [parent, key],
      ...(child instanceof Object ? slotsOf(child) : []),
    ]);
  const slots = slotsOf(root);
  const [parent, key] = slots[place % slots.length];
  parent[key] = value;
  return root.body;
}

function expectClearAnswer({ status, body }, route) {
  expect(status, route).toBeLessThan(500);
  if (status >= 400 && body) expect(refusalSchema.safeParse(body).success, route).toBe(true);
}

test('a real call with any one value spoiled gets a clear answer, and never a 500', async () => {
  for (const [route, calls] of examples) {
    if (route.startsWith('GET')) continue;
    const property = fc.asyncProperty(fc.nat(), fc.nat(), oddValue, async (which, place, value) => {
      const { user, path, body } = calls[which % calls.length];
      expectClearAnswer(await market.call(user, 'POST', path, spoiled(body, place, value)), route);
    });
    await fc.assert(property, { seed: 8, numRuns: 10 + 20 * calls.length, endOnFailure: true });
  }
  expect((await market.phoneOf(shop)).books.state.getState().position.isRestored).toBe(true);
});

test('a call with any text for its id or in its query gets a clear answer', async () => {
  for (const [route, [{ user, method, path, body }]] of examples) {
    const property = fc.asyncProperty(text, async (value) => {
      const odd = path.replace(/[\w-]{20,}|(?<==)\w+/g, `x${encodeURIComponent(value)}`);
      if (odd !== path) expectClearAnswer(await market.call(user, method, odd, body), route);
    });
    await fc.assert(property, { seed: 8, numRuns: 8, endOnFailure: true });
  }
});

test('a body past the limit is refused before it has been sent', async () => {
  const headers = {
    [FORMAT_HEADER]: API_FORMAT,
    'content-type': 'application/json',
    'content-length': MAX_BODY_BYTES + 1,
  };
  const sending = request(`${market.server.url}/sync/push`, { method: 'POST', headers });
  sending.flushHeaders();
  const [reply] = await once(sending, 'response');
  sending.destroy();
  expect(reply.statusCode).toBe(413);
});

test('a batch past the limit is refused whole', async () => {
  const writes = Array.from({ length: MAX_PUSH_WRITES + 1 }, (_, index) => ({
    seq: index + 1,
    baseVersion: 0,
    type: 'contact',
    record: {},
  }));
  expect(
    (await market.call(shop, 'POST', '/sync/push', { deviceId: randomUUID(), writes })).status,
  ).toBe(422);
});
