import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { z } from 'zod';

const SOURCE = 'apps/mobile/src';
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const readIonicons = (file: string): Promise<Buffer> =>
  readFile(createRequire(import.meta.url).resolve(`${IONICONS}/${file}`));
const glyphsIn = (json: Buffer): Record<string, number> =>
  z.record(z.string(), z.int()).parse(JSON.parse(json.toString()));

const all = glyphsIn(await readIonicons('glyphmaps/Ionicons.json'));
const shipped = glyphsIn(await readFile(`${SOURCE}/theme/icons.json`));
const added = process.argv.slice(2);
const unknown = added.filter((name) => !(name in all));
if (unknown.length > 0) throw new Error(`Ionicons has no ${unknown.join(', ')}`);

const files = (await readdir(SOURCE, { recursive: true })).filter((file) => /\.tsx?$/.test(file));
const code = (await Promise.all(files.map((file) => readFile(`${SOURCE}/${file}`, 'utf8')))).join();
const isUsed = (name: string): boolean => new RegExp(`['"]${name}['"]`).test(code);

const kept = Object.entries(all).filter(
  ([name]) => added.includes(name) || (name in shipped && isUsed(name)),
);
const characters = String.fromCodePoint(...kept.map(([, codePoint]) => codePoint));
const font = await subsetFont(await readIonicons('Fonts/Ionicons.ttf'), characters);
await writeFile(`${SOURCE}/theme/icons.ttf`, font);
await writeFile(
  `${SOURCE}/theme/icons.json`,
  `${JSON.stringify(Object.fromEntries(kept), undefined, 2)}\n`,
);
