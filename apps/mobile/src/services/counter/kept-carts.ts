import { type Cart, cartSchema } from '@jorakhata/domain/counter/cart';
import { DRAFT_PREFIXES } from '../drafts';
import { readLocal } from '../local-values';
import type { ShopSession } from '../shop-session';
import { findBill } from './corrections';

const HELD_PREFIX = `${DRAFT_PREFIXES.cart}held/`;

/** A cart that was put aside, under its local key. */
export interface HeldCart {
  key: string;
  cart: Cart;
}

export function newHeldCart({ clock }: ShopSession, cart: Cart): HeldCart {
  return { key: HELD_PREFIX + clock.newId(), cart };
}

/** Oldest first. */
export async function heldCarts({ books }: ShopSession): Promise<HeldCart[]> {
  const rows = await books.read.range('local', { prefix: HELD_PREFIX });
  return rows.map(([id, cart]) => ({ key: HELD_PREFIX + id, cart: cartSchema.parse(cart) }));
}

/** Undefined if the app stopped between saving the cart's bill and forgetting the cart. */
export async function keptCart(shop: ShopSession, key: string): Promise<Cart | undefined> {
  const cart = await readLocal(shop, key, cartSchema);
  const isSaved = cart?.identity && (await findBill(shop.books, cart.identity.id));
  return isSaved ? undefined : cart;
}
