import { expect, test } from 'vitest';
import { readSettings } from './settings';

const COMPLETE = {
  DATABASE_URL: 'postgres://shop@db.example/books',
  PUBLIC_URL: 'https://books.example/',
  AUTH_SECRET: 'x'.repeat(32),
  SMS_GATEWAY_URL: 'https://sms.example/send?to={to}&text={text}',
  SMS_GATEWAY_SUCCESS: '^0:',
};

test('the five required settings are enough', () => {
  expect(readSettings(COMPLETE)).toMatchObject({ publicUrl: COMPLETE.PUBLIC_URL, port: 3000 });
});

test('codes go to Bangladesh alone, under a daily limit, unless more is set', () => {
  expect(readSettings(COMPLETE)).toMatchObject({ callingCodes: ['880'], dailySmsLimit: 2000 });
  expect(
    readSettings({ ...COMPLETE, SMS_COUNTRY_CODES: '880, +91', SMS_DAILY_LIMIT: '50' }),
  ).toMatchObject({ callingCodes: ['880', '91'], dailySmsLimit: 50 });
});

test('each missing or empty setting is named', () => {
  expect(readSettings({ PUBLIC_URL: '' })).toEqual({
    problems: Object.keys(COMPLETE).map((name) => `${name} is not set`),
  });
});

test.each([
  [{ AUTH_SECRET: 'short' }, 'AUTH_SECRET needs 32 characters or more'],
  [{ PUBLIC_URL: 'books.example' }, 'PUBLIC_URL is not an http(s) address'],
  [{ SMS_GATEWAY_URL: 'https://sms.example/send' }, 'SMS_GATEWAY_URL needs {to} and {text}'],
  [{ SMS_GATEWAY_SUCCESS: '(' }, 'SMS_GATEWAY_SUCCESS is not a regular expression'],
  [{ SMS_GATEWAY_BODY: '{"to":{to},"text":"{text}"}' }, 'SMS_GATEWAY_FORMAT=json'],
  [{ SMS_GATEWAY_BODY: '{to:{to},text:{text}}', SMS_GATEWAY_FORMAT: 'json' }, 'BODY must be JSON'],
  [{ SMS_COUNTRY_CODES: 'BD' }, 'SMS_COUNTRY_CODES needs calling codes'],
])('%o is refused with its cause', (wrong, cause) => {
  expect(readSettings({ ...COMPLETE, ...wrong })).toEqual({
    problems: [expect.stringContaining(cause)],
  });
});
