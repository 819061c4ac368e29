import { documentSchema } from '@jorakhata/domain/documents/document';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TableReader } from '@/database/reader';
import { Page, pageText } from '@/database/storage/page-text';
import { openRowStore } from '@/database/stored-books';
import { Transaction } from '@/database/transaction';
import { sales } from '../../bench/workloads';
import { nodeDevice } from '../../dev/stand-ins/node-device';
import { arbitraryOf } from '../sync/arbitrary';

const open = (device) => openRowStore(device, 'user', { onError: device.crashes.report });

async function write(device, documents) {
  const store = await open(device);
  const transaction = new Transaction(new TableReader(store));
  for (const document of documents) transaction.set('document', document.id, document);
  await store.commit(await transaction.toRows());
  await store.idle();
}

async function expectStored(device, documents) {
  const reader = new TableReader(await open(device));
  const ids = documents.map(({ id }) => id);
  expect(await reader.getMany('document', ids)).toEqual(JSON.parse(JSON.stringify(documents)));
  expect((await reader.range('document')).map(([, { id }]) => id)).toEqual(ids.toSorted());
}

const templatesOn = async (device) => new TableReader(await open(device)).range('templates');

test('any document reads back as it was written', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(arbitraryOf(documentSchema), { selector: ({ id }) => id, minLength: 8 }),
      async (documents) => {
        const device = nodeDevice('');
        await write(device, documents);
        await expectStored(device, documents);
      },
    ),
    { seed: 1, numRuns: 40 },
  ));

test('12,000 names keep their own lines, though some of their keys clash', async () => {
  const device = nodeDevice('');
  const documents = [...sales(4000, 1)].map(({ record }) => record);
  const names = fc.sample(fc.noBias(fc.uuid()), { seed: 1, numRuns: 12_000 });
  for (const item of documents.flatMap(({ items }) => items)) item.name = `চাল ${names.pop()}`;

  await write(device, documents.slice(0, 2000));
  await write(device, documents.slice(2000));
  await expectStored(device, documents);

  const templates = await templatesOn(device);
  await write(device, documents.toReversed());
  await expectStored(device, documents);
  expect(await templatesOn(device)).toEqual(templates);
});

test('prices, notes and typed lines add no templates', async () => {
  const device = nodeDevice('');
  const documents = [...sales(100, 1)].map(({ record }, index) => {
    const [line, typed] = record.items;
    const items = [
      { ...line, qty: index, unitPricePaisa: index },
      { ...typed, productId: undefined, name: `Thing ${index}` },
    ];
    return { ...record, items, note: `Note ${index}` };
  });
  await write(device, documents);
  // A cash sale, a credit sale, the product's line and a typed line.
  expect(await templatesOn(device)).toHaveLength(4);
});

test('keys that start alike survive a phone, which stores half an emoji wrongly', () => {
  const keys = ['a😀', 'a😁', 'b'.repeat(200), `${'b'.repeat(200)}ক`];
  const rows = { keys, jsons: ['1', '2', '3', '4'] };
  const page = new Page(pageText(rows).toWellFormed());
  expect({ keys: page.keys, jsons: page.jsons }).toEqual(rows);
});
