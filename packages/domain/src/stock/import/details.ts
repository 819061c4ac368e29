import { MAX_PAISA, type Paisa } from '../../money/amount';
import { lineTotal } from '../../money/arithmetic';
import { matchKey } from '../../text/search';
import { isInStoreCode } from '../barcode/in-store';
import { packsAtPrice } from '../packs';
import {
  distinctCodes,
  MAX_BARCODES,
  MAX_PACKS,
  type Pack,
  packSchema,
  type Product,
  productSchema,
} from '../product';
import type { AlertSetting } from '../status';
import { DEFAULT_UNIT } from '../units';
import type { ListedPack, Listing } from './listing';
import { unitNamed } from './unit-words';

export const detailsSchema = productSchema.omit({ id: true, updatedAt: true });

export type Details = Omit<Product, 'id' | 'updatedAt'>;

const COMPARED = Object.keys({ ...detailsSchema.shape, ...packSchema.shape });

/** Compares two products' details, or one field of each. Ids, times and key order do not count. */
export function isSame<Value>(one: Value, other: Value): boolean {
  return JSON.stringify(one, COMPARED) === JSON.stringify(other, COMPARED);
}

/** Keeps the shop's own spelling of a unit when the file names the same unit. */
function keepWord(unit: string, stored: string | undefined): string {
  return stored !== undefined && unitNamed(stored) === unit ? stored : unit;
}

/** A whole list replaces the stored codes, but not those on labels that the shop has printed. */
function joinCodes(listed: string[], stored: string[] = [], isWholeList = false): string[] {
  const codes =
    isWholeList && listed.length > 0
      ? [...listed, ...stored.filter(isInStoreCode)]
      : [...stored, ...listed];
  return distinctCodes(codes).slice(0, MAX_BARCODES);
}

function packsOf(listing: Listing, stored: Product | undefined, unitPricePaisa: Paisa): Pack[] {
  const current = stored ? packsAtPrice(stored, unitPricePaisa) : [];

  function complete(listed: ListedPack): Pack {
    const { name, factor, isAutoPriced, wholesalePricePaisa, barcodes } = listed;
    const named = current.find((pack) => unitNamed(pack.name) === name);
    const same = named?.factor === factor ? named : undefined;
    const ownPricePaisa = isAutoPriced ? undefined : (listed.pricePaisa ?? same?.pricePaisa);
    return {
      name: named?.name ?? name,
      factor,
      pricePaisa: ownPricePaisa ?? Math.min(lineTotal(factor, unitPricePaisa), MAX_PAISA),
      wholesalePricePaisa: wholesalePricePaisa ?? same?.wholesalePricePaisa,
      barcodes: joinCodes(barcodes, named?.barcodes, listing.id === stored?.id),
    };
  }

  if (listing.packs) return listing.packs.map(complete);
  const packs = listing.extraPack ? [...current, complete(listing.extraPack)] : current;
  return [...new Map(packs.map((pack) => [pack.name, pack])).values()].slice(0, MAX_PACKS);
}

/** A name given in the app stands against the older name in a file, unless the row has its id. */
function namesOf({ id, name }: Listing, stored?: Product): Pick<Details, 'name' | 'formerNames'> {
  if (!stored?.formerNames) return { name };
  const others = stored.formerNames.filter((former) => matchKey(former) !== matchKey(name));
  if (id !== stored.id && others.length < stored.formerNames.length) return { name: stored.name };
  return name === stored.name
    ? { name }
    : { name, formerNames: others.length > 0 ? others : undefined };
}

/** A listed level turns the alert on. */
function alertOf({ lowStockAt, lowStockOff }: Listing, stored?: Product): AlertSetting {
  if (lowStockAt !== undefined) return { lowStockAt };
  if (lowStockOff) return { lowStockAt, lowStockOff };
  return lowStockOff === false && stored?.lowStockOff ? { lowStockOff: undefined } : {};
}

/** A listed shelf life says that the goods expire. */
function shelfLifeOf({ hasExpiry, shelfLifeDays }: Listing, stored?: Product): Partial<Details> {
  if (shelfLifeDays) return { hasExpiry: true, shelfLifeDays };
  if (hasExpiry) return { hasExpiry };
  return hasExpiry === false && stored?.hasExpiry ? { hasExpiry, shelfLifeDays } : {};
}

/** The product as a row leaves it. */
export function detailsOf(listing: Listing, stored: Product | undefined): Details {
  const unit = listing.unit ?? stored?.unit ?? (listing.isByWeight ? 'kg' : DEFAULT_UNIT);
  const salePricePaisa = listing.salePricePaisa ?? stored?.salePricePaisa ?? 0;
  return {
    ...stored,
    ...namesOf(listing, stored),
    unit: keepWord(unit, stored?.unit),
    salePricePaisa,
    wholesalePricePaisa: listing.wholesalePricePaisa ?? stored?.wholesalePricePaisa,
    ...alertOf(listing, stored),
    ...shelfLifeOf(listing, stored),
    category: listing.category ?? stored?.category,
    sku: listing.sku ?? stored?.sku,
    barcodes: joinCodes(listing.barcodes, stored?.barcodes, listing.id === stored?.id),
    packs: packsOf(listing, stored, salePricePaisa),
    published: listing.published ?? stored?.published ?? false,
    archived: listing.archived ?? stored?.archived ?? false,
  };
}
