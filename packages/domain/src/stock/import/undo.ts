import { z } from 'zod';
import type { CountItem } from '../../documents/stock';
import { id, paisa, signedQuantity } from '../../fields/stored';
import { packsAtPrice } from '../packs';
import { distinctCodes, MAX_BARCODES, type Product } from '../product';
import { type Details, detailsSchema, isSame } from './details';

/** What an import did to one product. */
export const importedSchema = z.object({
  id,
  /** Absent for a product that the import added. */
  before: detailsSchema.optional(),
  after: detailsSchema,
  count: z.object({ qty: signedQuantity.optional(), unitCostPaisa: paisa.optional() }),
});

export type Imported = z.infer<typeof importedSchema>;

const FIELDS = detailsSchema.keyof().options;

/**
 * The product with an import taken back, keeping every later edit. Returns nothing if the product
 * must stay as it is, stock and cost included, because later work rests on what was imported.
 */
export function withImportUndone(
  product: Product,
  { before, after }: Imported,
  isUsedSince: boolean,
): Product | undefined {
  const isUntouched = !isUsedSince && isSame<Details>(product, after);
  if (before?.unit !== product.unit && !isUntouched) return undefined;
  if (!before) return { ...product, barcodes: [], packs: [], archived: true, removed: true };

  const reverted = FIELDS.filter((field) => isSame(product[field], after[field])).map(
    (field) => [field, before[field]] as const,
  );
  const undone: Product = { ...product, ...Object.fromEntries(reverted) };
  if (!isSame(product.packs, after.packs))
    undone.packs = packsAtPrice(product, undone.salePricePaisa);
  return { ...undone, barcodes: undoCodes(before.barcodes, after.barcodes, product.barcodes) };
}

function undoCodes(before: string[], after: string[], now: string[]): string[] {
  const notRemovedSince = before.filter((code) => now.includes(code) || !after.includes(code));
  const addedSince = now.filter((code) => !after.includes(code));
  return distinctCodes([...notRemovedSince, ...addedSince]).slice(0, MAX_BARCODES);
}

/** What is left of a line of the import's count: only a figure that was corrected afterwards. */
export function withCountUndone(item: CountItem, { count }: Imported): CountItem | undefined {
  const qty = item.qty === count.qty ? undefined : item.qty;
  const unitCostPaisa = item.unitCostPaisa === count.unitCostPaisa ? undefined : item.unitCostPaisa;
  return (qty ?? unitCostPaisa) === undefined ? undefined : { ...item, qty, unitCostPaisa };
}
