import type { CountItem } from '../../documents/stock';
import { matchKey } from '../../text/search';
import { costOf, hasMoved, NO_STOCK, type StockLevel } from '../level';
import { packsAtPrice } from '../packs';
import { isRemoved, type Product } from '../product';
import { type Details, detailsOf, isSame } from './details';
import type { Listing } from './listing';
import { matchListings } from './match-listings';
import type { RowProblem } from './problems';
import type { ParsedTable } from './read-table';

interface ProductTables {
  product: ReadonlyMap<string, Product>;
  stock: ReadonlyMap<string, StockLevel>;
}

type Counted = Pick<CountItem, 'qty' | 'unitCostPaisa'>;

/** Which of the books' known figures give way to the file's. Missing ones are always filled in. */
export interface Replacing {
  stock?: boolean;
  cost?: boolean;
}

/** What the import does with one row. */
export interface ImportStep {
  listing: Listing;
  /** The product as it is now, unless the row adds one. */
  stored?: Product;
  details: Details;
  isEdited: boolean;
  /** The stock and cost in the books now, where they are known. */
  known: Counted;
  /** The stock and cost to set. */
  count: Counted;
  result: 'added' | 'updated' | 'unchanged';
}

export interface ImportPlan {
  steps: ImportStep[];
  problems: RowProblem[];
  /** How many products have a stock, and a cost, that the file disagrees with. */
  disagreements: Record<keyof Replacing, number>;
}

function disagree(listed: number | undefined, known: number | undefined): boolean {
  return listed !== undefined && known !== undefined && listed !== known;
}

function figureToSet(listed?: number, known?: number, mayReplace = false): number | undefined {
  return known === undefined || (mayReplace && listed !== known) ? listed : undefined;
}

function stepFor(
  listing: Listing,
  stored: Product | undefined,
  level: StockLevel,
  replacing: Replacing,
): ImportStep {
  const details = detailsOf(listing, stored);
  const known = { qty: level.isTracked ? level.stockQty : undefined, unitCostPaisa: costOf(level) };
  const count = {
    qty: figureToSet(listing.stockQty, known.qty, replacing.stock),
    unitCostPaisa: figureToSet(listing.costPaisa, known.unitCostPaisa, replacing.cost),
  };
  if (!stored) return { listing, details, known, count, isEdited: true, result: 'added' };
  const isEdited = !isSame(details, stored);
  const isCounted = (count.qty ?? count.unitCostPaisa) !== undefined;
  const result = isEdited || isCounted ? 'updated' : 'unchanged';
  return { listing, stored, details, known, count, isEdited, result };
}

export function changesUnit({ stored, details }: ImportStep): boolean {
  return stored !== undefined && stored.unit !== details.unit;
}

/**
 * A row in another unit with the same price or stock only puts the unit's name right: the 20 pieces
 * were 20 kg all along. With other figures it may mean sacks of the goods that are counted in kg.
 */
function onlyRenamesUnit({ listing, stored, details, known }: ImportStep): boolean {
  if (listing.stockQty && listing.stockQty === known.qty) return true;
  if (listing.salePricePaisa === undefined && disagree(listing.stockQty, known.qty)) return false;
  return details.salePricePaisa === stored?.salePricePaisa;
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

/** What may surprise the user about a product that the shop already has. */
function warningsOf({ listing, stored, details }: ImportStep): RowProblem[] {
  if (!stored) return [];
  const warning = { row: listing.row, name: listing.name, outcome: 'kept' } as const;
  const warnings: RowProblem[] = [];
  if (details.archived && !listing.archived) warnings.push({ ...warning, cause: 'archived' });
  const isPackLeftBehind = packsAtPrice(stored, details.salePricePaisa).some((following, nth) => {
    const before = stored.packs[nth]?.pricePaisa;
    return following.pricePaisa !== before && details.packs[nth]?.pricePaisa === before;
  });
  if (isPackLeftBehind) warnings.push({ ...warning, cause: 'oldPackPrice' });
  return warnings;
}

/** Reports each new product that shares its name or SKU with a product that no row found. */
function possibleDoubles(steps: readonly ImportStep[], products: Product[]): RowProblem[] {
  const keysOf = ({ name, sku }: Details): string[] =>
    sku ? [matchKey(name), `\n${matchKey(sku)}`] : [matchKey(name)];
  const found = new Set(steps.map(({ stored }) => stored));
  const unfound = new Map(
    products
      .filter((product) => !found.has(product))
      .flatMap((product) => keysOf(product).map((key) => [key, product.name] as const)),
  );
  if (unfound.size === 0) return [];
  return steps.flatMap(({ stored, details, listing: { row, name } }): RowProblem[] => {
    const [text] = stored ? [] : keysOf(details).flatMap((key) => unfound.get(key) ?? []);
    return text ? [{ row, name, text, cause: 'mayBeDouble', outcome: 'addedAsNew' }] : [];
  });
}

/** `tradedIds` are products with a move other than a count. Sales show in the level anyway. */
export function planImport(
  reading: ParsedTable,
  tables: ProductTables,
  replacing: Replacing = {},
  tradedIds?: ReadonlySet<string>,
): ImportPlan {
  const products = [...tables.product.values()].filter((each) => !isRemoved(each, tables.stock));
  const matches = matchListings(reading.listings, products);
  const problems = [...reading.problems];
  const steps: ImportStep[] = [];
  const disagreements = { stock: 0, cost: 0 };

  for (const listing of reading.listings) {
    const stored = matches.get(listing);
    const level = (stored && tables.stock.get(stored.id)) ?? NO_STOCK;
    const step = stepFor(listing, stored, level, replacing);
    const isTraded = level.saleCount > 0 || (stored && tradedIds?.has(stored.id)) === true;
    if (changesUnit(step) && hasMoved(level) && (isTraded || !onlyRenamesUnit(step))) {
      // The row's price and stock are in its own unit too, so none of it can be used.
      const { row, name } = listing;
      problems.push({ row, name, cause: 'unitFixed', outcome: 'rowLeftOut' });
      continue;
    }
    if (disagree(listing.stockQty, step.known.qty)) disagreements.stock++;
    if (disagree(listing.costPaisa, step.known.unitCostPaisa)) disagreements.cost++;
    problems.push(...warningsOf(step));
    steps.push(step);
  }
  const all = [...problems, ...possibleDoubles(steps, products)];
  return { steps, problems: withZeroPrices(all, steps), disagreements };
}
