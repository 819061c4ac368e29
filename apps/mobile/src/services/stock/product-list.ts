import type { Day } from '@jorakhata/domain/calendar';
import { oncePerObject } from '@jorakhata/domain/collections';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { goodQtyOf } from '@jorakhata/domain/stock/batches';
import { categoriesOf, type Category } from '@jorakhata/domain/stock/categories';
import { NO_STOCK, type StockLevel, stockValueOf } from '@jorakhata/domain/stock/level';
import { isRemoved, type Product } from '@jorakhata/domain/stock/product';
import { needsRestocking, stockStatusOf } from '@jorakhata/domain/stock/status';
import type { BooksState } from '@/database/state';
import { type CategoryFilter, inCategory } from './category-filter';
import { searchAllProducts } from './product-search';

const STOCK_FILTERS = ['all', 'low', 'out', 'noCost', 'archived'] as const;
export const PRODUCT_ORDERS = ['name', 'least', 'sold', 'value', 'recent'] as const;

type StockFilter = (typeof STOCK_FILTERS)[number];
export type ProductFilter = StockFilter | CategoryFilter;
export type ProductOrder = (typeof PRODUCT_ORDERS)[number];

type ProductTables = Pick<BooksState, 'product' | 'stock'> & { today: Day };
type Metric<Value> = (product: Product, level: StockLevel, today: Day) => Value;

const TESTS: Record<StockFilter, Metric<boolean>> = {
  all: ({ archived }) => !archived,
  low: (product, level, today) =>
    !product.archived && stockStatusOf(product, level, today) === 'low',
  out: ({ archived }, level, today) => !archived && level.isTracked && goodQtyOf(level, today) <= 0,
  noCost: ({ archived }, level) => !archived && level.costMilliPaisa === undefined,
  archived: ({ archived }) => archived,
};

/** The lowest comes first. Ties stay in order of name. */
const RANKS: Record<Exclude<ProductOrder, 'name'>, Metric<number>> = {
  least: (_, level) => (level.isTracked ? level.stockQty : Number.MAX_SAFE_INTEGER),
  sold: (_, level) => -level.saleCount,
  value: (_, level) => -valueOf(level),
  recent: (product) => -product.updatedAt,
};

export interface ProductSummary {
  counts: Map<StockFilter, number>;
  categories: Category[];
  valuePaisa: Paisa;
  restockCount: number;
}

function withLevel<Value>(
  { stock, today }: ProductTables,
  measure: Metric<Value>,
): (product: Product) => Value {
  return (product) => measure(product, stock.get(product.id) ?? NO_STOCK, today);
}

/** Made in one pass, since any sale changes it. */
export function productSummaryOf({
  product: products,
  stock,
  today,
}: ProductTables): ProductSummary {
  const tallies = STOCK_FILTERS.map((name) => ({ name, test: TESTS[name], count: 0 }));
  const active: Product[] = [];
  let [valuePaisa, restockCount] = [0, 0];
  products.forEach((product) => {
    if (isRemoved(product, stock)) return;
    const level = stock.get(product.id) ?? NO_STOCK;
    for (const tally of tallies) if (tally.test(product, level, today)) tally.count++;
    if (product.archived) return;
    active.push(product);
    valuePaisa += valueOf(level);
    if (needsRestocking(product, level, today)) restockCount++;
  });
  const counts = new Map(tallies.map(({ name, count }) => [name, count]));
  return { counts, categories: categoriesOf(active), valuePaisa, restockCount };
}

/** Caches stock values: exact arithmetic is slow, and a sale changes only a few levels. */
const valueOf = oncePerObject((level: StockLevel): Paisa => stockValueOf(level) ?? 0);

/** A search of all products also finds archived ones, so that nothing is added twice. */
export function listProducts(
  tables: ProductTables,
  query: string,
  filter: ProductFilter,
  order: ProductOrder,
): Product[] {
  const rankOf = order === 'name' ? undefined : withLevel(tables, RANKS[order]);
  const found = searchAllProducts(tables.product, query, rankOf).filter(
    (product) => !isRemoved(product, tables.stock),
  );
  return filter === 'all' && query.trim() !== ''
    ? found
    : found.filter(withLevel(tables, testFor(filter, found)));
}

function testFor(filter: ProductFilter, products: readonly Product[]): Metric<boolean> {
  const named = STOCK_FILTERS.find((name) => name === filter);
  if (named) return TESTS[named];
  const isIn = inCategory(categoriesOf(products), filter);
  return (product) => !product.archived && isIn(product);
}
