import { exec } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { TEST_LOGINS } from '../../dev/demo/logins';

async function sourceMapsAfter(command, folder) {
  await promisify(exec)(command, { env: { ...process.env, NODE_ENV: 'production' } });
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .map((file) => JSON.parse(readFileSync(`${folder}/${file}`, 'utf8')));
}

function expectOnlyWhatShips({ sources, sourcesContent }, landmark) {
  const own = sources.filter((source) => !source.includes('node_modules'));
  expect(own).toContainEqual(expect.stringContaining(landmark));
  expect(own.filter((source) => /(^|\/)(dev|test|e2e|bench)\/|\.test\./.test(source))).toEqual([]);
  const code = own.map((source) => sourcesContent[sources.indexOf(source)]).join('\n');
  for (const { phone } of Object.values(TEST_LOGINS)) expect(code.includes(phone)).toBe(false);
}

describe('the iOS and Android bundles', () => {
  let maps;
  beforeAll(async () => {
    maps = await sourceMapsAfter('npm run bundle', 'apps/mobile/dist');
    expect(maps).toHaveLength(2);
  }, 1_800_000);

  test('hold the real adapters and nothing from dev/', () => {
    for (const map of maps) expectOnlyWhatShips(map, 'device/real-device.ts');
  });

  test('carry only the fonts and icons in use', () => {
    for (const { sources } of maps) {
      const fonts = sources.filter((source) => /\.[ot]tf$|\/glyphmaps\//.test(source));
      expect(fonts.map((font) => basename(font)).sort()).toEqual([
        'Inter_400Regular.ttf',
        'Inter_600SemiBold.ttf',
        'NotoSansBengali_400Regular.ttf',
        'NotoSansBengali_600SemiBold.ttf',
        'icons.ttf',
      ]);
    }
  });
});

test('the built server holds the real SMS gateway and nothing from dev/', async () => {
  const maps = await sourceMapsAfter('npm run build', 'apps/server/dist');
  expect(maps).toHaveLength(1);
  expectOnlyWhatShips(maps[0], 'account/http-sms-gateway.ts');
});
