import { groupBy } from '../../collections';
import { matchKey } from '../../text/search';
import { codeKey, hasBadCheckDigit } from '../barcode/code';
import { isInStoreCode } from '../barcode/in-store';
import type { Product } from '../product';
import type { Listing } from './listing';

/** What tells one product from another, as match keys. */
export interface Identity {
  id?: string;
  sku?: string;
  /** The SKU may be only the number of its row. */
  isNumbered: boolean;
  /** Its name, and then any former names that the file still uses. */
  names: [string, ...string[]];
  /** Of a product's codes, only those that the file has somewhere. */
  codes: string[];
  /** Two makers' codes tell products apart. The shop's own labels do not. */
  hasMakersCode: boolean;
}

function identityOf({ id, sku, name, barcodes }: Listing | Product, trusted = barcodes): Identity {
  return {
    id,
    // A spreadsheet drops the zeros that a SKU starts with.
    sku: sku && matchKey(sku).replace(/^0+(?=.)/, ''),
    isNumbered: false,
    names: [matchKey(name)],
    codes: barcodes.map(codeKey),
    hasMakersCode: !trusted.every(isInStoreCode),
  };
}

/** Marks SKUs that are small numbers, or that count up from row to row: P-101, P-102. */
function markRowNumbers(rows: readonly Identity[]): void {
  const numbers = rows.map(({ sku = '' }) => Number(/\d+$/.exec(sku)?.[0]));
  const steps = numbers.filter((number, index) => number - 1 === numbers[index - 1]).length;
  const isCounting = steps >= rows.length / 2;
  for (const row of rows) row.isNumbered = isCounting || /^\d{1,3}$/.test(row.sku ?? '');
}

/** The rows of a file and the shop's products, each as far as the other side can recognise it. */
export function identitiesOf(
  listings: readonly Listing[],
  products: readonly Product[],
): { listed: Map<Listing, Identity>; stored: Map<Product, Identity> } {
  const listed = new Map(listings.map((listing) => [listing, identityOf(listing)]));
  // A stored code with a bad check digit proves nothing, since the file may be correcting it.
  const stored = new Map(
    products.map((product) => [
      product,
      identityOf(
        product,
        product.barcodes.filter((code) => !hasBadCheckDigit(code)),
      ),
    ]),
  );
  const rows = [...listed.values()];
  const rowsByName = groupBy(rows, ({ names }) => names[0]);
  const storedByName = groupBy(stored.values(), ({ names }) => names[0]);

  const listedCodes = new Set(rows.flatMap(({ codes }) => codes));
  const lacksProduct = (name: string): boolean =>
    (rowsByName.get(name)?.length ?? 0) > (storedByName.get(name)?.length ?? 0);
  for (const [{ formerNames = [] }, identity] of stored) {
    identity.codes = identity.codes.filter((code) => listedCodes.has(code));
    if (rowsByName.has(identity.names[0])) continue;
    identity.names.push(...formerNames.map(matchKey).filter(lacksProduct));
  }

  markRowNumbers(rows);
  if (isRenumbered(rows, [...stored.values()])) {
    for (const row of rows) if (row.isNumbered) row.sku = undefined;
  }
  return { listed, stored };
}

/** Whether a product is in the file under another number, while its own has gone to another row. */
function isRenumbered(rows: readonly Identity[], stored: readonly Identity[]): boolean {
  const listedNames = new Set(rows.map(({ names }) => names[0]));
  const listedSkus = new Set(rows.map(({ sku }) => sku));
  const listedPairs = new Set(rows.map(({ sku, names }) => `${sku}\n${names[0]}`));
  return stored.some(
    ({ sku, names }) =>
      sku !== undefined &&
      listedSkus.has(sku) &&
      names.some((name) => listedNames.has(name)) &&
      !names.some((name) => listedPairs.has(`${sku}\n${name}`)),
  );
}
