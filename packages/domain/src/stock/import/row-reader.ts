import { toLatinDigits } from '../../text/language';
import { type CellReader, isBlankCell } from './cells';
import { type ColumnRole, PACK_ROLES } from './headings';
import type { Layout } from './layout';
import type { RowProblem } from './problems';
import { unitInHeading } from './unit-words';

const FIGURES: readonly ColumnRole[] = [
  'price',
  'cost',
  'stock',
  'lowStock',
  'wholesalePrice',
  'packSize',
  'packPrice',
  'packWholesalePrice',
];

/** 1,250 and 1.250 are each either over a thousand or one and a quarter. */
const TWO_WAY_FIGURE = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;

/** How to read a table's columns, worked out once for all its rows. */
interface Columns {
  /** A role's columns, in the order that their headings number them. */
  places: Partial<Record<ColumnRole, number[]>>;
  /** The unit that each column's heading names. */
  units: (string | undefined)[];
  decimalMark: 'point' | 'comma' | 'unclear';
}

export function columnsOf(layout: Layout): Columns {
  const { headings, roles } = layout;
  const numbers = headings.map((heading) => Number(/\d+/.exec(toLatinDigits(heading)) ?? 0));
  const places: Columns['places'] = {};
  for (const column of [...roles.keys()].sort((a, b) => (numbers[a] ?? 0) - (numbers[b] ?? 0))) {
    const role = roles[column];
    if (role) (places[role] ??= []).push(column);
  }
  // With "Pack price 1" deleted from a sheet, "Pack price 2" still belongs to the second pack.
  const packNumbers = [...new Set(places.packName?.map((column) => numbers[column]))];
  for (const role of packNumbers.length > 1 ? PACK_ROLES : []) {
    places[role] = packNumbers.map((number) =>
      roles.findIndex((each, column) => each === role && numbers[column] === number),
    );
  }
  const figures = FIGURES.flatMap((role) => places[role] ?? []);
  return { places, units: headings.map(unitInHeading), decimalMark: markIn(layout, figures) };
}

function markIn({ table, firstRow }: Layout, columns: readonly number[]): Columns['decimalMark'] {
  const has = (pattern: RegExp): boolean =>
    table.rows.slice(firstRow).some((row) => columns.some((at) => pattern.test(row[at] ?? '')));
  if (!has(/\d,\d\d?$/) || has(/\d\.\d\d?$/)) return 'point';
  // Spreadsheets separate with semicolons where a comma is the decimal mark. Elsewhere, a figure
  // such as 12,50 may be only a typo.
  return table.separator === ';' ? 'comma' : 'unclear';
}

/** Reads values from one row, and records a problem for each cell that cannot be read. */
export class RowReader {
  readonly problems: RowProblem[] = [];

  constructor(
    private readonly columns: Columns,
    readonly cells: readonly string[],
    readonly row: number,
  ) {}

  /** The cells of a role that several columns may have. */
  texts(role: ColumnRole): string[] {
    return (this.columns.places[role] ?? []).map((_, nth) => this.text(role, nth));
  }

  hasColumn(role: ColumnRole, nth = 0): boolean {
    return (this.columns.places[role]?.[nth] ?? -1) >= 0;
  }

  text(role: ColumnRole, nth = 0): string {
    const column = this.columns.places[role]?.[nth];
    const text = column === undefined ? undefined : this.cells[column];
    if (!text || (role !== 'name' && isBlankCell(text))) return '';
    if (this.columns.decimalMark !== 'comma' || !FIGURES.includes(role)) return text;
    return text.replace(/[.,]/g, (mark) => (mark === ',' ? '.' : ','));
  }

  headedUnit(role: ColumnRole): string | undefined {
    const column = this.columns.places[role]?.[0];
    return column === undefined ? undefined : this.columns.units[column];
  }

  value<Value>(
    role: ColumnRole,
    read: CellReader<Value>,
    text = this.text(role),
  ): Value | undefined {
    if (!text) return undefined;
    const isUnclear =
      this.columns.decimalMark === 'unclear' && FIGURES.includes(role) && TWO_WAY_FIGURE.test(text);
    const result: ReturnType<typeof read> = isUnclear ? { cause: 'unclearMark' } : read(text);
    if ('value' in result) return result.value;
    this.note({ role, text, cause: result.cause, outcome: 'cellLeftOut' });
    return undefined;
  }

  /** Like `value`, where an empty cell is a problem too. */
  needed<Value>(
    role: ColumnRole,
    read: CellReader<Value>,
    text = this.text(role),
  ): Value | undefined {
    if (!text) this.note({ role, cause: 'required', outcome: 'cellLeftOut' });
    return this.value(role, read, text);
  }

  note(problem: Omit<RowProblem, 'row'>): void {
    this.problems.push({ ...problem, row: this.row });
  }
}
