import { addLine, type Cart, type CartLine } from '@jorakhata/domain/counter/cart';
import { billContentOf } from '@jorakhata/domain/counter/checkout';
import type { Line } from '@jorakhata/domain/counter/line';
import type { Bill } from '@jorakhata/domain/documents/bill';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { levelOf } from '@/database/selectors';
import { type DocumentInput, runAction } from '../action';
import { writeLocal } from '../local-values';
import type { ShopSession } from '../shop-session';
import { requireEditable } from './corrections';
import { issueReceiptNo } from './receipt-numbers';

interface TillSource {
  /** Where the phone keeps the cart between runs. An edit is not kept. */
  slot?: string;
  edited?: Bill;
  copied?: Bill;
  /** Hears that the cart could not be kept. It is still whole on the screen. */
  onError: (error: unknown) => void;
}

/** Saves a bill and gives the id that stands for it, or nothing if the user backed out. */
type SaveBill = (bill: DocumentInput<Bill>) => Promise<string | undefined>;

/** One cart, from its first line until it is a bill. */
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
    this.keep(cart.items.length > 0 ? cart : undefined);
  }

  set(details: Partial<Cart>): void {
    this.change((cart) => ({ ...cart, ...details }));
  }

  add(added: Line): CartLine {
    const { cart, line } = addLine(this.cart.getState(), added);
    this.change(() => cart);
    return line;
  }

  async checkOut(save: SaveBill): Promise<string | undefined> {
    const { books, clock } = this.shop;
    const { edited, copied } = this.source;
    const base = edited ? await requireEditable(books, edited.id) : await this.identify();
    const content = billContentOf(this.cart.getState(), clock.today(), (productId) =>
      levelOf(books.state.getState(), productId),
    );
    // The goods of a copy moved when the original's did, perhaps before a count.
    const occurredAt = copied?.date === content.date ? copied.occurredAt : undefined;

    const savedId = await save({ ...base, ...content, occurredAt });
    if (savedId !== undefined) {
      this.isClosed = true;
      this.keep(undefined);
    }
    return savedId;
  }

  /** The id is kept before the bill is, so that a restart can tell a saved cart from an open one. */
  private async identify(): Promise<Pick<Bill, 'id' | 'receiptNo'>> {
    const held = this.cart.getState().identity;
    if (held) return held;
    const receiptNo = await runAction(this.shop, issueReceiptNo);
    const identity = this.cart.getState().identity ?? { id: this.shop.clock.newId(), receiptNo };
    this.set({ identity });
    return identity;
  }

  private keep(cart: Cart | undefined): void {
    const { slot, onError } = this.source;
    if (slot !== undefined) writeLocal(this.shop, slot, cart).catch(onError);
  }
}
