import { codeKey } from '@jorakhata/domain/stock/barcode/code';
import { goodsSynonyms, readGoodsName } from '@jorakhata/domain/stock/goods-name';
import type { Product } from '@jorakhata/domain/stock/product';
import { doubleMatcher } from '@jorakhata/domain/stock/similar-goods';
import { compareText } from '@jorakhata/domain/text/order';
import { matchKey, wordMatcher } from '@jorakhata/domain/text/search';
import { SoundIndex } from '@jorakhata/domain/text/sound-search';
import { TableMap } from '@/database/table-map';

type Products = ReadonlyMap<string, Product>;

interface Entry {
  product: Product;
  /** The name's match key. */
  key: string;
  /** Whether it has a SKU or a barcode that words could be part of. */
  hasLettersInCode: boolean;
  /** Worked out when a search first needs them. */
  codes?: string;
}

/** The lowest comes first. */
type Rank = (product: Product) => number;

/** Shorter text is not looked for in codes: the 500 of "sugar 500" is inside many barcodes. */
const PART_OF_A_CODE = /^\S{4,}$/;
const NOT_A_FIGURE = /\D/;

let index: { products: Products; entries: Entry[] } = { products: new Map(), entries: [] };
const sounds = new SoundIndex<Entry>([], goodsSynonyms);

/**
 * Unarchived products that match by name, barcode or SKU, and then those that match by sound.
 * Equally good matches are in order of rank, and then of name.
 */
export function searchProducts(products: Products, query: string, rankOf?: Rank): Product[] {
  return searchAllProducts(products, query, rankOf).filter(({ archived }) => !archived);
}

/** The same search, with archived products too. */
export function searchAllProducts(products: Products, query: string, rankOf?: Rank): Product[] {
  const exact = exactEntries(products, query);
  const matchesCode = codeMatcher(query);
  const alike = sounds.soundingLike(query).map((all) => all.filter((each) => !matchesCode(each)));
  const groups = [exact, ...alike].map((entries) =>
    (rankOf ? ranked(entries, rankOf) : entries).map(({ product }) => product),
  );
  return groups.reduce((all, group) => all.concat(group));
}

/** The one product that a text names as typed. Sound alone never settles which is meant. */
export function onlyProductFor(products: Products, query: string): Product | undefined {
  const exact = exactEntries(products, query);
  const [first, another] = exact.filter(({ product }) => !product.archived);
  return another ? undefined : first?.product;
}

/** Products whose name is this text, or has it as its first word: "555" and "555 Gold". */
export function productsCalled(products: Products, text: string): Product[] {
  const start = `${matchKey(text)} `;
  const called = entriesOf(products).filter(
    ({ key, product }) => `${key} `.startsWith(start) && !product.archived,
  );
  const exactly = called.filter(({ key }) => `${key} ` === start);
  return (exactly.length > 0 ? exactly : called).map(({ product }) => product);
}

/** Another product, archived or not, that a product of this name may be a double of. */
export function doubleOf(products: Products, name: string, ownId?: string): Product | undefined {
  const key = matchKey(name);
  const isOther = ({ product }: Entry): boolean =>
    product.id !== ownId && !(product.removed && product.archived);
  const same = entriesOf(products).find((entry) => entry.key === key && isOther(entry));
  if (same) return same.product;
  const word = readGoodsName(name).words.find((each) => !/\d/.test(each)) ?? '';
  const sharing = sounds.withWordLike(word).filter(isOther);
  return sharing.map(({ product }) => product).find(doubleMatcher(name));
}

function ranked(entries: readonly Entry[], rankOf: Rank): { product: Product }[] {
  return entries
    .map(({ product }) => ({ product, rank: rankOf(product) }))
    .sort((a, b) => a.rank - b.rank);
}

function exactEntries(products: Products, query: string): readonly Entry[] {
  if (query === '') return entriesOf(products);
  const [matchesName, matchesCode] = [wordMatcher(query), codeMatcher(query)];
  return entriesOf(products).filter((entry) => matchesName(entry.key) || matchesCode(entry));
}

/** Part of a code is found as it was typed, and a whole one in any of its spellings. */
function codeMatcher(query: string): (entry: Entry) => boolean {
  const [part, whole] = [matchKey(query), matchKey(codeKey(query))];
  const mayBePart = PART_OF_A_CODE.test(part);
  const mayBeWhole = whole !== part && PART_OF_A_CODE.test(whole);
  const isFigures = !NOT_A_FIGURE.test(part) || !NOT_A_FIGURE.test(whole);
  return (entry) => {
    if (!(mayBePart || mayBeWhole) || !(isFigures || entry.hasLettersInCode)) return false;
    const codes = (entry.codes ??= codesOf(entry.product));
    return (mayBePart && codes.includes(part)) || (mayBeWhole && codes.includes(whole));
  };
}

/** A product that did not change keeps its entry and its place, so one edit costs little. */
function entriesOf(products: Products): Entry[] {
  if (products === index.products) return index.entries;
  const editedIds = new Set(TableMap.changedKeys(index.products, products));
  const entries = index.entries.filter(({ product }) => !editedIds.has(product.id));
  sounds.remove(new Set(index.entries.filter(({ product }) => editedIds.has(product.id))));
  for (const id of editedIds) {
    const product = products.get(id);
    if (!product) continue;
    const entry = entryOf(product);
    entries.push(entry);
    sounds.add(entry);
  }
  entries.sort((a, b) => compareText(a.key, b.key) || compareText(a.product.id, b.product.id));
  index = { products, entries };
  return entries;
}

function entryOf(product: Product): Entry {
  const hasLettersInCode = barcodesOf(product)
    .concat(product.sku ?? [])
    .some((code) => NOT_A_FIGURE.test(code));
  return { product, key: matchKey(product.name), hasLettersInCode, codes: undefined };
}

function codesOf(product: Product): string {
  const barcodes = barcodesOf(product);
  return matchKey([product.sku, ...barcodes, ...barcodes.map(codeKey)].join(' '));
}

function barcodesOf({ barcodes, packs }: Product): string[] {
  return barcodes.concat(...packs.map((pack) => pack.barcodes));
}
