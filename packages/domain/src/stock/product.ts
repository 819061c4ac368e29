import { z } from 'zod';
import { shelfLifeDays } from '../documents/expiry';
import { id, label, name, paisa, positiveQuantity, quantity, recordBase } from '../fields/stored';
import type { Paisa } from '../money/amount';
import { scale } from '../money/arithmetic';
import { codeKey } from './barcode/code';

export const MAX_BARCODES = 20;
export const MAX_PACKS = 10;
const MAX_FORMER_NAMES = 10;

const barcodes = z.array(label).max(MAX_BARCODES);

export const packSchema = z.object({
  name: label,
  /** Base units in one pack. */
  factor: positiveQuantity,
  pricePaisa: paisa,
  wholesalePricePaisa: paisa.optional(),
  barcodes,
});

/** Stock and cost are not here: they are folded from the product's moves. */
export const productSchema = recordBase.extend({
  name,
  /** What it was called before being renamed in the app, so that an older file still finds it. */
  formerNames: z.array(name).max(MAX_FORMER_NAMES).optional(),
  unit: label,
  salePricePaisa: paisa,
  wholesalePricePaisa: paisa.optional(),
  lowStockAt: quantity.optional(),
  /** With no `lowStockAt`, it gets no automatic level either. */
  lowStockOff: z.boolean().optional(),
  /** Its purchases and counts ask for a date. */
  hasExpiry: z.boolean().optional(),
  shelfLifeDays: shelfLifeDays.optional(),
  category: label.optional(),
  /** The product's code in the file that it was imported from. */
  sku: label.optional(),
  photoId: id.optional(),
  barcodes,
  packs: z.array(packSchema).max(MAX_PACKS),
  published: z.boolean(),
  archived: z.boolean(),
  /** The import that added it was undone. The record stays, as another phone may have sold it. */
  removed: z.boolean().optional(),
});

export type Pack = z.infer<typeof packSchema>;
export type Product = z.infer<typeof productSchema>;

/** A product keeps only the first spelling of a code. */
export function distinctCodes(codes: string[]): string[] {
  if (codes.length < 2) return codes;
  const keys = codes.map(codeKey);
  return codes.filter((code, index) => keys.indexOf(codeKey(code)) === index);
}

/** The product's former names, oldest first, once it is given a new name. */
export function formerNamesAfter(product: Product, newName = product.name): string[] | undefined {
  if (newName === product.name) return product.formerNames;
  const others = product.formerNames?.filter((former) => former !== newName) ?? [];
  return [...others, product.name].slice(-MAX_FORMER_NAMES);
}

/** A removed product is shown nowhere. If it turns out to have stock moves, it is only archived. */
export function isRemoved(product: Product, stock: ReadonlyMap<string, unknown>): boolean {
  return product.removed === true && product.archived && !stock.has(product.id);
}

interface Margin {
  /** Below zero when the price is under the cost. */
  profitPaisa: Paisa;
  /** Of the price, to one decimal. */
  percent: number;
}

export function marginOf(pricePaisa?: Paisa, costPaisa?: Paisa): Margin | undefined {
  if (!pricePaisa || costPaisa === undefined) return undefined;
  const profitPaisa = pricePaisa - costPaisa;
  return { profitPaisa, percent: scale(profitPaisa, 1000, pricePaisa) / 10 };
}
