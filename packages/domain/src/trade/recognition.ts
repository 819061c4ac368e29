import { groupBy, oncePerObject } from '../collections';
import { ONE } from '../money/quantity';
import { codeKey } from '../stock/barcode/code';
import { isInStoreCode } from '../stock/barcode/in-store';
import { indexByCode } from '../stock/barcode/lookup';
import { nameKeyOf } from '../stock/name-key';
import type { Product } from '../stock/product';
import { goodsLike } from '../stock/similar-goods';
import { ratioIn, scaleRatio, type UnitRatio } from '../stock/unit-ratio';
import { isSoldLoose } from '../stock/units';
import { matchKey } from '../text/search';
import { type Mapping, type MatchTarget, parseItemKey, targetIn } from './mapping';
import type { TradeLine } from './terms';

/** What a partner tells of one of their items, on a line or in a catalogue. */
export type PartnerGoods = Pick<
  TradeLine,
  'name' | 'unit' | 'itemKey' | 'receiverKey' | 'baseUnit' | 'factor' | 'factorPer' | 'barcode'
>;

export interface OwnGoods {
  products: ReadonlyMap<string, Product>;
  /** This partner's, by their item. */
  mappings: ReadonlyMap<string, Mapping>;
}

const MAX_SUGGESTIONS = 3;

/**
 * The owner's product for a partner's goods: the one that either side has mapped them to, else the
 * only one with their barcode or name. Nothing is guessed where the units cannot be related.
 */
export function recogniseGoods(goods: PartnerGoods, own: OwnGoods): MatchTarget | undefined {
  const mapping = decidingMapping(goods, own);
  if (mapping?.cleared) return undefined;
  if (mapping && mapping.partnerItem === goods.itemKey) return targetIn(mapping);

  const targetOf = (product: Product, ratio: UnitRatio | undefined): MatchTarget | undefined =>
    ratio && { productId: product.id, ...ratioIn(ratio) };
  const inOtherUnit = own.products.get(mapping?.productId ?? '');
  if (mapping && inOtherUnit) {
    const following = hasSameBase(inOtherUnit, goods)
      ? undefined
      : ratioFollowing(mapping, goods, inOtherUnit);
    return targetOf(inOtherUnit, following ?? ratioFor(inOtherUnit, goods));
  }

  const told = parseItemKey(goods.receiverKey ?? '');
  const named = own.products.get(told.productId);
  if (told.factor && named) return targetOf(named, sameMeasure(named, goods) ?? ratioIn(told));

  const [product, ...rivals] = exactMatches(goods, own.products);
  return product && rivals.length === 0 ? targetOf(product, ratioFor(product, goods)) : undefined;
}

/** The item's own mapping, or failing that the latest word on any unit of the same goods. */
export function decidingMapping(
  { itemKey = '' }: PartnerGoods,
  { mappings }: OwnGoods,
): Mapping | undefined {
  const mapping = mappings.get(itemKey);
  if (mapping && !mapping.cleared) return mapping;
  return latestByProduct(mappings).get(parseItemKey(itemKey).productId);
}

/** The ratio for one unit of a partner's goods, from the match of another unit of them. */
export function ratioFollowing(
  matched: UnitRatio & Pick<Mapping, 'partnerItem'>,
  goods: PartnerGoods,
  product: Product,
): UnitRatio | undefined {
  const [size, matchedSize] = [
    parseItemKey(goods.itemKey ?? ''),
    parseItemKey(matched.partnerItem),
  ];
  if (!size.factor || !matchedSize.factor) return undefined;
  return sameMeasure(product, goods) ?? scaleRatio(matched, ratioIn(size), ratioIn(matchedSize));
}

/** How many of a product's base units one of the partner's units holds, where that can be told. */
export function ratioFor(product: Product, goods: PartnerGoods): UnitRatio | undefined {
  if (hasSameBase(product, goods)) return ratioIn(goods);
  if (product.unit === goods.unit) return { factor: ONE };
  const pack = product.packs.find(({ name }) => name === goods.unit);
  return pack && ratioIn(pack);
}

/** A kg is a kg, even between shops that disagree on what a sack holds. */
function sameMeasure(product: Product, { unit }: PartnerGoods): UnitRatio | undefined {
  return product.unit === unit && isSoldLoose(unit) ? { factor: ONE } : undefined;
}

function hasSameBase(product: Product, goods: PartnerGoods): boolean {
  return product.unit === goods.baseUnit || sharesBarcode(product, goods);
}

/** A shared barcode means the same unit, even if one shop calls it a bottle and another a piece. */
function sharesBarcode(
  { unit, barcodes }: Product,
  { baseUnit = '', barcode }: PartnerGoods,
): boolean {
  if (!barcode || isInStoreCode(barcode) || isSoldLoose(unit) || isSoldLoose(baseUnit))
    return false;
  return barcodes.some((code) => codeKey(code) === codeKey(barcode));
}

/** The few products worth offering when a person is asked to match the goods. */
export function similarProducts(goods: PartnerGoods, products: OwnGoods['products']): Product[] {
  const alike = goodsLike(goods.name, onSale(products));
  return [...new Set([...exactMatches(goods, products), ...alike])].slice(0, MAX_SUGGESTIONS);
}

function exactMatches({ name, barcode }: PartnerGoods, products: OwnGoods['products']): Product[] {
  // A code that a shop made up for itself means other goods in another shop.
  const coded = barcode === undefined || isInStoreCode(barcode) ? [] : byCode(products)(barcode);
  if (coded.length > 0) return [...new Set(coded.map(({ product }) => product))];
  return byName(products).get(matchKey(name)) ?? [];
}

const onSale = oncePerObject((products: OwnGoods['products']) =>
  [...products.values()].filter(({ archived }) => !archived),
);
const byCode = oncePerObject((products: OwnGoods['products']) => indexByCode(onSale(products)));
const byName = oncePerObject((products: OwnGoods['products']) =>
  groupBy(onSale(products), nameKeyOf),
);

/** Having mapped a partner's sack of rice says which product their loose rice is, too. */
const latestByProduct = oncePerObject((mappings: OwnGoods['mappings']) => {
  const oldestFirst = [...mappings.values()].sort((a, b) => a.updatedAt - b.updatedAt);
  return new Map(oldestFirst.map((each) => [parseItemKey(each.partnerItem).productId, each]));
});
