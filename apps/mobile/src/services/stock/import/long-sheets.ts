import { TOP_ROWS } from '@jorakhata/domain/stock/import/layout';
import { LAST_ROW } from '@jorakhata/domain/stock/import/problems';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const END_BYTES = 128 * 1024;
const TEXTS = 'xl/sharedStrings.xml';
const TEXT_NUMBER = /(<c [^>]*\bt="s"[^/>]*>(?:(?!<\/c>)[^])*?<v>)(\d+)/g;
const PAST_THE_LIMIT = `<row r="${LAST_ROW + 1}"><c><v>1</v></c></row></sheetData></worksheet>`;

/** The size that a sheet declares would not do: it counts empty rows that have a format. */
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
export function withLongSheetsCut(bytes: Uint8Array): Uint8Array {
  const files = unzipSync(bytes);
  const sheets = Object.entries(files).filter(([path]) => /worksheets\/[^/]+\.xml$/.test(path));
  if (!sheets.some(([, sheet]) => isTooLong(sheet))) return bytes;

  const texts = files[TEXTS] && strFromU8(files[TEXTS]).replace('</sst>', '').split('<si').slice(1);
  const kept: string[] = [];
  const renumbered = (_: string, start: string, number: string): string =>
    start + (kept.push(`<si${texts?.[Number(number)]}`) - 1);

  for (const [path, sheet] of sheets) {
    const xml = isTooLong(sheet) ? topOf(sheet) + PAST_THE_LIMIT : strFromU8(sheet);
    files[path] = strToU8(texts ? xml.replace(TEXT_NUMBER, renumbered) : xml);
  }
  if (texts) files[TEXTS] = strToU8(`<sst>${kept.join('')}</sst>`);
  return zipSync(files, { level: 0 });
}
