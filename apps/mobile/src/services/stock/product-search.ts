import { codeKey } from '@jorakhata/domain/stock/barcode/code';
import type { Product } from '@jorakhata/domain/stock/product';
import { compareText } from '@jorakhata/domain/text/order';
import { matchKey, wordMatcher } from '@jorakhata/domain/text/search';
import { TableMap } from '@/database/table-map';

type Products = ReadonlyMap<string, Product>;

interface Entry {
  product: Product;
  name: string;
  codes: string;
}

/** Shorter text is not looked for in codes: the 500 of "sugar 500" is inside many barcodes. */
const PART_OF_A_CODE = /^\S{4,}$/;

let index: { products: Products; entries: Entry[] } = { products: new Map(), entries: [] };

/** Unarchived products that match by name, barcode or SKU, in order of name. */
export function searchProducts(products: Products, query: string): Product[] {
  return searchAllProducts(products, query).filter(({ archived }) => !archived);
}

/** The same search, with archived products too. */
export function searchAllProducts(products: Products, query: string): Product[] {
  const matchesName = wordMatcher(query);
  // Part of a code is found as it was typed, and a whole one in any of its spellings.
  const [part, whole] = [matchKey(query), matchKey(codeKey(query))];
  const mayBePart = PART_OF_A_CODE.test(part);
  const mayBeWhole = whole !== part && PART_OF_A_CODE.test(whole);
  const matchesCode = (codes: string): boolean =>
    (mayBePart && codes.includes(part)) || (mayBeWhole && codes.includes(whole));
  return entriesOf(products)
    .filter(({ name, codes }) => matchesName(name) || matchesCode(codes))
    .map(({ product }) => product);
}

export function productsNamed(products: Products, name: string): Product[] {
  const key = matchKey(name);
  return entriesOf(products)
    .filter((entry) => entry.name === key)
    .map(({ product }) => product);
}

/** A product that did not change keeps its entry and its place, so one edit costs little. */
function entriesOf(products: Products): Entry[] {
  if (products === index.products) return index.entries;
  const editedIds = new Set(TableMap.changedKeys(index.products, products));
  const entries = index.entries.filter(({ product }) => !editedIds.has(product.id));
  for (const id of editedIds) {
    const product = products.get(id);
    if (product) entries.push(entryOf(product));
  }
  entries.sort((a, b) => compareText(a.name, b.name) || compareText(a.product.id, b.product.id));
  index = { products, entries };
  return entries;
}

function entryOf(product: Product): Entry {
  const barcodes = [product, ...product.packs].flatMap((each) => each.barcodes);
  const codes = [product.sku, ...barcodes, ...barcodes.map(codeKey)].join(' ');
  return { product, name: matchKey(product.name), codes: matchKey(codes) };
}
