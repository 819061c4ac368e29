import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';

const introspect = (API_URL) =>
  promisify(execFile)(
    process.execPath,
    ['../../node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      cwd: 'apps/mobile',
      env: { ...process.env, API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );

let config, manifest, gradleProperties, infoPlist;
beforeAll(async () => {
  config = JSON.parse((await introspect('https://books.example')).stdout);
  const { android, ios } = config._internal.modResults;
  [manifest, gradleProperties, infoPlist] = [
    android.manifest.manifest,
    android.gradleProperties,
    ios.infoPlist,
  ];
});

test('the app has its own name, icon and scheme, and the address that it was built with', () => {
  expect(config).toMatchObject({
    name: 'Jorakhata',
    scheme: 'jorakhata',
    extra: { apiUrl: 'https://books.example' },
  });
  expect(existsSync(`apps/mobile/${config.icon}`)).toBe(true);
});

test('an address that is not https stops the build', async () => {
  await expect(introspect('http://books.example')).rejects.toMatchObject({ code: 1 });
});

test('Android has room for years of books, and does not back them up', () => {
  expect(gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '2048' }),
  );
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('both platforms may ask whether WhatsApp is installed', () => {
  expect(JSON.stringify(manifest.queries)).toContain('{"android:scheme":"whatsapp"}');
  expect(infoPlist.LSApplicationQueriesSchemes).toContain('whatsapp');
});

test('Android is asked only for what the app uses', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'READ_CONTACTS',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('iOS is asked only for what the app uses, each in our own words', () => {
  const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(texts.map(([key]) => key.replace(/^NS|UsageDescription$/g, '')).sort()).toEqual([
    'Camera',
    'Contacts',
    'FaceID',
    'Microphone',
    'PhotoLibrary',
    'SpeechRecognition',
  ]);
  expect(JSON.stringify(texts)).not.toContain('PRODUCT_NAME');
  expect(infoPlist.NSFaceIDUsageDescription).toBe('Face ID unlocks your books.');
});
