import { type CellObject, read, type WorkBook, type WorkSheet } from '@e965/xlsx';
import type { Table } from '@jorakhata/domain/stock/import/layout';
import { UnusableFile } from '@jorakhata/domain/stock/import/problems';
import { withLongSheetsCut } from './long-sheets';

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

function rowsOf(sheet: WorkSheet | undefined): string[][] {
  const cells = sheet?.['!data'] ?? [];
  const rows = Array.from(cells, (row: CellObject[] | undefined) => Array.from(row ?? [], textOf));
  // A cell merged down a column, as a category often is, holds for each of its rows.
  for (const { s: start, e: end } of sheet?.['!merges'] ?? []) {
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
    return read(isZip ? withLongSheetsCut(bytes) : bytes, {
      dense: true,
      cellDates: true,
      cellHTML: false,
      sheetStubs: true,
      sheetRows,
    });
  } catch {
    throw new UnusableFile('damaged');
  }
}

export function workbookTables(bytes: Uint8Array, rowLimit: number): Table[] {
  const { SheetNames, Sheets, Workbook } = open(bytes, rowLimit);
  const visible = SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden);
  return visible.map((name) => ({ name, rows: rowsOf(Sheets[name]) }));
}
