import { MAX_ITEMS } from '../documents/base';
import { scale } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import { addLine, type Cart, putLine } from './cart';
import { lineForBaseQty, type ProductWithStock, withQty } from './line';

/**
 * Brings an unsaved purchase in line with what the Reorder list asks of one product. Whichever
 * quantity was changed last stands, there or in the purchase, and a typed price stays.
 */
export function withReordered(cart: Cart, stocked: ProductWithStock, wantedQty: Quantity): Cart {
  const line = cart.items.find(({ productId }) => productId === stocked.product.id);
  if (!line) {
    if (wantedQty === 0 || cart.items.length >= MAX_ITEMS) return cart;
    return addLine(cart, { ...lineForBaseQty(cart.kind, stocked, wantedQty), wantedQty }).cart;
  }
  if ((line.wantedQty ?? 0) === wantedQty) return cart;
  if (wantedQty % line.factor === 0)
    return putLine(cart, withQty({ ...line, wantedQty }, scale(wantedQty, ONE, line.factor)));
  return withReordered(putLine(cart, { ...line, qty: 0 }), stocked, wantedQty);
}
