import { read, write } from '@e965/xlsx';
import { expect, test } from 'vitest';
import { exportBooks, exportProducts } from '@/services/account/export/exports';
import { saveProfile } from '@/services/account/profile';
import { voidDocument } from '@/services/documents';
import { saveGroupExpense } from '@/services/groups/expenses';
import { createGroup } from '@/services/groups/groups';
import { addContact } from '@/services/ledger/contacts';
import { addProduct, changeProduct } from '@/services/stock/products';
import { sharedExpense } from '../../dev/acting/groups';
import { sell } from '../counter/counter';
import { spend } from '../counter/day-book';
import { bytesOf, importFile, productsOn, sheetsIn } from '../stock/import/files';
import { enter, offlinePhone } from '../support/phones';

const ODD_NAMES = [
  '=1+1',
  '<b>x</b>',
  '+88',
  '007',
  'Total',
  'A & "B"',
  'a_x0041_b',
  'N/A',
  'Tea? 🙂',
];

const productsOf = (phone) => bytesOf(exportProducts(phone));
const booksOf = (phone) => bytesOf(exportBooks(phone, () => {}));

async function stockedPhone() {
  const phone = await offlinePhone();
  const packs = [
    { name: 'sack', factor: 50000, pricePaisa: 340000, wholesalePricePaisa: 330000, barcodes: [] },
    { name: 'পাল্লা', factor: 5000, pricePaisa: 36000, barcodes: ['12104758'] },
  ];
  const rice = await addProduct(
    phone,
    {
      name: 'মিনিকেট চাল',
      unit: 'kg',
      salePricePaisa: 7550,
      wholesalePricePaisa: 7000,
      lowStockAt: 12500,
      category: 'Rice',
      sku: '0012',
      barcodes: ['035017009029', 'LOT 7, A'],
      packs,
      published: true,
    },
    { qty: 170145, unitCostPaisa: 6782 },
  );
  for (const name of ODD_NAMES)
    await addProduct(phone, { name, salePricePaisa: 0, archived: true });
  return { phone, rice };
}

test.each(['en', 'bn'] as const)('an export in %s imports again unchanged', async (language) => {
  const { phone } = await stockedPhone();
  phone.preferences.setState({ language });
  for (const bytes of [await productsOf(phone), await booksOf(phone)]) {
    expect(await importFile(phone, bytes, true)).toEqual(productsOn(phone).map(() => 'unchanged'));
    const fresh = await offlinePhone();
    await importFile(fresh, bytes);
    expect(productsOn(fresh)).toEqual(productsOn(phone));
  }
});

test('an exported id finds its product whatever else has changed', async () => {
  const { phone, rice } = await stockedPhone();
  const before = productsOn(phone);
  const bytes = await productsOf(phone);
  await changeProduct(phone, rice.id, { name: 'Other', sku: 'X', barcodes: ['8941100500392'] });
  await importFile(phone, bytes);
  expect(productsOn(phone)).toEqual(before);
});

test('a row copied with its id is a new product, once', async () => {
  const phone = await offlinePhone();
  const { id } = await addProduct(phone, { name: 'Salt', salePricePaisa: 4000 });
  const file = `Name,Price,Jorakhata ID\nSugar,130,${id}\nSalt,40,${id}`;
  expect(await importFile(phone, file)).toEqual(['added', 'unchanged']);
  expect(await importFile(phone, file)).toEqual(['unchanged', 'unchanged']);
});

test('an export saved again as CSV changes nothing', async () => {
  const { phone } = await stockedPhone();
  const csv = write(read(await productsOf(phone)), { type: 'buffer', bookType: 'csv' });
  expect(await importFile(phone, csv, true)).toEqual(productsOn(phone).map(() => 'unchanged'));
});

test("users' text stays text in an export", async () => {
  const { phone } = await stockedPhone();
  const cells = Object.values(read(await productsOf(phone)).Sheets.Products);
  for (const name of ODD_NAMES)
    expect(cells).toContainEqual(expect.objectContaining({ t: 's', v: name }));
  expect(cells.filter((cell) => cell.f)).toEqual([]);
});

test('the workbook of the books is made offline, and agrees with them', async () => {
  const { phone, rice } = await stockedPhone();
  const karim = await addContact(phone, {
    name: 'Karim',
    type: 'customer',
    phone: '+8801700000001',
  });
  await enter(phone, karim, 'gave', 500, { date: '2026-12-01', note: '=SUM(A1)' });
  await voidDocument(phone, await enter(phone, karim, 'got', 1));
  await enter(phone, karim, 'got', 200, { mode: 'mobile' });
  await sell(phone, rice, { qty: 2, price: 75 }, { contactId: karim, tenderedPaisa: 10000 });
  await spend(phone, 20, 'Van');
  await saveProfile(phone, { name: 'Rahim' });
  const groupId = await createGroup(phone, 'Mess', ['Babu']);
  await saveGroupExpense(phone, sharedExpense(phone, groupId, 30000));

  expect(sheetsIn(await booksOf(phone))).toMatchObject({
    Contacts: [{ Name: 'Karim', Phone: '01700-000001', 'You will get': '350.00' }],
    Ledger: [
      { Date: '2026-12-01', Gave: '500.00', Balance: '500.00', Note: '=SUM(A1)' },
      { Got: '200.00', Balance: '300.00' },
      { Type: 'Sale', Gave: '50.00', Balance: '350.00' },
    ],
    'Sales and purchases': [{ 'Receipt no.': 'A-1', Total: '150.00', Paid: '100.00' }],
    'Goods sold and bought': [{ Product: rice.name, Quantity: '2', Cost: '135.64' }],
    Expenses: [{ Type: 'Van', Amount: '20.00' }],
    Cashbox: [
      { In: '200.00', Balance: '0.00' },
      { In: '100.00', Balance: '100.00' },
      { Out: '20.00', Balance: '80.00' },
    ],
    'Stock moves': [{ 'Stock after': '170.145' }, { Change: '-2', 'Stock after': '168.145' }],
    Groups: [
      { Group: 'Mess', Member: 'Rahim', 'Is owed': '150.00' },
      { Member: 'Babu', Owes: '150.00' },
    ],
    'Group expenses': [{ Payer: 'Rahim', Amount: '300.00', Share: '150.00' }, { Share: '150.00' }],
  });
});

test('namesakes have a name each, the same on every sheet', async () => {
  const phone = await offlinePhone();
  for (const name of ['Karim', 'karim', 'Karim (2)'])
    await enter(phone, await addContact(phone, { name, type: 'customer' }), 'gave', 100);
  const { Contacts, Ledger } = read(await booksOf(phone)).Sheets;
  const names = ['Karim', 'karim (3)', 'Karim (2)'];
  expect([2, 3, 4].map((row) => Contacts[`A${row}`].v)).toEqual(names);
  expect([2, 3, 4].map((row) => Ledger[`B${row}`].v)).toEqual(names);
});
