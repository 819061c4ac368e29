import { read, utils } from '@e965/xlsx';
import { shiftDay } from '@jorakhata/domain/calendar';
import { expect, test } from 'vitest';
import { movesOf } from '@/database/history';
import { allTimeTotals } from '@/database/selectors';
import { exportBooks } from '@/services/account/export/exports';
import { writeWorkbook } from '@/services/account/export/workbook';
import { saveProfile } from '@/services/account/profile';
import { saveDocument, voidDocument } from '@/services/documents';
import { saveGroupExpense } from '@/services/groups/expenses';
import { createGroup } from '@/services/groups/groups';
import {
  contactId,
  contactsAndProducts,
  openingStock,
  product,
  sales,
} from '../../bench/workloads';
import { sharedExpense } from '../../dev/acting/groups';
import { phoneWith } from '../database/filled-phone';
import { bytesOf, sheetsIn } from '../stock/import/files';
import { enter, stateOf } from '../support/phones';

const shopAfter = (saleCount) =>
  phoneWith(contactsAndProducts(1), openingStock(1), sales(saleCount, 1));
const written = (rows) =>
  bytesOf({
    write: (append) => writeWorkbook([{ name: 'List', headings: ['Text'], rows }], append),
  });

test('history is read a little at a time, and the file is streamed as it is made', async () => {
  const shop = await shopAfter(6000);
  const { storage } = shop.device;
  const steps = [];
  let bytesOut = 0;
  storage.bytesRead = 0;
  await exportBooks(shop, (fraction) => {
    steps.push({ fraction, bytesRead: storage.bytesRead, bytesOut });
    [storage.bytesRead, bytesOut] = [0, 0];
  }).write((bytes) => (bytesOut += bytes.length));

  // The sales take 1 MB, and so does their file.
  expect(Math.max(...steps.map((step) => step.bytesRead))).toBeLessThan(500_000);
  expect(Math.max(bytesOut, ...steps.map((step) => step.bytesOut))).toBeLessThan(200_000);
  const fractions = steps.map(({ fraction }) => fraction);
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('a back-dated document is listed at its date, and a stock move at its event time', async () => {
  const shop = await shopAfter(600);
  const ago = (days) => shiftDay(shop.clock.today(), -days);
  await enter(shop, contactId(0), 'got', 100, { date: ago(30) });
  const [[, last]] = await shop.books.read
    .range('document', { reverse: true, limit: 2 })
    .then((rows) => rows.slice(1));
  await saveDocument(shop, { ...last, date: ago(2) });
  const items = [{ productId: product(0).id, qty: 7000, countedAt: shop.clock.now() - 2e8 }];
  await saveDocument(shop, { id: shop.clock.newId(), kind: 'count', date: ago(0), items });

  const sheets = sheetsIn(await bytesOf(exportBooks(shop, () => {})));
  expect(sheets.Ledger.slice(0, 2)).toMatchObject([
    { Date: ago(30), Balance: '-100.00' },
    { Balance: '200.00' },
  ]);
  const dates = sheets['Sales and purchases'].map((row) => row.Date);
  expect(dates).toHaveLength(600);
  expect(dates).toEqual(dates.toSorted());
  expect(
    sheets['Stock moves'].map(({ 'Stock after': qty }) => qty && qty * 1000).reverse(),
  ).toEqual(
    (await movesOf(shop.books, product(0).id)).map(({ after }) =>
      after.isTracked ? after.stockQty : undefined,
    ),
  );
});

test('saves go on during an export, which shows the books as they were at its start', async () => {
  const shop = await shopAfter(600);
  await enter(shop, contactId(0), 'got', 100);
  const before = sheetsIn(await bytesOf(exportBooks(shop, () => {})));
  const ids = (await shop.books.read.range('document')).map(([id]) => id).slice(1);

  // Enough at each step to compact the journal, which replaces pages that the export has yet to read.
  const voidSome = async () => {
    for (const id of ids.splice(-100)) await voidDocument(shop, id);
  };
  expect(sheetsIn(await bytesOf(exportBooks(shop, voidSome)))).toEqual(before);
  expect(allTimeTotals(stateOf(shop)).saleCount).toBe(0);
  expect(shop.device.reported).toEqual([]);
});

test('a range has the whole export’s rows for its days, with the same running balances', async () => {
  const shop = await shopAfter(900);
  const ago = (days) => shiftDay(shop.clock.today(), -days);
  await saveProfile(shop, { name: 'Rahim' });
  const groupId = await createGroup(shop, 'Mess', ['Babul']);
  for (const days of [5, 4, 3, 2, 1]) {
    const date = ago(days);
    await enter(shop, contactId(0), 'got', days, { date, mode: 'mobile' });
    await saveGroupExpense(shop, { ...sharedExpense(shop, groupId, 1000), date });
  }
  const range = { from: ago(4), to: ago(2) };
  const whole = sheetsIn(await bytesOf(exportBooks(shop, () => {})));
  const part = sheetsIn(await bytesOf(exportBooks(shop, () => {}, range)));

  const isWanted = ({ Date: day = range.from }) => day >= range.from && day <= range.to;
  for (const [name, rows] of Object.entries(whole))
    expect(part[name], name).toEqual(rows.filter(isWanted));
  expect(part['Sales and purchases']).toHaveLength(450);
  expect(
    part.Ledger.filter(({ Contact }) => Contact === 'Contact 0').map(({ Balance }) => Balance),
  ).toEqual(['291.00', '288.00', '286.00']);
});

test('a stopped export lets the books close', async () => {
  const shop = await shopAfter(600);
  const stopHalfWay = (fraction) => expect(fraction).toBeLessThan(0.5);
  await expect(bytesOf(exportBooks(shop, stopHalfWay))).rejects.toThrow();
  await expect(enter(shop, contactId(0), 'got', 100)).resolves.toBeDefined();
  await expect(shop.books.idle()).resolves.toBeUndefined();
});

test('a list too long for one sheet goes on in a second', async () => {
  const bytes = await written([Array(1_000_000).fill([]), [['One more']]]);
  const { SheetNames, Sheets } = read(bytes, { sheets: 1 });
  expect(SheetNames).toEqual(['List', 'List 2']);
  expect(utils.sheet_to_json(Sheets['List 2'])).toEqual([{ Text: 'One more' }]);
});

test('any text comes back as it was, also when there are too many for shared strings', async () => {
  const odd = (suffix) =>
    ['=1+1', ' <b>&"', 'a\x01\nb', '_x0041_x0042_', 'চা 🙂'].map((text) => text + suffix);
  const texts = [
    ...odd('a'),
    ...Array.from({ length: 50_000 }, (_, index) => `A-${index}`),
    ...odd('b'),
  ];
  const { List } = sheetsIn(await written([texts.map((text) => [text])]));
  expect(List.map(({ Text }) => Text)).toEqual(texts);
});
