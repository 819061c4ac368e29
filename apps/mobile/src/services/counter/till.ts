import {
  addLine,
  type Cart,
  type CartLine,
  cartForEditing,
  cartOf,
  cartSchema,
  emptyCart,
} from '@jorakhata/domain/counter/cart';
import { billContentOf } from '@jorakhata/domain/counter/checkout';
import { followProduct } from '@jorakhata/domain/counter/kept-line';
import { type Line, type ProductWithStock } from '@jorakhata/domain/counter/line';
import { withReordered } from '@jorakhata/domain/counter/reordered-lines';
import type { Bill } from '@jorakhata/domain/documents/bill';
import { isAgreed } from '@jorakhata/domain/documents/document';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { levelOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import type { Unsubscribe } from '@/device/device';
import type { DocumentInput } from '../action';
import { DRAFT_PREFIXES } from '../drafts';
import { readLocal, writeLocal } from '../local-values';
import type { ShopSession } from '../shop-session';
import type { Versioned } from '../sync/queue-edits';
import { draftVersionOf } from '../trade/corrections';
import { findBill, requireEditable } from './corrections';
import { UNNUMBERED } from './receipt-numbers';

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

export function productWithStockOf(
  state: BooksState,
  productId: string | undefined,
): ProductWithStock | undefined {
  const product = state.product.get(productId ?? '');
  return product && { product, level: levelOf(state, product.id) };
}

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
  let cart = (await unsavedCart(shop, storageKey)) ?? (bill ? cartOf(bill) : emptyCart(kind));
  cart = followingProducts(cart, books.state.getState());
  for (const { productId, baseQty } of wanted) {
    const stocked = productWithStockOf(books.state.getState(), productId);
    if (stocked) cart = withReordered(cart, stocked, baseQty);
  }

  const start = { ...cart, contactId: contactId ?? cart.contactId };
  return new Till(shop, start, { storageKey, copied: bill, onError });
}

function followingProducts(cart: Cart, state: BooksState): Cart {
  const items = cart.items.map((line) => {
    const stocked = productWithStockOf(state, line.productId);
    return stocked ? followProduct(cart.kind, line, stocked) : line;
  });
  return { ...cart, items };
}

async function unsavedCart(shop: ShopSession, storageKey: string): Promise<Cart | undefined> {
  const cart = await readLocal(shop, storageKey, cartSchema);
  const isSaved = cart?.identity && (await findBill(shop.books, cart.identity.id));
  return isSaved ? undefined : cart;
}

interface TillSource {
  /** The local key under which the cart survives a restart. Absent for an edit. */
  storageKey?: string;
  edited?: Versioned<Bill>;
  copied?: Bill;
  /** Called when the cart could not be stored. The cart on screen is unaffected. */
  onError: (error: unknown) => void;
}

/** Saves a bill and resolves to the id of the resulting document, or undefined if cancelled. */
type SaveBill = (bill: DocumentInput<Bill>) => Promise<string | undefined>;

/** Holds one cart from its first line until it is saved as a bill. */
export class Till {
  readonly cart: StoreApi<Cart>;
  private isClosed = false;

  constructor(
    private readonly shop: ShopSession,
    start: Cart,
    readonly source: TillSource,
  ) {
    this.cart = createStore(() => start);
  }

  change(edit: (cart: Cart) => Cart): void {
    if (this.isClosed) return;
    const cart = edit(this.cart.getState());
    this.cart.setState(cart, true);
    this.store(cart.items.length > 0 ? cart : undefined);
  }

  set(details: Partial<Cart>): void {
    this.change((cart) => ({ ...cart, ...details }));
  }

  add(added: Line): CartLine {
    const { cart, line } = addLine(this.cart.getState(), added);
    this.change(() => cart);
    return line;
  }

  /** Keeps a new bill's lines in step with products that change while it is open. */
  watchProducts(): Unsubscribe {
    return this.shop.books.state.subscribe((state, before) => {
      if (state.product === before.product || this.source.storageKey === undefined) return;
      if (this.cart.getState().items.length > 0)
        this.change((cart) => followingProducts(cart, state));
    });
  }

  async checkOut(save: SaveBill): Promise<string | undefined> {
    const { books, clock } = this.shop;
    const { edited, copied } = this.source;
    const stored = edited && (isAgreed(edited) ? edited : await requireEditable(books, edited.id));
    const base = stored ?? { id: this.reserveId(), receiptNo: UNNUMBERED };
    const content = billContentOf(this.cart.getState(), clock.today());
    // A copy keeps the original's time, so that a count made since then still covers its goods.
    const occurredAt = copied?.date === content.date ? copied.occurredAt : undefined;

    const savedId = await save({ ...base, ...content, occurredAt, opened: edited });
    if (savedId !== undefined) {
      this.isClosed = true;
      this.store(undefined);
    }
    return savedId;
  }

  /** Stores the bill's id in the cart first, so that a restart can tell whether it was saved. */
  private reserveId(): string {
    const identity = this.cart.getState().identity ?? { id: this.shop.clock.newId() };
    this.set({ identity });
    return identity.id;
  }

  private store(cart: Cart | undefined): void {
    const { storageKey, onError } = this.source;
    if (storageKey !== undefined) writeLocal(this.shop, storageKey, cart).catch(onError);
  }
}
