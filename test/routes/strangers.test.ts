import { expect, test } from 'vitest';
import { openMarket } from '../support/market';
import { refusalCodes } from '../support/phones';
import { accountCalls } from './account-calls';
import { routesOf, SECRET, tour } from './tour';

const market = openMarket();

const OPEN_TO_ALL = [
  'POST /auth/request-code',
  'POST /auth/verify',
  'POST /auth/claim/answer',
  'POST /auth/claim/check',
  'POST /auth/claim/start-empty',
  'POST /account/was-deleted',
  'GET /health',
  'GET /s/{token}',
];
const ABOUT_THE_CALLER = ['/auth/sign-out-others', '/auth/sign-out', '/account/delete'];

test('no route lets a stranger, signed in or not, read or change a user’s records', async () => {
  const owners = [await market.shop(`${SECRET} Store`), await market.shop(`${SECRET} Traders`)];
  const routes = routesOf(market.server);
  const tried = new Set(OPEN_TO_ALL);
  const photos = new Set<string>();

  const holdings = () =>
    Promise.all(
      owners.flatMap((owner) =>
        ['/sync/pull', ...photos].map(async (path) => ({
          ...(await market.call(owner, 'GET', path)).body,
          serverTime: 0,
        })),
      ),
    );

  async function intrude(call) {
    const { method, path, body = method === 'POST' ? {} : undefined } = call;
    const route = routes.of(call);
    if (route === 'POST /photos/{id}') photos.add(path);
    const stranger = {
      session: await market.server.sessionFor(`+88016${10_000_000 + intruders++}`),
    };
    const before = await holdings();

    expect((await market.call(undefined, method, path, body)).status, route).toBe(401);
    const reply = await market.call(stranger, method, path, body);
    expect(reply.status, route).toBeLessThan(500);
    expect(reply.text, route).not.toMatch(new RegExp(`${SECRET}|jpeg|Paisa`));
    if (path.includes('-'))
      expect((await market.call(stranger, 'GET', '/sync/pull')).text, route).not.toContain(SECRET);
    expect(await holdings(), route).toEqual(before);
    tried.add(route);
  }

  // A stranger replays each call. One that names a record is also tried before the owner's own.
  let intruders = 0;
  for (const owner of owners) {
    owner.network = async (call, deliver) => {
      const route = routes.of(call);
      if (route === 'GET /sync/pull' && tried.has(route)) return deliver(call);
      if (route.includes('{')) await intrude(call);
      const reply = await deliver(call);
      await intrude(call);
      return reply;
    };
  }
  await tour(...owners);
  for (const path of ABOUT_THE_CALLER) await intrude({ method: 'POST', path });
  const [{ id }] = (await market.call(owners[0], 'GET', '/auth/sessions')).body.phones;
  for (const call of accountCalls(id, owners[0].phone)) await intrude(call);

  expect(owners.flatMap(refusalCodes)).toEqual([]);
  expect([...tried].sort()).toEqual(routes.all.sort());
});
