import { MAX_BODY_BYTES } from '@jorakhata/domain/sync/protocol';
import { API_FORMAT, FORMAT_HEADER, GZIPPED_JSON } from '@jorakhata/domain/sync/wire';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { openMarket } from '../support/market';
import { freshNumber } from '../support/phones';

const market = openMarket();

async function post(path: string, headers, body) {
  const reply = await fetch(market.server.url + path, { method: 'POST', headers, body });
  return { status: reply.status, ...(await reply.json()) };
}

test.each([{}, { [FORMAT_HEADER]: '1' }, { [FORMAT_HEADER]: 'two' }])(
  'a call with %j is told what to send, whatever else is wrong with it',
  async (format) => {
    for (const path of ['/sync/push', '/auth/request-code', '/no-such-route']) {
      expect(await post(path, { ...format, 'content-type': 'application/json' }, '{')).toEqual({
        status: 426,
        code: 'updateNeeded',
        message: expect.stringContaining('"x-books-format: 2"'),
      });
    }
  },
);

test('public pages and the health check need no format, and keep the headers for browsers', async () => {
  for (const [path, status] of [
    ['/health', 200],
    ['/s/unknown', 404],
  ]) {
    const reply = await fetch(market.server.url + path);
    expect([reply.status, reply.headers.get('x-content-type-options')]).toEqual([
      status,
      'nosniff',
    ]);
  }
  const { headers } = await market.call(await market.shop(), 'GET', '/sync/pull');
  expect(headers.has('content-security-policy')).toBe(false);
  expect(headers.get('cache-control')).toBe('no-store');
});

test('a compressed body is read as a plain one, under the same limit', async () => {
  const headers = { [FORMAT_HEADER]: API_FORMAT, 'content-type': GZIPPED_JSON };
  const send = (body) => post('/auth/request-code', headers, body);
  const whole = gzipSync(JSON.stringify({ phone: freshNumber() }));
  expect(await send(whole)).toEqual({ status: 200, done: true });
  expect(await send(whole.subarray(0, 20))).toMatchObject({ status: 400, code: 'malformed' });
  expect(await send(gzipSync('{'))).toMatchObject({ status: 400, code: 'malformed' });
  expect(await send(gzipSync(' '.repeat(MAX_BODY_BYTES + 1)))).toMatchObject({
    status: 413,
    code: 'tooLarge',
  });
});
