import { read, utils, write } from '@e965/xlsx';
import { bestLayout } from '@jorakhata/domain/stock/import/layout';
import { planImport } from '@jorakhata/domain/stock/import/plan';
import { readTable } from '@jorakhata/domain/stock/import/read-table';
import { costOf } from '@jorakhata/domain/stock/level';
import { levelOf } from '@/database/selectors';
import { importProducts } from '@/services/stock/import/import-products';
import { readTables } from '@/services/stock/import/read-file';
import { type Phone, stateOf } from '../../support/phones';

type Content = string | Uint8Array;

export async function layoutFrom(content: Content) {
  const bytes = Buffer.from(content);
  return bestLayout(await readTables({ name: '', size: bytes.length, bytes: async () => bytes }));
}

/** What a file would put into empty books. */
export async function preview(content: Content) {
  const reading = readTable(await layoutFrom(content));
  const { steps, problems } = planImport(reading, { product: new Map(), stock: new Map() });
  return { products: steps.map(({ details, count }) => ({ ...details, ...count })), problems };
}

export async function importWith(phone: Phone, content: Content, replacing = {}) {
  const reading = readTable(await layoutFrom(content));
  return importProducts(phone, reading, { fileName: 'list.csv', replacing });
}

/** Gives what became of each row. */
export async function importFile(phone: Phone, content: Content, replaces = false) {
  const plan = await importWith(phone, content, { stock: replaces, cost: replaces });
  return plan.steps.map(({ result }) => result);
}

export const numberedRows = (count: number, rest: string) =>
  Array.from({ length: count }, (_, index) => `Rice ${index},${rest}`).join('\n');

/** The phone's products, oldest first, with their stock and cost. */
export function productsOn(phone: Phone) {
  return [...stateOf(phone).product.values()]
    .sort((a, b) => a.id.localeCompare(b.id))
    .map(({ version, unsent, updatedAt, ...product }) => {
      const level = levelOf(stateOf(phone), product.id);
      return { ...product, qty: level.stockQty, costPaisa: costOf(level) };
    });
}

export function workbook(sheets: Record<string, unknown[][]>, merges: string[] = []): Buffer {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    const sheet = { ...utils.aoa_to_sheet(rows), '!merges': merges.map(utils.decode_range) };
    utils.book_append_sheet(book, sheet, name);
  }
  return write(book, { type: 'buffer', bookSST: true });
}

export async function bytesOf(file) {
  const parts = [];
  await file.write((bytes) => parts.push(bytes));
  return Buffer.concat(parts);
}

/** Each sheet's rows, by heading, as a spreadsheet shows them. */
export function sheetsIn(bytes: Uint8Array) {
  const sheets = Object.entries(read(bytes).Sheets);
  return Object.fromEntries(
    sheets.map(([name, sheet]) => [name, utils.sheet_to_json(sheet, { raw: false })]),
  );
}
