import type { CountItem } from '../../documents/stock';
import { costOf, hasMoved, NO_STOCK, type StockLevel } from '../level';
import { packsAtPrice } from '../packs';
import { distinctCodes, MAX_BARCODES, packSchema, type Product, productSchema } from '../product';
import { DEFAULT_UNIT } from '../units';
import type { Listing } from './listing';
import { matchListings } from './match-listings';
import type { RowProblem } from './problems';
import type { ParsedTable } from './read-table';
import { unitNamed } from './unit-words';

interface ProductTables {
  product: ReadonlyMap<string, Product>;
  stock: ReadonlyMap<string, StockLevel>;
}

type Details = Omit<Product, 'id' | 'updatedAt'>;

/** What the import does with one row. */
export interface ImportStep {
  listing: Listing;
  /** The product as it is now, unless the row adds one. */
  stored?: Product;
  details: Details;
  isEdited: boolean;
  count: Omit<CountItem, 'productId'>;
  result: 'added' | 'updated' | 'unchanged';
}

export interface ImportPlan {
  steps: ImportStep[];
  problems: RowProblem[];
  /** How many products have a stock or cost that the file disagrees with. */
  stockDisagreements: number;
}

const COMPARED = Object.keys({
  ...productSchema.omit({ id: true, updatedAt: true }).shape,
  ...packSchema.shape,
});

/** Keeps the shop's own spelling of a unit when the file names the same unit. */
function keepWord(unit: string, stored: string | undefined): string {
  return stored !== undefined && unitNamed(stored) === unit ? stored : unit;
}

function detailsOf(listing: Listing, stored: Product | undefined): Details {
  // Our own export lists all of a product's codes. Any other file may know only one of them.
  const isWholeList = listing.id === stored?.id && listing.barcodes.length > 0;
  const barcodes = isWholeList
    ? listing.barcodes
    : distinctCodes([...(stored?.barcodes ?? []), ...listing.barcodes]).slice(0, MAX_BARCODES);
  const packs = listing.packs?.map((pack, nth) => ({
    ...pack,
    name: keepWord(pack.name, stored?.packs[nth]?.name),
  }));
  const unit = listing.unit ?? stored?.unit ?? (listing.isByWeight ? 'kg' : DEFAULT_UNIT);
  return {
    name: listing.name,
    unit: keepWord(unit, stored?.unit),
    salePricePaisa: listing.salePricePaisa ?? stored?.salePricePaisa ?? 0,
    wholesalePricePaisa: listing.wholesalePricePaisa ?? stored?.wholesalePricePaisa,
    lowStockAt: listing.lowStockAt ?? stored?.lowStockAt,
    category: listing.category ?? stored?.category,
    sku: listing.sku ?? stored?.sku,
    photoId: stored?.photoId,
    barcodes,
    packs: packs ?? (stored ? packsAtPrice(stored, listing.salePricePaisa) : []),
    published: listing.published ?? stored?.published ?? false,
    archived: listing.archived ?? stored?.archived ?? false,
  };
}

/** A missing stock or cost is always filled in. A known one is replaced only if `mayReplace`. */
function countOf(listing: Listing, level: StockLevel, mayReplace: boolean): ImportStep['count'] {
  const taken = (listed: number | undefined, stored: number | undefined): number | undefined =>
    stored === undefined || (mayReplace && listed !== stored) ? listed : undefined;
  return {
    qty: taken(listing.stockQty, hasMoved(level) ? level.stockQty : undefined),
    unitCostPaisa: taken(listing.costPaisa, costOf(level)),
  };
}

function stepFor(
  listing: Listing,
  stored: Product | undefined,
  count: ImportStep['count'],
): ImportStep {
  const details = detailsOf(listing, stored);
  if (!stored) return { listing, details, count, isEdited: true, result: 'added' };
  const isEdited = JSON.stringify(details, COMPARED) !== JSON.stringify(stored, COMPARED);
  const isCounted = (count.qty ?? count.unitCostPaisa) !== undefined;
  const result = isEdited || isCounted ? 'updated' : 'unchanged';
  return { listing, stored, details, count, isEdited, result };
}

/** Reports each new product priced at ৳0, reusing the price cell's problem if it has one. */
function withZeroPrices(
  problems: readonly RowProblem[],
  steps: readonly ImportStep[],
): RowProblem[] {
  const zeroPriced = new Map<number, RowProblem>();
  for (const { stored, listing } of steps) {
    const { row, name, salePricePaisa } = listing;
    if (stored || salePricePaisa !== undefined) continue;
    zeroPriced.set(row, { row, name, cause: 'noPrice', outcome: 'zeroPrice' });
  }
  const named = problems.map((problem): RowProblem => {
    const isTheCause = problem.role === 'price' && zeroPriced.delete(problem.row);
    return isTheCause ? { ...problem, outcome: 'zeroPrice' } : problem;
  });
  return [...named, ...zeroPriced.values()].sort((a, b) => a.row - b.row);
}

export function planImport(
  reading: ParsedTable,
  tables: ProductTables,
  replacesStock = false,
): ImportPlan {
  const matches = matchListings(reading.listings, tables.product.values());
  const problems = [...reading.problems];
  const steps: ImportStep[] = [];
  let stockDisagreements = 0;

  for (const listing of reading.listings) {
    const { row, name, unit } = listing;
    const stored = matches.get(listing);
    const level = (stored && tables.stock.get(stored.id)) ?? NO_STOCK;
    if (stored && unit && keepWord(unit, stored.unit) !== stored.unit && hasMoved(level)) {
      // The row's price and stock are in its own unit too, so none of it can be used.
      problems.push({ row, name, cause: 'unitFixed', outcome: 'rowLeftOut' });
      continue;
    }
    const [filling, replacing] = [countOf(listing, level, false), countOf(listing, level, true)];
    if (filling.qty !== replacing.qty || filling.unitCostPaisa !== replacing.unitCostPaisa) {
      stockDisagreements++;
    }
    steps.push(stepFor(listing, stored, replacesStock ? replacing : filling));
  }
  return { steps, problems: withZeroPrices(problems, steps), stockDisagreements };
}
