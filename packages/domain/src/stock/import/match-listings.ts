import { compareText } from '../../text/order';
import { hasGtinLength } from '../barcode/gtin';
import type { Product } from '../product';
import { identitiesOf, type Identity } from './identities';
import type { Listing } from './listing';

interface MatchRule {
  keysOf: (identity: Identity) => string[];
  rulesOut?: (listed: Identity, stored: Identity) => boolean;
}

function shareCode(listed: Identity, stored: Identity): boolean {
  return listed.codes.some((code) => stored.codes.includes(code));
}

function codesDiffer(listed: Identity, stored: Identity): boolean {
  return listed.hasMakersCode && stored.hasMakersCode && !shareCode(listed, stored);
}

function skusDiffer(listed: Identity, stored: Identity): boolean {
  return listed.sku !== undefined && stored.sku !== undefined && listed.sku !== stored.sku;
}

/** Whether one name is the other with words added, or with a slip of a letter or two put right. */
function isReworded(one: string, other: string): boolean {
  const [short, long] = one.length < other.length ? [one, other] : [other, one];
  if (short.split(' ').every((word) => long.split(' ').includes(word))) return true;
  let [start, end] = [0, 0];
  while (start < short.length && short[start] === long[start]) start++;
  while (start + end < short.length && short.at(-1 - end) === long.at(-1 - end)) end++;
  const changed = long.slice(start, long.length - end);
  return changed.length <= Math.min(2, long.length / 5) && !/\d/.test(changed);
}

/** A row number says where a row stands, and not what it is, so it needs other evidence. */
function skuIsNotEnough(listed: Identity, stored: Identity): boolean {
  if (codesDiffer(listed, stored)) return true;
  const isAlike = listed.names.some((name) => stored.names.some((old) => isReworded(name, old)));
  return listed.isNumbered && !isAlike && !shareCode(listed, stored);
}

const withNames = (names: string[], key: string | undefined): string[] =>
  key === undefined ? [] : names.map((name) => `${name}\n${key}`);

/** Most reliable first. An id or SKU with the name beats one alone, because people copy rows. */
const MATCH_RULES: readonly MatchRule[] = [
  { keysOf: ({ id, names }) => withNames(names, id) },
  { keysOf: ({ id }) => (id ? [id] : []) },
  { keysOf: ({ sku, names }) => withNames(names, sku) },
  {
    keysOf: ({ names, codes }) => withNames(names, codes.join()),
    rulesOut: (a, b) => skusDiffer(a, b) || codesDiffer(a, b),
  },
  { keysOf: ({ names, codes }) => codes.flatMap((code) => withNames(names, code)) },
  { keysOf: ({ names }) => names, rulesOut: codesDiffer },
  { keysOf: ({ sku }) => (sku ? [sku] : []), rulesOut: skuIsNotEnough },
  // A barcode alone can rename a product, so it must be a full product number.
  { keysOf: ({ codes }) => codes.filter(hasGtinLength), rulesOut: skusDiffer },
];

/** Avoids quadratic time on a file in which thousands of rows share a name. */
const MAX_TRIES = 100;

/**
 * Finds the product that each row stands for. No product is taken twice, and rows that are alike
 * take products that are alike in order, so the second "Soap" is the second "Soap" every time.
 */
export function matchListings(
  listings: readonly Listing[],
  products: readonly Product[],
): Map<Listing, Product> {
  const matches = new Map<Listing, Product>();
  if (products.length === 0) return matches;
  const oldestFirst = [...products].sort((a, b) => compareText(a.id, b.id));
  const { listed: unmatched, stored: free } = identitiesOf(listings, oldestFirst);

  for (const { keysOf, rulesOut } of MATCH_RULES) {
    if (free.size === 0 || unmatched.size === 0) break;
    const byKey = new Map<string, Map<Product, Identity>>();
    for (const [product, stored] of free) {
      for (const key of keysOf(stored)) {
        byKey.set(key, (byKey.get(key) ?? new Map<Product, Identity>()).set(product, stored));
      }
    }

    const take = (listed: Identity): Product | undefined => {
      let tries = 0;
      for (const key of keysOf(listed)) {
        for (const [product, stored] of byKey.get(key) ?? []) {
          if (++tries > MAX_TRIES) return undefined;
          if (rulesOut?.(listed, stored)) continue;
          for (const own of keysOf(stored)) byKey.get(own)?.delete(product);
          return product;
        }
      }
      return undefined;
    };

    for (const [listing, listed] of unmatched) {
      const product = take(listed);
      if (!product) continue;
      matches.set(listing, product);
      unmatched.delete(listing);
      free.delete(product);
    }
  }
  return matches;
}
