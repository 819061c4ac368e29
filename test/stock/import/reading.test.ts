import { read } from '@e965/xlsx';
import { assignColumnRole } from '@jorakhata/domain/stock/import/layout';
import { MAX_FILE_BYTES, MAX_ROWS } from '@jorakhata/domain/stock/import/problems';
import { readTable } from '@jorakhata/domain/stock/import/read-table';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test, vi } from 'vitest';
import { readTables } from '@/services/stock/import/read-file';
import { layoutFrom, numberedRows, preview, workbook } from './files';

vi.mock('@e965/xlsx', async (original) => {
  const xlsx = await original();
  return { ...xlsx, read: vi.fn(xlsx.read) };
});

const CLEAN = 'Barcode,Name,Price\n12104758,"চিনি, ৫০০ গ্রাম",70\n';
const SUGAR = { name: 'চিনি, ৫০০ গ্রাম', salePricePaisa: 7000, barcodes: ['12104758'] };
const ROWS = [
  ['Barcode', 'Name', 'Price'],
  [12104758, SUGAR.name, 70],
];

describe('one product at ৳70.00 comes from', () => {
  test.each([
    ['a clean file', CLEAN],
    ['a byte-order mark', `\ufeff${CLEAN}`],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
    ['mixed line ends', CLEAN.replace('\n', '\r\n')],
    ['semicolons under a title', `Rahim, Dhaka\n\n${ROWS.map((row) => row.join(';')).join('\n')}`],
    ['tabs', ROWS.map((row) => row.join('\t')).join('\n')],
    ['other letter case', CLEAN.replace(/.*/, 'BAR CODE, product_name ,Price (Tk)')],
    ['Bangla headings and digits', `বারকোড,পণ্যের নাম,দাম\n১২১০৪৭৫৮,"${SUGAR.name}",৭০ টাকা`],
    ['empty rows and repeated headings', `\n,,\n${CLEAN}\n,,\nBarcode,Name,Price\n`],
    ['a barcode guarded as text', CLEAN.replace('12104758', '="12104758"')],
    ['columns of no use', `SL,Pack,${CLEAN.replace('\n', '\n1,500 g,')}`],
    ['a workbook', workbook({ Items: ROWS })],
    ['a second sheet with a title', workbook({ Notes: [['Hi']], Items: [['Stock'], [], ...ROWS] })],
  ])('%s', async (_, file) => {
    expect(await preview(file)).toMatchObject({ products: [SUGAR], problems: [] });
  });
});

test.each([
  ['১২৫.৫০', 12550],
  ['১,২৫,০০০', 12500000],
  ['1২0', 12000],
  ['৳ 1,250', 125000],
  ['Tk 50', 5000],
  ['67.81818182', 6782],
])('a price of %s is %i paisa', async (price, salePricePaisa) => {
  expect((await preview(`Name,Price\nRice,"${price}"`)).products).toMatchObject([
    { salePricePaisa },
  ]);
});

test('a comma is a decimal mark only in a semicolon file that shows it to be one', async () => {
  const marked = await preview('Name;Price;Stock\nSalt;12,5;2,500\nRice;3.400;1');
  expect(marked.products).toMatchObject([
    { salePricePaisa: 1250, qty: 2500 },
    { salePricePaisa: 340000 },
  ]);
  expect((await preview('Name;Price\nRice;3,400')).products[0].salePricePaisa).toBe(340000);
  const { problems } = await preview('Name,Price\nSalt,"12,5"\nRice,3.400');
  expect(problems.map(({ cause }) => cause)).toEqual(['commaAsPoint', 'unclearMark']);
});

test('a bad cell is named with its row and cause, and does not stop the rest', async () => {
  const { products, problems } = await preview(
    [
      'Name,Price,Cost,Stock,Barcode',
      'Oil,variable,0,-2,8.9411E+12',
      '',
      'Salt,40,-1,many,8941100500393',
      ',10,,,12104758',
      '????,10,,,',
      'Drinks,,,,',
      'Tea, black,120,100,3,12104758',
      'Egg,,11,,',
      'Total,170,,,',
    ].join('\n'),
  );
  expect(products).toMatchObject([
    { name: 'Oil', salePricePaisa: 0, unitCostPaisa: undefined, qty: -2000, barcodes: [] },
    { name: 'Salt', unitCostPaisa: undefined, qty: undefined, barcodes: ['8941100500393'] },
    { name: 'Egg', unitCostPaisa: 1100 },
  ]);
  expect(problems.map(({ row, cause, outcome }) => `${row} ${cause} ${outcome}`)).toEqual([
    '2 notANumber zeroPrice',
    '2 roundedCode cellLeftOut',
    '4 negative cellLeftOut',
    '4 notANumber cellLeftOut',
    '4 badCheckDigit kept',
    '5 required rowLeftOut',
    '6 garbled rowLeftOut',
    '7 nameOnly rowLeftOut',
    '8 extraCells rowLeftOut',
    '9 noPrice zeroPrice',
    '10 totalRow rowLeftOut',
  ]);
});

test('units are known in both languages, also beside a figure', async () => {
  const { products, problems } = await preview(
    'নাম,দাম (কেনা),দাম (বিক্রি),মজুদ,একক\nচাল,66/kg,৭৫ টাকা কেজি,২০ কেজি,\nEgg,11,13,96,Pcs.\nOil,1,2,3 kg,Ltr\nPaan,1,2,,বিড়া',
  );
  expect(products).toMatchObject([
    { unit: 'kg', qty: 20000, unitCostPaisa: 6600, salePricePaisa: 7500 },
    { unit: 'piece', qty: 96000 },
    { unit: 'litre', qty: undefined },
    { unit: 'বিড়া'.normalize() },
  ]);
  expect(problems).toMatchObject([{ row: 4, cause: 'otherUnit' }]);
});

test.each(['Name,Price,Stock (kg)', 'Name,Price/kg,Stock', 'নাম,দাম (প্রতি কেজি),স্টক'])(
  'a unit in a heading holds for its column: %s',
  async (headings) => {
    expect(await preview(`${headings}\nRice,75,20`)).toMatchObject({
      products: [{ unit: 'kg', salePricePaisa: 7500, qty: 20000 }],
      problems: [],
    });
  },
);

test('a row is named when its stock is in a unit that its price may not be for', async () => {
  const { problems } = await preview(
    'Name,Price,Stock\nRice,75,2 sack\nচিনি,৭০,৫০০ গ্রাম\nFlour,2500/sack,2 sacks\nSalt,40,9 kg',
  );
  expect(problems.map(({ row, cause }) => `${row} ${cause}`)).toEqual([
    '2 unitGuessed',
    '3 unitGuessed',
  ]);
});

test('an unquoted 1,250 is named, also when it pushes only an empty cell off the row', async () => {
  expect(await preview('Name,Price,Stock\nRice,1,250,\nOil,185,170\nSalt,40,5,')).toMatchObject({
    products: [{ name: 'Oil' }, { name: 'Salt' }],
    problems: [{ row: 2, cause: 'extraCells' }],
  });
  expect((await preview('Name,Price,Stock\nOil,185,170,\nSalt,40,5,')).problems).toEqual([]);
});

test.each([
  ['1,050', 'Name,Price,Stock\nRice,1,050'],
  ['1,250', 'Name,Price,Cost\nRice,1,250'],
  ['1,250', 'Name,Cost,Price,Stock\nRice,950,1,250'],
  ['12,500', 'Name,Price,Cost,Stock\nRice,12,500,900'],
  ['১,২৫০', 'নাম,দাম,একক\nচাল,১,২৫০'],
])('an unquoted %s is named in a row that leaves out its last cell (%#)', async (text, file) => {
  expect(await preview(file)).toMatchObject({
    products: [],
    problems: [{ row: 2, cause: 'splitFigure', text }],
  });
});

test.each([
  'Name,Price,Stock\nSweet,1,250',
  'Name,Stock,Price\nTea,5,250',
  'Name,Cost,Price,SKU\nSoap,95,110,001',
])('two figures that make sense apart are read apart (%#)', async (file) => {
  expect((await preview(file)).problems).toEqual([]);
});

test('packs that share a name are named, and left out', async () => {
  const pack = (nth: number) => `Pack ${nth},Units in pack ${nth},Pack price ${nth}`;
  expect(
    await preview(`Name,Price,${pack(1)},${pack(2)}\nRice,75,sack,50,3600,বস্তা,25,1800`),
  ).toMatchObject({ products: [{ packs: [] }], problems: [{ cause: 'repeated' }] });
});

test('a worded total is no product, and a brand called Total is one', async () => {
  const { products } = await preview('Name,Price\nTotal gas,1400\nTotal stock value,9\nমোট দাম,9');
  expect(products).toMatchObject([{ name: 'Total gas' }]);
});

test('a list of names alone may have a title', async () => {
  expect((await preview('My shop\nName\nRice')).products).toMatchObject([{ name: 'Rice' }]);
});

test('a Loyverse variant takes its name, category and unit from its item', async () => {
  const { products, problems } = await preview(
    [
      'Handle,SKU,Name,Category,Description,Sold by weight,Option 1 name,Option 1 value,Cost,Price [Main],In stock [Main],Low stock [Main]',
      'dates,101,Dates,Fruit,Sweet,Y,Grade,Ajwa,900.00,1200.00,4.500,1.000',
      'dates,102,,,,,,Maryam,0.00,950.00,,',
    ].join('\n'),
  );
  expect(problems).toEqual([]);
  expect(products).toMatchObject([
    { name: 'Dates (Ajwa)', sku: '101', unit: 'kg', qty: 4500, lowStockAt: 1000 },
    { name: 'Dates (Maryam)', sku: '102', unit: 'kg', category: 'Fruit', salePricePaisa: 95000 },
  ]);
});

test('the columns of Open Source POS are known', async () => {
  const { products } = await preview(
    'Id,Item Name,Supplier ID,Cost Price,Unit Price,Tax 1 Name,Reorder Level,location_shop\n7,Pen,3,4,5,VAT,10,50',
  );
  expect(products).toMatchObject([
    { name: 'Pen', unitCostPaisa: 400, salePricePaisa: 500, lowStockAt: 10000, qty: 50000 },
  ]);
});

test("a workbook's figures are read by value, and its codes as they are shown", async () => {
  const rows = [
    ['Name', 'Price', 'Barcode', 'Category'],
    ['Oil', { t: 'n', v: 185.5, z: '0' }, 8941100500392, 'Grocery'],
    ['Soda', 0.1 + 0.2, { t: 'n', v: 35017009029, z: '000000000000' }],
    ['Tea', new Date(2027, 0, 2), 1234567890123456],
  ];
  const { products, problems } = await preview(workbook({ rows }, ['D2:D3']));
  expect(products).toMatchObject([
    { salePricePaisa: 18550, barcodes: ['8941100500392'] },
    { salePricePaisa: 30, barcodes: ['035017009029'], category: 'Grocery' },
    { barcodes: [], category: undefined },
  ]);
  expect(problems.map(({ cause }) => cause)).toEqual(['notANumber', 'roundedCode']);
});

test.each(['Rice,75\nSalt,40', 'Jinish,Koto\nRice,75\nSalt,40'])(
  'columns with no known heading can be assigned: %j',
  async (file) => {
    const layout = assignColumnRole(
      assignColumnRole(await layoutFrom(file), 0, 'name'),
      1,
      'price',
    );
    expect(readTable(layout).listings).toMatchObject([
      { name: 'Rice', salePricePaisa: 7500 },
      { name: 'Salt', salePricePaisa: 4000 },
    ]);
  },
);

const SHEET = 'xl/worksheets/sheet1.xml';

function withSheetEdited(edit: (xml: string) => string): Buffer {
  const parts = unzipSync(workbook({ ROWS }));
  return Buffer.from(zipSync({ ...parts, [SHEET]: strToU8(edit(strFromU8(parts[SHEET]))) }));
}

test('an empty cell in the last column of a workbook does not widen its row, even in the parser', async () => {
  const bytes = withSheetEdited((xml) =>
    xml.replace(/(<row r="(\d+)".*?)<\/row>/g, '$1<c r="XFD$2" s="0"/></row>'),
  );
  expect((await layoutFrom(bytes)).table.rows.map(({ length }) => length)).toEqual([3, 3]);
  const { Sheets } = vi.mocked(read).mock.results.at(-1).value;
  expect(Sheets.ROWS['!data'].map(({ length }) => length)).toEqual([3, 3]);
});

describe('a file is refused', () => {
  const rows = (count: number) => `Name,Price\n${numberedRows(count, '75')}\n`;

  test('unread, when it is over 10 MB', async () => {
    const file = { name: '', size: MAX_FILE_BYTES + 1, bytes: vi.fn() };
    await expect(readTables(file)).rejects.toMatchObject({ problem: 'tooLarge' });
    expect(file.bytes).not.toHaveBeenCalled();
  });

  test.each([
    ['tooLargeUnzipped', 150_000_000],
    ['damaged', 5000],
  ])('as %s, when a long sheet says that it unzips to %i bytes', async (problem, declared) => {
    const padding = Array.from({ length: 100_000 }, (_, index) => index * index).join();
    const bytes = withSheetEdited((xml) =>
      xml.replace('</sheetData>', `</sheetData><!--${padding}-->`),
    );
    // A zip's directory gives a part's size 22 bytes before its name.
    bytes.writeUInt32LE(declared, bytes.lastIndexOf(SHEET) - 22);
    await expect(layoutFrom(bytes)).rejects.toMatchObject({ problem });
  });

  test('from one row past the limit', async () => {
    expect(readTable(await layoutFrom(rows(MAX_ROWS))).listings).toHaveLength(MAX_ROWS);
    await expect(layoutFrom(rows(MAX_ROWS + 1))).rejects.toMatchObject({ problem: 'tooManyRows' });
  });

  test('before its cells are read, also when the workbook has a shorter sheet', async () => {
    const goods = Array.from({ length: MAX_ROWS + 1 }, (_, index) => [`Rice ${index}`, 75]);
    const bytes = workbook({ Items: [['Name', 'Price'], ...goods], Notes: [['Ask Karim']] });
    const tables = await readTables({ name: '', size: bytes.length, bytes: async () => bytes });
    expect(tables[0].rows.flat().length).toBeLessThan(200);
    expect(tables[1].rows).toEqual([['Ask Karim']]);
    await expect(layoutFrom(bytes)).rejects.toMatchObject({ problem: 'tooManyRows' });
  });

  test('only for the sheet that is too long', async () => {
    const long = (count: number) => Object.assign([['Name', 'Price']], { [count]: ['Rice', 75] });
    expect((await preview(workbook({ Items: long(MAX_ROWS) }))).products).toHaveLength(1);
    const books = workbook({ Ledger: long(MAX_ROWS + 1), Items: ROWS });
    expect((await preview(books)).products).toMatchObject([SUGAR]);
  });

  test.each([
    ['empty', ''],
    ['empty', 'Name,Price\n'],
    ['tooManyRows', `${rows(1)}${'\n'.repeat(2 * MAX_ROWS)}Salt,40`],
    ['notATable', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16])],
    ['damaged', workbook({ ROWS }).subarray(0, 2000)],
  ])('as %s', async (problem, file) => {
    await expect(layoutFrom(file)).rejects.toMatchObject({ problem });
  });

  test('with the row of a quotation mark that would swallow the rest', async () => {
    await expect(layoutFrom('Name,Price\nRice,75\n"Salt,40\nTea,9')).rejects.toMatchObject({
      problem: 'openQuote',
      row: 3,
    });
  });
});

test('a shelf life is read only in days', async () => {
  const shelfLives = async (file: string) =>
    (await preview(file)).products.map(({ shelfLifeDays }) => shelfLifeDays);
  const rows = 'Bun,25,4\nCake,30,৭ দিন\nTea,90,6 months';
  expect(await shelfLives(`Name,Price,Shelf life (days)\n${rows}`)).toEqual([4, 7, undefined]);
  expect(await shelfLives('Name,Price,Shelf life (months)\nTea,90,6')).toEqual([undefined]);
});
