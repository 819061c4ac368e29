import type { CountItem } from '../../documents/stock';
import { costOf, hasMoved, NO_STOCK, type StockLevel } from '../level';
import { packsAtPrice } from '../packs';
import { distinctCodes, MAX_BARCODES, packSchema, type Product, productSchema } from '../product';
import { DEFAULT_UNIT } from '../units';
import type { Listing } from './listing';
import { pair } from './pairing';
import type { RowProblem } from './problems';
import type { Reading } from './read-table';
import { unitNamed } from './unit-words';

interface Shelf {
  product: ReadonlyMap<string, Product>;
  stock: ReadonlyMap<string, StockLevel>;
}

type Details = Omit<Product, 'id' | 'updatedAt'>;

/** What the import does with one row. */
export interface ImportStep {
  listing: Listing;
  /** The product as it is now, unless the row adds one. */
  held?: Product;
  details: Details;
  isEdited: boolean;
  count: Omit<CountItem, 'productId'>;
  result: 'added' | 'updated' | 'unchanged';
}

export interface Plan {
  steps: ImportStep[];
  problems: RowProblem[];
  /** How many products have a stock or cost that the file disagrees with. */
  stockDisagreements: number;
}

const COMPARED = Object.keys({
  ...productSchema.omit({ id: true, updatedAt: true }).shape,
  ...packSchema.shape,
});

/** The shop's own word for a unit stays, where the file means the same by another. */
function keepWord(unit: string, held: string | undefined): string {
  return held !== undefined && unitNamed(held) === unit ? held : unit;
}

function detailsOf(listing: Listing, held: Product | undefined): Details {
  // Our own export lists all of a product's codes. Any other file may know only one of them.
  const isWholeList = listing.id === held?.id && listing.barcodes.length > 0;
  const barcodes = isWholeList
    ? listing.barcodes
    : distinctCodes([...(held?.barcodes ?? []), ...listing.barcodes]).slice(0, MAX_BARCODES);
  const packs = listing.packs?.map((pack, nth) => ({
    ...pack,
    name: keepWord(pack.name, held?.packs[nth]?.name),
  }));
  const unit = listing.unit ?? held?.unit ?? (listing.isByWeight ? 'kg' : DEFAULT_UNIT);
  return {
    name: listing.name,
    unit: keepWord(unit, held?.unit),
    salePricePaisa: listing.salePricePaisa ?? held?.salePricePaisa ?? 0,
    wholesalePricePaisa: listing.wholesalePricePaisa ?? held?.wholesalePricePaisa,
    lowStockAt: listing.lowStockAt ?? held?.lowStockAt,
    category: listing.category ?? held?.category,
    sku: listing.sku ?? held?.sku,
    photoId: held?.photoId,
    barcodes,
    packs: packs ?? (held ? packsAtPrice(held, listing.salePricePaisa) : []),
    published: listing.published ?? held?.published ?? false,
    archived: listing.archived ?? held?.archived ?? false,
  };
}

/** A stock or cost that the books lack is always filled in. One that they have goes only if asked. */
function countOf(listing: Listing, level: StockLevel, mayReplace: boolean): ImportStep['count'] {
  const taken = (listed: number | undefined, held: number | undefined): number | undefined =>
    held === undefined || (mayReplace && listed !== held) ? listed : undefined;
  return {
    qty: taken(listing.stockQty, hasMoved(level) ? level.stockQty : undefined),
    unitCostPaisa: taken(listing.costPaisa, costOf(level)),
  };
}

function stepFor(
  listing: Listing,
  held: Product | undefined,
  count: ImportStep['count'],
): ImportStep {
  const details = detailsOf(listing, held);
  if (!held) return { listing, details, count, isEdited: true, result: 'added' };
  const isEdited = JSON.stringify(details, COMPARED) !== JSON.stringify(held, COMPARED);
  const isCounted = (count.qty ?? count.unitCostPaisa) !== undefined;
  const result = isEdited || isCounted ? 'updated' : 'unchanged';
  return { listing, held, details, count, isEdited, result };
}

/** A product that starts at ৳0 is always named, with the cell's own fault where it has one. */
function withZeroPrices(
  problems: readonly RowProblem[],
  steps: readonly ImportStep[],
): RowProblem[] {
  const zeroPriced = new Map<number, RowProblem>();
  for (const { held, listing } of steps) {
    const { row, name, salePricePaisa } = listing;
    if (held || salePricePaisa !== undefined) continue;
    zeroPriced.set(row, { row, name, cause: 'noPrice', outcome: 'zeroPrice' });
  }
  const named = problems.map((problem): RowProblem => {
    const isTheCause = problem.role === 'price' && zeroPriced.delete(problem.row);
    return isTheCause ? { ...problem, outcome: 'zeroPrice' } : problem;
  });
  return [...named, ...zeroPriced.values()].sort((a, b) => a.row - b.row);
}

export function planImport(reading: Reading, shelf: Shelf, replacesStock = false): Plan {
  const pairs = pair(reading.listings, shelf.product.values());
  const problems = [...reading.problems];
  const steps: ImportStep[] = [];
  let stockDisagreements = 0;

  for (const listing of reading.listings) {
    const { row, name, unit } = listing;
    const held = pairs.get(listing);
    const level = (held && shelf.stock.get(held.id)) ?? NO_STOCK;
    if (held && unit && keepWord(unit, held.unit) !== held.unit && hasMoved(level)) {
      // The row's price and stock are in its own unit too, so none of it can be used.
      problems.push({ row, name, cause: 'unitFixed', outcome: 'rowLeftOut' });
      continue;
    }
    const [filling, replacing] = [countOf(listing, level, false), countOf(listing, level, true)];
    if (filling.qty !== replacing.qty || filling.unitCostPaisa !== replacing.unitCostPaisa) {
      stockDisagreements++;
    }
    steps.push(stepFor(listing, held, replacesStock ? replacing : filling));
  }
  return { steps, problems: withZeroPrices(problems, steps), stockDisagreements };
}
