import type { Bill } from '../documents/bill';
import type { Paisa } from '../money/amount';
import { indexByCode } from '../stock/barcode/lookup';
import { categoriesOf, type Category } from '../stock/categories';
import { goodsSynonyms } from '../stock/goods-name';
import type { Product } from '../stock/product';
import { compareText } from '../text/order';
import { matchKey, wordMatcher } from '../text/search';
import { SoundIndex } from '../text/sound-search';
import { type CatalogItem, type CatalogListing, listingsOf } from './catalog';
import type { MatchTarget } from './mapping';
import { type OwnGoods, recogniseGoods } from './recognition';

/** A supplier's catalogue, set beside the buyer's own goods and past orders. Maps are by item. */
export interface Storefront {
  categories: Category[];
  listings: Map<string, CatalogListing>;
  targets: Map<string, MatchTarget>;
  lastPrices: Map<string, Paisa>;
  /** Items by name or category in either script, or by a whole barcode: the supplier's or the buyer's. */
  search: (query: string) => CatalogItem[];
}

/** `recent` are the buyer's past orders, newest first. */
export function storefrontOf(
  items: readonly CatalogItem[],
  own: OwnGoods,
  recent: readonly Bill[],
): Storefront {
  const listings = listingsOf(items);
  const targets = new Map<string, MatchTarget>();
  listings.forEach((listing, itemKey) => {
    const target = recogniseGoods(listing, own);
    if (target) targets.set(itemKey, target);
  });

  const lastPrices = new Map<string, Paisa>();
  for (const { partnerItem, unitPricePaisa } of recent.flatMap((bill) => bill.items)) {
    if (partnerItem && !lastPrices.has(partnerItem)) lastPrices.set(partnerItem, unitPricePaisa);
  }
  return {
    categories: categoriesOf(items),
    listings,
    targets,
    lastPrices,
    search: searchOf(items, (item) => own.products.get(ownProductId({ targets }, item) ?? '')),
  };
}

/** The buyer's own product for an item, by whichever of its units is mapped. */
export function ownProductId(
  { targets }: Pick<Storefront, 'targets'>,
  item: CatalogItem,
): string | undefined {
  return item.offers.map(({ itemKey }) => targets.get(itemKey)).find(Boolean)?.productId;
}

function searchOf(
  items: readonly CatalogItem[],
  ownProduct: (item: CatalogItem) => Product | undefined,
): Storefront['search'] {
  const keyed = items
    .map((item) => ({
      item,
      key: matchKey([item.name, item.category, ownProduct(item)?.name].join(' ')),
    }))
    .sort((a, b) => compareText(a.key, b.key));
  let sounds: SoundIndex<(typeof keyed)[number]> | undefined;
  const withCode = indexByCode(
    items.map((item) => ({
      item,
      barcodes: [...item.offers, ownProduct(item)].flatMap((coded) => coded?.barcodes ?? []),
      packs: [],
    })),
  );
  return (query) => {
    if (query === '') return keyed.map(({ item }) => item);
    sounds ??= new SoundIndex(keyed, goodsSynonyms);
    const coded = new Set(withCode(query).map(({ product }) => product.item));
    const matches = wordMatcher(query);
    const exact = keyed.filter(({ item, key }) => matches(key) || coded.has(item));
    return exact.concat(...sounds.soundingLike(query)).map(({ item }) => item);
  };
}
