import { compareText } from '../../text/order';
import { matchKey } from '../../text/search';
import { codeKey, hasBadCheckDigit } from '../barcode/code';
import { hasGtinLength } from '../barcode/gtin';
import type { Product } from '../product';
import type { Listing } from './listing';

interface Identity {
  id?: string;
  sku?: string;
  name: string;
  codes: string[];
  hasValidCode: boolean;
}

interface MatchRule {
  keysOf: (identity: Identity) => string[];
  rulesOut?: (listed: Identity, stored: Identity) => boolean;
}

function identityOf({ id, sku, name, barcodes }: Listing | Product): Identity {
  return {
    id,
    sku: sku && matchKey(sku),
    name: matchKey(name),
    codes: barcodes.map(codeKey),
    hasValidCode: !barcodes.every(hasBadCheckDigit),
  };
}

/** A stored code with a bad check digit is ignored, since the file may be correcting it. */
function codesDiffer(listed: Identity, stored: Identity): boolean {
  const isShared = listed.codes.some((code) => stored.codes.includes(code));
  return listed.codes.length > 0 && stored.hasValidCode && !isShared;
}

/** A spreadsheet drops the zeros that a SKU starts with. */
function skusDiffer(...pair: [Identity, Identity]): boolean {
  const [listed, stored] = pair.map(({ sku }) => sku?.replace(/^0+/, ''));
  return listed !== undefined && stored !== undefined && listed !== stored;
}

/** Most reliable first. An id or SKU with the name beats one alone, because people copy rows. */
const MATCH_RULES: readonly MatchRule[] = [
  { keysOf: ({ id, name }) => (id ? [`${id}\n${name}`] : []) },
  { keysOf: ({ id }) => (id ? [id] : []) },
  { keysOf: ({ sku, name }) => (sku ? [`${sku}\n${name}`] : []) },
  { keysOf: ({ sku }) => (sku ? [sku] : []), rulesOut: codesDiffer },
  { keysOf: ({ name, codes }) => [[name, ...codes].join('\n')], rulesOut: skusDiffer },
  { keysOf: ({ name, codes }) => codes.map((code) => `${name}\n${code}`), rulesOut: skusDiffer },
  { keysOf: ({ name }) => [name], rulesOut: (a, b) => skusDiffer(a, b) || codesDiffer(a, b) },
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
  products: Iterable<Product>,
): Map<Listing, Product> {
  const oldestFirst = [...products].sort((a, b) => compareText(a.id, b.id));
  const free = new Map(oldestFirst.map((product) => [product, identityOf(product)]));
  const matches = new Map<Listing, Product>();
  if (free.size === 0) return matches;
  const unmatched = new Map(listings.map((listing) => [listing, identityOf(listing)]));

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
