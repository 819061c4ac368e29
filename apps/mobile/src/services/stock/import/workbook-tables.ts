import { type CellObject, read, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { MAX_COLUMNS, type Table, TOP_ROWS } from '@jorakhata/domain/stock/import/layout';
import { LAST_ROW, UnusableFile } from '@jorakhata/domain/stock/import/problems';
import { strFromU8, strToU8, type Unzipped, zipSync } from 'fflate';
import { unzipWorkbook } from './unzip-workbook';

/** A spreadsheet keeps fifteen digits of a number, and shows zeros for the rest. */
const DIGITS_KEPT = 15;

function textOf(cell: CellObject | undefined): string {
  if (!cell) return '';
  const shown = cell.w ?? String(cell.v ?? '');
  if (cell.t === 'z') return cell.f ? `=${cell.f}` : '';
  if (typeof cell.v === 'string') return cell.v.trim();
  // Dates, percentages and errors are not figures, and a format may give a code its leading zeros.
  if (cell.t !== 'n' || typeof cell.v !== 'number' || /%$|^0\d+$/.test(shown)) return shown;
  if (Math.abs(cell.v) >= 10 ** DIGITS_KEPT) return cell.v.toExponential();
  return String(Number(cell.v.toPrecision(DIGITS_KEPT)));
}

/** Formatted but empty cells may follow, so a row ends with its text. */
function textsOf(row: readonly CellObject[] = []): string[] {
  const texts = Array.from(row.slice(0, MAX_COLUMNS), textOf);
  return texts.slice(0, texts.findLastIndex(Boolean) + 1);
}

function rowsOf(sheet: WorkSheet | undefined): string[][] {
  const cells = sheet?.['!data'] ?? [];
  const rows = Array.from(cells, textsOf);
  // A cell merged down a column, as a category often is, holds for each of its rows.
  for (const { s: start, e: end } of sheet?.['!merges'] ?? []) {
    if (start.c >= MAX_COLUMNS) continue;
    for (const row of rows.slice(start.r + 1, end.r + 1)) {
      if (!row.some(Boolean)) continue;
      while (row.length < start.c) row.push('');
      row[start.c] = rows[start.r]?.[start.c] ?? '';
    }
  }
  return rows;
}

function open(bytes: Uint8Array, sheetRows: number): WorkBook {
  try {
    const isZip = bytes[0] === 0x50;
    // The parser would unzip without a limit, so it gets the checked parts, stored uncompressed.
    const checked = isZip
      ? zipSync(withoutFarBlanks(withLongSheetsCut(unzipWorkbook(bytes))), { level: 0 })
      : bytes;
    return read(checked, {
      dense: true,
      cellDates: true,
      cellHTML: false,
      sheetStubs: true,
      sheetRows,
    });
  } catch (error) {
    throw error instanceof UnusableFile ? error : new UnusableFile('damaged');
  }
}

export function workbookTables(bytes: Uint8Array, rowLimit: number): Table[] {
  const { SheetNames, Sheets, Workbook } = open(bytes, rowLimit);
  const visible = SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden);
  return visible.map((name) => ({ name, rows: rowsOf(Sheets[name]) }));
}

function sheetsOf(files: Unzipped): [path: string, xml: Uint8Array][] {
  return Object.entries(files).filter(([path]) => /worksheets\/[^/]+\.xml$/.test(path));
}

const FAR_BLANK = /<((?:\w+:)?c) (?:[^<>]* )?r="[A-Z]{3}\d+"[^<>]*(?:\/|><\/\1)>/g;

/**
 * The .xlsx without its empty cells from column AAA on. The parser keeps each row as an array, and
 * Hermes stores an array's gaps, so one formatted cell in column XFD costs as much as 16,384.
 */
function withoutFarBlanks(files: Unzipped): Unzipped {
  for (const [path, sheet] of sheetsOf(files)) {
    const xml = strFromU8(sheet, true);
    if (/ r="[A-Z]{3}/.test(xml)) files[path] = strToU8(xml.replace(FAR_BLANK, ''), true);
  }
  return files;
}

const END_BYTES = 128 * 1024;
const TEXTS = 'xl/sharedStrings.xml';
const TEXT_NUMBER = /(<c [^>]*\bt="s"[^/>]*>(?:(?!<\/c>)[^])*?<v>)(\d+)/g;
const PAST_THE_LIMIT = `<row r="${LAST_ROW + 1}"><c><v>1</v></c></row></sheetData></worksheet>`;

/** Finds the last filled row, because a sheet's declared size includes empty formatted rows. */
function isTooLong(sheet: Uint8Array): boolean {
  const rows = strFromU8(sheet.subarray(-END_BYTES)).split('<row ');
  const lastFilled = rows.findLast((xml) => /<\/(v|is)>/.test(xml)) ?? '';
  return Number(/^r="(\d+)"/.exec(lastFilled)?.[1]) > LAST_ROW;
}

function topOf(sheet: Uint8Array): string {
  const whole = strFromU8(sheet.subarray(0, END_BYTES)).split('<row ').slice(0, -1);
  return whole.slice(0, TOP_ROWS + 1).join('<row ');
}

/**
 * The .xlsx with each over-long sheet cut down to its headings and one row past the limit. That is
 * enough to refuse such a sheet, and spares the parser the rest of its cells and their texts.
 */
function withLongSheetsCut(files: Unzipped): Unzipped {
  const sheets = sheetsOf(files);
  if (!sheets.some(([, sheet]) => isTooLong(sheet))) return files;

  const texts = files[TEXTS] && strFromU8(files[TEXTS]).replace('</sst>', '').split('<si').slice(1);
  const kept: string[] = [];
  const renumbered = (_: string, start: string, number: string): string =>
    start + (kept.push(`<si${texts?.[Number(number)]}`) - 1);

  for (const [path, sheet] of sheets) {
    const xml = isTooLong(sheet) ? topOf(sheet) + PAST_THE_LIMIT : strFromU8(sheet);
    files[path] = strToU8(texts ? xml.replace(TEXT_NUMBER, renumbered) : xml);
  }
  if (texts) files[TEXTS] = strToU8(`<sst>${kept.join('')}</sst>`);
  return files;
}
