import { Wakeups } from '@jorakhata/server/books/wakeups';
import { pino } from 'pino';
import { expect, test, vi } from 'vitest';
import { connect } from '@/services/api';
import { type DevServer, startDevServer } from '../../dev/server/dev-server';
import { openMarket } from '../support/market';
import { freshNumber } from '../support/phones';

const market = openMarket();
/** Unwoken, a pull would hold its peace for 25 seconds. */
const SOON = { timeout: 20_000 };

async function waitAt(server: DevServer, number: string) {
  const subscribe = vi.spyOn(server.app.get(Wakeups), 'subscribe');
  const { token } = await server.sessionFor(number);
  const answered = vi.fn();
  connect(
    server.url,
    token,
  )({ method: 'GET', path: '/sync/pull?wait=25' }).then(answered, answered);
  await expect.poll(() => subscribe, SOON).toHaveBeenCalled();
  return () => answered.mock.lastCall?.[0];
}

test('a phone that is signed out from another stops waiting, and so hears nothing more', async () => {
  const number = freshNumber();
  const answer = await waitAt(market.server, number);
  const session = await market.server.sessionFor(number);
  await market.call({ session }, 'POST', '/auth/sign-out-others');
  await expect.poll(answer, SOON).toMatchObject({ changes: [] });
});

test('a server that stops answers its waiting pulls first, and logs no failure', async () => {
  const write = vi.fn();
  const log = pino({ level: 'warn' }, { write });
  const stopping = await startDevServer({ databaseUrl: market.database.url, log });
  const answer = await waitAt(stopping, freshNumber());
  await stopping.app.close();
  await expect.poll(answer, SOON).toMatchObject({ changes: [] });
  expect(write).not.toHaveBeenCalled();
});
