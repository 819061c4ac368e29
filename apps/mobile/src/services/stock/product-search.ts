import { oncePerObject } from '@jorakhata/domain/collections';
import { codeKey } from '@jorakhata/domain/stock/barcode/code';
import { goodsSynonyms, readGoodsName } from '@jorakhata/domain/stock/goods-name';
import { nameKeyOf } from '@jorakhata/domain/stock/name-key';
import type { Product } from '@jorakhata/domain/stock/product';
import { doubleMatcher } from '@jorakhata/domain/stock/similar-goods';
import { compareText } from '@jorakhata/domain/text/order';
import { keyFinder, matchKey, wordMatcher } from '@jorakhata/domain/text/search';
import { SoundIndex } from '@jorakhata/domain/text/sound-search';
import { TableMap } from '@/database/table-map';

type Products = ReadonlyMap<string, Product>;

interface Entry {
  product: Product;
  /** The name's match key. */
  key: string;
}

/** The lowest comes first. */
type Rank = (product: Product) => number;

/** Shorter text is not looked for in codes: the 500 of "sugar 500" is inside many barcodes. */
const PART_OF_A_CODE = /^\S{4,}$/;
const NOT_A_FIGURE = /\D/;

let index: { products: Products; entries: Entry[] } = { products: new Map(), entries: [] };
const sounds = new SoundIndex<Entry>([], goodsSynonyms);

const byName = oncePerObject((entries: Entry[]) => keyFinder(entries, ({ key }) => key));
const byCode = oncePerObject((entries: Entry[]) => keyFinder(entries, codesOf));
/** Few codes have letters, so a search for a word need not work out the others. */
const byLetteredCode = oncePerObject((entries: Entry[]) => byCode(entries.filter(hasLetteredCode)));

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
  const coded = new Set(withCode(entriesOf(products), query));
  const alike = sounds.soundingLike(query).map((all) => all.filter((each) => !coded.has(each)));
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
  const entries = entriesOf(products);
  const [longest] = matchKey(query)
    .split(' ')
    .sort((a, b) => b.length - a.length);
  if (!longest) return entries;
  const matchesName = wordMatcher(query);
  const named = byName(entries)(longest).filter(({ key }) => matchesName(key));
  const coded = withCode(entries, query);
  return coded.length > 0 ? [...new Set(named.concat(coded))].sort(compareEntries) : named;
}

/** Part of a code is found as it was typed, and a whole one in any of its spellings. */
function withCode(entries: Entry[], query: string): Entry[] {
  return [...new Set([matchKey(query), matchKey(codeKey(query))])]
    .filter((code) => PART_OF_A_CODE.test(code))
    .flatMap((code) => (hasLetters(code) ? byLetteredCode : byCode)(entries)(code));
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
    const entry = { product, key: nameKeyOf(product) };
    entries.push(entry);
    sounds.add(entry);
  }
  index = { products, entries: entries.sort(compareEntries) };
  return entries;
}

function compareEntries(a: Entry, b: Entry): number {
  if (a.key === b.key) return compareText(a.product.id, b.product.id);
  return a.key < b.key ? -1 : 1;
}

function hasLetters(code: string): boolean {
  return NOT_A_FIGURE.test(code);
}

function hasLetteredCode({ product }: Entry): boolean {
  return (
    (product.sku !== undefined && hasLetters(product.sku)) || barcodesOf(product).some(hasLetters)
  );
}

function codesOf({ product }: Entry): string {
  const barcodes = barcodesOf(product);
  return matchKey([product.sku, ...barcodes, ...barcodes.map(codeKey)].join(' '));
}

function barcodesOf({ barcodes, packs }: Product): string[] {
  return packs.length > 0 ? barcodes.concat(...packs.map((pack) => pack.barcodes)) : barcodes;
}
