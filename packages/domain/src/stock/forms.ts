import { z } from 'zod';
import { label, name, paisa, signedQuantity } from '../fields/stored';
import { orBlank, typedAmount, typedQuantity, typedText } from '../fields/typed';
import { toLatinDigits } from '../text/digits';

export const quickProductFormSchema = z.object({
  name: typedText(name),
  salePricePaisa: typedAmount(paisa),
  unit: typedText(label),
  unitCostPaisa: orBlank(typedAmount(paisa)),
  qty: orBlank(typedQuantity(signedQuantity)),
});

/** What a search that found nothing says about the product to add. */
export function nameOrBarcode(query: string): { name?: string; barcode?: string } {
  const digits = toLatinDigits(query.trim());
  return /^\d{6,14}$/.test(digits) ? { barcode: digits } : { name: query.trim() };
}
