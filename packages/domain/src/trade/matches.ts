import type { Instant } from '../calendar';
import { oncePerObject } from '../collections';
import { baseQtyOf, type Bill, type BillItem } from '../documents/bill';
import { MAX_PAISA } from '../money/amount';
import { scale } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import type { Product } from '../stock/product';
import { ratioIn } from '../stock/unit-ratio';
import type { LineMatch } from './answers';
import {
  type Mapping,
  mappingsByContact,
  type MatchTarget,
  parseItemKey,
  targetIn,
} from './mapping';
import type { Proposal } from './proposal';
import { decidingMapping, type OwnGoods, type PartnerGoods, recogniseGoods } from './recognition';
import { matchableLines, rightTermsOf, type TradeLine } from './terms';

/** A user's products, and their mappings of every partner's goods. */
export interface ProductsAndMappings {
  product: ReadonlyMap<string, Product>;
  mapping: ReadonlyMap<string, Mapping>;
}

const byContact = oncePerObject((mappings: ProductsAndMappings['mapping']) =>
  mappingsByContact(mappings.values()),
);

export function ownGoodsOf({ product, mapping }: ProductsAndMappings, contactId: string): OwnGoods {
  return { products: product, mappings: byContact(mapping).get(contactId) ?? new Map() };
}

/** The receiver's product for each line: the one they chose, else the one that is recognised. */
export function matchesFor(
  goods: ProductsAndMappings,
  proposal: Proposal,
  chosen: readonly LineMatch[] = [],
): LineMatch[] {
  const terms = rightTermsOf(proposal.terms);
  const own = ownGoodsOf(goods, proposal.contactId);
  const targetOf = terms.kind === 'order' ? orderedTarget : recogniseGoods;
  const matches = matchableLines(terms).flatMap((line, itemIndex) => {
    const target = chosen.find((match) => match.itemIndex === itemIndex) ?? targetOf(line, own);
    return target ? { itemIndex, productId: target.productId, ...ratioIn(target) } : [];
  });
  return withProductUnits(goods, matches);
}

export function withProductUnits(
  { product }: ProductsAndMappings,
  matches: readonly LineMatch[],
): LineMatch[] {
  return matches.map((match) => ({ ...match, productUnit: product.get(match.productId)?.unit }));
}

/** An order names the supplier's own products. */
function orderedTarget(
  { itemKey = '', factor = ONE }: PartnerGoods,
  own: OwnGoods,
): MatchTarget | undefined {
  const { productId } = parseItemKey(itemKey);
  return own.products.has(productId) ? { productId, factor } : undefined;
}

/** Where a line of a buyer's order will land. They may have changed its match while it waited. */
export function landingOf(
  item: BillItem,
  line: PartnerGoods,
  own: OwnGoods,
): MatchTarget | undefined {
  if (decidingMapping(line, own)?.cleared) return undefined;
  return recogniseGoods(line, own) ?? targetIn(item);
}

/** What moving a posted line from one match to another adds to each product's stock. */
export function stockChangesOfRematch(
  kind: Bill['kind'],
  line: Pick<BillItem, 'qty' | 'freeQty' | 'freePerUnit'>,
  from: MatchTarget | undefined,
  to: MatchTarget,
): [productId: string, qty: Quantity][] {
  const moved = (target: MatchTarget): Quantity =>
    (kind === 'sale' ? -1 : 1) * baseQtyOf({ ...line, ...ratioIn(target) });
  const changes = new Map([[to.productId, moved(to)]]);
  if (from) changes.set(from.productId, (changes.get(from.productId) ?? 0) - moved(from));
  return [...changes].filter(([, qty]) => qty !== 0);
}

/** The product that an unmatched line makes for its buyer, priced at cost until they price it. */
export function productFromLine(line: TradeLine, id: string, updatedAt: Instant): Product {
  const { name, unit, baseUnit = unit, factor = ONE, factorPer, unitPricePaisa, barcode } = line;
  const isPack = unit !== baseUnit && !factorPer;
  return {
    id,
    updatedAt,
    name,
    unit: baseUnit,
    salePricePaisa: Math.min(scale(unitPricePaisa, factorPer ?? ONE, factor), MAX_PAISA),
    barcodes: barcode === undefined ? [] : [barcode],
    packs: isPack ? [{ name: unit, factor, pricePaisa: unitPricePaisa, barcodes: [] }] : [],
    published: false,
    archived: false,
  };
}

/** Whether a product is the one that this line made, and its owner has not named or priced it since. */
export function isUneditedProductOf(product: Product, line: TradeLine): boolean {
  const made = productFromLine(line, product.id, product.updatedAt);
  const fields = ['name', 'unit', 'salePricePaisa', 'published', 'archived'] as const;
  return fields.every((field) => product[field] === made[field]);
}
