import { oncePerObject } from '@jorakhata/domain/collections';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MemoryStorage } from '../../../../../dev/stand-ins/memory-storage';
import { HARMS } from '../../../../../dev/stand-ins/store-mishaps';
import { CopiedValues } from './copied-values';
import { DamagedStore } from './damage';
import { RowStore, StorageFailure } from './row-store';

const ALL = { from: '', before: '\uffff', reverse: false, limit: Infinity };
const filesOf = oncePerObject(() => new MemoryStorage());
const ignore = () => undefined;
const open = (storage, isCopied = true) =>
  RowStore.open({
    values: new CopiedValues({ storage, files: filesOf(storage) }, { onError: ignore }),
    prefix: 'test/',
    isCopied: () => isCopied,
    onCompactionError: ignore,
  });
const rowsOf = (changes) => new Map([['table', columnsOf(sorted(new Map(changes)))]]);
const sorted = (model) => [...model].sort(([a], [b]) => (a < b ? -1 : 1));
const columnsOf = (rows) => ({
  keys: rows.map(([key]) => key),
  jsons: rows.map(([, json]) => json),
});

function apply(model, changes) {
  for (const [key, json] of changes) {
    if (json) model.set(key, json);
    else model.delete(key);
  }
}

const key = fc.nat(400).map(String);
const json = fc
  .constantFrom(0, 0, 10, 10, 900, 900, 4000, 4000, 30_000)
  .map((size) => (size ? JSON.stringify('ক😀'.repeat(size)) : ''));
const commits = fc.array(fc.array(fc.tuple(key, json), { minLength: 1, maxLength: 6 }), {
  minLength: 30,
  maxLength: 90,
});

test('the store reads as a sorted map would, before and after a restart', () =>
  fc.assert(
    fc.asyncProperty(commits, key, key, fc.nat(20), async (all, from, before, limit) => {
      const storage = new MemoryStorage();
      const model = new Map();
      const first = await open(storage);
      for (const changes of all) {
        await first.commit(rowsOf(changes));
        apply(model, changes);
      }
      await first.idle();

      const within = sorted([...model].filter(([each]) => each >= from && each < before));
      const keys = all.flat().map(([each]) => each);
      for (const store of [first, await open(storage)]) {
        expect(await store.scan('table', ALL)).toEqual(columnsOf(sorted(model)));
        expect(await store.scan('table', { from, before, limit, reverse: false })).toEqual(
          columnsOf(within.slice(0, limit)),
        );
        expect(await store.scan('table', { from, before, limit, reverse: true })).toEqual(
          columnsOf(within.toReversed().slice(0, limit).reverse()),
        );
        expect(await store.getMany('table', keys)).toEqual(keys.map((each) => model.get(each)));
      }
    }),
    { seed: 1, numRuns: 15 },
  ));

test('a store stopped at any write reopens with exactly the commits that it had confirmed', () =>
  fc.assert(
    fc.asyncProperty(commits, fc.nat(300), async (all, writesLeft) => {
      const storage = new MemoryStorage();
      const model = new Map();
      const store = await open(storage);
      storage.beforeWrite = () => {
        if (writesLeft-- <= 0) throw new Error('stopped');
      };
      for (const changes of all) {
        await store.commit(rowsOf(changes)).then(
          () => apply(model, changes),
          (error) => expect(error).toBeInstanceOf(StorageFailure),
        );
      }
      await store.idle();

      storage.beforeWrite = undefined;
      const reopened = await open(storage);
      expect(await reopened.scan('table', ALL)).toEqual(columnsOf(sorted(model)));
      for (const changes of all.slice(0, 20)) {
        await reopened.commit(rowsOf(changes));
        apply(model, changes);
      }
      await reopened.idle();
      expect(await (await open(storage)).scan('table', ALL)).toEqual(columnsOf(sorted(model)));
    }),
    { seed: 2, numRuns: 25 },
  ));

test('a deep tree finds its rows, and gives its space back when they are removed', async () => {
  const storage = new MemoryStorage();
  const store = await open(storage);
  const keys = Array.from({ length: 30_000 }, (_, index) => String(index).padStart(200, '0'));
  await store.commit(rowsOf(keys.map((each) => [each, '1'])));
  expect(await store.scan('table', { ...ALL, reverse: true, limit: 1 })).toEqual({
    keys: [keys.at(-1)],
    jsons: ['1'],
  });
  expect(await store.getMany('table', [keys[12_345], 'absent'])).toEqual(['1', undefined]);

  await store.commit(rowsOf(keys.map((each) => [each, ''])));
  await store.idle();
  expect(await storage.keys()).toEqual(['test/root']);
});

test('a snapshot keeps its rows through later commits, whose garbage is deleted afterwards', async () => {
  const storage = new MemoryStorage();
  const store = await open(storage);
  const all = (json) => rowsOf(Array.from({ length: 20_000 }, (_, index) => [String(index), json]));
  await store.commit(all('1'));
  await store.commit(rowsOf([['7', '2']]));
  const before = await store.scan('table', ALL);

  await store.withSnapshot(async (snapshot) => {
    await store.commit(rowsOf([['7', '3']]));
    await store.commit(all('4'));
    await store.idle();
    expect(await snapshot.scan('table', ALL)).toEqual(before);
    expect(await store.getMany('table', ['7'])).toEqual(['4']);
  });
  await store.commit(all(''));
  await store.idle();
  expect(await storage.keys()).toEqual(['test/root']);
});

test('a page that was cut short is reported, not read as fewer rows', async () => {
  const storage = new MemoryStorage();
  await (
    await open(storage, false)
  ).commit(rowsOf(Array.from({ length: 20_000 }, (_, index) => [String(index), '1'])));
  storage.values.set('test/page/1', storage.values.get('test/page/1').slice(0, 100));
  await expect((await open(storage)).scan('table', ALL)).rejects.toThrow(DamagedStore);
});

test.each([
  ['start', (text) => `\0${text.slice(1)}`],
  ['end', (text) => text.slice(0, -100).padEnd(text.length, '\0')],
])('a page with a blank %s is reported, and a repair finds it', async (_, blank) => {
  const storage = new MemoryStorage();
  const rows = rowsOf(Array.from({ length: 20_000 }, (_, index) => [String(index), '1']));
  await (await open(storage, false)).commit(rows);
  storage.values.set('test/page/1', blank(storage.values.get('test/page/1')));
  const store = await open(storage);
  await expect(store.load('table').then(ignore)).rejects.toThrow(DamagedStore);
  expect([...(await store.findDamage(ignore)).keys()]).toEqual(['table']);
});

test('a copy that was cut short spoils none of those added after it', async () => {
  const storage = new MemoryStorage();
  const store = await open(storage);
  await store.commit(rowsOf([['a', '1']]));
  HARMS['cut short'](filesOf(storage), 'test/journal/16');
  await store.commit(rowsOf([['b', '2']]));
  storage.values.delete('test/journal/2');
  expect(await (await open(storage)).getMany('table', ['a', 'b'])).toEqual(['1', '2']);
});

test('a store stopped at any write later frees all the space that it does not need', async () => {
  const rows = (json) => rowsOf(Array.from({ length: 6 }, (_, index) => [String(index), json]));
  const long = JSON.stringify('x'.repeat(10_000));

  for (let writes = 0, wasStopped = true; wasStopped; writes++) {
    for (const isRestarted of [true, false]) {
      const storage = new MemoryStorage();
      let store = await open(storage);
      let writesLeft = writes;
      storage.beforeWrite = () => {
        if (writesLeft-- <= 0) throw new Error('stopped');
      };
      for (let count = 0; count < 8; count++) await store.commit(rows(long)).catch(() => undefined);
      await store.rearrange({ nameOf: ignore }, rows(long)).catch(() => undefined);
      await store.idle();
      wasStopped = writesLeft < 0;

      storage.beforeWrite = undefined;
      if (isRestarted) store = await open(storage);
      for (let count = 0; count < 6; count++) await store.commit(rows(`[${long},${long}]`));
      await store.commit(rowsOf(Array.from({ length: 9000 }, (_, index) => [String(index), ''])));
      await store.idle();
      expect(await storage.keys()).toEqual(['test/root']);
      // The file of the journal's copies that is still being filled stays.
      await store.commit(rowsOf([['0', '1']]));
      const [file] = [...filesOf(storage).values].find(([, text]) => text.endsWith('\t0\t1\nend'));
      expect((await filesOf(storage).keys()).sort()).toEqual([file, 'test/root']);
    }
  }
});
