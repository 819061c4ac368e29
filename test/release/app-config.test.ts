import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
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

test('the app has its own name, pictures and scheme, and the address that it was built with', () => {
  expect(config).toMatchObject({
    name: 'Jorakhata',
    scheme: 'jorakhata',
    ios: { bundleIdentifier: 'app.jorakhata' },
    android: { package: 'app.jorakhata' },
    extra: { apiUrl: 'https://books.example' },
  });
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  for (const picture of [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image])
    expect(existsSync(`apps/mobile/${picture}`)).toBe(true);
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

test('iOS may sync in the background', () => {
  expect(infoPlist.UIBackgroundModes).toContain('processing');
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
});

test('both platforms may ask whether WhatsApp is installed', () => {
  expect(JSON.stringify(manifest.queries)).toContain('{"android:scheme":"whatsapp"}');
  expect(infoPlist.LSApplicationQueriesSchemes).toContain('whatsapp');
});

/** A native build merges these into the app's manifest. */
function librariesPermissions() {
  const { dependencies } = JSON.parse(readFileSync('apps/mobile/package.json', 'utf8'));
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) => readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

test('Android is asked only for what the app uses', () => {
  const asked = new Set(librariesPermissions());
  for (const { $ } of manifest['uses-permission']) {
    if ($['tools:node'] === 'remove') asked.delete($['android:name']);
    else asked.add($['android:name']);
  }
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    // Not asked for: it lets only the system start the background task's service.
    'BIND_JOB_SERVICE',
    'CAMERA',
    // The library behind the app switcher's guard uses this at every launch on Android 14.
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'RECEIVE_BOOT_COMPLETED',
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
