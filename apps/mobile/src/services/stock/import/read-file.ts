import type { Layout, Table } from '@jorakhata/domain/stock/import/layout';
import { MAX_FILE_BYTES, MAX_ROWS, UnusableFile } from '@jorakhata/domain/stock/import/problems';
import { type ParsedTable, ListingReader } from '@jorakhata/domain/stock/import/read-table';
import type { PickedFile } from '@/device/device';
import { letScreenDraw } from './let-screen-draw';

/** Far enough past the limit to see that a file is over it. */
const ROWS_READ = MAX_ROWS + 1000;

/** An .xlsx is a zip archive. An .xls, or an .xlsx with a password, is a compound file. */
const WORKBOOK_STARTS = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** The file's non-empty sheets. The parsers are large, so they are loaded on demand. */
export async function readTables(file: PickedFile): Promise<Table[]> {
  if (file.size > MAX_FILE_BYTES) throw new UnusableFile('tooLarge');
  const bytes = await file.bytes();
  const isWorkbook = WORKBOOK_STARTS.some((start) => start.every((byte, at) => bytes[at] === byte));
  const tables = isWorkbook
    ? (await import('./workbook-tables')).workbookTables(bytes, ROWS_READ)
    : [(await import('./csv-table')).csvTable(bytes, ROWS_READ)];
  return tables.filter(({ rows }) => rows.some((row) => row.some(Boolean)));
}

const ROWS_PER_FRAME = 500;

/** Reads a table without holding up the screen. A short one reports no progress. */
export async function readTableInBatches(
  layout: Layout,
  onProgress: (fraction: number) => void,
): Promise<ParsedTable> {
  const reader = new ListingReader(layout);
  for (;;) {
    const fraction = reader.advance(ROWS_PER_FRAME);
    if (fraction >= 1) return reader.reading;
    onProgress(fraction);
    await letScreenDraw();
  }
}
