import { addLine, type Cart, cartOf, cartSchema, emptyCart } from '@jorakhata/domain/counter/cart';
import { type Stocked, wantedLine } from '@jorakhata/domain/counter/line';
import { MAX_ITEMS } from '@jorakhata/domain/documents/base';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { levelOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { readLocal } from '../local-values';
import type { ShopSession } from '../shop-session';
import { findBill } from './corrections';
import { Till } from './till';

export type TillOpening = {
  kind: Cart['kind'];
  contactId?: string;
  /** A bill to edit, or a waiting one to revise. */
  documentId?: string;
  /** A rejected or voided bill to start from. */
  copyOfId?: string;
  /** What the Reorder list asks for. */
  wanted?: { productId: string; baseQty: Quantity }[];
};

export function stockedOf(state: BooksState, productId: string | undefined): Stocked | undefined {
  const product = state.product.get(productId ?? '');
  return product && { product, level: levelOf(state, product.id) };
}

/** A contact's cart and a copy's are kept apart from the counter's. Null if the bill is not here. */
export async function openTill(
  shop: ShopSession,
  { kind, contactId, documentId, copyOfId, wanted = [] }: TillOpening,
  onError: (error: unknown) => void,
): Promise<Till | null> {
  const { books } = shop;
  await books.loadProducts();
  const billId = documentId ?? copyOfId;
  const bill = billId === undefined ? undefined : await findBill(books, billId);
  if (billId !== undefined && !bill) return null;
  if (bill && documentId) return new Till(shop, cartOf(bill), { edited: bill, onError });

  const slot = `cart/${kind}/${copyOfId ?? contactId ?? ''}`;
  let cart = (await unsavedCart(shop, slot)) ?? (bill ? cartOf(bill) : emptyCart(kind));
  const held = new Set(cart.items.map(({ productId }) => productId));
  const missing = wanted.filter(({ productId, baseQty }) => baseQty > 0 && !held.has(productId));
  for (const { productId, baseQty } of missing.slice(0, MAX_ITEMS - cart.items.length)) {
    const stocked = stockedOf(books.state.getState(), productId);
    if (stocked) ({ cart } = addLine(cart, wantedLine(kind, stocked, baseQty)));
  }

  const start = { ...cart, contactId: contactId ?? cart.contactId };
  return new Till(shop, start, { slot, copied: bill, onError });
}

async function unsavedCart(shop: ShopSession, slot: string): Promise<Cart | undefined> {
  const cart = await readLocal(shop, slot, cartSchema);
  const isSaved = cart?.identity && (await findBill(shop.books, cart.identity.id));
  return isSaved ? undefined : cart;
}
