import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';

const CONFIG_FILES = [
  'android-plugin.cjs',
  'android-signing.gradle',
  'app.config.ts',
  'assets',
  'package.json',
  'permission-texts',
  'src/theme/palette.json',
];

const folder = mkdtempSync(join(tmpdir(), 'jorakhata-android-'));
const written = (path) => readFileSync(join(folder, 'android', path), 'utf8');

// Expo only writes the project's files here. Nothing is compiled.
beforeAll(async () => {
  for (const path of CONFIG_FILES)
    cpSync(join('apps/mobile', path), join(folder, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  await promisify(execFile)(
    process.execPath,
    ['node_modules/expo/bin/cli', 'prebuild', '--no-install', '--platform', 'android'],
    { cwd: folder, env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
}, 300_000);
afterAll(() => rmSync(folder, { recursive: true }));

test('our signing script has the last word on a release’s key', () => {
  const [, script] = /apply from: rootProject\.file\('(.+)'\)\n$/.exec(written('app/build.gradle'));
  expect(existsSync(join(folder, 'android', script))).toBe(true);
});

test('a release is minified, and built for ARM alone', () => {
  const properties = written('gradle.properties').split('\n');
  expect(properties.filter((line) => /^(reactNativeArch|android.enableMinify)/.test(line))).toEqual(
    ['reactNativeArchitectures=armeabi-v7a,arm64-v8a', 'android.enableMinifyInReleaseBuilds=true'],
  );
  expect(written('app/build.gradle')).toContain(
    "findProperty('android.enableMinifyInReleaseBuilds')",
  );
});

test('the app’s theme wraps text as React Native measures it', () => {
  const styles = written('app/src/main/res/values/styles.xml');
  expect(styles).toContain('xmlns:tools=');
  expect(/<style name="AppTheme".*?<\/style>/s.exec(styles)[0]).toContain(
    '<item name="android:useBoundsForWidth" tools:targetApi="35">false</item>',
  );
});
