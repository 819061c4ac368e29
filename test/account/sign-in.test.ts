import { MINUTE_MS } from '@jorakhata/domain/calendar';
import { API_FORMAT, FORMAT_HEADER } from '@jorakhata/domain/sync/wire';
import { pino } from 'pino';
import { beforeEach, expect, test } from 'vitest';
import { backUp } from '../support/database';
import { openMarket } from '../support/market';
import { freshNumber } from '../support/phones';

const codes = new Map<string, string>();
const logged: string[] = [];
let now = Date.now();
let isGatewayDown = false;

const market = openMarket({
  now: () => now,
  log: pino({ level: 'trace' }, { write: (line) => void logged.push(line) }),
  sms: {
    async send(to, text) {
      if (isGatewayDown) throw new Error(`No route to ${to} for ${text}`);
      codes.set(to, text.match(/\d{6}/)[0]);
    },
  },
});

const request = (phone) => market.call(undefined, 'POST', '/auth/request-code', { phone });
const verify = (phone, code) => market.call(undefined, 'POST', '/auth/verify', { phone, code });
const guess = (phone) => verify(phone, codes.get(phone) === '000000' ? '111111' : '000000');
const pullWith = (token) => market.call({ session: { token } }, 'GET', '/sync/pull');

let phone;
beforeEach(async () => {
  now += 120 * MINUTE_MS;
  isGatewayDown = false;
  phone = freshNumber();
  await request(phone);
});

test('the right code gives a token that opens the books, and works once', async () => {
  const { body } = await verify(phone, codes.get(phone));
  expect((await pullWith(body.token)).status).toBe(200);
  expect((await verify(phone, codes.get(phone))).body.code).toBe('wrongCode');
});

test('one code sent many times at once gives one session', async () => {
  const replies = await Promise.all([1, 2, 3, 4].map(() => verify(phone, codes.get(phone))));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('however a number is typed, it is one account', async () => {
  const first = await verify(phone, codes.get(phone));
  const local = phone.replace('+88', '').replace(/\d/g, (digit) => '০১২৩৪৫৬৭৮৯'[digit]);
  await request(local);
  expect((await verify(local, codes.get(phone))).body.userId).toBe(first.body.userId);
});

test('a code expires after five minutes', async () => {
  now += 5 * MINUTE_MS;
  expect((await verify(phone, codes.get(phone))).body.code).toBe('wrongCode');
});

test('five wrong codes lock the phone for ten minutes, even against the right one', async () => {
  for (let tries = 0; tries < 4; tries++) expect((await guess(phone)).status).toBe(400);
  expect((await guess(phone)).body).toMatchObject({ code: 'lockedOut', retryAfterSeconds: 600 });
  expect((await verify(phone, codes.get(phone))).status).toBe(429);

  now += 10 * MINUTE_MS - 1;
  expect((await request(phone)).body.code).toBe('lockedOut');
  now += 1;
  await request(phone);
  expect((await verify(phone, codes.get(phone))).status).toBe(200);
});

test('guesses in parallel are each counted', async () => {
  const replies = await Promise.all(Array.from({ length: 30 }, () => guess(phone)));
  expect(replies.filter(({ body }) => body.code === 'wrongCode')).toHaveLength(4);
  expect((await verify(phone, codes.get(phone))).body.code).toBe('lockedOut');
});

test('asking for a new code does not clear the count of wrong ones', async () => {
  for (let tries = 0; tries < 4; tries++) await guess(phone);
  await request(phone);
  expect((await guess(phone)).body.code).toBe('lockedOut');
});

test('one phone gets five codes in a quarter of an hour', async () => {
  const replies = await Promise.all(Array.from({ length: 8 }, () => request(phone)));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(4);
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(4);
});

test('one address gets a hundred codes in an hour, whatever it says it forwards', async () => {
  for (let sent = 1; sent < 100; sent++) expect((await request(freshNumber())).status).toBe(200);
  const reply = await fetch(`${market.server.url}/auth/request-code`, {
    method: 'POST',
    headers: {
      [FORMAT_HEADER]: API_FORMAT,
      'content-type': 'application/json',
      'x-forwarded-for': '203.0.113.9',
    },
    body: JSON.stringify({ phone: freshNumber() }),
  });
  expect(reply.status).toBe(429);
});

test('a failed send is told to the user', async () => {
  isGatewayDown = true;
  expect(await request(phone)).toMatchObject({ status: 502, body: { code: 'smsFailed' } });
});

test('neither the database nor the log holds a code or a token, and the log no number', async () => {
  const { token } = (await verify(phone, codes.get(phone))).body;
  await pullWith(token);
  await request(phone);
  isGatewayDown = true;
  await request(freshNumber());

  const { sign_in_codes: sent, sessions } = await backUp(market.database.url);

  const log = logged.join('');
  expect(log).toContain('/auth/verify');
  expect(log).not.toMatch(/88018\d{8}/);
  for (const kept of [JSON.stringify([sent, sessions]), log]) {
    expect(kept).not.toContain(token);
    expect(kept).not.toMatch(new RegExp(`(?<![\\w.])${codes.get(phone)}(?!\\w)`));
  }
});

test('a number that never signed in is forgotten after a day', async () => {
  now += 25 * 60 * MINUTE_MS;
  const next = freshNumber();
  await request(next);
  expect((await backUp(market.database.url)).sign_in_codes).toMatchObject([{ phone: next }]);
});
