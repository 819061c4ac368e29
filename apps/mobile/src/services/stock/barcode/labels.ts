import { isInStoreCode } from '@jorakhata/domain/stock/barcode/in-store';
import { isScalePattern } from '@jorakhata/domain/stock/barcode/scale-label';
import type { Format } from '@/language/format';
import { runAction } from '../../action';
import type { ShopSession } from '../../shop-session';
import { addCode, takeInStoreCode } from './assign-code';
import { isPrintable, type Label, labelSheet } from './label-sheet';
import type { ProductMatch } from './product-codes';

/** Twenty-five pages. A phone lays the whole sheet out in memory before it prints. */
export const MAX_LABELS = 1000;

export function labelCodeOf({ product, pack }: ProductMatch): string | undefined {
  return (pack ?? product).barcodes.find((code) => isPrintable(code) && !isScalePattern(code));
}

export function lacksMakersCode({ product, pack }: ProductMatch): boolean {
  return (pack ?? product).barcodes.every(isInStoreCode);
}

export function labelPriceOf(format: Format, { product, pack }: ProductMatch): string {
  return format.rate(pack?.pricePaisa ?? product.salePricePaisa, pack?.name ?? product.unit);
}

/** The sheet to print. Goods without a code are given one first, so that every label scans. */
export async function prepareLabels(
  shop: ShopSession,
  goods: readonly ProductMatch[],
  { copies, format }: { copies: number; format: Format },
): Promise<string> {
  const labels: Label[] = [];
  await runAction(shop, async (action) => {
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
