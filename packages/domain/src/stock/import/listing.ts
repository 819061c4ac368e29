import { id } from '../../fields/stored';
import type { Paisa } from '../../money/amount';
import type { Quantity } from '../../money/quantity';
import { matchKey } from '../../text/search';
import { hasBadCheckDigit } from '../barcode/code';
import type { FormPack } from '../packs';
import { distinctCodes, MAX_BARCODES, MAX_PACKS, type Product } from '../product';
import { DEFAULT_UNIT, isSoldLoose, PACK_UNITS } from '../units';
import {
  type CellReader,
  readAmount,
  readBarcode,
  readLabel,
  readPackSize,
  readShelfLife,
  readSku,
  readStock,
  readThreshold,
  readYesOrNo,
  splitBarcodes,
} from './cells';
import type { ColumnRole } from './headings';
import type { RowReader } from './row-reader';
import { withSecondUnit } from './second-unit';
import { unitNamed, usualUnitFor } from './unit-words';

/** A row's prices and quantities, with the one unit that they are all in. */
export interface RowFigures {
  unit?: string;
  salePricePaisa?: Paisa;
  costPaisa?: Paisa;
  wholesalePricePaisa?: Paisa;
  stockQty?: Quantity;
  lowStockAt?: Quantity;
}

/** People write the unit into the cell too: "20 kg", "75/kg", "৭৫ টাকা কেজি". */
const WITH_UNIT = /^(.{1,30}?) ?(?:\/ ?|per |প্রতি )?(\p{L}[\p{L}\p{M}.]*)$/u;

/** Units that goods are often stocked in but not priced in: 2 sacks, at 75 a kg. */
const SELDOM_PRICED: readonly string[] = [...PACK_UNITS, 'gram'];

function splitUnit(text: string, read: CellReader<number>): [bare: string, unit?: string] {
  if (/\d$/.test(text)) return [text];
  const [, bare, word] = WITH_UNIT.exec(text) ?? [];
  const unit = word && usualUnitFor(word);
  return unit && bare && 'value' in read(bare) ? [bare, unit] : [text];
}

function rowFiguresIn(reader: RowReader): RowFigures {
  const named = reader.value('unit', readLabel);
  let unit = named && unitNamed(named);

  function figure(role: ColumnRole, read: CellReader<number>): number | undefined {
    const text = reader.text(role);
    if (!text) return undefined;
    const [bare, own = named ? undefined : reader.headedUnit(role)] = splitUnit(text, read);
    if (!unit && own && role !== 'price' && SELDOM_PRICED.includes(own)) {
      reader.note({ role, text, cause: 'unitGuessed', outcome: 'kept' });
    }
    unit ??= own;
    if (!own || own === unit) return reader.value(role, read, bare);
    reader.note({ role, text, cause: 'otherUnit', outcome: 'cellLeftOut' });
    return undefined;
  }

  const figures = {
    // Other programs write 0 for a price that nobody typed.
    salePricePaisa: [figure('price', readAmount), figure('regularPrice', readAmount)].find(Boolean),
    costPaisa: figure('cost', readAmount) || undefined,
    wholesalePricePaisa: figure('wholesalePrice', readAmount) || undefined,
    stockQty: figure('stock', readStock),
    lowStockAt: figure('lowStock', readThreshold),
  };
  return { ...figures, unit };
}

/** A new pack with no price costs what its units do. */
export type ListedPack = Omit<FormPack, 'pricePaisa'> & { pricePaisa?: Paisa };

/** What one row says about a product. What it leaves out stays as it is. */
export interface Listing
  extends
    RowFigures,
    Partial<
      Pick<
        Product,
        | 'id'
        | 'sku'
        | 'category'
        | 'published'
        | 'archived'
        | 'lowStockOff'
        | 'hasExpiry'
        | 'shelfLifeDays'
      >
    > {
  row: number;
  name: string;
  barcodes: string[];
  /** All of the product's packs. */
  packs?: ListedPack[];
  /** One pack, to join those that the product has. */
  extraPack?: ListedPack;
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

/** Gives all of the row's packs or none, so that one bad cell never removes a product's pack. */
function packsIn(reader: RowReader, unit = ''): ListedPack[] | undefined {
  const taken = new Set([unit.toLowerCase()]);
  const names = reader.texts('packName').slice(0, MAX_PACKS);
  const packs = names.flatMap((text, nth): ListedPack[] => {
    const name = reader.value('packName', readLabel, text);
    if (!name) return [];
    const key = matchKey(unitNamed(name));
    if (taken.has(key)) {
      reader.note({ role: 'packName', text, cause: 'repeated', outcome: 'cellLeftOut' });
      return [];
    }
    taken.add(key);
    const factor = reader.needed('packSize', readPackSize, reader.text('packSize', nth));
    const price = reader.text('packPrice', nth);
    const pricePaisa = reader.value('packPrice', readAmount, price);
    const wholesale = reader.text('packWholesalePrice', nth);
    const wholesalePricePaisa = reader.value('packWholesalePrice', readAmount, wholesale);
    const barcodes = barcodesIn(reader, 'packBarcodes', reader.text('packBarcodes', nth));
    if (factor === undefined || (price && pricePaisa === undefined)) return [];
    // Our own export leaves the price empty only for a pack that follows the unit's.
    const isAutoPriced = !price && reader.hasColumn('packPrice', nth) && reader.text('id') !== '';
    return [
      { name: unitNamed(name), factor, pricePaisa, isAutoPriced, wholesalePricePaisa, barcodes },
    ];
  });
  return packs.length > 0 && packs.length === names.filter(Boolean).length ? packs : undefined;
}

function withSecondUnitIn(reader: RowReader, figures: RowFigures): RowFigures {
  const { unit = DEFAULT_UNIT } = figures;
  const named = reader.value('secondUnit', readLabel);
  if (!named || unitNamed(named) === unit) return figures;
  const rate = reader.needed('conversionRate', readPackSize);
  if (rate === undefined) return figures;
  const packed = withSecondUnit(figures, unitNamed(named), rate);
  // Grams need no pack, since any part of a kg can be sold.
  if (!packed && !isSoldLoose(unit)) {
    reader.note({ role: 'secondUnit', text: named, cause: 'inexactPack', outcome: 'cellLeftOut' });
  }
  return packed ?? figures;
}

export function listingIn(reader: RowReader, name: string): Listing {
  const exportedId = reader.text('id').toLowerCase();
  const figures = withSecondUnitIn(reader, rowFiguresIn(reader));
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
    lowStockOff: reader.value('lowStockOff', readYesOrNo),
    hasExpiry: reader.value('hasExpiry', readYesOrNo),
    shelfLifeDays: reader.value('shelfLife', readShelfLife),
  };
}
