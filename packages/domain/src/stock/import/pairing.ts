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
  hasSoundCode: boolean;
}

interface Clue {
  keysOf: (identity: Identity) => string[];
  rulesOut?: (listed: Identity, held: Identity) => boolean;
}

function identityOf({ id, sku, name, barcodes }: Listing | Product): Identity {
  return {
    id,
    sku: sku && matchKey(sku),
    name: matchKey(name),
    codes: barcodes.map(codeKey),
    hasSoundCode: !barcodes.every(hasBadCheckDigit),
  };
}

/** A mistyped code that the file now corrects does not make it another product. */
function codesDiffer(listed: Identity, held: Identity): boolean {
  const isShared = listed.codes.some((code) => held.codes.includes(code));
  return listed.codes.length > 0 && held.hasSoundCode && !isShared;
}

/** A spreadsheet drops the zeros that a SKU starts with. */
function skusDiffer(...pair: [Identity, Identity]): boolean {
  const [listed, held] = pair.map(({ sku }) => sku?.replace(/^0+/, ''));
  return listed !== undefined && held !== undefined && listed !== held;
}

/** The surest first. An id or SKU with its name comes ahead of it alone, because people copy rows. */
const CLUES: readonly Clue[] = [
  { keysOf: ({ id, name }) => (id ? [`${id}\n${name}`] : []) },
  { keysOf: ({ id }) => (id ? [id] : []) },
  { keysOf: ({ sku, name }) => (sku ? [`${sku}\n${name}`] : []) },
  { keysOf: ({ sku }) => (sku ? [sku] : []), rulesOut: codesDiffer },
  { keysOf: ({ name, codes }) => [[name, ...codes].join('\n')], rulesOut: skusDiffer },
  { keysOf: ({ name, codes }) => codes.map((code) => `${name}\n${code}`), rulesOut: skusDiffer },
  { keysOf: ({ name }) => [name], rulesOut: (a, b) => skusDiffer(a, b) || codesDiffer(a, b) },
  // Only a full product number says enough to give a product another name.
  { keysOf: ({ codes }) => codes.filter(hasGtinLength), rulesOut: skusDiffer },
];

/** Keeps a file of thousands of namesakes from being compared with every other. */
const MAX_TRIES = 100;

/**
 * Finds the product that each row stands for. No product is taken twice, and rows that are alike
 * take products that are alike in order, so the second "Soap" is the second "Soap" every time.
 */
export function pair(
  listings: readonly Listing[],
  products: Iterable<Product>,
): Map<Listing, Product> {
  const oldestFirst = [...products].sort((a, b) => compareText(a.id, b.id));
  const free = new Map(oldestFirst.map((product) => [product, identityOf(product)]));
  const pairs = new Map<Listing, Product>();
  if (free.size === 0) return pairs;
  const unpaired = new Map(listings.map((listing) => [listing, identityOf(listing)]));

  for (const { keysOf, rulesOut } of CLUES) {
    if (free.size === 0 || unpaired.size === 0) break;
    const byKey = new Map<string, Map<Product, Identity>>();
    for (const [product, held] of free) {
      for (const key of keysOf(held)) {
        byKey.set(key, (byKey.get(key) ?? new Map<Product, Identity>()).set(product, held));
      }
    }

    const take = (listed: Identity): Product | undefined => {
      let tries = 0;
      for (const key of keysOf(listed)) {
        for (const [product, held] of byKey.get(key) ?? []) {
          if (++tries > MAX_TRIES) return undefined;
          if (rulesOut?.(listed, held)) continue;
          for (const own of keysOf(held)) byKey.get(own)?.delete(product);
          return product;
        }
      }
      return undefined;
    };

    for (const [listing, listed] of unpaired) {
      const product = take(listed);
      if (!product) continue;
      pairs.set(listing, product);
      unpaired.delete(listing);
      free.delete(product);
    }
  }
  return pairs;
}
