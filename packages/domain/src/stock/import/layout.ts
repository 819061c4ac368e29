import { toLatinDigits } from '../../text/language';
import { isBlankCell } from './cells';
import {
  type ColumnRole,
  headingMeaningOf,
  headsRowNumbers,
  isRepeatable,
  mayHeadSizes,
  PACK_ROLES,
} from './headings';
import { LAST_ROW, UnusableFile } from './problems';
import { isSize } from './unit-words';

/** A CSV file, or one sheet of a workbook. Cells are trimmed, and empty rows keep their place. */
export interface Table {
  name: string;
  rows: readonly (readonly string[])[];
  /** What stands between the cells of a CSV file. */
  separator?: string;
}

export interface Layout {
  table: Table;
  /** The index of the first row under the headings, and 0 when there are none. */
  firstRow: number;
  headings: readonly string[];
  /** What each column holds, if it is to be imported. */
  roles: readonly (ColumnRole | undefined)[];
  /** A column that may hold stock or sizes. It has no role until the user says which. */
  unclearColumn?: number;
}

/** How far down a title and notes may push the headings. */
export const TOP_ROWS = 50;
export const MAX_COLUMNS = 200;

function rolesOf(headings: readonly string[]): (ColumnRole | undefined)[] {
  const meanings = headings.slice(0, MAX_COLUMNS).map(headingMeaningOf);
  const found = new Set(meanings.map((meaning) => meaning?.role));
  return meanings.map((meaning, column) => {
    if (!found.has('packSize') && PACK_ROLES.some((role) => role === meaning?.role))
      return undefined;
    // A web shop's "Published" must not show products to this shop's partners.
    if (meaning?.role === 'published' && !found.has('id')) return undefined;
    if (meaning?.role === 'conversionRate' && !found.has('secondUnit')) return undefined;
    if (meaning?.role === 'regularPrice' && !found.has('price')) return 'price';
    if (!meaning || isRepeatable(meaning.role)) return meaning?.role;
    const isBeaten = meanings.some(
      (rival, place) =>
        rival?.role === meaning.role && (rival.rank - meaning.rank || place - column) < 0,
    );
    return isBeaten ? undefined : meaning.role;
  });
}

/** The row near the top with the most known headings, and how many it has. */
export function findHeadings(rows: Table['rows']): { index: number; known: number } {
  const counts = rows.slice(0, TOP_ROWS).map((row) => new Set(rolesOf(row).filter(Boolean)).size);
  const known = Math.max(0, ...counts);
  return { index: counts.indexOf(known), known };
}

/** With no known headings, the first full row is taken as headings if every cell has letters. */
function firstRowOf(rows: Table['rows']): number {
  const { index, known } = findHeadings(rows);
  const top = rows.slice(0, TOP_ROWS).map((row) => row.filter(Boolean));
  const width = Math.max(...top.map((row) => row.length));
  const full = top.findIndex((row) => row.length === width);
  if (known > 1 || (known === 1 && width === 1)) return index + 1;
  return top[full]?.every((cell) => /\p{L}/u.test(cell)) ? full + 1 : 0;
}

export function layoutOf(table: Table): Layout {
  const { rows } = table;
  const firstRow = firstRowOf(rows);
  const lastRow = rows.findLastIndex((row) => row.some(Boolean)) + 1;
  if (lastRow > LAST_ROW) throw new UnusableFile('tooManyRows');
  if (lastRow <= firstRow) throw new UnusableFile('empty');

  const start = Math.max(firstRow - 1, 0);
  const width = Math.max(
    ...rows.slice(start, start + TOP_ROWS).map((row) => row.findLastIndex(Boolean) + 1),
  );
  const headings = Array.from(
    { length: Math.min(width, MAX_COLUMNS) },
    (_, column) => rows[firstRow - 1]?.[column] ?? '',
  );
  const layout = { table, firstRow, headings, roles: rolesOf(headings) };
  const unclearColumn = headings.findIndex(
    (heading, column) => mayHeadSizes(heading) && filledCellsOf(layout, column).some(isSize),
  );
  if (unclearColumn < 0) return layout;
  return { ...assignColumnRole(layout, unclearColumn, undefined), unclearColumn };
}

function filledCellsOf({ table, firstRow }: Layout, column: number): string[] {
  return table.rows
    .slice(firstRow)
    .map((row) => row[column] ?? '')
    .filter(Boolean);
}

/** A number, perhaps with a currency before it or a unit after it. */
const FIGURE = /^(\p{Sc}|tk\.?|bdt)? ?-?\d[\d,. ]*(\/-|\/?[\p{L}\p{M}.\p{Sc}]{0,8})$/iu;

/** The columns that hold mostly figures, not all zero, and are not imported. */
export function unusedFigureColumns(layout: Layout): number[] {
  return [...layout.headings.entries()].flatMap(([column, heading]) => {
    if (layout.roles[column] || column === layout.unclearColumn || headsRowNumbers(heading))
      return [];
    const cells = filledCellsOf(layout, column).filter((cell) => !isBlankCell(cell));
    const figures = cells.map(toLatinDigits).filter((cell) => FIGURE.test(cell));
    const holdsFigures =
      2 * figures.length >= cells.length && figures.some((cell) => /[1-9]/.test(cell));
    return holdsFigures ? column : [];
  });
}

/** The sheet that looks most like a product list. */
export function bestLayout(tables: readonly Table[]): Layout {
  const [best] = tables
    .map((table) => ({ table, ...findHeadings(table.rows) }))
    .sort((a, b) => b.known - a.known);
  if (!best) throw new UnusableFile('empty');
  return layoutOf(best.table);
}

/** Gives a column a role, taking it from the column that had it. */
export function assignColumnRole(
  layout: Layout,
  column: number,
  role: ColumnRole | undefined,
): Layout {
  const roles = layout.roles.map((current, place) => {
    if (place === column) return role;
    return current && current === role && !isRepeatable(current) ? undefined : current;
  });
  const unclearColumn = column === layout.unclearColumn ? undefined : layout.unclearColumn;
  return { ...layout, roles, unclearColumn };
}
