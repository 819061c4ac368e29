import { z } from 'zod';
import type { BillItem } from '../documents/bill';
import { name, positiveQuantity } from '../fields/stored';
import type { Paisa } from '../money/amount';
import { lineTotal } from '../money/arithmetic';
import { MAX_QUANTITY, ONE, type Quantity } from '../money/quantity';
import { ratioIn } from '../stock/unit-ratio';
import type { CatalogListing } from './catalog';
import { requestedTerms } from './edits';
import type { MatchTarget } from './mapping';
import type { Proposal } from './proposal';

/** What a buyer has picked. It holds no price, so it can never show an old one. */
export const orderCartSchema = z.object({
  quantities: z.record(name, positiveQuantity),
  /** As typed. It is checked on sending. */
  note: z.string(),
});

export type OrderCart = z.infer<typeof orderCartSchema>;

export const EMPTY_ORDER_CART: OrderCart = { quantities: {}, note: '' };

export interface OrderCartLine extends CatalogListing {
  qty: Quantity;
  totalPaisa: Paisa;
}

/** A quantity that the buyer needs of one of their own products. */
export interface NeededStock {
  productId: string;
  baseQty: Quantity;
}

/** Sets these quantities and keeps the rest. Zero takes a line out. */
export function withQuantities(cart: OrderCart, quantities: OrderCart['quantities']): OrderCart {
  const entries = Object.entries({ ...cart.quantities, ...quantities });
  return { ...cart, quantities: Object.fromEntries(entries.filter(([, qty]) => qty > 0)) };
}

/** The cart at the listed prices, without what is no longer listed. */
export function orderCartLines(
  { quantities }: Pick<OrderCart, 'quantities'>,
  listings: ReadonlyMap<string, CatalogListing>,
): OrderCartLine[] {
  return Object.entries(quantities).flatMap(([itemKey, qty]) => {
    const listing = listings.get(itemKey);
    return listing ? { ...listing, qty, totalPaisa: lineTotal(qty, listing.unitPricePaisa) } : [];
  });
}

/** What these lines take of each of the supplier's items. */
export function quantitiesOf(
  lines: readonly { itemKey?: string; qty: Quantity }[],
): OrderCart['quantities'] {
  const quantities: OrderCart['quantities'] = {};
  for (const { itemKey, qty } of lines) {
    if (itemKey && qty > 0)
      quantities[itemKey] = Math.min((quantities[itemKey] ?? 0) + qty, MAX_QUANTITY);
  }
  return quantities;
}

/** An order back in a cart, with any edits that were asked of it. */
export function orderCartFrom(order: Proposal): OrderCart {
  const terms = requestedTerms(order) ?? order.terms;
  return {
    quantities: quantitiesOf(terms.kind === 'order' ? terms.items : []),
    note: terms.note ?? '',
  };
}

/** A line of the buyer's own purchase. Without a match target, accepting it makes a new product. */
export function orderItemOf(line: OrderCartLine, target: MatchTarget | undefined): BillItem {
  const { name: itemName, unit, qty, unitPricePaisa, totalPaisa, itemKey } = line;
  return {
    name: itemName,
    unit,
    qty,
    unitPricePaisa,
    totalPaisa,
    partnerItem: itemKey,
    productId: target?.productId,
    ...ratioIn(target ?? line),
  };
}

/**
 * Whole units that cover each need: in the unit bought before, else the largest that the need
 * fills, else the smallest. The product's other units get zero, so that a cart drops what it held
 * of them. `missing` are the products that the supplier does not list.
 */
export function coverNeeds(
  wanted: readonly NeededStock[],
  targets: ReadonlyMap<string, MatchTarget>,
  wasBought: (itemKey: string) => boolean,
): { quantities: OrderCart['quantities']; missing: string[] } {
  const sizeOf = ({ factor, factorPer = ONE }: MatchTarget): number => (factor * ONE) / factorPer;
  const largestFirst = [...targets].sort(([, a], [, b]) => sizeOf(b) - sizeOf(a));
  const quantities: OrderCart['quantities'] = {};
  const missing: string[] = [];
  for (const { productId, baseQty } of wanted) {
    const ways = largestFirst.filter(([, target]) => target.productId === productId);
    const [itemKey, target] =
      ways.find(([key]) => wasBought(key)) ??
      ways.find(([, way]) => sizeOf(way) <= baseQty) ??
      ways.at(-1) ??
      [];
    for (const [key] of ways) quantities[key] = 0;
    if (itemKey && target) {
      const { factor, factorPer = ONE } = target;
      const count = Math.ceil((baseQty * factorPer) / (factor * ONE));
      quantities[itemKey] = Math.min(count * ONE, MAX_QUANTITY);
    } else if (baseQty > 0) {
      missing.push(productId);
    }
  }
  return { quantities, missing };
}
