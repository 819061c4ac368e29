import { baseQtyOf } from '@jorakhata/domain/documents/bill';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { costOf } from '@jorakhata/domain/stock/level';
import type { Match } from '@jorakhata/domain/trade/answers';
import { askingPrice } from '@jorakhata/domain/trade/catalog';
import { isBillTerms, type Terms } from '@jorakhata/domain/trade/terms';
import type { BooksState } from '@/database/state';

export type Shelves = Pick<BooksState, 'product' | 'stock' | 'mapping'>;

/** One line of a trade, held against its receiver's own books. */
export interface LineCheck {
  match?: Match;
  /** The base unit of the matched product. */
  unit?: string;
  isSelling?: boolean;
  /** A supplier's own price for the line's unit, or what it has cost a buyer so far. */
  ownPricePaisa?: Paisa;
  isPriceOff: boolean;
  /** What is in stock, when that does not cover this line and the ones before it. */
  onlyQty?: Quantity;
}

export type Concern = 'short' | 'price' | 'unmatched';

/** `promised` is the stock that other trades will have taken first. */
export function checkLines(
  shelves: Shelves,
  terms: Terms,
  matches: readonly Match[],
  promised?: ReadonlyMap<string, Quantity>,
): LineCheck[] {
  if (!isBillTerms(terms)) return [];
  const isSelling = terms.kind !== 'sale';
  const byLine = new Map(matches.map((match) => [match.itemIndex, match]));
  const taken = new Map<string, Quantity>();

  return terms.items.map((line, index) => {
    const match = byLine.get(index);
    const product = match && shelves.product.get(match.productId);
    if (!match || !product) return { isPriceOff: false };

    const { factor } = match;
    const level = shelves.stock.get(product.id);
    const ownPricePaisa = isSelling ? askingPrice(product, factor) : level && costOf(level, factor);
    const neededQty =
      (taken.get(product.id) ?? promised?.get(product.id) ?? 0) + baseQtyOf({ ...line, factor });
    taken.set(product.id, neededQty);
    const isShort = isSelling && level?.isTracked && neededQty > level.stockQty;
    return {
      match,
      unit: product.unit,
      isSelling,
      ownPricePaisa,
      isPriceOff: ownPricePaisa !== undefined && ownPricePaisa !== line.unitPricePaisa,
      onlyQty: isShort ? Math.max(0, level.stockQty) : undefined,
    };
  });
}

/** The weightiest reason to look at a trade before accepting it. */
export function concernIn(checks: readonly LineCheck[]): Concern | undefined {
  if (checks.some(({ onlyQty }) => onlyQty !== undefined)) return 'short';
  if (checks.some(({ isPriceOff }) => isPriceOff)) return 'price';
  return checks.some(({ match }) => !match) ? 'unmatched' : undefined;
}
