import { id } from '../../fields/stored';
import { matchKey } from '../../text/search';
import { hasBadCheckDigit } from '../barcode/code';
import { distinctCodes, MAX_BARCODES, MAX_PACKS, type Pack, type Product } from '../product';
import {
  readAmount,
  readBarcode,
  readLabel,
  readPackSize,
  readSku,
  readYesOrNo,
  splitBarcodes,
} from './cells';
import { type RowFigures, rowFiguresIn } from './figures';
import type { RowReader } from './row-reader';
import { unitNamed } from './unit-words';

/** What one row says about a product. What it leaves out stays as it is. */
export interface Listing extends RowFigures, Partial<Omit<Product, 'updatedAt' | 'photoId'>> {
  row: number;
  name: string;
  barcodes: string[];
  /** Chooses the unit of a new product, when the row names none. */
  isByWeight?: boolean;
}

function barcodesIn(reader: RowReader, role: 'barcodes' | 'packBarcodes', text: string): string[] {
  // Other programs write 0 for a product that has no code.
  const typed = splitBarcodes(text).filter((code) => !/^0+$/.test(code));
  if (typed.length > MAX_BARCODES) {
    reader.note({ role, text, cause: 'tooManyBarcodes', outcome: 'cellLeftOut' });
    return [];
  }
  const codes = distinctCodes(typed.flatMap((code) => reader.value(role, readBarcode, code) ?? []));
  for (const code of codes.filter(hasBadCheckDigit)) {
    reader.note({ role, text: code, cause: 'badCheckDigit', outcome: 'kept' });
  }
  return codes;
}

/** All of the row's packs or none, so that one bad cell never takes a pack off a product. */
function packsIn(reader: RowReader, unit = ''): Pack[] | undefined {
  const taken = new Set([unit.toLowerCase()]);
  const names = reader.texts('packName').slice(0, MAX_PACKS);
  const packs = names.flatMap((text, nth): Pack[] => {
    const name = reader.value('packName', readLabel, text);
    if (!name) return [];
    const key = matchKey(unitNamed(name));
    if (taken.has(key)) {
      reader.note({ role: 'packName', text, cause: 'repeated', outcome: 'cellLeftOut' });
      return [];
    }
    taken.add(key);
    const factor = reader.needed('packSize', readPackSize, reader.text('packSize', nth));
    const pricePaisa = reader.needed('packPrice', readAmount, reader.text('packPrice', nth));
    const wholesale = reader.text('packWholesalePrice', nth);
    const wholesalePricePaisa = reader.value('packWholesalePrice', readAmount, wholesale);
    const barcodes = barcodesIn(reader, 'packBarcodes', reader.text('packBarcodes', nth));
    if (factor === undefined || pricePaisa === undefined) return [];
    return [{ name: unitNamed(name), factor, pricePaisa, wholesalePricePaisa, barcodes }];
  });
  return packs.length > 0 && packs.length === names.filter(Boolean).length ? packs : undefined;
}

export function listingIn(reader: RowReader, name: string): Listing {
  const exportedId = reader.text('id').toLowerCase();
  const figures = rowFiguresIn(reader);
  return {
    row: reader.row,
    name,
    id: exportedId ? id.safeParse(exportedId).data : undefined,
    sku: reader.value('sku', readSku),
    ...figures,
    isByWeight: reader.value('byWeight', readYesOrNo),
    category: reader.value('category', readLabel),
    barcodes: barcodesIn(reader, 'barcodes', reader.texts('barcodes').join('|')),
    packs: packsIn(reader, figures.unit),
    published: reader.value('published', readYesOrNo),
    archived: reader.value('archived', readYesOrNo),
  };
}
