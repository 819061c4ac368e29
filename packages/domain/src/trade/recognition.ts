import { groupBy, oncePerMap } from '../collections';
import { ONE, type Quantity } from '../money/quantity';
import { codeKey } from '../stock/barcode/code';
import { isInStoreCode } from '../stock/barcode/in-store';
import { indexByCode } from '../stock/barcode/lookup';
import type { Product } from '../stock/product';
import { goodsLike } from '../stock/similar-goods';
import { isSoldLoose } from '../stock/units';
import { matchKey } from '../text/search';
import { type Mapping, type MatchTarget, parseItemKey } from './mapping';
import type { TradeLine } from './terms';

/** What a partner tells of one of their items, on a line or in a catalogue. */
export type PartnerGoods = Pick<
  TradeLine,
  'name' | 'unit' | 'itemKey' | 'receiverKey' | 'baseUnit' | 'factor' | 'barcode'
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
  const mapping = own.mappings.get(goods.itemKey ?? '');
  if (mapping) return { productId: mapping.productId, factor: mapping.factor };

  const { productId, factor } = parseItemKey(goods.receiverKey ?? '');
  if (factor && own.products.has(productId)) return { productId, factor };

  const theirId = parseItemKey(goods.itemKey ?? '').productId;
  const inOtherUnit = own.products.get(mappedProducts(own.mappings).get(theirId) ?? '');
  const [product, ...rivals] = inOtherUnit ? [inOtherUnit] : exactMatches(goods, own.products);
  const unitFactor = product && rivals.length === 0 ? factorFor(product, goods) : undefined;
  return product && unitFactor ? { productId: product.id, factor: unitFactor } : undefined;
}

/** How many of a product's base units one of the partner's units holds, where that can be told. */
export function factorFor(product: Product, goods: PartnerGoods): Quantity | undefined {
  if (product.unit === goods.baseUnit || sharesBarcode(product, goods)) return goods.factor;
  if (product.unit === goods.unit) return ONE;
  return product.packs.find((pack) => pack.name === goods.unit)?.factor;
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
  const alike = goodsLike(goods.name, indexOf(products).onSale);
  return [...new Set([...exactMatches(goods, products), ...alike])].slice(0, MAX_SUGGESTIONS);
}

function exactMatches({ name, barcode }: PartnerGoods, products: OwnGoods['products']): Product[] {
  const { withCode, byName } = indexOf(products);
  // A code that a shop made up for itself means other goods in another shop.
  const coded = barcode === undefined || isInStoreCode(barcode) ? [] : withCode(barcode);
  if (coded.length > 0) return [...new Set(coded.map(({ product }) => product))];
  return byName.get(matchKey(name)) ?? [];
}

const indexOf = oncePerMap((products: OwnGoods['products']) => {
  const onSale = [...products.values()].filter(({ archived }) => !archived);
  const byName = groupBy(onSale, ({ name }) => matchKey(name));
  return { onSale, withCode: indexByCode(onSale), byName };
});

/** Having mapped a partner's sack of rice says which product their loose rice is, too. */
const mappedProducts = oncePerMap(
  (mappings: OwnGoods['mappings']) =>
    new Map(
      [...mappings].map(([item, { productId }]) => [parseItemKey(item).productId, productId]),
    ),
);
