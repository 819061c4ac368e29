import { z } from 'zod';
import { shelfLifeDays } from '../documents/expiry';
import { problem } from '../fields/problem';
import {
  day,
  id,
  label,
  name,
  paisa,
  positiveQuantity,
  quantity,
  signedQuantity,
} from '../fields/stored';
import { orBlank, typedAmount, typedQuantity, typedText } from '../fields/typed';
import type { Paisa } from '../money/amount';
import { lineTotal, scale } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import { toLatinDigits } from '../text/language';
import { matchKey } from '../text/search';
import { typedBarcode } from './barcode/code';
import { distinctCodes, type Pack, packSchema } from './product';

const typedBarcodes = z
  .array(orBlank(typedBarcode))
  .transform((typed) => distinctCodes(typed.filter((code) => code !== undefined)));

export const typedShelfLife = typedQuantity(positiveQuantity)
  .transform((qty) => qty / ONE)
  .pipe(shelfLifeDays);

export const productFormSchema = z
  .object({
    name: typedText(name),
    salePricePaisa: typedAmount(paisa),
    unit: typedText(label),
    unitCostPaisa: orBlank(typedAmount(paisa)),
    qty: orBlank(typedQuantity(signedQuantity)),
    lowStockAt: orBlank(typedQuantity(quantity)),
    barcodes: typedBarcodes,
    packs: z.array(packSchema.extend({ isAutoPriced: z.boolean().optional() })),
    hasExpiry: z.boolean().optional(),
    shelfLifeDays: orBlank(typedShelfLife),
    expiresOn: orBlank(day),
    category: orBlank(typedText(label)),
    photoId: orBlank(id),
    wholesalePricePaisa: orBlank(typedAmount(paisa)),
    published: z.boolean(),
  })
  .refine(({ unit, packs }) => packs.every((pack) => matchKey(pack.name) !== matchKey(unit)), {
    ...problem('repeated'),
    path: ['unit'],
  });

export type TypedProduct = z.input<typeof productFormSchema>;
export type FilledProduct = z.output<typeof productFormSchema>;

/** Stock and cost come from the product's history, so once known they cannot be left blank. */
export function productEditSchemaFor(opened: TypedProduct): typeof productFormSchema {
  return productFormSchema.superRefine((filled, context) => {
    for (const field of ['unitCostPaisa', 'qty'] as const) {
      if (opened[field] === '' || filled[field] !== undefined) continue;
      context.addIssue({ code: 'custom', path: [field], message: problem('required').error });
    }
  });
}

/**
 * Only what the user changed. A stock figure that was merely shown must not become a count, which
 * would wipe out what was sold meanwhile.
 */
export function productEditsOf(
  opened: TypedProduct,
  typed: TypedProduct,
  filled: FilledProduct,
): Partial<FilledProduct> {
  const edits: Partial<FilledProduct> = { ...filled };
  for (const field of productFormSchema.keyof().options) {
    if (JSON.stringify(opened[field]) === JSON.stringify(typed[field])) delete edits[field];
  }
  return edits;
}

type TypedPack = Record<Exclude<keyof Pack, 'barcodes'>, string> & { barcodes: string[] };

/** A pack's price defaults to that of its units. Names are unique, as bill lines refer to them. */
export function packFormSchema(
  takenNames: readonly string[],
  unitPricePaisa: Paisa | undefined,
): z.ZodType<Pack, TypedPack> {
  const taken = takenNames.map(matchKey);
  return z
    .object({
      name: typedText(label).refine(
        (typed) => !taken.includes(matchKey(typed)),
        problem('repeated'),
      ),
      factor: typedQuantity(positiveQuantity),
      pricePaisa: unitPricePaisa === undefined ? typedAmount(paisa) : orBlank(typedAmount(paisa)),
      wholesalePricePaisa: orBlank(typedAmount(paisa)),
      barcodes: typedBarcodes,
    })
    .transform((pack): Pack => ({
      ...pack,
      pricePaisa: pack.pricePaisa ?? lineTotal(pack.factor, unitPricePaisa ?? 0),
    }))
    .pipe(packSchema);
}

/** Turns typed full packs and loose units into one quantity in base units. */
export function packedQuantityFormSchema(
  factor: Quantity,
  range: z.ZodNumber,
): z.ZodType<{ qty: Quantity }, { packQty: string; qty: string }> {
  const part = orBlank(typedQuantity(quantity));
  return z
    .object({ packQty: part, qty: part })
    .refine(({ packQty, qty }) => (packQty ?? qty) !== undefined, {
      ...problem('required'),
      path: ['qty'],
    })
    .transform(({ packQty = 0, qty = 0 }) => ({ qty: scale(packQty, factor, ONE) + qty }))
    .pipe(z.object({ qty: range }));
}

export const lowStockFormSchema = z.object({ lowStockAt: typedQuantity(quantity) });

/** One row of the list that changes many products. A blank level is not a typed one. */
export const priceAndLevelFormSchema = z.object({
  salePricePaisa: productFormSchema.shape.salePricePaisa,
  lowStockAt: productFormSchema.shape.lowStockAt,
});

/** Blank or zero orders none. */
export const reorderQtyFormSchema = z.object({ qty: orBlank(typedQuantity(quantity)) });

/** Prefills a new product from a search that found nothing. */
export function nameOrBarcode(query: string): { name?: string; barcode?: string } {
  const digits = toLatinDigits(query.trim());
  return /^\d{6,14}$/.test(digits) ? { barcode: digits } : { name: query.trim() };
}
