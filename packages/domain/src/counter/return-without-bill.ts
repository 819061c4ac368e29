import { z } from 'zod';
import type { GoodsReturn, ReturnItem } from '../documents/goods-return';
import { paisa, positiveQuantity } from '../fields/stored';
import { typedAmount, typedQuantity } from '../fields/typed';
import type { Paisa } from '../money/amount';
import { lineTotal, sumOf } from '../money/arithmetic';
import type { Quantity } from '../money/quantity';
import { lastCostOf } from '../stock/level';
import type { ProductWithStock } from './line';
import { refundOf } from './refund';
import type { ReturnContent } from './returning';

export type ReturnedGoods = Omit<ReturnItem, 'itemIndex'>;

/** Only a bill can say what never arrived. */
export const REASONS_WITHOUT_BILL = ['returned', 'damaged'] as const;

export const returnedGoodsFormSchema = z.object({
  qty: typedQuantity(positiveQuantity),
  totalPaisa: typedAmount(paisa),
});

/** Goods start at today's sale price, or for a supplier at their last cost. */
export function returnedGoodsOf(
  kind: GoodsReturn['kind'],
  { product, level }: ProductWithStock,
  qty: Quantity,
  reason: ReturnItem['reason'] = 'returned',
): ReturnedGoods {
  const { id: productId, name, unit, salePricePaisa } = product;
  const totalPaisa =
    kind === 'saleReturn' ? lineTotal(qty, salePricePaisa) : (lastCostOf(level, qty) ?? 0);
  return { productId, name, unit, qty, totalPaisa, reason };
}

export function returnWithoutBill(
  { kind, contactId }: Pick<GoodsReturn, 'kind' | 'contactId'>,
  goods: readonly ReturnedGoods[],
  { mode, offDuesPaisa }: Pick<GoodsReturn, 'mode'> & { offDuesPaisa?: Paisa },
): ReturnContent {
  const items = goods.map((item, itemIndex) => ({ ...item, itemIndex }));
  const totalPaisa = sumOf(items, (item) => item.totalPaisa);
  return { kind, contactId, items, totalPaisa, ...refundOf(totalPaisa, mode, offDuesPaisa) };
}
