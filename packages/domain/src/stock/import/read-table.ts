import { toLatinDigits } from '../../text/language';
import { matchKey } from '../../text/search';
import { readName } from './cells';
import type { ColumnRole } from './headings';
import type { Layout } from './layout';
import { type Listing, listingIn } from './listing';
import type { CellProblem, RowProblem } from './problems';
import { RepeatFinder } from './repeats';
import { columnsOf, RowReader } from './row-reader';

export interface ParsedTable {
  listings: Listing[];
  problems: RowProblem[];
}

const TOTAL =
  /^((grand |sub ?)?totals?|sum|(সর্ব ?)?মোট)( (stock|value|amount|price|cost|items|products|qty|স্টক|দাম|মূল্য|টাকা|পণ্য))* ?[:ঃ=]?$/;
const SPLIT_FIGURE = /,[1-9]\d{0,2},\d{3}(\.\d+)?,/;

/** An unquoted separator inside a cell pushes the rest of the row into the wrong columns. */
function overflowTest({ table, firstRow }: Layout): (cells: readonly string[]) => boolean {
  const width = table.rows[firstRow - 1]?.length ?? Infinity;
  if (!table.separator) return () => false;
  // Some programs end every row but the headings with a comma.
  const isPadded = !table.rows.slice(firstRow).some((row) => row.length === width);
  const mayHaveSplit = table.separator === ',' && !isPadded;
  return (cells) =>
    cells.length > width &&
    (cells.findLastIndex(Boolean) >= width || (mayHaveSplit && SPLIT_FIGURE.test(cells.join())));
}

/** Exports fill in "Default Title" (Shopify) or "Regular" (Square) for an item with no variants. */
function variantIn(reader: RowReader): string {
  const options = reader.texts('option').filter((option) => !/^(default( title)?)?$/i.test(option));
  return options.join(' / ') || reader.text('variation').replace(/^(regular|default|dummy)$/i, '');
}

/** Reads a table's rows in order, as many at a time as it is asked for. */
export class ListingReader {
  readonly reading: ParsedTable = { listings: [], problems: [] };
  /** Loyverse and Shopify name an item on its first row only, and tie its variants to it by handle. */
  private readonly items = new Map<string, Listing>();
  private readonly repeats = new RepeatFinder();
  private readonly columns: ReturnType<typeof columnsOf>;
  private readonly overflows: ReturnType<typeof overflowTest>;
  private rowsRead: number;

  constructor(private readonly layout: Layout) {
    this.columns = columnsOf(layout);
    this.overflows = overflowTest(layout);
    this.rowsRead = layout.firstRow;
  }

  /** Reads up to `rowCount` more rows, and returns the share of the table read, from 0 to 1. */
  advance(rowCount: number): number {
    const { table, headings } = this.layout;
    for (const cells of table.rows.slice(this.rowsRead, this.rowsRead + rowCount)) {
      this.rowsRead++;
      // This passes over empty rows, and headings that are repeated on each printed page.
      if (cells.every((cell, at) => !cell || cell === headings[at])) continue;
      this.readRow(new RowReader(this.columns, cells, this.rowsRead));
    }
    return this.rowsRead / table.rows.length;
  }

  private readRow(reader: RowReader): void {
    const text = splitFigureIn(this.layout, reader.cells);
    const cause = this.problemOf(reader) ?? (text ? 'splitFigure' : undefined);
    if (cause) reader.note({ cause, text, outcome: 'rowLeftOut' });
    const listing = cause ? undefined : this.listingOf(reader);
    const repeat = listing && this.repeats.check(listing);
    if (repeat) this.reading.problems.push(repeat);
    if (repeat?.outcome === 'rowLeftOut') return;
    if (listing) this.reading.listings.push(listing);
    for (const problem of reader.problems) {
      const name = listing?.name ?? reader.text('name');
      this.reading.problems.push({ ...problem, name, ...(!listing && { outcome: 'rowLeftOut' }) });
    }
  }

  /** Why a filled row is not a product, if it is not. */
  private problemOf(reader: RowReader): CellProblem | undefined {
    if (this.overflows(reader.cells)) return 'extraCells';
    const [first = '', second] = reader.cells.filter(Boolean);
    if (TOTAL.test(matchKey(first)) && !reader.text('id')) return 'totalRow';
    const isCaption = !second && reader.text('name') !== '' && this.layout.roles.includes('price');
    return isCaption ? 'nameOnly' : undefined;
  }

  private listingOf(reader: RowReader): Listing | undefined {
    const handle = reader.text('handle');
    const item = reader.text('name') ? undefined : this.items.get(handle);
    const itemName = item?.name ?? reader.text('name');
    const options = variantIn(reader);
    // Shopify gives each further photo of an item a row of its own.
    if (item && !options && !reader.text('price') && !reader.text('sku')) return undefined;
    const fullName = itemName && options ? `${itemName} (${options})` : itemName;
    const name = reader.needed('name', readName, fullName);
    if (!name) return undefined;

    const listing = listingIn(reader, name);
    if (handle && !item) this.items.set(handle, { ...listing, name: itemName });
    listing.category ??= item?.category;
    listing.isByWeight ??= item?.isByWeight;
    return listing;
  }
}

export function readTable(layout: Layout): ParsedTable {
  const reader = new ListingReader(layout);
  reader.advance(Infinity);
  return reader.reading;
}

const PRICES: readonly (ColumnRole | undefined)[] = ['price', 'cost'];
const FIGURES: typeof PRICES = [...PRICES, 'wholesalePrice', 'stock', 'lowStock'];
const NO_FIGURES: typeof PRICES = ['unit', 'category', 'barcodes'];

/**
 * Finds an unquoted 1,250 that was split into two cells in a row that omits its last cell. It is
 * reported only where two cells make no sense: a price of 1 and a stock of 250 may be a sweet.
 */
function splitFigureIn({ table, roles }: Layout, row: readonly string[]): string | undefined {
  if (table.separator !== ',') return undefined;
  const cells = row.map(toLatinDigits);
  const start = cells.findIndex((head, at) => {
    const tail = cells[at + 1] ?? '';
    if (!FIGURES.includes(roles[at]) || !/^[1-9]\d{0,2},\d{3}(\.\d+)?$/.test(`${head},${tail}`))
      return false;
    if (tail.startsWith('0') && FIGURES.includes(roles[at + 1])) return true;
    if (!PRICES.includes(roles[at])) return false;
    if (head.length === 1 && NO_FIGURES.includes(roles[at + 1])) return true;
    return PRICES.some((role) => Number(cells[roles.indexOf(role)]) > 10 * Number(head));
  });
  return start < 0 ? undefined : row.slice(start, start + 2).join();
}
