import { toLatinDigits } from '../../text/digits';
import type { ColumnRole } from './headings';
import type { Layout } from './layout';

const PRICES: readonly (ColumnRole | undefined)[] = ['price', 'cost'];
const FIGURES: typeof PRICES = [...PRICES, 'wholesalePrice', 'stock', 'lowStock'];
const NO_FIGURES: typeof PRICES = ['unit', 'category', 'barcodes'];

/**
 * An unquoted 1,250 fits a row that leaves out its last cell. It is told from two real cells only
 * where those would make no sense: a price of 1 beside a stock of 250 may well be a sweet.
 */
export function splitFigureIn(
  { table, roles }: Layout,
  row: readonly string[],
): string | undefined {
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
