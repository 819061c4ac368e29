import { matchKey } from '../text/search';
import { readName } from './cells';
import type { Layout } from './layout';
import { type Listing, listingIn } from './listing';
import type { CellProblem, RowProblem } from './problems';
import { columnsOf, RowReader } from './row-reader';

export interface Reading {
  listings: Listing[];
  problems: RowProblem[];
}

const TOTAL = /^((grand |sub ?)?totals?|sum|(সর্ব ?)?মোট) ?[:ঃ=]?$/;

/** Why a filled row is not a product, if it is not. */
function faultOf(reader: RowReader, layout: Layout): CellProblem | undefined {
  const { cells } = reader;
  const width = layout.table.rows[layout.firstRow - 1]?.length ?? Infinity;
  // An unquoted separator inside a cell pushes the rest of the row into the wrong columns.
  if (layout.table.separator && cells.findLastIndex(Boolean) >= width) return 'extraCells';
  const [first = '', second] = cells.filter(Boolean);
  if (TOTAL.test(matchKey(first)) && !reader.text('id')) return 'totalRow';
  const isCaption = !second && reader.text('name') !== '' && layout.roles.includes('price');
  return isCaption ? 'nameOnly' : undefined;
}

export function readTable(layout: Layout): Reading {
  const { table, firstRow, headings } = layout;
  const columns = columnsOf(layout);
  const reading: Reading = { listings: [], problems: [] };
  /** Loyverse names an item on its first row only, and ties its other variants to it by handle. */
  const items = new Map<string, Listing>();

  function read(reader: RowReader): Listing | undefined {
    const cause = faultOf(reader, layout);
    if (cause) return void reader.note({ cause, outcome: 'rowLeftOut' });

    const handle = reader.text('handle');
    const item = reader.text('name') ? undefined : items.get(handle);
    const itemName = item?.name ?? reader.text('name');
    const options = reader.texts('option').filter(Boolean).join(' / ');
    const fullName = itemName && options ? `${itemName} (${options})` : itemName;
    const name = reader.needed('name', readName, fullName);
    if (!name) return undefined;

    const listing = listingIn(reader, name);
    if (handle && !item) items.set(handle, { ...listing, name: itemName });
    listing.category ??= item?.category;
    listing.isByWeight ??= item?.isByWeight;
    return listing;
  }

  table.rows.forEach((cells, index) => {
    // This passes over empty rows, and headings that are repeated on each printed page.
    if (index < firstRow || cells.every((cell, at) => !cell || cell === headings[at])) return;
    const reader = new RowReader(columns, cells, index + 1);
    const listing = read(reader);
    if (listing) reading.listings.push(listing);
    for (const problem of reader.problems) {
      const name = listing?.name ?? reader.text('name');
      reading.problems.push({ ...problem, name, ...(!listing && { outcome: 'rowLeftOut' }) });
    }
  });
  return reading;
}
