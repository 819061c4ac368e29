import { isInStoreCode } from '@jorakhata/domain/barcode/in-store';
import type { Format } from '@/language/format';
import { act } from '../action';
import type { Khata } from '../khata';
import { addCode } from '../scanner/assign-code';
import { takeInStoreCode } from '../scanner/in-store-codes';
import type { ProductMatch } from '../scanner/product-codes';
import { isPrintable } from './bars';
import { type Label, labelSheet } from './sheet';

/** Twenty-five pages. A phone lays the whole sheet out in memory before it prints. */
export const MAX_LABELS = 1000;

export function labelCodeOf({ product, pack }: ProductMatch): string | undefined {
  return (pack ?? product).barcodes.find(isPrintable);
}

export function lacksMakersCode({ product, pack }: ProductMatch): boolean {
  return (pack ?? product).barcodes.every(isInStoreCode);
}

export function labelPriceOf(format: Format, { product, pack }: ProductMatch): string {
  return format.rate(pack?.pricePaisa ?? product.salePricePaisa, pack?.name ?? product.unit);
}

/** The sheet to print. Goods without a code are given one first, so that every label scans. */
export async function prepareLabels(
  khata: Khata,
  goods: readonly ProductMatch[],
  { copies, format }: { copies: number; format: Format },
): Promise<string> {
  const labels: Label[] = [];
  await act(khata, async (action) => {
    for (const item of goods) {
      let code = labelCodeOf(item);
      if (code === undefined) {
        code = await takeInStoreCode(action);
        await addCode(action, item, code);
      }
      labels.push({ name: item.product.name, price: labelPriceOf(format, item), code });
    }
  });
  return labelSheet(labels, copies, format.language);
}
