import { Wakeups } from '@jorakhata/server/books/wakeups';
import { Pushes } from '@jorakhata/server/sync/pushes';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { pino } from 'pino';
import { expect, test, vi } from 'vitest';
import { createApi } from '@/services/api';
import { type DevServer, startDevServer } from '../../dev/server/dev-server';
import { openMarket } from '../support/market';
import { freshNumber } from '../support/phones';

const market = openMarket();

/** Starts a pull that, unless woken, waits 25 seconds: longer than `expect.poll` does. */
async function waitAt(server: DevServer, number: string) {
  const subscribe = vi.spyOn(server.app.get(Wakeups), 'subscribe');
  const { token } = await server.sessionFor(number);
  const answered = vi.fn();
  createApi(
    server.url,
    token,
  )({ method: 'GET', path: '/sync/pull?wait=25' }).then(answered, answered);
  await expect.poll(() => subscribe).toHaveBeenCalled();
  return () => answered.mock.lastCall?.[0];
}

async function watchedServer() {
  const write = vi.fn();
  const log = pino({ level: 'warn' }, { write });
  return { write, server: await startDevServer({ databaseUrl: market.database.url, log }) };
}

test('a phone that is signed out from another stops waiting, and so hears nothing more', async () => {
  const number = freshNumber();
  const answer = await waitAt(market.server, number);
  const session = await market.server.sessionFor(number);
  await market.call({ session }, 'POST', '/auth/sign-out-others');
  await expect.poll(answer).toMatchObject({ changes: [] });
});

test('a server that stops answers its waiting pulls first, and logs no failure', async () => {
  const { server, write } = await watchedServer();
  const answer = await waitAt(server, freshNumber());
  await server.app.close();
  await expect.poll(answer).toMatchObject({ changes: [] });
  expect(write).not.toHaveBeenCalled();
});

test('a phone that hangs up on a long reply is not logged as a failure', async () => {
  const { server, write } = await watchedServer();
  const api = createApi(server.url, (await server.sessionFor(freshNumber())).token);
  const leaving = new AbortController();
  const arrival = once(server.app.getHttpServer(), 'request');
  const take = vi.spyOn(server.app.get(Pushes), 'take').mockImplementation(async () => {
    const [, reply] = await arrival;
    leaving.abort();
    await once(reply, 'close');
    return { untaken: Array(50_000).fill({}) };
  });
  const body = { deviceId: randomUUID(), writes: [] };
  await expect(
    api({ method: 'POST', path: '/sync/push', body, signal: leaving.signal }),
  ).rejects.toThrow();
  await expect.poll(() => take).toHaveResolved();
  await api({ method: 'GET', path: '/health' });
  await server.app.close();
  expect(write).not.toHaveBeenCalled();
});
