import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { httpSmsGateway } from './http-sms-gateway';

const PHONE = '+8801700000001';
const MESSAGE = 'কোড "123456" &to={to}';

async function gatewayThat(answer, { path = '/send?to={to}&text={text}', ...settings } = {}) {
  const received = [];
  const server = createServer(async (request, reply) => {
    const { method, url, headers } = request;
    received.push({ method, url, type: headers['content-type'], body: await text(request) });
    answer(reply);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const url = `http://127.0.0.1:${server.address().port}${path}`;
  const gateway = httpSmsGateway({
    url,
    format: 'form',
    success: /^0:/,
    timeoutMs: 20_000,
    ...settings,
  });
  return { received, send: () => gateway.send(PHONE, MESSAGE) };
}

const accepts = (reply) => reply.end('0: Accepted for delivery');

test('a GET carries the number and the text as they are', async () => {
  const { send, received } = await gatewayThat(accepts);
  await send();
  const query = new URLSearchParams(received[0].url.split('?')[1]);
  expect([...query]).toEqual([
    ['to', '8801700000001'],
    ['text', MESSAGE],
  ]);
});

test('a body makes it a POST, and the text stays text in JSON', async () => {
  const body = '{"to":"{to}","message":"{text}"}';
  const { send, received } = await gatewayThat(accepts, { path: '/', format: 'json', body });
  await send();
  expect(received[0]).toMatchObject({ method: 'POST', type: 'application/json' });
  expect(JSON.parse(received[0].body)).toEqual({ to: '8801700000001', message: MESSAGE });
});

test('an error status fails the send', async () => {
  const { send } = await gatewayThat((reply) => reply.writeHead(503).end());
  await expect(send()).rejects.toThrow('status 503');
});

test.each([
  ['1007: Balance insufficient', '1007'],
  ['{"response_code":1007,"error_message":"Balance Insufficient"}', '1007'],
  ['{"status":"FAILED","status_code":4023,"msisdn":"8801700000001"}', '4023'],
  ['{"error":"no_balance"}', 'no_balance'],
  ['8801700000001 refused, code: 123456', 'none'],
])('a 200 that says %s fails the send, with the error code %s', async (verdict, code) => {
  const { send } = await gatewayThat((reply) => reply.end(verdict));
  await expect(send()).rejects.toMatchObject({ code: `status 200, error code ${code}` });
});

test('each message has its own id of 20 characters, the same wherever it stands', async () => {
  const { send, received } = await gatewayThat(accepts, { path: '/{id}', body: '{id}' });
  await send();
  await send();
  const [first, second] = received;
  expect(first.body).toMatch(/^[0-9a-f]{20}$/);
  expect(first.url).toBe(`/${first.body}`);
  expect(second.body).not.toBe(first.body);
});

test('a gateway that never answers times out', async () => {
  const { send } = await gatewayThat(() => undefined, { timeoutMs: 50 });
  await expect(send()).rejects.toMatchObject({ name: 'TimeoutError' });
});
