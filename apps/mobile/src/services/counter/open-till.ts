import { type Cart, cartForEditing, cartOf, emptyCart } from '@jorakhata/domain/counter/cart';
import { withReordered } from '@jorakhata/domain/counter/reordered-lines';
import { isAgreed } from '@jorakhata/domain/documents/document';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { DRAFT_PREFIXES } from '../drafts';
import type { ShopSession } from '../shop-session';
import { draftVersionOf } from '../trade/corrections';
import { findBill } from './corrections';
import { heldCarts, keptCart } from './kept-carts';
import { followingProducts, productWithStockOf, Till } from './till';

export type TillParams = {
  kind: Cart['kind'];
  contactId?: string;
  /** A bill to edit, a waiting one to revise, or an agreed one to correct. */
  documentId?: string;
  /** A rejected or voided bill, or a correction, to start from. */
  copyOfId?: string;
  /** What the Reorder list asks for. Zero takes back what it asked for before. */
  wanted?: { productId: string; baseQty: Quantity }[];
};

/**
 * Resumes the unsaved cart, if any. Each contact and each copied bill has a cart of its own. Null
 * if the bill to edit or copy is not in the books.
 */
export async function openTill(
  shop: ShopSession,
  { kind, contactId, documentId, copyOfId, wanted = [] }: TillParams,
  onError: (error: unknown) => void,
): Promise<Till | null> {
  const { books } = shop;
  await books.loadProducts();
  const billId = documentId ?? copyOfId;
  const bill = billId === undefined ? undefined : await findBill(books, billId);
  if (billId !== undefined && !bill) return null;
  if (bill && documentId) {
    const start = isAgreed(bill) ? await draftVersionOf(books, bill, copyOfId) : bill;
    return new Till(shop, cartForEditing(start), { edited: bill, onError });
  }

  const storageKey = `${DRAFT_PREFIXES.cart}${kind}/${copyOfId ?? contactId ?? ''}`;
  let cart = (await keptCart(shop, storageKey)) ?? (bill ? cartOf(bill) : emptyCart(kind));
  cart = followingProducts(
    { ...cart, contactId: contactId ?? cart.contactId },
    books.state.getState(),
  );
  for (const { productId, baseQty } of wanted) {
    const stocked = productWithStockOf(books.state.getState(), productId);
    if (stocked) cart = withReordered(cart, stocked, baseQty);
  }

  const isCounter = kind === 'sale' && !bill && contactId === undefined;
  const held = isCounter ? await heldCarts(shop) : [];
  return new Till(shop, cart, { storageKey, contactId, copied: bill, isCounter, onError }, held);
}
