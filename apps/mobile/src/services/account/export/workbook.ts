import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { AppendBytes } from '@/device/device';
import { frameOf, rowsXml, type SharedTexts, SHEET_END, sheetStart } from './workbook-xml';
import type { Batches, SheetRow, Worksheet } from './worksheet';

const ROWS_PER_WRITE = 500;
/** A spreadsheet ends at row 1,048,576, so a longer list goes on in another sheet. */
const ROWS_PER_SHEET = 2000 * ROWS_PER_WRITE;

/** Writes an .xlsx file as its rows arrive. The library that reads workbooks writes only whole ones. */
export async function writeWorkbook(
  sheets: readonly Worksheet[],
  append: AppendBytes,
): Promise<void> {
  const archive = new Zip((error, bytes) => {
    if (error) throw error;
    append(bytes);
  });
  const texts: SharedTexts = new Map();
  const names: string[] = [];

  function addFile(path: string): ZipDeflate {
    const file = new ZipDeflate(path, { level: 1 });
    archive.add(file);
    return file;
  }

  for (const { name, headings, rows } of sheets) {
    let file: ZipDeflate | undefined;
    let written = 0;
    for await (const chunk of inChunks(rows)) {
      const above = written % ROWS_PER_SHEET;
      if (!file || above === 0) {
        file?.push(strToU8(SHEET_END), true);
        names.push(file ? `${name} ${written / ROWS_PER_SHEET + 1}` : name);
        file = addFile(`xl/worksheets/sheet${names.length}.xml`);
        file.push(strToU8(sheetStart([headings, ...chunk]) + rowsXml([headings], 1, texts)));
      }
      file.push(strToU8(rowsXml(chunk, above + 2, texts)));
      written += chunk.length;
    }
    file?.push(strToU8(SHEET_END), true);
  }

  for (const [path, xml] of frameOf(names, texts)) addFile(path).push(strToU8(xml), true);
  archive.end();
}

/** Regroups rows into chunks of `ROWS_PER_WRITE`. Always yields at least one, even if empty. */
async function* inChunks(batches: Batches<SheetRow>): AsyncIterable<SheetRow[]> {
  const rows: SheetRow[] = [];
  for await (const batch of batches) {
    for (const row of batch) {
      if (rows.length === ROWS_PER_WRITE) yield rows.splice(0);
      rows.push(row);
    }
  }
  yield rows;
}
