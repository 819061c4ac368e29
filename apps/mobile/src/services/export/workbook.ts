import type { CellObject } from '@e965/xlsx';
import type { Day } from '@jorakhata/domain/calendar/day';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { ONE, type Quantity } from '@jorakhata/domain/money/quantity';

/** A string is always written as text, whatever it looks like. */
export type Cell = string | CellObject | undefined;

export interface Worksheet {
  name: string;
  headings: readonly string[];
  rows: readonly (readonly Cell[])[];
}

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const DAY_MS = 86_400_000;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const COLUMN_WIDTH = { least: 12, most: 40 };

export function amountCell(amountPaisa: Paisa | undefined): Cell {
  return amountPaisa === undefined ? undefined : { t: 'n', v: amountPaisa / 100, z: '#,##0.00' };
}

export function quantityCell(qty: Quantity | undefined): Cell {
  return qty === undefined ? undefined : { t: 'n', v: qty / ONE };
}

export function dayCell(day: Day | undefined): Cell {
  return day && { t: 'n', v: (Date.parse(day) - SPREADSHEET_EPOCH) / DAY_MS, z: 'yyyy-mm-dd' };
}

/** The text format keeps a barcode's digits, and a name that starts with "=", through editing too. */
function typed(cell: Cell): CellObject | undefined {
  if (typeof cell !== 'string') return cell;
  // A workbook reads _x0041_ as "A", and the library leaves such text unescaped.
  const text = cell.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  return text ? { t: 's', v: text, z: '@' } : undefined;
}

function widthOf(cells: readonly Cell[]): number {
  const longest = cells.reduce(
    (width: number, cell) => Math.max(width, typeof cell === 'string' ? cell.length : 0),
    COLUMN_WIDTH.least,
  );
  return Math.min(longest + 2, COLUMN_WIDTH.most);
}

export async function writeWorkbook(
  sheets: readonly Worksheet[],
): Promise<Uint8Array<ArrayBuffer>> {
  const { utils, writeXLSX } = await import('@e965/xlsx');
  const workbook = utils.book_new();
  for (const { name, headings, rows } of sheets) {
    const table = [headings, ...rows];
    const sheet = utils.aoa_to_sheet(
      table.map((row) => row.map(typed)),
      { dense: true },
    );
    sheet['!cols'] = headings.map((_, column) => ({
      wch: widthOf(table.map((row) => row[column])),
    }));
    utils.book_append_sheet(workbook, sheet, name);
  }
  const file: unknown = writeXLSX(workbook, { type: 'array', bookSST: true, compression: true });
  if (!(file instanceof ArrayBuffer)) throw new TypeError('The workbook was not written as bytes');
  return new Uint8Array(file);
}
