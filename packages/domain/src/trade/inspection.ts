import type { Day } from '../calendar';
import { buyerOf } from '../counter/pricing';
import { expiredQtySold } from '../counter/stock-warning';
import { baseQtyOf } from '../documents/bill';
import type { Paisa } from '../money/amount';
import type { Quantity } from '../money/quantity';
import { costOf, type StockLevel } from '../stock/level';
import { priceOfUnit, ratioIn } from '../stock/unit-ratio';
import type { LineMatch } from './answers';
import { askingPrice } from './catalog';
import type { Accounts } from './credit-check';
import { matchesFor, type ProductsAndMappings } from './matches';
import type { Proposal } from './proposal';
import { isBillTerms, matchableLines, type Terms } from './terms';

export interface Inventory extends ProductsAndMappings, Accounts {
  stock: ReadonlyMap<string, StockLevel>;
  /** When an order's goods would leave. Without it, the order's own date is taken. */
  today?: Day;
}

/** One line of a trade, checked against its receiver's own prices and stock. */
export interface LineCheck {
  match?: LineMatch;
  /** The base unit of the matched product. */
  unit?: string;
  isSelling?: boolean;
  /** A supplier's own price for the line's unit, or what it has cost a buyer so far. */
  ownPricePaisa?: Paisa;
  isPriceOff: boolean;
  /** The seller has archived the product since it was ordered or matched. */
  isArchived?: boolean;
  /** What is in stock, when that does not cover this line and the ones before it. */
  onlyQty?: Quantity;
  /** Some of the goods are past their date, by the seller's books. */
  hasExpired?: boolean;
}

/** Base units of each product that other trades will have taken first. */
export type ReservedStock = ReadonlyMap<string, Quantity>;

export type TradeConcern = 'short' | 'expired' | 'archived' | 'price' | 'unmatched';

export function checkLines(
  inventory: Inventory,
  terms: Terms,
  matches: readonly LineMatch[],
  reserved?: ReservedStock,
  contactId = '',
): LineCheck[] {
  const byLine = new Map(matches.map((match) => [match.itemIndex, match]));
  if (!isBillTerms(terms))
    return matchableLines(terms).map((_, index) => ({
      match: byLine.get(index),
      isPriceOff: false,
    }));
  const isSelling = terms.kind !== 'sale';
  const buyer = buyerOf(inventory.contact.get(contactId), { isLinked: true });
  const day = terms.kind === 'order' ? (inventory.today ?? terms.date) : terms.date;
  const taken = new Map<string, Quantity>();

  return terms.items.map((line, index) => {
    const match = byLine.get(index);
    const product = match && inventory.product.get(match.productId);
    const cameExpired = (line.expiresOn ?? day) < day;
    if (!match || !product) return { isPriceOff: false, hasExpired: cameExpired };

    const { factor } = match;
    const level = inventory.stock.get(product.id);
    const ownPricePaisa = priceOfUnit(
      match,
      isSelling ? askingPrice(product, buyer, factor) : level && costOf(level, factor),
    );
    const neededQty =
      (taken.get(product.id) ?? reserved?.get(product.id) ?? 0) +
      baseQtyOf({ ...line, ...ratioIn(match) });
    taken.set(product.id, neededQty);
    const isShort = isSelling && level?.isTracked && neededQty > level.stockQty;
    return {
      match,
      unit: product.unit,
      isSelling,
      isArchived: isSelling && product.archived,
      ownPricePaisa,
      isPriceOff: ownPricePaisa !== undefined && ownPricePaisa !== line.unitPricePaisa,
      onlyQty: isShort ? Math.max(0, level.stockQty) : undefined,
      hasExpired: isSelling && level ? expiredQtySold(level, neededQty, day) > 0 : cameExpired,
    };
  });
}

/** The most serious reason to look at a trade before accepting it. */
export function concernIn(checks: readonly LineCheck[]): TradeConcern | undefined {
  if (checks.some(({ onlyQty }) => onlyQty !== undefined)) return 'short';
  if (checks.some(({ hasExpired }) => hasExpired)) return 'expired';
  if (checks.some(({ isArchived }) => isArchived)) return 'archived';
  if (checks.some(({ isPriceOff }) => isPriceOff)) return 'price';
  return checks.some(({ match }) => !match) ? 'unmatched' : undefined;
}

/** Adds to `reserved` the stock that accepting the proposal would take. */
export function reserveStock(
  reserved: Map<string, Quantity>,
  inventory: Inventory,
  proposal: Proposal,
): void {
  const { terms } = proposal;
  if (!isBillTerms(terms) || terms.kind === 'sale') return;
  for (const { itemIndex, productId, ...ratio } of matchesFor(inventory, proposal)) {
    const qty = baseQtyOf({ qty: 0, ...terms.items[itemIndex], ...ratioIn(ratio) });
    reserved.set(productId, (reserved.get(productId) ?? 0) + qty);
  }
}
