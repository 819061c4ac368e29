import { beforeEach, expect, test, vi } from 'vitest';
import { crashReporter } from '@/device/adapters/crash-reporter';

// The SDK loads only under React Native.
const sentry = vi.hoisted(() => ({ init: vi.fn(), captureException: vi.fn() }));
vi.mock('@sentry/react-native', () => sentry);
beforeEach(() => void vi.clearAllMocks());

test('without a DSN, Sentry is neither started nor told anything', () => {
  crashReporter(undefined).report(new Error('Broken'));
  crashReporter('').report(new Error('Broken'));
  expect(sentry.init).not.toHaveBeenCalled();
  expect(sentry.captureException).not.toHaveBeenCalled();
});

test('a report keeps its stack, and loses tokens, phone numbers and amounts', () => {
  crashReporter('https://key@sentry.example/1');
  const [{ beforeSend }] = sentry.init.mock.lastCall;
  const token = 'AbCdEfGhIjKlMnOpQrStUv';
  const stacktrace = { frames: [{ filename: 'index.bundle', lineno: 1, colno: 52_310 }] };
  const value = `No reply to /s/${token} for +8801700000001 about ৳1,250.50 and ৳৫০০`;
  const event = {
    release: 'jorakhata@1.0.0',
    message: value,
    breadcrumbs: [{ data: { url: `/statements/${token}/revoke` } }],
    extra: { __serialized__: { amountPaisa: 125_050 } },
    request: { headers: { authorization: `Bearer ${token}` } },
    user: { id: '+8801700000001' },
    exception: { values: [{ type: 'Error', value, stacktrace }] },
  };
  expect(beforeSend(event)).toEqual({
    release: 'jorakhata@1.0.0',
    exception: {
      values: [{ type: 'Error', value: 'No reply to /s/* for +* about ৳*,*.* and ৳*', stacktrace }],
    },
  });
});
