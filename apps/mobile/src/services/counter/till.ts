import {
  addLine,
  type Cart,
  type CartLine,
  emptyCart,
  putLine,
  withItems,
} from '@jorakhata/domain/counter/cart';
import { billContentOf } from '@jorakhata/domain/counter/checkout';
import { followProduct } from '@jorakhata/domain/counter/kept-line';
import type { Line, ProductWithStock } from '@jorakhata/domain/counter/line';
import { type Settlement, settlementOf } from '@jorakhata/domain/counter/settlement';
import type { Bill } from '@jorakhata/domain/documents/bill';
import { isAgreed } from '@jorakhata/domain/documents/document';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { levelOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import type { Unsubscribe } from '@/device/device';
import { type DocumentInput, runAction } from '../action';
import { writeLocal } from '../local-values';
import type { ShopSession } from '../shop-session';
import type { Versioned } from '../sync/queue-edits';
import { buyerIn, type UsualGoods, usualGoodsOf } from './buyers';
import { requireEditable } from './corrections';
import { type HeldCart, newHeldCart } from './kept-carts';
import { UNNUMBERED } from './receipt-numbers';

export function productWithStockOf(
  state: BooksState,
  productId: string | undefined,
  buyerId?: string,
): ProductWithStock | undefined {
  const product = state.product.get(productId ?? '');
  return product && { product, level: levelOf(state, product.id), buyer: buyerIn(state, buyerId) };
}

export function followingProducts(cart: Cart, state: BooksState): Cart {
  const items = cart.items.map((line) => {
    const stocked = productWithStockOf(state, line.productId, cart.contactId);
    return stocked ? followProduct(cart.kind, line, stocked) : line;
  });
  return withItems(cart, items);
}

const NO_GOODS: UsualGoods = new Map();

interface TillSource {
  /** The local key under which the cart survives a restart. Absent for an edit. */
  storageKey?: string;
  /** The contact that the till was opened for. */
  contactId?: string;
  edited?: Versioned<Bill>;
  copied?: Bill;
  /** The counter serves one customer after another. Any other till closes once it has saved. */
  isCounter?: boolean;
  /** Called when a line was refused, or the cart could not be stored. */
  onError: (error: unknown) => void;
}

/** Saves a bill and resolves to the id of the resulting document, or undefined if cancelled. */
type SaveBill = (bill: DocumentInput<Bill>) => Promise<string | undefined>;

export type SavedBill = {
  documentId: string;
  /** Includes the change handed back to the customer, which the books do not store. */
  settled: Settlement;
};

/** The last thing that happened at a till. */
interface Latest {
  /** The line that was added or changed. One that was taken off has no quantity. */
  line?: CartLine;
  /** What the tap or scan that led to that line added. */
  added?: Line;
  /** Absent when the bill turned out to be the same as one that a partner sent. */
  saved?: SavedBill;
}

/** Holds a cart from its first line until it is saved as a bill. */
export class Till {
  readonly kind: Cart['kind'];
  /** An edited or copied bill already says how it was paid. */
  readonly hasEarlierPayment: boolean;
  readonly cart: StoreApi<Cart>;
  readonly held: StoreApi<HeldCart[]>;
  readonly latest: StoreApi<Latest> = createStore<Latest>(() => ({}));
  readonly usualGoods: StoreApi<UsualGoods> = createStore(() => NO_GOODS);
  private isClosed = false;
  /** A save or a hold that is under way, after which the cart may be another. */
  private work?: Promise<string | undefined>;

  constructor(
    private readonly shop: ShopSession,
    start: Cart,
    readonly source: TillSource,
    held: HeldCart[] = [],
  ) {
    this.kind = start.kind;
    this.hasEarlierPayment = (source.edited ?? source.copied) !== undefined;
    this.cart = createStore(() => start);
    this.held = createStore(() => this.followed(held));
  }

  /**
   * A new bill takes its buyer's prices. If it loses its last line, it keeps nothing of its
   * customer, payment or discount, unless it is a copy that is being put right.
   */
  change(edit: (cart: Cart) => Cart): void {
    if (this.isClosed) return;
    const before = this.cart.getState();
    let after = edit(before);
    // A line that is put back on an emptied cart may still have the forgotten buyer's price.
    const mayHaveOtherPrices = after.contactId !== before.contactId || before.items.length === 0;
    if (!this.source.edited && mayHaveOtherPrices)
      after = followingProducts(after, this.shop.books.state.getState());
    const isEmptied =
      !this.hasEarlierPayment && before.items.length > 0 && after.items.length === 0;
    this.cart.setState(isEmptied ? this.freshCart() : after, true);
    this.store(after.items.length > 0 ? after : undefined);
  }

  set(details: Partial<Cart>): void {
    this.change((cart) => ({ ...cart, ...details }));
  }

  add(added: Line): CartLine {
    const { cart, line } = addLine(this.cart.getState(), added);
    this.change(() => cart);
    this.latest.setState({ line, added }, true);
    return line;
  }

  /** Changes a line. A quantity of zero takes it off. */
  put(line: CartLine): void {
    const latest = this.latest.getState();
    const before = this.cart.getState().items.find(({ key }) => key === line.key);
    const added = latest.line?.key === line.key ? latest.added : before;
    this.change((cart) => putLine(cart, line));
    this.latest.setState({ line, added }, true);
  }

  clear(): void {
    this.change(() => this.freshCart());
    this.latest.setState({}, true);
  }

  /** Runs a step now, or after the save that is under way, so that the next customer's scan counts. */
  whenReady(step: () => void): void {
    const run = (): void => {
      try {
        step();
      } catch (error) {
        this.source.onError(error);
      }
    };
    if (this.work) this.work.then(run, run);
    else run();
  }

  /** Keeps a new bill's lines, and those on hold, in step with products and prices that change meanwhile. */
  watchProducts(): Unsubscribe {
    return this.shop.books.state.subscribe((state, before) => {
      const isSame = state.product === before.product && state.contact === before.contact;
      if (isSame || this.source.storageKey === undefined) return;
      this.held.setState(this.followed(this.held.getState()), true);
      this.whenReady(() => {
        if (this.cart.getState().items.length > 0)
          this.change((cart) => followingProducts(cart, state));
      });
    });
  }

  /** Keeps `usualGoods` those of whoever is being sold to. */
  watchBuyer(): Unsubscribe {
    const recall = ({ contactId }: Cart, before?: Cart): void => {
      if (this.kind !== 'sale' || contactId === before?.contactId) return;
      this.usualGoods.setState(NO_GOODS, true);
      if (contactId === undefined) return;
      usualGoodsOf(this.shop.books, contactId).then((goods) => {
        if (this.cart.getState().contactId === contactId) this.usualGoods.setState(goods, true);
      }, this.source.onError);
    };
    recall(this.cart.getState());
    return this.cart.subscribe(recall);
  }

  /** Puts the cart aside, and takes up a held one or a fresh one. Both are stored in one commit. */
  async hold(resumedKey?: string): Promise<void> {
    const { storageKey } = this.source;
    if (storageKey === undefined) return;
    await this.alone(async () => {
      const cart = this.cart.getState();
      const resumed = this.held.getState().find(({ key }) => key === resumedKey);
      const putAside = cart.items.length > 0 ? [newHeldCart(this.shop, cart)] : [];
      await runAction(this.shop, (action) => {
        for (const each of putAside) action.keepLocally(each.key, each.cart);
        if (resumed) action.keepLocally(resumed.key, undefined);
        action.keepLocally(storageKey, resumed?.cart);
      });
      const others = this.held.getState().filter(({ key }) => key !== resumedKey);
      this.held.setState([...others, ...putAside], true);
      this.cart.setState(resumed?.cart ?? this.freshCart(), true);
      this.latest.setState({}, true);
      return undefined;
    });
  }

  checkOut(save: SaveBill): Promise<string | undefined> {
    return this.alone(async () => {
      const { books, clock } = this.shop;
      const { edited, copied, isCounter } = this.source;
      const stored =
        edited && (isAgreed(edited) ? edited : await requireEditable(books, edited.id));
      const { knownDeliveryIds } = copied ?? {};
      const base = stored ?? { id: this.reserveId(), receiptNo: UNNUMBERED, knownDeliveryIds };
      const cart = this.cart.getState();
      const content = billContentOf(cart, clock.today());
      // A copy keeps the original's time, so that a count made since then still covers its goods.
      const occurredAt = copied?.date === content.date ? copied.occurredAt : undefined;

      const times = { occurredAt, timedAt: cart.timedAt };
      const documentId = await save({ ...base, ...content, ...times, opened: edited });
      if (documentId === undefined) return undefined;
      this.store(undefined);
      if (isCounter) this.cart.setState(this.freshCart(), true);
      else this.isClosed = true;
      const saved =
        documentId === base.id ? { documentId, settled: settlementOf(cart) } : undefined;
      this.latest.setState({ saved }, true);
      return documentId;
    });
  }

  /** A second call while one is under way starts nothing, and shares its outcome. */
  private alone(work: () => Promise<string | undefined>): Promise<string | undefined> {
    return (this.work ??= work().finally(() => (this.work = undefined)));
  }

  private freshCart(): Cart {
    return { ...emptyCart(this.kind), contactId: this.source.contactId };
  }

  private followed(held: readonly HeldCart[]): HeldCart[] {
    const state = this.shop.books.state.getState();
    return held.map(({ key, cart }) => ({ key, cart: followingProducts(cart, state) }));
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
