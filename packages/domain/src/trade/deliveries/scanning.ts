import { baseQtyOf, type BillItem } from '../../documents/bill';
import { scale } from '../../money/arithmetic';
import { ONE, type Quantity } from '../../money/quantity';
import { codeKey } from '../../stock/barcode/code';
import type { Pack, Product } from '../../stock/product';

/**
 * The line that a code is on, by the user's own barcodes or the partner's, and how much one scan
 * counts. Cartons often bear their contents' code, so only a pack's own code counts as that pack.
 */
export function lineScanned(
  lines: readonly (BillItem & { barcode?: string })[],
  code: string,
  own: readonly { product: Product; pack?: Pack }[],
): { index: number; qty: Quantity } | undefined {
  const found = lines.flatMap((line, index) => {
    const { product, pack } = own.find((each) => each.product.id === line.productId) ?? {};
    if (!product && codeKey(line.barcode ?? '') !== codeKey(code)) return [];
    const qty = pack
      ? scale(pack.factor, ONE, baseQtyOf({ ...line, qty: ONE, freeQty: 0 }) || 1)
      : ONE;
    return { index, qty, isSameUnit: line.unit === (pack?.name ?? product?.unit) };
  });
  return found.find(({ isSameUnit }) => isSameUnit) ?? found[0];
}
