import { headingMeaningOf } from '@jorakhata/domain/stock/import/headings';
import { assignColumnRole, unusedFigureColumns } from '@jorakhata/domain/stock/import/layout';
import { readTable } from '@jorakhata/domain/stock/import/read-table';
import { expect, test } from 'vitest';
import { layoutFrom, preview } from './files';

test.each([
  ['stock', 'Available stock quantity, Variant Inventory Qty, QtyOnHand, বর্তমান মজুদের পরিমাণ'],
  ['price', 'Variant price, Unit selling price (Tk), Price incl. VAT, পণ্যের খুচরা বিক্রয় মূল্য'],
  ['cost', 'Default Unit Cost, Last purchase price, supply_price, পণ্যের গড় ক্রয় মূল্য'],
  ['wholesalePrice', 'Wholesale unit price, Unit price (wholesale)'],
  ['lowStock', 'Minimum stock quantity, Low stock amount, Stock (min)'],
  ['barcodes', 'Variant Barcode, GTIN UPC EAN or ISBN'],
  [
    undefined,
    'Stock value, Total price, Tax rate, Supplier name, Variant Compare At Price, Quantity sold, Minimum wholesale quantity, Variant Weight Unit, In stock?, 12',
  ],
])('%s is the meaning of %s', (role, headings) => {
  for (const heading of headings.split(', '))
    expect(headingMeaningOf(heading)?.role, heading).toBe(role);
});

test('every column of figures that is not used is named, but for row numbers and zeros', async () => {
  const layout = await layoutFrom(
    'SL,Name,Price,Opening stock,Available stock quantity,Kena,Discount,Note\n1,Rice,75,50,20,Tk 66,0,Fine',
  );
  expect(unusedFigureColumns(layout).map((column) => layout.headings[column])).toEqual([
    'Opening stock',
    'Kena',
  ]);
});

test('a quantity column of weights is read only once the user says what it is', async () => {
  const layout = await layoutFrom('নাম,পরিমাণ,দাম\nআটা,২ কেজি,১৩০');
  expect(layout).toMatchObject({ unclearColumn: 1, roles: ['name', undefined, 'price'] });
  const readAs = (role) => readTable(assignColumnRole(layout, 1, role)).listings;
  expect(readAs('option')).toMatchObject([
    { name: 'আটা (২ কেজি)', stockQty: undefined, unit: undefined },
  ]);
  expect(readAs('stock')).toMatchObject([{ name: 'আটা', stockQty: 2000, unit: 'kg' }]);
  expect((await layoutFrom('নাম,পরিমাণ,দাম\nআটা,১২ পিস,১৩০')).roles).toContain('stock');
});

test("Shopify's export gives variants, and neither its placeholder nor its photo rows", async () => {
  expect(
    await preview(`Handle,Title,Published,Option1 Name,Option1 Value,Variant SKU,Variant Inventory Tracker,Variant Inventory Qty,Variant Price,Variant Compare At Price,Variant Barcode,Image Src,Cost per item
honey,Honey,true,Title,Default Title,,shopify,7,450.00,500.00,'12104758,a.jpg,380.00
honey,,,,,,,,,,,b.jpg,
lungi,Lungi,true,Size,M,L-M,shopify,3,600.00,,,,
lungi,,,,L,L-L,shopify,2,650.00,,,,`),
  ).toMatchObject({
    products: [
      {
        name: 'Honey',
        salePricePaisa: 45000,
        unitCostPaisa: 38000,
        qty: 7000,
        barcodes: ['12104758'],
        published: false,
      },
      { name: 'Lungi (M)', sku: 'L-M', qty: 3000 },
      { name: 'Lungi (L)', salePricePaisa: 65000 },
    ],
    problems: [],
  });
});

test("Square's export names its location in the stock headings", async () => {
  const { products } =
    await preview(`Token,Item Name,Variation Name,Price,Option Value 1,Current Quantity Mirpur 10,New Quantity Mirpur 10,Stock Alert Count Mirpur 10
a,Bread,Regular,60,,10,,2
b,Tea,Large,20,Large,4,,`);
  expect(products).toMatchObject([
    { name: 'Bread', qty: 10000, lowStockAt: 2000 },
    { name: 'Tea (Large)', qty: 4000 },
  ]);
});

test("WooCommerce's regular price holds where there is no sale price", async () => {
  const { products } = await preview(
    'Name,In stock?,Stock,Sale price,Regular price\nCap,1,,160,180\nBelt,1,12,,650',
  );
  expect(products).toMatchObject([
    { salePricePaisa: 16000, qty: undefined },
    { salePricePaisa: 65000, qty: 12000 },
  ]);
});

test("Vyapar's second unit makes a pack of the larger unit", async () => {
  expect(
    await preview(`Item name*,Default MRP,Sale price,Purchase price,Current stock quantity,Tax Rate,Base Unit (x),Secondary Unit (y),Conversion Rate (n) (x = ny)
Pen,110,100,84,4.583,5,BOX (Box),PIECES (Pcs),12
Rice,,3600,3300,2.5,,BAGS,KILOGRAMS,50
Soap,,30,25,24,,Pcs,Carton,48
Sugar,,135,120,9,,KILOGRAMS (Kg),GRAMMES (Gm),1000
Salt,,40,35,6,,,,0`),
  ).toMatchObject({
    products: [
      {
        unit: 'piece',
        salePricePaisa: 833,
        unitCostPaisa: 700,
        qty: 55000,
        packs: [{ name: 'box', factor: 12000, pricePaisa: 10000 }],
      },
      { unit: 'kg', salePricePaisa: 7200, qty: 125000, packs: [{ name: 'bag', factor: 50000 }] },
      { unit: 'piece', qty: 24000, packs: [{ name: 'carton', factor: 48000, pricePaisa: 144000 }] },
      { unit: 'kg', salePricePaisa: 13500, qty: 9000, packs: [] },
      { unit: 'piece', packs: [] },
    ],
    problems: [],
  });
});
