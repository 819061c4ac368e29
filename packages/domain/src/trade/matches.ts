import { oncePerMap } from '../collections';
import { ONE } from '../money/quantity';
import type { Product } from '../stock/product';
import type { Match } from './answers';
import { parseItemKey } from './item-key';
import { type Mapping, mappingsByContact, type ShelfPlace } from './mapping';
import type { Proposal } from './proposal';
import { type OwnGoods, recognise } from './recognition';
import { isBillTerms, type TradeLine } from './terms';

/** A user's products, and their mappings of every partner's goods. */
export interface Goods {
  product: ReadonlyMap<string, Product>;
  mapping: ReadonlyMap<string, Mapping>;
}

const byContact = oncePerMap((mappings: Goods['mapping']) => mappingsByContact(mappings.values()));

export function ownGoodsOf({ product, mapping }: Goods, contactId: string): OwnGoods {
  return { products: product, mappings: byContact(mapping).get(contactId) ?? new Map() };
}

/** The receiver's product for each line: the one they chose, else the one that is recognised. */
export function matchesFor(
  goods: Goods,
  { terms, contactId }: Proposal,
  chosen: readonly Match[] = [],
): Match[] {
  if (!isBillTerms(terms)) return [];
  const own = ownGoodsOf(goods, contactId);
  const targetOf = terms.kind === 'order' ? orderedTarget : recognise;
  return terms.items.flatMap((line, itemIndex) => {
    const target = chosen.find((match) => match.itemIndex === itemIndex) ?? targetOf(line, own);
    return target ? { itemIndex, productId: target.productId, factor: target.factor } : [];
  });
}

/** An order names the supplier's own products. */
function orderedTarget(
  { itemKey = '', factor = ONE }: TradeLine,
  own: OwnGoods,
): ShelfPlace | undefined {
  const { productId } = parseItemKey(itemKey);
  return own.products.has(productId) ? { productId, factor } : undefined;
}
